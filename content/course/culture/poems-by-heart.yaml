title: Poems by heart
summary: Why almost everyone can recite a few lines, and will be glad if you can.
goals: [family, culture]
body: |
  Ukrainian children learn poems **напа́м'ять** from nursery school on. They recite them at the board for a mark, at school celebrations, and often at home for the guests, sometimes standing on a chair.

  So most adults share a stock of lines, above all by Taras Shevchenko, Lesia Ukrainka and Ivan Franko. Begin a famous one and someone will finish it. Living poets fill halls, and their lines travel widely on social media.

  If a child is asked to recite for you, listen to the end and say **Молоде́ць!** Learn four lines yourself, and a grandmother will remember it for years.
phrases:
  - Розкажи́ нам вірш! = Recite a poem for us!
  - f> Ми вчи́ли його́ в шко́лі. = We learned it at school.
  - Я зна́ю оди́н вірш напа́м'ять. = I know one poem by heart.
