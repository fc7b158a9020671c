unit: wedding
title: A guest at the wedding
situation: You are a guest at Tom and Oksana's wedding. Her grandmother, Hanna, meets you at the gate.
opening: Га́нна> Захо́дьте, со́нечко! Ви від нарече́ного чи від нарече́ної? = Come in, my dear! Are you on the groom's side or the bride's?
turns:
  gate:
    - say: (Я) від нарече́ного. (Дя́кую|Спаси́бі) за запро́шення!
      also:
        - (Я) від (нарече́ного|То́ма).
        - (Я) (від|з бо́ку|зі сторони́) нарече́ного. (|(Дя́кую|Спаси́бі) (вам) за запро́шення!)
        - (Я) від То́ма. Дя́кую за запро́шення!
      en: I'm on the groom's side. Thank you for the invitation!
      why: Від takes the genitive, and нарече́ний changes like an adjective.
      response: Га́нна> Тоді́ диві́ться, он його́ нарече́на. ^Пра́вда, га́рна? = Then look, there's his bride. Isn't she lovely?
      next: look
    - say: (Я) від нарече́ної. (Мої́ віта́ння|Віта́ю (вас))!
      also:
        - (Я) від (нарече́ної|Окса́ни).
        - (Я) (від|з бо́ку|зі сторони́) нарече́ної. (|Мої́ віта́ння!|Віта́ю!|Віта́ю вас!|Віта́ння!)
        - (Я) від Окса́ни. (Віта́ю|Мої́ віта́ння)!
      en: I'm on the bride's side. Congratulations!
      why: Від takes the genitive, and нарече́на changes like an adjective.
      response: Га́нна> Дя́кую! Он вона́, у вінку́. ^Пра́вда, га́рна? = Thank you! There she is, in the wreath. Isn't she lovely?
      next: look
  look:
    - say: (Ду́же!|Так!|) Хто ви́шив (її́|це|їй) (пла́ття|су́кню)?
      also:
        - (Ду́же!|Так!|) (А) хто (ви́шив|вишива́в) (її́|цю|їй|) су́кню?
        - (Ду́же!|Так!|) (А) хто (ви́шив|вишива́в) (її́|це|) пла́ття?
        - (Ду́же!|Так!|) (А) хто їй (ви́шив|вишива́в) (пла́ття|су́кню)?
        - (Так, ду́же|Ду́же га́рна|Так, ду́же га́рна)! (А) хто ви́шив її́ (пла́ття|су́кню)?
      en: Very! Who embroidered her dress?
      why: The dress is finished, so the verb is the perfective ви́шив.
      response: Га́нна> Я сама́, усю́ зи́му вишива́ла. Сіда́йте! Вам горі́лки чи узва́ру? = I did, it took all winter. Sit down! Horilka or uzvar for you?
      next: drink
    - say: (Ду́же!|Так!|) (А) (що це за|яки́й це) хліб?
      also:
        - (Ду́же!|Так!|) (А) (що за хліб|як назива́ється цей хліб)?
        - (Ду́же!|Так!|) (А) (що то за|це що за|то що за|яки́й то) хліб?
        - (Так, ду́же|Ду́же га́рна|Так, ду́же га́рна)! (А) (що це за|яки́й це) хліб?
      en: Very! And what kind of bread is that?
      why: Що це за asks what sort of thing something is.
      response: Га́нна> Корова́й, таки́й у нас зви́чай. Сіда́йте! Вам горі́лки чи узва́ру? = The wedding loaf, as is our custom. Sit down! Horilka or uzvar for you?
      next: drink
  drink:
    - say: (Трі́шки|Тро́хи) горі́лки(, будь ла́ска).
      also:
        - (Мені́|Мо́жна|) (трі́шки|тро́хи|) горі́лки(|, будь ла́ска|, дя́кую).
        - Горі́лку(, будь ла́ска).
        - (Будь ла́ска,) (мені́) (трі́шки|тро́шки|тро́хи|трі́шечки|тро́шечки) горі́лки.
        - (Мені́) (тро́шки|трі́шечки|тро́шечки) горі́лки, будь ла́ска.
        - Зо́всім (трі́шки|тро́хи|тро́шки) горі́лки(, будь ла́ска).
      en: A tiny bit of horilka, please.
      why: Трі́шки takes the genitive, like тро́хи.
      grammar: fond-forms
      response: Га́нна> Ось, трима́йте. А тепе́р ваш тост! = Here you are. And now it's your toast!
      next: toast
    - say: (Узва́ру|Узва́р)(, будь ла́ска). (Я) не п'ю (горі́лки|горі́лку).
      also:
        - (Мені́|Мо́жна|) (узва́ру|узва́р)(|, будь ла́ска|, дя́кую).
        - ((Мені́) (узва́ру|узва́р), будь ла́ска|Будь ла́ска, (узва́ру|узва́р)). (Я не п'ю (горі́лки|горі́лку)|Я (горі́лки|горі́лку) не п'ю|(Горі́лки|Горі́лку) (я) не п'ю).
      en: Uzvar, please. I don't drink horilka.
      why: The genitive узва́ру means "some uzvar".
      response: Га́нна> І пра́вильно. Ось ваш ке́лих. А тепе́р ваш тост! = Quite right. Here is your glass. And now it's your toast!
      next: toast
  toast:
    - say: (Лю́бі|Дорогі́) молодя́та, (|я) бажа́ю вам щасли́вої до́лі!
      also:
        - (Лю́бі молодя́та,|Дорогі́ молодя́та,|) (я) (бажа́ю|хо́чу побажа́ти) вам (щасли́вої до́лі|щасли́вого життя́|ща́стя)!
        - (Лю́бі|Дорогі́) (молодя́та|молоді́), (я) (бажа́ю|зи́чу) (вам) (щасли́вої до́лі|щасли́вого життя́)!
      en: Dear newlyweds, I wish you a happy life!
      why: What you wish is in the genitive.
      grammar: toasts
      response: Га́нна> Гі́рко! Як га́рно ви гово́рите! Де ви навчи́лися? = Bitter! How beautifully you speak! Where did you learn?
      next: learned
    - say: (Хай|Неха́й) (здійсня́ться|збу́дуться) (всі) ва́ші мрі́ї! За (коха́ння|любо́в)!
      also:
        - (Хай|Неха́й) (всі) ва́ші мрі́ї (здійсня́ться|збу́дуться)! (За коха́ння|За любо́в|)
        - За (коха́ння|любо́в|молодя́т)!
        - (Хай|Неха́й) <(збува́ються|зді́йснюються) ~ всі ва́ші мрі́ї>! За (коха́ння|любо́в)!
      en: May all your dreams come true! To love!
      why: Хай makes the wish, and за ends the toast.
      grammar: toasts
      response: Га́нна> Гі́рко! Як га́рно ви гово́рите! Де ви навчи́лися? = Bitter! How beautifully you speak! Where did you learn?
      next: learned
    - say: (Я) (хвилю́юся|нерву́ю). Мо́жна (пізні́ше|по́тім)?
      also:
        - (|Ой,) (я) (|тро́хи|ду́же) (хвилю́юся|нерву́ю|нерву́юся). (А) мо́жна (пізні́ше|тро́хи пізні́ше|по́тім|зго́дом)?
        - (А) мо́жна (пізні́ше|тро́хи пізні́ше|по́тім|зго́дом)?
        - ((Я) хвилю́юся.|) (Чи мо́жна|Мо́жна я скажу́) (пізні́ше|по́тім)?
      en: I'm nervous. Can I do it later?
      why: Мо́жна asks for permission, and needs no verb here.
      response: Га́нна> Мо́жна. Тоді́ ході́мо танцюва́ти! = You can. Then let's go and dance!
      next: dance
  dance:
    - say: З ра́дістю! (Я) люблю́ танцюва́ти.
      also:
        - (|Так,) (із задово́ленням|з задово́ленням|з ра́дістю|залюбки́|охо́че|ході́мо)! (|(Я) (|ду́же) люблю́ танцюва́ти.|Мені́ подо́бається танцюва́ти.)
        - (Так|До́бре|Гара́зд).
        - З ра́дістю! (Я) обо́жнюю танцюва́ти.
      en: Gladly! I love dancing.
      why: З ра́дістю is a warm way to accept an invitation.
      response: Га́нна> Як га́рно ви гово́рите! Де ви навчи́лися? = How beautifully you speak! Where did you learn?
      next: learned
  learned:
    - say: Удо́ма. (Я) (вчи́вся/вчи́лася) щодня́, і мені́ вдало́ся.
      also:
        - Удо́ма. Я <((вчи́вся/вчи́лася)|(займа́вся/займа́лася)|(навча́вся/навча́лася)) ~ (щодня́|ко́жен день|ко́жного дня)>(|, і мені́ (це) вдало́ся|, і в ме́не ви́йшло|, і (зміг/змогла́)).
        - Удо́ма. <(вчи́вся|вчи́лася|займа́вся|займа́лася) ~ щодня́>(|, і мені́ вдало́ся|, і в ме́не ви́йшло).
        - Удо́ма. (Я) ((вчи́вся/вчи́лася)|(вчив/вчи́ла) украї́нську) (щодня́|ко́жен день|ко́жного дня)(|, і мені́ вдало́ся|, і (я) (впо́рався/впо́ралася)).
        - (Удо́ма|Онла́йн|Сам|Сама́).
      en: At home. I studied every day, and I managed it.
      why: The daily study is imperfective, and the result, вдало́ся, is perfective.
      response: Га́нна> Відмі́нно! Тепе́р ви теж на́ша роди́на. Приїжджа́йте на Різдво́! = Top marks! Now you are family too. Come for Christmas!
      next: bye
  bye:
    - say: Обов'язко́во приї́ду. На все до́бре!
      also:
        - (Дя́кую,|Так,|) (я) (обов'язко́во|неодмі́нно|то́чно|) (приї́ду|прийду́). (На все до́бре|Всього́ найкра́щого|Всього́ до́брого|Бува́йте|До поба́чення|)
        - (Дя́кую,) (на все до́бре|обов'язко́во)!
      en: I'll definitely come. All the best!
      why: На все до́бре is a warm goodbye that suits an older person.
      response: Га́нна> Щасли́во, со́нечко! Сте́жку до нас ви вже зна́єте. = All the best, my dear! You know the path to our door now.
      ending: You got through a whole wedding in Ukrainian, and you are expected back.
    - say: На жаль, (я) не змо́жу. (А) мо́жна на Вели́кдень?
      also:
        - (|Дя́кую, але́) (|на жаль,) (я) (|на Різдво́) не (змо́жу|мо́жу). (А) (мо́жна|мо́же,) (|приї́хати) на Вели́кдень?
        - (А) мо́жна (|приї́хати) на Вели́кдень?
        - (На жаль, (я) не змо́жу.|) (Чи мо́жна (|приї́хати)|Мо́жна я приї́ду|(Чи) мо́жу я приї́хати) на Вели́кдень?
      en: Unfortunately, I won't be able to. Can I come for Easter?
      why: На with the accusative names the holiday that you come for.
      response: Га́нна> Звича́йно, со́нечко! Бу́демо чека́ти. = Of course, my dear! We'll be expecting you.
      ending: You got through a whole wedding in Ukrainian, and you are expected for Easter.
