title: packing
situation: A trip to the Carpathians.
steps:
  - words: [zbyraty, zibraty, zibratysia, znadobytysia]
  - words: [namet, likhtar, plashch, shorty, kupalnyk, fotoaparat]
