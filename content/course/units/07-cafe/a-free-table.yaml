title: Waiting for a friend
situation: Emma has a table at a busy restaurant and says who she is waiting for.
grammar: accusative
steps:
  - words: [chekaty, shukaty, koleha, svii]
  - pattern: Looking for someone, waiting for someone
    text: "After шука́ти and чека́ти на, words in -а take **-у** as usual. Most words for a man add **-а**: друг becomes дру́г**а**, and Том becomes То́м**а**. Soft ones take **-я**: лі́кар**я**, вчи́тел**я**. Masculine things, such as сто́лик, do not change."
    rules:
      - { words: noun m animate, from: consonant, form: acc sg, to: -а, most: true }
    examples:
      - Я чека́ю на по́другу. = I am waiting for a friend. (a woman)
      - Я чека́ю на дру́га. = I am waiting for a friend. (a man)
      - Ми шука́ємо сто́лик. = We are looking for a table.
  - id: 1
    meaning: Мій коле́га чека́є на кліє́нта.
    en: My colleague is waiting for a client.
    wrong:
      - My client is waiting for a colleague.
      - My colleague is looking for a client.
      - My client is looking for a colleague.
    why: Коле́га has its dictionary form, so he is the one waiting. Кліє́нта, with -а added, is the man he is waiting for.
  - id: 2
    listen: Ми шука́ємо водія́.
    en: We are looking for the driver.
    wrong:
      - Ми шука́ємо лі́каря.
      - Ми чека́ємо водія́.
      - Ми чека́ємо лі́каря.
    why: Воді́й ends in a soft sound, so as the person looked for he is водія́.
  - id: 4
    fill: Ми чека́ємо на _офіціа́нта_.
    en: We are waiting for the waiter.
    wrong:
      офіціа́нт: A waiter is a person, so here he needs -а.
      студе́нта: The ending is right, but that is a student.
      студе́нт: Студе́нт is a student, and he would need -а too.
    why: Офіціа́нт is a masculine word for a person, so it adds -а after чека́ти на.
  - id: 5
    fill: Е́мма шука́є _рестора́н_.
    en: Emma is looking for the restaurant.
    wrong:
      офіціа́нта: That would be the waiter.
      сто́лик: Сто́лик is a table.
      коле́гу: That would be a colleague.
    why: A restaurant is a thing, so рестора́н does not change. Шука́ти needs no word for "for".
  - id: 6
    tiles: (Я) <чека́ю ~ на коле́гу>.
    en: I am waiting for a colleague.
    also:
      - (Я) <чека́ю ~ коле́гу>.
      - (На) коле́гу я чека́ю.
    extra: [коле́га, для]
    why: Коле́га ends in -а, so it becomes коле́гу, for a man and a woman alike.
  - pattern: Me, you, and your own
    text: "As objects, я, ти, він and вона́ become **мене́, тебе́, його́, її́**, and ми, ви and вони́ become **нас, вас, їх**. After на the stress moves: на ме́не, на те́бе. When the thing belongs to the person acting, use **свій**, which changes like мій: свою́ су́мку, своє́ мі́сце."
    examples:
      - Я тебе́ ба́чу! = I can see you!
      - Я чека́ю на те́бе. = I am waiting for you.
      - Вона́ шука́є свою́ су́мку. = She is looking for her bag.
  - dialogue: A table for two
    lines:
      - Е́мма> До́брий день! У вас ^є ві́льний сто́лик? = Hello! Do you have a free table?
      - Офіціа́нт> Так, ось тут. А це меню́. = Yes, right here. And this is the menu.
      - Е́мма> Дя́кую. Я чека́ю на по́другу. = Thank you. I am waiting for a friend.
      - Софі́я> Алло́, Е́ммо! Де ти? Я тебе́ шука́ю. = Hello, Emma! Where are you? I am looking for you.
      - Е́мма> Я по́руч! Я тебе́ ба́чу. = I am right next to you! I can see you.
      - Софі́я> Наре́шті! Як спра́ви? = At last! How are you?
      - Е́мма> Норма́льно. Зачека́й, я шука́ю свій телефо́н. = Fine. Hold on, I am looking for my phone.
      - Софі́я> Е́ммо, ти ж його́ за́раз використо́вуєш! = Emma, you are using it right now!
  - id: 7
    meaning: Окса́на вас шука́є.
    en: Oksana is looking for you.
    wrong:
      - You are looking for Oksana.
      - Oksana is waiting for you.
      - You are waiting for Oksana.
    why: Окса́на has her dictionary form, so she is the one looking. Вас is the object form of ви.
    grammar: object-pronouns
  - id: 8
    fill: Ти чека́єш на _ме́не_?
    en: Are you waiting for me?
    wrong:
      те́бе: На те́бе is "for you".
      я: Я is only for the one who acts. After на it is ме́не.
      ти: Ти is "you", as the one who acts.
    why: "Я becomes мене́ as an object, and after на the stress moves to the front: на ме́не."
    grammar: object-pronouns
  - id: 9
    tiles: (Він) <шука́є ~ своє́ мі́сце>.
    en: He is looking for his seat. (his own)
    also:
      - Своє́ мі́сце він шука́є.
      - (Він) шука́є мі́сце своє́.
    extra: [свою́, мі́сто, на]
    why: The seat is his own, so it is своє́. Його́ мі́сце would be some other man's seat.
    grammar: possessives
  - id: 12
    type: (Я) <тебе́ ~ ба́чу>!
    en: I can see you! (informal)
    also:
      - Тебе́ я ба́чу!
      - (Я) мо́жу <тебе́ ~ ба́чити>!
    why: Ти becomes тебе́ as the object. Ukrainian needs no "can" here, and the pronoun likes to come before the verb.
    grammar: object-pronouns
  - id: 3
    type: (Я) <шука́ю ~ свій гамане́ць>.
    en: I am looking for my wallet.
    also:
      - (Я) шука́ю (мій гамане́ць|гамане́ць|гаманця́|свого́ гаманця́).
      - Свій гамане́ць я шука́ю.
    why: The wallet belongs to the person looking, so it is свій. It is a masculine thing and does not change.
    mistakes:
      Я шука́ю для свій гамане́ць: The "for" is already inside шука́ти, so leave out для.
    grammar: possessives
  - id: 14
    tiles: (Я) вивча́ю украї́нську мо́ву й шука́ю вчи́теля.
    en: I am learning Ukrainian and looking for a teacher.
    also:
      - (Я) шука́ю вчи́теля й вивча́ю украї́нську мо́ву.
    extra: [вчи́тель, мо́ва]
    why: Мо́ва and its adjective take -у. Вчи́тель is a man and ends softly, so he takes -я.
  - id: 10
    type: (Ми) шука́ємо (рестора́н|рестора́ну) або́ кафе́.
    en: We are looking for a restaurant or a café.
    also:
      - (Ми) шука́ємо (рестора́н чи кафе́|кафе́ або́ рестора́н|кафе́ чи рестора́н|рестора́н або́ кав'я́рню).
      - Рестора́н або́ кафе́ (ми) шука́ємо.
    why: Шука́ємо is the ми form, and the places follow with no preposition and no new ending.
  - id: 11
    type: (Я) <чека́ю ~ (на То́ма|То́ма)>.
    en: I am waiting for Tom.
    also:
      - (На) То́ма я чека́ю.
    why: Том is a man, so his name adds -а after чека́ти на.
    mistakes:
      Я чека́ю на Том: "A man's name adds -а when he is the one you are waiting for: на То́ма."
  - id: 13
    say: f> Ви чека́єте на коле́гу?
    en: Are you waiting for a colleague?
    ask: No, it is a friend, and a man. What do you answer?
    right: Ні, на дру́га.
    wrong:
      - Ні, на по́другу.
    why: "Друг is a man, so he adds -а: на дру́га. A woman friend would be на по́другу."
  - id: 15
    tiles: На́ша компа́нія <шука́є ~ програмі́ста>.
    en: Our company is looking for a programmer.
    also:
      - Компа́нія на́ша шука́є програмі́ста.
      - Програмі́ста шука́є на́ша компа́нія.
    extra: [програмі́ст, компа́нію]
    why: The company is doing the looking, so it does not change. The programmer is a man, so he adds -а.
