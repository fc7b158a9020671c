title: checking-in
situation: A trip to the Carpathians.
steps:
  - words: [khostel, broniuvaty, chetvero, chas-zaselennia, chas-vyselennia]
  - words: [mistsevyi, komfortnyi, nichnyi, kraievyd, sezon]
