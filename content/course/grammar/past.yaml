title: The past tense
summary: Four endings, chosen by gender and number, say what happened.
pattern:
  name: Verb endings in the past
  uses:
    - reasons: [past-gender]
blocks:
  - text: |
      He worked: він працюва́**в**. She worked: вона́ працюва́**ла**. To talk about the past, take **-ти** off the dictionary form and add **-в** for a man, **-ла** for a woman, **-ло** for a neuter thing or **-ли** for several. One form covers "worked", "was working" and "used to work".
  - table:
      - Who | чита́ти | бу́ти
      - "a man: я, ти, він | чита́в | був"
      - "a woman: я, ти, вона́ | чита́ла | була́"
      - воно́ | чита́ло | було́
      - ми, ви, вони́ | чита́ли | були́
  - text: |
      The present does without "to be", but the past needs it. With no person or thing to match, use **було́**. A verb in -ся keeps it at the very end: диви́вся, диви́лася.
  - examples:
      - Учо́ра я працюва́в. = I worked yesterday.
      - f> Я була́ вдо́ма. = I was at home.
      - Було́ хо́лодно. = It was cold.
  - text: Verbs in -гти, -кти and -зти, and some in -сти, have no -в for a man, and their vowel often changes.
  - table:
      - Irregular | він | вона́ | вони́
      - іти́ | ішо́в | ішла́ | ішли́
      - могти́ | міг | могла́ | могли́
      - нести́ | ніс | несла́ | несли́
      - принести́ | прині́с | принесла́ | принесли́
      - поме́рти | поме́р | поме́рла | поме́рли
      - ї́сти | їв | ї́ла | ї́ли
  - text: |
      **Watch out.** Я and ти have no ending of their own here: it depends on whether the person is a man or a woman. Polite **ви** always takes **-ли**, even for one person.
rules:
  - { words: verb, from: -ти, form: past m, to: -в }
  - { words: verb, from: -гти, form: past m, to: -г }
  - { words: verb, from: -кти, form: past m, to: -к }
  - { words: verb, from: -зти, form: past m, to: -з }
  - { words: verb, from: -нести -рости, form: past m, to: -с }
  - { words: verb, from: -ти, form: past f, to: -ла }
  - { words: verb, from: -ти, form: past n, to: -ло }
  - { words: verb, from: -ти, form: past pl, to: -ли }
  - { words: verb, from: -тися, form: past m, to: -вся }
  - { words: verb, from: -тися, form: past f, to: -лася }
exercises:
  - id: 1
    fill: f> Учо́ра я _працюва́ла_.
    en: I worked yesterday. (a woman speaking)
    wrong:
      працюва́в: A man says працюва́в.
      працю́ю: Працю́ю is the present.
    why: A woman uses -ла about herself.
  - id: 2
    fill: Том _був_ удо́ма.
    en: Tom was at home.
    wrong:
      була́: Була́ is for a woman.
      були́: Були́ is for several people, or for ви.
    why: Tom is a man, so was is був.
  - id: 3
    fill: Па́ні Іри́но, де ви _були́_?
    en: Iryna, where were you? (polite)
    wrong:
      була́: She is one woman, but ви always takes the plural.
      було́: Було́ is for neuter things and the weather.
    why: Polite ви takes -ли, even for one person.
  - id: 4
    fill: Учо́ра _було́_ те́пло.
    en: It was warm yesterday.
    wrong:
      був: Був needs a masculine word, such as дощ.
      була́: Була́ needs a feminine word, such as пого́да.
    why: "With no person or thing to match, the verb is neuter: було́."
  - id: 5
    fill: Ми _диви́лися_ фільм.
    en: We were watching a film.
    wrong:
      ди́вимося: Ди́вимося is the present.
      диви́вся: Диви́вся is for one man.
    why: The plural ending -ли comes first, then -ся.
  - id: 6
    fill: Він не _міг_ говори́ти.
    en: He could not talk.
    wrong:
      могла́: Могла́ is for a woman.
      мо́же: Мо́же is the present.
    why: "Могти́ is irregular: its masculine past is міг, with no -в."
