title: the-morning-of
situation: To come.
steps:
  - words: [poprasuvaty, vypraty, vyshyvaty, vyshyty, navchytysia, poias, plattia, vinok, kalyna, skatertyna]
