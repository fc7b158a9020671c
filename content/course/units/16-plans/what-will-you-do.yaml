title: What will you do?
situation: It is November, and Oksana wants to know what Tom is doing next month.
grammar: future
steps:
  - words: [plan, robochyi]
  - id: 1
    meaning: Які́ в те́бе пла́ни на насту́пний ти́ждень?
    en: What are your plans for next week?
    wrong:
      - What are her plans for next week?
      - What are your plans for next month?
      - What are her plans for next month?
    why: Пла́ни на means "plans for", and насту́пний ти́ждень is next week.
  - pattern: I will be, I will do
    text: >-
      "Will be" is **бу́ду, бу́деш, бу́де, бу́демо, бу́дете, бу́дуть**, with endings you already know.
      Add an infinitive to say what you will be doing.
      You will also hear the same thing as one word, працюва́ти**му** for бу́ду працюва́ти.
      For "next week" and "next month" as a time, use the genitive with no preposition.
    examples:
      - За́втра я бу́ду вдо́ма. = I will be at home tomorrow.
      - Що ти бу́деш роби́ти? = What will you be doing?
      - Насту́пного ти́жня ми бу́демо працюва́ти. = Next week we will be working.
  - id: 2
    listen: За́втра бу́де робо́чий день.
    en: Tomorrow will be a working day.
    wrong:
      - Учо́ра був робо́чий день.
      - За́втра бу́де вихідни́й день.
      - Учо́ра був вихідни́й день.
    why: Бу́де is "will be" for he, she or it, and робо́чий comes from робо́та.
  - id: 3
    fill: Що ви _бу́дете_ роби́ти в субо́ту?
    en: What will you be doing on Saturday?
    wrong:
      бу́деш: Бу́деш goes with ти.
      бу́дуть: Бу́дуть goes with вони́.
      були́: Були́ is the past, "were".
    why: Ви takes бу́дете, and the infinitive роби́ти stays as it is.
  - id: 4
    tiles: <Насту́пного мі́сяця ~ я бу́ду ~ в Украї́ні>.
    also:
      - (Я) <насту́пного мі́сяця ~ бу́ду ~ в Украї́ні>.
      - Насту́пного мі́сяця я в Украї́ні бу́ду.
    en: Next month I will be in Ukraine.
    extra: [бу́де, мину́лого]
    why: Насту́пного мі́сяця is in the genitive because it says when. The present needs no "am", but the future needs бу́ду.
  - words: [musyty, mozhlyvo, yakshcho, oboviazkovo]
  - id: 5
    meaning: Можли́во, за́втра бу́де сніг.
    en: Perhaps there will be snow tomorrow.
    wrong:
      - There is sure to be snow tomorrow.
      - Perhaps there will be rain tomorrow.
      - There is sure to be rain tomorrow.
    why: Можли́во leaves it open, and бу́де also means "there will be".
  - id: 6
    fill: Ви́бач, я _му́шу_ працюва́ти.
    en: Sorry, I have to work.
    wrong:
      му́сиш: Му́сиш goes with ти.
      мо́жу: Мо́жу means "I can".
      мо́жеш: Мо́жеш means "you can".
    why: In the я form of му́сити the с becomes ш.
    grammar: modals
  - pattern: If it will be
    text: English says "if it rains" even about tomorrow. After **якщо́** Ukrainian uses the future for the future, in both halves of the sentence.
    examples:
      - Якщо́ бу́де дощ, ми бу́демо вдо́ма. = If it rains, we will be at home.
      - Якщо́ бу́де час, я бу́ду чита́ти. = If there is time, I will do some reading.
  - dialogue: December
    lines:
      - Окса́на> То́ме, які́ в те́бе пла́ни на гру́день? = Tom, what are your plans for December?
      - Том> Споча́тку я му́шу працюва́ти. А по́тім бу́ду в Украї́ні! = First I have to work. And then I will be in Ukraine!
      - Окса́на> Пра́вда? Ти бу́деш тут ці́лий мі́сяць? = Really? Will you be here a whole month?
      - Том> Можли́во. Якщо́ мій дире́ктор бу́де до́брий. = Possibly. If my director is kind.
      - Окса́на> У ме́не бу́де ті́льки п'ять робо́чих днів. Що ми бу́демо роби́ти? = I will have only five working days. What shall we do?
      - Том> Бу́демо гуля́ти й займа́тися спо́ртом. А твоя́ бабу́ся ^бу́де готува́ти варе́ники? = We will go for walks and do sport. And will your grandma be making varenyky?
      - Окса́на> Обов'язко́во! Тепе́р я зна́ю твій план. = Definitely! Now I know your plan.
  - id: 7
    say: f> Навесні́ я му́шу працюва́ти, а відпу́стка, можли́во, бу́де восени́.
    en: I have to work in the spring, and my time off may be in the autumn.
    ask: When might she have time off?
    right: In the autumn
    wrong:
      - In the spring
      - In the summer
      - In the winter
    why: Відпу́стка goes with восени́. Навесні́ is when she has to work.
  - id: 8
    fill: _Якщо́_ бу́де со́нце, ми бу́демо гуля́ти.
    en: If it is sunny, we will go walking.
    wrong:
      Чи: Чи is "whether" and opens a question. It cannot set a condition.
      Але́: Але́ means "but".
    why: Якщо́ sets the condition, and both verbs are in the future.
    grammar: linking
  - id: 9
    tiles: (Я) <обов'язко́во ~ бу́ду> вдо́ма.
    also:
      - (Я) бу́ду вдо́ма обов'язко́во.
      - Обов'язко́во я бу́ду вдо́ма.
      - (Я) вдо́ма <обов'язко́во ~ бу́ду>.
      - Вдо́ма я <обов'язко́во ~ бу́ду>.
    en: I will definitely be at home.
    extra: [можли́во, був]
    why: Обов'язко́во turns a plan into a promise. It usually stands just before the verb.
  - id: 10
    type: Що (ти) <(бу́деш роби́ти|роби́тимеш) ~ за́втра>?
    also:
      - Що (ти) бу́деш за́втра роби́ти?
      - За́втра (що ти|що|ти що) (бу́деш роби́ти|роби́тимеш)?
      - Ти <що ~ за́втра> (бу́деш роби́ти|роби́тимеш)?
      - Ти що (бу́деш роби́ти|роби́тимеш) за́втра?
      - Що за́втра ти (бу́деш роби́ти|роби́тимеш)?
      - Чим (ти) <(бу́деш займа́тися|займа́тимешся) ~ за́втра>?
      - Що (ти) <ро́биш ~ за́втра>?
      - (Ти що|Що ти) за́втра ро́биш?
      - За́втра (ти) що ро́биш?
    en: What will you be doing tomorrow? (informal)
    why: Бу́деш shows who and when, so роби́ти stays in the infinitive.
    mistakes:
      Що ти бу́деш ро́биш за́втра: Only бу́деш takes an ending. The verb after it is the infinitive, роби́ти.
  - id: 14
    fill: На кані́кулах ді́ти бу́дуть ходи́ти в _басе́йн_.
    en: In the holidays the children will be going to the pool.
    wrong:
      басе́йні: В басе́йні is where you are, not where you go.
      ліс: Ліс is a forest.
      лі́сі: В лі́сі is "in the forest".
    why: Бу́дуть ходи́ти is a habit in the future, and the place you go to is in the accusative.
  - id: 11
    type: ((Я) (му́шу|ма́ю|пови́нен|пови́нна)|(мені́) (тре́ба|потрі́бно)) працюва́ти, (бо|тому́ що) <за́втра ~ робо́чий день>.
    also:
      - ((я) (му́шу|ма́ю|пови́нен|пови́нна)|(мені́) (тре́ба|потрі́бно)) працюва́ти, (бо|тому́ що) за́втра (бу́де робо́чий день|день робо́чий).
    en: I have to work, because tomorrow is a working day.
    why: Му́шу is followed by an infinitive, just like хо́чу and мо́жу.
    grammar: modals
  - id: 13
    type: (Можли́во|Мо́же|Мабу́ть), <(взи́мку|зимо́ю) ~ (я)> (бу́ду займа́тися|займа́тимуся) спо́ртом.
    also:
      - (Можли́во|Мо́же|Мабу́ть), (я) (бу́ду займа́тися|займа́тимуся|займу́ся) спо́ртом (взи́мку|зимо́ю).
      - (Взи́мку|Зимо́ю) (я), (можли́во|мо́же|мабу́ть), (бу́ду займа́тися|займа́тимуся|займу́ся) спо́ртом.
      - (Можли́во|Мо́же), (взи́мку я|я взи́мку|взи́мку) займу́ся спо́ртом.
    en: Perhaps I will do sport in the winter.
    why: Бу́ду shows who and when, so займа́тися stays in the infinitive, with its -ся.
  - id: 12
    type: Якщо́ <бу́де ~ те́пло>, (|то) (ми) (бу́демо пла́вати|пла́ватимемо|бу́демо купа́тися) в о́зері.
    also:
      - (Ми) (бу́демо пла́вати|пла́ватимемо|бу́демо купа́тися|попла́ваємо) в о́зері, якщо́ <бу́де ~ те́пло>.
      - Якщо́ бу́де (те́пло|те́пла пого́да), (|то) (ми) (попла́ваємо|скупа́ємося|бу́демо пла́вати) в о́зері.
    en: If it is warm, we will swim in the lake.
    why: The warm day is still to come, so якщо́ is followed by бу́де.
    mistakes:
      Якщо́ те́пло, ми бу́демо пла́ваємо в о́зері: Both halves need a form of бу́ду, and after бу́демо comes the infinitive, пла́вати.
  - id: 15
    say: Які́ в те́бе пла́ни на лі́то?
    en: What are your plans for the summer?
    ask: What could you answer?
    right: Бу́ду відпочива́ти на пля́жі.
    wrong:
      - Бу́деш відпочива́ти на пля́жі.
    why: The question is about you, so you answer with бу́ду, "I will".
