title: Letters that fool you
situation: Five letters look English and are not. See through them, and you can find the coffee and the metro.
grammar: letters
steps:
  - letters:
      - letter: н
        name: ен
        heard: на, ан
        sound: "n"
        hint: It looks like H, but it is the "n" in "net".
        example: ні = no
      - letter: в
        name: ве
        heard: ва, ав
        sound: v
        hint: It looks like B, but it is a light "v". Before a consonant or at the end of a word it is close to "w".
        example: він = he
  - words: [ni, vin, vona, kava]
  - id: 1
    letter: н
    right: n as in net
    wrong:
      h as in hat: Н only looks like the English H.
      m as in map: The "m" is м, with a point in the middle.
    example: ні = no
    why: Н is "n", so ні sounds like "knee".
  - id: 2
    letter: в
    right: v as in van
    wrong:
      b as in bat: В only looks like the English B.
      f as in fan: В keeps its voice, even at the end of a word.
    example: ка́ва = coffee
    why: В is "v", so ка́ва reads "KA-va".
  - id: 3
    listen: Вона́ там.
    en: She is over there.
    wrong: [Ка́ва там.]
    why: Вона́, "she", reads "vo-NA". Its first letter is "v" and its third is "n".
  - letters:
      - letter: с
        name: f> ес
        heard: f> са, ас
        sound: s
        hint: It looks like C, and is always the "s" in "sun", never a "k".
        example: сік = juice
      - letter: у
        name: у
        heard: у
        sound: oo
        hint: It looks like Y, but it is the "oo" in "boot", only shorter.
        example: тут = here
  - words: [sik, tut]
  - id: 4
    sound: oo as in boot
    right: у
    wrong:
      о: О is the "o" in та́то.
      і: І is the "ee" in кіт.
    example: тут = here
    why: У is "oo", so тут sounds like a short "toot".
  - id: 5
    letter: с
    right: s as in sun
    wrong: [k as in skin, ch as in chair]
    example: сік = juice
    why: С is "s" and к is "k", so сік sounds like a short "seek".
  - id: 6
    tiles: <Ка́ва ~ тут>, а <сік ~ там>.
    en: The coffee is here, and the juice is over there.
    extra: [кіт, так]
    why: Тут is "here" and там is "there". А is the "and" that sets one thing against another.
  - letters:
      - letter: е
        name: е
        heard: е
        sound: e
        hint: Like the "e" in "met". It is never silent, even at the end of a word.
        example: не = not
      - letter: р
        name: ер
        heard: ра, ар
        sound: r
        hint: It looks like P, but it is a rolled "r". One tap of the tongue is enough.
        example: метро́ = metro
  - words: [ne, metro, sestra]
  - id: 7
    letter: р
    right: a rolled r
    wrong:
      a plain p: Р only looks like the English P.
    example: метро́ = metro
    why: Р is "r", and with that метро́ turns into a word you know.
  - id: 8
    say: сестра́
    en: sister
    ask: How would you spell this word in English letters?
    right: sestra
    wrong: [cectpa, sestpa, cectra]
    why: С is "s" and р is "r", so сестра́ is "ses-TRA", not far from "sister".
  - pattern: No and not
    text: "**Ні** is the answer \"no\". **Не** means \"not\", and stands right before the word that it denies. To ask a question, keep the same words and let your voice rise."
    examples:
      - Метро́ тут? = Is the metro here?
      - Ні, не тут. = No, not here.
  - id: 9
    fill: Ні, сестра́ _не_ тут, а там.
    en: No, my sister is not here, but over there.
    wrong:
      ні: Ні is the answer "no". "Not" is не.
    why: The sentence opens with ні, "no", and не, "not", stands before тут. With family, "my" often goes unsaid.
    grammar: negation
  - id: 10
    type: <Він ~ тут>.
    also:
      - Він ось тут.
    en: He is here.
    why: Він is в, і, н. It sounds like "veen", whatever it looks like.
    mistakes:
      Вона́ тут: Вона́ is "she". "He" is він.
  - id: 11
    type: (|Чи) <Метро́ ~ там>?
    also:
      - (|Чи) <Метро́ ~ он там>?
    en: Is the metro over there?
    why: The question has the same words as the statement. Only your voice changes.
  - id: 12
    type: Ні, <вона́ ~ тут>.
    en: No, she is here.
    why: Ні answers "no", and вона́ тут is "she here".
    mistakes:
      Не, вона́ тут: Не means "not". The answer "no" is ні.
  - id: 13
    say: Сестра́ тут?
    en: Is your sister here?
    ask: Which answer fits the question?
    right: Так, вона́ тут.
    wrong:
      Так, він тут.: Він is "he", and the question is about a sister.
    why: The question is about сестра́, so the answer has вона́, "she".
