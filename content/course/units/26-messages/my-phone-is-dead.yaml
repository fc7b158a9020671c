title: My phone is dead
situation: Petro has a new phone, and Tom is the help desk.
grammar: shchob
steps:
  - words: [zariadyty, ekran, natysnuty, kamera, zvuk]
  - pattern: In order to
    text: When one person both acts and has the aim, **щоб** takes the infinitive.
    examples:
      - Нати́сніть тут, щоб увімкну́ти звук. = Press here to turn on the sound.
  - id: 1
    meaning: Екра́н чо́рний, тре́ба терміно́во заряди́ти телефо́н.
    en: The screen is black, I urgently need to charge the phone.
    wrong:
      - The screen is black, I urgently need to change the phone.
      - The screen is broken, I urgently need to charge the phone.
      - The screen is broken, I urgently need to change the phone.
    why: Екра́н is the screen, and заряди́ти is to charge.
    grammar: modals
  - id: 2
    fill: Нати́сни тут, щоб _відповісти́_ на дзвіно́к.
    en: Press here to answer the call.
    wrong:
      відповіси́: After щоб there is never a future form.
      відпові́в: Відпові́в would be for someone else's answering.
    why: You press and you answer, so щоб takes the infinitive.
  - words: [parol, vai-fai, zavantazhyty, zastosunok, fail]
  - dialogue: A safe password
    lines:
      - Петро́> То́ме, я заряди́в телефо́н. Що нати́снути, щоб заплати́ти пода́ток без банкома́та? = Tom, I have charged the phone. What do I press to pay my tax without a cash machine?
      - Том> Тре́ба заванта́жити застосу́нок. Яки́й у вас паро́ль від вай-фа́ю? = You need to download an app. What is your Wi-Fi password?
      - Петро́> Рік на́шого весі́лля, як і пін-ко́д. Я сам ви́брав, щоб не забу́ти. = The year of our wedding, like my PIN. I chose it myself, so as not to forget.
      - Том> Чудо́во. То яки́й це рік? = Wonderful. So what year is that?
      - Петро́> Вісімдеся́тий? Сімдеся́тий? Шістдеся́тий? Не кажи́ Га́нні, що я забу́в. = 1980? 1970? 1960? Don't tell Hanna that I have forgotten.
      - Га́нна> Пе́тре, ти мені́ випадко́во подзвони́в. І ка́мера працю́є, і звук! = Petro, you have rung me by accident. The camera is working, and so is the sound!
  - id: 3
    say: f> Заванта́жте файл, запо́вніть анке́ту й нати́сніть «Відпра́вити».
    en: Download the file, fill in the form and press "Send".
    ask: What comes first?
    right: The download
    wrong:
      - Filling in the form
      - The "Send" button
    why: Заванта́жте, "download", is the first of the three commands.
    grammar: command-aspect
  - id: 4
    listen: У застосу́нку мо́жна зміни́ти пін-ко́д.
    en: In the app you can change your PIN.
    wrong:
      - У застосу́нку мо́жна зміни́ти паро́ль.
      - У застосу́нку мо́жна дізна́тися пін-ко́д.
      - У застосу́нку мо́жна дізна́тися паро́ль.
    why: Зміни́ти is to change, and застосу́нок becomes у застосу́нку.
    grammar: locative
    culture: life-on-a-phone
  - id: 5
    tiles: Увімкни́ ка́меру, щоб показа́ти нам свідо́цтво.
    also:
      - <Увімкни́ ~ ка́меру>, щоб <показа́ти ~ нам ~ свідо́цтво>.
      - Щоб <показа́ти ~ нам> свідо́цтво, увімкни́ ка́меру.
    en: Turn on the camera to show us the certificate.
    extra: [ка́мера, пока́жеш]
    why: The same person turns it on and shows, so щоб takes the infinitive.
  - id: 6
    fill: До ре́чі, тут нема́є _зву́ку_, передзвони́ мені́.
    en: By the way, there is no sound here, ring me back.
    wrong:
      звук: Нема́є takes the genitive.
      зву́ком: Зву́ком is the instrumental.
    why: What is missing goes into the genitive.
    grammar: genitive
  - id: 7
    meaning: На екра́ні су́ма й валю́та. Пораху́й ува́жно!
    en: The amount and the currency are on the screen. Work it out carefully!
    wrong:
      - The amount and the currency are on the form. Work it out carefully!
      - The transfer and the currency are on the screen. Work it out carefully!
      - The transfer and the currency are on the form. Work it out carefully!
    why: Су́ма is the amount, and на екра́ні is "on the screen".
    grammar: locative
  - id: 8
    type: Мені́ потрі́бен вай-фа́й, щоб заванта́жити файл.
    also:
      - <Мені́ ~ (потрі́бен|потрі́бний|тре́ба)> вай-фа́й, (|для то́го,) (щоб|що́би|аби́) заванта́жити (|цей) файл.
      - Щоб заванта́жити файл, мені́ (потрі́бен|потрі́бний|тре́ба) вай-фа́й.
    en: I need Wi-Fi in order to download the file.
    why: You need it and you download, so щоб takes the infinitive.
    mistakes:
      Мені́ потрі́бен вай-фа́й, щоб заванта́жу файл: Щоб is never followed by the future. Use the infinitive.
  - id: 9
    tiles: Щоб зроби́ти пере́каз, пін-ко́д не потрі́бний.
    also:
      - <Щоб зроби́ти пере́каз, ~ <пін-ко́д ~ не потрі́бний>>.
    en: To make a transfer, you do not need a PIN.
    extra: [зроблю́, потрі́бна]
    why: The aim is anyone's, so щоб takes the infinitive.
  - id: 10
    fill: Я відкри́в застосу́нок, щоб _дізна́тися_ те́рмін ді́ї ка́ртки.
    en: I opened the app to find out the card's expiry date.
    wrong:
      дізна́юся: After щоб there is never a future form.
      дізна́ється: After щоб there is never a future form.
    why: The aim is the speaker's own, so the verb is an infinitive.
  - id: 11
    fill: Щоб отри́мати _офіці́йну_ до́відку, зареєстру́йтеся в застосу́нку.
    en: To get an official note, register in the app.
    wrong:
      офіці́йна: The note is the object, so its adjective changes too.
      офіці́йний: До́відка is feminine.
    why: The adjective follows до́відку into the accusative.
    grammar: adjectives
  - id: 12
    type: Скажі́ть, будь ла́ска, де мо́жна заряди́ти телефо́н?
    also:
      - (Скажі́ть|Підкажі́ть) (|мені́), будь ла́ска, де (|тут) (мо́жна|я мо́жу|мені́) (заряди́ти|підзаряди́ти) (|свій|мій) телефо́н?
      - Будь ла́ска, (скажі́ть|підкажі́ть) (|мені́), де (мо́жна|я мо́жу) заряди́ти (|свій|мій) телефо́н?
    en: Tell me, please, where can I charge my phone? (polite)
    why: Мо́жна asks what is possible for anyone, so it needs no "I".
    grammar: reported-speech
  - id: 13
    type: Я забу́в паро́ль і не мо́жу відкри́ти застосу́нок.
    also:
      - (Я) (забу́в|забу́ла) (|свій) паро́ль і (|я|тепе́р) не мо́жу (відкри́ти|запусти́ти|зайти́ в) (застосу́нок|дода́ток|програ́му).
    en: I have forgotten the password and cannot open the app.
    why: Застосу́нок is the object, and looks just like its dictionary form.
    grammar: modals
