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
    ask: You take two kilos. What do they cost?
    right: Сто два́дцять гри́вень.
    wrong:
      - Сто двана́дцять гри́вень.
      - Дві́сті два́дцять гри́вень.
      - Дві́сті двана́дцять гри́вень.
    why: Шістдеся́т is sixty, so two kilos come to a hundred and twenty.
  - id: 2
    meaning: f> Гру́ші соло́дкі й деше́ві.
    en: The pears are sweet and cheap.
    wrong:
      - The pears are sweet and expensive.
      - The pears are fresh and cheap.
      - The pears are fresh and expensive.
    why: Both adjectives end in -і to match the plural гру́ші.
    grammar: plurals
    culture: at-the-market
  - id: 3
    fill: Пів _кілогра́ма_ виногра́ду, будь ла́ска.
    en: Half a kilo of grapes, please.
    wrong:
      кілогра́ми: Кілогра́ми is for two, three or four kilos.
      кілогра́мів: Кілогра́мів is for five kilos or more.
      кілогра́м: Пів takes the genitive.
    why: Пів takes the genitive singular, кілогра́ма, and виногра́ду is "of grapes".
    grammar: genitive
  - id: 4
    fill: Чоти́ри _апельси́ни_, будь ла́ска.
    en: Four oranges, please.
    wrong:
      апельси́нів: Апельси́нів is for five or more.
      бана́ни: Бана́ни is bananas.
      бана́нів: Бана́нів is bananas, for five or more.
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
    type: Скі́льки ко́штують помідо́ри й пе́рець?
    en: How much are the tomatoes and peppers?
    also:
      - (Скі́льки ко́штують|По скі́льки|По чо́му|Почі́м|Скі́льки за) (|ці) (помідо́ри|тома́ти) й (пе́рець|пе́рці)?
      - Помідо́ри й пе́рець (скі́льки ко́штують|почі́м)?
      - Яка́ ціна́ (помідо́рів і пе́рцю|на помідо́ри й пе́рець)?
    why: The vegetables are doing the costing, so they keep their plain forms, with ко́штують.
    mistakes:
      Скі́льки ко́штують помідо́рів і пе́рцю: Скі́льки asks about the money here, not the vegetables, so they stay помідо́ри й пе́рець.
    grammar: plurals
  - id: 7
    type: <Пів (кілогра́ма|кіло́) огіркі́в і літр молока́, ~ будь ла́ска>.
    en: Half a kilo of cucumbers and a litre of milk, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) <пів (кілогра́ма|кіло́) огіркі́в і (літр|оди́н літр) молока́, ~ будь ла́ска>.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) пів (кілогра́ма|кіло́) огіркі́в і (літр|оди́н літр) молока́.
    why: "After a weight or a measure the food is in the genitive: plural огіркі́в, singular молока́."
    mistakes:
      Пів кілогра́ма огірки́ і літр молока́, будь ла́ска: '"Of cucumbers" ends in -ів: огіркі́в.'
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
    wrong:
      - ₴283
      - ₴373
      - ₴383
    why: Дві́сті is two hundred, сімдеся́т seventy and три three. That last три is why it is гри́вні.
    culture: hryvnia
  - id: 9
    say: Ви́бачте, у ме́не ті́льки ти́сяча.
    en: Sorry, I only have a thousand.
    ask: Why is he apologising to the seller?
    right: She will need a lot of change.
    wrong:
      - He has no hryvnias with him.
      - He has only a few small coins.
    why: Ти́сяча is a thousand hryvnias, a big note for a vegetable stall.
    culture: at-the-market
  - id: 10
    listen: "f> Ось ре́шта: сімсо́т три́дцять."
    en: "Here is your change: seven hundred and thirty."
    wrong:
      - "Ось ре́шта: сімсо́т трина́дцять."
      - "Ось ре́шта: вісімсо́т три́дцять."
      - "Ось ре́шта: вісімсо́т трина́дцять."
    why: Три́дцять is stressed at the front, and трина́дцять has an extra stressed -на́- in the middle.
  - id: 11
    fill: П'ятна́дцять _яє́ць_, будь ла́ска.
    en: Fifteen eggs, please.
    wrong:
      я́йця: Я́йця is the plain plural. П'ятна́дцять takes the genitive plural.
      я́блук: Я́блук is apples.
      я́блука: Я́блука is apples, in the plain plural.
    why: The numbers in -на́дцять all take the genitive plural, яє́ць.
  - id: 12
    tiles: Дві́сті гра́мів си́ру й коро́бку пе́чива, будь ла́ска.
    en: Two hundred grams of cheese and a box of biscuits, please.
    also:
      - <(Дві́сті гра́мів си́ру й коро́бку пе́чива|Коро́бку пе́чива й дві́сті гра́мів си́ру), ~ будь ла́ска>.
    extra: [сир, два́дцять, гра́ми]
    why: "Дві́сті takes гра́мів, and both foods are in the genitive: си́ру, пе́чива."
  - id: 13
    type: <Кі́лька пиріжкі́в і паке́т, ~ будь ла́ска>.
    en: A few pies and a bag, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) <(кі́лька|де́кілька|па́ру) пиріжкі́в і паке́т, ~ будь ла́ска>.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (кі́лька|де́кілька|па́ру) пиріжкі́в і паке́т.
      - <(Де́кілька|Па́ру) пиріжкі́в і паке́т, ~ будь ла́ска>.
      - <(Кі́лька|Де́кілька) пирогі́в і паке́т, ~ будь ла́ска>.
    why: Кі́лька takes the same form as п'ять, so пиріжо́к adds -ів and loses its о.
    mistakes:
      Кі́лька пиріжки́ і паке́т, будь ла́ска: Пиріжки́ is for two, three or four. After кі́лька it is пиріжкі́в.
  - id: 15
    dictation: Це ко́штує сто гри́вень.
    en: This costs a hundred hryvnias.
    why: Сто takes the genitive plural, гри́вень.
  - id: 14
    type: <(Я) купу́ю ~ о́вочі й фру́кти> на ри́нку.
    en: I buy vegetables and fruit at the market.
    also:
      - Я <о́вочі й фру́кти ~ на ри́нку> купу́ю.
      - Я о́вочі й фру́кти купу́ю на ри́нку.
      - <(Я) ~ на ри́нку> купу́ю о́вочі й фру́кти.
      - (Я) купу́ю на ри́нку о́вочі й фру́кти.
      - (Я) купу́ю о́вочі й фру́кти на база́рі.
      - <(Я) ~ о́вочі й фру́кти> купу́ю на база́рі.
      - <(Я) ~ на база́рі> купу́ю о́вочі й фру́кти.
    why: It is a habit, so the verb is купу́ю, and "at the market" is на ри́нку.
    grammar: first-conjugation
  - id: 16
    say: f> Вам ^потрі́бна коро́бка?
    en: Do you need a box?
    ask: A plain bag will do. What do you answer?
    right: Ні, лише́ звича́йний паке́т.
    wrong:
      - Так, яка́сь вели́ка коро́бка.
    why: Коро́бка is a box. Лише́ звича́йний паке́т asks for just an ordinary bag.
    grammar: adjectives
