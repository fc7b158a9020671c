title: Changing money
situation: Tom runs out of cash and changes some at the booth by the market.
grammar: numbers
steps:
  - words: [miniaty, dolar, yevro, kurs, tysiacha]
  - pattern: Dollars, euros and thousands
    text: "До́лар counts like any masculine word: два до́лар**и**, сто до́лар**ів**. **Є́вро** never changes. **Ти́сяча** is a feminine noun and is counted itself: дві ти́сяч**і**, п'ять **ти́сяч**. The money after it is always in the genitive plural."
    examples:
      - Я міня́ю до́лари на гри́вні. = I change dollars into hryvnias.
      - У ме́не є п'ятдеся́т є́вро. = I have fifty euros.
      - Дві ти́сячі гри́вень. = Two thousand hryvnias.
  - id: 1
    meaning: Яки́й сього́дні курс?
    en: What is the rate today?
    wrong:
      - What is the price today?
      - What day is it today?
      - Where is the cash desk today?
    why: Курс is the exchange rate. It is masculine, so the question starts with яки́й.
    grammar: questions
    culture: hryvnia
  - id: 2
    fill: У ме́не є сто _до́ларів_.
    en: I have a hundred dollars.
    wrong:
      до́лари: До́лари follows два, три and чоти́ри.
      до́лар: До́лар is for one.
    why: Сто takes the genitive plural, with -ів.
  - id: 3
    fill: Ось чоти́ри _ти́сячі_ гри́вень.
    en: Here is four thousand hryvnias.
    wrong:
      ти́сяч: Ти́сяч is for five or more.
      ти́сяча: Ти́сяча is for one.
    why: Чоти́ри makes it ти́сячі, and the thousands in turn take гри́вень.
  - id: 4
    type: (|Чи) (Ви) <(^міня́єте|обмі́нюєте) ~ є́вро>?
    en: Do you change euros? (polite)
    also:
      - Чи міня́єте ви є́вро?
      - Є́вро ви міня́єте?
      - Чи обмі́нюєте ви є́вро?
      - (|Чи) У вас мо́жна (поміня́ти|обміня́ти) є́вро?
    why: Міня́єте is the ви form, and є́вро has no plural ending.
    grammar: first-conjugation
  - words: [piatsot, shistsot, simsot, visimsot, deviatsot]
  - pattern: Five hundred to nine hundred
    text: Add **-со́т** to the small number, drop any soft sign, and stress the end. It is the ending that tells the numbers apart, so listen for -на́дцять, -деся́т or -со́т.
    examples:
      - П'ятна́дцять, п'ятдеся́т, п'ятсо́т. = Fifteen, fifty, five hundred.
      - Ти́сяча дев'ятсо́т гри́вень. = One thousand nine hundred hryvnias.
  - dialogue: At the booth
    lines:
      - Том> До́брий день! Ви ^міня́єте до́лари? = Hello! Do you change dollars?
      - Жі́нка> Так, до́лари і є́вро. = Yes, dollars and euros.
      - Том> А яки́й сього́дні курс? = And what is the rate today?
      - Жі́нка> Со́рок гри́вень за до́лар. Скі́льки у вас? = Forty hryvnias to the dollar. How much do you have?
      - Том> Со́рок до́ларів. = Forty dollars.
      - Жі́нка> Це ти́сяча шістсо́т гри́вень. Ось ти́сяча, ось п'ятсо́т і ще сто. = That is one thousand six hundred hryvnias. Here is a thousand, here is five hundred, and another hundred.
      - Том> Дя́кую. Тепе́р я мо́жу купи́ти мед! = Thank you. Now I can buy the honey!
  - id: 5
    say: f> Це ти́сяча шістсо́т гри́вень.
    en: That is one thousand six hundred hryvnias.
    ask: What should the receipt say?
    right: ₴1,600
    wrong:
      - ₴1,060
      - ₴1,016
      - ₴1,700
    why: Ти́сяча alone is one thousand, and шістсо́т is six hundred.
    culture: hryvnia
  - id: 6
    listen: Сімсо́т гри́вень.
    en: Seven hundred hryvnias.
    wrong: [Сімдеся́т гри́вень., Вісімсо́т гри́вень., Сімна́дцять гри́вень.]
    why: Сім plus -со́т is seven hundred.
  - id: 7
    say: Оди́н до́лар — со́рок гри́вень.
    en: One dollar is forty hryvnias.
    ask: At that rate, what do you get for twenty dollars?
    right: Вісімсо́т гри́вень.
    wrong: [Вісімдеся́т гри́вень., Шістсо́т гри́вень.]
    why: Twenty forties are eight hundred, вісімсо́т. Вісімдеся́т is only eighty.
  - id: 8
    tiles: <Рюкза́к ~ ко́штує> дев'ятсо́т гри́вень.
    en: The backpack costs nine hundred hryvnias.
    also:
      - Дев'ятсо́т гри́вень ко́штує рюкза́к.
      - Рюкза́к дев'ятсо́т гри́вень ко́штує.
    extra: [дев'яно́сто, гри́вні]
    why: Дев'ятсо́т is nine hundred. Дев'яно́сто, for all its -сто, is ninety.
  - id: 9
    tiles: Де <тут ~ міня́ють> гро́ші?
    en: Where do they change money here?
    also:
      - Де тут гро́ші міня́ють?
      - Де міня́ють гро́ші (тут)?
      - Тут де міня́ють гро́ші?
      - Де гро́ші <тут ~ міня́ють>?
      - Гро́ші <де ~ тут> міня́ють?
      - Тут де гро́ші міня́ють?
    extra: [міня́ю, курс]
    why: Міня́ють with no вони́ means people in general, as продаю́ть does.
    grammar: first-conjugation
  - id: 10
    type: <У ме́не ~ (є) ~ п'ятсо́т гри́вень>.
    en: I have five hundred hryvnias.
    also:
      - (Я) ма́ю п'ятсо́т гри́вень.
    why: П'ять loses its soft sign in п'ятсо́т, and all the hundreds take гри́вень.
    mistakes:
      У ме́не є п'ятдеся́т гри́вень: П'ятдеся́т is fifty. Five hundred is п'ятсо́т.
  - id: 11
    type: Дві ти́сячі гри́вень.
    en: Two thousand hryvnias.
    why: Ти́сяча is feminine, so it is дві ти́сячі, and гри́вень follows.
    mistakes:
      Два ти́сячі гри́вень: Ти́сяча is feminine, so "two" is дві.
      Дві ти́сячі гри́вні: The last word of the number is ти́сячі, and it takes гри́вень.
  - id: 12
    dictation: Ось вісімсо́т є́вро.
    en: Here is eight hundred euros.
    why: Ві́сім plus -со́т is eight hundred, and є́вро is the same after any number.
