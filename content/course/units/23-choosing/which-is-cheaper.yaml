title: Which is cheaper?
situation: Tom and Oksana need a kitchen table, and do not agree on how much table.
grammar: comparative
steps:
  - words: [nizh-than, deshevshyi, dorozhchyi, bilshyi, menshyi]
  - pattern: Bigger than, cheaper than
    text: Like English "cheaper", a comparative is one word. It agrees with its noun, as any adjective does. For "than", put a comma and **ніж**. What follows needs no change of ending.
    examples:
      - Цей стіл деше́вший, ніж той. = This table is cheaper than that one.
      - f> На́ша ку́хня ме́нша, ніж ва́ша. = Our kitchen is smaller than yours.
  - id: 1
    meaning: Цей ноутбу́к ме́нший, але́ доро́жчий.
    en: This laptop is smaller, but dearer.
    wrong:
      - This laptop is smaller, but cheaper.
      - This laptop is bigger, but dearer.
      - This laptop is bigger, but cheaper.
    why: Ме́нший comes from мали́й, and доро́жчий from дороги́й.
  - id: 2
    listen: f> Нам потрі́бна бі́льша поли́ця.
    en: We need a bigger shelf.
    wrong:
      - Нам потрі́бна бі́льша ту́мбочка.
      - Нам потрі́бна ме́нша поли́ця.
      - Нам потрі́бна ме́нша ту́мбочка.
    why: Бі́льша, "bigger", is feminine to match поли́ця.
  - id: 3
    fill: Маршру́тка _деше́вша_, ніж таксі́.
    en: A minibus is cheaper than a taxi.
    wrong:
      деше́вший: Деше́вший is masculine, and маршру́тка is feminine.
      деше́ва: Деше́ва is just "cheap". Ніж needs a comparative.
      деше́вий: Деше́вий is masculine, and is just "cheap".
    why: The comparative agrees with маршру́тка, so it ends in -а.
  - words: [doroho, deshevo, znyzhka, vybraty, vybyraty]
  - dialogue: A table for two
    lines:
      - Том> Ми вибира́ємо стіл уже́ дві годи́ни. Я хо́чу цей, він бі́льший. = We have been choosing a table for two hours. I want this one, it's bigger.
      - Окса́на> І доро́жчий. Де́сять ти́сяч — це до́рого! = And more expensive. Ten thousand is a lot!
      - Том> Але́ сього́дні зни́жка два́дцять відсо́тків. = But there's twenty per cent off today.
      - Окса́на> А той ко́штує три ти́сячі. От це де́шево. = And that one costs three thousand. Now that's cheap.
      - Том> Він ме́нший, ніж мій при́нтер! = It's smaller than my printer!
      - Окса́на> А твій бі́льший, ніж на́ша ку́хня. Де ми бу́демо сиді́ти? = And yours is bigger than our kitchen. Where will we sit?
      - Том> У коридо́рі... До́бре, ти ви́брала. = In the hall... All right, you have made the choice.
  - id: 4
    say: f> У це́нтрі до́рого, а на лі́вому бе́резі де́шево.
    en: In the centre it is expensive, but on the left bank it is cheap.
    ask: Where are the prices low?
    right: On the left bank
    wrong:
      - On the right bank
      - In the city centre
    why: Де́шево, "it is cheap", goes with на лі́вому бе́резі.
  - id: 5
    fill: Ми до́вго _вибира́ли_ ки́лим, але́ нічо́го не купи́ли.
    en: We spent a long time choosing a rug, but bought nothing.
    wrong:
      ви́брали: Ви́брали means that the choice was made, and does not go with до́вго.
    why: До́вго describes a process, so the verb is imperfective.
    grammar: past-aspect
  - id: 6
    tiles: У вас ^є зни́жка на при́нтер?
    also:
      - <Зни́жка ~ на при́нтер> (у вас є|є у вас)?
      - Є у вас зни́жка на при́нтер?
      - На при́нтер (у вас є|є у вас) зни́жка?
      - У вас (на при́нтер є зни́жка|зни́жка на при́нтер є|є на при́нтер зни́жка)?
    en: Do you have a discount on the printer?
    extra: [зни́жку, при́нтері]
    why: A discount is на something, with the accusative.
    grammar: having
  - id: 7
    say: Бензи́н став доро́жчим, тому́ я ї́жджу на метро́.
    en: Petrol has become more expensive, so I go by metro.
    ask: What has changed?
    right: Petrol costs more
    wrong:
      - Petrol costs less
      - The metro costs more
      - The metro costs less
    why: After став, "has become", доро́жчий takes the instrumental.
  - id: 8
    tiles: Окса́на вважа́є, що це до́рого.
    en: Oksana thinks that it is expensive.
    extra: [дороги́й, ніж]
    why: With це and no noun, use the adverb до́рого.
    grammar: adverbs
  - id: 9
    tiles: Кабіне́т нача́льника бі́льший, ніж наш ві́дділ.
    en: The boss's office is bigger than our department.
    extra: [бі́льша, на́шого]
    why: Бі́льший agrees with кабіне́т, and наш ві́дділ stays as it is after ніж.
  - id: 10
    type: Цей автомобі́ль бі́льший, ніж наш.
    also:
      - Цей автомобі́ль бі́льший (за наш|від на́шого|ані́ж наш|ніж у нас).
      - Ця (маши́на|авті́вка) бі́льша (за на́шу|від на́шої|ніж на́ша|ані́ж на́ша|ніж у нас).
      - Це авто́ бі́льше (за на́ше|від на́шого|ніж на́ше|ані́ж на́ше).
    en: This car is bigger than ours.
    why: Both cars are in the nominative, since ніж changes nothing.
    mistakes:
      Цей автомобі́ль вели́кий, ніж наш: Ніж needs a comparative, and вели́кий has its own, бі́льший.
  - id: 11
    type: (Я) (ви́брав|ви́брала) ме́нший дива́н, (бо|тому́ що) він деше́вший.
    also:
      - (Я) (ви́брав|ви́брала|обра́в|обра́ла) (ме́нший дива́н|дива́н ме́ншого ро́зміру), (бо|тому́ що|оскі́льки) (він) (деше́вший|ко́штує ме́нше|ме́нше ко́штує).
      - (Я) (ви́брав|ви́брала|обра́в|обра́ла) ме́ншу кана́пу, (бо|тому́ що|оскі́льки) вона́ деше́вша.
    en: I chose the smaller sofa because it is cheaper.
    why: The choice is made, so the verb is perfective. Дива́н is masculine, so "it" is він.
  - id: 12
    fill: Підру́чник для мого́ рі́вня _доро́жчий_, ніж одне́ заня́ття.
    en: The textbook for my level is more expensive than one class.
    wrong:
      дороги́й: Дороги́й is just "expensive". Ніж needs a comparative.
    why: In the comparative of дороги́й, г becomes жч.
  - id: 13
    type: Тут де́шево, а в це́нтрі все доро́жче.
    also:
      - Тут (де́шево|недо́рого), (а|але́|проте́|одна́к|зате́) <в це́нтрі (|мі́ста) ~ все> (доро́жче|ко́штує доро́жче|ко́штує бі́льше).
      - Тут де́шево, (а|але́) все доро́жче в це́нтрі.
    en: It is cheap here, but in the centre everything is more expensive.
    why: Все is neuter, so the comparative ends in -е.
