title: Saying no to more
summary: How to stop eating without hurting the cook.
goals: [family, culture]
body: |
  A meal starts with **Смачно́го!**, "Enjoy your food". Answer дя́кую, or **навза́єм** if the other person is eating too.

  In many homes, feeding you is how people show that they care, and a first "no" is taken for shyness. An empty plate tends to be refilled. So take small portions, try a little of everything, and remember that the salads and cold dishes may be only the beginning.

  When you really have finished, put the praise before the refusal: **Ду́же сма́чно, але́ я бі́льше не мо́жу.** You may need to say it two or three times, smiling. If there is something you do not eat, tell your hosts before the day, and be exact, since "no meat" may not be taken to include broth. As you leave the table, thank the cook.
phrases:
  - f> Смачно́го! = Enjoy your meal!
  - f> Бері́ть ще! = Have some more!
  - Ду́же сма́чно, але́ я бі́льше не мо́жу. = It is delicious, but I can't eat any more.
  - Ті́льки тро́хи, будь ла́ска. = Just a little, please.
  - Дя́кую, усе́ було́ ду́же сма́чно. = Thank you, everything was delicious.
