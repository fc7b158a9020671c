title: In what year?
situation: A form asks about the family, so Tom rings Hanna and Petro for the dates.
grammar: years
steps:
  - words: [sorokovyi, piatdesiatyi, shistdesiatyi, simdesiatyi, visimdesiatyi, devianostyi]
  - pattern: In a year
    text: A year is "the ninetieth year", and "in" it is **у … -ому ро́ці**. In a longer number only the last word changes. In talk, people drop ти́сяча дев'ятсо́т.
    examples:
      - у дев'яно́стому ро́ці = in 1990
      - у ти́сяча дев'ятсо́т со́рок сьо́мому ро́ці = in 1947
  - id: 1
    say: f> Я народи́лася в сімдеся́тому ро́ці.
    en: I was born in 1970.
    ask: When was she born?
    right: In 1970
    wrong:
      - In 1980
      - In 1960
      - In 1950
    why: Сімдеся́тому comes from сімдеся́т, seventy.
  - id: 2
    fill: Цей буди́нок стої́ть тут із _сороко́вого_ ро́ку.
    en: This building has stood here since 1940.
    wrong:
      сороко́вому: Сороко́вому goes with у … ро́ці.
      сороко́вий: Сороко́вий only names the year.
    why: "З meaning \"since\" takes the genitive, so both words change: сороко́вого ро́ку."
  - words: [dvokhtysiachnyi, stolittia, torik]
  - pattern: Of a year
    text: "**-ого ро́ку** says \"of\" a year, and also \"in\" it. The year 2000 has its own word, **двохти́сячний**. Later years begin with **дві ти́сячі**."
    examples:
      - Це фо́то двохти́сячного ро́ку. = This is a photo from the year 2000.
      - у дві ти́сячі деся́тому ро́ці = in 2010
  - dialogue: A family calendar
    lines:
      - Том> Бабу́сю, я хо́чу запо́внити анке́ту. У яко́му ро́ці ви народи́лися? = Grandma, I want to fill in a form. In what year were you born?
      - Га́нна> У со́рок шо́стому. Мину́ле столі́ття, То́ме! = In 1946. The last century, Tom!
      - Том> А коли́ ви одружи́лися? = And when did you marry?
      - Га́нна> У шістдеся́т сьо́мому. Того́ ро́ку було́ бага́то ви́шень. = In 1967. There were a lot of cherries that year.
      - Петро́> А плиту́ купи́ли у вісімдеся́тому. Вона́ до́сі пече́ кра́ще, ніж нова́. = And we bought the cooker in 1980. It still bakes better than a new one.
      - Том> Діду́сю, а ва́ше мі́сце наро́дження й рік? = Grandpa, and your place and year of birth?
      - Петро́> На́ше село́, со́рок п'я́тий. Ті́льки не пита́й, що було́ торі́к. Цього́ я не пам'ята́ю. = Our village, 1945. Just don't ask what happened last year. That I don't remember.
  - id: 3
    listen: Це листі́вка шістдеся́того ро́ку, вона́ від ді́да.
    en: This is a postcard from 1960, it is from Grandpa.
    wrong:
      - Це листі́вка шістдеся́того ро́ку, вона́ від та́та.
      - Це листі́вка сімдеся́того ро́ку, вона́ від ді́да.
      - Це листі́вка сімдеся́того ро́ку, вона́ від та́та.
    why: Шістдеся́того comes from шістдеся́т, sixty.
  - id: 4
    fill: Та́то народи́вся в шістдеся́т _п'я́тому_ ро́ці.
    en: Dad was born in 1965.
    wrong:
      п'я́того: П'я́того goes with ро́ку, and no в.
      п'ять: The last word of a year is an ordinal.
    why: Only the last word changes, and after в it ends in -ому.
  - id: 5
    meaning: f> Це нами́сто дев'ятна́дцятого столі́ття.
    en: This necklace is from the nineteenth century.
    wrong:
      - This necklace is from the twelfth century.
      - These earrings are from the nineteenth century.
      - These earrings are from the twelfth century.
    why: A century takes an ordinal, as a year does.
  - id: 6
    tiles: Цю кастру́лю купи́ли у вісімдеся́тому ро́ці.
    also:
      - <Цю кастру́лю ~ купи́ли ~ у вісімдеся́тому ро́ці>.
    en: They bought this saucepan in 1980.
    extra: [ро́ку, вісімдеся́т]
    why: After у, both the ordinal and рік are in the locative.
  - id: 7
    type: Ма́ма народи́лася в сімдеся́тому ро́ці, а я — у дев'яно́стому.
    also:
      - (|Моя́) ма́ма народи́лася в (|ти́сяча дев'ятсо́т) сімдеся́тому (ро́ці), а я (|народи́вся|народи́лася) в (|ти́сяча дев'ятсо́т) дев'яно́стому (ро́ці).
      - (|Моя́) (ма́ма|ма́ти) народи́лася (|ти́сяча дев'ятсо́т) сімдеся́того ро́ку, а я (|ти́сяча дев'ятсо́т) дев'яно́стого (ро́ку).
      - (|Моя́) ма́ти народи́лася в (|ти́сяча дев'ятсо́т) сімдеся́тому ро́ці, а я в (|ти́сяча дев'ятсо́т) дев'яно́стому (ро́ці).
    en: Mum was born in 1970, and I in 1990.
    why: Each year ends in -ому. The second needs no ро́ці.
    mistakes:
      Ма́ма народи́лася в сімдеся́т ро́ці, а я — в дев'яно́сто: "A year is an ordinal: в сімдеся́тому, в дев'яно́стому."
  - id: 8
    say: Він громадя́нин Украї́ни з двохти́сячного ро́ку.
    en: He has been a citizen of Ukraine since 2000.
    ask: Since when has he been a citizen?
    right: Since 2000
    wrong:
      - Since 2002
      - Since 2020
      - Since 2012
    why: Двохти́сячного alone is the year 2000. Later years begin with дві ти́сячі.
  - id: 9
    fill: Бабу́ся народи́лася в _п'ятдеся́тому_ ро́ці.
    en: Grandma was born in 1950.
    wrong:
      п'ятна́дцятому: That would be the year 15.
      п'ятдеся́того: П'ятдеся́того goes with ро́ку, and no в.
      п'ятна́дцятого: That is "of the year 15".
    why: Fifty is п'ятдеся́т, and after в its ordinal ends in -ому.
  - id: 10
    tiles: Ви забу́ли запо́внити мі́сце наро́дження й сіме́йний стан.
    also:
      - (Ви) забу́ли запо́внити (мі́сце наро́дження й сіме́йний стан|сіме́йний стан і мі́сце наро́дження).
    en: You have forgotten to fill in your place of birth and marital status.
    extra: [запо́вніть, мі́сця]
    why: Забу́ти is followed by an infinitive.
    grammar: modals
  - id: 11
    type: Торі́к я надсила́в листі́вки, а тепе́р надсила́ю поси́лки.
    also:
      - (Торі́к|Мину́лого ро́ку) я (надсила́в|надсила́ла|відправля́в|відправля́ла|посила́в|посила́ла) листі́вки, а (тепе́р|за́раз) (я) (надсила́ю|відправля́ю|посила́ю) поси́лки.
      - (Торі́к|Мину́лого ро́ку|У мину́лому ро́ці) (я) (надсила́в|надсила́ла) листі́вки, (а|і) (тепе́р|за́раз) (надсила́ю|я надсила́ю|) поси́лки.
    en: Last year I sent postcards, and now I send parcels. (both regularly)
    why: Торі́к is one word for "last year". A habit takes the imperfective.
    grammar: past-aspect
  - id: 12
    type: Я народи́вся у двохти́сячному ро́ці, а ви?
    also:
      - (Я) (народи́вся|народи́лася) (у двохти́сячному (ро́ці)|двохти́сячного ро́ку), а ви?
      - (Я) (народи́вся|народи́лася) (у двоти́сячному (ро́ці)|двоти́сячного ро́ку), а ви?
      - Я двохти́сячного ро́ку (наро́дження), а ви?
    en: I was born in the year 2000, and you? (polite)
    why: The year 2000 is a single ordinal, двохти́сячний.
    mistakes:
      Я народи́вся у дві ти́сячі ро́ці, а ви: "The year needs an ordinal: у двохти́сячному ро́ці."
  - id: 13
    dictation: Це собо́р одина́дцятого столі́ття.
    en: This is an eleventh-century cathedral.
    why: Столі́ття has a double т, and looks the same in the genitive.
