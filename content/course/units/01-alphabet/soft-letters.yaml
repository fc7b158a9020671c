title: Ukraine on the map
situation: With a map spread on the table beside the menu, you find Kyiv and Lviv.
grammar: letters
steps:
  - letters:
      - letter: я
        name: я
        heard: я, ня
        sound: ya
        hint: A backwards R, said like the "ya" in "yard". After a consonant it softens that consonant and adds "a".
        example: я́блуко = apple
      - letter: ю
        name: ю
        heard: ю, ню
        sound: yu
        hint: Like the word "you". After a consonant it softens that consonant and adds "oo".
        example: меню́ = menu
  - words: [ya, yabluko, meniu]
  - id: 1
    letter: я
    right: ya as in yard
    wrong:
      r as in river: Я only looks like an R. The "r" is р.
      yu as in you: The "yu" is ю.
    example: я́блуко = apple
    why: Я is "ya", so я́блуко is "YA-bloo-ko".
  - id: 2
    sound: yu as in you
    right: ю
    wrong: [у, о, я]
    example: меню́ = menu
    why: Ю is "yu". In меню́ it melts into the н, much as in the British "new".
  - id: 3
    meaning: Це я.
    en: It's me.
    wrong: [It's him., It's her.]
    why: Я is also a whole word, "I". Це я is what you say when you spot yourself in a photo.
  - letters:
      - letter: ї
        name: ї
        heard: ї
        sound: yi
        hint: Two dots make it "yee", as in "yield", wherever it stands.
        example: Украї́на = Ukraine
      - letter: є
        name: є
        heard: є, нє
        sound: ye
        hint: A rounded е, said like the "ye" in "yes".
        example: Євро́па = Europe
      - letter: ь
        name: м'яки́й знак
        heard: ан, ань
        sound: soft sign
        hint: It has no sound of its own. It softens the consonant before it, as if a "y" were about to follow.
        example: Львів = Lviv
  - words: [ukraina, kyiv, lviv, yevropa]
  - id: 4
    letter: ї
    right: yi as in yield
    wrong:
      ee as in cheese: With one dot, і is "ee". Two dots add a "y".
      ye as in yellow: That is є.
    example: Ки́їв = Kyiv
    why: Ки́їв has и and then ї, so it is two syllables, "KIH-yeev".
    culture: kyiv-not-kiev
  - id: 5
    sound: ye as in yes
    right: є
    wrong:
      е: Е is a plain "e", with no "y" before it.
      з: З faces the other way and is "z".
    example: Євро́па = Europe
    why: Є is "ye", so Євро́па starts like "yes".
  - words: [sil, os]
  - pattern: Soft consonants
    text: Many consonants have a soft version, made with the middle of your tongue raised as if for "ee". **Ь** asks for it and adds no vowel. **Я**, **ю** and **є** ask for it too when they come straight after a consonant.
    examples:
      - сіль = salt
      - ось = here is
      - меню́ = menu
  - id: 7
    letter: ь
    right: no sound, it softens
    wrong:
      b as in bat, but softer: The "b" is б, with a flag on top.
      a short v, as in van: The "v" is в, with two loops.
    example: сіль = salt
    why: Сіль has four letters and three sounds. The ь only makes the л soft.
    grammar: soft-sign-apostrophe
  - id: 8
    listen: Ось сіль.
    en: Here is the salt.
    wrong: [Ось сік., Ось хліб.]
    why: Both words end softly, ось with a soft с and сіль with a soft л.
    grammar: soft-sign-apostrophe
  - pairs: Hard or soft?
    text: A soft consonant can change the word. Listen for a hint of "y" as it opens into the vowel. Train your ear on these; you need not learn them.
    examples:
      - лук = archer's bow
      - люк = hatch
      - рад = glad
      - ряд = row of seats
  - id: 14
    pair: люк
    en: hatch
    wrong:
      лук: Лук, "archer's bow", has a deep, hard л.
    why: The ю of люк makes its л soft and light.
    grammar: soft-sign-apostrophe
  - id: 15
    pair: рад
    en: glad
    wrong:
      ряд: Ряд, "row", has a soft р, with a hint of "y" after it.
    why: The р of рад is hard, and opens straight into а.
    grammar: soft-sign-apostrophe
  - id: 9
    fill: Ось Євро́па, а ось _Украї́на_.
    en: Here is Europe, and here is Ukraine.
    wrong:
      Ки́їв: Ки́їв is the capital, not the country.
      Львів: Львів is a city in the west of the country.
    why: Украї́на is "oo-kra-YEE-na", with the stress on ї.
  - id: 10
    type: <Я ~ тут>.
    en: I am here.
    why: Я тут is "I here". No word is needed for "am".
  - id: 11
    type: (Ось|От|Оце́) меню́.
    also:
      - (Про́шу|Будь ла́ска), (|ось) меню́.
    en: Here is the menu. (handing it over)
    why: Ось offers or points at something. It ends in ь, and меню́ ends in ю.
    grammar: soft-sign-apostrophe
  - id: 12
    dictation: Це я́блуко.
    en: This is an apple.
    why: The "ya" that starts я́блуко is the single letter я.
  - id: 13
    type: <Де ~ Ки́їв>?
    en: Where is Kyiv?
    why: Ки́їв has two different vowels side by side, first и and then ї.
  - id: 6
    tiles: Це Ки́їв, а це Львів.
    en: This is Kyiv, and this is Lviv.
    extra: [Украї́на, Євро́па]
    why: The English spellings Kyiv and Lviv follow the Ukrainian names Ки́їв and Львів.
    culture: kyiv-not-kiev
