title: The morning of the wedding
situation: In Hanna's house everything is being ironed at once, and Linda has a surprise.
grammar: fond-forms
steps:
  - words: [poprasuvaty, vypraty, plattia, poias, skatertyna]
  - id: 1
    say: f> Я вже ви́прала скатерти́ну, а ти попрасу́й пла́ття.
    en: I have already washed the tablecloth, so you iron the dress.
    ask: What are you to do?
    right: Iron the dress
    wrong:
      - Iron the tablecloth
      - Wash the dress
      - Wash the tablecloth
    why: Ви́прала is what she has done, and попрасу́й is your job.
    grammar: command-aspect
  - words: [vyshyvaty, vyshyty, navchytysia, vinok, kalyna]
  - id: 2
    meaning: f> О́ля навчи́лася плести́ вінки́ з кали́ною.
    en: Olia has learned to weave wreaths with guelder rose.
    wrong:
      - Olia has learned to weave tablecloths with guelder rose.
      - Olia is still learning to weave wreaths with guelder rose.
      - Olia is still learning to weave tablecloths with guelder rose.
    why: Навчи́лася is perfective, so now she can do it.
    grammar: past-aspect
  - pattern: Calling someone fondly
    text: Fond words are mostly used to call people, so learn their vocatives. **До́нечка** becomes **до́нечко**, **мату́ся** becomes **мату́сю**, and **сино́чок** becomes **сино́чку**.
    examples:
      - f> Мату́сю, де мій віно́к? = Mum, where is my wreath?
      - f> Хвили́нку, до́нечко! = Just a moment, my girl!
  - dialogue: Something red
    lines:
      - Га́нна> Сино́чку, я попрасува́ла твою́ вишива́нку. А де по́яс? = My boy, I have ironed your embroidered shirt. And where is the sash?
      - Том> Невже́ я зали́шив його́ в Ки́єві? Як со́ромно! = Can I really have left it in Kyiv? How embarrassing!
      - Лі́нда> Не нерву́й. Ось, я сама́ ви́шила. Я навчи́лася взи́мку, онла́йн. = Don't be nervous. Here, I embroidered it myself. I learned in the winter, online.
      - Том> Ого́! Мату́сю, ти ж ніко́ли не вишива́ла! = Wow! Mum, you have never embroidered!
      - Га́нна> Яка́ га́рна кали́на! А це що таке́ черво́не? = What a lovely guelder rose! And what's this red thing?
      - Лі́нда> Це си́мвол Кана́ди. Я намага́лася. = It's the symbol of Canada. I did try.
      - Га́нна> І вам удало́ся! А я ду́мала, що це морська́ зі́рка. = And you succeeded! And I thought it was a starfish.
  - id: 3
    listen: f> Я попрасува́ла по́яс і ви́шила рушни́к.
    en: I have ironed the sash and embroidered the cloth.
    wrong:
      - Я попрасува́ла по́яс і ви́шию рушни́к.
      - Я попрасу́ю по́яс і ви́шила рушни́к.
      - Я попрасу́ю по́яс і ви́шию рушни́к.
    why: Both verbs are in the perfective past, so both jobs are done.
    grammar: past-aspect
  - id: 4
    fill: Вона́ ці́лий рік _вишива́ла_ скатерти́ну.
    en: She was embroidering the tablecloth for a whole year.
    wrong:
      ви́шила: Ви́шила is the result, and does not go with ці́лий рік.
    why: A length of time takes the imperfective.
    grammar: past-aspect
  - id: 5
    tiles: f> Тре́ба ви́прати по́яс, іна́кше бабу́ся обра́зиться.
    also:
      - (Тре́ба ви́прати по́яс|По́яс тре́ба ви́прати|Тре́ба по́яс ви́прати), іна́кше <бабу́ся ~ обра́зиться>.
    en: The sash needs washing, otherwise Grandma will be offended.
    extra: [поми́ти, якби́]
    why: Cloth takes ви́прати, and іна́кше gives what happens if not.
    grammar: real-conditions
  - id: 6
    fill: Мо́жна _скориста́тися_ ва́шою пра́скою?
    en: May I use your iron?
    wrong:
      ви́користати: Ви́користати needs the accusative, ва́шу пра́ску.
    why: The instrumental ва́шою пра́скою shows that the verb is скориста́тися.
    grammar: verb-cases
  - id: 7
    type: (Дава́й|Дай|Дозво́ль) я (попрасу́ю|ви́прасую) (пла́ття|су́кню), а ти (ви́пери|ви́переш) (скатерти́ну|ска́терку).
    also:
      - (Дозво́ль|Дай) (мені́) (попрасува́ти|ви́прасувати) (пла́ття|су́кню), а ти ви́пери скатерти́ну.
      - (Дава́й) я попрасу́ю (пла́ття|су́кню), а ти (попери́|попере́ш|ви́пери) скатерти́ну.
      - Дава́й (я) (попрасу́ю|ви́прасую) (пла́ття|су́кню), а ти (ви́пери|ви́переш|попери́|попере́ш) (скатерти́ну|ска́терку).
    en: Let me iron the dress, and you wash the tablecloth. (informal)
    why: Дава́й я takes the future, and ви́пери is the command of ви́прати.
    grammar: requests-and-offers
  - id: 8
    say: Я здивува́вся, коли́ поба́чив її́ в лі́тньому пла́тті й вінку́.
    en: I was surprised when I saw her in a summer dress and a wreath.
    ask: How did he feel, and what was she wearing?
    right: Surprised, a summer dress
    wrong:
      - Surprised, a festive dress
      - Offended, a summer dress
      - Offended, a festive dress
    why: Здивува́вся is "was surprised", and лі́тньому is the locative of лі́тній.
    grammar: sequence
  - id: 9
    type: (Я) (за́вжди|давно́) (мрі́яв|мрі́яла) навчи́тися гра́ти на скри́пці.
    also:
      - (Я) все життя́ (мрі́яв|мрі́яла) навчи́тися гра́ти на скри́пці.
      - (Я) за́вжди (мрі́яв|мрі́яла) про те, щоб навчи́тися гра́ти на скри́пці.
      - (Я) за́вжди (мрі́яв|мрі́яла) навчи́тися гри на скри́пці.
    en: I have always dreamed of learning to play the violin.
    why: Мрі́яти and навчи́тися each take an infinitive, and к becomes ц in скри́пці.
    grammar: sound-changes
  - id: 10
    fill: Кали́на — _типо́вий_ си́мвол на вишива́нках.
    en: The guelder rose is a typical symbol on embroidered shirts.
    wrong:
      типо́ва: The adjective belongs to си́мвол, not кали́на.
      типо́ве: Типо́ве is neuter, and си́мвол is masculine.
    why: Типо́вий agrees with the noun that follows it.
    grammar: adjectives
  - id: 11
    tiles: Не мо́жу уяви́ти її́ без вінка́.
    also:
      - <Не мо́жу уяви́ти ~ її́> без вінка́.
      - Не мо́жу її́ уяви́ти без вінка́.
      - Без вінка́ не мо́жу <її́ ~ уяви́ти>.
      - Не мо́жу уяви́ти без вінка́ її́.
    en: I can't imagine her without the wreath.
    extra: [віно́к, вона́]
    why: Без takes the genitive, where віно́к loses its о.
    grammar: sound-changes
  - id: 12
    type: (Ма́ма|Мату́ся|Ма́ти|Моя́ ма́ма) ви́шила (|цей) по́яс, (хоча́|хоч) (|вона́) (рані́ше ніко́ли|ніко́ли рані́ше|ніко́ли) не вишива́ла.
    also:
      - (Ма́ма|Мату́ся|Моя́ ма́ма) ви́шила (|цей) по́яс, (хоча́|хоч) (вона́) (ніко́ли не вишива́ла рані́ше|ніко́ли до цьо́го не вишива́ла|до цьо́го ніко́ли не вишива́ла).
      - (Хоча́|Хоч) ма́ма (рані́ше ніко́ли|ніко́ли рані́ше|ніко́ли) не вишива́ла, (вона́) ви́шила по́яс.
      - (Ма́ма|Мату́ся) ви́шила по́яс, (хоча́|хоч) (рані́ше вона́|(вона́) (до то́го|до́ти)|до (то́го|цьо́го) вона́) ніко́ли не вишива́ла.
    en: Mum embroidered a sash, although she had never embroidered before.
    why: Ви́шила is the finished sash, and вишива́ла is the activity.
    grammar: past-aspect
  - id: 13
    fill: Одягни́ _лі́тнє_ пла́ття, сього́дні спе́ка.
    en: Put on a summer dress, it's very hot today.
    wrong:
      лі́тню: Лі́тню would go with су́кню. Пла́ття is neuter.
      лі́тній: Лі́тній is masculine, and пла́ття is neuter.
    why: Пла́ття is neuter, and the soft adjective лі́тній ends in -є.
    grammar: adjectives
