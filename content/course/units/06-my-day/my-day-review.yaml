title: "Review: a working day"
situation: Tom and Taras compare a programmer's day with a student's.
grammar: first-conjugation
review: true
steps:
  - dialogue: The programmer
    lines:
      - Тара́с> То́ме, ти сього́дні за́йнятий? Що ти ро́биш? = Tom, are you busy today? What are you doing?
      - Том> Працю́ю. Я програмі́ст, і мій о́фіс — це ку́хня. = Working. I'm a programmer, and my office is the kitchen.
      - Тара́с> Ти ^ра́но встає́ш? = Do you get up early?
      - Том> Рі́дко. Зазвича́й я працю́ю вдень і вве́чері, бо Кана́да вра́нці ще спить. = Rarely. I usually work in the afternoon and evening, because in the morning Canada is still asleep.
      - Тара́с> А коли́ ти вивча́єш украї́нську мо́ву? = And when do you learn Ukrainian?
      - Том> Щодня́, коли́ сні́даю. Чита́ти вже ле́гко, а розмовля́ти ще ва́жко. = Every day when I have breakfast. Reading is easy now, but talking is still hard.
  - id: 1
    say: Я почина́ю пі́зно, бо мій кліє́нт ура́нці ще спить.
    en: I start late because my client is still asleep in the morning.
    ask: Why does he start late?
    right: His client is still asleep
    wrong:
      - His son is still asleep
      - His client is still busy
      - His son is still busy
    why: The reason follows бо, and спить is the він form of спа́ти.
    grammar: linking
  - id: 2
    say: f> Текст чита́ти ле́гко, а перекла́сти ва́жко.
    en: The text is easy to read, but hard to translate.
    ask: What is hard to do with the text?
    right: Translate it
    wrong:
      - Read it
      - Understand it
    why: Ва́жко follows перекла́сти, to translate.
    grammar: adverbs
  - id: 3
    fill: f> Я за́вжди _використо́вую_ словни́к.
    en: I always use a dictionary.
    wrong:
      використо́вує: That form goes with він or вона́.
      використо́вуєш: That form goes with ти.
      використо́вуємо: That form goes with ми.
    why: The -ва- drops out, and the я form ends in -ю.
  - id: 4
    tiles: Уже́ уро́к! Де мій зо́шит і оліве́ць?
    also:
      - <Уже́ ~ уро́к>! Де мій (зо́шит і оліве́ць|оліве́ць і зо́шит)?
    en: It's time for the lesson! Where are my exercise book and pencil?
    extra: [моя́, словни́к]
    why: Both things are masculine, so they share мій.
    grammar: possessives
  - id: 5
    tiles: Коли́ ти почина́єш і закі́нчуєш працюва́ти?
    also:
      - <Коли́ ~ (ти)> почина́єш і закі́нчуєш працюва́ти?
      - Коли́ ти почина́єш працюва́ти і закі́нчуєш?
    en: When do you start and finish work? (informal)
    extra: [працю́єш, почина́ю]
    why: Both verbs take the ти ending, and працюва́ти stays in its dictionary form.
  - dialogue: The student
    lines:
      - Том> А ти працю́єш чи вчи́шся? = And do you work or study?
      - Тара́с> Вчу́ся. Прокида́юся, шви́дко одяга́юся, а по́тім уве́сь день сиджу́ й слу́хаю. = I study. I wake up, get dressed quickly, and then sit and listen all day.
      - Том> А вве́чері ^ро́биш дома́шнє завда́ння? = And in the evening you do your homework?
      - Тара́с> І́ноді. Споча́тку вече́ряю й дивлю́ся телеві́зор, по́тім відпочива́ю. = Sometimes. First I have dinner and watch television, then I rest.
      - Том> А хто у вас готу́є й прибира́є? = And who cooks and tidies up at your place?
      - Тара́с> Ма́ма й та́то. Я ніко́ли не готу́ю, бо я ду́же за́йнятий! = Mum and Dad. I never cook, because I'm very busy!
  - id: 6
    say: Споча́тку я обі́даю, по́тім уро́к, а вве́чері відпочива́ю.
    en: First I have lunch, then there's a lesson, and in the evening I rest.
    ask: What comes straight after lunch?
    right: A lesson
    wrong:
      - A rest
      - Homework
    why: По́тім brings in the step after обі́даю.
    grammar: time
  - id: 7
    meaning: Твоя́ дочка́ працю́є чи вчи́ться?
    en: Does your daughter work or study?
    wrong:
      - Does your daughter work or not?
      - Does your granddaughter work or study?
      - Does your granddaughter work or not?
    why: Вчи́тися on its own means to be a student.
    grammar: reflexive-verbs
  - id: 8
    listen: Він ніко́ли не готу́є.
    en: He never cooks.
    wrong:
      - Він нічо́го не готу́є.
      - Він ніко́ли не чита́є.
      - Він нічо́го не чита́є.
    why: Ніко́ли and не work together to say never.
    grammar: negation
  - id: 9
    tiles: f> Ура́нці я зазвича́й за́йнята.
    also:
      - <Ура́нці ~ я ~ зазвича́й> за́йнята.
      - <Я ~ зазвича́й> за́йнята вра́нці.
    en: In the morning I'm usually busy. (a woman speaking)
    extra: [і́ноді, за́йнятий]
    why: Зазвича́й is usually, and a woman says за́йнята.
    grammar: adverbs
  - id: 10
    tiles: І́ноді я взагалі́ не вече́ряю.
    also:
      - Я і́ноді взагалі́ не вече́ряю.
      - <І́ноді ~ (я)> не вече́ряю взагалі́.
      - І́ноді взагалі́ не вече́ряю.
    en: Sometimes I don't have dinner at all.
    extra: [ніко́ли, обі́даю]
    why: Взагалі́ не is "not at all", and і́ноді says how often.
    grammar: adverbs
  - id: 11
    type: (Мій) (ба́тько|та́то) — (воді́й|шофе́р), (а|і) (|моя́) (ма́ти|ма́ма) — (вчи́телька|вчи́тель).
    also:
      - У ме́не (ба́тько|та́то) — (воді́й|шофе́р), (а|і) (ма́ти|ма́ма) — (вчи́телька|вчи́тель).
      - (Ба́тько|Та́то) в ме́не — (воді́й|шофе́р), а (ма́ти|ма́ма) — (вчи́телька|вчи́тель).
    en: My father is a driver and my mother is a teacher.
    why: Jobs need no word for "is" or "a".
    grammar: no-to-be
  - id: 12
    type: <Що (ти) ро́биш ~ уве́чері>?
    also:
      - Що (ти) (вве́чері|вечора́ми) ро́биш?
      - Що (ти) ро́биш вечора́ми?
      - Ти що <ро́биш ~ вве́чері>?
      - Ти вве́чері що ро́биш?
      - Чим (ти) <займа́єшся ~ (вве́чері|вечора́ми)>?
    en: What do you do in the evening? (informal)
    why: Ро́биш covers both "do you do" and "are you doing".
    grammar: second-conjugation
  - id: 13
    type: Тут (|є) поми́лка, (тому́|тож) програ́ма не працю́є.
    also:
      - <Тут ~ поми́лка>, (тому́|тож|і тому́|че́рез це) <програ́ма ~ не працю́є>.
    en: There is a mistake here, so the program doesn't work.
    why: Тому́ brings in the result, and програ́ма takes the вона́ form.
    grammar: linking
  - id: 15
    dictation: Я вчу́ся щодня́.
    en: I study every day.
    why: Вчу́ся starts with в, and щодня́ is written as one word.
    grammar: reflexive-verbs
  - id: 14
    type: <Удо́ма ~ (ми)> (розмовля́ємо|гово́римо) украї́нською (|мо́вою).
    also:
      - <Удо́ма ~ (ми)> (розмовля́ємо|гово́римо|спілку́ємося|спілку́ємось) (украї́нською|украї́нською мо́вою|по-украї́нськи).
      - (Ми) (розмовля́ємо|гово́римо|спілку́ємося|спілку́ємось) <(украї́нською|украї́нською мо́вою|по-украї́нськи) ~ вдо́ма>.
      - <До́ма ~ ми> (розмовля́ємо|гово́римо) украї́нською (|мо́вою).
    en: At home we speak Ukrainian.
    why: With ми the verb ends in -мо, and the language that you speak in ends in -ою.
    mistakes:
      Удо́ма ми розмовля́ємо украї́нську: Украї́нську is for learning it. You speak украї́нською.
  - id: 16
    tiles: Наре́шті пере́рва! Де мої́ цуке́рки?
    also:
      - Пере́рва, наре́шті! Де мої́ цуке́рки?
    en: A break at last! Where are my sweets?
    extra: [моя́, впра́ва]
    why: Наре́шті with a noun is a whole sentence.
    grammar: no-to-be
