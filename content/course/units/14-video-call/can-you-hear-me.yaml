title: Can you hear me?
situation: It is your first call from Canada, and nothing works.
grammar: adverbs
steps:
  - words: [dzvonyty, video, kompiuter, problema]
  - pattern: Ringing someone
    text: "In Ukrainian you ring *to* a person, so дзвони́ти takes the dative: тоб**і́**, ма́м**і**, бра́т**ові**. The stress is on the ending in я дзвоню́ and moves back in the rest of the present: ти дзво́ниш, він дзво́нить."
    examples:
      - Я дзвоню́ Окса́ні. = I am ringing Oksana.
      - Хто тобі́ дзво́нить? = Who is ringing you?
  - id: 1
    meaning: Мені́ дзво́нить ма́ма.
    en: Mum is ringing me.
    wrong:
      - I am ringing Mum.
      - Mum is ringing you.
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
  - id: 3
    say: "У ме́не пробле́ма: комп'ю́тер працю́є, а ві́део — ні."
    en: "I have a problem: the computer works, but the video doesn't."
    ask: What is not working?
    right: The video
    wrong:
      - The computer
      - The phone
    why: А ві́део — ні saves saying не працю́є in full.
    grammar: negation
  - words: [znovu, tykho, krashche, zviazok, planshet]
  - pattern: Better
    text: '**Кра́ще**, better, belongs with до́бре. Like ти́хо and го́лосно, it never changes. Ukrainian needs no "can" for hearing and seeing, so "I can hear you" is simply я тебе́ чу́ю.'
    examples:
      - Я тебе́ пога́но чу́ю. = I can't hear you well.
      - Так кра́ще? = Is it better like this?
  - id: 4
    listen: Ти гово́риш ду́же ти́хо.
    en: You are speaking very quietly.
    wrong:
      - Ти гово́риш ду́же го́лосно.
      - Ти гово́риш ду́же шви́дко.
    why: Ти́хо, quietly, is the opposite of го́лосно.
  - id: 5
    fill: Тут нема́є _зв'язку́_.
    en: There is no signal here.
    wrong:
      зв'язо́к: After нема́є the noun needs the genitive.
      зв'язки́: That is the plural, "connections".
    why: Нема́є takes the genitive, and зв'язо́к loses its о there.
    grammar: genitive
  - dialogue: Kyiv, can you hear me?
    lines:
      - Том> Алло́! Окса́но, ти мене́ чу́єш? = Hello! Oksana, can you hear me?
      - Окса́на> Чу́ю, але́ ду́же ти́хо. І нема́є ві́део. = I can, but very quietly. And there is no video.
      - Том> Зно́ву цей комп'ю́тер! А так кра́ще? = This computer again! Is it better like this?
      - Окса́на> Кра́ще. Тепе́р я ба́чу твого́ соба́ку. = Better. Now I can see your dog.
      - Том> А мене́? Мо́же, це зв'язо́к? = And me? Maybe it is the connection?
      - Окса́на> Ні, пробле́ма — це соба́ка. Він ду́же вели́кий. = No, the problem is the dog. He is very big.
  - id: 6
    meaning: Тепе́р я ба́чу тебе́ кра́ще.
    en: Now I can see you better.
    wrong:
      - Now I can hear you better.
      - Now I can see you again.
      - Now you can see me better.
    why: Ба́чу is "I see" or "I can see", and кра́ще is "better".
  - id: 7
    tiles: <Мій комп'ю́тер ~ зно́ву не працю́є>.
    en: My computer isn't working again.
    extra: [моя́, нема́є]
    also:
      - Зно́ву <мій комп'ю́тер ~ не працю́є>.
      - Мій комп'ю́тер не працю́є зно́ву.
    why: Machines "work" in Ukrainian too. Комп'ю́тер is masculine, so it takes мій.
  - id: 8
    tiles: (Я) <дзвоню́ ~ бабу́сі ~ щодня́>.
    en: I ring Grandma every day.
    extra: [бабу́сю, дзво́нить]
    also:
      - Щодня́ я <дзвоню́ ~ бабу́сі>.
      - Бабу́сі я <дзвоню́ ~ щодня́>.
    why: Grandma gets the call, so she is in the dative, бабу́сі.
    grammar: dative
  - id: 9
    dictation: До зв'язку́!
    en: Speak soon!
    why: Literally "until the connection". It ends a call just as до зу́стрічі ends a meeting.
    grammar: politeness
    culture: on-the-phone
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
  - id: 11
    type: (Це) не пробле́ма.
    en: That is not a problem.
    also:
      - То не пробле́ма.
      - Це не є пробле́мою.
    why: Не denies what something is, and пробле́ма keeps its dictionary form.
    mistakes:
      Це нема́є пробле́ма: Нема́є means "there is no". "Is not" is just не.
    grammar: negation
  - id: 12
    type: Хто <тобі́ ~ (дзво́нить|телефону́є)>?
    en: Who is ringing you? (informal)
    also:
      - Хто це <тобі́ ~ (дзво́нить|телефону́є)>?
      - Хто <до те́бе ~ (дзво́нить|телефону́є)>?
      - Тобі́ хто (дзво́нить|телефону́є)?
    why: The person who gets the call is in the dative, тобі́.
    mistakes:
      Хто тебе́ дзво́нить: You ring "to" someone, so it is тобі́.
    grammar: dative
