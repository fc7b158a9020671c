title: Changing money
situation: Tom runs out of cash and changes some at the booth by the market.
grammar: numbers
steps:
  - words: [miniaty, dolar, yevro, kurs, tysiacha]
  - pattern: Dollars, euros and thousands
    text: "До́лар counts like most masculine words: два до́лар**и**, сто до́лар**ів**. **Є́вро** never changes. **Ти́сяча** is a feminine noun and is counted itself: дві ти́сяч**і**, п'ять **ти́сяч**. The money after it is always in the genitive plural."
    examples:
      - Я міня́ю до́лари на гри́вні. = I change dollars into hryvnias.
      - У ме́не є п'ятдеся́т є́вро. = I have fifty euros.
      - Дві ти́сячі гри́вень. = Two thousand hryvnias.
  - id: 1
    meaning: Яки́й сього́дні курс?
    en: What is the rate today?
    wrong:
      - What is the price today?
      - What was the rate yesterday?
      - What was the price yesterday?
    why: Курс is the exchange rate. It is masculine, so the question starts with яки́й.
    grammar: questions
    culture: hryvnia
  - id: 2
    fill: У ме́не є сто _до́ларів_.
    en: I have a hundred dollars.
    wrong:
      до́лари: До́лари follows два, три and чоти́ри.
      гри́вень: Гри́вень is hryvnias.
      гри́вні: Гри́вні is hryvnias, after дві, три or чоти́ри.
    why: Сто takes the genitive plural, with -ів.
  - id: 3
    fill: Ось чоти́ри _ти́сячі_ гри́вень.
    en: Here is four thousand hryvnias.
    wrong:
      ти́сяча: Ти́сяча is for one.
      ти́сячу: Ти́сячу is one thousand, as the thing you want or give.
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
      - ₴1,700
      - ₴1,070
    why: Ти́сяча alone is one thousand, and шістсо́т is six hundred.
    culture: hryvnia
  - id: 6
    listen: Сімсо́т гри́вень.
    en: Seven hundred hryvnias.
    wrong:
      - Сімдеся́т гри́вень.
      - Вісімсо́т гри́вень.
      - Вісімдеся́т гри́вень.
    why: Сім plus -со́т is seven hundred.
  - id: 7
    say: Оди́н до́лар — со́рок гри́вень.
    en: One dollar is forty hryvnias.
    ask: At that rate, what do you get for twenty dollars?
    right: Вісімсо́т гри́вень.
    wrong:
      - Вісімдеся́т гри́вень.
      - Шістсо́т гри́вень.
      - Шістдеся́т гри́вень.
    why: Twenty forties are eight hundred, вісімсо́т. Вісімдеся́т is only eighty.
  - id: 8
    tiles: <Холоди́льник ~ ко́штує> дев'ятсо́т до́ларів.
    en: The fridge costs nine hundred dollars.
    also:
      - Дев'ятсо́т до́ларів ко́штує холоди́льник.
      - Холоди́льник дев'ятсо́т до́ларів ко́штує.
    extra: [дев'яно́сто, до́лари]
    why: Дев'ятсо́т is nine hundred. Дев'яно́сто, for all its -сто, is ninety.
  - id: 10
    type: <У ме́не ~ (є) ~ п'ятсо́т гри́вень>.
    en: I have five hundred hryvnias.
    also:
      - (Я) ма́ю п'ятсо́т гри́вень.
    why: П'ять loses its soft sign in п'ятсо́т, and all the hundreds take гри́вень.
    mistakes:
      У ме́не є п'ятдеся́т гри́вень: П'ятдеся́т is fifty. Five hundred is п'ятсо́т.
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
  - id: 15
    tiles: Хтось ^зна́є, яки́й <сього́дні ~ курс>?
    en: Does anyone know what the rate is today?
    also:
      - Зна́є хтось, яки́й <сього́дні ~ курс>?
      - Яки́й <сього́дні ~ курс>, хтось зна́є?
    extra: [яка́, ніхто́]
    why: In a question, хтось is "anyone". Курс is masculine, so it takes яки́й.
    grammar: questions
  - id: 11
    type: Мені́ (потрі́бні|потрі́бно|тре́ба) дві ти́сячі гри́вень.
    en: I need two thousand hryvnias.
    also:
      - Дві ти́сячі гри́вень <мені́ ~ (потрі́бні|потрі́бно|тре́ба)>.
    why: Ти́сяча is feminine, so it is дві ти́сячі, and гри́вень follows.
    mistakes:
      Мені́ потрі́бні два ти́сячі гри́вень: Ти́сяча is feminine, so "two" is дві.
      Мені́ потрі́бні дві ти́сячі гри́вні: The last word of the number is ти́сячі, and it takes гри́вень.
  - id: 13
    type: Моя́ (зарпла́та|зарплатня́) — (прибли́зно|десь) (|одна́) ти́сяча шістсо́т до́ларів.
    en: My salary is about one thousand six hundred dollars.
    also:
      - (У ме́не|Моя́) зарпла́та (прибли́зно|десь) (одна́) ти́сяча шістсо́т до́ларів.
      - (Моя́|У ме́не) (зарпла́та|зарплатня́) — бли́зько ти́сячі шестисо́т до́ларів.
    why: Ти́сяча alone is one thousand, and шістсо́т takes до́ларів.
    mistakes:
      Моя́ зарпла́та — прибли́зно ти́сяча шістдеся́т до́ларів: Шістдеся́т is sixty. Six hundred is шістсо́т.
  - id: 12
    dictation: Ось вісімсо́т є́вро.
    en: Here is eight hundred euros.
    why: Ві́сім plus -со́т is eight hundred, and є́вро is the same after any number.
  - id: 14
    tiles: "Здає́ться, це поми́лка: тут лише́ сімсо́т."
    en: "I think this is a mistake: there are only seven hundred here."
    also:
      - "Це, здає́ться, поми́лка: тут лише́ сімсо́т."
      - "Тут лише́ сімсо́т: (здає́ться, це|це, здає́ться,) поми́лка."
    extra: [сімдеся́т, пра́вильно]
    why: Count your money at the window. Здає́ться keeps the complaint polite, and сімсо́т is seven hundred.
