title: A haircut
situation: Tom wants a trim before the family birthday, and the hairdresser wants his life story.
grammar: adjectives
steps:
  - words: [perukarnia, volossia, yakraz]
