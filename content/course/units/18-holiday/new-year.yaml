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
    wrong:
      - We celebrated New Year at home.
      - We celebrate Christmas at home.
      - We celebrated Christmas at home.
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
    wrong:
      - У ме́не є одна́ іде́я.
      - У те́бе є одна́ мрі́я.
      - У те́бе є одна́ іде́я.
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
      - Том> Бажа́ю у́спіху! Я впе́внений, що ти змо́жеш. А про свою́ я скажу́ по́тім. = I wish you success! I am sure that you will manage it. I will tell you about mine later.
      - Васи́ль> Двана́дцята! З Нови́м ро́ком! Хай він бу́де кра́щий за мину́лий! = It's twelve! Happy New Year! May it be better than the last!
      - Окса́на> З Нови́м ро́ком, з нови́м ща́стям! = Happy New Year, and new happiness with it!
  - id: 6
    say: f> Моє́ хо́бі — подорожува́ти, а мрі́я — поба́чити Крим і Чо́рне мо́ре.
    en: My hobby is travelling, and my dream is to see Crimea and the Black Sea.
    ask: What is her dream?
    right: To see Crimea and the sea
    wrong:
      - To paint Crimea and the sea
      - To see Odesa and the sea
      - To paint Odesa and the sea
    why: What follows мрі́я is the dream, and поба́чити is to see.
    grammar: no-to-be
  - id: 7
    fill: Хай життя́ бу́де _кра́ще_!
    en: May life be better!
    wrong:
      кра́щий: Кра́щий is masculine, and життя́ is neuter.
      кра́ща: Життя́ ends in -я, but it is neuter, not feminine.
      кра́щі: Кра́щі is plural.
    why: Життя́ is neuter, like весі́лля, so the adjective ends in -е.
    grammar: adjectives
  - id: 8
    meaning: Хай нови́й рік бу́де кра́щий за мину́лий!
    en: May the new year be better than the last!
    wrong:
      - The new year will be better than the last!
      - May the new year be as good as the last!
      - The new year will be as good as the last!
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
    type: Де (ви) збира́єтеся (святкува́ти|зустріча́ти) Нови́й рік?
    also:
      - (Де (ви)|Ви де) ((збира́єтеся|плану́єте|бу́дете) <(святкува́ти|зустріча́ти|відсвяткува́ти) ~ Нови́й рік>|(святку́єте|святкува́тимете|зустріча́тимете|зустріча́єте) Нови́й рік)?
    en: Where are you going to celebrate New Year? (polite)
    why: Збира́єтеся takes an infinitive, and Нови́й рік does not change as the object.
    grammar: future
  - id: 14
    type: Су́пер! Під яли́нкою (|є|лежи́ть) нова́ гра!
    also:
      - (Су́пер|Кла́сно|Чудо́во|Клас)! <Під яли́нкою ~ (|є|лежи́ть) нова́ гра>!
    en: Great! There is a new game under the tree!
    why: Під takes the instrumental for where something is, and the news comes last.
    grammar: instrumental
  - id: 13
    type: Моя́ мрі́я — (|це) поба́чити Карпа́ти й Чо́рне мо́ре.
    also:
      - Поба́чити Карпа́ти й Чо́рне мо́ре — (|це) моя́ мрі́я.
      - (Я) мрі́ю поба́чити Карпа́ти й Чо́рне мо́ре.
      - (Моя́ мрі́я — (|це)|(Я) мрі́ю) поба́чити Чо́рне мо́ре й Карпа́ти.
    en: My dream is to see the Carpathians and the Black Sea.
    why: The dash stands for "is", and one sight of them is the perfective поба́чити.
    grammar: no-to-be
  - id: 12
    type: (Я) бажа́ю (вам|тобі́) усього́ найкра́щого в ново́му ро́ці!
    also:
      - <(Я) (бажа́ю|зи́чу) (|вам|тобі́) всього́ (найкра́щого|найлі́пшого|до́брого) ~ в ново́му ро́ці>!
      - (Я) (вам|тобі́) бажа́ю всього́ найкра́щого в ново́му ро́ці!
      - (Я) бажа́ю (|вам|тобі́) в ново́му ро́ці всього́ найкра́щого!
      - (|(Я) бажа́ю) всього́ <(вам|тобі́) ~ найкра́щого> в ново́му ро́ці!
      - Усього́ найкра́щого в ново́му ро́ці!
    en: I wish you all the best in the new year!
    why: After бажа́ю both words are in the genitive, усього́ найкра́щого. В ново́му ро́ці is the locative.
  - id: 15
    fill: Найкра́щий подару́нок — це нова́ _гіта́ра_.
    en: The best present is a new guitar.
    wrong:
      гіта́ру: Гіта́ру is the object form, and це takes the dictionary form.
      гіта́рі: Гіта́рі is the locative, as in гра́ти на гіта́рі.
    why: After це the noun keeps its dictionary form, and нова́ agrees with it.
    grammar: adjectives
