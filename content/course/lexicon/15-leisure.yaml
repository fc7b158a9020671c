khobi:
  uk: хо́бі
  pos: noun
  gender: n
  indeclinable: true
  en: [hobby]
  example: Му́зика — моє́ хо́бі. = Music is my hobby.
  moreExamples:
    - Моє́ хо́бі — гра́ти на гіта́рі. = My hobby is playing the guitar.
hraty:
  uk: гра́ти
  pos: verb
  aspect: imperfective
  en: [to play]
  present: гра́ю, гра́єш, гра́є, гра́ємо, гра́єте, гра́ють
  past: грав, гра́ла, гра́ло, гра́ли
  imperative: грай, гра́ймо, гра́йте
  example: Тара́с гра́є у футбо́л. = Taras plays football.
  note: Use у or в with a game, and на with an instrument.
hra:
  uk: гра
  pos: noun
  gender: f
  en: [game]
  sg: гра, гри, грі, гру, гро́ю, грі, гро
  pl: і́гри, і́гор, і́грам, і́гри, і́грами, і́грах, і́гри
  example: Це ду́же ціка́ва гра. = It is a very interesting game.
  moreExamples:
    - Ша́хи — ціка́ва гра, але́ я люблю́ футбо́л. = Chess is an interesting game, but I love football.
  note: The plural is і́гри.
futbol:
  uk: футбо́л
  pos: noun
  gender: m
  en: [football, soccer]
  sg: футбо́л, футбо́лу, футбо́лу|футбо́лові, футбо́л, футбо́лом, футбо́лі, футбо́ле
  example: Та́то ди́виться футбо́л. = Dad is watching football.
shakhy:
  uk: ша́хи
  pos: noun
  gender: pl
  en: [chess]
  pl: ша́хи, ша́хів, ша́хам, ша́хи, ша́хами, ша́хах, ша́хи
  example: Ви ^гра́єте в ша́хи? = Do you play chess?
  note: Always plural, like гро́ші.
hitara:
  uk: гіта́ра
  pos: noun
  gender: f
  en: [guitar]
  sg: гіта́ра, гіта́ри, гіта́рі, гіта́ру, гіта́рою, гіта́рі, гіта́ро
  pl: гіта́ри, гіта́р, гіта́рам, гіта́ри, гіта́рами, гіта́рах, гіта́ри
  example: Андрі́й гра́є на гіта́рі. = Andrii plays the guitar.
pianino:
  uk: піані́но
  pos: noun
  gender: n
  indeclinable: true
  en: [piano]
  example: У кімна́ті стої́ть старе́ піані́но. = There is an old piano in the room.
  moreExamples:
    - Син гра́є в ша́хи, а до́нька — на піані́но. = My son plays chess, and my daughter plays the piano.
sport:
  uk: спорт
  pos: noun
  gender: m
  en: [sport]
  sg: спорт, спо́рту, спо́рту|спо́ртові, спорт, спо́ртом, спо́рті, спо́рте
  example: Ти ^лю́биш спорт? = Do you like sport?
  moreExamples:
    - Яки́й спорт тобі́ подо́бається? — Я люблю́ бі́гати. = What sport do you like? — I love running. (informal)
zaimatysia-sportom:
  uk: займа́тися спо́ртом
  pos: verb
  aspect: imperfective
  en: [to do sport, to exercise]
  present: займа́юся спо́ртом|займа́юсь спо́ртом, займа́єшся спо́ртом, займа́ється спо́ртом, займа́ємося спо́ртом|займа́ємось спо́ртом, займа́єтеся спо́ртом|займа́єтесь спо́ртом, займа́ються спо́ртом
  past: займа́вся спо́ртом, займа́лася спо́ртом|займа́лась спо́ртом, займа́лося спо́ртом|займа́лось спо́ртом, займа́лися спо́ртом|займа́лись спо́ртом
  imperative: займа́йся спо́ртом, займа́ймося спо́ртом, займа́йтеся спо́ртом|займа́йтесь спо́ртом
  example: Я щодня́ займа́юся спо́ртом. = I exercise every day.
  note: Literally "to busy yourself with sport". Роби́ти is not used for this.
bihaty:
  uk: бі́гати
  pos: verb
  aspect: imperfective
  en: [to run, to go running]
  present: бі́гаю, бі́гаєш, бі́гає, бі́гаємо, бі́гаєте, бі́гають
  past: бі́гав, бі́гала, бі́гало, бі́гали
  imperative: бі́гай, бі́гаймо, бі́гайте
  example: Я бі́гаю в па́рку. = I go running in the park.
  note: Like ходи́ти, it is for a habit or for moving about, not for one dash to a bus.
plavaty:
  uk: пла́вати
  pos: verb
  aspect: imperfective
  en: [to swim]
  present: пла́ваю, пла́ваєш, пла́ває, пла́ваємо, пла́ваєте, пла́вають
  past: пла́вав, пла́вала, пла́вало, пла́вали
  imperative: пла́вай, пла́ваймо, пла́вайте
  example: Мій соба́ка до́бре пла́ває. = My dog swims well.
  note: One letter away from пла́кати, to cry.
basein:
  uk: басе́йн
  pos: noun
  gender: m
  en: [swimming pool]
  sg: басе́йн, басе́йну, басе́йну|басе́йнові, басе́йн, басе́йном, басе́йні, басе́йне
  pl: басе́йни, басе́йнів, басе́йнам, басе́йни, басе́йнами, басе́йнах, басе́йни
  example: У готе́лі ^є басе́йн? = Is there a swimming pool in the hotel?
  moreExamples:
    - Він си́льний, бо щодня́ пла́ває в басе́йні. = He is strong because he swims in the pool every day.
stadion:
  uk: стадіо́н
  pos: noun
  gender: m
  en: [stadium, sports ground]
  sg: стадіо́н, стадіо́ну, стадіо́ну|стадіо́нові, стадіо́н, стадіо́ном, стадіо́ні, стадіо́не
  pl: стадіо́ни, стадіо́нів, стадіо́нам, стадіо́ни, стадіо́нами, стадіо́нах, стадіо́ни
  example: Тара́с за́раз на стадіо́ні. = Taras is at the stadium right now.
  moreExamples:
    - Ми займа́ємося спо́ртом на стадіо́ні. = We do sport at the stadium.
  note: It takes на. A school's running track is a стадіо́н too.
velosyped:
  uk: велосипе́д
  pos: noun
  gender: m
  en: [bicycle, bike]
  sg: велосипе́д, велосипе́да, велосипе́ду|велосипе́дові, велосипе́д, велосипе́дом, велосипе́ді, велосипе́де
  pl: велосипе́ди, велосипе́дів, велосипе́дам, велосипе́ди, велосипе́дами, велосипе́дах, велосипе́ди
  example: Я ї́жджу на велосипе́ді. = I ride a bike.
  moreExamples:
    - "Я займа́юся спо́ртом: бі́гаю та ї́жджу на велосипе́ді. = I do sport: I run and ride a bike."
sylnyi:
  uk: си́льний
  pos: adjective
  en: [strong]
  example: Сього́дні си́льний ві́тер. = There is a strong wind today.
  note: It also describes heavy rain or snow.
pora-roku:
  uk: пора́ ро́ку
  pos: noun
  gender: f
  en: [season, time of year]
  sg: пора́ ро́ку, пори́ ро́ку, порі́ ро́ку, по́ру ро́ку, поро́ю ро́ку, порі́ ро́ку, по́ро ро́ку
  pl: по́ри ро́ку, пір ро́ку, по́рам ро́ку, по́ри ро́ку, по́рами ро́ку, по́рах ро́ку, по́ри ро́ку
  example: О́сінь — моя́ улю́блена пора́ ро́ку. = Autumn is my favourite season.
vesna:
  uk: весна́
  pos: noun
  gender: f
  en: [spring]
  sg: весна́, весни́, весні́, ве́сну|весну́, весно́ю, весні́, ве́сно
  pl: ве́сни, ве́сен, ве́снам, ве́сни, ве́снами, ве́снах, ве́сни
  example: Наре́шті весна́! = Spring at last!
  moreExamples:
    - Моя́ улю́блена пора́ ро́ку — весна́, а не лі́то. = My favourite season is spring, not summer.
lito:
  uk: лі́то
  pos: noun
  gender: n
  en: [summer]
  sg: лі́то, лі́та, лі́ту, лі́то, лі́том, лі́ті, лі́то
  example: Це було́ чудо́ве лі́то. = It was a wonderful summer.
navesni:
  uk: навесні́
  pos: adverb
  en: [in spring]
  example: Навесні́ в па́рку бага́то кві́тів. = In spring there are lots of flowers in the park.
vlitku:
  uk: влі́тку
  pos: adverb
  twins: [улі́тку]
  en: [in summer]
  example: Ми влі́тку живемо́ в селі́. = In summer we live in the village.
voseny:
  uk: восени́
  pos: adverb
  en: [in autumn]
  example: Восени́ ча́сто йде дощ. = It often rains in autumn.
  moreExamples:
    - Восени́ й навесні́ ми бага́то гуля́ємо. = In autumn and spring we go for a lot of walks.
    - Улі́тку я гуля́ю щодня́, а восени́ рі́дко. = In summer I go for walks every day, but in autumn I rarely do.
vzymku:
  uk: взи́мку
  pos: adverb
  twins: [узи́мку]
  en: [in winter]
  example: У Кана́ді взи́мку хо́лодно. = It is cold in Canada in winter.
huliaty:
  uk: гуля́ти
  pos: verb
  aspect: imperfective
  en: [to go for walks, to stroll]
  present: гуля́ю, гуля́єш, гуля́є, гуля́ємо, гуля́єте, гуля́ють
  past: гуля́в, гуля́ла, гуля́ло, гуля́ли
  imperative: гуля́й, гуля́ймо, гуля́йте
  example: Ми ча́сто гуля́ємо в па́рку. = We often go for walks in the park.
  note: Walking for pleasure. Walking to get somewhere is іти́ пі́шки.
kanikuly:
  uk: кані́кули
  pos: noun
  gender: pl
  en: [school holidays, university vacation]
  pl: кані́кули, кані́кул, кані́кулам, кані́кули, кані́кулами, кані́кулах, кані́кули
  example: У нас ско́ро кані́кули. = Our school holidays start soon.
  moreExamples:
    - У діте́й кані́кули влі́тку і взи́мку. = The children have holidays in summer and in winter.
  note: Always plural, and for pupils and students, not for leave from a job.
karpaty:
  uk: Карпа́ти
  pos: noun
  gender: pl
  en: [the Carpathians]
  pl: Карпа́ти, Карпа́т, Карпа́там, Карпа́ти, Карпа́тами, Карпа́тах, Карпа́ти
  example: Улі́тку ми були́ в Карпа́тах. = In summer we were in the Carpathians.
pryroda:
  uk: приро́да
  pos: noun
  gender: f
  en: [nature, scenery]
  sg: приро́да, приро́ди, приро́ді, приро́ду, приро́дою, приро́ді, приро́до
  example: Яка́ тут га́рна приро́да! = How beautiful the scenery is here!
lis:
  uk: ліс
  pos: noun
  gender: m
  en: [forest, woods]
  sg: ліс, лі́су, лі́су|лі́сові, ліс, лі́сом, лі́сі, лі́се
  pl: ліси́, лісі́в, ліса́м, ліси́, ліса́ми, ліса́х, ліси́
  example: У лі́сі ти́хо. = It is quiet in the forest.
ozero:
  uk: о́зеро
  pos: noun
  gender: n
  en: [lake]
  sg: о́зеро, о́зера, о́зеру, о́зеро, о́зером, о́зері, о́зеро
  pl: озе́ра, озе́р, озе́рам, озе́ра, озе́рами, озе́рах, озе́ра
  example: Ми живемо́ бі́ля о́зера. = We live near a lake.
  note: "The stress moves in the plural: озе́ра."
povitria:
  uk: пові́тря
  pos: noun
  gender: n
  en: [air]
  sg: пові́тря, пові́тря, пові́трю, пові́тря, пові́трям, пові́трі, пові́тря
  example: Тут сві́же пові́тря. = The air is fresh here.
  moreExamples:
    - У Карпа́тах чудо́ва приро́да й чи́сте пові́тря. = The Carpathians have wonderful nature and clean air.
fotohrafuvaty:
  uk: фотографува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to take photos, to photograph]
  present: фотографу́ю, фотографу́єш, фотографу́є, фотографу́ємо, фотографу́єте, фотографу́ють
  past: фотографува́в, фотографува́ла, фотографува́ло, фотографува́ли
  imperative: фотографу́й, фотографу́ймо, фотографу́йте
  example: Тут ^мо́жна фотографува́ти? = May I take photos here?
  moreExamples:
    - Ми фотографува́ли за́хід со́нця бі́ля о́зера. = We photographed the sunset by the lake.
  note: Always ask first. In wartime, never photograph soldiers, checkpoints or air defence.
zirka:
  uk: зі́рка
  pos: noun
  gender: f
  en: [star]
  sg: зі́рка, зі́рки, зі́рці, зі́рку, зі́ркою, зі́рці, зі́рко
  pl: зірки́, зіро́к, зірка́м, зірки́, зірка́ми, зірка́х, зірки́
  example: Ось пе́рша зі́рка на не́бі. = There is the first star in the sky.
  note: "The stress moves in the plural: зірки́."
khmara:
  uk: хма́ра
  pos: noun
  gender: f
  en: [cloud]
  sg: хма́ра, хма́ри, хма́рі, хма́ру, хма́рою, хма́рі, хма́ро
  pl: хма́ри, хмар, хма́рам, хма́ри, хма́рами, хма́рах, хма́ри
  example: Яка́ чо́рна хма́ра! = What a black cloud!
  moreExamples:
    - Я фотографува́в о́зеро, ліс і хма́ри. = I photographed the lake, the forest and the clouds. (a man speaking)
    - Хмар нема́є, і ми ба́чимо зірки́. = There are no clouds, and we can see the stars.
zakhid:
  uk: за́хід
  pos: noun
  gender: m
  en: [west, sunset]
  sg: за́хід, за́ходу, за́ходу|за́ходові, за́хід, за́ходом, за́ході, за́ходе
  pl: за́ходи, за́ходів, за́ходам, за́ходи, за́ходами, за́ходах, за́ходи
  example: Львів на за́ході Украї́ни. = Lviv is in the west of Ukraine.
  note: The west is where the sun goes down, and a sunset is за́хід со́нця.
more:
  uk: мо́ре
  pos: noun
  gender: n
  en: [sea]
  sg: мо́ре, мо́ря, мо́рю, мо́ре, мо́рем, мо́рі, мо́ре
  pl: моря́, морі́в, моря́м, моря́, моря́ми, моря́х, моря́
  example: Сього́дні мо́ре те́пле. = The sea is warm today.
  note: На мо́рі is at the seaside, and у мо́рі is in the water.
chorne-more:
  uk: Чо́рне мо́ре
  pos: noun
  gender: n
  en: [the Black Sea]
  sg: Чо́рне мо́ре, Чо́рного мо́ря, Чо́рному мо́рю, Чо́рне мо́ре, Чо́рним мо́рем, Чо́рному мо́рі, Чо́рне мо́ре
  example: Оде́са — мі́сто на Чо́рному мо́рі. = Odesa is a city on the Black Sea.
  moreExamples:
    - Я пам'ята́ю Крим і Чо́рне мо́ре. = I remember Crimea and the Black Sea.
krym:
  uk: Крим
  pos: noun
  gender: m
  en: [Crimea]
  sg: Крим, Кри́му, Кри́му|Кри́мові, Крим, Кри́мом, Криму́, Кри́ме
  example: Крим — це Украї́на. = Crimea is Ukraine.
  note: Part of Ukraine, occupied by Russia since 2014. "In Crimea" is у Криму́.
pliazh:
  uk: пляж
  pos: noun
  gender: m
  en: [beach]
  sg: пляж, пля́жу, пля́жу|пля́жеві, пляж, пля́жем, пля́жі, пля́же
  pl: пля́жі, пля́жів, пля́жам, пля́жі, пля́жами, пля́жах, пля́жі
  example: Ми йдемо́ на пляж. = We are going to the beach.
korabel:
  uk: корабе́ль
  pos: noun
  gender: m
  en: [ship]
  sg: корабе́ль, корабля́, кораблю́|корабле́ві, корабе́ль, корабле́м, кораблі́, кораблю́
  pl: кораблі́, кораблі́в, корабля́м, кораблі́, корабля́ми, корабля́х, кораблі́
  example: ^Ба́чиш бі́лий корабе́ль? = Can you see the white ship?
  moreExamples:
    - Ми лежа́ли на пля́жі й диви́лися на кораблі́. = We lay on the beach and looked at the ships.
vidpustka:
  uk: відпу́стка
  pos: noun
  gender: f
  en: [holiday (from work), leave]
  sg: відпу́стка, відпу́стки, відпу́стці, відпу́стку, відпу́сткою, відпу́стці, відпу́стко
  pl: відпу́стки, відпу́сток, відпу́сткам, відпу́стки, відпу́стками, відпу́стках, відпу́стки
  example: У ли́пні в ме́не відпу́стка. = I have a holiday in July.
  note: For people with jobs. Pupils and students have кані́кули.
za-kordonom:
  uk: за кордо́ном
  pos: phrase
  en: [abroad]
  example: Мій брат живе́ за кордо́ном. = My brother lives abroad.
  moreExamples:
    - У відпу́стці ми були́ на мо́рі за кордо́ном. = On holiday we were at the seaside abroad.
  note: Literally "beyond the border". It says where someone is, not where they are going.
vykhidnyi:
  uk: вихідни́й
  pos: noun
  gender: m
  en: [day off, weekend (in the plural)]
  sg: вихідни́й, вихідно́го, вихідно́му, вихідни́й, вихідни́м, вихідно́му, вихідни́й
  pl: вихідні́, вихідни́х, вихідни́м, вихідні́, вихідни́ми, вихідни́х, вихідні́
  example: За́втра в ме́не вихідни́й. = I have a day off tomorrow.
  note: It takes adjective endings. The plural, вихідні́, is the weekend.
pole:
  uk: по́ле
  pos: noun
  gender: n
  en: [field]
  sg: по́ле, по́ля, по́лю, по́ле, по́лем, по́лі, по́ле
  pl: поля́, полі́в, поля́м, поля́, поля́ми, поля́х, поля́
  example: Бі́ля села́ є вели́ке по́ле. = There is a big field near the village.
  moreExamples:
    - У вихідні́ ми працюва́ли в по́лі. = At the weekend we worked in the field.
zemlia:
  uk: земля́
  pos: noun
  gender: f
  en: [earth, ground, land, soil]
  sg: земля́, землі́, землі́, зе́млю, земле́ю, землі́, зе́мле
  pl: зе́млі, земе́ль, зе́млям, зе́млі, зе́млями, зе́млях, зе́млі
  example: Я́блука лежа́ть на землі́. = The apples are lying on the ground.
  moreExamples:
    - Птах сиди́ть на землі́ й не бої́ться нас. = The bird is sitting on the ground and is not afraid of us.
podviria:
  uk: подві́р'я
  pos: noun
  gender: n
  en: [yard, courtyard]
  sg: подві́р'я, подві́р'я, подві́р'ю, подві́р'я, подві́р'ям, подві́р'ї, подві́р'я
  pl: подві́р'я, подві́р'їв, подві́р'ям, подві́р'я, подві́р'ями, подві́р'ях, подві́р'я
  example: Соба́ка спить на подві́р'ї. = The dog is asleep in the yard.
  moreExamples:
    - У вихідні́ ми обі́даємо на подві́р'ї. = At the weekend we have lunch in the yard.
tvaryna:
  uk: твари́на
  pos: noun
  gender: f
  animate: true
  en: [animal]
  sg: твари́на, твари́ни, твари́ні, твари́ну, твари́ною, твари́ні, твари́но
  pl: твари́ни, твари́н, твари́нам, твари́н, твари́нами, твари́нах, твари́ни
  example: Кіт — розу́мна твари́на. = A cat is a clever animal.
  moreExamples:
    - Ді́ти боя́ться вели́ких твари́н. = Children are afraid of big animals.
ptakh:
  uk: птах
  pos: noun
  gender: m
  animate: true
  en: [bird]
  sg: птах, пта́ха, пта́хові|пта́ху, пта́ха, пта́хом, пта́хові|пта́ху, пта́ше
  pl: птахи́, птахі́в, птаха́м, птахі́в, птаха́ми, птаха́х, птахи́
  example: На де́реві сиди́ть птах. = A bird is sitting in the tree.
  note: "The stress moves in the plural: птахи́."
boiatysia:
  uk: боя́тися
  pos: verb
  aspect: imperfective
  governs: [gen]
  en: [to be afraid, to fear]
  present: бою́ся|бою́сь, бої́шся, бої́ться, боїмо́ся|боїмо́сь, боїте́ся|боїте́сь, боя́ться
  past: боя́вся|боя́всь, боя́лася|боя́лась, боя́лося|боя́лось, боя́лися|боя́лись
  imperative: бі́йся, бі́ймося|бі́ймось, бі́йтеся|бі́йтесь
  example: Кіт бої́ться води́. = The cat is afraid of water.
  note: What you fear goes in the genitive, with no word for "of".
riznyi:
  uk: рі́зний
  pos: adjective
  en: [different, various]
  example: Мої́ се́стри ду́же рі́зні. = My sisters are very different.
  moreExamples:
    - На подві́р'ї співа́ють рі́зні птахи́. = All sorts of birds are singing in the yard.
  note: For things that differ from each other. "A different one" is і́нший.
basketbol:
  uk: баскетбо́л
  pos: noun
  gender: m
  en: [basketball]
  sg: баскетбо́л, баскетбо́лу, баскетбо́лу|баскетбо́лові, баскетбо́л, баскетбо́лом, баскетбо́лі, баскетбо́ле
  example: Тара́с гра́є в баскетбо́л. = Taras plays basketball.
komanda:
  uk: кома́нда
  pos: noun
  gender: f
  en: [team]
  sg: кома́нда, кома́нди, кома́нді, кома́нду, кома́ндою, кома́нді, кома́ндо
  pl: кома́нди, кома́нд, кома́ндам, кома́нди, кома́ндами, кома́ндах, кома́нди
  example: Це моя́ улю́блена кома́нда. = This is my favourite team.
pivnich:
  uk: пі́вніч
  pos: noun
  gender: f
  en: [north, midnight]
  sg: пі́вніч, пі́вночі, пі́вночі, пі́вніч, пі́вніччю, пі́вночі, пі́вноче
  example: Ки́їв на пі́вночі Украї́ни. = Kyiv is in the north of Ukraine.
pivden:
  uk: пі́вдень
  pos: noun
  gender: m
  en: [south]
  sg: пі́вдень, пі́вдня, пі́вдню|пі́вдневі, пі́вдень, пі́вднем, пі́вдні, пі́вдню
  example: Оде́са на пі́вдні. = Odesa is in the south.
skhid:
  uk: схід
  pos: noun
  gender: m
  en: [east, sunrise]
  sg: схід, схо́ду, схо́ду|схо́дові, схід, схо́дом, схо́ді, схо́де
  example: Моя́ по́друга живе́ на схо́ді. = My friend lives in the east.
kilometr:
  uk: кіломе́тр
  pos: noun
  gender: m
  en: [kilometre]
  sg: кіломе́тр, кіломе́тра, кіломе́тру|кіломе́трові, кіломе́тр, кіломе́тром, кіломе́трі, кіломе́тре
  pl: кіломе́три, кіломе́трів, кіломе́трам, кіломе́три, кіломе́трами, кіломе́трах, кіломе́три
  example: До мо́ря п'ятсо́т кіломе́трів. = It is five hundred kilometres to the sea.
ostriv:
  uk: о́стрів
  pos: noun
  gender: m
  en: [island]
  sg: о́стрів, о́строва, о́строву, о́стрів, о́стровом, о́строві, о́строве
  pl: острови́, острові́в, острова́м, острови́, острова́ми, острова́х, острови́
  example: На Дніпрі́ є вели́кий о́стрів. = There is a big island in the Dnipro.
svit:
  uk: світ
  pos: noun
  gender: m
  en: [world]
  sg: світ, сві́ту, сві́ту|сві́тові, світ, сві́том, сві́ті, сві́те
  pl: світи́, світі́в, світа́м, світи́, світа́ми, світа́х, світи́
  example: Це моє́ улю́блене мі́сце у сві́ті. = This is my favourite place in the world.
buvaty:
  uk: бува́ти
  pos: verb
  aspect: imperfective
  partner: pobuvaty
  en: [to visit (now and then), to happen]
  present: бува́ю, бува́єш, бува́є, бува́ємо, бува́єте, бува́ють
  past: бува́в, бува́ла, бува́ло, бува́ли
  imperative: бува́й, бува́ймо, бува́йте
  example: Ти ^ча́сто бува́єш у Льво́ві? = Are you often in Lviv?
  note: On its own, бува́є means "it happens", and бува́й is a friendly goodbye.
zoopark:
  uk: зоопа́рк
  pos: noun
  gender: m
  en: [zoo]
  sg: зоопа́рк, зоопа́рку, зоопа́рку|зоопа́ркові, зоопа́рк, зоопа́рком, зоопа́рку, зоопа́рку
  pl: зоопа́рки, зоопа́рків, зоопа́ркам, зоопа́рки, зоопа́рками, зоопа́рках, зоопа́рки
  example: Учо́ра ми були́ в зоопа́рку. = We were at the zoo yesterday.
super:
  uk: су́пер
  pos: interjection
  en: [great, brilliant]
  example: Су́пер, я теж хо́чу! = Great, I want to as well!
navishcho:
  uk: наві́що
  pos: adverb
  en: [what for, why]
  example: Наві́що тобі́ парасо́ля? = What do you need an umbrella for?
  note: Asks about a purpose, where чому́ asks about a cause.
