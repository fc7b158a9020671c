title: Honey, apples and nuts
summary: Three August feasts that give thanks for the summer, one crop at a time.
goals: [family, culture, curiosity]
heritage: Ukraine apiary beehive
from: 07-28
to: 08-16
body: |
  **Спас** (Spas) means "the Saviour", and August has three feasts of that name: honey on the 1st, apples on the 6th and nuts on the 16th. By the old calendar, which some families keep, they fall on 14, 19 and 29 August.
pages:
  - title: Honey and poppies
    body: |
      On 1 August people take the new **мед** (med), honey, to church. With it goes a posy of marigolds, mint and dry heads of **мак** (mak), poppy. The day's other name, Makoviia, comes from the Maccabees of the Bible, but it sounded so like the word for poppy that the flower took over. The dish of the day is flat bread, broken up and soaked in honey and ground poppy seed.

      Ukraine is one of Europe's great honey producers. At a market you will be offered tastes: pale acacia, golden sunflower, fragrant lime and dark, strong buckwheat.
    phrases:
      - ^Мо́жна скуштува́ти? = May I have a taste?
      - f> Це наш мед. = This is our honey.
  - title: The first apple
    body: |
      The biggest of the three is Apple Spas on 6 August, the church's feast of the Transfiguration. Baskets come out as they do at Easter, but now they are filled with apples, pears, plums and grapes, and trimmed with flowers and ears of wheat.

      By custom nobody ate a new **я́блуко** (yabluko), apple, until it had been blessed, and some older people still wait. Afterwards there are apples baked with honey, apple pies, and bags of apples pressed on every visitor. In a good year, anyone with a tree has far too many. Taking some home is a kindness.
    phrases:
      - Зі Спа́сом! = Happy Spas!
      - f> Візьмі́ть я́блуко! = Take an apple!
      - Яке́ соло́дке! = How sweet it is!
  - title: Nuts, and a hint of autumn
    body: |
      The third feast, on 16 August, is the quietest. The hazels are ripening, so it is named after the **горі́х** (horikh), the nut. It is also called Bread Spas, because the grain is in and the first loaves can be baked from the new flour.

      By now the nights are cooler, and the storks are gathering in the fields before they fly south. The days may still be hot, but a well-known saying warns that once Spas has come, you should keep your mittens handy. Someone is sure to quote it, probably while you are eating watermelon in the shade.
    phrases:
      - f> Це горі́хи з ме́дом. = These are nuts with honey.
      - Ско́ро о́сінь. = It will soon be autumn.
phrases:
  - Зі Спа́сом! = Happy Spas!
  - ^Мо́жна скуштува́ти? = May I have a taste?
  - f> Візьмі́ть я́блуко! = Take an apple!
quiz:
  - id: 1
    say: ^Мо́жна скуштува́ти?
    en: May I have a taste?
    ask: What is he doing?
    right: Asking for a taste
    wrong: [Offering an apple, Praising the honey]
    why: Скуштува́ти is "to taste", and honey sellers expect to be asked.
  - id: 2
    fill: f> Це наш _мед_.
    en: This is our honey.
    wrong:
      мак: Мак is poppy.
      горі́х: Горі́х is a nut.
    why: Мед, said "med", is honey. It is a distant relative of the English "mead".
  - id: 3
    say: f> Візьмі́ть я́блуко!
    en: Take an apple!
    ask: Which crop is she talking about?
    right: Apples
    wrong: [Honey, Nuts]
    why: Я́блуко is an apple, the fruit of the second and biggest Spas.
  - id: 4
    listen: Ско́ро о́сінь.
    en: It will soon be autumn.
    wrong:
      Ско́ро весна́.: Весна́ is spring.
      Ско́ро лі́то.: Лі́то is summer.
    why: Ско́ро is "soon" and о́сінь is "autumn", so keep your mittens handy.
