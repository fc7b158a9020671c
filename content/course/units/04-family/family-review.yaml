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
    say: Мій брат неодру́жений, але́ в ньо́го є ді́вчина.
    en: My brother isn't married, but he has a girlfriend.
    ask: What does he say that his brother has?
    right: A girlfriend
    wrong:
      - A little daughter
    why: The ді́вчина that someone has is a girlfriend. A daughter is до́нька.
    grammar: having
  - id: 2
    meaning: f> У них тако́ж є сад і маши́на.
    en: They also have a garden and a car.
    wrong:
      - They only have a garden and a car.
      - We also have a garden and a car.
      - We only have a garden and a car.
    why: У них є is "they have", and тако́ж means also.
    grammar: having
  - id: 3
    fill: Це моя́ сестра́, а це її́ _партне́р_.
    en: This is my sister, and this is her partner. (a man)
    wrong:
      партне́рка: Партне́рка is a woman.
      сусі́д: Сусі́д is a neighbour.
      сусі́дка: Сусі́дка is a woman who lives next door.
    why: A man is партне́р, with no -ка. Її́ stays the same before it.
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
      - Це її́ жі́нка.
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
    say: Ось мій та́то і його́ ма́ма. Вона́ украї́нка.
    en: Here are my dad and his mum. She is Ukrainian.
    ask: Who is Ukrainian?
    right: His dad's mum
    wrong:
      - His uncle's mum
      - His dad's wife
      - His uncle's wife
    why: Вона́ points back to його́ ма́ма, his dad's mum.
    culture: family-words
  - id: 7
    say: Це мій ба́тько, йому́ шістдеся́т три.
    en: This is my father, he is sixty-three.
    ask: How old is his father?
    right: Sixty-three
    wrong:
      - Seventy-three
      - Sixty-four
      - Seventy-four
    why: Шістдеся́т is built on шість, and три follows it.
    grammar: numbers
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
      її́: Її́ means her.
    why: '"He has" is у ньо́го є.'
    grammar: having
  - id: 10
    tiles: Це ж наш сад і на́ше де́рево!
    also:
      - Це ж на́ше де́рево і наш сад!
    en: But that's our garden and our tree!
    extra: [на́ша, на́ші]
    why: Сад is masculine and де́рево is neuter. Ж follows the first word to insist.
    grammar: gender
  - id: 11
    type: (Це|Ось) мої́ (бабу́ся й діду́сь|діду́сь і бабу́ся).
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
    type: (Мій) моло́дший брат (неодру́жений|не одру́жений|нежона́тий).
    also:
      - <У ме́не ~ моло́дший брат> (неодру́жений|не одру́жений).
      - (Мій) ме́нший брат (неодру́жений|не одру́жений|нежона́тий).
    en: My younger brother is unmarried.
    why: Both words end in -ий to match брат.
    mistakes:
      Мій моло́дша брат неодру́жений: Брат is masculine, so it is моло́дший.
    grammar: gender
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
  - id: 14
    tiles: Це моя́ сестра́, їй дев'ятна́дцять.
    en: This is my sister, she is nineteen.
    extra: [йому́, вона́, де́в'ять]
    why: With an age, вона́ becomes їй.
    grammar: numbers
