title: The long way back
situation: Tom has packed up his life in Canada. Oksana is waiting on the platform in Kyiv, and his train is late.
grammar: past-aspect
steps:
  - words: [podorozh, potiah, pasazhyr, doba, prybuty]
  - id: 1
    meaning: f> Шано́вні пасажи́ри, наш по́тяг прибу́в до Ки́єва.
    en: Dear passengers, our train has arrived in Kyiv.
    wrong:
      - Dear passengers, our train will arrive in Kyiv.
      - Dear passengers, our bus has arrived in Kyiv.
      - Dear passengers, our bus will arrive in Kyiv.
    why: Прибу́в is the past of прибу́ти, and по́тяг is another word for по́їзд.
  - id: 2
    listen: Пасажи́р чека́в ці́лу добу́.
    en: The passenger waited for a full twenty-four hours.
    wrong:
      - Пасажи́р чека́в ці́лу годи́ну.
      - Пасажи́ри чека́ли ці́лу добу́.
      - Пасажи́ри чека́ли ці́лу годи́ну.
    why: "Доба́ is a day and a night together. A length of time is in the accusative: добу́."
  - words: [zapiznytysia, vstyhnuty, raptom, na-shchastia, statysia]
  - pattern: What went on, and what happened
    text: "A story needs both aspects. The **imperfective** is for what went on for a while: ї́хав, чека́в. The **perfective** is for a single event that moves the story on: прибу́в, запізни́вся."
    examples:
      - Ми до́вго ї́хали й наре́шті прибули́. = We travelled for a long time and finally arrived.
      - f> Я чита́ла, і ра́птом подзвони́в Том. = I was reading, and suddenly Tom rang.
  - dialogue: On the platform
    lines:
      - Окса́на> То́ме, наре́шті! Твій по́тяг запізни́вся на три годи́ни. Що ста́лося? = Tom, at last! Your train was three hours late. What happened?
      - Том> Була́ триво́га, і ми до́вго стоя́ли в по́лі. Чека́ли на відбі́й. = There was an air-raid alert, and we stood in a field for a long time. We were waiting for the all-clear.
      - Окса́на> А як було́ в По́льщі? = And how was it in Poland?
      - Том> Літа́к прибу́в пі́зно, але́ на по́тяг я, на ща́стя, встиг. = The plane arrived late, but luckily I caught the train.
      - Окса́на> Дві доби́ в доро́зі! Ти, мабу́ть, голо́дний? = Forty-eight hours on the road! You must be hungry?
      - Том> Ні! Я сказа́в, що ї́ду до нарече́ної, і ра́птом усі́ пасажи́ри відкри́ли су́мки. = No! I said I was going to my fiancée, and suddenly all the passengers opened their bags.
      - Окса́на> І що там було́? = And what was in them?
      - Том> Ку́рка, пиріжки́ й на́віть кутя́. Найкра́ща по́дорож у моє́му житті́! = Chicken, pies and even kutia. The best journey of my life!
  - id: 3
    say: f> Ми запізни́лися на авто́бус, але́ всти́гли на по́тяг.
    en: We missed the bus, but caught the train.
    ask: How did it go?
    right: Missed the bus, caught the train
    wrong:
      - Missed the bus, missed the train
      - Caught the bus, caught the train
      - Caught the bus, missed the train
    why: Запізни́тися на is to miss something, and всти́гнути на is to catch it.
  - id: 4
    fill: Я всю доро́гу _диви́вся_ у вікно́ на ліс і хма́ри.
    en: I was looking out of the window at the forest and the clouds all the way.
    wrong:
      подиви́вся: Подиви́вся is one look, which cannot last all the way.
    why: Всю доро́гу says how long it went on, so the verb is imperfective.
  - id: 5
    fill: Ра́птом валі́за _впа́ла_ мені́ на но́гу.
    en: Suddenly a suitcase fell on my foot.
    wrong:
      па́дала: Па́дала would be "was falling", or "kept falling".
    why: One sudden event takes the perfective, впа́ла.
  - id: 6
    tiles: Це <ста́лося ~ пі́сля Різдва́>.
    en: It happened after Christmas.
    extra: [ста́вся, Різдво́]
    why: Це counts as neuter, so the verb is ста́лося.
    also:
      - Ста́лося це пі́сля Різдва́.
      - Пі́сля Різдва́ це ста́лося.
  - id: 7
    fill: На ща́стя, Петро́ _встиг_ на вокза́л.
    en: Luckily, Petro got to the station in time.
    wrong:
      всти́гла: Всти́гла is for a woman.
      всти́гли: Всти́гли is for several people.
    why: "The past of всти́гнути drops -ну-: він встиг, вона́ всти́гла."
  - id: 8
    type: На ща́стя, (по́тяг|по́їзд) (прибу́в|прийшо́в|приї́хав) ра́но, і ми всти́гли.
    en: Luckily, the train arrived early, and we were in time.
    why: Each is one event with a result, so both verbs are perfective.
    also:
      - На ща́стя, (по́тяг|по́їзд) <(прибу́в|прийшо́в|приї́хав) ~ (ра́но|рані́ше|завча́сно)>, (і|тож|тому́) ми (всти́гли|не запізни́лися).
      - На ща́стя, (по́тяг|по́їзд) (прибу́в|прийшо́в|приї́хав) (ра́но|рані́ше), і ми (всти́гли|були́|прийшли́) вча́сно.
    mistakes:
      На ща́стя, по́тяг прибува́в ра́но, і ми всти́гли: Прибува́в would mean that it used to arrive early. One arrival is прибу́в.
  - id: 9
    tiles: Ра́птом <оди́н пасажи́р ~ поча́в співа́ти>.
    en: Suddenly one passenger began to sing.
    extra: [почина́в, пасажи́ра]
    why: Ра́птом brings in an event, so the verb is the perfective поча́в.
    also:
      - Оди́н пасажи́р ра́птом поча́в співа́ти.
  - id: 10
    type: "(Це|То) була́ до́вга (по́дорож|пої́здка|доро́га|мандрі́вка): (ми) ї́хали (дві доби́|со́рок ві́сім годи́н)."
    en: "It was a long journey: we travelled for forty-eight hours."
    why: Forty-eight hours is дві доби́. The travelling went on, so ї́хали is imperfective.
    also:
      - "(Це була́ до́вга (по́дорож|пої́здка|доро́га)|(По́дорож|Пої́здка|Доро́га) була́ (до́вга|до́вгою)): (ми) <(ї́хали|подорожува́ли|були́ в доро́зі) ~ (дві доби́|со́рок ві́сім годи́н|два дні)>."
    mistakes:
      "Це була́ до́вга по́дорож: ми пої́хали дві доби́": Пої́хали is the moment of setting off. For how long you travelled, use ї́хали.
  - id: 11
    dictation: Шано́вні пасажи́ри, не курі́ть у по́тязі!
    en: Dear passengers, do not smoke on the train!
    why: "In the locative, the г of по́тяг can become з: у по́тязі."
    grammar: locative
  - id: 12
    type: Що ста́лося? Чому́ (ти) ((запізни́вся/запізни́лася)|(спізни́вся/спізни́лася)) на (по́тяг|по́їзд)?
    en: What happened? Why did you miss the train? (informal)
    why: "To miss a train is to \"be late onto\" it: запізни́тися на."
    also:
      - Що (ста́лося|тра́пилося)? (Чому́|Чого́) (ти) (((запізни́вся/запізни́лася)|(спізни́вся/спізни́лася)) на|не (встиг/всти́гла) на|(пропусти́в/пропусти́ла)) (по́тяг|по́їзд)?
