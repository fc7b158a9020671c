title: Want, can, must
summary: Put one small word before the dictionary form of any verb.
pattern:
  name: Verbs with "want", "can" and "must"
  uses:
    - reasons: [infinitive]
    - reasons: [person]
      words: [khotity, mohty, musyty]
blocks:
  - text: |
      Я хо́чу **пи́ти** is "I want to drink". The first word changes for the person, and the second keeps its dictionary form in **-ти**, called the **infinitive**. "Can" and "must" work in the same way.
  - table:
      - Who | want | can | must
      - я | хо́чу | мо́жу | му́шу
      - ти | хо́чеш | мо́жеш | му́сиш
      - він | хо́че | мо́же | му́сить
      - ми | хо́чемо | мо́жемо | му́симо
      - ви | хо́чете | мо́жете | му́сите
      - вони́ | хо́чуть | мо́жуть | му́сять
  - examples:
      - Я хо́чу замо́вити сала́т. = I want to order a salad.
      - f> Ви ^мо́жете повтори́ти? = Can you say that again?
  - text: |
      Three words never change at all: **мо́жна** (it is allowed), and **тре́ба** and **потрі́бно** (it is necessary). To say for whom, add мені́, "for me", or вам, "for you".

      For a softer "I would like", a man says **я хоті́в би** and a woman says **я хоті́ла б**.
  - examples:
      - Мо́жна плати́ти ка́рткою? = May I pay by card?
      - Мені́ тре́ба працюва́ти. = I need to work.
      - f> Я хоті́ла б замо́вити обі́д. = I would like to order lunch.
  - text: |
      **Watch out.** Only the first verb takes a personal ending. And тре́ба goes with **мені́**, never with я. Не тре́ба means "there is no need", while не мо́жна means "you must not".
exercises:
  - id: 1
    fill: Я хо́чу _ї́сти_.
    en: I want to eat.
    wrong:
      їм: Only the first verb takes the я ending.
      їсть: Їсть means he or she eats.
    why: After хо́чу, the second verb keeps its dictionary form.
  - id: 2
    fill: Що ви _хо́чете_ пи́ти?
    en: What do you want to drink? (polite)
    wrong:
      хо́чеш: Хо́чеш goes with ти.
      хоті́ти: The first verb has to match ви. Only the second stays in -ти.
    why: Хо́чете matches ви, and пи́ти stays as it is.
  - id: 3
    fill: Сього́дні я не _мо́жу_.
    en: I can't today.
    wrong:
      мо́жна: Мо́жна means it is allowed. After я не, you need the я form of могти́.
      мо́же: Мо́же goes with він or вона́.
    why: The я form of могти́ is мо́жу.
  - id: 4
    fill: Тут _мо́жна_ плати́ти ка́рткою?
    en: Is it possible to pay by card here?
    wrong:
      тре́ба: Тре́ба would ask whether you have to.
      могти́: Могти́ is the dictionary form, to be able.
    why: Мо́жна asks what is allowed or possible, without naming a person.
  - id: 5
    fill: _Мені́_ тре́ба працюва́ти.
    en: I need to work.
    wrong:
      Я: Тре́ба means it is necessary, so it needs "for me", not "I".
      Мій: Мій means my.
    why: Мені́ тре́ба is word for word "for me it is necessary".
  - id: 6
    fill: f> Я _хоті́ла_ б замо́вити ри́бу.
    en: I would like to order the fish. (a woman speaking)
    wrong:
      хоті́в: A man says хоті́в би.
      хо́чу: Хо́чу is plain "I want", and cannot take б.
    why: A woman says хоті́ла б for I would like.
