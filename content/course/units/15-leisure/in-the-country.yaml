title: A day in the country
situation: Emma is back from a weekend at Oksana's grandmother's, with a story to tell.
grammar: past
steps:
  - words: [vykhidnyi, pole, zemlia, podviria]
  - pattern: The weekend
    text: "**Вихідни́й** is one day off, and the plural **вихідні́** is the weekend. It takes adjective endings, so \"at the weekend\" is на вихідн**и́х**. At someone's home is у with the genitive: у бабу́с**і**."
    examples:
      - За́втра в ме́не вихідни́й. = I have a day off tomorrow.
      - На вихідни́х ми були́ в бабу́сі. = At the weekend we were at Grandma's.
  - id: 1
    meaning: Що ти роби́в на вихідни́х?
    en: What did you do at the weekend?
    wrong:
      - What do you do at the weekend?
      - What did you do in the holidays?
      - What did you do in the yard?
    why: На вихідни́х is "at the weekend", and роби́в is the past, said to a man.
  - id: 2
    say: Діду́сь працюва́в у по́лі, а ми сиді́ли на подві́р'ї.
    en: Grandpa was working in the field, and we were sitting in the yard.
    ask: Where was Grandpa?
    right: In the field
    wrong:
      - In the yard
      - In the forest
    why: У по́лі is the locative of по́ле. The others were на подві́р'ї, in the yard.
    grammar: locative
  - id: 3
    fill: Я́блука лежа́ли на _землі́_.
    en: The apples were lying on the ground.
    wrong:
      зе́млю: На зе́млю is for falling onto the ground, not for lying there.
      земля́: After на the ending has to change.
    why: The apples stayed in one place, so земля́ takes the locative.
    grammar: locative
  - words: [tvaryna, ptakh, boiatysia, riznyi]
  - pattern: Afraid of what?
    text: Боя́тися goes я бо**ю́ся**, ти бо**ї́шся**, він бо**ї́ться**. What you fear is in the genitive, with no word for "of". In the plural, nouns in -а lose that ending (твари́н, соба́к) and most nouns that end in a consonant add **-ів** (птах**і́в**).
    examples:
      - Я бою́ся соба́к. = I am afraid of dogs.
      - Ти ^бої́шся птахі́в? = Are you afraid of birds?
      - f> Я не боя́лася твари́н. = I wasn't afraid of the animals.
  - id: 4
    listen: Вра́нці співа́ли птахи́.
    en: Birds were singing in the morning.
    wrong:
      - Вра́нці співа́в птах.
      - Вра́нці співа́ють птахи́.
    why: Птахи́ is plural, so the past ends in -ли.
    grammar: plurals
  - id: 5
    fill: У бабу́сі є _рі́зні_ твари́ни.
    en: Grandma has all sorts of animals.
    wrong:
      рі́зна: Твари́ни is plural, so the adjective must be too.
      рі́дні: Рі́дні, with д, means "own" or "native".
    why: Рі́зні in the plural means "various" or "all sorts of".
    grammar: plurals
  - dialogue: The terror of the yard
    lines:
      - Том> Е́ммо, як твої́ вихідні́? = Emma, how was your weekend?
      - Е́мма> Чудо́во! Ми були́ в селі́, у па́ні Га́нни. = Wonderful! We were in the village, at Hanna's.
      - Том> Що ви там роби́ли? = What did you do there?
      - Е́мма> Гуля́ли в по́лі, слу́хали птахі́в. Земля́ там чо́рна, як ка́ва! = We walked in the field and listened to the birds. The soil there is as black as coffee!
      - Том> А твари́ни? Там на подві́р'ї вели́кий соба́ка. = And the animals? There is a big dog in the yard there.
      - Е́мма> Соба́ка до́брий. Я боя́лася ку́рки. = The dog is kind. I was afraid of the hen.
      - Том> Бі́лої? Я теж її́ бою́ся. = The white one? I am afraid of her too.
  - id: 6
    say: f> Соба́ка до́брий. Я боя́лася ку́рки.
    en: The dog is kind. I was afraid of the hen.
    ask: What frightened Emma?
    right: The hen
    wrong:
      - The dog
      - Both the dog and the hen
    why: Ку́рки is the genitive of ку́рка, which is the bird as well as the meat.
    grammar: genitive
  - id: 7
    fill: Наш кіт бої́ться _води́_.
    en: Our cat is afraid of water.
    wrong:
      во́ду: Боя́тися takes the genitive, not the accusative.
      вода́: The cat is the subject, so вода́ has to change.
    why: What you are afraid of is in the genitive.
    grammar: genitive
  - id: 8
    tiles: <На вихідни́х ~ ми були́ в селі́>.
    en: At the weekend we were in the village.
    extra: [село́, був]
    also:
      - Ми <на вихідни́х ~ були́> в селі́.
      - На вихідни́х були́ в селі́.
      - В селі́ ми були́ на вихідни́х.
      - <На вихідни́х ~ ми> в селі́ були́.
      - Були́ <в селі́ ~ на вихідни́х>.
      - Ми в селі́ були́ на вихідни́х.
    why: На вихідни́х says when and в селі́ says where. Both are in the locative.
  - id: 9
    tiles: <Ді́ти ~ бі́гали ~ на подві́р'ї>.
    en: The children were running about in the yard.
    extra: [бі́гала, по́лі]
    why: Ді́ти is plural, so the past ends in -ли. A yard takes на, and its locative ends in -ї.
  - id: 10
    type: <За́втра ~ в ме́не ~ вихідни́й (|день)>.
    en: I have a day off tomorrow.
    also:
      - (Я) <за́втра ~ ма́ю вихідни́й (|день)>.
      - За́втра я ма́ю вихідни́й (|день).
      - <За́втра ~ в ме́не> (бу́де|є) вихідни́й (|день).
      - (Я) ма́ю за́втра вихідни́й (|день).
      - <За́втра ~ в ме́не> (|бу́де) ві́льний день.
      - У ме́не (бу́де|є) вихідни́й (|день) за́втра.
      - <За́втра ~ я> ма́тиму вихідни́й (|день).
    why: One day off is the singular, вихідни́й.
    mistakes:
      За́втра в ме́не вихідні́: Вихідні́ is the weekend, or several days off.
    grammar: having
  - id: 11
    type: (Я) <не (бою́ся|бою́сь) ~ (соба́к|псів)>.
    en: I am not afraid of dogs.
    also:
      - Соба́к я не (бою́ся|бою́сь).
    why: Бою́ся needs no "am" and no "of". Соба́к is the genitive plural.
    mistakes:
      Я не бою́ся соба́ки: Соба́ки here would be one dog. "Of dogs" is соба́к.
    grammar: genitive
  - id: 12
    type: (Ти/Ви) <(^лю́биш/лю́бите) ~ твари́н>?
    en: Do you like animals?
    also:
      - (|Чи) (лю́биш|лю́бите) твари́н?
      - Чи <(ти/ви) ~ (лю́биш/лю́бите)> твари́н?
      - (|Чи) <(тобі́|вам) ~ подо́баються> твари́ни?
      - Твари́н (лю́биш|лю́бите)?
      - <(Тобі́|Вам) ~ твари́ни> подо́баються?
    why: "For people and animals the plural object looks like the genitive: твари́н."
    grammar: accusative
