title: What a day!
situation: Tom tells Oksana how he lost his keys, missed his bus and got home at midnight.
grammar: past
steps:
  - words: [pochaty, zakinchyty, povernutysia, zalyshyty]
  - pattern: What happened next
    text: These verbs tell of one event that got done, so they move a story along. Their past is regular. Link them with **споча́тку**, **по́тім** and **наре́шті**. Mind the stress in поча́в, but почала́ and почали́.
    examples:
      - Я поча́в ра́но, а закі́нчив пі́зно. = I started early and finished late.
      - f> Споча́тку я зали́шила валі́зу в готе́лі. = First I left my suitcase at the hotel.
      - Наре́шті ми поверну́лися додо́му. = At last we got back home.
  - id: 1
    meaning: f> Я почала́ о во́сьмій, а закі́нчила о шо́стій.
    en: I started at eight and finished at six.
    wrong:
      - I started at seven and finished at six.
      - I started at eight and got back at six.
      - I started at seven and got back at six.
    why: Почала́ and закі́нчила both end in -ла, since a woman is speaking.
  - id: 2
    fill: Окса́на _поверну́лася_ з ліка́рні о деся́тій.
    en: Oksana got back from the hospital at ten.
    wrong:
      поверну́вся: That is the form for a man.
      поверну́ла: Without -ся the verb means "turned".
      поверну́в: Without -ся it means "turned", and it is for a man.
    why: With -ся, поверну́ти, to turn, becomes "to come back".
  - id: 3
    tiles: Де <ти ~ зали́шив> бага́ж?
    en: Where did you leave your luggage? (informal, to a man)
    extra: [зали́шила, закі́нчив]
    also:
      - Де зали́шив бага́ж?
      - Де ти бага́ж зали́шив?
      - Ти де <зали́шив ~ бага́ж>?
    why: Зали́шити is to leave a thing somewhere, and for a man its past ends in -в.
  - id: 11
    tiles: (Ми) вча́сно закі́нчили проє́кт.
    en: We finished the project on time.
    extra: [закі́нчив, зали́шили]
    also:
      - (Ми) закі́нчили <проє́кт ~ вча́сно>.
      - Проє́кт ми <закі́нчили ~ вча́сно>.
    why: Закі́нчили says that the work got done.
  - id: 4
    type: Коли́ (ви) <поверну́лися ~ додо́му>?
    en: When did you get back home? (polite)
    also:
      - Ви коли́ <поверну́лися ~ додо́му>?
      - Коли́ ви (верну́лися|прийшли́|приї́хали) додо́му?
      - О котрі́й (|годи́ні) (ви) (поверну́лися|прийшли́|приї́хали) додо́му?
    why: Ви takes -ли, and -ся comes last. Додо́му is "to home".
    mistakes:
      Коли́ ви поверну́лися вдо́ма: Вдо́ма is "at home". Coming back takes додо́му.
  - words: [zahubyty, vyrishyty, staty, kinets]
  - id: 5
    listen: Я загуби́в па́спорт у ваго́ні.
    en: I lost my passport in the carriage.
    wrong:
      - Я зали́шив па́спорт у ваго́ні.
      - Я загуби́в квито́к у ваго́ні.
      - Я зали́шив квито́к у ваго́ні.
    why: Загуби́в is "lost". With зали́шив you would know where it is.
  - id: 6
    fill: У кінці́ листопа́да _ста́ло_ хо́лодно.
    en: At the end of November it got cold.
    wrong:
      став: There is no subject, so the verb is neuter.
      ста́ла: Ста́ла would need a feminine subject.
      ста́ли: Ста́ли would need a plural subject.
    why: Ста́ло хо́лодно works like було́ хо́лодно. Кіне́ць loses its е in у кінці́.
  - id: 10
    meaning: Кіне́ць фі́льму був ду́же хоро́ший.
    en: The end of the film was very good.
    wrong:
      - The end of the song was very good.
      - The end of the film was very bad.
      - The end of the song was very bad.
    why: Кіне́ць is masculine, and фі́льму is "of the film".
    grammar: genitive
  - dialogue: And that's not the end
    lines:
      - Окса́на> Ну, як спра́ви? Ти таки́й вто́млений! = Well, how are things? You look so tired!
      - Том> Я поча́в працюва́ти о сьо́мій, а закі́нчив о деся́тій ве́чора. = I started work at seven and finished at ten at night.
      - Том> По́тім до́вго чека́в на зупи́нці й наре́шті ви́рішив іти́ пі́шки. = Then I waited for ages at the stop, and in the end I decided to walk.
      - Окса́на> А авто́бус? = What about the bus?
      - Том> Його́ не було́. Ста́ло хо́лодно, я поверну́вся о двана́дцятій. І це ще не кіне́ць! = It never came. It got cold, and I was back at twelve. And that's not the end of it!
      - Окса́на> Ти що, ^загуби́в ключі́? = Don't tell me you lost your keys?
      - Том> Я теж так ду́мав. Шука́в їх ці́лу годи́ну. = That's what I thought too. I looked for them for a whole hour.
      - Окса́на> І де ж ти їх зали́шив? = So where had you left them?
      - Том> У две́рях. Ще вра́нці. = In the door. That morning.
  - id: 7
    say: f> Троле́йбуса не було́, і я ви́рішила ї́хати на таксі́.
    en: There was no trolleybus, so I decided to take a taxi.
    ask: What did she decide, and why?
    right: To take a taxi, as there was no trolleybus
    wrong:
      - To go on foot, as there was no trolleybus
      - To take a taxi, as there was no tram
      - To go on foot, as there was no tram
    why: Ви́рішила is followed by the dictionary form, like "decided to".
  - id: 8
    tiles: (Ми) <ви́йшли ~ з авто́буса> й поверну́ли право́руч.
    en: We got off the bus and turned right.
    extra: [поверну́лися, авто́бус]
    why: Поверну́ли, with no -ся, is "turned". The past of ви́йти is ви́йшов, ви́йшла, ви́йшли, like that of іти́.
    grammar: motion
  - id: 9
    type: (Я) (загуби́в/загуби́ла) (|свій) квито́к і (ви́рішив/ви́рішила) (іти́|піти́) пі́шки.
    en: I lost my ticket and decided to walk.
    also:
      - (Я) (загуби́в/загуби́ла) (|свій) квито́к і (ви́рішив/ви́рішила) (пройти́ся|пі́шки йти).
    why: Both verbs match the speaker, and the second needs no я of its own.
  - id: 15
    tiles: (Ми) <чека́ли на троле́йбус ~ до двана́дцятої>.
    en: We waited for the trolleybus until twelve.
    extra: [двана́дцять, чека́в]
    also:
      - До двана́дцятої ми чека́ли на троле́йбус.
      - На троле́йбус ми чека́ли до двана́дцятої.
      - (Ми) <чека́ли троле́йбус ~ до двана́дцятої>.
      - (Ми) чека́ли до двана́дцятої на троле́йбус.
    why: До with the genitive is "until", and the hour is an ordinal.
    grammar: time
  - id: 13
    type: Вона́ почала́ (вивча́ти|вчи́ти) украї́нську (|мо́ву) у кві́тні.
    en: She started learning Ukrainian in April.
    also:
      - У кві́тні (вона́) почала́ (вивча́ти|вчи́ти) украї́нську (|мо́ву).
      - Вона́ (у кві́тні почала́|почала́ у кві́тні) (вивча́ти|вчи́ти) украї́нську (|мо́ву).
      - Почала́ (вивча́ти|вчи́ти) украї́нську (|мо́ву) у кві́тні.
    why: Почала́ is followed by the dictionary form, and is stressed on its ending.
  - id: 12
    type: Ста́ло (хо́лодно|зи́мно), (і|тому́|тож) ми поверну́лися (в готе́ль|до готе́лю).
    en: It got cold, and we went back to the hotel.
    also:
      - (Похолода́ло|Ста́ло хо́лодно), (і|тому́|тож) ми (поверну́лися|верну́лися|пішли́ наза́д) (в готе́ль|до готе́лю).
    why: With no subject, "got" is the neuter ста́ло. Готе́ль is where you went, so it keeps its form after в.
    mistakes:
      Став хо́лодно, і ми поверну́лися в готе́ль: There is no subject, so the verb is ста́ло.
  - id: 14
    say: f> Я загуби́ла телефо́н!
    en: I have lost my phone!
    ask: What do you reply?
    right: Ой! Мо́же, ти зали́шила його́ вдо́ма?
    wrong:
      - Кла́сно! А де ти купи́ла його́?
      - Молоде́ць! Коли́ ти закі́нчила?
    why: Загуби́ла is bad news, so you help her to think where she left it.
