title: Have you been here before?
situation: Iryna asks where Tom has been in Ukraine so far, and how he liked it.
grammar: past
steps:
  - words: [buty, vchora, ranishe, vpershe]
  - words: [kolys, tsikavo, harno]
