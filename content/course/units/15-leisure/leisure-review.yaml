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
      - Е́мма> Ні, я бою́ся холо́дної води́. Я гуля́ла й фотографува́ла мі́сто. = No, I am afraid of cold water. I went for walks and photographed the city.
      - Андрі́й> А пого́да? На пі́вдні ж за́вжди со́нце. = And the weather? It is always sunny in the south, after all.
      - Е́мма> Було́ хма́рно, але́ пові́тря те́пле. Уве́чері ми ходи́ли на вечі́рки й танцюва́ли. = It was cloudy, but the air was warm. In the evenings we went to parties and danced.
      - Андрі́й> А ти ^займа́лася спо́ртом? = And did you do any sport?
      - Е́мма> Звича́йно! Я гра́ла в ша́хи на пля́жі. = Of course! I played chess on the beach.
  - id: 1
    say: f> У кінці́ лі́та в ме́не була́ відпу́стка.
    en: At the end of the summer I had leave from work.
    ask: What did she have, and when?
    right: Leave from work, in late summer
    wrong:
      - Leave from work, in late spring
      - School holidays, in late summer
      - School holidays, in late spring
    why: Відпу́стка is leave from work. A student's holidays would be кані́кули.
  - id: 3
    tiles: (Ми) <ча́сто ~ бува́ємо> на цьо́му о́строві.
    en: We often visit this island.
    extra: [цей, о́стрів]
    also:
      - На цьо́му о́строві ми <ча́сто ~ бува́ємо>.
      - (Ми) бува́ємо на цьо́му о́строві ча́сто.
    why: Бува́ти is to be somewhere from time to time, so it takes на with the locative.
    grammar: locative
  - id: 2
    say: f> На пі́вдні був си́льний ві́тер, і кораблі́ не ходи́ли.
    en: There was a strong wind in the south, and no ships were sailing.
    ask: What was the trouble?
    right: Wind in the south
    wrong:
      - Wind in the north
      - Snow in the south
      - Snow in the north
    why: На пі́вдні is "in the south". Ships "walk" in Ukrainian, as buses do.
    grammar: locative
  - id: 4
    tiles: На́ша кома́нда <гра́ла в баскетбо́л ~ на стадіо́ні>.
    en: Our team played basketball at the stadium.
    extra: [грав, стадіо́н]
    also:
      - На стадіо́ні на́ша кома́нда гра́ла в баскетбо́л.
      - На́ша кома́нда гра́ла на стадіо́ні в баскетбо́л.
    why: Кома́нда is feminine, so the past is гра́ла. The game takes в, and the stadium takes на.
  - id: 12
    type: (Я) (був/була́) у Карпа́тах, (але́|а|та) ніко́ли не (був/була́) у Криму́.
    en: I have been to the Carpathians, but I have never been to Crimea.
    also:
      - (Я) (був/була́) у Карпа́тах, (але́|а) (я ніко́ли не (був/була́) у Криму́|в Криму́ (|я) <ніко́ли ~ не (був/була́)>).
      - (Я) (бува́в/бува́ла) у Карпа́тах, (але́|а) (ніко́ли не (бува́в/бува́ла) у Криму́|в Криму́ ніко́ли не (бува́в/бува́ла)|ніко́ли не (був/була́) у Криму́).
      - У Карпа́тах я (був/була́), (а|але́) в Криму́ (ніко́ли|<ніко́ли ~ не (був/була́)>).
    why: English has been "to" a place, but Ukrainian was "in" it, so both are in the locative.
    mistakes:
      Я був у Карпа́ти, але́ ніко́ли не був у Крим: Those forms are for going there. Being there is у Карпа́тах and у Криму́.
    grammar: locative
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
  - id: 14
    type: <Мені́ подо́бається ~ (ї́здити|ката́тися) на велосипе́ді>.
    en: I like riding a bike.
    also:
      - (Мені́ подо́бається|Я люблю́|Люблю́) (ї́здити|ката́тися|ката́тись) (на велосипе́ді|велосипе́дом).
    why: Ї́здити is riding in general, and you do it "on" a bike, in the locative.
    grammar: liking
  - dialogue: Andrii's summer
    lines:
      - Е́мма> А де ви були́ у відпу́стці? За кордо́ном? = And where were you all on holiday? Abroad?
      - Андрі́й> Ні, у Карпа́тах. Приро́да там — су́пер! Ми жили́ в лі́сі, бі́ля о́зера. = No, in the Carpathians. The scenery there is brilliant! We stayed in the forest, by a lake.
      - Е́мма> Там ^були́ твари́ни? = Were there any animals there?
      - Андрі́й> Були́ рі́зні птахи́. Але́ вве́чері я грав на гіта́рі й співа́в свої́ пісні́. = There were all sorts of birds. But in the evening I played the guitar and sang my own songs.
      - Е́мма> І що? = And then?
      - Андрі́й> І вра́нці птахі́в уже́ не було́. = And in the morning there were no birds any more.
      - Е́мма> Тепе́р я розумі́ю, чому́ в го́рах так ти́хо! = Now I understand why it is so quiet in the mountains!
  - id: 6
    say: Ми йшли на схід, че́рез по́ле, два кіломе́три.
    en: We walked east, across a field, for two kilometres.
    ask: Which way did they walk?
    right: East, across a field
    wrong:
      - West, across a field
      - East, through a forest
      - West, through a forest
    why: На схід is "to the east", and че́рез по́ле is "across a field".
    grammar: motion
  - id: 9
    tiles: Улі́тку ми ї́здили на мо́ре, а взи́мку — у го́ри.
    en: In summer we went to the seaside, and in winter to the mountains.
    extra: [лі́то, мо́рі]
    also:
      - Ми <влі́тку ~ ї́здили> на мо́ре, а взи́мку — у го́ри.
      - Ми ї́здили на мо́ре влі́тку, а <в го́ри ~ взи́мку>.
      - Узи́мку ми ї́здили в го́ри, а влі́тку — на мо́ре.
    why: Улі́тку and взи́мку say when, with no preposition.
    grammar: time
  - id: 7
    meaning: Уночі́ хмар уже́ не було́.
    en: In the night there were no clouds any more.
    wrong:
      - In the night there were no clouds yet.
      - In the night there were no stars any more.
      - In the night there were no stars yet.
    why: Уже́ не means "not any more". Не було́, like нема́є, takes the genitive.
  - id: 8
    tiles: Наві́що <ходи́ти в дитя́чий садо́к ~ улі́тку>?
    en: Why go to kindergarten in summer?
    extra: [лі́то, ходжу́]
    also:
      - Наві́що ходи́ти влі́тку в (дитя́чий) садо́к?
      - Наві́що <ходи́ти в садо́к ~ улі́тку>?
    why: Наві́що with the dictionary form asks what the point is.
    grammar: questions
  - id: 13
    type: (Ми) гра́ли у футбо́л, (а|і) по́тім (|ми) пла́вали в о́зері.
    en: We played football, and then swam in the lake.
    also:
      - (Ми) (погра́ли|зігра́ли|гра́ли) у футбо́л, (а|і) по́тім (пла́вали|попла́вали|купа́лися) в о́зері.
    why: A game follows у in the accusative, and the place where you swam is in the locative.
    mistakes:
      Ми гра́ли футбо́л, а по́тім пла́вали в о́зері: A game needs у or в before it.
  - id: 16
    type: (Навесні́|Весно́ю) (ми) фотографува́ли птахі́в у лі́сі.
    en: In spring we photographed birds in the forest.
    also:
      - (Навесні́|Весно́ю) (ми) (фотографува́ли в лі́сі|в лі́сі фотографува́ли) птахі́в.
      - (Ми) фотографува́ли птахі́в <у лі́сі ~ (навесні́|весно́ю)>.
      - Ми (навесні́|весно́ю) фотографува́ли <птахі́в ~ у лі́сі>.
      - (Навесні́|Весно́ю) (ми) фотографува́ли <пташо́к ~ у лі́сі>.
    why: For animals the plural object looks like the genitive, птахі́в.
  - id: 11
    dictation: Це було́ чудо́ве лі́то.
    en: It was a wonderful summer.
    why: Лі́то is neuter, so it takes було́ and чудо́ве.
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
  - id: 10
    tiles: <Мені́ ~ найбі́льше> подо́бається о́сінь у Карпа́тах.
    en: Most of all I like autumn in the Carpathians.
    extra: [восени́, я]
    also:
      - <Мені́ подо́бається найбі́льше ~ о́сінь у Карпа́тах>.
      - Мені́ подо́бається о́сінь у Карпа́тах найбі́льше.
      - О́сінь у Карпа́тах (подо́бається мені́ найбі́льше|мені́ найбі́льше подо́бається).
    why: The season is the subject of подо́бається, so it is о́сінь, not восени́.
    grammar: liking
