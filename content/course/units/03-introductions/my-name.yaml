title: This is my friend
situation: Oksana takes Tom to her friend Sofiia's party, where everyone is somebody's friend.
grammar: possessives
steps:
  - words: [mii, druh, podruha]
  - pattern: My friend
    text: '"My" matches the word after it. Use **мій** for a man and most words that end in a consonant. Use **моя́** for a woman and most words in -а or -я, and **моє́** for most things in -о or -е.'
    examples:
      - Це мій друг. = This is my friend. (a man)
      - Це моя́ по́друга. = This is my friend. (a woman)
      - Це моє́ фо́то. = This is my photo.
  - id: 1
    meaning: Це моя́ сім'я́, а це мій друг.
    en: This is my family, and this is my friend.
    wrong: ["This is my sister, and this is my friend."]
    why: Сім'я́ ends in -я and takes моя́. Друг is a man and takes мій.
    grammar: possessives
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
    text: '"Your" changes in the same way. With ти it is **твій**, **твоя́**, **твоє́**, and with ви it is **ваш**, **ва́ша**, **ва́ше**. Прі́звище takes the last form of the three. So does ім''я́, which is an exception among words in -я.'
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
      - Софі́я> Навза́єм! Том — це ім'я́? А прі́звище? Ковале́нко? = Likewise! Is Tom your first name? And your surname? Kovalenko?
      - Окса́на> Ні, Ковале́нко — це моє́ прі́звище! = No, Kovalenko is my surname!
  - id: 5
    say: f> Ні, Ковале́нко — це моє́ прі́звище!
    en: No, Kovalenko is my surname!
    ask: What is Kovalenko?
    right: Her own surname
    wrong: [Her own first name, Her friend's surname, Her friend's first name]
    why: She says моє́ прі́звище, "my surname". A first name is ім'я́.
    grammar: possessives
  - id: 6
    listen: Це твоя́ сестра́?
    en: Is this your sister?
    wrong: [Це ва́ша сестра́?, Це твоя́ по́друга?, Це ва́ша по́друга?]
    why: Твоя́ is "your" to a friend, in the form for a woman.
    grammar: possessives
  - id: 2
    fill: Ой, ви́бач! Це ^_твоя́_ пі́ца?
    en: Oops, sorry! Is this your pizza? (informal)
    wrong:
      твій: Твій goes with a man, or a word like телефо́н.
      ва́ша: Ва́ша is for someone you call ви.
      ваш: Ваш is polite, and does not fit a word in -а.
    why: Пі́ца ends in -а, so a friend's pizza is твоя́.
    grammar: possessives
  - id: 7
    fill: _Ва́ше_ ім'я́, будь ла́ска.
    en: Your first name, please. (polite)
    wrong:
      Ва́ша: Ім'я́ ends in -я, but it is an exception and takes ва́ше.
      Твоє́: Твоє́ is for someone you call ти.
      Твоя́: Твоя́ is informal, and does not fit ім'я́.
    why: Ім'я́ takes ва́ше, just as прі́звище does. You will hear this at any reception desk.
    grammar: possessives
  - id: 8
    tiles: Як ва́ше прі́звище?
    also: [Ва́ше прі́звище (як)?]
    en: What is your surname? (polite)
    extra: [ваш, ім'я́, вас]
    why: Questions about names start with як, "how". Прі́звище ends in -е, so it takes ва́ше.
    grammar: questions
  - id: 14
    tiles: Ага́, це моя́ пі́ца. Ну, нічо́го!
    en: Yeah, that's my pizza. Well, never mind!
    extra: [мій, твоя́]
    why: Пі́ца ends in -а, so it takes моя́ whoever owns it.
    grammar: possessives
  - id: 9
    type: Моє́ прі́звище — Ковале́нко.
    also:
      - Прі́звище моє́ — Ковале́нко.
      - Ковале́нко — (|це) моє́ прі́звище.
    en: My surname is Kovalenko.
    why: Прі́звище ends in -е, so "my" is моє́. The dash stands for "is", and you need not type it.
    grammar: possessives
    mistakes:
      Моя́ прі́звище Ковале́нко: Моє́ matches прі́звище, even when a woman says it.
  - id: 10
    type: (|Чи|А) (Це|То) ваш син? (Ду́же) приє́мно!
    also:
      - (|Чи|А) Це ваш син? (|Ду́же) (приє́мно|ра́дий|ра́да) познайо́митися!
      - (|Чи|А) Це ваш син? ((|Ду́же) (ра́дий|ра́да) знайо́мству|Мені́ (|ду́же) приє́мно)!
    en: Is this your son? Nice to meet you! (polite)
    why: With син, the polite "your" is ваш.
    grammar: possessives
    mistakes:
      Це твій син? Ду́же приє́мно: Твій is for someone you call ти. The polite word is ваш.
  - id: 12
    dictation: Це твій друг?
    en: Is this your friend?
    why: Твій goes with друг, and rhymes with мій.
    grammar: possessives
  - id: 13
    say: f> Ва́ше прі́звище, будь ла́ска.
    en: Your surname, please.
    ask: You are Oksana Kovalenko. What do you answer?
    right: Ковале́нко.
    wrong:
      Окса́на.: Окса́на is your ім'я́, your first name.
    why: Прі́звище is the surname. A first name would be ім'я́.
    grammar: possessives
    culture: names-and-patronymics
  - id: 11
    type: (Мене́ зва́ти|Мене́ звуть|Я|Моє́ ім'я́) Том, (а|і) (це|ось) моя́ (по́друга|при́ятелька).
    also:
      - (Мене́ зва́ти|Мене́ звуть|Я) Том. Це моя́ по́друга.
    en: My name is Tom, and this is my friend. (a woman)
    why: А turns from you to her. A woman friend is по́друга, and takes моя́.
    grammar: possessives
    mistakes:
      Мене́ зва́ти Том, а це мій по́друга: По́друга is a woman, so "my" is моя́.
