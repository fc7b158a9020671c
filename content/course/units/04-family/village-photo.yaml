title: Grandmother's village
situation: An old summer photo shows the grandchildren at Hanna and Petro's house near Lviv.
grammar: possessives
steps:
  - words: [selo, dim, sad, derevo]
  - id: 1
    listen: Це на́ше село́.
    en: This is our village.
    wrong:
      Це на́ше мі́сто.: Мі́сто is a town or city.
      Це ва́ше село́.: Ва́ше means your.
      Це ва́ше мі́сто.: That is "your town".
    why: Село́ ends in -о and is neuter, so it takes на́ше.
    grammar: gender
  - id: 2
    meaning: У них є дім і сад.
    en: They have a house and a garden.
    wrong:
      - We have a house and a garden.
      - They have a house and a car.
      - We have a house and a car.
    why: У них є means they have. A сад is a garden with trees.
    grammar: having
  - id: 3
    fill: f> Це _моє́_ де́рево!
    en: That's my tree!
    wrong:
      мій: Мій is for masculine nouns such as сад.
      моя́: Моя́ is for feminine nouns such as маши́на.
    why: Де́рево ends in -о and is neuter, so it takes моє́.
    grammar: gender
  - words: [khlopchyk, divchynka, malenkyi]
  - pattern: Little ones
    text: 'A young man is хло́пець, but a little boy is **хло́пчик**. A young woman is ді́вчина, but a little girl is **ді́вчинка**. "Little" matches its noun: мале́ньк**ий**, мале́ньк**а**, and мале́ньк**е** for a neuter one.'
    examples:
      - Це мале́нький хло́пчик. = This is a little boy.
      - Це мале́нька ді́вчинка. = This is a little girl.
      - Це мале́ньке село́. = This is a small village.
  - id: 4
    say: f> Ді́вчинка на фо́то — це я.
    en: The little girl in the photo is me.
    ask: How does she describe herself in the photo?
    right: A little girl
    wrong:
      A young woman: A young woman is ді́вчина, without the к.
    why: Ді́вчинка, with its extra к, is a child.
    grammar: gender
  - id: 5
    fill: На́ше село́ ду́же _мале́ньке_.
    en: Our village is very small.
    wrong:
      мале́нький: That ending is masculine and would suit дім.
      мале́нька: That ending is feminine and would suit шко́ла.
    why: Село́ is neuter, so the word ends in -е.
    grammar: gender
  - id: 6
    tiles: Це хло́пчик чи ді́вчинка?
    also:
      - Це ді́вчинка чи хло́пчик?
      - <Хло́пчик ~ (це)> чи ді́вчинка?
    en: Is it a little boy or a little girl?
    extra: [хло́пець, ді́вчина]
    why: Чи offers a choice in a question. Both words are the ones for children.
    grammar: questions
  - words: [vnuk, vnuchka]
  - id: 7
    meaning: f> У ме́не є внук і вну́чка.
    en: I have a grandson and a granddaughter.
    wrong:
      - I have a son and a granddaughter.
      - I have a grandson and a daughter.
      - I have a son and a daughter.
    why: Внук is a grandson, and вну́чка is a granddaughter.
    grammar: having
  - dialogue: One summer long ago
    lines:
      - Окса́на> Це на́ше село́. Ось бабу́ся й діду́сь. = This is our village. Here are Granny and Grandad.
      - Том> Це ^ї́хній дім? = Is this their house?
      - Окса́на> Так, а там сад. Ось моє́ де́рево. = Yes, and the garden is over there. Here is my tree.
      - Том> А мале́нький хло́пчик — хто це? = And the little boy, who is that?
      - Окса́на> Ї́хній ону́к Тара́с. А ді́вчинка — ї́хня вну́чка. = Their grandson Taras. And the little girl is their granddaughter.
      - Том> Марі́я? = Mariia?
      - Окса́на> Ні, це я! = No, that's me!
  - id: 8
    fill: Окса́на — ї́хня _вну́чка_.
    en: Oksana is their granddaughter.
    wrong:
      внук: Внук is a grandson and would take ї́хній.
      до́нька: До́нька is a daughter.
      син: Син is a son.
    why: A granddaughter is вну́чка, which is feminine like ї́хня.
  - id: 9
    tiles: У не́ї є мале́нька вну́чка.
    also:
      - Є у не́ї мале́нька вну́чка.
      - У не́ї (є) вну́чка мале́нька.
      - У не́ї мале́нька вну́чка.
      - У не́ї мале́нька вну́чка є.
      - Мале́нька вну́чка у не́ї є.
    en: She has a little granddaughter.
    extra: [ньо́го, мале́нький]
    why: У не́ї є means she has, and мале́нька matches вну́чка.
    grammar: having
  - id: 10
    type: (Це|Ось) наш (дім|буди́нок), (а|і) (там|он там|он) (|на́ша) шко́ла.
    also:
      - (Це|Ось) наш (дім|буди́нок), (а|і) шко́ла (там|он там).
      - (Це|Ось) на́ша ха́та, (а|і) (там|он там|он) шко́ла.
    en: This is our house, and over there is the school.
    why: Дім ends in a consonant and is masculine, so it takes наш.
    mistakes:
      Це наш вдо́ма, а там шко́ла: Вдо́ма means at home. The house itself is дім.
  - id: 11
    type: (|Чи) <У вас ~ ^є> (сад|садо́к)?
    also:
      - (|Чи) (Ви) ма́єте (сад|садо́к)?
      - Чи ма́єте ви сад?
      - Сад у вас є?
      - У вас сад є?
      - (|Чи) Є (сад|садо́к) у вас?
      - Ма́єте ви сад?
    en: Do you have a garden? (polite)
    why: У вас є asks politely what someone has.
    grammar: having
  - id: 13
    dictation: f> Це моя́ вну́чка.
    en: This is my granddaughter.
    why: Вну́чка is feminine, so it takes моя́.
  - id: 12
    type: (Ї́хнє|Їх) село́ (мале́ньке|мале́|невели́ке|невели́чке).
    also:
      - Село́ (ї́хнє|в них) (мале́ньке|мале́|невели́ке|невели́чке).
      - У них <село́ ~ (мале́ньке|мале́|невели́ке|невели́чке)>.
    en: Their village is small.
    why: "Село́ is neuter, so both words match it: ї́хнє and мале́ньке."
    mistakes:
      Ї́хнє село́ мале́нький: Село́ is neuter, so "small" is мале́ньке.
      Ї́хній село́ мале́ньке: Село́ is neuter, so "their" is ї́хнє.
    grammar: gender
  - id: 14
    tiles: Ї́хнє село́ дале́ко чи бли́зько?
    also:
      - Ї́хнє село́ бли́зько чи дале́ко?
      - Село́ ї́хнє дале́ко чи бли́зько?
      - Дале́ко чи бли́зько ї́хнє село́?
      - Дале́ко ї́хнє село́ чи бли́зько?
    en: Is their village far away or close by?
    extra: [ї́хній, ї́хня]
    why: Село́ is neuter, so "their" is ї́хнє.
