title: Let him, let them
summary: Хай and неха́й pass on a command, give permission or make a wish.
blocks:
  - text: |
      The imperative speaks to the person in front of you. For anyone or anything else, put **хай** or **неха́й** before the ordinary він, вона́ or вони́ form. The two words mean the same.

      Aspect works as in any command. The perfective asks for one result. The imperfective is for an activity, and for "not".
  - table:
      - To ти | About one | About several
      - звари́ | хай зва́рить | хай зва́рять
      - вари́ | хай ва́рить | хай ва́рять
      - прийди́ | хай при́йде | хай при́йдуть
      - не чека́й | хай не чека́є | хай не чека́ють
  - text: |
      English has several ways to say it: "have him", "tell her to", "let them" and, in wishes, "may".
  - examples:
      - f> Хай Тара́с ку́пить хліб. = Have Taras buy bread.
      - Неха́й ді́ти сплять. = Let the children sleep.
      - f> Хай вони́ не хвилю́ються. = Tell them not to worry.
      - Хай у вас усе́ бу́де до́бре! = May all go well for you!
  - text: |
      **Watch out.** English says "let him come", but after хай the person is the subject, він, and the verb is never an infinitive.
exercises:
  - id: 1
    fill: Хай Том _зва́рить_ ка́ву.
    en: Have Tom make the coffee.
    wrong:
      звари́ти: Хай never takes the infinitive.
    why: Хай goes with the він form.
  - id: 2
    fill: Неха́й го́сті _сіда́ють_.
    en: Let the guests sit down.
    wrong:
      сіда́йте: Сіда́йте is said to the guests themselves.
    why: Го́сті is plural, so the verb is in the вони́ form.
  - id: 3
    fill: Хай _вона́_ ви́бере десе́рт.
    en: Let her choose the dessert.
    wrong:
      її́: After хай, the person is the subject.
      їй: Їй is "to her". After хай, the person is the subject.
    why: English says "her", but Ukrainian keeps вона́.
  - id: 4
    fill: Хай він не _додає́_ со́лі.
    en: Tell him not to add salt.
    wrong:
      додава́в: This is the past, and хай needs the present or future.
    why: "\"Not\" takes the imperfective, here in the він form."
  - id: 5
    fill: Неха́й суп _кипи́ть_ де́сять хвили́н.
    en: Let the soup boil for ten minutes.
    wrong:
      кипля́ть: Кипля́ть is plural, and суп is singular.
    why: Неха́й also means "leave it to".
  - id: 6
    fill: _Хай_ ді́ти скушту́ють пирі́г.
    en: Let the children taste the pie.
    wrong:
      Що: Що is "that", and reports a fact.
    why: Хай gives permission.
