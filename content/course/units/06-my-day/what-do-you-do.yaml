title: What do you do?
situation: On Tom's second visit the parents get down to business and ask what he does for a living.
grammar: first-conjugation
steps:
  - words: [likar, likarka, vchytel, vchytelka, vodii]
  - id: 1
    meaning: f> Я вчи́телька, а мій чолові́к — воді́й.
    en: I'm a teacher, and my husband is a driver.
    wrong:
      - I'm a doctor, and my husband is a driver.
      - I'm a driver, and my husband is a teacher.
      - I'm a teacher, and my husband is a doctor.
    why: A job needs no word for "am" or "a". Вчи́телька is a woman who teaches at a school.
    grammar: no-to-be
  - id: 2
    fill: Моя́ ді́вчина — _лі́карка_.
    en: My girlfriend is a doctor.
    wrong:
      вчи́телька: Вчи́телька is a teacher.
      лікарі́: Лікарі́ are several doctors.
    why: Лі́карка is a woman doctor. Many jobs make the woman's word with -ка.
    grammar: gender
  - id: 3
    listen: Він лі́кар чи вчи́тель?
    en: Is he a doctor or a teacher?
    wrong:
      - Вона́ лі́карка чи вчи́телька?
      - Він лі́кар чи воді́й?
    why: Лі́кар and вчи́тель have no -ка, so they are about a man.
    grammar: no-to-be
  - words: [prohramist, zhurnalistka, robota, ofis, pratsiuvaty]
  - pattern: The ending says who
    text: "A verb's ending shows who is doing it: я працю́**ю**, ти працю́**єш**, він or вона́ працю́**є**, ми працю́**ємо**, ви працю́**єте**, вони́ працю́**ють**. One form covers both \"I work\" and \"I am working\". Learn **в о́фісі**, in an office, as a whole for now."
    examples:
      - f> Де ви працю́єте? = Where do you work?
      - Я працю́ю в о́фісі. = I work in an office.
      - Вона́ працю́є вдо́ма. = She works at home.
  - id: 4
    fill: Я _працю́ю_ в о́фісі.
    en: I work in an office.
    wrong:
      працю́є: Працю́є goes with він or вона́.
      працюва́ти: That is the dictionary form, "to work".
    why: With я the verb ends in -ю.
  - id: 5
    fill: Мої́ батьки́ ще _працю́ють_.
    en: My parents still work.
    wrong:
      працю́є: Працю́є is for one person.
      працю́ємо: Працю́ємо goes with ми.
    why: Батьки́ are вони́, so the verb ends in -ють.
  - id: 6
    say: f> Марі́я — журналі́стка. У не́ї ціка́ва робо́та.
    en: Mariia is a journalist. She has an interesting job.
    ask: What do you learn about Mariia's job?
    right: It is interesting
    wrong:
      - It is new
      - It is quiet
      - It is in an office
    why: Робо́та is a job, and ціка́ва matches it.
    grammar: having
  - dialogue: A useful man to know
    lines:
      - Васи́ль> То́ме, а яка́ у вас робо́та? = Tom, what job do you do?
      - Том> Я програмі́ст. А ви? = I'm a programmer. And you?
      - Васи́ль> Я воді́й, а Іри́на — вчи́телька. Ви працю́єте в о́фісі? = I'm a driver, and Iryna is a teacher. Do you work in an office?
      - Том> Ні, за́раз я працю́ю вдо́ма. = No, at the moment I work at home.
      - Іри́на> У нас є лі́карка, є журналі́стка, а тепе́р і програмі́ст! = We have a doctor, we have a journalist, and now a programmer too!
      - Васи́ль> Чудо́во! То́ме, у ме́не телефо́н не працю́є… = Wonderful! Tom, my phone isn't working…
  - id: 7
    meaning: Мій телефо́н не працю́є.
    en: My phone isn't working.
    wrong:
      - I don't work on the phone.
      - My phone isn't new.
      - My phone is at work.
    why: Machines "work" in Ukrainian too, with the same ending as він.
    grammar: negation
  - id: 8
    tiles: Ми працю́ємо ра́зом.
    also:
      - <Ми ~ працю́ємо ~ ра́зом>.
      - Працю́ємо ра́зом.
    en: We work together.
    extra: [працю́ють, працю́єте]
    why: With ми the verb ends in -ємо.
  - id: 9
    tiles: Мій брат — програмі́ст, а я воді́й.
    also:
      - Я воді́й, а мій брат — програмі́ст.
      - Брат (мій) — програмі́ст, а я воді́й.
      - Я воді́й, а брат (мій) — програмі́ст.
    en: My brother is a programmer and I'm a driver.
    extra: [моя́, лі́кар]
    why: А sets two people side by side, and neither job needs a word for "is" or "a".
    grammar: no-to-be
  - id: 10
    type: Де (ви) працю́єте?
    also:
      - Ви де працю́єте?
      - Де працю́єте ви?
    en: Where do you work? (polite)
    why: With ви the verb ends in -єте.
    mistakes:
      Де ви працю́єш: Працю́єш goes with ти. With ви it is працю́єте.
  - id: 11
    type: (Я) <працю́ю ~ вдо́ма>.
    also:
      - Вдо́ма я працю́ю.
      - (Я) працю́ю з до́му.
      - Працю́ю я вдо́ма.
    en: I work at home.
    why: The -ва- of працюва́ти drops out, and the я form is працю́ю.
    mistakes:
      Я робо́та вдо́ма: Робо́та is the noun, a job. "I work" is працю́ю.
  - id: 12
    type: У ме́не (|є) нова́ робо́та.
    also:
      - (Я) ма́ю нову́ робо́ту.
      - <У ме́не ~ робо́та> нова́.
    en: I have a new job.
    why: Робо́та is feminine, so it takes нова́.
    grammar: having
  - id: 13
    dictation: Вона́ працю́є в о́фісі.
    en: She works in an office.
    why: The little в runs into о́фісі, but it is written as a word of its own.
