title: "Review: what a summer"
situation: On a wet November evening, Emma and Andrii compare their summers.
grammar: past
review: true
steps:
  - dialogue: Emma's summer
    lines:
      - Андрі́й> Зно́ву дощ! Е́ммо, що ти роби́ла влі́тку? = Rain again! Emma, what did you do in the summer?
      - Е́мма> У ме́не були́ кані́кули, і ми ї́здили в Оде́су. = I had my holidays, and we went to Odesa.
      - Андрі́й> Ти ^пла́вала в Чо́рному мо́рі? = Did you swim in the Black Sea?
      - Е́мма> Ні, я бою́ся холо́дної води́. Я гуля́ла і фотографува́ла мі́сто. = No, I am afraid of cold water. I went for walks and photographed the city.
      - Андрі́й> А ти займа́лася спо́ртом? = And did you do any sport?
      - Е́мма> Звича́йно! Я гра́ла в ша́хи на пля́жі. = Of course! I played chess on the beach.
  - id: 1
    say: f> У ме́не були́ кані́кули, і ми ї́здили в Оде́су.
    en: I had my holidays, and we went to Odesa.
    ask: Why was Emma free to travel?
    right: It was the university holidays
    wrong:
      - She had leave from work
      - It was the weekend
    why: Кані́кули are a student's holidays. Leave from work would be відпу́стка.
  - id: 2
    say: f> Я бою́ся холо́дної води́.
    en: I am afraid of cold water.
    ask: Why didn't Emma swim?
    right: She is afraid of cold water
    wrong:
      - She is afraid of strong winds
      - She was hungry
    why: "After бою́ся both words are in the genitive: холо́дної води́."
    grammar: genitive
  - id: 3
    fill: Ти ^пла́вала в Чо́рному _мо́рі_?
    en: Did you swim in the Black Sea?
    wrong:
      мо́ре: Чо́рному is in the locative, and the noun must match it.
      мо́ря: Мо́ря means "of the sea".
    why: The swimming happened in the sea, so both words are in the locative.
    grammar: locative
  - id: 4
    listen: f> Я гра́ла в ша́хи на пля́жі.
    en: I played chess on the beach.
    wrong:
      - Я гра́ю в ша́хи на пля́жі.
      - Я гра́ла в ша́хи на подві́р'ї.
    why: Гра́ла is a woman's past. The game takes в, and the beach takes на.
  - id: 5
    tiles: Що ви <роби́ли ~ на вихідни́х>?
    en: What did you do at the weekend? (polite)
    extra: [роби́в, ро́бите]
    also:
      - Що <роби́ли ~ на вихідни́х>?
      - На вихідни́х що ви роби́ли?
      - Ви що роби́ли на вихідни́х?
      - Ви на вихідни́х що роби́ли?
      - На вихідни́х ви що роби́ли?
      - Що роби́ли ви на вихідни́х?
    why: With ви the past ends in -ли, even for one person.
  - dialogue: Andrii's summer
    lines:
      - Е́мма> А де ви були́ у відпу́стці? За кордо́ном? = And where were you all on holiday? Abroad?
      - Андрі́й> Ні, у Карпа́тах. Ми жили́ в лі́сі, бі́ля о́зера. = No, in the Carpathians. We stayed in the forest, by a lake.
      - Е́мма> Там ^були́ твари́ни? = Were there any animals there?
      - Андрі́й> Були́ рі́зні птахи́. Але́ вве́чері я грав на гіта́рі і співа́в. = There were all sorts of birds. But in the evening I played the guitar and sang.
      - Е́мма> І що? = And then?
      - Андрі́й> І вра́нці птахі́в уже́ не було́. = And in the morning there were no birds any more.
      - Е́мма> Тепе́р я розумі́ю, чому́ в го́рах так ти́хо! = Now I understand why it is so quiet in the mountains!
  - id: 6
    say: Ми жили́ в лі́сі, бі́ля о́зера.
    en: We stayed in the forest, by a lake.
    ask: Where did Andrii's family stay?
    right: In a forest, by a lake
    wrong:
      - In a field, by a river
      - In a village, by the sea
    why: Жи́ти covers staying somewhere on holiday. Бі́ля takes the genitive, о́зера.
    grammar: locative
  - id: 7
    meaning: Вра́нці птахі́в уже́ не було́.
    en: In the morning there were no birds any more.
    wrong:
      - In the morning there were no birds yet.
      - In the morning the birds were already singing.
    why: Уже́ не means "not any more". Не було́, like нема́є, takes the genitive.
  - id: 8
    fill: Андрі́й грав _на_ гіта́рі.
    en: Andrii played the guitar.
    wrong:
      у: У is for games, such as football.
      з: З means "from" or "with".
    why: An instrument takes на and the locative.
    grammar: locative
  - id: 9
    fill: _Влі́тку_ ми ї́здили в го́ри.
    en: In summer we went to the mountains.
    wrong:
      Лі́то: Лі́то names the season. "In summer" has its own word.
      Навесні́: Навесні́ is "in spring".
      Восени́: Восени́ is "in autumn".
    why: Влі́тку says when, with no preposition.
    grammar: time
  - id: 10
    tiles: <Мені́ ~ найбі́льше> подо́бається приро́да Карпа́т.
    en: Most of all I like the scenery of the Carpathians.
    extra: [приро́ду, я]
    also:
      - <Мені́ подо́бається найбі́льше ~ приро́да Карпа́т>.
      - Мені́ подо́бається приро́да Карпа́т найбі́льше.
      - Приро́да Карпа́т (подо́бається мені́ найбі́льше|мені́ найбі́льше подо́бається).
      - Найбі́льше подо́бається мені́ приро́да Карпа́т.
      - Мені́ приро́да Карпа́т <подо́бається ~ найбі́льше>.
    why: Приро́да is the subject of подо́бається, and Карпа́т means "of the Carpathians".
    grammar: liking
  - id: 11
    dictation: Це було́ чудо́ве лі́то.
    en: It was a wonderful summer.
    why: Лі́то is neuter, so it takes було́ and чудо́ве.
  - id: 12
    type: (Я) <(був|була́) ~ у Карпа́тах>.
    en: I was in the Carpathians.
    also:
      - В Карпа́тах я (був|була́).
      - (Я) (побува́в|побува́ла) в Карпа́тах.
    why: A man says був and a woman була́. Where you were is in the locative plural.
    mistakes:
      Я був у Карпа́ти: У Карпа́ти is for going there. Being there is у Карпа́тах.
    grammar: locative
  - id: 13
    type: (Ми) <гра́ли ~ у футбо́л>.
    en: We played football.
    also:
      - (Ми) (погра́ли|зігра́ли) у футбо́л.
      - У футбо́л ми гра́ли.
    why: Ми takes -ли, and a game needs у.
    mistakes:
      Ми гра́ли футбо́л: A game needs у or в before it.
  - id: 14
    type: <Мені́ подо́бається ~ (ї́здити|ката́тися) на велосипе́ді>.
    en: I like riding a bike.
    also:
      - (Мені́ подо́бається|Я люблю́|Люблю́) (ї́здити|ката́тися|ката́тись) (на велосипе́ді|велосипе́дом).
    why: Ї́здити is riding in general, and you do it "on" a bike, in the locative.
    grammar: liking
  - id: 15
    type: Яка́ (твоя́|ва́ша|в те́бе|у вас) улю́блена пора́ ро́ку?
    en: What is your favourite season?
    also:
      - Яка́ пора́ ро́ку (твоя́|ва́ша) улю́блена?
      - Яки́й (твій|ваш) улю́блений сезо́н?
      - Яка́ пора́ ро́ку (тобі́|вам) <найбі́льше ~ подо́бається>?
      - Яка́ пора́ ро́ку (в те́бе|у вас) улю́блена?
      - Яку́ по́ру ро́ку (ти/ви) <найбі́льше ~ (лю́биш/лю́бите)>?
      - Яка́ (твоя́|ва́ша) найулю́бленіша пора́ ро́ку?
      - (Твоя́|Ва́ша) улю́блена пора́ ро́ку (|яка́)?
    why: Пора́ is feminine, and every word before it agrees.
    grammar: questions
