title: getting-fit
situation: Keeping well.
steps:
  - words: [sportzal, trener, trenuvannia, trenuvatysia, vazhlyvo]
  - words: [plavannia, bih, yoha, diieta, skhudnuty]
