title: Люби́ти and коха́ти
summary: Two verbs for love, and what to call the person you love.
goals: [family, culture, curiosity]
body: |
  **Люби́ти** covers most kinds of love: for your mother, your friends, your city and your morning coffee. **Коха́ти** is kept for romantic love. **Я тебе́ коха́ю** is a serious declaration, and saying it to your partner's mother, or about her borshch, will get a laugh. Couples say я тебе́ люблю́ as well. Early on, **ти мені́ подо́баєшся**, "I like you", is the lighter thing to say.

  The nouns divide in the same way: **любо́в** is love of any kind, and **коха́ння** is being in love.

  A man is **коха́ний** to his partner, and a woman is **коха́на**. **Со́нечко**, "little sun", suits a partner or a child of either sex. Small animals are popular too, such as **ко́тик**, little cat, and **за́йчик**, little hare.
phrases:
  - Я тебе́ коха́ю. = I love you.
  - f> Я тебе́ теж. = I love you too.
  - До́брого ра́нку, коха́на! = Good morning, my love!
  - f> Я суму́ю за тобо́ю. = I miss you.
  - f> Ма́мо, я тебе́ люблю́. = Mum, I love you.
