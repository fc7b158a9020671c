title: I don't eat meat
situation: Emma finds something on the menu that a vegetarian can eat.
grammar: accusative
steps:
  - words: [vehetarianskyi, ovochi]
  - pattern: Saying what you do not eat
    text: "Learn **я не їм м'я́са** whole. After не, the thing often takes a different ending, which you will meet properly in the next unit: м'я́с**а**, ри́б**и**. People also say не їм м'я́со, and either will be understood. Plural things, such as о́вочі, do not change when you eat or order them."
    examples:
      - f> Я не їм м'я́са. = I do not eat meat.
      - Ви мо́жете замо́вити о́вочі. = You can order vegetables.
  - id: 1
    meaning: f> Це ^вегетаріа́нська стра́ва?
    en: Is this a vegetarian dish?
    wrong:
      - Is this a vegetarian restaurant?
      - Is this a Ukrainian dish?
      - Is this a Ukrainian restaurant?
    why: Стра́ва is feminine, so вегетаріа́нський ends in -а here.
    grammar: adjectives
  - id: 2
    say: f> Я не їм м'я́са, але́ їм ри́бу.
    en: I do not eat meat, but I eat fish.
    ask: What can you serve her?
    right: Ри́бу й о́вочі.
    wrong:
      - Ку́рку й о́вочі.
    why: Не їм м'я́са rules out meat, chicken included. Fish and о́вочі, vegetables, are fine.
    grammar: negation
  - id: 3
    fill: Тут по́руч є _вегетаріа́нський_ рестора́н.
    en: There is a vegetarian restaurant nearby.
    wrong:
      вегетаріа́нська: Вегетаріа́нська is feminine, for стра́ва.
      украї́нський: Украї́нський is Ukrainian.
      украї́нська: Украї́нська is Ukrainian, and feminine.
    why: Рестора́н is masculine, so the adjective ends in -ий.
    grammar: adjectives
  - id: 4
    type: (Я) (взагалі́|зо́всім) не їм (м'я́са|м'я́со).
    en: I do not eat meat at all.
    also:
      - <(Я) ~ (м'я́са|м'я́со)> <(взагалі́|зо́всім) ~ не їм>.
      - (Я) не їм <(м'я́са|м'я́со) ~ (взагалі́|зо́всім)>.
      - (Я) (взагалі́|зо́всім) (м'я́са|м'я́со) не їм.
    why: Взагалі́ before не means "not at all". М'я́са is the classic form after не, and м'я́со is common too.
    mistakes:
      Я взагалі́ ні їм м'я́са: Ні is the answer "no". Before a verb, use не.
    grammar: negation
  - words: [rys, makarony, syr]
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
      - Ви хо́чете рис чи карто́плю?
      - Ви хо́чете сир чи карто́плю?
    why: Рис is rice. Read it backwards and you get сир, cheese.
  - id: 6
    fill: Я мо́жу пора́дити _рис_ і о́вочі.
    en: I can recommend the rice and vegetables.
    wrong:
      сир: Сир is cheese.
      суп: Суп is soup.
    why: Рис is masculine and о́вочі is plural, so neither changes as the thing recommended.
  - id: 7
    fill: Е́мма шука́є вегетаріа́нську _стра́ву_.
    en: Emma is looking for a vegetarian dish.
    wrong:
      стра́ва: The dish is what she is looking for, so it ends in -у, like its adjective.
      краї́ну: Краї́ну is a country.
      краї́на: Краї́на is a country.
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
    type: (Я) хо́чу (спро́бувати|скуштува́ти|покуштува́ти) макаро́ни.
    en: I want to try the pasta.
    also:
      - (Я) хо́чу (спро́бувати|скуштува́ти|покуштува́ти) (па́сту|макаро́нів).
      - <(Я) ~ макаро́ни> хо́чу (спро́бувати|скуштува́ти).
      - (Я) хо́чу макаро́ни (спро́бувати|скуштува́ти).
    why: Макаро́ни is plural, and plural things do not change as the object.
    grammar: modals
  - id: 12
    dictation: У вас ^є вегетаріа́нське меню́?
    en: Do you have a vegetarian menu?
    why: Меню́ is neuter, so the adjective ends in -е.
    grammar: having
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
      - Повторі́ть, будь ла́ска.
    why: Мо́жете is the ви form of могти́, and повтори́ти follows in its dictionary form.
    grammar: modals
  - id: 13
    say: Є ку́рка, ри́ба й макаро́ни.
    en: There is chicken, fish and pasta.
    ask: You eat neither meat nor fish. What do you answer?
    right: Тоді́ мені́ макаро́ни.
    wrong:
      - Тоді́ мені́ ри́бу.
    why: Макаро́ни, pasta, is the only one of the three that suits you.
  - id: 14
    tiles: (Я) ду́маю, це німе́цький сир.
    en: I think this is German cheese.
    also:
      - Це, (я) ду́маю, німе́цький сир.
      - (Я) ду́маю, це сир німе́цький.
      - Це німе́цький сир, (я) ду́маю.
    extra: [німе́цька, рис]
    why: Сир is masculine, so it is німе́цький.
    grammar: adjectives
