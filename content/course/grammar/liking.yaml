title: Liking
summary: "In Ukrainian you do not like a thing: it is pleasing to you."
blocks:
  - text: |
      **Мені́ подо́бається Ки́їв** means "I like Kyiv". Word for word it is "to me is-pleasing Kyiv". The thing does the pleasing, so it keeps its dictionary form. If there are several things, the verb becomes подо́ба**ються**.
  - table:
      - Who likes it | Ukrainian
      - I | мені́ подо́бається
      - you (informal) | тобі́ подо́бається
      - he | йому́ подо́бається
      - she | їй подо́бається
      - we | нам подо́бається
      - you (polite or plural) | вам подо́бається
      - they | їм подо́бається
  - examples:
      - Мені́ подо́бається ця пі́сня. = I like this song.
      - f> Тобі́ ^подо́баються ці кві́ти? = Do you like these flowers?
      - Їй подо́бається малюва́ти. = She likes drawing.
  - text: |
      **Люби́ти** works the English way round: я люблю́ му́зик**у**. It is for lasting tastes and for people dear to you. For a first impression, such as a dish you have just tried, use подо́бається.
  - examples:
      - Я люблю́ му́зику. = I love music.
      - Ти мені́ подо́баєшся. = I like you.
  - text: |
      **Watch out.** Do not start with я. Я подо́баюся means that somebody likes *me*.
exercises:
  - id: 1
    fill: _Мені́_ подо́бається Львів.
    en: I like Lviv.
    wrong:
      Я: Lviv does the pleasing, so you need "to me".
      Мене́: Мене́ is me. This verb needs "to me".
    why: Word for word this is "to me is-pleasing Lviv".
  - id: 2
    fill: Мені́ _подо́баються_ ці фі́льми.
    en: I like these films.
    wrong:
      подо́бається: Подо́бається is for one thing, and the films are several.
      подо́баюся: Подо́баюся would mean that I am the one who is liked.
    why: The verb matches the films, so it is plural.
  - id: 3
    fill: Тобі́ ^подо́бається ця _пі́сня_?
    en: Do you like this song? (informal)
    wrong:
      пі́сню: Пі́сню would follow люблю́. Here the song does the pleasing.
      пі́сні: Пі́сні means of the song.
    why: The thing that is liked keeps its dictionary form.
  - id: 4
    fill: _Їй_ подо́бається танцюва́ти.
    en: She likes dancing.
    wrong:
      Вона́: Вона́ would go with лю́бить. This verb needs "to her".
      Йому́: Йому́ means to him.
    why: Їй means to her, and the activity stays in its dictionary form.
  - id: 5
    fill: Я люблю́ _му́зику_.
    en: I love music.
    wrong:
      му́зика: Му́зика would follow подо́бається. After люблю́ it changes.
      му́зиці: Му́зиці is for "in music", after у.
    why: Люби́ти takes the accusative, so -а becomes -у.
