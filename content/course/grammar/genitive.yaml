title: The genitive
summary: One set of endings for "of", "none of", "without" and "from".
pattern:
  name: Endings for "of", "from" and "none of"
  uses:
    - reasons: [of, absence, quantity, preposition-genitive, genitive-object]
      pos: noun
blocks:
  - text: |
      Water is вод**а́**. A glass *of* water is скля́нка вод**и́**. Ukrainian has no word for "of", and changes the ending instead. This form is the **genitive** case. It also shows the owner: брат Окса́н**и** is Oksana's brother.
  - table:
      - Kind of word | Є... | Нема́є...
      - in -а | ка́ва | ка́ви
      - in -жа, -ча, -ша, -ща | гру́ша | гру́ші
      - feminine in -я | цибу́ля, олі́я, сім'я́ | цибу́лі, олі́ї, сім'ї́
      - feminine in a consonant or -ь | сіль | со́лі
      - in -о | молоко́ | молока́
      - neuter in -я | взуття́ | взуття́
      - men, most objects | брат, лимо́н, стіле́ць | бра́та, лимо́на, стільця́
      - most masculine substances | цу́кор, чай | цу́кру, ча́ю
  - text: |
      You need it in three more places:

      **Нема́є**, "there is no", always takes it. So do amounts, such as **бага́то** and **ма́ло**. And so do **без** (without), **для** (for), **до** (to, before), **з** (from), **пі́сля** (after), **бі́ля** (near) and **від** (from a person).
  - examples:
      - У нас нема́є ма́сла. = We have no butter.
      - f> Ча́шку ча́ю, будь ла́ска. = A cup of tea, please.
      - Я п'ю ка́ву без цу́кру. = I drink coffee without sugar.
      - Це реце́пт бабу́сі. = This is Grandma's recipe.
  - text: |
      **Watch out.** No simple rule settles **-а** or **-у** for masculine words. Bread is хлі́б**а** and borshch is борщ**у́**, so learn each in a phrase. And з takes this case only when it means "from". З молоко́м, "with milk", is another case.
rules:
  - { words: noun, from: -а, form: gen sg, to: -и }
  - { words: noun, from: -жа -ча -ша -ща, form: gen sg, to: -і }
  - { words: noun f, from: -я, form: gen sg, to: -і }
  - { words: noun f, from: -ія -ея -ия -'я, form: gen sg, to: -ї }
  - { words: noun, from: -о, form: gen sg, to: -а }
  - { words: noun n, from: -я, form: gen sg, to: same }
  - { words: noun f, from: consonant -ь, form: gen sg, to: -і }
  - { words: noun m animate, from: consonant -й -ь, form: gen sg, to: -а -я }
  - { words: noun m inanimate, from: consonant -й -ь, form: gen sg, to: -а -я -у -ю }
exercises:
  - id: 1
    fill: У нас нема́є _смета́ни_.
    en: We have no sour cream.
    wrong:
      смета́на: Смета́на would follow є. After нема́є it changes.
      смета́ну: Смета́ну is for what you want or buy.
    why: Нема́є takes the genitive, so -а becomes -и.
  - id: 2
    fill: Ка́ву без _молока́_, будь ла́ска.
    en: A coffee without milk, please.
    wrong:
      молоко́: The dictionary form cannot follow без.
      молоко́м: Молоко́м follows з, with.
    why: Без takes the genitive, so -о becomes -а.
  - id: 3
    fill: Скля́нку _води́_, будь ла́ска.
    en: A glass of water, please.
    wrong:
      вода́: The dictionary form cannot say "of water".
      во́ду: Скля́нку already has the -у of an order. The water needs "of".
    why: The ending -и does the work of English "of".
  - id: 4
    fill: Тут бага́то _цу́кру_.
    en: There is a lot of sugar in this.
    wrong:
      цу́кор: After an amount, the word has to change.
      цу́кром: Цу́кром follows з, with.
    why: Бага́то takes the genitive. Sugar is a substance, so it ends in -у, and its о drops out.
  - id: 5
    fill: Це подару́нок для _бабу́сі_.
    en: This is a present for Grandma.
    wrong:
      бабу́ся: The dictionary form cannot follow для.
      бабу́сю: Бабу́сю is for calling her, or for seeing her.
    why: Для takes the genitive, so -я becomes -і.
  - id: 6
    fill: Це маши́на _бра́та_.
    en: This is my brother's car.
    wrong:
      брат: The owner has to change, like English brother's.
      бра́те: Бра́те is for calling him.
    why: 'The owner comes second and is in the genitive: "the car of my brother".'
