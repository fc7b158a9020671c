title: "Review: one more story"
situation: On the last evening Olia will not go to sleep without a true story.
grammar: past-habits
review: true
steps:
  - dialogue: Bedtime
    lines:
      - О́ля> То́ме, розкажи́ ка́зку! Ті́льки не дитя́чу, я вже ви́росла. = Tom, tell me a story! Only not a children's one, I'm grown up now.
      - Том> В одні́й дале́кій о́бласті жив бі́дний школя́р. У ньо́го не було́ ні ковзані́в, ні лиж. = In a faraway region there lived a poor schoolboy. He had neither skates nor skis.
      - О́ля> І нія́ких і́грашок? Яке́ сумне́ дити́нство! А що він роби́в? = And no toys at all? What a sad childhood! So what did he do?
      - Том> Щолі́та купа́вся, лови́в ри́бу, ката́вся на коні́ й чита́в коро́ві вго́лос оди́н вірш. = Every summer he swam, fished, rode a horse and read one poem aloud to the cow.
      - О́ля> Я згада́ла! Це ж мій пра́дід Петро́, я ба́чила його́ в сіме́йному альбо́мі. = I remember! That's my great-grandad Petro, I saw him in the family album.
      - Том> Ну от. У цьо́му роду́ ні в ко́го нема́є таємни́ць. = There you are. Nobody in this family has any secrets.
  - id: 1
    meaning: f> Праба́ба була́ ще́дра, і сільські́ ді́ти ї́ли її́ кавуни́.
    en: Great-grandmother was generous, and the village children ate her watermelons.
    wrong:
      - Great-grandmother was generous, and the neighbours' children ate her watermelons.
      - Great-grandmother was rich, and the village children ate her watermelons.
      - Great-grandmother was rich, and the neighbours' children ate her watermelons.
    why: Ще́дра is generous, and сільські́ comes from село́.
  - id: 2
    say: Ми познайо́мили на́ших діді́в, і вони́ всю ніч диви́лися хоке́й.
    en: We introduced our grandfathers, and they watched hockey all night.
    ask: What did the old men do?
    right: They watched hockey all night
    wrong:
      - They watched hockey all evening
      - They played hockey all night
      - They played hockey all evening
    why: Диви́лися is imperfective, because it filled the whole night.
    grammar: past-aspect
  - id: 3
    fill: Узи́мку на на́шому о́зері був тонки́й _лід_.
    en: In winter there was thin ice on our lake.
    wrong:
      льо́ду: Льо́ду would follow не було́.
      льо́дом: Льо́дом is the instrumental.
    why: The ice is the subject and has no ending, so it keeps its і.
    grammar: sound-changes
  - id: 4
    tiles: Дитя́чі і́грашки роби́ли на цьо́му заво́ді.
    en: They used to make children's toys at this factory.
    extra: [зроби́ли, заво́д]
    why: It went on for years, so the verb is роби́ли.
    also:
      - <Дитя́чі і́грашки ~ роби́ли ~ на цьо́му заво́ді>.
  - id: 5
    listen: Він ні з ким не говори́в на змага́ннях.
    en: He didn't talk to anyone at the competition.
    wrong:
      - Він ні з ким не говори́в на заво́ді.
      - Він ні про що не говори́в на змага́ннях.
      - Він ні про що не говори́в на заво́ді.
    why: Ні з ким is "with nobody", and ні про що is "about nothing".
    grammar: nobody-somebody
  - id: 6
    type: (Ми) ви́грали зимо́ві змага́ння, а (|на́ші) сусі́ди програ́ли.
    en: We won the winter competition, and our neighbours lost.
    why: Each is one result, so both verbs are perfective.
    also:
      - (Ми) (ви́грали (зимо́ві|зимо́ве) змага́ння|перемогли́ (в|на) (зимо́вих змага́ннях|зимо́вому змага́нні)|ви́грали зимо́вий ко́нкурс), (а|і) (|на́ші) сусі́ди програ́ли.
    grammar: past-aspect
  - id: 7
    fill: Тут нема́є _нія́кої_ до́шки, пиші́ть у зо́шитах.
    en: There is no board here at all, write in your exercise books.
    wrong:
      нія́ку: Нема́є takes the genitive, not the accusative.
      нія́кого: Нія́кого is masculine, and до́шка is feminine.
      нія́кому: Нія́кому is masculine, and not a genitive.
    why: Нія́кий agrees with the feminine genitive до́шки.
    grammar: nobody-somebody
  - id: 8
    tiles: Ді́ти <куди́сь ~ пішли́> ката́тися на ли́жах.
    en: The children have gone off somewhere to ski.
    extra: [ніку́ди, ли́жі]
    why: There is no не, so "somewhere" is куди́сь.
    also:
      - Ді́ти пішли́ ката́тися (куди́сь на ли́жах|на ли́жах куди́сь).
    grammar: nobody-somebody
  - id: 9
    type: (Ми) щолі́та купа́лися і ї́ли кавуни́.
    en: Every summer we used to go swimming and eat watermelons.
    why: Both are habits, so both verbs are imperfective.
    also:
      - <(ми) ~ (щолі́та|ко́жного лі́та|ко́жне лі́то)> (купа́лися|пла́вали|ходи́ли (купа́тися|пла́вати)) й ї́ли кавуни́.
      - Ми (купа́лися|пла́вали|ходи́ли купа́тися) й ї́ли кавуни́ (щолі́та|ко́жного лі́та).
  - id: 10
    fill: І́грашки лежа́ли всю́ди, і нас за це ча́сто _свари́ли_.
    en: There were toys lying everywhere, and we often got told off for it.
    wrong:
      сва́рять: Сва́рять is what happens now.
    why: The вони́ form with no subject does the work of "we got told off".
  - id: 11
    dictation: Хтось ви́вчив напа́м'ять інстру́кцію до ро́утера.
    en: Somebody has learned the router's instructions by heart.
    why: Хтось takes the same verb form as він.
    grammar: nobody-somebody
  - id: 12
    tiles: Тро́є школярі́в малюва́ли <на до́шці ~ свиню́>.
    en: Three schoolboys were drawing a pig on the board.
    extra: [до́шка, школярі́]
    why: Тро́є takes the genitive plural, and до́шка becomes до́шці.
    also:
      - (Тро́є школярі́в на до́шці|На до́шці тро́є школярі́в) малюва́ли свиню́.
    grammar: sound-changes
  - id: 13
    type: (Ми) гра́ли в хоке́й, хоча́ (в нас) не було́ ковзані́в.
    en: We used to play hockey, although we had no skates.
    why: The habit is imperfective, and не було́ takes the genitive.
    also:
      - (|Рані́ше|Коли́сь) (ми) гра́ли в хоке́й, (хоча́|хоч) ((в нас) не було́|(ми) (|й) не ма́ли) ковзані́в.
      - <ми гра́ли в хоке́й ~ (хоча́|хоч) (в нас не було́ ковзані́в|ковзані́в (у нас) не було́|не ма́ли ковзані́в)>.
      - (Ми (рані́ше|коли́сь)|(Рані́ше|Коли́сь) ми) гра́ли в хоке́й, (хоча́|хоч) (в нас не було́ ковзані́в|ковзані́в (у нас) не було́|не ма́ли ковзані́в).
  - id: 14
    type: Пра́дід був бі́дний, але́ мав коро́ву.
    en: Great-grandfather was poor, but he had a cow.
    why: Мав is the past of ма́ти, and takes the accusative.
    also:
      - (|Мій) (пра́дід|прадіду́сь) був (бі́дний|бі́дним), (але́|проте́|та) ((він) (мав|трима́в) коро́ву|в ньо́го була́ коро́ва|коро́ва в ньо́го була́).
