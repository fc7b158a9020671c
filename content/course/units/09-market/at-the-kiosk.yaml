title: I need a few things
situation: Tom stops at a kiosk with a list from Vasyl and a few needs of his own.
grammar: adjectives
steps:
  - words: [potribnyi, hazeta, bloknot, papir]
  - words: [shampun, krem, mobilnyi, zvychainyi]
