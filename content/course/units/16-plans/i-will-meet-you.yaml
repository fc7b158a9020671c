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
    wrong:
      - Dad met you on the platform.
      - Dad will meet you at the bus stop.
      - Dad met you at the bus stop.
    why: Зустрі́не is the future for he or she, and тебе́ is the person being met.
  - id: 2
    listen: Ти поба́чиш на́шу маши́ну.
    en: You will see our car.
    wrong:
      - Ти ба́чиш на́шу маши́ну.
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
      You know допомогти́ from calling for help. In its future the г becomes ж, as in могти́, and the stress moves, **допоможу́, допомо́жеш**.
      To show that something has sunk in, use the past, **зрозумі́в** or **зрозумі́ла**.
    examples:
      - Не хвилю́йтеся, я вам допоможу́. = Don't worry, I will help you.
      - Дя́кую, я все зрозумі́в. = Thank you, I have understood everything.
  - dialogue: Vasyl has a plan
    lines:
      - Васи́ль> То́ме, Окса́на бу́де на робо́ті. Я сам тебе́ зустрі́ну. = Tom, Oksana will be at work. I will meet you myself.
      - Том> Дя́кую! Я тро́хи хвилю́юся, бо вокза́л вели́кий. = Thank you! I'm a bit nervous, because the station is big.
      - Васи́ль> Не хвилю́йся. Я прийду́ на платфо́рму й допоможу́ нести́ валі́зи. = Don't worry. I will come to the platform and help carry the cases.
      - Том> А якщо́ бу́дуть зато́ри? = And if there are traffic jams?
      - Васи́ль> Тоді́ я подзвоню́. Але́ я бу́ду вча́сно. Яки́й у те́бе ваго́н? = Then I will call. But I will be on time. Which carriage are you in?
      - Том> Сьо́мий. Ви запам'ята́єте? = Number seven. Will you remember?
      - Васи́ль> Уже́ запам'ята́в. Ти ви́йдеш і поба́чиш вели́ку черво́ну ша́пку. Це бу́ду я. = I already have. You will get off and see a big red hat. That will be me.
      - Том> Зрозумі́в. До зу́стрічі! = Got it. See you!
  - id: 5
    say: f> Якщо́ ти загу́биш адре́су, я напишу́ її́ в повідо́мленні.
    en: If you lose the address, I will put it in a message.
    ask: What does she promise?
    right: To text the address if it is lost
    wrong:
      - To print the address if it is lost
      - To text the number if it is lost
      - To print the number if it is lost
    why: Напишу́ is the future of написа́ти, and повідо́млення is a message.
    grammar: future
  - id: 6
    meaning: Цю адре́су ле́гко запам'ята́ти.
    en: This address is easy to remember.
    wrong:
      - This address is hard to remember.
      - This address is easy to understand.
      - This address is hard to understand.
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
  - id: 14
    fill: Ти ле́гко запам'ята́єш його́ _обли́ччя_.
    en: You will remember his face easily.
    wrong:
      воло́сся: Воло́сся is hair.
      прі́звище: Прі́звище is a surname.
      ім'я́: Ім'я́ is a first name.
    why: Запам'ята́єш is the future, and the neuter обли́ччя does not change as the object.
  - id: 9
    tiles: f> Ви́бачте, (я) не зрозумі́ла.
    also:
      - (Я) не зрозумі́ла, ви́бачте.
    en: Sorry, I didn't understand. (a woman speaking)
    extra: [зрозумі́в, запам'ята́ла]
    why: The perfective past says that this one thing did not sink in. A woman's form ends in -ла.
  - id: 13
    type: (Я) (впе́внений|впе́внена), що (ви) <мене́ ~ поба́чите>.
    also:
      - (Я) (впе́внений|впе́внена|пе́вен|пе́вна), (що) (ви) <мене́ ~ поба́чите>.
    en: I am sure that you will see me. (polite)
    why: Catching sight of someone is one complete event, so it is the perfective поба́чите.
  - id: 10
    type: (Я) <зустрі́ну ~ (тебе́|вас)> в аеропорту́, якщо́ (|я) змо́жу.
    also:
      - Якщо́ (я) змо́жу, (|то) (я) <зустрі́ну ~ (тебе́|вас)> в аеропорту́.
      - (Я) (тебе́|вас) в аеропорту́ зустрі́ну, якщо́ (я) змо́жу.
      - (Я) <зустрі́ну ~ (тебе́|вас)> в аеропорту́, якщо́ ви́йде.
    en: I will meet you at the airport if I can.
    why: Meeting someone who arrives is зустрі́ти, with no -ся and a direct object. "If I can" looks ahead, so it is змо́жу.
    mistakes:
      Я зустрі́нуся тебе́ в аеропорту́, якщо́ я змо́жу: With a direct object there is no -ся. Say зустрі́ну тебе́.
  - id: 12
    dictation: Не хвилю́йтеся, ми при́йдемо.
    en: Don't worry, we will come.
    why: Не хвилю́йтеся is "don't worry" for someone you call ви.
    grammar: future
  - id: 11
    type: (Я) <(подзвоню́|зателефону́ю) ~ (тобі́|вам)>, коли́ (|я) поверну́ся з екску́рсії.
    also:
      - (Я) (подзвоню́|зателефону́ю|(тобі́|вам) подзвоню́|подзвоню́ (тобі́|вам)), (коли́|як) (я) (поверну́ся|прийду́|приї́ду) з екску́рсії.
      - Коли́ (я) (поверну́ся|прийду́) з екску́рсії, (|то) (я) <(подзвоню́|зателефону́ю) ~ (|тобі́|вам)>.
    en: I will give you a call when I get back from the guided tour.
    why: One call takes the perfective подзвоню́, and the person called is in the dative.
    mistakes:
      Я подзвоню́ тебе́, коли́ я поверну́ся з екску́рсії: You call "to" someone, so it is тобі́.
  - id: 15
    say: Мо́же, пої́демо в аеропо́рт на таксі́?
    en: Shall we take a taxi to the airport?
    ask: You think that the roads will be too busy. What do you say?
    right: Ні, бо бу́дуть зато́ри.
    wrong:
      - Ні, бо бу́дуть го́сті.
    why: Зато́ри are traffic jams. The word is plural, so the verb is бу́дуть.
    grammar: future
