title: Sweet names
situation: Linda and John have arrived, and Linda wants to know why nobody here is called by their name.
grammar: fond-forms
steps:
  - words: [matusia, tatus, donechka, synochok, sonechko]
  - pattern: Fond forms
    text: "A small ending makes a word affectionate: **до́нька → до́нечка**, **син → сино́чок**, **со́нце → со́нечко**. The word keeps its gender. To call someone, use the vocative as usual."
    examples:
      - f> До́нечко, ходи́ сюди́! = Come here, my girl!
      - Дя́кую, мату́сю! = Thank you, Mum!
  - id: 1
    meaning: f> Сино́чку, твій тату́сь уже́ приї́хав!
    en: My boy, your dad has already arrived!
    wrong:
      - My boy, your grandad has already arrived!
      - My girl, your dad has already arrived!
      - My girl, your grandad has already arrived!
    why: Сино́чку is the vocative of сино́чок, and тату́сь is a fond та́то.
  - words: [kokhanyi, kokhannia, liubyi, khvylynka, trishky]
  - pattern: Making it small
    text: The same endings soften a request. **Хвили́нку** sounds gentler than хвили́ну, and **трі́шки** than тро́хи.
    examples:
      - Зачека́й хвили́нку, коха́на. = Wait a moment, my love.
      - f> Ще трі́шки борщу́? = A tiny bit more borshch?
  - dialogue: Who is Sonechko?
    lines:
      - Іри́на> Со́нечко, познайо́м нас! Це твоя́ мату́ся? = Sunshine, introduce us! Is this your mum?
      - Том> Так. Вона́ вчи́ла украї́нську у ві́льний час і трі́шки нерву́є. = Yes. She has been learning Ukrainian in her free time, and she's a little nervous.
      - "Лі́нда> До́брий день! Ди́вно: я ду́мала, що мого́ си́на зва́ти Том. = Hello! That's odd: I thought my son was called Tom."
      - Окса́на> Для ме́не він коха́ний, для бабу́сі — сино́чок, а для ма́ми — со́нечко. = To me he's "my love", to Grandma "my boy", and to Mum "sunshine".
      - Лі́нда> Хвили́нку, я шука́ю ру́чку. А як мені́ назива́ти Джо́на? = Just a moment, I'm looking for a pen. And what should I call John?
      - Іри́на> Зале́жить від на́строю, лю́ба. Якщо́ не сва́ритеся, то коха́ним. = It depends on your mood, dear. If you aren't quarrelling, "my love".
      - "Лі́нда> До́бре. А сього́дні він про́сто Джон: він загуби́в мою́ валі́зу. = Good. But today he's just John: he has lost my suitcase."
  - id: 2
    listen: f> Лю́бий, мені́ трі́шки су́мно.
    en: Dear, I feel a little sad.
    wrong:
      - Лю́бий, тобі́ трі́шки су́мно.
      - Коха́ний, мені́ трі́шки су́мно.
      - Коха́ний, тобі́ трі́шки су́мно.
    why: Лю́бий is "dear", and мені́ is the one who is sad.
  - id: 3
    fill: Не плач, _мату́сю_!
    en: Don't cry, Mum!
    wrong:
      мату́ся: To call her, use the vocative.
      мату́сі: Мату́сі is the genitive or dative.
    why: Fond words in -уся have a vocative in -ю, like бабу́сю.
  - id: 4
    say: "f> Це коха́ння: він не мо́же без не́ї на́віть хвили́нки!"
    en: "That's love: he can't do without her even for a moment!"
    ask: How long can he manage without her?
    right: Not a moment
    wrong:
      - Not a day
      - Not a week
    why: Хвили́нка is a "little minute", and коха́ння is romantic love.
  - id: 5
    tiles: Проба́ч, коха́на, я сам ви́нен.
    also:
      - (Проба́ч, коха́на|Коха́на, проба́ч), (я сам ви́нен|я ви́нен сам|ви́нен я сам).
      - Я сам ви́нен, (проба́ч, коха́на|коха́на, проба́ч).
    en: Forgive me, my love, it's my own fault. (a man to a woman)
    extra: [коха́ний, ви́нна]
    why: She is коха́на, and a man says ви́нен of himself.
    grammar: adjectives
  - id: 6
    fill: Тату́сь усміхну́вся й поцілува́в _до́нечку_.
    en: Dad smiled and kissed his little daughter.
    wrong:
      до́нечка: The one who is kissed is in the accusative.
      до́нечко: До́нечко is for calling her.
      до́нечці: До́нечці is the dative.
    why: A fond form changes like any noun in -а.
  - id: 7
    type: (Со́нечко|Со́нце), (переста́нь|припини́|го́ді|до́сить) (нервува́ти|нервува́тися|хвилюва́тися), (все|усе́) (|в нас|у те́бе) бу́де (до́бре|гара́зд).
    also:
      - (Переста́нь|Припини́|Го́ді|До́сить) (нервува́ти|нервува́тися|хвилюва́тися), со́нечко, все бу́де (до́бре|гара́зд).
      - Со́нечко, не (нерву́й|нерву́йся|хвилю́йся), все бу́де (до́бре|гара́зд).
    en: Sunshine, stop being nervous, everything will be fine. (informal)
    why: Со́нечко looks the same in the vocative, and переста́нь takes an imperfective.
    grammar: command-aspect
  - id: 8
    fill: Мату́ся трі́шки _обра́зилася_ на та́та.
    en: Mum was a little offended by Dad.
    wrong:
      познайо́милася: Познайо́милася is "met", and needs з.
      помири́лася: Помири́лася is "made up", and needs з.
    why: Обра́зитися takes на and the accusative.
    grammar: verb-cases
  - id: 9
    type: (Я) мрі́ю про до́нечку, а (дружи́на|моя́ дружи́на|жі́нка|моя́ жі́нка) (—|мрі́є) про сино́чка.
    also:
      - (Я) мрі́ю про (мале́ньку до́нечку|мале́ньку до́ньку|до́ньку|до́нечку|до́ню), а (моя́) дружи́на (|мрі́є) про (мале́нького сино́чка|мале́нького си́на|си́на|сино́чка|синка́).
      - (Я) мрі́ю про мале́ньку (до́нечку|до́ньку|дочку́), а (моя́) (дружи́на|жі́нка) (|мрі́є) про мале́нького (сино́чка|си́на).
      - (Я) мрі́ю про до́нечку, а (моя́) жі́нка (|мрі́є) про синка́.
    en: I dream of a little daughter, and my wife of a little son.
    why: Мрі́яти про takes the accusative, where сино́чок loses its last о.
  - id: 10
    tiles: f> Сино́чок хо́че гра́ти на музи́чному інструме́нті.
    also:
      - <Сино́чок хо́че ~ гра́ти на музи́чному інструме́нті>.
      - Сино́чок хо́че на музи́чному інструме́нті гра́ти.
    en: Our little son wants to play a musical instrument.
    extra: [сино́чку, інструме́нт]
    why: You play на an instrument, with the locative.
    grammar: locative
  - id: 11
    type: (Мату́сю|Ма́мо|Ма́мочко), не (се́рдься|гні́вайся|зли́ся), я (|ж|про́сто|лише́|ті́льки) (пожартува́в|пожартува́ла|жартува́в|жартува́ла)!
    en: Mum, don't be angry, I was joking!
    why: Мату́сю is the vocative, and one joke is the perfective пожартува́в.
    grammar: command-aspect
    also:
      - (Мату́сю|Ма́мо|Ма́мочко), не (се́рдься|гні́вайся|зли́ся), я ж (про́сто|лише́) (пожартува́в|пожартува́ла|жартува́в|жартува́ла)!
      - Не (се́рдься|гні́вайся|зли́ся), (мату́сю|ма́мо|ма́мочко), я (|ж|про́сто) (пожартува́в|пожартува́ла|жартува́в|жартува́ла)!
  - id: 12
    fill: Пі́сля _сва́рки_ він за́вжди назива́є її́ со́нечком.
    en: After a quarrel he always calls her sunshine.
    wrong:
      сва́рку: Пі́сля takes the genitive, not the accusative.
      сва́рці: Сва́рці is the dative or locative.
    why: Пі́сля takes the genitive, сва́рки.
    grammar: genitive
  - id: 13
    tiles: Ми посвари́лися, одна́к шви́дко помири́лися.
    also:
      - Ми посвари́лися, одна́к помири́лися шви́дко.
    en: We quarrelled, but quickly made up.
    extra: [помири́вся, посвари́лася]
    why: Both are single finished events, and одна́к is a more formal але́.
    grammar: cause-and-result
