title: Help!
situation: A man feels faint outside the metro, and Tom is the nearest person.
grammar: politeness
steps:
  - words: [dopomohty, dopomoha, oberezhno, stop, siudy]
  - pattern: Words to shout
    text: Learn these whole. **Допоможі́ть** is the cry for help, to one stranger or to a whole street. **Мені́ пога́но**, "to me it is bad", says that you feel ill.
    examples:
      - Допоможі́ть! = Help!
      - Мені́ пога́но. = I feel ill.
      - Стоп! Обере́жно! = Stop! Careful!
  - id: 1
    meaning: Сюди́! Допоможі́ть!
    en: Over here! Help!
    wrong: [Over here! Careful!]
    why: Сюди́ calls people towards you, and допоможі́ть asks them to help.
  - id: 2
    listen: Стоп! Там маши́на!
    en: Stop! There is a car over there!
    wrong: [Стоп! Тут маши́на!, Сюди́! Там маши́на!, Сюди́! Тут маши́на!]
    why: Стоп sounds like the English word, and does the same job.
  - id: 3
    fill: _Обере́жно_, тут вода́!
    en: Careful, there is water here!
    wrong:
      Допоможі́ть: Допоможі́ть is a cry for help.
    why: Say обере́жно and then name the danger.
  - words: [vyklykaty, politsiia, shvydka-dopomoha]
  - pattern: Who to call
    text: "**Ви́кличте** asks someone to phone for help. The name after it changes its ending, so learn these two whole. In any emergency, dial **112**."
    examples:
      - Ви́кличте швидку́ допомо́гу! = Call an ambulance!
      - Ви́кличте полі́цію! = Call the police!
  - id: 4
    meaning: Полі́ція вже там.
    en: The police are already there.
    wrong: [The ambulance is already there., The police are still there., The ambulance is still there.]
    why: Полі́ція is the police, and вже is "already".
    grammar: no-to-be
  - id: 5
    fill: Будь ла́ска, ви́кличте _полі́цію_!
    en: Please call the police!
    wrong:
      полі́ція: After ви́кличте, полі́ція ends in -ю.
    why: The police are the ones being called, so полі́ція becomes полі́цію.
  - dialogue: Outside the metro
    lines:
      - Чолові́к> Допоможі́ть, будь ла́ска. Мені́ пога́но. = Help me, please. I feel ill.
      - Том> Обере́жно! Ось вода́. Ви́кличте швидку́ допомо́гу! = Careful! Here is some water. Call an ambulance!
      - Жі́нка> За́раз! Полі́цію теж? = Right away! The police too?
      - Том> Ні, швидку́ допомо́гу! = No, an ambulance!
      - Жі́нка> Алло́! Це швидка́ допомо́га? = Hello! Is that the ambulance service?
      - Том> Ось вона́! Стоп! Сюди́, сюди́! = Here it is! Stop! Over here, over here!
      - Жі́нка> Допомо́га вже тут. Як ви? = Help is here now. How are you?
      - Чолові́к> Вже норма́льно. Ду́же дя́кую! = I'm all right now. Thank you very much!
  - id: 6
    say: Вже норма́льно. Ду́же дя́кую!
    en: I'm all right now. Thank you very much!
    ask: How does he feel?
    right: Better than before
    wrong: [No better at all]
    why: Вже shows that something has changed, and норма́льно that he is fine.
  - id: 7
    say: f> Ви́бачте, мені́ ду́же пога́но.
    en: Excuse me, I feel very ill.
    ask: What do you call to the people around you?
    right: Допоможі́ть! Сюди́!
    wrong:
      Обере́жно! Маши́на!: That warns of a car. She has told you that she feels ill.
    why: Мені́ ду́же пога́но means that she needs help, so call people over.
  - id: 8
    tiles: Сюди́, будь ла́ска! <Ви́хід ~ тут>.
    also:
      - Будь ла́ска, сюди́! <Ви́хід ~ тут>.
      - <Ви́хід ~ тут>. Сюди́, будь ла́ска!
    en: This way, please! The exit is here.
    extra: [стоп, вхід]
    why: Сюди́ is for coming here, and тут for being here.
  - id: 11
    type: Мені́ (пога́но|зле|недо́бре). <Де ~ апте́ка>?
    also:
      - Мені́ (пога́но|зле|недо́бре). Де тут апте́ка?
      - (Я) <пога́но ~ почува́юся>. Де (|тут) апте́ка?
      - (Я) (пога́но себе́ почува́ю|почува́ю себе́ пога́но|пога́но почува́ю себе́). Де (|тут) апте́ка?
      - Я себе́ пога́но почува́ю. Де (|тут) апте́ка?
    en: I feel ill. Where is the pharmacy?
    why: Feeling ill is мені́ пога́но, with мені́ and not я.
    mistakes:
      Я пога́но. Де апте́ка: For "I feel ill", я changes to мені́.
  - id: 10
    dictation: Ось і допомо́га!
    en: Here comes help!
    why: Ось і greets something that you have been waiting for. Допомо́га has a clear о three times.
  - id: 9
    type: (Допоможі́ть|Поможі́ть) (|мені́), (будь ла́ска|про́шу)!
    also:
      - (Будь ла́ска|Про́шу), (допоможі́ть|поможі́ть) (|мені́)!
      - Допоможі́ть, будь ла́ска, мені́!
    en: Help, please! (to strangers)
    why: Допоможі́ть ends in -іть, as other requests to strangers often do.
    mistakes:
      Допомо́га, будь ла́ска: Допомо́га is help as a thing. The cry is допоможі́ть.
  - id: 13
    tiles: Стоп! Обере́жно, <там ~ кіт>!
    en: Stop! Careful, there is a cat over there!
    extra: [сюди́, тут]
    why: Стоп halts the driver, and обере́жно tells him what to mind.
  - id: 12
    type: (Ви́кличте|Виклика́йте) швидку́ (допомо́гу)!
    en: Call an ambulance! (to strangers)
    why: After ви́кличте, both words end in -у. In a hurry, people leave out допомо́гу.
    mistakes:
      Ви́кличте швидка́ допомо́га: After ви́кличте, both words end in -у.
