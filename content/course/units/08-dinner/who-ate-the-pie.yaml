title: Who has had the pie?
situation: Half of Hanna's pie has gone in the night, and nobody knows anything about it.
grammar: negation
steps:
  - words: [khtos, nikhto, des, pyrih]
  - words: [chainyk, nepravda, zdaietsia, tochno]
