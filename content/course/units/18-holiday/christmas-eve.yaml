title: Christmas Eve
situation: In Grandma's village the family waits for the first star, and then sits down to the Holy Supper.
grammar: wishes
steps:
  - words: [rizdvo, sviato, sviatvechir, khrystos-narodyvsia, slavimo-yoho]
  - pattern: With the holiday!
    text: >-
      To greet someone on any holiday, say **з** and its name in the instrumental, as in [з днем наро́дження](lesson:happy-birthday).
      Віта́ю can go in front, or be left out.
      At Christmas many families also use a greeting with a fixed reply.
    examples:
      - З Різдво́м! = Merry Christmas!
      - Віта́ю вас зі свя́том! = Happy holiday to you!
      - Христо́с народи́вся! Славі́мо Його́! = Christ is born! Let us praise Him!
  - id: 1
    meaning: Сього́дні Святве́чір, а за́втра Різдво́.
    en: Today is Christmas Eve, and tomorrow is Christmas.
    wrong:
      - Today is Sunday, and tomorrow is Christmas.
      - Today is Christmas Eve, and tomorrow is a birthday.
      - Today is Sunday, and tomorrow is a birthday.
    why: Святве́чір is the "holy evening" before Різдво́.
    grammar: no-to-be
  - id: 2
    say: До́брий ве́чір! Христо́с народи́вся! Зі свя́том!
    en: Good evening! Christ is born! Happy holiday!
    ask: What is the traditional reply?
    right: Славі́мо Його́!
    wrong:
      - Ласка́во про́симо!
      - До́брого ра́нку!
    why: The set reply to Христо́с народи́вся is Славі́мо Його́, "Let us praise Him".
    culture: christmas
  - id: 3
    fill: Віта́ю вас із _Різдво́м_!
    en: Merry Christmas to you!
    wrong:
      Різдво́: After з the holiday needs the instrumental.
      Різдва́: Різдва́ is the genitive, as in пі́сля Різдва́.
    why: You greet someone "with" Christmas, so Різдво́ ends in -ом.
  - id: 4
    tiles: (Я) <віта́ю ~ тебе́> зі свя́том!
    also:
      - Зі свя́том (тебе́)!
      - Віта́ю зі свя́том (тебе́)!
      - Зі свя́том тебе́ віта́ю!
      - Я віта́ю зі свя́том (тебе́)!
      - Зі свя́том (я) віта́ю (тебе́)!
      - Зі свя́том я тебе́ віта́ю!
    en: Happy holiday to you! (informal)
    extra: [тобі́, свя́то]
    why: Віта́ю takes a direct object, тебе́. Before св-, з grows into зі.
  - words: [sviatyi, kutia, svichka, tradytsiia, holovnyi]
  - id: 5
    meaning: Кутя́ — це головна́ стра́ва на Святі́й вече́рі.
    en: Kutia is the main dish at the Holy Supper.
    wrong:
      - Kutia is the first dish at the Holy Supper.
      - Kutia is the main dish at the Christmas lunch.
      - Kutia is the first dish at the Christmas lunch.
    why: Свята́ вече́ря is the Christmas Eve meal, and головна́ comes from голова́, head.
    grammar: adjectives
  - dialogue: The first star
    lines:
      - Том> Па́ні Га́нно, чому́ ми не сіда́ємо? Усе́ вже на столі́. Що ще тре́ба зроби́ти? = Hanna, why aren't we sitting down? Everything is already on the table. What else needs doing?
      - Га́нна> Чека́ємо на пе́ршу зі́рку. Така́ тради́ція на Святве́чір. = We are waiting for the first star. That is the tradition on Christmas Eve.
      - О́ля> Бабу́сю, я ба́чу зі́рку! Чи це не зі́рка? = Grandma, I can see a star! Or isn't that a star?
      - Петро́> Зі́рка, зі́рка, бо я голо́дний. Ось сві́чка, сіда́йте. Христо́с народи́вся! = It's a star all right, because I am hungry. Here is the candle, sit down. Christ is born!
      - Том> Славі́мо Його́! Скі́льки тут страв? = Let us praise Him! How many dishes are there?
      - Га́нна> Двана́дцять, і всі без м'я́са, на́віть без смета́ни. Це Свята́ вече́ря. Споча́тку кутя́, вона́ головна́. = Twelve, and all without meat, even without sour cream. This is the Holy Supper. Kutia first, it is the main one.
      - Том> Ду́же сма́чно! І узва́р теж. Зі свя́том вас! = It's delicious! So is the uzvar. Happy holiday to you!
  - id: 6
    say: f> На не́бі хма́ри, тому́ ми по́ки не ба́чимо зі́рки.
    en: There are clouds in the sky, so we can't see a star yet.
    ask: What does she say?
    right: Clouds are hiding the star
    wrong:
      - Trees are hiding the star
      - Clouds are hiding the moon
      - Trees are hiding the moon
    why: Хма́ри are clouds, and the family waits until it sees a зі́рка.
    grammar: linking
    culture: christmas
  - id: 7
    listen: На столі́ стої́ть сві́чка.
    en: There is a candle on the table.
    wrong:
      - На вікні́ стої́ть сві́чка.
      - На столі́ стої́ть скля́нка.
      - На вікні́ стої́ть скля́нка.
    why: A candle "stands" on the table. In the plural the stress moves, свічки́.
    grammar: locative
  - id: 8
    fill: Бабу́ся готу́є _кутю́_ з ме́дом.
    en: Grandma is making kutia with honey.
    wrong:
      кутя́: Кутя́ is the subject form, and here it is being made.
      куте́ю: Куте́ю is the instrumental, as in з куте́ю.
      куті́: Куті́ is the genitive, as in тарі́лка куті́.
    why: Кутя́ is the object, so -я becomes -ю.
    grammar: accusative
  - id: 10
    type: З Різдво́м!
    also:
      - (|Віта́ю|Віта́ю вас|Віта́ю тебе́|Віта́ємо) з Різдво́м (|Христо́вим)!
      - З Різдво́м (вас|тебе́)!
      - (Весе́лого|Щасли́вого) Різдва́!
      - (Я віта́ю|Віта́ємо) (|вас|тебе́) з Різдво́м (|Христо́вим)!
      - (Весе́лих|Щасли́вих) різдвя́них свят!
      - Бажа́ю (|вам|тобі́) (весе́лого|щасли́вого) Різдва́!
    en: Merry Christmas!
    why: The shortest Christmas greeting is just "with Christmas", in the instrumental.
    mistakes:
      З Різдво́: After з the holiday takes the instrumental, Різдво́м.
  - id: 13
    type: (Я) ба́чу зі́рку! (Напе́вно|Мабу́ть), (уже́) мо́жна сіда́ти.
    also:
      - (Я) <ба́чу ~ зі́рку>! (Напе́вно|Мабу́ть), (ми) (|вже) мо́жемо (сіда́ти|сі́сти).
      - (Я) <ба́чу ~ зі́рку>! (Напе́вно|Мабу́ть), <(|уже́|тепе́р) ~ мо́жна> (сіда́ти|сі́сти).
      - (Я) ба́чу зі́рку! (Напе́вно|Мабу́ть), (тепе́р|за́раз|уже́) (ми) мо́жемо (сіда́ти|сі́сти).
      - (Я) ба́чу зі́рку! Ми, (напе́вно|мабу́ть), ((|вже|тепе́р) мо́жемо (сіда́ти|сі́сти)|мо́жемо (сіда́ти|сі́сти) за́раз).
    en: I can see a star! We can probably sit down now.
    why: Seeing needs no "can", and мо́жна with an infinitive needs no "we".
    grammar: modals
    culture: christmas
  - id: 15
    fill: У нас _рі́зні_ тради́ції, але́ свя́то одне́.
    en: We have different traditions, but the holiday is the same.
    wrong:
      рі́зна: Рі́зна is singular, and тради́ції is plural.
      головні́: Головні́ means "main".
      головна́: Головна́ means "main", and is singular.
    why: Тради́ції is plural, so the adjective ends in -і.
    grammar: adjectives
  - id: 14
    type: ^Мо́жна фотографува́ти? Тут (так|ду́же) га́рно!
    also:
      - (Чи) (мо́жна (|мені́)|(я) мо́жу) (фотографува́ти|сфотографува́ти|пофотографува́ти|зроби́ти фо́то)? <Тут ~ (так|ду́же) (га́рно|краси́во)>!
    en: May I take photos? It's so beautiful here!
    why: Мо́жна with an infinitive is the simplest way to ask leave.
    grammar: modals
  - id: 11
    type: Різдво́ — (|це) моє́ улю́блене свя́то, (бо|тому́ що) ми (|всі) ра́зом.
    also:
      - (Різдво́ — (|це) моє́ (улю́блене|найулю́бленіше) свя́то|Моє́ улю́блене свя́то — (|це) Різдво́), (бо|тому́ що) (ми (всі)|всі ми) ра́зом.
    en: Christmas is my favourite holiday, because we are together.
    why: Свя́то is neuter, so it takes моє́ and улю́блене.
    grammar: adjectives
    mistakes:
      Різдво́ — мій улю́блений свя́то, бо ми ра́зом: Свя́то is neuter, so it is моє́ улю́блене.
  - id: 12
    dictation: Христо́с народи́вся!
    en: Christ is born!
    why: This is the greeting from Christmas Eve onwards. Народи́вся is the past of народи́тися.
  - id: 9
    tiles: Це на́ша головна́ тради́ція.
    also:
      - Це головна́ на́ша тради́ція.
    en: This is our main tradition.
    extra: [головни́й, наш]
    why: Тради́ція is feminine, so на́ша and головна́ both end in -а.
    grammar: adjectives
