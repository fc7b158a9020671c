title: Don't miss a date
situation: You add the birthdays from July to December and find that one is very close.
grammar: ordinals-dates
steps:
  - words: [lypen, serpen, veresen, pamiataty]
  - id: 1
    meaning: Я пам'ята́ю, це у ве́ресні.
    en: I remember, it is in September.
    wrong:
      I remember, it is in March.: March is бе́резень, with б at the start.
      I think it is in September.: '"I think" is ду́маю.'
    why: Пам'ята́ю is "I remember", and у ве́ресні is "in September".
    grammar: locative
  - id: 2
    listen: У ли́пні ми ї́демо в село́.
    en: In July we are going to the village.
    wrong:
      - У се́рпні ми ї́демо в село́.
      - У сі́чні ми ї́демо в село́.
    why: Ли́пень, July, becomes ли́пні after у, like the other months in -ень.
    grammar: locative
  - id: 3
    fill: У дідуся́ день наро́дження дру́гого _се́рпня_.
    en: Grandpa's birthday is on the second of August.
    wrong:
      се́рпні: Се́рпні goes after у, when no day is given.
      се́рпень: After a day the month needs the genitive.
      сі́чня: Сі́чня is "of January".
    why: After the day, се́рпень becomes се́рпня, "of August".
  - words: [zhovten, lystopad, hruden]
  - id: 4
    say: f> У Тара́са день наро́дження в листопа́ді, а в Андрі́я — у гру́дні.
    en: Taras's birthday is in November, and Andrii's is in December.
    ask: When is Andrii's birthday?
    right: In December
    wrong:
      - In November
      - In October
    why: А в Андрі́я starts the second half, and у гру́дні is "in December".
    grammar: locative
  - id: 5
    tiles: <Мені́ подо́бається ~ Львів у жо́втні>.
    en: I like Lviv in October.
    extra: [жо́втня, я]
    also:
      - <У жо́втні ~ мені́ подо́бається Львів>.
      - <Львів ~ у жо́втні ~ мені́ подо́бається>.
    why: "With no day given, the month takes у and the locative: у жо́втні."
    grammar: locative
  - words: [chyslo, trydtsiatyi, vazhlyvyi]
  - pattern: What is the date today?
    text: "To name a date, make the day neuter, to match число́: тридця́т**е**, пе́рш**е**, тре́т**є**. To say that something happens *on* that date, use **-ого** as before. The month is in the genitive either way; листопа́д becomes листопа́д**а**."
    examples:
      - Яке́ сього́дні число́? = What is the date today?
      - Сього́дні тридця́те жо́втня. = Today is the thirtieth of October.
      - Я ї́ду додо́му пе́ршого листопа́да. = I am going home on the first of November.
  - dialogue: Only eight days left
    lines:
      - Окса́на> Ти ^пам'ята́єш, коли́ в бабу́сі день наро́дження? = Do you remember when Grandma's birthday is?
      - Том> Так, тридця́того ли́пня. = Yes, on the thirtieth of July.
      - Окса́на> Пра́вильно. Це ду́же важли́ва да́та. А в Марі́ї? = Right. It is a very important date. And Mariia's?
      - Том> Двадця́того жо́втня. А яке́ сього́дні число́? = On the twentieth of October. And what is the date today?
      - Окса́на> Двана́дцяте. = The twelfth.
      - Том> Вже? А в нас нема́є подару́нка! = Already? And we have no present!
  - id: 6
    fill: Сього́дні _тридця́те_ ве́ресня.
    en: Today is the thirtieth of September.
    wrong:
      тридця́тий: The day agrees with число́, which is neuter.
      три́дцять: Три́дцять is "thirty". A date needs "thirtieth".
    why: "When you name the date, the day is neuter: тридця́те."
  - id: 7
    meaning: Це ду́же важли́вий день.
    en: It is a very important day.
    wrong:
      It is a very hard day.: '"Hard" or "heavy" is важки́й.'
      It is a very happy day.: '"Happy" is щасли́вий.'
    why: Важли́вий means "important". It is masculine here, like день.
    grammar: adjectives
  - id: 8
    tiles: <Том ~ ї́де додо́му ~ пе́ршого листопа́да>.
    en: Tom is going home on the first of November.
    extra: [пе́рше, листопа́ді]
    also:
      - Том (ї́де пе́ршого листопа́да додо́му|додо́му ї́де пе́ршого листопа́да|пе́ршого листопа́да додо́му ї́де).
      - Додо́му Том ї́де пе́ршого листопа́да.
      - Пе́ршого листопа́да Том додо́му ї́де.
    why: Something happens on this date, so the day ends in -ого.
  - id: 9
    dictation: Три́дцять пе́рше гру́дня.
    en: The thirty-first of December.
    why: Only the last word of the number means "first". Три́дцять stays as it is.
  - id: 10
    type: Яке́ <сього́дні ~ число́>?
    en: What is the date today?
    also:
      - Сього́дні яке́ число́?
      - Яка́ <сього́дні ~ да́та>?
      - Сього́дні яка́ да́та?
      - Котре́ <сього́дні ~ число́>?
      - Сього́дні котре́ число́?
    why: Число́ is neuter, so the question word is яке́.
    mistakes:
      Що сього́дні число́: Ukrainian asks "which number", with яке́.
  - id: 11
    type: (Ти/Ви) (^пам'ята́єш/пам'ята́єте) да́ту?
    en: Do you remember the date?
    also:
      - (|Чи) (ти/ви) (пам'ята́єш/пам'ята́єте) (да́ту|число́)?
      - (|Чи) (пам'ята́єш|пам'ята́єте) (да́ту|число́)?
      - Чи (пам'ята́єш/пам'ята́єте) (ти/ви) (да́ту|число́)?
      - (Ти/Ви) (да́ту|число́) (пам'ята́єш/пам'ята́єте)?
      - (Да́ту|Число́) (пам'ята́єш|пам'ята́єте)?
    why: Да́та is what you remember, so it becomes да́ту. Families do notice who remembers.
    mistakes:
      Ти пам'ята́єш да́та: Да́та is the object here, so it ends in -у.
    grammar: accusative
    culture: birthdays
  - id: 12
    type: <Сього́дні ~ двадця́те жо́втня>.
    en: Today is the twentieth of October.
    why: You are naming the date, so the day is neuter, and the month is "of October".
    mistakes:
      Сього́дні двадця́тий жо́втня: The day agrees with the unspoken число́, so it ends in -е.
      Сього́дні двадця́те жо́втень: The month needs the genitive, жо́втня.
