title: Ordering in
situation: Nobody wants to cook, so Tom rings for a pizza while Oksana and Taras keep changing their minds.
grammar: accusative
steps:
  - words: [zamovliaty, yizha, to]
