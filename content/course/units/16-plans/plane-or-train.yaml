title: By plane or by train?
situation: Tom and Vasyl compare the ways of getting from Canada to Kyiv.
grammar: instrumental
steps:
  - words: [litak, letity, aeroport]
  - words: [avtovokzal, kordon, mizhnarodnyi]
