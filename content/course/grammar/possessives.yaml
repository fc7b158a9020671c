title: My, your, our
summary: Words for whose something is match the thing owned, not its owner.
pattern:
  name: Forms of "my", "your" and "our"
  uses:
    - reasons: [agreement]
      words: [mii, tvii, nash, vash, yikhnii, svii, chyi]
blocks:
  - text: |
      Tom and Oksana both say **мій** брат and **моя́** сестра́. The word for "my" matches the person or thing that comes after it, whoever is speaking. So do "your", "our", "their" and the question "whose?"
  - table:
      - він word | вона́ word | воно́ word | Plural
      - мій (my) | моя́ | моє́ | мої́
      - твій (your) | твоя́ | твоє́ | твої́
      - наш (our) | на́ша | на́ше | на́ші
      - ваш (your) | ва́ша | ва́ше | ва́ші
      - ї́хній (their) | ї́хня | ї́хнє | ї́хні
      - чий (whose) | чия́ | чиє́ | чиї́
  - examples:
      - Це моя́ ма́ма, а це мій та́то. = This is my mum, and this is my dad.
      - f> Чия́ це су́мка? = Whose bag is this?
      - Це ^ва́ші окуля́ри? = Are these your glasses?
  - text: |
      Use твій with someone you call ти, and ваш with ви. Two words never change at all: **його́** (his) and **її́** (her).

      Later you will meet **свій**, "one's own", which changes like мій. It points back to whoever is doing the action.
  - examples:
      - Це його́ дружи́на. = This is his wife.
      - Це її́ чолові́к. = This is her husband.
      - Він шука́є свій телефо́н. = He is looking for his own phone.
  - text: |
      **Watch out.** A man does not say мій about everything, nor a woman моя́. Look at the thing owned. Only його́ and її́ tell you whether the owner is a man or a woman.
exercises:
  - id: 1
    fill: Це _моя́_ сестра́.
    en: This is my sister.
    wrong:
      мій: Мій is for masculine words, even when a man is speaking.
      моє́: Моє́ is for neuter words, such as мі́сто.
    why: Сестра́ is feminine, so everyone says моя́ сестра́.
  - id: 2
    fill: Це _^твій_ рюкза́к?
    en: Is this your backpack? (informal)
    wrong:
      твоя́: Твоя́ needs a feminine word, even if the owner is a woman.
      ваш: Ваш goes with ви, and this is said to a friend.
    why: Рюкза́к is masculine and the owner is ти, so it is твій.
  - id: 3
    fill: Це _на́ше_ село́.
    en: This is our village.
    wrong:
      наш: Наш is for masculine words, such as сад.
      на́ша: На́ша is for feminine words, such as роди́на.
    why: Село́ ends in -о and is neuter, so it takes на́ше.
  - id: 4
    fill: Це _її́_ брат.
    en: This is her brother.
    wrong:
      його́: Його́ means his. It follows the owner, not the brother.
      ї́хній: Ї́хній means their.
    why: Її́ means her and never changes, whatever follows it.
  - id: 5
    fill: _Чия́_ це парасо́ля?
    en: Whose umbrella is this?
    wrong:
      Чий: Чий asks about a masculine word, such as ключ.
      Чиї́: Чиї́ asks about several things.
    why: Парасо́ля is feminine, so whose is чия́.
  - id: 6
    fill: Це _мої́_ батьки́.
    en: These are my parents.
    wrong:
      мій: Мій would suit ба́тько, one father.
      моя́: Моя́ is for one feminine word.
    why: Батьки́ is plural, so my is мої́.
