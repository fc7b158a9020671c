title: Who is in the group?
situation: On the first day of her Ukrainian course, Emma meets her teacher, Olena, and tries to place her classmates.
grammar: no-to-be
steps:
  - words: [student, studentka, hrupa, vykladachka]
  - id: 1
    meaning: f> До́брий день! Я ва́ша виклада́чка.
    en: Hello! I am your teacher.
    wrong: [Hello! I am your student., Hello! This is your teacher., Hello! This is your student.]
    why: Виклада́чка is a woman who teaches adults. She says ва́ша because she is speaking to the whole group.
  - id: 2
    fill: Е́мма — _студе́нтка_.
    en: Emma is a student.
    wrong:
      виклада́чка: Виклада́чка is the one who teaches.
    why: Студе́нт becomes студе́нтка for a woman, just as тури́ст becomes тури́стка.
  - id: 3
    tiles: Ви́бачте, де моя́ гру́па?
    also: ["Ви́бачте, моя́ гру́па де?", "Де моя́ гру́па, ви́бачте?"]
    en: Excuse me, where is my group?
    extra: [мій, зві́дки]
    why: Гру́па ends in -а, so "my" is моя́.
    grammar: questions
  - words: [polshcha, nimechchyna, frantsiia]
  - pattern: Three more countries
    text: After з, Німе́ччина ends in **-и**, like Кана́да. The other two are spelt a little differently. По́льща ends in **-і**, and Фра́нція in **-ї**.
    examples:
      - Він із Німе́ччини. = He is from Germany.
      - Вона́ з По́льщі. = She is from Poland.
      - Вони́ з Фра́нції. = They are from France.
  - dialogue: The first class
    lines:
      - Е́мма> До́брого ра́нку! Це ^моя́ гру́па? = Good morning! Is this my group?
      - Оле́на> Так. Я ва́ша виклада́чка. = Yes. I am your teacher.
      - Е́мма> Що означа́є «виклада́чка»? = What does "vykladachka" mean?
      - Оле́на> Це я! Зрозумі́ло? А як вас зва́ти? = It's me! Is that clear? And what is your name?
      - Е́мма> Е́мма. Ду́же приє́мно! А зві́дки вони́? = Emma. Nice to meet you! And where are they from?
      - Оле́на> Студе́нт — з По́льщі, а студе́нтка — з Фра́нції. = The male student is from Poland, and the female student is from France.
      - Е́мма> А хто з Німе́ччини? = And who is from Germany?
      - Оле́на> Моя́ маши́на. = My car.
  - id: 4
    say: f> Студе́нт — з По́льщі, а студе́нтка — з Фра́нції.
    en: The male student is from Poland, and the female student is from France.
    ask: Where is the woman from?
    right: France
    wrong: [Poland]
    why: The woman is студе́нтка, with -ка, and she is з Фра́нції.
  - id: 5
    listen: Хто з Німе́ччини?
    en: Who is from Germany?
    wrong: [Хто з Вели́кої Брита́нії?, Що з Німе́ччини?, Що з Вели́кої Брита́нії?]
    why: Німе́ччини has a long "ch" in the middle, written with two letters.
    grammar: questions
  - id: 6
    fill: Моя́ по́друга з _По́льщі_.
    en: My friend is from Poland.
    wrong:
      По́льща: After з, По́льща changes its ending to -і.
    why: '"From Poland" is з По́льщі, with -і after щ.'
  - id: 7
    meaning: Це Фра́нція чи Німе́ччина?
    en: Is this France or Germany?
    wrong: [Is this Poland or Germany?, Is this France or Ukraine?, Is this Poland or Ukraine?]
    why: With no з before them, the names keep their dictionary endings.
    grammar: questions
  - id: 8
    tiles: Я не виклада́чка, я студе́нтка.
    also: ["Я студе́нтка, (я) не виклада́чка."]
    en: I am not the teacher, I am a student. (a woman speaking)
    extra: [ні, гру́па]
    why: Не stands before what she is not. Neither half needs a word for "am".
    grammar: negation
  - id: 9
    type: (Мій) брат — студе́нт.
    also:
      - Брат мій — студе́нт.
      - Мій брат є студе́нтом.
      - У ме́не брат — студе́нт.
    en: My brother is a student.
    why: Брат takes мій, and a man is студе́нт.
    mistakes:
      Моя́ брат студе́нт: Моя́ is for a woman. A brother is мій.
      Мій брат студе́нтка: Студе́нтка is a woman. A man is студе́нт.
  - id: 10
    dictation: Це ва́ша гру́па.
    en: This is your group.
    why: Гру́па starts with the breathy г, not the hard "g" of "group".
  - id: 11
    type: (|Чи) Ти (^теж|тако́ж) (студе́нтка|студе́нт)?
    also:
      - (|Чи) Ти (студе́нтка|студе́нт) (теж|тако́ж)?
      - (І ти|І ти теж|А ти теж) (студе́нтка|студе́нт)?
    en: Are you a student too? (informal)
    why: Теж follows ти. Ask a woman with студе́нтка and a man with студе́нт.
    grammar: questions
  - id: 13
    tiles: Ось ва́ша кни́жка, а ось алфаві́т.
    en: Here is your book, and here is the alphabet. (polite)
    extra: [ваш, бу́ква]
    why: Кни́жка ends in -а, so the teacher says ва́ша as she hands it over.
    grammar: possessives
  - id: 14
    tiles: Е́мма — інозе́мка, але́ не тури́стка.
    en: Emma is a foreigner, but not a tourist.
    extra: [інозе́мець, чи]
    why: Both words have the woman's ending, -ка, and але́ comes before the surprise.
    grammar: negation
  - id: 12
    type: Вона́ (|ро́дом) з Фра́нції, а він (|ро́дом) з Аме́рики.
    also:
      - Вона́ з Фра́нції, а він зі США.
    en: She is from France, and he is from America.
    why: After з, Фра́нція ends in -ї and Аме́рика in -и.
    mistakes:
      Вона́ з Фра́нції, і він з Аме́рики: The two of them differ, so "and" is а.
      Вона́ з Фра́нція, а він з Аме́рики: After з, the final -я of Фра́нція becomes -ї.
  - id: 15
    say: f> Це бу́ква «я». Повторі́ть, будь ла́ска.
    en: This is the letter "ya". Please repeat.
    ask: What does the teacher want you to do?
    right: Say a letter after her
    wrong: [Say a word after her, Read a letter slowly, Read a word slowly]
    why: Бу́ква is a letter, and повторі́ть asks you to say it again.
    grammar: politeness
