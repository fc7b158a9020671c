title: Telling the time and the day
summary: "How to say when: the part of the day, the hour, the weekday and the season."
pattern:
  name: Endings of hours and weekdays
  uses:
    - reasons: [preposition-other]
      tags: [loc]
      pos: numeral
    - reasons: [after-v-na]
      words: [ponedilok, vivtorok, sereda, chetver, piatnytsia, subota, nedilia]
blocks:
  - text: |
      "In the morning" is one word, **вра́нці**. So are вдень (in the daytime), вве́чері (in the evening) and вночі́ (at night). The seasons work the same way: навесні́, влі́тку, восени́, взи́мку.

      The clock counts hours as first, second, third. Two o'clock is дру́г**а** годи́на, "the second hour". For "at", put **о** in front (**об** before a vowel) and change the ending to **-ій**. Minutes simply follow: о сьо́мій три́дцять. In conversation, that is also о **пів на** во́сьму, "half towards the eighth".
  - table:
      - Clock | It is | At
      - 1:00 | пе́рша | о пе́ршій
      - 2:00 | дру́га | о дру́гій
      - 3:00 | тре́тя | о тре́тій
      - 7:00 | сьо́ма | о сьо́мій
      - 11:00 | одина́дцята | об одина́дцятій
  - text: |
      For "on" a day, use **у** or **в**. Days that end in -а or -я change it to **-у** or **-ю**.
  - table:
      - Day | Name | On that day
      - Mon | понеді́лок | у понеді́лок
      - Tue | вівто́рок | у вівто́рок
      - Wed | середа́ | у се́реду
      - Thu | четве́р | у четве́р
      - Fri | п'я́тниця | у п'я́тницю
      - Sat | субо́та | у субо́ту
      - Sun | неді́ля | у неді́лю
  - examples:
      - Уве́чері я вдо́ма. = I am at home in the evening.
      - f> Котра́ годи́на? = What time is it?
      - По́їзд у субо́ту о сьо́мій. = The train is on Saturday at seven.
  - text: |
      **Watch out.** Дру́га годи́на is two o'clock, but дві годи́ни is two hours. "In two hours", counted from now, is **че́рез** дві годи́ни.
rules:
  - { words: numeral, from: -ий -ій, form: loc f, to: -ій }
exercises:
  - id: 1
    fill: _Ура́нці_ я сні́даю.
    en: In the morning I have breakfast.
    wrong:
      Уве́чері: Уве́чері means in the evening.
      Ра́нок: Ра́нок names the morning, but does not say when.
      Ве́чір: Ве́чір names the evening.
    why: Ура́нці, or вра́нці, is "in the morning", all in one word.
  - id: 2
    fill: За́раз _дру́га_ годи́на.
    en: It is two o'clock now.
    wrong:
      дві: Дві counts hours, as in дві годи́ни, two hours.
      дру́гій: Дру́гій is the form after о, for at two.
    why: 'The clock says "second hour", and годи́на is feminine: дру́га.'
  - id: 3
    fill: По́їзд о _сьо́мій_.
    en: The train is at seven.
    wrong:
      сьо́ма: Сьо́ма says what time it is. After о it changes.
      сім: Сім is for counting. The clock says seventh.
    why: After о, the hour ends in -ій.
  - id: 4
    fill: Я не працю́ю в _субо́ту_.
    en: I don't work on Saturday.
    wrong:
      субо́та: After в, the -а of субо́та has to change.
      субо́ті: The ending -і is for places and months, not for days.
    why: For on a day, субо́та becomes субо́ту.
  - id: 5
    fill: Авто́бус _че́рез_ де́сять хвили́н.
    en: The bus is in ten minutes.
    wrong:
      о: О is for a time on the clock.
      у: У is for a day or a place, not for time still to wait.
    why: Че́рез counts forward from now.
