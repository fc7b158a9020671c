title: a-twisted-knee
situation: Keeping well.
steps:
  - words: [kolino, zlamaty, operatsiia, maz, plastyr]
  - words: [hirshe, lehshe, pryiniaty, vidvidaty]
