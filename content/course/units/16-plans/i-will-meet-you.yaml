title: I'll meet you
situation: Oksana will be on duty when the train gets in, so her father offers to meet Tom.
grammar: aspect
steps:
  - words: [zustrity, podzvonyty, pryity, pobachyty]
  - pattern: Promises
    text: >-
      A promise to do something once takes a perfective verb in the future.
      If you know the partner, you know the endings, so дзвоню́ gives **подзвоню́**, and ба́чу gives **поба́чу**.
      Two have stems of their own, **зустрі́ну, зустрі́неш** and **прийду́, при́йдеш**.
    examples:
      - Я зустрі́ну тебе́ на вокза́лі. = I will meet you at the station.
      - Ти ^подзво́ниш мені́? = Will you give me a call?
      - Тара́с при́йде о сьо́мій. = Taras will come at seven.
  - id: 1
    meaning: Та́то зустрі́не тебе́ на платфо́рмі.
    en: Dad will meet you on the platform.
    wrong: [Dad met you on the platform., You will meet Dad on the platform., Dad will call you from the platform.]
    why: Зустрі́не is the future for he or she, and тебе́ is the person being met.
  - id: 2
    listen: Ти поба́чиш на́шу маши́ну.
    en: You will see our car.
    wrong: [Ти ба́чиш на́шу маши́ну., Ти поба́чив на́шу маши́ну.]
    why: The prefix по- turns ба́чиш, "you see", into "you will see".
  - id: 3
    fill: Я подзвоню́ _тобі́_ з по́їзда.
    en: I will call you from the train.
    wrong:
      тебе́: Тебе́ is for direct objects, but in Ukrainian you call "to" someone.
      тобо́ю: Тобо́ю is the instrumental, as in з тобо́ю.
    why: Подзвони́ти takes the dative, just like дзвони́ти.
    grammar: dative
  - id: 4
    tiles: (Ми) <при́йдемо ~ о во́сьмій>.
    also:
      - О во́сьмій ми при́йдемо.
    en: We will come at eight.
    extra: [прийти́, прийшли́]
    why: При́йдемо is the future of прийти́, to come on foot, so it needs no бу́демо.
  - words: [khvyliuvatysia, zatory, zapamiataty, zrozumity]
  - pattern: Don't worry, I'll help
    text: >-
      Learn **не хвилю́йся** (to ти) and **не хвилю́йтеся** (to ви) whole, as "don't worry".
      In допомогти́ the г becomes ж, as in могти́, and the stress moves, **допоможу́, допомо́жеш**.
      To show that something has sunk in, use the past, **зрозумі́в** or **зрозумі́ла**.
    examples:
      - Не хвилю́йтеся, я вам допоможу́. = Don't worry, I will help you.
      - Дя́кую, я все зрозумі́в. = Thank you, I have understood everything.
  - dialogue: Vasyl has a plan
    lines:
      - Васи́ль> То́ме, Окса́на бу́де на робо́ті. Я сам тебе́ зустрі́ну. = Tom, Oksana will be at work. I will meet you myself.
      - Том> Дя́кую! Я тро́хи хвилю́юся, бо вокза́л вели́кий. = Thank you! I'm a bit nervous, because the station is big.
      - Васи́ль> Не хвилю́йся. Я прийду́ на платфо́рму і допоможу́ нести́ валі́зи. = Don't worry. I will come to the platform and help carry the cases.
      - Том> А якщо́ бу́дуть зато́ри? = And if there are traffic jams?
      - Васи́ль> Тоді́ я подзвоню́. Яки́й у те́бе ваго́н? = Then I will call. Which carriage are you in?
      - Том> Сьо́мий. Ви запам'ята́єте? = Number seven. Will you remember?
      - Васи́ль> Уже́ запам'ята́в. Ти поба́чиш вели́ку черво́ну ша́пку. Це бу́ду я. = I already have. You will see a big red hat. That will be me.
      - Том> Зрозумі́в. До зу́стрічі! = Got it. See you!
  - id: 5
    say: Якщо́ бу́дуть зато́ри, я подзвоню́.
    en: If there are traffic jams, I will call.
    ask: When will Vasyl ring?
    right: If the traffic is bad
    wrong: [If the train is late, If he forgets the carriage]
    why: Зато́ри are traffic jams. The word is plural, so the verb is бу́дуть.
    grammar: future
  - id: 6
    meaning: Цю адре́су ле́гко запам'ята́ти.
    en: This address is easy to remember.
    wrong: [This address is easy to forget., This address is easy to find., This address is hard to remember.]
    why: Запам'ята́ти is to fix something in your memory.
  - id: 7
    fill: Не хвилю́йся, я тобі́ _допоможу́_.
    en: Don't worry, I will help you.
    wrong:
      допомага́ю: Допомага́ю is the present, "I am helping".
      допомо́же: Допомо́же goes with він or вона́.
    why: An offer to help this once is perfective. The г of допомогти́ becomes ж.
  - id: 8
    fill: Я бу́ду _дзвони́ти_ тобі́ щодня́.
    en: I will call you every day.
    wrong:
      подзвони́ти: A perfective cannot follow бу́ду, and it would mean a single call.
      подзвоню́: Подзвоню́ is a future by itself, for a single call.
    why: Щодня́ makes it a habit, so it is бу́ду with the imperfective.
  - id: 9
    tiles: f> Ви́бачте, (я) не зрозумі́ла.
    also:
      - (Я) не зрозумі́ла, ви́бачте.
    en: Sorry, I didn't understand. (a woman speaking)
    extra: [зрозумі́в, запам'ята́ла]
    why: The perfective past says that this one thing did not sink in. A woman's form ends in -ла.
  - id: 10
    type: (Я) <зустрі́ну ~ (тебе́|вас)> на (вокза́лі|ста́нції).
    also:
      - <На (вокза́лі|ста́нції) ~ я> <(тебе́|вас) ~ зустрі́ну>.
      - На (вокза́лі|ста́нції) <(тебе́|вас) ~ зустрі́ну>.
      - (Я) (зустрі́нуся|зустрі́нусь) з (тобо́ю|ва́ми) на (вокза́лі|ста́нції).
      - (Я) (бу́ду зустріча́ти|зустріча́тиму) (тебе́|вас) на (вокза́лі|ста́нції).
      - (Я) (тебе́|вас) на (вокза́лі|ста́нції) зустрі́ну.
      - (Ми) (зустрі́немося|зустрі́немось) на (вокза́лі|ста́нції).
    en: I will meet you at the station.
    why: Meeting someone off a train is зустрі́ти, with no -ся and a direct object.
    mistakes:
      Я зустрі́нуся тебе́ на вокза́лі: With a direct object there is no -ся. Say зустрі́ну тебе́.
  - id: 11
    type: (Я) <(подзвоню́|зателефону́ю) ~ (тобі́|вам) ~ за́втра>.
    also:
      - За́втра я <(подзвоню́|зателефону́ю) ~ (тобі́|вам)>.
      - (Я) <(подзвоню́|зателефону́ю) ~ за́втра>.
      - За́втра я (подзвоню́|зателефону́ю).
      - (Я) (подзвоню́|зателефону́ю) до (те́бе|вас) за́втра.
    en: I will give you a call tomorrow.
    why: One call takes the perfective подзвоню́, and the person called is in the dative.
    mistakes:
      Я подзвоню́ тебе́ за́втра: You call "to" someone, so it is тобі́.
  - id: 12
    dictation: Не хвилю́йтеся, ми при́йдемо.
    en: Don't worry, we will come.
    why: Не хвилю́йтеся is "don't worry" for someone you call ви.
    grammar: future
