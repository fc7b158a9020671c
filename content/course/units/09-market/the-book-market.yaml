title: The book market
situation: Emma hunts for a cheap dictionary among the second-hand stalls, and the seller likes to talk.
grammar: numbers
steps:
  - words: [knyha, yakyis, khocha]
