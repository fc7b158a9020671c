title: are-you-sure
situation: To come.
steps:
  - words: [poviryty, sumnivatysia, navriad-chy, nevzhe, nemozhlyvo, zdyvuvatysia, oho, dyvno, vyniatok]
