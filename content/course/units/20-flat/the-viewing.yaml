title: the-viewing
situation: To come.
steps:
  - words: [hospodar, hospodynia, pidloha, stelia, dakh, nad, mizh, kutok, poriad, pralna-mashyna]
