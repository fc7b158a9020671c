title: Saying no
summary: Ні answers a question, не denies a word, and two negatives are often needed.
blocks:
  - text: |
      **Ні** is the answer "no". **Не** is "not", and it stands straight before the word that it denies. There is no "don't" or "doesn't" to add: Я **не** зна́ю is simply "I not know".
  - examples:
      - Ні, дя́кую. = No, thank you.
      - f> Я не розумі́ю. = I don't understand.
      - Ні, це не вокза́л. = No, this is not the station.
  - text: |
      Words for "nothing", "nobody" and "never" start with **ні-**, and the action word (the verb) still keeps its **не**. This double negative is the only correct way to say it.
  - table:
      - Ukrainian | Word for word | Meaning
      - Я не зна́ю. | I not know | I don't know.
      - Я нічо́го не зна́ю. | I nothing not know | I know nothing.
      - Ніхто́ не зна́є. | nobody not knows | Nobody knows.
      - Я ніко́ли не сні́даю. | I never not breakfast | I never have breakfast.
  - examples:
      - Я нічо́го не розумі́ю. = I don't understand anything.
      - Він ніко́ли не готу́є. = He never cooks.
  - text: |
      **Watch out.** Не cannot be an answer by itself, and moving it changes the meaning. Я **не** зна́ю is "I don't know", but **не** я is "not me". When "not" comes last, use ні: ще ні, "not yet".
exercises:
  - id: 1
    fill: Я _не_ зна́ю.
    en: I don't know.
    wrong:
      ні: Ні is the answer no. It cannot deny a verb.
      нічо́го: Нічо́го means nothing, and would still need не after it.
    why: Не goes straight before the verb зна́ю.
  - id: 2
    fill: _Ні_, це не парк.
    en: No, this is not the park.
    wrong:
      Не: Не means not, and needs a word after it to deny.
      Так: Так means yes.
    why: Ні answers the question, then не denies парк.
  - id: 3
    fill: Я нічо́го _не_ розумі́ю.
    en: I don't understand anything.
    wrong:
      ні: The word before a verb is не, even after нічо́го.
      на: На means on, and leaves the verb without the не that it needs.
    why: 'Нічо́го and не work together: word for word, "I nothing not understand".'
  - id: 4
    fill: Ще _ні_.
    en: Not yet.
    wrong:
      не: Не cannot end a sentence, because it needs a word to deny.
      так: Так means yes.
    why: With nothing after it, not is ні.
  - id: 5
    fill: Вона́ _ніко́ли_ не готу́є.
    en: She never cooks.
    wrong:
      нічо́го: That would say she cooks nothing.
      за́раз: That would say she is not cooking now.
    why: Ніко́ли means never, and the verb keeps its не.
