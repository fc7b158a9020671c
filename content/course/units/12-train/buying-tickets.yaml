title: Two tickets to Lviv
situation: At the station window, Tom buys the tickets himself.
grammar: motion
steps:
  - words: [kvytok, vahon, shvydkyi]
  - pattern: Asking for a ticket
    text: "A ticket is **до** a town, with the genitive, and **на** a day or a train, with the accusative. Квито́к drops its о before an ending: два квит**ки́**. Carriages go by order, so carriage seven is сьо́мий ваго́н."
    examples:
      - Оди́н квито́к до Оде́си, будь ла́ска. = One ticket to Odesa, please.
      - Два квитки́ на п'я́тницю. = Two tickets for Friday.
      - Це квито́к на швидки́й по́їзд. = This is a ticket for the fast train.
  - id: 1
    meaning: Це швидки́й по́їзд до Льво́ва?
    en: Is this the fast train to Lviv?
    wrong:
      - Is this the fast train from Lviv?
      - Is this the first train to Lviv?
      - Is this the fast bus to Lviv?
    why: Швидки́й is the adjective to go with шви́дко, and до gives the destination.
  - id: 2
    listen: f> У вас сьо́мий ваго́н.
    en: You are in carriage seven.
    wrong:
      - У вас во́сьмий ваго́н.
      - У вас шо́стий ваго́н.
      - У вас сьо́ме мі́сце.
    why: Literally this is "you have the seventh carriage". The number is on your ticket.
    grammar: ordinals-dates
  - id: 3
    fill: Два _квитки́_ до Льво́ва, будь ла́ска.
    en: Two tickets to Lviv, please.
    wrong:
      квито́к: Квито́к is one ticket.
      кві́ти: Кві́ти are flowers.
    why: After два, квито́к drops its о and takes -и.
    grammar: numbers
  - words: [prybuvaty, ranok, nich]
  - pattern: Morning or evening?
    text: "After the hour, add the part of the day in the genitive: **ра́нку** (in the morning), **дня** (in the afternoon), **ве́чора** (in the evening) or **но́чі** (at night). A train **відправля́ється** (departs) and **прибува́є** (arrives)."
    examples:
      - По́їзд відправля́ється о деся́тій ве́чора. = The train leaves at ten in the evening.
      - Він прибува́є о шо́стій ра́нку. = It arrives at six in the morning.
      - За́раз дру́га годи́на но́чі. = It is two in the morning (literally, of the night).
  - id: 4
    meaning: По́їзд ї́де всю ніч.
    en: The train travels all night.
    wrong:
      - The train travels all day.
      - The train travels all morning.
      - The train arrives at night.
    why: Ніч is feminine, so "all night" is всю ніч.
    grammar: time
  - id: 5
    fill: Авто́бус прибува́є о сьо́мій _ра́нку_.
    en: The bus arrives at seven in the morning.
    wrong:
      ра́нок: After the hour, ра́нок takes the genitive.
      но́чі: Но́чі means "at night".
    why: О сьо́мій ра́нку is literally "at the seventh of the morning".
    grammar: time
  - words: [pasport, dokument]
  - dialogue: At the window
    lines:
      - Том> До́брий день! Два квитки́ до Льво́ва на п'я́тницю, будь ла́ска. = Hello! Two tickets to Lviv for Friday, please.
      - Жі́нка> На ра́нок чи на ве́чір? = For the morning or the evening?
      - Том> На ве́чір. О котрі́й відправля́ється по́їзд? = For the evening. What time does the train leave?
      - Жі́нка> О деся́тій. Прибува́є о шо́стій ра́нку. Ва́ші докуме́нти? = At ten. It arrives at six in the morning. Your documents?
      - Том> Ось мій па́спорт. = Here is my passport.
      - Жі́нка> Це ^ви на фо́то? Ду́же молоди́й! Сьо́мий ваго́н. = Is that you in the photo? Very young! Carriage seven.
  - id: 6
    say: f> По́їзд прибува́є о шо́стій ра́нку.
    en: The train arrives at six in the morning.
    ask: What happens at six in the morning?
    right: The train arrives
    wrong:
      - The train leaves
      - The ticket office opens
    why: Прибува́є is "arrives". Leaving is відправля́ється.
    grammar: time
  - id: 7
    say: f> Ва́ші докуме́нти, будь ла́ска.
    en: Your documents, please.
    ask: Which reply fits?
    right: Ось мій па́спорт.
    wrong:
      - Ось мій ваго́н.
      - Ось мій ро́зклад.
    why: Докуме́нти means your ID. Train tickets carry your name, so keep your passport handy.
    grammar: politeness
  - id: 8
    tiles: О котрі́й <відправля́ється ~ наш по́їзд>?
    en: What time does our train leave?
    also:
      - Наш по́їзд <о котрі́й ~ відправля́ється>?
    extra: [котра́, прибува́є]
    why: О котрі́й is short for о котрі́й годи́ні, "at what time".
    grammar: time
  - id: 9
    dictation: Швидки́й по́їзд прибува́є вра́нці.
    en: The fast train arrives in the morning.
    why: With no clock time before it, "in the morning" is вра́нці.
    grammar: time
  - id: 10
    type: (|Да́йте) Оди́н квито́к (до Ки́єва|в Ки́їв|на Ки́їв), будь ла́ска.
    en: One ticket to Kyiv, please.
    also:
      - Будь ла́ска, (|да́йте) (оди́н) квито́к (до Ки́єва|в Ки́їв|на Ки́їв).
      - (Квито́к|Да́йте квито́к) (до Ки́єва|в Ки́їв|на Ки́їв), будь ла́ска.
      - Да́йте, будь ла́ска, (оди́н) квито́к (до Ки́єва|в Ки́їв|на Ки́їв).
      - (Мені́|Да́йте мені́) (оди́н) квито́к до Ки́єва, будь ла́ска.
      - (Будь ла́ска, да́йте мені́|Да́йте мені́, будь ла́ска,|Мені́, будь ла́ска,) (оди́н) квито́к до Ки́єва.
      - Оди́н квито́к, будь ла́ска, до Ки́єва.
      - До Ки́єва оди́н квито́к, будь ла́ска.
    why: До takes the genitive, and the ї of Ки́їв becomes є in Ки́єва.
    mistakes:
      Оди́н квито́к до Ки́їв, будь ла́ска: After до, Ки́їв becomes Ки́єва.
      Оди́н квито́к до Ки́єві, будь ла́ска: Ки́єві is the locative, as in у Ки́єві. До needs Ки́єва.
  - id: 11
    type: Де (|тут|є|знахо́диться) (п'я́тий ваго́н|ваго́н (|но́мер) п'ять)?
    en: Where is carriage five?
    also:
      - П'я́тий ваго́н де?
    why: People usually say "the fifth carriage", п'я́тий ваго́н.
    grammar: ordinals-dates
  - id: 12
    type: (Ось|От|Це|Тут) мій па́спорт.
    en: Here is my passport.
    why: Ось is the "here is" for handing something over. Па́спорт is masculine.
    grammar: possessives
