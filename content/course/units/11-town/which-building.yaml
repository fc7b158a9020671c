title: Which building?
situation: Oksana is in Emma's new street, where all the blocks look alike, and rings for directions.
grammar: ordinals-dates
steps:
  - words: [budynok, pershyi, druhyi, tretii]
  - words: [dveri, pidizd, ostannii]
