title: Going for coffee
summary: На ка́ву is an invitation to talk, whatever you drink.
goals: [travel, culture, curiosity]
heritage: Lviv Market Square
body: |
  **Ході́мо на ка́ву** means "let's sit down and talk". It can be a catch-up, a business meeting or a first date, and nobody minds if you order tea.

  Coffee is sold everywhere, from kiosks at bus stops to the backs of small vans. The names are the ones you know: еспре́со, америка́но, капучи́но. Say the drink and add будь ла́ска. You will be asked **Тут чи з собо́ю?**, "Here or to take away?", and perhaps about milk and sugar.

  A coffee house is a **кав'я́рня**. Lviv is especially proud of its own, a habit that goes back to its years under Austrian rule. The city also likes to claim Yurii Kulchytsky, born in the region, whom legend credits with one of Vienna's first coffee houses.
phrases:
  - Ході́мо на ка́ву! = Let's go for a coffee!
  - Ка́ву з молоко́м, будь ла́ска. = A coffee with milk, please.
  - f> Тут чи з собо́ю? = Here or to take away?
  - З собо́ю, без цу́кру. = To take away, without sugar.
