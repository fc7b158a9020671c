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
      - I have a lesson daily.
      - You have a lesson today.
      - You have a lesson daily.
    why: Уро́к is a lesson. With an event like this, є is usually left out.
    grammar: having
  - id: 2
    fill: f> От моє́ _дома́шнє_ завда́ння.
    en: Here's my homework.
    wrong:
      дома́шня: The -я looks feminine, but завда́ння is neuter.
      дома́шній: Дома́шній is masculine, as in a home-made торт.
      дома́шні: Дома́шні is plural.
    why: Завда́ння is neuter like весі́лля, and the soft neuter ending is -є.
    grammar: adjectives
  - id: 3
    fill: Я _вчу́ся_ писа́ти украї́нською.
    en: I'm learning to write in Ukrainian.
    wrong:
      вивча́ю: Вивча́ти takes a noun such as a language, not another verb.
      вчи́ться: Вчи́ться goes with він or вона́.
      вивча́є: Вивча́є goes with він or вона́, and takes a noun.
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
      - Ні, це пра́вильно.
    why: Не- in front turns пра́вильно into its opposite.
  - id: 5
    say: f> Писа́ти ле́гко, а розумі́ти ва́жко.
    en: Writing is easy, but understanding is hard.
    ask: What does she find hard?
    right: Understanding
    wrong:
      - Writing
    why: Ва́жко means hard, and it follows розумі́ти.
  - id: 6
    fill: f> Тут одна́ мале́нька _поми́лка_.
    en: There is one small mistake here.
    wrong:
      завда́ння: Завда́ння is a task, and it is neuter.
      пита́ння: Пита́ння is a question, and it is neuter.
    why: Поми́лка is a mistake. It is feminine, like одна́ and мале́нька.
    grammar: gender
  - id: 14
    tiles: "У ме́не пита́ння: що означа́є «столи́ця»?"
    also:
      - "У ме́не пита́ння: що «столи́ця» означа́є?"
    en: 'I have a question: what does "stolytsia" mean?'
    extra: [поми́лка, як]
    why: У ме́не пита́ння is how you put your hand up in words.
    grammar: questions
  - dialogue: One small mistake
    lines:
      - Оле́на> Е́ммо, де ва́ше дома́шнє завда́ння? = Emma, where is your homework?
      - Е́мма> Ось воно́. Тут усе́ пра́вильно? = Here it is. Is everything right here?
      - 'Оле́на> Є одна́ поми́лка. Ви пи́шете: «Вра́нці я вече́ряю». = There is one mistake. You write, "In the morning I have dinner."'
      - Е́мма> Це непра́вильно? Ви́бачте, я ще вчу́ся. Це ва́жко! = Is that wrong? Sorry, I'm still learning. It's hard!
      - Оле́на> Нічо́го. Ура́нці ми сні́даємо. Ба́чите, це ле́гко. = Never mind. In the morning we have breakfast. You see, it's easy.
      - Е́мма> Тепе́р розумі́ю. Дя́кую за уро́к! = Now I understand. Thank you for the lesson!
      - Оле́на> А пита́ння у вас є? = And do you have any questions?
      - "Е́мма> Ті́льки одне́ пита́ння: коли́ пере́рва? = Only one question: when is the break?"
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
    type: (Це) пра́вильно чи (непра́вильно|ні)?
    also:
      - Пра́вильно це чи (непра́вильно|ні)?
    en: Is that right or wrong?
    why: Neither word needs a verb, and чи offers the choice.
  - id: 10
    type: (Ви́бачте|Перепро́шую|Проба́чте|Ви́бач), (я) (ще|все ще|до́сі|по́ки що) (вчу́ся|навча́юся|навча́юсь).
    also:
      - (Ви́бачте|Перепро́шую|Проба́чте|Ви́бач), (я) (ще) ті́льки вчу́ся.
    en: Sorry, I'm still learning.
    why: You are not saying what you learn, so the verb is вчи́тися.
    mistakes:
      Ви́бачте, я ще вивча́ю: Вивча́ю needs the thing that you learn. On its own, use вчу́ся.
    grammar: reflexive-verbs
  - id: 13
    dictation: Це ду́же ле́гко.
    en: It's very easy.
    why: Ле́гко is spelt with г, although before к it sounds like х.
  - id: 11
    type: (Це) (ва́жко|скла́дно|тя́жко), (але́|проте́|зате́) (|це) ціка́во.
    en: It's hard, but interesting.
    why: Words in -о make a whole sentence, with no word for "is".
    mistakes:
      Це ва́жко, але́ ціка́вий: "There is no noun to describe, so the word ends in -о: ціка́во."
  - id: 15
    say: f> Ні, тут поми́лка. Зрозумі́ло?
    en: No, there's a mistake here. Is that clear?
    ask: You still don't see it. What do you answer?
    right: Не зо́всім. А як пра́вильно?
    wrong:
      - Так, дя́кую. Це ле́гко.
    why: Не зо́всім is "not quite", and а як пра́вильно? asks for the right way to say it.
  - id: 12
    type: (|Я) (|ду́же) Дя́кую (|вам|тобі́) за (уро́к|заня́ття)!
    also:
      - (Спаси́бі|Дя́куємо) (|вам|тобі́) за (уро́к|заня́ття)!
    en: Thank you for the lesson!
    why: Thanks take за, and уро́к does not change after it.
    mistakes:
      Дя́кую для уро́к: Thanks take за, not для.
    grammar: politeness
