title: Had to, will have to
summary: Було́ and бу́де move тре́ба, мо́жна and ва́рто into the past and the future.
blocks:
  - text: |
      **Тре́ба**, **мо́жна**, **ва́рто** and **слід** are not verbs, so they have no tenses. Add **було́** for the past and **бу́де** for the future, usually straight after them. These two never change here, because the sentence has no subject to match.
  - table:
      - Now | Past | Future
      - тре́ба | тре́ба було́ | тре́ба бу́де
      - мо́жна | мо́жна було́ | мо́жна бу́де
      - ва́рто | ва́рто було́ | ва́рто бу́де
      - не мо́жна | не мо́жна було́ | не мо́жна бу́де
  - examples:
      - f> Мені́ тре́ба було́ зда́ти ана́ліз. = I had to have a test.
      - Ско́ро мо́жна бу́де бі́гати. = Soon you will be allowed to run.
  - text: |
      In the past they often speak of what did not happen. Тре́ба було́ подзвони́ти can be "I had to ring" or "you should have rung", and the situation tells you which. **Не ва́рто було́** regrets what did happen.

      **Пови́нен** has a subject, so бу́ти matches it: він пови́нен був, вона́ пови́нна була́, ми пови́нні були́.
  - examples:
      - Не ва́рто було́ так крича́ти. = You shouldn't have shouted like that.
      - f> Я пови́нна була́ працюва́ти. = I was supposed to work.
  - text: |
      **Watch out.** A woman also says мені́ тре́ба **було́**, and everyone says мені́ тре́ба **бу́де**, never бу́ду.
exercises:
  - id: 1
    fill: Учо́ра Окса́ні тре́ба _було́_ працюва́ти.
    en: Oksana had to work yesterday.
    wrong:
      була́: Окса́ні is not a subject, so the verb does not match her.
      бу́де: Бу́де is the future.
    why: The past of тре́ба is always тре́ба було́.
  - id: 2
    fill: За́втра нам тре́ба _бу́де_ ра́но вста́ти.
    en: Tomorrow we will have to get up early.
    wrong:
      бу́демо: Нам is not a subject, so the verb does not match it.
      були́: Були́ is a past form.
    why: The future of тре́ба is always тре́ба бу́де.
  - id: 3
    fill: Медсестра́ пови́нна _була́_ подзвони́ти.
    en: The nurse was supposed to ring.
    wrong:
      було́: Пови́нна has a subject, so бу́ти must match it.
      був: Був is masculine.
    why: Медсестра́ is the subject, so both пови́нна and була́ are feminine.
  - id: 4
    fill: Рані́ше тут _мо́жна_ було́ купа́тися.
    en: You used to be allowed to swim here.
    wrong:
      тре́ба: Тре́ба було́ would say that you had to.
      ва́рто: Ва́рто було́ would say that it was worth it.
    why: Мо́жна було́ is "it was allowed".
  - id: 5
    fill: Не ва́рто було́ _ї́сти_ так бага́то.
    en: You shouldn't have eaten so much.
    wrong:
      ї́ли: The past is shown by було́, and the next verb stays in the infinitive.
      їсте́: After ва́рто the verb has no personal ending.
    why: The action is an infinitive in every tense.
  - id: 6
    fill: Коли́ _мені́_ мо́жна бу́де тренува́тися?
    en: When will I be allowed to train?
    wrong:
      я: Мо́жна has no subject in any tense.
      мене́: Мене́ is the accusative or genitive.
    why: The person stays in the dative in every tense.
