title: if-it-rains
situation: To come.
steps:
  - words: [piknik, vilnyi-chas, provesty-chas, vystavka, halereia, festyval, vidbuvatysia, inakshe, litnii]
