title: A picnic by the river
situation: The family unpacks a picnic by the Dnipro and finds out what was left at home.
grammar: genitive
steps:
  - words: [trava, same, na-zhal]
