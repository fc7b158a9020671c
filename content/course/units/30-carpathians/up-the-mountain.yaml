title: up-the-mountain
situation: A trip to the Carpathians.
steps:
  - words: [hoverla, stezhka, povz, vzdovzh, kamin]
  - words: [vershyna, pidniatysia, spustytysia, dykyi, azh]
