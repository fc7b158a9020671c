title: Ordinals and dates
summary: "First, second, third: for floors, platforms and days of the month."
pattern:
  name: Endings of "first", "second" and dates
  uses:
    - reasons: [agreement, time]
      pos: numeral
      endings: [ий, ього]
blocks:
  - text: |
      П'ять is five, and п'я́т**ий** is fifth. Words that give a place in a row are **ordinals**. They change like any describing word: пе́рш**ий** по́верх, пе́рш**а** зупи́нка, пе́рш**е** мі́сце. Only тре́тій has soft endings: тре́тя, тре́тє.
  - table:
      - 1st to 6th | 7th to 30th
      - 1 пе́рший | 7 сьо́мий
      - 2 дру́гий | 8 во́сьмий
      - 3 тре́тій | 9 дев'я́тий
      - 4 четве́ртий | 10 деся́тий
      - 5 п'я́тий | 20 двадця́тий
      - 6 шо́стий | 30 тридця́тий
  - text: |
      The teens swap their last letter for -ий: одина́дцятий. In longer numbers only the last word changes: три́дцять пе́рший.

      To *name* a date, use the ending **-е**. To say *on* that date, use **-ого**. Either way the month takes its "of" form, with no capital letter.
  - table:
      - Date | It is | On
      - 1 May | пе́рше тра́вня | пе́ршого тра́вня
      - 3 July | тре́тє ли́пня | тре́тього ли́пня
      - 5 February | п'я́те лю́того | п'я́того лю́того
  - examples:
      - Я живу́ на тре́тьому по́версі. = I live on the third floor.
      - Сього́дні пе́рше ве́ресня. = Today is the first of September.
      - f> Мій день наро́дження двадця́того жо́втня. = My birthday is on the twentieth of October.
  - text: |
      **Watch out.** A date needs no word for "on". And floors are counted from the street, so пе́рший по́верх, "first floor", is the British ground floor.
rules:
  - { words: numeral, from: -ий, form: nom f, to: -а }
  - { words: numeral, from: -ий, form: nom n, to: -е }
  - { words: numeral, from: -ий -ій, form: gen m, to: -ого }
exercises:
  - id: 1
    fill: Це _дру́гий_ по́верх.
    en: This is the second floor.
    wrong:
      два: Два counts things. It does not give their order.
      дру́га: Дру́га is for feminine words.
    why: По́верх is masculine, so second is дру́гий.
  - id: 2
    fill: На́ша кварти́ра _тре́тя_.
    en: Our flat is the third one.
    wrong:
      тре́тій: Тре́тій is for masculine words.
      тре́тє: Тре́тє is for neuter words.
    why: Кварти́ра is feminine, and тре́тій has the soft ending -я.
  - id: 3
    fill: Ми живемо́ на _п'я́тому_ по́версі.
    en: We live on the fifth floor.
    wrong:
      п'я́тий: The ordinal has to change along with по́версі.
      п'я́тій: П'я́тій is for feminine words.
    why: After на, saying where, a masculine ordinal ends in -ому.
  - id: 4
    fill: Сього́дні _пе́рше_ тра́вня.
    en: Today is the first of May.
    wrong:
      пе́рший: A date takes the neuter ending.
      пе́рша: Пе́рша is feminine, and names an hour, not a date.
    why: To name the date, use the ending -е.
  - id: 5
    fill: Вечі́рка _деся́того_ че́рвня.
    en: The party is on the tenth of June.
    wrong:
      деся́те: Деся́те only names the date. It does not say on.
      де́сять: Де́сять is ten, not tenth.
    why: The ending -ого does the work of English "on".
  - id: 6
    fill: Сього́дні два́дцять п'я́те _гру́дня_.
    en: Today is the twenty-fifth of December.
    wrong:
      гру́день: In a date, the month needs its "of" form.
      гру́дні: Гру́дні follows у, for in December.
    why: Гру́дня means of December.
