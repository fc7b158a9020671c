title: At the bazaar
situation: Hanna has arrived, looked in the fridge and taken Tom straight to the market.
grammar: quantities
steps:
  - words: [bazar, chasnyk, kvasolia, hryb, salo]
  - id: 1
    meaning: f> На база́рі гриби́ набага́то деше́вші.
    en: At the market, mushrooms are much cheaper.
    wrong:
      - At the market, mushrooms are much bigger.
      - At the market, beans are much cheaper.
      - At the market, beans are much bigger.
    why: Гриби́ is the plural of гриб, and база́р takes на.
    grammar: comparative
  - id: 2
    listen: Я рекоменду́ю са́ло з часнико́м.
    en: I recommend salo with garlic.
    wrong:
      - Я рекоменду́ю са́ло з гриба́ми.
      - Я рекоменду́ю квасо́лю з часнико́м.
      - Я рекоменду́ю квасо́лю з гриба́ми.
    why: Часни́к moves its stress to the ending, з часнико́м.
    grammar: instrumental
  - words: [pachka, banka, polovyna, zvazhyty, zabahato]
  - pattern: How much of it
    text: After a container, a weight or a word of amount, the food is in the genitive. Things that you can count go into the genitive plural. Only the container changes with the sentence.
    examples:
      - Да́йте ба́нку ме́ду. = Give me a jar of honey.
      - f> Кілогра́м грибі́в — це забага́то. = A kilo of mushrooms is too much.
  - dialogue: A proper shop
    lines:
      - Том> Наві́що нам база́р? У суперма́ркеті безкошто́вна доста́вка. = Why do we need the market? The supermarket has free delivery.
      - Га́нна> І гі́рша я́кість. Зва́жте нам кілогра́м квасо́лі й цей шмато́к са́ла. = And worse quality. Weigh us out a kilo of beans and this piece of salo.
      - Продаве́ць> Найбі́льший? Тут два кілогра́ми. = The biggest? That's two kilos.
      - Том> Це забага́то! Мо́жна полови́ну? І чек. = That's too much! Could we have half? And a receipt.
      - Продаве́ць> Чек? Моя́ гара́нтія — моє́ сло́во. А рекла́ма — мій часни́к! = A receipt? My guarantee is my word. And my advert is my garlic!
      - Га́нна> Беремо́ все. То́ме, тобі́ ко́шик, а мені́ щось ле́гше. = We'll take it all. Tom, the basket is for you, and something lighter for me.
      - Том> Гамане́ць? = The purse?
  - id: 3
    say: f> Візьми́ чо́боти за́мість череви́ків, на база́рі ще сніг.
    en: Take your high boots instead of your ankle boots, there is still snow at the market.
    ask: What should he wear?
    right: High boots
    wrong:
      - Ankle boots
      - Trainers
    why: Чо́боти are what he should take, за́мість, "instead of", череви́ки.
    grammar: genitive
  - id: 4
    fill: Купи́ па́чку _ма́сла_ на па́ску.
    en: Buy a packet of butter for the Easter bread.
    wrong:
      ма́сло: After па́чка, the food needs the genitive.
      ма́слом: Ма́слом is the instrumental.
    why: A packet "of" butter puts ма́сло in the genitive.
  - id: 5
    fill: Скі́льки ко́штує ба́нка _грибі́в_?
    en: How much is a jar of mushrooms?
    wrong:
      гриба́: Гриба́ would be one mushroom.
      гриби́: After ба́нка, the plural needs the genitive.
    why: Mushrooms can be counted, so they go into the genitive plural.
  - id: 6
    tiles: Зва́жте (мені́) полови́ну цього́ шматка́.
    also:
      - Мені́ зва́жте полови́ну цього́ шматка́.
      - Полови́ну цього́ шматка́ <зва́жте ~ (мені́)>.
    en: Weigh me out half of this piece. (polite)
    extra: [полови́на, шмато́к]
    why: Полови́ну is the object, and the piece follows it in the genitive.
    culture: at-the-market
  - id: 7
    say: Дома́шнє са́ло найдоро́жче, а квасо́ля найдеше́вша.
    en: Home-made salo is the most expensive, and the beans are the cheapest.
    ask: What costs the least?
    right: The beans
    wrong:
      - The salo
      - The garlic
    why: Найдеше́вша is feminine, and goes with квасо́ля.
    grammar: superlative
  - id: 8
    fill: Продаве́ць _відмо́вився_ бра́ти гро́ші за часни́к.
    en: The seller refused to take money for the garlic.
    wrong:
      зверну́вся: Зверну́вся is "turned to" someone.
    why: Відмо́вився is "refused", and an infinitive follows.
    grammar: past
  - id: 9
    tiles: На база́рі нема́є безкошто́вної доста́вки.
    also:
      - <На база́рі ~ нема́є ~ безкошто́вної доста́вки>.
    en: There is no free delivery at the market.
    extra: [безкошто́вна, доста́вка]
    why: Нема́є puts both the adjective and the noun in the genitive.
    grammar: genitive
  - id: 10
    type: (Я) (купи́в|купи́ла) ба́нку квасо́лі й па́чку ри́су.
    also:
      - (Я) (купи́в|купи́ла|придба́в|придба́ла) (ба́нку|одну́ ба́нку|сло́їк) квасо́лі й (па́чку|одну́ па́чку|паке́т) ри́су.
    en: I bought a jar of beans and a packet of rice.
    why: The containers are in the accusative, and the foods in the genitive.
    mistakes:
      Я купи́в ба́нку квасо́лю й па́чку рис: What is in the container goes into the genitive, квасо́лі and ри́су.
  - id: 11
    type: (Тут|Це) забага́то часнику́, да́йте (|мені́) полови́ну.
    also:
      - ((Тут|) <(забага́то|зана́дто бага́то|на́дто бага́то) ~ часнику́>|Це (забага́то|зана́дто бага́то|на́дто бага́то) часнику́), да́йте (|мені́) (полови́ну|будь ла́ска полови́ну|полови́ну, будь ла́ска).
    en: That is too much garlic, give me half. (polite)
    why: Забага́то takes the genitive, часнику́.
  - id: 12
    fill: Тут до́рого, а _бі́льша_ ба́нка ще доро́жча.
    en: It is expensive here, and the bigger jar costs even more.
    wrong:
      ме́нша: Ме́нша is "smaller".
    why: Бі́льша is the comparative of вели́ка.
    grammar: comparative
  - id: 13
    type: (Я) (вибира́ю|обира́ю) о́вочі на база́рі, (бо|тому́ що) там де́шево.
    also:
      - (Я) <(вибира́ю|обира́ю) ~ о́вочі> на (база́рі|ри́нку), (бо|тому́ що|оскі́льки) <там ~ (де́шево|недо́рого)>.
      - О́вочі я (вибира́ю|обира́ю) на (база́рі|ри́нку), (бо|тому́ що) там (де́шево|недо́рого).
      - (Я) (вибира́ю|обира́ю) на (база́рі|ри́нку) о́вочі, (бо|тому́ що) там де́шево.
    en: I choose vegetables at the market, because it is cheap there.
    why: Being at the market is на with the locative.
    grammar: locative
