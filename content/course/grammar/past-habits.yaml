title: What you used to do
summary: The imperfective past says "used to" and "would".
blocks:
  - text: |
      English has "I used to read" and "I would read". Ukrainian needs no extra word, because the **imperfective past** already means that something went on or came round again.

      A word of time makes the habit plain: **рані́ше**, **у дити́нстві**, **ча́сто**, **і́нколи**, or one that starts with **що-**, "every", such as щодня́, щове́чора and щолі́та.
  - table:
      - Meaning | Used to | Once
      - buy | купува́в | купи́в
      - give | дава́в | дав
      - forget | забува́в | забу́в
      - go on foot | ходи́в | пішо́в
      - go by transport | ї́здив | пої́хав
  - examples:
      - Щолі́та ми ї́здили на мо́ре. = Every summer we used to go to the sea.
      - Одного́ ра́зу ми пої́хали в Карпа́ти. = One time we went to the Carpathians.
      - f> Коли́ дід прихо́див, він дава́в нам цуке́рки. = Whenever Grandfather came, he would give us sweets.
      - f> Рані́ше я не пила́ ка́ви. = I didn't use to drink coffee.
  - text: |
      **Watch out.** The "would" of a habit is never **би**. And for regular trips there and back, use **ходи́в** and **ї́здив**. Ішо́в and ї́хав put you in the middle of one journey.
exercises:
  - id: 1
    fill: Рані́ше ми щодня́ _купува́ли_ молоко́.
    en: We used to buy milk every day.
    wrong:
      купи́ли: Купи́ли is one purchase.
    why: Щодня́ makes it a habit, so the verb is imperfective.
  - id: 2
    fill: У дити́нстві я _ходи́в_ у басе́йн щодня́.
    en: As a child I used to go to the pool every day.
    wrong:
      пішо́в: Пішо́в is setting off once.
      піду́: Піду́ is the future.
    why: Regular trips there and back are ходи́в.
  - id: 3
    fill: Одного́ ра́зу я _загуби́в_ ключ.
    en: One day I lost my key.
    wrong:
      загублю́: Загублю́ is the future.
    why: One event with a result is the perfective past.
  - id: 4
    fill: Бабу́ся за́вжди _дава́ла_ нам пиріжки́.
    en: Grandma would always give us pies.
    wrong:
      дала́: Дала́ is one occasion.
      дасть: Дасть is the future.
    why: The "would" of a habit is the imperfective past.
  - id: 5
    fill: Ми щолі́та _ї́здили_ до ро́дичів.
    en: Every summer we used to go to our relatives.
    wrong:
      пої́хали: Пої́хали is one trip.
      пої́демо: Пої́демо is the future.
    why: Repeated trips by transport are ї́здили.
  - id: 6
    fill: Він ча́сто _запі́знювався_ на уро́ки.
    en: He was often late for lessons.
    wrong:
      запізни́вся: Запізни́вся is being late once.
    why: Ча́сто points to the imperfective.
