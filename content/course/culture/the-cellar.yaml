title: Jars from the cellar
summary: Why nobody leaves a grandmother's house without a heavy bag.
goals: [family, culture, curiosity]
body: |
  Most village houses have a cellar, a **льох** or **по́гріб**, and many city flats make do with a balcony. All summer and autumn it fills with jars: cucumbers and tomatoes, mushrooms, **компо́т** and **варе́ння**. Preserving them is called "closing" or "twisting" the jars, and many families count theirs in dozens. This is how there can be cherry pie in April.

  When you leave, you will be given some. Refusing because they are heavy will not work, as the jars are a way of looking after you from a distance. They also travel to children in the city by bus, train and parcel post.

  The contents are a gift, but the **ба́нка** is usually a loan. Wash it, keep it, and take it back on your next visit. Say which one you liked best, and expect three more of it.
phrases:
  - Це ^ва́ше варе́ння? = Is this your own jam?
  - f> Візьми́ ще ба́нку огіркі́в. = Take another jar of cucumbers.
  - Дя́кую, ба́нку я поверну́. = Thank you, I will give the jar back.
