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
      - Today I'm working in the morning.
      - Today I'm working in the daytime.
    why: Вночі́ is the night proper, when other people are asleep.
  - id: 2
    say: Вдень я за́йнятий, а вве́чері ві́льний.
    en: I'm busy in the daytime, but free in the evening.
    ask: When can you meet him?
    right: In the evening
    wrong:
      - In the daytime
      - In the morning
    why: Вве́чері comes from ве́чір, and вдень from день.
  - id: 3
    fill: _Коли́_ ти вдо́ма?
    en: When are you at home? (informal)
    wrong:
      Чому́: Чому́ asks why.
      Де: Де asks where.
    why: Коли́ asks about time.
    grammar: questions
  - words: [obidaty, vecheriaty, vidpochyvaty]
  - pattern: A verb for every meal
    text: 'Like сні́дати, these need no word for "have": обі́да**ю** is "I have lunch" and вече́ря**ю** "I have dinner". Відпочива́ти takes the same endings and keeps its -ва-.'
    examples:
      - Вдень я обі́даю в кафе́. = In the daytime I have lunch in a café.
      - Вве́чері ми вече́ряємо й відпочива́ємо. = In the evening we have dinner and relax.
  - id: 4
    listen: Коли́ ви обі́даєте?
    en: When do you have lunch?
    wrong:
      - Коли́ ви сні́даєте?
      - Коли́ ви вече́ряєте?
    why: Обі́дати is to have the meal in the middle of the day.
    grammar: first-conjugation
  - id: 5
    fill: Вве́чері батьки́ _відпочива́ють_.
    en: In the evening the parents relax.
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
    fill: Вночі́ я _сплю_.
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
  - id: 8
    tiles: Вве́чері ми ди́вимося телеві́зор.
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
    tiles: Вдень кіт спить.
    also:
      - <Вдень ~ кіт ~ спить>.
    en: In the daytime the cat sleeps.
    extra: [сплю, день]
    why: Кіт is він, so the verb is спить.
    grammar: second-conjugation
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
    type: <Вве́чері ~ (я) відпочива́ю>.
    also:
      - Я вве́чері відпочива́ю.
      - (Вечора́ми|Вве́чері) (я) (відпочива́ю|розслабля́юся|розслабля́юсь).
      - (Я) <(відпочива́ю|розслабля́юся|розслабля́юсь) ~ (вве́чері|вечора́ми)>.
    en: In the evening I relax.
    why: Вве́чері starts with a double в and needs no preposition.
    mistakes:
      Ве́чір я відпочива́ю: Ве́чір is the noun. "In the evening" is вве́чері.
  - id: 12
    type: (Я) <(дивлю́ся|дивлю́сь) ~ телеві́зор>.
    also:
      - <(Я) ~ за́раз> (дивлю́ся|дивлю́сь) телеві́зор.
      - (Я) (дивлю́ся|дивлю́сь) телеба́чення.
    en: I'm watching television.
    why: The я form of диви́тися has an extra л.
    mistakes:
      Я ба́чу телеві́зор: Ба́чу is "I see". To watch is диви́тися.
    grammar: reflexive-verbs
  - id: 13
    dictation: Ді́ти вже сплять.
    en: The children are already asleep.
    why: "With вони́, спа́ти adds л: сплять."
    grammar: second-conjugation
