title: Mum, Dad and the cat
situation: Six letters that you nearly know already are enough to point out who is in a family photo.
grammar: letters
steps:
  - letters:
      - letter: м
        name: ем
        heard: ма, ам
        sound: m
        hint: Like the "m" in "map". The small letter is simply a small capital M.
        example: ма́ма = mum
      - letter: а
        name: а
        heard: а
        sound: a
        hint: Like the "a" in "father", only shorter. A mark above a vowel shows where the stress falls.
        example: ма́ма = mum
      - letter: т
        name: f> те
        heard: f> та, ат
        sound: t
        hint: Like the "t" in "stop", with your tongue against your teeth. It looks like a small capital T.
        example: там = there
  - words: [mama, tam]
  - id: 1
    meaning: ма́ма
    en: mum
    wrong: [there, dad]
    why: М, а, м, а spells "MA-ma". You have just read your first Ukrainian word.
  - id: 2
    letter: м
    right: m as in map
    wrong: [n as in net, w as in wet]
    example: ма́ма = mum
    why: М looks and sounds like the English M. You hear it twice in ма́ма.
  - id: 3
    sound: t as in stop
    right: т
    wrong: [м, а]
    example: там = there
    why: Т is the "t" at the start of там.
  - letters:
      - letter: о
        name: о
        heard: о
        sound: o
        hint: Like the "o" in "more", only shorter, with rounded lips.
        example: та́то = dad
      - letter: к
        name: f> ка
        heard: f> ка, ак
        sound: k
        hint: Like the "k" in "skin".
        example: так = yes
      - letter: і
        name: f> і
        heard: f> і
        sound: ee
        hint: Like the "ee" in "see", only shorter. It never sounds like "eye".
        example: кіт = cat
  - words: [tato, tak, kit]
  - id: 4
    listen: та́то
    en: dad
    wrong:
      так: Так is "yes". It has one syllable and ends in к.
      ма́ма: Ма́ма is "mum". Its consonant is м, not т.
    why: Та́то reads "TA-to", with the stress on the first syllable.
  - id: 5
    letter: і
    right: ee as in see
    wrong: [i as in time, e as in met]
    example: кіт = cat
    why: І is always "ee", so кіт sounds like a short "keet".
  - id: 6
    listen: так
    en: yes
    wrong:
      там: Там is "there". It ends in м.
    why: Так, "yes", ends in к. One letter tells it from там.
  - pattern: Two words make a sentence
    text: Ukrainian has no "a" or "the", and it usually leaves out "is". So two words are already a whole sentence. When you type, never mind the stress mark, which is only there to help you read.
    examples:
      - Ма́ма там. = Mum is over there.
      - Так, та́то там. = Yes, Dad is over there.
  - id: 7
    tiles: <Кіт ~ там>.
    en: The cat is over there.
    extra: [та́то, ма́ма]
    why: Кіт там is just "cat there". Nothing is needed for "the" or "is".
  - id: 8
    type: (ма́ма|ма́ти)
    en: mum
    why: Ма́ма takes only two letters, м and а, twice over.
  - words: [i, a]
  - id: 9
    tiles: Ма́ма і та́то
    also: [Та́то і ма́ма]
    en: Mum and Dad
    extra: [кіт, там]
    why: The letter і is a whole word on its own, "and".
  - id: 11
    type: Так.
    en: Yes.
    why: Так is three letters, т, а and к.
    mistakes:
      Там: Там means "there". "Yes" ends in к.
  - id: 12
    type: <(Та́то|Ба́тько) ~ там>.
    also:
      - <(Та́то|Ба́тько) ~ он там>.
    en: Dad is over there.
    why: Та́то там is "Dad there". That is a whole Ukrainian sentence, and you typed it.
    mistakes:
      Та́то так: Так means "yes". "There" ends in м.
  - id: 10
    meaning: Кіт там. А ма́ма?
    en: The cat is over there. And Mum?
    wrong: [Mum is over there. And Dad?, Dad is over there. And the cat?]
    why: А turns to someone else, so А ма́ма? asks "And what about Mum?"
