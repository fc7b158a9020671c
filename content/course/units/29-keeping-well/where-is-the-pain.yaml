title: where-is-the-pain
situation: Keeping well.
steps:
  - words: [skarzhytysia, bil, vidchuvaty, shlunok, slabkyi]
  - words: [dykhaty, hlybokyi, sukhyi, tysk, analiz]
