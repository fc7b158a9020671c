title: Do you do sport?
situation: Taras tries to talk Emma into some exercise.
grammar: reflexive-verbs
steps:
  - words: [sport, zaimatysia-sportom, bihaty, plavaty]
  - pattern: Doing sport
    text: "In займа́тися спо́ртом only the verb changes: я займа́**юся**, ти займа́**єшся**, він займа́**ється**, ми займа́**ємося**, ви займа́**єтеся**, вони́ займа́**ються**. The past is займа́**вся** or займа́**лася**. Спо́ртом always stays as it is."
    examples:
      - Ти ^займа́єшся спо́ртом? = Do you do any sport?
      - f> У шко́лі я займа́лася спо́ртом. = I did sport at school.
  - id: 1
    meaning: Я люблю́ спорт, але́ ті́льки по телеві́зору.
    en: I love sport, but only on television.
    wrong:
      - I love sport, but not on television.
      - He loves sport, but only on television.
      - He loves sport, but not on television.
    why: After люблю́ the word is plain спорт. По телеві́зору is "on television".
    grammar: accusative
  - id: 2
    fill: Ми _займа́ємося_ спо́ртом щодня́.
    en: We exercise every day.
    wrong:
      ро́бимо: English "does" sport, but Ukrainian never uses роби́ти for it.
      займа́юся: Займа́юся goes with я.
      займа́єтеся: Займа́єтеся goes with ви.
    why: The ми ending -ємо comes before -ся.
  - id: 3
    listen: Вона́ до́бре пла́ває.
    en: She swims well.
    wrong:
      - Вона́ до́бре бі́гає.
      - Вона́ до́вго пла́ває.
      - Вона́ до́вго бі́гає.
    why: Пла́ває is the present of пла́вати. Like бі́гати, it keeps the stress on its first syllable.
    grammar: first-conjugation
  - id: 10
    type: (Ти) <^займа́єшся ~ спо́ртом>?
    en: Do you do sport? (informal)
    also:
      - Чи (ти займа́єшся|займа́єшся ти|займа́єшся) спо́ртом?
      - (|Чи) (ти) займа́єшся (яки́мось|яки́мсь) спо́ртом?
    why: The ти ending -єш comes before -ся, and спо́ртом never changes.
    mistakes:
      Ти ро́биш спорт: That copies the English. The phrase is займа́тися спо́ртом.
      Ти займа́єшся спорт: In this phrase the word is always спо́ртом.
  - words: [basein, stadion, velosyped, sylnyi]
  - pattern: Where you do it
    text: "A pool takes в and a stadium takes на. Going there is the accusative, and being there is the locative: у басе́йн, but у басе́йн**і**. To ride a bike is ї́здити **на велосипе́ді**."
    examples:
      - Я ходжу́ в басе́йн. = I go to the pool.
      - Ми бі́гаємо на стадіо́ні. = We run at the stadium.
      - Він ї́здить на велосипе́ді. = He rides a bike.
  - id: 4
    fill: Ура́нці я пла́ваю в _басе́йні_.
    en: In the morning I swim in the pool.
    wrong:
      басе́йн: В басе́йн says where you are going, not where you are.
      басе́йну: Басе́йну means "of the pool".
    why: The swimming happens inside the pool, so it is the locative.
    grammar: locative
  - id: 5
    say: Учо́ра я не бі́гав, бо був си́льний ві́тер.
    en: I didn't go running yesterday, because there was a strong wind.
    ask: What is his excuse?
    right: A strong wind
    wrong:
      - A cold wind
      - Heavy rain
      - Cold rain
    why: Си́льний ві́тер is "a strong wind", and бо brings in the reason.
    grammar: past
  - id: 8
    fill: Твоя́ сестра́ ду́же _си́льна_!
    en: Your sister is very strong!
    wrong:
      си́льний: Си́льний is masculine.
      си́льні: Си́льні is plural.
      си́льне: Си́льне is neuter.
    why: Сестра́ is feminine, so the adjective ends in -а.
    grammar: adjectives
  - id: 7
    tiles: (Я) <ї́жджу ~ на робо́ту ~ на велосипе́ді>.
    en: I cycle to work.
    extra: [ходжу́, робо́ті]
    also:
      - На робо́ту я ї́жджу на велосипе́ді.
      - На велосипе́ді я <ї́жджу ~ на робо́ту>.
    why: Ї́жджу is for regular trips on wheels. На робо́ту is where to, and на велосипе́ді is how.
    grammar: motion
  - dialogue: Seven in the morning
    lines:
      - Тара́с> Е́ммо, ти ^займа́єшся спо́ртом? = Emma, do you do any sport?
      - Е́мма> Я ї́жджу на велосипе́ді. І́ноді. У магази́н. = I ride a bike. Sometimes. To the shop.
      - Тара́с> Це не спорт! Я щодня́ бі́гаю на стадіо́ні. = That is not sport! I run at the stadium every day.
      - Е́мма> У таку́ пога́ну пого́ду? На ву́лиці мі́нус два! Ти ду́же си́льний, а мені́ хо́лодно. = In such bad weather? It is minus two outside! You are very strong, but I get cold.
      - Тара́с> Не пробле́ма, мо́жна пла́вати. У басе́йні те́пло. За́втра о сьо́мій? = No problem, you can swim. It is warm in the pool. Tomorrow at seven?
      - Е́мма> О сьо́мій ве́чора? Чудо́ва іде́я! = At seven in the evening? A wonderful idea!
      - Тара́с> Ра́нку, Е́ммо. = In the morning, Emma.
  - id: 6
    say: "f> Мій дід ду́же акти́вний: він до́сі бі́гає на стадіо́ні."
    en: "My grandfather is very active: he still runs at the stadium."
    ask: What does she say about him?
    right: He still runs
    wrong:
      - He still swims
      - He used to run
      - He used to swim
    why: До́сі with the present, бі́гає, says that he has not stopped.
    grammar: first-conjugation
  - id: 11
    type: (Я) люблю́ пла́вати, (але́|та|а) басе́йн (зана́дто|на́дто) дале́ко.
    en: I love swimming, but the pool is too far away.
    also:
      - ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається) (пла́вати|пла́вання), (але́|та) (басе́йн|до басе́йну) (зана́дто дале́ко|на́дто дале́ко|задале́ко).
    why: After люблю́ the second verb stays in its dictionary form.
    mistakes:
      Я люблю́ пла́кати, але́ басе́йн зана́дто дале́ко: With к it means "I love crying". Swimming is пла́вати.
    grammar: liking
  - id: 9
    tiles: <Мину́лого ро́ку ~ вона́ займа́лася спо́ртом>.
    en: She did sport last year.
    extra: [займа́вся, спорт]
    also:
      - Вона́ мину́лого ро́ку займа́лася спо́ртом.
      - <Мину́лого ро́ку ~ займа́лася спо́ртом>.
      - <Мину́лого ро́ку ~ вона́> спо́ртом займа́лася.
      - Вона́ займа́лася мину́лого ро́ку спо́ртом.
      - <Спо́ртом ~ вона́> займа́лася мину́лого ро́ку.
    why: With вона́ the past has -ла before -ся.
    grammar: past
  - id: 15
    tiles: Твоя́ бабу́ся до́сі така́ акти́вна, молоде́ць!
    en: Your grandma is still so active, good for her!
    extra: [таки́й, акти́вний]
    also:
      - Молоде́ць, твоя́ бабу́ся до́сі така́ акти́вна!
      - Твоя́ бабу́ся молоде́ць, до́сі така́ акти́вна!
    why: Молоде́ць keeps its form for a woman, but така́ and акти́вна are feminine.
    grammar: adjectives
  - id: 12
    type: (Ми) (бі́гаємо|хо́димо бі́гати), на́віть (коли́|якщо́|як) <(па́дає|йде) ~ сніг>.
    en: We go running even when it is snowing.
    also:
      - (Ми) бі́гаємо на́віть (тоді́, коли́ (па́дає|йде) сніг|коли́ сніжи́ть|у сніг).
    why: Бі́гаємо already means "go running". На́віть stands just before коли́.
    grammar: first-conjugation
  - id: 13
    type: (Я) (ви́рішив|ви́рішила) <зно́ву ~ (займа́тися|зайня́тися) спо́ртом>.
    en: I have decided to do sport again.
    also:
      - (Я) зно́ву (ви́рішив|ви́рішила) (займа́тися|зайня́тися) спо́ртом.
    why: After ви́рішив the phrase keeps its dictionary form, with -ся.
    mistakes:
      Я ви́рішив зно́ву роби́ти спорт: That copies the English. The phrase is займа́тися спо́ртом.
  - id: 14
    say: f> Я щодня́ ї́жджу на велосипе́ді, на́віть у дощ!
    en: I ride my bike every day, even in the rain!
    ask: What do you reply?
    right: Молоде́ць, ти си́льна!
    wrong:
      - Шкода́, що в те́бе його́ нема́є.
      - Дя́кую, я теж не пла́ваю.
    why: She is proud of it, so she gets a молоде́ць.
