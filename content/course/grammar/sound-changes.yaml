title: Sounds that change
summary: Why кінь becomes коня́, and рука́ becomes руці́.
blocks:
  - text: |
      Sometimes an ending changes the word in front of it. Three changes explain most of the surprises.

      **І opens up.** In many words, і in the last syllable becomes **о** or **е** when an ending is added. It is not every і: ліс has лі́су, and дід has ді́да.

      **A vowel drops out.** Most nouns in **-ок** and **-ець** lose that vowel before an ending, and so do день and пес. Уро́к keeps it.

      **К, г and х soften.** Before the **-і** of the dative and locative singular, they become **ц**, **з** and **с**.
  - table:
      - Change | Word | With an ending
      - і to о | кінь, стіл, ніч | коня́, стола́, но́чі
      - і to е | Ки́їв, о́сінь | Ки́єва, о́сені
      - vowel drops | малю́нок, хло́пець | малю́нка, хло́пця
      - к to ц | рука́, рі́чка | руці́, рі́чці
      - г to з | нога́, по́друга | нозі́, по́друзі
      - х to с | по́верх | по́версі
  - examples:
      - Це мій кіт. Ти ба́чив кота́? = This is my cat. Have you seen the cat?
      - f> Що в те́бе в руці́? = What have you got in your hand?
      - Ми живемо́ на тре́тьому по́версі. = We live on the third floor.
      - f> Я подзвоню́ по́друзі. = I will ring my friend.
  - text: |
      **Watch out.** The first change also runs backwards. When a word loses its ending in the genitive plural, о may become і: коро́ва has корі́в, and шко́ла has шкіл.
rules:
  - { words: noun f, from: -ка, form: loc sg, to: -ці }
  - { words: noun f, from: -га, form: loc sg, to: -зі }
  - { words: noun f, from: -ка, form: dat sg, to: -ці }
  - { words: noun f, from: -га, form: dat sg, to: -зі }
exercises:
  - id: 1
    fill: Діду́сь сиди́ть на _коні́_.
    en: Grandad is sitting on a horse.
    wrong:
      кінь: На needs the locative here.
      коня́: На коня́ is "onto a horse".
    why: With an ending, the і of кінь becomes о.
  - id: 2
    fill: Що це на _до́шці_?
    en: What is that on the board?
    wrong:
      до́шку: На до́шку is "onto the board".
      до́шка: На needs the locative here.
    why: Before -і, к becomes ц.
  - id: 3
    fill: Я купи́в кві́ти _по́друзі_.
    en: I bought flowers for my friend.
    wrong:
      по́другу: По́другу is the accusative.
      по́друга: По́друга is the subject's form.
    why: In the dative, г becomes з.
  - id: 4
    fill: Я не зна́ю цього́ _хло́пця_.
    en: I don't know this young man.
    wrong:
      хло́пець: After цього́ the noun needs an ending.
      хло́пцем: Хло́пцем is the instrumental.
    why: The е of -ець drops out before the ending.
  - id: 5
    fill: Ми гуля́ли до _но́чі_.
    en: We walked until night.
    wrong:
      ніч: До takes the genitive.
      ні́ччю: Ні́ччю is the instrumental.
    why: In the genitive, the і of ніч becomes о.
  - id: 6
    fill: У селі́ ма́ло _корі́в_.
    en: There are few cows in the village.
    wrong:
      коро́ви: Ма́ло takes the genitive plural.
      коро́вам: Коро́вам is the dative.
    why: With no ending, the о of коро́ва becomes і.
