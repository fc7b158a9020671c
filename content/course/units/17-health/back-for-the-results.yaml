title: Back for the results
situation: Tom goes back to the clinic for his test results, and gets talking in the queue.
grammar: imperative
steps:
  - words: [rezultat, maska, seriozno]
  - id: 1
    meaning: Ваш результа́т бу́де за́втра.
    en: Your result will be ready tomorrow.
    wrong:
      - Your prescription will be ready tomorrow.
      - Your result will be ready today.
      - Your prescription will be ready today.
    why: Результа́т sounds like its English cousin, and бу́де alone does for "will be ready".
    grammar: future
  - id: 2
    listen: f> Візьмі́ть ма́ску, будь ла́ска.
    en: Take a mask, please.
    wrong:
      - Принесі́ть ма́ску, будь ла́ска.
      - Візьмі́ть ка́ртку, будь ла́ска.
      - Принесі́ть ка́ртку, будь ла́ска.
    why: Ма́ска is what you take, so it ends in -у.
  - id: 3
    say: Не хвилю́йтеся, це не серйо́зно. Результа́т хоро́ший.
    en: Don't worry, it's not serious. The result is good.
    ask: What is the news?
    right: Nothing serious, and a good result
    wrong:
      - Nothing serious, but a bad result
      - It is serious, but a good result
      - It is serious, and a bad result
    why: Не серйо́зно is "not serious", and хоро́ший is "good".
    grammar: adverbs
  - dialogue: In the queue
    lines:
      - Том> До́брий день! Хто оста́нній у п'я́тий кабіне́т? = Hello! Who is last in the queue for room five?
      - Жі́нка> Я. Трима́йте ма́ску, тут усі́ хво́рі. А що у вас? = I am. Have a mask, everyone here is ill. And what is your trouble?
      - Том> Був ка́шель, але́ вже ста́ло кра́ще. Я ті́льки хо́чу забра́ти результа́т. = I had a cough, but it has got better. I only want to pick up my result.
      - Жі́нка> А ви зві́дки? Із ^за́ходу, напе́вно? = And where are you from? From the west, I expect?
      - Том> Так, з Кана́ди. Мене́ зва́ти Том. Я поча́в вивча́ти мо́ву влі́тку. = Yes, from Canada. My name is Tom. I started learning the language in the summer.
      - Жі́нка> Серйо́зно? Молоде́ць! А я ду́мала, зі Льво́ва. = Seriously? Well done! And I thought you were from Lviv.
      - Лі́кар> Па́не То́ме, захо́дьте. Результа́т чудо́вий, за́раз роздруку́ю. Мо́жна без ма́ски! = Tom, come in. The result is excellent, I will print it out now. You can do without the mask!
  - id: 4
    say: f> У ме́не за́втра робо́чий день, тому́ я заберу́ результа́т у субо́ту.
    en: Tomorrow is a working day for me, so I will pick up the result on Saturday.
    ask: Why will she come on Saturday?
    right: She is working tomorrow
    wrong:
      - She is flying tomorrow
      - She is working today
      - She is flying today
    why: Робо́чий день is a working day, and тому́ brings in what follows from it.
    grammar: linking
  - id: 5
    fill: У поліклі́ніці не мо́жна без _ма́ски_.
    en: You can't be in the clinic without a mask.
    wrong:
      ма́ску: Ма́ску is the object form. Без needs the genitive.
      ма́скою: Ма́скою is the instrumental, as in з ма́скою.
    why: Без takes the genitive, so ма́ска becomes ма́ски.
    grammar: genitive
  - id: 15
    say: f> Нічо́го страшно́го. Лі́кар переві́рив результа́т, і він задово́лений.
    en: It's nothing to worry about. The doctor has checked the result, and he is pleased.
    ask: What is the news?
    right: The doctor has checked it and is pleased
    wrong:
      - The doctor has printed it and is pleased
      - The doctor has checked it and is worried
      - The doctor has printed it and is worried
    why: Переві́рив is "has checked", and задово́лений is "pleased".
    grammar: aspect
  - id: 6
    tiles: Тут ^потрі́бен мій пі́дпис?
    also:
      - <Тут ~ потрі́бен ~ мій пі́дпис>?
    en: Do you need my signature here?
    extra: [потрі́бна, моя́]
    why: Пі́дпис is masculine, so it takes потрі́бен and мій.
    grammar: modals
  - id: 8
    type: (Я) (поча́в/почала́) прийма́ти лі́ки, і (мені́) ста́ло кра́ще.
    also:
      - (Я) (поча́в|почала́|став|ста́ла) (прийма́ти|пи́ти) лі́ки, і (мені́) (ста́ло (кра́ще|ле́гше|лі́пше)|поле́гшало).
      - (Я) (поча́в/почала́) (прийма́ти|пи́ти) лі́ки й (оду́жав/оду́жала).
    en: I started taking the medicine, and I got better.
    why: Feeling better comes "to" you, мені́ ста́ло кра́ще, whoever you are.
    grammar: past
  - id: 9
    fill: Результа́т бу́де в _іме́йлі_.
    en: The result will be in an email.
    wrong:
      іме́йл: After в for where something is, the noun needs the locative.
      спи́ску: У спи́ску is "on the list".
      спи́сок: Спи́сок is a list.
    why: В with the locative says where the result will be.
    grammar: locative
  - id: 10
    type: Це ^серйо́зно? У ме́не <літа́к ~ у сі́чні>.
    also:
      - (Чи) це (серйо́зно|щось серйо́зне)? (У ме́не <(літа́к|рейс) ~ у сі́чні>|У сі́чні в ме́не (літа́к|рейс)|(Я) ма́ю (літа́к|рейс) у сі́чні).
    en: Is it serious? I have a plane to catch in January.
    why: У ме́не літа́к is all it takes to say that you have a plane to catch.
    grammar: having
  - id: 14
    type: Результа́т бу́де на са́йті (че́рез|за) два робо́чі дні.
    also:
      - <Результа́т ~ (че́рез|за) два (робо́чі|робо́чих) дні> бу́де на са́йті.
      - Результа́т (бу́де|з'я́виться) <на са́йті ~ (че́рез|за) два (робо́чі|робо́чих) дні>.
    en: The result will be on the website in two working days.
    why: Че́рез says how long from now, and два takes the plural, робо́чі дні.
    grammar: time
  - id: 11
    tiles: Дя́кую за інформа́цію, я поду́маю.
    also:
      - <Дя́кую за інформа́цію ~ (я) поду́маю>.
      - За інформа́цію дя́кую, (я) поду́маю.
    en: Thank you for the information, I will think about it.
    extra: [інформа́ція, ду́маю]
    why: За takes the accusative, and поду́маю promises one good think.
    grammar: aspect
  - id: 12
    dictation: Ось ваш результа́т, усе́ до́бре.
    en: Here is your result, everything is fine.
    why: Результа́т is masculine, so it takes ваш.
    grammar: possessives
  - id: 13
    type: Домо́вилися, (я) <заберу́ ~ результа́т> за́втра вра́нці.
    also:
      - Домо́вилися, (я) за́втра (вра́нці|зра́нку) <заберу́ ~ результа́т>.
      - Домо́вилися, (за́втра (вра́нці|зра́нку) я заберу́ результа́т|(я) заберу́ результа́т за́втра зра́нку).
      - (До́бре|Гара́зд), (я) <заберу́ результа́т ~ за́втра (вра́нці|зра́нку)>.
    en: Agreed, I will pick up the result tomorrow morning.
    why: Заберу́ is the future of забра́ти, with е in the stem.
    grammar: future
  - id: 7
    say: Приві́т! Як спра́ви? Ти ^до́сі хво́рий?
    en: Hi! How are you? Are you still ill?
    ask: You have got better. What do you say?
    right: Норма́льно, вже оду́жую.
    wrong:
      - Пога́но, зно́ву ка́шель.
    why: Норма́льно is the everyday "fine", and оду́жую is "I am getting better".
    grammar: politeness
