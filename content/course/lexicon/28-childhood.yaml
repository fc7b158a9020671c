dytynstvo:
  uk: дити́нство
  pos: noun
  gender: n
  en: [childhood]
  sg: дити́нство, дити́нства, дити́нству, дити́нство, дити́нством, дити́нстві, дити́нство
  example: У дити́нстві я боя́вся соба́к. = As a child I was afraid of dogs.
  note: У дити́нстві is the usual way to say "as a child".
rosty:
  uk: рости́
  pos: verb
  aspect: imperfective
  partner: vyrosty
  en: [to grow, to be growing up]
  present: росту́, росте́ш, росте́, ростемо́, ростете́, росту́ть
  past: ріс, росла́, росло́, росли́
  imperative: рости́, рості́мо, рості́ть
  example: Ді́ти так шви́дко росту́ть! = Children grow so fast!
  note: The past is ріс, росла́, with no -в.
vyrosty:
  uk: ви́рости
  pos: verb
  aspect: perfective
  partner: rosty
  en: [to grow up]
  future: ви́росту, ви́ростеш, ви́росте, ви́ростемо, ви́ростете, ви́ростуть
  past: ви́ріс, ви́росла, ви́росло, ви́росли
  imperative: ви́рости, ви́ростімо, ви́ростіть
  example: Я ви́ріс у Кана́ді. = I grew up in Canada.
ihrashka:
  uk: і́грашка
  pos: noun
  gender: f
  en: [toy]
  sg: і́грашка, і́грашки, і́грашці, і́грашку, і́грашкою, і́грашці, і́грашко
  pl: і́грашки, і́грашок, і́грашкам, і́грашки, і́грашками, і́грашках, і́грашки
  example: Це моя́ улю́блена і́грашка. = This is my favourite toy.
hratysia:
  uk: гра́тися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to play (as children do)]
  present: гра́юся, гра́єшся, гра́ється, гра́ємося, гра́єтеся, гра́ються
  past: гра́вся, гра́лася, гра́лося, гра́лися
  imperative: гра́йся, гра́ймося, гра́йтеся
  example: Ді́ти гра́ються на подві́р'ї. = The children are playing in the yard.
  note: For play with no rules. The toy is in the instrumental. A game or an instrument takes гра́ти.
kazka:
  uk: ка́зка
  pos: noun
  gender: f
  en: [fairy tale, story]
  sg: ка́зка, ка́зки, ка́зці, ка́зку, ка́зкою, ка́зці, ка́зко
  pl: казки́, казо́к, казка́м, казки́, казка́ми, казка́х, казки́
  example: Бабу́сю, прочита́й ка́зку! = Grandma, read us a story!
dytiachyi:
  uk: дитя́чий
  pos: adjective
  en: [children's, childhood]
  example: Це моя́ дитя́ча кімна́та. = This is my childhood room.
multfilm:
  uk: мультфі́льм
  pos: noun
  gender: m
  en: [cartoon]
  sg: мультфі́льм, мультфі́льму, мультфі́льму|мультфі́льмові, мультфі́льм, мультфі́льмом, мультфі́льмі, мультфі́льме
  pl: мультфі́льми, мультфі́льмів, мультфі́льмам, мультфі́льми, мультфі́льмами, мультфі́льмах, мультфі́льми
  example: Макси́м ди́виться мультфі́льм. = Maksym is watching a cartoon.
  note: Children say му́льтик.
maliunok:
  uk: малю́нок
  pos: noun
  gender: m
  en: [drawing, picture]
  sg: малю́нок, малю́нка, малю́нку|малю́нкові, малю́нок, малю́нком, малю́нку, малю́нку
  pl: малю́нки, малю́нків, малю́нкам, малю́нки, малю́нками, малю́нках, малю́нки
  example: Хто це на малю́нку? = Who is this in the drawing?
inkoly:
  uk: і́нколи
  pos: adverb
  en: [sometimes, now and then]
  example: І́нколи я сні́даю в кав'я́рні. = Sometimes I have breakfast at a coffee shop.
  note: It means the same as і́ноді.
shchovechora:
  uk: щове́чора
  pos: adverb
  en: [every evening]
  example: Ма́ма щове́чора чита́ла нам казки́. = Mum read us stories every evening.
horod:
  uk: горо́д
  pos: noun
  gender: m
  en: [vegetable garden]
  sg: горо́д, горо́ду, горо́ду|горо́дові, горо́д, горо́дом, горо́ді, горо́де
  pl: горо́ди, горо́дів, горо́дам, горо́ди, горо́дами, горо́дах, горо́ди
  example: Бабу́ся працю́є на горо́ді. = Grandma is working in the vegetable garden.
  note: One is на горо́ді. Fruit trees grow in a сад.
korova:
  uk: коро́ва
  pos: noun
  gender: f
  animate: true
  en: [cow]
  sg: коро́ва, коро́ви, коро́ві, коро́ву, коро́вою, коро́ві, коро́во
  pl: коро́ви, корі́в, коро́вам, корі́в|коро́ви, коро́вами, коро́вах, коро́ви
  example: На́ша коро́ва дає́ бага́то молока́. = Our cow gives a lot of milk.
svynia:
  uk: свиня́
  pos: noun
  gender: f
  animate: true
  en: [pig]
  sg: свиня́, свині́, свині́, свиню́, свине́ю, свині́, свине́
  pl: сви́ні, свине́й, сви́ням, свине́й|сви́ні, сви́ньми|сви́нями, сви́нях, сви́ні
  example: Свиня́ зно́ву на горо́ді! = The pig is in the vegetable garden again!
kin:
  uk: кінь
  pos: noun
  gender: m
  animate: true
  en: [horse]
  sg: кінь, коня́, коне́ві|коню́, коня́, коне́м, коні́|коне́ві, ко́ню
  pl: ко́ні, ко́ней, ко́ням, ко́ней|ко́ні, кі́ньми|ко́нями, ко́нях, ко́ні
  example: Діду́сь ї́здив на коні́. = Grandad used to ride a horse.
  note: "The і turns into о before most endings: коня́, на коні́."
khata:
  uk: ха́та
  pos: noun
  gender: f
  en: [village house, cottage]
  sg: ха́та, ха́ти, ха́ті, ха́ту, ха́тою, ха́ті, ха́то
  pl: хати́, хат, хата́м, хати́, хата́ми, хата́х, хати́
  example: Захо́дьте до ха́ти! = Come into the house!
silskyi:
  uk: сільськи́й
  pos: adjective
  en: [village, rural]
  example: Мені́ подо́бається сільське́ життя́. = I like village life.
lovyty:
  uk: лови́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to catch]
  present: ловлю́, ло́виш, ло́вить, ло́вимо, ло́вите, ло́влять
  past: лови́в, лови́ла, лови́ло, лови́ли
  imperative: лови́, лові́мо, лові́ть
  example: Діду́сь ло́вить ри́бу. = Grandad is fishing.
  note: Лови́ти ри́бу is to fish.
kupatysia:
  uk: купа́тися
  pos: verb
  aspect: imperfective
  en: [to go swimming, to bathe]
  present: купа́юся, купа́єшся, купа́ється, купа́ємося, купа́єтеся, купа́ються
  past: купа́вся, купа́лася, купа́лося, купа́лися
  imperative: купа́йся, купа́ймося, купа́йтеся
  example: Улі́тку ми купа́лися в рі́чці. = In summer we swam in the river.
  note: Being in the water for fun. Пла́вати is doing the strokes.
kavun:
  uk: каву́н
  pos: noun
  gender: m
  en: [watermelon]
  sg: каву́н, кавуна́, кавуну́|кавуно́ві, каву́н, кавуно́м, кавуні́, каву́не
  pl: кавуни́, кавуні́в, кавуна́м, кавуни́, кавуна́ми, кавуна́х, кавуни́
  example: Яки́й соло́дкий каву́н! = What a sweet watermelon!
shcholita:
  uk: щолі́та
  pos: adverb
  en: [every summer]
  example: Щолі́та ми ї́здили в село́. = Every summer we went to the village.
shkoliar:
  uk: школя́р
  pos: noun
  gender: m
  animate: true
  en: [schoolboy, schoolchild]
  sg: школя́р, школяра́, школяре́ві|школяру́, школяра́, школяре́м, школяре́ві|школяру́|школярі́, школя́ре
  pl: школярі́, школярі́в, школяра́м, школярі́в, школяра́ми, школяра́х, школярі́
  example: Школярі́ вже на кані́кулах. = The schoolchildren are on holiday now.
  note: A schoolgirl is школя́рка.
doshka:
  uk: до́шка
  pos: noun
  gender: f
  en: [board, blackboard]
  sg: до́шка, до́шки, до́шці, до́шку, до́шкою, до́шці, до́шко
  pl: до́шки, до́щок, до́шкам, до́шки, до́шками, до́шках, до́шки
  example: Учи́телька пи́ше на до́шці. = The teacher is writing on the board.
virsh:
  uk: вірш
  pos: noun
  gender: m
  en: [poem]
  sg: вірш, ві́рша, ві́ршу|ві́ршеві, вірш, ві́ршем, ві́рші, ві́ршу
  pl: ві́рші, ві́ршів, ві́ршам, ві́рші, ві́ршами, ві́ршах, ві́рші
  example: Хто а́втор цього́ ві́рша? = Who wrote this poem?
napamiat:
  uk: напа́м'ять
  pos: adverb
  en: [by heart]
  example: Я зна́ю цей вірш напа́м'ять. = I know this poem by heart.
vholos:
  uk: вго́лос
  pos: adverb
  en: [aloud, out loud]
  twins: [уго́лос]
  example: Прочита́йте вго́лос, будь ла́ска. = Read it aloud, please.
svaryty:
  uk: свари́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to tell off, to scold]
  present: сварю́, сва́риш, сва́рить, сва́римо, сва́рите, сва́рять
  past: свари́в, свари́ла, свари́ло, свари́ли
  imperative: свари́, сварі́мо, сварі́ть
  example: Не свари́ його́, він мале́нький. = Don't tell him off, he is little.
  note: What you tell someone off for takes за and the accusative.
krychaty:
  uk: крича́ти
  pos: verb
  aspect: imperfective
  en: [to shout]
  present: кричу́, кричи́ш, кричи́ть, кричимо́, кричите́, крича́ть
  past: крича́в, крича́ла, крича́ло, крича́ли
  imperative: кричи́, кричі́мо, кричі́ть
  example: Не кричи́, я тебе́ чу́ю. = Don't shout, I can hear you.
  note: To shout at someone is крича́ти на and the accusative.
nenavydity:
  uk: нена́видіти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to hate]
  present: нена́виджу, нена́видиш, нена́видить, нена́видимо, нена́видите, нена́видять
  past: нена́видів, нена́виділа, нена́виділо, нена́виділи
  example: Я нена́виджу ра́но встава́ти. = I hate getting up early.
hurtozhytok:
  uk: гурто́житок
  pos: noun
  gender: m
  en: [hall of residence, dormitory]
  sg: гурто́житок, гурто́житку, гурто́житку|гурто́житкові, гурто́житок, гурто́житком, гурто́житку, гурто́житку
  pl: гурто́житки, гурто́житків, гурто́житкам, гурто́житки, гурто́житками, гурто́житках, гурто́житки
  example: Студе́нти живу́ть у гурто́житку. = The students live in a hall of residence.
zhoden:
  uk: жо́ден
  pos: pronoun
  en: [not a single, none]
  m: жо́ден|жо́дний, жо́дного, жо́дному, жо́ден|жо́дний/жо́дного, жо́дним, жо́дному|жо́днім
  f: жо́дна, жо́дної, жо́дній, жо́дну, жо́дною, жо́дній
  n: жо́дне, жо́дного, жо́дному, жо́дне, жо́дним, жо́дному|жо́днім
  pl: жо́дні, жо́дних, жо́дним, жо́дні/жо́дних, жо́дними, жо́дних
  example: Я не зна́ю жо́дного ві́рша. = I don't know a single poem.
  note: Also жо́дний. The verb still needs не.
nikudy:
  uk: ніку́ди
  pos: adverb
  en: [nowhere, not anywhere (going)]
  example: Сього́дні я ніку́ди не йду. = I am not going anywhere today.
  note: It answers куди́, as ніде́ answers де.
niiakyi:
  uk: нія́кий
  pos: pronoun
  en: [no, none at all]
  declension: adjective
  example: Тут нема́є нія́кої таємни́ці. = There is no secret here at all.
kudys:
  uk: куди́сь
  pos: adverb
  en: [somewhere (going), to some place]
  example: Діду́сь куди́сь пішо́в. = Grandad has gone somewhere.
  note: It answers куди́, as десь answers де.
vsiudy:
  uk: всю́ди
  pos: adverb
  en: [everywhere]
  twins: [усю́ди]
  example: Ми всю́ди тебе́ шука́ли! = We have been looking for you everywhere!
movchky:
  uk: мо́вчки
  pos: adverb
  en: [silently, without a word]
  example: Вони́ мо́вчки пили́ чай. = They drank their tea in silence.
taiemnytsia:
  uk: таємни́ця
  pos: noun
  gender: f
  en: [secret, mystery]
  sg: таємни́ця, таємни́ці, таємни́ці, таємни́цю, таємни́цею, таємни́ці, таємни́це
  pl: таємни́ці, таємни́ць, таємни́цям, таємни́ці, таємни́цями, таємни́цях, таємни́ці
  example: Це на́ша мале́нька таємни́ця. = This is our little secret.
zghadaty:
  uk: згада́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to recall, to remember, to mention]
  future: згада́ю, згада́єш, згада́є, згада́ємо, згада́єте, згада́ють
  past: згада́в, згада́ла, згада́ло, згада́ли
  imperative: згада́й, згада́ймо, згада́йте
  example: Не мо́жу згада́ти його́ ім'я́. = I can't recall his name.
  note: The moment when it comes back to you. Keeping it in mind is пам'ята́ти.
znyknuty:
  uk: зни́кнути
  pos: verb
  aspect: perfective
  en: [to disappear]
  future: зни́кну, зни́кнеш, зни́кне, зни́кнемо, зни́кнете, зни́кнуть
  past: зник|зни́кнув, зни́кла|зни́кнула, зни́кло|зни́кнуло, зни́кли|зни́кнули
  imperative: зни́кни, зни́кнімо, зни́кніть
  example: Куди́ зник мій телефо́н? = Where has my phone disappeared to?
  note: "The past usually drops -ну-: зник, зни́кла."
albom:
  uk: альбо́м
  pos: noun
  gender: m
  en: [album]
  sg: альбо́м, альбо́му, альбо́му|альбо́мові, альбо́м, альбо́мом, альбо́мі, альбо́ме
  pl: альбо́ми, альбо́мів, альбо́мам, альбо́ми, альбо́мами, альбо́мах, альбо́ми
  example: Ці фотогра́фії зі старо́го альбо́му. = These photos are from an old album.
prababa:
  uk: праба́ба
  pos: noun
  gender: f
  animate: true
  en: [great-grandmother]
  sg: праба́ба, праба́би, праба́бі, праба́бу, праба́бою, праба́бі, праба́бо
  pl: праба́би, праба́б, праба́бам, праба́б, праба́бами, праба́бах, праба́би
  example: Це соро́чка моє́ї праба́би. = This is my great-grandmother's shirt.
  note: The fonder word is прабабу́ся.
pradid:
  uk: пра́дід
  pos: noun
  gender: m
  animate: true
  en: [great-grandfather]
  sg: пра́дід, пра́діда, пра́дідові|пра́діду, пра́діда, пра́дідом, пра́дідові|пра́діді, пра́діду
  pl: пра́діди, пра́дідів, пра́дідам, пра́дідів, пра́дідами, пра́дідах, пра́діди
  example: Мій пра́дід жив у селі́. = My great-grandfather lived in a village.
  note: The fonder word is прадіду́сь.
rid:
  uk: рід
  pos: noun
  gender: m
  en: [family line, kin]
  sg: рід, ро́ду, ро́ду|ро́дові, рід, ро́дом, роду́|ро́ді, ро́де
  pl: роди́, роді́в, рода́м, роди́, рода́ми, рода́х, роди́
  example: Це істо́рія на́шого ро́ду. = This is our family's history.
  note: All the generations together. Я ро́дом з… means "I come from…".
simeinyi:
  uk: сіме́йний
  pos: adjective
  en: [family]
  example: Це наш сіме́йний альбо́м. = This is our family album.
bidnyi:
  uk: бі́дний
  pos: adjective
  en: [poor]
  example: Роди́на була́ вели́ка й бі́дна. = The family was large and poor.
zavod:
  uk: заво́д
  pos: noun
  gender: m
  en: [factory, plant]
  sg: заво́д, заво́ду, заво́ду|заво́дові, заво́д, заво́дом, заво́ді, заво́де
  pl: заво́ди, заво́дів, заво́дам, заво́ди, заво́дами, заво́дах, заво́ди
  example: Дід працюва́в на заво́ді. = Grandfather worked at a factory.
  note: One works на заво́ді.
oblast:
  uk: о́бласть
  pos: noun
  gender: f
  en: [region, oblast]
  sg: о́бласть, о́бласті, о́бласті, о́бласть, о́бластю, о́бласті, о́бласте
  pl: о́бласті, областе́й, о́бластям, о́бласті, о́бластями, о́бластях, о́бласті
  example: Ви з яко́ї о́бласті? = Which region are you from?
  note: Most are named after their main city.
dalekyi:
  uk: дале́кий
  pos: adjective
  en: [distant, faraway]
  example: Він наш дале́кий ро́дич. = He is a distant relative of ours.
troie:
  uk: тро́є
  pos: numeral
  governs: [gen]
  en: [three (of a group), the three]
  cases: тро́є, трьох, трьом, тро́є|трьох, трьома́, трьох
  example: У них тро́є діте́й. = They have three children.
  note: Like дво́є, for children, men or a mixed group. The genitive plural follows.
katatysia:
  uk: ката́тися
  pos: verb
  aspect: imperfective
  en: [to ride (for fun), to go for a ride]
  present: ката́юся, ката́єшся, ката́ється, ката́ємося, ката́єтеся, ката́ються
  past: ката́вся, ката́лася, ката́лося, ката́лися
  imperative: ката́йся, ката́ймося, ката́йтеся
  example: Ді́ти ката́ються на велосипе́дах. = The children are riding their bikes.
  note: With на and the locative it covers skiing, skating and sledging.
lyzhi:
  uk: ли́жі
  pos: noun
  gender: pl
  en: [skis]
  pl: ли́жі, лиж, ли́жам, ли́жі, ли́жами, ли́жах, ли́жі
  example: Узи́мку ми ката́ємося на ли́жах. = In winter we go skiing.
kovzany:
  uk: ковзани́
  pos: noun
  gender: pl
  en: [skates]
  pl: ковзани́, ковзані́в, ковзана́м, ковзани́, ковзана́ми, ковзана́х, ковзани́
  example: Ти ^вмі́єш ката́тися на ковзана́х? = Can you skate?
lid:
  uk: лід
  pos: noun
  gender: m
  en: [ice]
  sg: лід, льо́ду, льо́ду|льо́дові, лід, льо́дом, льоду́|льо́ді, льо́де
  example: Обере́жно, тут тонки́й лід! = Careful, the ice is thin here!
  note: "Before an ending лід- becomes льод-: без льо́ду, на льоду́."
khokei:
  uk: хоке́й
  pos: noun
  gender: m
  en: [ice hockey, hockey]
  sg: хоке́й, хоке́ю, хоке́ю|хоке́єві, хоке́й, хоке́єм, хоке́ї, хоке́ю
  example: У Кана́ді всі лю́блять хоке́й. = In Canada everyone loves hockey.
zymovyi:
  uk: зимо́вий
  pos: adjective
  en: [winter]
  example: Де моя́ зимо́ва ку́ртка? = Where is my winter jacket?
zmahannia:
  uk: змага́ння
  pos: noun
  gender: n
  en: [competition, contest]
  sg: змага́ння, змага́ння, змага́нню, змага́ння, змага́нням, змага́нні, змага́ння
  pl: змага́ння, змага́нь, змага́нням, змага́ння, змага́ннями, змага́ннях, змага́ння
  example: За́втра в ньо́го змага́ння. = He has a competition tomorrow.
  note: "A sports event is usually plural: на змага́ннях."
prohraty:
  uk: програ́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to lose (a game)]
  future: програ́ю, програ́єш, програ́є, програ́ємо, програ́єте, програ́ють
  past: програ́в, програ́ла, програ́ло, програ́ли
  imperative: програ́й, програ́ймо, програ́йте
  example: На́ша кома́нда зно́ву програ́ла. = Our team has lost again.
  note: To lose a thing is загуби́ти. The one that you lose to is in the dative.
vyhraty:
  uk: ви́грати
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to win]
  future: ви́граю, ви́граєш, ви́грає, ви́граємо, ви́граєте, ви́грають
  past: ви́грав, ви́грала, ви́грало, ви́грали
  imperative: ви́грай, ви́граймо, ви́грайте
  example: Хто вчо́ра ви́грав? = Who won yesterday?
  note: To beat someone is ви́грати в and the genitive.
