title: My neighbourhood
situation: Taras wants to know whether Emma's new neighbourhood is any good.
grammar: locative
steps:
  - words: [raion, tsentr, ploshcha, supermarket]
  - id: 1
    meaning: f> Я живу́ в це́нтрі, у ти́хому райо́ні.
    en: I live in the centre, in a quiet neighbourhood.
    wrong:
      - I live near the centre, in a quiet neighbourhood.
      - I live in the centre, in a quiet building.
      - I work in the centre, in a new neighbourhood.
    why: Центр and райо́н both add -і, and the adjective ти́хий takes -ому.
  - pattern: In or on?
    text: "Buildings and districts usually take **в** or **у**, and open spaces take **на**: на пло́щі, на ву́лиці. Also learn на робо́ті, на по́шті and на ри́нку. Feminine adjectives end in **-ій** in the locative, and мій has the forms **моє́му** and, in the feminine, **мої́й**."
    examples:
      - У моє́му райо́ні є суперма́ркет. = There is a supermarket in my neighbourhood.
      - На мої́й ву́лиці є апте́ка. = There is a pharmacy in my street.
      - Кафе́ на старі́й пло́щі. = The café is on the old square.
  - id: 2
    listen: Суперма́ркет на пло́щі.
    en: The supermarket is on the square.
    wrong:
      - Суперма́ркет у По́льщі.
      - Суперма́ркет бі́ля пло́щі.
      - Суперма́ркет у це́нтрі.
    why: A square is an open space, so it takes на. У По́льщі would put the supermarket in Poland.
  - id: 3
    fill: Я живу́ на _ти́хій_ ву́лиці.
    en: I live in a quiet street.
    wrong:
      ти́хому: The ending -ому is masculine or neuter, and ву́лиця is feminine.
      ти́ха: The adjective has to be locative, like ву́лиці.
    why: Ву́лиця is feminine, so its adjective ends in -ій in the locative.
  - words: [tserkva, teatr, universytet, likarnia, biblioteka]
  - id: 4
    meaning: Бі́ля теа́тру є стара́ це́рква.
    en: There is an old church next to the theatre.
    wrong:
      - There is an old theatre in the church.
      - There is an old hospital next to the theatre.
      - There is a new church next to the theatre.
    why: Це́рква is a church. After бі́ля, теа́тр takes the genitive ending -у.
    grammar: having
  - id: 5
    fill: Тара́с учи́ться в _університе́ті_.
    en: Taras studies at university.
    wrong:
      університе́т: To say where, the noun needs the locative -і.
      університе́ту: Університе́ту is the genitive, as after бі́ля.
    why: English says "at", but Ukrainian puts you inside, в університе́ті.
  - dialogue: What really matters
    lines:
      - Тара́с> Е́ммо, ти тепе́р живе́ш у це́нтрі? = Emma, do you live in the centre now?
      - Е́мма> Так, бі́ля університе́ту. Це стари́й райо́н. = Yes, near the university. It is an old neighbourhood.
      - Тара́с> І що там є? = And what is there?
      - Е́мма> На пло́щі є теа́тр і га́рна це́рква. = On the square there is a theatre and a beautiful church.
      - Тара́с> Теа́тр — це до́бре. А де ти купу́єш хліб? = A theatre is all very well. But where do you buy bread?
      - Е́мма> У суперма́ркеті, бі́ля ліка́рні. Він працю́є і вночі́. = At the supermarket, next to the hospital. It is open at night too.
      - Тара́с> Тоді́ це чудо́вий райо́н! = Then it is a great neighbourhood!
  - id: 6
    say: f> У суперма́ркеті, бі́ля ліка́рні.
    en: At the supermarket, next to the hospital.
    ask: What is next to Emma's supermarket?
    right: A hospital
    wrong:
      - A pharmacy
      - A church
      - A university
    why: Ліка́рня is where a лі́кар works. After бі́ля it is ліка́рні.
    grammar: genitive
  - id: 7
    tiles: У моє́му райо́ні (є) теа́тр.
    en: There is a theatre in my neighbourhood.
    also:
      - Теа́тр є у моє́му райо́ні.
      - Є <у моє́му райо́ні ~ теа́тр>.
      - У моє́му райо́ні теа́тр є.
    extra: [мої́й, райо́н]
    why: Райо́н is masculine, so "in my neighbourhood" is у моє́му райо́ні.
    grammar: having
  - id: 8
    tiles: На мої́й ву́лиці нема́є суперма́ркету.
    en: There is no supermarket in my street.
    also:
      - Суперма́ркету <на мої́й ву́лиці ~ нема́є>.
      - Нема́є <на мої́й ву́лиці ~ суперма́ркету>.
      - На мої́й ву́лиці суперма́ркету нема́є.
    extra: [моє́му, суперма́ркеті]
    why: The place is in the locative, and the missing thing is in the genitive after нема́є.
    grammar: genitive
  - id: 9
    dictation: Це́рква на пло́щі.
    en: The church is on the square.
    why: Пло́ща swaps its -а for -і. The letter щ holds two sounds, ш and ч.
  - id: 10
    type: <Окса́на ~ працю́є ~ в ліка́рні>.
    en: Oksana works at a hospital.
    why: Ліка́рня is a building, so it takes в, and its -я becomes -і.
    mistakes:
      Окса́на працю́є на ліка́рні: На ліка́рні would put her on the roof. Use в.
      Окса́на працю́є в ліка́рня: To say where, ліка́рня becomes ліка́рні.
  - id: 11
    type: <(Ми) (живемо́|ме́шкаємо) ~ в це́нтрі (|мі́ста)>.
    en: We live in the centre.
    also:
      - Ми в це́нтрі (|мі́ста) (живемо́|ме́шкаємо).
    why: Центр adds -і after в. On its own it means the centre of town.
    mistakes:
      Ми живемо́ в центр: To say where you live, add -і to центр.
  - id: 12
    type: Я (|за́раз) в суперма́ркеті.
    en: I am at the supermarket.
    also:
      - За́раз я в суперма́ркеті.
    why: '"At" a shop is в with the locative, and there is no word for "am".'
