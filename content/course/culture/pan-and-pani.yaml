title: Пан and па́ні
summary: A way to be polite and warm at once, which English lacks.
goals: [family, travel, culture]
body: |
  **Пан** and **па́ні** are the nearest things to Mr and Ms, but they most often go with the *first* name. **Па́ні Іри́но** is respectful without being stiff, which makes it a good choice for your partner's parents, a neighbour or a landlady. It goes with ви. Па́ні says nothing about whether a woman is married.

  With a surname, as in пан Ковале́нко, the tone becomes official, fit for a letter or a reception desk. With a job it is formal too: па́не лі́карю.

  When you speak to a man, пан becomes **па́не**, and his name changes with it. Па́ні never changes, though her name does. Do not add a patronymic: say either па́ні Іри́но or Іри́но Петрі́вно. And introduce yourself by your name alone, without a title.
phrases:
  - До́брий ве́чір, па́ні Іри́но! = Good evening, Iryna!
  - f> Дя́кую, па́не Васи́лю! = Thank you, Vasyl!
  - Це па́ні Оле́на, на́ша сусі́дка. = This is Olena, our neighbour.
  - f> Па́ні та пано́ве! = Ladies and gentlemen!
