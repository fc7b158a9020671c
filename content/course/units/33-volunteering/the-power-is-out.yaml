title: The power is out
situation: After a night attack the building has no power, and Tom looks in on Mykola.
grammar: requests-and-offers
steps:
  - words: [vybukh, dron, obstril, strashno, spokiino, trymatysia]
  - id: 1
    meaning: f> Уночі́ був о́бстріл, і нам було́ стра́шно.
    en: There was an attack in the night, and we were scared.
    wrong:
      - There was an attack in the night, and we were ashamed.
      - There was an explosion in the night, and we were scared.
      - There was an explosion in the night, and we were ashamed.
    why: О́бстріл is the attack itself, and нам було́ стра́шно is "to us it was frightening".
    grammar: dative
    culture: air-alerts
  - id: 2
    say: Ми чу́ли дро́ни й ви́бухи, але́ за́раз спокі́йно.
    en: We heard drones and explosions, but it is quiet now.
    ask: What did he hear, and how is it now?
    right: Explosions, and now it is quiet
    wrong:
      - Explosions, and now it is worse
      - Sirens, and now it is quiet
      - Sirens, and now it is worse
    why: Ви́бухи are explosions, and спокі́йно means that nothing is happening.
    grammar: past
  - words: [elektrychnyi, vidkliuchennia, hrafik, zariadzhaty]
  - pattern: Shall I?
    text: Start with **мо́же** to make an offer that is easy to refuse. For "shall I?", use the infinitive, with the person you would help in the dative.
    examples:
      - Мо́же, вам принести́ води́? = Shall I bring you some water?
      - f> Мо́же, за́йдете до нас? = Why not come round to ours?
  - dialogue: Tea on the fourth floor
    lines:
      - Том> Па́не Мико́ло, як ви? Ніч була́ жахли́ва. = Mykola, how are you? It was a terrible night.
      - Мико́ла> Так собі́. Зму́чений, але́ трима́юся. До ви́бухів неможли́во зви́кнути. = So-so. Exhausted, but holding on. It's impossible to get used to explosions.
      - Том> За гра́фіком відклю́чення бу́де до ве́чора. Мо́же, вам щось принести́? = By the schedule the power will be off until evening. Shall I bring you anything?
      - Мико́ла> Хо́четься ча́ю, а ча́йник електри́чний. Але́ мені́ со́ромно проси́ти. = I feel like some tea, and my kettle is electric. But I'm ashamed to ask.
      - Том> У пека́рні працю́є генера́тор. Там заряджа́ють телефо́ни й даю́ть гаря́чу во́ду. = The bakery has a generator running. They charge phones there and give out hot water.
      - Мико́ла> Але́ ж ліфт не працю́є, а це четве́ртий по́верх! = But the lift isn't working, and this is the fourth floor!
      - Том> Зате́ мені́ не потрі́бен спортза́л. Вам чо́рний чи зеле́ний? = On the bright side, I don't need a gym. Black or green?
  - id: 3
    fill: Мо́же, _вам_ пози́чити ліхта́р?
    en: Shall I lend you a torch? (polite)
    wrong:
      ви: With ви the verb would have to be a ви form, and you would be the one borrowing.
      вас: Вас is the accusative or genitive.
    why: The person you would help is in the dative.
  - id: 4
    listen: f> Гра́фік відклю́чень пості́йно змі́нюють.
    en: They keep changing the schedule of power cuts.
    wrong:
      - Гра́фік відклю́чень пості́йно змі́нювали.
      - Гра́фік відклю́чення пості́йно змі́нюють.
      - Гра́фік відклю́чення пості́йно змі́нювали.
    why: Відклю́чень is the genitive plural, and змі́нюють is the present.
    grammar: plural-cases
  - id: 5
    tiles: Мо́жна скориста́тися ва́шим електри́чним ча́йником?
    also:
      - Мо́жна ва́шим електри́чним ча́йником скориста́тися?
      - Ва́шим електри́чним ча́йником мо́жна скориста́тися?
    en: May I use your electric kettle?
    extra: [ваш, ча́йник]
    why: Скориста́тися takes the instrumental, so all three words change.
    grammar: verb-cases
  - id: 6
    type: (Я) заряджа́ю (|свій|мій) телефо́н у пека́рні, (бо|тому́ що|а́дже|оскі́льки) там є генера́тор.
    also:
      - (Я) заряджа́ю (|свій|мій) телефо́н у пека́рні, (бо|тому́ що|а́дже|оскі́льки) (там|у них є|там у них є|вони́ ма́ють) генера́тор.
      - (Я) заряджа́ю (|свій) (мобі́льний|мобі́льний телефо́н) у пека́рні, (бо|тому́ що|а́дже) там (є) генера́тор.
      - (Я) заряджа́ю (|свій) телефо́н у пека́рні, (бо|тому́ що|а́дже) там стої́ть генера́тор.
      - (Телефо́н я заряджа́ю|Я телефо́н заряджа́ю) в пека́рні, (бо|тому́ що|а́дже) там (є) генера́тор.
    en: I charge my phone at the bakery, because there is a generator there.
    why: Заряджа́ю is imperfective, for something you do again and again.
    grammar: cause-and-result
  - id: 7
    fill: Усе́ _зале́жить_ від гра́фіка.
    en: Everything depends on the schedule.
    wrong:
      змі́нює: Змі́нює is "changes", and takes no від.
      вирі́шує: Вирі́шує is "decides", and takes no від.
    why: "\"To depend on\" is зале́жати від, with the genitive."
    grammar: verb-cases
  - id: 8
    type: До ви́бухів (неможли́во зви́кнути|зви́кнути неможли́во), але́ (ми) трима́ємося.
    also:
      - <(неможли́во|не мо́жна) ~ зви́кнути ~ до ви́бухів>, (але́|проте́|одна́к|та) (ми) трима́ємося.
      - Неможли́во призвича́їтися до ви́бухів, (але́|проте́|одна́к|та) (ми) трима́ємося.
    en: It is impossible to get used to explosions, but we are holding on.
    why: Зви́кнути takes до and the genitive.
    grammar: plural-cases
  - id: 9
    fill: Пі́сля о́бстрілу нам ду́же _хо́четься_ спа́ти.
    en: After the attack we really feel like sleeping.
    wrong:
      хо́чемо: Хо́чемо needs ми, not нам.
    why: Хо́четься takes the person in the dative, нам.
    grammar: dative
  - id: 10
    tiles: Навря́д чи ніч бу́де спокі́йна.
    also:
      - Навря́д чи <ніч ~ бу́де ~ спокі́йна>.
      - Ніч навря́д чи бу́де спокі́йна.
    en: The night is unlikely to be quiet.
    extra: [спокі́йно, не]
    why: Навря́д чи already holds the doubt, so there is no не.
    grammar: certainty
  - id: 11
    say: f> Триво́га! Ідемо́ вниз схо́дами й чека́ємо відбо́ю в укритті́.
    en: There's an alert! Let's take the stairs down and wait for the all-clear in the shelter.
    ask: What is the plan?
    right: Take the stairs, and wait in the shelter
    wrong:
      - Take the stairs, and wait outside
      - Take the lift, and wait in the shelter
      - Take the lift, and wait outside
    why: Схо́дами is "by the stairs", and відбі́й is the all-clear.
    grammar: instrumental
    culture: air-alerts
  - id: 12
    type: Якщо́ (тобі́) (|бу́де|ста́не) стра́шно, (дзвони́|телефону́й|подзвони́|зателефону́й) (мені́|до ме́не) в будь-яки́й час.
    also:
      - Якщо́ (тобі́) (|бу́де) стра́шно, (|то) (дзвони́|телефону́й|подзвони́|зателефону́й) (мені́) (будь-коли́|коли́ завго́дно|в будь-яки́й час).
      - Якщо́ (ти) (бої́шся|зляка́єшся), (дзвони́|телефону́й|подзвони́|зателефону́й) мені́ (будь-коли́|в будь-яки́й час).
      - (Дзвони́|Телефону́й|Подзвони́) мені́ (будь-коли́|в будь-яки́й час), якщо́ тобі́ (|бу́де) стра́шно.
    en: If you are scared, call me at any time. (informal)
    why: The one who is scared is in the dative, тобі́.
    grammar: real-conditions
  - id: 13
    fill: Че́рез відклю́чення в нас пога́ний _на́стрій_.
    en: We are in a bad mood because of the power cuts.
    wrong:
      на́строю: На́строю would follow нема́є.
      на́строєм: На́строєм is the instrumental.
    why: You "have" a mood, so it is in the nominative after у нас.
    grammar: having
