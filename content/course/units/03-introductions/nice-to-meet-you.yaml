title: Nice to meet you
situation: On the stairs up to Sofiia's party, Tom meets two other guests and tells them his name.
grammar: questions
steps:
  - words: [mene-zvaty, zvaty, pryiemno, navzaiem]
  - pattern: How to call you?
    text: Ukrainian asks "how to call you", and answers "me to call". In this question ти becomes **тебе́** and ви becomes **вас**. The name itself stays as it is.
    examples:
      - Як тебе́ зва́ти? = What is your name? (informal)
      - Як вас зва́ти? = What is your name? (polite)
      - Мене́ зва́ти Том. = My name is Tom.
  - id: 1
    meaning: f> Мене́ зва́ти Софі́я. Ду́же приє́мно!
    en: My name is Sofiia. Nice to meet you!
    wrong: [My name is Sofiia. Thank you very much!, This is Sofiia. Nice to meet you!, This is Sofiia. Thank you very much!]
    why: Мене́ зва́ти gives your name, and ду́же приє́мно, "very pleasant", goes with the handshake.
    grammar: politeness
  - id: 2
    fill: До́брий день! Як _вас_ зва́ти?
    en: Hello! What is your name? (polite)
    wrong:
      ви: With зва́ти, ви changes to вас.
      тебе́: Тебе́ is for someone you call ти.
      ти: Ти is informal, and with зва́ти it would change to тебе́.
    why: The polite question has вас, "how to call you".
  - id: 3
    listen: А як тебе́ зва́ти?
    en: And what is your name?
    wrong: [А як мене́ зва́ти?]
    why: Тебе́ is "you" and мене́ is "me". They rhyme, so listen to the start.
  - dialogue: On the stairs
    lines:
      - О́ля> Приві́т! Ти ^теж сюди́? = Hi! Are you coming here too?
      - Том> Ага́. Мене́ зва́ти Том. А тебе́? = Yeah. My name is Tom. And yours?
      - О́ля> О́ля. Ду́же приє́мно! = Olia. Nice to meet you!
      - Том> Навза́єм! А як вас зва́ти? = Likewise! And what is your name, sir?
      - Андрі́й> Ой, ні! Не «ви», а «ти»! Мене́ зва́ти Андрі́й. = Oh, no! Not "vy" but "ty"! My name is Andrii.
      - Том> Ви́бач! Ду́же приє́мно! = Sorry! Nice to meet you!
      - Андрі́й> Навза́єм! Ну, ось вхід. Обере́жно, кіт! = Likewise! Well, here is the way in. Mind the cat!
  - id: 4
    say: Ой, ні! Не «ви», а «ти»! Мене́ зва́ти Андрі́й.
    en: Oh, no! Not "vy" but "ty"! My name is Andrii.
    ask: What does he want you to be?
    right: Less formal
    wrong: [More formal]
    why: Не «ви», а «ти» asks for the friendly "you". Young people at a party use it at once.
    grammar: ty-vy
    culture: ty-or-vy
  - id: 5
    say: Я Тара́с. Ду́же приє́мно!
    en: I'm Taras. Nice to meet you!
    ask: What do you answer?
    right: Навза́єм!
    wrong:
      Нічо́го!: Нічо́го answers an apology.
      Норма́льно!: Норма́льно answers як спра́ви.
    why: Навза́єм, "likewise", hands a kind word back.
    grammar: politeness
  - id: 6
    fill: _Мене́_ зва́ти Тара́с. А тебе́?
    en: My name is Taras. And yours?
    wrong:
      Я: With зва́ти, я changes to мене́.
      Тебе́: Тебе́ would tell the other person their own name.
      Ти: Ти is "you", and he is giving his own name.
    why: Мене́ зва́ти gives your name, and а тебе́ asks for the other person's.
  - id: 7
    tiles: Перепро́шую, як <вас ~ зва́ти>?
    also:
      - Перепро́шую, вас як зва́ти?
      - Як вас зва́ти, перепро́шую?
    en: Excuse me, what is your name? (polite)
    extra: [що, ви]
    why: The question starts with як, "how", and ви becomes вас.
  - id: 8
    type: Мене́ (зва́ти|звуть) Том.
    also:
      - Моє́ ім'я́ — Том.
      - Я Том.
      - (Зва́ти|Звуть) мене́ Том.
      - Мене́ Том (зва́ти|звуть).
      - Мене́ (зва́ти|звуть) То́мом.
    en: My name is Tom.
    why: Мене́ зва́ти is followed by the name, with nothing for "is". Now say it aloud with your own.
    mistakes:
      Я зва́ти Том: With зва́ти, я changes to мене́.
  - id: 9
    tiles: На добра́ніч! — (Дя́кую, навза́єм|Навза́єм, дя́кую)!
    en: Good night! — Thanks, the same to you!
    extra: [приє́мно, нічо́го]
    why: Навза́єм returns any good wish, not only ду́же приє́мно.
    grammar: politeness
  - id: 10
    type: Приві́т! Як <тебе́ ~ (зва́ти|звуть)>?
    also:
      - Приві́т! (|А) тебе́ як (зва́ти|звуть)?
      - Приві́т! А як тебе́ (зва́ти|звуть)?
      - Приві́т! (Як|Яке́) твоє́ ім'я́?
    en: Hi! What is your name? (informal)
    why: Приві́т goes with ти, which becomes тебе́ before зва́ти.
    mistakes:
      Приві́т! Що тебе́ зва́ти: Ukrainian asks "how" to call you, so use як.
      Приві́т! Як вас зва́ти: Вас is the polite form. The informal one is тебе́.
  - id: 11
    dictation: Ду́же приє́мно!
    en: Nice to meet you!
    why: Приє́мно has и and then є, "pri-YEM-no". It is the same for men and women.
    grammar: politeness
  - id: 12
    type: f> (Мене́ зва́ти|Мене́ звуть|Моє́ ім'я́|Я) Окса́на. (Ду́же) приє́мно!
    also:
      - (Мене́ зва́ти|Мене́ звуть|Моє́ ім'я́|Я) Окса́на. (|Ду́же) (приє́мно|ра́да) (|з ва́ми|з тобо́ю) познайо́митися!
      - (Мене́ зва́ти|Мене́ звуть|Моє́ ім'я́|Я) Окса́на. ((|Ду́же) ра́да знайо́мству|Мені́ (|ду́же) приє́мно)!
    en: My name is Oksana. Nice to meet you!
    why: These two phrases are a whole introduction, for ти and ви alike.
    grammar: politeness
  - id: 13
    say: f> До́брий ве́чір! А як вас зва́ти?
    en: Good evening! And what is your name?
    ask: Answer, and be exactly as formal as she is.
    right: Мене́ зва́ти Том. А вас?
    wrong:
      Мене́ зва́ти Том. А тебе́?: She said вас to you, so тебе́ would be too familiar.
    why: She asks with вас, so hand the question back with а вас.
    grammar: ty-vy
