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
      - I'm a teacher, and my boyfriend is a driver.
      - I'm a doctor, and my boyfriend is a driver.
    why: A job needs no word for "am" or "a". Вчи́телька is a woman who teaches at a school.
    grammar: no-to-be
  - id: 2
    fill: Моя́ партне́рка — _лі́карка_.
    en: My partner is a doctor. (a woman)
    wrong:
      вчи́телька: Вчи́телька is a teacher.
      лікарі́: Лікарі́ are several doctors.
      вчителі́: Вчителі́ are several teachers.
    why: Лі́карка is a woman doctor. Many jobs make the woman's word with -ка.
    grammar: gender
  - id: 3
    listen: Він лі́кар чи вчи́тель?
    en: Is he a doctor or a teacher?
    wrong:
      - Він воді́й чи вчи́тель?
      - Він лі́кар чи студе́нт?
      - Він воді́й чи студе́нт?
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
    fill: Я програмі́ст, _працю́ю_ вдо́ма.
    en: I am a programmer, and I work at home.
    wrong:
      працю́є: Працю́є goes with він or вона́.
      працю́єш: Працю́єш goes with ти.
      працю́ємо: Працю́ємо goes with ми.
    why: With я the verb ends in -ю, so there is no need to repeat я.
  - id: 5
    fill: Мої́ батьки́ ще _працю́ють_.
    en: My parents still work.
    wrong:
      працю́є: Працю́є is for one person.
      працю́ємо: Працю́ємо goes with ми.
      працю́єте: Працю́єте goes with ви.
    why: Батьки́ are вони́, so the verb ends in -ють.
  - id: 6
    say: f> Марі́я — журналі́стка. У не́ї ціка́ва робо́та.
    en: Mariia is a journalist. She has an interesting job.
    ask: What do you learn about Mariia's job?
    right: It is interesting
    wrong:
      - It is new
      - It is quiet
      - It is well known
    why: Робо́та is a job, and ціка́ва matches it.
    grammar: having
  - dialogue: A useful man to know
    lines:
      - Іри́на> Ласка́во про́симо, То́ме! Ра́ді вас ба́чити. = Welcome, Tom! We're glad to see you.
      - Васи́ль> То́ме, а яка́ у вас робо́та? = Tom, what job do you do?
      - Том> Я програмі́ст. А ви? = I'm a programmer. And you?
      - Васи́ль> Я воді́й, а Іри́на — вчи́телька. Ви працю́єте в о́фісі? = I'm a driver, and Iryna is a teacher. Do you work in an office?
      - Том> Ні, за́раз я працю́ю вдо́ма. = No, at the moment I work at home.
      - Іри́на> У нас є лі́карка, є журналі́стка, а тепе́р і програмі́ст! = We have a doctor, we have a journalist, and now a programmer too!
      - Васи́ль> Чудо́во! То́ме, ви ж розу́мна люди́на. У ме́не телефо́н не працю́є… = Wonderful! Tom, you're a clever person. My phone isn't working…
  - id: 7
    meaning: Діду́сь не працю́є, йому́ вже вісімдеся́т.
    en: Grandad doesn't work, he's eighty now.
    wrong:
      - Grandad doesn't work, he's seventy now.
      - Dad doesn't work, he's eighty now.
      - Dad doesn't work, he's seventy now.
    why: Діду́сь is він, so the verb ends in -є.
    grammar: negation
  - id: 8
    tiles: Моя́ ді́вчина — відо́ма журналі́стка.
    also:
      - Ді́вчина моя́ — відо́ма журналі́стка.
    en: My girlfriend is a well-known journalist.
    extra: [відо́мий, вчи́телька]
    why: Журналі́стка is the word for a woman, so відо́ма ends in -а.
    grammar: adjectives
  - id: 9
    tiles: О́фіс не ду́же суча́сний, але́ вікно́ вели́ке.
    also:
      - Не ду́же суча́сний о́фіс, але́ <вікно́ ~ вели́ке>.
      - О́фіс не ду́же суча́сний, але́ вели́ке вікно́.
      - Вікно́ вели́ке, але́ о́фіс не ду́же суча́сний.
    en: The office isn't very modern, but the window is big.
    extra: [суча́сне, вели́кий]
    why: О́фіс is masculine and вікно́ is neuter, and each adjective matches its own noun.
    grammar: adjectives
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
    type: Мій чолові́к (тако́ж|теж) <працю́є ~ вдо́ма>.
    also:
      - (Чолові́к|Чолові́к мій) (тако́ж|теж) <працю́є ~ вдо́ма>.
      - (Мій) чолові́к (тако́ж|теж) працю́є з до́му.
      - (Мій) чолові́к працю́є (вдо́ма|з до́му) (тако́ж|теж).
      - Мій чолові́к (тако́ж|теж) <працю́є ~ до́ма>.
    en: My husband also works at home.
    why: The -ва- of працюва́ти drops out, and the він form is працю́є.
    mistakes:
      Мій чолові́к тако́ж робо́та вдо́ма: Робо́та is the noun, a job. "Works" is працю́є.
  - id: 13
    dictation: Він програмі́ст і працю́є в о́фісі.
    en: He is a programmer and works in an office.
    why: The little в runs into о́фісі, but it is written as a word of its own.
  - id: 12
    type: Наре́шті в ме́не (|є) нова́ робо́та!
    also:
      - У ме́не наре́шті (є) нова́ робо́та!
      - <Наре́шті ~ (я)> ма́ю нову́ робо́ту!
      - У ме́не (є) нова́ робо́та, наре́шті!
    en: At last I have a new job!
    why: Робо́та is feminine, so it takes нова́.
    grammar: having
  - id: 14
    say: f> А ва́ша дружи́на працю́є в о́фісі?
    en: And does your wife work in an office?
    ask: You and she both work at home. What do you answer?
    right: Ні, ми працю́ємо вдо́ма.
    wrong:
      - Ні, вони́ працю́ють удо́ма.
    why: You are speaking for two, so the verb ends in -ємо.
