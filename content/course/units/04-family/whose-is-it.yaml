title: Whose is this?
situation: The guests are leaving Oksana's flat, and everyone's things are in one heap by the door.
grammar: possessives
steps:
  - words: [chyi, sumka, riukzak, parasolia]
  - pattern: Whose?
    text: '"Whose" matches the thing, just as мій does: **чий**, **чия́**, **чиє́**, and **чиї́** in the plural. Це usually comes straight after it. The answer can be one word with the same gender: мій, моя́, моє́ or мої́.'
    examples:
      - Чий це рюкза́к? Мій. = Whose rucksack is this? Mine.
      - Чия́ це су́мка? Моя́. = Whose bag is this? Mine.
      - Чиє́ це я́блуко? Моє́. = Whose apple is this? Mine.
  - id: 1
    meaning: f> А парасо́ля чия́?
    en: And whose is the umbrella?
    wrong:
      - And where is the umbrella?
      - And whose is the rucksack?
      - And where is the rucksack?
    why: Чия́ asks whose, and is feminine like парасо́ля.
  - id: 2
    fill: _Чий_ це м'яч?
    en: Whose ball is this?
    wrong:
      Чия́: Чия́ is for feminine nouns such as су́мка.
      Чиє́: Чиє́ is for neuter nouns such as фо́то.
    why: М'яч ends in a consonant and is masculine, so it takes чий.
  - id: 3
    fill: f> Су́мка? Так, вона́ _моя́_.
    en: The bag? Yes, it's mine.
    wrong:
      мій: Мій would be the answer about рюкза́к.
      моє́: Моє́ would be the answer about a neuter thing.
    why: Моя́ means both my and mine, and matches су́мка.
  - words: [kliuch, hamanets, okuliary]
  - id: 4
    listen: Ви́бачте, це ^ваш гамане́ць?
    en: Excuse me, is this your wallet?
    wrong:
      - Ви́бачте, це ваш рюкза́к?
      - Ви́бачте, це наш гамане́ць?
      - Ви́бачте, це наш рюкза́к?
    why: Гамане́ць is a wallet or a purse, and it is masculine.
  - id: 5
    fill: Де _мої́_ окуля́ри?
    en: Where are my glasses?
    wrong:
      мій: Мій is for one masculine thing, such as ключ.
      моя́: Моя́ is for one feminine thing, such as су́мка.
    why: Окуля́ри is always plural, so it takes мої́.
  - id: 6
    tiles: Це не мій ключ.
    also:
      - Це ключ не мій.
      - Не мій це ключ.
      - Ключ це не мій.
    en: This is not my key.
    extra: [ні, моя́]
    why: Не stands before мій, the word that it denies.
    grammar: negation
  - words: [mabut]
  - id: 7
    say: f> Гамане́ць, мабу́ть, удо́ма.
    en: The wallet is probably at home.
    ask: How sure is she that the wallet is at home?
    right: She thinks so
    wrong:
      - She is certain
      - She doubts it
    why: Мабу́ть marks a guess that you think is right.
    grammar: no-to-be
  - dialogue: By the door
    lines:
      - Окса́на> Чия́ це парасо́ля? = Whose umbrella is this?
      - Е́мма> Моя́, дя́кую. І су́мка теж моя́. = Mine, thanks. And the bag is mine too.
      - Окса́на> А чий це телефо́н? = And whose phone is this?
      - Е́мма> Не зна́ю. А де Тара́с? У те́бе ^є його́ но́мер? = I don't know. And where is Taras? Do you have his number?
      - Окса́на> Є. За́раз… Алло́? = I do. One moment… Hello?
      - Том> Алло́, це Том. Телефо́н, мабу́ть, його́. = Hello, this is Tom. The phone is probably his.
      - Окса́на> І рюкза́к його́, і ключ, і гамане́ць! = And so are the rucksack, the key and the wallet!
  - id: 8
    tiles: Ой, це не моя́ парасо́ля!
    also:
      - Ой, <це ~ парасо́ля> не моя́!
      - Ой, не моя́ це парасо́ля!
    en: Oh, this isn't my umbrella!
    extra: [мій, ні]
    why: Парасо́ля is feminine, so it takes моя́, and не stands before that.
    grammar: negation
  - id: 10
    type: Чия́ (це) (су́мка|су́мочка|то́рба)?
    also:
      - Це чия́ су́мка?
      - Чия́ ця су́мка?
      - Ця су́мка чия́?
      - (Це) су́мка чия́?
    en: Whose bag is this?
    why: Су́мка is feminine, so "whose" is чия́.
    mistakes:
      Чий це су́мка: Чий is masculine. With су́мка it is чия́.
  - id: 15
    tiles: Це не мій телефо́н, а його́.
    en: This is not my phone, but his.
    also:
      - Це його́ телефо́н, а не мій.
      - Це телефо́н не мій, а його́.
    extra: [її́, моя́]
    why: Його́ means "his" and can stand alone, as мій can. After не, "but" is а.
  - id: 11
    type: Де мій рюкза́к і (|мій) гамане́ць?
    also:
      - Де мої́ (рюкза́к і гамане́ць|гамане́ць і рюкза́к)?
      - Де мій (наплі́чник|рюкза́к) і (|мій) гамане́ць?
      - Де мій гамане́ць і (|мій) рюкза́к?
    en: Where are my rucksack and wallet?
    why: Both words end in a consonant and are masculine, so they take мій.
    mistakes:
      Де моя́ рюкза́к і гамане́ць: Рюкза́к is masculine, so it takes мій.
  - id: 13
    dictation: Чиї́ це окуля́ри?
    en: Whose glasses are these?
    why: Окуля́ри is plural, so "whose" is чиї́, with ї at the end.
  - id: 12
    type: (Секу́нду|Секу́ндочку|Одну́ секу́нду|Хвили́нку), (ось|от) (твій|ваш) ключ.
    en: Just a second, here is your key.
    why: Ось is the word for handing something over. Ключ is masculine, so it takes твій or ваш.
  - id: 9
    tiles: Це, мабу́ть, її́ окуля́ри.
    also:
      - Мабу́ть, це її́ окуля́ри.
      - Це її́ окуля́ри, мабу́ть.
      - Це її́, мабу́ть, окуля́ри.
      - <Це ~ окуля́ри>, мабу́ть, її́.
    en: These are probably her glasses.
    extra: [його́, вона́]
    why: Її́ stays the same before a plural, and мабу́ть can go first or second.
  - id: 14
    say: f> Чий це ґу́дзик?
    en: Whose button is this?
    ask: You think that it is probably yours. What do you answer?
    right: Мабу́ть, мій.
    wrong:
      - Мабу́ть, моя́.
      - Мабу́ть, моє́.
      - Мабу́ть, мої́.
    why: Чий shows that ґу́дзик is masculine, so "mine" is мій.
