title: Writing a CV
situation: Oksana reads Tom's CV before he sends it, and finds it too modest.
grammar: verb-cases
steps:
  - words: [reziume, firma, fakhivets, kolyshnii, nadislaty, opysaty]
  - id: 1
    meaning: В оголо́шенні фі́рма шука́є фахівця́ з до́свідом.
    en: In the advert, the firm is looking for a specialist with experience.
    wrong:
      - In the advert, the firm is looking for an architect with experience.
      - In the advert, the firm is looking for a specialist with a degree.
      - In the advert, the firm is looking for an architect with a degree.
    why: Фахіве́ць is someone with a фах. Its е drops out before an ending.
    grammar: accusative
  - pattern: One's own
    text: When the owner is the one who acts, use **свій** for my, your, his, her or their. It changes like мій.
    examples:
      - Я надісла́в своє́ резюме́. = I have sent my CV.
      - f> Опиші́ть свою́ осві́ту. = Describe your education.
  - id: 2
    fill: Том описа́в _свій_ до́свід.
    en: Tom described his (own) experience.
    wrong:
      його́: Його́ would be another man's experience.
      свою́: Свою́ is feminine, but до́свід is masculine.
      її́: Її́ would be a woman's experience.
    why: The experience is Tom's own, and Tom is the one who acts.
    grammar: svii-sebe
  - words: [korystuvatysia, vmity, riven]
  - pattern: Learn a verb with its case
    text: "**Користува́тися** takes the instrumental, like займа́тися. **Надісла́ти** takes the dative for the person who gets the thing."
    examples:
      - Я користу́юся ма́пою. = I use a map.
      - f> Надішли́ мені́ адре́су. = Send me the address.
  - id: 3
    listen: f> Вона́ вмі́є користува́тися програ́мою.
    en: She knows how to use the program.
    wrong:
      - Вона́ вмі́ла користува́тися програ́мою.
      - Вона́ вмі́є користува́тися програ́мами.
      - Вона́ вмі́ла користува́тися програ́мами.
    why: Вмі́є is the present, and програ́мою is the instrumental singular.
  - dialogue: Too modest
    lines:
      - Окса́на> Це ^все твоє́ резюме́? «Я програмі́ст. Умі́ю користува́тися комп'ю́тером». = Is this your whole CV? "I am a programmer. I can use a computer."
      - Том> А що? Це пра́вда. = What's wrong? It's true.
      - Окса́на> Ти ж фахіве́ць із дипло́мом! Опиши́, чим ти займа́вся на коли́шній робо́ті. = But you're a specialist with a degree! Describe what you did in your old job.
      - Том> До́бре. І ще напишу́, що ма́ю воді́йські права́ і мо́жу припаркува́ти автомобі́ль. = All right. And I'll put that I have a driving licence and can park a car.
      - Окса́на> Про це спита́й у та́та. А яки́й у те́бе рі́вень украї́нської? = Ask Dad about that. And what's your level of Ukrainian?
      - Том> Розумі́ю твою́ бабу́сю, коли́ вона́ гово́рить шви́дко. = I understand your grandmother when she talks fast.
      - Окса́на> Пиши́ «висо́кий». Мо́жеш надісла́ти фі́рмі. = Put "high". You can send it to the firm.
  - id: 4
    say: f> Моя́ коли́шня фі́рма була́ на центра́льній пло́щі, бі́ля фонта́на.
    en: My former firm was on the central square, by the fountain.
    ask: Which firm does she mean, and where was it?
    right: Her old one, by a fountain
    wrong:
      - Her new one, by a fountain
      - Her old one, by a monument
      - Her new one, by a monument
    why: Коли́шня comes from коли́сь, "once".
    grammar: adjectives
  - id: 5
    fill: Я користу́юся _міськи́м_ тра́нспортом, це зру́чно.
    en: I use public transport, it's convenient.
    wrong:
      місько́му: Місько́му is the dative or the locative.
      місько́го: Місько́го is the genitive.
    why: Користува́тися puts both the noun and its adjective in the instrumental.
  - id: 6
    tiles: Опиші́ть свій рі́вень англі́йської.
    also:
      - Свій рі́вень англі́йської опиші́ть.
    en: Describe your level of English.
    extra: [свою́, рі́вня]
    why: Рі́вень is masculine, and the language after it is in the genitive.
    grammar: svii-sebe
  - id: 7
    meaning: "Це зру́чний варіа́нт: до фі́рми мо́жна дійти́ пі́шки."
    en: "This is a convenient option: you can get to the firm on foot."
    wrong:
      - "This is a common option: you can get to the firm on foot."
      - "This is a convenient option: you can get to the bank on foot."
      - "This is a common option: you can get to the bank on foot."
    why: Дійти́ до is to get all the way there on foot.
    grammar: motion-prefixes
  - id: 8
    type: (Я) (надісла́в/надісла́ла) (своє́) резюме́ й (|тепе́р) чека́ю на ві́дповідь.
    also:
      - (Я) (вже) (надісла́в|надісла́ла|відпра́вив|відпра́вила) (|своє́|моє́) резюме́ й (чека́ю (на ві́дповідь|ві́дповіді|ві́дповідь)|очі́кую (на ві́дповідь|ві́дповіді)).
      - (Я) (вже) (ви́слав|ви́слала|надісла́в|надісла́ла) (своє́) резюме́ й (тепе́р) чека́ю (на ві́дповідь|ві́дповіді).
      - Я (ви́слав/ви́слала) (|своє́|моє́) резюме́ й (чека́ю|очі́кую) (на ві́дповідь|ві́дповіді).
    en: I have sent my CV and am waiting for an answer.
    why: The CV is the sender's own, so it is своє́.
    grammar: svii-sebe
  - id: 9
    fill: Мій коли́шній коле́га став хоро́шим _фахівце́м_.
    en: My former colleague has become a good specialist.
    wrong:
      фахівця́: Фахівця́ is the genitive or accusative.
      фахівцю́: Фахівцю́ is the dative.
      фахівце́ві: Фахівце́ві is the dative.
    why: Став takes the instrumental, and the е of фахіве́ць drops out.
    grammar: roles
  - id: 10
    type: (Я) вмі́ю води́ти, (але́|проте́) (|я) не вмі́ю користува́тися (ма́пою|ка́ртою).
    also:
      - (Я) вмі́ю (води́ти (|маши́ну|автомобі́ль|авто́)|керува́ти (автомобі́лем|маши́ною)), (але́|проте́) (я) не (вмі́ю|зна́ю, як) користува́тися (ма́пою|ка́ртою).
      - ((Я) вмі́ю води́ти (маши́ну)|Води́ти (я) вмі́ю), (а|але́) (не вмі́ю <користува́тися ~ (ма́пою|ка́ртою)>|<користува́тися ~ (ма́пою|ка́ртою)> не вмі́ю).
    en: I know how to drive, but I don't know how to use a map.
    why: A skill is вмі́ти, and what you use is in the instrumental.
    mistakes:
      Я вмі́ю води́ти, але́ не вмі́ю користува́тися ма́пу: Користува́тися takes the instrumental, ма́пою.
  - id: 11
    tiles: За фа́хом я архіте́ктор, але́ займа́юся бі́знесом.
    also:
      - <За фа́хом ~ я ~ архіте́ктор>, але́ <займа́юся ~ бі́знесом>.
    en: I am an architect by training, but I am in business.
    extra: [фах, бі́знесі]
    why: With no verb, the job keeps its dictionary form. Займа́тися needs the instrumental.
    grammar: roles
  - id: 12
    type: Ця фі́рма шука́є (економі́ста|економі́стку) з (хоро́шою|до́брою|га́рною) осві́тою.
    also:
      - Ця (фі́рма|компа́нія) шука́є (економі́ста|економі́стку) з (хоро́шою|до́брою|га́рною) осві́тою.
      - Ця (фі́рма|компа́нія) шука́є (економі́ста, яки́й|економі́стку, яка́) ма́є (хоро́шу|до́бру|га́рну) осві́ту.
    en: This firm is looking for an economist with a good education.
    why: A man as the object ends in -а, and з takes the instrumental.
    grammar: instrumental
  - id: 13
    tiles: Я вчу мо́ву й ціка́влюся істо́рією.
    also:
      - (Я) <вчу ~ мо́ву> й <ціка́влюся ~ істо́рією>.
      - (Я) ціка́влюся істо́рією і вчу мо́ву.
    en: I am learning the language and am interested in history.
    extra: [істо́рії, мо́вою]
    why: Вчи́ти takes the accusative, and ціка́витися the instrumental.
