title: Ordering in
situation: Nobody wants to cook, so Tom rings for a pizza while Oksana and Taras keep changing their minds.
grammar: accusative
steps:
  - words: [zamovliaty, yizha, to]
  - dialogue: Who is cooking?
    lines:
      - Окса́на> Я ду́же вто́млена. Хто сього́дні готу́є? = I am very tired. Who is cooking today?
      - Тара́с> Не я! У ме́не дома́шнє завда́ння. = Not me! I have homework.
      - Том> То ^замовля́ємо ї́жу? Я запро́шую. = So, are we ordering food? It is my treat.
      - Тара́с> Кла́сно! Мені́ вели́ку пі́цу, ку́рку й моро́зиво. = Great! A large pizza, chicken and ice cream for me.
      - Окса́на> А мені́ рис і о́вочі. Ні, зачека́й! Макаро́ни. = And rice and vegetables for me. No, wait! Pasta.
      - Том> То рис чи макаро́ни? Я вже замовля́ю! = So is it rice or pasta? I am already ordering!
      - Окса́на> Пі́цу. Вегетаріа́нську. = Pizza. A vegetarian one.
  - id: 1
    meaning: Ми рі́дко замовля́ємо ї́жу.
    en: We rarely order food.
    wrong:
      - We often order food.
      - We rarely cook food.
      - We often cook food.
    why: Замовля́ти is for what you order as a rule, or are ordering now. Ї́жа becomes ї́жу as the thing ordered.
  - id: 2
    say: f> То що ми замовля́ємо?
    en: So what are we ordering?
    ask: Which answer fits?
    right: Пі́цу й сала́т.
    wrong:
      - Ра́зом і ка́рткою.
    why: То picks up the talk, like "so". Що asks for the things, which come in the accusative.
    grammar: questions
  - id: 3
    fill: Тут ду́же смачна́ _ї́жа_.
    en: The food here is very good.
    wrong:
      ї́жу: Ї́жу is for ordering or cooking it.
      ри́ба: Ри́ба is fish.
      ри́бу: Ри́бу is fish, as the thing ordered.
    why: The sentence only describes the food, so ї́жа keeps its dictionary form.
  - id: 4
    tiles: <Я ~ зазвича́й> замовля́ю ї́жу онла́йн.
    en: I usually order food online.
    also:
      - <(Я) ~ зазвича́й> <замовля́ю ~ ї́жу ~ онла́йн>.
      - Ї́жу (я) зазвича́й замовля́ю онла́йн.
      - (Я) ї́жу зазвича́й замовля́ю онла́йн.
    extra: [ї́жа, замо́вити]
    why: It is a habit, so the verb is замовля́ю, and ї́жа becomes ї́жу.
  - id: 5
    type: То що (ти) (замовля́єш|замо́виш|бу́деш замовля́ти)?
    en: So what are you ordering? (informal)
    also:
      - (То|Так|Тож|О́тже|Ну|Ну то) (що ти|ти що|що) (замовля́єш|замо́виш)?
      - (То|Так|Тож) що (ти) замовля́тимеш?
    why: То opens the question, and замовля́єш is the ти form, like чита́єш.
    grammar: first-conjugation
  - dialogue: On the phone
    lines:
      - Том> Алло́! До́брий ве́чір. Я хо́чу замо́вити пі́цу. = Hello! Good evening. I would like to order a pizza.
      - Жі́нка> До́брий ве́чір! Ва́ше прі́звище й адре́са? = Good evening! Your surname and address?
      - Том> Ви́бачте, я інозе́мець. ^Мо́жете повтори́ти пові́льно? = Sorry, I am a foreigner. Can you say that again slowly?
      - Жі́нка> Зві́сно. Прі́звище. Адре́са. = Of course. Surname. Address.
      - Том> Ага́! Ковале́нко, ву́лиця Зеле́на, двана́дцять. = Ah! Kovalenko, 12 Zelena Street.
      - Жі́нка> Ви пла́тите ка́рткою чи готі́вкою? = Are you paying by card or in cash?
      - Том> Ка́рткою. Дя́кую, чека́ємо! = By card. Thank you, we will be waiting!
  - id: 6
    say: f> Яка́ у вас адре́са?
    en: What is your address?
    ask: Which answer fits?
    right: Ву́лиця Ти́ха, сімна́дцять.
    wrong:
      - Нуль, шість, сім, де́в'ять.
      - Мене́ зва́ти Тара́с Ковале́нко.
    why: Адре́са calls for a street and a house number.
    grammar: questions
  - id: 7
    tiles: (Мені́) <вегетаріа́нську пі́цу й напі́й, ~ будь ла́ска>.
    en: A vegetarian pizza and a drink for me, please.
    also:
      - (Мені́) <пі́цу вегетаріа́нську й напі́й, ~ будь ла́ска>.
      - (Мені́) <напі́й і вегетаріа́нську пі́цу, ~ будь ла́ска>.
    extra: [пі́ца, вегетаріа́нський]
    why: In an order, вегетаріа́нська пі́ца takes -у twice. Напі́й is masculine and does not change.
  - id: 8
    fill: Тара́с ду́же _голо́дний_, тому́ бере́ пі́цу й ку́рку.
    en: Taras is very hungry, so he is having pizza and chicken.
    wrong:
      холо́дний: Холо́дний, with х, is cold.
      голо́дна: Голо́дна is for a woman.
      холо́дна: Холо́дна is cold, and feminine.
    why: Голо́дний starts with г, and ends in -ий for a man.
    grammar: adjectives
  - id: 14
    tiles: Окса́на хо́че (рис або́ макаро́ни|макаро́ни або́ рис).
    en: Oksana wants rice or pasta.
    also:
      - Окса́на (рис або́ макаро́ни|макаро́ни або́ рис) хо́че.
    extra: [хо́чу, сир]
    why: Neither рис nor макаро́ни changes as the thing wanted.
  - id: 9
    type: Алло́, (я) хо́чу замо́вити пі́цу.
    en: Hello, I want to order a pizza. (on the phone)
    also:
      - Алло́, (я) (хоті́в би|хоті́ла б) замо́вити пі́цу.
      - Алло́, (я) (хо́чу пі́цу замо́вити|пі́цу хо́чу замо́вити).
      - (До́брий день|До́брого дня|До́брий ве́чір|До́брого ве́чора|Віта́ю|Приві́т), (я) хо́чу замо́вити пі́цу.
    why: Алло́ is for the phone only. For one order, use замо́вити after хо́чу.
    mistakes:
      Алло́, я хо́чу замо́вити пі́ца: "The pizza is what you order, so it ends in -у: пі́цу."
    grammar: modals
    culture: on-the-phone
  - id: 10
    listen: f> Ось ва́ша ї́жа й раху́нок.
    en: Here is your food, and the bill.
    wrong:
      - Ось ва́ша пі́ца й раху́нок.
      - Ось ва́ша ї́жа й ре́шта.
      - Ось ва́ша пі́ца й ре́шта.
    why: Ї́жа is food of any kind, and раху́нок is the bill.
    grammar: possessives
  - id: 11
    type: (Ми) (замовля́ємо|замо́вимо) ї́жу, бо (ми) (вто́млені|сто́млені|втоми́лися).
    en: We are ordering food because we are tired.
    also:
      - (Ми) (замовля́ємо ї́жу|ї́жу замовля́ємо), (бо|тому́ що) (ми) (вто́млені|сто́млені|втоми́лися).
    why: Замовля́ємо is what you are doing now, and бо gives the reason. With ми the adjective ends in -і.
    grammar: linking
  - id: 12
    tiles: Зачека́йте, (я) <шука́ю ~ свою́ ка́ртку>.
    en: Wait, I am looking for my card. (polite)
    also:
      - (Я) <шука́ю ~ свою́ ка́ртку>, зачека́йте.
    extra: [свій, ка́рткою]
    why: The card is what you are looking for, so it is ка́ртку, and свою́ matches it.
  - id: 13
    say: f> То ви пла́тите готі́вкою?
    en: So you are paying in cash?
    ask: You have only your card with you. What do you answer?
    right: Ні, я ма́ю ті́льки ка́ртку.
    wrong:
      - Так, я ма́ю ті́льки готі́вку.
    why: Готі́вкою is "in cash", so the answer is no. After ма́ю, ка́ртка becomes ка́ртку.
