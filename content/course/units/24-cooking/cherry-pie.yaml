title: Cherry pie
situation: The paska is done, so Hanna starts on a pie. She gives her orders to Tom through Oksana.
grammar: khai
steps:
  - words: [dukhovka, pekty, spekty, vyshnia, polunytsia, yahoda]
  - id: 1
    meaning: f> Я спекла́ пирі́г із ви́шнями в нові́й духо́вці.
    en: I have baked a cherry pie in the new oven.
    wrong:
      - I have baked a strawberry pie in the new oven.
      - I will bake a cherry pie in the new oven.
      - I will bake a strawberry pie in the new oven.
    why: Спекла́ is a woman's past of спекти́, and ви́шні are cherries.
    grammar: past-aspect
  - id: 2
    say: "Каси́рка зва́жила я́годи: полуни́ці зама́ло, а ви́шень забага́то."
    en: "The cashier weighed the berries: too few strawberries, and too many cherries."
    ask: What is there too much of?
    right: Cherries
    wrong:
      - Strawberries
    why: Забага́то goes with ви́шень, the genitive plural of ви́шня.
    grammar: quantities
  - words: [horikh, mak, desert, chastyna]
  - pattern: Let him, let it
    text: To pass on a command to someone else, put **[хай](lesson:raising-a-toast)** or **неха́й** before the він, вона́ or вони́ form. It also means "leave it to". The perfective asks for a result, and the imperfective for an activity.
    examples:
      - f> Хай Том почи́стить горі́хи. = Have Tom shell the nuts.
      - f> Неха́й вода́ кипи́ть. = Let the water boil.
  - dialogue: Orders from the sofa
    lines:
      - Га́нна> Окса́но, хай Том поста́вить ті́сто в теплі́ше мі́сце. = Oksana, have Tom put the dough in a warmer place.
      - "Окса́на> Уже́. А кур'є́р приві́з замо́влення: мак, горі́хи й ви́шні. = He has. And the courier has brought the order: poppy seed, nuts and cherries."
      - Га́нна> Я́годи з доста́вкою! Ну, хай увімкне́ духо́вку. = Berries by delivery! Well, have him turn on the oven.
      - Том> Я не вмі́ю користува́тися ціє́ю те́хнікою. Мо́же, зверну́тися до ма́йстра? = I don't know how to use this appliance. Shall we call a repairman?
      - Га́нна> Програмі́ст! Тоді́ хай ро́бить прикра́си з полуни́ці. Пекти́ бу́ду я. = A programmer! Then let him make decorations out of strawberries. I'll do the baking.
      - Окса́на> Пі́зно. Бі́льшу части́ну десе́рту він уже́ скуштува́в. = Too late. He has already tasted the greater part of the dessert.
  - id: 3
    fill: Хай бабу́ся _спече́_ па́ску, у не́ї до́свід.
    en: Let Grandma bake the Easter bread, she has the experience.
    wrong:
      спекти́: Хай needs the вона́ form, not the infinitive.
      спечи́: Спечи́ is a command to someone you call ти.
    why: Хай goes with the вона́ form, спече́.
  - id: 4
    listen: f> Хай ді́ти їдя́ть я́годи, а не ті́сто.
    en: Let the children eat the berries, not the dough.
    wrong:
      - Хай ді́ти їдя́ть горі́хи, а не ті́сто.
      - Хай ді́ти ми́ють я́годи, а не ті́сто.
      - Хай ді́ти ми́ють горі́хи, а не ті́сто.
    why: Хай with the вони́ form gives permission.
  - id: 5
    fill: Дода́й скля́нку _ма́ку_ й тро́хи горі́хів.
    en: Add a glass of poppy seed and a few nuts.
    wrong:
      мак: After a measure, the food needs the genitive.
      ма́ком: Ма́ком is the instrumental, as in "with poppy seed".
    why: A glass "of" poppy seed is скля́нка ма́ку.
    grammar: quantities
  - id: 6
    tiles: Порі́ж полуни́цю на чоти́ри части́ни.
    also:
      - Полуни́цю <порі́ж ~ на чоти́ри части́ни>.
      - Порі́ж на чоти́ри части́ни полуни́цю.
    en: Cut the strawberry into four parts. (informal)
    extra: [части́н, полуни́ця]
    why: "\"Into\" parts is на, and чоти́ри takes части́ни."
    grammar: command-aspect
  - id: 7
    say: "f> Сма́жені горі́хи смачні́ші, але́ не смаж їх до́вго: бу́дуть гіркі́."
    en: "Roasted nuts are tastier, but don't roast them for long: they will be bitter."
    ask: What happens if the nuts stay in the pan too long?
    right: They turn bitter
    wrong:
      - They turn salty
      - They turn sour
    why: Бу́дуть гіркі́ is "they will be bitter".
    grammar: command-aspect
  - id: 8
    fill: Хай Тара́с поми́є _сковорі́дку_ пі́сля млинці́в.
    en: Have Taras wash the frying pan after the pancakes.
    wrong:
      сковорі́дка: The pan is what he washes, so -а becomes -у.
    why: Хай changes nothing else, so the object is in the accusative as usual.
  - id: 9
    tiles: Гірки́й шокола́д смачні́ший із ви́шнями.
    also:
      - <Гірки́й шокола́д ~ смачні́ший ~ із ви́шнями>.
    en: Bitter chocolate is tastier with cherries.
    extra: [ви́шень, гірка́]
    why: Із meaning "with" takes the instrumental, ви́шнями.
    grammar: comparative
  - id: 10
    type: Хай Окса́на спече́ щось на десе́рт.
    also:
      - Хай Окса́на <(спече́|пече́) ~ (щось|що-не́будь) ~ на десе́рт>.
    en: Let Oksana bake something for dessert.
    why: Хай takes the вона́ form, and "for dessert" is на десе́рт.
    mistakes:
      Хай Окса́на спекти́ щось на десе́рт: Unlike English "let", хай takes the вона́ form, спече́.
  - id: 11
    tiles: Неха́й ті́сто стої́ть до́вше.
    also:
      - Неха́й <ті́сто ~ стої́ть ~ до́вше>.
      - Ті́сто неха́й <стої́ть ~ до́вше>.
    en: Let the dough stand for longer.
    extra: [стоя́ти, до́вший]
    why: Неха́й with the imperfective means "leave it to go on".
  - id: 12
    type: Не відкрива́й духо́вку, коли́ я печу́ па́ску.
    also:
      - <Не (відкрива́й|відчиня́й) (духо́вку|духо́вки) ~ (коли́|по́ки) (я) (печу́|випіка́ю) (па́ску|паски́|велико́дній хліб)>.
    en: Don't open the oven when I am baking Easter bread. (informal)
    why: "\"Don't\" takes the imperfective, and пекти́ has ч in печу́."
    grammar: command-aspect
  - id: 13
    type: Ви́шні ки́слі, (тому́|тож|то|і тому́) хай (він) дода́сть цу́кру.
    also:
      - (Ви́шні ки́слі|Ви́шня ки́сла), (тому́|тож|то|так що|о́тже) хай (він) дода́сть (цу́кру|тро́хи цу́кру|тро́шки цу́кру|цу́кор).
    en: The cherries are sour, so let him add some sugar.
    why: Дода́сть is the він form of дода́ти, and цу́кру is "some sugar".
