zaproshennia:
  uk: запро́шення
  pos: noun
  gender: n
  en: [invitation]
  sg: запро́шення, запро́шення, запро́шенню, запро́шення, запро́шенням, запро́шенні, запро́шення
  pl: запро́шення, запро́шень, запро́шенням, запро́шення, запро́шеннями, запро́шеннях, запро́шення
  example: Дя́куємо за запро́шення! = Thank you for the invitation!
odruzhuvatysia:
  uk: одру́жуватися
  pos: verb
  aspect: imperfective
  en: [to be getting married, to marry]
  present: одру́жуюся, одру́жуєшся, одру́жується, одру́жуємося, одру́жуєтеся, одру́жуються
  past: одру́жувався, одру́жувалася, одру́жувалося, одру́жувалися
  imperative: одру́жуйся, одру́жуймося, одру́жуйтеся
  partner: odruzhytysia
  example: Ми одру́жуємося в субо́ту. = We are getting married on Saturday.
sviatkovyi:
  uk: святко́вий
  pos: adjective
  en: [festive]
  example: Святко́ва вече́ря о шо́стій. = The festive dinner is at six.
svidok:
  uk: сві́док
  pos: noun
  gender: m
  animate: true
  en: [witness, best man]
  sg: сві́док, сві́дка, сві́дкові|сві́дку, сві́дка, сві́дком, сві́дкові|сві́дку, сві́дку
  pl: сві́дки, сві́дків, сві́дкам, сві́дків, сві́дками, сві́дках, сві́дки
  example: Тара́с бу́де на́шим сві́дком. = Taras will be our best man.
  note: For a man or a woman. At a wedding in the west you will also hear дру́жба and дру́жка.
obruchka:
  uk: обру́чка
  pos: noun
  gender: f
  en: [wedding ring]
  sg: обру́чка, обру́чки, обру́чці, обру́чку, обру́чкою, обру́чці, обру́чко
  pl: обру́чки, обру́чок, обру́чкам, обру́чки, обру́чками, обру́чках, обру́чки
  example: Де на́ші обру́чки? = Where are our wedding rings?
  note: It is worn on the right hand.
buket:
  uk: буке́т
  pos: noun
  gender: m
  en: [bouquet]
  sg: буке́т, буке́та, буке́ту|буке́тові, буке́т, буке́том, буке́ті, буке́те
  pl: буке́ти, буке́тів, буке́там, буке́ти, буке́тами, буке́тах, буке́ти
  example: Це буке́т для нарече́ної. = This is the bouquet for the bride.
zarezervuvaty:
  uk: зарезервува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to reserve]
  future: зарезерву́ю, зарезерву́єш, зарезерву́є, зарезерву́ємо, зарезерву́єте, зарезерву́ють
  past: зарезервува́в, зарезервува́ла, зарезервува́ло, зарезервува́ли
  imperative: зарезерву́й, зарезерву́ймо, зарезерву́йте
  example: Я зарезервува́в сто́лик. = I have reserved a table.
shestero:
  uk: ше́стеро
  pos: numeral
  en: [six (people together)]
  governs: [gen]
  cases: ше́стеро, шістьо́х, шістьо́м, ше́стеро|шістьо́х, шістьма́|шістьома́, шістьо́х
  example: Нас бу́де ше́стеро. = There will be six of us.
riad:
  uk: ряд
  pos: noun
  gender: m
  en: [row (line)]
  sg: ряд, ря́ду, ря́ду|ря́дові, ряд, ря́дом, ряду́|ря́ді, ря́де
  pl: ряди́, ряді́в, ряда́м, ряди́, ряда́ми, ряда́х, ряди́
  example: Батьки́ сидя́ть у пе́ршому ряду́. = The parents are sitting in the front row.
kokhanyi:
  uk: коха́ний
  pos: adjective
  en: [beloved, my love]
  example: На добра́ніч, коха́на! = Good night, my love!
  note: Only for a partner. Call a man коха́ний and a woman коха́на.
kokhannia:
  uk: коха́ння
  pos: noun
  gender: n
  en: [love (romantic)]
  sg: коха́ння, коха́ння, коха́нню, коха́ння, коха́нням, коха́нні, коха́ння
  example: Це пі́сня про коха́ння. = It is a song about love.
liubyi:
  uk: лю́бий
  pos: adjective
  en: [dear]
  example: Лю́бі дру́зі, дя́куємо вам! = Dear friends, thank you!
  note: For anyone you are fond of. Stress the first syllable.
sonechko:
  uk: со́нечко
  pos: noun
  gender: n
  en: [sunshine (fond name), little sun]
  sg: со́нечко, со́нечка, со́нечку, со́нечко, со́нечком, со́нечку, со́нечко
  pl: со́нечка, со́нечок, со́нечкам, со́нечка, со́нечками, со́нечках, со́нечка
  example: Встава́й, со́нечко! = Time to get up, sunshine!
  note: For a partner or a child of either sex. It also means a ladybird.
matusia:
  uk: мату́ся
  pos: noun
  gender: f
  animate: true
  en: [mum (fond), mummy]
  sg: мату́ся, мату́сі, мату́сі, мату́сю, мату́сею, мату́сі, мату́сю
  pl: мату́сі, мату́сь, мату́сям, мату́сь, мату́сями, мату́сях, мату́сі
  example: Мату́сю, не плач! = Don't cry, Mum!
  note: Adults say it too.
tatus:
  uk: тату́сь
  pos: noun
  gender: m
  animate: true
  en: [dad (fond), daddy]
  sg: тату́сь, тату́ся, тату́севі|тату́сю, тату́ся, тату́сем, тату́севі|тату́сю, тату́сю
  pl: тату́сі, тату́сів, тату́сям, тату́сів, тату́сями, тату́сях, тату́сі
  example: Тату́сю, ходи́ сюди́! = Come here, Dad!
donechka:
  uk: до́нечка
  pos: noun
  gender: f
  animate: true
  en: [daughter (fond), little daughter]
  sg: до́нечка, до́нечки, до́нечці, до́нечку, до́нечкою, до́нечці, до́нечко
  pl: до́нечки, до́нечок, до́нечкам, до́нечок, до́нечками, до́нечках, до́нечки
  example: До́нечко, яка́ ти га́рна! = How beautiful you are, my girl!
synochok:
  uk: сино́чок
  pos: noun
  gender: m
  animate: true
  en: [son (fond), little son]
  sg: сино́чок, сино́чка, сино́чкові|сино́чку, сино́чка, сино́чком, сино́чкові|сино́чку, сино́чку
  pl: сино́чки, сино́чків, сино́чкам, сино́чків, сино́чками, сино́чках, сино́чки
  example: Сино́чку, ти ^голо́дний? = Are you hungry, my boy?
  note: An older person may say it kindly to any young man.
khvylynka:
  uk: хвили́нка
  pos: noun
  gender: f
  en: [moment, just a minute]
  sg: хвили́нка, хвили́нки, хвили́нці, хвили́нку, хвили́нкою, хвили́нці, хвили́нко
  pl: хвили́нки, хвили́нок, хвили́нкам, хвили́нки, хвили́нками, хвили́нках, хвили́нки
  example: Зачека́йте хвили́нку! = Wait a moment!
trishky:
  uk: трі́шки
  pos: adverb
  en: [a little bit]
  governs: [gen]
  twins: [тро́шки]
  example: Я трі́шки хвилю́юся. = I am a little bit nervous.
  note: A softer тро́хи. Тро́шки is just as common.
poprasuvaty:
  uk: попрасува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to iron]
  future: попрасу́ю, попрасу́єш, попрасу́є, попрасу́ємо, попрасу́єте, попрасу́ють
  past: попрасува́в, попрасува́ла, попрасува́ло, попрасува́ли
  imperative: попрасу́й, попрасу́ймо, попрасу́йте
  example: Тре́ба попрасува́ти соро́чку. = The shirt needs ironing.
vypraty:
  uk: ви́прати
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to wash (clothes)]
  future: ви́перу, ви́переш, ви́пере, ви́перемо, ви́перете, ви́перуть
  past: ви́прав, ви́прала, ви́прало, ви́прали
  imperative: ви́пери, ви́перімо, ви́періть
  example: Я вже ви́прав штани́. = I have already washed the trousers.
  note: Only for cloth. Dishes and hands take поми́ти.
vyshyvaty:
  uk: вишива́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to embroider]
  present: вишива́ю, вишива́єш, вишива́є, вишива́ємо, вишива́єте, вишива́ють
  past: вишива́в, вишива́ла, вишива́ло, вишива́ли
  imperative: вишива́й, вишива́ймо, вишива́йте
  partner: vyshyty
  example: Бабу́ся га́рно вишива́є. = Grandma embroiders beautifully.
vyshyty:
  uk: ви́шити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to embroider]
  future: ви́шию, ви́шиєш, ви́шиє, ви́шиємо, ви́шиєте, ви́шиють
  past: ви́шив, ви́шила, ви́шило, ви́шили
  imperative: ви́ший, ви́шиймо, ви́шийте
  partner: vyshyvaty
  example: Хто ви́шив цей рушни́к? = Who embroidered this cloth?
navchytysia:
  uk: навчи́тися
  pos: verb
  aspect: perfective
  partner: vchytysia
  en: [to learn (how to)]
  future: навчу́ся, навчи́шся, навчи́ться, навчимо́ся, навчите́ся, навча́ться
  past: навчи́вся, навчи́лася, навчи́лося, навчи́лися
  imperative: навчи́ся, навчі́мося, навчі́ться
  example: Я хо́чу навчи́тися вишива́ти. = I want to learn to embroider.
  note: An imperfective infinitive follows it.
poias:
  uk: по́яс
  pos: noun
  gender: m
  en: [sash, belt]
  sg: по́яс, по́яса, по́ясу|по́ясові, по́яс, по́ясом, по́ясі, по́ясе
  pl: пояси́, поясі́в, пояса́м, пояси́, пояса́ми, пояса́х, пояси́
  example: Де мій черво́ний по́яс? = Where is my red sash?
plattia:
  uk: пла́ття
  pos: noun
  gender: n
  en: [dress]
  sg: пла́ття, пла́ття, пла́ттю, пла́ття, пла́ттям, пла́тті, пла́ття
  pl: пла́ття, пла́ттів, пла́ттям, пла́ття, пла́ттями, пла́ттях, пла́ття
  example: Яке́ га́рне пла́ття! = What a beautiful dress!
  note: The same as су́кня, which careful speakers prefer.
vinok:
  uk: віно́к
  pos: noun
  gender: m
  en: [wreath, garland]
  sg: віно́к, вінка́, вінку́|вінко́ві, віно́к, вінко́м, вінку́, вінку́
  pl: вінки́, вінкі́в, вінка́м, вінки́, вінка́ми, вінка́х, вінки́
  example: О́ля плете́ віно́к. = Olia is weaving a wreath.
kalyna:
  uk: кали́на
  pos: noun
  gender: f
  en: [guelder rose, viburnum]
  sg: кали́на, кали́ни, кали́ні, кали́ну, кали́ною, кали́ні, кали́но
  example: Бі́ля ха́ти росте́ кали́на. = A guelder rose grows by the house.
  note: A bush with red berries. In songs it stands for a girl, for home and for Ukraine.
skatertyna:
  uk: скатерти́на
  pos: noun
  gender: f
  en: [tablecloth]
  sg: скатерти́на, скатерти́ни, скатерти́ні, скатерти́ну, скатерти́ною, скатерти́ні, скатерти́но
  pl: скатерти́ни, скатерти́н, скатерти́нам, скатерти́ни, скатерти́нами, скатерти́нах, скатерти́ни
  example: На столі́ бі́ла скатерти́на. = There is a white cloth on the table.
khram:
  uk: храм
  pos: noun
  gender: m
  en: [church (building), temple]
  sg: храм, хра́му, хра́му|хра́мові, храм, хра́мом, хра́мі, хра́ме
  pl: хра́ми, хра́мів, хра́мам, хра́ми, хра́мами, хра́мах, хра́ми
  example: Цьому́ хра́му три́ста рокі́в. = This church is three hundred years old.
  note: More solemn than це́рква.
zvychai:
  uk: зви́чай
  pos: noun
  gender: m
  en: [custom]
  sg: зви́чай, зви́чаю, зви́чаю|зви́чаєві, зви́чай, зви́чаєм, зви́чаї, зви́чаю
  pl: зви́чаї, зви́чаїв, зви́чаям, зви́чаї, зви́чаями, зви́чаях, зви́чаї
  example: У нас таки́й зви́чай. = That is our custom.
  note: За зви́чаєм is "by custom".
tradytsiinyi:
  uk: традиці́йний
  pos: adjective
  en: [traditional]
  example: Ми хо́чемо традиці́йне весі́лля. = We want a traditional wedding.
korovai:
  uk: корова́й
  pos: noun
  gender: m
  en: [korovai (wedding loaf)]
  sg: корова́й, корова́ю, корова́ю|корова́єві, корова́й, корова́єм, корова́ї, корова́ю
  pl: корова́ї, корова́їв, корова́ям, корова́ї, корова́ями, корова́ях, корова́ї
  example: Ма́ма трима́є корова́й. = Mum is holding the wedding loaf.
  note: A tall round loaf, decorated with birds and flowers of dough.
blahoslovyty:
  uk: благослови́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to bless]
  future: благословлю́, благослови́ш, благослови́ть, благословимо́, благословите́, благословля́ть
  past: благослови́в, благослови́ла, благослови́ло, благослови́ли
  imperative: благослови́, благослові́мо, благослові́ть
  example: Батьки́ благослови́ли діте́й. = The parents blessed their children.
tsiluvatysia:
  uk: цілува́тися
  pos: verb
  aspect: imperfective
  en: [to kiss (each other)]
  present: цілу́юся, цілу́єшся, цілу́ється, цілу́ємося, цілу́єтеся, цілу́ються
  past: цілува́вся, цілува́лася, цілува́лося, цілува́лися
  imperative: цілу́йся, цілу́ймося, цілу́йтеся
  example: Том і Окса́на цілу́ються. = Tom and Oksana are kissing.
shchaslyvo:
  uk: щасли́во
  pos: adverb
  en: [happily, all the best (goodbye)]
  example: Живі́ть до́вго й щасли́во! = Live long and happily!
vziaty-shliub:
  uk: взя́ти шлюб
  pos: verb
  aspect: perfective
  en: [to get married (formal), to wed]
  future: візьму́ шлюб, ві́зьмеш шлюб, ві́зьме шлюб, ві́зьмемо шлюб, ві́зьмете шлюб, ві́зьмуть шлюб
  past: взяв шлюб, взяла́ шлюб, взяло́ шлюб, взяли́ шлюб
  example: Вони́ взяли́ шлюб у це́ркві. = They were married in church.
  note: Literally "to take marriage".
vitannia:
  uk: віта́ння
  pos: noun
  gender: n
  en: [congratulations, greeting]
  sg: віта́ння, віта́ння, віта́нню, віта́ння, віта́нням, віта́нні, віта́ння
  pl: віта́ння, віта́нь, віта́нням, віта́ння, віта́ннями, віта́ннях, віта́ння
  example: Мої́ віта́ння! = Congratulations!
kelykh:
  uk: ке́лих
  pos: noun
  gender: m
  en: [glass (for wine), goblet]
  sg: ке́лих, ке́лиха, ке́лиху|ке́лихові, ке́лих, ке́лихом, ке́лиху, ке́лиху
  pl: ке́лихи, ке́лихів, ке́лихам, ке́лихи, ке́лихами, ке́лихах, ке́лихи
  example: Ке́лих вина́, будь ла́ска. = A glass of wine, please.
horilka:
  uk: горі́лка
  pos: noun
  gender: f
  en: [horilka (vodka)]
  sg: горі́лка, горі́лки, горі́лці, горі́лку, горі́лкою, горі́лці, горі́лко
  example: Дя́кую, я не п'ю горі́лки. = Thank you, I don't drink horilka.
hirko:
  uk: гі́рко
  pos: adverb
  en: [bitter (the call for a kiss), bitterly]
  example: "Го́сті крича́ть: «Гі́рко!» = The guests are shouting \"Bitter!\""
  note: Wedding guests shout it until the couple make the drink sweet with a kiss.
na-zdorovia:
  uk: на здоро́в'я
  pos: phrase
  en: [you're welcome (after food), enjoy it]
  example: Ї́жте на здоро́в'я! = Eat and enjoy it!
  note: The reply to thanks for food. The toast is за здоро́в'я.
pobazhaty:
  uk: побажа́ти
  pos: verb
  aspect: perfective
  governs: [gen, dat]
  en: [to wish]
  future: побажа́ю, побажа́єш, побажа́є, побажа́ємо, побажа́єте, побажа́ють
  past: побажа́в, побажа́ла, побажа́ло, побажа́ли
  imperative: побажа́й, побажа́ймо, побажа́йте
  partner: bazhaty
  example: Хо́чу побажа́ти вам ща́стя. = I want to wish you happiness.
  note: The person is in the dative, and what you wish them is in the genitive.
dolia:
  uk: до́ля
  pos: noun
  gender: f
  en: [fate, fortune (in life)]
  sg: до́ля, до́лі, до́лі, до́лю, до́лею, до́лі, до́ле
  pl: до́лі, доль, до́лям, до́лі, до́лями, до́лях, до́лі
  example: Бажа́ємо вам щасли́вої до́лі! = We wish you a happy life!
pidniaty:
  uk: підня́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to raise, to lift, to pick up]
  future: підніму́, підні́меш, підні́ме, підні́мемо, підні́мете, підні́муть
  past: підня́в, підняла́, підняло́, підняли́
  imperative: підніми́, піднімі́мо, піднімі́ть
  example: Я хо́чу підня́ти ке́лих. = I want to raise a glass.
  note: You raise a glass, but say a toast.
molodiata:
  uk: молодя́та
  pos: noun
  gender: pl
  animate: true
  en: [newlyweds, bride and groom]
  pl: молодя́та, молодя́т, молодя́там, молодя́т, молодя́тами, молодя́тах, молодя́та
  example: За молодя́т! = To the newlyweds!
  note: They are also called молоді́, "the young ones".
stsena:
  uk: сце́на
  pos: noun
  gender: f
  en: [stage, scene]
  sg: сце́на, сце́ни, сце́ні, сце́ну, сце́ною, сце́ні, сце́но
  pl: сце́ни, сцен, сце́нам, сце́ни, сце́нами, сце́нах, сце́ни
  example: Діду́сь співа́є на сце́ні. = Grandad is singing on the stage.
test-father-in-law:
  uk: тесть
  pos: noun
  gender: m
  animate: true
  en: [father-in-law (wife's father)]
  sg: тесть, те́стя, те́стеві|те́стю, те́стя, те́стем, те́стеві|те́стю, те́стю
  pl: те́сті, те́стів, те́стям, те́стів, те́стями, те́стях, те́сті
  example: Мій тесть лю́бить футбо́л. = My father-in-law likes football.
teshcha:
  uk: те́ща
  pos: noun
  gender: f
  animate: true
  en: [mother-in-law (wife's mother)]
  sg: те́ща, те́щі, те́щі, те́щу, те́щею, те́щі, те́ще
  pl: те́щі, тещ, те́щам, тещ, те́щами, те́щах, те́щі
  example: Те́ща запро́шує нас на обі́д. = My mother-in-law is inviting us to lunch.
ziat:
  uk: зять
  pos: noun
  gender: m
  animate: true
  en: [son-in-law]
  sg: зять, зя́тя, зя́теві|зя́тю, зя́тя, зя́тем, зя́теві|зя́тю, зя́тю
  pl: зяті́, зяті́в, зятя́м, зяті́в, зятя́ми, зятя́х, зяті́
  example: Наш зять із Кана́ди. = Our son-in-law is from Canada.
  note: Also a sister's husband.
svekor:
  uk: све́кор
  pos: noun
  gender: m
  animate: true
  en: [father-in-law (husband's father)]
  sg: све́кор, све́кра, све́крові|све́кру, све́кра, све́кром, све́крові|све́крі, све́кре
  pl: све́кри, све́крів, све́крам, све́крів, све́крами, све́крах, све́кри
  example: Її́ све́кор живе́ в Кана́ді. = Her father-in-law lives in Canada.
svekrukha:
  uk: свекру́ха
  pos: noun
  gender: f
  animate: true
  en: [mother-in-law (husband's mother)]
  sg: свекру́ха, свекру́хи, свекру́сі, свекру́ху, свекру́хою, свекру́сі, свекру́хо
  pl: свекру́хи, свекру́х, свекру́хам, свекру́х, свекру́хами, свекру́хах, свекру́хи
  example: Окса́на дзво́нить свекру́сі. = Oksana is ringing her mother-in-law.
nevistka:
  uk: неві́стка
  pos: noun
  gender: f
  animate: true
  en: [daughter-in-law]
  sg: неві́стка, неві́стки, неві́стці, неві́стку, неві́сткою, неві́стці, неві́стко
  pl: невістки́, невісто́к, невістка́м, невісто́к, невістка́ми, невістка́х, невістки́
  example: На́ша неві́стка — лі́карка. = Our daughter-in-law is a doctor.
  note: Also a brother's wife. A bride is нарече́на.
na-vse-dobre:
  uk: на все до́бре
  pos: phrase
  en: [all the best (goodbye)]
  example: Дя́кую вам, на все до́бре! = Thank you, all the best!
  note: A warm and polite goodbye.
buvai:
  uk: бува́й
  pos: interjection
  en: [bye, take care]
  example: Бува́й, до за́втра! = Bye, see you tomorrow!
  note: For someone you call ти. To several people, or with ви, say бува́йте.
vidminno:
  uk: відмі́нно
  pos: adverb
  en: [excellently, top marks]
  example: Усе́ працю́є відмі́нно. = Everything works excellently.
  note: Also the top mark in an exam.
