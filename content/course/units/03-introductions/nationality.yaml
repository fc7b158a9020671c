title: Are you Ukrainian?
situation: Taras, lost in his own city, asks the way of Emma, a student from Britain.
grammar: no-to-be
steps:
  - words: [ukrainets, ukrainka, kanadets, brytanka]
  - pattern: One word for him, one for her
    text: A nationality is a noun, with no capital letter. The man's word often ends in **-ець** and the woman's in **-ка**. Between two nouns, a written dash stands where English has "is".
    examples:
      - Тара́с — украї́нець. = Taras is Ukrainian.
      - Окса́на — украї́нка. = Oksana is Ukrainian.
      - f> Я брита́нка. = I am British.
  - id: 1
    meaning: Він кана́дець, а вона́ брита́нка.
    en: He is Canadian, and she is British.
    wrong: ["He is British, and she is Canadian."]
    why: Кана́дець has the man's ending, -ець, and брита́нка the woman's, -ка.
  - id: 2
    fill: Моя́ по́друга — _украї́нка_.
    en: My friend is Ukrainian.
    wrong:
      украї́нець: Украї́нець is a man, and по́друга is a woman.
    why: По́друга is a woman, so she is украї́нка.
  - words: [turyst, turystka, inozemets, inozemka]
  - id: 3
    listen: Вона́ інозе́мка.
    en: She is a foreigner.
    wrong: [Вона́ украї́нка., Вона́ тури́стка.]
    why: Інозе́мка is a woman from another land. A man is інозе́мець.
  - id: 4
    fill: f> Я не _тури́стка_.
    en: I am not a tourist. (a woman speaking)
    wrong:
      інозе́мка: Інозе́мка is a foreigner, who may well live here.
      украї́нка: That would say that she is not Ukrainian.
    why: A woman adds -ка to тури́ст.
    grammar: negation
  - words: [chy, ale]
  - pattern: Two jobs for чи
    text: Between two choices in a question, **чи** means "or". At the start, it signals that a yes-or-no question is coming. There it is optional, and a little more formal.
    examples:
      - Чай чи ка́ва? = Tea or coffee?
      - Чи ви украї́нець? = Are you Ukrainian?
  - dialogue: Who is the local?
    lines:
      - Тара́с> Перепро́шую, ви украї́нка? Де тут музе́й? = Excuse me, are you Ukrainian? Where is the museum round here?
      - Е́мма> Я інозе́мка, але́ зна́ю. Музе́й там. = I'm a foreigner, but I do know. The museum is over there.
      - Тара́с> Дя́кую! Ви тури́стка? = Thank you! Are you a tourist?
      - Е́мма> Я брита́нка, але́ не тури́стка. = I'm British, but not a tourist.
      - Е́мма> А ви тури́ст? Украї́нець чи інозе́мець? = And are you a tourist? Ukrainian or a foreigner?
      - Тара́с> Украї́нець. Я з Ки́єва… = Ukrainian. I'm from Kyiv…
  - id: 5
    say: f> Я брита́нка, але́ не тури́стка.
    en: I'm British, but not a tourist.
    ask: She is in Kyiv. Which word fits her?
    right: інозе́мка
    wrong:
      тури́стка: She says не тури́стка.
      украї́нка: She says that she is брита́нка.
    why: A British woman in Kyiv is інозе́мка. Але́, "but", adds that she is not just visiting.
  - id: 6
    fill: Ви з Кана́ди _чи_ з Аме́рики?
    en: Are you from Canada or from America?
    wrong:
      але́: Але́ means "but".
      теж: Теж means "too".
    why: Чи offers the choice, and з is repeated before each country.
    grammar: questions
  - id: 7
    tiles: Я інозе́мець, але́ (|я) <тро́хи ~ розумі́ю>.
    en: I am a foreigner, but I understand a little. (a man speaking)
    extra: [інозе́мка, чи]
    why: Але́ joins the two halves. Розумі́ю already says "I", so я is not needed again.
  - id: 8
    tiles: (Чи) ваш друг — тури́ст?
    also:
      - (Чи) тури́ст ваш друг?
    en: Is your friend a tourist?
    extra: [ва́ша, тури́стка]
    why: Чи announces the question. Друг is a man, so he takes ваш and тури́ст.
    grammar: questions
  - id: 15
    say: f> Що означа́є «інозе́мець»? Говорі́ть по-украї́нськи.
    en: What does "inozemets" mean? Speak Ukrainian.
    ask: You are in Kyiv. Which explanation is right?
    right: Він не з Украї́ни.
    wrong:
      Вона́ не з Украї́ни.: A woman from abroad is інозе́мка.
      Він з Украї́ни.: That man is украї́нець.
      Вона́ з Украї́ни.: That woman is украї́нка.
    why: Інозе́мець ends in -ець, so it is a man, and one from another country.
  - id: 9
    type: (|Чи) Ви украї́нка?
    en: Are you Ukrainian? (polite, to a woman)
    why: A woman is украї́нка. The question works with or without чи.
    grammar: questions
    mistakes:
      Ви украї́нець: Украї́нець is a man. A woman is украї́нка.
  - id: 10
    type: Том — кана́дець, а Окса́на — украї́нка.
    en: Tom is Canadian, and Oksana is Ukrainian.
    why: He has the man's ending, -ець, and she has the woman's, -ка. You need not type the dashes.
    mistakes:
      Том кана́дець, і Окса́на украї́нка: The two of them differ, so "and" is а.
      Том Кана́да, а Окса́на украї́нка: Кана́да is the country. A Canadian man is кана́дець.
  - id: 11
    dictation: Мій друг — украї́нець.
    en: My friend is Ukrainian.
    why: The ending -ець has a soft ц, so it is written with ь.
  - id: 14
    fill: Я украї́нець, і це моя́ _краї́на_.
    en: I am Ukrainian, and this is my country.
    wrong:
      Украї́на: Украї́на is the name of the country, one letter longer.
    why: Краї́на ends in -а and takes моя́, even when a man says it.
    grammar: possessives
  - id: 12
    type: Ні, я не (тури́ст|тури́стка).
    also:
      - Ні, не (тури́ст|тури́стка).
    en: No, I am not a tourist.
    why: Ні answers the question and не denies the noun. A man says тури́ст and a woman тури́стка.
    grammar: negation
  - id: 13
    tiles: f> Я не зі США, а з Вели́кої Брита́нії.
    also:
      - Я з Вели́кої Брита́нії, (|а) не зі США.
    en: I am not from the USA, but from Great Britain.
    extra: [чи, брита́нка]
    why: When you put a wrong guess right, "but" is а and not але́.
    grammar: negation
