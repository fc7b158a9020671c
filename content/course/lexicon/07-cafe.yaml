khotity:
  uk: хоті́ти
  pos: verb
  aspect: imperfective
  governs: [acc, gen]
  en: [to want]
  present: хо́чу, хо́чеш, хо́че, хо́чемо, хо́чете, хо́чуть
  past: хоті́в, хоті́ла, хоті́ло, хоті́ли
  example: Я хо́чу чай із лимо́ном. = I want tea with lemon.
  note: The т turns into ч all through the present, and the stress moves to the front.
pyty:
  uk: пи́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: vypyty
  en: [to drink]
  present: п'ю, п'єш, п'є, п'ємо́, п'єте́, п'ють
  past: пив, пила́, пило́, пили́
  imperative: пий, пи́ймо, пи́йте
  example: Ура́нці я п'ю чай. = In the morning I drink tea.
  note: Every form of the present has an apostrophe, as in я п'ю, ти п'єш.
abo:
  uk: або́
  pos: conjunction
  en: [or]
  example: Я п'ю чай або́ сік. = I drink tea or juice.
  moreExamples:
    - Уве́чері я п'ю зеле́ний чай або́ во́ду. = In the evening I drink green tea or water.
  note: For statements. A question that offers a choice uses чи.
chornyi:
  uk: чо́рний
  pos: adjective
  en: [black]
  example: Чо́рну ка́ву, будь ла́ска. = A black coffee, please.
zelenyi:
  uk: зеле́ний
  pos: adjective
  en: [green]
  example: У вас ^є зеле́ний чай? = Do you have green tea?
hariachyi:
  uk: гаря́чий
  pos: adjective
  en: [hot (to the touch)]
  example: Чай ще ду́же гаря́чий. = The tea is still very hot.
  note: For food, drinks and things you touch. It does not mean spicy.
kholodnyi:
  uk: холо́дний
  pos: adjective
  en: [cold]
  example: Моя́ ка́ва вже холо́дна. = My coffee is already cold.
napii:
  uk: напі́й
  pos: noun
  gender: m
  en: [drink, beverage]
  sg: напі́й, напо́ю, напо́ю|напо́єві, напі́й, напо́єм, напо́ї|напо́ю, напо́ю
  pl: напо́ї, напо́їв, напо́ям, напо́ї, напо́ями, напо́ях, напо́ї
  example: Ка́ва — мій улю́блений напі́й. = Coffee is my favourite drink.
  moreExamples:
    - Ви хо́чете гаря́чий напі́й чи холо́дний? = Would you like a hot drink or a cold one?
  note: On a menu, look for the plural, напо́ї.
z-soboiu:
  uk: з собо́ю
  pos: phrase
  en: [to take away, to go]
  example: Ка́ву з собо́ю, будь ла́ска. = A coffee to take away, please.
  moreExamples:
    - Я хо́чу гаря́чу ка́ву з собо́ю. = I want a hot coffee to take away.
  note: Literally "with oneself". You will also hear із собо́ю.
stolyk:
  uk: сто́лик
  pos: noun
  gender: m
  en: [café table, small table]
  sg: сто́лик, сто́лика, сто́лику|сто́ликові, сто́лик, сто́ликом, сто́лику|сто́ликові, сто́лику
  pl: сто́лики, сто́ликів, сто́ликам, сто́лики, сто́ликами, сто́ликах, сто́лики
  example: У вас ^є ві́льний сто́лик? = Do you have a free table?
mistse:
  uk: мі́сце
  pos: noun
  gender: n
  en: [place, seat]
  sg: мі́сце, мі́сця, мі́сцю, мі́сце, мі́сцем, мі́сці|мі́сцю, мі́сце
  pl: місця́, місць, місця́м, місця́, місця́ми, місця́х, місця́
  example: Ви́бачте, це моє́ мі́сце. = Excuse me, this is my seat.
  moreExamples:
    - Я шука́ю своє́ мі́сце. — Воно́ тут, по́руч. = I am looking for my seat. — It's right here, close by.
  note: Keep it apart from мі́сто, a city.
chekaty:
  uk: чека́ти
  pos: verb
  aspect: imperfective
  governs: [acc, gen]
  partner: zachekaty
  en: [to wait]
  present: чека́ю, чека́єш, чека́є, чека́ємо, чека́єте, чека́ють
  past: чека́в, чека́ла, чека́ло, чека́ли
  imperative: чека́й, чека́ймо, чека́йте
  example: Я чека́ю на дру́га. = I am waiting for a friend.
  note: To wait for someone is чека́ти на. The на is often left out.
shukaty:
  uk: шука́ти
  pos: verb
  aspect: imperfective
  governs: [acc, gen]
  en: [to look for]
  present: шука́ю, шука́єш, шука́є, шука́ємо, шука́єте, шука́ють
  past: шука́в, шука́ла, шука́ло, шука́ли
  imperative: шука́й, шука́ймо, шука́йте
  example: Я шука́ю апте́ку. = I am looking for a pharmacy.
  note: The "for" is built in, so no preposition follows.
koleha:
  uk: коле́га
  pos: noun
  gender: mf
  animate: true
  en: [colleague]
  sg: коле́га, коле́ги, коле́зі, коле́гу, коле́гою, коле́зі, коле́го
  pl: коле́ги, коле́г, коле́гам, коле́г, коле́гами, коле́гах, коле́ги
  example: Це мій нови́й коле́га. = This is my new colleague.
  moreExamples:
    - Мій коле́га шука́є рестора́н по́руч. = My colleague is looking for a restaurant nearby.
  note: A man is мій коле́га and a woman моя́ коле́га.
ofitsiant:
  uk: офіціа́нт
  pos: noun
  gender: m
  animate: true
  en: [waiter]
  sg: офіціа́нт, офіціа́нта, офіціа́нтові|офіціа́нту, офіціа́нта, офіціа́нтом, офіціа́нтові|офіціа́нті|офіціа́нту, офіціа́нте
  pl: офіціа́нти, офіціа́нтів, офіціа́нтам, офіціа́нтів, офіціа́нтами, офіціа́нтах, офіціа́нти
  example: Де наш офіціа́нт? = Where is our waiter?
  moreExamples:
    - Офіціа́нт шука́є сто́лик, а ми чека́ємо. = The waiter is looking for a table, and we are waiting.
  note: To call one over, say перепро́шую, not his job title.
poruch:
  uk: по́руч
  pos: adverb
  en: [nearby, alongside]
  example: Тут по́руч є кафе́. = There is a café nearby.
restoran:
  uk: рестора́н
  pos: noun
  gender: m
  en: [restaurant]
  sg: рестора́н, рестора́ну, рестора́ну|рестора́нові, рестора́н, рестора́ном, рестора́ні, рестора́не
  pl: рестора́ни, рестора́нів, рестора́нам, рестора́ни, рестора́нами, рестора́нах, рестора́ни
  example: Це наш улю́блений рестора́н. = This is our favourite restaurant.
svii:
  uk: свій
  pos: pronoun
  en: [one's own]
  m: свій, свого́, своє́му, свій/свого́, свої́м, своє́му|свої́м
  f: своя́, своє́ї, свої́й, свою́, своє́ю, свої́й
  n: своє́, свого́, своє́му, своє́, свої́м, своє́му|свої́м
  pl: свої́, свої́х, свої́м, свої́/свої́х, свої́ми, свої́х
  example: Він шука́є свій телефо́н. = He is looking for his phone.
  note: It means my, your, his, her, our or their when the owner is the one doing the action.
zamovyty:
  uk: замо́вити
  pos: verb
  aspect: perfective
  partner: zamovliaty
  governs: [acc]
  en: [to order]
  future: замо́влю, замо́виш, замо́вить, замо́вимо, замо́вите, замо́влять
  past: замо́вив, замо́вила, замо́вило, замо́вили
  imperative: замо́в, замо́вмо, замо́вте
  example: Я хо́чу замо́вити борщ. = I want to order borshch.
  note: For now, use it as it stands, after хо́чу or мо́жна.
yisty:
  uk: ї́сти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: zisty
  en: [to eat]
  present: їм, їси́, їсть, їмо́, їсте́, їдя́ть
  past: їв, ї́ла, ї́ло, ї́ли
  imperative: їж, ї́жмо, ї́жте
  example: Що ти їси́? = What are you eating?
  note: One of the few really irregular verbs, with я їм, ти їси́, він їсть.
holodnyi:
  uk: голо́дний
  pos: adjective
  en: [hungry]
  example: Я ду́же голо́дний. = I am very hungry.
  moreExamples:
    - Я ду́же голо́дний і хо́чу замо́вити обі́д. = I am very hungry and want to order lunch. (a man speaking)
  note: One letter away from холо́дний, cold. The г is voiced and the х is not.
salat:
  uk: сала́т
  pos: noun
  gender: m
  en: [salad, lettuce]
  sg: сала́т, сала́ту, сала́ту|сала́тові, сала́т, сала́том, сала́ті, сала́те
  pl: сала́ти, сала́тів, сала́там, сала́ти, сала́тами, сала́тах, сала́ти
  example: Суп і сала́т, будь ла́ска. = Soup and a salad, please.
  moreExamples:
    - Ви голо́дні? У нас є карто́пля й сала́т. = Are you hungry? We have potatoes and salad.
ryba:
  uk: ри́ба
  pos: noun
  gender: f
  animate: true
  en: [fish]
  sg: ри́ба, ри́би, ри́бі, ри́бу, ри́бою, ри́бі, ри́бо
  pl: ри́би, риб, ри́бам, риб|ри́би, ри́бами, ри́бах, ри́би
  example: Ви ^їсте́ ри́бу? = Do you eat fish?
  moreExamples:
    - Ти їси́ ри́бу чи ті́льки ку́рку? = Do you eat fish, or only chicken? (informal)
kurka:
  uk: ку́рка
  pos: noun
  gender: f
  animate: true
  en: [chicken, hen]
  sg: ку́рка, ку́рки, ку́рці, ку́рку, ку́ркою, ку́рці, ку́рко
  pl: ку́ри, куре́й, ку́рям, куре́й|ку́ри, курми́, ку́рях, ку́ри
  example: Ма́ма готу́є ку́рку. = Mum is cooking chicken.
kartoplia:
  uk: карто́пля
  pos: noun
  gender: f
  en: [potatoes]
  sg: карто́пля, карто́плі, карто́плі, карто́плю, карто́плею, карто́плі, карто́пле
  example: Ми ча́сто їмо́ карто́плю. = We often eat potatoes.
  note: Singular, however many there are on the plate.
obid:
  uk: обі́д
  pos: noun
  gender: m
  en: [lunch]
  sg: обі́д, обі́ду, обі́ду|обі́дові, обі́д, обі́дом, обі́ді, обі́де
  pl: обі́ди, обі́дів, обі́дам, обі́ди, обі́дами, обі́дах, обі́ди
  example: Що сього́дні на обі́д? = What is for lunch today?
strava:
  uk: стра́ва
  pos: noun
  gender: f
  en: [dish (food)]
  sg: стра́ва, стра́ви, стра́ві, стра́ву, стра́вою, стра́ві, стра́во
  pl: стра́ви, страв, стра́вам, стра́ви, стра́вами, стра́вах, стра́ви
  example: Борщ — моя́ улю́блена стра́ва. = Borshch is my favourite dish.
  note: The food itself, never the plate it comes on.
vehetarianskyi:
  uk: вегетаріа́нський
  pos: adjective
  en: [vegetarian]
  example: У вас ^є вегетаріа́нське меню́? = Do you have a vegetarian menu?
  note: It describes food. About yourself, say я не їм м'я́са.
ovochi:
  uk: о́вочі
  pos: noun
  gender: pl
  en: [vegetables]
  pl: о́вочі, о́вочів, о́вочам, о́вочі, о́вочами, о́вочах, о́вочі
  example: Я щодня́ їм о́вочі. = I eat vegetables every day.
  moreExamples:
    - Я не їм си́ру, але́ мо́жу ї́сти о́вочі. = I don't eat cheese, but I can eat vegetables.
  note: Nearly always plural. One vegetable is о́воч.
rys:
  uk: рис
  pos: noun
  gender: m
  en: [rice]
  sg: рис, ри́су, ри́су|ри́сові, рис, ри́сом, ри́сі, ри́се
  example: Ви хо́чете рис чи карто́плю? = Would you like rice or potatoes?
  moreExamples:
    - Тоді́ я мо́жу замо́вити рис і о́вочі. = Then I can order rice and vegetables.
makarony:
  uk: макаро́ни
  pos: noun
  gender: pl
  en: [pasta]
  pl: макаро́ни, макаро́нів, макаро́нам, макаро́ни, макаро́нами, макаро́нах, макаро́ни
  example: Тара́с готу́є ті́льки макаро́ни. = Taras only cooks pasta.
  note: Plural, and it covers pasta of any shape.
syr:
  uk: сир
  pos: noun
  gender: m
  en: [cheese, curd cheese]
  sg: сир, си́ру, си́ру|си́рові, сир, си́ром, си́рі, си́ре
  pl: сири́, сирі́в, сира́м, сири́, сира́ми, сира́х, сири́
  example: У нас є хліб і сир. = We have bread and cheese.
  note: Both hard cheese and the soft white curd that goes into many home dishes.
nazyvatysia:
  uk: назива́тися
  pos: verb
  aspect: imperfective
  en: [to be called]
  present: назива́юся, назива́єшся, назива́ється, назива́ємося, назива́єтеся, назива́ються
  past: назива́вся, назива́лася, назива́лося, назива́лися
  example: Як це назива́ється? = What is this called?
  moreExamples:
    - Як назива́ється ва́ша вегетаріа́нська стра́ва? = What is your vegetarian dish called?
    - Як назива́ється сир? Він ду́же до́брий. = What is the cheese called? It is very good.
  note: For things and places. For people, use зва́ти.
mohty:
  uk: могти́
  pos: verb
  aspect: imperfective
  partner: zmohty
  en: [to be able, can]
  present: мо́жу, мо́жеш, мо́же, мо́жемо, мо́жете, мо́жуть
  past: міг, могла́, могло́, могли́
  example: Ви ^мо́жете повтори́ти? = Can you repeat that?
  note: The г turns into ж all through the present, as in я мо́жу, ти мо́жеш.
todi:
  uk: тоді́
  pos: adverb
  en: [in that case, then, at that time]
  example: Тоді́ чай, будь ла́ска. = Tea then, please.
  note: For "then" in the sense of "next", use по́тім.
liubyty:
  uk: люби́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to love, to like]
  present: люблю́, лю́биш, лю́бить, лю́бимо, лю́бите, лю́блять
  past: люби́в, люби́ла, люби́ло, люби́ли
  imperative: люби́, любі́мо, любі́ть
  example: Я ду́же люблю́ ка́ву. = I really love coffee.
  note: An extra л appears in я люблю́ and вони́ лю́блять.
braty:
  uk: бра́ти
  pos: verb
  aspect: imperfective
  partner: vziaty
  governs: [acc]
  en: [to take]
  present: беру́, бере́ш, бере́, беремо́, берете́, беру́ть
  past: брав, бра́ла, бра́ло, бра́ли
  imperative: бери́, бері́мо, бері́ть
  example: Я за́вжди беру́ ка́ву з собо́ю. = I always get my coffee to take away.
  note: Also for what you choose in a café or shop. The present is built on бер-.
shchos:
  uk: щось
  pos: pronoun
  en: [something, anything]
  cases: щось, чого́сь, чому́сь, щось, чи́мось|чимсь, чо́мусь
  example: Ти щось шука́єш? = Are you looking for something?
solodkyi:
  uk: соло́дкий
  pos: adjective
  en: [sweet]
  example: Я хо́чу щось соло́дке. = I want something sweet.
morozyvo:
  uk: моро́зиво
  pos: noun
  gender: n
  en: [ice cream]
  sg: моро́зиво, моро́зива, моро́зиву, моро́зиво, моро́зивом, моро́зиві, моро́зиво
  example: Хто хо́че моро́зиво? = Who wants ice cream?
  moreExamples:
    - Я беру́ моро́зиво, бо люблю́ соло́дке. = I'll have ice cream, because I love sweet things.
shokolad:
  uk: шокола́д
  pos: noun
  gender: m
  en: [chocolate]
  sg: шокола́д, шокола́ду, шокола́ду|шокола́дові, шокола́д, шокола́дом, шокола́ді, шокола́де
  example: Я люблю́ чо́рний шокола́д. = I love dark chocolate.
pechyvo:
  uk: пе́чиво
  pos: noun
  gender: n
  en: [biscuits, cookies]
  sg: пе́чиво, пе́чива, пе́чиву, пе́чиво, пе́чивом, пе́чиві, пе́чиво
  example: Це дома́шнє пе́чиво. = These are home-made biscuits.
  moreExamples:
    - Пе́чиво смачне́, але́ я люблю́ шокола́д. = The biscuits are tasty, but I love chocolate.
  note: Singular, for one biscuit or a whole plateful.
smachnyi:
  uk: смачни́й
  pos: adjective
  en: [tasty, delicious]
  example: Борщ ду́же смачни́й. = The borshch is delicious.
  moreExamples:
    - Хо́чу щось смачне́, але́ не ду́же соло́дке. = I want something tasty, but not too sweet.
rakhunok:
  uk: раху́нок
  pos: noun
  gender: m
  en: [bill, account]
  sg: раху́нок, раху́нку|раху́нка, раху́нку|раху́нкові, раху́нок, раху́нком, раху́нку|раху́нкові, раху́нку
  pl: раху́нки, раху́нків, раху́нкам, раху́нки, раху́нками, раху́нках, раху́нки
  example: Раху́нок, будь ла́ска. = The bill, please.
  moreExamples:
    - Ось ваш раху́нок, а ось ре́шта. = Here is your bill, and here is the change.
    - Мо́жна раху́нок? Я плачу́ готі́вкою. = Could I have the bill? I am paying in cash.
platyty:
  uk: плати́ти
  pos: verb
  aspect: imperfective
  governs: [acc, ins, dat]
  partner: zaplatyty
  en: [to pay]
  present: плачу́, пла́тиш, пла́тить, пла́тимо, пла́тите, пла́тять
  past: плати́в, плати́ла, плати́ло, плати́ли
  imperative: плати́, платі́мо, платі́ть
  example: Сього́дні я плачу́. = I am paying today.
  note: Mind the stress. Я плачу́ is "I pay", but я пла́чу is "I cry".
kartka:
  uk: ка́ртка
  pos: noun
  gender: f
  en: [card, bank card]
  sg: ка́ртка, ка́ртки, ка́ртці, ка́ртку, ка́рткою, ка́ртці, ка́ртко
  pl: картки́, карто́к, картка́м, картки́, картка́ми, картка́х, картки́
  example: Мо́жна плати́ти ка́рткою? = Can I pay by card?
hotivka:
  uk: готі́вка
  pos: noun
  gender: f
  en: [cash]
  sg: готі́вка, готі́вки, готі́вці, готі́вку, готі́вкою, готі́вці, готі́вко
  example: У ме́не є ті́льки готі́вка. = I only have cash.
hroshi:
  uk: гро́ші
  pos: noun
  gender: pl
  en: [money]
  pl: гро́ші, гро́шей, гро́шам, гро́ші, гроши́ма|грі́шми, гро́шах, гро́ші
  example: Де мої́ гро́ші? = Where is my money?
  moreExamples:
    - Гро́ші вдо́ма, але́ я ма́ю ка́ртку. = My money is at home, but I have a card.
  note: Always plural, so it is мої́ гро́ші, ва́ші гро́ші.
maty-verb:
  uk: ма́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to have]
  present: ма́ю, ма́єш, ма́є, ма́ємо, ма́єте, ма́ють
  past: мав, ма́ла, ма́ло, ма́ли
  imperative: май, ма́ймо, ма́йте
  example: Ти ^ма́єш час? = Do you have time?
  note: Я ма́ю means the same as у ме́не є. The dictionary form looks just like ма́ти, mother.
reshta:
  uk: ре́шта
  pos: noun
  gender: f
  en: [change (money back), the rest]
  sg: ре́шта, ре́шти, ре́шті, ре́шту, ре́штою, ре́шті, ре́што
  example: Ось ва́ша ре́шта. = Here is your change.
okremo:
  uk: окре́мо
  pos: adverb
  en: [separately]
  example: Ми пла́тимо окре́мо. = We are paying separately.
  moreExamples:
    - Я запро́шую, а ти хо́чеш плати́ти окре́мо? = I am inviting you, and you want to pay separately? (informal)
zaproshuvaty:
  uk: запро́шувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: zaprosyty
  en: [to invite]
  present: запро́шую, запро́шуєш, запро́шує, запро́шуємо, запро́шуєте, запро́шують
  past: запро́шував, запро́шувала, запро́шувало, запро́шували
  imperative: запро́шуй, запро́шуймо, запро́шуйте
  example: Я запро́шую тебе́ на ка́ву. = I am inviting you for coffee.
  note: Whoever says я запро́шую usually means to pay.
bez:
  uk: без
  pos: preposition
  governs: [gen]
  en: [without]
  example: Я п'ю чай без цу́кру. = I drink tea without sugar.
lymon:
  uk: лимо́н
  pos: noun
  gender: m
  en: [lemon]
  sg: лимо́н, лимо́на, лимо́ну|лимо́нові, лимо́н, лимо́ном, лимо́ні, лимо́не
  pl: лимо́ни, лимо́нів, лимо́нам, лимо́ни, лимо́нами, лимо́нах, лимо́ни
  example: Ось чай, а ось лимо́н. = Here is the tea, and here is the lemon.
  moreExamples:
    - Чай без лимо́на, але́ мо́жна тро́хи ме́ду? = Tea without lemon, but could I have a little honey?
zachekaty:
  uk: зачека́ти
  pos: verb
  aspect: perfective
  governs: [acc, gen]
  partner: chekaty
  en: [to wait (a while)]
  future: зачека́ю, зачека́єш, зачека́є, зачека́ємо, зачека́єте, зачека́ють
  past: зачека́в, зачека́ла, зачека́ло, зачека́ли
  imperative: зачека́й, зачека́ймо, зачека́йте
  example: Зачека́йте, будь ла́ска. = Wait a moment, please.
sprobuvaty:
  uk: спро́бувати
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to try, to taste]
  future: спро́бую, спро́буєш, спро́бує, спро́буємо, спро́буєте, спро́бують
  past: спро́бував, спро́бувала, спро́бувало, спро́бували
  imperative: спро́буй, спро́буймо, спро́буйте
  example: Мо́жна спро́бувати? = May I try it?
poradyty:
  uk: пора́дити
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  partner: radyty
  en: [to recommend, to advise]
  future: пора́джу, пора́диш, пора́дить, пора́димо, пора́дите, пора́дять
  past: пора́див, пора́дила, пора́дило, пора́дили
  imperative: пора́дь, пора́дьмо, пора́дьте
  example: Що ви мо́жете пора́дити? = What can you recommend?
zadovolenyi:
  uk: задово́лений
  pos: adjective
  en: [pleased, satisfied]
  example: Дя́кую, ми ду́же задово́лені. = Thank you, we are very pleased.
zamovliaty:
  uk: замовля́ти
  pos: verb
  aspect: imperfective
  partner: zamovyty
  governs: [acc]
  en: ["to order (as a rule, or right now)"]
  present: замовля́ю, замовля́єш, замовля́є, замовля́ємо, замовля́єте, замовля́ють
  past: замовля́в, замовля́ла, замовля́ло, замовля́ли
  imperative: замовля́й, замовля́ймо, замовля́йте
  example: Ми ча́сто замовля́ємо пі́цу. = We often order pizza.
yizha:
  uk: ї́жа
  pos: noun
  gender: f
  en: [food]
  sg: ї́жа, ї́жі, ї́жі, ї́жу, ї́жею, ї́жі, ї́же
  example: Тут смачна́ ї́жа. = The food is tasty here.
to:
  uk: то
  pos: particle
  en: [so, then, that is]
  example: То що ти хо́чеш? = So what do you want?
  note: Picks up the talk, or points to something further off than це.
