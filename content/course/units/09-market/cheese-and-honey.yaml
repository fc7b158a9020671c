title: Two hundred grams
situation: Tom and Oksana compare prices at the dairy stall.
grammar: numbers
steps:
  - words: [hram, litr, devianosto, sto, dvisti]
  - pattern: Grams and litres
    text: Cheese and sausage are bought in hundreds of grams. After сто and дві́сті the form is **гра́мів**, and the food follows in the genitive. Bigger numbers are simply strung together, with no "and".
    examples:
      - Дві́сті гра́мів си́ру, будь ла́ска. = Two hundred grams of cheese, please.
      - Сто гра́мів ковбаси́, мо́жна тро́хи ме́нше. = A hundred grams of sausage. A little less is fine.
      - Літр молока́. = A litre of milk.
      - Пів лі́тра пи́ва. = Half a litre of beer.
      - Сто дев'яно́сто гри́вень. = A hundred and ninety hryvnias.
  - id: 1
    meaning: Сто гра́мів ма́сла, будь ла́ска.
    en: A hundred grams of butter, please.
    wrong:
      - Two hundred grams of butter, please.
      - A hundred grams of meat, please.
      - Two hundred grams of meat, please.
    why: Сто is a hundred, and ма́сла is "of butter".
  - id: 2
    say: f> Смета́на ко́штує дев'яно́сто гри́вень.
    en: The sour cream costs ninety hryvnias.
    ask: Which price tag is on the sour cream?
    right: ₴90
    wrong:
      - ₴19
      - ₴900
      - ₴190
    why: Дев'яно́сто ends in -сто, but it is ninety.
  - id: 3
    fill: Два _лі́три_ молока́, будь ла́ска.
    en: Two litres of milk, please.
    wrong:
      лі́трів: Лі́трів is for five or more.
      гра́ми: Гра́ми is grams.
      гра́мів: Гра́мів is grams, for five or more.
    why: After два, літр takes -и.
  - id: 4
    type: <Дві́сті гра́мів си́ру, ~ будь ла́ска>.
    en: Two hundred grams of cheese, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) дві́сті гра́мів си́ру, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, дві́сті гра́мів си́ру.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) дві́сті гра́мів си́ру.
      - <Си́ру дві́сті гра́мів, ~ будь ла́ска>.
    why: Дві́сті takes гра́мів, and "of cheese" is си́ру.
    mistakes:
      Дві́сті гра́мів сир, будь ла́ска: "What is weighed is in the genitive: си́ру."
      Дві́сті грам си́ру, будь ла́ска: You will hear грам in speech, but the standard form after дві́сті is гра́мів.
      Два сто гра́мів си́ру, будь ла́ска: Two hundred is a single word, дві́сті.
  - words: [trysta, chotyrysta, tsina, dorohyi, deshevyi]
  - dialogue: Her own honey
    lines:
      - Окса́на> Яки́й га́рний мед! Яка́ ціна́? = What lovely honey! What is the price?
      - Продавчи́ня> Чоти́риста гри́вень за літр. = Four hundred hryvnias a litre.
      - Окса́на> Дороги́й! А по́руч — три́ста. = That is expensive! Next door it is three hundred.
      - Продавчи́ня> По́руч мед деше́вий, бо там бага́то цу́кру. = The honey next door is cheap because there is a lot of sugar in it.
      - Продаве́ць> Непра́вда! Я все чу́ю! = That is not true! I can hear everything!
      - Окса́на> А мо́жна спро́бувати? І смета́ну теж. = Can we try it? And the sour cream too.
      - Продавчи́ня> Зві́сно. Ось ло́жка, а ось шмато́к си́ру. = Of course. Here is a spoon, and here is a piece of cheese.
      - Том> Ми хо́чемо літр ме́ду й дві́сті гра́мів си́ру. = We would like a litre of honey and two hundred grams of cheese.
      - Продавчи́ня> Тоді́ за все — чоти́риста со́рок. Ті́льки для вас! = Then it is four hundred and forty for everything. Just for you!
  - id: 5
    say: f> Чоти́риста гри́вень за літр.
    en: Four hundred hryvnias a litre.
    ask: How much is half a litre?
    right: Дві́сті гри́вень.
    wrong:
      - Два́дцять гри́вень.
      - Сто гри́вень.
    why: Чоти́риста is four hundred, and half of that is дві́сті.
    culture: at-the-market
  - id: 6
    listen: Три́ста гра́мів ковбаси́.
    en: Three hundred grams of sausage.
    wrong:
      - Три́дцять гра́мів ковбаси́.
      - Три́ста гра́мів капу́сти.
      - Три́дцять гра́мів капу́сти.
    why: Три plus -ста is three hundred. Три́дцять is only thirty.
  - id: 7
    fill: Ри́ба сього́дні _дорога́_.
    en: Fish is expensive today.
    wrong:
      дороги́й: Ри́ба is feminine, so the adjective ends in -а.
      деше́ва: Деше́ва is cheap.
      деше́вий: Деше́вий is cheap, and masculine.
    why: Дороги́й keeps its stress on the ending, and with ри́ба it is дорога́.
    grammar: adjectives
  - id: 8
    fill: Помідо́ри за́раз _деше́ві_.
    en: Tomatoes are cheap at the moment.
    wrong:
      деше́вий: Помідо́ри is plural, so the adjective ends in -і.
      дорогі́: Дорогі́ is expensive.
      дороги́й: Дороги́й is expensive, and for one masculine thing.
    why: A plural adjective ends in -і.
    grammar: plurals
  - id: 9
    tiles: (Це) ціна́ за кілогра́м?
    en: Is that the price per kilo?
    also:
      - Це за кілогра́м ціна́?
    extra: [кілогра́мів, для]
    why: '"Per" is за. It is worth asking, since some tags give the price of a hundred grams.'
    grammar: questions
    culture: at-the-market
  - id: 11
    type: <(Літр|Оди́н літр) олі́ї й пля́шку молока́, ~ будь ла́ска>.
    en: A litre of oil and a bottle of milk, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) <(літр|оди́н літр) олі́ї й (пля́шку|одну́ пля́шку) молока́, ~ будь ла́ска>.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (літр|оди́н літр) олі́ї й (пля́шку|одну́ пля́шку) молока́.
      - <Літр олі́ї й пля́шка молока́, ~ будь ла́ска>.
    why: "After літр and пля́шку, the food is in the genitive: олі́ї, молока́."
    mistakes:
      Літр олі́ї й пля́шку молоко́, будь ла́ска: '"Of milk" is the genitive, молока́.'
    grammar: genitive
  - id: 15
    tiles: <До́сить, ~ дя́кую>. Мо́жна <плати́ти ~ готі́вкою>?
    en: That is enough, thank you. Can I pay in cash?
    extra: [готі́вка, ка́рткою]
    why: До́сить stops the seller adding more, and готі́вкою is "in cash".
    grammar: modals
  - id: 13
    dictation: Яка́ ціна́?
    en: What is the price?
    why: Ціна́ is feminine, so "what" is яка́.
    grammar: questions
  - id: 12
    type: (|Цей) Мед дороги́й, (але́|проте́|зате́) (|він) ду́же смачни́й.
    en: The honey is expensive, but very tasty.
    also:
      - (|Цей) Мед ко́штує до́рого, (але́|проте́|зате́) (він) ду́же смачни́й.
    why: Мед is masculine, so both adjectives end in -ий.
    grammar: adjectives
  - id: 10
    tiles: <Торт ~ ко́штує> три́ста п'ятдеся́т гри́вень.
    en: The cake costs three hundred and fifty hryvnias.
    also:
      - Три́ста п'ятдеся́т гри́вень ко́штує торт.
      - Торт три́ста п'ятдеся́т гри́вень ко́штує.
    extra: [і, три́дцять, п'ятна́дцять]
    why: The hundreds come first and then the tens, with no "and" between them.
  - id: 14
    tiles: Чоти́риста дев'яно́сто? Це <норма́льна ~ ціна́>.
    en: Four hundred and ninety? That is a fair price.
    also:
      - Чоти́риста дев'яно́сто? <Норма́льна ~ ціна́>.
    extra: [со́рок, дев'ятна́дцять, норма́льний]
    why: The hundreds come first and then the tens. Ціна́ is feminine, so it is норма́льна.
