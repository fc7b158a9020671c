title: What shall we give her?
situation: In a Lviv gift shop you decide who gives what to whom.
grammar: dative
steps:
  - words: [daruvaty, podaruvaty]
  - pattern: Giving something to someone
    text: 'The present is in the accusative and the person who gets it is in the dative, with no word for "to": ма́м**і**, Марі́**ї**, бра́т**ові**. Дарува́ти is for what people give in general or are giving now. For one present that you are planning, use подарува́ти.'
    examples:
      - Та́то дару́є ма́мі кві́ти. = Dad gives Mum flowers.
      - Що подарува́ти Марі́ї? = What shall we give Mariia?
      - Я хо́чу подарува́ти бра́тові ру́чку. = I want to give my brother a pen.
  - id: 1
    meaning: Що подарува́ти бабу́сі?
    en: What shall we give Grandma?
    wrong:
      - What shall we give Grandpa?
      - What shall we show Grandma?
      - What shall we show Grandpa?
    why: Що with a verb in its dictionary form asks "what shall I" or "what shall we". Бабу́сі is "to Grandma".
  - id: 2
    fill: Андрі́й ча́сто дару́є _дружи́ні_ кві́ти.
    en: Andrii often gives his wife flowers.
    wrong:
      дружи́ну: The accusative is for the present, and that is кві́ти.
      дружи́на: That would make his wife the giver.
    why: His wife receives the flowers, so she is in the dative. A bouquet for a happy day has an odd number of them.
    culture: flowers
  - id: 3
    tiles: (Я) хо́чу <подарува́ти ~ їй> ру́чку.
    en: I want to give her a pen as a present.
    extra: [її́, ру́чка]
    also:
      - (Я) хо́чу подарува́ти ру́чку їй.
      - (Я) їй хо́чу подарува́ти ру́чку.
      - (Я) хо́чу <їй ~ ру́чку> подарува́ти.
      - Їй я хо́чу подарува́ти ру́чку.
      - (Я) хо́чу ру́чку подарува́ти їй.
    why: She gets it, so she is їй. The pen is the thing given, so it is ру́чку.
  - id: 11
    type: Що (|мені́) <(подарува́ти|дарува́ти) ~ (ма́мі|ма́тері)>?
    en: What shall I give Mum as a present?
    also:
      - Що (б|би) (|мені́) <подарува́ти ~ ма́мі>?
      - Що (|мені́) подарува́ти (свої́й|мої́й) ма́мі?
      - Що я <подару́ю ~ ма́мі>?
      - Що (|мені́) <да́ти ~ ма́мі> (в|як) подару́нок?
      - Яки́й подару́нок (|мені́) <(зроби́ти|да́ти) ~ ма́мі>?
    why: Що and the dictionary form ask "what shall I". Mum gets the present, so she is ма́мі.
    mistakes:
      Що подарува́ти ма́му: Ма́му would make Mum the present. "To Mum" is ма́мі.
  - words: [potribno, mozhe, ideia, davaty, davnii]
  - pattern: I need to, and I give
    text: '**Потрі́бно** and тре́ба take the dative too: мені́ потрі́бно is "I need to". **Дава́ти** is plain giving, with no ribbon on it. It loses -ва- in the present: да**ю́**, да**є́ш**, да**є́**, да**ємо́**, да**єте́**, да**ю́ть**.'
    examples:
      - Нам потрі́бно купи́ти подару́нок. = We need to buy a present.
      - О́ля дає́ бра́тові ру́чку. = Olia is giving her brother a pen.
  - id: 4
    listen: Це чудо́ва іде́я!
    en: That is a wonderful idea!
    wrong:
      - Це чудо́ва істо́рія!
      - Це ціка́ва іде́я!
      - Це ціка́ва істо́рія!
    why: Іде́я has three syllables, with the stress on the middle one.
    grammar: adjectives
  - id: 5
    fill: _Нам_ потрі́бно купи́ти торт.
    en: We need to buy a cake.
    wrong:
      Ми: With потрі́бно the person is in the dative.
      Вам: Вам is "to you".
      Ви: Ви is "you", and it is not the dative.
    why: Word for word, this is "to us it is necessary".
    grammar: modals
  - id: 15
    fill: Ми _да́вні_ дру́зі.
    en: We are old friends.
    wrong:
      да́вній: That is for one man.
      да́вня: That is for one woman.
      да́внє: That is neuter.
    why: Да́вній is for something that goes back a long way. Дру́зі is plural, so it ends in -і.
    grammar: adjectives
  - id: 8
    fill: Бабу́ся за́вжди _дає́_ нам мед.
    en: Grandma always gives us honey.
    wrong:
      даю́: Даю́ goes with я.
      даю́ть: Даю́ть is for more than one giver.
      дава́ти: That is the dictionary form, "to give".
    why: Дава́ти loses -ва- in the present, so "she gives" is дає́.
    grammar: first-conjugation
  - id: 10
    type: У ме́не (є) іде́я.
    en: I have an idea.
    also:
      - (Я) ма́ю іде́ю.
      - Є (|в ме́не) іде́я.
      - У ме́не (ви́никла|з'яви́лася|з'яви́лась) іде́я.
      - <Іде́я ~ в ме́не> є.
    why: After у ме́не є the thing you have keeps its dictionary form.
    mistakes:
      У ме́не є іде́ю: After є the word stays іде́я.
    grammar: having
  - dialogue: In the gift shop
    lines:
      - Окса́на> Нам потрі́бно купи́ти подару́нок. Є іде́ї? = We need to buy a present. Any ideas?
      - Том> Мо́же, ру́чку? Марі́я — журналі́стка. = How about a pen? Mariia is a journalist.
      - Окса́на> Їй усі́ дару́ють ру́чки. Це вже да́вня істо́рія. = Everyone gives her pens. It is an old story.
      - Том> Тоді́ мо́жна подарува́ти кни́жку про мисте́цтво. = Then we can give her a book about art.
      - Окса́на> Чудо́ва іде́я! І кві́ти. Тара́с теж дає́ гро́ші. = A wonderful idea! And flowers. Taras is giving money too.
      - Том> Скі́льки? = How much?
      - Окса́на> Два́дцять гри́вень. Він студе́нт. = Twenty hryvnias. He is a student.
  - id: 6
    say: f> Моя́ да́вня по́друга за́вжди дару́є мені́ кві́ти.
    en: An old friend of mine always gives me flowers.
    ask: Who gets the flowers, and from whom?
    right: She does, from an old friend
    wrong:
      - She does, from a new friend
      - An old friend does, from her
      - A new friend does, from her
    why: Мені́ is dative, so the speaker gets them. Да́вня is "old" in the sense of long-standing, whatever her age.
  - id: 7
    meaning: Мо́же, купи́ти їй шокола́д?
    en: Maybe we should buy her chocolate?
    wrong:
      Maybe we should buy them chocolate?: '"Them" would be їм.'
      Maybe we should give her chocolate?: Купи́ти is "to buy".
      Maybe we should give them chocolate?: Купи́ти is "to buy", and їй is "for her".
    why: Мо́же with a comma turns a sentence into a suggestion.
    grammar: modals
  - id: 9
    tiles: <Ді́ти ~ дару́ють> ма́мі черво́ний шарф.
    en: The children are giving their mum a red scarf.
    extra: [ма́му, дару́є, черво́на]
    also:
      - Ді́ти (дару́ють черво́ний шарф ма́мі|ма́мі дару́ють черво́ний шарф).
      - Ма́мі ді́ти дару́ють черво́ний шарф.
    why: Ма́мі, with -і, shows who gets the scarf.
  - id: 12
    type: Мені́ (потрі́бно|тре́ба) (купи́ти|придба́ти) подару́нок, (але́|а) (я) не зна́ю яки́й.
    en: I need to buy a present, but I don't know what kind.
    also:
      - (Потрі́бно|Тре́ба|Ма́ю|Я ма́ю|Му́шу|Я му́шу) купи́ти подару́нок, (але́|а|та) (я) не зна́ю яки́й (|са́ме).
      - Мені́ (потрі́бно|тре́ба) <купи́ти ~ подару́нок>, (але́|а|та) (я) не зна́ю яки́й (|са́ме).
    why: The person who needs is мені́. Яки́й is masculine, like подару́нок.
    mistakes:
      Я потрі́бно купи́ти подару́нок, але́ я не зна́ю яки́й: With потрі́бно, я becomes мені́.
    grammar: modals
  - id: 14
    say: f> Що подарува́ти О́лі?
    en: What shall we give Olia?
    ask: What do you suggest?
    right: Мо́же, роже́ву ша́пку?
    wrong:
      - Мо́же, в четве́р уве́чері?
      - Мо́же, в суперма́ркеті на пло́щі?
    why: Що asks for a thing, and the present goes in the accusative.
  - id: 13
    type: Він мій (да́вній|стари́й) друг. (Мо́же|Можли́во), <подарува́ти ~ йому́> карти́ну?
    en: He is an old friend of mine. Maybe give him a painting?
    also:
      - (Це|Він) (мій) (да́вній|стари́й) друг. (Мо́же|Можли́во), (|мені́) <подарува́ти ~ йому́> карти́ну?
      - (Це|Він) мій (да́вній|стари́й) друг. Мо́же, йому́ карти́ну подарува́ти?
    why: Мо́же with the dictionary form makes a suggestion. He gets the present, so he is йому́.
    mistakes:
      Він мій да́вній друг. Мо́же, подарува́ти його́ карти́ну: Його́ would mean "his painting". "To him" is йому́.
