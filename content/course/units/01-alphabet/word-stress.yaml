title: Where the stress falls
situation: Longer words are easy to read aloud once you know which syllable to lean on.
grammar: stress
steps:
  - words: [bukva, slovo, alfavit, mashyna]
  - pattern: One strong syllable
    text: A word has as many syllables as vowels, and one of them is said a little longer and stronger. It can be any of them, so learn it with the word. This course marks it for you, but signs and books do not.
    examples:
      - бу́ква = letter
      - маши́на = car
      - алфаві́т = alphabet
  - id: 1
    say: маши́на
    en: car
    ask: Which syllable is stressed?
    right: The second
    wrong: [The first, The third]
    why: The mark stands over и, so it is "ma-SHIH-na".
  - id: 2
    say: алфаві́т
    en: alphabet
    ask: How many syllables does this word have?
    right: Three
    wrong: [Two, Four]
    why: Алфаві́т has three vowels, а, а and і, and so three syllables.
  - id: 3
    tiles: «Я» — це бу́ква і сло́во.
    also: [«Я» — це сло́во і бу́ква., «Я» — бу́ква і сло́во., «Я» — сло́во і бу́ква.]
    en: '"I" is a letter and a word.'
    extra: [алфаві́т, маши́на]
    why: Бу́ква and сло́во are both stressed on the first syllable. Я really is both.
  - words: [telefon, odesa]
  - pattern: Keep the weak vowels clear
    text: English blurs unstressed vowels into "uh", and Ukrainian does not. **О** stays "o" and **а** stays "a". Only unstressed **е** and **и** drift a little towards each other.
    examples:
      - молоко́ = milk
      - сестра́ = sister
      - Оде́са = Odesa
  - id: 4
    say: Оде́са
    en: Odesa
    ask: How does the first vowel sound?
    right: A clear "o"
    wrong: [A clear "a"]
    why: The stress is on е, but the О before it is still a clear "o".
  - id: 5
    say: телефо́н
    en: phone
    ask: Where does the stress fall?
    right: At the end
    wrong: [At the start, In the middle]
    why: English stresses the start of "telephone". Телефо́н leans on the end.
  - pairs: Stress changes the word
    text: Some words differ in nothing but stress. Listen for the longer vowel. Train your ear on these; you need not learn them.
    examples:
      - за́мок = castle
      - замо́к = lock
      - о́рган = organ of the body
      - орга́н = pipe organ
  - id: 14
    pair: замо́к
    en: lock
    wrong:
      за́мок: За́мок, "castle", leans on its first syllable.
    why: Замо́к hurries over the а and leans on the о, "za-MOK".
  - id: 15
    pair: о́рган
    en: organ of the body
    wrong:
      орга́н: Орга́н, "pipe organ", leans on its last syllable.
    why: О́рган leans on the о and hurries over the а, "OR-han".
  - letters:
      - letter: дж
        heard: джа, адж
        sound: j
        hint: Two letters for one sound, the "j" in "jam".
        example: джи́нси = jeans
      - letter: дз
        heard: дза, адз
        sound: dz
        hint: Two letters for one sound, the "ds" in "goods". You have heard it in ґу́дзик.
        example: дзе́ркало = mirror
  - words: [dzhynsy, dzerkalo]
  - id: 6
    sound: j as in jam
    right: дж
    wrong:
      ж: Ж alone is the "s" in "pleasure".
      дз: Дз is the "ds" in "goods".
      й: Й is the "y" in "boy".
    example: джи́нси = jeans
    why: Д and ж run together as the "j" of джи́нси.
    grammar: letters
  - id: 7
    letter: дз
    right: ds as in goods
    wrong: [j as in jacket, ts as in cats]
    example: дзе́ркало = mirror
    why: Дз is one buzzing sound with no vowel inside it, so дзе́ркало is "DZER-ka-lo".
    grammar: letters
  - id: 8
    meaning: Ось джи́нси. А де дзе́ркало?
    en: Here are the jeans. And where is the mirror?
    wrong: [Here are the jeans. And where is the button?, Here is the book. And where is the mirror?, Here is the book. And where is the button?]
    why: Джи́нси and дзе́ркало are both stressed on the first syllable.
  - id: 9
    fill: Це не Львів, це _Оде́са_.
    en: This is not Lviv, it is Odesa.
    wrong:
      Євро́па: Євро́па is Europe.
      Украї́на: Украї́на is the whole country.
    why: Оде́са has a single с, which is why English now writes Odesa with one "s".
    culture: kyiv-not-kiev
  - id: 10
    type: <Де ~ телефо́н>?
    en: Where is the phone?
    why: The two unstressed vowels of телефо́н may sound close to и, but both are written е.
  - id: 11
    dictation: Це сло́во.
    en: This is a word.
    why: The unstressed о at the end of сло́во is as clear as the first.
  - id: 13
    tiles: Оде́са — це Украї́на, а Украї́на — це Євро́па.
    also:
      - Оде́са — (|це) Украї́на, а Украї́на — (|це) Євро́па.
    en: Odesa is Ukraine, and Ukraine is Europe.
    extra: [Ки́їв, не]
    why: Оде́са, Украї́на and Євро́па are all stressed on the last syllable but one. The dash and це stand for "is".
  - id: 12
    type: <(Маши́на|Автомобі́ль|Авто́|Авті́вка) ~ там>.
    also:
      - <(Маши́на|Автомобі́ль|Авто́|Авті́вка) ~ он там>.
    en: The car is over there.
    why: Маши́на has и after ш, not the "ee" of the English "machine".
