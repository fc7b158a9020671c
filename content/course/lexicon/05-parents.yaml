pan:
  uk: пан
  pos: noun
  gender: m
  animate: true
  en: [Mr, sir, gentleman]
  sg: пан, па́на, па́нові|па́ну, па́на, па́ном, па́нові|па́ну, па́не
  pl: пани́, пані́в, пана́м, пані́в, пана́ми, пана́х, пано́ве|пани́
  note: Unlike Mr, it often goes with a first name. To the man himself say па́не.
  example: До́брий день, па́не Васи́лю! = Good afternoon, Vasyl!
  moreExamples:
    - Захо́дьте, па́не Пе́тре, ви наш гість! = Come in, Petro, you are our guest!
pani:
  uk: па́ні
  pos: noun
  gender: f
  animate: true
  indeclinable: true
  en: [Ms, Mrs, madam]
  note: For any adult woman, married or not, and often with her first name. It never changes.
  example: Це па́ні Іри́на. = This is Iryna. (polite)
laskavo-prosymo:
  uk: ласка́во про́симо
  pos: phrase
  en: [welcome!]
  note: For someone arriving. It is not a reply to thanks.
  example: До́брий ве́чір! Ласка́во про́симо! = Good evening! Welcome!
radyi:
  uk: ра́дий
  pos: adjective
  en: [glad, pleased]
  note: A man says ра́дий, a woman ра́да, and several people ра́ді.
  example: Я ра́дий, що ти тут. = I'm glad that you're here.
bachyty:
  uk: ба́чити
  pos: verb
  aspect: imperfective
  partner: pobachyty
  governs: [acc]
  en: [to see]
  present: ба́чу, ба́чиш, ба́чить, ба́чимо, ба́чите, ба́чать
  past: ба́чив, ба́чила, ба́чило, ба́чили
  example: Ра́дий вас ба́чити! = Glad to see you!
hist:
  uk: гість
  pos: noun
  gender: m
  animate: true
  en: [guest (man), visitor]
  sg: гість, го́стя, го́стеві|го́стю, го́стя, го́стем, го́стеві|го́стю|го́сті, го́стю
  pl: го́сті, госте́й, го́стям, госте́й, гі́стьми|го́стями, го́стях|гостя́х, го́сті
  example: Том — наш гість. = Tom is our guest.
hostia:
  uk: го́стя
  pos: noun
  gender: f
  animate: true
  en: [guest (woman)]
  sg: го́стя, го́сті, го́сті, го́стю, го́стею, го́сті, го́сте
  note: Several guests, men or women, are го́сті.
  example: Е́мма — на́ша го́стя. = Emma is our guest.
  moreExamples:
    - Ось і на́ша го́стя! Ласка́во про́симо! = And here is our guest! Welcome! (to a woman)
zakhodyty:
  uk: захо́дити
  pos: verb
  aspect: imperfective
  partner: zaity
  en: [to come in, to go in, to drop by]
  present: захо́джу, захо́диш, захо́дить, захо́димо, захо́дите, захо́дять
  past: захо́див, захо́дила, захо́дило, захо́дили
  imperative: захо́дь, захо́дьмо, захо́дьте
  note: At the door you will hear захо́дьте, or захо́дь if you are on ти terms.
  example: Захо́дьте, будь ла́ска! = Come in, please!
nareshti:
  uk: наре́шті
  pos: adverb
  en: [at last, finally]
  example: Наре́шті ми вдо́ма! = We're home at last!
  moreExamples:
    - f> Па́ні Оле́но, наре́шті! Ра́да вас ба́чити. = Olena, at last! Glad to see you. (a woman speaking)
podarunok:
  uk: подару́нок
  pos: noun
  gender: m
  en: [present, gift]
  sg: подару́нок, подару́нка, подару́нку|подару́нкові, подару́нок, подару́нком, подару́нку, подару́нку
  pl: подару́нки, подару́нків, подару́нкам, подару́нки, подару́нками, подару́нках, подару́нки
  example: Це подару́нок для вас. = This is a present for you.
kvitka:
  uk: кві́тка
  pos: noun
  gender: f
  en: [flower]
  sg: кві́тка, кві́тки, кві́тці, кві́тку, кві́ткою, кві́тці, кві́тко
  pl: кві́ти|квітки́, кві́тів|квіто́к, кві́там|квітка́м, кві́ти|квітки́, кві́тами|квітка́ми, кві́тах|квітка́х, кві́ти|квітки́
  note: Flowers are кві́ти. The longer plural is for counting single ones.
  example: Яка́ га́рна кві́тка! = What a beautiful flower!
  moreExamples:
    - Мої́ улю́блені кві́ти! Яки́й чудо́вий подару́нок! = My favourite flowers! What a wonderful present!
tsukerka:
  uk: цуке́рка
  pos: noun
  gender: f
  en: [a sweet, a chocolate]
  sg: цуке́рка, цуке́рки, цуке́рці, цуке́рку, цуке́ркою, цуке́рці, цуке́рко
  pl: цуке́рки, цуке́рок, цуке́ркам, цуке́рки, цуке́рками, цуке́рках, цуке́рки
  note: From цу́кор, sugar. A box of chocolates is цуке́рки too.
  example: Це мої́ улю́блені цуке́рки. = These are my favourite sweets.
  moreExamples:
    - Цуке́рки для вас, а торт для ме́не! = The sweets are for you, and the cake is for me!
tort:
  uk: торт
  pos: noun
  gender: m
  en: [cake]
  sg: торт, то́рта, то́рту|то́ртові, торт, то́ртом, то́рті, то́рте
  pl: торти́, торті́в, торта́м, торти́, торта́ми, торта́х, торти́
  example: У нас є чай і торт. = We have tea and cake.
dlia:
  uk: для
  pos: preposition
  governs: [gen]
  en: [for (someone)]
  example: Це для те́бе. = This is for you.
harnyi:
  uk: га́рний
  pos: adjective
  en: [beautiful, nice, good-looking]
  example: Ки́їв — га́рне мі́сто. = Kyiv is a beautiful city.
yakyi:
  uk: яки́й
  pos: pronoun
  declension: adjective
  en: [what kind of, which, what a]
  example: Яки́й га́рний сад! = What a beautiful garden!
chudovyi:
  uk: чудо́вий
  pos: adjective
  en: [wonderful, marvellous]
  example: Це чудо́вий подару́нок! = It's a wonderful present!
uliublenyi:
  uk: улю́блений
  pos: adjective
  en: [favourite]
  example: Це мій улю́блений парк. = This is my favourite park.
kvartyra:
  uk: кварти́ра
  pos: noun
  gender: f
  en: [flat, apartment]
  sg: кварти́ра, кварти́ри, кварти́рі, кварти́ру, кварти́рою, кварти́рі, кварти́ро
  pl: кварти́ри, кварти́р, кварти́рам, кварти́ри, кварти́рами, кварти́рах, кварти́ри
  example: У вас га́рна кварти́ра. = You have a lovely flat.
kimnata:
  uk: кімна́та
  pos: noun
  gender: f
  en: [room]
  sg: кімна́та, кімна́ти, кімна́ті, кімна́ту, кімна́тою, кімна́ті, кімна́то
  pl: кімна́ти, кімна́т, кімна́там, кімна́ти, кімна́тами, кімна́тах, кімна́ти
  example: Це твоя́ кімна́та. = This is your room.
kukhnia:
  uk: ку́хня
  pos: noun
  gender: f
  en: [kitchen, cuisine]
  sg: ку́хня, ку́хні, ку́хні, ку́хню, ку́хнею, ку́хні, ку́хне
  pl: ку́хні, ку́хонь, ку́хням, ку́хні, ку́хнями, ку́хнях, ку́хні
  example: На́ша ку́хня мале́нька. = Our kitchen is small.
  moreExamples:
    - Це стара́ кварти́ра, але́ ку́хня тут вели́ка. = It is an old flat, but the kitchen here is big.
velykyi:
  uk: вели́кий
  pos: adjective
  en: [big, large, great]
  example: У нас вели́ка роди́на. = We have a big family.
novyi:
  uk: нови́й
  pos: adjective
  en: [new]
  example: Це мій нови́й но́мер. = This is my new number.
staryi:
  uk: стари́й
  pos: adjective
  en: [old]
  note: Fine for things and old friendships, but blunt about a person's age.
  example: Це ду́же стара́ фотогра́фія. = This is a very old photograph.
svitlyi:
  uk: сві́тлий
  pos: adjective
  en: [bright (full of light), light-coloured]
  example: Яка́ сві́тла кімна́та! = What a bright room!
vikno:
  uk: вікно́
  pos: noun
  gender: n
  en: [window]
  sg: вікно́, вікна́, вікну́, вікно́, вікно́м, вікні́, вікно́
  pl: ві́кна, ві́кон, ві́кнам, ві́кна, ві́кнами, ві́кнах, ві́кна
  example: Тут вели́ке вікно́. = There is a big window here.
  moreExamples:
    - Тут вели́ке вікно́, і кімна́та ду́же сві́тла. = There is a big window here, and the room is very bright.
liudyna:
  uk: люди́на
  pos: noun
  gender: f
  animate: true
  en: [person, human being]
  sg: люди́на, люди́ни, люди́ні, люди́ну, люди́ною, люди́ні, люди́но
  pl: лю́ди, люде́й, лю́дям, люде́й, людьми́, лю́дях, лю́ди
  note: Feminine even when the person is a man. The plural is лю́ди, people.
  example: Твій та́то — чудо́ва люди́на. = Your dad is a wonderful person.
kharakter:
  uk: хара́ктер
  pos: noun
  gender: m
  en: [personality, character, temper]
  sg: хара́ктер, хара́ктеру, хара́ктеру|хара́ктерові, хара́ктер, хара́ктером, хара́ктері, хара́ктере
  pl: хара́ктери, хара́ктерів, хара́ктерам, хара́ктери, хара́ктерами, хара́ктерах, хара́ктери
  note: Someone's nature, not a character in a film.
  example: У не́ї чудо́вий хара́ктер. = She has a wonderful personality.
  moreExamples:
    - У не́ї до́брий і весе́лий хара́ктер. = She has a kind and cheerful personality.
dobryi:
  uk: до́брий
  pos: adjective
  en: [kind, good]
  note: Of a person it means kind. Of a day or a meal it means good.
  example: Мій діду́сь ду́же до́брий. = My grandfather is very kind.
rozumnyi:
  uk: розу́мний
  pos: adjective
  en: [clever, intelligent, sensible]
  example: Яки́й розу́мний соба́ка! = What a clever dog!
veselyi:
  uk: весе́лий
  pos: adjective
  en: [cheerful, fun]
  example: У нас весе́ла роди́на. = We have a cheerful family.
spokiinyi:
  uk: спокі́йний
  pos: adjective
  en: [calm, peaceful]
  example: Мій ба́тько — спокі́йна люди́на. = My father is a calm person.
molodyi:
  uk: молоди́й
  pos: adjective
  en: [young]
  note: Compare моло́дший, younger.
  example: Він ще молоди́й. = He is still young.
  moreExamples:
    - Він молоди́й, але́ ду́же спокі́йний і розу́мний. = He is young, but very calm and clever.
vysokyi:
  uk: висо́кий
  pos: adjective
  en: [tall, high]
  example: Твій брат ду́же висо́кий. = Your brother is very tall.
  moreExamples:
    - Висо́кий молоди́й чолові́к на фо́то — мій брат. = The tall young man in the photo is my brother.
pryiemnyi:
  uk: приє́мний
  pos: adjective
  en: [pleasant, nice]
  example: На́ша сусі́дка — приє́мна жі́нка. = Our neighbour is a pleasant woman.
  moreExamples:
    - Ваш діду́сь — приє́мна й весе́ла люди́на. = Your grandad is a pleasant and cheerful person. (polite)
ridnyi:
  uk: рі́дний
  pos: adjective
  en: [native, home (of a town), one's own]
  note: A warm word for what you were born to. Рі́дне мі́сто is your home town.
  example: f> Ки́їв — моє́ рі́дне мі́сто. = Kyiv is my home town.
  moreExamples:
    - Моє́ рі́дне мі́сто ти́хе, але́ ціка́ве. = My home town is quiet but interesting.
stolytsia:
  uk: столи́ця
  pos: noun
  gender: f
  en: [capital city, capital]
  sg: столи́ця, столи́ці, столи́ці, столи́цю, столи́цею, столи́ці, столи́це
  pl: столи́ці, столи́ць, столи́цям, столи́ці, столи́цями, столи́цях, столи́ці
  example: Ки́їв — на́ша столи́ця. = Kyiv is our capital.
  moreExamples:
    - На́ша столи́ця — суча́сне й відо́ме мі́сто. = Our capital is a modern and famous city.
suchasnyi:
  uk: суча́сний
  pos: adjective
  en: [modern, contemporary]
  example: Це суча́сна шко́ла. = This is a modern school.
vidomyi:
  uk: відо́мий
  pos: adjective
  en: [famous, well-known]
  example: Це ду́же відо́мий музе́й. = This is a very famous museum.
tykhyi:
  uk: ти́хий
  pos: adjective
  en: [quiet]
  example: На́ша ву́лиця ти́ха. = Our street is quiet.
tsikavyi:
  uk: ціка́вий
  pos: adjective
  en: [interesting]
  example: Це ціка́ва кни́жка. = This is an interesting book.
richka:
  uk: рі́чка
  pos: noun
  gender: f
  en: [river]
  sg: рі́чка, рі́чки, рі́чці, рі́чку, рі́чкою, рі́чці, рі́чко
  pl: річки́, річо́к, річка́м, річки́, річка́ми, річка́х, річки́
  example: Там є мале́нька рі́чка. = There is a small river there.
dnipro:
  uk: Дніпро́
  pos: noun
  gender: m
  en: [the Dnipro (river), Dnipro]
  sg: Дніпро́, Дніпра́, Дніпру́|Дніпро́ві, Дніпро́, Дніпро́м, Дніпрі́, Дні́пре
  note: The river is masculine in spite of its -о. A city on it has the same name.
  example: Дніпро́ — вели́ка рі́чка. = The Dnipro is a big river.
  moreExamples:
    - Дніпро́ — ду́же відо́ма рі́чка. = The Dnipro is a very famous river.
vechir:
  uk: ве́чір
  pos: noun
  gender: m
  en: [evening]
  sg: ве́чір, ве́чора, ве́чору|ве́чорові, ве́чір, ве́чором, ве́чорі, ве́чоре
  pl: вечори́, вечорі́в, вечора́м, вечори́, вечора́ми, вечора́х, вечори́
  example: Яки́й га́рний ве́чір! = What a lovely evening!
chas:
  uk: час
  pos: noun
  gender: m
  en: [time]
  sg: час, ча́су, ча́су|ча́сові, час, ча́сом, ча́сі, ча́се
  pl: часи́, часі́в, часа́м, часи́, часа́ми, часа́х, часи́
  note: Time in general, never an hour. Нам час means "it's time for us to go".
  example: У нас ще є час. = We still have time.
shkoda:
  uk: шкода́
  pos: adverb
  en: [it's a pity, what a shame]
  note: Stressed on the first syllable, the same spelling is also a noun meaning harm.
  example: Шкода́, що вже пі́зно. = It's a pity that it's late already.
za:
  uk: за
  pos: preposition
  governs: [acc, ins]
  en: [for (in return for), behind]
  note: Thanks are за something. A present is для someone.
  example: Дя́кую за подару́нок! = Thank you for the present!
ves:
  uk: весь
  pos: pronoun
  en: [all, the whole]
  twins: [уве́сь]
  m: весь, всього́, всьому́, весь/всього́, всім, всьо́му|всім
  f: вся, всіє́ї, всій, всю, всіє́ю, всій
  n: все, всього́, всьому́, все, всім, всьо́му|всім
  pl: всі, всіх, всім, всі/всіх, всіма́, всіх
  note: On their own, все is everything and всі is everyone. They are also spelt усе́ and усі́.
  example: Це вся на́ша роди́на. = This is our whole family.
vtomlenyi:
  uk: вто́млений
  pos: adjective
  en: [tired]
  twins: [уто́млений]
  example: Я тро́хи вто́млений. = I'm a little tired.
  moreExamples:
    - Я вто́млений, але́ ду́же щасли́вий. = I am tired, but very happy. (a man speaking)
hotovyi:
  uk: гото́вий
  pos: adjective
  en: [ready]
  example: Ви гото́ві? = Are you ready?
  moreExamples:
    - Ми гото́ві. Дя́куємо за все! = We are ready. Thank you for everything!
taksi:
  uk: таксі́
  pos: noun
  gender: n
  indeclinable: true
  en: [taxi]
  note: Neuter, and it never changes. The stress is at the end.
  example: На́ше таксі́ вже тут. = Our taxi is already here.
  moreExamples:
    - Шкода́, але́ таксі́ вже тут, нам час. = It's a pity, but the taxi is already here, it's time for us to go.
shchaslyvyi:
  uk: щасли́вий
  pos: adjective
  en: [happy, lucky]
  note: Deeply happy. For "happy to see you" use ра́дий.
  example: Вони́ ду́же щасли́ві ра́зом. = They are very happy together.
buty:
  uk: бу́ти
  pos: verb
  aspect: imperfective
  en: [to be]
  present: є, є, є, є, є, є
  future: бу́ду, бу́деш, бу́де, бу́демо, бу́дете, бу́дуть
  past: був, була́, було́, були́
  imperative: будь, бу́дьмо, бу́дьте
  example: Я вже був у Льво́ві. = I have already been to Lviv.
  moreExamples:
    - Я хо́чу бу́ти тут. = I want to be here.
  note: Usually left out in the present, but needed in the past and the future.
vchora:
  uk: вчо́ра
  pos: adverb
  twins: [учо́ра]
  en: [yesterday]
  example: Де ти вчо́ра був? = Where were you yesterday?
ranishe:
  uk: рані́ше
  pos: adverb
  en: [before, earlier, in the past]
  example: Рані́ше тут був парк. = There used to be a park here.
vpershe:
  uk: впе́рше
  pos: adverb
  twins: [упе́рше]
  en: [for the first time]
  example: Я тут упе́рше. = It's my first time here.
kolys:
  uk: коли́сь
  pos: adverb
  en: [once, ever, some day]
  example: Ви коли́сь ^були́ в Оде́сі? = Have you ever been to Odesa?
tsikavo:
  uk: ціка́во
  pos: adverb
  en: [it's interesting, I wonder]
  example: Було́ ду́же ціка́во. = It was very interesting.
harno:
  uk: га́рно
  pos: adverb
  en: [beautifully, it's lovely]
  example: Як тут га́рно! = How lovely it is here!
normalnyi:
  uk: норма́льний
  pos: adjective
  en: [normal, decent, all right]
  example: Він норма́льний хло́пець. = He is a decent guy.
  note: Of a person or a thing, this is mild praise.
klasno:
  uk: кла́сно
  pos: adverb
  en: [great, cool]
  example: У вас тут кла́сно! = It's great here at your place!
  note: Informal, and heard all the time.
ot:
  uk: от
  pos: particle
  en: [there, that's]
  example: От і все. = And that's all.
  note: A chatty ось that often sums things up.
osoblyvo:
  uk: особли́во
  pos: adverb
  en: [especially]
  example: Тут га́рно, особли́во за́раз. = It's lovely here, especially now.
