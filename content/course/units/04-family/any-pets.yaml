title: Do you have a dog?
situation: A cat walks in from Oksana's balcony, and she and Tom find out who has which pets.
grammar: having
steps:
  - words: [ye, nemaie, sobaka, tilky, takozh]
