title: Kupala Night
summary: Wreaths on the river, a leap over the fire and a flower that does not exist.
goals: [culture, curiosity]
heritage: Ukrainian girl wreath
from: easter+51
to: 06-30
body: |
  **Іва́на Купа́ла** (Ivana Kupala) joins the birthday of John the Baptist to the old customs of midsummer. It begins on the evening of 23 June and runs into the 24th. By the old calendar it is the night before 7 July, and some places still keep it then.
pages:
  - title: A wreath on the water
    body: |
      During the day, girls gather cornflowers, camomile, poppies and grasses, and each plaits a **віно́к** (vinok), a wreath. They wear them through the evening's songs and round dances. At dusk they go down to the river, fix a lit candle to each wreath and let it go.

      Then everyone watches. A wreath that floats well promises a wedding, and the place where it touches the bank shows where the bridegroom will come from. One that circles on the spot means another year's wait. Young men have been known to help fate along by wading in after the right one.
    phrases:
      - f> Це мій віно́к. = This is my wreath.
      - Які́ га́рні кві́ти! = What beautiful flowers!
  - title: Over the fire
    body: |
      The other half of the night belongs to **вого́нь** (vohon), fire. A bonfire is lit near the water, and when it has burned low, people jump over it to leave illness and bad luck behind. Couples jump hand in hand. If they land without letting go, they will stay together.

      In many places a small tree or a straw figure is dressed in ribbons, danced round, and at last drowned or burned. Today you are most likely to see all this at a village festival or an open-air museum. Under wartime curfews, celebrations have often been held by daylight, or not at all.
    phrases:
      - Обере́жно, вого́нь! = Careful, fire!
      - f> Дай ру́ку! = Give me your hand!
      - Стриба́ймо ра́зом! = Let's jump together!
  - title: The fern flower
    body: |
      At midnight, the story goes, **па́пороть** (paporot), the fern, puts out a single fiery flower, deep in the forest and only for a moment. Whoever picks it will see buried treasure, understand the speech of animals and be lucky for life. You must carry it home without looking back, whatever you hear behind you.

      Ferns have no flowers, as everyone knows. That has never stopped young couples from going off to look for one, and taking a long time about it. More practical people rise at dawn to gather herbs for tea, which are thought to be at their strongest that morning.
    phrases:
      - Я шука́ю цвіт па́пороті. = I am looking for the fern flower.
      - f> Яка́ га́рна ніч! = What a beautiful night!
phrases:
  - Які́ га́рні кві́ти! = What beautiful flowers!
  - f> Дай ру́ку! = Give me your hand!
  - f> Яка́ га́рна ніч! = What a beautiful night!
quiz:
  - id: 1
    say: f> Це мій віно́к.
    en: This is my wreath.
    ask: What is she talking about?
    right: A wreath
    wrong: [A flower, A fern]
    why: A віно́к is a wreath, and the way it floats tells her fortune.
  - id: 2
    meaning: f> Дай ру́ку!
    en: Give me your hand!
    wrong: [Let's jump together!, What lovely flowers!]
    why: Дай is "give" and ру́ку is "hand". Couples jump the fire without letting go.
  - id: 3
    fill: Обере́жно, _вого́нь_!
    en: Careful, fire!
    wrong:
      віно́к: Віно́к is a wreath.
      па́пороть: Па́пороть is a fern.
    why: Вого́нь, said "vohon", is fire.
  - id: 4
    say: Я шука́ю цвіт па́пороті.
    en: I am looking for the fern flower.
    ask: What is he doing?
    right: Looking for a flower
    wrong: [Jumping over a fire, Floating a wreath]
    why: Шука́ю is "I am looking for". Цвіт па́пороті, the fern flower, blooms only in the legend.
  - id: 5
    listen: f> Яка́ га́рна ніч!
    en: What a beautiful night!
    wrong: [Яка́ те́пла ніч!, Яка́ га́рна рі́чка!, Яка́ те́пла рі́чка!]
    why: Га́рна is "beautiful", and ніч, said "nich", is night.
