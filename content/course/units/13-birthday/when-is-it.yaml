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
      - Dad's birthday is in March.
      - Dad's birthday is in January.
    why: 'You "have" a birthday as you have anything else: у ма́ми. В бе́резні is "in March".'
    grammar: locative
  - id: 2
    fill: Мій день наро́дження в _лю́тому_.
    en: My birthday is in February.
    wrong:
      лю́тий: After в, meaning when, a month needs the locative.
      сі́чні: That is January.
      сі́чень: That is January, and it lacks the locative ending.
    why: Лю́тий behaves like an adjective, so its locative is лю́тому.
    grammar: locative
  - id: 3
    tiles: Сі́чень — пе́рший мі́сяць ро́ку.
    en: January is the first month of the year.
    extra: [рік, сі́чні, пе́рша]
    also:
      - Пе́рший мі́сяць ро́ку — сі́чень.
    why: Мі́сяць is masculine, so it takes пе́рший. Ро́ку means "of the year".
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
      - А коли́ (в те́бе|твій) день наро́дження?
    why: В те́бе is the everyday way to ask, and твій is right too. Never congratulate anyone before the day itself.
    culture: birthdays
  - words: [kviten, traven, cherven, data]
  - pattern: On the sixth of May
    text: 'To say on which date something happens, put the ordinal number and the month in the genitive: шо́ст**ого** тра́в**ня**. There is no word for "on". In 21 to 29 only the last word changes: два́дцять пе́рш**ого**.'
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
      - двана́дцятого че́рвня
    why: Двадця́того, the twentieth, is stressed on -ця-. Двана́дцятого, the twelfth, is stressed on -на-.
  - id: 5
    fill: У та́та день наро́дження деся́того _че́рвня_.
    en: Dad's birthday is on the tenth of June.
    wrong:
      че́рвні: Че́рвні goes after у, when no day is given.
      тра́вня: That is "of May".
      тра́вні: That is May, in the form that goes after у.
    why: "In a date the month is in the genitive: че́рвень becomes че́рвня."
  - id: 6
    say: У Софі́ї день наро́дження два́дцять тре́тього бе́резня.
    en: Sofiia's birthday is on the twenty-third of March.
    ask: When is the birthday?
    right: 23 March
    wrong:
      - 23 April
      - 13 March
      - 13 April
    why: Два́дцять stays as it is, and тре́тього makes it the twenty-third.
  - id: 9
    fill: Ми ї́демо до Оде́си _шістна́дцятого_ тра́вня.
    en: We are going to Odesa on the sixteenth of May.
    wrong:
      шістна́дцять: That is "sixteen". A date needs "sixteenth".
      шістна́дцятому: The day of a date takes the genitive, -ого.
      шістна́дцятий: To say when, the day takes the ending -ого.
    why: The ending -ого does the work of the English "on".
  - id: 14
    tiles: <У до́ньки день наро́дження ~ п'ятна́дцятого че́рвня>.
    en: My daughter's birthday is on the fifteenth of June.
    extra: [п'ятна́дцять, че́рвні]
    also:
      - День наро́дження в до́ньки п'ятна́дцятого че́рвня.
      - У до́ньки п'ятна́дцятого че́рвня день наро́дження.
      - День наро́дження до́ньки п'ятна́дцятого че́рвня.
      - П'ятна́дцятого че́рвня день наро́дження (|в) до́ньки.
    why: The daughter "has" the birthday, у до́ньки, and the date is in the genitive.
  - dialogue: Tom's calendar
    lines:
      - Том> Коли́ у твоє́ї ма́ми день наро́дження? = When is your mum's birthday?
      - Окса́на> У сі́чні. = In January.
      - Том> А яка́ да́та? = And what date?
      - Окса́на> Чотирна́дцятого. А в та́та деся́того че́рвня. = On the fourteenth. And Dad's is on the tenth of June.
      - Том> Я́сно. А в те́бе у кві́тні, так? = I see. And yours is in April, right?
      - Окса́на> То́ме! У тра́вні! Шо́стого тра́вня! = Tom! In May! On the sixth of May!
      - Том> Я зна́ю. Це моя́ улю́блена да́та. = I know. It is my favourite date.
  - id: 8
    meaning: Яка́ да́та на квитку́?
    en: What date is on the ticket?
    wrong:
      - What date is in the passport?
      - What month is on the ticket?
      - What month is in the passport?
    why: Да́та is feminine, so "what" is яка́.
    grammar: questions
  - id: 10
    tiles: <Мій день наро́дження ~ п'я́того лю́того>.
    en: My birthday is on the fifth of February.
    extra: [у, лю́тому, п'ять]
    why: A full date needs no preposition, only the genitive on both words.
  - id: 12
    type: (У ме́не|Мій) день наро́дження у кві́тні. А (в те́бе|твій) (|коли́)?
    en: My birthday is in April. And yours? (informal)
    also:
      - (День наро́дження в ме́не у кві́тні|У ме́не у кві́тні день наро́дження). А (в те́бе|твій) (|коли́)?
      - (Я) ма́ю день наро́дження у кві́тні. А (ти|в те́бе)?
    why: Кві́тень drops its е and takes -і after у. А в те́бе hands the question back.
    mistakes:
      У ме́не день наро́дження у кві́тень. А в те́бе: '"In" a month takes the locative, у кві́тні.'
      У ме́не день наро́дження у кві́тня. А в те́бе: Кві́тня means "of April" and follows a day.
    grammar: locative
  - id: 13
    type: (Ми) <ї́демо ~ туди́ ~ трина́дцятого бе́резня>.
    en: We are going there on the thirteenth of March. (by train)
    also:
      - Трина́дцятого бе́резня ми <ї́демо ~ туди́>.
      - Туди́ ми ї́демо трина́дцятого бе́резня.
      - (Ми) <пої́демо ~ туди́ ~ трина́дцятого бе́резня>.
      - Трина́дцятого бе́резня ми <пої́демо ~ туди́>.
      - (Ми) (ї́демо|пої́демо) туди́ <(по́їздом|по́тягом|на по́їзді|на по́тязі) ~ трина́дцятого бе́резня>.
      - Трина́дцятого бе́резня (ми) (ї́демо|пої́демо) туди́ (по́їздом|по́тягом|на по́їзді|на по́тязі).
    why: Both words of the date are in the genitive, and there is no word for "on". The present serves for a fixed plan.
    mistakes:
      Ми ї́демо туди́ на трина́дцятого бе́резня: A date needs no preposition. The ending -ого already means "on".
      Ми ї́демо туди́ трина́дцятого бе́резень: The month means "of March", so it becomes бе́резня.
  - id: 15
    tiles: <Весі́лля ~ че́рез мі́сяць>, сімна́дцятого тра́вня.
    en: The wedding is in a month, on the seventeenth of May.
    extra: [сімна́дцять, тра́вні]
    also:
      - Весі́лля сімна́дцятого тра́вня, че́рез мі́сяць.
      - Че́рез мі́сяць, сімна́дцятого тра́вня, весі́лля.
      - Сімна́дцятого тра́вня, че́рез мі́сяць, весі́лля.
    why: Че́рез мі́сяць is "in a month's time", and the date is in the genitive.
  - id: 7
    say: f> Не у кві́тні, а в тра́вні!
    en: Not in April, but in May!
    ask: Which month is the right one?
    right: May
    wrong:
      - April
      - March
      - June
    why: Не…, а… corrects a slip. The right month, тра́вень, comes after а.
    grammar: locative
