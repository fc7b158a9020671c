title: After work
situation: Taras wants to know when his sister and Tom ever see each other.
grammar: time
steps:
  - words: [vden, vvecheri, vnochi, koly]
  - id: 1
    meaning: f> Сього́дні я працю́ю вночі́.
    en: Today I'm working at night.
    wrong:
      - Today I'm working in the evening.
      - Today I'm working all day.
      - Today I'm working at home.
    why: Вночі́ is the night proper, when other people are asleep.
  - id: 2
    say: Уде́нь я за́йнятий, а вве́чері ві́льний.
    en: I'm busy in the daytime, but free in the evening.
    ask: When is he free?
    right: In the evening
    wrong:
      - In the daytime
      - In the morning
      - At night
    why: Вве́чері comes from ве́чір, and вдень from день.
  - id: 3
    fill: _Коли́_ ти вдо́ма?
    en: When are you at home? (informal)
    wrong:
      Чому́: Чому́ asks why.
      Хіба́: Хіба́ asks in surprise whether it is so.
    why: Коли́ asks about time.
    grammar: questions
  - words: [obidaty, vecheriaty, vidpochyvaty]
  - pattern: A verb for every meal
    text: 'Like сні́дати, these need no word for "have": обі́да**ю** is "I have lunch" and вече́ря**ю** "I have dinner". Відпочива́ти takes the same endings and keeps its -ва-.'
    examples:
      - Уде́нь я обі́даю в кафе́. = In the daytime I have lunch in a café.
      - Уве́чері ми вече́ряємо й відпочива́ємо. = In the evening we have dinner and relax.
  - id: 4
    listen: Коли́ ви обі́даєте?
    en: When do you have lunch?
    wrong:
      - Коли́ ви сні́даєте?
      - Коли́ ви вече́ряєте?
    why: Обі́дати is to have the meal in the middle of the day.
    grammar: first-conjugation
  - id: 5
    fill: Уве́чері батьки́ _відпочива́ють_.
    en: In the evening my parents relax.
    wrong:
      відпочива́є: That form is for one person.
      відпочива́ємо: That form goes with ми.
    why: Батьки́ are вони́, so the verb ends in -ють.
    grammar: first-conjugation
  - words: [dyvytysia, televizor, spaty]
  - pattern: An extra л
    text: Like роби́ти, these two verbs add **л** with я and вони́. Спа́ти goes сп**лю**, спиш, спить, спимо́, спите́, сп**лять**. Диви́тися goes див**лю́**ся, ди́вишся, ди́виться, ди́вимося, ди́витеся, ди́в**ля**ться.
    examples:
      - Я дивлю́ся телеві́зор. = I'm watching television.
      - Ти вже спиш? = Are you asleep yet?
  - id: 6
    fill: Та́то _ди́виться_ телеві́зор.
    en: Dad is watching television.
    wrong:
      дивлю́ся: Дивлю́ся goes with я.
      ди́вляться: Ди́вляться goes with вони́.
    why: Та́то is він, so the form is ди́виться, with no л.
    grammar: reflexive-verbs
  - id: 7
    fill: Уночі́ я _сплю_.
    en: At night I sleep.
    wrong:
      спить: Спить goes with він or вона́.
      спиш: Спиш goes with ти.
    why: "The я form of спа́ти adds л: сплю."
    grammar: second-conjugation
  - dialogue: Ships in the night
    lines:
      - Тара́с> То́ме, що ти ро́биш уве́чері? = Tom, what do you do in the evening?
      - Том> Вече́ряю, відпочива́ю, дивлю́ся телеві́зор. = I have dinner, relax and watch television.
      - Тара́с> А Окса́на? = And Oksana?
      - Том> Вона́ за́раз працю́є вночі́, а вдень спить. = She's working nights at the moment, and sleeps in the daytime.
      - Тара́с> А коли́ ви ра́зом? = So when are you together?
      - Том> Коли́ я сні́даю, а вона́ вече́ряє! = When I'm having breakfast and she's having dinner!
      - Тара́с> Ціка́во! Яка́ суча́сна сім'я́! = Interesting! What a modern family!
  - id: 8
    tiles: Уве́чері ми ди́вимося телеві́зор.
    also:
      - <Вве́чері ~ (ми) ди́вимося телеві́зор>.
      - Ми <вве́чері ~ ди́вимося> телеві́зор.
      - <Вве́чері ~ (ми)> телеві́зор ди́вимося.
      - Телеві́зор (ми) ди́вимося вве́чері.
    en: In the evening we watch television.
    extra: [вночі́, ди́вляться]
    why: With ми the ending is -имо, and -ся follows it.
    grammar: reflexive-verbs
  - id: 9
    tiles: Уночі́ Дніпро́ особли́во га́рний.
    also:
      - Дніпро́ <вночі́ ~ особли́во га́рний>.
      - Особли́во га́рний Дніпро́ вночі́.
    en: At night the Dnipro is especially beautiful.
    extra: [вдень, га́рне]
    why: Уночі́ is "at night" in one word. Дніпро́ is masculine, so it is га́рний.
  - id: 14
    say: f> Ви вже вече́ряєте?
    en: Are you having dinner already?
    ask: The two of you haven't started. You are watching television. What do you answer?
    right: Ще ні, ди́вимося телеві́зор.
    wrong:
      - Ще ні, ди́вляться телеві́зор.
    why: You are speaking for two, so the verb has the ми ending, -имо, before -ся.
    grammar: reflexive-verbs
  - id: 10
    type: Коли́ (ти/ви) (вече́ряєш/вече́ряєте)?
    also:
      - Коли́ (вече́ряєш|вече́ряєте)?
      - (Ти/Ви) коли́ (вече́ряєш/вече́ряєте)?
      - О котрі́й (|годи́ні) (ти/ви) (вече́ряєш/вече́ряєте)?
      - О котрі́й (|годи́ні) (вече́ряєш|вече́ряєте)?
      - Коли́ (в те́бе|у вас) вече́ря?
    en: When do you have dinner?
    why: 'Вече́ряти is "have dinner" in one word: ти вече́ряєш, ви вече́ряєте.'
    grammar: first-conjugation
  - id: 11
    type: <Уве́чері ~ я> про́сто відпочива́ю.
    also:
      - <(Вве́чері|Вечора́ми) ~ (я)> (про́сто|ті́льки|лише́) (відпочива́ю|розслабля́юся|розслабля́юсь).
      - (Я) (про́сто|ті́льки|лише́) (відпочива́ю|розслабля́юся|розслабля́юсь) (вве́чері|вечора́ми).
    en: In the evening I just relax.
    why: Уве́чері needs no preposition, and відпочива́ти keeps its -ва-.
  - id: 13
    dictation: Ді́ти вже сплять.
    en: The children are already asleep.
    why: "With вони́, спа́ти adds л: сплять."
    grammar: second-conjugation
  - id: 12
    type: (Я) дивлю́ся телеві́зор, коли́ (|я) обі́даю.
    also:
      - Коли́ (я) обі́даю, (|то) (я) дивлю́ся телеві́зор.
      - (Я) дивлю́ся телеві́зор (за обі́дом|під час обі́ду).
    en: I watch television when I have lunch.
    why: The я form of диви́тися has an extra л. Коли́ joins two clauses, as "when" does.
    mistakes:
      Я ба́чу телеві́зор, коли́ обі́даю: Ба́чу is "I see". To watch is диви́тися.
    grammar: reflexive-verbs
  - id: 15
    tiles: Уде́нь ді́вчинка спить.
    also:
      - <Уде́нь ~ ді́вчинка ~ спить>.
    en: The little girl sleeps in the daytime.
    extra: [сплю, день]
    why: Ді́вчинка is вона́, so the verb is спить.
    grammar: second-conjugation
