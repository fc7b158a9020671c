title: "Review: Tom's album"
situation: Now it is Tom's turn to take Oksana through his own family photos.
grammar: possessives
review: true
steps:
  - dialogue: Tom's family
    lines:
      - Окса́на> Це твоя́ роди́на? = Is this your family?
      - Том> Так. Ось мої́ батьки́, а це наш дім. = Yes. Here are my parents, and this is our house.
      - Окса́на> У вас тако́ж є сад! А ді́вчина на фо́то — хто вона́? = You have a garden too! And the young woman in the photo, who is she?
      - Том> Моя́ моло́дша сестра́. = My younger sister.
      - Окса́на> Вона́ замі́жня? = Is she married?
      - Том> Ні, але́ в не́ї є хло́пець. Ось він. = No, but she has a boyfriend. Here he is.
  - id: 1
    say: Ні, але́ в не́ї є хло́пець.
    en: No, but she has a boyfriend.
    ask: Oksana asked whether Tom's sister is married. What do you learn?
    right: She has a boyfriend
    wrong:
      - She has a husband
      - She has a little boy
    why: Tom says ні to замі́жня, and в не́ї є means she has.
    grammar: having
  - id: 2
    meaning: f> У вас тако́ж є сад!
    en: You have a garden too!
    wrong:
      - We have a garden too!
      - You only have a garden!
      - You have a son too!
    why: У вас here is the whole family, since вас is also the plural "you".
    grammar: having
  - id: 3
    fill: Це _моя́_ моло́дша сестра́.
    en: This is my younger sister.
    wrong:
      мій: Мій would suit a brother.
      мої́: Мої́ is plural, as in мої́ батьки́.
    why: Сестра́ is feminine, so both моя́ and моло́дша match it.
    grammar: gender
  - id: 4
    tiles: Ось мої́ батьки́ і ї́хній дім.
    en: Here are my parents and their house.
    extra: [ї́хні, ї́хня, мій]
    why: Мої́ matches the plural батьки́, and ї́хній matches the masculine дім.
  - id: 5
    listen: Це його́ ті́тка.
    en: This is his aunt.
    wrong:
      - Це її́ ті́тка.
      - Це його́ жі́нка.
      - Це його́ дя́дько.
    why: Його́ means his, whatever the gender of the relative.
  - dialogue: One more photo
    lines:
      - Окса́на> А це чиє́ весі́лля? = And whose wedding is this?
      - Том> Це мій дя́дько і його́ дружи́на. Вона́ украї́нка. = That's my uncle and his wife. She is Ukrainian.
      - Окса́на> Пра́вда? А в них ^є ді́ти? = Really? And do they have children?
      - Том> Є. Ті́льки одна́ до́нька. = They do. Just one daughter.
      - Окса́на> А мале́нький хло́пчик — це, мабу́ть, ти? Це ^твої́ окуля́ри? = And the little boy is you, I suppose? Are those your glasses?
      - Том> Так, це я. А окуля́ри не мої́. Ось діду́сь, вони́ його́! = Yes, that's me. But the glasses aren't mine. Here is Grandad, they're his!
  - id: 6
    say: Це мій дя́дько і його́ дружи́на. Вона́ украї́нка.
    en: That's my uncle and his wife. She is Ukrainian.
    ask: Who is Ukrainian?
    right: His uncle's wife
    wrong:
      - His uncle
      - His grandmother
      - His uncle's girlfriend
    why: Вона́ points back to його́ дружи́на, the uncle's wife.
    culture: family-words
  - id: 7
    say: У них ті́льки одна́ до́нька.
    en: They have just one daughter.
    ask: What children do they have?
    right: One daughter
    wrong:
      - One son
      - A son and a daughter
      - None
    why: Ті́льки одна́ means only one, and до́нька is a daughter.
    grammar: having
  - id: 8
    fill: f> _Чиє́_ це весі́лля?
    en: Whose wedding is this?
    wrong:
      Чия́: The -я looks feminine, but весі́лля is neuter.
      Чий: Чий is for masculine nouns such as дім.
    why: Весі́лля is neuter, so it takes чиє́.
    grammar: gender
  - id: 9
    fill: Це мій дя́дько. У _ньо́го_ є до́нька.
    en: This is my uncle. He has a daughter.
    wrong:
      його́: Його́ means his. "He has" needs the form with н-.
      не́ї: У не́ї є is "she has".
    why: '"He has" is у ньо́го є.'
    grammar: having
  - id: 10
    tiles: Мале́нький хло́пчик — це я.
    also:
      - Це я — мале́нький хло́пчик.
      - Мале́нький хло́пчик — я.
    en: The little boy is me.
    extra: [мале́нька, ді́вчинка]
    why: Це links the two halves where English says "is".
    grammar: gender
  - id: 11
    type: (Це|Ось) мої́ (бабу́ся і діду́сь|діду́сь і бабу́ся).
    also:
      - (Це|Ось) моя́ бабу́ся і (мій) діду́сь.
      - (Це|Ось) мій діду́сь і (моя́) бабу́ся.
      - (Це|Ось) (мої́|моя́) бабу́ся з дідусе́м.
      - (Це|Ось) мої́ (ба́ба і дід|дід і ба́ба).
      - (Це|Ось) (мої́|мій) діду́сь з бабу́сею.
      - (Це|Ось) моя́ ба́ба і (мій) дід.
    en: These are my grandmother and grandfather.
    why: Two people together take the plural мої́.
  - id: 12
    type: У ме́не (є) ста́рший брат.
    also:
      - (Я) ма́ю ста́ршого бра́та.
      - Є в ме́не ста́рший брат.
      - У ме́не є брат ста́рший.
      - <У ме́не ~ ста́рший брат> є.
    en: I have an older brother.
    why: У ме́не є means I have, and ста́рший matches брат.
    mistakes:
      У ме́не є ста́рша брат: Брат is masculine, so it is ста́рший.
    grammar: having
  - id: 13
    type: (|Чи) (Твоя́|Ва́ша) сестра́ (замі́жня|одру́жена)?
    also:
      - Чи (замі́жня|одру́жена) (твоя́|ва́ша) сестра́?
      - Сестра́ (твоя́|ва́ша) (замі́жня|одру́жена)?
      - <У (те́бе|вас) ~ сестра́> (замі́жня|одру́жена)?
    en: Is your sister married?
    why: A woman is замі́жня or одру́жена.
    mistakes:
      Твоя́ сестра́ одру́жений: Одру́жений is for a man. A woman is замі́жня or одру́жена.
    grammar: gender
  - id: 14
    type: (Чий|Чия́) (це) соба́ка?
    also:
      - Чий (це) пес?
      - Це (чий|чия́) соба́ка?
      - Це чий пес?
      - Чий цей (соба́ка|пес)?
      - Чия́ ця соба́ка?
      - Цей (соба́ка|пес) чий?
      - Ця соба́ка чия́?
    en: Whose dog is this?
    why: Соба́ка is usually masculine in spite of its -а, so it takes чий.
  - id: 15
    type: У них (є) (мале́нька|мала́) дити́на.
    also:
      - (Вони́) ма́ють (мале́ньку|малу́) дити́ну.
      - Є в них (мале́нька|мала́) дити́на.
      - У них (є) дити́на (мале́нька|мала́).
    en: They have a small child.
    why: У них є means they have. Дити́на is feminine even if the child is a boy.
    mistakes:
      У них є мале́нький дити́на: Дити́на is always feminine, so it takes мале́нька.
    grammar: having
  - id: 16
    dictation: Це моя́ роди́на.
    en: This is my family.
    why: Роди́на is stressed in the middle, and its о stays a clear о.
    culture: family-words
