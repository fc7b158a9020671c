title: Happy birthday!
situation: It is Mariia's party, and everyone is expected to wish her something.
grammar: wishes
steps:
  - words: [vitaty, bazhaty, shchastia, zdorovia]
  - pattern: Congratulate, then wish
    text: Learn **з днем наро́дження**, "happy birthday", as one piece; you can put віта́ю тебе́ or віта́ю вас before it. A wish usually follows. After бажа́ю the person is in the dative (**тобі́**, **вам**) and the wish is in the genitive, which for ща́стя and здоро́в'я looks just like the dictionary form.
    examples:
      - Віта́ю тебе́ з днем наро́дження! = Happy birthday to you!
      - Бажа́ю тобі́ ща́стя й здоро́в'я! = I wish you happiness and health!
      - Бажа́ю вам га́рного дня! = I wish you a nice day!
  - id: 1
    listen: Віта́ю з днем наро́дження!
    en: Happy birthday!
    wrong:
      - Віта́ємо з днем наро́дження!
    why: Word for word, this is "I congratulate with the day of birth". Say it on the day or after it, never before.
    culture: birthdays
  - id: 2
    meaning: Бажа́ємо вам здоро́в'я!
    en: We wish you health!
    wrong:
      - We wish you happiness!
      - I wish you health!
      - I wish you happiness!
    why: The ending -ємо means "we". Health is the first thing to wish an older person.
  - id: 3
    fill: Бажа́ю _тобі́_ ща́стя!
    en: I wish you happiness! (informal)
    wrong:
      тебе́: Тебе́ follows віта́ю. A wish goes "to you".
      вам: Вам is for someone you call ви.
      вас: Вас follows віта́ю, and it is for someone you call ви.
    why: You wish happiness to someone, so the person is in the dative.
  - id: 4
    fill: Віта́ю _вас_ із днем наро́дження!
    en: Happy birthday to you! (polite)
    wrong:
      вам: Вам follows бажа́ю. Віта́ю takes a direct object.
      тебе́: Тебе́ is informal.
      тобі́: Тобі́ is informal, and it follows бажа́ю.
    why: You congratulate someone directly, so віта́ю takes the accusative, вас.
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
  - words: [vechirka, spivaty, tantsiuvaty, pisnia, holosno]
  - pattern: What song is this?
    text: To ask what something is when you do not recognise it, say **що це за** and the word in its dictionary form.
    examples:
      - Що це за фільм? = What film is this?
      - Що це за вечі́рка? Чому́ так го́лосно? = What is this party? Why is it so loud?
  - id: 5
    say: На вечі́рці Андрі́й співа́є, а ді́ти танцю́ють.
    en: At the party Andrii is singing and the children are dancing.
    ask: What are the children doing?
    right: Dancing
    wrong:
      - Singing
    why: Танцю́ють is "they dance". After на, вечі́рка becomes вечі́рці.
    grammar: first-conjugation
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
  - dialogue: Your turn, Tom
    lines:
      - Том> Марі́є, віта́ю тебе́ з днем наро́дження! = Mariia, happy birthday!
      - Марі́я> Що? Тут усі́ ду́же го́лосно співа́ють! = What? Everyone is singing very loudly here!
      - Том> Бажа́ю тобі́ ща́стя й здоро́в'я! = I wish you happiness and health!
      - Марі́я> Дя́кую, То́ме! Тобі́ ^подо́бається вечі́рка? = Thank you, Tom! Are you enjoying the party?
      - Том> Ду́же! А що це за пі́сня? = Very much! And what song is this?
      - Марі́я> Моя́ улю́блена. Ти співа́єш чи танцю́єш? = My favourite. Do you sing or dance?
      - Том> Я їм торт. = I eat cake.
  - id: 6
    meaning: Ви ду́же го́лосно співа́єте.
    en: You sing very loudly.
    wrong:
      - You sing very slowly.
      - You speak very loudly.
      - You speak very slowly.
    why: Го́лосно is "loudly", and співа́єте is the ви form of співа́ти.
    grammar: adverbs
  - id: 9
    tiles: <Мені́ ~ ду́же подо́бається ~ ця пі́сня>.
    en: I really like this song.
    extra: [цю, пі́сню, я]
    also:
      - Ду́же мені́ подо́бається ця пі́сня.
      - Ця пі́сня ду́же мені́ подо́бається.
    why: The song is the subject of подо́бається, so it stays ця пі́сня.
    grammar: liking
  - id: 14
    say: f> О котрі́й почина́ється вечі́рка?
    en: What time does the party start?
    ask: What do you reply?
    right: О пів на сьо́му.
    wrong:
      - На сьо́мому по́версі.
      - Сьо́мого ли́пня.
    why: О котрі́й asks for a time on the clock. О пів на сьо́му is half past six.
    grammar: time
  - id: 11
    type: (Я) (бажа́ю|зи́чу) вам (ща́стя й здоро́в'я|здоро́в'я й ща́стя)!
    en: I wish you happiness and health! (polite)
    also:
      - (Я) вам (бажа́ю|зи́чу) (ща́стя й здоро́в'я|здоро́в'я й ща́стя)!
      - (Я) бажа́ю (ща́стя й здоро́в'я|здоро́в'я й ща́стя) (|вам)!
      - (Ща́стя й здоро́в'я|Здоро́в'я й ща́стя) вам (|бажа́ю)!
      - Ща́стя вам і здоро́в'я!
    why: The person you wish it to is вам. A real birthday wish goes on for much longer than this.
    mistakes:
      Бажа́ю вас ща́стя й здоро́в'я: A wish goes "to you", which is вам.
    culture: birthdays
  - id: 12
    type: (Я) <пога́но ~ танцю́ю>, (але́|зате́|та) (|я) <люблю́ ~ співа́ти>.
    en: I dance badly, but I love singing.
    also:
      - (Я) <пога́но ~ танцю́ю>, (але́|зате́) мені́ (|ду́же) подо́бається співа́ти.
      - (Я) <пога́но ~ танцю́ю>, (але́|зате́) (я) (ду́же люблю́|обо́жнюю) співа́ти.
      - Танцю́ю я пога́но, (але́|зате́|а) <люблю́ ~ співа́ти>.
      - Танцю́ю я пога́но, (але́|зате́) (ду́же люблю́|обо́жнюю) співа́ти.
    why: Танцюва́ти loses -ва- in the present, like працюва́ти. After люблю́, співа́ти keeps its dictionary form.
    mistakes:
      Я пога́но танцюва́ю, але́ люблю́ співа́ти: The -ва- drops out in the present, which leaves танцю́ю.
    grammar: first-conjugation
  - id: 13
    type: Що це за пі́сня? <Вона́ ~ мені́> подо́бається.
    en: What song is this? I like it.
    also:
      - (Що це за|Що за|Що то за|Яка́ це) пі́сня? (Вона́ мені́ подо́бається|Мені́ (вона́) подо́бається|Мені́ подо́бається вона́|Вона́ подо́бається мені́).
    why: After що це за the word stays пі́сня. The song does the appealing, so "it" is вона́.
    mistakes:
      Що це за пі́сню? Вона́ мені́ подо́бається: After що це за the word keeps its dictionary form.
    grammar: liking
  - id: 15
    say: f> З днем наро́дження! Бажа́ю тобі́ ща́стя!
    en: Happy birthday! I wish you happiness!
    ask: What do you reply?
    right: Дя́кую, мені́ ду́же приє́мно!
    wrong:
      - Ви́бачте, я не хоті́в.
      - Будь ла́ска, нічо́го страшно́го!
    why: Thank the person, and add мені́ приє́мно, "that is nice to hear".
    culture: birthdays
