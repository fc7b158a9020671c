title: the-quarrel
situation: To come.
steps:
  - words: [svarka, svarytysia, posvarytysia, serdytysia, obrazytysia, vynen, postiino, perestaty, adzhe, vyrishuvaty]
