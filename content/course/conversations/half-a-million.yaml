unit: hopes
title: Half a million
situation: Taras is sure that his lottery ticket will win, and wants to share the prize with you.
informal: true
opening: Тара́с> Якщо́ я ви́граю мільйо́н, дам тобі́ полови́ну. На що ти її́ ви́тратиш? = If I win a million, I'll give you half. What will you spend it on?
turns:
  prize:
    - say: ((Я) ((купи́в|придба́в) би/(купи́ла|придба́ла) (б|би))|Я (б|би) ((купи́в|придба́в)/(купи́ла|придба́ла))) да́чу (бі́ля мо́ря|на мо́рі|ко́ло мо́ря).
      also:
        - Да́чу (|бі́ля мо́ря).
        - ((Я) куплю́|На) да́чу (|бі́ля мо́ря).
      grammar: would
      en: I would buy a cottage by the sea.
      why: Б goes with a past form.
      response: Тара́с> Морське́ пові́тря, чудо́во! А що там роби́ти у ві́льний час? = Sea air, wonderful! And what is there to do there in your free time?
      next: cottage
    - say: ((Я) (ви́тратив би/ви́тратила (б|би))|Я (б|би) (ви́тратив/ви́тратила)) (все|всі гро́ші|гро́ші) на по́дорожі.
      also:
        - (|(Я) ви́трачу (все|всі гро́ші|її́)) на по́дорожі.
      grammar: would
      en: I would spend it all on travel.
      why: Money is spent на something.
      response: Тара́с> І куди́ споча́тку? = And where to first?
      next: travel
  cottage:
    - say: (Я) мрі́ю (гра́ти|навчи́тися гра́ти) на скри́пці.
      also:
        - (Гра́ти|Мо́жна гра́ти) на скри́пці.
      en: I dream of playing the violin.
      why: Мрі́яти can take an infinitive.
      response: "Тара́с> Бі́дні сусі́ди! А мені́ що роби́ти: вчи́тися чи відкри́ти пека́рню? = Poor neighbours! And what should I do: study or open a bakery?"
      next: advice
    - say: Якщо́ бу́де (те́пло|га́рна пого́да), (|то) (мо́жна|мо́жна бу́де) (пла́вати|купа́тися).
      also:
        - (|Мо́жна) (пла́вати|купа́тися).
      grammar: real-conditions
      en: If it is warm, one can swim.
      why: Якщо́ takes the future for what is still to come.
      response: "Тара́с> Я приї́ду! А мені́ що роби́ти: вчи́тися чи відкри́ти пека́рню? = I'll come! And what should I do: study or open a bakery?"
      next: advice
  travel:
    - say: (До Іспа́нії|В Іспа́нію), (бо|тому́ що|а́дже|оскі́льки|че́рез те що) (мені́ подо́бається|(я) люблю́) те́плий клі́мат.
      also:
        - (|Споча́тку) (до Іспа́нії|в Іспа́нію).
      en: To Spain, because I like a warm climate.
      why: До takes the genitive, Іспа́нії.
      response: "Тара́с> Га́рний ви́бір. А мені́ що роби́ти: вчи́тися чи відкри́ти пека́рню? = A good choice. And what should I do: study or open a bakery?"
      next: advice
  advice:
    - say: На твоє́му мі́сці ((я) ((вчи́вся|навча́вся) (б|би)/(вчи́лася|навча́лася) (б|би))|я (б|би) ((вчи́вся|навча́вся)/(вчи́лася|навча́лася))).
      also:
        - (|Кра́ще|Тобі́ тре́ба|Тобі́ ва́рто) вчи́тися.
        - Вчи́ся.
      grammar: would
      en: In your place I would study.
      why: На твоє́му мі́сці and б make advice gentle.
      response: Тара́с> Ти як мій профе́сор. А якби́ я не ви́грав? = You're just like my professor. And what if I didn't win?
      next: lose
    - say: (Відкри́й|Відкрива́й) пека́рню, (а́дже|бо) ти (чудо́вий|га́рний|хоро́ший|до́брий) ку́хар.
      also:
        - (Відкри́й|Відкрива́й|Відкри́ти) пека́рню.
      en: Open a bakery; you are a wonderful cook, after all.
      why: А́дже gives a reason that you both know.
      response: Тара́с> Наре́шті хтось помі́тив! А якби́ я не ви́грав? = At last someone has noticed! And what if I didn't win?
      next: lose
  lose:
    - say: (Тоді́|) (ти (б|би) зароби́в|(ти) зароби́в би) (гро́ші|їх|мільйо́н|) сам.
      also:
        - (Тоді́) ти (б|би) сам зароби́в (гро́ші|їх|мільйо́н|).
        - (Тоді́) (заро́биш сам|сам заро́биш).
      grammar: would
      en: Then you would earn the money yourself.
      why: Taras is a man, so it is зароби́в with б.
      response: Тара́с> Жахли́ва іде́я. До ре́чі, мо́жна пози́чити в те́бе сто гри́вень на квито́к? = A terrible idea. By the way, can I borrow a hundred hryvnias from you for the ticket?
      next: loan
  loan:
    - say: (Так|Гара́зд|До́бре), (пози́чу|я пози́чу|бери́|трима́й). Хай (твоя́) мрі́я здійсни́ться!
      also:
        - (Так|Гара́зд|До́бре|Звича́йно|Мо́жна)(|, пози́чу|, трима́й|, бери́).
      en: Yes, I'll lend it. May your dream come true!
      why: Хай and a future verb make a wish.
      response: Тара́с> Дя́кую! Якщо́ ви́граю, відда́м дві́сті. = Thanks! If I win, I'll give you back two hundred.
      ending: You have invested a hundred hryvnias in a dream.
    - say: ((Я) (пози́чив би/пози́чила (б|би))|Я (б|би) (пози́чив/пози́чила)), (якби́ (я) (мав/ма́ла) гро́ші|якби́ (в ме́не) були́ гро́ші).
      also:
        - (Ні|Ви́бач|На жаль), (в ме́не) нема́є гро́шей.
      grammar: would
      en: I would lend it if I had any money.
      why: Якби́ shows that you have none.
      response: Тара́с> Шкода́. Ми були́ такі́ бага́ті! = What a pity. We were so rich!
      ending: You lost half a million, and kept your hundred.
