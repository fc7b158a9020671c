title: "Review: a day on the move"
situation: Tom takes Mariia back to her train, and afterwards Oksana asks how it went.
grammar: motion-prefixes
review: true
steps:
  - dialogue: To the station
    lines:
      - Марі́я> Ми ^встига́ємо? По́тяг прихо́дить о тре́тій і стої́ть п'ять хвили́н. = Are we in time? The train comes in at three and stops for five minutes.
      - Том> Так, уже́ виїжджа́ємо. Ті́льки заї́демо на запра́вку по бензи́н. = Yes, we're leaving now. We'll just call in at the petrol station for petrol.
      - Марі́я> Ми зно́ву прої́хали цей собо́р. І цей фонта́н теж. = We've driven past this cathedral again. And this fountain too.
      - Том> Ма́па пока́зує, що це прями́й маршру́т. = The map shows that this is the direct route.
      - Марі́я> То́ме, припарку́й маши́ну. Я переся́ду на метро́. = Tom, park the car. I'll change to the metro.
      - Том> А валі́за? Я ж везу́ твою́ валі́зу! = What about the suitcase? I've got your suitcase in the car!
  - id: 1
    say: "f> Центра́льна ву́лиця небезпе́чна: там ремонту́ють доро́гу."
    en: "The main street is dangerous: they are repairing the road there."
    ask: What is wrong with the main street?
    right: The road is being repaired
    wrong:
      - The bridge is being repaired
      - The road is being cleared of snow
      - The bridge is being cleared of snow
    why: Ремонту́ють with no subject is "they are repairing".
    grammar: adjectives
  - id: 2
    fill: Том ча́сто _во́дить_ госте́й на прогу́лянки.
    en: Tom often takes guests on walks. (on foot)
    wrong:
      несе́: Несе́ is carrying someone, on one trip.
      во́зить: Во́зить is by transport.
      везе́: Везе́ is one trip by transport.
    why: The guests are on foot, and it is a habit, so води́ти.
    grammar: motion-pairs
  - id: 3
    meaning: Я поста́вив автомобі́ль у гара́ж, а воді́йські права́ забу́в.
    en: I put the car in the garage, but forgot my driving licence.
    wrong:
      - I put the car in the car park, but forgot my driving licence.
      - I put the car in the garage, but forgot my gold watch.
      - I put the car in the car park, but forgot my gold watch.
    why: Поста́вити is the everyday verb for putting a car somewhere.
    grammar: past-aspect
  - id: 4
    tiles: Поліце́йський переві́рив мої́ воді́йські права́.
    also:
      - Мої́ воді́йські права́ переві́рив поліце́йський.
    en: The police officer checked my driving licence.
    extra: [моє́, поліце́йського]
    why: Права́ is plural, so it takes мої́.
    grammar: plurals
  - id: 5
    fill: Щоб _перейти́_ проспе́кт, іді́ть у підзе́мний перехі́д.
    en: To cross the avenue, go into the underpass.
    wrong:
      прої́хати: Прої́хати is to drive past.
      пройти́: Пройти́ проспе́кт would be to walk its length.
      переї́хати: Переї́хати is across, but on wheels.
    why: Across is пере-, and on foot is -йти.
  - id: 6
    type: Якщо́ (ми) ви́їдемо за́раз, (|то) (|ми) всти́гнемо заї́хати на запра́вку.
    also:
      - Якщо́ (ми) <(ви́їдемо|пої́демо|ви́рушимо) ~ за́раз>, (то) ((ми) (всти́гнемо|ма́тимемо час)|в нас бу́де час) заї́хати на (запра́вку|автозапра́вку).
      - Якщо́ (ми) <ви́йдемо ~ за́раз>, (то) ((ми) (всти́гнемо|ма́тимемо час)|в нас бу́де час) заї́хати на запра́вку.
      - Ми всти́гнемо заї́хати на запра́вку, якщо́ <(ви́їдемо|пої́демо) ~ за́раз>.
    en: If we leave now, we will have time to call in at the petrol station.
    why: Ви- is leaving, and за- is calling in.
  - id: 7
    listen: f> Я зустріча́ла ма́му на перо́ні.
    en: I was meeting Mum on the platform.
    wrong:
      - Я зустрі́ла ма́му на перо́ні.
      - Я зустріча́ла ма́му на перехо́ді.
      - Я зустрі́ла ма́му на перехо́ді.
    why: Зустріча́ла is imperfective, and says what she was there for.
    grammar: past-aspect
  - dialogue: That evening
    lines:
      - Окса́на> Ну, розповіда́й. Ви ^дої́хали? = Well, tell me. Did you get there?
      - Том> Марі́я дої́хала на метро́ й не запізни́лася. А я приві́з валі́зу. = Mariia got there by metro and wasn't late. And I brought the suitcase.
      - Окса́на> На перо́н? Вча́сно? = To the platform? In time?
      - Том> Додо́му. Стоя́нки не було́, і поліце́йський не дозво́лив зупини́тися. = Home. There was no car park, and a policeman wouldn't let me stop.
      - Окса́на> То вона́ в кутку́, у віта́льні? = So it's in the corner, in the living room?
      - Том> Так. Післяза́втра я ї́ду до Льво́ва. = Yes. The day after tomorrow I'm going to Lviv.
  - id: 8
    tiles: Маршру́тка ї́де вго́ру, до собо́ру.
    also:
      - Маршру́тка ї́де до собо́ру, вго́ру.
      - Маршру́тка вго́ру ї́де, до собо́ру.
      - Уго́ру, до собо́ру, ї́де маршру́тка.
    en: The minibus is going uphill, to the cathedral.
    extra: [ї́здить, собо́р]
    why: One trip in one direction takes ї́хати.
    grammar: motion-pairs
  - id: 9
    fill: Фонта́н між собо́ром і _па́м'ятником_.
    en: The fountain is between the cathedral and the monument.
    wrong:
      па́м'ятника: Па́м'ятника follows бі́ля or до.
      па́м'ятнику: Па́м'ятнику is the dative or the locative.
    why: Між puts both nouns in the instrumental.
    grammar: place-prepositions
  - id: 10
    say: Ви ^вихо́дите бі́ля істори́чного музе́ю?
    en: Are you getting off by the history museum?
    ask: You are staying on until the bridge. What do you answer?
    right: Ні, я ї́ду до мо́сту.
    wrong:
      - Ні, я йду до мо́сту.
    why: You are riding, so it is ї́ду. The person behind you wants to get past.
    grammar: motion-pairs
    culture: city-transport
  - id: 11
    type: (Ми) пройшли́ два кварта́ли й дійшли́ до перехре́стя.
    also:
      - (Ми) пройшли́ ((пі́шки) два кварта́ли|два кварта́ли пі́шки) й (дійшли́ до|діста́лися (до)|ви́йшли на|підійшли́ до) перехре́стя.
    en: We walked two blocks and reached the crossroads.
    why: Про- covers the distance, and ді- brings you to the goal.
  - id: 12
    tiles: Бензи́н мо́жна оплати́ти ка́рткою.
    also:
      - <Бензи́н ~ мо́жна оплати́ти ~ ка́рткою>.
      - Мо́жна <бензи́н ~ ка́рткою> оплати́ти.
      - <Бензи́н ~ мо́жна> ка́рткою оплати́ти.
      - Оплати́ти бензи́н мо́жна ка́рткою.
    en: You can pay for the petrol by card.
    extra: [ка́ртку, бензи́ном]
    why: The petrol is the object, and the card is the instrument.
    grammar: instrumental
  - id: 13
    type: Ма́па пока́зує, що (ми) ї́демо в і́ншому на́прямку.
    also:
      - (Ма́па|Ка́рта) пока́зує, що (ми) (ї́демо|ру́хаємося) (в (і́ншому|протиле́жному|зворо́тному) (на́прямку|на́прямі)|в (і́нший|протиле́жний) бік|в і́ншу сто́рону).
      - На (ма́пі|ка́рті) ви́дно, що ми ї́демо в ((і́ншому|протиле́жному) на́прямку|(і́нший|протиле́жний) бік).
    en: The map shows that we are driving in the other direction.
    why: Direction is в with the locative, even though you are moving.
    grammar: motion-pairs
  - id: 14
    type: (Я) (приві́з/привезла́) поли́цю, (а|і) ма́йстер <її́ ~ пові́сив>.
    also:
      - (Я) (приві́з/привезла́) (поли́цю|поли́чку) (|маши́ною|на маши́ні|автомобі́лем|на автомобі́лі|на авто́), (а|і) ма́йстер <її́ ~ (пові́сив|почепи́в)>.
      - Я (приві́з/привезла́) (поли́цю|поли́чку) (|маши́ною|на маши́ні), а ма́йстер пові́сив.
    en: I brought the shelf by car, and the repairman hung it up.
    why: Привезти́ already says that it came on wheels.
