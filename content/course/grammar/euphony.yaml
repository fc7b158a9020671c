title: У or в, і or й, з or із
summary: Some little words have twins, and you pick the one that is easier to say.
blocks:
  - text: |
      English says "a pear" but "an apple", only because it is easier. Ukrainian does the same with its words for "in", "and" and "from". The meaning never changes. The aim is to avoid a heap of consonants or a clash of vowels, and the name for it is **euphony**.
  - table:
      - Word | When | Example
      - у (in) | between consonants | він у Ки́єві
      - в (in) | before a vowel, and usually after one | вона́ в Оде́сі
      - і (and) | between consonants | брат і сестра́
      - й (and) | between vowels, and usually after one | ма́ма й та́то
      - з (from) | most of the time | я з Кана́ди
      - із (from) | between consonants | він із Ки́єва
      - зі (from) | before clusters such as шк, ст, льв | я зі Льво́ва
  - examples:
      - Том у Ки́єві, а вона́ в Оде́сі. = Tom is in Kyiv, and she is in Odesa.
      - Це брат і сестра́. = They are brother and sister.
      - f> Я зі Льво́ва. = I am from Lviv.
  - text: |
      Some longer words have twins too: він **у**до́ма, but вона́ **в**до́ма, and він **і**де́, but вона́ **й**де. At the start of a sentence, such a word usually has the vowel: **У**чо́ра був дощ. You will also hear **та** for "and".

      **Watch out.** Before в, ф and clusters such as льв, use **у** even after a vowel: живу́ **у** Льво́ві. Before й, я, ю, є and ї, use **і**: ти **і** я. If you pick the other twin, people will still understand you.
exercises:
  - id: 1
    fill: Він _у_ Ки́єві.
    en: He is in Kyiv.
    wrong:
      в: Between н and к, в makes three consonants in a row.
      з: З means from, not in.
    why: Він ends in a consonant and Ки́єві starts with one, so у goes between them.
    strict: true
  - id: 2
    fill: Вона́ _в_ Оде́сі.
    en: She is in Odesa.
    wrong:
      у: Between а and о, у makes three vowels in a row.
      з: З means from, not in.
    why: Between two vowels, в keeps the words apart.
    strict: true
  - id: 3
    fill: Ми живемо́ _у_ Льво́ві.
    en: We live in Lviv.
    wrong:
      в: В is too hard to say before льв.
      зі: Зі means from, not in.
    why: Before the cluster льв it is у, even after a vowel.
    strict: true
  - id: 4
    fill: Це Том _і_ Тара́с.
    en: This is Tom and Taras.
    wrong:
      й: Й needs a vowel beside it, and here it has м and т.
      у: У means in, not and.
    why: Between two consonants, and is і.
    strict: true
  - id: 5
    fill: Я _з_ Оде́си.
    en: I am from Odesa.
    wrong:
      зі: Зі is for clusters of consonants, and Оде́си starts with a vowel.
      в: В means in, not from.
    why: Before a vowel, plain з is the easiest to say.
    strict: true
  - id: 6
    fill: Він _зі_ Льво́ва.
    en: He is from Lviv.
    wrong:
      з: З between н and льв makes a heap of consonants.
      у: У means in, not from.
    why: The vowel of зі breaks up the consonants before льв.
    strict: true
