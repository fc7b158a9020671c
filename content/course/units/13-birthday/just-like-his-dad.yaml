title: Just like his dad
situation: Over the family album, Mariia and Hanna argue about who the children take after.
grammar: accusative
steps:
  - words: [skhozhyi, oblychchia, nyzkyi, holos]
  - words: [khoroshyi, aktyvnyi, did, spravzhnii]
