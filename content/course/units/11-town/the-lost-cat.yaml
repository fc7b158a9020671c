title: The lost cat
situation: Emma helps a new neighbour to search the building and the street for a cat.
grammar: locative
steps:
  - words: [nide, on, slava-bohu]
