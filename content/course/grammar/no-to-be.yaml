title: Sentences without "to be"
summary: In the present, Ukrainian does without am, is and are.
blocks:
  - text: |
      **Я тут** is word for word "I here", and it is a whole, correct sentence. Where English has am, is or are, Ukrainian usually has nothing. There are no words for "a" and "the" either.
  - examples:
      - Я вдо́ма. = I am at home.
      - f> Ми вже тут. = We are already here.
      - Де вони́? = Where are they?
  - table:
      - One | More than one
      - я (I) | ми (we)
      - ти (you, informal) | ви (you; also polite for one)
      - він (he), вона́ (she), воно́ (it) | вони́ (they)
  - text: |
      To point out or introduce someone, start with **це**. It covers "this is", "that is", "it is" and "these are". To deny something, add **не**.

      Between two naming words (nouns), writing often shows the gap with a dash: Ки́їв — мі́сто, "Kyiv is a city".
  - examples:
      - Це ма́ма й та́то. = This is Mum and Dad.
      - Це не чай, це ка́ва. = It isn't tea, it's coffee.
      - Ще ра́но. = It is still early.
  - text: |
      **Watch out.** Do not fill the gap with це: "she is at home" is just вона́ вдо́ма. The empty "it" of "it is late" disappears as well, leaving пі́зно.
exercises:
  - id: 1
    fill: _Я_ вдо́ма.
    en: I am at home.
    wrong:
      Ми: Ми means we.
      Ти: Ти means you.
    why: Я and вдо́ма make a whole sentence, with no word for am.
  - id: 2
    fill: _Вони́_ вже тут.
    en: They are already here.
    wrong:
      Вона́: Вона́, ending in -а, means she.
      Воно́: Воно́, ending in -о, means it.
    why: Вони́ means they, and no word for are follows it.
  - id: 3
    fill: _Це_ вокза́л.
    en: This is the station.
    wrong:
      Де: Де asks where the station is.
      Він: Він means he, and cannot point something out.
    why: Це does the work of both "this" and "is".
  - id: 4
    fill: Він _не_ вдо́ма.
    en: He is not at home.
    wrong:
      ні: Ні is the answer no. Inside a sentence, not is не.
      це: Це points something out. It is not a word for is.
    why: With no word for is, не stands straight before вдо́ма.
  - id: 5
    fill: Вже _пі́зно_.
    en: It is already late.
    wrong:
      ра́но: Ра́но means early.
      за́раз: За́раз means now.
    why: Two words are enough, because neither "it" nor "is" is translated.
