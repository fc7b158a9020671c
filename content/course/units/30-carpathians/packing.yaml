title: Packing
situation: The taxi to the station is on its way, and Taras has not started packing.
grammar: time-spans
steps:
  - words: [zbyraty, zibraty, zibratysia, znadobytysia]
  - pattern: In an hour, within an hour
    text: "**Че́рез** says how much later something happens. **За** says how long it takes to get it done, and goes with a perfective. Both take the accusative. You will also hear за for \"later\", but never че́рез for how long it takes."
    examples:
      - По́їзд че́рез годи́ну. = The train is in an hour.
      - f> Я зібра́лася за годи́ну. = I got ready in an hour.
      - Школя́р ви́вчив вірш за ве́чір. = The schoolboy learned the poem in an evening.
  - id: 1
    meaning: Я збира́в рюкза́к ці́лий ве́чір.
    en: I was packing my backpack all evening.
    wrong:
      - I was packing my backpack all morning.
      - I was packing my suitcase all evening.
      - I was packing my suitcase all morning.
    why: The imperfective збира́в and ці́лий ве́чір say how the time was spent.
  - words: [namet, likhtar, plashch, shorty, kupalnyk, fotoaparat]
  - id: 2
    listen: f> Тобі́ знадоби́ться сухи́й плащ.
    en: You will need a dry raincoat.
    wrong:
      - Мені́ знадоби́ться сухи́й плащ.
      - Йому́ знадоби́ться сухи́й плащ.
    why: The person who will need it is in the dative, тобі́.
    grammar: dative
  - dialogue: Five minutes
    lines:
      - Окса́на> Таксі́ бу́де че́рез пів годи́ни, а ти ті́льки збира́єш рюкза́к! = The taxi will be here in half an hour, and you are only now packing!
      - Тара́с> Я зберу́ся за п'ять хвили́н. Шо́рти, фотоапара́т — і все. = I'll be packed in five minutes. Shorts, camera, and that's it.
      - "Окса́на> А плащ? А ліхта́р? Гід ра́дить узя́ти наме́т: бу́демо ночува́ти в го́рах. = And a raincoat? And a torch? The guide advises taking a tent: we'll be sleeping in the mountains."
      - Тара́с> Це ж відпочи́нок! А що ти зібра́ла? Чому́ су́мка така́ важка́? = But it's a holiday! And what have you packed? Why is your bag so heavy?
      - Окса́на> Купа́льник, мазь, пла́стир, кра́плі від не́житю й за́сіб для шлу́нка. = A swimsuit, ointment, plasters, drops for a runny nose and a stomach remedy.
      - Тара́с> Ти що, запланува́ла там прийо́м паціє́нтів? Це не знадоби́ться! = What, have you planned to see patients there? That won't be needed!
      - Окса́на> Поба́чимо. Зазвича́й у ме́не оди́н паціє́нт, і це ти. = We'll see. I usually have one patient, and it's you.
  - id: 3
    say: "f> Купа́льник візьми́: на терито́рії готе́лю є глибо́кий басе́йн."
    en: "Take a swimsuit: there is a deep pool in the hotel grounds."
    ask: What should you take, and why?
    right: A swimsuit, for the pool
    wrong:
      - A swimsuit, for the lake
      - A camera, for the pool
      - A camera, for the lake
    why: Купа́льник comes from купа́тися, to bathe.
    grammar: imperative
  - id: 4
    fill: Я зібра́в наме́т _за_ де́сять хвили́н.
    en: It took me ten minutes to pack the tent.
    wrong:
      че́рез: Че́рез would mean that I packed it ten minutes later.
      на: На would mean that it was to stay packed for ten minutes.
    why: How long a job takes follows за.
  - id: 5
    tiles: Тобі́ знадобля́ться шо́рти й купа́льник.
    en: You will need shorts and a swimsuit.
    also:
      - Тобі́ знадобля́ться купа́льник і шо́рти.
      - (Шо́рти й купа́льник|Купа́льник і шо́рти) <тобі́ ~ знадобля́ться>.
    extra: [ти, знадоби́шся]
    why: The things are the subject, so the verb is plural.
    grammar: dative
  - id: 6
    fill: Тур почина́ється _че́рез_ два дні.
    en: The tour starts in two days.
    wrong:
      на: На два дні would be how long it lasts.
      пі́сля: Пі́сля goes with an event, such as пі́сля обі́ду.
    why: Че́рез says how much later something happens.
  - id: 7
    type: Візьми́ плащ, якщо́ не хо́чеш захворі́ти.
    en: Take a raincoat if you don't want to fall ill. (informal)
    also:
      - (Візьми́|Бери́) (|з собо́ю) (плащ|дощови́к), якщо́ (|ти) не хо́чеш (захворі́ти|застуди́тися).
      - Якщо́ (|ти) не хо́чеш захворі́ти, (|то) (візьми́|бери́) (|з собо́ю) (плащ|дощови́к).
    why: Falling ill is one event, so the verb is the perfective захворі́ти.
    grammar: command-aspect
  - id: 8
    fill: Хто злама́в мій _фотоапара́т_?
    en: Who has broken my camera?
    wrong:
      фотоапара́та: Фотоапара́та is the genitive, and would need мого́.
    why: A masculine thing looks the same as an object as it does in the dictionary.
    grammar: accusative
  - id: 9
    tiles: Ми зібра́лися за пів годи́ни.
    en: We got ready in half an hour.
    also:
      - <Ми зібра́лися ~ за пів годи́ни>.
      - Ми за пів годи́ни зібра́лися.
      - Зібра́лися ми за пів годи́ни.
    extra: [на, годи́ну]
    why: За says how long it took, and пів takes the genitive.
  - id: 10
    type: Гід ка́же, що нам знадобля́ться ліхта́р і пла́стир.
    en: The guide says that we will need a torch and a plaster.
    also:
      - (Гід|Екскурсово́д|Провідни́к) (ка́же|гово́рить), що нам (знадобля́ться|знадоби́ться|бу́дуть потрі́бні|потрі́бні бу́дуть|бу́де потрі́бен|потрі́бен бу́де|потрі́бні) (ліхта́р|ліхта́рик) і (пла́стир|лейкопла́стир).
    why: Нам is in the dative, and the two things are the subject.
    grammar: dative
    mistakes:
      Гід ка́же, що ми знадобимо́ся ліхта́р і пла́стир: The things are the subject of знадоби́тися, and the people are in the dative, нам.
  - id: 11
    type: Я збира́ю ре́чі, бо че́рез годи́ну тренува́ння.
    en: I am packing my things, because the workout is in an hour.
    also:
      - (Я) (збира́ю|паку́ю|склада́ю) (|свої́) ре́чі, (бо|тому́ що|а́дже) (|в ме́не) <(че́рез|за) годи́ну ~ тренува́ння>.
      - (Я) (збира́ю|паку́ю) (|свої́) ре́чі, (бо|тому́ що) тренува́ння (бу́де|почне́ться|почина́ється) (че́рез|за) годи́ну.
      - Я склада́ю (|свої́) ре́чі, бо тренува́ння (бу́де|почне́ться|почина́ється) (че́рез|за) годи́ну.
    why: Че́рез takes the accusative, so годи́на becomes годи́ну.
    mistakes:
      Я збира́ю ре́чі, бо в годи́ну тренува́ння: Before a length of time, "in" is че́рез.
  - id: 12
    dictation: f> Від засту́ди в ме́не теж є за́сіб.
    en: I have a remedy for a cold too.
    why: A remedy is від what it treats.
    grammar: genitive
  - id: 13
    tiles: У го́рах теж тре́ба чи́стити зу́би.
    en: You have to brush your teeth in the mountains too.
    also:
      - У го́рах теж тре́ба зу́би чи́стити.
      - У го́рах <чи́стити ~ зу́би> теж тре́ба.
      - <Чи́стити ~ зу́би> тре́ба в го́рах теж.
      - <Чи́стити ~ зу́би> в го́рах теж тре́ба.
      - Тре́ба <чи́стити ~ зу́би> в го́рах теж.
      - У го́рах тре́ба теж чи́стити зу́би.
    extra: [чи́стиш, зубі́в]
    why: A rule for everybody needs no person, just тре́ба and an infinitive.
    grammar: advice
