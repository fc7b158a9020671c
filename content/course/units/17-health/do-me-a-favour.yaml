title: Do me a favour
situation: Tom is stuck in bed, and Taras has unwisely asked whether he needs anything.
grammar: imperative
steps:
  - words: [prynesty, zabraty, trymaty]
  - pattern: One small favour
    text: >-
      To ask a friend to do one thing, use the ти imperative of a **perfective** verb, and soften it with будь ла́ска.
      Many of them end in a stressed **-и**, and -ся goes after it.
      As you hand something over, say **трима́й**, "hold".
    examples:
      - Принеси́ мені́ чай, будь ла́ска. = Bring me some tea, please.
      - Забери́ цю ча́шку й принеси́ і́ншу. = Take this cup away and bring another.
      - Трима́й, це тобі́. = Here you are, this is for you.
  - id: 1
    meaning: Принеси́, будь ла́ска, мій планше́т.
    en: Please bring my tablet.
    wrong:
      - Please take away my tablet.
      - Please bring my computer.
      - Please take away my computer.
    why: Принеси́ is нести́, to carry, with the при- of arriving.
  - id: 2
    listen: Забери́ поду́шку, будь ла́ска.
    en: Take the pillow away, please.
    wrong:
      - Принеси́ поду́шку, будь ла́ска.
      - Забери́ ко́вдру, будь ла́ска.
      - Принеси́ ко́вдру, будь ла́ска.
    why: Забери́ is the ти imperative of забра́ти, with е in the stem as in беру́.
  - id: 3
    fill: _Трима́й_, це твої́ лі́ки.
    en: Here you are, this is your medicine. (informal)
    wrong:
      Трима́йте: Трима́йте is for ви, and твої́ goes with ти.
      Трима́єш: Трима́єш is a statement, "you are holding".
      Трима́єте: Трима́єте is a statement, and goes with ви.
    why: A friend hands things over with трима́й.
  - words: [podyvytysia, zaity, pohovoryty]
  - id: 4
    meaning: f> Зайди́ до сусі́дки й поговори́ з не́ю.
    en: Drop in on the neighbour and talk to her.
    wrong:
      - Go out with the neighbour and talk to her.
      - Drop in on the neighbour and eat with her.
      - Go out with the neighbour and eat with her.
    why: Зайди́ до is "drop in on", and поговори́ти takes з with the instrumental.
  - id: 5
    fill: _Подиви́ся_ на са́йті, коли́ працю́є апте́ка.
    en: Have a look on the website to see when the pharmacy is open. (informal)
    wrong:
      Подиві́ться: Подиві́ться is for ви.
      Поди́вишся: Поди́вишся is a statement, "you will look".
      Поди́витеся: Поди́витеся is a statement, and goes with ви.
    why: The imperative ending -и comes first, and -ся follows it.
  - dialogue: Anything else?
    lines:
      - Тара́с> Приві́т, як спра́ви? Тобі́ щось потрі́бно? = Hi, how are you? Do you need anything?
      - Том> Ні, нічо́го. Ну, мо́же, принеси́ чай. І забери́ цей рушни́к. І сміття́. І всі ці ре́чі. = No, nothing. Well, maybe bring some tea. And take this towel away. And the rubbish. And all these things.
      - Тара́с> Трима́й чай. Усе́? Бо я збира́юся на стадіо́н. = Here's your tea. Is that all? Because I'm off to the stadium.
      - Том> Су́пер! Тоді́ зайди́ в апте́ку. І на по́шту, забери́ мій лист. = Great! Then drop in at the pharmacy. And at the post office, to pick up my letter.
      - Тара́с> Подиви́ся у вікно́! Там сніг і мі́нус де́сять. = Look out of the window! It's snowing and minus ten.
      - Том> Ой, спра́вді. Тоді́ зали́шся й поговори́ зі мно́ю. Пропону́ю ша́хи. = Oh, so it is. Then stay and talk to me. I suggest chess.
      - Тара́с> ^Зно́ву ша́хи? Ні, я вже йду в апте́ку! = Chess again? No, I'm on my way to the pharmacy!
  - id: 6
    say: f> Зайди́ до ме́не за́втра й принеси́ гіта́ру, якщо́ ти не про́ти.
    en: Drop in on me tomorrow and bring the guitar, if you don't mind.
    ask: What does she ask you to do?
    right: Come tomorrow and bring a guitar
    wrong:
      - Come tonight and bring a guitar
      - Come tomorrow and take away a guitar
      - Come tonight and take away a guitar
    why: Зайди́ до ме́не is "drop in on me", and принеси́ is "bring".
  - id: 7
    tiles: Принеси́ мені́ чи́стий рушни́к.
    also:
      - <Принеси́ ~ (мені́)> <чи́стий ~ рушни́к>.
      - Чи́стий рушни́к <принеси́ ~ мені́>.
      - Принеси́ чи́стий рушни́к мені́.
    en: Bring me a clean towel. (informal)
    extra: [мене́, забери́]
    why: The towel is brought "to" you, so it is мені́.
  - id: 14
    meaning: Зайди́ в суперма́ркет і купи́ йо́гурт і фру́кти.
    en: Drop in at the supermarket and buy some yoghurt and fruit.
    wrong:
      - Drop in at the market and buy some yoghurt and fruit.
      - Drop in at the supermarket and buy some yoghurt and vegetables.
      - Drop in at the market and buy some yoghurt and vegetables.
    why: Both are single errands, so both imperatives are perfective, зайди́ and купи́.
  - id: 8
    type: (Подзвони́|Зателефону́й) (мені́), коли́ (|ти) забере́ш лі́ки.
    also:
      - (Подзвони́|Зателефону́й) (|мені́), (коли́|як) (ти) <забере́ш ~ лі́ки>.
      - (Коли́|Як) (ти) забере́ш лі́ки, (подзвони́|зателефону́й) (мені́).
    en: Call me when you pick up the medicine. (informal)
    why: The request is an imperative, and коли́ takes the future, забере́ш.
  - id: 9
    fill: Тара́се, _роздруку́й_ мені́ цей іме́йл.
    en: Taras, print out this email for me.
    wrong:
      роздруку́ю: Роздруку́ю is "I will print".
      прочита́й: Прочита́й is "read".
      прочита́ю: Прочита́ю is "I will read".
    why: Роздруку́ють leaves a vowel, so the ти imperative ends in -й.
  - id: 15
    say: f> Забери́ брудни́й по́суд і принеси́ ча́йник.
    en: Take the dirty dishes away and bring the kettle.
    ask: What should you bring?
    right: The kettle
    wrong:
      - The dishes
    why: Принеси́ goes with ча́йник. The dishes are to be taken away, забери́.
  - id: 10
    type: f> (Я) (хоті́ла б|хоті́ла би) <поговори́ти ~ з тобо́ю>. Зайди́ (|сього́дні) (вве́чері|ве́чором).
    also:
      - Я (б|би) хоті́ла <поговори́ти ~ з тобо́ю>. (Зайди́|Захо́дь) (|до ме́не) (вве́чері|ве́чором).
      - (Я) хоті́ла б <(поговори́ти|порозмовля́ти) ~ з тобо́ю>. (Зайди́|Захо́дь) (|до ме́не) вве́чері.
    en: I would like to talk to you. Drop in this evening. (informal, a woman speaking)
    why: You talk "with" someone, з тобо́ю. Зайди́ asks for one short visit.
  - id: 11
    type: Подиви́ся, будь ла́ска, де (мої́) ша́хи.
    also:
      - <(Подиви́ся|Глянь|Погля́нь) ~ будь ла́ска>, де мої́ ша́хи.
      - (Подиви́ся|Глянь), де мої́ ша́хи, будь ла́ска.
    en: Please have a look and see where my chess set is. (informal)
    why: One quick look is the perfective подиви́ся. Ша́хи is both the game and the set.
  - id: 12
    dictation: Трима́й ключі́ й зайди́ в магази́н.
    en: Take the keys and drop in at the shop.
    why: Трима́й hands the keys over, and зайди́ asks for one quick stop.
  - id: 13
    say: Я принесу́ тобі́ суп, а ти по́ки відпочива́й. Гара́зд?
    en: I will bring you some soup, and you rest in the meantime. All right?
    ask: What could you answer?
    right: Домо́вилися, дя́кую!
    wrong:
      - Смачно́го, трима́й!
      - Оду́жуй, па-па́!
    why: You are the one who is ill and will get the soup, so you agree and say thank you.
    grammar: politeness
