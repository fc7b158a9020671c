title: ordering-online
situation: To be written.
steps:
  - words: [zamovlennia, dostavka, kurier, bezkoshtovnyi, shvydshe, dodatkovyi, reklama, nabahato, naideshevshyi, tak-samo]
