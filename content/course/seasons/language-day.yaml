title: The day of the language
summary: A dictation for the whole nation, and two letters with a history.
goals: [culture, curiosity]
heritage: Ukrainian old printed book
from: 10-15
to: 11-09
body: |
  The Day of Ukrainian Writing and Language is 27 October, the feast of Nestor the Chronicler, a monk of medieval Kyiv. Until 2023 it was 9 November. You are learning the **мо́ва** (mova), the language, so it is your day too.
pages:
  - title: Pens ready
    body: |
      Imagine a spelling test that adults take for pleasure. Every year since 2000, Ukrainian Radio has broadcast a **дикта́нт** (dyktant), a dictation, in the name of national unity. A well-known voice reads a short text, and people write it down at the same moment in schools, offices and kitchens. They have joined in from shelters, from the front and from Ukraine's research station in Antarctica.

      You can send your page in to be marked, though very few are faultless. Then comes the second half of the tradition, in which the whole country argues about the commas and agrees that the reader went too fast.
    phrases:
      - f> Ми пи́шемо дикта́нт. = We are writing a dictation.
      - Повторі́ть, будь ла́ска. = Please say that again.
  - title: Why it matters so much
    body: |
      Modern Ukrainian literature is usually dated from 1798, when Ivan Kotliarevskyi's comic Aeneid, with Cossacks for Trojans, appeared in the everyday language of the people. In 1863 and again in 1876, the Russian Empire banned most printing in Ukrainian. Books were published in Lviv, then under Austria, and smuggled over the border. Soviet rule, after a brief revival, pushed Russian in schools and at work.

      Many Ukrainians therefore grew up speaking Russian, and a great many have chosen to change to Ukrainian as adults. They know what it is to hunt for a **сло́во** (slovo), a word. Expect to be encouraged.
    phrases:
      - Я вивча́ю украї́нську мо́ву. = I am learning Ukrainian.
      - f> Яке́ га́рне сло́во! = What a beautiful word!
  - title: Two letters with a story
    body: |
      The alphabet has 33 letters, and people are especially fond of two. The **бу́ква** (bukva), or letter, **ґ** is the hard g of "go". Soviet authorities struck it out of the alphabet in 1933, and it came back only in 1990. It begins just a handful of everyday words, such as **ґу́дзик** (gudzyk), a button.

      The letter **ї**, said "yi", stands in the middle of both **Украї́на** and **Ки́їв**. Russian has no such letter. In 2022 it began to appear in chalk and paint on the walls of occupied Mariupol, where one stroke and two dots said all that was needed.
    phrases:
      - Це бу́ква. = This is a letter.
      - f> Ки́їв, Украї́на. = Kyiv, Ukraine.
phrases:
  - Я вивча́ю украї́нську мо́ву. = I am learning Ukrainian.
  - Повторі́ть, будь ла́ска. = Please say that again.
  - f> Яке́ га́рне сло́во! = What a beautiful word!
quiz:
  - id: 1
    say: Повторі́ть, будь ла́ска.
    en: Please say that again.
    ask: What does he want you to do?
    right: Say it again
    wrong: [Read it out, Write it down]
    why: Повторі́ть asks for a repeat, which everyone wants during the dictation.
  - id: 2
    say: Я вивча́ю украї́нську мо́ву.
    en: I am learning Ukrainian.
    ask: What is he telling you?
    right: What he is learning
    wrong: [What he is writing, What he is reading]
    why: Вивча́ю is "I am learning", and мо́ва is a language.
  - id: 3
    fill: f> Яке́ га́рне _сло́во_!
    en: What a beautiful word!
    wrong:
      бу́ква: Бу́ква is a single letter.
      мо́ва: Мо́ва is the whole language.
    why: Сло́во, said "slovo", is a word.
  - id: 4
    say: Ґу́дзик.
    en: A button.
    ask: What does this word mean?
    right: A button
    wrong: [A comma, A dictation]
    why: Ґу́дзик, a button, starts with ґ, the hard g that spent 57 years outside the alphabet.
