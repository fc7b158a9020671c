title: The best one
situation: Tom goes to buy a vacuum cleaner, and meets a salesman who likes his job.
grammar: superlative
steps:
  - words: [tekhnika, pylosos, praska, navushnyky, yakist, rekomenduvaty]
  - id: 1
    meaning: f> Ми рекоменду́ємо те́хніку ціє́ї фі́рми.
    en: We recommend this firm's appliances.
    wrong:
      - We recommend this firm's headphones.
      - We repair this firm's appliances.
      - We repair this firm's headphones.
    why: Те́хніка is one singular word for all appliances.
    grammar: accusative
  - id: 2
    listen: Я не вмі́ю користува́тися ціє́ю пра́скою.
    en: I don't know how to use this iron.
    wrong:
      - Я не вмі́ю користува́тися цим пилосо́сом.
      - Я не вмі́ю користува́тися цим при́нтером.
      - Я не вмі́ю користува́тися ціє́ю ма́пою.
    why: Користува́тися takes the instrumental, so пра́ска becomes пра́скою.
    grammar: verb-cases
  - words: [naibilshyi, naidorozhchyi, bilsh, mensh]
  - pattern: The most of all
    text: Put **най-** in front of a comparative, and "bigger" becomes "biggest". You know this from [найкра́щий](lesson:new-year).
    examples:
      - Це найбі́льший магази́н у райо́ні. = This is the biggest shop in the district.
      - f> Яка́ пра́ска найдоро́жча? = Which iron is the most expensive?
  - id: 3
    fill: Ві́дділ те́хніки — _найбі́льший_ у магази́ні.
    en: The appliance department is the biggest in the shop.
    wrong:
      бі́льший: Бі́льший is only "bigger".
      найбі́льша: The word describes ві́дділ, which is masculine.
      бі́льша: Бі́льша is feminine, and is only "bigger".
    why: Най- turns бі́льший into "biggest".
  - pattern: More and less
    text: If you do not know a comparative, put **більш** before the plain adjective. For "less", put **менш**. Більш and менш never change, but the adjective still agrees with its noun.
    examples:
      - Цей ноутбу́к більш суча́сний. = This laptop is more modern.
      - f> Ця те́ма менш складна́. = This topic is less complicated.
  - dialogue: A specialist's advice
    lines:
      - Том> Яки́й пилосо́с ви рекоменду́єте? = Which vacuum cleaner do you recommend?
      - Продаве́ць> Цей. Він найдоро́жчий, але́ я́кість найкра́ща. = This one. It's the most expensive, but the quality is the best.
      - Том> Для на́шої кварти́ри він завели́кий. А той? = It's too big for our flat. What about that one?
      - Продаве́ць> Ме́нший, зручні́ший, і фі́рма більш відо́ма. Але́ працю́є го́лосно. = Smaller, handier, and the firm is better known. But it's loud.
      - Том> А що роби́ти, якщо́ я працю́ю вдо́ма? = And what do I do if I work at home?
      - Продаве́ць> Як фахіве́ць, рекоменду́ю ці наву́шники! = As a specialist, I recommend these headphones!
      - Том> До́бре. Пра́ску я ви́беру сам. = All right. I'll choose the iron myself.
  - id: 4
    say: f> Ці наву́шники м'які́, але́ менш зру́чні, ніж мої́.
    en: These headphones are soft, but less comfortable than mine.
    ask: Which headphones are more comfortable?
    right: The ones that she has
    wrong:
      - The ones in the shop
    why: The new ones are менш зру́чні, less comfortable than hers.
    grammar: comparative
  - id: 5
    fill: Мені́ потрі́бна більш _суча́сна_ пра́ска.
    en: I need a more modern iron.
    wrong:
      суча́сний: Суча́сний is masculine, and пра́ска is feminine.
      суча́сну: Пра́ска is the subject here, so it is not in the accusative.
    why: Більш never changes, but the adjective after it agrees with its noun.
    grammar: comparative
  - id: 6
    tiles: Ціна́ менш важли́ва, ніж я́кість.
    en: Price is less important than quality.
    extra: [важли́вий, ме́нша]
    why: Менш goes before the plain adjective, which agrees with ціна́.
    grammar: comparative
  - id: 7
    say: Нача́льник ви́брав найдоро́жчий при́нтер, а користу́ється ним секрета́р.
    en: The boss chose the most expensive printer, but it is the secretary who uses it.
    ask: Which printer is it, and who uses it?
    right: The dearest, and the secretary
    wrong:
      - The dearest, and the boss
      - The biggest, and the secretary
      - The biggest, and the boss
    why: Найдоро́жчий is "the most expensive", and the subject секрета́р comes last.
  - id: 8
    fill: Пилосо́с _завели́кий_, я не мо́жу везти́ його́ в маршру́тці.
    en: The vacuum cleaner is too big, I cannot take it on the minibus.
    wrong:
      найбі́льший: Найбі́льший is "the biggest".
    why: За- means "too", while най- means "the most".
  - id: 9
    type: Яку́ пра́ску (ви) (рекоменду́єте|ра́дите|пора́дите|порекоменду́єте)?
    also:
      - (Яку́|Котру́) (пра́ску ви|ви пра́ску|пра́ску) (|мені́) (рекоменду́єте|ра́дите|пора́дите|порекоменду́єте|мо́жете порекомендува́ти|мо́жете пора́дити)?
    en: Which iron do you recommend? (polite)
    why: The iron is the object, so both words end in -у.
    grammar: accusative
  - id: 10
    tiles: Найдоро́жча те́хніка не за́вжди найкра́ща.
    also:
      - Не за́вжди найдоро́жча те́хніка найкра́ща.
    en: The most expensive appliances are not always the best.
    extra: [найдоро́жчі, кра́ще]
    why: Те́хніка is feminine singular, and both superlatives agree with it.
  - id: 11
    type: Цей (пилосо́с|пилосмо́к|порохотя́г) найбі́льший, а той зручні́ший.
    also:
      - Цей (пилосо́с|пилосмо́к|порохотя́г) найбі́льший, (а|але́|проте́|одна́к|зате́) (той|ото́й) (зручні́ший|більш зру́чний).
    en: This vacuum cleaner is the biggest, but that one is more convenient.
    why: Найбі́льший beats them all, while зручні́ший compares just two.
    mistakes:
      Цей пилосо́с найбі́льший, а той більш зручні́ший: Use either більш зру́чний or зручні́ший, never both at once.
  - id: 12
    type: Ці наву́шники деше́вші, (але́|проте́|одна́к) я́кість така́ пога́на!
    also:
      - Ці наву́шники (деше́вші|ко́штують ме́нше|ко́штують деше́вше), (але́|проте́|одна́к|а) (|ї́хня|у них) я́кість (така́|насті́льки) (пога́на|низька́|жахли́ва).
      - Ці наву́шники деше́вші, (але́|проте́|одна́к) (така́ пога́на я́кість|я́кість у них така́ пога́на)!
    en: These headphones are cheaper, but the quality is so bad!
    why: Я́кість is feminine, although it ends in a consonant.
    grammar: comparative
  - id: 13
    tiles: На цей при́нтер найбі́льша зни́жка.
    also:
      - Найбі́льша зни́жка на цей при́нтер.
      - Зни́жка на цей при́нтер найбі́льша.
      - На цей при́нтер зни́жка найбі́льша.
    en: This printer has the biggest discount.
    extra: [найбі́льший, зни́жку]
    why: The superlative agrees with зни́жка, and the printer follows на.
