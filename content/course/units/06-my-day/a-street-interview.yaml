title: A street interview
situation: A radio journalist stops Emma in the street and asks how a foreigner lives in Kyiv.
grammar: first-conjugation
steps:
  - words: [zhurnalist, vzahali, tomu]
