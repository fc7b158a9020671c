title: Signing the lease
situation: Tom reads every line of the lease, and Oksana plans the move.
grammar: plural-cases
steps:
  - words: [dohovir, pidpysaty, termin, pravylo, krim]
  - id: 1
    meaning: Ми ви́вчили всі пра́вила й підписа́ли до́говір.
    en: We learned all the rules and signed the lease.
    wrong:
      - We learned all the rules and read the lease.
      - We learned all the terms and signed the lease.
      - We learned all the terms and read the lease.
    why: Пра́вила are rules, and підписа́ти is to put your пі́дпис on something.
    grammar: past-aspect
  - words: [komunalna-posluha, zaplatyty, dozvolyty, vlasnyi, pereikhaty]
  - id: 2
    listen: f> Ми заплати́ли за комуна́льні по́слуги.
    en: We have paid for the utilities.
    wrong:
      - Ми заплати́ли за пра́льну маши́ну.
      - Ми запла́тимо за комуна́льні по́слуги.
      - Ми запла́тимо за пра́льну маши́ну.
    why: Заплати́ли is the past. What you pay for follows за, in the accusative.
    grammar: past-aspect
  - pattern: To several people
    text: In the dative plural, nouns of every gender end in **-ам**, or **-ям** after a soft sound. Use it for the people whom you pay, ring, help or allow.
    examples:
      - Я заплати́в госпо́дарям. = I have paid the owners.
      - f> Подзвони́ батька́м і дру́зям. = Ring your parents and friends.
    rules:
      - { words: noun, from: consonant -й -ь -а -я -о -е -и -і, form: dat pl, to: -ам -ям }
  - dialogue: The small print
    lines:
      - Господи́ня> Ось до́говір. Те́рмін оре́нди — рік. = Here is the lease. The term is one year.
      - Том> Чита́ти ну́дно, але́ тре́ба. Крім оре́нди, ми пла́тимо за комуна́льні по́слуги? = It's boring to read, but I must. Apart from the rent, do we pay for the utilities?
      - "Господи́ня> Так. І є пра́вила: не кури́ти, не забува́ти зачини́ти балко́н і не ві́рити кото́ві. = Yes. And there are rules: don't smoke, don't forget to close the balcony, and don't believe the cat."
      - Окса́на> А ви ^дозво́лите нам узя́ти вла́сне лі́жко? = And will you let us bring our own bed?
      - Господи́ня> Якщо́ кіт дозво́лить. Жарту́ю! Підпиші́ть тут. = If the cat lets you. I'm joking! Sign here.
      - Том> Я заплачу́ одра́зу, гро́ші в кише́ні. Мо́жна переї́хати в субо́ту? = I'll pay straight away, the money is in my pocket. Can we move in on Saturday?
      - Окса́на> Я скажу́ дру́зям, що в нас свя́то. = I'll tell our friends that we're having a party.
      - Том> А коли́ вони́ при́йдуть, ми дамо́ їм коро́бки! = And when they come, we'll hand them the boxes!
  - id: 3
    fill: Госпо́дар дозво́лив _студе́нтам_ ма́ти кота́.
    en: The landlord has allowed the students to have a cat.
    wrong:
      студе́нтів: Студе́нтів is the genitive, but дозво́лити takes the dative.
      студе́нти: Студе́нти would be the ones who allow.
    why: You allow something "to" people, so the noun ends in -ам.
  - id: 4
    say: f> Я підписа́ла всі докуме́нти, крім до́говору.
    en: I have signed all the documents except the lease.
    ask: What has she signed?
    right: Everything but the lease
    wrong:
      - Nothing but the lease
    why: Крім means "except", and takes the genitive.
    grammar: genitive
  - id: 5
    fill: У до́говорі де́сять _пра́вил_ і одна́ ди́вна умо́ва.
    en: The lease has ten rules and one strange condition.
    wrong:
      пра́вила: Пра́вила follows два, три and чоти́ри.
      пра́вилам: Пра́вилам is the dative.
    why: After де́сять comes the genitive plural, where пра́вило loses its -о.
  - id: 6
    fill: Те́рмін оре́нди _закі́нчився_ на поча́тку мі́сяця.
    en: The term of the lease ended at the beginning of the month.
    wrong:
      закі́нчилася: The subject is те́рмін, which is masculine.
      закі́нчив: Закі́нчив needs a person who finishes something.
      закі́нчила: Закі́нчила needs a woman who finishes something.
    why: A term ends by itself, so the verb has -ся.
    grammar: sequence
  - id: 7
    tiles: Яки́й те́рмін оре́нди в до́говорі?
    en: What is the rental term in the lease?
    extra: [яка́, оре́нда]
    why: Те́рмін is masculine, and оре́нди means "of the rental".
    also:
      - Яки́й у до́говорі те́рмін оре́нди?
      - У до́говорі яки́й те́рмін оре́нди?
    grammar: genitive
    culture: renting-a-flat
  - id: 8
    type: (Ми) підписа́ли (до́говір|до́говір оре́нди|контра́кт|уго́ду) і заплати́ли (госпо́дарям|вла́сникам) за мі́сяць.
    en: We signed the lease and paid the owners for a month.
    why: The people whom you pay are in the dative plural, госпо́дарям.
    also:
      - (Ми) підписа́ли (до́говір|до́говір оре́нди|контра́кт|уго́ду) і заплати́ли <(госпо́дарям|вла́сникам|хазяя́м|орендода́вцям) ~ за (|оди́н) мі́сяць>.
    mistakes:
      Ми підписа́ли до́говір і заплати́ли госпо́дарів за мі́сяць: You pay "to" people, so use the dative, госпо́дарям.
  - id: 9
    type: Крім оре́нди, (тре́ба|потрі́бно) (заплати́ти|плати́ти) за комуна́льні по́слуги.
    en: Apart from the rent, it is necessary to pay for the utilities.
    why: Крім takes the genitive, оре́нди.
    also:
      - Крім (оре́нди|оре́ндної пла́ти), ((|ще|тако́ж) (тре́ба|потрі́бно|необхі́дно)|(тре́ба|потрі́бно) (ще|тако́ж)) ((заплати́ти|плати́ти) за|оплати́ти|сплати́ти|опла́чувати|спла́чувати) (комуна́льні по́слуги|комуна́лку).
      - (Крім|Окрі́м) оре́нди, (тре́ба|потрі́бно) (|ще) (заплати́ти|плати́ти) за комуна́льні (по́слуги).
    grammar: genitive
  - id: 10
    type: Госпо́дар (запізни́вся|спізни́вся), (але́|проте́) (|він) (приготува́в|підготува́в) до́говір.
    en: The landlord was late, but he had prepared the lease.
    why: Ukrainian has no "had done". The perfective past covers it.
    also:
      - (Госпо́дар|Вла́сник|Хазя́їн) (запізни́вся|спізни́вся), (але́|проте́) (він) <(приготува́в|підготува́в) ~ (до́говір|до́говір оре́нди|контра́кт)>.
      - Госпо́дар (запізни́вся|спізни́вся), але́ (він) вже (приготува́в|підготува́в) до́говір (|оре́нди).
      - Орендода́вець (запізни́вся|спізни́вся), (але́|проте́) (він) (приготува́в|підготува́в) (до́говір|до́говір оре́нди|контра́кт).
    grammar: past-aspect
  - id: 11
    dictation: Тут усе́ чуже́, крім рушникі́в.
    en: Everything here is someone else's, except the towels.
    why: Крім takes the genitive, here the plural рушникі́в.
  - id: 12
    tiles: На́ша мрі́я — переї́хати у вла́сний буди́нок.
    en: Our dream is to move into a house of our own.
    extra: [вла́сному, буди́нку]
    why: Moving into a place takes the accusative.
    also:
      - Переї́хати у вла́сний буди́нок — на́ша мрі́я.
    grammar: accusative
  - id: 13
    type: Коли́ (ми) переї́хали, (ми) (подзвони́ли|зателефонува́ли) батька́м.
    en: When we had moved, we rang our parents.
    why: You ring "to" people, so батьки́ becomes батька́м.
    also:
      - (Коли́|Пі́сля то́го як) (ми) переї́хали, (ми|то|) (подзвони́ли|зателефонува́ли|потелефонува́ли) (|свої́м|на́шим) батька́м.
      - (Ми) (подзвони́ли|зателефонува́ли) (|свої́м|на́шим) батька́м, коли́ (|ми) переї́хали.
