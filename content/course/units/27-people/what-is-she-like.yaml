title: What is she like
situation: Who is who on the guest list. Say what people look like and what they are like, and see Taras through a first date.
steps:
  - words: [shchyryi, shchedryi, smilyvyi, linyvyi, chesnyi, sympatychnyi, zlyi, sumnyi, usmikhatysia, druzhyty]
