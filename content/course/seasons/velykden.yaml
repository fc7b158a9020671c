title: Easter, the Great Day
summary: Willow twigs, eggs written in wax and breakfast out of a basket.
goals: [family, culture, curiosity]
heritage: Ukrainian Easter egg
from: easter-14
to: easter+9
body: |
  **Вели́кдень** (Velykden) means "the great day". It falls on a Sunday in April or early May, often later than Western Easter. The calendar change of 2023 did not move it, so families who keep Christmas on different days still share this one.
pages:
  - title: A week to go
    body: |
      In Ukraine the Sunday before Easter belongs not to the palm but to **верба́** (verba), the willow. People bring twigs with silver catkins home from church, and tap each other on the shoulder with a rhyme: it is not me hitting you, it is the willow, and Easter is a week away.

      Then the work begins. The house must be spotless by Thursday, which is called Clean Thursday, and there is **па́ска** (paska) to bake, a tall, sweet bread rich with eggs and butter. While it rises, many bakers allow no draughts, no slammed doors and no quarrels in the kitchen.
    phrases:
      - f> Не я б'ю, верба́ б'є! = It's not me hitting you, it's the willow!
      - За ти́ждень Вели́кдень! = Easter is a week away!
  - title: An egg that is written
    body: |
      A **пи́санка** (pysanka) takes its name from the verb "to write". You draw on the shell in hot beeswax with a tiny metal funnel, dip the egg in yellow dye, draw some more and dip it in red, working from light to dark. Whatever the wax covers keeps its colour. At the end you melt the wax off beside a candle, and see the whole pattern for the first time.

      Such an egg is a gift, and is never eaten. The one to eat is a **кра́шанка** (krashanka), hard-boiled and dyed a single colour, often a deep red-brown from onion skins.
    phrases:
      - Яка́ га́рна пи́санка! = What a beautiful pysanka!
      - f> Це для вас. = This is for you.
  - title: The basket and the breakfast
    body: |
      Early on Sunday, families line up outside the church, each behind a **ко́шик** (koshyk), a basket with an embroidered cloth and a lit candle. In it are the paska, eggs, sausage, cheese, butter and horseradish. The priest walks along the row with holy water, and is generous with it.

      At home the basket becomes breakfast. It often begins with one blessed egg, cut so that everyone gets a piece. Then you knock your dyed egg against your neighbour's, and the unbroken one wins. For days, "Christ is risen" takes the place of hello. It has its own reply, which is worth learning.
    phrases:
      - f> Христо́с воскре́с! = Christ is risen!
      - Воі́стину воскре́с! = He is risen indeed!
      - f> Ось наш ко́шик. = Here is our basket.
phrases:
  - f> Христо́с воскре́с! = Christ is risen!
  - Воі́стину воскре́с! = He is risen indeed!
  - З Вели́коднем! = Happy Easter!
  - Яка́ га́рна пи́санка! = What a beautiful pysanka!
quiz:
  - id: 1
    meaning: За ти́ждень Вели́кдень!
    en: Easter is a week away!
    wrong: [What a beautiful pysanka!, This is for you!]
    why: Ти́ждень is a week and Вели́кдень is Easter. The rhyme goes with a tap of the willow.
  - id: 2
    say: Яка́ га́рна пи́санка!
    en: What a beautiful pysanka!
    ask: What is he admiring?
    right: A patterned egg
    wrong: [A blessed basket, An embroidered cloth]
    why: A пи́санка is an egg patterned with wax. The plain кра́шанка is the one for knocking and eating.
  - id: 3
    say: f> Христо́с воскре́с!
    en: Christ is risen!
    ask: What do you answer?
    right: Воі́стину воскре́с!
    wrong:
      Славі́мо Його́!: That answers the Christmas greeting.
      У рі́чці Йорда́ні!: That answers the Epiphany greeting.
    why: The reply repeats воскре́с, "is risen", after воі́стину, "truly".
  - id: 4
    fill: f> Ось наш _ко́шик_.
    en: Here is our basket.
    wrong:
      ти́ждень: Ти́ждень is a week.
      Вели́кдень: Вели́кдень is Easter itself.
    why: Ко́шик, said "koshyk", is the basket that goes to church.
  - id: 5
    say: f> Па́ска.
    en: Easter bread.
    ask: What is this?
    right: Easter bread
    wrong: [Easter eggs, Easter sausage]
    why: Па́ска is a tall, sweet bread, baked in the last days before Easter and blessed in the basket.
