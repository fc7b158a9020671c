mama:
  uk: ма́ма
  pos: noun
  gender: f
  animate: true
  en: [mum, mother]
  sg: ма́ма, ма́ми, ма́мі, ма́му, ма́мою, ма́мі, ма́мо
  pl: ма́ми, мам, ма́мам, мам, ма́мами, ма́мах, ма́ми
  example: Ма́ма там. = Mum is over there.
tato:
  uk: та́то
  pos: noun
  gender: m
  animate: true
  en: [dad, father]
  sg: та́то, та́та, та́тові|та́ту, та́та, та́том, та́тові|та́ті|та́ту, та́ту
  pl: та́ти, та́тів, та́там, та́тів, та́тами, та́тах, та́ти
  example: Там ма́ма і та́то. = Mum and Dad are over there.
kit:
  uk: кіт
  pos: noun
  gender: m
  animate: true
  en: [cat]
  sg: кіт, кота́, кото́ві|коту́, кота́, кото́м, кото́ві|коті́, ко́те
  pl: коти́, коті́в, кота́м, коті́в|коти́, кота́ми, кота́х, коти́
  example: Там кіт. = There is a cat over there.
tak:
  uk: так
  pos: particle
  en: ["yes", so, like this]
  example: Так, та́то там. = Yes, Dad is over there.
tam:
  uk: там
  pos: adverb
  en: [there, over there]
  example: Ма́ма там. = Mum is over there.
i:
  uk: і
  pos: conjunction
  twins: [й, та]
  en: [and]
  example: Та́то і кіт там. = Dad and the cat are over there.
  note: Joins things that go together. You will also see та, which means the same.
a:
  uk: а
  pos: conjunction
  en: [and (in contrast), but, what about]
  example: Ма́ма там. А та́то? = Mum is over there. And Dad?
  note: Turns to someone or something else, as in "And you?" or "What about Dad?"
vin:
  uk: він
  pos: pronoun
  en: [he, it (masculine)]
  cases: він, його́|+ньо́го, йому́, його́|+ньо́го, ним, ньо́му|нім
  example: Він там. = He is over there.
vona:
  uk: вона́
  pos: pronoun
  en: [she, it (feminine)]
  cases: вона́, її́|+не́ї, їй, її́|+не́ї, не́ю, ній
  example: Вона́ там. = She is over there.
sestra:
  uk: сестра́
  pos: noun
  gender: f
  animate: true
  en: [sister]
  sg: сестра́, сестри́, сестрі́, сестру́, сестро́ю, сестрі́, се́стро
  pl: се́стри, сесте́р, се́страм, сесте́р, се́страми, се́страх, се́стри
  example: Сестра́ тут, а ма́ма там. = My sister is here, and Mum is over there.
kava:
  uk: ка́ва
  pos: noun
  gender: f
  en: [coffee]
  sg: ка́ва, ка́ви, ка́ві, ка́ву, ка́вою, ка́ві, ка́во
  pl: ка́ви, кав, ка́вам, ка́ви, ка́вами, ка́вах, ка́ви
  example: Ка́ва там. = The coffee is over there.
sik:
  uk: сік
  pos: noun
  gender: m
  en: [juice]
  sg: сік, со́ку, со́ку|со́кові, сік, со́ком, со́ку, со́ку
  pl: со́ки, со́ків, со́кам, со́ки, со́ками, со́ках, со́ки
  example: Тут ка́ва і сік. = There is coffee and juice here.
metro:
  uk: метро́
  pos: noun
  gender: n
  indeclinable: true
  en: [metro, underground]
  example: Метро́ там. = The metro is over there.
tut:
  uk: тут
  pos: adverb
  en: [here]
  example: Та́то тут. = Dad is here.
ne:
  uk: не
  pos: particle
  en: [not]
  example: Метро́ не тут. = The metro is not here.
  note: Stands right before the word that it denies.
ni:
  uk: ні
  pos: particle
  en: ["no"]
  example: Ні, він там. = No, he is over there.
  note: The answer "no", the opposite of так. It sounds like "knee".
brat:
  uk: брат
  pos: noun
  gender: m
  animate: true
  en: [brother]
  sg: брат, бра́та, бра́тові|бра́ту, бра́та, бра́том, бра́тові|бра́ті|бра́ту, бра́те
  pl: брати́, браті́в, брата́м, браті́в, брата́ми, брата́х, брати́
  example: Брат і сестра́ тут. = My brother and sister are here.
syn:
  uk: син
  pos: noun
  gender: m
  animate: true
  en: [son]
  sg: син, си́на, си́нові|си́ну, си́на, си́ном, си́нові|си́ні|си́ну, си́ну
  pl: сини́, сині́в, сина́м, сині́в, сина́ми, сина́х, сини́
  example: Там та́то і син. = A dad and his son are over there.
  moreExamples:
    - Син тут, а де брат? = My son is here, but where is my brother?
voda:
  uk: вода́
  pos: noun
  gender: f
  en: [water]
  sg: вода́, води́, воді́, во́ду, водо́ю, воді́, во́до
  pl: во́ди, вод, во́дам, во́ди, во́дами, во́дах, во́ди
  example: Де вода́? = Where is the water?
moloko:
  uk: молоко́
  pos: noun
  gender: n
  en: [milk]
  sg: молоко́, молока́, молоку́, молоко́, молоко́м, молоці́, молоко́
  example: Тут ка́ва, а там молоко́. = The coffee is here, and the milk is over there.
  moreExamples:
    - Тут молоко́, а там вода́. = There is milk here, and water over there.
  note: Every о stays a clear "o", stressed or not.
sup:
  uk: суп
  pos: noun
  gender: m
  en: [soup]
  sg: суп, су́пу, су́пу|су́пові, суп, су́пом, су́пі, су́пе
  pl: супи́, супі́в, супа́м, супи́, супа́ми, супа́х, супи́
  example: А де суп? = And where is the soup?
park:
  uk: парк
  pos: noun
  gender: m
  en: [park]
  sg: парк, па́рку, па́рку|па́ркові, парк, па́рком, па́рку, па́рку
  pl: па́рки, па́рків, па́ркам, па́рки, па́рками, па́рках, па́рки
  example: Парк там. = The park is over there.
bank:
  uk: банк
  pos: noun
  gender: m
  en: [bank]
  sg: банк, ба́нку, ба́нку|ба́нкові, банк, ба́нком, ба́нку, ба́нку
  pl: ба́нки, ба́нків, ба́нкам, ба́нки, ба́нками, ба́нках, ба́нки
  example: Де тут банк? = Where is there a bank round here?
  moreExamples:
    - Банк там, а де вокза́л? = The bank is over there, but where is the railway station?
vokzal:
  uk: вокза́л
  pos: noun
  gender: m
  en: [railway station]
  sg: вокза́л, вокза́лу, вокза́лу|вокза́лові, вокза́л, вокза́лом, вокза́лі, вокза́ле
  pl: вокза́ли, вокза́лів, вокза́лам, вокза́ли, вокза́лами, вокза́лах, вокза́ли
  example: Де вокза́л? = Where is the railway station?
  note: A main station with its building, never a stop on the metro.
de:
  uk: де
  pos: adverb
  en: [where]
  example: Де кіт? = Where is the cat?
tse:
  uk: це
  pos: pronoun
  en: [this is, it is, this, that]
  cases: це, цього́|+цьо́го, цьому́, це, цим, цьо́му|цім
  example: Це ма́ма. = This is Mum.
  note: "Points at anyone or anything, one or many: \"this is\", \"that is\", \"these are\"."
khto:
  uk: хто
  pos: pronoun
  en: [who]
  cases: хто, кого́|+ко́го, кому́, кого́|+ко́го, ким, ко́му|кім
  example: Хто це? = Who is this?
  note: Used for animals as well as people.
chai:
  uk: чай
  pos: noun
  gender: m
  en: [tea]
  sg: чай, ча́ю, ча́ю|ча́єві, чай, ча́єм, ча́ї|ча́ю, ча́ю
  pl: чаї́, чаї́в, чая́м, чаї́, чая́ми, чая́х, чаї́
  example: Це чай, а не ка́ва. = This is tea, not coffee.
khlib:
  uk: хліб
  pos: noun
  gender: m
  en: [bread]
  sg: хліб, хлі́ба, хлі́бу|хлі́бові, хліб, хлі́бом, хлі́бі, хлі́бе
  example: Тут суп і хліб. = There is soup and bread here.
tsukor:
  uk: цу́кор
  pos: noun
  gender: m
  en: [sugar]
  sg: цу́кор, цу́кру, цу́кру|цу́крові, цу́кор, цу́кром, цу́крі, цу́кре
  example: Де цу́кор? = Where is the sugar?
  moreExamples:
    - Чай тут, а де цу́кор? = The tea is here, but where is the sugar?
shkola:
  uk: шко́ла
  pos: noun
  gender: f
  en: [school]
  sg: шко́ла, шко́ли, шко́лі, шко́лу, шко́лою, шко́лі, шко́ло
  pl: шко́ли, шкіл, шко́лам, шко́ли, шко́лами, шко́лах, шко́ли
  example: Тут шко́ла, а там парк. = The school is here, and the park is over there.
knyzhka:
  uk: кни́жка
  pos: noun
  gender: f
  en: [book]
  sg: кни́жка, кни́жки, кни́жці, кни́жку, кни́жкою, кни́жці, кни́жко
  pl: книжки́, книжо́к, книжка́м, книжки́, книжка́ми, книжка́х, книжки́
  example: Де кни́жка? = Where is the book?
hora:
  uk: гора́
  pos: noun
  gender: f
  en: [mountain, hill]
  sg: гора́, гори́, горі́, го́ру, горо́ю, горі́, го́ро
  pl: го́ри, гір, го́рам, го́ри, го́рами, го́рах, го́ри
  example: Там гора́. = There is a mountain over there.
muzei:
  uk: музе́й
  pos: noun
  gender: m
  en: [museum]
  sg: музе́й, музе́ю, музе́ю|музе́єві, музе́й, музе́єм, музе́ї|музе́ю, музе́ю
  pl: музе́ї, музе́їв, музе́ям, музе́ї, музе́ями, музе́ях, музе́ї
  example: Це музе́й? = Is this a museum?
ya:
  uk: я
  pos: pronoun
  en: [I]
  cases: я, мене́|+ме́не, мені́, мене́|+ме́не, мно́ю, мені́
  example: Я тут. = I am here.
  note: Takes a capital only at the start of a sentence.
ukraina:
  uk: Украї́на
  pos: noun
  gender: f
  en: [Ukraine]
  sg: Украї́на, Украї́ни, Украї́ні, Украї́ну, Украї́ною, Украї́ні, Украї́но
  example: Це Украї́на. = This is Ukraine.
  note: "Four syllables: oo-kra-YEE-na."
kyiv:
  uk: Ки́їв
  pos: noun
  gender: m
  en: [Kyiv]
  sg: Ки́їв, Ки́єва, Ки́єву, Ки́їв, Ки́євом, Ки́єві, Ки́єве
  example: Ось Ки́їв. = Here is Kyiv.
  moreExamples:
    - Ось Ки́їв, а ось Львів. = Here is Kyiv, and here is Lviv.
  note: Two syllables, and the в at the end is close to an English "w".
lviv:
  uk: Львів
  pos: noun
  gender: m
  en: [Lviv]
  sg: Львів, Льво́ва, Льво́ву, Львів, Льво́вом, Льво́ві, Льво́ве
  example: Це Львів, а не Ки́їв. = This is Lviv, not Kyiv.
  note: One syllable, starting with a soft л.
yevropa:
  uk: Євро́па
  pos: noun
  gender: f
  en: [Europe]
  sg: Євро́па, Євро́пи, Євро́пі, Євро́пу, Євро́пою, Євро́пі, Євро́по
  example: Украї́на — це Євро́па. = Ukraine is Europe.
meniu:
  uk: меню́
  pos: noun
  gender: n
  indeclinable: true
  en: [menu]
  example: Де меню́? = Where is the menu?
yabluko:
  uk: я́блуко
  pos: noun
  gender: n
  en: [apple]
  sg: я́блуко, я́блука, я́блуку, я́блуко, я́блуком, я́блуку|я́блуці, я́блуко
  pl: я́блука, я́блук, я́блукам, я́блука, я́блуками, я́блуках, я́блука
  example: Тут я́блуко й сік. = There is an apple and some juice here.
sil:
  uk: сіль
  pos: noun
  gender: f
  en: [salt]
  sg: сіль, со́лі, со́лі, сіль, сі́ллю, со́лі, со́ле
  example: Це сіль, а не цу́кор. = This is salt, not sugar.
  moreExamples:
    - Ось меню́, а ось сіль. = Here is the menu, and here is the salt.
os:
  uk: ось
  pos: particle
  en: [here is, here you are]
  example: Ось хліб і сіль. = Here is the bread and salt.
  note: Say it as you point at something or hand it over. Тут only says where a thing is.
shcho:
  uk: що
  pos: pronoun
  en: [what, that (joining clauses)]
  cases: що, чого́|+чо́го, чому́, що, чим, чо́му|чім
  example: Що це? = What is this?
borshch:
  uk: борщ
  pos: noun
  gender: m
  en: [borshch, beetroot soup]
  sg: борщ, борщу́, борщу́|борще́ві, борщ, борще́м, борщі́|борщу́, бо́рщу
  pl: борщі́, борщі́в, борща́м, борщі́, борща́ми, борща́х, борщі́
  example: Ось борщ і хліб. = Here is the borshch and bread.
  note: There is no "t" at the end, whatever English menus say.
kafe:
  uk: кафе́
  pos: noun
  gender: n
  indeclinable: true
  en: [café]
  example: Де тут кафе́? = Where is there a café round here?
  note: The place. The drink is ка́ва.
foto:
  uk: фо́то
  pos: noun
  gender: n
  indeclinable: true
  en: [photo]
  example: Ось фо́то. Це ма́ма. = Here is a photo. This is Mum.
gudzyk:
  uk: ґу́дзик
  pos: noun
  gender: m
  en: [button]
  sg: ґу́дзик, ґу́дзика, ґу́дзику|ґу́дзикові, ґу́дзик, ґу́дзиком, ґу́дзику, ґу́дзику
  pl: ґу́дзики, ґу́дзиків, ґу́дзикам, ґу́дзики, ґу́дзиками, ґу́дзиках, ґу́дзики
  example: Ось ґу́дзик. = Here is the button.
  note: A button on clothes, not one that you press. Run д and з together, like the "ds" of "goods".
simia:
  uk: сім'я́
  pos: noun
  gender: f
  en: [family]
  sg: сім'я́, сім'ї́, сім'ї́, сім'ю́, сім'є́ю, сім'ї́, сім'є́
  pl: сі́м'ї, сіме́й, сі́м'ям, сі́м'ї, сі́м'ями, сі́м'ях, сі́м'ї
  example: "Це сім'я́: ма́ма, та́то і син. = This is a family: mum, dad and son."
  moreExamples:
    - "Ось фо́то: це сім'я́, а це кафе́. = Here is a photo. This is the family, and this is the café."
miaso:
  uk: м'я́со
  pos: noun
  gender: n
  en: [meat]
  sg: м'я́со, м'я́са, м'я́су, м'я́со, м'я́сом, м'я́сі, м'я́со
  example: Це м'я́со? = Is this meat?
  moreExamples:
    - Що це, борщ? А де м'я́со? = What is this, borshch? And where is the meat?
miach:
  uk: м'яч
  pos: noun
  gender: m
  en: [ball]
  sg: м'яч, м'яча́, м'ячу́|м'яче́ві, м'яч, м'яче́м, м'ячі́|м'ячу́, м'я́чу
  pl: м'ячі́, м'ячі́в, м'яча́м, м'ячі́, м'яча́ми, м'яча́х, м'ячі́
  example: Де м'яч? = Where is the ball?
dzhynsy:
  uk: джи́нси
  pos: noun
  gender: pl
  en: [jeans]
  pl: джи́нси, джи́нсів, джи́нсам, джи́нси, джи́нсами, джи́нсах, джи́нси
  example: Де тут джи́нси? = Where are the jeans in here?
  moreExamples:
    - Дзе́ркало тут, а джи́нси там. = The mirror is here, and the jeans are over there.
  note: Always plural, as in English.
dzerkalo:
  uk: дзе́ркало
  pos: noun
  gender: n
  en: [mirror]
  sg: дзе́ркало, дзе́ркала, дзе́ркалу, дзе́ркало, дзе́ркалом, дзе́ркалі, дзе́ркало
  pl: дзерка́ла, дзерка́л, дзерка́лам, дзерка́ла, дзерка́лами, дзерка́лах, дзерка́ла
  example: Дзе́ркало там. = The mirror is over there.
odesa:
  uk: Оде́са
  pos: noun
  gender: f
  en: [Odesa]
  sg: Оде́са, Оде́си, Оде́сі, Оде́су, Оде́сою, Оде́сі, Оде́со
  example: Ось Ки́їв, а ось Оде́са. = Here is Kyiv, and here is Odesa.
slovo:
  uk: сло́во
  pos: noun
  gender: n
  en: [word]
  sg: сло́во, сло́ва, сло́ву, сло́во, сло́вом, сло́ві, сло́во
  pl: слова́, слів, слова́м, слова́, слова́ми, слова́х, слова́
  example: Це сло́во «ма́ма». = This is the word "mum".
bukva:
  uk: бу́ква
  pos: noun
  gender: f
  en: [letter (of the alphabet)]
  sg: бу́ква, бу́кви, бу́кві, бу́кву, бу́квою, бу́кві, бу́кво
  pl: бу́кви, букв, бу́квам, бу́кви, бу́квами, бу́квах, бу́кви
  example: Це бу́ква «а». = This is the letter "a".
  moreExamples:
    - Це не сло́во, це бу́ква. = This is not a word, it is a letter.
alfavit:
  uk: алфаві́т
  pos: noun
  gender: m
  en: [alphabet]
  sg: алфаві́т, алфаві́ту, алфаві́ту|алфаві́тові, алфаві́т, алфаві́том, алфаві́ті, алфаві́те
  pl: алфаві́ти, алфаві́тів, алфаві́там, алфаві́ти, алфаві́тами, алфаві́тах, алфаві́ти
  example: Ось алфаві́т. = Here is the alphabet.
  note: You will also hear it stressed on the second syllable.
telefon:
  uk: телефо́н
  pos: noun
  gender: m
  en: [phone, telephone]
  sg: телефо́н, телефо́на|телефо́ну, телефо́ну|телефо́нові, телефо́н, телефо́ном, телефо́ні|телефо́ну, телефо́не
  pl: телефо́ни, телефо́нів, телефо́нам, телефо́ни, телефо́нами, телефо́нах, телефо́ни
  example: Де телефо́н? = Where is the phone?
mashyna:
  uk: маши́на
  pos: noun
  gender: f
  en: [car, machine]
  sg: маши́на, маши́ни, маши́ні, маши́ну, маши́ною, маши́ні, маши́но
  pl: маши́ни, маши́н, маши́нам, маши́ни, маши́нами, маши́нах, маши́ни
  example: Маши́на там. = The car is over there.
  moreExamples:
    - Маши́на тут, а де телефо́н? = The car is here, but where is the phone?
  note: It looks like "machine", but on its own it nearly always means a car.
vkhid:
  uk: вхід
  pos: noun
  gender: m
  en: [entrance, way in]
  sg: вхід, вхо́ду, вхо́ду|вхо́дові, вхід, вхо́дом, вхо́ді, вхо́де
  pl: вхо́ди, вхо́дів, вхо́дам, вхо́ди, вхо́дами, вхо́дах, вхо́ди
  example: Вхід тут. = The entrance is here.
vykhid:
  uk: ви́хід
  pos: noun
  gender: m
  en: [exit, way out]
  sg: ви́хід, ви́ходу, ви́ходу|ви́ходові, ви́хід, ви́ходом, ви́ході, ви́ходе
  pl: ви́ходи, ви́ходів, ви́ходам, ви́ходи, ви́ходами, ви́ходах, ви́ходи
  example: Де ви́хід? = Where is the exit?
  moreExamples:
    - Ось ви́хід, а там ву́лиця. = Here is the exit, and the street is over there.
  note: One letter longer than вхід. The longer word is the way out.
apteka:
  uk: апте́ка
  pos: noun
  gender: f
  en: [pharmacy, chemist's]
  sg: апте́ка, апте́ки, апте́ці, апте́ку, апте́кою, апте́ці, апте́ко
  pl: апте́ки, апте́к, апте́кам, апте́ки, апте́ками, апте́ках, апте́ки
  example: Де тут апте́ка? = Where is there a pharmacy round here?
kasa:
  uk: ка́са
  pos: noun
  gender: f
  en: [ticket office, till, checkout]
  sg: ка́са, ка́си, ка́сі, ка́су, ка́сою, ка́сі, ка́со
  pl: ка́си, кас, ка́сам, ка́си, ка́сами, ка́сах, ка́си
  example: Ка́са там. = The ticket office is over there.
  note: Any window or desk where you pay.
tualet:
  uk: туале́т
  pos: noun
  gender: m
  en: [toilet]
  sg: туале́т, туале́ту, туале́ту|туале́тові, туале́т, туале́том, туале́ті, туале́те
  pl: туале́ти, туале́тів, туале́там, туале́ти, туале́тами, туале́тах, туале́ти
  example: Де тут туале́т? = Where is the toilet here?
  moreExamples:
    - Ка́са тут, а де туале́т? = The till is here, but where is the toilet?
  note: The doors are often marked Ж for women and Ч for men.
poshta:
  uk: по́шта
  pos: noun
  gender: f
  en: [post office, post, mail]
  sg: по́шта, по́шти, по́шті, по́шту, по́штою, по́шті, по́што
  example: Це по́шта, а не банк. = This is a post office, not a bank.
  moreExamples:
    - Апте́ка тут, а по́шта там. = The pharmacy is here, and the post office is over there.
vulytsia:
  uk: ву́лиця
  pos: noun
  gender: f
  en: [street]
  sg: ву́лиця, ву́лиці, ву́лиці, ву́лицю, ву́лицею, ву́лиці, ву́лице
  pl: ву́лиці, ву́лиць, ву́лицям, ву́лиці, ву́лицями, ву́лицях, ву́лиці
  example: Ось ву́лиця, а ось метро́. = Here is the street, and here is the metro.
  note: Signs and addresses shorten it to its first three letters.
vidchyneno:
  uk: відчи́нено
  pos: adverb
  en: [open (on a sign)]
  example: Кафе́ відчи́нено. = The café is open.
  moreExamples:
    - Тут зачи́нено, а там відчи́нено. = It is closed here, but open over there.
zachyneno:
  uk: зачи́нено
  pos: adverb
  en: [closed (on a sign)]
  example: Музе́й зачи́нено. = The museum is closed.
  note: "Only the start tells the two signs apart: від- is open, за- is closed."
pitsa:
  uk: пі́ца
  pos: noun
  gender: f
  en: [pizza]
  sg: пі́ца, пі́ци, пі́ці, пі́цу, пі́цою, пі́ці, пі́цо
  pl: пі́ци, піц, пі́цам, пі́ци, пі́цами, пі́цах, пі́ци
  example: Це пі́ца, а це суп. = This is pizza, and this is soup.
yohurt:
  uk: йо́гурт
  pos: noun
  gender: m
  en: [yoghurt]
  sg: йо́гурт, йо́гурту, йо́гурту|йо́гуртові, йо́гурт, йо́гуртом, йо́гурті, йо́гурте
  pl: йо́гурти, йо́гуртів, йо́гуртам, йо́гурти, йо́гуртами, йо́гуртах, йо́гурти
  example: Це не молоко́, це йо́гурт. = This isn't milk, it's yoghurt.
kiosk:
  uk: кіо́ск
  pos: noun
  gender: m
  en: [kiosk, street stall]
  sg: кіо́ск, кіо́ску, кіо́ску|кіо́скові, кіо́ск, кіо́ском, кіо́ску, кіо́ску
  pl: кіо́ски, кіо́сків, кіо́скам, кіо́ски, кіо́сками, кіо́сках, кіо́ски
  example: Де тут кіо́ск? = Where is there a kiosk around here?
