title: Are you married?
situation: Olena from next door meets Tom on the landing, and she has questions.
grammar: gender
steps:
  - words: [khlopets, divchyna, partner, partnerka]
  - pattern: One small word makes a couple
    text: On their own, хло́пець and ді́вчина are a young man and a young woman. Add my, your, his or her and they are a boyfriend and a girlfriend. Someone who is just a friend is друг or по́друга.
    examples:
      - f> Це мій хло́пець. = This is my boyfriend.
      - Це моя́ ді́вчина. = This is my girlfriend.
  - id: 1
    meaning: Окса́на — моя́ ді́вчина.
    en: Oksana is my girlfriend.
    wrong:
      Oksana is my daughter.: A daughter is до́нька.
      Oksana is my neighbour.: A neighbour is сусі́дка.
    why: With моя́, ді́вчина is a girlfriend.
    culture: partner-words
  - id: 2
    say: f> Він не мій хло́пець, він ті́льки друг.
    en: He isn't my boyfriend, he's only a friend.
    ask: What is he to her?
    right: Just a friend
    wrong:
      - Her boyfriend
      - Her husband
    why: Мій хло́пець would be a boyfriend, and не denies it. Друг is a friend.
    culture: partner-words
  - id: 3
    fill: Це моя́ _партне́рка_.
    en: This is my partner. (a woman)
    wrong:
      партне́р: Партне́р is masculine and goes with мій.
      по́друга: По́друга is a woman friend.
      друг: Друг is a male friend.
    why: The ending -ка makes the word for a woman, as in студе́нтка.
  - id: 4
    tiles: Мій партне́р — украї́нець.
    also:
      - Партне́р мій — украї́нець.
    en: My partner is Ukrainian. (a man)
    extra: [моя́, украї́нка]
    why: The partner is a man, so all three words are masculine.
  - words: [odruzhenyi, neodruzhenyi, zamizhnia, pravda]
  - pattern: Married or not
    text: A man is одру́жен**ий** or неодру́жен**ий**. A woman is одру́жен**а** or неодру́жен**а**, and there is also a word for women only, **замі́жня**. A couple are одру́жен**і**.
    examples:
      - Він одру́жений. = He is married.
      - Вона́ замі́жня. = She is married.
      - Ми одру́жені. = We are married.
  - id: 5
    fill: f> Моя́ сестра́ _замі́жня_.
    en: My sister is married.
    wrong:
      одру́жений: That ending is for a man. A woman could be одру́жена.
      неодру́жена: With не- in front it means unmarried.
      неодру́жений: That is an unmarried man.
    why: Замі́жня is the word for a married woman.
    culture: partner-words
  - id: 6
    listen: Тара́с ще неодру́жений.
    en: Taras is still single.
    wrong:
      Тара́с уже́ одру́жений.: That says that he is already married.
      Тара́с теж неодру́жений.: That says that he is single too.
      Тара́с теж одру́жений.: That says that he is married too.
    why: Ще means still, and не- turns married into unmarried.
  - dialogue: On the landing
    lines:
      - Оле́на> До́брий день! А де ва́ша дружи́на? = Good afternoon! And where is your wife?
      - Том> Я неодру́жений. Окса́на — моя́ ді́вчина. = I'm not married. Oksana is my girlfriend.
      - Оле́на> Пра́вда? Ви її́ хло́пець? = Really? You're her boyfriend?
      - Том> Так, ми ра́зом. = Yes, we're together.
      - Оле́на> А весі́лля? = And the wedding?
      - Том> Ще ра́но. = It's too early for that.
      - Оле́на> А її́ сестра́ вже замі́жня… = And her sister is already married…
      - Том> Ви́бачте, я не розумі́ю. До поба́чення! = Sorry, I don't understand. Goodbye!
  - id: 7
    meaning: f> Ви одру́жені, пра́вда?
    en: You're married, aren't you?
    wrong:
      - You're single, aren't you?
      - They're married, aren't they?
      - They're single, aren't they?
    why: Пра́вда at the end asks you to agree, like "aren't you?" or "isn't it?".
    grammar: questions
  - id: 8
    fill: Так, ми _одру́жені_.
    en: Yes, we are married.
    wrong:
      одру́жений: That is one married man.
      одру́жена: That is one married woman.
    why: Ми is plural, so the word ends in -і.
  - id: 9
    tiles: f> У те́бе ^є хло́пець?
    also:
      - Є у те́бе хло́пець?
      - Хло́пець у те́бе є?
      - У те́бе хло́пець є?
    en: Do you have a boyfriend? (informal)
    extra: [ти, ді́вчина]
    why: When you ask whether someone has a хло́пець, you are asking about a boyfriend.
    grammar: having
  - id: 10
    type: (Це|Ось) моя́ ді́вчина, вона́ (брита́нка|англі́йка|з Вели́кої Брита́нії|з Брита́нії).
    en: This is my girlfriend, she's British.
    why: Моя́ ді́вчина is the woman you are going out with.
    mistakes:
      Це моя́ по́друга, вона́ брита́нка: По́друга is usually just a friend. A girlfriend is ді́вчина.
    grammar: possessives
  - id: 12
    type: Так, (це) пра́вда.
    also:
      - Так, це так.
    en: Yes, that's true.
    why: Це пра́вда is literally "this is the truth".
    grammar: no-to-be
  - id: 13
    dictation: f> Том — мій хло́пець.
    en: Tom is my boyfriend.
    why: Хло́пець ends in a soft ц, so it is written with ь.
    grammar: possessives
  - id: 11
    type: (Мій) ста́рший брат (одру́жений|жона́тий).
    also:
      - Ста́рший (мій брат|брат мій) одру́жений.
      - <У ме́не ~ ста́рший брат> одру́жений.
    en: My older brother is married.
    why: Брат is masculine, so both words end in -ий.
    mistakes:
      Мій ста́рший брат замі́жня: Замі́жня is only for women. A man is одру́жений.
  - id: 14
    say: f> Ваш син одру́жений?
    en: Is your son married?
    ask: He isn't, but he has a girlfriend. What do you answer?
    right: Ні, але́ в ньо́го є ді́вчина.
    wrong:
      - Ні, але́ в ньо́го є дити́на.
      - Ні, але́ в не́ї є ді́вчина.
      - Ні, але́ в не́ї є дити́на.
    why: В ньо́го є is "he has", and the ді́вчина that someone has is a girlfriend.
    grammar: having
