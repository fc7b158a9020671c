title: the-ceremony
situation: To come.
steps:
  - words: [khram, zvychai, tradytsiinyi, korovai, blahoslovyty, tsiluvatysia, shchaslyvo, vziaty-shliub, vitannia]
