title: Market talk
summary: Tasting, queuing and asking for a little off.
goals: [travel, culture]
heritage: Ukrainian market fair
body: |
  A market is a **ри́нок** or a **база́р**. Prices on the cards are normally per kilo, though eggs go by the ten and berries sometimes by the cup or jar. Ask before you handle anything, as many sellers like to choose for you. With cheese, honey and pickles, tasting is expected: just ask **Мо́жна скуштува́ти?** The word to listen for is **дома́шній**, home-made or home-grown.

  A queue may not look like a line. Ask **Хто оста́нній?**, "Who is last?", and remember who answers. You come after them.

  Bargaining is gentle. You might ask for a little off if you are buying a lot, or late in the day, but not from a pensioner selling a few bunches of dill. Bring small notes and your own bag.
phrases:
  - Хто оста́нній? = Who is last in the queue?
  - f> ^Мо́жна скуштува́ти? = May I have a taste?
  - Скі́льки ко́штує кілогра́м? = How much is a kilo?
  - f> Пів кілогра́ма, будь ла́ска. = Half a kilo, please.
  - А мо́жна тро́хи деше́вше? = Could you make it a little cheaper?
