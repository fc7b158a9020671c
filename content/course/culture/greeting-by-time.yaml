title: The right hello
summary: Which greeting suits the hour and the company, and what to do with your hands.
goals: [family, travel]
body: |
  If you learn one greeting, make it **до́брий день**. It suits anyone, from morning until early evening. Before about noon you can say **до́брого ра́нку**, and from about six **до́брий ве́чір**. You will also hear до́брого дня, which means the same as до́брий день. Reply with whatever you were given.

  **Приві́т** is for people you call ти. Said to your partner's grandmother at a first meeting, it would sound like "hiya".

  Greet the assistant in a small shop, and neighbours on the stairs. In a village, people often greet everyone they pass. Men commonly shake hands, taking off a glove first. With a woman or an older person, let them offer a hand. Friends and relatives hug, so follow your host's lead. Once a day is enough: if you meet again, a nod will do.
phrases:
  - До́брий день! = Hello!
  - f> До́брого ра́нку! = Good morning!
  - До́брий ве́чір! = Good evening!
  - f> Приві́т! = Hi!
