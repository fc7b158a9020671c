title: Is this seat free?
situation: Emma gets a table at a busy restaurant and says who she is waiting for.
grammar: accusative
steps:
  - id: 1
    say: Ви́бачте, у вас ^є ві́льний сто́лик?
    en: Excuse me, do you have a free table?
    ask: Who is this said to?
    right: A waiter, as you come in
    wrong:
      - A friend, as you leave
      - A cashier, as you pay
    why: Сто́лик is a table in a café, and ві́льний means that nobody has taken it.
    grammar: having
    culture: getting-attention
  - id: 2
    listen: Тут по́руч є рестора́н.
    en: There is a restaurant nearby.
    wrong: [Тут по́руч є сто́лик., Тут по́руч є вокза́л.]
    why: По́руч is close by, within a few steps or a few doors.
    grammar: having
  - id: 3
    type: <Ви́бачте, ~ це моє́ мі́сце>.
    en: Excuse me, this is my seat.
    also:
      - (Перепро́шую|Ви́бач|Проба́чте|Проба́ч), це <моє́ ~ мі́сце>.
      - Ви́бачте, це мі́сце моє́.
      - (Ви́бачте|Ви́бач|Перепро́шую|Проба́чте|Проба́ч), але́ це <моє́ ~ мі́сце>.
      - Це моє́ мі́сце, (перепро́шую|ви́бач|проба́чте).
    why: Мі́сце is neuter, so it takes моє́.
    mistakes:
      Ви́бачте, це моє́ мі́сто: That claims the whole city. A seat is мі́сце.
      Ви́бачте, це мій мі́сце: Мі́сце ends in -е and is neuter, so it takes моє́.
    grammar: possessives
  - words: [chekaty, shukaty, koleha, svii]
  - pattern: Looking for someone, waiting for someone
    text: "After шука́ти and чека́ти на, words in -а take **-у** as usual. A man whose word ends in a consonant adds **-а**: друг becomes дру́г**а**, and Том becomes То́м**а**. Masculine things, such as сто́лик, do not change."
    examples:
      - Я чека́ю на по́другу. = I am waiting for a friend. (a woman)
      - Я чека́ю на дру́га. = I am waiting for a friend. (a man)
      - Ми шука́ємо сто́лик. = We are looking for a table.
  - id: 4
    fill: Ми чека́ємо на _офіціа́нта_.
    en: We are waiting for the waiter.
    wrong:
      офіціа́нт: A waiter is a person, so here he needs -а.
      студе́нта: The ending is right, but that is a student.
    why: Офіціа́нт is a masculine word for a person, so it adds -а after чека́ти на.
  - id: 5
    fill: Е́мма шука́є _рестора́н_.
    en: Emma is looking for the restaurant.
    wrong:
      сто́лик: Сто́лик is a table.
      офіціа́нта: That would be the waiter.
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
      - Софі́я> Наре́шті! Це ^моє́ мі́сце? = At last! Is this my seat?
  - id: 7
    meaning: Окса́на вас шука́є.
    en: Oksana is looking for you.
    wrong:
      - You are looking for Oksana.
      - Oksana is waiting for you.
      - Oksana is looking for us.
    why: Окса́на has her dictionary form, so she is the one looking. Вас is the object form of ви.
    grammar: object-pronouns
  - id: 8
    fill: Ти чека́єш на _ме́не_?
    en: Are you waiting for me?
    wrong:
      я: Я is only for the one who acts. After на it is ме́не.
      те́бе: На те́бе is "for you".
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
  - id: 10
    type: (Ми) <шука́ємо ~ (рестора́н|рестора́ну)>.
    en: We are looking for a restaurant.
    also:
      - Рестора́н ми шука́ємо.
    why: Шука́ємо is the ми form, and the restaurant follows with no preposition and no new ending.
    mistakes:
      Ми шука́ємо для рестора́н: The "for" is already inside шука́ти, so leave out для.
  - id: 11
    type: (Я) <чека́ю ~ (на То́ма|То́ма)>.
    en: I am waiting for Tom.
    also:
      - (На) То́ма я чека́ю.
    why: Том is a man, so his name adds -а after чека́ти на.
    mistakes:
      Я чека́ю на Том: "A man's name adds -а when he is the one you are waiting for: на То́ма."
  - id: 12
    type: (Я) <тебе́ ~ ба́чу>!
    en: I can see you! (informal)
    also:
      - Тебе́ я ба́чу!
      - (Я) мо́жу <тебе́ ~ ба́чити>!
    why: Ти becomes тебе́ as the object. Ukrainian needs no "can" here, and the pronoun likes to come before the verb.
    grammar: object-pronouns
