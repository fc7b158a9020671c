title: Nouns in the plural cases
summary: Three easy endings for every gender, and a genitive that needs more care.
pattern:
  name: Plural endings of nouns
  uses:
    - reasons: [preposition-genitive, quantity, absence, of, genitive-object]
      tags: [gen, pl]
      pos: noun
    - reasons: [dative]
      tags: [dat, pl]
      pos: noun
    - reasons: [instrumental, preposition-instrumental]
      tags: [ins, pl]
      pos: noun
    - reasons: [after-v-na, preposition-other]
      tags: [loc, pl]
      pos: noun
blocks:
  - text: |
      Each case does the same jobs in the plural as in the singular. In the dative, instrumental and locative, gender makes no difference. The ending has **а** after a hard sound and **я** after a soft one.
  - table:
      - Case | сусі́ди | кімна́ти | поли́ці
      - genitive | сусі́дів | кімна́т | поли́ць
      - dative | сусі́дам | кімна́там | поли́цям
      - instrumental | сусі́дами | кімна́тами | поли́цями
      - locative | сусі́дах | кімна́тах | поли́цях
  - examples:
      - Ми не заважа́ємо сусі́дам. = We don't disturb the neighbours.
      - f> Я познайо́милася із сусі́дами. = I have met the neighbours.
      - Книжки́ стоя́ть на поли́цях. = The books are on the shelves.
  - text: |
      Most instrumentals follow the table. Learn **ді́тьми**, **людьми́**, **гі́стьми**, **гроши́ма**, **двери́ма**, **очи́ма** and **плечи́ма** as they are.

      In the **genitive**, most masculine nouns take **-ів**. Most feminine and neuter nouns lose their last vowel. If that leaves two consonants, о or е often slips between them: розе́тка, розе́ток; відро́, ві́дер. A few common nouns take **-ей**, such as діте́й, люде́й, госте́й, гро́шей, двере́й and рече́й.
  - examples:
      - f> У кімна́ті нема́є розе́ток. = There are no sockets in the room.
      - Ми запроси́ли дру́зів. = We have invited some friends.
  - text: |
      **Watch out.** The accusative of things is the plain plural: ба́чу поли́ці. For people it is the same as the genitive: ба́чу сусі́дів. Animals usually go with people.
rules:
  - { words: noun, from: consonant -й -ь -а -я -о -е -и -і, form: dat pl, to: -ам -ям }
  - { words: noun, from: consonant -й -ь -а -я -о -е -и -і, form: loc pl, to: -ах -ях }
  - { words: noun, from: consonant -й -ь -а -я -о -е -и -і, form: ins pl, to: -ами -ями, most: true }
  - { words: noun m, from: consonant, form: gen pl, to: -ів, most: true }
  - { words: noun f, from: -а, form: gen pl, to: consonant, most: true }
  - { words: noun n, from: -о, form: gen pl, to: consonant, most: true }
exercises:
  - id: 1
    fill: У кварти́рі нема́є _ме́блів_.
    en: There is no furniture in the flat.
    wrong:
      ме́блям: Ме́блям is the dative.
      ме́блях: Ме́блях is the locative.
    why: Нема́є takes the genitive.
  - id: 2
    fill: Я ча́сто дзвоню́ _батька́м_.
    en: I often ring my parents.
    wrong:
      батькі́в: Батькі́в is the genitive or accusative.
      батька́ми: Батька́ми follows з.
    why: You ring "to" people, so they are in the dative.
  - id: 3
    fill: Ми живемо́ по́ряд із _дру́зями_.
    en: We live next to our friends.
    wrong:
      дру́зям: Дру́зям is the dative.
      дру́зях: Дру́зях is the locative.
    why: По́ряд із takes the instrumental.
  - id: 4
    fill: На _сті́нах_ ви́сять карти́ни.
    en: There are pictures hanging on the walls.
    wrong:
      сті́нам: Сті́нам is the dative.
      сті́нами: Сті́нами follows між.
    why: На for a place takes the locative, -ах.
  - id: 5
    fill: У віта́льні п'ять _ві́кон_.
    en: The living room has five windows.
    wrong:
      ві́кна: Ві́кна is the plain plural.
      ві́кнах: Ві́кнах is the locative.
    why: Вікно́ loses its -о, and о slips between к and н.
  - id: 6
    fill: Ми запроси́ли _сусі́дів_ на чай.
    en: We invited the neighbours for tea.
    wrong:
      сусі́ди: The plain plural is the object only for things.
      сусі́дами: Сусі́дами follows з.
    why: For people, the accusative plural is the same as the genitive.
