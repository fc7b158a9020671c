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
      - Her favourite colour is yellow.
      - Her favourite colour is red.
    why: Ко́лір is masculine, so мій, улю́блений and жо́втий are all masculine.
  - id: 2
    listen: Ось бі́ла футбо́лка.
    en: Here is a white T-shirt.
    wrong:
      - Ось бі́лі футбо́лки.
      - Ось си́ня футбо́лка.
      - Ось си́ні футбо́лки.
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
      - This dress is red, and that one is pink.
    why: Роже́ва is pink and черво́на is red. Та stands for та спідни́ця.
    grammar: this-that
  - id: 13
    listen: f> Голуба́ су́кня й кори́чнева су́мка.
    en: A light blue dress and a brown bag.
    wrong:
      - Голуба́ су́мка й кори́чнева су́кня.
      - Голуба́ су́кня й черво́на су́мка.
      - Голуба́ су́мка й черво́на су́кня.
    why: Голуба́ is light blue, which Ukrainian treats as a different colour from си́ня. Кори́чнева is brown.
  - dialogue: Anything but black
    lines:
      - Софі́я> Е́ммо, ось га́рна роже́ва су́кня! = Emma, here is a lovely pink dress!
      - Е́мма> Роже́ва? Ні, це не мій ко́лір. = Pink? No, that is not my colour.
      - Софі́я> А ця голуба́? Або́ та кори́чнева спідни́ця? = What about this light blue one? Or that brown skirt?
      - Е́мма> Я хо́чу чо́рну су́кню. = I want a black dress.
      - Софі́я> У те́бе вже є три чо́рні су́кні! = You already have three black dresses!
      - Е́мма> Гара́зд. Тоді́ я беру́ си́ню. = All right. Then I'll take the blue one.
  - id: 6
    say: f> Гара́зд. Тоді́ я беру́ си́ню.
    en: All right. Then I'll take the blue one.
    ask: What could she be buying?
    right: A blue dress
    wrong:
      - A blue jumper
      - A white dress
      - A white jumper
    why: Си́ню is feminine, so it stands for су́кню. A jumper would be си́ній.
    grammar: accusative
  - id: 7
    fill: f> Я шука́ю _бі́лу_ спідни́цю.
    en: I am looking for a white skirt.
    wrong:
      бі́ла: Бі́ла goes with спідни́ця. Here the skirt is the object.
      си́ню: Си́ню has the right ending, but it means blue.
      си́ня: Си́ня means blue, and is not the object form.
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
  - id: 15
    tiles: Мені́ потрі́бен бі́лий папі́р і черво́ний оліве́ць.
    en: I need white paper and a red pencil.
    also:
      - Мені́ потрі́бен черво́ний оліве́ць і бі́лий папі́р.
    extra: [бі́ла, черво́на]
    why: Папі́р and оліве́ць are both masculine, so both colours end in -ий.
  - id: 9
    dictation: Си́ній і жо́втий.
    en: Blue and yellow.
    why: These are the colours of Ukraine's flag. Си́ній ends in soft -ій and жо́втий in hard -ий.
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
  - id: 10
    type: Ця спідни́ця (черво́на|черво́ного ко́льору), (а|але́) (мені́ потрі́бна|потрі́бна|мені́ тре́ба) кори́чнева.
    en: This skirt is red, and I need a brown one.
    also:
      - Ця спідни́ця (черво́на|черво́ного ко́льору), (а|але́|і) мені́ тре́ба кори́чневу.
      - Ця спідни́ця (черво́на|черво́ного ко́льору), і мені́ потрі́бна кори́чнева.
    why: Спідни́ця is feminine, so ця, потрі́бна and both colours are feminine. "One" needs no word.
    mistakes:
      Це спідни́ця черво́на, а мені́ потрі́бна кори́чнева: "\"This skirt\" is ця спідни́ця. Це means \"this is\"."
      Ця спідни́ця черво́на, а мені́ потрі́бен кори́чневий: The brown one is a skirt too, so it is потрі́бна кори́чнева.
  - id: 14
    tiles: f> На жаль, ця су́кня голуба́, а не си́ня.
    en: Unfortunately this dress is light blue, not dark blue.
    also:
      - Ця су́кня, на жаль, голуба́, а не си́ня.
      - На жаль, ця су́кня не си́ня, а голуба́.
      - Ця су́кня, на жаль, не си́ня, а голуба́.
      - Ця су́кня голуба́, а не си́ня, на жаль.
    extra: [голубу́, си́ній]
    why: Both colours describe су́кня, so they are feminine. А не sets one against the other.
