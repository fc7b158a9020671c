title: Aspect in commands
summary: Which verb to use for "do it", "keep doing it" and "don't".
blocks:
  - text: |
      Most verbs have two commands, one from each aspect. To ask for **one job with a result**, use the perfective. This is the usual choice in requests and recipes.

      Use the imperfective to say **how**, **how long** or **how often** to do something. It also makes a warm **invitation**, such as захо́дьте, сіда́йте or бері́ть.
  - table:
      - Meaning | Get it done | Keep at it | Don't
      - boil | звари́ | вари́ | не вари́
      - cut | порі́ж | ріж | не ріж
      - add | дода́й | додава́й | не додава́й
      - put | поклади́ | клади́ | не клади́
      - take | візьми́ | бери́ | не бери́
      - buy | купи́ | купу́й | не купу́й
  - examples:
      - f> Звари́ карто́плю. = Boil the potatoes.
      - f> Вари́ її́ два́дцять хвили́н. = Boil them for twenty minutes.
      - Не купу́й хлі́ба, він у нас є. = Don't buy bread, we have some.
  - text: |
      "Don't" is **не** with the imperfective, even for a single action.

      **Watch out.** Не with a perfective is a warning against an accident, like "mind you don't". The common ones are не забу́дь and не впади́.
  - examples:
      - Не забу́дь ви́мкнути плиту́! = Don't forget to turn off the cooker!
exercises:
  - id: 1
    fill: _Вари́_ буря́к годи́ну.
    en: Boil the beetroot for an hour. (informal)
    wrong:
      Звари́: Звари́ asks for the result, and cannot take a length of time.
    why: Годи́ну says how long, so the verb is imperfective.
  - id: 2
    fill: Не _купу́й_ цу́кру, він у нас є.
    en: Don't buy sugar, we have some. (informal)
    wrong:
      купи́: Купи́ is for telling someone to buy it.
    why: A plain "don't" takes the imperfective.
  - id: 3
    fill: Щодня́ _додава́й_ тро́хи води́.
    en: Add a little water every day. (informal)
    wrong:
      дода́й: Дода́й is for one occasion.
    why: Щодня́ makes it a habit, so the verb is imperfective.
  - id: 4
    fill: Не _бери́_ мою́ ча́шку!
    en: Don't take my cup! (informal)
    wrong:
      візьми́: Візьми́ is for telling someone to take it.
    why: "\"Don't\" is imperfective even for a single action."
  - id: 5
    fill: _Порі́жте_ хліб, будь ла́ска.
    en: Cut up the bread, please. (polite)
    wrong:
      Порі́жете: Порі́жете says that you will cut it. It does not ask.
    why: One job with a result takes the perfective command.
  - id: 6
    fill: Не _забу́дь_ купи́ти часни́к!
    en: Don't forget to buy garlic! (informal)
    wrong:
      забу́деш: Не забу́деш says that you will not forget. It does not ask.
    why: Forgetting is an accident, so this warning takes the perfective.
