title: My name is
situation: Oksana takes Tom to her friend Sofiia's party, where he knows nobody's name.
grammar: questions
steps:
  - pattern: How to call you?
    text: Ukrainian asks "how to call you", and answers "me to call". In this question ти becomes **тебе́** and ви becomes **вас**. The name itself stays as it is.
    examples:
      - Як тебе́ зва́ти? = What is your name? (informal)
      - Як вас зва́ти? = What is your name? (polite)
      - Мене́ зва́ти Том. = My name is Tom.
  - id: 1
    meaning: f> Мене́ зва́ти Софі́я. Ду́же приє́мно!
    en: My name is Sofiia. Nice to meet you!
    wrong: [Your name is Sofiia. Very good!, This is Sofiia. Thank you very much!]
    why: Мене́ зва́ти gives your name, and ду́же приє́мно, "very pleasant", goes with the handshake.
    grammar: politeness
  - id: 2
    fill: До́брий день! Як _вас_ зва́ти?
    en: Hello! What is your name? (polite)
    wrong:
      ви: With зва́ти, ви changes to вас.
      тебе́: Тебе́ is for someone you call ти.
      мене́: That would ask what your own name is.
    why: The polite question has вас, "how to call you".
  - words: [mii, druh, podruha]
  - pattern: My friend
    text: '"My" matches the word after it. Use **мій** for a man and most words that end in a consonant. Use **моя́** for a woman and most words in -а or -я, and **моє́** for most things in -о or -е.'
    examples:
      - Це мій друг. = This is my friend. (a man)
      - Це моя́ по́друга. = This is my friend. (a woman)
      - Це моє́ фо́то. = This is my photo.
  - id: 3
    fill: Це _моя́_ по́друга Софі́я.
    en: This is my friend Sofiia.
    wrong:
      мій: Мій goes with друг, a man.
      моє́: Моє́ goes with words like фо́то.
    why: По́друга is a woman, so "my" is моя́.
    grammar: possessives
  - id: 4
    tiles: Це мій друг Тара́с.
    also: ["Це Тара́с, мій друг."]
    en: This is my friend Taras.
    extra: [моя́, по́друга]
    why: Taras is a man, so he is друг and "my" is мій.
    grammar: possessives
    culture: short-names
  - words: [tvii, vash, imia, prizvyshche]
  - pattern: Your name
    text: '"Your" changes in the same way. With ти it is **твій**, **твоя́**, **твоє́**, and with ви it is **ваш**, **ва́ша**, **ва́ше**. Both ім''я́ and прі́звище take the last form of the three.'
    examples:
      - Це твій брат? = Is this your brother? (informal)
      - Ва́ше ім'я́, будь ла́ска. = Your first name, please.
      - Як ва́ше прі́звище? = What is your surname? (polite)
  - dialogue: At Sofiia's door
    lines:
      - Софі́я> Приві́т! Як тебе́ зва́ти? = Hi! What's your name?
      - Том> Мене́ зва́ти Том. А тебе́? = My name is Tom. And yours?
      - Окса́на> Це Софі́я, моя́ по́друга. = This is Sofiia, my friend.
      - Том> Ду́же приє́мно! = Nice to meet you!
      - Софі́я> Том — це ім'я́? А прі́звище? Ковале́нко? = Is Tom your first name? And your surname? Kovalenko?
      - Окса́на> Ні, Ковале́нко — це моє́ прі́звище! = No, Kovalenko is my surname!
  - id: 5
    say: f> Ні, Ковале́нко — це моє́ прі́звище!
    en: No, Kovalenko is my surname!
    ask: Sofiia is teasing them. What is Kovalenko really?
    right: Oksana's surname
    wrong: [Tom's surname, Oksana's first name]
    why: Oksana says моє́ прі́звище, "my surname". A first name is ім'я́.
    grammar: possessives
  - id: 6
    listen: Це твоя́ сестра́?
    en: Is this your sister?
    wrong: [Це моя́ сестра́?, Це ва́ша сестра́?]
    why: Твоя́ is "your" to a friend, in the form for a woman.
    grammar: possessives
  - id: 7
    fill: _Ва́ше_ ім'я́, будь ла́ска.
    en: Your first name, please. (polite)
    wrong:
      Ва́ша: Ім'я́ ends in -я, but it is an exception and takes ва́ше.
      Твоє́: Твоє́ is for someone you call ти.
    why: Ім'я́ takes ва́ше, just as прі́звище does. You will hear this at any reception desk.
    grammar: possessives
  - id: 8
    tiles: Як ва́ше прі́звище?
    also: [Ва́ше прі́звище (як)?]
    en: What is your surname? (polite)
    extra: [ваш, ім'я́, вас]
    why: Questions about names start with як, "how". Прі́звище ends in -е, so it takes ва́ше.
  - id: 9
    type: Мене́ (зва́ти|звуть) Том.
    also:
      - Моє́ ім'я́ — Том.
      - Я Том.
      - (Зва́ти|Звуть) мене́ Том.
      - Мене́ Том (зва́ти|звуть).
      - Мене́ (зва́ти|звуть) То́мом.
    en: My name is Tom.
    why: Мене́ зва́ти is followed by the name, with nothing for "is". Now say it aloud with your own.
    mistakes:
      Я зва́ти Том: With зва́ти, я changes to мене́.
  - id: 10
    type: Як <тебе́ ~ (зва́ти|звуть)>?
    also: [Тебе́ як (зва́ти|звуть)?, (Як|Яке́) твоє́ ім'я́?]
    en: What is your name? (informal)
    why: The question starts with як, "how", and ти becomes тебе́.
    mistakes:
      Що тебе́ зва́ти: Ukrainian asks "how" to call you, so start with як.
      Як вас зва́ти: Вас is the polite form. To a friend, say тебе́.
  - id: 11
    type: (Ду́же) приє́мно!
    also:
      - (Ду́же) (приє́мно|ра́дий|ра́да) (познайо́митися|познайо́митись)!
      - Мені́ (ду́же) приє́мно!
      - (Ду́же) (приє́мно|ра́дий|ра́да) <з (ва́ми|тобо́ю) ~ (познайо́митися|познайо́митись)>!
      - (Ду́же) (ра́дий|ра́да) знайо́мству!
    en: Nice to meet you!
    why: Ду́же приє́мно is the same for men and women, ти and ви.
    grammar: politeness
  - id: 12
    dictation: Це твій друг?
    en: Is this your friend?
    why: Твій goes with друг, and rhymes with мій.
    grammar: possessives
