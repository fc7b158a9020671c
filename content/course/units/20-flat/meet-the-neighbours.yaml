title: Meet the neighbours
situation: Tom and Oksana go downstairs with a box of sweets, to apologise for the water.
grammar: plural-cases
steps:
  - words: [poznaiomytysia, susidnii, pensionerka, pes, dekilka]
  - id: 1
    meaning: f> У сусі́дній кварти́рі живе́ пенсіоне́рка з псом.
    en: A pensioner with a dog lives in the flat next door.
    wrong:
      - A pensioner with a cat lives in the flat next door.
      - A student with a dog lives in the flat next door.
      - A student with a cat lives in the flat next door.
    why: "Сусі́дній is \"next-door\", and пес drops its е before an ending: з псом."
    grammar: instrumental
  - words: [zaprosyty, poprosyty, zavazhaty, shum, vidremontuvaty]
  - id: 2
    listen: Ми запроси́ли сусі́дів зайти́.
    en: We invited the neighbours to drop in.
    wrong:
      - Ми запроси́ли сусі́да зайти́.
      - Ми попроси́ли сусі́дів зайти́.
      - Ми попроси́ли сусі́да зайти́.
    why: Запроси́ти is to invite, and попроси́ти is to ask. For people, the accusative plural is the same as the genitive.
  - dialogue: The flat below
    lines:
      - Том> До́брий ве́чір! Ми переї́хали й хо́чемо познайо́митися. Ви́бачте за во́ду й за шум. = Good evening! We have moved in and want to introduce ourselves. Sorry about the water and the noise.
      - Мико́ла> Я Мико́ла. Сте́ля тро́хи мо́кра, а шум мені́ не заважа́є. = I'm Mykola. The ceiling is a little wet, but the noise doesn't bother me.
      - Окса́на> Яки́й смішни́й пес! Ваш? = What a funny dog! Is he yours?
      - Мико́ла> Ні. Пенсіоне́рка навпро́ти попроси́ла взя́ти його́ на де́кілька днів. Ще на Вели́кдень. = No. The pensioner opposite asked me to take him for a few days. Back at Easter.
      - Окса́на> Ми хоті́ли запроси́ти вас на чай, але́ кран злама́вся, а ма́йстер не прийшо́в. = We wanted to invite you for tea, but the tap has broken, and the repairman hasn't come.
      - Мико́ла> Є кра́щий варіа́нт. Я цей кран п'ять разі́в ремонтува́в. = There's a better option. I've worked on that tap five times.
      - Том> Ремонтува́ли чи відремонтува́ли? = Worked on it, or fixed it?
      - Мико́ла> Розу́мний хло́пець! Сього́дні відремонту́ю. = Clever lad! Today I'll fix it.
  - id: 3
    fill: Наш пес не заважа́є _сусі́дам_.
    en: Our dog doesn't disturb the neighbours.
    wrong:
      сусі́дів: Сусі́дів is the genitive or accusative, but заважа́ти takes the dative.
      сусі́дах: Сусі́дах is the locative.
    why: Заважа́ти takes the dative, which in the plural ends in -ам.
  - id: 4
    say: f> Я ляга́ю ра́но, тому́ прошу́ ви́мкнути му́зику.
    en: I go to bed early, so I am asking you to turn off the music.
    ask: What does she want?
    right: The music turned off
    wrong:
      - The music turned on
      - The television turned off
      - The television turned on
    why: Прошу́ with an infinitive is a polite request, and ви́мкнути is to turn off.
    grammar: imperative
  - id: 5
    fill: Ма́йстер наре́шті _відремонтува́в_ кран, і він не тече́.
    en: The repairman has finally fixed the tap, and it isn't leaking.
    wrong:
      ремонтува́в: Ремонтува́в says only that he worked on it. Here there is a result.
    why: The tap works now, so the verb is perfective.
    grammar: past-aspect
  - id: 6
    tiles: (Ми) <познайо́милися ~ із сусі́дами> випадко́во.
    en: We met the neighbours by chance.
    extra: [сусі́дів, сусі́дам]
    why: You get acquainted "with" people, so the noun is in the instrumental plural.
    also:
      - (Ми) випадко́во <познайо́милися ~ із сусі́дами>.
      - (Ми) познайо́милися випадко́во із сусі́дами.
      - Із сусі́дами (ми) <познайо́милися ~ випадко́во>.
  - id: 7
    meaning: f> Пенсіоне́рці ну́дно, і вона́ запроси́ла нас ви́пити ча́ю.
    en: The pensioner is bored, and she has invited us for tea.
    wrong:
      - The pensioner is bored, and she has invited us for coffee.
      - The pensioner is tired, and she has invited us for tea.
      - The pensioner is tired, and she has invited us for coffee.
    why: "The person who is bored is in the dative, where к becomes ц: пенсіоне́рці."
    grammar: dative
  - id: 8
    type: Пенсіоне́рка попроси́ла (нас) не ста́вити ві́дра на схо́дах.
    en: The pensioner asked us not to put buckets on the stairs. (a woman)
    why: "What should not be done at all is imperfective: не ста́вити."
    also:
      - Пенсіоне́рка ((попроси́ла|проси́ла) (нас)|нас (попроси́ла|проси́ла)) не ста́вити <(ві́дра|ві́дер) ~ на (схо́дах|схо́ди)>.
      - Пенсіоне́рка (попроси́ла|проси́ла), щоб ми не ста́вили (ві́дра|ві́дер) на (схо́дах|схо́ди).
  - id: 9
    type: (Я) (проки́нувся/проки́нулася), (бо|тому́ що) (почу́в/почу́ла) шум у сусі́дній кварти́рі.
    en: I woke up because I heard a noise in the flat next door.
    why: Сусі́дній is a soft adjective. Its feminine locative is also сусі́дній.
    also:
      - (Я) (проки́нувся/проки́нулася), (бо|тому́ що) (я) (почу́в/почу́ла) <(шум|га́лас|звук|яки́йсь шум) ~ (у сусі́дній кварти́рі|із сусі́дньої кварти́ри)>.
      - (Я) ((проки́нувся/проки́нулася)|(просну́вся/просну́лася)), (бо|тому́ що) (почу́в/почу́ла) (шум|га́лас) у (сусі́дній кварти́рі|кварти́рі (по́руч|по́ряд)).
      - (Я) (проки́нувся/проки́нулася), а́дже (почу́в/почу́ла) шум у сусі́дній кварти́рі.
    grammar: sequence
  - id: 10
    tiles: Ма́йстер ремонтува́в розе́тку у кварти́рі навпро́ти.
    en: The repairman was fixing a socket in the flat opposite.
    extra: [відремонтува́в, розе́тка]
    why: "\"Was fixing\" describes the work, so the verb is imperfective."
    also:
      - У кварти́рі навпро́ти ма́йстер ремонтува́в розе́тку.
      - Ма́йстер у кварти́рі навпро́ти ремонтува́в розе́тку.
      - Ма́йстер ремонтува́в у кварти́рі навпро́ти розе́тку.
    grammar: past-aspect
  - id: 11
    dictation: На Різдво́ тут було́ ве́село.
    en: It was fun here at Christmas.
    why: На names the holiday on which something happened.
    grammar: past
  - id: 12
    tiles: Над крі́слом <ви́сить ~ де́кілька карти́н>.
    en: Several pictures hang above the armchair.
    extra: [карти́ни, крі́слі]
    why: Де́кілька takes the genitive plural, and its verb is usually singular.
    also:
      - Де́кілька карти́н <ви́сить ~ над крі́слом>.
  - id: 13
    type: (Ми) запроси́ли (дру́зів|свої́х дру́зів), (але́|проте́) (ми) не хо́чемо (вам заважа́ти|заважа́ти вам).
    en: We have invited friends, but we don't want to disturb you. (polite)
    why: Дру́зів is the accusative of people, and заважа́ти takes the dative вам.
    also:
      - (Ми) (запроси́ли|покли́кали) дру́зів, (але́|проте́) (|ми) не хо́чемо (<вас ~ (турбува́ти|потурбува́ти)>|<вам ~ зава́дити>).
      - (Ми) покли́кали дру́зів, (але́|проте́) (ми) не хо́чемо <вам ~ заважа́ти>.
    mistakes:
      Ми запроси́ли дру́зі, але́ не хо́чемо вам заважа́ти: "When people are the object, the plural looks like the genitive: дру́зів."
