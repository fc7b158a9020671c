title: When is your birthday?
situation: You put the family's birthdays from January to June in your calendar.
grammar: ordinals-dates
steps:
  - words: [den-narodzhennia, misiats, sichen, liutyi, berezen]
  - pattern: In January
    text: '"In" a month is у or в with the locative. Months in -ень drop that е and end in **-ні**: сі́чень, у сі́ч**ні**. Лю́тий takes an adjective ending: у лю́т**ому**.'
    examples:
      - Коли́ в те́бе день наро́дження? = When is your birthday?
      - У ме́не день наро́дження в сі́чні. = My birthday is in January.
      - f> А в ме́не в лю́тому. = And mine is in February.
  - id: 1
    meaning: У ма́ми день наро́дження в бе́резні.
    en: Mum's birthday is in March.
    wrong:
      - Mum's birthday is in January.
      - Mum's birthday is in February.
    why: 'You "have" a birthday as you have anything else: у ма́ми. В бе́резні is "in March".'
    grammar: locative
  - id: 2
    fill: Мій день наро́дження в _лю́тому_.
    en: My birthday is in February.
    wrong:
      лю́тий: After в, meaning when, a month needs the locative.
      лю́того: Лю́того means "of February".
    why: Лю́тий behaves like an adjective, so its locative is лю́тому.
    grammar: locative
  - id: 3
    tiles: Сі́чень — пе́рший мі́сяць ро́ку.
    en: January is the first month of the year.
    extra: [рік, сі́чні, пе́рша]
    also:
      - Пе́рший мі́сяць ро́ку — сі́чень.
    why: Мі́сяць is masculine, so it takes пе́рший. Ро́ку means "of the year".
  - words: [kviten, traven, cherven, data]
  - pattern: On the sixth of May
    text: 'To say on which date something happens, put the day and the month in the genitive: шо́ст**ого** тра́в**ня**. There is no word for "on". In 21 to 29 only the last word changes: два́дцять пе́рш**ого**.'
    examples:
      - шо́стого тра́вня = on the sixth of May
      - двадця́того лю́того = on the twentieth of February
      - два́дцять пе́ршого че́рвня = on the twenty-first of June
  - id: 4
    listen: двадця́того кві́тня
    en: on the twentieth of April
    wrong:
      - двана́дцятого кві́тня
      - двадця́того че́рвня
      - двадця́того сі́чня
    why: Двадця́того, the twentieth, is stressed on -ця-. Двана́дцятого, the twelfth, is stressed on -на-.
  - id: 5
    fill: У та́та день наро́дження деся́того _че́рвня_.
    en: Dad's birthday is on the tenth of June.
    wrong:
      че́рвень: After a day, the month means "of June" and needs the genitive.
      че́рвні: Че́рвні goes after у, when no day is given.
    why: "In a date the month is in the genitive: че́рвень becomes че́рвня."
  - id: 6
    say: У Софі́ї день наро́дження два́дцять тре́тього бе́резня.
    en: Sofiia's birthday is on the twenty-third of March.
    ask: When is the birthday?
    right: 23 March
    wrong:
      - 20 March
      - 23 April
      - 3 March
    why: Два́дцять stays as it is, and тре́тього makes it the twenty-third.
  - dialogue: Tom's calendar
    lines:
      - Том> Коли́ у твоє́ї ма́ми день наро́дження? = When is your mum's birthday?
      - Окса́на> У сі́чні. = In January.
      - Том> А яка́ да́та? = And what date?
      - Окса́на> Двадця́того. А в та́та деся́того че́рвня. = On the twentieth. And Dad's is on the tenth of June.
      - Том> А в те́бе у кві́тні, так? = And yours is in April, right?
      - Окса́на> То́ме! У тра́вні! Шо́стого тра́вня! = Tom! In May! On the sixth of May!
      - Том> Я зна́ю. Це моя́ улю́блена да́та. = I know. It is my favourite date.
  - id: 7
    say: f> Не у кві́тні, а в тра́вні!
    en: Not in April, but in May!
    ask: Which month is the right one?
    right: May
    wrong:
      - April
      - June
      - March
    why: Не…, а… corrects a slip. The right month, тра́вень, comes after а.
    grammar: locative
  - id: 8
    meaning: Яка́ да́та на квитку́?
    en: What date is on the ticket?
    wrong:
      - What month is on the ticket?
      - What is the price of the ticket?
    why: Да́та is feminine, so "what" is яка́.
    grammar: questions
  - id: 9
    fill: Ми ї́демо до Оде́си _двадця́того_ тра́вня.
    en: We are going to Odesa on the twentieth of May.
    wrong:
      два́дцять: Два́дцять is "twenty". A date needs "twentieth".
      двадця́тий: To say when, the day takes the genitive ending -ого.
    why: The ending -ого does the work of the English "on".
  - id: 10
    tiles: <Мій день наро́дження ~ п'я́того лю́того>.
    en: My birthday is on the fifth of February.
    extra: [у, лю́тому, п'ять]
    why: A full date needs no preposition, only the genitive on both words.
  - id: 11
    type: Коли́ (в те́бе|твій) день наро́дження?
    en: When is your birthday? (informal)
    also:
      - Коли́ день наро́дження в те́бе?
      - У те́бе <коли́ ~ день наро́дження>?
      - Твій день наро́дження коли́?
      - Коли́ (ти) ма́єш день наро́дження?
      - Коли́ (в те́бе бу́де|бу́де в те́бе|бу́де твій) день наро́дження?
      - День наро́дження в те́бе коли́?
    why: В те́бе is the everyday way to ask, and твій is right too. Never congratulate anyone before the day itself.
    culture: birthdays
  - id: 12
    type: у кві́тні
    en: in April
    why: Кві́тень drops its е and takes -і after у.
    mistakes:
      у кві́тень: '"In" a month takes the locative, у кві́тні.'
      у кві́тня: Кві́тня means "of April" and follows a day.
    grammar: locative
  - id: 13
    type: пе́ршого бе́резня
    en: on the first of March
    why: Both words are in the genitive, and there is no word for "on".
    mistakes:
      на пе́ршого бе́резня: A date needs no preposition. The ending -ого already means "on".
      пе́ршого бе́резень: The month means "of March", so it becomes бе́резня.
