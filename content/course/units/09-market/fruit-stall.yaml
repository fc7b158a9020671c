title: The fruit stall
situation: Oksana takes Tom to the market to see what is fresh today.
grammar: plurals
steps:
  - words: [frukt, hrusha, banan, vynohrad, svizhyi]
  - pattern: More than one
    text: "Most masculine and feminine words end in **-и** in the plural: бана́н**и**, фру́кт**и**. After ж, ч, ш or a soft sound it is **-і**: гру́ш**і**. Neuter -о becomes **-а**: я́блук**а**. Adjectives are easy, with **-і** for every gender."
    examples:
      - Фру́кти сві́жі. = The fruit is fresh.
      - Гру́ші ду́же соло́дкі. = The pears are very sweet.
      - Які́ га́рні я́блука! = What lovely apples!
  - id: 1
    meaning: Бана́ни ще зеле́ні.
    en: The bananas are still green.
    wrong:
      - The banana is still green.
      - The bananas are already sweet.
      - The pears are still green.
    why: The -и of бана́ни and the -і of зеле́ні both show that there are several.
  - id: 2
    listen: Це ^ва́ші гру́ші?
    en: Are these your pears?
    wrong:
      Це ва́ші гро́ші?: Гро́ші, with о, is money.
      Це ва́ша гру́ша?: That would be one pear.
    why: Гру́ша becomes гру́ші in the plural, because -і follows ш.
  - id: 3
    fill: Я́блука ду́же _сві́жі_.
    en: The apples are very fresh.
    wrong:
      сві́жа: Я́блука ends in -а, but it is a plural, not a feminine word.
      сві́же: Сві́же is for one apple, я́блуко.
    why: Я́блука is plural, and a plural adjective ends in -і.
  - id: 4
    fill: Виногра́д _соло́дкий_?
    en: Are the grapes sweet?
    wrong:
      соло́дкі: Grapes are plural in English, but виногра́д is singular.
      соло́дка: Виногра́д ends in a consonant and is masculine.
    why: Виногра́д is a masculine singular, however many grapes there are.
    grammar: adjectives
  - id: 5
    type: (Я) <люблю́ ~ фру́кти>.
    en: I love fruit.
    also:
      - Фру́кти я люблю́.
      - (Я) (ду́же люблю́|обо́жнюю) фру́кти.
      - Мені́ (ду́же) подо́баються фру́кти.
    why: Fruit in general is plural, фру́кти. Plural things do not change as the object.
    mistakes:
      Я люблю́ фрукт: Фрукт is a single piece. Fruit in general is фру́кти.
  - words: [rynok, prodavaty, kupuvaty, apelsyn]
  - pattern: Buying and selling
    text: 'Both verbs lose -ва- in the present: я **купу́ю**, ти **купу́єш**, and я **продаю́**, ви **продаєте́**, вони́ **продаю́ть**. Купува́ти is what you do as a rule, while купи́ти is one purchase. Learn **на ри́нку**, "at the market", as it is.'
    examples:
      - Я купу́ю о́вочі на ри́нку. = I buy vegetables at the market.
      - Тут продаю́ть фру́кти. = They sell fruit here.
  - dialogue: Fresh from the orchard
    lines:
      - Окса́на> Ось наш ри́нок. Я за́вжди купу́ю тут фру́кти. = Here is our market. I always buy fruit here.
      - Том> До́брий день! Гру́ші сві́жі? = Hello! Are the pears fresh?
      - Продавчи́ня> Звича́йно! І гру́ші, і я́блука, і виногра́д. Усе́ дома́шнє! = Of course! The pears, the apples and the grapes. It is all home-grown!
      - Том> А бана́ни ^теж дома́шні? = And are the bananas home-grown too?
      - Продавчи́ня> Ні, бана́ни я ті́льки продаю́. = No, the bananas I only sell.
      - Том> Тоді́ ми беремо́ гру́ші. = Then we will take the pears.
  - id: 6
    say: f> Бана́ни я ті́льки продаю́.
    en: The bananas I only sell.
    ask: What does she do with the bananas?
    right: She sells them.
    wrong: [She buys them., She eats them.]
    why: Продаю́ is the я form of продава́ти. "I buy" would be купу́ю.
    grammar: first-conjugation
    culture: at-the-market
  - id: 7
    fill: Де ви _купу́єте_ хліб?
    en: Where do you buy bread?
    wrong:
      продаєте́: Продаєте́ is "sell".
      купува́ти: That is the dictionary form. With ви, -ва- drops out and the ending is -єте.
    why: Купува́ти works like працюва́ти, so with ви it is купу́єте.
    grammar: first-conjugation
  - id: 8
    tiles: (Ми) <купу́ємо ~ фру́кти ~ на ри́нку>.
    en: We buy fruit at the market.
    also:
      - Фру́кти ми купу́ємо на ри́нку.
      - На ри́нку ми купу́ємо фру́кти.
    extra: [ри́нок, продаємо́]
    why: Купу́ємо tells of a habit, and на ри́нку says where.
    grammar: first-conjugation
    culture: at-the-market
  - id: 9
    tiles: Тут продаю́ть (сві́жі я́блука|я́блука сві́жі).
    en: They sell fresh apples here.
    also:
      - Сві́жі я́блука <тут ~ продаю́ть>.
      - Продаю́ть <тут ~ сві́жі я́блука>.
      - Тут (сві́жі я́блука|я́блука сві́жі) продаю́ть.
    extra: [сві́жа, я́блуко]
    why: Продаю́ть with no вони́ means people in general. The plural of я́блуко is я́блука.
  - id: 10
    type: (|Чи) У вас ^є гру́ші?
    en: Do you have pears? (polite)
    also:
      - (|Чи) (Є у вас гру́ші|Гру́ші у вас є|У вас гру́ші є|Є гру́ші|Гру́ші є)?
      - (|Чи) (Ви) <ма́єте ~ гру́ші>?
      - Чи ма́єте ви гру́ші?
      - (|Чи) <Є ~ гру́ші> у вас?
    why: "After ш the plural ends in -і: гру́ші."
    mistakes:
      У вас є гро́ші: That asks whether they have money. Pears are гру́ші.
  - id: 11
    type: Де (|тут) ри́нок?
    en: Where is the market?
    also:
      - Ри́нок де?
      - Де є ри́нок?
      - Де база́р?
      - Де (тут|є) база́р?
      - Де розташо́ваний (ри́нок|база́р)?
    why: After де, ри́нок keeps its dictionary form.
    grammar: questions
  - id: 12
    type: <Бана́ни ~ ду́же соло́дкі>.
    en: The bananas are very sweet.
    also:
      - Ці бана́ни ду́же соло́дкі.
    why: The noun takes -и and the adjective takes -і.
    mistakes:
      Бана́ни ду́же соло́дкий: "With a plural, the adjective ends in -і: соло́дкі."
