rynok:
  uk: ри́нок
  pos: noun
  gender: m
  en: [market]
  sg: ри́нок, ри́нку, ри́нку|ри́нкові, ри́нок, ри́нком, ри́нку|ри́нкові, ри́нку
  pl: ри́нки, ри́нків, ри́нкам, ри́нки, ри́нками, ри́нках, ри́нки
  example: Ри́нок сього́дні працю́є? = Is the market open today?
  note: At the market is на ри́нку. Many people also call it база́р.
frukt:
  uk: фрукт
  pos: noun
  gender: m
  en: [fruit]
  sg: фрукт, фру́кта, фру́кту|фру́ктові, фрукт, фру́ктом, фру́кті, фру́кте
  pl: фру́кти, фру́ктів, фру́ктам, фру́кти, фру́ктами, фру́ктах, фру́кти
  example: Я люблю́ фру́кти. = I love fruit.
  moreExamples:
    - "Які́ фру́кти ти купу́єш: гру́ші чи бана́ни? = Which fruit are you buying, pears or bananas? (informal)"
  note: Fruit in general is the plural, фру́кти.
hrusha:
  uk: гру́ша
  pos: noun
  gender: f
  en: [pear]
  sg: гру́ша, гру́ші, гру́ші, гру́шу, гру́шею, гру́ші, гру́ше
  pl: гру́ші, груш, гру́шам, гру́ші, гру́шами, гру́шах, гру́ші
  example: Гру́ші ду́же соло́дкі. = The pears are very sweet.
  note: The plural гру́ші is one vowel away from гро́ші, money.
banan:
  uk: бана́н
  pos: noun
  gender: m
  en: [banana]
  sg: бана́н, бана́на, бана́ну|бана́нові, бана́н, бана́ном, бана́ні, бана́не
  pl: бана́ни, бана́нів, бана́нам, бана́ни, бана́нами, бана́нах, бана́ни
  example: Бана́ни ще зеле́ні. = The bananas are still green.
vynohrad:
  uk: виногра́д
  pos: noun
  gender: m
  en: [grapes]
  sg: виногра́д, виногра́ду, виногра́ду|виногра́дові, виногра́д, виногра́дом, виногра́ді, виногра́де
  example: Виногра́д соло́дкий? = Are the grapes sweet?
  moreExamples:
    - Ри́нок бли́зько, там продаю́ть сві́жий виногра́д. = The market is close by, they sell fresh grapes there.
  note: Singular, for a bunch or a whole crate.
svizhyi:
  uk: сві́жий
  pos: adjective
  en: [fresh]
  example: Хліб сві́жий? = Is the bread fresh?
prodavaty:
  uk: продава́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: prodaty
  en: [to sell]
  present: продаю́, продає́ш, продає́, продаємо́, продаєте́, продаю́ть
  past: продава́в, продава́ла, продава́ло, продава́ли
  imperative: продава́й, продава́ймо, продава́йте
  example: Де тут продаю́ть мед? = Where do they sell honey here?
  note: The -ва- drops out in the present, as it does in встава́ти.
kupuvaty:
  uk: купува́ти
  pos: verb
  aspect: imperfective
  partner: kupyty
  governs: [acc, dat]
  en: [to buy (regularly), to be buying]
  present: купу́ю, купу́єш, купу́є, купу́ємо, купу́єте, купу́ють
  past: купува́в, купува́ла, купува́ло, купува́ли
  imperative: купу́й, купу́ймо, купу́йте
  example: Я купу́ю о́вочі на ри́нку. = I buy vegetables at the market.
  moreExamples:
    - Я купу́ю ті́льки сві́жі фру́кти. = I only buy fresh fruit.
  note: For what you buy as a rule or are buying now. One purchase that you plan is купи́ти.
pyrizhok:
  uk: пиріжо́к
  pos: noun
  gender: m
  en: [small pie, filled bun]
  sg: пиріжо́к, пиріжка́, пиріжку́|пиріжко́ві, пиріжо́к, пиріжко́м, пиріжку́|пиріжко́ві, пиріжку́
  pl: пиріжки́, пиріжкі́в, пиріжка́м, пиріжки́, пиріжка́ми, пиріжка́х, пиріжки́
  example: Пиріжки́ ще гаря́чі. = The pies are still hot.
  note: A baked or fried bun with a sweet or savoury filling. The о drops out in пиріжки́.
koshtuvaty:
  uk: ко́штувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to cost]
  present: ко́штую, ко́штуєш, ко́штує, ко́штуємо, ко́штуєте, ко́штують
  past: ко́штував, ко́штувала, ко́штувало, ко́штували
  example: Скі́льки це ко́штує? = How much does this cost?
hryvnia:
  uk: гри́вня
  pos: noun
  gender: f
  en: [hryvnia]
  sg: гри́вня, гри́вні, гри́вні, гри́вню, гри́внею, гри́вні, гри́вне
  pl: гри́вні, гри́вень, гри́вням, гри́вні, гри́внями, гри́внях, гри́вні
  example: Це ко́штує де́сять гри́вень. = This costs ten hryvnias.
  note: Ukraine's currency. Price tags shorten it to three letters or the sign ₴.
paket:
  uk: паке́т
  pos: noun
  gender: m
  en: [carrier bag, carton]
  sg: паке́т, паке́та, паке́ту|паке́тові, паке́т, паке́том, паке́ті, паке́те
  pl: паке́ти, паке́тів, паке́там, паке́ти, паке́тами, паке́тах, паке́ти
  example: Мо́жна паке́т? = Could I have a bag?
  moreExamples:
    - Хліб ко́штує три́дцять гри́вень, а паке́т — дві. = The bread costs thirty hryvnias, and a bag costs two.
  note: A plastic or paper bag. The one you bring from home is су́мка.
kilohram:
  uk: кілогра́м
  pos: noun
  gender: m
  en: [kilogram, kilo]
  sg: кілогра́м, кілогра́ма, кілогра́му|кілогра́мові, кілогра́м, кілогра́мом, кілогра́мі, кілогра́ме
  pl: кілогра́ми, кілогра́мів, кілогра́мам, кілогра́ми, кілогра́мами, кілогра́мах, кілогра́ми
  example: Кілогра́м карто́плі, будь ла́ска. = A kilo of potatoes, please.
  note: In speech it is often cut to кіло́.
piv:
  uk: пів
  pos: numeral
  indeclinable: true
  governs: [gen]
  en: [half]
  example: Пів кілогра́ма си́ру, будь ла́ска. = Half a kilo of cheese, please.
  moreExamples:
    - Пів кілогра́ма виногра́ду — п'ятдеся́т гри́вень. = Half a kilo of grapes is fifty hryvnias.
  note: A separate word. What you take half of is in the genitive singular.
pomidor:
  uk: помідо́р
  pos: noun
  gender: m
  en: [tomato]
  sg: помідо́р, помідо́ра, помідо́ру|помідо́рові, помідо́р, помідо́ром, помідо́рі, помідо́ре
  pl: помідо́ри, помідо́рів, помідо́рам, помідо́ри, помідо́рами, помідо́рах, помідо́ри
  example: Скі́льки ко́штують помідо́ри? = How much are the tomatoes?
ohirok:
  uk: огіро́к
  pos: noun
  gender: m
  en: [cucumber]
  sg: огіро́к, огірка́, огірку́|огірко́ві, огіро́к, огірко́м, огірку́|огірко́ві, огірку́
  pl: огірки́, огіркі́в, огірка́м, огірки́, огірка́ми, огірка́х, огірки́
  example: Огірки́ сві́жі? = Are the cucumbers fresh?
  note: The second о drops out in огірки́ and огіркі́в.
hram:
  uk: грам
  pos: noun
  gender: m
  en: [gram]
  sg: грам, гра́ма, гра́му|гра́мові, грам, гра́мом, гра́мі, гра́ме
  pl: гра́ми, гра́мів, гра́мам, гра́ми, гра́мами, гра́мах, гра́ми
  example: Дві́сті гра́мів си́ру, будь ла́ска. = Two hundred grams of cheese, please.
litr:
  uk: літр
  pos: noun
  gender: m
  en: [litre]
  sg: літр, лі́тра, лі́тру|лі́трові, літр, лі́тром, лі́трі, лі́тре
  pl: лі́три, лі́трів, лі́трам, лі́три, лі́трами, лі́трах, лі́три
  example: Літр молока́, будь ла́ска. = A litre of milk, please.
devianosto:
  uk: дев'яно́сто
  pos: numeral
  en: [ninety]
  cases: дев'яно́сто, дев'яно́ста, дев'яно́ста, дев'яно́сто, дев'яно́ста, дев'яно́ста
  example: Ма́сло ко́штує дев'яно́сто гри́вень. = The butter costs ninety hryvnias.
  moreExamples:
    - Літр олі́ї — дев'яно́сто гри́вень? Це до́бра ціна́. = A litre of oil is ninety hryvnias? That is a good price.
  note: It ends in -сто, but it is ninety, not nine hundred.
sto:
  uk: сто
  pos: numeral
  en: [a hundred]
  cases: сто, ста, ста, сто, ста, ста
  example: У те́бе ^є сто гри́вень? = Do you have a hundred hryvnias?
dvisti:
  uk: дві́сті
  pos: numeral
  en: [two hundred]
  cases: дві́сті, двохсо́т, двомста́м, дві́сті, двомаста́ми, двохста́х
  example: Торт ко́штує дві́сті гри́вень. = The cake costs two hundred hryvnias.
trysta:
  uk: три́ста
  pos: numeral
  en: [three hundred]
  cases: три́ста, трьохсо́т, трьомста́м, три́ста, трьомаста́ми, трьохста́х
  example: Три́ста гра́мів ковбаси́, будь ла́ска. = Three hundred grams of sausage, please.
chotyrysta:
  uk: чоти́риста
  pos: numeral
  en: [four hundred]
  cases: чоти́риста, чотирьохсо́т, чотирьомста́м, чоти́риста, чотирмаста́ми, чотирьохста́х
  example: Мед ко́штує чоти́риста гри́вень. = The honey costs four hundred hryvnias.
  moreExamples:
    - Вам три́ста гра́мів чи чоти́риста? = Would you like three hundred grams or four hundred?
tsina:
  uk: ціна́
  pos: noun
  gender: f
  en: [price]
  sg: ціна́, ціни́, ціні́, ці́ну, ціно́ю, ціні́, ці́но
  pl: ці́ни, цін, ці́нам, ці́ни, ці́нами, ці́нах, ці́ни
  example: Це ціна́ за кілогра́м? = Is that the price per kilo?
  moreExamples:
    - Дві́сті гри́вень за сто гра́мів? Яка́ ціна́! = Two hundred hryvnias for a hundred grams? What a price!
dorohyi:
  uk: дороги́й
  pos: adjective
  en: [expensive, dear]
  example: Це ду́же дороги́й рестора́н. = This is a very expensive restaurant.
  note: Like English "dear", it is also said of people you are fond of.
deshevyi:
  uk: деше́вий
  pos: adjective
  en: [cheap]
  example: Капу́ста за́раз деше́ва. = Cabbage is cheap at the moment.
  moreExamples:
    - Сир дороги́й, а молоко́ деше́ве. = The cheese is expensive, but the milk is cheap.
miniaty:
  uk: міня́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to change, to exchange]
  present: міня́ю, міня́єш, міня́є, міня́ємо, міня́єте, міня́ють
  past: міня́в, міня́ла, міня́ло, міня́ли
  imperative: міня́й, міня́ймо, міня́йте
  example: Ви ^міня́єте до́лари? = Do you change dollars?
dolar:
  uk: до́лар
  pos: noun
  gender: m
  en: [dollar]
  sg: до́лар, до́лара, до́лару|до́ларові, до́лар, до́ларом, до́ларі, до́ларе
  pl: до́лари, до́ларів, до́ларам, до́лари, до́ларами, до́ларах, до́лари
  example: У ме́не є сто до́ларів. = I have a hundred dollars.
yevro:
  uk: є́вро
  pos: noun
  gender: n
  indeclinable: true
  en: [euro]
  example: Це ко́штує п'ять є́вро. = This costs five euros.
  note: It never changes, whatever the number.
kurs:
  uk: курс
  pos: noun
  gender: m
  en: [exchange rate, course]
  sg: курс, ку́рсу, ку́рсу|ку́рсові, курс, ку́рсом, ку́рсі, ку́рсе
  pl: ку́рси, ку́рсів, ку́рсам, ку́рси, ку́рсами, ку́рсах, ку́рси
  example: Яки́й сього́дні курс? = What is the rate today?
  moreExamples:
    - Я міня́ю п'ятсо́т є́вро. Яки́й курс? = I am changing five hundred euros. What is the rate?
piatsot:
  uk: п'ятсо́т
  pos: numeral
  en: [five hundred]
  cases: п'ятсо́т, п'ятисо́т, п'ятиста́м, п'ятсо́т, п'ятьмаста́ми|п'ятьомаста́ми, п'ятиста́х
  example: Ось п'ятсо́т гри́вень. = Here is five hundred hryvnias.
shistsot:
  uk: шістсо́т
  pos: numeral
  en: [six hundred]
  cases: шістсо́т, шестисо́т, шестиста́м, шістсо́т, шістьмаста́ми|шістьомаста́ми, шестиста́х
  example: Обі́д ко́штує шістсо́т гри́вень. = Lunch costs six hundred hryvnias.
  moreExamples:
    - Ось ти́сяча. — Ва́ша ре́шта — шістсо́т гри́вень. = Here is a thousand. — Your change is six hundred hryvnias.
  note: It sounds like "shissot".
simsot:
  uk: сімсо́т
  pos: numeral
  en: [seven hundred]
  cases: сімсо́т, семисо́т, семиста́м, сімсо́т, сьомаста́ми|сімомаста́ми, семиста́х
  example: Сімсо́т гра́мів м'я́са, будь ла́ска. = Seven hundred grams of meat, please.
visimsot:
  uk: вісімсо́т
  pos: numeral
  en: [eight hundred]
  cases: вісімсо́т, восьмисо́т, восьмиста́м, вісімсо́т, вісьмаста́ми|вісьмомаста́ми, восьмиста́х
  example: Рюкза́к ко́штує вісімсо́т гри́вень. = The backpack costs eight hundred hryvnias.
  moreExamples:
    - У ме́не сімсо́т до́ларів, а не вісімсо́т. = I have seven hundred dollars, not eight hundred.
deviatsot:
  uk: дев'ятсо́т
  pos: numeral
  en: [nine hundred]
  cases: дев'ятсо́т, дев'ятисо́т, дев'ятиста́м, дев'ятсо́т, дев'ятьмаста́ми|дев'ятьомаста́ми, дев'ятиста́х
  example: Джи́нси ко́штують дев'ятсо́т гри́вень. = The jeans cost nine hundred hryvnias.
  moreExamples:
    - Тут дев'ятсо́т гри́вень, а тре́ба ти́сячу. = There are nine hundred hryvnias here, but we need a thousand.
tysiacha:
  uk: ти́сяча
  pos: noun
  gender: f
  governs: [gen]
  en: [a thousand]
  sg: ти́сяча, ти́сячі, ти́сячі, ти́сячу, ти́сячею, ти́сячі, ти́сяче
  pl: ти́сячі, ти́сяч, ти́сячам, ти́сячі, ти́сячами, ти́сячах, ти́сячі
  example: Ось ти́сяча гри́вень. = Here is a thousand hryvnias.
  note: It is counted like any feminine noun, as in дві ти́сячі, п'ять ти́сяч.
apelsyn:
  uk: апельси́н
  pos: noun
  gender: m
  en: [orange (fruit)]
  sg: апельси́н, апельси́на, апельси́ну|апельси́нові, апельси́н, апельси́ном, апельси́ні, апельси́не
  pl: апельси́ни, апельси́нів, апельси́нам, апельси́ни, апельси́нами, апельси́нах, апельси́ни
  example: Апельси́ни ^соло́дкі? = Are the oranges sweet?
kilka:
  uk: кі́лька
  pos: numeral
  governs: [gen]
  en: [a few, several]
  cases: кі́лька, кілько́х, кілько́м, кі́лька|кілько́х, кількома́, кілько́х
  example: Да́йте кі́лька пиріжкі́в, будь ла́ска. = Give me a few pies, please.
  note: What follows has the same form as after п'ять.
para:
  uk: па́ра
  pos: noun
  gender: f
  en: [pair, couple]
  sg: па́ра, па́ри, па́рі, па́ру, па́рою, па́рі, па́ро
  pl: па́ри, пар, па́рам, па́ри, па́рами, па́рах, па́ри
  example: Да́йте па́ру пиріжкі́в. = Give me a couple of pies.
  note: In the loose sense of "a few" it is colloquial. Кі́лька is the neutral word.
korobka:
  uk: коро́бка
  pos: noun
  gender: f
  en: [box]
  sg: коро́бка, коро́бки, коро́бці, коро́бку, коро́бкою, коро́бці, коро́бко
  pl: коро́бки, коро́бок, коро́бкам, коро́бки, коро́бками, коро́бках, коро́бки
  example: Одну́ коро́бку цуке́рок, будь ла́ска. = One box of sweets, please.
kopiika:
  uk: копі́йка
  pos: noun
  gender: f
  en: [kopiika (a hundredth of a hryvnia)]
  sg: копі́йка, копі́йки, копі́йці, копі́йку, копі́йкою, копі́йці, копі́йко
  pl: копійки́, копійо́к, копійка́м, копійки́, копійка́ми, копійка́х, копійки́
  example: У вас ^є п'ятдеся́т копійо́к? = Do you have fifty kopiikas?
lyshe:
  uk: лише́
  pos: particle
  en: [only, just]
  example: Паке́т ко́штує лише́ дві гри́вні. = A bag costs only two hryvnias.
  note: Means the same as ті́льки.
menshe:
  uk: ме́нше
  pos: adverb
  governs: [gen]
  en: [less, fewer]
  example: Тро́хи ме́нше, будь ла́ска. = A little less, please.
pryblyzno:
  uk: прибли́зно
  pos: adverb
  en: [about, roughly]
  example: Тут прибли́зно кілогра́м. = There is about a kilo here.
perets:
  uk: пе́рець
  pos: noun
  gender: m
  en: [pepper]
  sg: пе́рець, пе́рцю, пе́рцю|пе́рцеві, пе́рець, пе́рцем, пе́рці, пе́рцю
  pl: пе́рці, пе́рців, пе́рцям, пе́рці, пе́рцями, пе́рцях, пе́рці
  example: Скі́льки ко́штує пе́рець? = How much are the peppers?
  note: Both the vegetable and the spice.
potribnyi:
  uk: потрі́бний
  pos: adjective
  en: [needed, necessary]
  m: потрі́бний|потрі́бен, потрі́бного, потрі́бному, потрі́бний|потрі́бен/потрі́бного, потрі́бним, потрі́бному|потрі́бнім
  f: потрі́бна, потрі́бної, потрі́бній, потрі́бну, потрі́бною, потрі́бній
  n: потрі́бне, потрі́бного, потрі́бному, потрі́бне, потрі́бним, потрі́бному|потрі́бнім
  pl: потрі́бні, потрі́бних, потрі́бним, потрі́бні/потрі́бних, потрі́бними, потрі́бних
  example: Мені́ потрі́бен паке́т. = I need a bag.
  note: It matches the thing you need. With a masculine word, people usually say потрі́бен.
hazeta:
  uk: газе́та
  pos: noun
  gender: f
  en: [newspaper]
  sg: газе́та, газе́ти, газе́ті, газе́ту, газе́тою, газе́ті, газе́то
  pl: газе́ти, газе́т, газе́там, газе́ти, газе́тами, газе́тах, газе́ти
  example: Мені́ потрі́бна сві́жа газе́та. = I need today's paper.
bloknot:
  uk: блокно́т
  pos: noun
  gender: m
  en: [notepad]
  sg: блокно́т, блокно́та, блокно́ту|блокно́тові, блокно́т, блокно́том, блокно́ті, блокно́те
  pl: блокно́ти, блокно́тів, блокно́там, блокно́ти, блокно́тами, блокно́тах, блокно́ти
  example: Скі́льки ко́штує блокно́т? = How much is the notepad?
papir:
  uk: папі́р
  pos: noun
  gender: m
  en: [paper]
  sg: папі́р, папе́ру, папе́ру|папе́рові, папі́р, папе́ром, папе́рі, папе́ре
  pl: папе́ри, папе́рів, папе́рам, папе́ри, папе́рами, папе́рах, папе́ри
  example: Мені́ потрі́бні папі́р і ру́чка. = I need paper and a pen.
shampun:
  uk: шампу́нь
  pos: noun
  gender: m
  en: [shampoo]
  sg: шампу́нь, шампу́ню, шампу́ню|шампу́неві, шампу́нь, шампу́нем, шампу́ні, шампу́ню
  pl: шампу́ні, шампу́нів, шампу́ням, шампу́ні, шампу́нями, шампу́нях, шампу́ні
  example: У вас ^є шампу́нь? = Do you have any shampoo?
krem:
  uk: крем
  pos: noun
  gender: m
  en: [cream (for skin or cakes)]
  sg: крем, кре́му, кре́му|кре́мові, крем, кре́мом, кре́мі, кре́ме
  pl: кре́ми, кре́мів, кре́мам, кре́ми, кре́мами, кре́мах, кре́ми
  example: Мені́ потрі́бен крем. = I need some cream.
mobilnyi:
  uk: мобі́льний
  pos: adjective
  en: [mobile, mobile phone]
  example: Де мій мобі́льний? = Where is my mobile?
  note: People often leave out телефо́н.
zvychainyi:
  uk: звича́йний
  pos: adjective
  en: [ordinary, regular]
  example: Мені́ потрі́бен звича́йний оліве́ць. = I need an ordinary pencil.
knyha:
  uk: кни́га
  pos: noun
  gender: f
  en: [book]
  sg: кни́га, кни́ги, кни́зі, кни́гу, кни́гою, кни́зі, кни́го
  pl: кни́ги, книг, кни́гам, кни́ги, кни́гами, кни́гах, кни́ги
  example: Це ду́же стара́ кни́га. = This is a very old book.
  note: A little more formal than кни́жка.
yakyis:
  uk: яки́йсь
  pos: pronoun
  declension: adjective
  en: [some, any, some kind of]
  example: У вас ^є яки́йсь словни́к? = Do you have a dictionary of any kind?
khocha:
  uk: хоча́
  pos: conjunction
  en: [although, though]
  example: Беру́, хоча́ кни́га дорога́. = I'll take it, although the book is expensive.
