title: Easter greetings
summary: The greeting that replaces hello, its reply, and what is in the basket.
goals: [family, culture, curiosity]
heritage: Ukrainian Easter egg
body: |
  Easter is **Вели́кдень**, "the great day". The calendar change of 2023 left its date alone, and it still often falls a week or more after Western Easter.

  From Easter morning, and in some places for weeks, **Христо́с воскре́с!** takes the place of hello, even on the phone. The reply is **Воі́стину воскре́с!** Many people say it from custom as much as from faith. If you would rather not, **З Вели́коднем!** is friendly and always right.

  Families take a **ко́шик**, a basket covered with an embroidered cloth, to church to be blessed. It holds **па́ска**, a tall sweet bread, with eggs, sausage, cheese and horseradish, which become breakfast. A plain dyed egg, **кра́шанка**, is knocked against a neighbour's to see whose is stronger, and then eaten. A patterned **пи́санка** is a gift to keep, so do not crack that one.
phrases:
  - f> Христо́с воскре́с! = Christ is risen!
  - Воі́стину воскре́с! = He is risen indeed!
  - З Вели́коднем! = Happy Easter!
  - f> Смачно́ї па́ски! = Enjoy your Easter bread!
