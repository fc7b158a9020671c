title: A haircut
situation: Tom wants a trim before the family birthday, and the hairdresser wants his life story.
grammar: adjectives
steps:
  - words: [perukarnia, volossia, yakraz]
  - id: 1
    meaning: На жаль, перука́рня сього́дні не працю́є.
    en: Unfortunately the hairdresser's is not open today.
    wrong:
      - Unfortunately the pharmacy is not open today.
      - Unfortunately the hairdresser's is not open tomorrow.
      - Unfortunately the pharmacy is not open tomorrow.
    why: Перука́рня is where hair is cut, for men and women alike. A place that is open "works".
    grammar: negation
  - id: 2
    fill: У ме́не зана́дто _до́вге_ воло́сся.
    en: My hair is too long.
    wrong:
      до́вга: Воло́сся ends in -я, but it is neuter, like взуття́.
      те́мне: Те́мне has the right ending, but it means dark.
      те́мна: Те́мна means dark, and is feminine.
    why: Воло́сся is neuter and singular, so its adjective ends in -е.
  - id: 3
    say: f> Як ва́ше ім'я́ та прі́звище?
    en: What is your first name and surname?
    ask: You are making an appointment. What do you answer?
    right: Тара́с Ковале́нко.
    wrong:
      - Тара́с Іва́нович.
    why: Прі́звище is the surname. Іва́нович is a patronymic, made from the father's name.
    culture: names-and-patronymics
  - id: 4
    tiles: Тут десь ^є яка́сь перука́рня?
    en: Is there some sort of hairdresser's around here somewhere?
    also:
      - <Тут десь ~ є> яка́сь перука́рня?
      - <Десь тут ~ є> яка́сь перука́рня?
      - Яка́сь перука́рня <тут десь ~ є>?
      - Яка́сь перука́рня <десь тут ~ є>?
    extra: [яки́йсь, перука́рню]
    why: Перука́рня is feminine, so яки́йсь becomes яка́сь. After є it keeps its dictionary form.
    grammar: having
  - dialogue: Just a trim
    lines:
      - Том> До́брий день! Це ^чолові́ча перука́рня? Ви за́раз ^ві́льні? = Hello! Is this a men's hairdresser's? Are you free now?
      - Жі́нка> І чолові́ча, і жіно́ча. Я якра́з ві́льна. Ой, яке́ до́вге воло́сся! Що ро́бимо? = Both men's and women's. I happen to be free just now. Oh, what long hair! What are we doing?
      - Том> Хо́чу коро́тке. Ось таке́, як на фо́то. = I want it short. Like this, as in the photo.
      - Жі́нка> Зрозумі́ло. А ви зві́дки? З Аме́рики? = I see. And where are you from? America?
      - Том> З Кана́ди. Я програмі́ст, а моя́ ді́вчина — лі́карка. = Canada. I am a programmer, and my girlfriend is a doctor.
      - Жі́нка> Спра́вді? А чому́ ж ви ще неодру́жений? = Really? So why aren't you married yet?
      - Том> Ну, це просте́ пита́ння… Стоп! Здає́ться, вже зана́дто коро́тке! = Well, that is a simple question… Stop! I think it is too short already!
      - Жі́нка> Ні, якра́з. Вам ду́же ли́чить! Три́ста гри́вень. = No, it is just right. It really suits you! Three hundred hryvnias.
      - Том> Дя́кую. До́бре, що в ме́не є ша́пка. = Thank you. It is a good thing that I have a hat.
  - id: 5
    say: f> Ні, якра́з. Вам ду́же ли́чить! Три́ста гри́вень.
    en: No, it is just right. It really suits you! Three hundred hryvnias.
    ask: What does she think of the haircut, and what does it cost?
    right: Just right, and 300
    wrong:
      - Too short, and 300
      - Just right, and 400
      - Too short, and 400
    why: Якра́з on its own means "just right". Три́ста is three hundred.
  - id: 6
    listen: f> У не́ї коро́тке те́мне воло́сся.
    en: She has short dark hair.
    wrong:
      - У ньо́го коро́тке те́мне воло́сся.
      - У не́ї коро́тке сві́тле воло́сся.
      - У ньо́го коро́тке сві́тле воло́сся.
    why: У не́ї is "she has". To describe someone's hair you need no є.
    grammar: having
  - id: 7
    type: (Дя́кую|Спаси́бі), (тепе́р|за́раз) (якра́з|са́ме те|якра́з до́бре)!
    en: Thank you, now it's just right!
    why: Якра́з says that something is neither too much nor too little. It needs no verb.
  - id: 8
    say: f> А чому́ ви вивча́єте украї́нську?
    en: And why are you learning Ukrainian?
    ask: Which reply fits?
    right: Бо моя́ партне́рка з Украї́ни.
    wrong:
      - Бо моя́ перука́рня не працю́є.
    why: Чому́ asks for a reason, and a partner from Ukraine is a good one.
    grammar: linking
  - id: 9
    tiles: Мій моло́дший брат висо́кий, і в ньо́го до́вге воло́сся.
    en: My younger brother is tall, and he has long hair.
    also:
      - Мій моло́дший брат висо́кий, і воло́сся в ньо́го до́вге.
      - Мій моло́дший брат висо́кий, і в ньо́го воло́сся до́вге.
    extra: [до́вгий, не́ї]
    why: Висо́кий describes the brother, so it is masculine. До́вге describes воло́сся, which is neuter.
  - id: 10
    type: (Я не тури́ст/Я не тури́стка), (я|а) <тут ~ живу́> й працю́ю.
    en: I am not a tourist, I live and work here.
    also:
      - (Я не тури́ст/Я не тури́стка), (я|а|) живу́ й працю́ю тут.
      - (Я не тури́ст/Я не тури́стка), тут (|я) живу́ й працю́ю.
    why: Не goes straight before the noun. One я and one тут serve both verbs.
    grammar: negation
  - id: 11
    tiles: Мені́ ще потрі́бен шампу́нь і яки́йсь деше́вий крем.
    en: I also need shampoo and some kind of cheap cream.
    also:
      - (Ще мені́ потрі́бен|Мені́ потрі́бен ще) шампу́нь і яки́йсь деше́вий крем.
      - (Мені́ ще|Ще мені́) потрі́бен яки́йсь деше́вий крем і шампу́нь.
    extra: [потрі́бна, деше́ва]
    why: Шампу́нь and крем are both masculine, so the words that go with them are too.
    grammar: gender
  - id: 15
    tiles: За́втра особли́вий день, тому́ (я) <одяга́ю ~ вишива́нку>.
    en: Tomorrow is a special day, so I am putting on a vyshyvanka.
    extra: [особли́ва, чому́]
    why: Тому́ on its own is "so", and brings in the result. The present tense serves for a plan.
    grammar: linking
  - id: 12
    tiles: Ось чоти́риста гри́вень, ре́шти не тре́ба.
    en: Here is four hundred hryvnias. Keep the change.
    also:
      - Ось чоти́риста гри́вень, не тре́ба ре́шти.
    extra: [три́ста, гри́вні]
    why: Ре́шти не тре́ба is literally "no change is needed", and is how you leave a tip.
    grammar: numbers
    culture: paying-and-tipping
  - id: 13
    type: (Я) хо́чу коро́тке воло́сся, (тому́ що|бо) до́вге (|воло́сся) <мені́ ~ не (ли́чить|пасу́є|йде)>.
    en: I want short hair, because long hair doesn't suit me.
    also:
      - (Я) хо́чу коро́тке воло́сся, (тому́ що|бо) мені́ не (ли́чить|пасу́є|йде) до́вге (|воло́сся).
    why: Both adjectives are neuter to match воло́сся, which you need not say twice.
    mistakes:
      Я хо́чу коро́тку воло́сся, тому́ що до́вга мені́ не ли́чить: Воло́сся is neuter, so it takes коро́тке and до́вге.
    grammar: linking
  - id: 14
    dictation: Перука́рня якра́з по́руч.
    en: The hairdresser's is right next door.
    why: Якра́з is one word. Before another word it means "right" or "exactly".
