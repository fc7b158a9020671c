title: Borshch at last
situation: Three last letters and an apostrophe stand between you and a bowl of borshch.
grammar: letters
steps:
  - letters:
      - letter: щ
        name: f> ща
        heard: f> ща, ащ
        sound: shch
        hint: A ш with a tail. Say "sh" and "ch" together, as in "fresh cheese".
        example: борщ = borshch
      - letter: ф
        name: f> еф
        heard: f> фа, аф
        sound: f
        hint: Like the "f" in "fan". It looks like someone with both hands on their hips.
        example: кафе́ = café
  - words: [shcho, borshch, kafe, foto]
  - id: 1
    letter: щ
    right: shch as in fresh cheese
    wrong:
      sh as in fresh fish: That is ш, without the tail.
    example: борщ = borshch
    why: Щ is two sounds in one letter. English needs seven letters for борщ, and Ukrainian four.
  - id: 2
    sound: f as in fan
    right: ф
    wrong: [в, х, ю]
    example: фо́то = photo
    why: Ф stands for both the "f" of "café" and the "ph" of "photo".
  - pairs: Ш or щ?
    text: "**Ш** is one smooth hush. In **щ** the hush stops and starts again as \"ch\". Train your ear on these; you need not learn them."
    examples:
      - f> куш = jackpot
      - f> кущ = bush
      - f> па́ша = pasture
      - f> па́ща = an animal's jaws
  - id: 13
    pair: f> кущ
    en: bush
    wrong:
      куш: Куш, "jackpot", ends in one smooth "sh".
    why: Кущ ends in two sounds, "sh" and then "ch".
  - id: 14
    pair: f> па́ша
    en: pasture
    wrong:
      па́ща: Па́ща, "jaws", has "sh" and then "ch".
    why: Па́ша has one smooth "sh", with no break in it.
  - pattern: What is this?
    text: Point at anything and ask **Що це?** It is the quickest way to collect new words. For people and animals, keep to **Хто це?**
    examples:
      - Що це? = What is this?
      - Це борщ. = This is borshch.
  - id: 3
    meaning: Що це? Суп?
    en: What is this? Soup?
    wrong: [What is this? Juice?, What is there? Soup?, What is there? Juice?]
    why: Що asks about a thing, as хто asks about a person.
  - id: 4
    listen: Де кафе́?
    en: Where is the café?
    wrong:
      Де ка́ва?: Ка́ва, with в, is the drink.
      Це кафе́?: That asks "Is this a café?" You heard де, "where".
      Це ка́ва?: That asks "Is this coffee?" Listen for де and for ф.
    why: Кафе́ has ф and is stressed at the end, "ka-FE".
  - letters:
      - letter: ґ
        name: ґе
        heard: ґа, аґ
        sound: g
        hint: A г with its tip turned up is the hard "g" in "go". It is the rarest letter of all.
        example: ґу́дзик = button
      - letter: "'"
        name: апо́строф
        heard: ря, р'я
        sound: apostrophe
        hint: Not a letter, but part of the spelling. It keeps the consonant before it hard, so the vowel after it starts with a full "y".
        example: м'я́со = meat
  - words: [gudzyk, miaso, simia, miach]
  - id: 5
    sound: g as in go
    right: ґ
    wrong:
      г: Without the upturned tip, г is the breathy "h" in гора́.
      к: К is "k", with no voice.
    example: ґу́дзик = button
    why: Ґ is the hard "g" of ґу́дзик. With that you have met all 33 letters.
  - pairs: Г, ґ or х?
    text: "**Г** lets the air flow, with the voice on. **Ґ** stops the air for a moment. **Х** lets it flow with no voice. Train your ear on these; you need not learn them."
    examples:
      - гніт = oppression
      - ґніт = wick
      - гу = "hoo", with the voice on
      - ґу = "goo"
      - ху = "khoo"
  - id: 15
    pair: ґніт
    en: wick
    wrong:
      гніт: Гніт, "oppression", starts with a breathy hum and no stop.
    why: Ґніт starts with the hard "g" of "go".
  - id: 16
    pair: гу
    en: '"hoo", with the voice on'
    wrong:
      ґу: Ґу starts with the short, hard "g" of "go".
      ху: Ху starts with breath alone.
    why: Гу starts with a long, breathy hum, which is г.
  - id: 6
    say: сім'я́
    en: family
    ask: How does this word end?
    right: With "m" and then a full "ya"
    wrong: [With "m" and then a plain "a"]
    why: Finish the м, then say "ya" with no pause, "seem-YA".
    grammar: soft-sign-apostrophe
  - id: 7
    listen: Це м'яч.
    en: This is a ball.
    wrong: [Це м'я́со., Ось м'яч., Ось м'я́со.]
    why: М'яч is one syllable, "myach". М'я́со starts the same way and has two.
    grammar: soft-sign-apostrophe
  - id: 9
    tiles: Ось фо́то. Це сім'я́.
    en: Here is a photo. It is a family.
    extra: [м'я́со, кафе́]
    why: Ось shows the photo, and це says what is in it.
  - id: 10
    type: (Що це|Це що|Що це таке́)?
    en: What is this?
    why: The whole "shch" of що is the one letter щ.
    mistakes:
      Хто це: Хто is for people and animals. For a thing, ask що.
  - id: 11
    type: (|Чи) Це м'я́со?
    en: Is this meat?
    why: М'я́со has an apostrophe between м and я, and it is never left out.
    grammar: soft-sign-apostrophe
  - id: 12
    type: Так, це борщ.
    en: Yes, this is borshch.
    why: Борщ ends in щ, the letter with three prongs and a tail.
  - id: 8
    fill: Це не м'я́со, це _ґу́дзик_!
    en: That is not meat, it is a button!
    wrong:
      цу́кор: Цу́кор is sugar.
      я́блуко: Я́блуко is an apple.
    why: Ґу́дзик is a button, and has no business in your borshch.
