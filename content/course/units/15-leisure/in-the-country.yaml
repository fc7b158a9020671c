title: A day in the country
situation: Emma is back from a weekend at Oksana's grandmother's, and rings Tom with a story to tell.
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
      - What do you do in the holidays?
    why: На вихідни́х is "at the weekend", and роби́в is the past, said to a man.
  - id: 2
    say: Діду́сь працюва́в у по́лі, а ми сиді́ли на подві́р'ї.
    en: Grandpa was working in the field, and we were sitting in the yard.
    ask: Where was Grandpa?
    right: In the field
    wrong:
      - In the yard
      - In the forest
      - In the garden
    why: У по́лі is the locative of по́ле. The others were на подві́р'ї, in the yard.
    grammar: locative
  - id: 3
    fill: Я́блука лежа́ли на _землі́_.
    en: The apples were lying on the ground.
    wrong:
      зе́млю: На зе́млю is for falling onto the ground, not for lying there.
      земля́: After на the ending has to change.
      земле́ю: That form does not follow на.
    why: The apples stayed in one place, so земля́ takes the locative.
    grammar: locative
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
  - words: [tvaryna, ptakh, boiatysia, riznyi]
  - pattern: Afraid of what?
    text: Боя́тися goes я бо**ю́ся**, ти бо**ї́шся**, він бо**ї́ться**, ми бо**їмо́ся**, ви бо**їте́ся**, вони́ бо**я́ться**. What you fear is in the genitive, with no word for "of". In the plural, most nouns in -а lose that ending (твари́н, соба́к) and most nouns that end in a consonant add **-ів** (птах**і́в**).
    examples:
      - Я бою́ся соба́к. = I am afraid of dogs.
      - Ти ^бої́шся птахі́в? = Are you afraid of birds?
      - f> Я не боя́лася твари́н. = I wasn't afraid of the animals.
    rules:
      - { words: noun f, from: -а, form: gen pl, to: consonant, most: true }
      - { words: noun m, from: consonant, form: gen pl, to: -ів, most: true }
  - id: 4
    listen: Ура́нці співа́ли птахи́.
    en: Birds were singing in the morning.
    wrong:
      - Ура́нці співа́в птах.
      - Уве́чері співа́ли птахи́.
      - Уве́чері співа́в птах.
    why: Птахи́ is plural, so the past ends in -ли.
    grammar: plurals
  - id: 5
    fill: У бабу́сі є _рі́зні_ твари́ни.
    en: Grandma has all sorts of animals.
    wrong:
      рі́зна: Твари́ни is plural, so the adjective must be too.
      рі́дні: Рі́дні, with д, means "own" or "native".
      рі́дна: Рі́дна, with д, means "own" or "native", and it is singular.
    why: Рі́зні in the plural means "various" or "all sorts of".
    grammar: plurals
  - id: 7
    fill: Наш кіт бої́ться _води́_.
    en: Our cat is afraid of water.
    wrong:
      во́ду: Боя́тися takes the genitive, not the accusative.
      вода́: The cat is the subject, so вода́ has to change.
      воді́: Воді́ goes after у, "in the water".
    why: What you are afraid of is in the genitive.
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
  - dialogue: The terror of the yard
    lines:
      - Том> Е́ммо, як твої́ вихідні́? = Emma, how was your weekend?
      - Е́мма> Чудо́во! Ми були́ в селі́, у па́ні Га́нни. = Wonderful! We were in the village, at Hanna's.
      - Том> Що ви там роби́ли? = What did you do there?
      - Е́мма> Гуля́ли в по́лі, слу́хали птахі́в. Земля́ там чо́рна, як ка́ва! = We walked in the field and listened to the birds. The soil there is as black as coffee!
      - Том> А які́ там нови́ни? = And what is the news there?
      - Е́мма> Пан Петро́ неда́вно загуби́в окуля́ри, а ми знайшли́ їх на землі́, у саду́. = Petro lost his glasses recently, and we found them on the ground, in the garden.
      - Том> А твари́ни? Там на подві́р'ї вели́кий соба́ка. = And the animals? There is a big dog in the yard there.
      - Е́мма> Соба́ка до́брий, про́сто ду́же акти́вний. Я боя́лася ку́рки. = The dog is friendly, just very lively. I was afraid of the hen.
      - Том> Бі́лої? Я теж її́ бою́ся. = The white one? I am afraid of her too.
  - id: 6
    say: f> Птахі́в я не бою́ся, а соба́к бою́ся.
    en: I am not afraid of birds, but I am of dogs.
    ask: What is she afraid of?
    right: Dogs
    wrong:
      - Birds
    why: Соба́к is the genitive plural, and it stands with бою́ся, with no не.
    grammar: genitive
  - id: 11
    type: (Я) не бою́ся (соба́к|псів), (але́|а|та) (|я) бою́ся птахі́в.
    en: I am not afraid of dogs, but I am afraid of birds.
    also:
      - (Соба́к|Псів) (я) не бою́ся, (а|але́) <птахі́в ~ бою́ся>.
      - (Я) не бою́ся соба́к, (а|але́) птахі́в бою́ся.
    why: Бою́ся needs no "am" and no "of". Соба́к and птахі́в are both genitive plural.
    mistakes:
      Я не бою́ся соба́ки, але́ бою́ся птахи́: What you fear is in the genitive plural, соба́к and птахі́в.
    grammar: genitive
  - id: 13
    type: Діду́сь (ка́же|гово́рить), що <тут ~ (хоро́ша|до́бра|га́рна) земля́>.
    en: Grandpa says that the soil is good here.
    also:
      - (Діду́сь|Дід) (ка́же|гово́рить), що (<тут ~ земля́> (хоро́ша|до́бра|га́рна)|земля́ (хоро́ша|до́бра|га́рна) тут|<тут ~ ґрунт> (хоро́ший|до́брий|га́рний)|тут (хоро́ший|до́брий|га́рний) ґрунт|тут (хоро́ша|до́бра) земля́).
    why: Земля́ is soil as well as ground and land, and it is feminine.
    grammar: adjectives
  - id: 15
    type: <У по́лі ~ не було́ зв'язку́>, (але́|та) це не пробле́ма.
    en: There was no signal in the field, but that's not a problem.
    also:
      - (У|На) по́лі (не було́ (зв'язку́|сигна́лу)|зв'язку́ не було́), (але́|та) (це|то) не пробле́ма.
    why: По́ле takes -і in the locative, and не було́ takes the genitive.
    grammar: locative
  - id: 9
    tiles: <Ді́ти ~ бі́гали ~ на подві́р'ї>.
    en: The children were running about in the yard.
    extra: [бі́гала, по́лі]
    why: Ді́ти is plural, so the past ends in -ли. A yard takes на, and its locative ends in -ї.
  - id: 14
    say: f> Як твої́ вихідні́?
    en: How was your weekend?
    ask: What do you reply?
    right: Норма́льно, гра́ли в ша́хи.
    wrong:
      - Норма́льно, вони́ ще мале́нькі.
      - Дя́кую, вони́ на ша́фі.
    why: Вихідні́ is the weekend, so you say what you did.
