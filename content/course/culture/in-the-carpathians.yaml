title: In the Carpathians
summary: High pastures, sheep's cheese, and how to behave on the path.
goals: [travel, culture]
body: |
  The Carpathians cross the west of Ukraine. Their highest point in the country is **Гове́рла**, at 2,061 metres, and many Ukrainians climb it at least once. It needs no ropes, but the weather changes fast, so start early, take a raincoat, and keep to the paths, which are marked with stripes of paint.

  The country around it is home to the Hutsuls, highlanders known for woodcarving, embroidery and a wooden horn that is longer than its player is tall. In summer, shepherds take their flocks up to the high pastures and make a salty sheep's cheese there. Try it on banosh, a maize porridge cooked with soured cream. By the roadside, people sell mushrooms and bilberries by the jar.

  Walkers greet each other on the path, even as strangers. Tell your host where you are going and when you will be back, and ask which routes are open, especially near the border.
phrases:
  - Чи дале́ко ще до верши́ни? = Is it much further to the summit?
  - f> Куди́ веде́ ця сте́жка? = Where does this path lead?
  - Ми пове́рнемося че́рез п'ять годи́н. = We will be back in five hours.
