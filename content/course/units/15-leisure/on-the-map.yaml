title: North, south, east, west
situation: Vasyl spreads out a map and shows Emma where she should go next summer.
grammar: locative
steps:
  - words: [pivnich, pivden, skhid, kilometr]
  - words: [ostriv, svit, buvaty]
