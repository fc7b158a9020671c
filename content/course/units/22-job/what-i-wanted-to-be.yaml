title: What i wanted to be
situation: What i wanted to be.
steps:
  - words: [stavaty, fakh, osvita, dyplom, ekonomist, arkhitektor, zaimatysia, tsikavytysia, dosvid, vchyty]
