title: Independence Day
summary: What happened in 1991, what the flag shows and what to say on the day.
goals: [family, travel, culture, curiosity]
heritage: Kyiv old view
from: 08-17
to: 08-26
body: |
  **День Незале́жності** (Den Nezalezhnosti), on 24 August, is Ukraine's main national holiday, and the day before it is Flag Day. They are dates of the state, so the change in the church calendar did not move them.
pages:
  - title: August 1991
    body: |
      On 24 August 1991, days after a failed coup in Moscow, the parliament in Kyiv declared **Украї́на** (Ukraina) independent. A huge blue and yellow flag was carried into the chamber. On 1 December the question was put to the people. More than ninety per cent of those who voted said **так** (tak), yes, with a majority in every region, Crimea included. Within the month the Soviet Union was gone.

      Ukrainians often speak of independence as restored. The Ukrainian People's Republic had declared it in January 1918, and people look further back still, to the Cossack state and to medieval Kyiv.
    phrases:
      - З Днем Незале́жності! = Happy Independence Day!
      - f> Це Украї́на. = This is Ukraine.
  - title: Blue above yellow
    body: |
      The **пра́пор** (prapor), the flag, has two bands: **си́ній** (synii), blue, above **жо́втий** (zhovtyi), yellow. Children learn it as the sky over a field of wheat, and in July you can see just that from a train window. Under Soviet rule, raising it could send you to prison.

      The coat of arms is the **тризу́б** (tryzub), or trident, which Prince Volodymyr stamped on his coins in Kyiv a thousand years ago. The anthem began as a poem written by Pavlo Chubynskyi in 1862. When it is played, people stand, and many put a hand on their heart.
    phrases:
      - Це наш пра́пор. = This is our flag.
      - f> Си́ній і жо́втий. = Blue and yellow.
  - title: Pride and remembrance
    body: |
      For many years this was a day of parades, concerts and picnics at the end of the summer holidays. Since Russia's full-scale invasion in 2022 it has been quieter, and for many people it means more. They put on embroidered shirts, give to charity, visit graves and ring those who are far from home.

      A short message from a foreign friend is noticed and remembered. Leave out the fireworks, even in pictures. Wish people **мир** (myr), peace, to which they will often add victory. If someone greets you with "Glory to Ukraine", the answer is "Glory to the heroes".
    phrases:
      - Сла́ва Украї́ні! = Glory to Ukraine!
      - f> Геро́ям сла́ва! = Glory to the heroes!
      - Бажа́ю ми́ру й перемо́ги. = I wish you peace and victory.
phrases:
  - З Днем Незале́жності! = Happy Independence Day!
  - Сла́ва Украї́ні! = Glory to Ukraine!
  - f> Геро́ям сла́ва! = Glory to the heroes!
  - Бажа́ю ми́ру й перемо́ги. = I wish you peace and victory.
quiz:
  - id: 1
    listen: З Днем Незале́жності!
    en: Happy Independence Day!
    wrong:
      З Днем Конститу́ції!: That is for Constitution Day.
      З Днем вишива́нки!: That is for Vyshyvanka Day.
    why: Незале́жність is independence. Send this greeting on 24 August.
  - id: 2
    meaning: f> Си́ній і жо́втий.
    en: Blue and yellow.
    wrong: [Peace and victory., The sky and the wheat.]
    why: Си́ній is the blue at the top of the flag, and жо́втий is the yellow below.
  - id: 3
    fill: Це наш _пра́пор_.
    en: This is our flag.
    wrong:
      тризу́б: Тризу́б is the trident on the coat of arms.
      мир: Мир is peace.
    why: Пра́пор, said "prapor", is a flag.
  - id: 4
    say: Сла́ва Украї́ні!
    en: Glory to Ukraine!
    ask: What is the answer?
    right: Геро́ям сла́ва!
    wrong:
      Ки́єву сла́ва!: That would be "glory to Kyiv".
      Козака́м сла́ва!: That would be "glory to the Cossacks".
    why: The answer gives back the word сла́ва, glory, and offers it to the heroes.
