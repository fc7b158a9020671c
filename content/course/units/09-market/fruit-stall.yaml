title: The fruit stall
situation: Oksana takes Tom to the market to see what is fresh today.
grammar: plurals
steps:
  - words: [frukt, hrusha, banan, vynohrad, svizhyi]
  - pattern: More than one
    text: "Most masculine and feminine words end in **-и** in the plural: бана́н**и**, фру́кт**и**. After ж, ч, ш or a soft sound it is **-і**: гру́ш**і**. Neuter -о usually becomes **-а**: я́блук**а**. Adjectives are easy, with **-і** for every gender."
    rules:
      - { words: noun n, from: -о, form: nom pl, to: -а, most: true }
    examples:
      - Фру́кти сві́жі. = The fruit is fresh.
      - Гру́ші ду́же соло́дкі. = The pears are very sweet.
      - Які́ га́рні я́блука! = What lovely apples!
  - id: 1
    meaning: Бана́ни ще зеле́ні.
    en: The bananas are still green.
    wrong:
      - The banana is still green.
      - The pears are still green.
      - The pear is still green.
    why: The -и of бана́ни and the -і of зеле́ні both show that there are several.
  - id: 2
    listen: Це ^ва́ші гру́ші?
    en: Are these your pears?
    wrong:
      Це ва́ші гро́ші?: Гро́ші, with о, is money.
      Це на́ші гру́ші?: На́ші is "our".
      Це на́ші гро́ші?: That is "our money".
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
      сві́жий: Сві́жий is fresh.
      сві́жі: Сві́жі is fresh, and plural.
    why: Виногра́д is a masculine singular, however many grapes there are.
    grammar: adjectives
  - id: 5
    type: (Я) люблю́ фру́кти, особли́во виногра́д.
    en: I love fruit, especially grapes.
    also:
      - (Я) (люблю́|ду́же люблю́|обо́жнюю) фру́кти, (особли́во|а особли́во|на́дто) виногра́д.
      - Мені́ (ду́же) подо́баються фру́кти, особли́во виногра́д.
    why: Fruit in general is plural, фру́кти, while виногра́д is singular. Neither changes as the object.
    mistakes:
      Я люблю́ фрукт, особли́во виногра́д: Фрукт is a single piece. Fruit in general is фру́кти.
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
      - Том> А бана́ни й апельси́ни ^теж дома́шні? = And are the bananas and oranges home-grown too?
      - Продавчи́ня> Ой, ні! Апельси́ни я сама́ купу́ю. Це бі́знес! = Oh, no! I buy the oranges myself. That is business!
      - Том> Тоді́ ми беремо́ гру́ші. = Then we will take the pears.
  - id: 6
    say: f> Я продаю́ гру́ші, а апельси́ни купу́ю.
    en: I sell pears, and I buy oranges.
    ask: What does she do with pears?
    right: She sells them.
    wrong:
      - She buys them.
    why: Продаю́ is the я form of продава́ти, and купу́ю of купува́ти.
    grammar: first-conjugation
    culture: at-the-market
  - id: 7
    fill: Де ви _купу́єте_ хліб?
    en: Where do you buy bread?
    wrong:
      купу́ємо: Купу́ємо goes with ми.
      продаєте́: Продаєте́ is "you sell".
      продаємо́: Продаємо́ is "we sell".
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
    type: (Перепро́шую|Ви́бачте|Проба́чте), де (тут|) ри́нок?
    en: Excuse me, where is the market around here?
    also:
      - (Перепро́шую|Ви́бачте|Проба́чте|Ви́бач), (де тут|тут де|де|де тут є) (ри́нок|база́р)?
      - (Перепро́шую|Ви́бачте|Проба́чте|Скажі́ть, будь ла́ска), (а) де тут (ри́нок|база́р)?
    why: After де, ри́нок keeps its dictionary form. Тут makes it "around here".
    grammar: questions
  - id: 9
    tiles: Тут продаю́ть (сві́жі я́блука|я́блука сві́жі).
    en: They sell fresh apples here.
    also:
      - Сві́жі я́блука <тут ~ продаю́ть>.
      - Продаю́ть <тут ~ сві́жі я́блука>.
      - Тут (сві́жі я́блука|я́блука сві́жі) продаю́ть.
    extra: [сві́жа, я́блуко]
    why: Продаю́ть with no вони́ means people in general. The plural of я́блуко is я́блука.
  - id: 14
    tiles: Ніхто́ не купу́є зеле́ні бана́ни.
    en: Nobody buys green bananas.
    also:
      - Зеле́ні бана́ни ніхто́ не купу́є.
      - Ніхто́ зеле́ні бана́ни не купу́є.
    extra: [хтось, зеле́ний]
    why: Ніхто́ needs не before its verb, and the plural adjective ends in -і.
    grammar: negation
  - id: 12
    type: Бана́ни й апельси́ни ду́же соло́дкі.
    en: The bananas and oranges are very sweet.
    also:
      - (|Ці) (Бана́ни й апельси́ни|Апельси́ни й бана́ни|Бана́ни й помара́нчі) ду́же соло́дкі.
    why: The nouns take -и and the adjective takes -і.
    mistakes:
      Бана́ни й апельси́ни ду́же соло́дкий: "With a plural, the adjective ends in -і: соло́дкі."
  - id: 13
    say: f> Що са́ме ви шука́єте?
    en: What exactly are you looking for?
    ask: You want fresh oranges. What do you answer?
    right: Сві́жі апельси́ни.
    wrong:
      - Сві́жі бана́ни.
      - Соло́дкі апельси́ни.
      - Соло́дкі бана́ни.
    why: Апельси́ни is oranges, whatever it may sound like, and сві́жі is fresh.
  - id: 15
    tiles: Виногра́д ^то́чно соло́дкий?
    en: Are the grapes definitely sweet?
    also:
      - То́чно <виногра́д ~ соло́дкий>?
    extra: [соло́дкі, здає́ться]
    why: То́чно asks the seller to vouch for it. Виногра́д is singular, so it is соло́дкий.
    grammar: adjectives
