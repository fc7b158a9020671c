title: What are you listening to?
situation: Taras takes out one earphone on the metro, and Tom asks what is playing.
grammar: first-conjugation
steps:
  - words: [chuty, slukhaty, muzyka, dumaty]
  - words: [pro, inozemnyi, polskyi, nimetskyi]
