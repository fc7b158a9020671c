title: The big question
situation: Tom has learnt a speech by heart. He and Oksana have something to tell her parents.
grammar: linking
steps:
  - words: [odruzhytysia, narechenyi, narechena, zghoden]
  - id: 1
    meaning: Ми з Окса́ною хо́чемо одружи́тися.
    en: Oksana and I want to get married.
    wrong:
      - Oksana and I have got married.
      - You and Oksana want to get married.
      - You and Oksana have got married.
    why: Ми з Окса́ною, "we with Oksana", is the usual way to say "Oksana and I".
    grammar: instrumental
  - id: 2
    listen: Це моя́ нарече́на.
    en: This is my fiancée.
    wrong:
      - Це мій нарече́ний.
      - Це моя́ дружи́на.
      - Це мій чолові́к.
    why: Нарече́на is a fiancée, and on the wedding day the bride.
    grammar: gender
  - id: 3
    fill: f> Так, я _зго́дна_!
    en: Yes, I agree! (a woman speaking)
    wrong:
      зго́ден: Зго́ден is what a man says.
    why: Зго́ден works like an adjective, so a woman says зго́дна. It is also how she accepts a proposal.
    grammar: adjectives
  - words: [shchob, prosyty, vidpovid, movchaty, vdiachnyi]
  - pattern: In order to, and wanting someone to
    text: >-
      **Щоб** with an infinitive means "in order to".
      When you want someone else to do something, use щоб, the person and a **past form**, even though you mean the future.
    examples:
      - Я приї́хав, щоб поба́чити вас. = I have come in order to see you.
      - Я хо́чу, щоб ти була́ щасли́ва. = I want you to be happy.
      - Я прошу́, щоб ви сказа́ли «так». = I am asking you to say yes.
  - id: 4
    meaning: Я вивча́ю мо́ву, щоб розмовля́ти з ва́ми.
    en: I am learning the language in order to talk to you.
    wrong:
      - I am learning the language in order to work with you.
      - I am learning the language because I talk to you.
      - I am learning the language because I work with you.
    why: The same person learns and talks, so щоб takes an infinitive.
  - id: 5
    fill: Ми хо́чемо, щоб ви _приї́хали_ на весі́лля.
    en: We want you to come to the wedding.
    wrong:
      приї́дете: Щоб is never followed by the future.
      приї́хати: With a new subject, ви, щоб needs a past form.
    why: Someone else is to come, so щоб takes the past form приї́хали.
  - dialogue: In the kitchen
    lines:
      - Том> Па́ні Іри́но, па́не Васи́лю! Я коха́ю Окса́ну, і ми хо́чемо одружи́тися. = Iryna, Vasyl! I love Oksana, and we want to get married.
      - Іри́на> Ой! Ви ^впе́внені? Ви ^до́бре поду́мали? = Oh! Are you sure? Have you thought it through?
      - Окса́на> Я вже сказа́ла, що зго́дна. Тепе́р Том — мій нарече́ний. = I have already said yes. Tom is my fiancé now.
      - Том> Але́ ва́ша ві́дповідь для нас ду́же важли́ва. Я прошу́ руки́ ва́шої до́ньки. = But your answer is very important to us. I am asking for your daughter's hand.
      - Іри́на> Яка́ ра́дість! Васи́лю, чому́ ти мовчи́ш? = What a joy! Vasyl, why aren't you saying anything?
      - Васи́ль> Мовчу́, щоб не пла́кати. Я зго́ден. Ті́льки хо́чу, щоб вона́ була́ щасли́ва. = I am keeping quiet so as not to cry. I agree. I only want her to be happy.
      - Том> Я теж. Я вам ду́же вдя́чний. = So do I. I am very grateful to you.
      - Іри́на> Я хоті́ла б подзвони́ти бабу́сі. Вона́ чека́є на цю новину́ із се́рпня! = I would like to ring Grandma. She has been waiting for this news since August!
  - id: 6
    say: f> Наспра́вді я зго́дна, але́ прошу́ оди́н день, щоб поду́мати.
    en: Actually I agree, but I am asking for one day to think.
    ask: What is she asking for?
    right: A day to think
    wrong:
      - A week to think
      - A day to rest
      - A week to rest
    why: Прошу́ is "I ask for", and щоб поду́мати says what the day is for.
  - id: 7
    meaning: Я прошу́ руки́ ва́шої до́ньки.
    en: I am asking for your daughter's hand.
    wrong:
      - I am holding your daughter's hand.
      - I am asking for your sister's hand.
      - I am holding your sister's hand.
    why: This is the traditional formula. Прошу́ is the я form of проси́ти, and руки́ is genitive.
    grammar: genitive
  - id: 15
    meaning: f> Я зго́дна, тому́ що давно́ тебе́ коха́ю.
    en: I say yes, because I have loved you for a long time.
    wrong:
      - I am happy, because I have loved you for a long time.
      - I say yes, because I have known you for a long time.
      - I am happy, because I have known you for a long time.
    why: What began long ago and is still true is in the present, давно́ коха́ю.
    culture: saying-love
  - id: 8
    fill: Ми чека́ємо на _ва́шу_ ві́дповідь.
    en: We are waiting for your answer.
    wrong:
      ваш: Ві́дповідь ends in a consonant, but it is feminine.
      ва́ша: After чека́ємо на it needs the accusative.
    why: Ві́дповідь is feminine. It does not change in the accusative, but ва́ша does.
    grammar: accusative
  - id: 9
    tiles: f> Мій нарече́ний хо́че, щоб я була́ щасли́ва.
    also:
      - Мій нарече́ний хо́че, щоб я <була́ ~ щасли́ва>.
      - Нарече́ний (мій) хо́че, щоб я була́ щасли́ва.
    en: My fiancé wants me to be happy.
    extra: [мене́, бу́ти]
    why: '"Wants me to be" becomes "wants that I were", хо́че, щоб я була́.'
    culture: saying-love
  - id: 10
    type: Я <коха́ю ~ її́>, і ми ви́рішили одружи́тися.
    also:
      - (Я) <(коха́ю|люблю́) ~ її́>, і ми ви́рішили (одружи́тися|побра́тися|взя́ти шлюб).
    en: I love her, and we have decided to get married.
    why: The same people decide and marry, so a plain infinitive follows, with no щоб.
    grammar: modals
    culture: saying-love
  - id: 11
    type: Чому́ (ти) мовчи́ш? (Ти) ^пла́чеш?
    also:
      - ((Чому́|Чого́) (ти)|Ти (чому́|чого́)) мовчи́ш? (|Ти|Чи ти|Ти що) пла́чеш?
    en: Why are you silent? Are you crying? (informal)
    why: Being silent is one verb, мовча́ти, and it takes -иш endings despite its -ати.
    grammar: second-conjugation
    mistakes:
      Чому́ ти мовча́єш? Ти пла́чеш: Мовча́ти drops its а in the present, мовчу́, мовчи́ш.
  - id: 13
    type: (Я) вивча́ю украї́нську, щоб розумі́ти (твою́|ва́шу) (роди́ну|сім'ю́).
    also:
      - (Я) (вивча́ю|вчу) украї́нську (|мо́ву), (щоб|аби́|для то́го, щоб) (розумі́ти|зрозумі́ти) (твою́|ва́шу) (роди́ну|сім'ю́).
    en: I am learning Ukrainian in order to understand your family.
    why: You both learn and understand, so щоб takes an infinitive.
  - id: 14
    say: Уявля́єш, ми збира́ємося одружи́тися!
    en: Guess what, we are going to get married!
    ask: What do you say?
    right: Су́пер! Віта́ю вас!
    wrong:
      - Ой! Співчува́ю вам!
    why: Одружи́тися is to get married, which calls for congratulations.
    grammar: wishes
  - id: 12
    type: Я <вам ~ ду́же (вдя́чний|вдя́чна)> за цей чудо́вий ве́чір.
    also:
      - (Я) <(вам|тобі́) ~ (ду́же|щи́ро) (вдя́чний|вдя́чна)> за цей (чудо́вий|прекра́сний) ве́чір.
      - (Я) (ду́же|щи́ро) (вам|тобі́) (вдя́чний|вдя́чна) за цей (чудо́вий|прекра́сний) ве́чір.
    en: I am very grateful to you for this wonderful evening.
    why: The person you are grateful to is in the dative, and the reason follows за. A man says вдя́чний and a woman вдя́чна.
    grammar: dative
    mistakes:
      Я вас ду́же вдя́чний за цей чудо́вий ве́чір: You are grateful "to" someone, so it is вам.
