title: Years and full dates
summary: Say in what year something happened, and give a date of birth.
blocks:
  - text: |
      Ukrainian counts years in order: 1990 is "the thousand nine hundred ninetieth year". Only the **last word** is an ordinal, and only that word changes. In talk, people often leave out ти́сяча дев'ятсо́т.
  - table:
      - Year | Its last word
      - 1940 | сороко́вий
      - 1950 | п'ятдеся́тий
      - 1960 | шістдеся́тий
      - 1970 | сімдеся́тий
      - 1980 | вісімдеся́тий
      - 1990 | дев'яно́стий
      - 1995 | п'я́тий
      - 2000 | двохти́сячний
  - text: |
      To say *in* a year, use **у … -ому ро́ці**, or **-ого ро́ку** with no preposition. After a day or a month, only **-ого ро́ку** will do. Тре́тій is soft: у тре́тьому, тре́тього.
  - examples:
      - Я народи́вся в дев'яно́сто п'я́тому ро́ці. = I was born in 1995.
      - f> Ми переї́хали у дві ти́сячі двадця́тому ро́ці. = We moved in 2020.
      - Це було́ пе́ршого тра́вня двохти́сячного ро́ку. = That was on 1 May 2000.
      - f> Це це́рква двана́дцятого столі́ття. = This is a twelfth-century church.
  - text: |
      **Watch out.** A year is never read in two halves, like "nineteen ninety". In figures the day comes first, so 01.05.2000 is the first of May.
rules:
  - { words: numeral, from: -ий -ій, form: gen m, to: -ого }
  - { words: numeral, from: -ий -ій, form: loc m, to: -ому }
exercises:
  - id: 1
    fill: Вона́ народи́лася у _вісімдеся́тому_ ро́ці.
    en: She was born in 1980.
    wrong:
      вісімдеся́того: Вісімдеся́того goes with ро́ку, and no у.
      вісімдеся́т: The last word of a year is an ordinal.
    why: У … ро́ці takes the ending -ому.
  - id: 2
    fill: Це фільм сімдеся́того _ро́ку_.
    en: This is a film from 1970.
    wrong:
      ро́ці: Ро́ці goes with у and -ому.
      рік: Рік only names the year.
    why: '"Of a year" is the genitive: -ого ро́ку.'
  - id: 3
    fill: Ми одружи́лися в _дев'яно́сто_ дру́гому ро́ці.
    en: We married in 1992.
    wrong:
      дев'яно́стому: Only the last word of a year is an ordinal.
      дев'яно́стого: Only the last word of a year changes.
    why: Дру́гому is the last word, so дев'яно́сто stays as it is.
  - id: 4
    fill: Він народи́вся п'я́того сі́чня _двохти́сячного_ ро́ку.
    en: He was born on 5 January 2000.
    wrong:
      двохти́сячному: After a day and month, the year is in the genitive.
      двохти́сячний: That only names the year.
    why: A full date says "of January of the year 2000".
  - id: 5
    fill: Я переї́хав у дві ти́сячі _деся́тому_ ро́ці.
    en: I moved in 2010.
    wrong:
      де́сять: The last word of a year is an ordinal.
      десяти́: Десяти́ counts things, as in про́тягом десяти́ днів.
    why: Дві ти́сячі stays, and the last word takes -ому.
  - id: 6
    fill: У _яко́му_ ро́ці ви народи́лися?
    en: In what year were you born?
    wrong:
      яко́го: Яко́го goes with ро́ку, and no у.
      яки́й: After у, the question word changes with ро́ці.
    why: The question has the same ending as its answer.
