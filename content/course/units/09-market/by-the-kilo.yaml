title: A kilo of tomatoes
situation: Tom buys vegetables by weight for Hanna's salad.
grammar: numbers
steps:
  - words: [kilohram, piv, pomidor, ohirok]
  - words: [menshe, pryblyzno, perets]
  - pattern: By weight
    text: "What is weighed is in the genitive: plural for things that you can count, as in помідо́р**ів** and огірк**і́в**, and singular for words like карто́пл**і**. The kilos follow the number: два кілогра́м**и**, п'ять кілогра́м**ів**. Half a kilo is **пів кілогра́ма**."
    examples:
      - Кілогра́м помідо́рів, будь ла́ска. = A kilo of tomatoes, please.
      - Два кілогра́ми карто́плі. = Two kilos of potatoes.
      - Пів кілогра́ма огіркі́в. = Half a kilo of cucumbers.
  - id: 1
    meaning: Пів кілогра́ма огіркі́в, будь ла́ска.
    en: Half a kilo of cucumbers, please.
    wrong:
      - Five kilos of cucumbers, please.
      - Half a kilo of tomatoes, please.
      - A kilo of cucumbers, please.
    why: Пів is half, and it is followed by кілогра́ма. Five kilos would be п'ять кілогра́мів.
  - id: 2
    fill: Кілогра́м _помідо́рів_, будь ла́ска.
    en: A kilo of tomatoes, please.
    wrong:
      помідо́ри: After a weight you need the genitive plural.
      помідо́р: Помідо́р is one tomato.
    why: '"Of tomatoes" is the genitive plural, with -ів.'
    grammar: genitive
  - id: 3
    fill: Три _кілогра́ми_ цибу́лі, будь ла́ска.
    en: Three kilos of onions, please.
    wrong:
      кілогра́мів: Кілогра́мів is for five or more.
      кілогра́м: Кілогра́м is for one.
    why: Три takes кілогра́ми, and цибу́лі stays in the genitive whatever the number.
  - id: 4
    type: (|Чи) <Огірки́ ~ сві́жі>?
    en: Are the cucumbers fresh?
    also:
      - (|Чи) (Ці|У вас) огірки́ сві́жі?
      - (|Чи) <Огірки́ ~ сві́жі> у вас?
      - (|Чи) Огірки́ у вас сві́жі?
    why: Огіро́к loses its second о in the plural, огірки́.
    grammar: plurals
  - pattern: Forty to eighty
    text: From fifty to eighty, add **-деся́т** to the small number and stress the very end. There is no soft sign in these words. Forty, **со́рок**, just has to be learned.
    examples:
      - Со́рок гри́вень. = Forty hryvnias.
      - П'ятдеся́т п'ять гри́вень. = Fifty-five hryvnias.
  - dialogue: A generous half
    lines:
      - Том> Скі́льки ко́штують помідо́ри? = How much are the tomatoes?
      - Продавчи́ня> П'ятдеся́т гри́вень за кілогра́м. А огірки́ — со́рок. = Fifty hryvnias a kilo. And the cucumbers are forty.
      - Том> Кілогра́м помідо́рів і пів кілогра́ма огіркі́в. Це сімдеся́т? = A kilo of tomatoes and half a kilo of cucumbers. Is that seventy?
      - Продавчи́ня> Тут тро́хи бі́льше. Нічо́го? Вісімдеся́т гри́вень. = It is a little over. Is that all right? Eighty hryvnias.
      - Том> Нічо́го. Ось, будь ла́ска. = That is all right. Here you are.
      - Продавчи́ня> Дя́кую. І ще оди́н огіро́к — це подару́нок! = Thank you. And one more cucumber, as a present!
  - id: 5
    say: f> П'ятдеся́т гри́вень за кілогра́м.
    en: Fifty hryvnias a kilo.
    ask: What does the price tag say?
    right: ₴50
    wrong: [₴15, ₴60, ₴5]
    why: П'ятдеся́т is fifty and п'ятна́дцять is fifteen. За кілогра́м is "per kilo".
    culture: at-the-market
  - id: 6
    listen: f> Шістдеся́т гри́вень.
    en: Sixty hryvnias.
    wrong: [Шістна́дцять гри́вень., Сімдеся́т гри́вень.]
    why: Fifty to eighty are stressed at the end, on -деся́т, and the teens in the middle, on -на́-.
  - id: 7
    say: f> Вісімдеся́т за кілогра́м.
    en: Eighty a kilo.
    ask: You take half a kilo. What do you pay?
    right: Со́рок гри́вень.
    wrong: [Три́дцять п'ять гри́вень., Де́в'ять гри́вень.]
    why: Вісімдеся́т is eighty, and half of that is со́рок.
  - id: 8
    tiles: <Виногра́д ~ ко́штує> сімдеся́т гри́вень.
    en: The grapes cost seventy hryvnias.
    also:
      - Сімдеся́т гри́вень ко́штує виногра́д.
      - Виногра́д сімдеся́т гри́вень ко́штує.
    extra: [сімна́дцять, ко́штують, гри́вні]
    why: Виногра́д is singular, so the verb is ко́штує. Сім plus -деся́т is seventy.
  - id: 9
    tiles: <Пів кілогра́ма мо́ркви, ~ будь ла́ска>.
    en: Half a kilo of carrots, please.
    also:
      - <Мо́ркви ~ пів кілогра́ма ~ будь ла́ска>.
    extra: [кілогра́м, мо́рква]
    why: 'There are two genitives here: half "of a kilo", кілогра́ма, and "of carrots", мо́ркви.'
    grammar: genitive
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
  - id: 12
    type: (Це) ко́штує со́рок гри́вень.
    en: It costs forty hryvnias.
    also:
      - (Він|Вона́|Воно́) ко́штує со́рок гри́вень.
      - (Це) со́рок гри́вень ко́штує.
    why: Со́рок is forty, and like all the round tens it takes гри́вень.
