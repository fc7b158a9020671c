title: Homework with Olia
situation: Tom offers to help Olia with her homework, and she ends up testing him.
grammar: dative
steps:
  - words: [matematyka, tsyfra, molodets]
