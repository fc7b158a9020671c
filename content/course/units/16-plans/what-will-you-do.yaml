title: What will you do?
situation: It is November, and Oksana wants to know what Tom is doing next month.
grammar: future
steps:
  - words: [plan, robochyi]
  - id: 1
    meaning: Які́ в те́бе пла́ни на насту́пний ти́ждень?
    en: What are your plans for next week?
    wrong: [What were your plans last week?, What are your plans for next month?, What are her plans for next week?]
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
    wrong: [Учо́ра був робо́чий день., За́втра бу́де вихідни́й день.]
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
    wrong: [There will definitely be snow tomorrow., Perhaps there was snow yesterday.]
    why: Можли́во leaves it open, and бу́де also means "there will be".
  - id: 6
    fill: Ви́бач, я _му́шу_ працюва́ти.
    en: Sorry, I have to work.
    wrong:
      му́сиш: Му́сиш goes with ти.
      му́сить: Му́сить goes with він or вона́.
      мо́жу: Мо́жу means "I can".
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
      - Том> Бу́демо гуля́ти. А твоя́ бабу́ся ^бу́де готува́ти варе́ники? = We will go for walks. And will your grandma be making varenyky?
      - Окса́на> Обов'язко́во! Тепе́р я зна́ю твій план. = Definitely! Now I know your plan.
  - id: 7
    say: Споча́тку я му́шу працюва́ти, а по́тім бу́ду в Украї́ні.
    en: First I have to work, and then I will be in Ukraine.
    ask: What comes first for Tom?
    right: Work
    wrong: [The trip to Ukraine, A rest at home]
    why: Споча́тку means "first", and му́шу працюва́ти is "I have to work".
  - id: 8
    fill: _Якщо́_ бу́де со́нце, ми бу́демо гуля́ти.
    en: If it is sunny, we will go walking.
    wrong:
      Чи: Чи is "whether" and opens a question. It cannot set a condition.
      Що: Що means "what" or "that".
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
    en: What will you be doing tomorrow? (informal)
    why: Бу́деш shows who and when, so роби́ти stays in the infinitive.
    mistakes:
      Що ти бу́деш ро́биш за́втра: Only бу́деш takes an ending. The verb after it is the infinitive, роби́ти.
  - id: 11
    type: (Я) <(му́шу|ма́ю|пови́нен|пови́нна) ~ працюва́ти> в субо́ту.
    also:
      - У субо́ту (я) (му́шу|ма́ю|пови́нен|пови́нна) працюва́ти.
      - (Я) <(му́шу|ма́ю|пови́нен|пови́нна) ~ в субо́ту> працюва́ти.
      - <Мені́ (тре́ба|потрі́бно) ~ в субо́ту> працюва́ти.
      - Мені́ (тре́ба|потрі́бно) працюва́ти в субо́ту.
      - Мені́ в субо́ту (тре́ба|потрі́бно) працюва́ти.
      - (Тре́ба|Потрі́бно) <працюва́ти ~ в субо́ту>.
      - Мені́ (доведе́ться|дово́диться) <працюва́ти ~ в субо́ту>.
    en: I have to work on Saturday.
    why: Му́шу is followed by an infinitive, just like хо́чу and мо́жу.
    grammar: modals
  - id: 12
    type: Ми <бу́демо ~ в Ки́єві ~ насту́пного ти́жня>.
    also:
      - (Насту́пного ти́жня|На насту́пному ти́жні) (ми) бу́демо в Ки́єві.
      - (Ми) бу́демо в Ки́єві (насту́пного ти́жня|на насту́пному ти́жні).
      - У Ки́єві (ми) бу́демо насту́пного ти́жня.
      - Бу́демо насту́пного ти́жня в Ки́єві.
      - Насту́пного ти́жня ми в Ки́єві (бу́демо).
      - Ми на насту́пному ти́жні бу́демо в Ки́єві.
    en: We will be in Kyiv next week.
    why: Ми takes бу́демо. Ти́ждень shrinks to ти́жня in the genitive.
    mistakes:
      Ми бу́демо в Ки́єві насту́пний ти́ждень: To say when, both words go into the genitive, насту́пного ти́жня.
