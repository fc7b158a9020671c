title: Showing a guest Kyiv
situation: Mariia knows Kyiv better than Tom does, but he has prepared a tour.
grammar: motion-prefixes
steps:
  - words: [prohulianka, pokazuvaty, istorychnyi, tsentralnyi, vhoru]
  - id: 1
    meaning: f> Ця ву́лиця веде́ вго́ру, в істори́чний центр.
    en: This street leads uphill, to the historic centre.
    wrong:
      - This street leads downhill, to the historic centre.
      - This street leads uphill, to the modern centre.
      - This street leads downhill, to the modern centre.
    why: Вго́ру comes from гора́, and is the opposite of вниз.
    grammar: motion-pairs
  - id: 2
    fill: За́раз я _пока́зую_ Марі́ї мі́сто.
    en: Right now I am showing Mariia the city.
    wrong:
      покажу́: Покажу́ is perfective, "I will show".
      показа́в: Показа́в is the past.
      пока́зував: Пока́зував is the past.
    why: Only the imperfective пока́зувати has a present.
    grammar: aspect
  - words: [pamiatnyk, sobor, fontan, zolotyi]
  - id: 3
    listen: Цей собо́р ма́є золоти́й дах.
    en: This cathedral has a golden roof.
    wrong:
      - Той собо́р ма́є золоти́й дах.
      - Цей собо́р мав золоти́й дах.
      - Той собо́р мав золоти́й дах.
    why: Цей is "this", and ма́є is the present.
    grammar: having
  - dialogue: Tom's tour
    lines:
      - Том> На́ша прогу́лянка почина́ється тут, на центра́льній пло́щі. = Our walk begins here, on the central square.
      - Марі́я> А де фонта́ни? Ти ж пока́зував мені́ фо́то. = And where are the fountains? You showed me a photo, after all.
      - Том> Узи́мку вони́ не працю́ють. Тепе́р ідемо́ вго́ру, до собо́ру. = They don't work in winter. Now we go uphill, to the cathedral.
      - Марі́я> Уже́ ба́чу, він бі́лий і золоти́й! А кому́ цей па́м'ятник? = I can see it already, it's white and gold! And who is this monument to?
      - Том> Це істори́чний па́м'ятник. Я вчо́ра ви́вчив ім'я́, але́ забу́в. = It's a historic monument. I learned the name yesterday, but I've forgotten it.
      - Марі́я> Богда́нові. Я п'ять рокі́в ходи́ла ціє́ю ву́лицею в університе́т. = To Bohdan (Khmelnytsky). I walked this way to university for five years.
      - Том> Тоді́ веди́ ти. Де тут за́тишне кафе́? = Then you lead. Where is there a cosy café round here?
  - id: 4
    say: f> Перейді́ть пло́щу й підійді́ть до па́м'ятника.
    en: Cross the square and go up to the monument.
    ask: Where should you go?
    right: Across the square to the monument
    wrong:
      - Across the street to the monument
      - Across the square to the fountain
      - Across the street to the fountain
    why: Пере- takes you across, and під- brings you up close.
  - id: 5
    tiles: Зустріча́й нас бі́ля центра́льного вхо́ду.
    also:
      - <Зустріча́й нас ~ бі́ля центра́льного вхо́ду>.
      - Нас зустріча́й бі́ля центра́льного вхо́ду.
    en: Meet us by the main entrance.
    extra: [центра́льний, вхід]
    why: Бі́ля takes the genitive, in the adjective too.
    grammar: genitive
  - id: 6
    fill: Ми пішли́ вго́ру й дійшли́ до _па́м'ятника_.
    en: We walked uphill and reached the monument.
    wrong:
      па́м'ятникові: Па́м'ятникові is the dative.
      па́м'ятником: Па́м'ятником follows пе́ред or за.
      па́м'ятнику: Па́м'ятнику is the dative or the locative.
    why: Дійти́ goes with до and the genitive.
  - id: 7
    meaning: Поліце́йський пока́зує нам на́прямок на ма́пі.
    en: A police officer is showing us the direction on the map.
    wrong:
      - A police officer was showing us the direction on the map.
      - A police officer is showing us the station on the map.
      - A police officer was showing us the station on the map.
    why: Пока́зує is the present, and на́прямок is the way to go.
    grammar: aspect
  - id: 8
    type: (Ми) запроси́ли сусі́дів на прогу́лянку, (але́|проте́) <(поча́вся|пішо́в) ~ дощ>.
    also:
      - (Ми) (запроси́ли|покли́кали) сусі́дів (на прогу́лянку|погуля́ти|прогуля́тися), (але́|проте́|та) (<(поча́вся|пішо́в) ~ дощ>|поча́в (іти́|па́дати) дощ|почало́ дощи́ти).
    en: We invited the neighbours for a walk, but it started to rain.
    why: You invite someone на an event, in the accusative.
    grammar: past-aspect
  - id: 9
    tiles: Пе́ред собо́ром є стоя́нка.
    also:
      - Є стоя́нка пе́ред собо́ром.
      - Стоя́нка є пе́ред собо́ром.
      - Пе́ред собо́ром стоя́нка.
    en: There is a car park in front of the cathedral.
    extra: [собо́ру, за]
    why: Пе́ред takes the instrumental, собо́ром.
    grammar: place-prepositions
  - id: 10
    type: <Підійді́ть ~ до (фонта́на|фонта́ну)>, і (ви) поба́чите золоти́й годи́нник.
    also:
      - (Підійді́ть (|бли́жче|бли́зько)|Дійді́ть) до (фонта́на|фонта́ну), і (ви) (там) поба́чите золоти́й годи́нник.
      - Підійді́ть до (фонта́на|фонта́ну) (бли́жче|бли́зько), і (ви) поба́чите золоти́й годи́нник.
    en: Go up close to the fountain, and you will see a golden clock. (polite)
    why: "\"Go up to\" is підійти́ до, with nothing about height."
  - id: 11
    dictation: Нам ду́же сподо́балася прогу́лянка.
    en: We really enjoyed the walk.
    why: The walk did the pleasing, so the verb is feminine.
    grammar: liking
  - id: 12
    type: Післяза́втра (ми) (пі́демо|йдемо́) на прогу́лянку в істори́чний центр.
    also:
      - (Післяза́втра (ми) (пі́демо|йдемо́)|Ми <післяза́втра ~ (пі́демо|йдемо́)>) (на прогу́лянку|гуля́ти|погуля́ти|прогуля́тися) (в істори́чний центр|до істори́чного це́нтру) (мі́ста).
      - (Ми) (пі́демо|йдемо́) <(на прогу́лянку|гуля́ти|погуля́ти) ~ (в істори́чний центр|до істори́чного це́нтру)> післяза́втра.
      - Післяза́втра (ми) (пі́демо|йдемо́|пої́демо) (в істори́чний центр|до істори́чного це́нтру) (на прогу́лянку|гуля́ти|погуля́ти).
      - (Післяза́втра (ми)|Ми післяза́втра) прогуля́ємося (в істори́чний центр|до істори́чного це́нтру).
    en: The day after tomorrow we will go for a walk to the historic centre.
    why: Both на and в take the accusative here, because they say where to.
    grammar: motion
  - id: 13
    tiles: Ми припаркува́ли автомобі́ль за світлофо́ром.
    also:
      - (Ми) <припаркува́ли ~ автомобі́ль ~ за світлофо́ром>.
      - Автомобі́ль ми припаркува́ли за світлофо́ром.
      - За світлофо́ром ми припаркува́ли автомобі́ль.
    en: We parked the car beyond the traffic lights.
    extra: [світлофо́ра, автомобі́лем]
    why: За with the instrumental is "behind" or "beyond".
    grammar: place-prepositions
