title: the-wrong-suitcase
situation: To come.
steps:
  - words: [chuzhyi, pomylytysia, vidchynyty, zachynyty, kyshenia, dyvnyi, pomityty, viddaty, hodynnyk, pochuty]
