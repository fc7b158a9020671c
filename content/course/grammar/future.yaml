title: The future
summary: Бу́ду and a dictionary form will take you a long way.
pattern:
  name: Verb endings in the future
  uses:
    - reasons: [person]
      tags: [fut]
blocks:
  - text: |
      **Я бу́ду вдо́ма** means "I will be at home". Add the dictionary form of a verb and you can say what you will be doing: я бу́ду **працюва́ти**. Only the first word changes.

      Some verbs are about getting one thing done, such as купи́ти, to buy, or подзвони́ти, to ring. They are called **perfective**, and need no бу́ду. Give them present-tense endings and they already mean the future.
  - table:
      - Who | will be | will buy
      - я | бу́ду | куплю́
      - ти | бу́деш | ку́пиш
      - він, вона́ | бу́де | ку́пить
      - ми | бу́демо | ку́пимо
      - ви | бу́дете | ку́пите
      - вони́ | бу́дуть | ку́плять
  - examples:
      - f> Що ти бу́деш роби́ти за́втра? = What will you be doing tomorrow?
      - Я бу́ду відпочива́ти. = I will be resting.
      - Я подзвоню́ вве́чері. = I will ring in the evening.
      - Ми приї́демо в гру́дні. = We will come in December.
  - text: |
      You will also hear one-word forms such as працюва́ти**му** and працюва́ти**меш**. They mean just the same as бу́ду працюва́ти and бу́деш працюва́ти.

      **Watch out.** Never put бу́ду before a perfective verb. "I will buy it" is just куплю́. And unlike English, Ukrainian uses the future after "if" and "when": якщо́ **бу́де** час, "if there is time".
exercises:
  - id: 1
    fill: За́втра я _бу́ду_ вдо́ма.
    en: I will be at home tomorrow.
    wrong:
      бу́де: Бу́де goes with він or вона́.
      був: Був is the past.
    why: On its own, бу́ду means I will be.
  - id: 2
    fill: Ми бу́демо _відпочива́ти_.
    en: We will be resting.
    wrong:
      відпочива́ємо: Only бу́демо takes the ми ending.
      відпочива́ли: Відпочива́ли is the past.
    why: After бу́демо, the verb keeps its dictionary form.
  - id: 3
    fill: Що ви _бу́дете_ роби́ти?
    en: What will you be doing? (polite)
    wrong:
      бу́деш: Бу́деш goes with ти.
      бу́демо: Бу́демо goes with ми.
    why: With ви the form is бу́дете.
  - id: 4
    fill: Я _подзвоню́_ за́втра.
    en: I will ring tomorrow.
    wrong:
      подзвони́в: Подзвони́в is the past.
      подзвони́ти: This is the dictionary form, to ring.
    why: Подзвони́ти is perfective, so its я form is already the future.
  - id: 5
    fill: Я бу́ду _чита́ти_ в літаку́.
    en: I will be reading on the plane.
    wrong:
      прочита́ти: Прочита́ти is perfective, and cannot follow бу́ду.
      чита́ю: Only бу́ду takes the я ending.
      прочита́ю: Прочита́ю is a future by itself, and cannot follow бу́ду.
    why: Бу́ду goes with the verb for an activity, чита́ти.
  - id: 6
    fill: Том _приї́де_ в гру́дні.
    en: Tom will come in December.
    wrong:
      приї́хав: Приї́хав is the past.
      приї́ду: Приї́ду goes with я.
    why: Приї́хати is perfective, so приї́де means will come, with no бу́де.
