title: Christmas and the Holy Supper
summary: A sheaf in the corner, twelve dishes at the first star and carols at the door.
goals: [family, culture, curiosity]
heritage: Ukrainian Christmas carol
from: 12-10
to: 12-26
body: |
  Most Ukrainians now keep **Різдво́** (Rizdvo), Christmas, on 25 December, with the Holy Supper on the evening of the 24th. Before 2023 the usual dates were 7 and 6 January, and some families and parishes still keep those.
pages:
  - title: Waiting for the star
    body: |
      Long before Christmas trees, Ukrainian homes had the **діду́х** (didukh), a sheaf of wheat or rye set in the place of honour. Its name comes from the word for grandfather, and it stands for all the family's ancestors, come home for the feast. Small plaited ones are now sold at city markets.

      On **Святве́чір** (Sviatvechir), Christmas Eve, a little hay may go under the tablecloth, in memory of the manger. A candle is lit, and a place is laid for those who have died or are far away. Nobody eats until the first **зі́рка** (zirka), star, appears, so the children are posted at the window.
    phrases:
      - f> Я ба́чу зі́рку! = I can see a star!
      - Це діду́х. = This is the Christmas sheaf.
  - title: Twelve dishes
    body: |
      The supper traditionally has twelve dishes, one for each apostle, and none has meat or milk in it. First comes **кутя́** (kutia), boiled wheat with honey, poppy seed and walnuts. Everyone takes at least a spoonful.

      The rest depends on the region. There may be borshch with tiny mushroom dumplings called **ву́шка** (vushka), "little ears", then herring, beans, cabbage rolls and varenyky. To drink there is **узва́р** (uzvar), made from dried fruit. You are expected to try everything, so take very little of each. Afterwards the kutia is often left on the table overnight, with spoons, for the souls of the family.
    phrases:
      - f> Скушту́йте кутю́! = Try the kutia!
      - Дя́кую, ду́же сма́чно. = Thank you, it's delicious.
  - title: Carols at the door
    body: |
      After supper, or on Christmas Day, the carollers set out, carrying a big star on a pole. They ask at each door whether they may sing a **коля́дка** (koliadka), a carol, then wish the house well in verse and are paid in sweets or coins. Many collect for charity.

      In the west you may meet a whole **верте́п** (vertep), a travelling nativity play with shepherds, angels, King Herod and a devil who gets the laughs. In Soviet times carolling was discouraged, and could get you into serious trouble. For these days, hello gives way to "Christ is born", which has its own reply.
    phrases:
      - f> Христо́с народи́вся! = Christ is born!
      - Славі́мо Його́! = Let us glorify Him!
      - f> ^Мо́жна колядува́ти? = May we sing you a carol?
phrases:
  - З Різдво́м! = Merry Christmas!
  - f> Христо́с народи́вся! = Christ is born!
  - Славі́мо Його́! = Let us glorify Him!
  - f> Весе́лих свят! = Happy holidays!
quiz:
  - id: 1
    say: f> Я ба́чу зі́рку!
    en: I can see a star!
    ask: What is she doing?
    right: Pointing out a star
    wrong: [Offering you a dish, Asking for a carol]
    why: Ба́чу is "I see". The Holy Supper begins when the first зі́рка, star, appears.
  - id: 2
    fill: Це _діду́х_.
    en: This is the Christmas sheaf.
    wrong:
      узва́р: Узва́р is the drink of dried fruit.
      верте́п: Верте́п is the nativity play.
    why: The діду́х, said "didukh", stands for the family's ancestors.
  - id: 3
    say: f> Скушту́йте кутю́!
    en: Try the kutia!
    ask: What are you about to taste?
    right: Wheat with honey
    wrong: [Borshch with dumplings, Herring with beans]
    why: Кутя́, boiled wheat with honey and poppy seed, is the first of the twelve dishes.
  - id: 4
    say: f> ^Мо́жна колядува́ти?
    en: May we sing you a carol?
    ask: Who is asking this?
    right: A singer at the door
    wrong: [A guest at the table, A child at the window]
    why: Колядува́ти is to go carolling, and a коля́дка is a carol.
  - id: 5
    say: f> Христо́с народи́вся!
    en: Christ is born!
    ask: What do you answer?
    right: Славі́мо Його́!
    wrong:
      Воі́стину воскре́с!: That answers the Easter greeting.
      Геро́ям сла́ва!: That answers "Glory to Ukraine".
    why: The reply to "Christ is born" is "let us glorify Him".
