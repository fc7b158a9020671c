title: Requests and commands
summary: How to ask someone to do something, or not to.
blocks:
  - text: |
      You have said **[ви́бачте](lesson:please-sorry)** and **[повторі́ть](lesson:please-repeat)** from the start. The form that asks or tells someone to act is the **imperative**. With будь ла́ска it is perfectly polite, and needs no "could you".

      Start from the вони́ form and take off its ending. After a vowel, add **-й**: чита́ють gives чита́й. A lost -ва- comes back after а: даю́ть gives дава́й. After a consonant, you often add **-и**: ска́жуть gives скажи́. For ви, -й becomes **-йте** and -и becomes **-іть**.
  - table:
      - Meaning | Ти | Ви
      - wait | чека́й | чека́йте
      - open | відкри́й | відкри́йте
      - give | дай | да́йте
      - say | скажи́ | скажі́ть
      - go | іди́ | іді́ть
      - help | допоможи́ | допоможі́ть
      - forget | забу́дь | забу́дьте
  - examples:
      - f> Відкри́йте рот, будь ла́ска. = Open your mouth, please.
      - Допоможі́ть! = Help!
  - text: |
      For "don't", put **не** in front, usually with the verb for an activity (the imperfective). For "let's", the ending is **-мо**: ході́**мо**, let's go.
  - examples:
      - Не хвилю́йтеся. = Don't worry.
      - Ході́мо в укриття́! = Let's go to the shelter!
  - text: |
      **Watch out.** The request is not the ordinary ви form. Ви гово́р**ите** says that you speak, while говор**і́ть** asks you to.
rules:
  - { words: verb, base: pres 3 pl, from: -ють, form: imp 2 sg, to: -й }
  - { words: verb, base: pres 3 pl, from: -уть -ать -ять, form: imp 2 sg, to: -и, most: true }
  - { words: verb, base: imp 2 sg, from: -й, form: imp 2 pl, to: -йте }
  - { words: verb, base: imp 2 sg, from: -и, form: imp 2 pl, to: -іть }
exercises:
  - id: 1
    fill: _Скажі́ть_, будь ла́ска, де апте́ка?
    en: Please tell me, where is the pharmacy? (polite)
    wrong:
      Скажи́: Скажи́ is for someone you call ти.
      Сказа́ти: This is the dictionary form, to say.
    why: The polite request ends in -іть.
  - id: 2
    fill: Ма́мо, _дай_ мені́ води́.
    en: Mum, give me some water. (informal)
    wrong:
      да́йте: Да́йте goes with ви.
      дає́ш: Дає́ш says that you give. It does not ask.
      даєте́: Даєте́ goes with ви, and says that you give. It does not ask.
    why: To someone you call ти, the request is the short form, дай.
  - id: 3
    fill: _Відкри́йте_ рот, будь ла́ска.
    en: Open your mouth, please. (polite)
    wrong:
      Відкри́й: Відкри́й is for a friend or a child.
      Відкри́ли: Відкри́ли is the past, opened.
    why: Add -те to відкри́й to make it polite.
  - id: 4
    fill: Не _курі́ть_ тут, будь ла́ска.
    en: Please don't smoke here. (polite)
    wrong:
      ку́рите: Ку́рите says that you smoke. It does not ask.
      кури́: Кури́ is for someone you call ти.
    why: Не and the imperative make "don't".
  - id: 5
    fill: _Ході́мо_ в укриття́!
    en: Let's go to the shelter!
    wrong:
      Іді́ть: Іді́ть tells other people to go, without you.
      Ходи́ли: Ходи́ли is the past, went.
    why: The ending -мо includes you, like English "let's".
  - id: 6
    fill: _Бережи́_ себе́!
    en: Take care of yourself! (informal)
    wrong:
      Бережі́ть: Бережі́ть goes with ви.
      Берегти́: This is the dictionary form, to look after.
    why: The ти request ends in -и. Бережи́ себе́ is a common, caring goodbye.
