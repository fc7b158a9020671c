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
      - Скі́льки ко́штує квито́к до Ки́єва? = How much is a ticket to Kyiv?
      - Це квито́к на швидки́й по́їзд. = This is a ticket for the fast train.
  - id: 1
    meaning: Це швидки́й по́їзд до Льво́ва?
    en: Is this the fast train to Lviv?
    wrong:
      - Is this the fast train from Lviv?
      - Is this the last train to Lviv?
      - Is this the last train from Lviv?
    why: Швидки́й is the adjective to go with шви́дко, and до gives the destination.
  - id: 2
    listen: f> У вас сьо́мий ваго́н.
    en: You are in carriage seven.
    wrong:
      - У вас во́сьмий ваго́н.
      - У вас сьо́ме мі́сце.
      - У вас во́сьме мі́сце.
    why: Literally this is "you have the seventh carriage". The number is on your ticket.
    grammar: ordinals-dates
  - id: 3
    fill: Два _квитки́_ до Льво́ва, будь ла́ска.
    en: Two tickets to Lviv, please.
    wrong:
      квито́к: Квито́к is one ticket.
      квиткі́в: Квиткі́в follows п'ять and higher numbers.
      квитка́: Квитка́ is the genitive, as after нема́є.
    why: After два, квито́к drops its о and takes -и.
    grammar: numbers
  - words: [prybuvaty, ranok, nich]
  - pattern: Morning or evening?
    text: "After the hour, add the part of the day in the genitive: **ра́нку** (in the morning), **дня** (in the afternoon), **ве́чора** (in the evening) or **но́чі** (at night). A train that arrives **прибува́є**."
    examples:
      - По́їзд відправля́ється о деся́тій ве́чора. = The train leaves at ten in the evening.
      - Він прибува́є о шо́стій ра́нку. = It arrives at six in the morning.
      - Ми прибува́ємо об одина́дцятій ве́чора. = We arrive at eleven in the evening.
      - За́раз дру́га годи́на но́чі. = It is two in the morning (literally, of the night).
  - id: 4
    meaning: По́їзд ї́де всю ніч.
    en: The train travels all night.
    wrong:
      - The train travels all day.
      - The bus travels all night.
      - The bus travels all day.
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
      - The bus arrives
      - The bus leaves
    why: Прибува́є is "arrives". Leaving is відправля́ється.
    grammar: time
  - id: 7
    say: f> Ва́ші докуме́нти, будь ла́ска.
    en: Your documents, please.
    ask: Which reply fits?
    right: Ось мій па́спорт.
    wrong:
      - Ось мій раху́нок.
      - Ось мій ро́зклад.
    why: Докуме́нти means your ID. Train tickets carry your name, so keep your passport handy.
    grammar: politeness
  - id: 15
    tiles: Мо́жна на вівто́рок або́ на четве́р?
    en: Could I have one for Tuesday or Thursday?
    also:
      - Мо́жна на четве́р або́ на вівто́рок?
      - На вівто́рок або́ на четве́р мо́жна?
      - Мо́жна на (вівто́рок або́ четве́р|четве́р або́ вівто́рок)?
    extra: [се́реду, для]
    why: A ticket is на a day, and these two days are masculine, so they do not change.
    grammar: accusative
  - id: 8
    tiles: Квито́к на по́їзд о сімна́дцятій ко́штує шістсо́т гри́вень.
    en: A ticket for the train at 17:00 costs six hundred hryvnias.
    also:
      - На по́їзд о сімна́дцятій квито́к ко́штує шістсо́т гри́вень.
    extra: [по́їзді, дев'ятсо́т]
    why: A ticket for a train takes на with the accusative, so по́їзд does not change.
    grammar: accusative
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
    type: (Скажі́ть|Підкажі́ть) (|мені́), де (|тут|є|знахо́диться) (п'я́тий ваго́н|ваго́н (|но́мер) п'ять)?
    en: Tell me, where is carriage five? (polite)
    also:
      - (Скажі́ть|Підкажі́ть), будь ла́ска, де (|тут) (п'я́тий ваго́н|ваго́н (|но́мер) п'ять)?
    why: People usually say "the fifth carriage", п'я́тий ваго́н.
    grammar: ordinals-dates
  - id: 13
    say: f> Є по́їзд о трина́дцятій і о шістна́дцятій. На яки́й?
    en: There is a train at 13:00 and one at 16:00. Which one?
    ask: You want the one at four in the afternoon. What do you answer?
    right: На дру́гий, будь ла́ска.
    wrong:
      - На пе́рший, будь ла́ска.
    why: Four in the afternoon is о шістна́дцятій, the second train that she names.
    grammar: time
  - id: 14
    type: (Мені́ потрі́бен|Мені́ потрі́бний|Мені́ тре́ба|Потрі́бен|Тре́ба) квито́к на ра́нок, (а) не на ніч.
    en: I need a ticket for the morning, not for the night.
    why: A ticket for a time takes на with the accusative, which leaves ра́нок and ніч as they are.
    mistakes:
      Мені́ потрі́бен квито́к для ра́нку, а не для но́чі: A ticket is на a time, not для.
    grammar: accusative
  - id: 9
    tiles: Це ^швидки́й по́їзд чи звича́йний?
    en: Is it a fast train or an ordinary one?
    also:
      - Це швидки́й чи звича́йний по́їзд?
    extra: [шви́дко, звича́йно]
    why: Both adjectives match по́їзд. Шви́дко and звича́йно are adverbs, and cannot describe it.
    grammar: adjectives
  - id: 12
    type: (Ось|От|Це) мій па́спорт. (|А) Тут (|є) моє́ ім'я́ й (|моє́) прі́звище.
    en: Here is my passport. My first name and surname are here.
    also:
      - (Ось|От|Це) мій па́спорт. (Моє́|Мої́) ім'я́ й прі́звище тут.
      - (Ось|От|Це) мій па́спорт. Тут мої́ ім'я́ й прі́звище.
    why: A train ticket carries your name, so the clerk copies it from your passport. Ім'я́ is neuter and takes моє́.
    grammar: possessives
