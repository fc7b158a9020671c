title: The wedding photo
situation: Mariia's wedding photo is full of relatives, and Tom tries to work out who belongs to whom.
grammar: possessives
steps:
  - words: [vesillia, cholovik, druzhyna, zhinka]
  - id: 1
    meaning: f> Це мій чолові́к.
    en: This is my husband.
    wrong:
      - This is my father.
      - This is my grandfather.
      - This is my neighbour.
    why: Чолові́к is any man, but with мій he is a husband.
  - id: 2
    listen: Це моя́ дружи́на.
    en: This is my wife.
    wrong:
      Це моя́ дити́на.: Дити́на is a child.
      Це моя́ роди́на.: Роди́на is a family.
    why: Дружи́на is a wife. Listen for the ж in the middle.
  - id: 3
    fill: Це _на́ше_ весі́лля.
    en: This is our wedding.
    wrong:
      на́ша: The -я looks feminine, but весі́лля is neuter.
      наш: Наш is for masculine nouns such as чолові́к.
    why: Весі́лля is neuter, like most nouns with a doubled consonant before -я.
    grammar: gender
  - words: [yoho-possessive, yii-possessive, yikhnii]
  - pattern: His, her, their
    text: '**Його́** (his) and **її́** (her) never change, whatever follows. "Their" matches the noun after it, as мій does: ї́хн**ій**, ї́хн**я**, ї́хн**є**, and ї́хн**і** in the plural.'
    examples:
      - Це Андрі́й і його́ дружи́на. = This is Andrii and his wife.
      - Це Марі́я і її́ чолові́к. = This is Mariia and her husband.
      - Це ї́хня до́нька. = This is their daughter.
  - id: 4
    fill: Це Марі́я, а це _її́_ чолові́к.
    en: This is Mariia, and this is her husband.
    wrong:
      його́: Його́ means his. The owner decides, and she is a woman.
      вона́: Вона́ means she, not her.
      він: Він means he.
    why: He is Mariia's, so the word is її́, even though чолові́к is masculine.
  - id: 5
    fill: Макси́м — _ї́хній_ син.
    en: Maksym is their son.
    wrong:
      ї́хня: Ї́хня is feminine and would suit до́нька.
      ї́хнє: Ї́хнє is neuter and would suit весі́лля.
    why: Син is masculine, so it takes ї́хній.
  - words: [titka, diadko]
  - id: 6
    say: f> Жі́нка на фо́то — моя́ ті́тка.
    en: The woman in the photo is my aunt.
    ask: Who is the woman in the photo?
    right: Her aunt
    wrong:
      - Her daughter
      - Her mother
      - Her sister
    why: Жі́нка is a woman, and ті́тка is an aunt.
  - dialogue: Who is that man?
    lines:
      - Том> Це весі́лля? = Is this a wedding?
      - Окса́на> Так. Ось Марі́я, а ось її́ чолові́к Андрі́й. = Yes. Here is Mariia, and here is her husband Andrii.
      - Том> А жі́нка там — його́ ма́ма? = And is the woman over there his mum?
      - Окса́на> Ні, це на́ша ті́тка. А це наш дя́дько. = No, that's our aunt. And this is our uncle.
      - Том> А це ^ї́хній син? = And is this their son?
      - Окса́на> Ні. Я не зна́ю, хто це. Але́ він і тут, і тут, і тут! = No. I don't know who that is. But he's here, and here, and here!
  - id: 7
    tiles: Це мій дя́дько і його́ дружи́на.
    en: This is my uncle and his wife.
    extra: [моє́, її́]
    why: Дя́дько is a man, so he takes мій, and his wife is його́ дружи́на.
  - id: 8
    tiles: Це ї́хнє весі́лля.
    en: This is their wedding.
    extra: [ї́хня, його́]
    why: Весі́лля is neuter, so "their" is ї́хнє.
  - id: 9
    meaning: Його́ дружи́на — украї́нка.
    en: His wife is Ukrainian.
    wrong:
      - My daughter is Ukrainian.
      - His daughter is Ukrainian.
      - My wife is Ukrainian.
    why: Його́ means his, and stays the same before a feminine noun.
  - id: 10
    type: Це її́ чолові́к чи (про́сто|лише́|ті́льки) друг?
    also:
      - Він її́ чолові́к чи (про́сто|лише́|ті́льки) друг?
    en: Is this her husband or just a friend?
    why: Її́ means her, and never changes.
    mistakes:
      Це його́ чолові́к чи про́сто друг: Його́ means his. "Her" is її́, even before a masculine noun.
  - id: 11
    type: Моя́ (дружи́на|жі́нка) (|ро́дом) (з Аме́рики|зі США).
    also:
      - (Дружи́на|Жі́нка) (моя́) (|ро́дом) (з Аме́рики|зі США).
      - <У ме́не ~ (дружи́на|жі́нка)> (з Аме́рики|зі США).
    en: My wife is from America.
    why: Дружи́на is feminine, so it takes моя́.
  - id: 13
    dictation: Де ваш чолові́к?
    en: Where is your husband? (polite)
    why: Чолові́к has two clear о sounds, although the stress is at the end.
  - id: 12
    type: (Це|Ось) (ї́хня|їх) (до́нька|дочка́).
    en: This is their daughter.
    why: До́нька is feminine, so "their" is ї́хня.
    mistakes:
      Це ї́хній до́нька: Ї́хній is masculine. With до́нька it is ї́хня.
  - id: 14
    tiles: Жі́нка на фо́то — на́ша виклада́чка.
    also:
      - На́ша виклада́чка — жі́нка на фо́то.
    en: The woman in the photo is our teacher.
    extra: [наш, дружи́на]
    why: With no "my" or "his" before it, жі́нка is simply a woman.
    grammar: gender
