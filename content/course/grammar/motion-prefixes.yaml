title: Prefixes of motion
summary: A few prefixes turn "go" into arrive, leave, call in, cross and reach.
blocks:
  - text: |
      English adds a small word after the verb: go **out**, go **across**. Ukrainian puts a prefix before it. The prefix gives the path, and the rest still says whether you walk or ride.
  - table:
      - Prefix | On foot | By transport
      - при-, arriving | прийти́ | приї́хати
      - ви-, out | ви́йти | ви́їхати
      - за-, in, calling in | зайти́ | заї́хати
      - пере-, across | перейти́ | переї́хати
      - до-, as far as | дійти́ | дої́хати
      - про-, through, past | пройти́ | прої́хати
      - під-, up to | підійти́ | під'ї́хати
  - text: |
      Each has its usual preposition: ви́йти **з**, зайти́ **в**, дійти́ **до**, підійти́ **до**, перейти́ **че́рез**. Переї́хати also means "to move house". The prefixes fit carrying too: **принести́** and **привезти́** are "to bring".
  - examples:
      - Ми ви́їхали з Ки́єва вра́нці. = We left Kyiv in the morning.
      - f> Як дійти́ до метро́? = How do I get to the metro on foot?
      - Перейді́ть че́рез міст. = Cross the bridge.
      - f> Він за́вжди прихо́дить ра́но. = He always comes early.
  - text: |
      **Watch out.** All the verbs in the table are perfective, so прийду́ is "I will come". For now, or for a habit, change -йти to **-ходити** and -їхати to **-їжджати**: прихо́дити, вихо́дити, приїжджа́ти, виїжджа́ти. In a perfective verb, ви- takes the stress.
exercises:
  - id: 1
    fill: Де тут мо́жна _перейти́_ ву́лицю?
    en: Where can I cross the street?
    wrong:
      підійти́: Підійти́ is to come up close.
      дійти́: Дійти́ is to get as far as somewhere.
      прийти́: Прийти́ is to arrive.
    why: Пере- is across.
  - id: 2
    fill: Як _дої́хати_ до це́нтру авто́бусом?
    en: How do I get to the centre by bus?
    wrong:
      дійти́: Дійти́ is on foot.
      ви́їхати: Ви́їхати is to leave.
      ви́йти: Ви́йти is to go out, or to get off.
    why: До- is "as far as", and a bus calls for ї́хати.
  - id: 3
    fill: Ми ви́їхали _з_ мі́ста о шо́стій.
    en: We left the city at six.
    wrong:
      до: До is towards the city.
      бі́ля: Бі́ля is near the city.
      для: Для is for the city.
    why: Ви- goes with з, "out of".
  - id: 4
    fill: Вона́ щодня́ _прихо́дить_ о дев'я́тій.
    en: She comes at nine every day.
    wrong:
      при́йде: При́йде is one arrival in the future.
      вихо́дить: Вихо́дить is "goes out".
      ви́йде: Ви́йде is "will go out".
    why: Arriving is при-, and a habit takes -ходити.
  - id: 5
    fill: Ой, ми _прої́хали_ на́шу зупи́нку!
    en: Oh, we have gone past our stop!
    wrong:
      дої́хали: Дої́хали is "reached", and needs до.
      заї́хали: Заї́хали is "called in".
      ви́їхали: Ви́їхали is "left".
    why: Про- is past.
  - id: 6
    fill: _Підійді́ть_ до вікна́, будь ла́ска.
    en: Come up to the window, please.
    wrong:
      Ви́йдіть: Ви́йдіть is "go out".
      Зайді́ть: Зайді́ть is "come in".
    why: Під- brings you up close.
