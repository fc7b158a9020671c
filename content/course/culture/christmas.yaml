title: Christmas and New Year greetings
summary: The Holy Supper, the greetings and their replies, and why there are two dates.
goals: [family, culture, curiosity]
heritage: Ukrainian Christmas carol
body: |
  Most Ukrainians now keep **Різдво́** on 25 December. The Orthodox Church of Ukraine and the Greek Catholic Church changed calendar in 2023. Some families and parishes still keep 7 January, so ask.

  The heart of it is the evening before, **Святве́чір**, on 24 December (6 January by the old calendar). The family sits down at the first star, traditionally to twelve meatless dishes. Begin with a spoonful of **кутя́**, wheat with honey and poppy seed. A spare place may be laid for those who have died or are far away.

  **З Різдво́м!** suits everyone. The religious greeting is **Христо́с народи́вся!**, or Христо́с ся рожда́є! in parts of the west. Do not repeat it back: the reply is **Славі́мо Його́!**

  **З Нови́м ро́ком!** is for New Year's Eve and the days after. Before that, wish people весе́лих свят.
phrases:
  - З Різдво́м! = Merry Christmas!
  - f> Христо́с народи́вся! = Christ is born!
  - Славі́мо Його́! = Let us glorify Him!
  - f> Весе́лих свят! = Happy holidays!
  - З Нови́м ро́ком! = Happy New Year!
