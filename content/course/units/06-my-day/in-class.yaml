title: Is that right?
situation: Emma goes through her homework with her teacher, Olena.
grammar: adverbs
steps:
  - words: [urok, zavdannia, domashnii, vchytysia]
  - pattern: Two verbs for learning
    text: "Вивча́ти needs the thing that you learn, such as a language. **Вчи́тися** is being a learner, or learning to do something: вч**у́ся**, вч**и́шся**, вч**и́ться**, вч**имо́ся**, вч**ите́ся**, вч**а́ться**. Homework is **дома́шнє завда́ння**, with the same soft ending as ї́хнє."
    examples:
      - f> Я ще вчу́ся. = I'm still learning.
      - Ми вчимо́ся чита́ти. = We are learning to read.
      - Я роблю́ дома́шнє завда́ння. = I'm doing my homework.
  - id: 1
    meaning: f> Сього́дні в ме́не уро́к.
    en: I have a lesson today.
    wrong:
      - I have homework today.
      - I have a lesson every day.
      - You have a lesson today.
    why: Уро́к is a lesson. With an event like this, є is usually left out.
    grammar: having
  - id: 2
    fill: f> Ось моє́ _дома́шнє_ завда́ння.
    en: Here is my homework.
    wrong:
      дома́шня: The -я looks feminine, but завда́ння is neuter.
      дома́шній: Дома́шній is masculine, as in a home-made торт.
    why: Завда́ння is neuter like весі́лля, and the soft neuter ending is -є.
    grammar: adjectives
  - id: 3
    fill: Я _вчу́ся_ писа́ти украї́нською.
    en: I'm learning to write in Ukrainian.
    wrong:
      вивча́ю: Вивча́ти takes a noun such as a language, not another verb.
      вчи́ться: Вчи́ться goes with він or вона́.
    why: Learning to do something is вчи́тися, and the я form is вчу́ся.
    grammar: reflexive-verbs
  - words: [pravylno, nepravylno, pomylka, vazhko, lehko, pytannia]
  - pattern: A whole sentence in -о
    text: Words in **-о** say how something is done, and they can also be a sentence with no "it is". Add the dictionary form of a verb to say what is easy or hard.
    examples:
      - f> Пра́вильно! = That's right!
      - Чита́ти ле́гко. = Reading is easy.
      - Говори́ти ва́жко. = Speaking is hard.
  - id: 4
    listen: f> Ні, це непра́вильно.
    en: No, that's wrong.
    wrong:
      - Так, це пра́вильно.
      - Ні, це пра́вильно.
    why: Не- in front turns пра́вильно into its opposite.
  - id: 5
    say: f> Чита́ти ле́гко, а говори́ти ва́жко.
    en: Reading is easy, but speaking is hard.
    ask: What does Emma find hard?
    right: Speaking
    wrong:
      - Reading
      - Writing
    why: Ва́жко means hard, and it follows говори́ти.
  - id: 6
    fill: f> Тут одна́ мале́нька _поми́лка_.
    en: There is one small mistake here.
    wrong:
      завда́ння: Завда́ння is a task, and it is neuter.
      непра́вильно: Непра́вильно means "incorrectly". It is not a noun.
    why: Поми́лка is a mistake. It is feminine, like одна́ and мале́нька.
    grammar: gender
  - dialogue: One small mistake
    lines:
      - Оле́на> Е́ммо, де ва́ше дома́шнє завда́ння? = Emma, where is your homework?
      - Е́мма> Ось воно́. Тут усе́ пра́вильно? = Here it is. Is everything right here?
      - 'Оле́на> Є одна́ поми́лка. Ви пи́шете: «Вра́нці я вече́ряю». = There is one mistake. You write, "In the morning I have dinner."'
      - Е́мма> Це непра́вильно? Ви́бачте, я ще вчу́ся. Це ва́жко! = Is that wrong? Sorry, I'm still learning. It's hard!
      - Оле́на> Нічо́го. Вра́нці ми сні́даємо. Ба́чите, це ле́гко. = Never mind. In the morning we have breakfast. You see, it's easy.
      - Е́мма> Тепе́р розумі́ю. Дя́кую за уро́к! = Now I understand. Thank you for the lesson!
  - id: 7
    tiles: Я ^пра́вильно говорю́?
    also:
      - <Я ~ пра́вильно ~ говорю́>?
      - Пра́вильно говорю́?
    en: Am I saying it right?
    extra: [гово́рить, непра́вильно]
    why: Пра́вильно says how you speak. This question gets you a free lesson from anyone.
  - id: 8
    tiles: Ви ду́же шви́дко вчите́ся.
    also:
      - (Ви) <ду́же шви́дко ~ вчите́ся>.
      - Ду́же шви́дко ви вчите́ся.
      - Вчите́ся ви ду́же шви́дко.
    en: You learn very quickly. (polite)
    extra: [вчи́шся, ва́жко]
    why: With ви the ending is -ите, and -ся follows it.
    grammar: reflexive-verbs
  - id: 9
    type: (|Чи) (Це) пра́вильно?
    also:
      - (|Чи) Пра́вильно це?
      - (|Чи) Це (так|пра́вда)?
      - Пра́вда?
      - Чи так це?
    en: Is that right?
    why: Пра́вильно needs no verb, and your voice makes it a question.
  - id: 10
    type: (Я) (ще|все ще|до́сі|по́ки що) (вчу́ся|вчусь|навча́юся|навча́юсь).
    also:
      - (Я) (вчу́ся|вчусь) ще.
      - (Я) (ще) ті́льки (вчу́ся|вчусь).
    en: I'm still learning.
    why: You are not saying what you learn, so the verb is вчи́тися.
    mistakes:
      Я ще вивча́ю: Вивча́ю needs the thing that you learn. On its own, use вчу́ся.
    grammar: reflexive-verbs
  - id: 11
    type: Це не (ва́жко|скла́дно|тя́жко).
    also:
      - (Це) (нева́жко|нескла́дно).
      - Не (ва́жко|скла́дно).
    en: It isn't hard.
    why: Не goes straight before ва́жко, with no word for "is".
    mistakes:
      Це ні ва́жко: Ні is the answer "no". "Not" is не.
    grammar: negation
  - id: 12
    type: (|Я) (|ду́же) Дя́кую (|вам|тобі́) за (уро́к|заня́ття)!
    also:
      - (Спаси́бі|Дя́куємо) (|вам|тобі́) за (уро́к|заня́ття)!
    en: Thank you for the lesson!
    why: Thanks take за, and уро́к does not change after it.
    mistakes:
      Дя́кую для уро́к: Thanks take за, not для.
    grammar: politeness
  - id: 13
    dictation: Це ду́же ле́гко.
    en: It's very easy.
    why: Ле́гко is spelt with г, although before к it sounds like х.
