title: Adjectives
summary: Describing words change their ending to match what they describe.
pattern:
  name: Endings of describing words
  uses:
    - reasons: [agreement]
      pos: adjective
blocks:
  - text: |
      A lovely present is га́рн**ий** подару́нок, a lovely flat is га́рн**а** кварти́ра, and a lovely city is га́рн**е** мі́сто. A describing word, or **adjective**, takes its ending from the thing it describes. Dictionaries list the masculine form.

      Most end in **-ий**. A small "soft" group ends in **-ій**, such as си́ній, blue.
  - table:
      - Goes with | Most | Soft
      - він words | га́рний | си́ній
      - вона́ words | га́рна | си́ня
      - воно́ words | га́рне | си́нє
      - plurals | га́рні | си́ні
  - text: |
      **Яки́й** has the same endings. It asks "what is it like?" and exclaims "what a...!"
  - examples:
      - Яка́ га́рна кварти́ра! = What a lovely flat!
      - Ки́їв — вели́ке мі́сто. = Kyiv is a big city.
      - f> Я ду́же ра́да. = I am very glad.
  - text: |
      Later you will see things change their endings to show their job in a sentence. The adjective always follows along.
  - examples:
      - Я хо́чу чо́рну ка́ву. = I want a black coffee.
      - Ми живемо́ у вели́кому мі́сті. = We live in a big city.
  - text: |
      **Watch out.** The endings match in gender, and need not rhyme: до́бр**ий** та́т**о**. About yourself, say ра́д**ий** if you are a man and ра́д**а** if you are a woman. Polite ви normally takes the plural: Ви гото́в**і**?
rules:
  - { words: adjective, from: -ий, form: nom f, to: -а }
  - { words: adjective, from: -ий, form: nom n, to: -е }
  - { words: adjective, from: -ій, form: nom f, to: -я }
  - { words: adjective, from: -ій, form: nom n, to: -є }
  - { words: adjective, from: -ий -ій, form: nom pl, to: -і }
exercises:
  - id: 1
    fill: Це _нова́_ кварти́ра.
    en: This is a new flat.
    wrong:
      нови́й: Нови́й is for masculine words, such as дім.
      нове́: Нове́ is for neuter words, such as вікно́.
    why: Кварти́ра is feminine, so the adjective ends in -а.
  - id: 2
    fill: Львів — _старе́_ мі́сто.
    en: Lviv is an old city.
    wrong:
      стари́й: Львів is masculine, but the adjective describes мі́сто.
      стара́: Стара́ is for feminine words.
    why: Мі́сто is neuter, so the adjective ends in -е.
  - id: 3
    fill: Мій та́то ду́же _весе́лий_.
    en: My dad is very cheerful.
    wrong:
      весе́ле: Та́то ends in -о, but the word is masculine.
      весе́ла: Весе́ла would describe a woman.
    why: Та́то is masculine, so the adjective ends in -ий.
  - id: 4
    fill: _Які́_ га́рні кві́ти!
    en: What lovely flowers!
    wrong:
      Яки́й: Яки́й is for one masculine thing.
      Яка́: Яка́ would suit one flower, кві́тка.
    why: Кві́ти is plural, so both які́ and га́рні end in -і.
  - id: 5
    fill: f> Я _гото́ва_.
    en: I am ready. (a woman speaking)
    wrong:
      гото́вий: A man says гото́вий.
      гото́ві: Гото́ві goes with ми, ви or вони́.
    why: A woman describes herself with the feminine ending, -а.
  - id: 6
    fill: Па́ні Іри́но, ви _вто́млені_?
    en: Iryna, are you tired? (polite)
    wrong:
      вто́млений: Вто́млений describes one man.
      вто́млене: Вто́млене is for neuter words, not for a person you are talking to.
    why: Polite ви normally takes the plural ending -і, even for one person.
