title: Just like his dad
situation: Over the family album, Mariia and Hanna argue about who the children take after.
grammar: accusative
steps:
  - words: [skhozhyi, did, oblychchia, khoroshyi]
  - pattern: Who do you look like?
    text: "Use **схо́жий** for a man, **схо́жа** for a woman and **схо́жі** for several people. Then comes **на** and the other person in the accusative: на ма́м**у**, на та́т**а**, на ді́д**а**, на ме́не."
    examples:
      - Він схо́жий на ді́да. = He looks like his grandfather.
      - Вона́ схо́жа на ма́му. = She looks like her mum.
      - На ко́го ти схо́жий? = Who do you look like?
  - id: 1
    meaning: Моя́ сестра́ схо́жа на та́та.
    en: My sister looks like Dad.
    wrong:
      - My sister looks like Grandpa.
      - My daughter looks like Dad.
      - My daughter looks like Grandpa.
    why: Схо́жа is feminine, like сестра́. After на, та́то becomes та́та.
  - id: 2
    fill: Ваш син ду́же схо́жий на _ді́да_.
    en: Your son looks very like his grandfather.
    wrong:
      дід: After схо́жий на, a man's word takes the accusative ending.
      дя́дька: That would be his uncle.
      дя́дько: Дя́дько is an uncle, and it lacks the accusative ending.
    why: The person he looks like is in the accusative, so дід becomes ді́да.
  - id: 3
    listen: f> У ньо́го хоро́ше, до́бре обли́ччя.
    en: He has a nice, kind face.
    wrong:
      - У не́ї хоро́ше, до́бре обли́ччя.
      - У ньо́го хоро́ше, весе́ле обли́ччя.
      - У не́ї хоро́ше, весе́ле обли́ччя.
    why: Обли́ччя is neuter, so both adjectives end in -е.
    grammar: adjectives
  - id: 4
    tiles: Ти <ду́же схо́жа ~ на ма́му>!
    en: You look very like your mum! (to a woman)
    extra: [схо́жий, ма́ма]
    also:
      - Ду́же ти схо́жа на ма́му!
      - Ду́же схо́жа на ма́му!
    why: You are speaking to a woman, so it is схо́жа. Any parent is glad to hear this.
  - words: [holos, nyzkyi, aktyvnyi, spravzhnii]
  - id: 5
    say: f> Моє́му ді́дові вісімдеся́т, але́ він ду́же акти́вний.
    en: My grandfather is eighty, but he is very active.
    ask: What is her grandfather like?
    right: Eighty and very active
    wrong:
      - Eighty and very calm
      - Seventy and very active
      - Seventy and very calm
    why: Ді́дові is the dative, for his age, and акти́вний is "active".
    grammar: dative
  - id: 6
    fill: В Андрі́я _низьки́й_ го́лос.
    en: Andrii has a deep voice.
    wrong:
      низька́: Го́лос is masculine.
      висо́кий: That would be a high voice.
      висо́ка: That means "high", and it is feminine.
    why: A deep voice is "low" in Ukrainian, and го́лос is masculine.
    grammar: adjectives
  - id: 9
    type: (Ти) спра́вжній друг!
    en: You are a real friend! (informal, to a man)
    also:
      - Ти друг спра́вжній!
    why: Спра́вжній has a soft ending, -ій, like си́ній.
    mistakes:
      Ти спра́вжний друг: This adjective is soft, so it ends in -ій.
    grammar: adjectives
  - dialogue: The family album
    lines:
      - Га́нна> Яке́ хоро́ше фо́то! О́ля так схо́жа на те́бе, Марі́є. = What a nice photo! Olia looks so like you, Mariia.
      - Марі́я> Хіба́? Обли́ччя моє́, а хара́ктер — ні. Вона́ зана́дто акти́вна. = Does she? The face is mine, but the character isn't. She is too lively.
      - Том> А на ко́го схо́жий Макси́м? = And who does Maksym take after?
      - Марі́я> На та́та, зві́сно. Спра́вжній мале́нький Андрі́й! = His dad, of course. A real little Andrii!
      - Га́нна> Ні, на ді́да Петра́. У ньо́го й го́лос низьки́й. = No, Grandpa Petro. He has the deep voice too.
      - Марі́я> Бабу́сю, яки́й низьки́й го́лос? Йому́ чоти́ри ро́ки! = Grandma, what deep voice? He is four!
      - Га́нна> А ще він до́вго спить пі́сля обі́ду. Спра́вжній дід! = And he has a long sleep after lunch. A real old man!
      - Том> Тоді́ я теж схо́жий на ді́да Петра́. = Then I take after Grandpa Petro too.
  - id: 7
    say: f> На ко́го схо́жа ва́ша до́нька?
    en: Who does your daughter look like?
    ask: What do you reply?
    right: На бабу́сю.
    wrong:
      - У бабу́сі.
      - Для бабу́сі.
      - Про бабу́сю.
    why: The question has на ко́го, so the short answer repeats на, with the accusative.
  - id: 8
    tiles: О́ля — хоро́ша учени́ця й ду́же акти́вна ді́вчинка.
    en: Olia is a good pupil and a very lively girl.
    extra: [хоро́ший, у́чень, акти́вний]
    also:
      - О́ля — ду́же акти́вна ді́вчинка й хоро́ша учени́ця.
    why: О́ля is a girl, so she is учени́ця, and both adjectives end in -а.
    grammar: adjectives
  - id: 10
    meaning: f> Обли́ччя в них схо́жі, а голоси́ — ні.
    en: Their faces are alike, but their voices aren't.
    wrong:
      - Their voices are alike, but their faces aren't.
      - Our faces are alike, but our voices aren't.
      - Our voices are alike, but our faces aren't.
    why: Обли́ччя is the same in the plural, and схо́жі shows that there are two. В них is "they have".
  - id: 11
    type: Я (схо́жий|схо́жа) на (ма́му|ма́тір), (а|і) (|мій) брат (—|схо́жий) на (та́та|ба́тька).
    en: I look like Mum, and my brother looks like Dad.
    why: The second half needs no second схо́жий. Both parents are in the accusative.
    mistakes:
      Я схо́жий на ма́ма, а брат на та́то: After схо́жий на, they become ма́му and та́та.
  - id: 12
    fill: У ді́да до́бре _обли́ччя_ й ти́хий го́лос.
    en: Grandpa has a kind face and a quiet voice.
    wrong:
      воло́сся: Воло́сся is hair.
      взуття́: Взуття́ is footwear.
    why: Обли́ччя ends in -я but is neuter, so it takes до́бре.
    grammar: adjectives
  - id: 13
    type: У ньо́го (те́мне воло́сся й низьки́й го́лос|низьки́й го́лос і те́мне воло́сся).
    en: He has dark hair and a deep voice.
    also:
      - (Він) ма́є (те́мне воло́сся й (низьки́й|глибо́кий) го́лос|низьки́й го́лос і те́мне воло́сся).
      - У ньо́го (те́мне воло́сся й (низьки́й|глибо́кий) го́лос|(те́мне воло́сся|воло́сся те́мне), (і|а) го́лос низьки́й).
    why: Looks are things that you "have" with у ньо́го, and they need no є.
    grammar: having
  - id: 14
    dictation: Він ду́же хоро́ша люди́на.
    en: He is a very good person.
    why: Люди́на is feminine even when it means a man, so the adjective is хоро́ша.
    grammar: adjectives
