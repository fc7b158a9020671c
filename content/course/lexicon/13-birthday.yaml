podobatysia:
  uk: подо́батися
  pos: verb
  aspect: imperfective
  governs: [dat]
  partner: spodobatysia
  en: [to be liked, to appeal to, to please]
  present: подо́баюся|подо́баюсь, подо́баєшся, подо́бається, подо́баємося|подо́баємось, подо́баєтеся|подо́баєтесь, подо́баються
  past: подо́бався|подо́бавсь, подо́балася|подо́балась, подо́балося|подо́балось, подо́балися|подо́бались
  example: Мені́ подо́бається Львів. = I like Lviv.
  note: The thing you like is the subject, and you are мені́, "to me".
film:
  uk: фільм
  pos: noun
  gender: m
  en: [film, movie]
  sg: фільм, фі́льму, фі́льму|фі́льмові, фільм, фі́льмом, фі́льмі, фі́льме
  pl: фі́льми, фі́льмів, фі́льмам, фі́льми, фі́льмами, фі́льмах, фі́льми
  example: Це мій улю́блений фільм. = This is my favourite film.
  moreExamples:
    - Мені́ найбі́льше подо́баються фі́льми про мисте́цтво. = I like films about art most of all.
kino:
  uk: кіно́
  pos: noun
  gender: n
  indeclinable: true
  en: [cinema, the movies]
  example: Сього́дні ми йдемо́ в кіно́. = We are going to the cinema today.
  moreExamples:
    - Тобі́ подо́бається малюва́ти чи ходи́ти в кіно́? = Do you like drawing or going to the cinema? (informal)
  note: Like метро́, it never changes its ending.
mystetstvo:
  uk: мисте́цтво
  pos: noun
  gender: n
  en: [art]
  sg: мисте́цтво, мисте́цтва, мисте́цтву, мисте́цтво, мисте́цтвом, мисте́цтві, мисте́цтво
  pl: мисте́цтва, мисте́цтв, мисте́цтвам, мисте́цтва, мисте́цтвами, мисте́цтвах, мисте́цтва
  example: Марі́я лю́бить суча́сне мисте́цтво. = Mariia loves modern art.
istoriia:
  uk: істо́рія
  pos: noun
  gender: f
  en: [history, story]
  sg: істо́рія, істо́рії, істо́рії, істо́рію, істо́рією, істо́рії, істо́ріє
  pl: істо́рії, істо́рій, істо́ріям, істо́рії, істо́ріями, істо́ріях, істо́рії
  example: Я вивча́ю істо́рію Украї́ни. = I am studying the history of Ukraine.
maliuvaty:
  uk: малюва́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to draw, to paint]
  present: малю́ю, малю́єш, малю́є, малю́ємо, малю́єте, малю́ють
  past: малюва́в, малюва́ла, малюва́ло, малюва́ли
  imperative: малю́й, малю́ймо, малю́йте
  example: О́ля малю́є кота́. = Olia is drawing a cat.
naibilshe:
  uk: найбі́льше
  pos: adverb
  en: [most of all, the most]
  example: Найбі́льше я люблю́ варе́ники. = Most of all I love varenyky.
napryklad:
  uk: напри́клад
  pos: adverb
  en: [for example]
  example: Я люблю́ фру́кти, напри́клад я́блука. = I love fruit, for example apples.
  moreExamples:
    - Мені́ подо́бається істо́рія, напри́клад істо́рія Ки́єва. = I like history, for example the history of Kyiv.
doroslyi:
  uk: доро́слий
  pos: adjective
  en: [grown-up, adult]
  example: Наш син уже́ доро́слий. = Our son is already grown up.
  moreExamples:
    - Доро́слі за́вжди пита́ють, скі́льки мені́ рокі́в. = Grown-ups always ask how old I am.
uchen:
  uk: у́чень
  pos: noun
  gender: m
  animate: true
  en: [pupil (boy), schoolboy]
  sg: у́чень, у́чня, у́чневі|у́чню, у́чня, у́чнем, у́чневі|у́чні|у́чню, у́чню
  pl: у́чні, у́чнів, у́чням, у́чнів, у́чнями, у́чнях, у́чні
  example: Це наш нови́й у́чень. = This is our new pupil.
  moreExamples:
    - Учи́тель пита́є, а у́чень відповіда́є. = The teacher asks, and the pupil answers.
  note: A child at school is never студе́нт. That word is for university and college.
uchenytsia:
  uk: учени́ця
  pos: noun
  gender: f
  animate: true
  en: [pupil (girl), schoolgirl]
  sg: учени́ця, учени́ці, учени́ці, учени́цю, учени́цею, учени́ці, учени́це
  pl: учени́ці, учени́ць, учени́цям, учени́ць, учени́цями, учени́цях, учени́ці
  example: О́ля вже учени́ця. = Olia is already a schoolgirl.
  moreExamples:
    - До́нька вже учени́ця, хо́дить у пе́рший клас. = My daughter is a schoolgirl now, she is in the first year.
klas:
  uk: клас
  pos: noun
  gender: m
  en: [class, school year, classroom]
  sg: клас, кла́су, кла́су|кла́сові, клас, кла́сом, кла́сі, кла́се
  pl: кла́си, кла́сів, кла́сам, кла́си, кла́сами, кла́сах, кла́си
  example: О́ля в тре́тьому кла́сі. = Olia is in the third year at school.
  note: The year, the group or the room. A single lesson is уро́к.
dytiachyi-sadok:
  uk: дитя́чий садо́к
  pos: noun
  gender: m
  en: [kindergarten, nursery school]
  sg: дитя́чий садо́к, дитя́чого садка́, дитя́чому садку́|дитя́чому садко́ві, дитя́чий садо́к, дитя́чим садко́м, дитя́чому садку́, дитя́чий садку́
  pl: дитя́чі садки́, дитя́чих садкі́в, дитя́чим садка́м, дитя́чі садки́, дитя́чими садка́ми, дитя́чих садка́х, дитя́чі садки́
  example: Макси́м хо́дить у дитя́чий садо́к. = Maksym goes to kindergarten.
  moreExamples:
    - Йому́ чоти́ри ро́ки, він хо́дить у дитя́чий садо́к. = He is four years old, he goes to nursery school.
  note: Literally "children's garden". Parents often drop the first word.
pytaty:
  uk: пита́ти
  pos: verb
  aspect: imperfective
  partner: spytaty
  governs: [acc, gen]
  en: [to ask (a question)]
  present: пита́ю, пита́єш, пита́є, пита́ємо, пита́єте, пита́ють
  past: пита́в, пита́ла, пита́ло, пита́ли
  imperative: пита́й, пита́ймо, пита́йте
  example: Ма́ма пита́є, де ти. = Mum is asking where you are.
  note: Only for asking questions, not for asking someone to do something.
vidpovidaty:
  uk: відповіда́ти
  pos: verb
  aspect: imperfective
  governs: [dat]
  partner: vidpovisty
  en: [to answer, to reply]
  present: відповіда́ю, відповіда́єш, відповіда́є, відповіда́ємо, відповіда́єте, відповіда́ють
  past: відповіда́в, відповіда́ла, відповіда́ло, відповіда́ли
  imperative: відповіда́й, відповіда́ймо, відповіда́йте
  example: Чому́ ти не відповіда́єш? = Why aren't you answering?
den-narodzhennia:
  uk: день наро́дження
  pos: noun
  gender: m
  en: [birthday]
  sg: день наро́дження, дня наро́дження, дню наро́дження|дне́ві наро́дження, день наро́дження, днем наро́дження, дні наро́дження, дню наро́дження
  pl: дні наро́дження, днів наро́дження, дням наро́дження, дні наро́дження, дня́ми наро́дження, днях наро́дження, дні наро́дження
  example: Коли́ в те́бе день наро́дження? = When is your birthday?
  note: Literally "day of birth". Only день changes its ending.
misiats:
  uk: мі́сяць
  pos: noun
  gender: m
  en: [month, moon]
  sg: мі́сяць, мі́сяця, мі́сяцю|мі́сяцеві, мі́сяць, мі́сяцем, мі́сяці, мі́сяцю
  pl: місяці́, місяці́в, місяця́м, місяці́, місяця́ми, місяця́х, місяці́
  example: Я живу́ тут уже́ мі́сяць. = I have been living here for a month now.
  note: "After 2, 3 and 4 the stress stays on the stem: два мі́сяці, but п'ять місяці́в."
data:
  uk: да́та
  pos: noun
  gender: f
  en: [date (in the calendar)]
  sg: да́та, да́ти, да́ті, да́ту, да́тою, да́ті, да́то
  pl: да́ти, дат, да́там, да́ти, да́тами, да́тах, да́ти
  example: Тут ва́ше прі́звище, а тут да́та. = Your surname goes here, and the date here.
  note: Never a romantic date.
sichen:
  uk: сі́чень
  pos: noun
  gender: m
  en: [January]
  sg: сі́чень, сі́чня, сі́чню|сі́чневі, сі́чень, сі́чнем, сі́чні, сі́чню
  example: Сі́чень — пе́рший мі́сяць ро́ку. = January is the first month of the year.
  moreExamples:
    - Мій день наро́дження двадця́того сі́чня. = My birthday is on the twentieth of January.
  note: Months are written with a small letter.
liutyi:
  uk: лю́тий
  pos: noun
  gender: m
  en: [February]
  sg: лю́тий, лю́того, лю́тому, лю́тий, лю́тим, лю́тому|лю́тім, лю́тий
  example: Лю́тий — коро́ткий мі́сяць. = February is a short month.
  moreExamples:
    - У лю́тому я працю́ю, а в тра́вні подорожу́ю. = In February I am working, and in May I am travelling.
  note: "It means \"fierce\" and takes adjective endings: у лю́тому."
berezen:
  uk: бе́резень
  pos: noun
  gender: m
  en: [March]
  sg: бе́резень, бе́резня, бе́резню|бе́резневі, бе́резень, бе́резнем, бе́резні, бе́резню
  example: Мій день наро́дження в бе́резні. = My birthday is in March.
  moreExamples:
    - Бе́резень ще холо́дний, а кві́тень — те́плий мі́сяць. = March is still cold, but April is a warm month.
  note: The month of the birch tree.
kviten:
  uk: кві́тень
  pos: noun
  gender: m
  en: [April]
  sg: кві́тень, кві́тня, кві́тню|кві́тневі, кві́тень, кві́тнем, кві́тні, кві́тню
  example: У кві́тні наш сад ду́же га́рний. = In April our garden is very beautiful.
  note: The month of flowers, like кві́тка.
traven:
  uk: тра́вень
  pos: noun
  gender: m
  en: [May]
  sg: тра́вень, тра́вня, тра́вню|тра́вневі, тра́вень, тра́внем, тра́вні, тра́вню
  example: У тра́вні Ки́їв зеле́ний. = In May Kyiv is green.
  note: The month of grass.
cherven:
  uk: че́рвень
  pos: noun
  gender: m
  en: [June]
  sg: че́рвень, че́рвня, че́рвню|че́рвневі, че́рвень, че́рвнем, че́рвні, че́рвню
  example: У че́рвні ми ї́демо в село́. = In June we are going to the village.
  moreExamples:
    - Яка́ да́та весі́лля? — Тре́тє че́рвня. = What is the date of the wedding? — The third of June.
  note: It shares a root with черво́ний, red.
lypen:
  uk: ли́пень
  pos: noun
  gender: m
  en: [July]
  sg: ли́пень, ли́пня, ли́пню|ли́пневі, ли́пень, ли́пнем, ли́пні, ли́пню
  example: У ли́пні я не працю́ю. = I don't work in July.
  moreExamples:
    - У ли́пні й се́рпні ми живемо́ в селі́. = In July and August we live in the village.
  note: The month when lime trees flower.
serpen:
  uk: се́рпень
  pos: noun
  gender: m
  en: [August]
  sg: се́рпень, се́рпня, се́рпню|се́рпневі, се́рпень, се́рпнем, се́рпні, се́рпню
  example: У се́рпні помідо́ри деше́ві. = Tomatoes are cheap in August.
  note: The month of the sickle, harvest time.
veresen:
  uk: ве́ресень
  pos: noun
  gender: m
  en: [September]
  sg: ве́ресень, ве́ресня, ве́ресню|ве́ресневі, ве́ресень, ве́реснем, ве́ресні, ве́ресню
  example: У ве́ресні ді́ти йдуть до шко́ли. = In September children start school.
  moreExamples:
    - Весі́лля у ве́ресні чи в жо́втні? Не пам'ята́ю. = Is the wedding in September or in October? I don't remember.
  note: The month of heather. Keep it apart from бе́резень, March.
zhovten:
  uk: жо́втень
  pos: noun
  gender: m
  en: [October]
  sg: жо́втень, жо́втня, жо́втню|жо́втневі, жо́втень, жо́втнем, жо́втні, жо́втню
  example: У жо́втні дере́ва жо́вті. = In October the trees are yellow.
  note: The yellow month, from жо́втий.
lystopad:
  uk: листопа́д
  pos: noun
  gender: m
  en: [November]
  sg: листопа́д, листопа́да, листопа́ду|листопа́дові, листопа́д, листопа́дом, листопа́ді, листопа́де
  example: У листопа́ді Том ї́де додо́му. = In November Tom is going home.
  moreExamples:
    - У листопа́ді й гру́дні в нас важли́ві да́ти. = We have important dates in November and December.
  note: Literally "leaf fall".
hruden:
  uk: гру́день
  pos: noun
  gender: m
  en: [December]
  sg: гру́день, гру́дня, гру́дню|гру́дневі, гру́день, гру́днем, гру́дні, гру́дню
  example: У гру́дні но́чі до́вгі. = In December the nights are long.
  note: The month of frozen clods of earth.
chyslo:
  uk: число́
  pos: noun
  gender: n
  en: [day of the month, number]
  sg: число́, числа́, числу́, число́, число́м, числі́, число́
  pl: чи́сла, чи́сел, чи́слам, чи́сла, чи́слами, чи́слах, чи́сла
  example: Яке́ сього́дні число́? = What is the date today?
  moreExamples:
    - Ти ^пам'ята́єш, яке́ сього́дні число́? Тридця́те се́рпня! = Do you remember what the date is today? The thirtieth of August! (informal)
  note: The number of a phone, a flat or a bus is но́мер.
pamiataty:
  uk: пам'ята́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to remember]
  present: пам'ята́ю, пам'ята́єш, пам'ята́є, пам'ята́ємо, пам'ята́єте, пам'ята́ють
  past: пам'ята́в, пам'ята́ла, пам'ята́ло, пам'ята́ли
  imperative: пам'ята́й, пам'ята́ймо, пам'ята́йте
  example: Ти ^пам'ята́єш мою́ адре́су? = Do you remember my address?
vazhlyvyi:
  uk: важли́вий
  pos: adjective
  en: [important]
  example: Сього́дні важли́вий день. = Today is an important day.
  note: Keep it apart from важки́й, heavy.
trydtsiatyi:
  uk: тридця́тий
  pos: numeral
  declension: adjective
  en: [thirtieth]
  example: За́втра тридця́те жо́втня. = Tomorrow is the thirtieth of October.
daruvaty:
  uk: дарува́ти
  pos: verb
  aspect: imperfective
  partner: podaruvaty
  governs: [acc, dat]
  en: [to give presents, to give (as a present)]
  present: дару́ю, дару́єш, дару́є, дару́ємо, дару́єте, дару́ють
  past: дарува́в, дарува́ла, дарува́ло, дарува́ли
  imperative: дару́й, дару́ймо, дару́йте
  example: Та́то ча́сто дару́є ма́мі кві́ти. = Dad often gives Mum flowers.
  moreExamples:
    - Що ти дару́єш ма́мі? У те́бе ^є іде́я? = What are you giving Mum? Do you have an idea? (informal)
podaruvaty:
  uk: подарува́ти
  pos: verb
  aspect: perfective
  partner: daruvaty
  governs: [acc, dat]
  en: [to give a present (once), to give (as a present)]
  future: подару́ю, подару́єш, подару́є, подару́ємо, подару́єте, подару́ють
  past: подарува́в, подарува́ла, подарува́ло, подарува́ли
  imperative: подару́й, подару́ймо, подару́йте
  example: Що подарува́ти сестрі́? = What shall I give my sister?
  note: For one present on one occasion. It has no present tense, so use дарува́ти there.
davaty:
  uk: дава́ти
  pos: verb
  aspect: imperfective
  partner: daty
  governs: [acc, dat]
  en: [to give (regularly), to be giving]
  present: даю́, дає́ш, дає́, даємо́, даєте́, даю́ть
  past: дава́в, дава́ла, дава́ло, дава́ли
  imperative: дава́й, дава́ймо, дава́йте
  example: Бабу́ся за́вжди дає́ нам я́блука. = Grandma always gives us apples.
  moreExamples:
    - Мо́же, не ^потрі́бно дава́ти ді́тям цуке́рки? = Maybe there is no need to give the children sweets?
    - Бабу́ся за́вжди дає́ гро́ші, а я дару́ю кві́ти. = Grandma always gives money, and I give flowers.
  note: "It loses -ва- in the present: даю́, дає́ш."
potribno:
  uk: потрі́бно
  pos: adverb
  en: [it is necessary, need to]
  example: Мені́ потрі́бно купи́ти подару́нок. = I need to buy a present.
  note: It works like тре́ба and is a little more formal.
mozhe:
  uk: мо́же
  pos: particle
  en: [maybe, how about]
  example: Мо́же, ка́ви? = How about some coffee?
  moreExamples:
    - Мо́же, подарува́ти та́тові ру́чку? = Maybe we could give Dad a pen?
  note: Handy for making a suggestion. A comma sets it apart from він мо́же, he can.
ideia:
  uk: іде́я
  pos: noun
  gender: f
  en: [idea]
  sg: іде́я, іде́ї, іде́ї, іде́ю, іде́єю, іде́ї, іде́є
  pl: іде́ї, іде́й, іде́ям, іде́ї, іде́ями, іде́ях, іде́ї
  example: Це чудо́ва іде́я! = That is a wonderful idea!
vitaty:
  uk: віта́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to congratulate, to greet]
  present: віта́ю, віта́єш, віта́є, віта́ємо, віта́єте, віта́ють
  past: віта́в, віта́ла, віта́ло, віта́ли
  imperative: віта́й, віта́ймо, віта́йте
  example: Віта́ю з днем наро́дження! = Happy birthday!
  note: Віта́ю! alone means "Congratulations!" and is also a polite hello.
bazhaty:
  uk: бажа́ти
  pos: verb
  aspect: imperfective
  governs: [gen, dat]
  partner: pobazhaty
  en: [to wish]
  present: бажа́ю, бажа́єш, бажа́є, бажа́ємо, бажа́єте, бажа́ють
  past: бажа́в, бажа́ла, бажа́ло, бажа́ли
  imperative: бажа́й, бажа́ймо, бажа́йте
  example: Бажа́ю вам га́рного дня! = I wish you a nice day!
  note: The person is in the dative, and what you wish them is in the genitive.
shchastia:
  uk: ща́стя
  pos: noun
  gender: n
  en: [happiness, good fortune]
  sg: ща́стя, ща́стя, ща́стю, ща́стя, ща́стям, ща́сті, ща́стя
  example: Бажа́ю тобі́ ща́стя! = I wish you happiness!
zdorovia:
  uk: здоро́в'я
  pos: noun
  gender: n
  en: [health]
  sg: здоро́в'я, здоро́в'я, здоро́в'ю, здоро́в'я, здоро́в'ям, здоро́в'ї, здоро́в'я
  example: Як ва́ше здоро́в'я? = How is your health?
  moreExamples:
    - Віта́ю й бажа́ю вам здоро́в'я! = Congratulations, and I wish you good health! (polite)
vechirka:
  uk: вечі́рка
  pos: noun
  gender: f
  en: [party]
  sg: вечі́рка, вечі́рки, вечі́рці, вечі́рку, вечі́ркою, вечі́рці, вечі́рко
  pl: вечі́рки, вечі́рок, вечі́ркам, вечі́рки, вечі́рками, вечі́рках, вечі́рки
  example: У субо́ту в нас вечі́рка. = We are having a party on Saturday.
spivaty:
  uk: співа́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to sing]
  present: співа́ю, співа́єш, співа́є, співа́ємо, співа́єте, співа́ють
  past: співа́в, співа́ла, співа́ло, співа́ли
  imperative: співа́й, співа́ймо, співа́йте
  example: Ви чудо́во співа́єте! = You sing wonderfully!
tantsiuvaty:
  uk: танцюва́ти
  pos: verb
  aspect: imperfective
  en: [to dance]
  present: танцю́ю, танцю́єш, танцю́є, танцю́ємо, танцю́єте, танцю́ють
  past: танцюва́в, танцюва́ла, танцюва́ло, танцюва́ли
  imperative: танцю́й, танцю́ймо, танцю́йте
  example: Ти ^лю́биш танцюва́ти? = Do you like dancing?
  moreExamples:
    - На вечі́рці всі танцю́ють і віта́ють Марі́ю. = At the party everyone is dancing and congratulating Mariia.
pisnia:
  uk: пі́сня
  pos: noun
  gender: f
  en: [song]
  sg: пі́сня, пі́сні, пі́сні, пі́сню, пі́снею, пі́сні, пі́сне
  pl: пісні́, пісе́нь, пісня́м, пісні́, пісня́ми, пісня́х, пісні́
  example: Я зна́ю цю пі́сню. = I know this song.
  note: "The stress moves in the plural: пісні́."
holosno:
  uk: го́лосно
  pos: adverb
  en: [loudly]
  example: Діду́сь гово́рить ду́же го́лосно. = Grandpa speaks very loudly.
  moreExamples:
    - Го́сті го́лосно співа́ють мою́ улю́блену пі́сню. = The guests are loudly singing my favourite song.
skhozhyi:
  uk: схо́жий
  pos: adjective
  en: [alike, similar]
  example: Ти схо́жа на ма́му. = You look like your mum.
  note: The person you look like follows на, in the accusative.
oblychchia:
  uk: обли́ччя
  pos: noun
  gender: n
  en: [face]
  sg: обли́ччя, обли́ччя, обли́ччю, обли́ччя, обли́ччям, обли́ччі, обли́ччя
  pl: обли́ччя, обли́ч, обли́ччям, обли́ччя, обли́ччями, обли́ччях, обли́ччя
  example: У не́ї до́бре обли́ччя. = She has a kind face.
nyzkyi:
  uk: низьки́й
  pos: adjective
  en: [low, short (in height)]
  example: У ньо́го низьки́й го́лос. = He has a deep voice.
  note: Of a person, невисо́кий is kinder.
holos:
  uk: го́лос
  pos: noun
  gender: m
  en: [voice]
  sg: го́лос, го́лосу, го́лосу|го́лосові, го́лос, го́лосом, го́лосі, го́лосе
  pl: голоси́, голосі́в, голоса́м, голоси́, голоса́ми, голоса́х, голоси́
  example: У те́бе га́рний го́лос. = You have a lovely voice.
khoroshyi:
  uk: хоро́ший
  pos: adjective
  en: [good, nice]
  example: Він хоро́ша люди́на. = He is a good person.
aktyvnyi:
  uk: акти́вний
  pos: adjective
  en: [active, lively]
  example: Макси́м ду́же акти́вний хло́пчик. = Maksym is a very lively boy.
did:
  uk: дід
  pos: noun
  gender: m
  animate: true
  en: [grandfather, old man]
  sg: дід, ді́да, ді́дові|ді́ду, ді́да, ді́дом, ді́дові|ді́ді, ді́ду
  pl: діди́, діді́в, діда́м, діді́в, діда́ми, діда́х, діди́
  example: Він схо́жий на ді́да. = He looks like his grandfather.
  note: Plainer than діду́сь.
spravzhnii:
  uk: спра́вжній
  pos: adjective
  en: [real, true]
  example: Ти спра́вжній друг! = You are a true friend!
davnii:
  uk: да́вній
  pos: adjective
  en: [long-standing, old, ancient]
  example: Це моя́ да́вня по́друга. = This is an old friend of mine.
matematyka:
  uk: матема́тика
  pos: noun
  gender: f
  en: [maths]
  sg: матема́тика, матема́тики, матема́тиці, матема́тику, матема́тикою, матема́тиці, матема́тико
  example: О́лі подо́бається матема́тика. = Olia likes maths.
tsyfra:
  uk: ци́фра
  pos: noun
  gender: f
  en: [digit, figure]
  sg: ци́фра, ци́фри, ци́фрі, ци́фру, ци́фрою, ци́фрі, ци́фро
  pl: ци́фри, цифр, ци́фрам, ци́фри, ци́фрами, ци́фрах, ци́фри
  example: Яка́ це ци́фра? = What digit is this?
molodets:
  uk: молоде́ць
  pos: interjection
  en: [well done, good for you]
  example: Пра́вильно, молоде́ць! = That's right, well done!
  note: Said to a man, a woman or a child. To several people, say молодці́.
