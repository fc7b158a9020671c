title: Pancakes
situation: Hanna teaches Tom to make pancakes, mostly by telling him what not to do.
grammar: command-aspect
steps:
  - words: [mlynets, skovoridka, smazhyty, tisto, tonkyi, varennia]
  - id: 1
    meaning: f> Я сма́жу тонкі́ млинці́ на старі́й сковорі́дці.
    en: I fry thin pancakes in an old frying pan.
    wrong:
      - I fry thin pancakes in a new frying pan.
      - I fry small pancakes in an old frying pan.
      - I fry small pancakes in a new frying pan.
    why: Тонкі́ is "thin", and food is fried на a pan.
    grammar: locative
  - id: 2
    listen: Ця сковорі́дка ле́гша й зручні́ша.
    en: This frying pan is lighter and handier.
    wrong:
      - Ця сковорі́дка ле́гша й деше́вша.
      - Ця сковорі́дка ме́нша й зручні́ша.
      - Ця сковорі́дка ме́нша й деше́вша.
    why: Ле́гша comes from легка́, and зручні́ша from зру́чна.
    grammar: comparative
  - words: [zmishaty, nalyty, zamalo, dodavaty]
  - pattern: Don't!
    text: To tell someone not to do something, use **не** with the **imperfective**, even where the command to do it is perfective.
    examples:
      - f> Дода́й молока́, але́ не додава́й цу́кру. = Add some milk, but don't add sugar.
      - f> Порі́ж я́блуко, а бана́н не ріж. = Cut up the apple, but don't cut the banana.
  - dialogue: The first pancake
    lines:
      - Га́нна> Зміша́й я́йця з бо́рошном і нали́й молока́. Цього́ зама́ло, ще! = Mix the eggs with the flour and pour in some milk. That's too little, more!
      - Том> Мо́же, дода́ти па́чку ма́сла? = Shall I add a packet of butter?
      - Га́нна> Нічо́го не додава́й! Смаж. Млине́ць пови́нен бу́ти тонки́й. = Don't add anything! Get frying. A pancake has to be thin.
      - Том> У рекла́мі вони́ такі́ га́рні... А мій чо́рний. = They look so nice in the advert... And mine is black.
      - Га́нна> Не хвилю́йся, пе́рший за́вжди таки́й. Ой, а де моя́ срі́бна сере́жка? = Don't worry, the first one always is. Oh, where is my silver earring?
      - Том> Здає́ться, у ті́сті. Це ^теж ваш реце́пт? = In the batter, I think. Is that part of your recipe too?
      - Га́нна> Не жарту́й, а шука́й! І шви́дше! = Stop joking and look for it! And be quick!
  - id: 3
    fill: Не _додава́й_ бі́льше бо́рошна, ті́сто гото́ве.
    en: Don't add any more flour, the batter is ready.
    wrong:
      дода́й: Дода́й is for telling someone to add it. A plain "don't" takes the imperfective.
    why: After не, the command is the imperfective додава́й.
  - id: 4
    say: f> Не став сковорі́дку на плиту́, споча́тку почи́сть її́.
    en: Don't put the pan on the cooker, clean it first.
    ask: What should you do now?
    right: Clean the frying pan
    wrong:
      - Clean the cooker
      - Heat the frying pan
      - Heat the cooker
    why: Не став says what not to do, and почи́сть її́ is the job to be done.
  - id: 5
    fill: У нас зама́ло _варе́ння_, ті́льки одна́ ба́нка.
    en: We have too little jam, only one jar.
    wrong:
      варе́нням: Варе́нням is the instrumental, as in "with jam".
    why: Зама́ло takes the genitive, where варе́ння looks unchanged.
    culture: the-cellar
    grammar: quantities
  - id: 6
    tiles: Зваж бо́рошно й зміша́й його́ з молоко́м.
    also:
      - <Зваж ~ бо́рошно> й (зміша́й його́ з молоко́м|зміша́й з молоко́м|з молоко́м його́ зміша́й).
    en: Weigh the flour and mix it with the milk. (informal)
    extra: [молока́, її́]
    why: Each step is done once, so both commands are perfective.
  - id: 7
    fill: Не _ріж_ млинці́, ми їмо́ їх рука́ми.
    en: Don't cut the pancakes, we eat them with our hands.
    wrong:
      порі́ж: Порі́ж is for telling someone to cut them up. A plain "don't" takes the imperfective.
    why: Не goes with ріж, from the imperfective рі́зати.
  - id: 8
    fill: Молоко́ _кипи́ть_! Шви́дше ви́мкни плиту́!
    en: The milk is boiling! Quick, turn off the cooker!
    wrong:
      ва́рить: Ва́рить is what a cook does.
    why: A liquid кипи́ть by itself.
  - id: 9
    tiles: Не трима́й па́чку ма́сла бі́ля плити́.
    also:
      - <Не трима́й ~ па́чку ма́сла ~ бі́ля плити́>.
    en: Don't keep the packet of butter near the cooker. (informal)
    extra: [па́чка, плиту́]
    why: Трима́й is imperfective, as a "don't" should be.
  - id: 10
    type: Нали́й тро́хи олі́ї на сковорі́дку.
    also:
      - (Нали́й|Влий) <(тро́хи|тро́шки|трі́шки) олі́ї ~ (на|в) (сковорі́дку|сковороду́|пате́льню)>.
    en: Pour a little oil into the frying pan. (informal)
    why: Тро́хи takes the genitive, and oil goes на a pan.
  - id: 11
    type: Не смаж млинці́, по́ки сковорі́дка холо́дна.
    also:
      - Не (смаж|печи́) (млинці́|млинці́в), (по́ки|до́ки|коли́) (сковорі́дка|сковорода́|пате́льня) (|ще) холо́дна.
      - (По́ки|До́ки) (сковорі́дка|сковорода́|пате́льня) (|ще) холо́дна, не (смаж|печи́) (млинці́|млинці́в).
    en: Don't fry the pancakes while the frying pan is cold. (informal)
    why: "\"Don't\" is не with the imperfective смаж."
  - id: 12
    type: Я все (роби́в|роби́ла) так са́мо, (але́|проте́|одна́к) млинці́ не тонкі́.
    also:
      - (Я) <(роби́в|роби́ла|зроби́в|зроби́ла) ~ все> так са́мо, (але́|проте́|одна́к|а) млинці́ (не тонкі́|не тоне́нькі|ви́йшли не тонкі́|не ви́йшли тонки́ми).
      - (Я) <(роби́в|роби́ла|зроби́в|зроби́ла) ~ все> одна́ково, (але́|проте́|а) млинці́ (|ви́йшли) не тонкі́.
    en: I did everything the same way, but the pancakes are not thin.
    why: Так са́мо says how it was done, and тонкі́ agrees with млинці́.
    grammar: comparative
  - id: 13
    meaning: Не поверта́й кастру́лю сусі́дці, ми ще ва́римо борщ.
    en: Don't return the pot to the neighbour, we are still making borshch.
    wrong:
      - Don't return the pot to the neighbour, we are still making coffee.
      - Don't show the pot to the neighbour, we are still making borshch.
      - Don't show the pot to the neighbour, we are still making coffee.
    why: Не поверта́й is "don't give back", with the imperfective.
