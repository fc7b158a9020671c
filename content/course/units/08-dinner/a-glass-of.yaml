title: A glass of water
situation: Vasyl pours the drinks, and Tom says what he will have.
grammar: genitive
steps:
  - words: [sklianka, chashka, pliashka, vyno, pyvo]
  - pattern: A glass of, a cup of
    text: "The drink is in the genitive: вод**и́**, вин**а́**, пи́в**а**, со́к**у**, ча́**ю**. When you ask for it, only the container takes the accusative ending."
    examples:
      - Ось пля́шка вина́. = Here is a bottle of wine.
      - Мо́жна скля́нку води́? = Could I have a glass of water?
      - ^Хо́чеш ча́шку ча́ю? = Would you like a cup of tea?
  - id: 1
    meaning: У нас є пля́шка пи́ва.
    en: We have a bottle of beer.
    wrong:
      - We have a glass of beer.
      - We have a bottle of wine.
      - We have a glass of wine.
    why: Пля́шка is a bottle, and пи́во becomes пи́ва to say what is in it.
  - id: 2
    fill: Мо́жна скля́нку _со́ку_?
    en: Could I have a glass of juice?
    wrong:
      сік: After скля́нку, the drink is in the genitive.
      пи́ва: Пи́ва is beer.
      пи́во: Пи́во is beer, and it would need the genitive too.
    why: "Сік becomes со́ку: it adds -у, and its і turns into о."
  - id: 3
    fill: Я хо́чу _ча́шку_ ка́ви.
    en: I want a cup of coffee.
    wrong:
      ча́шка: The cup is what you want, so it ends in -у.
      пля́шку: Пля́шку is a bottle.
      пля́шка: Пля́шка is a bottle, in its dictionary form.
    why: The cup is the thing wanted, so it takes -у. The coffee is "of coffee", so it takes -и.
    grammar: accusative
  - id: 4
    tiles: Тре́ба <купи́ти ~ пля́шку вина́>.
    en: We need to buy a bottle of wine.
    also:
      - Пля́шку вина́ тре́ба купи́ти.
      - Тре́ба купи́ти вина́ пля́шку.
      - Пля́шку вина́ купи́ти тре́ба.
      - Купи́ти тре́ба пля́шку вина́.
    extra: [вино́, пля́шка]
    why: Пля́шку is the thing bought, and вина́ says what is in it.
  - id: 5
    type: <Скля́нку води́, ~ будь ла́ска>.
    en: A glass of water, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) скля́нку води́, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, скля́нку води́.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) скля́нку води́.
      - <(Скля́нка|Стака́н) води́, ~ будь ла́ска>.
      - Дай (|мені́) <скля́нку води́, ~ будь ла́ска>.
      - <Одну́ скля́нку води́, ~ будь ла́ска>.
    why: Скля́нку is what you are asking for, and води́ is "of water".
    mistakes:
      Скля́нку во́ду, будь ла́ска: Only the glass takes -у. "Of water" is води́.
  - words: [med, uzvar]
  - pattern: Without
    text: "You already say [без цу́кру](lesson:tea-or-coffee), and цу́кру is a genitive. **Без** takes that case with any word: без лимо́н**а**, без ме́д**у**, без молок**а́**. The genitive is also the classic case for what you do not eat or drink, as in не їм м'я́са."
    examples:
      - Чай без лимо́на, будь ла́ска. = Tea without lemon, please.
      - Дя́кую, я не п'ю вина́. = Thank you, I do not drink wine.
  - dialogue: What are you drinking?
    lines:
      - Васи́ль> То́ме, що ти п'єш? Є вино́, є пи́во. = Tom, what are you drinking? There is wine, and there is beer.
      - Том> Дя́кую, я не п'ю вина́. А як це назива́ється? = Thank you, I do not drink wine. And what is this called?
      - Га́нна> Це узва́р, наш дома́шній напі́й. Він без цу́кру. = This is uzvar, our home-made drink. It has no sugar in it.
      - Том> Без цу́кру? Але́ він соло́дкий! = No sugar? But it is sweet!
      - Га́нна> Бо там ду́же бага́то ме́ду. = Because there is a great deal of honey in it.
      - Том> Тоді́ мо́жна скля́нку узва́ру? = Then could I have a glass of uzvar?
      - Васи́ль> Звича́йно. За на́шу роди́ну! = Of course. To our family!
  - id: 6
    say: Я воді́й, тому́ не п'ю вина́.
    en: I am the driver, so I am not drinking wine.
    ask: There is a toast coming. What do you pour him?
    right: Скля́нку узва́ру.
    wrong:
      - Тро́хи вина́.
      - Скля́нку пи́ва.
    why: Узва́р is made from dried fruit and has no alcohol. You can raise it for a toast like anything else.
    culture: toasts
  - id: 7
    listen: Чай без ме́ду, будь ла́ска.
    en: Tea without honey, please.
    wrong:
      - Чай без молока́, будь ла́ска.
      - Ка́ву без ме́ду, будь ла́ска.
      - Ка́ву без молока́, будь ла́ска.
    why: Мед becomes ме́ду after без.
  - id: 8
    fill: Вона́ п'є во́ду без _лимо́на_.
    en: She drinks water without lemon.
    wrong:
      лимо́н: After без, лимо́н needs its genitive ending.
      ме́ду: Ме́ду is honey.
      мед: Мед is honey, and it would need an ending too.
    why: Без takes the genitive, and лимо́н adds -а.
  - id: 15
    tiles: Яке́ вино́ (ви) мо́жете пора́дити?
    en: Which wine can you recommend? (polite)
    also:
      - Яке́ (ви) мо́жете пора́дити вино́?
      - (Яке́ ви вино́|Ви яке́ вино́) мо́жете пора́дити?
    extra: [яки́й, вина́]
    why: Вино́ is neuter, so it takes яке́, and it does not change as the object.
    grammar: accusative
  - id: 9
    tiles: У вас ^є суп без м'я́са?
    en: Do you have a soup without meat?
    also:
      - <У вас ~ є ~ суп без м'я́са>?
      - Суп у вас є без м'я́са?
      - Без м'я́са суп у вас є?
    extra: [м'я́со, нема́є]
    why: М'я́со becomes м'я́са after без. It is a useful question for any vegetarian.
  - id: 10
    type: <(Я) п'ю ~ ка́ву> без цу́кру.
    en: I drink coffee without sugar.
    also:
      - Я ка́ву <п'ю ~ без цу́кру>.
      - Ка́ву без цу́кру (я) п'ю.
    why: Ка́ву is what you drink, so it is accusative. Цу́кру follows без, so it is genitive.
    mistakes:
      Я п'ю ка́ву без цу́кор: Без takes the genitive, and цу́кор becomes цу́кру.
  - id: 12
    dictation: Узва́р ду́же смачни́й.
    en: The uzvar is delicious.
    why: Узва́р is masculine, so it is смачни́й.
    grammar: adjectives
  - id: 11
    type: (|Чи) (Ти) ^хо́чеш (ча́шку|ча́шечку|горня́тко|горня́) ча́ю?
    en: Do you want a cup of tea? (informal)
    also:
      - <(Ти) ~ ча́шку ча́ю> хо́чеш?
      - Чи хо́чеш ти ча́шку ча́ю?
      - (|Чи) (Ти) (хо́чеш ви́пити|не хо́чеш|бу́деш) ча́шку ча́ю?
    why: The cup is the thing wanted, so it is ча́шку, and "of tea" is ча́ю.
    mistakes:
      Хо́чеш ча́шку чай: "After ча́шку, the drink is in the genitive: ча́ю."
  - id: 13
    tiles: Узва́р — (це) соло́дкий напі́й.
    en: Uzvar is a sweet drink.
    also:
      - Узва́р — (це) напі́й соло́дкий.
    extra: [узва́ру, соло́дка]
    why: Узва́р and напі́й are both masculine, and the dash stands for "is".
    grammar: no-to-be
  - id: 14
    fill: Це не цу́кор, це _мед_.
    en: It is not sugar, it is honey.
    wrong:
      ме́ду: Ме́ду is for без or бага́то. After це the word does not change.
      сир: Сир is cheese.
      си́ру: Си́ру is cheese, in the genitive.
    why: After це, мед keeps its dictionary form.
