title: The departure board
situation: Tom and Oksana look for an afternoon train on the station's board.
grammar: time
steps:
  - words: [poizd, vidpravliatysia, trynadtsiatyi, chotyrnadtsiatyi, piatnadtsiatyi]
  - pattern: The 24-hour clock
    text: "Timetables count the hours on past twelve. From thirteen to nineteen, swap the final -ь of the number for an ending: трина́дцять gives **трина́дцята** (13:00) and **о трина́дцятій** (at 13:00). Minutes follow as a plain number, with no пів на or чверть."
    examples:
      - По́їзд відправля́ється о п'ятна́дцятій три́дцять. = The train leaves at 15:30.
      - За́раз трина́дцята де́сять. = It is 13:10 now.
      - Насту́пний по́їзд о чотирна́дцятій. = The next train is at 14:00.
  - id: 1
    say: f> По́їзд до Оде́си відправля́ється о чотирна́дцятій со́рок.
    en: The train to Odesa leaves at 14:40.
    ask: When does the train leave?
    right: At 14:40
    wrong:
      - At 13:40
      - At 14:50
      - At 13:50
    why: Чотирна́дцятій starts like чоти́ри, and со́рок gives the minutes.
  - id: 2
    listen: За́раз п'ятна́дцята два́дцять.
    en: It is 15:20 now.
    wrong:
      - За́раз трина́дцята два́дцять.
      - За́раз п'ятна́дцята три́дцять.
      - За́раз трина́дцята три́дцять.
    why: The hour comes first and ends in -а. The minutes are a plain number.
  - id: 3
    fill: Пере́рва в ка́сі о _трина́дцятій_.
    en: The ticket office has its break at 13:00.
    wrong:
      трина́дцята: Трина́дцята tells the time. After о it ends in -ій.
      чотирна́дцятій: О чотирна́дцятій is at 14:00.
      чотирна́дцята: Чотирна́дцята is 14:00, and does not follow о.
    why: After о the hour ends in -ій, just as in о тре́тій.
  - id: 14
    tiles: Он ро́зклад, злі́ва на стіні́.
    en: There is the timetable, on the wall to the left.
    also:
      - Он ро́зклад, на стіні́ злі́ва.
      - Ро́зклад он, <злі́ва ~ на стіні́>.
    extra: [спра́ва, стіна́]
    why: Он points at something some way off, and на стіні́ is in the locative.
    grammar: locative
  - words: [shistnadtsiatyi, simnadtsiatyi, visimnadtsiatyi, deviatnadtsiatyi, dvadtsiatyi]
  - id: 4
    meaning: Оди́н по́їзд о шістна́дцятій, а і́нший — о дев'ятна́дцятій.
    en: One train is at 16:00, and another at 19:00.
    wrong:
      - One train is at 17:00, and another at 19:00.
      - One train is at 16:00, and another at 20:00.
      - One train is at 17:00, and another at 20:00.
    why: "Listen to the start of each word: шістна́дцять begins like шість, and дев'ятна́дцять like де́в'ять."
  - id: 5
    fill: Авто́бус відправля́ється о _двадця́тій_.
    en: The bus leaves at 20:00.
    wrong:
      двадця́та: Двадця́та tells the time. After о it ends in -ій.
      двана́дцятій: О двана́дцятій is at 12:00.
      двана́дцята: Двана́дцята is 12:00, and does not follow о.
    why: Двадця́тій is stressed on -цят-, which helps to tell it from двана́дцятій.
  - dialogue: Take away twelve
    lines:
      - Окса́на> Ось ро́зклад. Є по́їзд о шістна́дцятій де́сять. = Here is the timetable. There is a train at 16:10.
      - Том> Це о шо́стій? Чудо́во! = Is that at six? Great!
      - Окса́на> Ні, о четве́ртій. О шо́стій — це о вісімна́дцятій. = No, at four. Six is 18:00.
      - Том> Ага́. А ось цей відправля́ється о сімна́дцятій. = Aha. And this one here leaves at 17:00.
      - Окса́на> Не мо́жу. Я закі́нчую о дев'ятна́дцятій. = I can't. I finish at 19:00.
      - Том> Тоді́ о двадця́тій п'ятна́дцять? = At 20:15, then?
      - Окса́на> То́ме, цей по́їзд ї́де в По́льщу. Наш — о два́дцять дру́гій. = Tom, that train goes to Poland. Ours is at 22:00.
  - id: 6
    say: f> Уже́ сімна́дцята, а наш по́їзд о вісімна́дцятій три́дцять.
    en: It is 17:00 already, and our train is at 18:30.
    ask: How long is it until the train?
    right: An hour and a half
    wrong:
      - Two and a half hours
      - Half an hour
    why: It is сімна́дцята, 17:00, and the train is о вісімна́дцятій три́дцять, at 18:30.
  - id: 7
    tiles: О котрі́й <відправля́ється ~ насту́пний по́їзд>?
    en: What time does the next train leave?
    also:
      - Насту́пний по́їзд <о котрі́й ~ відправля́ється>?
    extra: [котра́, насту́пна]
    why: Відправля́ється is the timetable's word for leaving. По́їзд is masculine, so it takes насту́пний.
  - id: 8
    type: Наш (по́їзд|по́тяг) (відправля́ється|відхо́дить|вируша́є|ї́де|від'їжджа́є) о сімна́дцятій (|годи́ні|нуль нуль).
    en: Our train leaves at 17:00.
    also:
      - О сімна́дцятій (|годи́ні) <наш (по́їзд|по́тяг) ~ (відправля́ється|відхо́дить|вируша́є)>.
      - Наш (по́їзд|по́тяг) (відправля́ється|відхо́дить|вируша́є|ї́де) о п'я́тій (ве́чора).
    why: Сімна́дцять loses its -ь and takes -ій after о.
    mistakes:
      Наш по́їзд відправля́ється о сімна́дцять: The hour is "the seventeenth", о сімна́дцятій.
  - id: 9
    say: f> По́їзд о дев'ятна́дцятій.
    en: The train is at 19:00.
    ask: Check that you have understood.
    right: Це о сьо́мій, так?
    wrong:
      - Це о дев'я́тій, так?
      - Це о во́сьмій, так?
    why: Take away twelve. The nineteenth hour is seven in the evening.
  - id: 15
    type: <У понеді́лок ~ (по́їзд|по́тяг) (відправля́ється|відхо́дить|вируша́є|ї́де) пізні́ше>.
    en: On Monday the train leaves later.
    also:
      - (По́їзд|По́тяг) (у понеді́лок (відправля́ється|відхо́дить)|(відправля́ється|відхо́дить) у понеді́лок) пізні́ше.
    why: Понеді́лок does not change after у. Пізні́ше is "later".
  - id: 11
    tiles: Банк працю́є, але́ о чотирна́дцятій почина́ється пере́рва.
    en: The bank is open, but the break begins at 14:00.
    also:
      - Банк працю́є, але́ <пере́рва ~ почина́ється ~ о чотирна́дцятій>.
    extra: [чотирна́дцята, п'ятна́дцятій]
    why: Opening hours use the 24-hour clock too, with о and the ending -ій.
  - id: 13
    fill: Уро́к почина́ється о _вісімна́дцятій_.
    en: The lesson begins at 18:00.
    wrong:
      сімна́дцятій: О сімна́дцятій is at 17:00.
      шістна́дцятій: О шістна́дцятій is at 16:00.
      дев'ятна́дцятій: О дев'ятна́дцятій is at 19:00.
    why: Вісімна́дцятій starts with ві́сім. Without its first syllable it would be an hour earlier.
  - id: 12
    type: Оста́нній авто́бус (|відправля́ється|відхо́дить|ї́де) о (двадця́тій|во́сьмій) (|годи́ні) (три́дцять|три́дцять хвили́н).
    en: The last bus is at 20:30.
    also:
      - Оста́нній авто́бус (|відправля́ється|відхо́дить|ї́де) о пів на дев'я́ту.
    why: Only the hour takes -ій. The minutes stay a plain три́дцять.
    mistakes:
      Оста́нній авто́бус о двана́дцятій три́дцять: That is 12:30. The twentieth hour is двадця́тій.
  - id: 10
    dictation: За́раз шістна́дцята годи́на.
    en: It is 16:00 now.
    why: Шістна́дцята keeps the т of шість in writing, though you hardly hear it.
