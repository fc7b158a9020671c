title: Toasts
summary: When to raise your glass, what to say, and how not to drink.
goals: [family, culture]
body: |
  At a celebration people drink together, after a toast, so wait for one before you lift your glass. The host usually begins, with the occasion or the meeting. The third toast is traditionally to love or to the women present. Many tables now also drink to victory and to those defending the country. A toast in memory of the dead is drunk quietly, **without clinking**.

  Your turn may come. One sentence is plenty: thank your hosts, then say **за** and what you are drinking to. The shortest toast of all is **Бу́дьмо!**, "Let us be!" На здоро́в'я is not a toast, but the reply when you thank someone for food.

  You need not empty your glass, or drink alcohol at all. Say **Я не п'ю** at the start, and raise juice or узва́р with everyone else.
phrases:
  - Бу́дьмо! = Cheers!
  - За зу́стріч! = To our meeting!
  - f> За ва́ше здоро́в'я! = To your health!
  - f> Я не п'ю. Мо́жна сік? = I don't drink. May I have juice?
