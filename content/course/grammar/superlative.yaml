title: The best and the biggest
summary: One prefix turns "bigger" into "biggest".
blocks:
  - text: |
      Put **най-** in front of any one-word comparative, and you have the **superlative**: бі́льший, bigger, gives найбі́льший, the biggest. The stress stays where it was, and the word agrees with its noun like any adjective.
  - table:
      - Meaning | Comparative | Superlative
      - good | кра́щий | найкра́щий
      - bad | гі́рший | найгі́рший
      - big | бі́льший | найбі́льший
      - small | ме́нший | найме́нший
      - cheap | деше́вший | найдеше́вший
      - expensive | доро́жчий | найдоро́жчий
      - warm | теплі́ший | найтеплі́ший
  - examples:
      - Це найкра́ща пра́ска. = This is the best iron.
      - f> Покажі́ть найдеше́вші наву́шники. = Show me the cheapest headphones.
  - text: |
      The best "in" a place is **у** or **в** with the locative. The best "of" a group is **з** with the genitive.
  - examples:
      - Це найбі́льший парк у мі́сті. = It is the biggest park in the city.
      - f> Яки́й із них найдоро́жчий? = Which of them is the most expensive?
  - text: |
      **Watch out.** Най- goes on the comparative, not on the plain adjective. You may hear са́мий used for "most", but that is copied from Russian, and най- is the standard form.
exercises:
  - id: 1
    fill: Ки́їв — _найбі́льше_ мі́сто Украї́ни.
    en: Kyiv is Ukraine's biggest city.
    wrong:
      найбі́льший: The word describes мі́сто, which is neuter.
      бі́льше: Бі́льше is only "bigger".
      бі́льший: Бі́льший is masculine, and is only "bigger".
    why: Най- makes "biggest", and -е matches мі́сто.
  - id: 2
    fill: Це _найдоро́жчий_ готе́ль у мі́сті.
    en: It is the most expensive hotel in the city.
    wrong:
      доро́жчий: Доро́жчий is only "more expensive".
    why: Най- goes on the front of доро́жчий.
  - id: 3
    fill: Я шука́ю _найкра́щу_ пра́ску.
    en: I am looking for the best iron.
    wrong:
      найкра́ща: The iron is the object, so it needs the accusative.
    why: A superlative takes the same endings as any adjective.
  - id: 4
    fill: Це найбі́льша кімна́та в _кварти́рі_.
    en: It is the biggest room in the flat.
    wrong:
      кварти́ру: Кварти́ру would mean "into the flat".
    why: The biggest in a place takes the locative.
  - id: 5
    fill: Цей пилосо́с _доро́жчий_, ніж той.
    en: This vacuum cleaner is more expensive than that one.
    wrong:
      найдоро́жчий: A superlative does not go with ніж.
    why: Two things are compared, so there is no най-.
  - id: 6
    fill: Вона́ найкра́ща _з_ нас.
    en: She is the best of us.
    wrong:
      за: За is "than", and follows a comparative.
    why: The best of a group is з with the genitive.
