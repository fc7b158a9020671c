title: Every family's borshch
summary: How to praise it, and why you should ask for the recipe.
goals: [family, culture, curiosity]
heritage: Ukrainian pottery bowl
body: |
  There is no single recipe for **борщ**. Most have beetroot, cabbage and potato, but one family adds beans, another dried mushrooms, another smoked pears. Green borshch, made with sorrel in spring, is not red at all. In 2022 UNESCO put the culture of cooking Ukrainian borshch on its list of heritage in need of urgent safeguarding.

  It comes with **смета́на**, sour cream, which you stir in yourself, and often with a **пампу́шка**, a soft garlic roll. Many cooks say that it is best on the second day.

  The word ends in "shch", with no t. Do not call it just a soup, and do not compare it with anyone else's. Say that it is delicious, then ask how it is made. Expect the quantities to be **на о́ко**, "by eye".
phrases:
  - Яки́й смачни́й борщ! = What delicious borshch!
  - f> Вам зі смета́ною? = Would you like sour cream with it?
  - Мо́жна ваш реце́пт? = May I have your recipe?
  - Мо́жна ще тро́хи? = May I have a little more?
