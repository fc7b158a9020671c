title: Homework with Olia
situation: Tom offers to help Olia with her homework, and she ends up testing him.
grammar: dative
steps:
  - words: [matematyka, tsyfra, molodets]
  - id: 1
    meaning: f> У понеді́лок у нас матема́тика й істо́рія.
    en: On Monday we have maths and history.
    wrong:
      - On Monday we have maths and music.
      - On Wednesday we have maths and history.
      - On Wednesday we have maths and music.
    why: У понеді́лок is "on Monday", and you "have" a subject with у нас.
    grammar: time
  - id: 2
    listen: Оста́ння ци́фра — де́в'ять.
    en: The last digit is nine.
    wrong:
      - Оста́ння ци́фра — ві́сім.
      - Насту́пна ци́фра — де́в'ять.
      - Насту́пна ци́фра — ві́сім.
    why: Ци́фра is one written digit, and it is feminine, so "last" is оста́ння.
    grammar: numbers
  - id: 3
    fill: Цей _у́чень_ за́вжди відповіда́є пра́вильно.
    en: This pupil always answers correctly.
    wrong:
      учени́ця: Цей is masculine. A girl would be ця учени́ця.
      у́чні: У́чні is plural, and цей is singular.
      у́чня: The pupil is the subject, so the word has no ending.
    why: Цей shows that the pupil is a boy, and he is the subject of відповіда́є.
    grammar: gender
  - id: 4
    tiles: Молоде́ць, (ти) <до́бре ~ малю́єш>!
    en: Well done, you draw well! (informal)
    extra: [малю́є, до́брий]
    also:
      - (Ти) <до́бре ~ малю́єш>, молоде́ць!
      - Ти молоде́ць, <до́бре ~ малю́єш>!
    why: Молоде́ць praises a boy, a girl or an adult alike.
    grammar: first-conjugation
  - id: 7
    type: У яко́му ти кла́сі?
    en: What year are you in at school? (informal)
    also:
      - (Ти) в яко́му кла́сі (|вчи́шся|навча́єшся)?
      - У (яко́му|котро́му) (ти кла́сі|кла́сі ти) (|вчи́шся|навча́єшся)?
      - У яко́му кла́сі ти (вчи́шся|навча́єшся)?
      - У яки́й клас (ти) хо́диш?
    why: This is the first thing that adults ask a child. Both яко́му and кла́сі are in the locative.
    grammar: locative
  - dialogue: Who is teaching whom?
    lines:
      - Том> О́лю, що ти ро́биш? Тобі́ ^потрі́бна допомо́га? = Olia, what are you doing? Do you need help?
      - О́ля> Так, це матема́тика. Яка́ це ци́фра, три чи п'ять? = Yes, it is maths. What is this digit, three or five?
      - Том> Три. По́їзд відправля́ється о трина́дцятій, а прибува́є че́рез три годи́ни. = Three. A train leaves at 13:00 and arrives three hours later.
      - О́ля> То́бто о шістна́дцятій. = So at 16:00.
      - Том> Молоде́ць! Ти хоро́ша учени́ця. = Well done! You are a good pupil.
      - О́ля> А тепе́р ти. Ма́ма дає́ тобі́ сто гри́вень, моро́зиво ко́штує со́рок. Яка́ ре́шта? = Now you. Mum gives you a hundred hryvnias, and an ice cream costs forty. What is the change?
      - Том> Шістдеся́т гри́вень. = Sixty hryvnias.
      - О́ля> Ні, два́дцять. Тобі́ потрі́бно купи́ти моро́зиво й мені́! = No, twenty. You need to buy me an ice cream too!
      - Том> Я́сно. От це спра́вжня матема́тика. = I see. Now that is real maths.
  - id: 5
    say: f> Уро́к почина́ється о чверть на дев'я́ту.
    en: The lesson starts at a quarter past eight.
    ask: When does the lesson start?
    right: 8:15
    wrong:
      - 9:15
      - 8:30
      - 9:30
    why: Чверть на дев'я́ту is a quarter of the way to nine.
    grammar: time
  - id: 6
    fill: Учи́телька _дає́_ О́лі нови́й зо́шит.
    en: The teacher gives Olia a new exercise book.
    wrong:
      даю́: Даю́ goes with я.
      пита́є: Пита́є means "asks".
      пита́ю: Пита́ю means "I ask".
    why: The teacher is the subject, so the verb is дає́, and О́лі is the one who gets it.
  - id: 9
    tiles: У сі́чні три́дцять оди́н день, а у кві́тні — три́дцять.
    en: January has thirty-one days, and April has thirty.
    extra: [сі́чень, днів]
    also:
      - У кві́тні три́дцять, а в сі́чні — три́дцять оди́н день.
      - У сі́чні три́дцять оди́н день, а у кві́тні — три́дцять днів.
      - У кві́тні три́дцять днів, а в сі́чні — три́дцять оди́н (день).
    why: Ukrainian says "in January, thirty-one days". After оди́н the word stays день.
    grammar: numbers
  - id: 10
    type: Їй подо́бається матема́тика, (а|і) мені́ (—|подо́бається) істо́рія.
    en: She likes maths, and I like history.
    also:
      - Вона́ лю́бить матема́тику, (а|і) я (|люблю́) істо́рію.
      - Їй подо́бається матема́тика, (а|і) я люблю́ істо́рію.
      - Вона́ лю́бить матема́тику, (а|і) мені́ подо́бається істо́рія.
    why: Both people are in the dative, and both subjects keep their dictionary form.
    mistakes:
      Їй подо́бається матема́тику, а мені́ істо́рію: With подо́бається the thing is the subject, so it is матема́тика and істо́рія.
    grammar: liking
  - id: 8
    say: f> Яки́й мі́сяць пі́сля се́рпня?
    en: Which month comes after August?
    ask: Olia is testing you. What do you answer?
    right: Ве́ресень.
    wrong:
      - Бе́резень.
      - Ли́пень.
      - Листопа́д.
    why: Се́рпень is August, so the next is ве́ресень, September.
    grammar: ordinals-dates
  - id: 15
    tiles: <У се́реду ~ матема́тика почина́ється> о деся́тій.
    en: On Wednesday maths starts at ten.
    extra: [середа́, де́сять]
    also:
      - Матема́тика почина́ється <в се́реду ~ о деся́тій>.
      - У се́реду о деся́тій почина́ється матема́тика.
      - Матема́тика в се́реду почина́ється о деся́тій.
      - У се́реду почина́ється матема́тика о деся́тій.
    why: '"On" a day is у with the accusative, and the hour is an ordinal after о.'
    grammar: time
  - id: 11
    fill: О́ля вже в шко́лі, а Макси́м ще хо́дить у дитя́чий _садо́к_.
    en: Olia is at school already, and Maksym still goes to kindergarten.
    wrong:
      садку́: У садку́ says where he is, not where he goes.
      садка́: That form would follow до.
    why: Хо́дить says where he goes, so у takes the accusative.
    grammar: motion
  - id: 12
    type: (Я) не розумі́ю, (яка́ це|що це за) ци́фра.
    en: I don't understand what digit this is.
    also:
      - (Я) не (розумі́ю|мо́жу зрозумі́ти), (яка́ це ци́фра|що це за ци́фра|що за ци́фра|яка́ то ци́фра|це яка́ ци́фра).
    why: Ци́фра is feminine, so it takes яка́. Що це за ци́фра is right too.
    grammar: questions
  - id: 13
    type: (Нічо́го страшно́го|Нічо́го|Не біда́), (доро́слі теж|і доро́слі) ро́блять помилки́.
    en: It doesn't matter, adults make mistakes too.
    also:
      - (Нічо́го страшно́го|Нічо́го|Це не важли́во|Неважли́во|Не стра́шно), (доро́слі (теж|тако́ж)|і доро́слі) (ро́блять помилки́|помиля́ються).
      - (Нічо́го страшно́го|Нічо́го), доро́слі ро́блять помилки́ (теж|тако́ж).
      - (Не важли́во|Це неважли́во|Ба́йдуже), доро́слі (теж|тако́ж) (ро́блять помилки́|помиля́ються).
    why: Доро́слі works as a noun here, "grown-ups". Теж stands right after it.
    grammar: plurals
  - id: 14
    say: f> Два́дцять гри́вень і ще три́дцять — це скі́льки?
    en: Twenty hryvnias and thirty more make how much?
    ask: What do you answer?
    right: П'ятдеся́т.
    wrong:
      - П'ятна́дцять.
      - Шістдеся́т.
      - Шістна́дцять.
    why: Twenty and thirty make fifty, which ends in -деся́т. The teens end in -на́дцять.
    grammar: numbers
