title: Plurals
summary: "More than one: the endings -и, -і and -а, and the words that break the rules."
blocks:
  - text: |
      One banana is бана́н, and several are бана́н**и**. Where English adds -s, Ukrainian mostly uses **-и**. After a soft sound, or after ж, ч, ш and щ, it uses **-і**. Neuter words in -о end in **-а**. The form for more than one is the **plural**.
  - table:
      - Rule | One | Several
      - add -и | помідо́р | помідо́ри
      - -а becomes -и | ри́ба | ри́би
      - add -і if soft | лі́кар, день | лікарі́, дні
      - feminine -я becomes -і or -ї | гри́вня, ста́нція | гри́вні, ста́нції
      - -і after ж, ч, ш, щ | гру́ша | гру́ші
      - -о becomes -а | я́блуко | я́блука
  - text: |
      Most words in -ар or -яр take **-і**, as лі́кар does, and so do a few in -ир.

      Some words change inside as well. A last **о** or **е** may drop out, and **і** may turn into **о**. The stress often moves, and a few everyday words go their own way.
  - table:
      - One | Several | Meaning
      - огіро́к | огірки́ | cucumbers
      - стіл | столи́ | tables
      - сестра́ | се́стри | sisters
      - друг | дру́зі | friends
      - дити́на | ді́ти | children
      - люди́на | лю́ди | people
      - ді́вчина, ді́вчинка | дівча́та, дівча́тка | girls
      - о́ко | о́чі | eyes
  - examples:
      - Помідо́ри сві́жі? = Are the tomatoes fresh?
      - f> Це мої́ дру́зі. = These are my friends.
      - Де на́ші гро́ші? = Where is our money?
  - text: |
      **Watch out.** **Гро́ші** (money), **две́рі** (door) and **окуля́ри** (glasses) are always plural. But **карто́пля**, **мо́рква** and **виногра́д** stay singular for a whole bagful of potatoes, carrots or grapes.
rules:
  - { words: noun m, from: consonant, form: nom pl, to: -и }
  - { words: noun m, from: -ар -яр, form: nom pl, to: -і, most: true }
  - { words: noun m, from: -ир, form: nom pl, to: -и -і }
  - { words: noun f, from: -а, form: nom pl, to: -и }
  - { words: noun m, from: -а, form: nom pl, to: -и }
  - { words: noun f, from: -я, form: nom pl, to: -і }
  - { words: noun f, from: -ія -ея -ия -'я, form: nom pl, to: -ї }
  - { words: noun, from: -ь -ж -ч -ш -щ -жа -ча -ша -ща, form: nom pl, to: -і }
  - { words: noun n, from: -о, form: nom pl, to: -а }
exercises:
  - id: 1
    fill: Це сві́жі _бана́ни_.
    en: These are fresh bananas.
    wrong:
      бана́н: Бана́н is one banana.
      бана́на: Бана́на means of a banana. The plural in -а is for neuter words.
    why: Most words that end in a hard consonant add -и.
  - id: 2
    fill: Які́ га́рні _я́блука_!
    en: What lovely apples!
    wrong:
      я́блуко: Я́блуко is one apple.
      я́блук: Я́блук is for after five or бага́то.
    why: Most neuter words change -о to -а.
  - id: 3
    fill: _Гру́ші_ ду́же соло́дкі.
    en: The pears are very sweet.
    wrong:
      Гру́ша: Гру́ша is one pear.
      Гру́шу: Гру́шу is one pear that you want or buy.
    why: After ш the plural ending is -і.
  - id: 4
    fill: Де тут _огірки́_?
    en: Where are the cucumbers here?
    wrong:
      огіро́к: Огіро́к is one cucumber.
      огірка́: Огірка́ means of a cucumber.
    why: The last о of огіро́к drops out before -и.
  - id: 5
    fill: Це на́ші _ді́ти_.
    en: These are our children.
    wrong:
      дити́на: Дити́на is one child.
      дити́ни: Дити́ни looks like a plural, but it means of a child.
    why: "Like English child, дити́на has an irregular plural: ді́ти."
  - id: 6
    fill: Де _мої́_ гро́ші?
    en: Where is my money?
    wrong:
      мій: Money is singular in English, but гро́ші is plural.
      моя́: Моя́ is for one feminine thing.
    why: Гро́ші is always plural, so it takes мої́.
