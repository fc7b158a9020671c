title: By plane or by train?
situation: Tom and Vasyl compare the ways of getting from Canada to Kyiv.
grammar: instrumental
steps:
  - words: [litak, letity, aeroport]
  - id: 1
    meaning: Коли́ ти лети́ш до По́льщі?
    en: When are you flying to Poland?
    wrong:
      - Why are you flying to Poland?
      - When is he flying to Poland?
      - Why is he flying to Poland?
    why: Лети́ш is the ти form of леті́ти, with the same ending as сиди́ш.
    grammar: second-conjugation
  - id: 2
    listen: Літа́к уже́ в аеропорту́.
    en: The plane is already at the airport.
    wrong:
      - Бага́ж уже́ в аеропорту́.
      - Літа́к ще в аеропорту́.
      - Бага́ж ще в аеропорту́.
    why: Аеропо́рт has the locative аеропорту́, with the stress on the ending.
    grammar: locative
  - id: 14
    meaning: Ува́га! Ваш бага́ж уже́ в літаку́.
    en: Attention! Your luggage is already on the plane.
    wrong:
      - Attention! Your colleague is already on the plane.
      - Attention! Your luggage is already at the airport.
      - Attention! Your colleague is already at the airport.
    why: You are "in" a plane in Ukrainian, в літаку́.
    grammar: locative
  - pattern: By plane, by train
    text: >-
      You know [авто́бусом](lesson:where-to), "by bus". It is in the **instrumental** case, which says how or with what, and needs no word for "by".
      Most masculine nouns end in **-ом**, and feminine nouns in -а end in **-ою**.
      After ж, ч, ш, щ or a soft sound, the о usually turns into е or є, as in корабл**е́м** and трамва́**єм**.
    rules:
      - { words: noun m, from: consonant, form: ins sg, to: -ом, most: true }
      - { words: noun m, from: -ь -й -ж -ч -ш -щ, form: ins sg, to: -ем -єм, most: true }
      - { words: noun f, from: -а, form: ins sg, to: -ою }
      - { words: noun f, from: -жа -ча -ша -ща -я, form: ins sg, to: -ею -єю }
    examples:
      - Я лечу́ літако́м. = I am going by plane.
      - Ми ї́демо по́їздом, а вони́ — маши́ною. = We are going by train, and they are going by car.
      - Ти лети́ш чи ї́деш? = Are you flying or going overland?
  - id: 3
    fill: До По́льщі я лечу́ _літако́м_.
    en: I am going to Poland by plane.
    wrong:
      літа́к: Літа́к is the plane as subject or object. "By plane" needs an ending.
      літака́: Літака́ is the genitive, "of the plane".
    why: The instrumental ending -ом does the work of "by".
  - id: 4
    fill: Ви ї́дете в аеропо́рт _маши́ною_?
    en: Are you going to the airport by car?
    wrong:
      маши́ну: Маши́ну is the object form, as in ба́чу маши́ну.
      маши́ні: Маши́ні needs a preposition, as in у маши́ні.
    why: Маши́на is feminine, so its -а becomes -ою.
  - words: [avtovokzal, kordon, mizhnarodnyi]
  - id: 5
    meaning: Міжнаро́дний авто́бус уже́ на кордо́ні.
    en: The international bus is already at the border.
    wrong:
      - The international train is already at the border.
      - The international bus is already at the bus station.
      - The international train is already at the bus station.
    why: Міжнаро́дний is literally "between peoples", and на кордо́ні is "at the border".
    grammar: locative
  - dialogue: Vasyl gets out the map
    lines:
      - Васи́ль> Ну, То́ме, яки́й план? Наш аеропо́рт за́раз не працю́є. = Well, Tom, what's the plan? Our airport is closed at the moment.
      - Том> Зна́ю. До По́льщі я лечу́ літако́м. А да́лі як? = I know. I am going to Poland by plane. And how do I go on from there?
      - Васи́ль> Тра́нспорт є. Напри́клад, міжнаро́дний по́їзд. Або́ мо́жна авто́бусом, з автовокза́лу. = There is transport. An international train, for example. Or you can go by bus, from the bus station.
      - Том> А що кра́ще? На ка́рті це ма́йже дев'ятсо́т кіломе́трів на схід. = And which is better? On the map it's almost nine hundred kilometres east.
      - Васи́ль> По́їздом. Авто́бус, бува́є, ці́лу ніч стої́ть на кордо́ні. = The train. The bus sometimes stands at the border all night.
      - Том> На жаль, квиткі́в на по́їзд уже́ нема́є. Мо́же, велосипе́дом? = Sadly, there are no train tickets left. By bike, maybe?
      - Васи́ль> Узи́мку? Су́пер! Тоді́ чека́ємо тебе́ навесні́. = In winter? Great! Then we'll expect you in the spring.
  - id: 6
    say: f> На о́стрів — літако́м, а наза́д — корабле́м.
    en: To the island by plane, and back by ship.
    ask: How are they getting back?
    right: By ship
    wrong:
      - By plane
      - By train
      - By bus
    why: Наза́д is "back", and корабле́м is the instrumental of корабе́ль.
  - id: 8
    fill: На о́стрів мо́жна ті́льки _корабле́м_.
    en: You can only get to the island by ship.
    wrong:
      корабе́ль: Корабе́ль is the dictionary form. "By ship" needs an ending.
      корабля́: Корабля́ is the genitive, "of the ship".
    why: Корабе́ль ends in a soft sound, so it takes -ем, and it loses the е of its stem.
  - id: 15
    say: f> Я коли́сь подорожува́ла по Євро́пі по́їздом. Це ду́же шви́дко.
    en: I once travelled round Europe by train. It is very quick.
    ask: What does she say about her trip?
    right: She went by train, and it is quick
    wrong:
      - She went by bus, and it is quick
      - She went by train, and it is cheap
      - She went by bus, and it is cheap
    why: По́їздом is "by train", and шви́дко is "quickly".
  - id: 9
    type: (Ми) <(летимо́|полетимо́) ~ на пі́вдень> (літако́м|на літаку́).
    also:
      - (Ми) (летимо́|ї́демо) (літако́м|на літаку́) на пі́вдень.
      - На пі́вдень (ми) (летимо́|ї́демо) (літако́м|на літаку́).
      - (Ми) (ї́демо на пі́вдень літако́м|летимо́ на пі́вдень).
    en: We are going south by plane.
    why: On a plane you fly, so the verb is летимо́. На пі́вдень says where to.
    mistakes:
      Ми летимо́ на пі́вдень літа́к: The way you travel is in the instrumental, літако́м.
  - id: 13
    dictation: Зві́дси до кордо́ну сто кіломе́трів.
    en: It is a hundred kilometres from here to the border.
    why: До takes the genitive, кордо́ну, and after сто it is кіломе́трів.
    grammar: genitive
  - id: 11
    type: <До кордо́ну ~ (я) ї́ду> (по́їздом|по́тягом|на по́їзді), а (по́тім|да́лі|тоді́) (|ї́ду) (авто́бусом|на авто́бусі).
    also:
      - (Я) (ї́ду|пої́ду) (по́їздом|по́тягом|на по́їзді) до кордо́ну, а (по́тім|да́лі|тоді́) (авто́бусом|на авто́бусі).
    en: I am going to the border by train, and then by bus.
    why: Both ways of travelling end in -ом, and the verb need not be repeated.
  - id: 10
    say: Як ви ї́дете на автовокза́л?
    en: How are you getting to the bus station?
    ask: What could you answer?
    right: Трамва́єм.
    wrong:
      - У трамва́й.
    why: Як asks how, and the instrumental alone answers it.
  - id: 12
    type: Це міжнаро́дний аеропо́рт, тому́ тут бага́то літакі́в.
    also:
      - (Це міжнаро́дний аеропо́рт|Аеропо́рт міжнаро́дний|Цей аеропо́рт міжнаро́дний), (тому́|тож) (|тут|там) (є бага́то літакі́в|бага́то літакі́в|літакі́в бага́то).
    en: This is an international airport, so there are a lot of planes.
    why: After бага́то comes the genitive plural, літакі́в.
    grammar: plurals
  - id: 7
    tiles: Ви́бачте, де міжнаро́дний автовокза́л?
    also:
      - <Ви́бачте ~ <де ~ міжнаро́дний автовокза́л>>?
    en: Excuse me, where is the international bus station?
    extra: [міжнаро́дна, аеропо́рт]
    why: Вокза́л alone is for trains. With авто- in front it is for buses, and it is still masculine.
    grammar: adjectives
