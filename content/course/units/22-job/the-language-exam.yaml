title: The language exam
situation: The language exam.
steps:
  - words: [ispyt, ekzamen, sklasty, zdaty, otsinka, pidruchnyk, hramatyka, rechennia, zaniattia, povtoriuvaty]
