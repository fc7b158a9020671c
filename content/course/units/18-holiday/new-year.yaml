title: Happy New Year!
situation: It is nearly midnight on 31 December, and everyone is looking back and looking ahead.
grammar: wishes
steps:
  - words: [novyi-rik, sviatkuvaty, yalynka, pid]
  - pattern: With the New Year!
    text: >-
      The greeting follows the usual pattern, with both words in the instrumental, **з Нови́м ро́ком**.
      **Під**, "under", takes the instrumental too when it says where something is.
      For "at" a holiday, use **на**.
    examples:
      - З Нови́м ро́ком! = Happy New Year!
      - Подару́нки під яли́нкою. = The presents are under the tree.
      - Що ви ро́бите на Нови́й рік? = What do you do at New Year?
  - id: 1
    meaning: Ми святку́ємо Нови́й рік удо́ма.
    en: We celebrate New Year at home.
    wrong: [We celebrated New Year at home., We celebrate Christmas at home., They celebrate New Year at home.]
    why: Святкува́ти comes from свя́то and drops -ва- in the present.
    grammar: first-conjugation
  - id: 2
    fill: Кіт спить під _яли́нкою_.
    en: The cat is sleeping under the Christmas tree.
    wrong:
      яли́нка: After під the noun needs an ending.
      яли́нці: Яли́нці goes with на, for a cat that has climbed the tree.
    why: Під takes the instrumental for where something is.
    grammar: instrumental
  - id: 3
    tiles: Віта́ю (вас) із Нови́м ро́ком!
    also:
      - З Нови́м ро́ком вас (віта́ю)!
      - З Нови́м ро́ком!
      - Вас віта́ю із Нови́м ро́ком!
      - З Нови́м ро́ком віта́ю (вас)!
      - Віта́ю із Нови́м ро́ком вас!
    en: Happy New Year to you! (polite)
    extra: [вам, рік]
    why: You greet someone "with" the New Year, and рік becomes ро́ком.
    culture: christmas
  - words: [mriia, zhyttia, uspikh, krashchyi, naikrashchyi]
  - pattern: Better and best
    text: >-
      **Кра́щий** is the adjective "better", and **най-** in front makes it "best". Both agree with their noun.
      For "than", use **за** with the accusative.
    examples:
      - Хай цей рік бу́де кра́щий за мину́лий! = May this year be better than the last!
      - Це найкра́щий день у моє́му житті́. = This is the best day of my life.
      - Бажа́ю всього́ найкра́щого! = I wish you all the best!
  - id: 4
    listen: У ме́не є одна́ мрі́я.
    en: I have one dream.
    wrong: [У ме́не є одна́ іде́я., У ме́не була́ одна́ мрі́я.]
    why: Мрі́я is a dream in the sense of a hope.
    grammar: having
  - id: 5
    fill: Бажа́ю тобі́ _у́спіху_!
    en: I wish you success!
    wrong:
      у́спіх: Бажа́ю needs the genitive.
      у́спіхом: У́спіхом is the instrumental, "with success".
    why: What you wish is in the genitive, so у́спіх adds -у.
  - dialogue: Five minutes to midnight
    lines:
      - Іри́на> Ще п'ять хвили́н! Тара́се, подару́нки вже під яли́нкою? = Five more minutes! Taras, are the presents under the tree yet?
      - Тара́с> Так, і кіт теж. То́ме, яки́й у те́бе був рік? = Yes, and so is the cat. Tom, what was your year like?
      - Том> Найкра́щий у моє́му житті́. У се́рпні я знав ті́льки «дя́кую», а тепе́р святку́ю з ва́ми. = The best of my life. In August I knew only "thank you", and now I am celebrating with you.
      - Е́мма> А моя́ мрі́я — прочита́ти вели́ку украї́нську кни́жку. А твоя́? = And my dream is to read a big Ukrainian book. What's yours?
      - Том> Бажа́ю у́спіху! А про свою́ я скажу́ по́тім. = I wish you success! I will tell you about mine later.
      - Васи́ль> Двана́дцята! З Нови́м ро́ком! Хай він бу́де кра́щий за мину́лий! = It's twelve! Happy New Year! May it be better than the last!
      - Окса́на> З Нови́м ро́ком, з нови́м ща́стям! = Happy New Year, and new happiness with it!
  - id: 6
    say: Це був найкра́щий рік у моє́му житті́.
    en: It was the best year of my life.
    ask: How was Tom's year?
    right: The best he has had
    wrong: [A little better than the last, The hardest he has had]
    why: Най- makes "better" into "best". Ukrainian says "in my life", у моє́му житті́.
    grammar: past
  - id: 7
    fill: Хай життя́ бу́де _кра́ще_!
    en: May life be better!
    wrong:
      кра́щий: Кра́щий is masculine, and життя́ is neuter.
      кра́ща: Життя́ ends in -я, but it is neuter, not feminine.
    why: Життя́ is neuter, like весі́лля, so the adjective ends in -е.
    grammar: adjectives
  - id: 8
    meaning: Хай нови́й рік бу́де кра́щий за мину́лий!
    en: May the new year be better than the last!
    wrong: [The last year was better than the new one!, May the new year be as good as the last!, Let's drink to the year that has passed!]
    why: After кра́щий, за means "than".
  - id: 9
    tiles: Моя́ мрі́я — жи́ти в Украї́ні.
    also:
      - Жи́ти в Украї́ні — моя́ мрі́я.
      - Моя́ мрі́я — в Украї́ні жи́ти.
    en: My dream is to live in Ukraine.
    extra: [життя́, мій]
    why: The dash stands for "is". Жи́ти is the verb, and життя́ is the noun.
    grammar: no-to-be
  - id: 10
    type: З Нови́м ро́ком!
    also:
      - (Віта́ю|Віта́ємо) (|вас|тебе́) з Нови́м ро́ком!
      - З Нови́м ро́ком (вас|тебе́)!
      - Щасли́вого Ново́го ро́ку!
      - Я віта́ю (|вас|тебе́) з Нови́м ро́ком!
      - Бажа́ю (|вам|тобі́) щасли́вого Ново́го ро́ку!
      - Весе́лого Ново́го ро́ку!
    en: Happy New Year!
    why: After з, Нови́й ends in -им and рік becomes ро́ком.
    mistakes:
      З Нови́й рік: After з both words take the instrumental, Нови́м ро́ком.
  - id: 11
    type: Де (ви) (святкува́ли|зустріча́ли) Нови́й рік?
    also:
      - Ви де (святкува́ли|зустріча́ли) Нови́й рік?
      - Де (ви) Нови́й рік (святкува́ли|зустріча́ли)?
      - Де (ви) (відсвяткува́ли|зустрі́ли|відзнача́ли) Нови́й рік?
    en: Where did you celebrate New Year? (polite)
    why: With ви the past always ends in -ли, even for one person.
    grammar: past
  - id: 12
    type: (Я) бажа́ю (вам|тобі́) усього́ найкра́щого!
    also:
      - (Я) (бажа́ю|зи́чу) (|вам|тобі́) всього́ (найкра́щого|найлі́пшого|до́брого)!
      - Я (вам|тобі́) бажа́ю всього́ найкра́щого!
      - Усього́ <(вам|тобі́) ~ найкра́щого> (|бажа́ю)!
      - Усього́ найкра́щого!
      - (Вам|Тобі́) бажа́ю всього́ найкра́щого!
      - (Я) бажа́ю всього́ найкра́щого (вам|тобі́)!
    en: I wish you all the best!
    why: After бажа́ю both words are in the genitive, усього́ найкра́щого.
