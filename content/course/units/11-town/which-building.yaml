title: Which building?
situation: Oksana is in Emma's new street, where all the blocks look alike, and rings for directions.
grammar: ordinals-dates
steps:
  - words: [budynok, pershyi, druhyi, tretii]
  - pattern: First, second, third
    text: "Words for order are adjectives, and match their noun: пе́рш**ий**, пе́рш**а**, пе́рш**е**, пе́рш**і**. Тре́тій has soft endings, like си́ній: тре́т**я**, тре́т**є**, тре́т**і**."
    examples:
      - Наш буди́нок дру́гий. = Our building is the second one.
      - Ось пе́рша кварти́ра. = Here is flat one.
      - Пе́рша впра́ва легка́, а дру́га — ні. = The first exercise is easy, but the second is not.
      - Тре́тє вікно́ моє́. = The third window is mine.
  - id: 1
    listen: Це дру́гий буди́нок.
    en: It is the second building.
    wrong:
      - Це пе́рший буди́нок.
      - Це дру́гий магази́н.
      - Це пе́рший магази́н.
    why: Дру́гий is "second", and буди́нок is a building of any size.
  - id: 2
    fill: Це вже моя́ _тре́тя_ кварти́ра в Ки́єві.
    en: This is already my third flat in Kyiv.
    wrong:
      тре́тій: Тре́тій is masculine, and кварти́ра is feminine.
      дру́га: Дру́га has the right ending, but it means second.
      дру́гий: Дру́гий means second, and is masculine.
    why: Кварти́ра is feminine, and the soft feminine ending is -я.
  - id: 3
    meaning: Пе́рший буди́нок сі́рий, а тре́тій — жо́втий.
    en: The first building is grey, and the third is yellow.
    wrong:
      - The first building is yellow, and the third is grey.
      - The first building is grey, and the second is yellow.
      - The first building is yellow, and the second is grey.
    why: Пе́рший is first and тре́тій is third. Both are masculine, to match буди́нок.
  - id: 14
    tiles: Пе́рша кімна́та — спа́льня, а дру́га — ку́хня.
    en: The first room is the bedroom, and the second is the kitchen.
    also:
      - Спа́льня — пе́рша кімна́та, а ку́хня — дру́га.
    extra: [пе́рший, дру́гий]
    why: Кімна́та is feminine, so both words for order end in -а.
  - words: [dveri, pidizd, ostannii]
  - id: 4
    say: f> Оста́нній під'ї́зд, кварти́ра сімна́дцять.
    en: The last entrance, flat seventeen.
    ask: Where does she live?
    right: Last entrance, flat 17
    wrong:
      - Last entrance, flat 18
      - Third entrance, flat 17
      - Third entrance, flat 18
    why: A block has several entrances, and оста́нній під'ї́зд is the last one. Сімна́дцять is seventeen.
    culture: addresses
  - id: 5
    fill: Ось _на́ші_ две́рі.
    en: Here is our door.
    wrong:
      на́ша: На́ша is for one feminine thing, and две́рі is plural.
      ва́ші: Ва́ші has the right ending, but it means "your".
      ва́ша: Ва́ша means "your", and is for one feminine thing.
    why: Две́рі is always plural, so "our" is на́ші.
    grammar: plurals
  - dialogue: They all look alike
    lines:
      - Окса́на> Алло́, Е́ммо! Я вже тут. Яки́й твій буди́нок? = Hello, Emma! I am here already. Which building is yours?
      - Е́мма> Но́мер дев'ятна́дцять. Таки́й висо́кий, сі́рий. = Number nineteen. A tall grey one.
      - Окса́на> Тут усі́ висо́кі й сі́рі! А но́мера на стіні́ нема́є. = They are all tall and grey here! And there is no number on the wall.
      - Е́мма> ^Ба́чиш кіо́ск? Бі́ля ньо́го пе́рший буди́нок, а мій — тре́тій. = Can you see the kiosk? The first building is next to it, and mine is the third.
      - Окса́на> Ага́, ба́чу. А під'ї́зд яки́й? Дру́гий? = Aha, I see it. And which entrance? The second?
      - Е́мма> Ні, оста́нній. Там кори́чневі две́рі. = No, the last. It has a brown door.
      - Окса́на> Тут две́рі зеле́ні. = The door here is green.
      - Е́мма> Ой, то́чно! Кори́чневі — це моя́ стара́ адре́са. = Oh, that's right! Brown was my old address.
  - id: 6
    say: f> Це не дру́гий під'ї́зд, а тре́тій. Дру́гий — там, де зеле́ні две́рі.
    en: This is not the second entrance but the third. The second is where the green door is.
    ask: Which entrance has the green door?
    right: The second
    wrong:
      - The third
      - The first
      - The last
    why: The speaker is at the third entrance. Там, де means "there, where", and points to the second.
  - id: 7
    tiles: Ви́бачте, це ^пе́рший під'ї́зд чи оста́нній?
    en: Excuse me, is this the first entrance or the last?
    also:
      - Ви́бачте, це пе́рший чи оста́нній під'ї́зд?
    extra: [пе́рша, оста́ння]
    why: Під'ї́зд is masculine, and so are both adjectives. Оста́нній has soft endings, like тре́тій.
  - id: 15
    tiles: Продаве́ць у кіо́ску не зна́є, де цей буди́нок.
    en: The man at the kiosk doesn't know where this building is.
    also:
      - Де цей буди́нок, продаве́ць у кіо́ску не зна́є.
    extra: [кіо́ск, ця]
    why: Кіо́ск ends in к, so its locative is у кіо́ску. Буди́нок is masculine and takes цей.
    grammar: locative
  - id: 8
    type: (Мій буди́нок|Мій дім) дру́гий, (бі́ля|ко́ло) (магази́ну|крамни́ці).
    en: My building is the second one, next to the shop.
    also:
      - Мій (буди́нок|дім) дру́гий, (по́руч|по́ряд) із (магази́ном|крамни́цею).
    why: Буди́нок is masculine, so it takes мій and дру́гий. Бі́ля takes the genitive.
    mistakes:
      Мій буди́нок два, бі́ля магази́ну: Два is "two". For "the second one", say дру́гий.
  - id: 9
    dictation: Дру́гий під'ї́зд, кварти́ра одина́дцять.
    en: The second entrance, flat eleven.
    why: Під'ї́зд has an apostrophe before ї. A flat's number is usually a plain number.
  - id: 13
    type: Наш (буди́нок|дім) жо́втий, (а|і) две́рі (|в нас|в ньо́му) черво́ні.
    en: Our building is yellow, and the door is red.
    why: Буди́нок is masculine, but две́рі is plural, so "red" is черво́ні.
    mistakes:
      Наш буди́нок жо́втий, а две́рі черво́на: Две́рі is plural even for one door, so it takes черво́ні.
    grammar: adjectives
  - id: 10
    type: Пе́рші две́рі — (|це) ку́хня, (а|і) (оста́нні|оста́нні две́рі) — (|це) (туале́т|вбира́льня).
    en: The first door is the kitchen, and the last one is the toilet.
    why: Две́рі is plural even for one door, so "first" is пе́рші and "last" is оста́нні.
    mistakes:
      Пе́рша две́рі — ку́хня, а оста́ння — туале́т: Две́рі is plural, so both adjectives end in -і.
  - id: 11
    say: f> Яки́й у те́бе під'ї́зд?
    en: Which entrance is yours?
    ask: Yours is the third. What do you answer?
    right: Тре́тій.
    wrong:
      - Тре́тя.
      - Дру́гий.
      - Дру́га.
    why: The answer matches під'ї́зд, which is masculine.
  - id: 12
    tiles: Це оста́нній пиріжо́к, і він мій!
    en: This is the last pie, and it is mine!
    extra: [оста́ння, моя́]
    why: Оста́нній is "last" of anything. Пиріжо́к is masculine, so "it" is він.
