title: Because, so and although
summary: Give a reason, name a result, and admit the other side.
blocks:
  - text: |
      A reason can be a clause or a noun. Before a clause, use **бо** or the fuller **тому́ що**. **А́дже** gives a reason that the listener already knows. Before a noun, use **че́рез** with the accusative, usually for an unwelcome cause.

      **Тому́** alone points the other way, to the result.
  - table:
      - Word | English | What follows
      - бо, тому́ що | because | the reason, as a clause
      - а́дже | after all | a known reason
      - че́рез | because of | the reason, as a noun
      - тому́ | so | the result
      - хоча́ | although | a fact that changes nothing
      - одна́к | however | a contrast
      - зате́ | but then | the good side
  - examples:
      - Я нерву́ю, бо за́втра весі́лля. = I am nervous because the wedding is tomorrow.
      - За́втра весі́лля, тому́ я нерву́ю. = The wedding is tomorrow, so I am nervous.
      - f> Я не спа́ла че́рез спе́ку. = I didn't sleep because of the heat.
      - f> Хоча́ я зму́чена, на́стрій га́рний. = Although I am worn out, I am in a good mood.
  - text: |
      When one of these words joins two clauses, a comma stands between the clauses.

      **Watch out.** Leaving що out of тому́ що turns the sentence round: the reason becomes the result.
exercises:
  - id: 1
    fill: Був дощ, _тому́_ ми зали́шилися вдо́ма.
    en: It was raining, so we stayed at home.
    wrong:
      бо: Бо would make our staying the reason for the rain.
      хоча́: Хоча́ means "although".
    why: Staying at home is the result.
  - id: 2
    fill: f> Мені́ су́мно, _бо_ ти дале́ко.
    en: I am sad because you are far away.
    wrong:
      че́рез: Че́рез needs a noun, not a clause.
      тому́: Тому́ brings in a result.
    why: The reason is a clause, so it follows бо.
  - id: 3
    fill: Він запізни́вся че́рез _робо́ту_.
    en: He was late because of work.
    wrong:
      робо́ти: Робо́ти is the genitive.
      робо́тою: Робо́тою is the instrumental.
    why: Че́рез takes the accusative.
  - id: 4
    fill: _Хоча́_ було́ хо́лодно, ми купа́лися.
    en: Although it was cold, we went swimming.
    wrong:
      Зате́: Зате́ brings in a good side, and comes second.
      Че́рез: Че́рез needs a noun, and means "because of".
    why: The cold changed nothing, so it follows хоча́.
  - id: 5
    fill: f> Кімна́та те́мна, _зате́_ ти́ха.
    en: The room is dark, but on the plus side it is quiet.
    wrong:
      а́дже: А́дже gives a reason.
      тому́: Тому́ gives a result.
    why: The quiet makes up for the dark.
  - id: 6
    fill: Подзвони́ їй, _а́дже_ вона́ хвилю́ється.
    en: Ring her; she is worried, after all.
    wrong:
      одна́к: Одна́к means "however".
      хоча́: Хоча́ means "although".
    why: А́дже gives a reason that you both know.
