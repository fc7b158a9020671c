title: Winters in canada
situation: A June weekend in Hanna and Petro's village. Say what you used to do, hear the family's stories, and tell your own.
steps:
  - words: [katatysia, lyzhi, kovzany, lid, khokei, zymovyi, zmahannia, prohraty, vyhraty]
