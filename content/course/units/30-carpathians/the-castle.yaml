title: the-castle
situation: A trip to the Carpathians.
steps:
  - words: [zamok, fortetsia, vezha, palats, korol]
  - words: [kamianyi, skhidnyi, pivdennyi, pivnichnyi]
