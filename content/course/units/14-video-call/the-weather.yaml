title: What is the weather like?
situation: You and Oksana's mother compare the weather in two countries.
grammar: adverbs
steps:
  - words: [pohoda, teplo, kholodno, khmarno, pohanyi]
  - pattern: No "it" in the weather
    text: "A word in **-о** is a whole sentence: хо́лодн**о**, it is cold. For the past add the neuter **було́**. To say who feels cold or warm, add the dative: мені́, тобі́, вам."
    examples:
      - Сього́дні те́пло. = It is warm today.
      - Учо́ра було́ хма́рно. = It was cloudy yesterday.
      - Мені́ хо́лодно. = I am cold.
  - id: 1
    meaning: Сього́дні хма́рно, але́ те́пло.
    en: It is cloudy but warm today.
    wrong:
      - It is cloudy and cold today.
      - It was cloudy but warm yesterday.
      - It was cloudy and cold yesterday.
    why: Хма́рно and те́пло need no "it is". With no було́, this is the present.
  - id: 2
    fill: Учо́ра _було́_ ду́же хо́лодно.
    en: It was very cold yesterday.
    wrong:
      був: Був needs a masculine subject, and this sentence has no subject.
      була́: Була́ would need a feminine subject, such as пого́да.
      були́: Були́ would need a plural subject.
    why: A sentence with no subject takes the neuter було́.
    grammar: past
  - id: 3
    fill: У нас _пога́на_ пого́да.
    en: The weather is bad here.
    wrong:
      пога́но: Пога́но means "badly" and cannot describe a noun.
    why: Пого́да is feminine, so the adjective ends in -а. У нас here means "where we are".
    grammar: adjectives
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
  - words: [sontse, doshch, viter, nebo]
  - pattern: Rain walks
    text: 'Rain "goes" in Ukrainian: **іде́ дощ**. The past of іти́ is irregular: **ішо́в**, **ішла́**, **ішло́**, **ішли́**. You can also just say that there was rain or wind, with був.'
    examples:
      - У Ки́єві йде дощ. = It is raining in Kyiv.
      - Ці́лий день ішо́в дощ. = It rained all day.
      - Учо́ра був ві́тер. = It was windy yesterday.
  - id: 4
    listen: Не́бо си́нє, і ві́тру нема́є.
    en: The sky is blue and there is no wind.
    wrong:
      - Не́бо сі́ре, і ві́тру нема́є.
      - Не́бо си́нє, і дощу́ нема́є.
      - Не́бо сі́ре, і дощу́ нема́є.
    why: Не́бо is neuter, so it is си́нє. After нема́є, ві́тер becomes ві́тру.
    grammar: genitive
  - id: 5
    say: Ура́нці було́ со́нце, а тепе́р іде́ дощ.
    en: It was sunny in the morning, and now it is raining.
    ask: What is the weather like now?
    right: Rainy
    wrong:
      - Sunny
      - Windy
    why: Було́ со́нце is over. Тепе́р іде́ дощ is what is happening now.
    grammar: past
  - id: 7
    fill: Уночі́ _йшов_ дощ.
    en: It rained in the night.
    wrong:
      йшла: That is feminine, and дощ is masculine.
      йде: Йде is the present, "it is raining".
      йшли: Йшли is plural, and дощ is singular.
    why: Дощ is masculine, so it takes ішо́в, which shortens to йшов after a vowel.
    grammar: past
  - id: 8
    tiles: <Учо́ра ~ був холо́дний ві́тер>.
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
  - id: 13
    type: У жо́втні <була́ ~ (хоро́ша|га́рна|до́бра) пого́да>.
    en: The weather was good in October.
    also:
      - <У жо́втні ~ пого́да> була́ (хоро́ша|га́рна|до́бра|хоро́шою|га́рною|до́брою).
      - (Пого́да була́ (хоро́ша|га́рна|до́бра|хоро́шою|га́рною|до́брою)|Була́ (хоро́ша|га́рна) пого́да) в жо́втні.
    why: Here there is a subject, пого́да, so the verb and the adjective are feminine.
    mistakes:
      У жо́втні було́ хоро́ша пого́да: Було́ is for sentences with no subject. Пого́да takes була́.
    grammar: past
  - dialogue: Are you wearing a hat?
    lines:
      - Іри́на> То́ме, яка́ у вас пого́да? = Tom, what is the weather like where you are?
      - Том> Со́нце й си́нє не́бо, але́ хо́лодно. А в Ки́єві? = Sun and a blue sky, but it is cold. And in Kyiv?
      - Іри́на> Пога́на. Хма́рно, ві́тер. Учо́ра ці́лий день ішо́в дощ. = Bad. Cloudy and windy. Yesterday it rained all day.
      - Том> А в жо́втні було́ так те́пло! = And in October it was so warm!
      - Іри́на> Тобі́ не хо́лодно? Де твоя́ ша́пка? = Aren't you cold? Where is your hat?
      - Том> Па́ні Іри́но, я вдо́ма, на ку́хні. = Iryna, I am at home, in the kitchen.
      - Іри́на> Але́ бі́ля вікна́! І без ша́рфа! = But by the window! And with no scarf!
  - id: 6
    meaning: f> Вам не ^хо́лодно без ша́пки?
    en: Aren't you cold without a hat?
    wrong:
      - Aren't you cold without a jacket?
      - Isn't she cold without a hat?
      - Isn't she cold without a jacket?
    why: The dative вам shows who feels the cold. Expect this question from every Ukrainian mother.
    grammar: dative
  - id: 11
    type: <Мені́ ~ хо́лодно>. Де мої́ те́плі шкарпе́тки?
    en: I am cold. Where are my warm socks?
    also:
      - ((Я) (заме́рз|заме́рзла|змерз|зме́рзла|ме́рзну)|Мені́ зи́мно). Де мої́ те́плі шкарпе́тки?
    why: Word for word, this begins "to me it is cold".
    mistakes:
      Я холо́дний. Де мої́ те́плі шкарпе́тки: That says you are cold to the touch, or cold-hearted. Feeling cold is мені́ хо́лодно.
      Я хо́лодно. Де мої́ те́плі шкарпе́тки: The person who feels it is in the dative, мені́.
    grammar: dative
  - id: 15
    tiles: <У листопа́ді ~ ча́сто було́> хма́рно.
    en: In November it was often cloudy.
    extra: [листопа́д, був]
    also:
      - У листопа́ді було́ ча́сто хма́рно.
      - У листопа́ді ча́сто хма́рно було́.
      - Ча́сто було́ хма́рно в листопа́ді.
    why: The sentence has no subject, so it takes було́.
    grammar: past
  - id: 14
    say: f> У вас сього́дні ^те́пло?
    en: Is it warm where you are today?
    ask: It is cold and windy. What do you reply?
    right: Ні, хо́лодно й ві́тер.
    wrong:
      - Ні, хма́рно й дощ.
      - Ні, хо́лодно й дощ.
      - Ні, хма́рно й ві́тер.
    why: In speech, a bare ві́тер is enough for "it is windy".
  - id: 12
    type: <Учо́ра ~ було́ те́пло>, (а|але́) сього́дні (хма́рно|похму́ро).
    en: Yesterday it was warm, but today it is cloudy.
    also:
      - (Учо́ра те́пло було́|Учо́ра було́ те́пло), (а|але́|та|проте́) <сього́дні ~ хма́рно>.
    why: There is no subject, so "was" is the neuter було́. The present needs no verb.
    mistakes:
      Учо́ра був те́пло, а сього́дні хма́рно: With те́пло, "was" is always було́.
    grammar: past
