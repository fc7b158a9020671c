title: People i admire
situation: Who is who on the guest list. Say what people look like and what they are like, and see Taras through a first date.
steps:
  - words: [khudozhnyk, khudozhnytsia, spivak, spivachka, avtor, pysmennyk, tvir, zakhopliuvatysia, pyshatysia, narodnyi]
