title: The winter kitchen
summary: Dumplings, potato pancakes and something warm to drink.
goals: [family, travel, culture]
heritage: Ukrainian cottage interior
from: 01-08
to: easter-63
body: |
  The holidays are over and spring is a long way off. These are the weeks for flour, potatoes, sour cabbage and dried fruit, and for the kind of cooking that goes faster with company. Pull up a stool.
pages:
  - title: A hundred dumplings
    body: |
      **Варе́ники** (varenyky) are half-moons of thin dough, filled and boiled. Their name comes from the verb "to boil". In winter the filling is usually potato or stewed cabbage, and they come to the table under fried onion, with a bowl of **смета́на** (smetana), sour cream.

      Nobody makes just a few. One person rolls the dough, another cuts circles with a drinking glass, and everyone else pinches the edges shut. Spare ones go into the freezer. It is the easiest way into a Ukrainian kitchen, since even a lopsided dumpling tastes right. Just seal it well, or it will burst in the pot.
    phrases:
      - ^Мо́жна допомогти́? = May I help?
      - f> Це варе́ники з карто́плею. = These are varenyky with potato.
  - title: Straight from the pan
    body: |
      **Деруни́** (deruny) are pancakes of raw potato, grated with an onion, bound with egg and fried until the edges are crisp. They are eaten all over the country, but belong above all to Polissia, the forested north, where potatoes do well in the sandy soil. The town of Korosten has even put up a monument to them.

      They are best within a minute of leaving the pan, so do not wait politely for the cook to sit down. Add sour cream or mushroom sauce. Someone will wish you **смачно́го** (smachnoho), as people do whenever they see you eating.
    phrases:
      - f> Смачно́го! = Enjoy your meal!
      - Деруни́ зі смета́ною, будь ла́ска. = Potato pancakes with sour cream, please.
      - Ду́же сма́чно! = It's delicious!
  - title: Summer in a pot
    body: |
      At the end of summer, apples, pears and plums are dried, sometimes over wood smoke. In winter a few handfuls go into a pot of water, are brought to the boil and then left to steep for hours. The result is **узва́р** (uzvar): brown, a little smoky and sweetened with honey. It is drunk warm or cold, and has no alcohol in it.

      If you so much as sneeze, you will be given **чай** (chai), tea, with raspberry jam or with **кали́на** (kalyna), the bitter red berries of the guelder rose. They are picked after the first frost, which makes them milder.
    phrases:
      - Мо́жна ще узва́ру? = May I have some more uzvar?
      - f> Ось чай з ме́дом. = Here is some tea with honey.
phrases:
  - ^Мо́жна допомогти́? = May I help?
  - f> Смачно́го! = Enjoy your meal!
  - Ду́же сма́чно! = It's delicious!
quiz:
  - id: 1
    say: ^Мо́жна допомогти́?
    en: May I help?
    ask: What is he doing?
    right: Offering to help
    wrong: [Asking for more, Ordering a dish]
    why: Мо́жна asks "may I?", and допомогти́ is "to help".
  - id: 2
    say: Деруни́ зі смета́ною, будь ла́ска.
    en: Potato pancakes with sour cream, please.
    ask: What will the waiter bring?
    right: Potato pancakes
    wrong: [Cabbage dumplings, Tea with raspberries]
    why: Деруни́ are fried from grated potato, and смета́на is the sour cream that goes on top.
  - id: 3
    meaning: f> Смачно́го!
    en: Enjoy your meal!
    wrong: [It's delicious!, Have some tea!]
    why: Смачно́го wishes you a tasty meal. To praise the food, say ду́же сма́чно.
  - id: 4
    fill: f> Ось _чай_ з ме́дом.
    en: Here is some tea with honey.
    wrong:
      узва́р: Узва́р is the drink of dried fruit.
      смета́на: Смета́на is sour cream.
    why: Чай, said "chai", is tea.
  - id: 5
    listen: Ду́же сма́чно!
    en: It's delicious!
    wrong:
      Ду́же га́рно!: That is "very beautiful".
      Ду́же те́пло!: That is "very warm".
    why: Ду́же сма́чно is "very tasty", the two words that every cook is waiting for.
