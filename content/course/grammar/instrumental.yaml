title: "With and by: the instrumental"
summary: One ending says who you are with, and how you travel or pay.
pattern:
  name: Endings for "with" and "by"
  uses:
    - reasons: [instrumental, preposition-instrumental]
blocks:
  - text: |
      Ка́ва з молок**о́м** is coffee with milk, and плати́ти ка́ртк**ою** is to pay by card. These endings belong to the **instrumental** case, named after the instrument you do something with.

      On its own it means "by" or "using". After **з** it means "together with". It also follows **пе́ред**, before or in front of.
  - table:
      - Kind of word | Word | With, by
      - hard consonant or -о | по́їзд, молоко́ | по́їздом, молоко́м
      - soft, or ж, ч, ш, щ | лі́кар, мо́ре, ніж | лі́карем, мо́рем, ноже́м
      - in -й | трамва́й | трамва́єм
      - in -а | сестра́ | сестро́ю
      - in -жа, -ча, -ша, -ща | пло́ща | пло́щею
      - feminine in -я | бабу́ся, Марі́я | бабу́сею, Марі́єю
      - feminine in a consonant or -ь | сіль | сі́ллю
      - neuter in -я | ща́стя, ім'я́ | ща́стям, ім'я́м
  - text: Most words in -ар or -яр take **-ем**, as лі́кар does.
  - examples:
      - Я ї́ду по́їздом. = I am going by train.
      - f> Я бу́ду із сестро́ю. = I will be with my sister.
      - Подзвони́ пе́ред обі́дом. = Ring before lunch.
  - text: |
      "With me" is **зі мно́ю**. The others are з тобо́ю, з ним, з не́ю, з на́ми, з ва́ми and з ни́ми. Most plurals end in **-ами** or **-ями**: з батька́ми, з дру́зями, but з ді́тьми.

      **Watch out.** Use з for company or an ingredient, never for a tool or transport. You eat борщ **зі** смета́ною, but you eat it ло́жкою, with no з.
rules:
  - { words: noun m, from: consonant, form: ins sg, to: -ом }
  - { words: noun, from: -о, form: ins sg, to: -ом }
  - { words: noun n, from: -е, form: ins sg, to: -ем }
  - { words: noun n, from: -я, form: ins sg, to: -ям }
  - { words: noun f, from: consonant -ь, form: ins sg, to: -ю }
  - { words: noun m, from: -ь -ж -ч -ш -щ, form: ins sg, to: -ем }
  - { words: noun m, from: -ар -яр, form: ins sg, to: -ем, most: true }
  - { words: noun, from: -й, form: ins sg, to: -єм }
  - { words: noun, from: -а, form: ins sg, to: -ою }
  - { words: noun, from: -жа -ча -ша -ща, form: ins sg, to: -ею }
  - { words: noun f, from: -я, form: ins sg, to: -ею -єю }
  - { words: noun, from: consonant -й -ь -а -я -о -е -и -і, form: ins pl, to: -ами -ями, most: true }
exercises:
  - id: 1
    fill: Ми ї́демо _авто́бусом_.
    en: We are going by bus.
    wrong:
      авто́бус: The dictionary form cannot say "by bus".
      авто́бусі: Авто́бусі needs в or на before it.
    why: The ending -ом does the work of English "by".
  - id: 2
    fill: Я бу́ду з _Окса́ною_.
    en: I will be with Oksana.
    wrong:
      Окса́ни: After з, this ending would mean from.
      Окса́ну: Окса́ну is for seeing or meeting her.
    why: After з, meaning with, the -а of this word becomes -ою.
  - id: 3
    fill: Чай з _лимо́ном_, будь ла́ска.
    en: Tea with lemon, please.
    wrong:
      лимо́на: Лимо́на follows без, without.
      лимо́н: The dictionary form cannot follow з here.
    why: An ingredient takes з and the instrumental.
  - id: 4
    fill: Ти ^пі́деш зі _мно́ю_?
    en: Will you go with me? (informal)
    wrong:
      мені́: Мені́ means to me.
      тобо́ю: З тобо́ю means with you.
      тобі́: Тобі́ means to you.
    why: With me is always зі мно́ю.
  - id: 5
    fill: Мо́жна плати́ти _ка́рткою_?
    en: May I pay by card?
    wrong:
      ка́ртку: Ка́ртку is for a card that you take or look for.
      ка́ртка: The dictionary form cannot say "by card".
    why: The card is your instrument, so it ends in -ою and needs no з.
  - id: 6
    fill: Зустрі́немося пе́ред _теа́тром_.
    en: Let's meet in front of the theatre.
    wrong:
      теа́тру: Теа́тру would follow бі́ля, near.
      теа́трі: Теа́трі would follow у, in.
    why: Пе́ред takes the instrumental.
