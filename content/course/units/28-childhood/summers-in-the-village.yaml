title: Summers in the village
situation: A June weekend in Hanna and Petro's village. Say what you used to do, hear the family's stories, and tell your own.
steps:
  - words: [horod, korova, svynia, kin, khata, silskyi, lovyty, kupatysia, kavun, shcholita]
