title: A kilo of tomatoes
situation: Tom buys vegetables by weight for Hanna's salad.
grammar: numbers
steps:
  - words: [kilohram, piv, pomidor, ohirok]
  - pattern: By weight
    text: "What is weighed is in the genitive: plural for things that you can count, as in помідо́р**ів** and огірк**і́в**, and singular for words like карто́пл**і**. The kilos follow the number: два кілогра́м**и**, п'ять кілогра́м**ів**. Half a kilo is **пів кілогра́ма**."
    examples:
      - Кілогра́м помідо́рів, будь ла́ска. = A kilo of tomatoes, please.
      - Два кілогра́ми карто́плі. = Two kilos of potatoes.
      - Пів кілогра́ма огіркі́в. = Half a kilo of cucumbers.
  - id: 1
    meaning: Пів кілогра́ма помідо́рів, будь ла́ска.
    en: Half a kilo of tomatoes, please.
    wrong:
      - Five kilos of tomatoes, please.
      - Half a kilo of cucumbers, please.
      - Five kilos of cucumbers, please.
    why: Пів is half, and it is followed by кілогра́ма. Five kilos would be п'ять кілогра́мів.
  - id: 2
    fill: Мені́ кілогра́м _огіркі́в_.
    en: A kilo of cucumbers for me.
    wrong:
      огірки́: After a weight you need the genitive plural.
      помідо́рів: Помідо́рів is tomatoes.
      помідо́ри: Помідо́ри is tomatoes, in the plain plural.
    why: '"Of cucumbers" is the genitive plural, with -ів.'
    grammar: genitive
  - id: 3
    fill: Три _кілогра́ми_ цибу́лі, будь ла́ска.
    en: Three kilos of onions, please.
    wrong:
      кілогра́мів: Кілогра́мів is for five or more.
      кілогра́ма: Кілогра́ма follows пів.
      кілогра́м: Кілогра́м is for one.
    why: Три takes кілогра́ми, and цибу́лі stays in the genitive whatever the number.
  - id: 4
    type: (|Чи) (|Ці|У вас) (Огірки́ й помідо́ри|Помідо́ри й огірки́) сві́жі?
    en: Are the cucumbers and tomatoes fresh?
    also:
      - (|Чи) Сві́жі (|у вас) (огірки́ й помідо́ри|помідо́ри й огірки́)?
      - (Огірки́ й помідо́ри|Помідо́ри й огірки́) у вас сві́жі?
      - (|Чи) Огірки́ й тома́ти сві́жі?
    why: Огіро́к loses its second о in the plural, огірки́.
    grammar: plurals
  - words: [menshe, pryblyzno, perets]
  - dialogue: A generous half
    lines:
      - Том> До́брий день! Що ви мо́жете пора́дити на сала́т? = Hello! What can you recommend for a salad?
      - Продавчи́ня> Є мо́рква, зеле́на цибу́ля, помідо́ри й пе́рець. = There are carrots, spring onions, tomatoes and peppers.
      - Том> Скі́льки ко́штують помідо́ри? = How much are the tomatoes?
      - Продавчи́ня> П'ятдеся́т гри́вень за кілогра́м. А пе́рець — со́рок. = Fifty hryvnias a kilo. And the peppers are forty.
      - Том> Кілогра́м помідо́рів і прибли́зно пів кілогра́ма пе́рцю. = A kilo of tomatoes and about half a kilo of peppers.
      - Продавчи́ня> Тут тро́хи бі́льше. Нічо́го? = It is a little over. Is that all right?
      - Том> А мо́жна тро́хи ме́нше? У ме́не лише́ сімдеся́т гри́вень. = Could I have a little less? I only have seventy hryvnias.
      - Продавчи́ня> Ме́нше не тре́ба. Сімдеся́т за все! І ще огіро́к — це подару́нок. = No need for less. Seventy for everything! And a cucumber too, as a present.
  - id: 5
    say: f> П'ятдеся́т гри́вень за кілогра́м.
    en: Fifty hryvnias a kilo.
    ask: What does the price tag say?
    right: ₴50
    wrong:
      - ₴15
      - ₴60
      - ₴16
    why: П'ятдеся́т is fifty and п'ятна́дцять is fifteen. За кілогра́м is "per kilo".
    culture: at-the-market
  - id: 6
    listen: f> Шістдеся́т гри́вень.
    en: Sixty hryvnias.
    wrong:
      - Шістна́дцять гри́вень.
      - Сімдеся́т гри́вень.
      - Сімна́дцять гри́вень.
    why: Fifty to eighty are stressed at the end, on -деся́т, and the teens in the middle, on -на́-.
  - id: 7
    say: f> Пе́рець — вісімдеся́т за кілогра́м.
    en: Peppers are eighty a kilo.
    ask: You take half a kilo. What do you pay?
    right: Со́рок гри́вень.
    wrong:
      - Три́дцять гри́вень.
      - Де́в'ять гри́вень.
    why: Вісімдеся́т is eighty, and half of that is со́рок. Пе́рець is singular for any amount.
  - id: 15
    fill: Буря́к ко́штує _со́рок_ гри́вень за кілогра́м.
    en: Beetroot costs forty hryvnias a kilo.
    wrong:
      чотирна́дцять: Чотирна́дцять is fourteen.
    why: Со́рок is forty, though it looks nothing like чоти́ри. За кілогра́м is "per kilo".
  - id: 8
    tiles: <Пе́рець ~ ко́штує> прибли́зно сімдеся́т гри́вень.
    en: Peppers cost about seventy hryvnias.
    also:
      - Прибли́зно сімдеся́т гри́вень ко́штує пе́рець.
      - Пе́рець прибли́зно сімдеся́т гри́вень ко́штує.
      - Пе́рець ко́штує (сімдеся́т гри́вень|гри́вень сімдеся́т) прибли́зно.
    extra: [сімна́дцять, ко́штують, гри́вні]
    why: Пе́рець is singular, so the verb is ко́штує. Прибли́зно goes before the number.
  - id: 10
    type: <Два (кілогра́ми|кіло́) карто́плі, ~ будь ла́ска>.
    en: Two kilos of potatoes, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) два (кілогра́ми|кіло́) карто́плі, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, два (кілогра́ми|кіло́) карто́плі.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) два (кілогра́ми|кіло́) карто́плі.
      - <Карто́плі два кілогра́ми, ~ будь ла́ска>.
    why: Два takes кілогра́ми, and "of potatoes" is the genitive singular, карто́плі.
    mistakes:
      Два кілогра́ми карто́пля, будь ла́ска: "What is weighed is in the genitive: карто́плі."
      Два кілогра́мів карто́плі, будь ла́ска: Кілогра́мів is for five or more. After два it is кілогра́ми.
  - id: 9
    tiles: <Пів кілогра́ма мо́ркви, ~ будь ла́ска>.
    en: Half a kilo of carrots, please.
    also:
      - <Мо́ркви ~ пів кілогра́ма ~ будь ла́ска>.
    extra: [кілогра́м, мо́рква]
    why: 'There are two genitives here: half "of a kilo", кілогра́ма, and "of carrots", мо́ркви.'
    grammar: genitive
  - id: 11
    type: <(Кілогра́м|Оди́н кілогра́м|Кіло́) я́блук, ~ будь ла́ска>.
    en: A kilo of apples, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) (кілогра́м|оди́н кілогра́м|кіло́) я́блук, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, (кілогра́м|оди́н кілогра́м|кіло́) я́блук.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (кілогра́м|оди́н кілогра́м|кіло́) я́блук.
      - <Я́блук (кілогра́м|оди́н кілогра́м|кіло́), ~ будь ла́ска>.
    why: After a weight, я́блуко takes its genitive plural, which has no ending.
    mistakes:
      Кілогра́м я́блука, будь ла́ска: '"Of apples" is я́блук, with no ending.'
    grammar: genitive
  - id: 14
    tiles: Пів кілогра́ма цибу́лі — (це) ма́ло.
    en: Half a kilo of onions is not enough.
    also:
      - Цибу́лі пів кілогра́ма — це ма́ло.
    extra: [ме́нше, цибу́ля]
    why: Ма́ло is "not enough" all by itself. Ме́нше would be "less".
    grammar: genitive
  - id: 12
    type: Це бага́то. (|Чи) Мо́жна (тро́хи|тро́шки) ме́нше?
    en: That is a lot. Could I have a little less?
    also:
      - (Це бага́то|Це забага́то|Бага́то|Забага́то). (|А) (Мо́жна|Мо́жна мені́|Да́йте) (тро́хи|тро́шки|трі́шки) ме́нше (|будь ла́ска)?
    why: Ме́нше is the opposite of бі́льше. Say it while the food is still on the scales.
    mistakes:
      Це бага́то. Мо́жна тро́хи ма́ло: Ма́ло is "too little". "Less" is ме́нше.
    grammar: adverbs
    culture: at-the-market
  - id: 13
    say: f> Тут прибли́зно кілогра́м. До́сить?
    en: There is about a kilo here. Is that enough?
    ask: You only wanted half a kilo. What do you answer?
    right: Тро́хи ме́нше, будь ла́ска.
    wrong:
      - Тро́хи бі́льше, будь ла́ска.
    why: A kilo is too much, so you ask for ме́нше, less.
    grammar: adverbs
