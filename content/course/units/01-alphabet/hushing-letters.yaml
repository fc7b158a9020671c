title: Tea and bread
situation: Over tea at the kitchen window, you name what is on the table and what is outside.
grammar: letters
steps:
  - letters:
      - letter: ц
        name: f> це
        heard: f> ца, ац
        sound: ts
        hint: Like the "ts" in "cats", even at the start of a word. Note its little tail.
        example: цу́кор = sugar
      - letter: х
        name: f> ха
        heard: f> ха, ах
        sound: kh
        hint: It looks like X, but it is the "ch" in the Scottish "loch".
        example: хліб = bread
  - words: [tse, khto, tsukor, khlib]
  - pattern: This is…
    text: "**Це** and a noun say what something is, or who someone is. To ask about a person or an animal, say **Хто це?**"
    examples:
      - Хто це? = Who is this?
      - Це брат. = This is my brother.
      - Це хліб. = This is bread.
  - id: 1
    letter: х
    right: ch as in loch
    wrong:
      x as in boxes: Х only looks like the English X.
      ch as in chin: Х has no "t" at its start. It is all breath.
    example: хліб = bread
    why: Х is a rough breath at the back of the mouth, so хліб is "khleeb".
  - id: 2
    sound: ts as in cats
    right: ц
    wrong: [с, п, и]
    example: цу́кор = sugar
    why: Ц is "t" and "s" in one, so цу́кор is "TSOO-kor".
  - id: 3
    meaning: Хто це? Це сестра́?
    en: Who is this? Is it your sister?
    wrong: [Who is this? Is it your brother?, Who is there? Is it your sister?, Who is there? Is it your brother?]
    why: Хто asks "who", and це points at the person.
  - letters:
      - letter: ч
        name: f> че
        heard: f> ча, ач
        sound: ch
        hint: Like the "ch" in "chair". It looks like a 4.
        example: чай = tea
      - letter: й
        name: йот
        heard: ай, ой
        sound: "y"
        hint: An и with a curve on top is the short "y" in "boy". Alone, it is another way to say і, "and".
        example: музе́й = museum
      - letter: г
        name: ге
        heard: га, аг
        sound: h
        hint: An "h" with your voice switched on, as in "ahead". It is not the "g" in "go".
        example: гора́ = mountain
  - words: [chai, muzei, hora]
  - id: 4
    letter: г
    right: h as in ahead
    wrong:
      g as in garden: Г is a breathy sound. The hard "g" has a rare letter of its own.
      r as in rabbit: Г looks a little like "r", but that sound is р.
    example: гора́ = mountain
    why: Г is a voiced "h", so гора́ is "ho-RA".
  - id: 5
    sound: y as in boy
    right: й
    wrong:
      и: Without the curve, и is the vowel in син.
      у: У looks like "y", but it is "oo".
    example: музе́й = museum
    why: Й is the short glide that ends музе́й, "moo-ZAY".
  - id: 6
    tiles: Це чай, а не ка́ва.
    also: ["Це не ка́ва, а чай.", "Це чай, не ка́ва."]
    en: This is tea, not coffee.
    extra: [хто, цу́кор]
    why: Чай starts with "ch" and rhymes with "eye". А не sets it against what it is not.
  - pairs: Г or х?
    text: Put a hand on your throat. It hums for **г**, and stays still for **х**, which is only breath. Train your ear on these; you need not learn them.
    examples:
      - f> го́лод = hunger
      - f> хо́лод = the cold
      - f> гід = guide
      - f> хід = a move
  - id: 14
    pair: f> го́лод
    en: hunger
    wrong:
      хо́лод: Хо́лод, "the cold", starts with breath alone.
    why: Го́лод starts with the voice already on, so its first letter is г.
  - id: 15
    pair: f> хід
    en: a move
    wrong:
      гід: Гід, "guide", hums from its very start.
    why: Хід starts with breath alone. The voice comes in only with the і.
  - letters:
      - letter: ш
        name: f> ша
        heard: f> ша, аш
        sound: sh
        hint: Like the "sh" in "shop", a little deeper. It has three prongs.
        example: шко́ла = school
      - letter: ж
        name: же
        heard: жа, аж
        sound: zh
        hint: Like the "s" in "pleasure". It looks like a beetle, and it buzzes like one.
        example: кни́жка = book
  - words: [shkola, knyzhka]
  - id: 7
    letter: ж
    right: s as in pleasure
    wrong: [sh as in shopping, j as in jam, ch as in cheese]
    example: кни́жка = book
    why: Ж is "zh", and it keeps its buzz even before к. Sound the first к too, "KNIZH-ka".
  - id: 8
    sound: sh as in shop
    right: ш
    wrong:
      ч: Ч is the "ch" in чай.
      ц: Ц is the "ts" in цу́кор.
      ж: Ж is the buzzing "zh" in кни́жка.
    example: шко́ла = school
    why: Ш is "sh", so шко́ла is "SHKO-la".
  - id: 10
    fill: Це не шко́ла, це _музе́й_.
    en: That is not a school, it is a museum.
    wrong:
      метро́: Метро́ is the metro.
      вокза́л: Вокза́л is a railway station.
    why: Музе́й starts like "museum" and ends in the short й.
  - id: 11
    type: <Хто ~ це>?
    also:
      - Хто це (таки́й|така́)?
    en: Who is this?
    why: Хто starts with х, the "loch" sound, and це with ц.
    mistakes:
      Де це: Де asks "where". "Who" is хто.
  - id: 12
    type: <Де ~ цу́кор>?
    en: Where is the sugar?
    why: The "ts" of цу́кор is the single letter ц.
  - id: 13
    type: (чай і хліб|хліб і чай)
    also:
      - чай з хлі́бом
    en: tea and bread
    why: Чай ends in й. Хліб ends in a real "b", which never fades to "p".
  - id: 9
    listen: Там гора́.
    en: There is a mountain over there.
    wrong: [Там вода́., Тут гора́., Тут вода́.]
    why: Гора́ starts with the breathy г and has a rolled р.
