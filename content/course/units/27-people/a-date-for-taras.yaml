title: A date for taras
situation: Who is who on the guest list. Say what people look like and what they are like, and see Taras through a first date.
steps:
  - words: [pobachennia, poznaiomyty, znaiomytysia, kaviarnia, zakhoplennia, sportyvnyi, kravatka, bahatyi]
