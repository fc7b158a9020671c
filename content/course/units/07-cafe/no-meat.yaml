title: I don't eat meat
situation: Emma finds something on the menu that a vegetarian can eat.
grammar: accusative
steps:
  - words: [vehetarianskyi, ovochi]
  - pattern: Saying what you do not eat
    text: "Learn **я не їм м'я́са** whole. After не, the thing often takes a different ending, which you will meet properly in the next unit: м'я́с**а**, ри́б**и**. People also say не їм м'я́со, and either will be understood. To ask the name of a dish, use **назива́ється**."
    examples:
      - f> Я не їм м'я́са. = I do not eat meat.
      - Як це назива́ється? = What is this called?
  - id: 1
    meaning: f> Це ^вегетаріа́нська стра́ва?
    en: Is this a vegetarian dish?
    wrong:
      - Is this a vegetarian restaurant?
      - Is this a Ukrainian dish?
      - Is this your favourite dish?
    why: Стра́ва is a dish on the menu. It is feminine, so the adjective ends in -а.
    grammar: adjectives
  - id: 2
    say: f> Я не їм м'я́са, але́ їм ри́бу.
    en: I do not eat meat, but I eat fish.
    ask: What can you serve her?
    right: Ри́бу й о́вочі.
    wrong: [Ку́рку й о́вочі., М'я́со й карто́плю.]
    why: Не їм м'я́са rules out meat, chicken included. Fish and о́вочі, vegetables, are fine.
    grammar: negation
  - id: 3
    fill: Як _назива́ється_ ваш рестора́н?
    en: What is your restaurant called?
    wrong:
      зва́ти: Зва́ти is for people and pets.
      означа́є: Означа́є asks what a word means.
    why: Things and places use назива́ється, and the question starts with як, "how".
    grammar: reflexive-verbs
  - id: 4
    type: (Я) <не їм ~ (м'я́са|м'я́со)>.
    en: I do not eat meat.
    also:
      - (М'я́са|М'я́со) я не їм.
    why: Не goes right before їм. М'я́са is the classic form after не, and м'я́со is common too.
    mistakes:
      Я ні їм м'я́са: Ні is the answer "no". Before a verb, use не.
    grammar: negation
  - words: [rys, makarony, syr]
  - pattern: Can
    text: Могти́ runs я **мо́жу**, ти **мо́жеш**, він **мо́же**, ми **мо́жемо**, ви **мо́жете**, вони́ **мо́жуть**. Like хоті́ти, it is followed by a verb in its dictionary form. Plural things, such as о́вочі and макаро́ни, do not change when you order them.
    examples:
      - Ви мо́жете замо́вити о́вочі. = You can order vegetables.
      - Я не мо́жу ї́сти сир. = I cannot eat cheese.
  - dialogue: Only a little meat
    lines:
      - Е́мма> Перепро́шую, борщ — це ^вегетаріа́нська стра́ва? = Excuse me, is the borshch a vegetarian dish?
      - Офіціа́нт> Так! Там о́вочі й ті́льки тро́хи м'я́са. = Yes! It has vegetables and only a little meat.
      - Е́мма> Ви́бачте, я не їм м'я́са. = Sorry, I do not eat meat.
      - Офіціа́нт> Тоді́ ви мо́жете замо́вити рис або́ макаро́ни. = Then you can order rice or pasta.
      - Е́мма> А що це? Як це назива́ється? = And what is that? What is it called?
      - Офіціа́нт> Це наш дома́шній сир. = That is our home-made cheese.
      - Е́мма> Чудо́во! Тоді́ макаро́ни й сир, будь ла́ска. = Wonderful! Pasta and cheese then, please.
  - id: 5
    listen: Ви хо́чете рис чи макаро́ни?
    en: Would you like rice or pasta?
    wrong:
      - Ви хо́чете сир чи макаро́ни?
      - Ви хо́чете ри́бу чи макаро́ни?
    why: Рис is rice. Read it backwards and you get сир, cheese.
  - id: 6
    fill: Що я _мо́жу_ замо́вити?
    en: What can I order?
    wrong:
      мо́же: Мо́же goes with він or вона́.
      мо́жна: Мо́жна is used on its own, never with я.
      могти́: Могти́ is the dictionary form.
    why: With я it is мо́жу, and замо́вити stays as it is.
    grammar: modals
  - id: 7
    fill: Е́мма шука́є вегетаріа́нську _стра́ву_.
    en: Emma is looking for a vegetarian dish.
    wrong:
      стра́ва: The dish is what she is looking for, so it ends in -у, like its adjective.
      краї́ну: Краї́ну is a country.
    why: Both words take -у, because the dish is what Emma is looking for.
  - id: 8
    tiles: Тоді́ <рис і о́вочі, ~ будь ла́ска>.
    en: Rice and vegetables then, please.
    also:
      - <Рис і о́вочі тоді́, ~ будь ла́ска>.
      - Тоді́ <о́вочі й рис, ~ будь ла́ска>.
      - Будь ла́ска, тоді́ рис і о́вочі.
    extra: [сир, або́]
    why: Тоді́ means "in that case" and usually comes first. Neither рис nor о́вочі changes in an order.
  - id: 9
    tiles: (Він) не мо́же <ї́сти ~ сир>.
    en: He cannot eat cheese.
    also:
      - Сир (він) <не мо́же ~ ї́сти>.
      - Він сир <не мо́же ~ ї́сти>.
    extra: [мо́жу, їсть, рис]
    why: Не goes before мо́же, and ї́сти stays in its dictionary form.
    grammar: modals
  - id: 10
    type: Як <це ~ (назива́ється|зве́ться)>?
    en: What is this called?
    also:
      - Це як (назива́ється|зве́ться)?
      - Як воно́ (назива́ється|зве́ться)?
    why: Ukrainian asks "how is this called", so the question starts with як.
    mistakes:
      Що це назива́ється: Ukrainian asks how a thing is called, so start with як.
    grammar: reflexive-verbs
  - id: 11
    type: (|Чи) (Ви) ^мо́жете (|це) повтори́ти?
    en: Can you repeat that? (polite)
    also:
      - (|Чи) (Ви) мо́жете повтори́ти це?
      - Чи мо́жете ви <(це) ~ повтори́ти>?
      - (|Чи) (Ви) не могли́ (б|би) <(це) ~ повтори́ти>?
      - (|Чи) (Не) могли́ (б|би) ви <(це) ~ повтори́ти>?
      - (Ви могли́ (б|би)|Ви б могли́|Ви б не могли́|Мо́жете ви) <(це) ~ повтори́ти>?
      - (|Чи) (Ви) мо́жете <(це) повтори́ти, ~ будь ла́ска>?
      - (|Чи) (Ви) мо́жете (це) повтори́ти ще раз?
    why: Мо́жете is the ви form of могти́, and повтори́ти follows in its dictionary form.
    grammar: modals
  - id: 12
    dictation: У вас ^є вегетаріа́нське меню́?
    en: Do you have a vegetarian menu?
    why: Меню́ is neuter, so the adjective ends in -е.
    grammar: having
