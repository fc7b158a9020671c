title: Something sweet
situation: Tom and Oksana choose a dessert and find out what the other one loves.
grammar: accusative
steps:
  - words: [liubyty, solodkyi, morozyvo, shokolad]
  - pattern: What you love
    text: Люби́ти covers both "love" and "like". It runs я **люблю́**, ти **лю́биш**, він **лю́бить**, ми **лю́бимо**, ви **лю́бите**, вони́ **лю́блять**. Follow it with a thing in the accusative or with a verb in its dictionary form.
    examples:
      - Я люблю́ соло́дку ка́ву. = I like sweet coffee.
      - Ти ^лю́биш готува́ти? = Do you like cooking?
  - id: 1
    meaning: Ма́ма ду́же лю́бить чо́рний шокола́д.
    en: Mum really loves dark chocolate.
    wrong:
      - Mum really wants dark chocolate.
      - Mum really loves hot chocolate.
      - Mum really wants hot chocolate.
    why: Dark chocolate is "black" in Ukrainian, and ду́же before лю́бить means "very much".
  - id: 2
    fill: Ти ^_лю́биш_ моро́зиво?
    en: Do you like ice cream?
    wrong:
      люблю́: Люблю́ goes with я.
      хо́чеш: Хо́чеш is "you want".
      хо́чу: Хо́чу is "I want".
    why: With ти it is лю́биш. The extra л of люблю́ is gone, and the stress is at the front.
    grammar: second-conjugation
  - id: 3
    fill: Та́то лю́бить _соло́дку_ ка́ву.
    en: Dad likes sweet coffee.
    wrong:
      соло́дка: Соло́дка goes with ка́ва. With ка́ву it ends in -у too.
      холо́дну: Холо́дну is cold.
      холо́дна: Холо́дна is cold, and goes with ка́ва.
    why: What you love is in the accusative, so both words end in -у.
  - id: 4
    type: (Я) люблю́ шокола́д, особли́во чо́рний.
    en: I love chocolate, especially dark chocolate.
    also:
      - (Я) (люблю́|ду́же люблю́|обо́жнюю) шокола́д, (особли́во|а особли́во|на́дто) (чо́рний|те́мний) (шокола́д).
      - Мені́ подо́бається шокола́д, особли́во (чо́рний|те́мний) (шокола́д).
    why: "The я form has an extra л and is stressed on the ending: люблю́. Шокола́д need not be repeated."
    mistakes:
      Я лю́бить шокола́д, особли́во чо́рний: Лю́бить goes with він or вона́. With я it is люблю́.
    grammar: second-conjugation
  - words: [braty, shchos, pechyvo, smachnyi]
  - pattern: I'll have something sweet
    text: 'In a café, people "take" what they choose: я **беру́**, ти **бере́ш**, він **бере́**, ми **беремо́**, ви **берете́**, вони́ **беру́ть**. After **щось**, an adjective has the neuter ending **-е**.'
    examples:
      - Я беру́ торт. = I am having the cake.
      - ^Хо́чеш щось соло́дке? = Do you want something sweet?
  - dialogue: Nothing for me
    lines:
      - Том> Окса́но, ^хо́чеш щось соло́дке? = Oksana, do you want something sweet?
      - Окса́на> Ні, дя́кую, я не голо́дна. А що ти бере́ш? = No, thank you, I am not hungry. What are you having?
      - Том> Я беру́ моро́зиво й пе́чиво. = I am having ice cream and biscuits.
      - Окса́на> Моро́зиво смачне́? Мо́жна спро́бувати? = Is the ice cream good? Can I try it?
      - Том> Окса́но, де моє́ моро́зиво? = Oksana, where is my ice cream?
      - Окса́на> Ви́бач! Там шокола́д, а я ду́же люблю́ шокола́д. = Sorry! It has chocolate in it, and I really love chocolate.
  - id: 5
    say: f> А що ти бере́ш?
    en: And what are you having?
    ask: Which answer fits?
    right: Я беру́ пе́чиво.
    wrong:
      - Ти бере́ш пе́чиво.
    why: A question with ти бере́ш is answered with я беру́. Пе́чиво is biscuits.
    grammar: first-conjugation
  - id: 6
    listen: Пе́чиво ду́же смачне́.
    en: The biscuits are delicious.
    wrong:
      - Моро́зиво ду́же смачне́.
      - Пе́чиво ду́же соло́дке.
      - Моро́зиво ду́же соло́дке.
    why: Пе́чиво is a neuter singular, however many biscuits there are, so they are смачне́.
    grammar: adjectives
  - id: 7
    fill: Я хо́чу щось _холо́дне_.
    en: I want something cold.
    wrong:
      холо́дну: Холо́дну needs a feminine noun, such as во́ду.
      холо́дна: Холо́дна goes with a feminine noun, such as вода́.
    why: Щось counts as neuter, so the adjective ends in -е.
    grammar: adjectives
  - id: 12
    type: (|Чи) (Ви) <^лю́бите ~ ка́ву>?
    en: Do you like coffee? (polite)
    also:
      - Чи лю́бите ви ка́ву?
      - Ка́ву ви лю́бите?
      - (|Чи) <Вам ~ подо́бається> ка́ва?
      - (|Чи) <Вам ~ ка́ва> подо́бається?
    why: Лю́бите is the ви form, and ка́ва becomes ка́ву as the thing that is liked.
    mistakes:
      Ви лю́бите ка́ва: "What you like is in the accusative: ка́ву."
  - id: 8
    tiles: (Ми) <беремо́ ~ моро́зиво й ка́ву>.
    en: We are having ice cream and coffee.
    also:
      - (Ми) беремо́ ка́ву й моро́зиво.
      - (Ми) ка́ву й моро́зиво беремо́.
      - (Моро́зиво й ка́ву|Ка́ву й моро́зиво) ми беремо́.
    extra: [ка́ва, берете́]
    why: Беремо́ is the ми form of бра́ти. Моро́зиво stays as it is, and ка́ва becomes ка́ву.
  - id: 10
    type: (Я) хо́чу щось соло́дке з собо́ю.
    en: I want something sweet to take away.
    also:
      - (Я) хо́чу (|взя́ти) <(щось соло́дке|чого́сь соло́дкого|щось солоде́ньке) ~ з собо́ю>.
      - (Я) хо́чу (щось соло́дке|чого́сь соло́дкого) на ви́ніс.
    why: "After щось the adjective is neuter: соло́дке."
    mistakes:
      Я хо́чу щось соло́дкий з собо́ю: "After щось, an adjective takes the neuter ending -е: соло́дке."
    grammar: adjectives
  - id: 13
    tiles: Як назива́ється твій улю́блений шокола́д?
    en: What is your favourite chocolate called? (informal)
    also:
      - <Як ~ твій улю́блений шокола́д> назива́ється?
    extra: [що, зва́ти]
    why: A thing takes назива́ється, and the question starts with як.
    grammar: reflexive-verbs
  - id: 11
    type: (|Цей) Торт смачни́й, але́ ду́же соло́дкий.
    en: The cake is tasty, but very sweet.
    also:
      - (|Цей) Торт смачни́й, (але́|проте́|та|ті́льки) (він) ду́же соло́дкий.
      - Смачни́й торт, але́ ду́же соло́дкий.
    why: Торт is masculine, so both adjectives end in -ий.
    grammar: adjectives
  - id: 9
    tiles: (Вони́) ду́же лю́блять дома́шнє пе́чиво.
    en: They really love home-made biscuits.
    also:
      - <Вони́ ~ дома́шнє пе́чиво> ду́же лю́блять.
      - Вони́ ду́же лю́блять пе́чиво дома́шнє.
      - Дома́шнє пе́чиво ду́же лю́блять.
      - Ду́же лю́блять пе́чиво дома́шнє.
    extra: [лю́бить, дома́шній]
    why: "The extra л comes back with вони́: лю́блять. Дома́шнє is neuter, to match пе́чиво."
    grammar: second-conjugation
