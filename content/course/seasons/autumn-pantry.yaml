title: The autumn pantry
summary: Digging potatoes, filling jars and the one vegetable no suitor wants.
goals: [family, travel, culture]
heritage: Ukrainian market fair
from: 08-27
to: 10-14
body: |
  Autumn is when the garden moves into the cellar. The work was meant to be done by the feast of **Покро́ва** (Pokrova), now 1 October and formerly 14 October, which is also the day on which Ukraine honours its defenders.
pages:
  - title: The potato weekend
    body: |
      Around the start of September, many city people are suddenly busy at the weekend. They are going to their parents' village to dig **карто́пля** (kartoplia), potatoes. Someone always points out that it would be cheaper to buy them, and then picks up a bucket like everyone else.

      The crop is dried, sorted by size and carried down to the **льох** (liokh), a cool cellar dug in the yard. The day ends with a big meal out of doors, and the car goes home low on its springs. If you want your partner's family to take to you, offer to come along.
    phrases:
      - f> Ми копа́ємо карто́плю. = We are digging potatoes.
      - Я допоможу́! = I'll help!
  - title: Rows of jars
    body: |
      Whatever will not keep goes into a **ба́нка** (banka), a glass jar, often of three litres. Cucumbers and tomatoes are packed with garlic, dill and the leaves of horseradish, cherry or blackcurrant. Plums and apples become **варе́ння** (varennia), jam. Last comes the cabbage, shredded with carrot, salted and left to sour.

      Every cook has a notebook of recipes, many named after the neighbour who supplied them. The jars travel to grown-up children by bus, train and post. If you are given one, there is a single rule: the contents are a present, but the jar is a loan. Wash it and bring it back.
    phrases:
      - f> Це дома́шнє варе́ння. = This is home-made jam.
      - Дя́кую, ось ва́ша ба́нка. = Thank you, here is your jar.
  - title: Getting the pumpkin
    body: |
      One of the last things left in the garden is the **гарбу́з** (harbuz), the pumpkin. It is baked in slices or cooked with millet and milk into a sweet porridge, and its seeds are roasted for the evenings.

      It once had another job. With the harvest in, the season of weddings began, and a young man would send matchmakers to a girl's house. If she accepted, she tied embroidered cloths on them. If not, they might be handed a pumpkin to carry home through the whole village. To this day, "to give someone a pumpkin" means to turn them down.
    phrases:
      - Яки́й вели́кий гарбу́з! = What a big pumpkin!
      - f> Вона́ дала́ йому́ гарбуза́. = She turned him down.
phrases:
  - Я допоможу́! = I'll help!
  - f> Це дома́шнє варе́ння. = This is home-made jam.
  - Дя́кую, ось ва́ша ба́нка. = Thank you, here is your jar.
quiz:
  - id: 1
    say: f> Ми копа́ємо карто́плю.
    en: We are digging potatoes.
    ask: What is her family busy with?
    right: The potatoes
    wrong: [The pumpkins, The cucumbers]
    why: Карто́пля is potatoes, and digging them is a job for the whole family.
  - id: 2
    listen: Я допоможу́!
    en: I'll help!
    wrong:
      Я подзвоню́!: That is "I'll ring".
      Я почека́ю!: That is "I'll wait".
    why: Я допоможу́, said "ya dopomozhu", is an offer that will be taken up at once.
  - id: 3
    fill: Дя́кую, ось ва́ша _ба́нка_.
    en: Thank you, here is your jar.
    wrong:
      карто́пля: Карто́пля is potatoes.
      варе́ння: Варе́ння is the jam, which you have eaten.
    why: Ба́нка, said "banka", is a jar, and it always goes back to its owner.
  - id: 4
    say: Яки́й вели́кий гарбу́з!
    en: What a big pumpkin!
    ask: What has caught his eye?
    right: A big pumpkin
    wrong: [A big cabbage, A big cellar]
    why: Гарбу́з is a pumpkin. Handing one to a suitor was the traditional way of saying no.
