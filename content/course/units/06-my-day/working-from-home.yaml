title: Working from home
situation: Tom works for his Canadian clients from Oksana's kitchen, and Vasyl doubts that this is a real job.
grammar: first-conjugation
steps:
  - words: [pochynaty, zakinchuvaty, pererva, kompaniia, biznes]
  - words: [kliient, zarplata, onlain, prohrama, vykorystovuvaty]
