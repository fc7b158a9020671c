title: Ask whether…
situation: Natalia and Tom try to find an hour that suits the boss.
grammar: reported-speech
steps:
  - words: [diznatysia, zminyty, perenesty, skasuvaty, dzvinok]
  - pattern: Whether
    text: To report a yes-or-no question, put **чи** before it. English may say "if" here, but якщо́ is only for conditions. The tense stays as it was.
    examples:
      - Запита́й, чи він при́йде. = Ask if he is coming.
      - f> Вона́ запита́ла, чи я ві́льний. = She asked whether I was free.
  - id: 1
    meaning: Дізна́йся, чи мо́жна зміни́ти пін-ко́д.
    en: Find out whether one can change the PIN.
    wrong:
      - Find out whether one can change the postcode.
      - Find out where one can change the PIN.
      - Find out where one can change the postcode.
    why: Чи brings in a reported yes-or-no question.
  - id: 2
    fill: Запита́й, _чи_ мо́жна скасува́ти пере́каз.
    en: Ask if the transfer can be cancelled.
    wrong:
      якщо́: Якщо́ sets a condition. This "if" means "whether".
      щоб: Щоб gives an aim, not a question.
    why: Where "if" could be "whether", it is чи.
  - words: [planuvaty, zustrichatysia, rankovyi, vechirnii, do-rechi]
  - dialogue: Moving the meeting
    lines:
      - Ната́ля> Богда́н запита́в, чи мо́жна перенести́ ранко́ву зу́стріч на ве́чір. = Bohdan asked whether the morning meeting could be moved to the evening.
      - Том> Уве́чері в нас розмо́ва з Кана́дою. Дізна́йся, чи це терміно́во. = In the evening we have a call with Canada. Find out whether it is urgent.
      - Ната́ля> Він відпові́в, що вечі́рній дзвіно́к мо́жна скасува́ти. = He has answered that the evening call can be cancelled.
      - Том> До́бре, зміню́ ро́зклад. То ми зустріча́ємося о шо́стій? = Fine, I will change the schedule. So we are meeting at six?
      - Ната́ля> Чека́й, він зно́ву пи́ше. О шо́стій він плану́є бу́ти в басе́йні. = Wait, he is writing again. At six he plans to be at the pool.
      - Том> До ре́чі, а про що бу́де розмо́ва? = By the way, what is the conversation going to be about?
      - Ната́ля> Про те, як кра́ще планува́ти час. = About how to plan our time better.
  - id: 3
    say: f> Ранко́вий по́їзд скасува́ли, ї́дьте вечі́рнім.
    en: The morning train has been cancelled, take the evening one.
    ask: What should you take?
    right: The evening train
    wrong:
      - The evening bus
      - The morning train
      - The morning bus
    why: It is the morning train, ранко́вий, that was cancelled.
    grammar: instrumental
  - id: 4
    listen: Ми зустріча́ємося бі́ля посо́льства.
    en: We are meeting near the embassy.
    wrong:
      - Ми зустріча́ємося бі́ля відді́лення.
      - Ми зустріча́лися бі́ля посо́льства.
      - Ми зустріча́лися бі́ля відді́лення.
    why: The present зустріча́ємося is used for an arrangement, as in English.
    grammar: reflexive-verbs
  - id: 5
    fill: Секрета́р запита́в, чи я _ма́ю_ страхува́ння.
    en: The secretary asked whether I had insurance. (he said "Do you have…?")
    wrong:
      мав: Мав would ask about some earlier time.
      ма́є: Ма́є goes with він or вона́.
    why: He asked in the present, so the report keeps the present.
  - id: 6
    tiles: До ре́чі, я плану́ю зміни́ти мі́сце прожива́ння.
    also:
      - <До ре́чі, ~ я> плану́ю зміни́ти мі́сце прожива́ння.
      - <До ре́чі, ~ (я) плану́ю зміни́ти мі́сце прожива́ння>.
      - До ре́чі, (я) мі́сце прожива́ння плану́ю зміни́ти.
    en: By the way, I am planning to change my place of residence.
    extra: [зміню́, наро́дження]
    why: Планува́ти is followed by an infinitive.
    grammar: modals
  - id: 7
    type: Запита́й, чи мо́жна перенести́ дзвіно́к на за́втра.
    also:
      - (Запита́й|Спита́й), чи (мо́жна|можли́во) <перенести́ ~ (дзвіно́к|розмо́ву)> на за́втра.
      - (Запита́й|Спита́й), чи (мо́жна|можли́во) перенести́ на за́втра (дзвіно́к|розмо́ву).
      - (Запита́й|Спита́й), чи є можли́вість перенести́ (дзвіно́к|розмо́ву) на за́втра.
    en: Ask if it is possible to move the call to tomorrow. (informal)
    why: "\"If\" means \"whether\" here, so it is чи. The new time follows на."
    mistakes:
      Запита́й, якщо́ мо́жна перенести́ дзвіно́к на за́втра: Якщо́ sets a condition. A reported question needs чи.
  - id: 8
    meaning: Вона́ запита́ла, чи я громадя́нин Кана́ди й чи ма́ю по́свідку.
    en: She asked whether I was a Canadian citizen and had a residence permit.
    wrong:
      - She asked whether I was a Canadian citizen and had a certificate.
      - She answered that I was a Canadian citizen and had a residence permit.
      - She answered that I was a Canadian citizen and had a certificate.
    why: Each reported question has its own чи.
  - id: 9
    tiles: Дізна́йся, чи громадя́нин Кана́ди ма́є пра́во на по́свідку.
    also:
      - Дізна́йся, чи ма́є (громадя́нин Кана́ди пра́во|пра́во громадя́нин Кана́ди) на по́свідку.
      - Дізна́йся, чи ма́є пра́во на по́свідку громадя́нин Кана́ди.
    en: Find out whether a Canadian citizen has the right to a residence permit.
    extra: [якщо́, по́свідка]
    why: Чи reports the question, and a right is на something.
  - id: 10
    fill: Переда́й, що ми _зустріча́ємося_ щора́нку.
    en: Tell them that we meet every morning.
    wrong:
      зустрі́немося: Зустрі́немося is one meeting in the future.
      зустрі́лися: Зустрі́лися is one meeting in the past.
    why: A regular meeting needs the imperfective.
  - id: 11
    tiles: Запита́й, чи со́ус го́стрий.
    also:
      - Запита́й, чи го́стрий со́ус.
    en: Ask whether the sauce is hot.
    extra: [якщо́, го́стра]
    why: The question «Со́ус го́стрий?» is reported with чи.
  - id: 12
    type: Я хо́чу дізна́тися, чи тре́ба зареєструва́тися.
    also:
      - (Я) хо́чу (дізна́тися|дові́датися|з'ясува́ти|зна́ти), чи (|мені́) (тре́ба|потрі́бно|необхі́дно|обов'язко́во) (зареєструва́тися|реєструва́тися).
      - (Я) хо́чу (дізна́тися|дові́датися|з'ясува́ти), чи (потрі́бна|необхі́дна|обов'язко́ва) реєстра́ція.
    en: I want to find out whether it is necessary to register.
    why: The question «Тре́ба?» is reported with чи.
  - id: 13
    type: Він повідо́мив, що скасува́в вечі́рню зу́стріч.
    also:
      - Він (повідо́мив (|нам|нас)|нам повідо́мив|дав нам зна́ти|сказа́в нам|сповісти́в нас), що (він) (скасува́в|відміни́в) вечі́рню (зу́стріч|нара́ду).
    en: He let us know that he had cancelled the evening meeting.
    why: His own words were in the past, so the report is too. Вечі́рній is soft, and so has -ю.
