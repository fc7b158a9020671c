title: The interview
situation: Natalia interviews Tom, who has prepared for every question but one.
grammar: svii-sebe
steps:
  - words: [spivbesida, kerivnyk, keruvaty, serioznyi, skladnyi]
  - id: 1
    meaning: f> Співбе́сіда післяза́втра, наш керівни́к ду́же серйо́зний.
    en: The interview is the day after tomorrow; our manager is very serious.
    wrong:
      - The conference is the day after tomorrow; our manager is very serious.
      - The interview is the day after tomorrow; our architect is very serious.
      - The conference is the day after tomorrow; our architect is very serious.
    why: Співбе́сіда is literally "a talk together".
    grammar: adjectives
  - id: 2
    fill: Я керува́в складни́м _проє́ктом_.
    en: I managed a complicated project.
    wrong:
      проє́кт: Керува́ти does not take the accusative.
      проє́кту: Проє́кту is the genitive or dative.
      проє́кті: Проє́кті is the locative.
    why: Керува́ти takes the instrumental.
    grammar: verb-cases
  - words: [vvazhaty, pratsovytyi, zarobliaty, zaproponuvaty, pohodytysia]
  - pattern: Myself, yourself
    text: "**Себе́** points back to whoever acts, so it is myself, yourself, herself and the rest. After a preposition its stress moves to the first syllable. With **вважа́ти**, what you consider someone is in the instrumental."
    examples:
      - f> Поду́майте про се́бе. = Think of yourself.
      - Я вважа́ю себе́ фахівце́м. = I consider myself a specialist.
  - id: 3
    listen: Вони́ запропонува́ли, і я пого́дився.
    en: They made an offer, and I agreed.
    wrong:
      - Вона́ запропонува́ла, і я пого́дився.
      - Вони́ запропонува́ли, і він пого́дився.
      - Вона́ запропонува́ла, і він пого́дився.
    why: "Both verbs are perfective: one offer, and one answer."
    grammar: past-aspect
  - dialogue: One hard question
    lines:
      - Ната́ля> Я прочита́ла ва́ше резюме́. Опиші́ть себе́, будь ла́ска. = I've read your CV. Describe yourself, please.
      - Том> Я вважа́ю себе́ працьови́тим. У коли́шній фі́рмі я керува́в кома́ндою. = I consider myself hard-working. At my former firm I managed a team.
      - Ната́ля> Серйо́зний до́свід. Скі́льки ви хо́чете заробля́ти? = That's serious experience. How much do you want to earn?
      - Том> Складне́ пита́ння. Улі́тку в ме́не весі́лля, бу́де сто госте́й. = A difficult question. I'm getting married in the summer, and there will be a hundred guests.
      - Ната́ля> Зрозумі́ло, бага́то. А як ви дої́хали на співбе́сіду? = I see, a lot. And how did you get to the interview?
      - Том> Маршру́ткою, з переса́дкою, ду́же зру́чно. Сів, оплати́в, пересі́в і не запізни́вся. = By minibus, with a change, very convenient. I got on, I paid, I changed, and I wasn't late.
      - Ната́ля> Наш керівни́к ніко́ли не прихо́дить вча́сно. Ми хо́чемо запропонува́ти вам робо́ту. = Our manager never comes in on time. We'd like to offer you the job.
      - Том> Я поду́маю. Уже́ поду́мав і пого́дився! = I'll think about it. There, I've thought and said yes!
  - id: 4
    say: f> Ми мо́жемо запропонува́ти вам окре́мий кабіне́т і стоя́нку.
    en: We can offer you a separate office and parking.
    ask: What is on offer?
    right: Your own office and parking
    wrong:
      - Your own computer and parking
      - Your own office and petrol
      - Your own computer and petrol
    why: Окре́мий кабіне́т is a room to yourself, and стоя́нка a place to park.
    grammar: verb-cases
    culture: at-work
  - id: 5
    fill: Вона́ не лю́бить говори́ти про _се́бе_.
    en: She doesn't like talking about herself.
    wrong:
      не́ї: Про не́ї would be about another woman.
      собі́: Собі́ is "to herself". Про takes the accusative here.
    why: She is talking about the same person, so it is се́бе.
  - id: 6
    tiles: Наш керівни́к вважа́є її́ працьови́тою.
    also:
      - Наш керівни́к (її́ вважа́є працьови́тою|вважа́є працьови́тою її́).
      - Її́ наш керівни́к вважа́є працьови́тою.
    en: Our manager considers her hard-working.
    extra: [себе́, працьови́та]
    why: She is someone other than the manager, so її́. What she is considered is instrumental.
    grammar: roles
  - id: 7
    type: Мені́ запропонува́ли робо́ту, і я одра́зу (пого́дився/пого́дилася).
    also:
      - (Вони́) <мені́ ~ запропонува́ли> робо́ту, і я <(одра́зу|одра́зу ж|зра́зу|нега́йно) ~ ((пого́дився/пого́дилася)|(зго́дився/зго́дилася))>.
      - Мені́ запропонува́ли поса́ду, і я <одра́зу ~ ((пого́дився/пого́дилася)|(зго́дився/зго́дилася))>.
    en: I was offered a job, and I agreed at once.
    why: "\"I was offered\" is \"they offered to me\", with no word for \"they\"."
    grammar: verb-cases
  - id: 8
    fill: Вона́ керу́є _своє́ю_ фі́рмою.
    en: She runs her own firm.
    wrong:
      свою́: Свою́ is the accusative, but керува́ти takes the instrumental.
      свої́й: Свої́й is the dative or the locative.
    why: Свій matches фі́рмою, in the instrumental.
  - id: 9
    meaning: "f> Умо́ви га́рні: крім зарпла́ти, ми пла́тимо за міськи́й тра́нспорт."
    en: "The terms are good: besides the salary, we pay for public transport."
    wrong:
      - "The rooms are good: besides the salary, we pay for public transport."
      - "The terms are good: besides the salary, we pay for your petrol."
      - "The rooms are good: besides the salary, we pay for your petrol."
    why: Умо́ви are the terms of a job or a lease, and крім takes the genitive.
    grammar: genitive
  - id: 10
    type: Робо́та (складна́|важка́|непроста́), (але́|проте́) (я) (до́бре|бага́то) заробля́ю.
    also:
      - (Ця) робо́та (складна́|важка́|непроста́), (але́|проте́|зате́) (я) <(до́бре|бага́то|непога́но|га́рно) ~ заробля́ю>.
      - (Ця) робо́та (складна́|важка́), (але́|проте́|зате́) заробля́ю я (до́бре|непога́но|га́рно).
    en: The work is complicated, but I earn well.
    why: Робо́та is feminine, so it is складна́.
    grammar: adjectives
  - id: 11
    dictation: На співбе́сіді тре́ба бу́ти серйо́зним.
    en: At an interview you need to be serious.
    why: After the infinitive бу́ти, an adjective is normally in the instrumental.
    grammar: roles
  - id: 12
    type: (Я) не (встига́ю|всти́гну) на співбе́сіду, (бо|тому́ що) <маршру́тка ~ злама́лася>.
    also:
      - (Я) не (встига́ю|всти́гну|потра́плю) на (співбе́сіду|інтерв'ю́), (бо|тому́ що) (<маршру́тка ~ (злама́лася|полама́лася)>|<мікроавто́бус ~ (злама́вся|полама́вся)>).
      - (Я) не (встига́ю|всти́гну) на співбе́сіду, а́дже <маршру́тка ~ злама́лася>.
    en: I am not going to make it to the interview, because the minibus has broken down.
    why: Встига́ти на takes the accusative, співбе́сіду.
    grammar: motion
  - id: 13
    tiles: Опиші́ть свій до́свід і рі́вень осві́ти.
    also:
      - Опиші́ть (свій рі́вень осві́ти й до́свід|рі́вень осві́ти й свій до́свід|до́свід і свій рі́вень осві́ти).
    en: Describe your experience and level of education.
    extra: [себе́, осві́та]
    why: Свій goes with a noun. Себе́ would stand alone.
