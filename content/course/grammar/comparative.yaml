title: Comparing things
summary: Bigger, cheaper, more comfortable, and three ways to say "than".
blocks:
  - text: |
      To say "warmer", most adjectives swap **-ий** for **-іший**: те́плий gives теплі́ший. This form is the **comparative**. It agrees with its noun like any adjective: теплі́ша ку́ртка, теплі́ші чо́боти.

      Some everyday adjectives take a shorter **-ший**, often with a change before it. A few use a different word altogether, as English does with "good" and "better".
  - table:
      - Meaning | Plain | Comparative
      - comfortable | зру́чний | зручні́ший
      - cheap | деше́вий | деше́вший
      - long | до́вгий | до́вший
      - light | легки́й | ле́гший
      - expensive | дороги́й | доро́жчий
      - big | вели́кий | бі́льший
      - small | мали́й | ме́нший
      - good | до́брий | кра́щий
      - bad | пога́ний | гі́рший
  - text: |
      There are three words for "than". **Ніж** usually has a comma before it and needs no change of ending. **За** takes the accusative, and **від** the genitive. Only ніж can bring in a clause.
  - examples:
      - Пальто́ доро́жче, ніж ку́ртка. = The coat is more expensive than the jacket.
      - f> Пальто́ доро́жче за ку́ртку. = The coat is more expensive than the jacket.
      - Пальто́ доро́жче від ку́ртки. = The coat is more expensive than the jacket.
  - text: |
      You can also put **більш** (more) or **менш** (less) before the plain adjective. To compare how something is done, use the form in **-е**, such as шви́дше. For no difference, a thing is **таки́й са́мий, як** another, and is done **так са́мо, як**.
  - examples:
      - f> Цей ко́лір менш яскра́вий. = This colour is less bright.
      - Ти чита́єш набага́то шви́дше. = You read much faster.
  - text: |
      **Watch out.** "Much cheaper" is **набага́то** деше́вший, never with ду́же. And більш never goes with a word that is already a comparative.
exercises:
  - id: 1
    fill: Ки́їв _бі́льший_, ніж Львів.
    en: Kyiv is bigger than Lviv.
    wrong:
      вели́кий: Вели́кий is just "big". Ніж needs a comparative.
    why: Вели́кий has a comparative of its own, бі́льший.
  - id: 2
    fill: Ця су́мка _деше́вша_.
    en: This bag is cheaper.
    wrong:
      деше́вший: Деше́вший is masculine, and су́мка is feminine.
      доро́жча: Доро́жча is "more expensive".
      доро́жчий: Доро́жчий is masculine, and means "more expensive".
    why: A comparative agrees with its noun.
  - id: 3
    fill: Брат ста́рший за _сестру́_.
    en: The brother is older than the sister.
    wrong:
      сестра́: Сестра́ would follow ніж.
    why: За meaning "than" takes the accusative.
  - id: 4
    fill: Сестра́ моло́дша від _бра́та_.
    en: The sister is younger than the brother.
    wrong:
      бра́том: Бра́том is the instrumental.
    why: Від meaning "than" takes the genitive.
  - id: 5
    fill: Тут _набага́то_ доро́жче.
    en: It is much more expensive here.
    wrong:
      ду́же: Ду́же never goes with a comparative.
    why: "\"Much\" before a comparative is набага́то."
  - id: 6
    fill: Це до́вше, _ніж_ я ду́мав.
    en: It is longer than I thought.
    wrong:
      за: За goes before a noun or pronoun.
      від: Від goes before a noun or pronoun.
    why: Only ніж can bring in a clause.
