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
      Where is he from, Oksana?: That would be зві́дки він.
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
    listen: Її́ чолові́к молоди́й і висо́кий.
    en: Her husband is young and tall.
    wrong:
      Її́ чолові́к молоди́й і вели́кий.: Вели́кий means big.
      Її́ хло́пець молоди́й і висо́кий.: Її́ хло́пець is her boyfriend.
      Її́ хло́пець молоди́й і вели́кий.: That has хло́пець, a boyfriend, and вели́кий, big.
    why: Висо́кий is tall, and вели́кий is big.
  - words: [kharakter, dobryi, rozumnyi, veselyi, spokiinyi, normalnyi]
  - id: 4
    say: f> У ньо́го спокі́йний хара́ктер.
    en: He has a calm personality.
    ask: What is she praising?
    right: His calm nature
    wrong:
      - His cheerful nature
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
      - Том> Тро́хи розумі́ю, па́ні Іри́но. Ду́же дя́кую! = I understand a little, Iryna. Thank you very much!
  - id: 7
    meaning: f> Мій ба́тько до́брий, а ма́ти весе́ла.
    en: My father is kind, and my mother is cheerful.
    wrong:
      - My father is clever, and my mother is cheerful.
      - My father is kind, and my mother is calm.
      - My father is clever, and my mother is calm.
    why: Said of a person, до́брий means kind. Весе́ла ends in -а to match ма́ти.
  - id: 8
    tiles: У не́ї чудо́вий хара́ктер.
    also:
      - <У не́ї ~ хара́ктер> чудо́вий.
      - Чудо́вий у не́ї хара́ктер.
    en: She has a wonderful personality.
    extra: [чудо́ва, ньо́го]
    why: Чудо́вий matches хара́ктер, which is masculine whoever it belongs to.
  - id: 9
    fill: f> Та́ту, він _норма́льний_ хло́пець!
    en: Dad, he's a decent guy!
    wrong:
      норма́льна: Норма́льна would suit люди́на or ді́вчина.
      норма́льно: Норма́льно says how things are going. It cannot describe a noun.
    why: "Норма́льний is mild praise: there is nothing wrong with him. It matches хло́пець."
  - id: 10
    type: Мій (ба́тько|та́то) — (|це) (до́бра|хоро́ша) люди́на.
    also:
      - (Ба́тько|Та́то) (мій) — (до́бра|хоро́ша) люди́на.
      - (Мій) (ба́тько|та́то) — люди́на (до́бра|хоро́ша).
      - У ме́не (ба́тько|та́то) — (до́бра|хоро́ша) люди́на.
    en: My father is a kind person.
    why: Люди́на is feminine, so it is до́бра even about a man.
    mistakes:
      Мій ба́тько до́брий люди́на: The adjective matches люди́на, not ба́тько, so it is до́бра.
  - id: 11
    type: Яки́й у не́ї хара́ктер?
    also:
      - <Яки́й ~ у не́ї> хара́ктер?
      - Яки́й (хара́ктер у не́ї|її́ хара́ктер)?
      - Яка́ вона́ (за хара́ктером|люди́на)?
    en: What is her personality like?
    why: Яки́й asks for a description, and matches хара́ктер, whoever it belongs to.
    mistakes:
      Яка́ у не́ї хара́ктер: Хара́ктер is masculine, so it takes яки́й.
    grammar: questions
  - id: 14
    tiles: Твоя́ ма́ти — ду́же приє́мна жі́нка.
    also:
      - Ма́ти твоя́ — ду́же приє́мна жі́нка.
      - Твоя́ ма́ти — жі́нка ду́же приє́мна.
      - Ду́же приє́мна жі́нка твоя́ ма́ти.
    en: Your mother is a very pleasant woman. (informal)
    extra: [твій, приє́мно]
    why: Приє́мна matches жі́нка.
  - id: 12
    type: (Мій) ста́рший брат висо́кий і (розу́мний|кмітли́вий).
    also:
      - (Мій) ста́рший брат розу́мний і висо́кий.
      - У ме́не ста́рший брат висо́кий і розу́мний.
    en: My older brother is tall and clever.
    why: All three adjectives match брат and end in -ий.
  - id: 13
    dictation: f> У не́ї норма́льний хара́ктер, вона́ спокі́йна.
    en: She's easy enough to get on with, she's calm.
    why: Норма́льний matches хара́ктер, and спокі́йна matches вона́.
  - id: 15
    say: f> А яка́ його́ партне́рка?
    en: And what is his partner like?
    ask: What could you answer?
    right: Молода́ й весе́ла.
    wrong:
      - Молоди́й і весе́лий.
    why: Яка́ and партне́рка are both feminine, so the answer ends in -а too.
