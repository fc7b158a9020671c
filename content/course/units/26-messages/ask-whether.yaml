title: Ask whether
situation: Pass on what someone said, move an appointment, get your phone working and keep up with the family chat.
steps:
  - words: [diznatysia, zminyty, perenesty, skasuvaty, planuvaty, zustrichatysia, vechirnii, rankovyi, do-rechi, dzvinok]
