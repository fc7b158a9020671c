title: Feeding the guests
situation: Tom's boss Bohdan and his colleague Natalia come to dinner, and Hanna will not see an empty plate.
grammar: command-aspect
steps:
  - words: [holubtsi, kotleta, kasha, zakuska, kompot]
  - id: 1
    meaning: f> На заку́ску — соло́ні гриби́, а по́тім голубці́.
    en: Pickled mushrooms to start, and then holubtsi.
    wrong:
      - Pickled mushrooms to start, and then varenyky.
      - Boiled mushrooms to start, and then holubtsi.
      - Boiled mushrooms to start, and then varenyky.
    why: На заку́ску is "as a starter", and соло́ні mushrooms are pickled in brine.
    grammar: accusative
  - id: 2
    listen: Мені́ котле́ту з ка́шею й компо́т.
    en: A meat patty with cooked grain, and a kompot, for me.
    wrong:
      - Мені́ котле́ту з квасо́лею й компо́т.
      - Мені́ ри́бу з ка́шею й компо́т.
      - Мені́ ри́бу з квасо́лею й компо́т.
    why: Котле́ту is what you want, and з ка́шею is what comes with it.
    grammar: instrumental
  - words: [hliuten, ovochevyi, tistechko, klasty, naismachnishyi]
  - dialogue: A guest who eats nothing
    lines:
      - Га́нна> То́ме, твій нача́льник уже́ тут! Сіда́йте, бері́ть заку́ски. = Tom, your boss is here already! Do sit down, help yourselves to the starters.
      - Богда́н> Яке́ мо́дне нами́сто! А голубці́ — найсмачні́ші в Ки́єві. = What a fashionable necklace! And these holubtsi are the tastiest in Kyiv.
      - Ната́ля> Не кладі́ть мені́ котле́ту, будь ла́ска. Я не їм м'я́са й глюте́ну. = Please don't give me a patty. I don't eat meat or gluten.
      - Га́нна> Що ж ви їсте́ в їда́льні? Тоді́ ті́стечко з ма́ком? = Whatever do you eat in the canteen? A poppy-seed pastry, then?
      - Том> У ті́сті теж глюте́н. А я́годи на десе́рт мо́жна. = There's gluten in pastry too. But she can have berries for dessert.
      - Га́нна> А пирі́г у духо́вці? Там бі́льша части́на — ви́шні! = What about the pie in the oven? The greater part of it is cherries!
      - Том> Ні, хай їсть квасо́лю й овоче́вий сала́т. = No, let her have beans and the vegetable salad.
      - Га́нна> До́бре. А до сала́ту — тонки́й шмато́к са́ла. Це ж не м'я́со! = All right. And a thin slice of salo with the salad. That isn't meat, after all!
  - id: 3
    say: f> Від ті́стечка я відмо́влюся, а компо́ту з я́гід ви́п'ю.
    en: I will say no to the pastry, but I will have some berry kompot.
    ask: What will she have?
    right: The drink, but no pastry
    wrong:
      - The pastry, but no drink
    why: Відмо́влюся від turns the pastry down, and компо́ту is "some kompot".
    grammar: quantities
  - id: 4
    fill: Не _клади́_ срі́бні ложки́ в кастру́лю.
    en: Don't put the silver spoons in the pot.
    wrong:
      поклади́: Поклади́ is for telling someone to put them there. A plain "don't" takes the imperfective.
    why: Кла́сти is the imperfective partner of покла́сти, so it follows не.
  - id: 5
    fill: Цей десе́рт без _глюте́ну_, з полуни́цею та горі́хами.
    en: This dessert is gluten-free, with strawberries and nuts.
    wrong:
      глюте́н: Без needs the genitive.
    why: "\"Gluten-free\" is simply без глюте́ну."
    grammar: genitive
  - id: 6
    say: Це не го́сті, а кур'є́р із замо́вленням. Хай поста́вить пилосо́с у коридо́рі.
    en: It is not the guests, but a courier with an order. Have him put the vacuum cleaner in the hall.
    ask: Who is at the door?
    right: A courier with a vacuum cleaner
    wrong:
      - A courier with an iron
      - A neighbour with a vacuum cleaner
      - A neighbour with an iron
    why: Хай поста́вить passes on a request to the courier.
    grammar: khai
  - id: 7
    tiles: Принеси́ додатко́ву тарі́лку для заку́ски.
    also:
      - <Принеси́ ~ додатко́ву тарі́лку ~ для заку́ски>.
    en: Bring an extra plate for the starter. (informal)
    extra: [додатко́ва, заку́ску]
    why: One errand takes the perfective принеси́, and для takes the genitive.
  - id: 8
    fill: На сніда́нок бу́де _варе́не_ яйце́ й ка́ша.
    en: For breakfast there will be a boiled egg and porridge.
    wrong:
      варе́на: Варе́на is feminine, and яйце́ is neuter.
      сма́жене: Сма́жене is "fried".
      сма́жена: Сма́жена is "fried", and is feminine.
    why: Варе́не comes from вари́ти, and is neuter like яйце́.
    grammar: adjectives
  - id: 9
    tiles: Котле́ти смачні́ші з го́стрим со́усом.
    also:
      - <Котле́ти ~ смачні́ші ~ з го́стрим со́усом>.
    en: Meat patties are tastier with a spicy sauce.
    extra: [го́стрий, со́усу]
    why: З meaning "with" puts both words in the instrumental.
    grammar: instrumental
  - id: 10
    type: Не кладі́ть мені́ ка́ші, бо я хо́чу голубці́.
    also:
      - Не (кладі́ть|дава́йте|наклада́йте|насипа́йте) (мені́) (ка́ші|ка́шу), (|бо|тому́ що) (я) хо́чу (голубці́|голубці́в).
      - (Ка́ші|Ка́шу) (мені́) не (кладі́ть|дава́йте|наклада́йте), (|бо|тому́ що) (я) хо́чу (голубці́|голубці́в).
    en: Don't give me any porridge, because I want holubtsi. (polite, as food is put on your plate)
    why: Serving food is кла́сти, imperfective after не.
    mistakes:
      Не покладі́ть мені́ ка́ші, бо я хо́чу голубці́: A plain "don't" takes the imperfective, не кладі́ть.
  - id: 11
    type: Звари́ компо́т із ви́шень, а я спечу́ ті́стечка.
    also:
      - (Звари́|зроби́|приготу́й) (компо́т із ви́шень|вишне́вий компо́т|компо́т із ви́шні|вишне́вого компо́ту), (а|і) я (спечу́ (ті́стечка|пиріжки́|кі́лька (ті́стечок|пиріжкі́в))|(спечу́|напечу́) (|тро́хи) (ті́стечок|пиріжкі́в)).
      - Ти (звари́|зроби́|приготу́й) (компо́т із ви́шень|вишне́вий компо́т|компо́т із ви́шні|вишне́вого компо́ту), а я (спечу́ (ті́стечка|пиріжки́|кі́лька ті́стечок)|(спечу́|напечу́) (ті́стечок|пиріжкі́в)).
    en: Make cherry kompot, and I will bake some pastries. (informal)
    why: Kompot is boiled, so the verb is звари́ти. Із ви́шень is "out of cherries".
  - id: 12
    tiles: На десе́рт бабу́ся пече́ пирі́г із ма́ком.
    also:
      - <На десе́рт ~ бабу́ся пече́ ~ пирі́г із ма́ком>.
      - Бабу́ся на десе́рт пече́ пирі́г із ма́ком.
    en: Grandma is baking a poppy-seed pie for dessert.
    extra: [спекла́, ма́ку]
    why: She is at it now, so the verb is the imperfective пече́.
    grammar: aspect
  - id: 13
    type: Ва́ші котле́ти найсмачні́ші, (але́|проте́|одна́к) я бу́ду овоче́вий суп.
    also:
      - (Ва́ші (|м'ясні́) котле́ти найсмачні́ші|У вас <котле́ти ~ найсмачні́ші>), (але́|проте́|одна́к) я (бу́ду|візьму́|з'їм|бу́ду ї́сти|ї́стиму) (овоче́вий суп|суп з о́вочів|суп з о́вочами).
    en: Your meat patties are the tastiest, but I will have the vegetable soup. (polite)
    why: Найсмачні́ші is plural like котле́ти. Я бу́ду is the everyday way to choose a dish.
    grammar: superlative
