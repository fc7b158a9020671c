title: Is this seat free?
situation: The restaurant is full at lunchtime, and Tom asks for somewhere to sit.
grammar: questions
steps:
  - words: [stolyk, mistse, poruch]
  - words: [restoran, ofitsiant, zachekaty]
