title: One way, or to and fro
summary: Verbs of motion come in pairs, one for a trip under way and one for trips in general.
blocks:
  - text: |
      **Іду́** shows you on your way somewhere. **Ходжу́** says that you go there and come back, as a rule. The verbs for riding, carrying and leading work in the same way. Both verbs of each pair are imperfective.
  - table:
      - Meaning | One way | To and fro
      - walk | іти́, іду́ | ходи́ти, ходжу́
      - ride | ї́хати, ї́ду | ї́здити, ї́жджу
      - run | бі́гти, біжу́ | бі́гати, бі́гаю
      - carry | нести́, несу́ | носи́ти, ношу́
      - take on wheels | везти́, везу́ | вози́ти, вожу́
      - take on foot | вести́, веду́ | води́ти, воджу́
  - text: |
      Use the one-way verb for one trip that is under way or planned. Use the other for a habit, for moving about with no goal, and for a skill. In the past, it also tells of one whole trip, there and back. You will hear the one-way verb for a routine too, when the speaker pictures one leg of it: щора́нку я йду на робо́ту.
  - examples:
      - Я везу́ батькі́в на вокза́л. = I am driving my parents to the station.
      - f> Я щора́нку воджу́ си́на до шко́ли. = I walk my son to school every morning.
      - Учо́ра ми ходи́ли в теа́тр. = Yesterday we went to the theatre.
      - f> Коли́ я йшла додо́му, поча́вся дощ. = When I was walking home, it started to rain.
  - text: |
      **Watch out.** Носи́ти also means "to wear", and води́ти "to drive a car". The one-way verbs have an irregular past: **ішо́в**, **біг**, **ніс**, **віз** and **вів** for a man, and ішла́, бі́гла, несла́, везла́ and вела́ for a woman. Only ї́хав is regular.
exercises:
  - id: 1
    fill: Приві́т! Куди́ ти _несе́ш_ цю ва́зу?
    en: Hi! Where are you taking that vase? (on foot)
    wrong:
      но́сиш: Но́сиш is a habit, but this is one trip, now.
      веде́ш: A vase cannot walk beside you.
      во́диш: Во́диш is for walking someone somewhere regularly.
    why: One trip with something in your hands is нести́.
  - id: 2
    fill: Цей воді́й щодня́ _во́зить_ хліб.
    en: This driver delivers bread every day.
    wrong:
      во́дить: Во́дить is for people and animals on foot, or for driving the van itself.
      веде́: Веде́ is for leading someone, on one trip.
      несе́: Несе́ is one trip on foot.
    why: A load on wheels, day after day, takes вози́ти.
  - id: 3
    fill: У субо́ту ми _ї́здили_ в село́, а вве́чері вже були́ вдо́ма.
    en: On Saturday we went to the village, and were home by the evening. (there and back)
    wrong:
      ї́хали: Ї́хали shows you on the road, one way.
      ї́демо: Ї́демо is a trip under way or planned.
      ї́здимо: Ї́здимо is a habit in the present.
    why: A whole trip, there and back, takes ї́здити.
  - id: 4
    fill: Вона́ за́вжди _но́сить_ окуля́ри.
    en: She always wears glasses.
    wrong:
      несе́: Несе́ would mean that she is carrying them somewhere.
      везе́: Везе́ is for taking them somewhere by transport.
      во́зить: Во́зить is for transporting them regularly.
    why: Only носи́ти means "to wear".
  - id: 5
    fill: Ти до́бре _во́диш_ маши́ну.
    en: You are a good driver. (informal)
    wrong:
      во́зиш: Во́зиш would mean that you transport the car.
      везе́ш: Везе́ш would mean that you are transporting it now.
      несе́ш: Несе́ш would mean that it is in your arms.
    why: The skill of driving is води́ти.
  - id: 6
    fill: Я зустрі́в Мико́лу, коли́ _йшов_ на робо́ту.
    en: I met Mykola when I was on my way to work.
    wrong:
      ходи́в: Ходи́в is a habit, or a trip there and back.
      ходжу́: Ходжу́ is a habit in the present.
      йду: Йду is the present.
    why: Being on the way, in one direction, takes іти́.
