title: Aspect pairs
summary: "Most verbs come in twos: one for doing, one for getting it done."
blocks:
  - text: |
      Я **чита́в** кни́жку says how I spent my time. Я **прочита́в** кни́жку says that I reached the last page. Most English verbs have two Ukrainian partners like these.

      The one for an activity or a habit is **imperfective**. The one for a single, completed action is **perfective**. The difference is called **aspect**. The perfective often has an extra piece at the front, but learn each pair as it comes.
  - table:
      - Meaning | Doing | Done
      - do | роби́ти | зроби́ти
      - read | чита́ти | прочита́ти
      - write | писа́ти | написа́ти
      - ring | дзвони́ти | подзвони́ти
      - buy | купува́ти | купи́ти
      - take | бра́ти | взя́ти
      - say | каза́ти | сказа́ти
  - examples:
      - Я ці́лий ве́чір писа́в лист. = I was writing a letter all evening.
      - f> Я вже написа́ла лист. = I have already written the letter.
  - text: |
      Words such as **ча́сто**, **щодня́** and **до́вго** point to the imperfective. A result that you could tick off a list points to the perfective.
  - table:
      - When | Doing | Done
      - past | роби́в | зроби́в
      - now | роблю́ | (none)
      - future | бу́ду роби́ти | зроблю́
  - text: |
      **Watch out.** A perfective has no present, since nothing can be both finished and going on. Зроблю́ looks like the present, but means "I will get it done".
exercises:
  - id: 1
    fill: Я вже _купи́в_ квито́к.
    en: I have already bought the ticket.
    wrong:
      купу́ю: Купу́ю means I am buying it now.
      куплю́: Куплю́ means I will buy it.
    why: One finished action with a result takes the perfective past.
  - id: 2
    fill: Вона́ щодня́ _дзвони́ла_ ма́мі.
    en: She used to ring her mum every day.
    wrong:
      подзвони́ла: Подзвони́ла is one call, but щодня́ makes it a habit.
      подзво́нить: Подзво́нить is one call in the future.
    why: A habit takes the imperfective.
  - id: 3
    fill: За́раз я _пишу́_ спи́сок.
    en: I am writing a list at the moment.
    wrong:
      напишу́: Напишу́ is perfective, so it means I will write.
      написа́в: Написа́в means that the list is finished.
    why: Only an imperfective can describe what is going on now.
  - id: 4
    fill: Я все _зроблю́_ за́втра.
    en: I will get everything done tomorrow.
    wrong:
      зроби́в: Зроби́в is the past.
      роби́ти: Роби́ти needs бу́ду, and would not promise a result.
    why: The perfective зроблю́ promises a result in the future.
  - id: 5
    fill: Ми бу́демо ча́сто _писа́ти_.
    en: We will write often.
    wrong:
      написа́ти: A perfective can never follow бу́демо.
      напи́шемо: Напи́шемо is a future by itself, for one finished letter.
    why: A habit in the future takes бу́демо and the imperfective.
  - id: 6
    fill: Ти вже _^прочита́в_ іме́йл?
    en: Have you finished reading the email? (informal, to a man)
    wrong:
      чита́єш: Чита́єш asks whether he is reading it now.
      прочита́єш: Прочита́єш asks whether he will read it.
    why: Reading to the end is a result, so the verb is perfective.
