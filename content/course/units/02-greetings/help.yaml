title: Help!
situation: A man feels faint outside the metro, and Tom is the nearest person.
grammar: politeness
steps:
  - words: [dopomohty, vyklykaty, politsiia, shvydka-dopomoha]
  - words: [oberezhno, dopomoha, stop, siudy]
