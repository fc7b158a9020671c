title: I am sorry
situation: The next evening Tom comes home with flowers from Mykola's balcony.
grammar: cause-and-result
steps:
  - words: [probachyty, vybachaty, soromno, pomyliatysia, obrazhatysia]
  - id: 1
    meaning: Мені́ со́ромно, а́дже я ча́сто помиля́юся.
    en: I am ashamed, since I am often wrong.
    wrong:
      - I am ashamed, since I am often late.
      - I am nervous, since I am often wrong.
      - I am nervous, since I am often late.
    why: Со́ромно takes the dative, as су́мно does. Помиля́юся has the same root as поми́лка.
  - id: 2
    listen: f> Сестра́ рі́дко обража́ється й усе́ вибача́є.
    en: My sister rarely takes offence, and forgives everything.
    wrong:
      - Сестра́ рі́дко обража́ється й не все вибача́є.
      - Сестра́ ча́сто обража́ється й усе́ вибача́є.
      - Сестра́ ча́сто обража́ється й не все вибача́є.
    why: Both verbs are imperfective, so this is how she always is.
    grammar: aspect
  - pattern: Sorry for what you did
    text: Apologise with **за** and the accusative, just as you thank. Before a whole clause, say **за те, що**, or simply **що**.
    examples:
      - Проба́ч мені́ за сва́рку. = Forgive me for the quarrel.
      - f> Ви́бач, що я се́рдилася. = I'm sorry that I was cross.
  - words: [pomyrytysia, pozhartuvaty, usmikhnutysia, potsiluvaty, nema-za-shcho]
  - dialogue: Peace talks
    lines:
      - Том> Окса́но, проба́ч. Мені́ со́ромно за те, що я сказа́в. = Oksana, forgive me. I'm ashamed of what I said.
      - Окса́на> Я теж ви́нна. Я відчу́ла це, коли́ переста́ла се́рдитися. = It's my fault too. I felt it when I stopped being cross.
      - "Том> Є комфо́ртний готе́ль із краєви́дом. Але́ я не бронюва́в: вирі́шуймо ра́зом. = There's a comfortable hotel with a view. But I haven't booked: let's decide together."
      - Окса́на> Шкода́. А я вже купи́ла нам наме́т і два плащі́. = A pity. I've already bought us a tent and two raincoats.
      - Том> Спра́вді? = Really?
      - Окса́на> Я пожартува́ла! Усміхни́ся й поцілу́й мене́. = I was joking! Smile and give me a kiss.
      - Том> Па́не Мико́ло, ми помири́лися! Дя́кую за кві́ти. = Mykola, we've made up! Thank you for the flowers.
      - Мико́ла> Нема́ за що. Я со́рок рокі́в був одру́жений, тому́ вони́ там і росту́ть. = Don't mention it. I was married for forty years, which is why they grow there.
  - id: 3
    say: f> Дя́кую за мазь, колі́ну вже ле́гше!
    en: Thank you for the ointment, my knee is better already!
    ask: What could you answer?
    right: Нема́ за що.
    wrong:
      - Проба́ч мені́.
      - Мені́ со́ромно.
    why: Нема́ за що answers thanks.
    grammar: politeness
  - id: 4
    fill: Проба́ч _мені́_, я пога́но пожартува́в.
    en: Forgive me, I made a bad joke.
    wrong:
      мно́ю: Мно́ю is the instrumental. The person forgiven is in the dative.
      я: Я is for the one who acts. The person forgiven is in the dative.
    why: You forgive "to" someone, so it is the dative мені́.
    grammar: verb-cases
  - id: 5
    tiles: Вона́ всміхну́лася й <поцілува́ла ~ мене́>.
    en: She smiled and kissed me.
    extra: [поцілува́в, мені́]
    why: Two perfective verbs tell one thing after another.
    grammar: sequence
  - id: 6
    fill: f> Мені́ со́ромно _за_ свій жахли́вий на́стрій.
    en: I am ashamed of my terrible mood.
    wrong:
      з: З is "with" or "from". What you are ashamed of follows за.
      про: Про is "about" a topic. What you are ashamed of follows за.
    why: What you are ashamed of follows за, in the accusative.
  - id: 7
    fill: Не се́рдься, я випадко́во _злама́в_ твій ліхта́р.
    en: Don't be cross, I broke your torch by accident.
    wrong:
      злама́єш: Злама́єш is "you will break".
      злама́ємо: Злама́ємо is "we will break".
    why: One accident with a result is the perfective past.
    grammar: past-aspect
  - id: 8
    type: <Ура́нці ~ ми> посвари́лися, (а|але́) вве́чері (|ми) (|вже) помири́лися.
    en: In the morning we fell out, and in the evening we made up.
    why: Each is one finished event, so both verbs are perfective.
    also:
      - (<(Вра́нці|Зра́нку) ~ ми> посвари́лися|Ми посвари́лися (вра́нці|зра́нку)|Вра́нці посвари́лися), (а|і|але́) (вве́чері (ми) помири́лися|помири́лися вве́чері).
    culture: making-up
    grammar: past-aspect
  - id: 9
    fill: Бабу́ся за́вжди _вибача́є_ вну́кам, а діду́сь — ні.
    en: Grandma always forgives her grandchildren, but Grandad doesn't.
    wrong:
      ви́бачила: Ви́бачила is one time in the past.
      ви́бач: Ви́бач is a request, "forgive me".
    why: За́вжди makes it a habit, so the verb is the imperfective вибача́ти.
    grammar: aspect
  - id: 10
    tiles: Я ви́нен, а́дже не взяв пла́стир і мазь.
    en: It is my fault, since I didn't take the plaster and the ointment. (a man speaking)
    extra: [ви́нна, че́рез]
    why: A man says ви́нен, and а́дже brings in the reason.
    also:
      - <Я ~ ви́нен>, а́дже <не взяв ~ (пла́стир і мазь|мазь і пла́стир)>.
      - Ви́нен, а́дже я не взяв (пла́стир і мазь|мазь і пла́стир).
  - id: 11
    type: (Проба́ч|Ви́бач|Вибача́й) (мені́|)(, що| за те, що) (я) (пості́йно|весь час|за́вжди) (помиля́юся|роблю́ помилки́).
    en: Forgive me for constantly making mistakes. (informal)
    why: English has "for making". Ukrainian needs a clause, що я помиля́юся.
    also:
      - (Проба́ч|Ви́бач) (мені́|мене́|) за (|мої́) пості́йні помилки́.
      - (Проба́ч|Ви́бач) мене́(, що| за те, що) (я) (пості́йно|весь час) (помиля́юся|роблю́ помилки́).
    mistakes:
      Проба́ч мені́ за пості́йно помиля́тися: За cannot take an infinitive. Use що and a clause.
  - id: 12
    type: Не обража́йся (на ме́не), (я) (про́сто|лише́|ті́льки|лиш) (пожартува́в|пожартува́ла|жартува́в|жартува́ла).
    en: Don't take offence at me, I was just joking. (informal)
    why: "\"Don't\" takes the imperfective, обража́йся. One joke is the perfective пожартува́в."
    also:
      - Не обража́йся (на ме́не), це (був) (про́сто|лише́) жарт.
      - Не обража́йся (на ме́не), я ж (|про́сто|лише́|ті́льки) (пожартува́в|пожартува́ла|жартува́в|жартува́ла).
    grammar: command-aspect
  - id: 13
    tiles: Нема́ за що, я ра́дий допомогти́.
    en: Don't mention it, I am glad to help. (a man speaking)
    extra: [для, допоможу́]
    why: Нема́ за що is a set phrase, and ра́дий takes an infinitive.
    also:
      - Нема́ за що, ра́дий допомогти́.
      - (Я) ра́дий допомогти́, нема́ за що.
    grammar: politeness
