title: Do me a favour
situation: Tom is stuck in bed, and Taras has unwisely asked whether he needs anything.
grammar: imperative
steps:
  - words: [prynesty, zabraty, trymaty]
  - words: [podyvytysia, zaity, pohovoryty]
