title: Can you hear me?
situation: It is your first call from Canada, and nothing works.
grammar: adverbs
steps:
  - words: [dzvonyty, video, kompiuter, problema]
  - pattern: Ringing someone
    text: "In Ukrainian you ring *to* a person, so дзвони́ти takes the dative: тоб**і́**, ма́м**і**, бра́т**ові**. The stress is on the ending in я дзвоню́ and moves back in the rest of the present: ти дзво́ниш, він дзво́нить, ми дзво́нимо, ви дзво́ните, вони́ дзво́нять."
    examples:
      - Я дзвоню́ Окса́ні. = I am ringing Oksana.
      - Хто тобі́ дзво́нить? = Who is ringing you?
  - id: 1
    meaning: Мені́ дзво́нить ма́ма.
    en: Mum is ringing me.
    wrong:
      - I am ringing Mum.
      - Dad is ringing me.
      - I am ringing Dad.
    why: Мені́ is "to me", so ма́ма is the caller, even though she comes last.
    grammar: dative
  - id: 2
    fill: Том щодня́ дзво́нить _Окса́ні_.
    en: Tom rings Oksana every day.
    wrong:
      Окса́ну: English rings someone, but Ukrainian rings "to" someone.
      Окса́на: Том is the subject, so Окса́на has to change.
    why: Дзвони́ти takes the dative, so Окса́на becomes Окса́ні.
    grammar: dative
  - id: 8
    tiles: (Я) <дзвоню́ ~ ді́дові ~ в неді́лю>.
    en: I ring my grandfather on Sundays.
    extra: [ді́да, дзво́нить]
    also:
      - У неді́лю я <дзвоню́ ~ ді́дові>.
      - Ді́дові я <дзвоню́ ~ в неді́лю>.
    why: Grandfather gets the call, so he is in the dative, ді́дові.
    grammar: dative
  - words: [znovu, tykho, krashche, zviazok, planshet]
  - pattern: Better
    text: '**Кра́ще**, better, belongs with до́бре. Like ти́хо and го́лосно, it never changes. Ukrainian needs no "can" for hearing and seeing, so "I can hear you" is simply я тебе́ чу́ю.'
    examples:
      - Я тебе́ пога́но чу́ю. = I can't hear you well.
      - Так кра́ще? = Is it better like this?
  - id: 3
    say: "У ме́не пробле́ма: планше́т працю́є, а комп'ю́тер — ні."
    en: "I have a problem: the tablet works, but the computer doesn't."
    ask: What is not working?
    right: The computer
    wrong:
      - The tablet
    why: А комп'ю́тер — ні saves saying не працю́є in full.
    grammar: negation
  - id: 4
    listen: Ти гово́риш ду́же ти́хо.
    en: You are speaking very quietly.
    wrong:
      - Ти гово́риш ду́же го́лосно.
      - Ти співа́єш ду́же ти́хо.
      - Ти співа́єш ду́же го́лосно.
    why: Ти́хо, quietly, is the opposite of го́лосно.
  - id: 5
    fill: Тут нема́є _зв'язку́_.
    en: There is no signal here.
    wrong:
      зв'язо́к: After нема́є the noun needs the genitive.
      планше́та: That would be "there is no tablet".
      планше́т: Планше́т is a tablet, and нема́є needs the genitive.
    why: Нема́є takes the genitive, and зв'язо́к loses its о there.
    grammar: genitive
  - id: 10
    type: (Ти/Ви) <мене́ ~ (чу́єш/чу́єте)>?
    en: Can you hear me?
    also:
      - Чи (ти/ви) <мене́ ~ (чу́єш/чу́єте)>?
      - (|Чи) <мене́ ~ (чу́єш|чу́єте|чу́ти|чу́тно)>?
      - Чи (чу́єш/чу́єте) (ти/ви) мене́?
      - (|Чи) (ти/ви) (мо́жеш/мо́жете) <мене́ ~ (чу́ти|почу́ти)>?
      - (|Чи) (тобі́|вам) <мене́ ~ (чу́ти|чу́тно)>?
      - (Чу́єш/Чу́єте) (ти/ви) мене́?
    why: No word for "can" is needed. Мене́ is the direct object of чу́ти.
    mistakes:
      Ти мені́ чу́єш: Дзвони́ти takes мені́, but чу́ти takes мене́.
    grammar: object-pronouns
    culture: on-the-phone
  - dialogue: Kyiv, can you hear me?
    lines:
      - Том> Алло́! Окса́но, ти мене́ чу́єш? = Hello! Oksana, can you hear me?
      - Окса́на> Чу́ю, але́ ду́же ти́хо. І нема́є ві́део. = I can, but very quietly. And there is no video.
      - Том> Зно́ву цей комп'ю́тер! Секу́нду, беру́ планше́т. Так кра́ще? = This computer again! One second, I'll get the tablet. Is it better like this?
      - Окса́на> Кра́ще. Тепе́р я ба́чу твого́ соба́ку. = Better. Now I can see your dog.
      - Том> А мене́? Мо́же, це зв'язо́к? = And me? Maybe it is the connection?
      - Окса́на> Ні, пробле́ма — це соба́ка. Він ду́же вели́кий. = No, the problem is the dog. He is very big.
  - id: 6
    meaning: Тепе́р я ба́чу тебе́ кра́ще.
    en: Now I can see you better.
    wrong:
      - Now I can hear you better.
      - Now I can see you again.
      - Now I can hear you again.
    why: Ба́чу is "I see" or "I can see", and кра́ще is "better".
  - id: 7
    tiles: <Мій комп'ю́тер ~ зно́ву не працю́є>.
    en: My computer isn't working again.
    extra: [моя́, нема́є]
    also:
      - Зно́ву <мій комп'ю́тер ~ не працю́є>.
      - Мій комп'ю́тер не працю́є зно́ву.
    why: Machines "work" in Ukrainian too. Комп'ю́тер is masculine, so it takes мій.
  - id: 12
    type: (Це) не пробле́ма, (у ме́не є планше́т|я ма́ю планше́т|ма́ю планше́т|у ме́не планше́т є).
    en: That's not a problem, I have a tablet.
    also:
      - (То не пробле́ма|Без пробле́м|Нема́є пробле́м), (у ме́не є|я ма́ю|ма́ю) планше́т.
    why: Не denies what something is, and пробле́ма keeps its dictionary form.
    mistakes:
      Це нема́є пробле́ма, у ме́не є планше́т: Нема́є means "there is no". "Is not" is just не.
    grammar: negation
  - id: 15
    tiles: "У ме́не іде́я: мо́жна <дзвони́ти ~ без ві́део>."
    en: "I have an idea: we can call without video."
    extra: [іде́ю, дзвоню́]
    also:
      - "У ме́не іде́я: дзвони́ти мо́жна без ві́део."
    why: Ві́део never changes, even after без.
    grammar: modals
  - id: 14
    say: f> Алло́! Так кра́ще?
    en: Hello! Is it better like this?
    ask: You still can't hear her well. What do you reply?
    right: Ні, зно́ву ти́хо.
    wrong:
      - Так, тепе́р чудо́во.
      - Так, уже́ кра́ще.
    why: Ти́хо is "quiet", and зно́ву says that it is the same as before.
  - id: 11
    type: Я чу́ю твій го́лос, (але́|а|та) (|я) не ба́чу (|твого́|твоє́) обли́ччя.
    en: I can hear your voice, but I can't see your face. (informal)
    also:
      - Чу́ю (твій) го́лос, (але́|а|та) не ба́чу (|твого́|твоє́) обли́ччя.
      - (Я) чу́ю (твій) го́лос, (але́|а) (|твого́|твоє́) обли́ччя не ба́чу.
      - (Твій) го́лос (я) чу́ю, (але́|а) обли́ччя не ба́чу.
    why: Neither verb needs a word for "can", and the second "your" can go unsaid.
    grammar: negation
  - id: 13
    type: <Ві́део ~ зно́ву> не працю́є. (Мо́же|Можли́во|Мабу́ть), (це|то) інтерне́т?
    en: The video isn't working again. Maybe it's the internet?
    also:
      - (Зно́ву не працю́є ві́део|Ві́део не працю́є зно́ву). (Мо́же|Можли́во|Мабу́ть), (|це|то) інтерне́т?
      - Ві́део зно́ву не працю́є. (Мо́же|Можли́во), (інтерне́т|це че́рез інтерне́т)?
      - (Зно́ву не працю́є ві́део|<Ві́део ~ зно́ву> не працю́є). (Мо́же|Можли́во), ((це) че́рез інтерне́т|пробле́ма в інтерне́ті)?
    why: Ві́део never changes. Мо́же offers a guess.
  - id: 9
    dictation: До зв'язку́!
    en: Speak soon!
    why: Literally "until the connection". It ends a call just as до зу́стрічі ends a meeting.
    grammar: politeness
    culture: on-the-phone
