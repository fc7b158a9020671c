title: Birthdays and name days
summary: Never early, never just two words, and the birthday person pays.
goals: [family, culture]
body: |
  Do not congratulate anyone before the day, as many people think it unlucky. On the day, ring or write, even if you will see them at the weekend.

  **З днем наро́дження!** is only the opening. A list of wishes follows, spoken while you look at the person: health, happiness, love and, these days, peace. Two or three are enough from a learner. At the table, guests may sing **Мно́гая лі́та**, "Many years".

  The person whose birthday it is does the treating. They bring cake to work, and usually pay if they invite you to a restaurant. You bring a present, and often flowers.

  Some also keep a name day, **імени́ни** or **день а́нгела**, on the feast of the saint whose name they share. Many churches moved these feasts 13 days earlier in 2023, so ask which date the person keeps.
phrases:
  - З днем наро́дження! = Happy birthday!
  - f> Бажа́ю ща́стя, здоро́в'я й любо́ві! = I wish you happiness, health and love!
  - Дя́кую за привіта́ння! = Thank you for your good wishes!
  - f> З днем а́нгела! = Happy name day!
