title: How old is she?
situation: You meet Mariia's children, Olia and Maksym, and ask how old they are.
grammar: dative
steps:
  - words: [doroslyi]
  - pattern: To me, thirty years
    text: "Age uses the same dative as liking: **мені́**, **тобі́**, **їй**, **йому́**. The word for years follows the last part of the number: 1 **рік**; 2, 3 or 4 **ро́ки**; everything else, including 11 to 14, **рокі́в**."
    examples:
      - Скі́льки тобі́ рокі́в? = How old are you?
      - Мені́ три́дцять рокі́в. = I am thirty years old.
      - Їй два́дцять чоти́ри ро́ки. = She is twenty-four years old.
  - id: 1
    meaning: Скі́льки їй рокі́в?
    en: How old is she?
    wrong:
      - How old is he?
      - How old are they?
      - How old are you?
    why: Word for word, this is "how many to her of years".
  - id: 2
    fill: Йому́ чоти́ри _ро́ки_.
    en: He is four years old.
    wrong:
      рік: Рік goes with оди́н.
      рокі́в: Рокі́в starts at five.
    why: After 2, 3 and 4 the form is ро́ки.
    grammar: numbers
  - id: 3
    say: Мій брат уже́ доро́слий, йому́ два́дцять оди́н рік.
    en: My brother is grown up now, he is twenty-one.
    ask: How old is the brother?
    right: "21"
    wrong:
      - "12"
      - "20"
      - "31"
    why: Два́дцять оди́н ends in оди́н, so the word after it is рік.
    grammar: numbers
  - words: [uchen, uchenytsia, klas, dytiachyi-sadok]
  - pattern: Names and nouns in the dative
    text: "Words in -а or -я change that ending to **-і**: О́л**і**, ма́м**і**. After a vowel it is **-ї**: Марі́**ї**. Most words for men add **-ові** or, just as correctly, **-у**: Макси́м**ові** or Макси́м**у**."
    examples:
      - О́лі ві́сім рокі́в. = Olia is eight years old.
      - Макси́мові чоти́ри ро́ки. = Maksym is four years old.
  - id: 4
    fill: _О́лі_ ві́сім рокі́в, вона́ учени́ця.
    en: Olia is eight, she is a schoolgirl.
    wrong:
      О́ля: The person whose age you give is in the dative.
      О́лю: О́лю is for calling her, or for her as an object.
    why: In the dative, О́ля becomes О́лі.
  - id: 5
    listen: Він у́чень пе́ршого кла́су.
    en: He is a pupil in the first year.
    wrong:
      - Вона́ учени́ця пе́ршого кла́су.
      - Він у́чень п'я́того кла́су.
    why: У́чень is a boy at school. Пе́ршого кла́су means "of the first year".
    grammar: genitive
  - id: 6
    tiles: Макси́м <хо́дить ~ у дитя́чий садо́к>.
    en: Maksym goes to kindergarten.
    extra: [Макси́мові, садку́]
    also:
      - Макси́м <хо́дить ~ у садо́к>.
      - У (|дитя́чий) садо́к <Макси́м ~ хо́дить>.
    why: Макси́м does the going, so his name has no ending. Going somewhere takes у with the accusative.
    grammar: motion
  - words: [pytaty, vidpovidaty]
  - dialogue: Who is the grown-up here?
    lines:
      - Том> О́лю, скі́льки тобі́ рокі́в? = Olia, how old are you?
      - О́ля> Ві́сім. Я вже в тре́тьому кла́сі. = Eight. I am already in the third year.
      - Том> А тобі́, Макси́ме? Чому́ ти не відповіда́єш? = And you, Maksym? Why aren't you answering?
      - О́ля> Йому́ чоти́ри ро́ки. Він ще мале́нький. = He is four. He is still little.
      - Макси́м> Ні, я доро́слий! Я ходжу́ в дитя́чий садо́к! = No, I am a grown-up! I go to kindergarten!
      - О́ля> Тепе́р я пита́ю. Скі́льки тобі́ рокі́в? = Now I am asking. How old are you?
      - Том> Мені́ три́дцять. = I am thirty.
      - О́ля> Три́дцять? Ти ма́йже діду́сь! = Thirty? You are almost a grandpa!
  - id: 7
    meaning: Вчи́телька пита́є, а у́чні відповіда́ють.
    en: The teacher asks and the pupils answer.
    wrong:
      - The pupils ask and the teacher answers.
      - The teacher reads and the pupils rest.
    why: Пита́ти is to ask and відповіда́ти is to answer. У́чні is the plural of у́чень.
    grammar: first-conjugation
  - id: 8
    tiles: <Ма́ма ~ пита́є>, скі́льки <тобі́ ~ рокі́в>.
    en: Mum is asking how old you are. (informal)
    extra: [ти, ро́ки, відповіда́є]
    why: With скі́льки the word for years is always рокі́в, whatever the answer turns out to be.
  - id: 9
    fill: О́ля вчи́ться в тре́тьому _кла́сі_.
    en: Olia is in the third year at school.
    wrong:
      клас: After в, meaning where, the noun needs the locative.
      кла́су: Кла́су means "of the class".
    why: В says where she studies, so клас takes the locative ending -і.
    grammar: locative
  - id: 10
    type: Мені́ три́дцять (рокі́в).
    en: I am thirty years old.
    also:
      - (Я) ма́ю три́дцять рокі́в.
    why: Age takes мені́, and три́дцять is followed by рокі́в.
    mistakes:
      Я три́дцять рокі́в: Age is "to me", so я becomes мені́.
      Мені́ три́дцять ро́ки: Ро́ки is only for numbers ending in 2, 3 or 4.
  - id: 11
    type: Скі́льки <вам ~ рокі́в>?
    en: How old are you? (polite)
    also:
      - Вам скі́льки рокі́в?
      - Скі́льки (ви) ма́єте рокі́в?
      - Скі́льки рокі́в (ви) ма́єте?
    why: Вам is the dative of ви. As in English, ask adults this only when you know them well.
    mistakes:
      Скі́льки ви рокі́в: Age takes the dative, so ви becomes вам.
  - id: 12
    type: Чому́ (він) не відповіда́є?
    en: Why isn't he answering?
    also:
      - Чого́ (він) не відповіда́є?
      - Чому́ не відповіда́є він?
    why: Він is the one who acts here, so it does not become йому́.
    grammar: first-conjugation
