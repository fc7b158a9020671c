title: What is the weather like?
situation: You and Oksana's mother compare the weather in two countries.
grammar: adverbs
steps:
  - words: [pohoda, teplo, kholodno, khmarno, pohanyi]
  - pattern: No "it" in the weather
    text: "A word in **-о** is a whole sentence: хо́лодн**о**, it is cold. For the past add the neuter **було́**. To say who feels cold or warm, add the dative: мені́, тобі́, вам."
    examples:
      - Сього́дні те́пло. = It is warm today.
      - Вчо́ра було́ хма́рно. = It was cloudy yesterday.
      - Мені́ хо́лодно. = I am cold.
  - id: 1
    meaning: Сього́дні хма́рно, але́ те́пло.
    en: It is cloudy but warm today.
    wrong:
      - It is cloudy and cold today.
      - It was cloudy but warm yesterday.
    why: Хма́рно and те́пло need no "it is". With no було́, this is the present.
  - id: 2
    fill: Вчо́ра _було́_ ду́же хо́лодно.
    en: It was very cold yesterday.
    wrong:
      був: Був needs a masculine subject, and this sentence has no subject.
      була́: Була́ would need a feminine subject, such as пого́да.
    why: A sentence with no subject takes the neuter було́.
    grammar: past
  - id: 3
    fill: У нас _пога́на_ пого́да.
    en: The weather is bad here.
    wrong:
      пога́но: Пога́но means "badly" and cannot describe a noun.
      пога́ний: Пога́ний is masculine, and пого́да is feminine.
    why: Пого́да is feminine, so the adjective ends in -а. У нас here means "where we are".
    grammar: adjectives
  - words: [sontse, doshch, viter, nebo]
  - pattern: Rain walks
    text: 'Rain "goes" in Ukrainian: **іде́ дощ**. The past of іти́ is irregular: **ішо́в**, **ішла́**, **ішло́**, **ішли́**. You can also just say that there was rain or wind, with був.'
    examples:
      - У Ки́єві йде дощ. = It is raining in Kyiv.
      - Ці́лий день ішо́в дощ. = It rained all day.
      - Вчо́ра був ві́тер. = It was windy yesterday.
  - id: 4
    listen: Не́бо си́нє, і ві́тру нема́є.
    en: The sky is blue and there is no wind.
    wrong:
      - Не́бо сі́ре, і ві́тру нема́є.
      - Не́бо си́нє, і дощу́ нема́є.
    why: Не́бо is neuter, so it is си́нє. After нема́є, ві́тер becomes ві́тру.
    grammar: genitive
  - id: 5
    say: Вра́нці було́ со́нце, а тепе́р іде́ дощ.
    en: It was sunny in the morning, and now it is raining.
    ask: What is the weather like now?
    right: Rainy
    wrong:
      - Sunny
      - Windy
    why: Було́ со́нце is over. Тепе́р іде́ дощ is what is happening now.
    grammar: past
  - dialogue: Are you wearing a hat?
    lines:
      - Іри́на> То́ме, яка́ у вас пого́да? = Tom, what is the weather like where you are?
      - Том> Со́нце і си́нє не́бо, але́ хо́лодно. А в Ки́єві? = Sun and a blue sky, but it is cold. And in Kyiv?
      - Іри́на> Пога́на. Хма́рно, ві́тер. Вчо́ра ці́лий день ішо́в дощ. = Bad. Cloudy and windy. Yesterday it rained all day.
      - Том> А мину́лого ти́жня було́ так те́пло! = And last week it was so warm!
      - Іри́на> Тобі́ не хо́лодно? Де твоя́ ша́пка? = Aren't you cold? Where is your hat?
      - Том> Па́ні Іри́но, я вдо́ма, на ку́хні. = Iryna, I am at home, in the kitchen.
      - Іри́на> Але́ бі́ля вікна́! = But by the window!
  - id: 6
    meaning: f> Тобі́ не хо́лодно?
    en: Aren't you cold?
    wrong:
      - Aren't you hungry?
      - Wasn't it cold?
      - Aren't you warm?
    why: The dative тобі́ shows who feels the cold. Expect this question from every Ukrainian mother.
    grammar: dative
  - id: 7
    fill: Уночі́ _йшов_ дощ.
    en: It rained in the night.
    wrong:
      йшла: That is feminine, and дощ is masculine.
      йде: Йде is the present, "it is raining".
    why: Дощ is masculine, so it takes ішо́в, which shortens to йшов after a vowel.
    grammar: past
  - id: 8
    tiles: <Вчо́ра ~ був холо́дний ві́тер>.
    en: There was a cold wind yesterday.
    extra: [хо́лодно, було́]
    also:
      - <Вчо́ра ~ ві́тер> (був холо́дний|холо́дний був).
      - Холо́дний ві́тер був учо́ра.
      - Ві́тер був холо́дний учо́ра.
      - Був учо́ра холо́дний ві́тер.
      - <Вчо́ра ~ холо́дний ві́тер> був.
      - Холо́дний <учо́ра ~ був> ві́тер.
    why: Here there is a subject, ві́тер, so both був and холо́дний are masculine.
    grammar: past
  - id: 9
    tiles: На не́бі нема́є со́нця.
    en: There is no sun in the sky.
    extra: [не́бо, со́нце]
    also:
      - <На не́бі ~ со́нця> нема́є.
      - <Нема́є ~ со́нця> на не́бі.
      - Нема́є на не́бі со́нця.
    why: '"In the sky" is на не́бі, and нема́є puts со́нце in the genitive.'
    grammar: genitive
  - id: 10
    type: Яка́ <сього́дні ~ пого́да>?
    en: What is the weather like today?
    also:
      - Сього́дні яка́ пого́да?
      - Як <сього́дні ~ пого́да>?
      - <Пого́да ~ сього́дні> яка́?
    why: Яка́ means "what kind of" and agrees with пого́да, so no word for "like" is needed.
    mistakes:
      Що сього́дні пого́да: To ask what something is like, use яка́.
    grammar: questions
  - id: 11
    type: <Мені́ ~ хо́лодно>.
    en: I am cold.
    also:
      - (Я) (заме́рз|заме́рзла|змерз|зме́рзла|ме́рзну).
      - Мені́ зи́мно.
    why: Word for word, this is "to me it is cold".
    mistakes:
      Я холо́дний: That says you are cold to the touch, or cold-hearted. Feeling cold is мені́ хо́лодно.
      Я хо́лодно: The person who feels it is in the dative, мені́.
    grammar: dative
  - id: 12
    type: <Вчо́ра ~ було́ ~ те́пло>.
    en: It was warm yesterday.
    also:
      - Вчо́ра була́ те́пла пого́да.
    why: There is no subject, so "was" is the neuter було́.
    mistakes:
      Вчо́ра був те́пло: With те́пло, "was" is always було́.
    grammar: past
