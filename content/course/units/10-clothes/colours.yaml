title: What colour?
situation: Emma needs a dress, and Sofiia has opinions about the colour.
grammar: adjectives
steps:
  - words: [kolir, bilyi, chervonyi, synii, zhovtyi]
  - pattern: Colours are adjectives
    text: 'Colours agree with their noun: бі́л**ий**, бі́л**а**, бі́л**е**, бі́л**і**. Си́ній has soft endings: си́н**ій**, си́н**я**, си́н**є**, си́н**і**. To ask about a colour, say **яко́го ко́льору**, literally "of what colour".'
    examples:
      - Яко́го ко́льору твоя́ су́мка? = What colour is your bag?
      - Су́мка си́ня, а рюкза́к жо́втий. = The bag is blue, and the backpack is yellow.
      - ^Бі́ле вино́ чи черво́не? = White wine or red?
  - id: 1
    meaning: f> Мій улю́блений ко́лір — жо́втий.
    en: My favourite colour is yellow.
    wrong:
      - My favourite colour is red.
      - My favourite colour is white.
      - My favourite jumper is yellow.
    why: Ко́лір is masculine, so мій, улю́блений and жо́втий are all masculine.
  - id: 2
    listen: Ось бі́ла футбо́лка.
    en: Here is a white T-shirt.
    wrong:
      - Ось бі́лі футбо́лки.
      - Ось си́ня футбо́лка.
      - Ось жо́вта футбо́лка.
    why: Бі́ла ends in -а to match one футбо́лка. Several would be бі́лі.
  - id: 3
    fill: Моя́ маши́на _си́ня_.
    en: My car is blue.
    wrong:
      си́ній: Си́ній is masculine, and маши́на is feminine.
      си́нє: Си́нє goes with neuter nouns.
      си́ні: Си́ні is the plural.
    why: Маши́на is feminine, and the soft feminine ending is -я.
  - id: 4
    tiles: Яко́го ко́льору твій светр?
    en: What colour is your jumper?
    also:
      - Твій светр яко́го ко́льору?
      - Яко́го твій светр ко́льору?
    extra: [твоя́, яка́]
    why: Яко́го ко́льору stays the same whatever you are asking about.
    grammar: questions
  - words: [rozhevyi, suknia, spidnytsia, holubyi, korychnevyi]
  - pattern: I'll take the blue one
    text: "When a feminine thing is the object, its colour changes with it: -а becomes **-у** and -я becomes **-ю**. There is no word for \"one\" in \"the blue one\", since the ending shows what you mean. **Я беру́** is how you say \"I'll take it\"."
    examples:
      - f> Я шука́ю черво́ну су́кню. = I am looking for a red dress.
      - f> Я беру́ си́ню спідни́цю. = I'll take the blue skirt.
      - f> Покажі́ть, будь ла́ска, роже́ву. = Show me the pink one, please.
  - id: 5
    meaning: f> Ця спідни́ця роже́ва, а та черво́на.
    en: This skirt is pink, and that one is red.
    wrong:
      - This skirt is red, and that one is pink.
      - This dress is pink, and that one is red.
    why: Роже́ва is pink and черво́на is red. Та stands for та спідни́ця.
    grammar: this-that
  - dialogue: Anything but black
    lines:
      - Софі́я> Е́ммо, ось га́рна роже́ва су́кня! = Emma, here is a lovely pink dress!
      - Е́мма> Роже́ва? Ні, це не мій ко́лір. = Pink? No, that is not my colour.
      - Софі́я> А ця жо́вта? Або́ та бі́ла спідни́ця? = What about this yellow one? Or that white skirt?
      - Е́мма> Я хо́чу чо́рну су́кню. = I want a black dress.
      - Софі́я> У те́бе вже є три чо́рні су́кні! = You already have three black dresses!
      - Е́мма> Гара́зд. Тоді́ я беру́ си́ню. = All right. Then I'll take the blue one.
  - id: 6
    say: f> Гара́зд. Тоді́ я беру́ си́ню.
    en: All right. Then I'll take the blue one.
    ask: What is Emma buying?
    right: A blue dress
    wrong:
      - A blue jumper
      - A black dress
      - A white skirt
    why: Си́ню is feminine, so it stands for су́кню. A jumper would be си́ній.
    grammar: accusative
  - id: 7
    fill: f> Я шука́ю _бі́лу_ спідни́цю.
    en: I am looking for a white skirt.
    wrong:
      бі́ла: Бі́ла goes with спідни́ця. Here the skirt is the object.
      бі́лий: Бі́лий is masculine.
    why: The skirt is the object, so бі́ла спідни́ця becomes бі́лу спідни́цю.
    grammar: accusative
  - id: 8
    tiles: f> Покажі́ть ту роже́ву су́кню.
    en: Show me that pink dress.
    also:
      - Ту роже́ву су́кню покажі́ть.
    extra: [роже́ва, су́кня, той]
    why: All three words of та роже́ва су́кня change when it is the object.
    grammar: accusative
  - id: 9
    dictation: Си́ній і жо́втий.
    en: Blue and yellow.
    why: These are the colours of Ukraine's flag. Си́ній ends in soft -ій and жо́втий in hard -ий.
  - id: 10
    type: Ця спідни́ця (черво́на|черво́ного ко́льору).
    en: This skirt is red.
    why: Спідни́ця is feminine, so both ця and черво́на are feminine.
    mistakes:
      Це спідни́ця черво́на: '"This skirt" is ця спідни́ця. Це means "this is".'
      Ця спідни́ця черво́ний: A feminine noun needs черво́на.
  - id: 11
    type: f> (Я) <хо́чу ~ (си́ню су́кню|си́нє пла́ття|блаки́тну су́кню|блаки́тне пла́ття|голубу́ су́кню|су́кню си́нього ко́льору)>.
    en: I want a blue dress.
    also:
      - (Си́ню су́кню|Си́нє пла́ття) я хо́чу.
      - (Я) хо́чу су́кню си́ню.
    why: Си́ня су́кня has two soft endings, and both become -ю after хо́чу.
    mistakes:
      Я хо́чу си́ня су́кня: What you want is the object, so it is си́ню су́кню.
    grammar: accusative
  - id: 12
    type: Яки́й (твій|у те́бе) улю́блений ко́лір?
    en: What is your favourite colour? (informal)
    also:
      - Яки́й ко́лір (твій|у те́бе) улю́блений?
      - Яки́й улю́блений ко́лір у те́бе?
      - У те́бе (яки́й улю́блений ко́лір|улю́блений ко́лір яки́й)?
      - Твій улю́блений ко́лір яки́й?
    why: You are asking which colour out of many, so the question word is яки́й.
    mistakes:
      Що твій улю́блений ко́лір: To pick one out of many, Ukrainian asks with яки́й, not що.
    grammar: questions
