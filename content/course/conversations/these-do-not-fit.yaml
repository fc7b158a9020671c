unit: choosing
title: These do not fit
situation: You bought ankle boots on Saturday, and are back in the shop with the box.
opening: Продавчи́ня> До́брий день! Чим мо́жу допомогти́? = Hello! How can I help?
turns:
  problem:
    - say: (|До́брий день!) (Я) хо́чу (обміня́ти|поміня́ти) (ці|) череви́ки, (бо|тому́ що|) вони́ (|мені́) (замалі́|малі́|зана́дто малі́).
      also:
        - (|До́брий день!) (Я хо́чу|Хо́чу|Мо́жна) (обміня́ти|поміня́ти) (ці|) череви́ки.
      en: I want to exchange these ankle boots, because they are too small.
      why: Замалі́ is plural, like череви́ки.
      response: Продавчи́ня> Звича́йно. У вас ^є чек? = Of course. Do you have the receipt?
      next: receipt
    - say: (|До́брий день!) (Я) хо́чу поверну́ти (ці|) череви́ки. (|Ї́хня) я́кість гі́рша, ніж у рекла́мі.
      also:
        - (|До́брий день!) (Я хо́чу|Хо́чу|Мо́жна) поверну́ти (ці|) череви́ки.
      en: I want to return these ankle boots. The quality is worse than in the advert.
      why: Гі́рша agrees with the feminine я́кість.
      grammar: comparative
      response: Продавчи́ня> Ой, шкода́. А чек у вас ^є? = Oh, what a pity. And do you have the receipt?
      next: receipt
  receipt:
    - say: (Так,) ось (|мій) чек і гара́нтія.
      also:
        - (Так|Є|Так, є|Ось|Так, ось|Ось він|Так, ось він|Ось чек|Так, ось чек)(|, будь ла́ска).
        - (Так,) (ось|от) (чек і гара́нтія|гара́нтія й чек)(|, будь ла́ска).
      en: Yes, here are the receipt and the guarantee.
      why: After ось, things stay in the nominative.
      response: Продавчи́ня> Дя́кую. Подиві́ться, є таки́й са́мий ко́лір. Чи хо́чете щось і́нше? = Thank you. Look, we have the same colour. Or would you like something else?
      next: choice
    - say: (Ні,) (че́ка нема́є|нема́є че́ка|у ме́не нема́є че́ка|), (але́) (є|ось|у ме́не є) но́мер замо́влення.
      also:
        - (Ні|Нема́є|Ні, нема́є|Ні, че́ка нема́є|На жаль, ні|На жаль, нема́є).
      en: No, there is no receipt, but there is an order number.
      why: Нема́є takes the genitive, че́ка.
      grammar: genitive
      response: Продавчи́ня> Нічо́го, я знайду́ в комп'ю́тері. Мо́же, ви́берете щось і́нше? = Never mind, I'll find it on the computer. Perhaps you'll choose something else?
      next: choice
  choice:
    - say: (|Я хо́чу|Хо́чу|Мені́|Да́йте|Мо́жна) такі́ са́мі (|череви́ки), (ті́льки|але́|лише́) (бі́льші|бі́льшого ро́зміру|на ро́змір бі́льші)(, будь ла́ска).
      also:
        - (|Будь ла́ска,) (|да́йте|да́йте мені́) (такі́ са́мі|такі́ ж) (|череви́ки), (ті́льки|але́|лише́) бі́льші.
        - (|Да́йте|Да́йте мені́|Мені́) такі́ ж (|череви́ки), (ті́льки|але́|лише́) бі́льші, будь ла́ска.
        - Да́йте мені́ такі́ са́мі, (ті́льки|але́|лише́) бі́льші, будь ла́ска.
      en: The same ones, only bigger, please.
      why: Такі́ са́мі and бі́льші are plural, since you mean череви́ки.
      grammar: comparative
      response: Продавчи́ня> Ось, примі́ряйте. Тут і шкі́ра ду́же м'яка́. Ну як? = Here, try them on. The leather on these is very soft, too. How are they?
      next: fit
    - say: (|А) що (ви) (|мені́) (рекоменду́єте|ра́дите|пора́дите)? (Мені́ потрі́бно|Мені́ потрі́бне|Мені́ тре́ба|Я хо́чу|Хо́чу) щось теплі́ше.
      also:
        - (|А) що (ви) (|мені́) (рекоменду́єте|ра́дите|пора́дите)?
        - Що (ви) (рекоменду́єте|порекоменду́єте|ра́дите|пора́дите)? (Мені́) (потрі́бно|потрі́бне|тре́ба) щось теплі́ше.
      en: What do you recommend? I need something warmer.
      why: After щось, the comparative is neuter.
      grammar: comparative
      response: Продавчи́ня> Тоді́ примі́ряйте ці чо́боти. Вони́ в нас найкра́щі. Ну як? = Then try on these high boots. They are our best. How are they?
      next: fit
  fit:
    - say: (Ці|Вони́|) (набага́то|зна́чно) зручні́ші! (|Я) (беру́|візьму́|беру́ їх|візьму́ їх|їх беру́|їх візьму́).
      also:
        - (Ці|Вони́|) (набага́то|зна́чно|) зручні́ші!
      en: These are much more comfortable! I'll take them.
      why: '"Much" before a comparative is набага́то.'
      grammar: comparative
      response: Продавчи́ня> Чудо́во! Хо́чете крем для взуття́? На ньо́го зни́жка. = Wonderful! Would you like some shoe cream? There's a discount on it.
      next: cream
    - say: (|Вони́|Ці) (тро́хи|тро́шки) (завели́кі|вели́кі). (|А) (у вас є|є|чи є|чи є у вас|є у вас|ма́єте|ви ма́єте) (ме́нші|ме́нший ро́змір)?
      also:
        - (|Вони́|Ці) (|тро́хи|тро́шки) завели́кі.
      en: A little too big. Do you have smaller ones?
      why: За- means "too", and ме́нші is the comparative of малі́.
      grammar: comparative
      response: Продавчи́ня> Ме́нші бу́дуть післяза́втра. Ви ^при́йдете чи вам потрі́бна доста́вка? = Smaller ones will be in the day after tomorrow. Will you come in, or do you need delivery?
      next: delivery
  cream:
    - say: (Так,) (да́йте|да́йте мені́|мені́|я візьму́|візьму́) найдеше́вший (|крем)(, будь ла́ска).
      also:
        - (|Так,) найдеше́вший(|, будь ла́ска).
        - Так(|, будь ла́ска|, дя́кую).
        - (Так,) <да́йте (мені́) ~ будь ла́ска> найдеше́вший (|крем).
      en: Yes, give me the cheapest, please.
      why: Най- turns деше́вший into "cheapest".
      grammar: superlative
      response: Продавчи́ня> Будь ла́ска. Ось ваш нови́й чек. = Here you are. And here is your new receipt.
      ending: You left with a pair that fits, and cream to keep it soft.
    - say: (Ні, дя́кую|Дя́кую, ні), (|для ме́не) це (|зана́дто|ду́же) до́рого.
      also:
        - (Ні, дя́кую|Дя́кую, ні|Ні|Дя́кую, не тре́ба).
        - (Ні, дя́кую|Дя́кую, ні|Ні, спаси́бі), (це) (до́рого|задо́рого|на́дто до́рого).
      en: No, thank you, that is expensive.
      why: With це, use the adverb до́рого.
      response: Продавчи́ня> До́бре. Ось ваш нови́й чек. = All right. Here is your new receipt.
      ending: You left with a pair that fits, and spent nothing more.
  delivery:
    - say: Якщо́ доста́вка (безкошто́вна|безпла́тна), (|то) (я) (бу́ду чека́ти|чека́тиму|зачека́ю|почека́ю) (на|) кур'є́ра.
      also:
        - (|Мені́) (потрі́бна доста́вка|доста́вка|доста́вку)(|, будь ла́ска).
        - (Я) (бу́ду чека́ти|чека́тиму|зачека́ю|почека́ю) (на) кур'є́ра, якщо́ доста́вка (безкошто́вна|безпла́тна).
      en: If delivery is free, I will wait for the courier.
      why: Free of charge is безкошто́вна, agreeing with доста́вка.
      response: Продавчи́ня> Для вас — безкошто́вна. Кур'є́р подзво́нить. = For you it's free. The courier will ring.
      ending: The right size is coming to your door.
    - say: (Я) (прийду́|зайду́) (сам|сама́), (так|це) (бу́де) шви́дше.
      also:
        - (Я) (прийду́|зайду́) (|сам|сама́).
        - (Я) <(прийду́|зайду́|приї́ду) ~ (сам|сама́)>, (так|це) (бу́де шви́дше|шви́дше|шви́дше бу́де).
      en: I will come myself, that will be faster.
      why: Шви́дше is the comparative of шви́дко.
      grammar: comparative
      response: Продавчи́ня> Тоді́ до зу́стрічі! = See you then!
      ending: The right size will be waiting for you.
