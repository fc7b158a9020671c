title: Nobody knew
situation: A June weekend in Hanna and Petro's village. Say what you used to do, hear the family's stories, and tell your own.
steps:
  - words: [zhoden, nikudy, niiakyi, kudys, vsiudy, movchky, taiemnytsia, zghadaty, znyknuty]
