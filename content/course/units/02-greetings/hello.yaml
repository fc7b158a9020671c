title: Hello and goodbye
situation: Tom has come from Canada to see Oksana. On the way to her flat they meet her brother and a neighbour.
grammar: politeness
steps:
  - words: [pryvit, dobryi-den, dobroho-ranku, dobryi-vechir]
  - pattern: Which hello?
    text: "**Приві́т** is for friends, family and children. With anyone else, go by the clock. Learn each greeting whole, because the morning one has different endings from the other two."
    examples:
      - До́брого ра́нку! = Good morning!
      - До́брий день! = Good afternoon!
      - До́брий ве́чір! = Good evening!
  - id: 1
    meaning: До́брого ра́нку! Ось сік.
    en: Good morning! Here is some juice.
    wrong: [Good evening! Here is some juice., Good morning! Here is some bread., Good evening! Here is some bread.]
    why: До́брого ра́нку wishes someone a good morning, and serves until about noon.
  - id: 2
    listen: До́брий ве́чір! Де вхід?
    en: Good evening! Where is the entrance?
    wrong: [До́брий день! Де вхід?, До́брий ве́чір! Де ви́хід?, До́брий день! Де ви́хід?]
    why: The evening greeting starts like the daytime one, so listen for its second word.
  - id: 3
    say: До́брий день! Це банк?
    en: Good afternoon! Is this a bank?
    ask: An older stranger stops you. Greet him back, and tell him that he is right.
    right: До́брий день! Так, це банк.
    wrong:
      Приві́т! Так, це банк.: Приві́т is too familiar for an older stranger.
      До́брий день! Так, це парк.: He asked about банк, not парк.
      Приві́т! Так, це парк.: Приві́т is too familiar, and he asked about банк.
    why: Give a polite greeting back in the same words, and then answer.
    culture: greeting-by-time
  - id: 4
    type: Приві́т
    also:
      - Віта́ю
    en: Hi (to a friend)
    why: Приві́т is the hello between friends. Its first vowel is и and its second is і.
  - words: [do-pobachennia, pa-pa, do-zustrichi, na-dobranich]
  - dialogue: Outside Oksana's building
    lines:
      - Тара́с> Приві́т! = Hi!
      - Окса́на> Приві́т! Це Том. А це Тара́с, брат. = Hi! This is Tom. And this is Taras, my brother.
      - Оле́на> До́брий день! = Good afternoon!
      - Том> До́брий день! = Good afternoon!
      - Оле́на> До поба́чення! = Goodbye!
      - Тара́с> Па-па́! До зу́стрічі! = Bye! See you!
  - id: 5
    meaning: Па-па́! До зу́стрічі!
    en: Bye! See you!
    wrong: [Bye! Good night!]
    why: Па-па́ is a friendly "bye", and до зу́стрічі means "until we meet".
  - id: 6
    say: На добра́ніч!
    en: Good night!
    ask: When would you say this?
    right: As you go off to bed
    wrong: [As you get out of bed]
    why: На добра́ніч is only a goodbye. To greet someone after dark, say до́брий ве́чір.
    culture: greeting-by-time
  - id: 7
    listen: До поба́чення!
    en: Goodbye!
    wrong: [До зу́стрічі!]
    why: До поба́чення, "until we see each other", is the goodbye that suits everyone.
  - id: 8
    fill: _Приві́т_! Це я, Том.
    en: Hi! It's me, Tom.
    wrong:
      Па-па́: Па-па́ ends a conversation.
    why: Приві́т opens a chat with a friend, and це я says who is speaking.
  - id: 9
    tiles: До́брий ве́чір! Де тут метро́?
    also: [До́брий ве́чір! Де метро́?, До́брий ве́чір! Метро́ (тут) де?, До́брий ве́чір! Де метро́ тут?]
    en: Good evening! Where is the metro round here?
    extra: [приві́т, там]
    why: Greet a stranger before you ask anything. After about six, that means до́брий ве́чір.
  - id: 10
    tiles: До́брого ра́нку! Ось (йо́гурт і ка́ва|ка́ва і йо́гурт).
    en: Good morning! Here is some yoghurt and coffee.
    extra: [кафе́, па-па́]
    why: До́брого ра́нку works at home as well as with strangers, all the better with breakfast.
  - id: 11
    type: (До́брий день|Добри́день|До́брого дня)!
    en: Good afternoon!
    why: До́брий день is "good day". It ends in a soft н, written with ь.
    mistakes:
      До́брий ве́чір: That is "good evening". In the daytime it is до́брий день.
  - id: 12
    dictation: До зу́стрічі!
    en: See you!
    why: До зу́стрічі is two words, said in one breath.
  - id: 13
    type: (До поба́чення|До зу́стрічі|На все до́бре|Бува́йте)!
    also:
      - (Всього́|Усього́) (найкра́щого|до́брого)!
      - Бува́йте здоро́ві!
    en: Goodbye! (polite)
    why: До поба́чення is two words, with a double н near the end.
    mistakes:
      Па-па́: Па-па́ is for people close to you. The polite goodbye is до поба́чення.
  - id: 14
    say: f> Ось вокза́л. Па-па́!
    en: Here is the station. Bye!
    ask: What do you answer?
    right: До зу́стрічі!
    wrong:
      До́брого ра́нку!: That is a hello, and she is saying goodbye.
    why: Па-па́ is a goodbye, so answer it with another one.
