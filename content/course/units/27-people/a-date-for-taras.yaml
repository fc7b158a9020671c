title: A date for Taras
situation: Taras meets Kateryna at last, in a tie that he has borrowed from Tom.
grammar: yakyi
steps:
  - words: [pobachennia, poznaiomyty, znaiomytysia, kaviarnia]
  - id: 1
    meaning: f> Нас познайо́мила близька́ по́друга, і за́втра в нас поба́чення.
    en: A close friend introduced us, and we have a date tomorrow.
    wrong:
      - A close friend introduced us, and we have a lesson tomorrow.
      - A close relative introduced us, and we have a date tomorrow.
      - A close relative introduced us, and we have a lesson tomorrow.
    why: Познайо́мити is to introduce, and поба́чення is a date.
    grammar: past-aspect
  - words: [zakhoplennia, sportyvnyi, kravatka, bahatyi]
  - id: 2
    say: f> Поголи́ся й не йди на поба́чення в спорти́вних штана́х!
    en: Have a shave, and don't go on a date in tracksuit bottoms!
    ask: What is her advice?
    right: Shave, and don't wear a tracksuit
    wrong:
      - Shave, and don't wear a tie
      - Smile, and don't wear a tracksuit
      - Smile, and don't wear a tie
    why: Спорти́вні штани́ are tracksuit bottoms. After в they are locative plural.
    grammar: plural-adjectives
    culture: first-dates
  - id: 3
    fill: Це кав'я́рня, у _які́й_ ми познайо́милися.
    en: This is the coffee shop in which we met.
    wrong:
      яку́: У яку́ is "into which".
      яко́му: Яко́му is masculine or neuter, and кав'я́рня is feminine.
      яки́й: Яки́й is masculine, and not a locative.
    why: They met in it, so it is the feminine locative, які́й.
  - dialogue: In the coffee shop
    lines:
      - "Е́мма> Знайо́мтеся: Катери́на, Тара́с. Я вас познайо́мила, тепе́р мені́ терміно́во тре́ба йти. = Kateryna, meet Taras. I've introduced you, and now I urgently have to go."
      - Катери́на> Яка́ офіці́йна крава́тка! А де ву́са, які́ були́ на фо́то? = What a formal tie! And where is the moustache that was in the photo?
      - Тара́с> Я поголи́вся. Хоті́в ма́ти ви́гляд бага́того письме́нника. = I shaved. I wanted to look like a rich writer.
      - Катери́на> А я шука́ю щи́ру люди́ну. Які́ в те́бе захо́плення? = And I'm looking for a sincere person. What are your hobbies?
      - Тара́с> Теа́тр, тво́ри суча́сних авторі́в... Ні, бу́ду че́сним. Спорти́вні нови́ни й дива́н. = The theatre, the works of modern authors... No, I'll be honest. The sports news and the sofa.
      - Катери́на> Сла́ва Бо́гу! Зніма́й крава́тку, у те́бе вже ши́я черво́на. = Thank God! Take off the tie, your neck has gone red.
  - id: 4
    listen: Він не бага́тий, але́ ще́дрий і симпати́чний.
    en: He isn't rich, but he is generous and nice-looking.
    wrong:
      - Він не бага́тий, але́ ти́хий і симпати́чний.
      - Він не худи́й, але́ ще́дрий і симпати́чний.
      - Він не худи́й, але́ ти́хий і симпати́чний.
    why: Бага́тий is about what he has, and ще́дрий about what he gives.
    grammar: adjectives
  - id: 5
    tiles: Познайо́м мене́ зі свої́ми при́ятелями.
    en: Introduce me to your pals. (informal)
    extra: [свої́х, мені́]
    why: You introduce someone "with" others, so both words are instrumental plural.
    grammar: plural-adjectives
  - id: 6
    fill: Я не люблю́ _знайо́митися_ в застосу́нках.
    en: I don't like meeting people on apps.
    wrong:
      познайо́мити: Познайо́мити is to introduce one person to another.
    why: Getting to know people yourself, as a habit, is знайо́митися.
    grammar: aspect
  - id: 7
    type: (Ми) перенесли́ поба́чення, (бо|тому́ що) кав'я́рня не працюва́ла.
    en: We moved the date because the coffee shop wasn't open.
    why: Перенести́ is to move to another time, and поба́чення looks the same as an object.
    also:
      - (Ми) перенесли́ (|на́ше) поба́чення, (бо|тому́ що|оскі́льки) (кав'я́рня (була́ (зачи́нена|закри́та|зачи́неною)|не працюва́ла)|кав'я́рню було́ зачи́нено|кафе́ було́ (зачи́нене|зачи́нено|закри́те)).
      - (Ми) перенесли́ поба́чення, (бо|тому́ що|оскі́льки) (не працюва́ла кав'я́рня|кафе́ не працюва́ло|кав'я́рня не була́ (відчи́нена|відчи́неною|відкри́та)|кав'я́рня була́ закри́тою).
      - Кав'я́рня (не працюва́ла|була́ зачи́нена), (тому́|тож) ми перенесли́ поба́чення.
    grammar: linking
  - id: 8
    fill: Її́ _захо́плення_ — зніма́ти ві́део про співакі́в і співа́чок.
    en: Her passion is making videos about singers.
    wrong:
      поба́чення: Поба́чення is a date.
      оголо́шення: Оголо́шення is an advert or a notice.
    why: Захо́плення comes from захо́плюватися, to be keen on.
    grammar: no-to-be
  - id: 9
    tiles: Де крава́тка, яку́ я купи́в торі́к?
    en: Where is the tie that I bought last year?
    extra: [яка́, яко́ї]
    why: The tie is what I bought, so it is the accusative, яку́.
    also:
      - Де крава́тка, яку́ я торі́к купи́в?
      - Де крава́тка, яку́ торі́к купи́в я?
  - id: 10
    type: (Ти) зна́єш, з ким він (іде́|пі́де) на поба́чення?
    en: Do you know who he is going on a date with? (informal)
    why: In a reported question too, з stands before ким.
    also:
      - ((|Чи) (ти)|(Ти) не) зна́єш, з ким (він (іде́|пі́де|збира́ється) на|у ньо́го (|бу́де)) поба́чення?
      - Чи зна́єш ти, з ким він (іде́|пі́де|збира́ється) на поба́чення?
    mistakes:
      Ти зна́єш, хто він іде́ на поба́чення з: "The preposition goes first, with the instrumental: з ким."
  - id: 11
    dictation: Цей бага́тий письме́нник хо́дить у спорти́вному костю́мі.
    en: This rich writer goes about in a tracksuit.
    why: What someone goes about in takes у and the locative.
    grammar: locative
  - id: 12
    type: Переда́й (|тій|цій) симпати́чній блонди́нці, що я їй передзвоню́.
    en: Tell the nice-looking blonde that I will call her back. (informal)
    why: The message goes to her, so both words are dative.
    also:
      - (Переда́й|Скажи́) (|тій|цій) (симпати́чній|га́рній|вродли́вій) (блонди́нці|біля́вці), що (я) (передзвоню́ (|їй)|їй передзвоню́|(|їй) перетелефону́ю).
    grammar: reported-speech
  - id: 13
    tiles: Чому́ твоя́ по́друга ма́є сумни́й ви́гляд?
    en: Why does your friend look sad? (informal, about a woman)
    extra: [сумна́, сумну́]
    why: Сумни́й describes ви́гляд, not the woman, so it is masculine.
    grammar: adjectives
