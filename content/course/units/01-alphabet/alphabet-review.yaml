title: "Review: a first walk"
situation: Tom steps off the train in Kyiv, and Oksana makes him read his way to lunch.
grammar: letters
review: true
steps:
  - dialogue: From the station
    lines:
      - Окса́на> Ось Ки́їв! Це вокза́л. = Here is Kyiv! This is the station.
      - Том> А де ви́хід? Тут? = And where is the exit? Here?
      - Окса́на> Ні, тут ка́са. Ви́хід там. = No, the ticket office is here. The exit is over there.
      - Том> Ось ву́лиця. А це що? Кафе́? = Here is the street. And what is this? A café?
      - Окса́на> Це апте́ка. Ось кафе́. = That is a pharmacy. Here is the café.
      - Том> Так, ось сло́во «відчи́нено»! = Yes, here is the word "open"!
  - id: 1
    say: f> Ні, тут ка́са. Ви́хід там.
    en: No, the ticket office is here. The exit is over there.
    ask: What is here, beside the speaker?
    right: The ticket office
    wrong: [The way to the street]
    why: Тут ка́са says that the ticket office is here. Ви́хід, the way out, is там.
  - id: 2
    listen: ВІДЧИ́НЕНО
    en: open
    wrong: [ЗАЧИ́НЕНО]
    why: The café's sign starts with від-, so lunch is on.
  - id: 3
    letter: Р
    right: a rolled r
    wrong: [a plain p, a short ya]
    example: ПАРК = park
    why: In ПАРК the "p" is П, and Р is the "r".
  - id: 4
    sound: i as in bit
    right: и
    wrong:
      і: І is the "ee" in кіт.
      ї: Ї is the "yee" in Украї́на.
      й: Й is the short "y" in чай.
    example: ви́хід = exit
    why: Ви́хід has both vowels, first the relaxed и and then the bright і.
  - id: 5
    tiles: Це апте́ка, а не кафе́.
    also: ["Це не кафе́, а апте́ка.", "Це апте́ка, не кафе́."]
    en: This is a pharmacy, not a café.
    extra: [ка́ва, ка́са]
    why: Це names the place, and а не rules out the other one.
  - id: 6
    type: (Це|Ось) вокза́л.
    also:
      - (Це|Ось) залізни́чний вокза́л.
      - (Це|Ось) (|залізни́чна) ста́нція.
    en: This is the railway station.
    why: Це вокза́л needs no word for "is" or "the".
  - dialogue: In the café
    lines:
      - Окса́на> Ось меню́. = Here is the menu.
      - Том> Борщ, м'я́со, хліб… А це що? = Borshch, meat, bread… And what is this?
      - Окса́на> Це сло́во «чай». = That is the word "tea".
      - Том> Ось чай. А це цу́кор? = Here is the tea. And is this sugar?
      - Окса́на> Ні, ні! Це сіль! = No, no! That is salt!
      - Том> Де вода́? = Where is the water?
  - id: 7
    say: f> Ні, ні! Це сіль!
    en: No, no! That is salt!
    ask: What is it?
    right: Salt
    wrong: [Soup, Juice, Tea]
    why: Сіль is salt, which nobody wants in their tea. Sugar is цу́кор.
  - id: 8
    sound: shch as in fresh cheese
    right: щ
    wrong: [ш, ч, ц]
    example: борщ = borshch
    why: Щ, with three prongs and a tail, ends борщ and starts що.
  - id: 9
    letter: г
    right: h as in ahead
    wrong:
      g as in garden: That is ґ, with its tip turned up.
      ch as in loch: That is х, which has no voice.
    example: гора́ = mountain
    why: Г is the breathy, voiced "h" of гора́.
  - id: 10
    say: молоко́
    en: milk
    ask: Which is the right way to say it?
    right: mo-lo-KO
    wrong: [ma-la-KO]
    why: The stress is on the last syllable, and о stays clear all three times.
    grammar: stress
  - id: 16
    tiles: Ось алфаві́т. <Де ~ бу́ква «я»>?
    en: Here is the alphabet. Where is the letter "ya"?
    extra: [сло́во, це]
    why: Бу́ква is a letter, and я is the very last one in the алфаві́т.
  - id: 11
    fill: Ось борщ і _м'я́со_.
    en: Here is the borshch and the meat.
    wrong:
      м'яч: М'яч is a ball.
      сім'я́: Сім'я́ is a family.
    why: In м'я́со the apostrophe keeps the м hard before a full "ya".
    grammar: soft-sign-apostrophe
  - id: 13
    dictation: Ось меню́.
    en: Here is the menu.
    why: The soft с of ось is shown by ь, and the soft н of меню́ by ю.
    grammar: soft-sign-apostrophe
  - id: 14
    type: Це не цу́кор.
    en: This is not sugar.
    why: Не stands right before цу́кор, the word that it denies.
    mistakes:
      Це ні цу́кор: Ні is the answer "no". "Not" is не.
    grammar: negation
  - id: 12
    tiles: <Де ~ (хліб і сіль|сіль і хліб)>?
    en: Where are the bread and the salt?
    extra: [сік, що]
    why: Де serves for "where is" and "where are" alike.
  - id: 15
    type: (Це|Ось) Украї́на.
    en: This is Ukraine.
    why: Украї́на has ї, with two dots. You can now sound out any word in the country.
