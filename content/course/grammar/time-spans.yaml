title: For a week, in an hour
summary: How long, how soon and how long ago.
blocks:
  - text: |
      English uses "for" and "in" for several different things, and Ukrainian keeps them apart. The length of time is in the accusative in all of them, which shows in a feminine word: годи́ну, хвили́ну.
  - table:
      - Question | Say | Meaning
      - How long did it go on? | (ці́лу) годи́ну | for a (whole) hour
      - How long is it planned for? | на годи́ну | for an hour
      - How long did it take? | за годи́ну | in an hour
      - How much later? | че́рез годи́ну | in an hour's time
      - How long ago? | годи́ну тому́ | an hour ago
  - text: |
      With no preposition, the action itself fills the time, so the verb is usually imperfective. With **на**, the time begins when the action is over: first you arrive, and then the week starts.
  - examples:
      - Ми йшли ці́лий день. = We walked all day.
      - f> Я приї́хала на ти́ждень. = I have come for a week.
  - text: |
      **За** measures the time to a result, so the verb is usually perfective. **Че́рез** jumps ahead, from now or from a moment in a story. Many people use за for that too, but че́рез never says how long something took.
  - examples:
      - Він спусти́вся за годи́ну. = He got down in an hour.
      - f> Я поверну́ся че́рез годи́ну. = I will be back in an hour.
      - Це було́ рік тому́. = That was a year ago.
  - text: |
      **Watch out.** Для is never "for" a length of time.
exercises:
  - id: 1
    fill: Вони́ пої́хали на мо́ре _на_ мі́сяць.
    en: They have gone to the seaside for a month.
    wrong:
      для: Для is never used with a length of time.
      за: За мі́сяць would be how long it took.
    why: The planned length of a stay follows на.
  - id: 2
    fill: Я прочита́в кни́жку _за_ два дні.
    en: It took me two days to read the book.
    wrong:
      че́рез: Че́рез два дні would be "two days later".
      на: На два дні is for a plan, such as borrowing it.
    why: The time that it takes to reach a result follows за.
  - id: 3
    fill: Гід при́йде _че́рез_ де́сять хвили́н.
    en: The guide will come in ten minutes' time.
    wrong:
      на: На would mean that he will stay for ten minutes.
      пі́сля: Пі́сля goes with an event, such as пі́сля обі́ду.
    why: Че́рез says how much later.
  - id: 4
    fill: Ми чека́ли ці́лу _годи́ну_.
    en: We waited for a whole hour.
    wrong:
      годи́на: A length of time is in the accusative.
      годи́ні: Годи́ні is the locative, as in о котрі́й годи́ні.
    why: How long something goes on needs the accusative, and no preposition.
  - id: 5
    fill: Сезо́н поча́вся ти́ждень _тому́_.
    en: The season began a week ago.
    wrong:
      по́тім: По́тім is "afterwards".
      давно́: Давно́ is "long ago", and takes no length of time.
    why: Тому́ follows the length of time.
  - id: 6
    fill: Я ці́лий ве́чір _збира́в_ рюкза́к.
    en: I spent all evening packing my backpack.
    wrong:
      зібра́в: Зібра́в is the result, and would go with за ве́чір.
      зберу́: Зберу́ is the future.
    why: An action that fills the time is imperfective.
