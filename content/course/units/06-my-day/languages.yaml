title: Which languages?
situation: Emma's teacher asks her what she speaks, and why on earth she is learning Ukrainian.
grammar: first-conjugation
steps:
  - words: [mova, ukrainskyi, anhliiskyi, vyvchaty, rozmovliaty]
  - pattern: Learning it and speaking it
    text: "Вивча́ти and розмовля́ти drop **-ти** and take the same endings as [працю́ю](lesson:what-do-you-do): вивча́**ю**, вивча́**єш**, вивча́**є**, вивча́**ємо**, вивча́**єте**, вивча́**ють**. You learn **украї́нську мо́ву** or **англі́йську мо́ву**, but you speak **украї́нською** or **англі́йською**. Take these as whole phrases for now."
    examples:
      - Англі́йська — моя́ рі́дна мо́ва. = English is my native language.
      - Я вивча́ю украї́нську мо́ву. = I am learning Ukrainian.
      - Ми розмовля́ємо украї́нською. = We speak Ukrainian.
  - id: 1
    meaning: f> Моя́ рі́дна мо́ва — англі́йська.
    en: My native language is English.
    wrong:
      - My favourite language is English.
      - My native language is Ukrainian.
      - My favourite language is Ukrainian.
    why: Англі́йська is feminine because it describes мо́ва.
    grammar: adjectives
  - id: 2
    fill: Ми тако́ж _вивча́ємо_ украї́нську мо́ву.
    en: We are learning Ukrainian too.
    wrong:
      вивча́єте: Вивча́єте goes with ви.
      вивча́ють: Вивча́ють goes with вони́.
      вивча́єш: Вивча́єш goes with ти.
    why: With ми the verb ends in -ємо. Say this and people will gladly slow down for you.
    culture: asking-for-ukrainian
  - id: 3
    fill: Ви ^розмовля́єте _англі́йською_?
    en: Do you speak English? (polite)
    wrong:
      англі́йська: Англі́йська only names the language.
      англі́йську: Англі́йську is for learning it, not for speaking in it.
    why: The language that you speak in ends in -ою.
  - words: [chytaty, pysaty, chomu, bo, rosiiskyi]
  - pattern: Reading and writing
    text: 'Чита́ти works like вивча́ти. Писа́ти changes с to ш, and after a consonant the endings have **у** and **е**: пиш**у́**, пи́ш**еш**, пи́ш**е**, пи́ш**емо**, пи́ш**ете**, пи́ш**уть**. You have met the same set in [живу́](lesson:where-i-live) and [живе́ш](lesson:where-i-live), and "he lives" is живе́.'
    examples:
      - Я чита́ю й пишу́ украї́нською. = I read and write in Ukrainian.
      - Що ти пи́шеш? = What are you writing?
      - f> Чому́? Бо тут живе́ моя́ по́друга. = Why? Because my friend lives here.
      - Ви́бачте, я не розмовля́ю росі́йською. = Sorry, I don't speak Russian.
  - id: 4
    listen: Що ти чита́єш?
    en: What are you reading?
    wrong:
      - Що ти вивча́єш?
      - Що ви чита́єте?
      - Що ви вивча́єте?
    why: The ending -єш goes with ти.
  - id: 5
    fill: Вона́ до́бре _пи́ше_ украї́нською.
    en: She writes well in Ukrainian.
    wrong:
      пишу́: Пишу́ goes with я.
      пи́шуть: Пи́шуть goes with вони́.
    why: With вона́, писа́ти becomes пи́ше.
  - id: 14
    meaning: Це сло́во украї́нське чи росі́йське?
    en: Is this word Ukrainian or Russian?
    wrong:
      - Is this word English or Russian?
      - Is this surname Ukrainian or Russian?
      - Is this surname English or Russian?
    why: Сло́во is neuter, so both adjectives end in -е.
    grammar: adjectives
  - dialogue: Why Ukrainian?
    lines:
      - Оле́на> Е́ммо, яка́ ва́ша рі́дна мо́ва? = Emma, what is your native language?
      - Е́мма> Англі́йська. Але́ тут я розмовля́ю украї́нською. = English. But here I speak Ukrainian.
      - Оле́на> А чому́ ви вивча́єте украї́нську мо́ву? = And why are you learning Ukrainian?
      - Е́мма> Бо вона́ ду́же га́рна, і я тут живу́. = Because it is very beautiful, and I live here.
      - Оле́на> Ви вже чита́єте й пи́шете? = Do you read and write yet?
      - Е́мма> Пишу́ пові́льно, а чита́ю до́бре, особли́во меню́! = I write slowly, but I read well, especially menus!
      - Оле́на> І гово́рите ви га́рно. А яке́ ва́ше улю́блене сло́во? = And you speak beautifully. What is your favourite word?
      - Е́мма> Звича́йно, «цуке́рки»! = "Sweets", of course!
  - id: 6
    say: Я вивча́ю украї́нську мо́ву, бо моя́ ді́вчина — украї́нка.
    en: I am learning Ukrainian because my girlfriend is Ukrainian.
    ask: Why is he learning Ukrainian?
    right: His girlfriend is Ukrainian
    wrong:
      - His grandmother is Ukrainian
      - His wife is Ukrainian
      - His teacher is Ukrainian
    why: The reason comes after бо, because.
    grammar: linking
  - id: 7
    fill: _Чому́_ ти не пи́шеш?
    en: Why don't you write? (informal)
    wrong:
      Бо: Бо means because, and starts the answer.
    why: Чому́ asks for a reason.
    grammar: questions
  - id: 8
    tiles: Вдо́ма ми розмовля́ємо украї́нською.
    also:
      - <Ми ~ вдо́ма> <розмовля́ємо ~ украї́нською>.
      - (Ми) розмовля́ємо <украї́нською ~ вдо́ма>.
      - Вдо́ма розмовля́ємо украї́нською.
      - Вдо́ма украї́нською розмовля́ємо.
      - Украї́нською (ми) <розмовля́ємо ~ вдо́ма>.
    en: At home we speak Ukrainian.
    extra: [розмовля́ють, украї́нська]
    why: With ми the verb ends in -ємо, and the language spoken ends in -ою.
    culture: asking-for-ukrainian
  - id: 9
    tiles: Я чита́ю пові́льно, бо алфаві́т нови́й.
    also:
      - (Я) <чита́ю ~ пові́льно>, бо <алфаві́т ~ нови́й>.
    en: I read slowly because the alphabet is new.
    extra: [чому́, чита́є]
    why: Бо joins the reason on, with a comma before it.
    grammar: linking
  - id: 10
    type: (Я) (вивча́ю|вчу|учу́) украї́нську (мо́ву).
    also:
      - (Я) украї́нську (мо́ву) (вивча́ю|вчу).
      - Украї́нську (мо́ву) я (вивча́ю|вчу).
      - (Я) (вчу́ся|вчусь|навча́юся|навча́юсь) украї́нської (мо́ви).
    en: I am learning Ukrainian.
    why: What you learn is украї́нську мо́ву, and in conversation мо́ву is often left out.
    mistakes:
      Я вивча́ю украї́нською: Украї́нською means "in Ukrainian". The thing that you learn is украї́нську мо́ву.
      Я вивча́ю украї́нська мо́ва: "After вивча́ю both words end in -у: украї́нську мо́ву."
  - id: 11
    type: (|Чи) (Ти) <(^розмовля́єш|гово́риш) ~ англі́йською (|мо́вою)>?
    also:
      - (|Чи) (Розмовля́єш|Гово́риш) ти англі́йською (|мо́вою)?
      - (|Чи) (Ти) (розмовля́єш|гово́риш) по-англі́йськи?
      - Англі́йською (|мо́вою) ти (розмовля́єш|гово́риш)?
      - (|Чи) (Ти) зна́єш англі́йську (|мо́ву)?
      - (|Чи) (Ти) володі́єш англі́йською (|мо́вою)?
    en: Do you speak English? (informal)
    why: With ти the verb ends in -єш, and "in English" is англі́йською.
  - id: 13
    dictation: Украї́нська мо́ва ду́же га́рна.
    en: The Ukrainian language is very beautiful.
    why: Украї́нська has ї in the middle and a soft sign after the с.
    grammar: adjectives
  - id: 12
    type: (Я) пишу́ (ті́льки|лише́) англі́йською (|мо́вою).
    also:
      - (Я) пишу́ (ті́льки|лише́) по-англі́йськи.
      - (Я) (ті́льки|лише́) англі́йською (|мо́вою) пишу́.
    en: I write only in English.
    why: "Писа́ти changes с to ш, and the я form is stressed at the end: пишу́."
    mistakes:
      Я пи́ше ті́льки англі́йською: Пи́ше goes with він or вона́. With я it is пишу́.
  - id: 15
    tiles: Моя́ рі́дна мо́ва — не росі́йська.
    also:
      - Росі́йська — не моя́ рі́дна мо́ва.
      - Рі́дна моя́ мо́ва — не росі́йська.
    en: My native language is not Russian.
    extra: [росі́йською, рі́дне]
    why: You are naming the language, so росі́йська matches мо́ва.
    grammar: adjectives
