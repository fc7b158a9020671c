title: Every day, or just today?
situation: Tom is carrying a rug downstairs when he meets his neighbour Mykola and the dog.
grammar: motion-pairs
steps:
  - words: [marshrut, shchoranku, miskyi, avtomobil, zruchno]
  - id: 1
    meaning: f> Я щора́нку ї́жджу міськи́м авто́бусом.
    en: I take a city bus every morning.
    wrong:
      - I take a city bus every evening.
      - I take a city tram every morning.
      - I take a city tram every evening.
    why: Щора́нку is built like щодня́. A repeated trip takes ї́здити.
  - pattern: One way, or there and back
    text: "**Іти́** and **ї́хати** show someone on the way. **Ходи́ти** and **ї́здити** are for a habit, and in the past also for one trip there and back."
    examples:
      - Коли́ я йшов додо́му, було́ те́мно. = When I was walking home, it was dark.
      - f> Учо́ра я ї́здила до ма́ми. = Yesterday I went to Mum's (and came back).
  - id: 2
    fill: Учо́ра ми _ходи́ли_ на виста́ву.
    en: Yesterday we went to a play. (there and back)
    wrong:
      йшли: Йшли means that you were on the way there.
      йдемо́: Йдемо́ is a trip that is under way or planned.
    why: You went, saw the play and came home, so it is ходи́ли.
  - id: 3
    say: Мені́ зру́чно, бо зупи́нка навпро́ти буди́нку.
    en: It's convenient for me, because the stop is opposite the building.
    ask: Where is the stop?
    right: Opposite the building
    wrong:
      - Behind the building
      - Opposite the school
      - Behind the school
    why: Навпро́ти is "opposite", and мені́ зру́чно says that it suits him.
  - words: [nosyty, vezty, vozyty, vesty, vodyty]
  - pattern: Three more pairs
    text: To take something in your hands is **нести́**, on wheels **везти́**, and on its own feet **вести́**. For a habit they become **носи́ти**, **вози́ти** and **води́ти**.
    examples:
      - f> Я несу́ ва́зу. = I am carrying a vase.
      - Він во́зить пасажи́рів. = He drives passengers.
      - f> Я веду́ си́на до шко́ли. = I am walking my son to school.
  - id: 4
    listen: Вона́ во́зить діте́й у басе́йн.
    en: She drives the children to the pool.
    wrong:
      - Вона́ во́дить діте́й у басе́йн.
      - Він во́зить діте́й у басе́йн.
      - Він во́дить діте́й у басе́йн.
    why: Во́зить, with з, is by transport. Во́дить, with д, would be on foot.
  - dialogue: A neighbour with a car
    lines:
      - Мико́ла> То́ме, куди́ ви несете́ цей ки́лим? = Tom, where are you carrying that rug?
      - Том> На трамва́й. Везу́ його́ господи́ні. А ви куди́ йдете́? = To the tram. I'm taking it to the landlady. And where are you going?
      - Мико́ла> Веду́ пса в парк. Я щора́нку воджу́ його́ туди́, це наш маршру́т. = I'm taking the dog to the park. I take him there every morning, it's our route.
      - Том> А це ^ваш автомобі́ль? = And is that your car?
      - Мико́ла> Мій. Але́ я вожу́ ті́льки карто́плю. Міськи́м тра́нспортом ї́здити зру́чно. = It is. But I only carry potatoes in it. Public transport is convenient.
      - Том> Зру́чно, коли́ не везе́ш ки́лим. = It is when you haven't got a rug with you.
      - Мико́ла> Тоді́ парк зачека́є. Сіда́йте! = Then the park can wait. Get in!
  - id: 5
    fill: Не мо́жу говори́ти, я _везу́_ ту́мбочку в таксі́.
    en: I can't talk, I'm moving a bedside table by taxi.
    wrong:
      вожу́: Вожу́ is a habit, but this is one trip, now.
      веду́: Веду́ is for someone who walks beside you.
      воджу́: Воджу́ is for walking someone somewhere regularly.
    why: One trip on wheels, under way now, takes везти́.
  - id: 6
    tiles: Куди́ ви ведете́ пса?
    also:
      - Куди́ (ви) <ведете́ ~ пса>?
      - Ви куди́ <ведете́ ~ пса>?
    en: Where are you taking the dog? (polite, on foot)
    extra: [несете́, де]
    why: The dog is walking, and this is one trip, so it is вести́.
  - id: 7
    fill: Я за́вжди _ношу́_ ключі́ в кише́ні.
    en: I always carry my keys in my pocket.
    wrong:
      несу́: Несу́ is one trip, but за́вжди makes it a habit.
      но́сить: Но́сить goes with він or вона́.
      несе́: Несе́ is one trip, and goes with він or вона́.
    why: A habit takes носи́ти, whose с becomes ш with я.
  - id: 8
    tiles: Це мій нови́й маршру́т на робо́ту.
    en: This is my new route to work.
    extra: [моя́, робо́ті]
    why: Маршру́т is masculine, and на робо́ту says where it goes.
    grammar: motion
  - id: 9
    type: (Я) <(щора́нку|ко́жного ра́нку|ко́жен ра́нок) ~ (вожу́|відво́жу)> (|свою́) (до́ньку|дочку́) (до шко́ли|в шко́лу).
    also:
      - (щора́нку|ко́жного ра́нку|ко́жен ра́нок) я (вожу́|відво́жу|підво́жу) (свою́) (до́ньку|дочку́) (до шко́ли|в шко́лу).
      - (Я) щора́нку підво́жу (свою́) (до́ньку|дочку́) до шко́ли.
      - (Я) (вожу́|відво́жу) (свою́) (до́ньку|дочку́) (до шко́ли|в шко́лу) (щора́нку|ко́жного ра́нку|ко́жен ра́нок).
      - (Я щора́нку|Щора́нку я|Щора́нку) везу́ (свою́) (до́ньку|дочку́) (до шко́ли|в шко́лу).
    en: I drive my daughter to school every morning.
    why: It is a habit, and by car, so the verb is вози́ти.
    mistakes:
      Я щора́нку воджу́ до́ньку до шко́ли: Воджу́ would mean that you walk her there. By car it is вожу́.
  - id: 10
    meaning: f> Я проспа́ла й тепе́р біжу́ на авто́бус.
    en: I overslept, and now I am running for the bus.
    wrong:
      - I got dressed, and now I am running for the bus.
      - I overslept, and now I am running for the train.
      - I got dressed, and now I am running for the train.
    why: Бі́гти and бі́гати are a pair too. Біжу́ is one dash, under way now.
  - id: 11
    type: (Я) не воджу́ (автомобі́ль|маши́ну|авто́), тому́ (|я) ходжу́ пі́шки.
    also:
      - (Я) не (воджу́ (|автомобі́ль|маши́ну|авто́|автомобі́ля|маши́ни)|керу́ю (автомобі́лем|маши́ною|авто́)), (тому́|тож|о́тже) (я) <ходжу́ ~ пі́шки>.
    en: I don't drive a car, so I go on foot. (as a rule)
    why: Both halves are about what you generally do, so води́ти and ходи́ти.
    mistakes:
      Я не вожу́ автомобі́ль, тому́ ходжу́ пі́шки: Вожу́ would mean that you transport the car. Driving it is воджу́.
  - id: 12
    type: (Ми) переї́хали, і тепе́р нам зру́чно ї́здити (на робо́ту|до робо́ти).
    also:
      - (Ми) переї́хали, і <(тепе́р|за́раз) ~ нам> зру́чно <(ї́здити|добира́тися|дістава́тися|доїжджа́ти) ~ (на робо́ту|до робо́ти)>.
      - (Ми) переї́хали, і (тепе́р|за́раз) зру́чно (ї́здити|добира́тися) на робо́ту.
      - (Ми) переї́хали, і <(тепе́р|за́раз) ~ нам> зру́чно ї́хати (на робо́ту|до робо́ти).
      - (Ми) переї́хали, і (тепе́р|за́раз) ї́здити (на робо́ту|до робо́ти) (нам) зру́чно.
      - (Ми) переї́хали, (тому́|тож|) тепе́р нам зру́чно ї́здити (на робо́ту|до робо́ти).
    en: We have moved, and now it is convenient for us to travel to work.
    why: Зру́чно takes the dative нам, and the daily journey is ї́здити.
  - id: 13
    dictation: Куди́ веде́ цей маршру́т?
    en: Where does this route lead?
    why: A route or a road leads one way, so it takes вести́.
