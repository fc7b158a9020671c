title: Taste it
situation: Hanna has brought jars from the village, and the neighbour Mykola is called in to judge them.
grammar: quantities
steps:
  - words: [solonyi, kyslyi, hirkyi, hostryi, sous, smak]
  - id: 1
    meaning: f> Цей со́ус менш го́стрий, але́ більш ки́слий.
    en: This sauce is less spicy, but more sour.
    wrong:
      - This sauce is less spicy, but more bitter.
      - This sauce is less salty, but more sour.
      - This sauce is less salty, but more bitter.
    why: Го́стрий is "sharp" or "spicy", and ки́слий is "sour".
    grammar: comparative
  - id: 2
    listen: На смак огіро́к гірки́й, а гриб соло́ний.
    en: The cucumber tastes bitter, and the mushroom salty.
    wrong:
      - На смак огіро́к гірки́й, а гриб соло́дкий.
      - На смак огіро́к ки́слий, а гриб соло́ний.
      - На смак огіро́к ки́слий, а гриб соло́дкий.
    why: На смак is "in taste". Соло́ний is salty, and соло́дкий sweet.
    grammar: adjectives
  - words: [smazhenyi, varenyi, skushtuvaty, smachnishyi]
  - pattern: Have some
    text: The genitive alone can mean "some" of a food or drink. When hosts urge you to have some, the command is **imperfective**, which here sounds warm, as in сіда́йте, бері́ть, ї́жте.
    examples:
      - f> Нали́ти вам ча́ю? = Shall I pour you some tea?
      - f> Сіда́йте, бері́ть са́ла! = Do sit down, have some salo!
  - dialogue: The expert
    lines:
      - Га́нна> Сіда́йте, па́не Мико́ло! Скушту́йте мого́ со́усу. = Do sit down, Mykola! Taste some of my sauce.
      - Мико́ла> Я не фахіве́ць, але́ не відмо́влюся. Ой, го́стрий! = I'm no specialist, but I won't say no. Oh, it's hot!
      - Га́нна> Це ^ска́рга? Там лише́ пе́рець і часни́к. = Is that a complaint? There's only pepper and garlic in it.
      - Мико́ла> Ні, ні! Смак таки́й са́мий, як у моє́ї ма́ми. = No, no! It tastes the same as my mum's.
      - "Га́нна> А з чим смачні́ше: зі сма́женою карто́плею чи з варе́ною? = And which is it tastier with, fried potatoes or boiled?"
      - Мико́ла> Складне́ пита́ння. Да́йте ще по́вну тарі́лку, я поду́маю. = A difficult question. Give me another full plate, and I'll think.
  - id: 3
    say: f> Сма́жена ри́ба смачні́ша, але́ я рекоменду́ю вам варе́ну.
    en: Fried fish is tastier, but I recommend boiled for you.
    ask: What does the doctor say?
    right: Fried is tastier, and she advises boiled
    wrong:
      - Fried is tastier, and she advises fried
      - Boiled is tastier, and she advises boiled
      - Boiled is tastier, and she advises fried
    why: Сма́жена comes from сма́жити, and варе́ну from вари́ти.
    grammar: comparative
  - id: 4
    fill: Хо́чете ще _со́усу_?
    en: Would you like some more sauce?
    wrong:
      со́усом: Со́усом is the instrumental, as in "with sauce".
    why: The genitive со́усу means "some sauce".
  - id: 5
    fill: Ка́ва гірка́? _Зміша́й_ її́ з молоко́м.
    en: Is the coffee bitter? Mix it with milk. (informal)
    wrong:
      Зміша́в: Зміша́в is the past, "he mixed".
      Зміша́є: Зміша́є is "he will mix".
    why: One thing to do takes the perfective command.
    grammar: command-aspect
  - id: 6
    tiles: Не додава́й со́лі, суп уже́ соло́ний.
    also:
      - <<Не додава́й ~ со́лі> ~ (суп уже́ соло́ний|суп соло́ний уже́)>.
    en: Don't add salt, the soup is already salty. (informal)
    extra: [дода́й, соло́дкий]
    why: Не takes the imperfective додава́й.
    grammar: command-aspect
  - id: 7
    tiles: Ці млинці́ тонкі́, але́ со́лі зама́ло.
    also:
      - Ці млинці́ тонкі́, але́ зама́ло со́лі.
    en: These pancakes are thin, but there is too little salt.
    extra: [сіль, тонки́й]
    why: Зама́ло takes the genitive, even when it comes last.
  - id: 8
    type: Скушту́йте ці гриби́, вони́ не ду́же го́стрі.
    also:
      - (Скушту́йте|Спро́буйте|Покушту́йте) (ці гриби́|цих грибі́в), вони́ не (ду́же|на́дто|зана́дто) го́стрі.
    en: Taste these mushrooms, they are not very spicy. (polite)
    why: One taste is the perfective скушту́йте.
    grammar: command-aspect
  - id: 9
    type: Нали́й мені́ води́, бо со́ус зана́дто соло́ний.
    also:
      - Нали́й (мені́) (|тро́хи|тро́шки) води́, (|бо|тому́ що|оскі́льки) (|цей) со́ус (зана́дто соло́ний|на́дто соло́ний|пересо́лений).
      - Нали́й (води́ мені́|мені́ во́ду|во́ду), (бо|тому́ що) со́ус (зана́дто|на́дто) соло́ний.
    en: Pour me some water, because the sauce is too salty. (informal)
    why: Води́ is the genitive, for "some water".
  - id: 10
    type: Борщ смачні́ший, коли́ він тро́хи ки́слий.
    also:
      - Борщ (смачні́ший|більш смачни́й), (коли́|якщо́) (він) (тро́хи|тро́шки|трі́шки|зле́гка) ки́слий.
      - (Коли́|Якщо́) борщ (тро́хи|тро́шки|трі́шки) ки́слий, (|то) він смачні́ший.
    en: Borshch is tastier when it is a little sour.
    why: Both adjectives agree with борщ.
    grammar: comparative
  - id: 11
    dictation: У кастру́лі кипи́ть щось ки́сле.
    en: Something sour is boiling in the pot.
    why: After щось, an adjective is neuter.
    grammar: adjectives
  - id: 12
    tiles: Не вари́ варе́ння в мале́нькій кастру́лі.
    also:
      - <Не вари́ ~ варе́ння ~ в мале́нькій кастру́лі>.
    en: Don't make jam in a small saucepan. (informal)
    extra: [кипи́, кастру́лю]
    why: Jam is boiled, and "don't" takes the imperfective вари́.
    grammar: command-aspect
  - id: 13
    say: Тонкі́ млинці́ з варе́нням не гі́рші за мо́дний торт.
    en: Thin pancakes with jam are no worse than a trendy cake.
    ask: What does he think of the pancakes?
    right: As good as a cake
    wrong:
      - As good as a pie
      - Worse than a cake
      - Worse than a pie
    why: Не гі́рші за is "no worse than".
    grammar: comparative
