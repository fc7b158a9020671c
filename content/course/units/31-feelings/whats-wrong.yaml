title: What's wrong?
situation: A month before the wedding, Oksana comes home and says that nothing is the matter.
grammar: cause-and-result
steps:
  - words: [nastrii, sumno, zmuchenyi, zhakhlyvyi, baiduzhe]
  - id: 1
    meaning: f> Пі́сля нічно́го по́їзда в ме́не жахли́вий на́стрій.
    en: After the night train I am in a terrible mood.
    wrong:
      - After the night train I am in a wonderful mood.
      - After the night bus I am in a terrible mood.
      - After the night bus I am in a wonderful mood.
    why: Ukrainians "have" a mood, в ме́не на́стрій, and жахли́вий is "terrible".
    grammar: having
  - id: 2
    listen: Мені́ су́мно, бо відпочи́нок закі́нчився.
    en: I feel sad because the holiday is over.
    wrong:
      - Мені́ су́мно, бо відпочи́нок закі́нчиться.
      - Тобі́ су́мно, бо відпочи́нок закі́нчився.
      - Тобі́ су́мно, бо відпочи́нок закі́нчиться.
    why: The one who feels sad is in the dative, мені́, and закі́нчився is past.
  - words: [pochuttia, prychyna, vidchuty, nervuvaty]
  - pattern: Because of something
    text: You know **че́рез** as "through". With the accusative it also means "because of", usually when the cause is unwelcome.
    examples:
      - Я не спав че́рез кома́х. = I didn't sleep because of the insects.
      - f> Ми заблука́ли че́рез грозу́. = We got lost because of the storm.
  - dialogue: Nothing is the matter
    lines:
      - Том> Окса́но, що ста́лося? Ти така́ зму́чена. = Oksana, what's happened? You look so worn out.
      - "Окса́на> Нічо́го. Жахли́вий день: три́дцять паціє́нтів і спе́ка. = Nothing. A terrible day: thirty patients and the heat."
      - Том> І це вся причи́на? Я ще вра́нці відчу́в, що в те́бе нема́є на́строю. = Is that the whole reason? I already sensed this morning that you were out of sorts.
      - Окса́на> Я нерву́ю че́рез весі́лля. Ми нічо́го не встига́ємо! = I'm on edge because of the wedding. We're behind with everything!
      - Том> Тоді́ вибира́й серве́тки. Бі́лі чи блаки́тні? = Then choose the napkins. White or pale blue?
      - Окса́на> Мені́ ба́йдуже! Я тобі́ про почуття́, а ти мені́ про серве́тки. = I don't care! I talk to you about feelings, and you talk to me about napkins.
      - Том> Зрозумі́в. Коли́ тобі́ су́мно, потрі́бне моро́зиво. = Got it. When you are sad, what's needed is ice cream.
      - Окса́на> Наре́шті. Неси́ дві ло́жки. = At last. Bring two spoons.
  - id: 3
    say: На верши́ні я відчу́в біль у колі́ні.
    en: At the summit I felt a pain in my knee.
    ask: What hurt, and where was he?
    right: His knee, at the summit
    wrong:
      - His knee, in the tent
      - His neck, at the summit
      - His neck, in the tent
    why: Відчу́в is for the moment when a feeling begins.
    grammar: past-aspect
  - id: 4
    fill: Ми не підняли́ся на Гове́рлу че́рез _спе́ку_.
    en: We didn't climb Hoverla because of the heat.
    wrong:
      спе́ки: Спе́ки is the genitive, but че́рез takes the accusative.
      спе́кою: Спе́кою is the instrumental, but че́рез takes the accusative.
    why: Че́рез takes the accusative, so спе́ка becomes спе́ку.
  - id: 5
    fill: _Їй_ ба́йдуже, де ночува́ти.
    en: She doesn't care where she spends the night.
    wrong:
      Вона́: Ба́йдуже has no subject. The person goes in the dative.
      Її́: Її́ is "her" as an object, but ба́йдуже needs the dative.
    why: With ба́йдуже the person is in the dative, їй.
    grammar: dative
  - id: 6
    tiles: (Мені́) ва́жко говори́ти про свої́ почуття́.
    en: It is hard for me to talk about my feelings.
    extra: [я, свої́х]
    why: Про takes the accusative, where the plural почуття́ looks unchanged.
    also:
      - Мені́ <ва́жко ~ говори́ти ~ про свої́ почуття́>.
      - <Говори́ти ~ про свої́ почуття́> мені́ ва́жко.
      - Про свої́ почуття́ мені́ говори́ти ва́жко.
    grammar: svii-sebe
  - id: 7
    fill: f> Я не ска́ржуся без _причи́ни_.
    en: I don't complain without a reason.
    wrong:
      причи́ну: Причи́ну is the accusative, but без takes the genitive.
      причи́ні: Причи́ні is the dative or locative, but без takes the genitive.
    why: Без takes the genitive, so причи́на becomes причи́ни.
    grammar: genitive
  - id: 8
    meaning: Гід зму́чений, бо зібра́в усі́ наме́ти сам.
    en: The guide is worn out, because he packed all the tents himself.
    wrong:
      - The guide is worn out, because he packed all the rucksacks himself.
      - The cook is worn out, because he packed all the tents himself.
      - The cook is worn out, because he packed all the rucksacks himself.
    why: Зму́чений is "worn out", and бо gives the reason.
  - id: 9
    type: (Він) (нерву́є|нерву́ється|хвилю́ється|пережива́є), (бо|тому́ що|а́дже|оскі́льки|че́рез те що) <за́втра ~ (йде|пі́де)> до стомато́лога.
    en: He is nervous, because he is going to the dentist tomorrow.
    why: A whole clause follows бо. Че́рез would need a noun.
    also:
      - Він (нерву́є|нерву́ється|хвилю́ється), (бо|тому́ що|а́дже|оскі́льки|че́рез те що) (за́втра він (йде|пі́де) до стомато́лога|він за́втра (йде|пі́де) до стомато́лога|(він) (йде|пі́де) до стомато́лога за́втра|він йде за́втра до стомато́лога).
      - Він (нерву́є|нерву́ється|хвилю́ється), (бо|тому́ що) за́втра (він) йде до (зубно́го (лі́каря)|данти́ста).
      - Він (нерву́є|нерву́ється|хвилю́ється), (бо|тому́ що) йде за́втра до (зубно́го (лі́каря)|данти́ста).
      - Він (нерву́є|хвилю́ється), (бо|тому́ що) <за́втра ~ пі́де> до (зубно́го (лі́каря)|данти́ста).
    mistakes:
      Він нерву́є, че́рез за́втра йде до стомато́лога: Че́рез goes before a noun. Before a clause, use бо.
  - id: 10
    type: <Че́рез (грозу́|бу́рю) ~ (в ме́не жахли́вий на́стрій|в ме́не на́стрій жахли́вий|на́стрій у ме́не жахли́вий|я в жахли́вому на́строї|(я) ма́ю жахли́вий на́стрій)>.
    en: Because of the thunderstorm I am in a terrible mood.
    why: The cause follows че́рез in the accusative, грозу́.
    mistakes:
      Че́рез грози́ в ме́не жахли́вий на́стрій: Че́рез takes the accusative, and one storm is грозу́.
    also:
      - В ме́не че́рез (грозу́|бу́рю) <жахли́вий ~ на́стрій>.
      - Я че́рез (грозу́|бу́рю) (в жахли́вому на́строї|ма́ю жахли́вий на́стрій).
  - id: 11
    type: (Мені́ су́мно|(Я) суму́ю|Я сумни́й|Я сумна́), (але́|проте́|одна́к) (я) не зна́ю причи́ни.
    en: I feel sad, but I don't know the reason.
    why: Су́мно takes the dative мені́. After не зна́ю the object is usually in the genitive.
    also:
      - (Мені́ су́мно|(Я) суму́ю), (але́|проте́|одна́к|та) ((я) не зна́ю (причи́ну|причи́ни|чому́)|причи́ни (я) не зна́ю).
    grammar: dative
  - id: 12
    dictation: Не нерву́й, це про́сто спе́ка.
    en: Don't get worked up, it's just the heat.
    why: Не with the imperfective нерву́й tells someone not to do it.
    grammar: command-aspect
