title: Driving with Vasyl
situation: Vasyl lets Tom drive his car for the first time, and gives directions from memory.
grammar: motion-prefixes
steps:
  - words: [harazh, benzyn, zapravka, mapa, proikhaty]
  - id: 1
    meaning: Бензи́ну ма́ло, тре́ба заї́хати на запра́вку.
    en: We're low on petrol, we need to call in at a petrol station.
    wrong:
      - We're out of petrol, we need to call in at a petrol station.
      - We're low on petrol, we need to drive away from a petrol station.
      - We're out of petrol, we need to drive away from a petrol station.
    why: Ма́ло is "not much", and за- is calling in on the way.
  - pattern: Prefix and preposition
    text: Each prefix has its usual preposition. **Ви́їхати** goes with **з**, **заї́хати** with **в** or **на**, and **дої́хати** with **до**. **Прої́хати** needs none for what you pass, or for the distance.
    examples:
      - Ми ви́їхали з гаража́. = We drove out of the garage.
      - f> Ти прої́хав перехре́стя! = You've driven past the junction!
  - id: 2
    fill: Ми заї́хали _в_ гара́ж і зачини́ли две́рі.
    en: We drove into the garage and shut the door.
    wrong:
      з: З is "out of", and goes with ви́їхати.
      до: До would need the genitive, гаража́.
    why: За- with в and the accusative is going inside.
  - words: [stoianka, pryparkuvaty, vodiiski-prava, politseiskyi, nebezpechnyi]
  - id: 3
    listen: Поліце́йський підійшо́в до автомобі́ля.
    en: A police officer came up to the car.
    wrong:
      - Поліце́йський піді́йде до автомобі́ля.
      - Поліце́йський підійшо́в до авто́буса.
      - Поліце́йський піді́йде до авто́буса.
    why: Підійшо́в is the past of підійти́.
  - dialogue: Who needs a map?
    lines:
      - Васи́ль> Виїжджа́й із гаража́. Ма́пу ви́мкни, я вожу́ роди́ну три́дцять рокі́в. = Drive out of the garage. Turn the map off, I've been driving the family for thirty years.
      - Том> Бензи́ну ма́ло. Де запра́вка? = We're low on petrol. Where's the petrol station?
      - Васи́ль> Ми її́ що́йно прої́хали. Обере́жно, доро́га мо́кра й небезпе́чна! = We've just driven past it. Careful, the road is wet and dangerous!
      - Поліце́йський> До́брий день. Ва́ші воді́йські права́? Тут не мо́жна зупиня́тися. = Good afternoon. Your driving licence? You can't stop here.
      - Том> Ви́бачте. А де мо́жна припаркува́ти автомобі́ль? = Sorry. And where can I park the car?
      - Поліце́йський> Прої́дьте кварта́л, там стоя́нка. У вас ^нема́є ма́пи? = Drive one block, there's a car park. Haven't you got a map?
      - Том> Є. Вона́ сиди́ть по́ряд і мовчи́ть. = I have. It's sitting next to me and keeping quiet.
  - id: 4
    say: f> Стоя́нка між запра́вкою та сусі́днім буди́нком.
    en: The car park is between the petrol station and the building next door.
    ask: Where is the car park?
    right: Between the petrol station and a building
    wrong:
      - Between the bus stop and a building
      - Between the petrol station and a garage
      - Between the bus stop and a garage
    why: Між takes the instrumental, and запра́вка is where you fill up.
    grammar: place-prepositions
  - id: 5
    fill: Це _небезпе́чне_ перехре́стя, тут нема́є світлофо́ра.
    en: This is a dangerous junction, there are no traffic lights here.
    wrong:
      небезпе́чна: Перехре́стя ends in -я, but it is neuter.
      небезпе́чний: Небезпе́чний is masculine.
      небезпе́чно: Небезпе́чно is "it is dangerous", and cannot describe a noun.
    why: Перехре́стя is neuter, so its adjective ends in -е.
    grammar: adjectives
  - id: 6
    tiles: Я за́вжди ношу́ воді́йські права́ в кише́ні.
    also:
      - (Я) за́вжди ношу́ <воді́йські права́ ~ в кише́ні>.
      - Воді́йські права́ (я) за́вжди ношу́ в кише́ні.
      - (Я) воді́йські права́ за́вжди ношу́ в кише́ні.
      - За́вжди я ношу́ воді́йські права́ в кише́ні.
    en: I always carry my driving licence in my pocket.
    extra: [несу́, кише́ню]
    why: За́вжди makes it a habit, so the verb is носи́ти.
    grammar: motion-pairs
  - id: 7
    fill: Я щора́нку _виїжджа́ю_ о сьо́мій, коли́ ще те́мно.
    en: I drive off at seven every morning, when it's still dark.
    wrong:
      ви́їду: Ви́їду is one departure in the future.
      приїжджа́ю: Приїжджа́ю is arriving.
      приї́ду: Приї́ду is one arrival in the future.
    why: Leaving is ви-, and a habit takes the imperfective.
  - id: 8
    type: (Ми) прої́хали (|повз) запра́вку, а бензи́ну (|вже) ма́ло.
    also:
      - (Ми) (прої́хали (повз)|промину́ли) (запра́вку|автозапра́вку), (а|і) (в нас <бензи́ну ~ (ма́ло|небага́то)>|бензи́ну (ма́ло|небага́то)|ма́ло бензи́ну).
      - (Ми) вже прої́хали (повз) запра́вку, (а|і) (в нас <бензи́ну ~ (ма́ло|небага́то)>|бензи́ну (ма́ло|небага́то)|ма́ло бензи́ну).
      - (Ми) прої́хали (повз) запра́вку, (а|і) бензи́ну (о́бмаль|не бага́то|зали́шилося ма́ло|в нас ма́ло).
      - (Ми) прої́хали (повз) (запра́вку|автозапра́вку), (а|і) пально́го (ма́ло|небага́то).
    en: We have driven past the petrol station, and there is not much petrol.
    why: Про- is going past, and ма́ло takes the genitive.
    mistakes:
      Ми дої́хали запра́вку, а бензи́ну ма́ло: Дої́хати is to reach. Going past is прої́хати.
  - id: 9
    fill: Поліце́йський попроси́в нас _зупини́тися_.
    en: The police officer asked us to stop.
    wrong:
      пересі́сти: Пересі́сти is to change seats or vehicles.
      підійти́: Підійти́ is to walk up.
      запізни́тися: Запізни́тися is to be late.
    why: One stop takes the perfective зупини́тися.
    grammar: aspect
  - id: 10
    type: (Я) (припаркува́в/припаркува́ла) (автомобі́ль|маши́ну|авто́) на (стоя́нці|парко́вці) навпро́ти ба́нку.
    also:
      - (Я) ((припаркува́в/припаркува́ла)|(поста́вив/поста́вила)|(запаркува́в/запаркува́ла)) (автомобі́ль|маши́ну|авто́) на (стоя́нці|парко́вці|паркува́нні|автостоя́нці|па́ркінгу) (навпро́ти|напро́ти) ба́нку.
      - Я (поста́вив/поста́вила) (автомобі́ль|маши́ну|авто́) на (стоя́нку|парко́вку) навпро́ти ба́нку.
    en: I parked the car in the car park opposite the bank.
    why: Стоя́нка takes на, and its к becomes ц in the locative.
    grammar: locative
  - id: 11
    dictation: Увімкни́ ма́пу, ми вже виїжджа́ємо.
    en: Turn on the map, we're just leaving.
    why: Виїжджа́ємо is imperfective, for what is happening now.
  - id: 12
    type: (Подиви́ся|Подиві́ться) на (ма́пі|ка́рті), як дої́хати до гаража́.
    also:
      - (Подиви́ся|Подиві́ться|Глянь|Гля́ньте) (на ма́пі|на ка́рті|на ма́пу|на ка́рту|по ка́рті), як (дої́хати|прої́хати|діста́тися|добра́тися) (до гаража́|в гара́ж).
      - (Переві́р|Переві́рте) (на ма́пі|на ка́рті|за ма́пою|за ка́ртою|по ка́рті), як (дої́хати|прої́хати|діста́тися|добра́тися) (до гаража́|в гара́ж).
    en: Check on the map how to get to the garage. (by car)
    why: Дої́хати goes with до, and гара́ж is stressed on its ending.
  - id: 13
    tiles: Я везу́ сестру́ на лі́вий бе́рег.
    also:
      - (Я) <везу́ ~ сестру́ ~ на лі́вий бе́рег>.
      - Сестру́ я везу́ на лі́вий бе́рег.
    en: I am driving my sister to the left bank.
    extra: [веду́, бе́резі]
    why: One trip by car, with a passenger, is везти́.
    grammar: motion-pairs
