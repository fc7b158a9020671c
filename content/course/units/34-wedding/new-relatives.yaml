title: New relatives
situation: The morning after, everyone has a new name, and the guests begin to leave.
grammar: fond-forms
steps:
  - words: [test-father-in-law, teshcha, ziat, svekor, svekrukha, nevistka]
  - id: 1
    say: Мої́ тесть і те́ща живу́ть у Ки́єві.
    en: My father-in-law and mother-in-law live in Kyiv.
    ask: Whose parents is he talking about?
    right: His wife's
    wrong:
      - His mother's
      - His son-in-law's
    why: Тесть and те́ща are a wife's parents.
    grammar: possessives
    culture: family-words
  - id: 2
    meaning: f> Све́кор і неві́стка ра́зом пішли́ в книга́рню.
    en: The father-in-law and daughter-in-law went to the bookshop together.
    wrong:
      - The father-in-law and daughter-in-law went to the bakery together.
      - The mother-in-law and daughter-in-law went to the bookshop together.
      - The mother-in-law and daughter-in-law went to the bakery together.
    why: Све́кор is a husband's father, and неві́стка is his son's wife.
    grammar: motion-pairs
  - words: [na-vse-dobre, buvai, vidminno]
  - dialogue: The last test
    lines:
      - Том> До́брого ра́нку! Як ви почува́єтеся пі́сля свя́та? = Good morning! How are you feeling after the celebration?
      - Васи́ль> Так собі́, і причи́ну ти зна́єш. Ну, зя́тю, оста́нній екза́мен. Хто я тобі́ тепе́р? = So-so, and you know the reason. Well, son-in-law, one last exam. What am I to you now?
      - Том> Тесть. А па́ні Іри́на — те́ща. А мої́ батьки́ для Окса́ни — све́кор і свекру́ха. = My father-in-law. And Iryna is my mother-in-law. And to Oksana my parents are све́кор and свекру́ха.
      - Васи́ль> Відмі́нно! Але́ ти помиля́єшся. Ми тобі́ та́то й ма́ма. = Top marks! But you are wrong. To you we are Dad and Mum.
      - Лі́нда> Нам час на ра́нній по́тяг. Бува́й, лю́ба неві́стко! Мо́же, переї́дете до нас? = It's time for our early train. Bye, dear daughter-in-law! Why not come and live with us?
      - "Окса́на> Навря́д чи, у вас жахли́вий клі́мат. Кра́ще ви до нас, на Святве́чір: бу́дуть кутя́ і яли́нка. = I doubt it, your climate is terrible. You had better come to us for Christmas Eve: there'll be kutia and a tree."
      - Джон> На все до́бре! Ми чудо́во провели́ час. = All the best! We had a wonderful time.
  - id: 3
    listen: f> На все до́бре, зя́тю, приїжджа́й ще!
    en: All the best, son-in-law, come again!
    wrong:
      - На все до́бре, зя́тю, прихо́дь ще!
      - На все до́бре, те́стю, приїжджа́й ще!
      - На все до́бре, те́стю, прихо́дь ще!
    why: Зя́тю is the vocative of зять, and приїжджа́й is for someone who travels.
    grammar: vocative
  - id: 4
    fill: Окса́на зви́кла до _свекру́хи_.
    en: Oksana has got used to her mother-in-law.
    wrong:
      те́щі: Те́ща is a wife's mother, so only a husband has one.
      неві́стки: Неві́стка is a daughter-in-law.
    why: A husband's mother is свекру́ха, here in the genitive after до.
    grammar: genitive
    culture: family-words
  - id: 5
    tiles: Те́ща за́вжди ма́є ра́цію.
    also:
      - Те́ща ма́є ра́цію за́вжди.
      - За́вжди ма́є ра́цію те́ща.
      - Ра́цію за́вжди ма́є те́ща.
    en: My mother-in-law is always right.
    extra: [те́щу, є]
    why: Being right is "having" ра́цію.
    grammar: certainty
  - id: 6
    fill: Зять _пожартува́в_, і те́ща всміхну́лася.
    en: The son-in-law made a joke, and his mother-in-law smiled.
    wrong:
      пожартува́ла: Зять is masculine, though it ends in -ь.
      пожартува́ли: Пожартува́ли is plural.
    why: Зять is a man, so the past ends in -в.
    grammar: past
  - id: 7
    type: (Мій) тесть (хо́че|бажа́є) (побудува́ти|збудува́ти) да́чу, (коли́|як) (|він) (ви́йде|пі́де) на пе́нсію.
    also:
      - (Коли́|Як) (мій) тесть (ви́йде|пі́де) на пе́нсію, (він) хо́че (побудува́ти|збудува́ти) да́чу.
      - (Ба́тько|Та́то) (моє́ї) дружи́ни хо́че (побудува́ти|збудува́ти) да́чу, коли́ (він) (ви́йде|пі́де) на пе́нсію.
      - ((Мій) тесть|Ба́тько (моє́ї) дружи́ни) хо́че (побудува́ти|збудува́ти) да́чу, коли́ бу́де на пе́нсії.
    en: My wife's father wants to build a dacha when he retires.
    why: "\"To retire\" is ви́йти на пе́нсію, in the future after коли́."
    grammar: sequence
  - id: 8
    say: f> Моя́ неві́стка — психо́лог, вона́ відмі́нно зна́є свій фах.
    en: My daughter-in-law is a psychologist. She knows her job extremely well.
    ask: Who is she talking about?
    right: Her son's wife, a psychologist
    wrong:
      - Her son's wife, a professor
      - Her husband's mother, a psychologist
      - Her husband's mother, a professor
    why: Неві́стка is a son's wife, and відмі́нно is "excellently".
    grammar: adverbs
  - id: 9
    fill: f> Мені́ не _ба́йдуже_, що ду́має све́кор.
    en: I do care what my father-in-law thinks.
    wrong:
      со́ромно: Не со́ромно would be "not ashamed".
      ди́вно: Не ди́вно would be "not surprising".
    why: Мені́ ба́йдуже is "I don't care", so не turns it round.
    grammar: dative
  - id: 10
    type: (Ми) (чудо́во|відмі́нно|прекра́сно|ду́же до́бре|кла́сно|га́рно) провели́ час, і (нам не хо́четься|ми не хо́чемо|не хо́чемо|не хо́четься) (ї́хати|виїжджа́ти|від'їжджа́ти|йти|ї́хати зві́дси).
    also:
      - Нам було́ (чудо́во|ду́же до́бре), і (нам) не хо́четься (ї́хати|йти).
    en: We had a wonderful time, and we don't feel like leaving.
    why: "\"To have a good time\" is до́бре провести́ час, and хо́четься takes нам."
    grammar: dative
  - id: 11
    tiles: Ми не плану́ємо переїжджа́ти до Іспа́нії.
    also:
      - Ми не плану́ємо до Іспа́нії переїжджа́ти.
      - <До Іспа́нії ~ переїжджа́ти> ми не плану́ємо.
      - До Іспа́нії ми не плану́ємо переїжджа́ти.
    en: We are not planning to move to Spain.
    extra: [Іспа́нію, переїжджа́ємо]
    why: До takes the genitive, and плану́ємо an infinitive.
    grammar: motion-prefixes
  - id: 12
    type: (Дя́кую|Дя́куємо|Спаси́бі) (|вам|тобі́) за запро́шення, (|і) (на все до́бре|всього́ найкра́щого|всього́ до́брого)!
    also:
      - Дя́кую, що запроси́ли (|мене́), (на все до́бре|всього́ найкра́щого)!
      - (Дя́кую|Спаси́бі) (|вам) за ва́ше запро́шення, (на все до́бре|всього́ найкра́щого|всього́ до́брого)!
    en: Thank you for the invitation, all the best!
    why: На все до́бре is a warm goodbye that suits anyone.
    grammar: politeness
  - id: 13
    dictation: Бува́й, со́нечко, бережи́ себе́!
    en: Bye, sunshine, take care of yourself!
    why: Бува́й is the goodbye for someone you call ти.
