title: How old is she?
situation: You meet Mariia's children, Olia and Maksym, and ask how old they are.
grammar: dative
steps:
  - words: [doroslyi]
  - pattern: Age is in the dative too
    text: 'You already know how to [give an age](lesson:how-old-is-she). Its **мені́**, **тобі́**, **їй** and **йому́** are the dative: "to me, thirty years". Remember that the last word of the number decides: 1 **рік**; 2, 3 or 4 **ро́ки**; everything else, including 11 to 14, **рокі́в**.'
    examples:
      - Я вже доро́слий, мені́ вісімна́дцять рокі́в. = I am an adult now, I am eighteen.
      - Вона́ доро́сла, їй два́дцять чоти́ри ро́ки. = She is grown up, she is twenty-four.
  - id: 1
    meaning: Скі́льки їй рокі́в?
    en: How old is she?
    wrong:
      - How old is he?
      - How old are you?
      - How old are they?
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
      - "22"
      - "31"
      - "32"
    why: Два́дцять оди́н ends in оди́н, so the word after it is рік.
    grammar: numbers
  - words: [uchen, uchenytsia, klas, dytiachyi-sadok]
  - pattern: Names and nouns in the dative
    text: "Most words in -а or -я change that ending to **-і**: О́л**і**, ма́м**і**. After a vowel it is **-ї**: Марі́**ї**. Before this -і, к turns into ц and г into з: до́нь**ці**, по́дру**зі**. Most words for men add **-ові** or, just as correctly, **-у**: Макси́м**ові** or Макси́м**у**. Soft ones take -еві, -єві or -ю: Андрі́**єві**."
    examples:
      - О́лі ві́сім рокі́в. = Olia is eight years old.
      - Макси́мові чоти́ри ро́ки. = Maksym is four years old.
      - Мої́й до́ньці сім рокі́в, вона́ учени́ця. = My daughter is seven, she is a schoolgirl.
    rules:
      - { words: noun f, from: -а -я, form: dat sg, to: -і -ї, most: true }
      - { words: noun f, from: -ка, form: dat sg, to: -ці }
      - { words: noun f, from: -га, form: dat sg, to: -зі }
      - { words: noun m animate, from: consonant, form: dat sg, to: -ові -у, most: true }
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
      - Вона́ учени́ця п'я́того кла́су.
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
  - id: 10
    type: (Мої́й) (до́ньці|дочці́) шість (рокі́в).
    en: My daughter is six years old.
    also:
      - (Моя́) (до́нька|дочка́) ма́є шість рокі́в.
    why: The daughter is in the dative, where к becomes ц, and моя́ becomes мої́й to match.
    mistakes:
      Моя́ до́нька шість рокі́в: Age is "to her", so моя́ до́нька becomes мої́й до́ньці.
      Мої́й до́нькі шість рокі́в: Before this -і, к turns into ц.
  - words: [pytaty, vidpovidaty]
  - dialogue: Who is the grown-up here?
    lines:
      - Том> О́лю, скі́льки тобі́ рокі́в? = Olia, how old are you?
      - О́ля> Ві́сім. Я вже в тре́тьому кла́сі. = Eight. I am already in the third year.
      - Том> А ^тобі́, Макси́ме? Чому́ ти не відповіда́єш? = And you, Maksym? Why aren't you answering?
      - О́ля> Йому́ чоти́ри ро́ки. Він ще мале́нький. = He is four. He is still little.
      - Макси́м> Ні, я доро́слий! Я ходжу́ в дитя́чий садо́к! = No, I am a grown-up! I go to kindergarten!
      - О́ля> А тепе́р я пита́ю. Скі́льки тобі́ рокі́в? = And now I am asking. How old are you?
      - Том> Мені́ три́дцять. = I am thirty.
      - О́ля> Три́дцять? Ти ма́йже діду́сь! = Thirty? You are almost a grandpa!
  - id: 7
    meaning: Учи́телька пита́є, а у́чні відповіда́ють.
    en: The teacher asks and the pupils answer.
    wrong:
      - The pupils ask and the teacher answers.
      - The teacher asks and the pupils write.
      - The pupils ask and the teacher writes.
    why: Пита́ти is to ask and відповіда́ти is to answer. У́чні is the plural of у́чень.
    grammar: first-conjugation
  - id: 9
    fill: О́ля вчи́ться в тре́тьому _кла́сі_.
    en: Olia is in the third year at school.
    wrong:
      клас: After в, meaning where, the noun needs the locative.
      кла́су: Кла́су means "of the class".
    why: В says where she studies, so клас takes the locative ending -і.
    grammar: locative
  - id: 14
    type: (Макси́мові|Макси́му) ма́йже п'ять (рокі́в).
    en: Maksym is almost five years old.
    also:
      - (Макси́мові|Макси́му) ско́ро (|бу́де) п'ять (рокі́в).
      - Макси́м ма́є ма́йже п'ять рокі́в.
    why: A man's name takes -ові or -у for his age.
    mistakes:
      Макси́м ма́йже п'ять рокі́в: Age is "to Maksym", so the name takes -ові or -у.
  - id: 11
    type: (|Моє́му) (Бра́тові|Бра́ту) два́дцять (рокі́в). (Він) уже́ доро́слий.
    en: My brother is twenty years old. He is already grown up.
    also:
      - (Мій) брат ма́є два́дцять рокі́в. (Він) уже́ доро́слий.
      - (|Моє́му) (бра́тові|бра́ту) два́дцять (рокі́в). Він доро́слий уже́.
    why: Брат takes -ові or -у for his age. With relatives, "my" is often left out.
    mistakes:
      Мій брат два́дцять рокі́в. Він уже́ доро́слий: Age takes the dative, so брат becomes бра́тові.
  - id: 8
    tiles: <Ма́ма ~ пита́є>, скі́льки <тобі́ ~ рокі́в>.
    en: Mum is asking how old you are. (informal)
    extra: [ти, ро́ки, відповіда́є]
    why: With скі́льки the word for years is always рокі́в, whatever the answer turns out to be.
  - id: 12
    type: Я (пита́ю|запи́тую), (а|але́) він (|мені́) не відповіда́є.
    en: I am asking, but he isn't answering.
    also:
      - (Я) (його́ пита́ю|пита́ю його́|пита́ю|запи́тую), (а|але́|та) він не відповіда́є (|мені́).
    why: Я and він both act here, so neither goes into the dative.
    grammar: first-conjugation
  - id: 13
    say: f> Скі́льки рокі́в ва́шому си́нові?
    en: How old is your son?
    ask: What do you reply?
    right: Йому́ сім, він уже́ у́чень.
    wrong:
      - Їй сім, вона́ вже учени́ця.
    why: Си́нові is the dative of син, so the reply is about him, with йому́.
