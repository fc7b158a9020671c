title: A night at the theatre
summary: Coats, bells, flowers, and what happens if the siren sounds.
goals: [culture, travel]
body: |
  Theatre is an ordinary evening out in Ukraine, and popular plays sell out weeks ahead. Kyiv, Lviv and Odesa each have a grand opera house. People tend to dress up a little.

  Leave your coat in the cloakroom, and keep the numbered tag. Taking a winter coat into the hall is thought bad manners. **Three bells** call you to your seat, and after the third you may not be let in. To pass along a row, face the people who are sitting in it.

  At the end the audience often stands, and some carry flowers to the stage for a favourite actor.

  Many theatres have gone on playing through the war. If there is an air-raid alert, the performance stops and the staff direct everyone to a shelter. After a short alert it usually carries on, so keep your ticket.
phrases:
  - Коли́ поча́ток виста́ви? = When does the play start?
  - f> Ви́бачте, де вхід у зал? = Excuse me, where is the entrance to the hall?
  - Нам ду́же сподо́балося! = We liked it very much!
