title: My neighbourhood
situation: Taras wants to know whether Emma's new neighbourhood is any good.
grammar: locative
steps:
  - words: [raion, tsentr, ploshcha, supermarket]
  - id: 1
    meaning: f> Я живу́ в це́нтрі, у ти́хому райо́ні.
    en: I live in the centre, in a quiet neighbourhood.
    wrong:
      - I live in the centre, in a quiet building.
      - I work in the centre, in a quiet neighbourhood.
      - I work in the centre, in a quiet building.
    why: Центр and райо́н both add -і, and the adjective ти́хий takes -ому.
  - pattern: In or on?
    text: "Buildings and districts usually take **в** or **у**, and open spaces take **на**: на пло́щі, на ву́лиці. Also learn на робо́ті, на по́шті and на ри́нку. Feminine adjectives end in **-ій** in the locative, and мій has the forms **моє́му** and, in the feminine, **мої́й**."
    examples:
      - У моє́му райо́ні є суперма́ркет. = There is a supermarket in my neighbourhood.
      - На мої́й ву́лиці є апте́ка. = There is a pharmacy in my street.
      - Кафе́ на старі́й пло́щі. = The café is on the old square.
      - Я міня́ю до́лари в ба́нку, там до́брий курс. = I change dollars at the bank. The rate is good there.
  - id: 2
    listen: Суперма́ркет на пло́щі.
    en: The supermarket is on the square.
    wrong:
      - Суперма́ркет у По́льщі.
      - Рестора́н на пло́щі.
      - Рестора́н у По́льщі.
    why: A square is an open space, so it takes на. У По́льщі would put the supermarket in Poland.
  - id: 3
    fill: Я живу́ на _ти́хій_ ву́лиці.
    en: I live in a quiet street.
    wrong:
      ти́хому: The ending -ому is masculine or neuter, and ву́лиця is feminine.
    why: Ву́лиця is feminine, so its adjective ends in -ій in the locative.
  - words: [tserkva, teatr, universytet, likarnia, biblioteka]
  - id: 4
    meaning: Бі́ля теа́тру є стара́ це́рква.
    en: There is an old church next to the theatre.
    wrong:
      - There is an old hospital next to the theatre.
      - There is an old church next to the library.
      - There is an old hospital next to the library.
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
      - Е́мма> Так, бі́ля університе́ту. Райо́н га́рний, хоча́ й стари́й. = Yes, near the university. It is a nice neighbourhood, although it is old.
      - Тара́с> І що там є? = And what is there?
      - Е́мма> На пло́щі є теа́тр, бібліоте́ка й га́рна це́рква. = On the square there is a theatre, a library and a beautiful church.
      - Тара́с> Теа́тр — це до́бре. А де ти купу́єш хліб? = A theatre is all very well. But where do you buy bread?
      - Е́мма> У суперма́ркеті, бі́ля ліка́рні. Він працю́є і вночі́. = At the supermarket, next to the hospital. It is open at night too.
      - Тара́с> Тоді́ це чудо́вий райо́н! = Then it is a great neighbourhood!
  - id: 6
    say: f> У суперма́ркеті, бі́ля ліка́рні.
    en: At the supermarket, next to the hospital.
    ask: What is next to the supermarket?
    right: A hospital
    wrong:
      - A library
      - A church
      - A university
    why: Ліка́рня is where a лі́кар works. After бі́ля it is ліка́рні.
    grammar: genitive
  - id: 7
    tiles: У моє́му райо́ні (є) (парк і теа́тр|теа́тр і парк).
    en: There is a park and a theatre in my neighbourhood.
    also:
      - (Парк і теа́тр|Теа́тр і парк) є у моє́му райо́ні.
      - Є <у моє́му райо́ні ~ (парк і теа́тр|теа́тр і парк)>.
      - У моє́му райо́ні (парк і теа́тр|теа́тр і парк) є.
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
  - id: 15
    tiles: У бібліоте́ці прості́ ме́блі, але́ є інтерне́т.
    en: The library has plain furniture, but there is internet.
    also:
      - (У бібліоте́ці ме́блі прості́|Ме́блі у бібліоте́ці прості́|У бібліоте́ці прості́ ме́блі), але́ <є ~ інтерне́т>.
    extra: [бібліоте́ка, прости́й]
    why: Ukrainian says "in the library there is". Ме́блі is plural, so it takes прості́.
    grammar: having
  - id: 10
    type: <Окса́на ~ працю́є ~ в ліка́рні>.
    en: Oksana works at a hospital.
    why: Ліка́рня is a building, so it takes в, and its -я becomes -і.
    mistakes:
      Окса́на працю́є на ліка́рні: На ліка́рні would put her on the roof. Use в.
      Окса́на працю́є в ліка́рня: To say where, ліка́рня becomes ліка́рні.
  - id: 9
    dictation: Це́рква на пло́щі.
    en: The church is on the square.
    why: Пло́ща swaps its -а for -і. The letter щ holds two sounds, ш and ч.
  - id: 11
    type: (Ми) (живемо́|ме́шкаємо) в це́нтрі (|мі́ста), (але́|а) тут (нема́є ри́нку|ри́нку нема́є|нема́ ри́нку|ри́нку нема́|нема́є база́ру).
    en: We live in the centre, but there is no market here.
    also:
      - (Ми) (живемо́|ме́шкаємо) в це́нтрі (|мі́ста), (але́|а) ри́нку тут (нема́є|нема́).
    why: Центр adds -і after в, and on its own means the centre of town. The missing market is in the genitive.
    mistakes:
      Ми живемо́ в центр, але́ тут нема́є ри́нку: To say where you live, add -і to центр.
  - id: 12
    type: (Я) (купу́ю|беру́) фру́кти в суперма́ркеті, (а|і) о́вочі — (|купу́ю) на (ри́нку|база́рі).
    en: I buy fruit at the supermarket, and vegetables at the market.
    also:
      - Фру́кти (я) купу́ю в суперма́ркеті, (а|і) о́вочі — на (ри́нку|база́рі).
    why: A supermarket is a building and takes в. A market is an open space and takes на.
    mistakes:
      Я купу́ю фру́кти на суперма́ркеті, а о́вочі — на ри́нку: A shop is a building, so it takes в.
  - id: 13
    tiles: У на́шій бібліоте́ці є по́льські й німе́цькі кни́ги.
    en: There are Polish and German books in our library.
    also:
      - У на́шій бібліоте́ці є німе́цькі й по́льські кни́ги.
      - По́льські й німе́цькі кни́ги є у на́шій бібліоте́ці.
    extra: [на́шому, бібліоте́ка]
    why: Бібліоте́ка is feminine, so "our" is на́шій, and its к becomes ц before -і.
  - id: 14
    say: f> Твій брат учи́ться в Німе́ччині чи в Аме́риці?
    en: Does your brother study in Germany or in America?
    ask: He studies in Germany. What do you answer?
    right: У Німе́ччині.
    wrong:
      - З Німе́ччини.
      - В Аме́риці.
      - З Аме́рики.
    why: Countries take в or у with the locative too. З Німе́ччини would say where he is from.
