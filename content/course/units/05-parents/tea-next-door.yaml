title: Tea next door
situation: Tom returns Olena's key and is not allowed to leave without tea and a tour of her flat.
grammar: adjectives
steps:
  - words: [klasno, ot, osoblyvo]
