title: Who with?
situation: Emma plans an outing for everyone once Tom is back.
grammar: instrumental
steps:
  - words: [pity, ekskursiia, proponuvaty, proty]
  - id: 1
    meaning: Я пропону́ю піти́ на екску́рсію.
    en: I suggest going on a guided tour.
    wrong:
      - I suggest going to a concert.
      - I am against going on a guided tour.
      - I am against going to a concert.
    why: Пропону́ю takes an infinitive, and you go на екску́рсію, as you go на робо́ту.
    grammar: motion
  - id: 2
    say: f> Чудо́ва іде́я, я не про́ти.
    en: Great idea, I don't mind.
    ask: Does the speaker agree or refuse?
    right: She agrees
    wrong:
      - She refuses
    why: Не про́ти, "not against", is a friendly way to agree.
    grammar: negation
  - pattern: With whom?
    text: >-
      When **з** means "with", it takes the instrumental, as in the [з молоко́м](lesson:tea-or-coffee) that you already say.
      Usually the endings are **-ом** for men, **-ою** for women and **-ами** in the plural.
      Soft nouns usually have е, є or я instead, as in з Андрі́єм, з бабу́сею and з дру́зями, and ж, ч, ш and щ give ключе́м and пло́щею.
      Two plurals are special, з ді́тьми and з людьми́.
      The pronouns are best learned whole, **зі мно́ю, з тобо́ю, з ним, з не́ю, з на́ми, з ва́ми, з ни́ми**.
    rules:
      - { words: noun m, from: consonant, form: ins sg, to: -ом, most: true }
      - { words: noun f, from: -а, form: ins sg, to: -ою, most: true }
      - { words: noun m, from: -ь -й -ж -ч -ш -щ, form: ins sg, to: -ем -єм, most: true }
    examples:
      - З ким ти пі́деш? = Who will you go with?
      - Я піду́ з То́мом і Софі́єю. = I will go with Tom and Sofiia.
      - Ми пі́демо з дру́зями. = We will go with friends.
  - id: 3
    fill: Я піду́ в кіно́ з _по́другою_.
    en: I will go to the cinema with a friend.
    wrong:
      по́друга: По́друга is the subject form. After з it needs an ending.
      по́другу: По́другу is the accusative, for a direct object.
      по́друзі: По́друзі is the dative, "to a friend".
    why: After з meaning "with", the -а of по́друга becomes -ою.
  - id: 4
    tiles: (Ти) <^пі́деш ~ зі мно́ю>?
    also:
      - Зі мно́ю ти пі́деш?
      - Пі́деш ти зі мно́ю?
    en: Will you go with me?
    extra: [мене́, бу́деш]
    why: Пі́деш is the future of піти́. Before мно́ю, з grows into зі so that you can say it.
  - id: 15
    meaning: Ти ^пі́деш на футбо́л із коле́гами?
    en: Will you go to the football with your colleagues?
    wrong:
      - Did you go to the football with your colleagues?
      - Will you go to the football with your neighbours?
      - Did you go to the football with your neighbours?
    why: Коле́гами has the plural instrumental ending -ами.
  - words: [zustritysia, pered, znaiomyi, zmohty]
  - pattern: Before, and in front of
    text: >-
      **Пе́ред** takes the instrumental too, for both place and time. Most masculine adjectives end in **-им** in this case.
      The two new verbs are perfective, so **зустрі́немося** is "we will meet" and **змо́жу, змо́жеш** is "will be able to".
    examples:
      - Зустрі́немося пе́ред теа́тром. = We will meet in front of the theatre.
      - Я змо́жу пе́ред обі́дом. = I can make it before lunch.
      - Він бу́де зі знайо́мим. = He will be with an acquaintance.
  - dialogue: An outing
    lines:
      - Е́мма> То́ме, пропону́ю піти́ на екску́рсію. Ти ^змо́жеш у субо́ту? = Tom, I suggest going on a guided tour. Can you make Saturday?
      - Том> Змо́жу. А Окса́на ^мо́же піти́ з на́ми? = I can. And can Oksana go with us?
      - Е́мма> Звича́йно! Я бу́ду із Софі́єю. І зі знайо́мим, якщо́ ти не про́ти. = Of course! I will be with Sofiia. And with an acquaintance, if you don't mind.
      - Том> Зі знайо́мим? Хто він? = With an acquaintance? Who is he?
      - Е́мма> Оди́н студе́нт. Ми з ним гра́ємо в ша́хи. Ті́льки в ша́хи! = A student. He and I play chess. Only chess!
      - Том> Гара́зд, гара́зд. Де ми зустрі́немося? = All right, all right. Where shall we meet?
      - Е́мма> На пло́щі пе́ред університе́том, за чверть деся́та. = On the square in front of the university, at a quarter to ten.
  - id: 5
    say: f> Я збира́юся на стадіо́н із бра́том, а по́тім — у кіно́ зі знайо́мою.
    en: I am going to the stadium with my brother, and then to the cinema with an acquaintance.
    ask: Where is she going with her brother?
    right: To the stadium
    wrong:
      - To the cinema
      - To the theatre
      - To the pool
    why: Із бра́том goes with стадіо́н. Зі знайо́мою, with a woman she knows, goes with кіно́.
  - id: 6
    listen: На́ша знайо́ма не змо́же піти́.
    en: Our acquaintance won't be able to go.
    wrong:
      - Наш знайо́мий не змо́же піти́.
    why: Знайо́ма is a woman, and змо́же is "will be able to".
    grammar: future
  - id: 7
    fill: Ми бу́демо пи́ти ка́ву пе́ред _екску́рсією_.
    en: We will be having coffee before the tour.
    wrong:
      екску́рсії: Екску́рсії is the form after пі́сля, not after пе́ред.
      екску́рсію: Екску́рсію is the accusative, as in на екску́рсію.
    why: Пе́ред takes the instrumental, and nouns in -ія end in -ією.
  - id: 9
    fill: Том пої́де в село́ з _Тара́сом_.
    en: Tom will go to the village with Taras.
    wrong:
      Тара́са: Тара́са is the genitive or accusative. "With" needs the instrumental.
      Тара́сові: Тара́сові is the dative, "to Taras".
    why: Names change like other nouns, so Тара́с adds -ом.
  - id: 10
    type: Де (ми) (зустрі́немося|зустрі́немось)?
    also:
      - Ми де (зустрі́немося|зустрі́немось)?
      - Де нам (зустрі́тися|зустрі́тись)?
      - Де (ми) (зустріча́ємося|зустріча́ємось|бу́демо зустріча́тися)?
    en: Where shall we meet?
    why: Зустрі́немося is the perfective future, and its ending already says "we".
    grammar: future
  - id: 13
    type: (Я) пропону́ю (піти́|сходи́ти) (в зоопа́рк|до зоопа́рку) із ді́тьми.
    also:
      - (Я) пропону́ю <(піти́|сходи́ти|пої́хати) ~ (|ра́зом) з ді́тьми> (в зоопа́рк|до зоопа́рку).
      - (Я) пропону́ю (піти́|сходи́ти|пої́хати) (в зоопа́рк|до зоопа́рку) (|ра́зом) з ді́тьми.
    en: I suggest going to the zoo with the children.
    why: Пропону́ю takes an infinitive. Ді́тьми is one of the few plurals that end in plain -ми.
  - id: 14
    fill: Він гра́є в баскетбо́л із на́шою _кома́ндою_.
    en: He plays basketball with our team.
    wrong:
      кома́нди: Кома́нди is the genitive, as in з кома́нди, "from the team".
      гру́пою: Гру́пою is "with a group".
      гру́пи: З гру́пи is "from the group".
    why: На́шою and кома́ндою both have the feminine instrumental ending -ою.
  - id: 12
    type: (Ви́бачте|Ви́бач|Перепро́шую|Проба́чте|Проба́ч), (я) не змо́жу, (бо|тому́ що) (|я) <бу́ду ~ за кордо́ном>.
    also:
      - (На жаль|Шкода́), (я) не змо́жу, (бо|тому́ що) (я) бу́ду за кордо́ном.
      - (Ви́бачте|Ви́бач|Перепро́шую|Проба́чте|Проба́ч), але́ (я) не змо́жу, (бо|тому́ що) (я) бу́ду за кордо́ном.
    en: Sorry, I won't be able to, because I will be abroad.
    why: Не змо́жу turns down a date with no second verb. За кордо́ном, "beyond the border", is an instrumental too.
    grammar: future
    mistakes:
      Ви́бачте, я не бу́ду могти́, бо я бу́ду за кордо́ном: For "will be able to", Ukrainians use the perfective змо́жу.
  - id: 11
    type: Якщо́ (ти) не про́ти, (|то) (я) <(піду́|пої́ду) ~ з тобо́ю>.
    also:
      - (Я) <(піду́|пої́ду) ~ (|ра́зом) з тобо́ю>, якщо́ (ти) не (про́ти|запере́чуєш).
      - Якщо́ (ти) не (про́ти|запере́чуєш), (|то) (я) (піду́|пої́ду) (|ра́зом) з тобо́ю.
    en: If you don't mind, I will go with you. (informal)
    why: After з meaning "with", ти becomes тобо́ю.
    mistakes:
      Якщо́ ти не про́ти, я піду́ з те́бе: З те́бе would be "from you". "With you" is з тобо́ю.
  - id: 8
    tiles: (Я) <хо́чу ~ зустрі́тися ~ з дру́зями>.
    also:
      - З дру́зями я хо́чу зустрі́тися.
    en: I want to meet up with friends.
    extra: [дру́зів, зустрі́немося]
    why: Зустрі́тися takes з and the instrumental, so дру́зі becomes дру́зями.
