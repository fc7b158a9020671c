title: Word stress
summary: One syllable in each word stands out, and you learn it with the word.
blocks:
  - text: |
      In English you say PHOto but phoTOgraphy. Ukrainian words also have one beat that is a little longer and stronger than the rest: the **stress**. There is one beat, or syllable, for each vowel.

      No rule tells you where the stress falls, so this course puts a small mark over the vowel. Signs, books and messages leave the mark out, and you never need to type it.
  - table:
      - Word | Say | Meaning
      - ка́ва | KA-va | coffee
      - вода́ | vo-DA | water
      - ву́лиця | VU-ly-tsia | street
      - маши́на | ma-SHY-na | car
      - молоко́ | mo-lo-KO | milk
  - text: |
      Vowels stay clear without the stress. All three in молоко́ are a round **о**. Only unstressed **е** and **и** drift towards each other, so the е of сестра́ sounds a little like и.
  - examples:
      - Ось молоко́. = Here is the milk.
      - Де сестра́? = Where is my sister?
      - Це Украї́на. = This is Ukraine.
  - text: |
      The stress can move when a word changes its form. One sister is сестра́, but sisters are се́стри. Listen to each new form as you meet it.

      **Watch out.** Words that you know from English often have their stress somewhere else: телефо́н, метро́, музе́й. And do not let the weak vowels fade to "uh", as they do in English.
exercises:
  - id: 1
    say: маши́на
    en: car
    ask: Which syllable is stressed?
    right: The second
    wrong:
      The first: The first syllable is a clear ma, but a light one.
      The third: The last syllable, na, is light.
    why: Маши́на is ma-SHY-na, with the mark over the middle vowel.
  - id: 2
    say: ву́лиця
    en: street
    ask: Which syllable is stressed?
    right: The first
    wrong:
      The second: The middle syllable, ly, is short and light.
      The third: The last syllable, tsia, carries no mark.
    why: "Ву́лиця is VU-ly-tsia: one strong beat, then two light ones."
  - id: 3
    say: телефо́н
    en: telephone
    ask: Which syllable is stressed?
    right: The third
    wrong:
      The first: That is where English puts it. Ukrainian waits until the end.
      The second: The middle syllable, le, is light.
    why: Телефо́н is te-le-FON, unlike the English word.
  - id: 4
    say: Украї́на
    written: true
    en: Ukraine
    ask: How many syllables does it have?
    right: Four
    wrong:
      Two: "The English name has two. Count the Ukrainian vowels: у, а, ї, а."
      Three: The letters а and ї each make a syllable of their own.
    why: "There is a syllable for each vowel: u-kra-YI-na."
  - id: 5
    say: молоко́
    en: milk
    ask: Which of these do you hear?
    right: mo-lo-KO
    wrong:
      ma-lo-KO: The first о does not turn into a, though it is unstressed.
      mo-la-KO: The second о does not turn into a, though it is unstressed.
      ma-la-KO: Ukrainian о stays round when it is unstressed.
    why: Молоко́ is mo-lo-KO, with three round vowels and the stress on the last.
