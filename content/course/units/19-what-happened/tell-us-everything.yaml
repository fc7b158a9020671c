title: Tell us everything
situation: At supper, Oksana's parents want the whole story of the suitcase.
grammar: sequence
steps:
  - words: [rozpovidaty, rozpovisty, pochatok, pochatysia, zakinchytysia]
  - pattern: How it began and ended
    text: "A person begins or finishes something: поча́в, закі́нчив. When the thing itself begins or ends, add **-ся**. The verb then agrees with that thing."
    examples:
      - Він поча́в розповіда́ти. = He began to tell the story.
      - Свя́то почало́ся ра́но, а закі́нчилося вночі́. = The celebration began early and ended at night.
  - id: 1
    meaning: Поча́ток я проспа́в, а кіне́ць не почу́в.
    en: I slept through the beginning and didn't hear the end.
    wrong:
      - I slept through the beginning and didn't notice the end.
      - I forgot the beginning and didn't hear the end.
      - I forgot the beginning and didn't notice the end.
    why: Поча́ток and кіне́ць are the two ends of a story.
    grammar: past-aspect
  - words: [po-pershe, po-druhe, smishnyi, zhartuvaty, vypadkovo]
  - id: 2
    listen: f> Він не жарту́є, це ста́лося випадко́во.
    en: He isn't joking, it happened by accident.
    wrong:
      - Він не жарту́є, це ста́лося ра́птом.
      - Він не жартува́в, це ста́лося випадко́во.
      - Він не жартува́в, це ста́лося ра́птом.
    why: "Жарту́є is the present: -ува- becomes -у-."
    grammar: past
  - dialogue: From the beginning
    lines:
      - Васи́ль> Ну, То́ме, розповіда́й! Від поча́тку до кінця́. = Well, Tom, tell us! From beginning to end.
      - Том> Усе́ почало́ся в по́тязі. Одна́ жі́нка випадко́во забра́ла мою́ валі́зу. = It all began on the train. A woman took my suitcase by accident.
      - Іри́на> Ти жарту́єш! І ти не помі́тив, що несе́ш чужу́? = You're joking! And you didn't notice that you were carrying someone else's?
      - Том> Ні. По-пе́рше, я дві доби́ не спав. По-дру́ге, я диви́вся на Окса́ну. = No. Firstly, I hadn't slept for forty-eight hours. Secondly, I was looking at Oksana.
      - Іри́на> Це любо́в! І як усе́ закі́нчилося? = That's love for you! And how did it all end?
      - Том> Ми поговори́ли, і вона́ все віддала́. = We had a talk, and she gave everything back.
      - Васи́ль> Смішна́ істо́рія! Я розпові́м її́, коли́ ви одру́житеся. Бу́де га́рний тост. = A funny story! I'll tell it when you get married. It will make a good toast.
      - Том> Я зго́ден. Але́ про су́кню, будь ла́ска, мовчі́ть! = I agree. But please keep quiet about the dress!
  - id: 3
    fill: Коли́ по́тяг прибу́в, дощ уже́ _поча́вся_.
    en: When the train arrived, the rain had already started.
    wrong:
      поча́в: Поча́в needs a person who starts something.
      почала́ся: Почала́ся is for a feminine thing, but дощ is masculine.
      почала́: Почала́ needs a woman who starts something.
    why: The rain starts by itself, so the verb has -ся.
  - id: 4
    say: f> По-пе́рше, я хво́ра. По-дру́ге, у ме́не боли́ть зуб.
    en: Firstly, I am ill. Secondly, I have toothache.
    ask: What is her second reason?
    right: Her tooth hurts
    wrong:
      - Her ear hurts
      - Her back hurts
    why: "По-дру́ге brings in the second reason: боли́ть зуб."
  - id: 5
    fill: На Святве́чір діду́сь за́вжди _розповіда́в_ про тради́ції.
    en: On Christmas Eve Grandpa always used to talk about traditions.
    wrong:
      розпові́в: Розпові́в is one telling, but this was every year.
      розповіда́ла: Розповіда́ла is for a woman.
      розповіла́: Розповіла́ is one telling, by a woman.
    why: A habit takes the imperfective.
    grammar: past-aspect
  - id: 6
    tiles: (Я) <випадко́во ~ почу́в> її́ ві́дповідь.
    en: I heard her answer by accident.
    extra: [чув, ві́дповіді]
    why: Catching something by chance is one event, so it is почу́в.
    also:
      - (Я) почу́в її́ ві́дповідь випадко́во.
      - Випадко́во я почу́в її́ ві́дповідь.
      - Її́ ві́дповідь (я) <випадко́во ~ почу́в>.
    grammar: past-aspect
  - id: 7
    meaning: "f> Я випадко́во впа́ла, але́ кро́ві нема́є, і тра́вми теж."
    en: "I fell by accident, but there is no blood, and no injury either."
    wrong:
      - "I fell suddenly, but there is no blood, and no injury either."
      - "I fell by accident, but there is no blood, and no pain either."
      - "I fell suddenly, but there is no blood, and no pain either."
    why: Випадко́во says that nobody meant it to happen.
    grammar: past-aspect
  - id: 8
    type: (Він) (розпові́в|розказа́в) (смішну́|куме́дну|весе́лу) істо́рію, і всі (смія́лися|засмія́лися).
    en: He told a funny story, and everyone laughed.
    why: He told it to the end, so it is розпові́в.
    also:
      - (Він) (розпові́в|розказа́в) (смішну́|куме́дну|весе́лу) істо́рію, і всі (розсмія́лися|посмія́лися).
    grammar: past-aspect
  - id: 9
    type: По-пе́рше, (я) не жарту́ю, (а|і|) по-дру́ге, це (|ще) (ті́льки|лише́|лиш) поча́ток.
    en: Firstly, I am not joking, and secondly, this is only the beginning.
    why: По-пе́рше and по-дру́ге number your points, and each is followed by a comma.
    mistakes:
      Споча́тку, я не жарту́ю, а по-дру́ге, це ті́льки поча́ток: Споча́тку is "at first", for events. The first of several points is по-пе́рше.
  - id: 10
    tiles: На поча́тку по́дорожі <ста́лося ~ щось смішне́>.
    en: Something funny happened at the beginning of the journey.
    extra: [поча́ток, смішни́й]
    why: Щось is neuter, so the verb is ста́лося and the adjective смішне́.
    also:
      - Щось смішне́ ста́лося на поча́тку по́дорожі.
      - Ста́лося щось смішне́ на поча́тку по́дорожі.
  - id: 11
    fill: На ща́стя, ключ був у _кише́ні_, і я відчини́в две́рі.
    en: Luckily the key was in my pocket, and I opened the door.
    wrong:
      кише́ню: У кише́ню would be "into the pocket".
      кише́ня: The dictionary form cannot follow у.
    why: Where something is takes the locative.
    grammar: locative
  - id: 12
    type: Коли́ (свя́то|святкува́ння) (закі́нчилося|скінчи́лося|заверши́лося), (ми) побі́гли на (по́тяг|по́їзд).
    en: When the celebration ended, we ran off to catch the train.
    why: "With these two perfectives, коли́ means \"after\": first it ended, then we ran."
    also:
      - Коли́ <(свя́то|святкува́ння) ~ (закі́нчилося|скінчи́лося)>, (ми) побі́гли (на (по́тяг|по́їзд)|до по́тяга|до по́їзда|, щоб усти́гнути на (по́тяг|по́їзд)).
      - (Ми) побі́гли на (по́тяг|по́їзд), коли́ <(свя́то|святкува́ння) ~ (закі́нчилося|скінчи́лося|заверши́лося)>.
    mistakes:
      Коли́ свя́то закі́нчило, ми побі́гли на по́тяг: "A celebration ends by itself, so the verb needs -ся: закі́нчилося."
  - id: 13
    dictation: f> Хай він розпові́сть усе́ сам.
    en: Let him tell it all himself.
    why: Розпові́сть is the він form of the future of розповісти́.
    grammar: wishes
