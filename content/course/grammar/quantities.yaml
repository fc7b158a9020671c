title: How much of it
summary: Packets, jars, too much and just some, all with the genitive.
blocks:
  - text: |
      After a container, a weight or a word of amount, the thing measured goes into the **genitive**. There is no word for "of". A substance is in the singular, and things that you count are in the plural.

      Several foods that English counts are substances in Ukrainian: карто́пля, мо́рква, цибу́ля, квасо́ля and often полуни́ця.
  - table:
      - Amount | A substance | Things you count
      - па́чка, a packet | па́чка ма́сла | па́чка серве́ток
      - ба́нка, a jar | ба́нка ме́ду | ба́нка грибі́в
      - кілогра́м, a kilo | кілогра́м квасо́лі | кілогра́м я́блук
      - забага́то, too much | забага́то со́лі | забага́то горі́хів
      - зама́ло, too little | зама́ло молока́ | зама́ло яє́ць
  - text: |
      Only the container changes with the sentence or with a number. What is in it stays in the genitive.
  - examples:
      - Купи́ па́чку ча́ю. = Buy a packet of tea.
      - f> У нас три па́чки ча́ю. = We have three packets of tea.
  - text: |
      With verbs of giving, taking and wanting, the genitive alone means "some".
  - examples:
      - Дай мені́ хлі́ба. = Give me some bread.
      - f> Хо́чеш молока́? = Would you like some milk?
  - text: |
      **Watch out.** Many masculine substances end in **-у** or **-ю** here, such as цу́кру, часнику́ and ча́ю. Хліб does not, and gives хлі́ба.
pattern:
  name: Endings after amounts
  uses:
    - reasons: [quantity]
      pos: noun
exercises:
  - id: 1
    fill: Купи́ па́чку _цу́кру_.
    en: Buy a packet of sugar.
    wrong:
      цу́кор: After па́чка, the food needs the genitive.
    why: Цу́кор is a substance, and its genitive ends in -у.
  - id: 2
    fill: Да́йте _ба́нку_ ме́ду.
    en: Give me a jar of honey.
    wrong:
      ба́нка: The jar is the object, so -а becomes -у.
    why: The container takes the case that the sentence needs.
  - id: 3
    fill: У су́пі забага́то _со́лі_.
    en: There is too much salt in the soup.
    wrong:
      сіль: Забага́то needs the genitive.
      сі́ллю: Сі́ллю is the instrumental.
    why: Забага́то takes the genitive, like бага́то.
  - id: 4
    fill: Зва́жте кілогра́м _грибі́в_.
    en: Weigh out a kilo of mushrooms.
    wrong:
      гриба́: Гриба́ would be one mushroom.
    why: Things that you count go into the genitive plural.
  - id: 5
    fill: Нам потрі́бно два кілогра́ми _карто́плі_.
    en: We need two kilos of potatoes.
    wrong:
      карто́плю: After a weight, the food needs the genitive.
    why: Карто́пля is a substance, so it stays singular.
  - id: 6
    fill: Нали́й мені́ тро́хи _води́_.
    en: Pour me a little water.
    wrong:
      вода́: Вода́ is the dictionary form.
      во́ду: Тро́хи needs the genitive, not the accusative.
    why: Тро́хи is an amount, so the genitive follows.
