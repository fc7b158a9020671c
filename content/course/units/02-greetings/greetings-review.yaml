title: "Review: on the stairs"
situation: All the doors look alike, and Tom rings the wrong bell. Olena, the neighbour, answers.
grammar: politeness
review: true
steps:
  - dialogue: The wrong door
    lines:
      - Том> Приві́т! Це я! = Hi! It's me!
      - Оле́на> До́брий ве́чір. = Good evening.
      - Том> Перепро́шую! До́брий ве́чір! Окса́на вдо́ма? = I beg your pardon! Good evening! Is Oksana at home?
      - Оле́на> Так, вона́ вже вдо́ма. Не тут, а там. = Yes, she is already home. Not here, but over there.
      - Том> Ви́бачте, я не розумі́ю. Повторі́ть пові́льно, будь ла́ска. = Sorry, I don't understand. Please repeat that slowly.
      - Оле́на> Звича́йно. Тут я, а Окса́на там. = Of course. I am here, and Oksana is over there.
  - id: 1
    say: f> Так, вона́ вже вдо́ма. Не тут, а там.
    en: Yes, she is already home. Not here, but over there.
    ask: You ask after a friend. What are you told?
    right: She is home, behind another door.
    wrong: ["She is home, behind this very door."]
    why: Вже вдо́ма says that she is home, and не тут, а там sends you to another door.
    grammar: no-to-be
  - id: 2
    say: Приві́т! Це я!
    en: Hi! It's me!
    ask: Who does he expect to open the door?
    right: Someone very close to him
    wrong: [Someone he hardly knows]
    why: Приві́т and це я are for people you call ти. A neighbour gets до́брий ве́чір.
    culture: ty-or-vy
  - id: 3
    listen: Вона́ вже вдо́ма.
    en: She is already home.
    wrong: [Вона́ ще вдо́ма., Вони́ вже вдо́ма., Вони́ ще вдо́ма.]
    why: Вона́ is "she" and вже is "already".
    grammar: no-to-be
  - id: 4
    fill: _Повторі́ть_, будь ла́ска.
    en: Please say that again. (polite)
    wrong:
      Повтори́: Повтори́ is for someone you call ти.
      Говорі́ть: Говорі́ть is just "speak", with no "again".
      Говори́: Говори́ is "speak", to someone you call ти.
    why: A request to someone you call ви is повторі́ть.
    grammar: ty-vy
  - id: 5
    tiles: Ви́бачте, що означа́є «гора́»?
    also:
      - Що означа́є «гора́», ви́бачте?
    en: Excuse me, what does "hora" mean? (polite)
    extra: [ви́бач, хто, означа́ти]
    why: Ви́бачте is the polite "excuse me", and the word that puzzles you comes last.
    grammar: questions
  - id: 6
    type: (До́брого ра́нку|До́брий ра́нок)! (|А|Чи) <Тара́с ~ (удо́ма|до́ма)>?
    en: Good morning! Is Taras at home?
    why: The name and "at home" are enough. After the consonant of Тара́с, вдо́ма is easier to say as удо́ма.
    grammar: questions
  - dialogue: A compliment
    lines:
      - Том> Ду́же дя́кую! І ви́бачте, вже пі́зно. = Thank you very much! And sorry, it's late.
      - Оле́на> Нічо́го. Ви до́бре гово́рите украї́нською! = That's all right. You speak Ukrainian well!
      - Том> Дя́кую! Ви теж. = Thank you! So do you.
      - Оле́на> Я зна́ю. До поба́чення! = I know. Goodbye!
      - Том> До поба́чення! На добра́ніч! = Goodbye! Good night!
  - id: 7
    say: Дя́кую! Ви теж.
    en: Thank you! So do you.
    ask: You praise someone's Ukrainian. What does this reply tell you?
    right: Yours is good too.
    wrong: [His is still poor.]
    why: Ви теж, "you too", hands the compliment back.
    grammar: ty-vy
  - id: 8
    meaning: Ви́бачте, вже пі́зно. — Нічо́го.
    en: Sorry, it's late. — That's all right.
    wrong: ["Sorry, it's early. — That's all right.", "Sorry, it's late. — I know.", "Sorry, it's early. — I know."]
    why: Пі́зно is "late", and нічо́го waves the apology away.
  - id: 9
    fill: Мо́жна по-украї́нськи? — _Звича́йно_!
    en: Can we do this in Ukrainian? — Of course!
    wrong:
      Обере́жно: Обере́жно is a warning, "careful".
      Нічо́го: Нічо́го answers an apology.
    why: Мо́жна asks whether it is all right, and звича́йно says that of course it is.
    culture: asking-for-ukrainian
  - id: 10
    tiles: (Я) <тро́хи ~ говорю́ ~ украї́нською>.
    also: [Украї́нською я <тро́хи ~ говорю́>.]
    en: I speak a little Ukrainian.
    extra: [гово́рите, ду́же]
    why: Я takes говорю́, and тро́хи keeps expectations comfortably low.
  - id: 12
    dictation: Що це означа́є?
    en: What does this mean?
    why: Означа́є ends in є, the "ye" that follows a vowel.
    grammar: questions
  - id: 16
    tiles: Ой, мені́ пога́но! Ви́кличте швидку́ допомо́гу!
    also:
      - Ой, <мені́ ~ пога́но>! Ви́кличте швидку́ (допомо́гу)!
    en: Oh, I feel ill! Call an ambulance!
    extra: [я, полі́цію]
    why: Мені́ пога́но says what is wrong, and ви́кличте what to do about it.
  - id: 13
    type: (Говорі́ть|Розмовля́йте) (пові́льно|пові́льніше), будь ла́ска.
    also:
      - Будь ла́ска, <(говорі́ть|розмовля́йте) ~ (пові́льно|пові́льніше)>.
      - (Говорі́ть|Розмовля́йте), будь ла́ска, (пові́льно|пові́льніше).
      - (Пові́льно|Пові́льніше|Пові́льно говорі́ть), будь ла́ска.
      - Будь ла́ска, говорі́ть пома́лу.
      - Говорі́ть пома́лу, будь ла́ска.
      - Говорі́ть (пові́льно|пові́льніше), про́шу.
      - Про́шу, говорі́ть (пові́льно|пові́льніше).
    en: Please speak slowly. (polite)
    why: Говорі́ть is the request to someone you call ви, and пові́льно says how.
    mistakes:
      Говори́ пові́льно, будь ла́ска: Говори́ goes with ти. The polite request is говорі́ть.
      Гово́рите пові́льно, будь ла́ска: Гово́рите means "you speak". The request is говорі́ть.
  - id: 14
    type: (Дя́кую|Спаси́бі|Дя́кую вам), до поба́чення!
    also:
      - (Дя́кую|Спаси́бі|Дя́кую вам), (до зу́стрічі|на все до́бре|бува́йте)!
      - До поба́чення, (дя́кую|спаси́бі)!
    en: Thank you, goodbye! (polite)
    why: These are the words to leave any shop, office or neighbour's doorstep with.
  - id: 11
    tiles: Дя́кую, чудо́во! (А) <як ~ ти>?
    also: ["Чудо́во, дя́кую! (А) <як ~ ти>?", "(Дя́кую, чудо́во|Чудо́во, дя́кую)! А ти?"]
    en: Great, thank you! And how are you? (to a friend)
    extra: [ви, пога́но]
    why: Behind the right door at last, Tom can go back to ти.
    grammar: ty-vy
    culture: ty-or-vy
  - id: 15
    type: (На добра́ніч|Добра́ніч|До́брої но́чі|Спокі́йної но́чі)!
    en: Good night!
    why: На добра́ніч is two words, and the last thing to say before bed.
    mistakes:
      До́брий ве́чір: До́брий ве́чір is a hello. The goodbye before bed is на добра́ніч.
