title: "Review: a folder full of papers"
situation: Mykola from next door remembers how paperwork used to be.
grammar: declined-numerals
review: true
steps:
  - dialogue: Then and now
    lines:
      - Мико́ла> То́ме, зно́ву поси́лка? Чи докуме́нти? = Tom, another parcel? Or documents?
      - Том> По́свідка! І зая́ву про шлюб ми подали́. Зареєструва́лися онла́йн. = My residence permit! And we have applied to marry. We registered online.
      - Мико́ла> Онла́йн! У дев'яно́стому ро́ці я стоя́в у трьох че́ргах. = Online! In 1990 I stood in three queues.
      - "Том> А тепе́р усе́ в телефо́ні: пере́кази, пода́тки, страхува́ння. = And now it is all on the phone: transfers, taxes, insurance."
      - Мико́ла> А печа́тка? Без печа́тки це не офіці́йний докуме́нт. = And the stamp? Without a stamp it is not an official document.
      - Том> Тому́ я все надрукува́в. Мої́ ко́пії ва́жать два кілогра́ми. = That is why I printed everything. My copies weigh two kilograms.
      - Мико́ла> Пра́вильно. Столі́ття нове́, а папі́р є папі́р. = Quite right. It is a new century, but paper is paper.
  - id: 1
    say: f> Те́рмін ді́ї ка́ртки закі́нчився, і банкома́т її́ забра́в.
    en: The card has expired, and the cash machine has kept it.
    ask: What was wrong?
    right: The card had expired
    wrong:
      - The PIN was wrong
      - It had no cash
    why: Те́рмін ді́ї закі́нчився is "its term of action has ended".
    grammar: past-aspect
  - id: 2
    fill: Це свідо́цтво _сороко́вого_ ро́ку, а те — двохти́сячного.
    en: This certificate is from 1940, and that one from 2000.
    wrong:
      сороко́вому: Сороко́вому goes with у … ро́ці.
    why: "\"From\" a year is the genitive, -ого ро́ку."
    grammar: years
  - id: 3
    fill: За зако́ном ко́жна _осо́ба_ ма́є пра́во на відпу́стку.
    en: By law every person has the right to a holiday.
    wrong:
      осо́бу: The person is the subject, so the word keeps its dictionary form.
      осі́б: Осі́б is the genitive plural.
    why: Official language says осо́ба where talk has люди́на.
    grammar: gender
  - id: 4
    listen: f> Я громадя́нка Кана́ди, моє́ мі́сце прожива́ння — Ки́їв.
    en: I am a citizen of Canada, and my place of residence is Kyiv.
    wrong:
      - Я громадя́нка Кана́ди, моє́ мі́сце прожива́ння — Львів.
      - Я громадя́нка По́льщі, моє́ мі́сце прожива́ння — Ки́їв.
      - Я громадя́нка По́льщі, моє́ мі́сце прожива́ння — Львів.
    why: The country after громадя́нка is in the genitive.
    grammar: genitive
  - id: 5
    fill: Дід купи́в цей дім у _шістдеся́тому_ ро́ці.
    en: Grandpa bought this house in 1960.
    wrong:
      шістдеся́того: Шістдеся́того goes with ро́ку, and no у.
      шістна́дцятому: That would be the year 16.
      шістна́дцятого: That is "of the year 16".
    why: Sixty is шістдеся́т, and after у its ordinal ends in -ому.
    grammar: years
  - id: 6
    tiles: Напиші́ть на конве́рті і́ндекс і по ба́тькові.
    also:
      - <Напиші́ть ~ на конве́рті ~ (і́ндекс і по ба́тькові|по ба́тькові і і́ндекс)>.
    en: Write the postcode and the patronymic on the envelope.
    extra: [конве́рта, ба́тька]
    why: The writing is on the envelope, so на takes the locative.
    grammar: locative
  - id: 7
    type: Поси́лка не в поштома́ті, а у відді́ленні.
    also:
      - Поси́лка (|лежи́ть) не в поштома́ті, (а|вона́|вона́ лежи́ть) (у|на) (|пошто́вому) відді́ленні.
      - Поси́лка у відді́ленні, а не в поштома́ті.
      - Паку́нок не в поштома́ті, а у (|пошто́вому) відді́ленні.
    en: The parcel is not in the locker, but at the branch.
    why: "\"Not this but that\" is не…, а…, with both places in the locative."
    grammar: locative
  - id: 8
    meaning: f> Дода́й у ті́сто ви́шні, а я порі́жу о́вочі для со́усу.
    en: Add cherries to the dough, and I will cut up vegetables for the sauce.
    wrong:
      - Add cherries to the dough, and I will cut up vegetables for the starter.
      - Add berries to the dough, and I will cut up vegetables for the sauce.
      - Add berries to the dough, and I will cut up vegetables for the starter.
    why: Дода́й is the ти command of дода́ти, and ви́шні are cherries.
    grammar: command-aspect
  - id: 9
    fill: Валю́ту мо́жна купи́ти в _держа́вному_ ба́нку.
    en: You can buy foreign currency at a state bank.
    wrong:
      держа́вного: Держа́вного is the genitive.
      держа́вним: Держа́вним is the instrumental.
    why: The adjective follows ба́нку into the locative.
    grammar: locative
  - id: 10
    tiles: Пораху́йте су́му в трьох валю́тах.
    also:
      - <Пораху́йте ~ су́му ~ в трьох валю́тах>.
    en: Work out the amount in three currencies.
    extra: [три, трьома́]
    why: Валю́тах is locative, and so is трьох.
  - id: 11
    type: Банкома́т не працю́є, тому́ я не мо́жу зня́ти гро́ші.
    also:
      - <Банкома́т ~ не працю́є>, (тому́|тож|о́тже|так що|і тому́) (я) не мо́жу зня́ти (гро́ші|гро́шей|готі́вку|ко́шти).
    en: The cash machine is not working, so I cannot withdraw money.
    why: "Зня́ти is perfective: one withdrawal."
    grammar: modals
  - id: 12
    say: Ва́ше громадя́нство й мі́сце наро́дження?
    en: Your citizenship and place of birth?
    ask: What is the clerk asking for?
    right: Citizenship and place of birth
    wrong:
      - Citizenship and place of residence
      - Marital status and place of birth
      - Marital status and place of residence
    why: Громадя́нство is citizenship, and наро́дження is birth.
    grammar: questions
  - id: 13
    type: До́відка бу́де гото́ва про́тягом п'яти́ днів.
    also:
      - <(|офіці́йна) до́відка бу́де (гото́ва|гото́вою) ~ (про́тягом|упродо́вж|впродо́вж) (п'яти́|п'ятьо́х) днів>.
      - (|Офіці́йна) до́відка бу́де (гото́ва|гото́вою) за п'ять днів.
    en: The official note will be ready within five days.
    why: Про́тягом takes the genitive, so п'ять becomes п'яти́.
    mistakes:
      До́відка бу́де гото́ва про́тягом п'ять днів: "After про́тягом the number changes too: п'яти́ днів."
  - id: 14
    type: Вони́ одружи́лися у вісімдеся́тому ро́ці, і в них дво́є діте́й.
    also:
      - Вони́ (одружи́лися|побра́лися) (у (|ти́сяча дев'ятсо́т) вісімдеся́тому (ро́ці)|(|ти́сяча дев'ятсо́т) вісімдеся́того ро́ку), (і|) ((в них|ма́ють|вони́ ма́ють) дво́є діте́й|(вони́) ма́ють двох діте́й|в них є дво́є діте́й).
    en: They married in 1980, and they have two children.
    why: The year is an ordinal in the locative, and children are counted with дво́є.
    grammar: years
