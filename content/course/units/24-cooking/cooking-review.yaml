title: "Review: the Easter basket"
situation: On the evening before Easter, Hanna inspects the basket and gives Tom his marks.
grammar: command-aspect
review: true
steps:
  - dialogue: The exam
    lines:
      - Га́нна> Ну, То́ме, екза́мен. Що ми кладемо́ в ко́шик? = Now, Tom, your exam. What do we put in the basket?
      - Том> Па́ску, варе́ні я́йця, са́ло і яскра́ву пи́санку. І ба́нку го́строго со́усу? = Paska, boiled eggs, salo and a bright pysanka. And a jar of hot sauce?
      - Га́нна> Со́ус не клади́, ко́шик уже́ по́вний. А хто пік цю па́ску? = Don't put the sauce in, the basket is full already. And who baked this paska?
      - Том> Я. Вона́ ме́нша за ва́шу. Яка́ моя́ оці́нка? = I did. It's smaller than yours. What is my mark?
      - Га́нна> Скушту́ю за́втра, пі́сля це́ркви. Але́ у́чень ти працьови́тий. = I'll taste it tomorrow, after church. But you are a hard-working pupil.
      - Том> То ^мо́жна мені́ до плити́, сма́жити млинці́? = So am I allowed at the cooker, to fry pancakes?
      - Га́нна> Хай Окса́на споча́тку ку́пить нову́ сковорі́дку. = Let Oksana buy a new frying pan first.
  - id: 1
    say: f> Не бери́ котле́т із духо́вки, вони́ на Вели́кдень. Їж ка́шу.
    en: Don't take the patties out of the oven, they are for Easter. Eat porridge.
    ask: What may he eat today?
    right: The porridge
    wrong:
      - The patties
      - The paska
    why: Не бери́ forbids the patties, and їж ка́шу is what is on offer.
  - id: 2
    meaning: Я спік ті́стечка з ма́ком, але́ вони́ менш соло́дкі, ніж ва́ші.
    en: I baked pastries with poppy seed, but they are less sweet than yours.
    wrong:
      - I baked pastries with poppy seed, but they are less fresh than yours.
      - I baked pastries with nuts, but they are less sweet than yours.
      - I baked pastries with nuts, but they are less fresh than yours.
    why: Спік is a man's past of спекти́, and мак is poppy seed.
    grammar: comparative
  - id: 3
    listen: f> Хай Тара́с почи́стить гриби́ й не заважа́є.
    en: Have Taras clean the mushrooms and keep out of the way.
    wrong:
      - Хай Тара́с почи́стить горі́хи й не заважа́є.
      - Хай Тара́с порі́же гриби́ й не заважа́є.
      - Хай Тара́с порі́же горі́хи й не заважа́є.
    why: Хай covers both verbs, the job to finish and the thing not to do.
    grammar: khai
  - id: 4
    fill: Не _клади́_ в со́ус забага́то часнику́.
    en: Don't put too much garlic in the sauce.
    wrong:
      кладе́ш: Кладе́ш says that you put it in. It does not ask.
    why: "\"Don't\" is не with the imperfective command."
  - id: 5
    fill: Тут зама́ло _я́гід_ на компо́т.
    en: There are too few berries here for kompot.
    wrong:
      я́годи: After зама́ло, things that you count need the genitive plural.
      я́годам: Я́годам is the dative.
    why: Зама́ло takes the genitive plural, where о becomes і in я́гід.
    grammar: quantities
  - id: 6
    fill: Хай ді́ти _скушту́ють_ овоче́ву заку́ску.
    en: Let the children taste the vegetable starter.
    wrong:
      скушту́йте: Скушту́йте is a command to the people you are talking to.
      скуштува́ли: This is the past, and хай needs the present or future.
    why: Ді́ти is plural, so хай takes the вони́ form.
    grammar: khai
  - id: 7
    tiles: Поста́в голубці́ в духо́вку на годи́ну.
    also:
      - <Поста́в ~ голубці́> <в духо́вку ~ на годи́ну>.
      - Поста́в <в духо́вку ~ на годи́ну> голубці́.
      - Поста́в у духо́вку голубці́ на годи́ну.
    en: Put the holubtsi in the oven for an hour. (informal)
    extra: [духо́вці, голубці́в]
    why: One job takes the perfective, and going into the oven takes the accusative.
  - id: 8
    tiles: Найсмачні́ша части́на пирога́ — це горі́хи.
    also:
      - Горі́хи — (це) найсмачні́ша части́на пирога́.
      - Найсмачні́ша части́на пирога́ — горі́хи.
    en: The tastiest part of the pie is the nuts.
    extra: [пирі́г, найсмачні́ший]
    why: Найсмачні́ша agrees with части́на, and пирога́ is "of the pie".
    grammar: superlative
  - dialogue: The next morning
    lines:
      - Га́нна> Христо́с воскре́с! Ну, ріж свою́ па́ску. = Christ is risen! Well, cut your paska.
      - Том> Воі́стину воскре́с! Скушту́йте. Ті́сто не ки́сле? Не гірке́? = He is risen indeed! Have a taste. The dough isn't sour? Or bitter?
      - Га́нна> Знайо́мий смак. Ти ^додава́в моє́ варе́ння? = A familiar taste. Did you add my jam?
      - Том> Полови́ну ба́нки. Зміша́в зі сма́женими горі́хами з база́ру. = Half a jar. I mixed it with roasted nuts from the market.
      - Га́нна> І́спит ти склав! Я вчи́ла тебе́ без підру́чника, а яки́й рі́вень! = You have passed the exam! I taught you without a textbook, and what a standard!
      - Том> То я ^мо́жу керува́ти ку́хнею? А дипло́м бу́де? = So may I run the kitchen? And will there be a diploma?
      - Га́нна> За́мість дипло́ма — па́чка ма́ку. Насту́пне заня́ття — варе́ники. = Instead of a diploma, a packet of poppy seed. The next class is varenyky.
  - id: 9
    say: f> Я вже приготува́ла нами́сто, сере́жки й блаки́тну су́кню. Прикра́си — для свя́та!
    en: I have already got out my necklace, earrings and sky-blue dress. Jewellery is for special days!
    ask: What will she wear to church?
    right: A sky-blue dress and jewellery
    wrong:
      - A sky-blue dress and new shoes
      - A silver dress and jewellery
      - A silver dress and new shoes
    why: Блаки́тну is "sky blue", and нами́сто and сере́жки are both прикра́си.
    grammar: accusative
  - id: 10
    type: Хай Том порі́же хліб і наллє́ компо́ту.
    also:
      - Хай Том (порі́же|нарі́же) (хліб|хлі́ба) і (наллє́|розіллє́) (компо́ту|компо́т|тро́хи компо́ту|тро́шки компо́ту).
    en: Let Tom cut up the bread and pour some kompot.
    why: One хай serves both verbs, and компо́ту is "some kompot".
    grammar: khai
  - id: 11
    type: Не смаж котле́ти, а (кра́ще) звари́ ка́шу.
    also:
      - Не смаж (котле́ти|котле́т), (|а) (|кра́ще|нато́мість|за́мість цьо́го|за́мість них) (звари́|приготу́й|зроби́) (ка́шу|ка́ші).
      - Не смаж (котле́ти|котле́т), (|а) (звари́|приготу́й|зроби́) (кра́ще ка́шу|нато́мість ка́шу|ка́шу нато́мість|ка́шу за́мість цьо́го).
    en: Don't fry patties, make porridge instead. (informal)
    why: The "don't" is imperfective, and the job to be done is perfective.
  - id: 12
    type: У вас ^є ті́стечка без глюте́ну?
    also:
      - (|Чи) (у вас є|є у вас|ви ма́єте|ма́єте|є) ((ті́стечка|пиріжки́) без глюте́ну|безглюте́нові (ті́стечка|пиріжки́)).
      - (|Чи) (у вас є|є у вас|є) (ви́пічка без глюте́ну|безглюте́нова ви́пічка)?
      - (|Чи) (ви) ма́єте (ви́пічку без глюте́ну|безглюте́нову ви́пічку)?
    en: Do you have gluten-free pastries? (polite)
    why: Без takes the genitive, глюте́ну.
    grammar: having
  - id: 13
    type: Зва́жте (мені́) кілогра́м ви́шень і пів кілогра́ма полуни́ці.
    also:
      - (Зва́жте|Відва́жте) (мені́) (кілогра́м|кіло́|оди́н кілогра́м) (ви́шень|ви́шні|чере́шень|чере́шні) і (пів кілогра́ма|пів кіло́) (полуни́ці|полуни́ць).
      - Зва́жте (мені́), будь ла́ска, (кілогра́м|кіло́) (ви́шень|ви́шні) і (пів кілогра́ма|пів кіло́) (полуни́ці|полуни́ць).
      - Зва́жте (мені́) (кілогра́м|кіло́) (ви́шень|ви́шні) і (пів кілогра́ма|пів кіло́) (полуни́ці|полуни́ць), будь ла́ска.
    en: Weigh me out a kilo of cherries and half a kilo of strawberries. (polite)
    why: Both fruits are in the genitive. Полуни́ця usually stays singular.
    grammar: quantities
  - id: 14
    tiles: Овоче́ва заку́ска соло́на на смак.
    also:
      - Овоче́ва заку́ска на смак соло́на.
      - На смак овоче́ва заку́ска соло́на.
    en: The vegetable starter tastes salty.
    extra: [соло́дка, смаку́]
    why: Ukrainian says that it is salty "to the taste", на смак.
    grammar: adjectives
