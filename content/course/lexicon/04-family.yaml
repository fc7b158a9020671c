nash:
  uk: наш
  pos: pronoun
  en: [our, ours]
  m: наш, на́шого, на́шому, наш/на́шого, на́шим, на́шому|на́шім
  f: на́ша, на́шої, на́шій, на́шу, на́шою, на́шій
  n: на́ше, на́шого, на́шому, на́ше, на́шим, на́шому|на́шім
  pl: на́ші, на́ших, на́шим, на́ші/на́ших, на́шими, на́ших
  example: Це наш кіт. = This is our cat.
rodyna:
  uk: роди́на
  pos: noun
  gender: f
  en: [family (with all the relatives), family]
  sg: роди́на, роди́ни, роди́ні, роди́ну, роди́ною, роди́ні, роди́но
  pl: роди́ни, роди́н, роди́нам, роди́ни, роди́нами, роди́нах, роди́ни
  note: Often swapped with сім'я́, but роди́на more readily takes in grandparents, aunts and cousins.
  example: Це на́ша роди́на. = This is our family.
batky:
  uk: батьки́
  pos: noun
  gender: pl
  animate: true
  en: [parents]
  pl: батьки́, батькі́в, батька́м, батькі́в, батька́ми, батька́х, батьки́
  note: It is the plural of ба́тько, but means mother and father together.
  example: Мої́ батьки́ вдо́ма. = My parents are at home.
  moreExamples:
    - Мої́ батьки́ тут, а бабу́ся й діду́сь удо́ма. = My parents are here, but Grandma and Grandad are at home.
batko:
  uk: ба́тько
  pos: noun
  gender: m
  animate: true
  en: [father]
  sg: ба́тько, ба́тька, ба́тькові|ба́тьку, ба́тька, ба́тьком, ба́тькові|ба́тьку, ба́тьку
  note: More formal than та́то. Both end in -о and are masculine.
  example: Мій ба́тько — украї́нець. = My father is Ukrainian.
maty-noun:
  uk: ма́ти
  pos: noun
  gender: f
  animate: true
  en: [mother]
  sg: ма́ти, ма́тері, ма́тері, ма́тір, ма́тір'ю, ма́тері, ма́ти
  pl: матері́, матері́в, матеря́м, матері́в, матеря́ми, матеря́х, матері́
  note: More formal than ма́ма, which is what most adults say about their own.
  example: Моя́ ма́ти — украї́нка. = My mother is Ukrainian.
  moreExamples:
    - Мій ба́тько зі Льво́ва, а ма́ти з Ки́єва. = My father is from Lviv, and my mother is from Kyiv.
babusia:
  uk: бабу́ся
  pos: noun
  gender: f
  animate: true
  en: [grandmother, granny]
  sg: бабу́ся, бабу́сі, бабу́сі, бабу́сю, бабу́сею, бабу́сі, бабу́сю
  pl: бабу́сі, бабу́сь, бабу́сям, бабу́сь, бабу́сями, бабу́сях, бабу́сі
  example: Це моя́ бабу́ся Га́нна. = This is my grandmother Hanna.
didus:
  uk: діду́сь
  pos: noun
  gender: m
  animate: true
  en: [grandfather, grandad]
  sg: діду́сь, дідуся́, дідусе́ві|дідусю́, дідуся́, дідусе́м, дідусе́ві|дідусю́|дідусі́, діду́сю
  pl: дідусі́, дідусі́в, дідуся́м, дідусі́в, дідуся́ми, дідуся́х, дідусі́
  example: А де діду́сь? = And where is Grandad?
fotohrafiia:
  uk: фотогра́фія
  pos: noun
  gender: f
  en: [photograph, photography]
  sg: фотогра́фія, фотогра́фії, фотогра́фії, фотогра́фію, фотогра́фією, фотогра́фії, фотогра́фіє
  pl: фотогра́фії, фотогра́фій, фотогра́фіям, фотогра́фії, фотогра́фіями, фотогра́фіях, фотогра́фії
  note: Фотогра́фія is feminine, while the short фо́то is neuter.
  example: Ось на́ша фотогра́фія. = Here is our photograph.
  moreExamples:
    - Тут на фотогра́фії мої́ батьки́. = Here in the photograph are my parents.
vono:
  uk: воно́
  pos: pronoun
  en: [it]
  cases: воно́, його́|+ньо́го, йому́, його́|+ньо́го, ним, ньо́му
  note: Only for neuter nouns. A masculine thing is він and a feminine thing is вона́.
  example: Де молоко́? Ось воно́. = Where is the milk? Here it is.
  moreExamples:
    - Де на́ше фо́то? Ось воно́! = Where is our photo? Here it is!
na:
  uk: на
  pos: preposition
  governs: [loc, acc]
  en: ["on", at, onto]
  note: In Ukrainian people are "on" a photo, на фо́то.
  example: Хто це на фо́то? = Who is that in the photo?
ye:
  uk: є
  pos: particle
  en: [there is, there are, "have (with у ме́не)"]
  note: The present of "to be", the same for every person. Use it to say that something exists or that someone has it.
  example: У ме́не є сестра́. = I have a sister.
nemaie:
  uk: нема́є
  pos: particle
  governs: [gen]
  en: [there isn't, there aren't, "don't have (with у ме́не)"]
  twins: [нема́]
  note: The opposite of є. In conversation it is often shortened to нема́.
  example: Ка́ва є? Ні, нема́є. = Is there any coffee? No, there isn't.
dytyna:
  uk: дити́на
  pos: noun
  gender: f
  animate: true
  en: [child]
  sg: дити́на, дити́ни, дити́ні, дити́ну, дити́ною, дити́ні, дити́но
  pl: ді́ти, діте́й, ді́тям, діте́й, ді́тьми, ді́тях, ді́ти
  note: Feminine even when the child is a boy. The plural is ді́ти, children.
  example: У них є дити́на. = They have a child.
donka:
  uk: до́нька
  pos: noun
  gender: f
  animate: true
  en: [daughter]
  sg: до́нька, до́ньки, до́ньці, до́ньку, до́нькою, до́ньці, до́нько
  pl: до́ньки, до́ньок, до́нькам, до́ньок, до́ньками, до́ньках, до́ньки
  note: You will also hear дочка́, which means the same.
  example: У нас є син і до́нька. = We have a son and a daughter.
  moreExamples:
    - У вас ^є ді́ти? — Ті́льки до́нька. = Do you have children? — Only a daughter.
sobaka:
  uk: соба́ка
  pos: noun
  gender: m
  animate: true
  en: [dog]
  sg: соба́ка, соба́ки, соба́ці, соба́ку, соба́кою, соба́ці, соба́ко
  pl: соба́ки, соба́к, соба́кам, соба́к|соба́ки, соба́ками, соба́ках, соба́ки
  note: Usually masculine in spite of its -а, so мій соба́ка. You will hear моя́ соба́ка too.
  example: Це мій соба́ка. = This is my dog.
starshyi:
  uk: ста́рший
  pos: adjective
  en: [older, elder]
  example: Це моя́ ста́рша сестра́. = This is my older sister.
molodshyi:
  uk: моло́дший
  pos: adjective
  en: [younger]
  example: Тара́с — мій моло́дший брат. = Taras is my younger brother.
  moreExamples:
    - Моя́ до́нька ста́рша, а син моло́дший. = My daughter is the older one, and my son is the younger.
tilky:
  uk: ті́льки
  pos: particle
  en: [only, just]
  note: It stands right before the word that it limits.
  example: У ме́не є ті́льки брат. = I only have a brother.
takozh:
  uk: тако́ж
  pos: adverb
  en: [also, as well]
  note: The same as теж, and a little more formal.
  example: Моя́ сестра́ тако́ж студе́нтка. = My sister is also a student.
  moreExamples:
    - Мій ста́рший брат тако́ж живе́ тут. = My older brother also lives here.
cholovik:
  uk: чолові́к
  pos: noun
  gender: m
  animate: true
  en: [husband, man]
  sg: чолові́к, чолові́ка, чолові́кові|чолові́ку, чолові́ка, чолові́ком, чолові́кові|чолові́ку, чолові́че
  pl: чоловіки́, чоловікі́в, чоловіка́м, чоловікі́в, чоловіка́ми, чоловіка́х, чоловіки́
  note: On its own it is a man. Мій чолові́к is my husband.
  example: f> Це мій чолові́к Андрі́й. = This is my husband Andrii.
druzhyna:
  uk: дружи́на
  pos: noun
  gender: f
  animate: true
  en: [wife]
  sg: дружи́на, дружи́ни, дружи́ні, дружи́ну, дружи́ною, дружи́ні, дружи́но
  pl: дружи́ни, дружи́н, дружи́нам, дружи́н, дружи́нами, дружи́нах, дружи́ни
  note: It looks like друг, but a woman friend is по́друга.
  example: Моя́ дружи́на — украї́нка. = My wife is Ukrainian.
zhinka:
  uk: жі́нка
  pos: noun
  gender: f
  animate: true
  en: [woman, wife (in casual speech)]
  sg: жі́нка, жі́нки, жі́нці, жі́нку, жі́нкою, жі́нці, жі́нко
  pl: жінки́, жіно́к, жінка́м, жіно́к, жінка́ми, жінка́х, жінки́
  note: Моя́ жі́нка is a casual way to say my wife. Дружи́на is more courteous.
  example: Жі́нка на фо́то — моя́ ма́ма. = The woman in the photo is my mum.
  moreExamples:
    - Жі́нка на фо́то — моя́ ті́тка, а це її́ чолові́к. = The woman in the photo is my aunt, and this is her husband.
yoho-possessive:
  uk: його́
  pos: pronoun
  indeclinable: true
  en: [his, its]
  note: It never changes, whatever noun follows.
  example: Це Андрі́й, а це його́ дружи́на. = This is Andrii, and this is his wife.
yii-possessive:
  uk: її́
  pos: pronoun
  indeclinable: true
  en: [her, hers]
  note: Two syllables, yi-YI. It never changes, whatever noun follows.
  example: Це Марі́я, а це її́ чолові́к. = This is Mariia, and this is her husband.
yikhnii:
  uk: ї́хній
  pos: pronoun
  declension: adjective
  en: [their, theirs]
  example: Макси́м — ї́хній син. = Maksym is their son.
vesillia:
  uk: весі́лля
  pos: noun
  gender: n
  en: [wedding]
  sg: весі́лля, весі́лля, весі́ллю, весі́лля, весі́ллям, весі́ллі|весі́ллю, весі́лля
  pl: весі́лля, весі́ль, весі́ллям, весі́лля, весі́ллями, весі́ллях, весі́лля
  note: Neuter, like most nouns that end in a doubled consonant and -я.
  example: Це на́ше весі́лля. = This is our wedding.
titka:
  uk: ті́тка
  pos: noun
  gender: f
  animate: true
  en: [aunt]
  sg: ті́тка, ті́тки, ті́тці, ті́тку, ті́ткою, ті́тці, ті́тко
  pl: тітки́, тіто́к, тітка́м, тіто́к, тітка́ми, тітка́х, тітки́
  example: Моя́ ті́тка з Кана́ди. = My aunt is from Canada.
  moreExamples:
    - Це ї́хнє весі́лля, а ось моя́ ті́тка. = This is their wedding, and here is my aunt.
diadko:
  uk: дя́дько
  pos: noun
  gender: m
  animate: true
  en: [uncle]
  sg: дя́дько, дя́дька, дя́дькові|дя́дьку, дя́дька, дя́дьком, дя́дькові|дя́дьку, дя́дьку
  pl: дядьки́, дядькі́в, дядька́м, дядькі́в, дядька́ми, дядька́х, дядьки́
  example: Це мій дя́дько і його́ дружи́на. = This is my uncle and his wife.
  moreExamples:
    - Мій дя́дько і його́ дружи́на живу́ть дале́ко. = My uncle and his wife live far away.
khlopets:
  uk: хло́пець
  pos: noun
  gender: m
  animate: true
  en: [boyfriend, young man, lad]
  sg: хло́пець, хло́пця, хло́пцеві|хло́пцю, хло́пця, хло́пцем, хло́пцеві|хло́пцю|хло́пці, хло́пче
  pl: хло́пці, хло́пців, хло́пцям, хло́пців, хло́пцями, хло́пцях, хло́пці
  note: On its own it is any young man. Мій хло́пець is my boyfriend.
  example: f> Том — мій хло́пець. = Tom is my boyfriend.
divchyna:
  uk: ді́вчина
  pos: noun
  gender: f
  animate: true
  en: [girlfriend, young woman, girl]
  sg: ді́вчина, ді́вчини, ді́вчині, ді́вчину, ді́вчиною, ді́вчині, ді́вчино
  pl: дівча́та, дівча́т, дівча́там, дівча́т, дівча́тами, дівча́тах, дівча́та
  note: On its own it is any young woman. Моя́ ді́вчина is my girlfriend.
  example: Окса́на — моя́ ді́вчина. = Oksana is my girlfriend.
  moreExamples:
    - Це мій хло́пець, а це твоя́ ді́вчина? = This is my boyfriend, and is this your girlfriend? (informal)
odruzhenyi:
  uk: одру́жений
  pos: adjective
  en: [married]
  note: A woman can be одру́жена or замі́жня, and a couple are одру́жені.
  example: Мій брат уже́ одру́жений. = My brother is already married.
neodruzhenyi:
  uk: неодру́жений
  pos: adjective
  en: [unmarried, single]
  example: Тара́с ще неодру́жений. = Taras is still single.
  moreExamples:
    - Він неодру́жений, але́ в ньо́го є партне́рка. = He is not married, but he has a partner.
zamizhnia:
  uk: замі́жня
  pos: adjective
  en: [married (of a woman)]
  f: замі́жня, замі́жньої, замі́жній, замі́жню, замі́жньою, замі́жній
  pl: замі́жні, замі́жніх, замі́жнім, замі́жні/замі́жніх, замі́жніми, замі́жніх
  note: Said only of women. The opposite is незамі́жня.
  example: Моя́ ста́рша сестра́ замі́жня. = My older sister is married.
  moreExamples:
    - Твій брат одру́жений, а сестра́ замі́жня, пра́вда? = Your brother is married, and so is your sister, right? (informal)
partner:
  uk: партне́р
  pos: noun
  gender: m
  animate: true
  en: [partner (man)]
  sg: партне́р, партне́ра, партне́рові|партне́ру, партне́ра, партне́ром, партне́рові|партне́ру|партне́рі, партне́ре
  pl: партне́ри, партне́рів, партне́рам, партне́рів, партне́рами, партне́рах, партне́ри
  note: Older people may think first of a business partner.
  example: Мій партне́р — украї́нець. = My partner is Ukrainian.
  moreExamples:
    - f> Я не замі́жня, але́ в ме́не є партне́р. = I am not married, but I have a partner. (a woman speaking)
partnerka:
  uk: партне́рка
  pos: noun
  gender: f
  animate: true
  en: [partner (woman)]
  sg: партне́рка, партне́рки, партне́рці, партне́рку, партне́ркою, партне́рці, партне́рко
  pl: партне́рки, партне́рок, партне́ркам, партне́рок, партне́рками, партне́рках, партне́рки
  example: Моя́ партне́рка з По́льщі. = My partner is from Poland.
pravda:
  uk: пра́вда
  pos: noun
  gender: f
  en: [truth, "true", really?]
  sg: пра́вда, пра́вди, пра́вді, пра́вду, пра́вдою, пра́вді, пра́вдо
  note: Alone, Пра́вда? is "Really?". At the end of a sentence it is "isn't that so?".
  example: Так, це пра́вда. = Yes, that's true.
vnuk:
  uk: внук
  pos: noun
  gender: m
  animate: true
  en: [grandson]
  twins: [ону́к]
  sg: внук, вну́ка, вну́кові|вну́ку, вну́ка, вну́ком, вну́кові|вну́ку, вну́ку
  pl: вну́ки, вну́ків, вну́кам, вну́ків, вну́ками, вну́ках, вну́ки
  note: Ону́к is just as common. The plural вну́ки means grandchildren.
  example: У них є внук. = They have a grandson.
vnuchka:
  uk: вну́чка
  pos: noun
  gender: f
  animate: true
  en: [granddaughter]
  twins: [ону́чка]
  sg: вну́чка, вну́чки, вну́чці, вну́чку, вну́чкою, вну́чці, вну́чко
  pl: вну́чки, вну́чок, вну́чкам, вну́чок, вну́чками, вну́чках, вну́чки
  note: You will also hear ону́ка and ону́чка.
  example: f> Окса́на — моя́ вну́чка. = Oksana is my granddaughter.
divchynka:
  uk: ді́вчинка
  pos: noun
  gender: f
  animate: true
  en: [little girl, girl]
  sg: ді́вчинка, ді́вчинки, ді́вчинці, ді́вчинку, ді́вчинкою, ді́вчинці, ді́вчинко
  pl: дівча́тка, дівча́ток, дівча́ткам, дівча́ток, дівча́тками, дівча́тках, дівча́тка
  note: A child. One letter less, ді́вчина, and she is grown up.
  example: Ді́вчинка на фо́то — моя́ сестра́. = The little girl in the photo is my sister.
  moreExamples:
    - Моя́ вну́чка — ще мале́нька ді́вчинка. = My granddaughter is still a little girl.
khlopchyk:
  uk: хло́пчик
  pos: noun
  gender: m
  animate: true
  en: [little boy, boy]
  sg: хло́пчик, хло́пчика, хло́пчикові|хло́пчику, хло́пчика, хло́пчиком, хло́пчикові|хло́пчику, хло́пчику
  pl: хло́пчики, хло́пчиків, хло́пчикам, хло́пчиків, хло́пчиками, хло́пчиках, хло́пчики
  example: Це хло́пчик чи ді́вчинка? = Is it a boy or a girl?
  moreExamples:
    - Хло́пчик на фо́то — ваш ону́к? = Is the little boy in the photo your grandson? (polite)
selo:
  uk: село́
  pos: noun
  gender: n
  en: [village]
  sg: село́, села́, селу́, село́, село́м, селі́, село́
  pl: се́ла, сіл, се́лам, се́ла, се́лами, се́лах, се́ла
  example: На́ше село́ бли́зько. = Our village is nearby.
dim:
  uk: дім
  pos: noun
  gender: m
  en: [home, house]
  sg: дім, до́му, до́му|до́мові, дім, до́мом, до́мі, до́ме
  pl: доми́, домі́в, дома́м, доми́, дома́ми, дома́х, доми́
  note: The place where you live. "At home" is вдо́ма.
  example: Ось наш дім. = Here is our house.
  moreExamples:
    - Ось наш дім, а там мале́нький сад. = Here is our house, and over there is a small garden.
sad:
  uk: сад
  pos: noun
  gender: m
  en: [garden, orchard]
  sg: сад, са́ду, са́ду|са́дові, сад, са́дом, саду́, са́де
  pl: сади́, саді́в, сада́м, сади́, сада́ми, сада́х, сади́
  note: A garden with trees in it, usually fruit trees.
  example: У нас є сад. = We have a garden.
derevo:
  uk: де́рево
  pos: noun
  gender: n
  en: [tree, wood]
  sg: де́рево, де́рева, де́реву, де́рево, де́ревом, де́реві, де́рево
  pl: дере́ва, дере́в, дере́вам, дере́ва, дере́вами, дере́вах, дере́ва
  example: Це на́ше де́рево. = This is our tree.
  moreExamples:
    - Це на́ше село́, а ось моє́ де́рево. = This is our village, and here is my tree.
malenkyi:
  uk: мале́нький
  pos: adjective
  en: [small, little]
  example: У них є мале́нький син. = They have a little son.
chyi:
  uk: чий
  pos: pronoun
  en: [whose]
  m: чий, чийо́го, чиє́му|чийо́му, чий/чийо́го, чиї́м, чиє́му|чийо́му|чиї́м
  f: чия́, чиє́ї, чиї́й, чию́, чиє́ю, чиї́й
  n: чиє́, чийо́го, чиє́му|чийо́му, чиє́, чиї́м, чиє́му|чийо́му|чиї́м
  pl: чиї́, чиї́х, чиї́м, чиї́/чиї́х, чиї́ми, чиї́х
  example: Чий це телефо́н? = Whose phone is this?
sumka:
  uk: су́мка
  pos: noun
  gender: f
  en: [bag, handbag]
  sg: су́мка, су́мки, су́мці, су́мку, су́мкою, су́мці, су́мко
  pl: су́мки, су́мок, су́мкам, су́мки, су́мками, су́мках, су́мки
  example: f> Де моя́ су́мка? = Where is my bag?
riukzak:
  uk: рюкза́к
  pos: noun
  gender: m
  en: [rucksack, backpack]
  sg: рюкза́к, рюкзака́, рюкзаку́|рюкзако́ві, рюкза́к, рюкзако́м, рюкзаку́, рюкзаку́
  pl: рюкзаки́, рюкзакі́в, рюкзака́м, рюкзаки́, рюкзака́ми, рюкзака́х, рюкзаки́
  example: Це ^твій рюкза́к? = Is this your rucksack?
kliuch:
  uk: ключ
  pos: noun
  gender: m
  en: [key]
  sg: ключ, ключа́, ключу́|ключе́ві, ключ, ключе́м, ключі́, клю́чу
  pl: ключі́, ключі́в, ключа́м, ключі́, ключа́ми, ключа́х, ключі́
  example: Ось ваш ключ. = Here is your key.
  moreExamples:
    - Ось ваш ключ, но́мер сім. = Here is your key, number seven.
hamanets:
  uk: гамане́ць
  pos: noun
  gender: m
  en: [wallet, purse]
  sg: гамане́ць, гаманця́, гаманцю́|гаманце́ві, гамане́ць, гаманце́м, гаманці́, гаманцю́
  pl: гаманці́, гаманці́в, гаманця́м, гаманці́, гаманця́ми, гаманця́х, гаманці́
  example: Ви́бачте, це ^ваш гамане́ць? = Excuse me, is this your wallet?
  moreExamples:
    - Рюкза́к тут, а де гамане́ць і окуля́ри? = The rucksack is here, but where are the wallet and the glasses?
okuliary:
  uk: окуля́ри
  pos: noun
  gender: pl
  en: [glasses, spectacles]
  pl: окуля́ри, окуля́рів, окуля́рам, окуля́ри, окуля́рами, окуля́рах, окуля́ри
  note: Always plural, as in English.
  example: Де мої́ окуля́ри? = Where are my glasses?
  moreExamples:
    - Чия́ це су́мка? Тут окуля́ри й ключ. = Whose bag is this? There are glasses and a key in it.
parasolia:
  uk: парасо́ля
  pos: noun
  gender: f
  en: [umbrella]
  sg: парасо́ля, парасо́лі, парасо́лі, парасо́лю, парасо́лею, парасо́лі, парасо́ле
  pl: парасо́лі, парасо́ль, парасо́лям, парасо́лі, парасо́лями, парасо́лях, парасо́лі
  note: For rain as well as sun. Парасо́лька is just as common.
  example: У те́бе ^є парасо́ля? = Have you got an umbrella?
  moreExamples:
    - Чия́ це парасо́ля? Мабу́ть, твоя́. = Whose umbrella is this? Probably yours. (informal)
mabut:
  uk: мабу́ть
  pos: adverb
  en: [probably, I suppose]
  note: It is set off by commas. Stressing the first syllable is also correct.
  example: Вона́, мабу́ть, удо́ма. = She is probably at home.
skilky:
  uk: скі́льки
  pos: pronoun
  governs: [gen]
  en: [how many, how much]
  cases: скі́льки, скілько́х, скілько́м, скі́льки|скілько́х, скількома́, скілько́х
  example: Скі́льки тобі́ рокі́в? = How old are you?
  moreExamples:
    - Скі́льки цу́кру ти хо́чеш? = How much sugar do you want?
rik:
  uk: рік
  pos: noun
  gender: m
  en: [year]
  sg: рік, ро́ку, ро́ку|ро́кові, рік, ро́ком, ро́ці, ро́че
  pl: ро́ки|роки́, рокі́в|ро́ків, рока́м|ро́кам, ро́ки|роки́, рока́ми|ро́ками, рока́х|ро́ках, ро́ки|роки́
  example: Мені́ три́дцять рокі́в. = I am thirty years old.
  moreExamples:
    - Макси́мові чоти́ри ро́ки. = Maksym is four years old.
  note: Оди́н рік, два ро́ки, п'ять рокі́в. You will also hear ро́ків.
dvadtsiat:
  uk: два́дцять
  pos: numeral
  en: [twenty]
  cases: два́дцять, двадцяти́|двадцятьо́х, двадцяти́|двадцятьо́м, два́дцять|двадцятьо́х, двадцятьма́|двадцятьома́, двадцяти́|двадцятьо́х
  example: Йому́ два́дцять рокі́в. = He is twenty.
  moreExamples:
    - Ось два́дцять гри́вень. = Here is twenty hryvnias.
trydtsiat:
  uk: три́дцять
  pos: numeral
  en: [thirty]
  cases: три́дцять, тридцяти́|тридцятьо́х, тридцяти́|тридцятьо́м, три́дцять|тридцятьо́х, тридцятьма́|тридцятьома́, тридцяти́|тридцятьо́х
  example: Їй уже́ три́дцять. = She is already thirty.
  moreExamples:
    - Хліб ко́штує три́дцять гри́вень. = The bread costs thirty hryvnias.
sorok:
  uk: со́рок
  pos: numeral
  en: [forty]
  cases: со́рок, сорока́, сорока́, со́рок, сорока́, сорока́
  example: Йому́ со́рок рокі́в. = He is forty.
  moreExamples:
    - Чай ко́штує со́рок гри́вень. = The tea costs forty hryvnias.
  note: The odd one out, with no trace of чоти́ри in it.
piatdesiat:
  uk: п'ятдеся́т
  pos: numeral
  en: [fifty]
  cases: п'ятдеся́т, п'ятдесяти́|п'ятдесятьо́х, п'ятдесяти́|п'ятдесятьо́м, п'ятдеся́т|п'ятдесятьо́х, п'ятдесятьма́|п'ятдесятьома́, п'ятдесяти́|п'ятдесятьо́х
  example: Це моя́ ма́ма, їй п'ятдеся́т. = This is my mum. She is fifty.
  moreExamples:
    - Ка́ва ко́штує п'ятдеся́т гри́вень. = The coffee costs fifty hryvnias.
  note: The т and д in the middle merge into one long д.
shistdesiat:
  uk: шістдеся́т
  pos: numeral
  en: [sixty]
  cases: шістдеся́т, шістдесяти́|шістдесятьо́х, шістдесяти́|шістдесятьо́м, шістдеся́т|шістдесятьо́х, шістдесятьма́|шістдесятьома́, шістдесяти́|шістдесятьо́х
  example: Це мій та́то, йому́ шістдеся́т. = This is my dad. He is sixty.
  moreExamples:
    - Помідо́ри ко́штують шістдеся́т, а огірки́ — со́рок. = The tomatoes cost sixty, and the cucumbers forty.
  note: It sounds like "shizdesiat".
simdesiat:
  uk: сімдеся́т
  pos: numeral
  en: [seventy]
  cases: сімдеся́т, сімдесяти́|сімдесятьо́х, сімдесяти́|сімдесятьо́м, сімдеся́т|сімдесятьо́х, сімдесятьма́|сімдесятьома́, сімдесяти́|сімдесятьо́х
  example: Їй сімдеся́т п'ять рокі́в. = She is seventy-five.
  moreExamples:
    - Гру́ші ко́штують сімдеся́т гри́вень. = The pears cost seventy hryvnias.
visimdesiat:
  uk: вісімдеся́т
  pos: numeral
  en: [eighty]
  cases: вісімдеся́т, вісімдесяти́|вісімдесятьо́х, вісімдесяти́|вісімдесятьо́м, вісімдеся́т|вісімдесятьо́х, вісімдесятьма́|вісімдесятьома́, вісімдесяти́|вісімдесятьо́х
  example: Це діду́сь, йому́ вісімдеся́т. = This is Grandpa. He is eighty.
  moreExamples:
    - Кілогра́м ко́штує вісімдеся́т? А мо́жна за сімдеся́т? = A kilo costs eighty? Could I have it for seventy?
dochka:
  uk: дочка́
  pos: noun
  gender: f
  animate: true
  en: [daughter]
  sg: дочка́, дочки́, дочці́, дочку́, дочко́ю, дочці́, до́чко
  pl: до́чки, дочо́к, до́чкам, дочо́к, до́чками, до́чках, до́чки
  example: У них є син і дочка́. = They have a son and a daughter.
  note: Means the same as до́нька, which sounds a little warmer.
spravdi:
  uk: спра́вді
  pos: adverb
  en: [really, indeed]
  example: Це ^спра́вді ваш соба́ка? = Is that really your dog?
  note: On its own, Спра́вді? shows interest or surprise.
khiba:
  uk: хіба́
  pos: particle
  en: [really (in doubt), surely not]
  example: Хіба́ це ^твій ключ? = Is that really your key?
  note: Opens a question when you thought otherwise.
zh:
  uk: ж
  pos: particle
  twins: [же]
  en: [after all, you know]
  example: Це ж моя́ су́мка! = But that's my bag!
  note: Follows a word to insist on it. After a consonant it is usually же.
