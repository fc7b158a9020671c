unit: flat
title: Viewing a flat
situation: You have answered an advert, and the landlady opens the door.
opening: Господи́ня> До́брий день! Захо́дьте. Що ви шука́єте? = Hello! Come in. What are you looking for?
turns:
  need:
    - say: (|До́брий день!) (Я) хо́чу орендува́ти кварти́ру на рік.
      also:
        - (|До́брий день!) (Я) (хо́чу (орендува́ти|ви́найняти|зня́ти)|шука́ю) кварти́ру (|на рік|на оди́н рік).
        - (|До́брий день!) (Я) хо́чу на рік (орендува́ти|ви́найняти|зня́ти) кварти́ру.
      en: I want to rent a flat for a year.
      why: На and the accusative say for how long.
      grammar: accusative
      response: Господи́ня> Чудо́во. Ось віта́льня, а за не́ю спа́льня. Є запита́ння? = Wonderful. Here is the living room, and behind it the bedroom. Any questions?
      next: ask
    - say: (|До́брий день!) (Я) шука́ю за́тишну кварти́ру з ме́блями.
      also:
        - (|До́брий день!) (|Я шука́ю|Шука́ю) (|за́тишну) (кварти́ру з ме́блями|мебльо́вану кварти́ру).
      en: I am looking for a cosy flat with furniture.
      why: Ме́блі is plural, so after з it ends in -ями.
      grammar: plural-cases
      response: Господи́ня> Тоді́ це ваш варіа́нт. Тут є дива́н, ша́фа й поли́ці. Є запита́ння? = Then this is the one for you. There is a sofa, a wardrobe and shelves. Any questions?
      next: ask
  ask:
    - say: (|Так,|А) де (|тут|стої́ть) (пра́льна маши́на|пра́льна маши́нка|пра́лка)?
      also:
        - (|Так,|А) (|чи) (тут) є пра́льна маши́на?
      en: Where is the washing machine?
      why: Пра́льна маши́на is the subject, so it keeps its dictionary form.
      grammar: questions
      response: Господи́ня> На ку́хні, під вікно́м. Там тро́хи тече́ кран, але́ це нічо́го. = In the kitchen, under the window. The tap there leaks a little, but that's nothing.
      next: tap
    - say: (|Так,|А) хто живе́ над (на́ми|кварти́рою|ціє́ю кварти́рою|ва́ми)?
      also:
        - (|Так,|А) хто (|тут) сусі́ди?
        - (|Так,|А) хто <(живе́|ме́шкає) ~ (над на́ми|зве́рху|нагорі́)>?
      en: Who lives above us?
      why: Над takes the instrumental.
      grammar: place-prepositions
      response: Господи́ня> Ти́ха пенсіоне́рка з псом. Шум вам ^заважа́є? = A quiet pensioner with a dog. Does noise bother you?
      next: noise
  tap:
    - say: (|А) (ви) ^мо́жете попроси́ти ма́йстра (його́ відремонтува́ти|відремонтува́ти його́|відремонтува́ти кран)?
      also:
        - (|А|Чи) (ви) мо́жете (ви́кликати ма́йстра|його́ відремонтува́ти|відремонтува́ти (його́|кран)|попроси́ти ма́йстра (його́ пола́годити|пола́годити його́))?
        - (|А|Чи) (ви мо́жете|мо́жете ви|мо́жете) попроси́ти ма́йстра <(відремонтува́ти|пола́годити) ~ (його́|це|кран)>?
      en: Can you ask a repairman to fix it?
      why: You want a result, so the verb is the perfective відремонтува́ти.
      grammar: past-aspect
      response: Господи́ня> Гара́зд, за́втра відремонту́ємо. Оре́нда — п'ятна́дцять ти́сяч гри́вень. = All right, we'll fix it tomorrow. The rent is fifteen thousand hryvnias.
      next: terms
  noise:
    - say: (Ні,) шум (мені́ не заважа́є|не заважа́є мені́|не заважа́є).
      also:
        - Ні(|, не заважа́є|, мені́ не заважа́є).
        - (|Ні,) мені́ (шум не заважа́є|не заважа́є шум).
        - (|Ні,) <шум ~ мене́> не турбу́є.
      en: No, noise doesn't bother me.
      why: Заважа́ти takes the dative, мені́.
      grammar: dative
      response: Господи́ня> От і до́бре. Оре́нда — п'ятна́дцять ти́сяч гри́вень. = That's good, then. The rent is fifteen thousand hryvnias.
      next: terms
    - say: Ті́льки вночі́, бо (я) ра́но ляга́ю (|спа́ти).
      also:
        - (|Так,) (ті́льки|лише́) вночі́(|, (бо|тому́ що) (я) <ра́но ~ (ляга́ю|ляга́ю спа́ти|йду спа́ти)>).
        - Так(|, заважа́є).
      en: Only at night, because I go to bed early.
      why: A habit takes the imperfective ляга́ти.
      grammar: aspect
      response: Господи́ня> Пес теж ра́но ляга́є. Оре́нда — п'ятна́дцять ти́сяч гри́вень. = The dog goes to bed early too. The rent is fifteen thousand hryvnias.
      next: terms
  terms:
    - say: (|А) за комуна́льні по́слуги (тре́ба|потрі́бно) плати́ти окре́мо?
      also:
        - (|А|Чи) (тре́ба|потрі́бно) <плати́ти ~ за комуна́льні по́слуги ~ окре́мо>?
        - (|А|Чи) (за комуна́льні по́слуги (тре́ба|потрі́бно) <плати́ти ~ окре́мо>|комуна́льні по́слуги (тре́ба|потрі́бно) <(опла́чувати|спла́чувати) ~ окре́мо>)?
        - (|А) комуна́льні по́слуги (|окре́мо)?
      en: Do the utilities have to be paid for separately?
      why: What you pay for follows за, in the accusative.
      grammar: accusative
      response: Господи́ня> Так, за все, крім інтерне́ту. Ну як, вам ^подо́бається? = Yes, for everything except the internet. Well, do you like it?
      next: decide
  decide:
    - say: (Так|Ду́же|Так, ду́же)! Коли́ мо́жна підписа́ти до́говір?
      also:
        - (Так|Ду́же|Так, ду́же|Так, подо́бається)(|! (|А) коли́ (мо́жна|я мо́жу|я змо́жу|ми мо́жемо) підписа́ти (до́говір|до́говір оре́нди|контра́кт)?)
        - Коли́ мо́жна підписа́ти до́говір?
      en: Yes! When can I sign the lease?
      why: One signing with a result takes the perfective підписа́ти.
      grammar: modals
      response: Господи́ня> Сього́дні! А переї́хати мо́жна в субо́ту. = Today! And you can move in on Saturday.
      ending: You asked the right questions and took the flat.
    - say: (|Дя́кую,) (я) хо́чу подиви́тися ще де́кілька варіа́нтів.
      also:
        - (|Дя́кую,) (я) хо́чу ((|ще) (подиви́тися|поба́чити|перегля́нути|розгля́нути)|(подиви́тися|поба́чити|перегля́нути|розгля́нути) ще|подиви́тися ще на|ще подиви́тися на) (де́кілька|кі́лька) варіа́нтів.
        - (|Дя́кую,) (я) (ще) поду́маю.
      en: I want to look at several more options.
      why: Де́кілька takes the genitive plural.
      grammar: plural-cases
      response: Господи́ня> Звича́йно. Мій но́мер є в оголо́шенні. = Of course. My number is in the advert.
      ending: You saw the flat and kept your options open.
