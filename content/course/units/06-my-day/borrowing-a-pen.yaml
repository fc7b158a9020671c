title: May I borrow a pen?
situation: Emma comes to class without her bag, and a new teacher has already begun.
grammar: questions
steps:
  - words: [ruchka, zoshyt, olivets, slovnyk]
  - id: 1
    meaning: f> У ме́не є зо́шит і ру́чка.
    en: I have an exercise book and a pen.
    wrong:
      - I have a dictionary and a pen.
      - I have an exercise book and a pencil.
      - I have a dictionary and a pencil.
    why: Зо́шит is an exercise book, and ру́чка is a pen.
    grammar: having
  - id: 2
    listen: Це ^твій оліве́ць?
    en: Is this your pencil?
    wrong:
      - Це твій словни́к?
      - Це мій оліве́ць?
      - Це мій словни́к?
    why: Оліве́ць is a pencil, and it is stressed at the end.
    grammar: possessives
  - id: 3
    fill: _Чия́_ це ру́чка?
    en: Whose pen is this?
    wrong:
      Чий: Чий would suit оліве́ць or зо́шит.
      Чиє́: Чиє́ would suit a neuter noun such as завда́ння.
      Чиї́: Чиї́ is plural.
    why: Ру́чка is feminine, so it takes чия́.
    grammar: possessives
  - words: [storinka, vprava, tekst, pryklad, pereklasty, vykladach]
  - pattern: Three questions for any class
    text: Ask for a thing with **мо́жна**, and for your place in the book with **яка́**. **Як** with the dictionary form of a verb asks how to do something, so **як перекла́сти** is "how do you translate".
    examples:
      - f> Мо́жна оліве́ць? = May I have a pencil?
      - Яка́ сторі́нка? = Which page?
      - Як перекла́сти «вікно́»? = How do you translate "vikno"?
  - id: 4
    say: Сторі́нка сімна́дцять, впра́ва двана́дцять.
    en: Page seventeen, exercise twelve.
    ask: Where should you look?
    right: Page 17, exercise 12
    wrong:
      - Page 17, exercise 20
      - Page 70, exercise 12
      - Page 70, exercise 20
    why: Сторі́нка is the page and впра́ва the exercise. Both numbers end in -надцять, so they are under twenty.
    grammar: numbers
  - id: 5
    tiles: Повторі́ть при́клад, будь ла́ска.
    also:
      - Будь ла́ска, повторі́ть при́клад.
      - Повторі́ть, будь ла́ска, при́клад.
      - При́клад повторі́ть, будь ла́ска.
    en: Please repeat the example. (polite)
    extra: [текст, впра́ва]
    why: При́клад is an example, and it does not change after повторі́ть.
    grammar: politeness
  - id: 6
    fill: Яка́ це _впра́ва_?
    en: Which exercise is this?
    wrong:
      сторі́нка: Сторі́нка is a page.
      ру́чка: Ру́чка is a pen.
      бу́ква: Бу́ква is a letter.
    why: Впра́ва is an exercise, and it is feminine like яка́.
  - dialogue: No bag
    lines:
      - Виклада́ч> До́брий день! Я ваш нови́й виклада́ч. Сторі́нка трина́дцять, чита́ємо текст. = Good afternoon! I'm your new teacher. Page thirteen, we're reading the text.
      - Е́мма> Ой, мій рюкза́к удо́ма… Перепро́шую, у вас ^є ру́чка? = Oh, my rucksack is at home… Excuse me, do you have a pen?
      - Виклада́ч> Є ті́льки оліве́ць. А де ваш зо́шит? = I only have a pencil. And where is your exercise book?
      - Е́мма> Тако́ж удо́ма. І словни́к, і окуля́ри. Яка́ сторі́нка? = At home too. So are my dictionary and my glasses. Which page?
      - Виклада́ч> Трина́дцять. Текст «На́ша столи́ця», по́тім впра́ва оди́н. = Thirteen. The text "Our Capital", then exercise one.
      - Е́мма> А як перекла́сти «відо́мий»? Мо́жна при́клад? = And how do you translate "vidomyi"? May I have an example?
      - "Виклада́ч> От при́клад: «Дніпро́ — відо́ма рі́чка». А ви ^на́ша студе́нтка? Як ва́ше прі́звище? Це гру́па шістна́дцять. = Here's an example: \"The Dnipro is a famous river\". And are you our student? What is your surname? This is group sixteen."
      - Е́мма> Шістна́дцять? Ой! Моя́ гру́па — п'ятна́дцять! = Sixteen? Oh! My group is fifteen!
  - id: 7
    say: f> Ви́бач, у те́бе ^є словни́к?
    en: Sorry, do you have a dictionary?
    ask: You have one, and you hand it over. What do you say?
    right: Звича́йно, ось він.
    wrong:
      - Звича́йно, ось вона́.
      - Звича́йно, ось воно́.
      - Звича́йно, ось вони́.
    why: Словни́к is masculine, so "it" is він.
    grammar: gender
  - id: 8
    tiles: Словни́к стари́й, але́ ще норма́льний.
    also:
      - Стари́й словни́к, але́ ще норма́льний.
    en: The dictionary is old, but still all right.
    extra: [норма́льна, зо́шит]
    why: Словни́к is masculine, so both adjectives end in -ий.
    grammar: adjectives
  - id: 9
    type: (Ви́бачте|Перепро́шую|Проба́чте|Ви́бач), яка́ (|це) сторі́нка?
    also:
      - (Ви́бачте|Перепро́шую|Проба́чте|Ви́бач), (котра́|яка́) сторі́нка?
      - (Ви́бачте|Перепро́шую|Проба́чте|Ви́бач), на які́й сторі́нці?
    en: Excuse me, which page?
    why: Сторі́нка is feminine, so "which" is яка́.
    mistakes:
      Ви́бачте, яки́й сторі́нка: Сторі́нка is feminine, so it takes яка́.
  - id: 10
    tiles: Виклада́ч чита́є текст, а ми слу́хаємо.
    also:
      - Ми слу́хаємо, а виклада́ч чита́є текст.
      - Виклада́ч текст чита́є, а ми слу́хаємо.
    en: The teacher is reading the text, and we are listening.
    extra: [чита́ємо, чу́ємо]
    why: Виклада́ч teaches adults. Текст does not change after чита́є.
    grammar: first-conjugation
  - id: 11
    type: Як (|мо́жна) перекла́сти це сло́во?
    also:
      - Як це сло́во (перекла́сти|переклада́ється)?
      - Як переклада́ється це сло́во?
    en: How do you translate this word?
    why: Як with the dictionary form asks how something is done, so there is no word for "you".
  - id: 12
    dictation: Ось мій зо́шит, а ось впра́ва.
    en: Here is my exercise book, and here is the exercise.
    why: "Впра́ва starts with three consonants: в, п, р."
    grammar: possessives
  - id: 13
    type: (|Чи) Мо́жна ^оліве́ць? (Моя́) ру́чка не (пи́ше|працю́є).
    also:
      - (|Чи) Мо́жна (мені́|взя́ти|мені́ взя́ти|пози́чити) оліве́ць? (Моя́|У ме́не) ру́чка не (пи́ше|працю́є).
      - Мо́жна оліве́ць, будь ла́ска? (|Моя́|У ме́не) ру́чка не (пи́ше|працю́є).
      - Мо́жна оліве́ць? У ме́не <ру́чка ~ не пи́ше>.
    en: May I have a pencil? My pen isn't working.
    why: Мо́жна and the thing is the whole request. A pen that has run out "doesn't write".
  - id: 15
    type: Сторі́нка (|но́мер) вісімдеся́т, впра́ва (|но́мер) шість.
    also:
      - (Сторі́нка вісімдеся́та|Вісімдеся́та сторі́нка), (впра́ва шо́ста|шо́ста впра́ва).
    en: Page eighty, exercise six.
    why: The number follows the noun, as in English.
    grammar: numbers
  - id: 14
    tiles: При́клад ціка́вий, але́ текст — не ду́же.
    also:
      - Ціка́вий при́клад, але́ текст — не ду́же.
    en: The example is interesting, but the text not so much.
    extra: [ціка́во, впра́ва]
    why: Не ду́же on its own is a gentle "not really".
    grammar: adjectives
