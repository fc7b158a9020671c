title: Happy birthday!
situation: It is Mariia's party, and everyone is expected to wish her something.
grammar: wishes
steps:
  - words: [vitaty, bazhaty, shchastia, zdorovia]
  - pattern: Congratulate, then wish
    text: Learn **з днем наро́дження**, "happy birthday", as one piece; you can put віта́ю тебе́ or віта́ю вас before it. A wish usually follows. After бажа́ю the person is in the dative (**тобі́**, **вам**) and the wish is in the genitive, which for ща́стя and здоро́в'я looks just like the dictionary form.
    examples:
      - Віта́ю тебе́ з днем наро́дження! = Happy birthday to you!
      - Бажа́ю тобі́ ща́стя і здоро́в'я! = I wish you happiness and health!
      - Бажа́ю вам га́рного дня! = I wish you a nice day!
  - id: 1
    listen: Віта́ю з днем наро́дження!
    en: Happy birthday!
    wrong:
      - Віта́ємо з днем наро́дження!
      - Коли́ твій день наро́дження?
    why: Word for word, this is "I congratulate with the day of birth". Say it on the day or after it, never before.
    culture: birthdays
  - id: 2
    meaning: Бажа́ємо вам здоро́в'я!
    en: We wish you health!
    wrong:
      - We wish you happiness!
      - I wish you health!
    why: The ending -ємо means "we". Health is the first thing to wish an older person.
  - id: 3
    fill: Бажа́ю _тобі́_ ща́стя!
    en: I wish you happiness!
    wrong:
      тебе́: Тебе́ follows віта́ю. A wish goes "to you".
      ти: Ти is only ever the subject.
    why: You wish happiness to someone, so the person is in the dative.
  - id: 4
    fill: Віта́ю _вас_ із днем наро́дження!
    en: Happy birthday to you! (polite)
    wrong:
      вам: Вам follows бажа́ю. Віта́ю takes a direct object.
      ви: Ви is only ever the subject.
    why: You congratulate someone directly, so віта́ю takes the accusative, вас.
  - words: [vechirka, spivaty, tantsiuvaty, pisnia, holosno]
  - id: 5
    say: На вечі́рці Андрі́й співа́є, а ді́ти танцю́ють.
    en: At the party Andrii is singing and the children are dancing.
    ask: What are the children doing?
    right: Dancing
    wrong:
      - Singing
      - Drawing
    why: Танцю́ють is "they dance". After на, вечі́рка becomes вечі́рці.
    grammar: first-conjugation
  - dialogue: Your turn, Tom
    lines:
      - Том> Марі́є, віта́ю тебе́ з днем наро́дження! = Mariia, happy birthday!
      - Марі́я> Що? Тут усі́ ду́же го́лосно співа́ють! = What? Everyone is singing very loudly here!
      - Том> Бажа́ю тобі́ ща́стя і здоро́в'я! = I wish you happiness and health!
      - Марі́я> Дя́кую, То́ме! Тобі́ ^подо́бається вечі́рка? = Thank you, Tom! Are you enjoying the party?
      - Том> Ду́же! А яка́ це пі́сня? = Very much! And what song is this?
      - Марі́я> Моя́ улю́блена. Ти співа́єш чи танцю́єш? = My favourite. Do you sing or dance?
      - Том> Я їм торт. = I eat cake.
  - id: 6
    meaning: Ви ду́же го́лосно співа́єте.
    en: You sing very loudly.
    wrong:
      - You sing very well.
      - You speak very loudly.
      - You dance very slowly.
    why: Го́лосно is "loudly", and співа́єте is the ви form of співа́ти.
    grammar: adverbs
  - id: 7
    fill: Усі́ співа́ють украї́нську _пі́сню_.
    en: Everyone is singing a Ukrainian song.
    wrong:
      пі́сня: The song is what they sing, so it needs the accusative.
      пі́сні: Украї́нську is accusative singular, and the noun must match it.
    why: As an object, пі́сня becomes пі́сню.
    grammar: accusative
  - id: 8
    tiles: (Я) бажа́ю вам га́рної вечі́рки!
    en: I wish you a nice party! (polite)
    extra: [вас, вечі́рка, га́рна]
    also:
      - (Я) вам бажа́ю га́рної вечі́рки!
      - Га́рної вечі́рки вам бажа́ю!
      - Га́рної вам вечі́рки (|бажа́ю)!
      - (Я) бажа́ю га́рної вечі́рки (|вам)!
      - Га́рної вечі́рки (вам|бажа́ю вам|я вам бажа́ю)!
    why: What you wish is in the genitive, so га́рна вечі́рка becomes га́рної вечі́рки.
  - id: 9
    tiles: <Мені́ ~ ду́же подо́бається ~ ця пі́сня>.
    en: I really like this song.
    extra: [цю, пі́сню, я]
    also:
      - Ду́же мені́ подо́бається ця пі́сня.
      - Ця пі́сня ду́же мені́ подо́бається.
    why: The song is the subject of подо́бається, so it stays ця пі́сня.
    grammar: liking
  - id: 10
    type: З днем наро́дження!
    en: Happy birthday!
    also:
      - (Я) віта́ю (|тебе́|вас) з днем наро́дження!
      - Я (тебе́|вас) віта́ю з днем наро́дження!
      - Віта́ємо (|тебе́|вас) з днем наро́дження!
      - З днем наро́дження (тебе́|вас)!
      - Ми віта́ємо (|тебе́|вас) з днем наро́дження!
      - Поздоровля́ю (|тебе́|вас) з днем наро́дження!
      - Віта́ння з днем наро́дження!
      - (Щасли́вого|Га́рного) дня наро́дження!
    why: This is the short form, with віта́ю left unsaid. After з, день becomes днем.
    mistakes:
      Щасли́вий день наро́дження: That copies the English. Ukrainians say з днем наро́дження.
      З день наро́дження: In this greeting день becomes днем.
  - id: 11
    type: Бажа́ю вам здоро́в'я!
    en: I wish you health! (polite)
    also:
      - (Я) (бажа́ю|зи́чу) <вам ~ здоро́в'я>!
      - Я вам бажа́ю здоро́в'я!
      - (Я) бажа́ю здоро́в'я!
      - Здоро́в'я вам (|бажа́ю)!
      - Вам бажа́ю здоро́в'я!
      - Я вам зи́чу здоро́в'я!
      - (Я) (бажа́ю|зи́чу) вам (міцно́го|до́брого) здоро́в'я!
    why: The person you wish it to is вам. A real birthday wish goes on for much longer than this.
    mistakes:
      Бажа́ю вас здоро́в'я: A wish goes "to you", which is вам.
    culture: birthdays
  - id: 12
    type: (Ти) <^хо́чеш ~ танцюва́ти>?
    en: Do you want to dance? (informal)
    also:
      - Чи (ти хо́чеш|хо́чеш ти|хо́чеш) танцюва́ти?
      - (|Чи) (ти) хо́чеш потанцюва́ти?
      - (Ти) потанцюва́ти хо́чеш?
      - (|Чи) хо́чеш ти (танцюва́ти|потанцюва́ти)?
    why: After хо́чеш the second verb keeps its dictionary form.
    grammar: modals
