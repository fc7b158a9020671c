title: Where have you been?
situation: Taras has been out of reach for two days, and rings Tom at last to explain.
grammar: past
steps:
  - words: [uiavliaty, naspravdi, dosi]
