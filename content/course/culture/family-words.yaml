title: Who counts as family
summary: Brothers who turn out to be cousins, godparents, and two sets of in-laws.
goals: [family, culture]
heritage: Ukrainian peasant family
body: |
  **Сім'я́** is usually the people you live with. **Роди́на** can mean the same, or stretch to every aunt and cousin. A cousin is a **двою́рідний брат** or **двою́рідна сестра́**, and people often drop the first word. So an only child may well introduce you to her brother. To make clear that you share parents, say **рі́дний брат**.

  Godparents often count as family too. Your child's godfather is your **кум** and the godmother your **кума́**, and they may be at every celebration.

  In-laws have different names on each side. A wife's parents are **тесть** and **те́ща**, and a husband's are **све́кор** and **свекру́ха**. These words are for talking about them. To their faces, use their names, or ма́мо and та́ту if they invite you to after the wedding.
phrases:
  - У вас ^вели́ка роди́на? = Do you have a big family?
  - f> Це мій двою́рідний брат. = This is my cousin.
  - Це моя́ рі́дна сестра́. = This is my own sister.
  - f> Це на́ша кума́. = This is our child's godmother.
