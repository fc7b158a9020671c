title: the-invitations
situation: To come.
steps:
  - words: [zaproshennia, odruzhuvatysia, sviatkovyi, svidok, obruchka, buket, zarezervuvaty, shestero, riad]
