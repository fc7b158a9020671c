title: Would
summary: A past form and б say what would happen, and make a wish or a request polite.
blocks:
  - text: |
      For "would", take the past form of the verb and add **б** after a vowel or **би** after a consonant. It usually follows the verb, or comes second in its clause. It never comes first.
  - table:
      - Who | After the verb | Second in the clause
      - a man | я купи́в би | я б купи́в
      - a woman | я купи́ла б | я б купи́ла
      - he | він купи́в би | він би купи́в
      - several people | ми купи́ли б | ми б купи́ли
  - text: |
      A condition that is not met starts with **якби́** and has a past form too. Якби́ has би inside it, so that half needs no other. One pattern serves for both "would" and "would have".
  - examples:
      - Якби́ я знав, я б сказа́в. = If I knew, I would say.
      - f> Якби́ не дощ, ми б гуля́ли. = If it weren't for the rain, we would be out walking.
      - На твоє́му мі́сці я б поча́в сього́дні. = If I were you, I would start today.
      - f> Мені́ хоті́лося б вам допомогти́. = I would like to help you.
      - Ви не ^могли́ б повтори́ти? = Could you say that again?
  - text: |
      **Watch out.** Якщо́ is for what may really happen, and якби́ for what you only imagine. Do not mix якщо́ with б.
exercises:
  - id: 1
    fill: _Якби́_ я мав час, я б прийшо́в.
    en: If I had time, I would come.
    wrong:
      Якщо́: Якщо́ does not go with б.
      Хоча́: Хоча́ means "although".
    why: He has no time, so the condition is only imagined.
  - id: 2
    fill: f> Я б _купи́ла_ цю да́чу.
    en: I would buy this cottage.
    wrong:
      куплю́: Куплю́ is the future, but б goes with a past form.
      купи́ти: Купи́ти is the infinitive, but б goes with a past form.
    why: A woman uses her past form with б.
  - id: 3
    fill: Якби́ вони́ _жили́_ по́руч, ми б ча́сто зустріча́лися.
    en: If they lived nearby, we would often meet.
    wrong:
      живу́ть: Живу́ть is the present.
      жи́ти: Жи́ти is the infinitive.
    why: Якби́ takes a past form, even when you mean now.
  - id: 4
    fill: Що _б_ ти зроби́в?
    en: What would you do? (to a man)
    wrong:
      ж: "Ж only adds force: \"what did you do, then?\""
      не: Не is "not". "Would" is б.
    why: Б comes second, after the question word.
  - id: 5
    fill: f> _Нам_ хоті́лося б зали́шитися.
    en: We would like to stay.
    wrong:
      Ми: Ми goes with хоті́ли б.
      Нас: Нас is the accusative or genitive.
    why: With хоті́лося б the ones who want are in the dative.
  - id: 6
    fill: Ви не _^могли́_ б зачека́ти?
    en: Could you possibly wait?
    wrong:
      мо́жете: Мо́жете is the present, and cannot go with б.
      змо́жете: Змо́жете is the future, and cannot go with б.
    why: The polite request is не могли́ б, with a past form.
