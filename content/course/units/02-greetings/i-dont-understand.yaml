title: I don't understand
situation: A woman at the metro asks Tom something very fast, and he has to tell her how little he knows.
grammar: politeness
steps:
  - words: [rozumity, znaty, trokhy, hovoryty]
  - words: [ukrainskoiu, anhliiskoiu, zrozumilo, zovsim]
