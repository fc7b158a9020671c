title: Friend or boyfriend?
summary: One little "my" can announce a relationship.
goals: [family, curiosity]
heritage: Ukrainian wedding
body: |
  **Хло́пець** is a lad and **ді́вчина** is a young woman. Add "my" and they become a boyfriend and a girlfriend. The same happens with **чолові́к**, a man or a husband, and in everyday speech with **жі́нка**, a woman or a wife. **Дружи́на** can only be a wife.

  A friend is **друг** or **по́друга**. If you introduce your girlfriend as моя́ по́друга, the family may wonder what has gone wrong. Someone you merely know is знайо́мий or знайо́ма. **Партне́р** and **партне́рка** are used by couples, same-sex couples included, though older listeners may think first of business.

  A married man is **одру́жений**. A married woman is **замі́жня** or одру́жена, and a couple are одру́жені. If relatives ask when the wedding is, a smile and **ще не зна́ємо** will do.
phrases:
  - Це моя́ ді́вчина. = This is my girlfriend.
  - f> Це мій хло́пець. = This is my boyfriend.
  - Ми про́сто дру́зі. = We are just friends.
  - f> Я замі́жня. = I am married.
  - Ще не зна́ємо. = We don't know yet.
