title: The tap is leaking
situation: On the first evening in the flat, Tom finds water on the floor and rings a repairman.
grammar: plural-cases
steps:
  - words: [kran, tekty, zlamatysia, mokryi, vidro]
  - id: 1
    meaning: f> Кран тече́, і ки́лим уже́ мо́крий.
    en: The tap is leaking, and the rug is already wet.
    wrong:
      - The tap is leaking, and the floor is already wet.
      - The roof is leaking, and the rug is already wet.
      - The roof is leaking, and the floor is already wet.
    why: Тече́ is the present of текти́, to flow or to leak.
    grammar: first-conjugation
  - words: [maister, remontuvaty, rozetka, uvimknuty, vymknuty]
  - id: 2
    listen: Ма́йстер ви́мкнув сві́тло.
    en: The repairman turned off the light.
    wrong:
      - Ма́йстер ви́мкнув телеві́зор.
      - Ма́йстер увімкну́в сві́тло.
      - Ма́йстер увімкну́в телеві́зор.
    why: Ви́мкнув, "turned off", is stressed at the start. Увімкну́в, "turned on", is stressed at the end.
    grammar: past-aspect
  - pattern: In them and with them
    text: The locative plural ends in **-ах** or **-ях**. The instrumental plural usually ends in **-ами** or **-ями**. Gender makes no difference. Exceptions include ді́тьми, людьми́ and двери́ма.
    examples:
      - Вода́ на сті́нах і на поли́цях. = There is water on the walls and on the shelves.
      - f> Ма́йстер прийшо́в із ві́драми. = The repairman came with buckets.
    rules:
      - { words: noun, from: consonant -й -ь -а -я -о -е -и -і, form: loc pl, to: -ах -ях }
      - { words: noun, from: consonant -й -ь -а -я -о -е -и -і, form: ins pl, to: -ами -ями, most: true }
  - dialogue: Water everywhere
    lines:
      - Том> Алло́, це ма́йстер? У нас ра́птом злама́вся кран. Вода́ тече́ на підло́гу! = Hello, is that the repairman? Our tap has suddenly broken. Water is running onto the floor!
      - Ма́йстер> А хто запла́тить, ви чи господи́ня? Яки́й до́говір ви підписа́ли? = And who will pay, you or the landlady? What lease did you sign?
      - "Том> Там є все, крім кра́на: те́рмін, комуна́льні по́слуги, кіт… = It has everything except the tap: the term, the utilities, the cat…"
      - Ма́йстер> Поста́вте відро́. Я ремонту́ю дах, але́ вже біжу́. Бу́ду за́втра. = Put a bucket there. I'm fixing a roof, but I'll come running. I'll be there tomorrow.
      - Том> За́втра? Вода́ вже у ві́драх, у ва́зах і в чашка́х! І розе́тка по́ряд мо́кра. = Tomorrow? There's water in buckets, vases and cups already! And the socket nearby is wet.
      - Ма́йстер> Це небезпе́чно! Одра́зу ви́мкніть сві́тло в усі́й кварти́рі. По́тім поверні́ть кран під ва́нною. = That's dangerous! Turn off the power in the whole flat at once. Then turn the tap under the bath.
      - Том> Не тече́! Я вам ду́же вдя́чний. Мо́жна ввімкну́ти сві́тло? = It's stopped! I'm very grateful to you. Can I turn on the light?
      - Ма́йстер> Ні, сиді́ть зі свічка́ми. А за́втра йдіть до сусі́дів. Із цуке́рками. = No, sit by candlelight. And tomorrow go and see the neighbours. With sweets.
  - id: 3
    fill: У _кімна́тах_ те́мно, бо ми ви́мкнули сві́тло.
    en: It is dark in the rooms, because we have turned off the light.
    wrong:
      кімна́там: Кімна́там is the dative, "to the rooms".
      кімна́тами: Кімна́тами follows між or над.
    why: After у for a place, the plural ends in -ах.
  - id: 4
    say: f> Я хоті́ла ввімкну́ти пра́льну маши́ну, але́ розе́тка злама́лася.
    en: I wanted to turn on the washing machine, but the socket has broken.
    ask: What has broken?
    right: The socket
    wrong:
      - The washing machine
      - The bedside table
    why: Злама́лася stands next to its subject, розе́тка.
    grammar: past-aspect
  - id: 5
    fill: Розе́тка між _поли́цями_, за ва́зою.
    en: The socket is between the shelves, behind the vase.
    wrong:
      поли́цях: Поли́цях follows на.
      поли́цям: Поли́цям is the dative.
    why: Між takes the instrumental, which in the plural ends in -ями here.
  - id: 6
    tiles: Ма́йстер <ці́лу добу́ ~ ремонтува́в дах>.
    en: The repairman was fixing the roof for a full twenty-four hours.
    extra: [ма́йстра, доба́]
    why: The work went on, so ремонтува́в is imperfective.
    also:
      - Ці́лу добу́ ма́йстер ремонтува́в дах.
      - Ма́йстер ремонтува́в ці́лу добу́ дах.
      - Дах ма́йстер <ремонтува́в ~ ці́лу добу́>.
      - Ці́лу добу́ дах ремонтува́в ма́йстер.
    grammar: past-aspect
  - id: 7
    say: Я встав, одягну́вся й хоті́в уми́тися, а в кра́нах нема́є води́.
    en: I got up, got dressed and wanted to wash, but there was no water in the taps.
    ask: What could he not do?
    right: Wash his face
    wrong:
      - Get dressed
      - Wash the dishes
    why: Кра́нах is the locative plural, after в.
  - id: 8
    type: Кран тече́, (тре́ба|потрі́бно) поста́вити відро́.
    en: The tap is leaking. It is necessary to put a bucket there.
    why: A bucket stands upright, so the verb is поста́вити.
    also:
      - <Кран ~ (тече́|протіка́є)>, (тре́ба|потрі́бно|необхі́дно) (<(поста́вити|підста́вити) ~ (|там|туди́)> відро́|поста́вити відро́ (там|туди́)).
      - <Кран ~ (тече́|протіка́є)>, (туди́|там) (тре́ба|потрі́бно|необхі́дно) (поста́вити|підста́вити) відро́.
    grammar: place-prepositions
  - id: 9
    type: (Я) (ввімкну́в/ввімкну́ла) сві́тло й (помі́тив/помі́тила), що сте́ля мо́кра.
    en: I turned on the light and noticed that the ceiling was wet.
    why: Ukrainian keeps what you saw in the present, so there is no word for "was".
    also:
      - (Я) ((ввімкну́в/ввімкну́ла)|(запали́в/запали́ла)|(включи́в/включи́ла)) сві́тло й ((помі́тив/помі́тила)|(поба́чив/поба́чила)), що сте́ля (мо́кра|воло́га|була́ (мо́кра|мо́крою)).
    grammar: sequence
  - id: 10
    tiles: На ща́стя, дерев'я́на ту́мбочка не мо́кра.
    en: Luckily, the wooden bedside table is not wet.
    extra: [мо́крий, дерев'я́ний]
    why: Both adjectives agree with the feminine ту́мбочка.
    also:
      - Дерев'я́на ту́мбочка, на ща́стя, не мо́кра.
    grammar: adjectives
  - id: 11
    dictation: У нас пробле́ми з розе́тками.
    en: We have problems with the sockets.
    why: З meaning "with" takes the instrumental plural, розе́тками.
  - id: 12
    tiles: Ви́мкни сві́тло, бо розе́тка злама́лася.
    en: Turn off the power, because the socket has broken.
    extra: [увімкни́, злама́вся]
    why: Сві́тло is the everyday word for electricity as well as light.
    also:
      - <Ви́мкни ~ сві́тло>, бо <розе́тка ~ злама́лася>.
    grammar: imperative
  - id: 13
    type: Госпо́дар заплати́в майстра́м, (бо|тому́ що) це його́ вла́сна кварти́ра.
    en: The landlord paid the repairmen, because it is his own flat.
    why: The people whom you pay are in the dative plural, майстра́м.
    also:
      - (Госпо́дар|Вла́сник|Хазя́їн|Орендода́вець) <заплати́в ~ (майстра́м|ремо́нтникам)>, (бо|тому́ що|а́дже) (це|то) його́ (вла́сна) кварти́ра.
      - Майстра́м заплати́в (госпо́дар|вла́сник|хазя́їн), (бо|тому́ що|а́дже) це його́ (вла́сна) кварти́ра.
