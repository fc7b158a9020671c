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
      I think it is in March.: Пам'ята́ю is "I remember", and ве́ресень is September.
    why: Пам'ята́ю is "I remember", and у ве́ресні is "in September".
    grammar: locative
  - id: 2
    listen: У ли́пні ми ї́демо в село́.
    en: In July we are going to the village.
    wrong:
      - У се́рпні ми ї́демо в село́.
      - У ли́пні ми ї́демо в мі́сто.
      - У се́рпні ми ї́демо в мі́сто.
    why: Ли́пень, July, becomes ли́пні after у, like the other months in -ень.
    grammar: locative
  - id: 3
    fill: У дідуся́ день наро́дження дру́гого _се́рпня_.
    en: Grandpa's birthday is on the second of August.
    wrong:
      се́рпні: Се́рпні goes after у, when no day is given.
      ли́пня: Ли́пня is "of July".
      ли́пні: That is July, in the form that goes after у.
    why: After the day, се́рпень becomes се́рпня, "of August".
  - words: [zhovten, lystopad, hruden]
  - id: 4
    say: f> У Тара́са день наро́дження в листопа́ді, а в Андрі́я — у гру́дні.
    en: Taras's birthday is in November, and Andrii's is in December.
    ask: When is Andrii's birthday?
    right: In December
    wrong:
      - In November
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
  - id: 6
    fill: За́втра _тридця́те_ ве́ресня.
    en: Tomorrow is the thirtieth of September.
    wrong:
      тридця́тий: The day agrees with число́, which is neuter.
      трина́дцяте: That is the thirteenth.
      трина́дцятий: That is "thirteenth", and it is masculine.
    why: When you name the date, the day is neuter, to match число́.
  - id: 7
    meaning: Це ду́же важли́вий день.
    en: It is a very important day.
    wrong:
      It is a very hard day.: '"Hard" or "heavy" is важки́й.'
      It is a very important month.: A month is мі́сяць.
      It is a very hard month.: That would be важки́й мі́сяць.
    why: Важли́вий means "important". It is masculine here, like день.
    grammar: adjectives
  - id: 12
    type: <Сього́дні ~ вівто́рок>, дев'ятна́дцяте жо́втня.
    en: Today is Tuesday, the nineteenth of October.
    also:
      - Сього́дні дев'ятна́дцяте жо́втня, вівто́рок.
    why: You are naming the date, so the day is neuter, and the month is "of October".
    mistakes:
      Сього́дні вівто́рок, дев'ятна́дцятий жо́втня: The day agrees with the unspoken число́, so it ends in -е.
      Сього́дні вівто́рок, дев'ятна́дцяте жо́втень: The month needs the genitive, жо́втня.
  - dialogue: Only eight days left
    lines:
      - Окса́на> Ти ^пам'ята́єш, коли́ в бабу́сі день наро́дження? = Do you remember when Grandma's birthday is?
      - Том> Так, тридця́того ли́пня. = Yes, on the thirtieth of July.
      - Окса́на> Пра́вильно. Це ду́же важли́ва да́та. А в Марі́ї? = Right. It is a very important date. And Mariia's?
      - Том> Двадця́того жо́втня. А яке́ сього́дні число́? = On the twentieth of October. And what is the date today?
      - Окса́на> Двана́дцяте. = The twelfth.
      - Том> Ой, то́бто прибли́зно че́рез ти́ждень? А в нас нема́є подару́нка! = Oh, so it is in about a week? And we have no present!
  - id: 8
    tiles: <Том ~ ї́де додо́му ~ пе́ршого листопа́да>.
    en: Tom is going home on the first of November.
    extra: [пе́рше, листопа́ді]
    also:
      - Том (ї́де пе́ршого листопа́да додо́му|додо́му ї́де пе́ршого листопа́да|пе́ршого листопа́да додо́му ї́де).
      - Додо́му Том ї́де пе́ршого листопа́да.
      - Пе́ршого листопа́да Том додо́му ї́де.
    why: Something happens on this date, so the day ends in -ого.
  - id: 11
    type: (Я) пам'ята́ю мі́сяць, (але́|а) не пам'ята́ю (да́ти|да́ту|числа́|число́).
    en: I remember the month, but I don't remember the date.
    also:
      - Мі́сяць (я) пам'ята́ю, (а|але́) (да́ти|да́ту|числа́|число́) (не пам'ята́ю|ні).
      - (Я) пам'ята́ю мі́сяць, (а|але́) (да́ти|да́ту|числа́|число́) (не пам'ята́ю|ні).
      - (Я) пам'ята́ю мі́сяць, але́ (я не пам'ята́ю (да́ту|да́ти|число́|числа́)|не (да́ту|число́)).
    why: After не an object often goes into the genitive, да́ти, but да́ту is right too. Families do notice who remembers.
    mistakes:
      Я пам'ята́ю мі́сяць, але́ не пам'ята́ю да́та: Да́та is the object here, so its ending changes.
    grammar: accusative
    culture: birthdays
  - id: 15
    tiles: Весі́лля вже ско́ро, чотирна́дцятого ве́ресня.
    en: The wedding is quite soon, on the fourteenth of September.
    extra: [чотирна́дцяте, ве́ресні]
    also:
      - Уже́ ско́ро весі́лля, чотирна́дцятого ве́ресня.
      - Весі́лля чотирна́дцятого ве́ресня, уже́ ско́ро.
      - Уже́ ско́ро, чотирна́дцятого ве́ресня, весі́лля.
      - Ско́ро вже весі́лля, чотирна́дцятого ве́ресня.
    why: Something happens on this date, so the day ends in -ого.
  - id: 14
    say: f> Яке́ за́втра число́?
    en: What is the date tomorrow?
    ask: What do you reply?
    right: Чотирна́дцяте.
    wrong:
      - Понеді́лок.
      - Пів на дев'я́ту.
      - Два́дцять хвили́н.
    why: Число́ asks for the day of the month, and the answer is neuter to match it.
  - id: 13
    type: Вісімна́дцяте гру́дня — (|це) <важли́ва да́та ~ для нас>.
    en: The eighteenth of December is an important date for us.
    also:
      - Для нас вісімна́дцяте гру́дня — (|це) важли́ва да́та.
      - Вісімна́дцяте гру́дня — (|це) важли́ва для нас да́та.
      - Вісімна́дцяте гру́дня для нас — це важли́ва да́та.
    why: The date is being named, so it is вісімна́дцяте. Важли́ва agrees with да́та.
    mistakes:
      Вісімна́дцятого гру́дня важли́ва да́та для нас: The ending -ого means "on". To name the date, use -е.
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
