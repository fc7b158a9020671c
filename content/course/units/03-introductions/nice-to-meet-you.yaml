title: Nice to meet you
situation: On the stairs up to Sofiia's party, Tom meets two other guests and tells them his name.
grammar: questions
steps:
  - words: [mene-zvaty, zvaty, pryiemno, navzaiem]
