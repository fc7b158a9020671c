title: The departure board
situation: Tom and Oksana look for an afternoon train on the station's board.
grammar: time
steps:
  - words: [poizd, vidpravliatysia, dvadtsiatyi, trynadtsiatyi, chotyrnadtsiatyi]
  - words: [piatnadtsiatyi, shistnadtsiatyi, simnadtsiatyi, visimnadtsiatyi, deviatnadtsiatyi]
