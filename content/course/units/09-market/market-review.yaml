title: "Review: the shopping list"
situation: Tom does the family's shopping at the market all by himself.
grammar: numbers
review: true
steps:
  - dialogue: Vegetables and fruit
    lines:
      - Том> До́брого ра́нку! Помідо́ри сві́жі? Скі́льки вони́ ко́штують? = Good morning! Are the tomatoes fresh? How much are they?
      - Продавчи́ня> Сві́жі, дома́шні! Шістдеся́т гри́вень за кілогра́м. = Fresh and home-grown! Sixty hryvnias a kilo.
      - Том> Да́йте, будь ла́ска, два кілогра́ми помідо́рів і пів кілогра́ма огіркі́в. = Two kilos of tomatoes and half a kilo of cucumbers, please.
      - Продавчи́ня> А фру́кти? Гру́ші соло́дкі й деше́ві, ті́льки со́рок гри́вень. = What about fruit? The pears are sweet and cheap, only forty hryvnias.
      - Том> До́бре, кілогра́м груш. А я́йця ви продаєте́? = All right, a kilo of pears. And do you sell eggs?
      - Продавчи́ня> Звича́йно. Скі́льки? Де́сять, два́дцять? = Of course. How many? Ten, twenty?
  - id: 1
    say: f> Шістдеся́т гри́вень за кілогра́м.
    en: Sixty hryvnias a kilo.
    ask: Tom takes two kilos. What do they cost?
    right: Сто два́дцять гри́вень.
    wrong: [Три́дцять дві гри́вні., Сто двана́дцять гри́вень.]
    why: Шістдеся́т is sixty, so two kilos come to a hundred and twenty.
  - id: 2
    meaning: f> Гру́ші соло́дкі й деше́ві.
    en: The pears are sweet and cheap.
    wrong:
      - The pears are sweet and expensive.
      - The pears are fresh and cheap.
      - The pear is sweet and cheap.
    why: Both adjectives end in -і to match the plural гру́ші.
    grammar: plurals
    culture: at-the-market
  - id: 3
    fill: Пів _кілогра́ма_ виногра́ду, будь ла́ска.
    en: Half a kilo of grapes, please.
    wrong:
      кілогра́м: Пів takes the genitive.
      кілогра́мів: Кілогра́мів is for five kilos or more.
    why: Пів takes the genitive singular, кілогра́ма, and виногра́ду is "of grapes".
    grammar: genitive
  - id: 4
    fill: Чоти́ри _бана́ни_, будь ла́ска.
    en: Four bananas, please.
    wrong:
      бана́нів: Бана́нів is for five or more.
      бана́н: Бана́н is for one.
    why: Like два and три, чоти́ри takes the plain plural ending.
  - id: 5
    tiles: (Ви) <^продаєте́ ~ сві́жі я́йця>?
    en: Do you sell fresh eggs?
    also:
      - Сві́жі я́йця ви продаєте́?
      - (Ви) продаєте́ я́йця сві́жі?
      - (Ви) я́йця сві́жі продаєте́?
    extra: [яє́ць, купу́єте]
    why: With no number in front, eggs are я́йця, the plain plural.
    grammar: plurals
  - id: 6
    type: Скі́льки <ко́штують ~ помідо́ри>?
    en: How much are the tomatoes?
    also:
      - Помідо́ри скі́льки ко́штують?
      - (По скі́льки|По чо́му|Почі́м) помідо́ри?
      - Скі́льки ко́штують (ці помідо́ри|тома́ти)?
      - Яка́ ціна́ (помідо́рів|на помідо́ри)?
      - Скі́льки за помідо́ри?
    why: The tomatoes are doing the costing, so they are in the plain plural, with ко́штують.
    mistakes:
      Скі́льки ко́штують помідо́рів: Скі́льки asks about the money here, not the tomatoes, so they stay помідо́ри.
    grammar: plurals
  - id: 7
    type: <(Кілогра́м|Оди́н кілогра́м|Кіло́) огіркі́в, ~ будь ла́ска>.
    en: A kilo of cucumbers, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) (кілогра́м|оди́н кілогра́м|кіло́) огіркі́в, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, (кілогра́м|оди́н кілогра́м|кіло́) огіркі́в.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (кілогра́м|оди́н кілогра́м|кіло́) огіркі́в.
      - <Огіркі́в (кілогра́м|оди́н кілогра́м|кіло́), ~ будь ла́ска>.
    why: After a weight, огіро́к takes the genitive plural, огіркі́в.
    mistakes:
      Кілогра́м огірки́, будь ла́ска: '"Of cucumbers" ends in -ів: огіркі́в.'
    grammar: genitive
  - dialogue: Paying up
    lines:
      - Том> П'ятна́дцять яє́ць і паке́т, будь ла́ска. Скі́льки за все? = Fifteen eggs and a bag, please. How much for everything?
      - Продавчи́ня> Дві́сті сімдеся́т три гри́вні. = Two hundred and seventy-three hryvnias.
      - Том> Ви́бачте, у ме́не ті́льки ти́сяча. = Sorry, I only have a thousand.
      - "Продавчи́ня> Нічо́го. Ось ре́шта: сімсо́т три́дцять. А три гри́вні — це подару́нок. = Never mind. Here is your change: seven hundred and thirty. And the three hryvnias are on me."
      - Том> Дя́кую! Тепе́р я купу́ю о́вочі ті́льки тут. = Thank you! From now on I am only buying my vegetables here.
      - Продавчи́ня> Тоді́ ось пиріжо́к. Ви ду́же ма́ло їсте́, я ба́чу! = Then here is a pie. You eat very little, I can see!
  - id: 8
    say: f> Дві́сті сімдеся́т три гри́вні.
    en: Two hundred and seventy-three hryvnias.
    ask: What is the total?
    right: ₴273
    wrong: [₴217, ₴283, ₴373]
    why: Дві́сті is two hundred, сімдеся́т seventy and три three. That last три is why it is гри́вні.
    culture: hryvnia
  - id: 9
    say: Ви́бачте, у ме́не ті́льки ти́сяча.
    en: Sorry, I only have a thousand.
    ask: Why is Tom apologising?
    right: She will need a lot of change.
    wrong: [He does not have enough money., He only has dollars.]
    why: Ти́сяча is a thousand hryvnias, a big note for a vegetable stall.
    culture: at-the-market
  - id: 10
    listen: "f> Ось ре́шта: сімсо́т три́дцять."
    en: "Here is your change: seven hundred and thirty."
    wrong:
      - "Ось ре́шта: сімсо́т трина́дцять."
      - "Ось ре́шта: вісімсо́т три́дцять."
    why: Три́дцять is stressed at the front, and трина́дцять has an extra stressed -на́- in the middle.
  - id: 11
    fill: П'ятна́дцять _яє́ць_, будь ла́ска.
    en: Fifteen eggs, please.
    wrong:
      я́йця: Я́йця is the plain plural. П'ятна́дцять takes the genitive plural.
      яйце́: Яйце́ is one egg.
    why: The numbers in -на́дцять all take the genitive plural, яє́ць.
  - id: 12
    tiles: <Три́ста гра́мів си́ру, ~ будь ла́ска>.
    en: Three hundred grams of cheese, please.
    also:
      - <Си́ру ~ три́ста гра́мів ~ будь ла́ска>.
    extra: [сир, три́дцять, гра́ми]
    why: Три́ста takes гра́мів, even though it begins with три, and си́ру is "of cheese".
  - id: 13
    type: <П'ять пиріжкі́в, ~ будь ла́ска>.
    en: Five pies, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) п'ять пиріжкі́в, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, п'ять пиріжкі́в.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) п'ять пиріжкі́в.
    why: From five up, пиріжо́к takes -ів and loses its о.
    mistakes:
      П'ять пиріжки́, будь ла́ска: Пиріжки́ is for two, three or four. After п'ять it is пиріжкі́в.
  - id: 14
    type: <(Я) купу́ю ~ о́вочі> на ри́нку.
    en: I buy vegetables at the market.
    also:
      - Я <о́вочі ~ на ри́нку> купу́ю.
      - Я о́вочі купу́ю на ри́нку.
      - <(Я) ~ на ри́нку> купу́ю о́вочі.
      - (Я) купу́ю на ри́нку о́вочі.
      - (Я) купу́ю о́вочі на база́рі.
      - <(Я) ~ о́вочі> купу́ю на база́рі.
      - <(Я) ~ на база́рі> купу́ю о́вочі.
    why: It is a habit, so the verb is купу́ю, and "at the market" is на ри́нку.
    grammar: first-conjugation
  - id: 15
    dictation: Це ко́штує сто гри́вень.
    en: This costs a hundred hryvnias.
    why: Сто takes the genitive plural, гри́вень.
