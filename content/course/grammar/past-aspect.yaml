title: Aspect in the past
summary: Choose between what went on and what got done.
blocks:
  - text: |
      Ukrainian has one past tense, and two aspects to put in it. Ask what you want your listener to know.

      The **imperfective** names an activity: how you spent your time, or what you used to do. The **perfective** reports one event and its result.
  - table:
      - You mean | Aspect | Clues | Example
      - It went on | imperfective | до́вго, ці́лий день, три годи́ни | Я до́вго прибира́в.
      - It was a habit | imperfective | ча́сто, за́вжди, щодня́ | Я ча́сто прибира́в.
      - It got done | perfective | вже, наре́шті | Я вже прибра́в.
      - It happened once | perfective | ра́птом, одра́зу | Я ра́птом проки́нувся.
  - examples:
      - Я ці́лий ве́чір готува́в. = I was cooking all evening.
      - f> Я вже приготува́ла вече́рю. = I have already cooked supper.
      - Ми за́вжди ляга́ли ра́но, а вчо́ра лягли́ пі́зно. = We always used to go to bed early, but yesterday we went to bed late.
  - text: |
      The clues are a guide, and the meaning decides. With **не**, the imperfective usually says that you did not do it at all. The perfective says that an expected result did not come.
  - examples:
      - Я не вивча́в цих слів. = I haven't studied these words.
      - f> Я не ви́вчила цих слів. = I didn't manage to learn these words.
  - text: |
      **Watch out.** English "I did" can be either aspect. "I waited for an hour" is чека́в, because it says how long the waiting went on.
exercises:
  - id: 1
    fill: Учо́ра я дві годи́ни _мив_ по́суд.
    en: Yesterday I spent two hours washing the dishes.
    wrong:
      поми́в: Поми́в reports the result, not how long you were at it.
    why: Дві годи́ни says how long it went on, so the verb is imperfective.
  - id: 2
    fill: "Ча́ю нема́є: Тара́с усе́ _ви́пив_."
    en: "There is no tea: Taras has drunk it all."
    wrong:
      пив: Пив says only that he was drinking.
    why: Nothing is left, and a result takes the perfective.
  - id: 3
    fill: Рані́ше вона́ щодня́ _встава́ла_ о шо́стій.
    en: She used to get up at six every day.
    wrong:
      вста́ла: Вста́ла is one morning, but щодня́ makes it a habit.
    why: A habit takes the imperfective.
  - id: 4
    fill: Сього́дні я впе́рше _запізни́вся_ на робо́ту.
    en: Today I was late for work for the first time.
    wrong:
      запі́знювався: Запі́знювався is "was running late", or "used to be late".
    why: One event takes the perfective.
  - id: 5
    fill: Ми ці́лий ти́ждень _відпочива́ли_ на приро́ді.
    en: We were relaxing in the countryside all week.
    wrong:
      відпочи́ли: Відпочи́ли says that you are rested. "Were relaxing" is the activity.
    why: Ці́лий ти́ждень says how long it went on.
  - id: 6
    fill: Ой, я _забу́в_ ключі́ вдо́ма!
    en: Oh, I have left my keys at home!
    wrong:
      забува́в: Забува́в is "used to forget".
    why: It happened once and matters now, so it is perfective.
