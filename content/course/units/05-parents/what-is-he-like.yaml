title: What is he like?
situation: Iryna calls Oksana into the kitchen to help with the tea, and quietly shuts the door.
grammar: adjectives
steps:
  - words: [vysokyi, molodyi, pryiemnyi, liudyna]
  - pattern: What is he like?
    text: As a question, **яки́й він?** means "what is he like?", and **яка́ вона́?** "what is she like?". Люди́на, a person, is feminine even when the person is a man, so its adjective ends in **-а**.
    examples:
      - f> Яки́й він? = What is he like?
      - f> Він молоди́й і висо́кий. = He is young and tall.
      - f> Він приє́мна люди́на. = He is a pleasant person.
  - id: 1
    meaning: f> Яки́й він, Окса́но?
    en: What is he like, Oksana?
    wrong:
      How is he, Oksana?: That would be як він.
      Who is he, Oksana?: That would be хто він.
    why: Яки́й asks for a description.
    grammar: questions
  - id: 2
    fill: f> Твій та́то — ду́же _приє́мна_ люди́на.
    en: Your dad is a very pleasant person.
    wrong:
      приє́мний: Та́то is a man, but the adjective belongs to люди́на.
      приє́мно: Приє́мно is what you say on meeting someone. It cannot describe a noun.
    why: The adjective matches люди́на, which is feminine, and not та́то.
  - id: 3
    listen: Він молоди́й і висо́кий.
    en: He is young and tall.
    wrong:
      Він моло́дший і висо́кий.: Моло́дший means younger.
      Він молоди́й і вели́кий.: Вели́кий means big.
    why: Молоди́й, young, is stressed at the end.
  - words: [kharakter, dobryi, rozumnyi, veselyi, spokiinyi, normalnyi]
  - id: 4
    say: f> У ньо́го спокі́йний хара́ктер.
    en: He has a calm personality.
    ask: What is she praising?
    right: His calm nature
    wrong:
      - His cheerful nature
      - His height
      - His brains
    why: Хара́ктер is someone's nature, and спокі́йний means calm.
    grammar: having
  - id: 5
    fill: Моя́ ді́вчина ду́же _розу́мна_.
    en: My girlfriend is very clever.
    wrong:
      розу́мний: That ending is for a man.
      розу́мні: That ending is for several people.
    why: Ді́вчина is feminine, so the adjective ends in -а.
  - id: 6
    tiles: Твої́ батьки́ ду́же весе́лі.
    also:
      - Батьки́ твої́ ду́же весе́лі.
      - Ду́же весе́лі твої́ батьки́.
    en: Your parents are very cheerful. (informal)
    extra: [весе́лий, твій]
    why: Батьки́ is plural, so the adjective ends in -і.
  - dialogue: In the kitchen
    lines:
      - Іри́на> Окса́но, а яки́й у ньо́го хара́ктер? = Oksana, what is his personality like?
      - Окса́на> Чудо́вий, ма́мо. Він до́брий і спокі́йний. = Wonderful, Mum. He is kind and calm.
      - Іри́на> Приє́мний хло́пець. І висо́кий! = A pleasant young man. And tall!
      - Окса́на> А ще він розу́мний і весе́лий. = And he's clever and fun too.
      - Іри́на> Так, до́бра люди́на… То́ме! Ви тут? Ви розумі́єте, так? = Yes, a kind person… Tom! You're here? You understand, do you?
      - Том> Тро́хи розумі́ю, па́ні Іри́но. Ду́же дя́кую! = I understand a little, Ms Iryna. Thank you very much!
  - id: 7
    meaning: f> Він до́брий і спокі́йний.
    en: He is kind and calm.
    wrong:
      - He is well and happy.
      - He is clever and calm.
      - He is kind and cheerful.
    why: Said of a person, до́брий means kind.
  - id: 8
    tiles: У не́ї чудо́вий хара́ктер.
    also:
      - <У не́ї ~ хара́ктер> чудо́вий.
      - Чудо́вий у не́ї хара́ктер.
    en: She has a wonderful personality.
    extra: [чудо́ва, ньо́го]
    why: Чудо́вий matches хара́ктер, which is masculine whoever it belongs to.
  - id: 9
    fill: f> _Ма́мо_, він ще молоди́й!
    en: Mum, he's still young!
    wrong:
      Ма́ма: Ма́ма is for talking about her.
      Ма́ми: That form means "Mum's" or "mums". The calling form ends in -о.
    why: She is speaking to her mother, so ма́ма becomes ма́мо.
    grammar: vocative
  - id: 10
    type: Він (до́бра|хоро́ша) люди́на.
    also:
      - Він люди́на (до́бра|хоро́ша).
      - Це (до́бра|хоро́ша) люди́на.
      - Він до́брий чолові́к.
    en: He is a kind person.
    why: Люди́на is feminine, so it is до́бра even about a man.
    mistakes:
      Він до́брий люди́на: The adjective matches люди́на, not він, so it is до́бра.
  - id: 11
    type: <Яка́ ~ вона́>?
    also:
      - Яка́ вона́ люди́на?
      - Що вона́ за люди́на?
      - Яка́ вона́ за хара́ктером?
      - Яки́й у не́ї хара́ктер?
    en: What is she like?
    why: Яка́ asks for a description, and is feminine to match вона́.
    mistakes:
      Як вона́: Як вона́? asks how she is. For what she is like, use яка́.
    grammar: questions
  - id: 12
    type: Мій брат висо́кий і (розу́мний|кмітли́вий).
    also:
      - Мій брат розу́мний і висо́кий.
      - (Брат мій|У ме́не брат) висо́кий і розу́мний.
    en: My brother is tall and clever.
    why: Both adjectives match брат and end in -ий.
  - id: 13
    dictation: f> Моя́ бабу́ся ду́же весе́ла.
    en: My grandmother is very cheerful.
    why: Весе́ла ends in -а to match бабу́ся.
