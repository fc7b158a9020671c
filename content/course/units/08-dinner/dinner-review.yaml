title: "Review: Sunday dinner"
situation: Hanna has cooked all day and is sure that Tom is starving.
grammar: genitive
review: true
steps:
  - dialogue: To the table
    lines:
      - Іри́на> Вече́ря гото́ва! То́ме, ^мо́жеш покла́сти хліб на стіл? = Dinner is ready! Tom, can you put the bread on the table?
      - Том> Так. Але́ в Тара́са нема́є ло́жки. = Yes. But Taras does not have a spoon.
      - Іри́на> Ось чи́ста ло́жка. А що ти п'єш? Є пля́шка вина́. = Here is a clean spoon. And what are you drinking? There is a bottle of wine.
      - Том> Дя́кую, мо́жна скля́нку узва́ру? = Thank you, could I have a glass of uzvar?
      - Га́нна> Смачно́го! То́ме, чому́ ти їси́ борщ без смета́ни? = Enjoy your meal! Tom, why are you eating borshch without sour cream?
      - Том> Ви́бачте! Окса́но, дай, будь ла́ска, смета́ну. = Sorry! Oksana, pass the sour cream, please.
  - id: 1
    say: У Тара́са нема́є ло́жки.
    en: Taras does not have a spoon.
    ask: What can he not eat yet?
    right: Борщ.
    wrong:
      - Хліб.
      - Сир.
    why: Ло́жки is the genitive of ло́жка, and without a spoon there is no borshch.
  - id: 2
    say: f> Чому́ ти їси́ борщ без смета́ни?
    en: Why are you eating borshch without sour cream?
    ask: What is missing?
    right: The sour cream
    wrong:
      - The black bread
      - The garlic
    why: Без is "without", and смета́ни is the genitive of смета́на, sour cream.
    culture: borshch
  - id: 3
    listen: f> Є пля́шка вина́.
    en: There is a bottle of wine.
    wrong:
      - Є пля́шка пи́ва.
      - Є скля́нка вина́.
      - Є скля́нка пи́ва.
    why: Пля́шка is a bottle, and вина́ is "of wine".
  - id: 4
    fill: Дай, будь ла́ска, чи́сту _ча́шку_.
    en: Pass me a clean cup, please.
    wrong:
      ча́шка: What you ask for ends in -у.
      ло́жку: Ло́жку is a spoon.
      ло́жка: Ло́жка is a spoon, in its dictionary form.
    why: The cup is the thing to be passed, so it is in the accusative.
    grammar: accusative
  - id: 5
    fill: Е́мма їсть сала́т без _цибу́лі_.
    en: Emma eats her salad without onion.
    wrong:
      цибу́лю: Цибу́лю is for buying or eating it. After без it ends in -і.
      цибу́ля: Без takes the genitive.
    why: After без, -я becomes -і.
  - id: 6
    tiles: ^Мо́жеш <покла́сти ~ хліб ~ на стіл>?
    en: Can you put the bread on the table? (informal)
    also:
      - Хліб мо́жеш покла́сти на стіл?
      - <Хліб ~ на стіл> мо́жеш покла́сти?
      - Хліб мо́жеш на стіл покла́сти?
      - На стіл мо́жеш покла́сти хліб?
    extra: [стола́, мо́жу]
    why: Мо́жеш takes the ending and покла́сти stays as it is. На стіл says where the bread goes.
    grammar: modals
  - id: 7
    type: На жаль, <у нас ~ нема́є ~ смета́ни>.
    en: Unfortunately, we have no sour cream.
    also:
      - На жаль, (ми) <не ма́ємо ~ смета́ни>.
      - У нас, на жаль, <нема́є ~ смета́ни>.
      - <У нас ~ нема́є ~ смета́ни>, на жаль.
      - Смета́ни, на жаль, у нас нема́є.
    why: After нема́є, смета́на becomes смета́ни.
    mistakes:
      На жаль, у нас нема́є смета́ну: Смета́ну is for buying or passing it. After нема́є it is смета́ни.
  - dialogue: No escape
    lines:
      - Том> Ду́же сма́чно! Па́ні Га́нно, мо́жна ваш реце́пт? = It is delicious! Hanna, could I have your recipe?
      - Га́нна> Мо́жна, але́ пі́сля вече́рі. Ти ду́же ма́ло їси́. Ось варе́ники. = You can, but after dinner. You are eating very little. Here are some varenyky.
      - Том> Дя́кую, до́сить! Я бі́льше не мо́жу. = Thank you, that is enough! I cannot manage any more.
      - Га́нна> А шмато́к ковбаси́? Мале́нький, без хлі́ба. = What about a piece of sausage? A small one, without bread.
      - Том> Гара́зд, але́ тоді́ я сам ми́ю по́суд. = All right, but then I am washing the dishes myself.
      - Га́нна> Окса́но, яки́й га́рний хло́пець! І їсть, і допомага́є. = Oksana, what a fine young man! He eats, and he helps too.
  - id: 8
    say: f> Мо́жна, але́ пі́сля вече́рі.
    en: You can, but after dinner.
    ask: You have asked for something. When will you get it?
    right: After dinner
    wrong:
      - Before dinner
      - After breakfast
      - Before breakfast
    why: Пі́сля is "after", and вече́рі is the genitive of вече́ря.
  - id: 9
    meaning: f> Ти ду́же ма́ло їси́.
    en: You are eating very little.
    wrong:
      - You are eating a great deal.
      - You are drinking very little.
      - You are drinking a great deal.
    why: Ма́ло is "too little". From a grandmother it means that more food is on its way.
    grammar: adverbs
    culture: second-helpings
  - id: 10
    tiles: Ось твої́ варе́ники. Смачно́го!
    en: Here are your varenyky. Enjoy! (informal)
    also:
      - Ось варе́ники твої́. Смачно́го!
      - Смачно́го! Ось твої́ варе́ники.
    extra: [сма́чно, твій]
    why: Варе́ники is plural, so it takes твої́. The wish is смачно́го.
    grammar: politeness
  - id: 11
    tiles: <Пі́сля вече́рі ~ (я) ми́ю по́суд>.
    en: After dinner I wash up.
    also:
      - <Я ~ пі́сля вече́рі> <ми́ю ~ по́суд>.
      - (Я) по́суд ми́ю пі́сля вече́рі.
      - По́суд я ми́ю пі́сля вече́рі.
      - Пі́сля вече́рі по́суд (ми́ю|ми́ю я|я ми́ю).
      - (Я) ми́ю пі́сля вече́рі по́суд.
    extra: [вече́ря, до, ма́ю]
    why: Вече́рі is genitive after пі́сля, while по́суд is the object and does not change.
  - id: 12
    type: <(Скля́нку|Одну́ скля́нку) узва́ру й шмато́к пирога́, ~ будь ла́ска>.
    en: A glass of uzvar and a piece of pie, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) <скля́нку узва́ру й (шмато́к|шмато́чок) пирога́, ~ будь ла́ска>.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) скля́нку узва́ру й (шмато́к|шмато́чок) пирога́.
      - <(Скля́нку|Скля́нка) узва́ру й (шмато́к|шмато́чок) пирога́, ~ будь ла́ска>.
    why: Скля́нку is what you are asking for. Узва́ру and пирога́ are genitives, for "of".
    mistakes:
      Скля́нку узва́р і шмато́к пирога́, будь ла́ска: "After скля́нку, the drink is in the genitive: узва́ру."
  - id: 13
    type: (Дя́кую|Ду́же дя́кую|Спаси́бі) (|вам|тобі́) за вече́рю!
    en: Thank you for dinner!
    also:
      - (Я дя́кую|Щи́ро дя́кую|Дя́куємо) (|вам|тобі́) за вече́рю!
      - За вече́рю дя́кую!
    why: Дя́кую за takes the accusative, so вече́ря becomes вече́рю. Say it as you get up from the table.
    mistakes:
      Дя́кую для вече́рі: 'Thanks "for" something is за with the accusative: за вече́рю.'
    grammar: accusative
    culture: second-helpings
  - id: 15
    dictation: Тре́ба купи́ти пля́шку води́.
    en: We need to buy a bottle of water.
    why: Пля́шку is the thing bought, and води́ is "of water".
  - id: 16
    say: f> Хтось ^хо́че ще капу́сти?
    en: Does anyone want some more cabbage?
    ask: Everyone is full. What do you answer?
    right: Ні, бі́льше ніхто́ не хо́че.
    wrong:
      - Так, здає́ться, хтось хо́че.
    why: Ніхто́ не хо́че is "nobody wants any". Капу́сти is a genitive that means "some cabbage".
    grammar: negation
  - id: 14
    type: Ду́же сма́чно, але́ (я) <бі́льше ~ не мо́жу>.
    en: It is delicious, but I cannot manage any more.
    also:
      - (Це) (ду́же) сма́чно, але́ (я) (вже) <бі́льше ~ не мо́жу (|ї́сти|з'ї́сти)>.
      - (Це) (ду́же) сма́чно, але́ (бі́льше я не мо́жу|я вже не мо́жу|я бі́льше не з'їм).
      - (Це) (ду́же) сма́чно, але́ (я) не мо́жу бі́льше ї́сти.
    why: Praise first, and then бі́льше with не мо́жу is all that you need.
    grammar: modals
    culture: second-helpings
