unit: my-day
title: What do you do?
situation: Your neighbour Olena has stopped for a chat. She wonders how you spend your days.
opening: Оле́на> До́брий день! Ви працю́єте чи вчите́ся? = Hello! Do you work or study?
turns:
  work:
    - say: (|До́брий день!) (Я) працю́ю (в о́фісі|).
      en: I work in an office.
      why: Працюва́ти has працю́ю for я.
      response: Оле́на> А яка́ у вас робо́та? = And what's your job?
      next: job
    - say: (|До́брий день!) (Я) (вивча́ю|вчу) (украї́нську мо́ву|украї́нську).
      also:
        - (Я) вчу́ся(|, (вивча́ю|вчу) украї́нську (|мо́ву)).
        - (|Я) навча́юся(|, (вивча́ю|вчу) украї́нську).
      en: I'm learning Ukrainian.
      why: Вивча́ти always names what is being learned.
      response: Оле́на> Чудо́во! А чому́ ви вивча́єте украї́нську? = Wonderful! And why are you learning Ukrainian?
      next: why
  job:
    - say: (Я) (лі́кар/лі́карка).
      also:
        - (Я) працю́ю (лі́карем/лі́каркою).
      en: I'm a doctor.
      why: A man is лі́кар and a woman лі́карка.
      response: Оле́на> Це, мабу́ть, ва́жко. Ви ^ра́но встаєте́? = That must be hard. Do you get up early?
      next: morning
    - say: (Я) (вчи́тель/вчи́телька).
      also:
        - (Я) працю́ю (вчи́телем/вчи́телькою).
      en: I'm a teacher.
      why: A man is вчи́тель and a woman вчи́телька.
      response: Оле́на> Ціка́ва робо́та! Ви ^ра́но встаєте́? = An interesting job! Do you get up early?
      next: morning
  why:
    - say: (Бо|Тому́ що|) (я) (|тепе́р|за́раз) <тут ~ живу́>.
      en: Because I live here.
      why: Бо answers чому́.
      response: Оле́на> Пра́вильно! А ви ^ра́но встаєте́? = Quite right! And do you get up early?
      next: morning
    - say: (Бо|Тому́ що|) (це|украї́нська) (ду́же) (га́рна|краси́ва) мо́ва.
      also:
        - (Бо|Тому́ що|) (вона́|мо́ва) (ду́же) (га́рна|краси́ва).
      en: Because it's a very beautiful language.
      why: Мо́ва is feminine, so it is га́рна.
      response: Оле́на> Я теж так ду́маю. А ви ^ра́но встаєте́? = I think so too. And do you get up early?
      next: morning
  morning:
    - say: (Так,) (я) за́вжди <(встаю́|прокида́юся) ~ ра́но>.
      also:
        - Так(|, за́вжди) (|ра́но).
        - (Ра́но|Ду́же ра́но|Так, ду́же ра́но|Так, встаю́ ра́но).
      en: Yes, I always get up early.
      why: "Встава́ти loses -ва- in the present: встаю́."
      response: Оле́на> І що ви ро́бите вра́нці? = And what do you do in the morning?
      next: breakfast
    - say: (Ні,) (я) зазвича́й <(встаю́|прокида́юся) ~ пі́зно>.
      also:
        - Ні(|, зазвича́й пі́зно|, пі́зно).
        - (Ні,) зазвича́й я <(встаю́|прокида́юся) ~ пі́зно>.
        - (Пі́зно|Не ду́же|Ні, не ду́же|Ні, встаю́ пі́зно).
      en: No, I usually get up late.
      why: "Встава́ти loses -ва- in the present: встаю́."
      response: Оле́на> А що ви ро́бите вве́чері? = And what do you do in the evening?
      next: evening
  breakfast:
    - say: Споча́тку (я) сні́даю, (а|) по́тім (|я) працю́ю.
      also:
        - (Я) (|споча́тку) сні́даю, (а|і|) по́тім працю́ю.
        - (|Я) сні́даю й працю́ю.
      en: First I have breakfast, and then I work.
      why: Споча́тку and по́тім put things in order.
      response: Оле́на> А сього́дні вве́чері ви ві́льні? = And are you free this evening?
      next: free
  evening:
    - say: (Уве́чері я|Уве́чері|Я вве́чері|Я|) (чита́ю й слу́хаю му́зику|слу́хаю му́зику і чита́ю).
      en: In the evening I read and listen to music.
      why: Слу́хати needs no word for "to".
      response: Оле́на> Я теж! А сього́дні вве́чері ви ві́льні? = Me too! And are you free this evening?
      next: free
    - say: (Уве́чері я|Уве́чері|Я вве́чері|Я|) (|зазвича́й) дивлю́ся телеві́зор.
      also:
        - (|Уве́чері) (|я) телеві́зор дивлю́ся.
      en: In the evening I watch television.
      why: Диви́тися gains an л in the я form.
      response: Оле́на> Я теж! А сього́дні вве́чері ви ві́льні? = Me too! And are you free this evening?
      next: free
  free:
    - say: (Так,) (сього́дні (|вве́чері)|вве́чері|) (я) (ві́льний/ві́льна).
      also:
        - Так(|, я (сього́дні (|вве́чері)|вве́чері) (ві́льний/ві́льна)).
      en: Yes, I'm free today.
      why: A man says ві́льний and a woman ві́льна.
      response: Оле́на> Чудо́во! Захо́дьте, сього́дні я готу́ю борщ. = Wonderful! Come round, I'm making borshch today.
      ending: You are invited to dinner next door.
    - say: (Ви́бачте,|Ні,|Ні, ви́бачте,|На жаль,|) (сього́дні (|вве́чері)|вве́чері|) (я) (за́йнятий/за́йнята).
      also:
        - (Ви́бачте,|Ні,|На жаль,|) я (сього́дні (|вве́чері)|вве́чері) (за́йнятий/за́йнята).
        - (Ні|На жаль, ні).
        - (Ви́бачте,|Ні,|На жаль,|) (|сього́дні) не мо́жу.
      en: Sorry, I'm busy today.
      why: A man says за́йнятий and a woman за́йнята.
      response: Оле́на> Шкода́! До зу́стрічі! = What a pity! See you!
      ending: Olena will ask you another evening.
