vidpochynok:
  uk: відпочи́нок
  pos: noun
  gender: m
  en: [rest, holiday, break]
  sg: відпочи́нок, відпочи́нку, відпочи́нку|відпочи́нкові, відпочи́нок, відпочи́нком, відпочи́нку, відпочи́нку
  example: Га́рного відпочи́нку! = Have a good holiday!
  note: The rest itself. Відпу́стка is the time off work.
pobuvaty:
  uk: побува́ти
  pos: verb
  aspect: perfective
  partner: buvaty
  en: [to visit (a place), to have been to]
  future: побува́ю, побува́єш, побува́є, побува́ємо, побува́єте, побува́ють
  past: побува́в, побува́ла, побува́ло, побува́ли
  imperative: побува́й, побува́ймо, побува́йте
  example: Я хо́чу побува́ти в Карпа́тах. = I want to visit the Carpathians.
  note: Like бу́ти, it takes в or на with the locative.
tur:
  uk: тур
  pos: noun
  gender: m
  en: [tour]
  sg: тур, ту́ру, ту́ру|ту́рові, тур, ту́ром, ту́рі, ту́ре
  pl: ту́ри, ту́рів, ту́рам, ту́ри, ту́рами, ту́рах, ту́ри
  example: Скі́льки ко́штує цей тур? = How much is this tour?
hid:
  uk: гід
  pos: noun
  gender: m
  animate: true
  en: [guide (a person)]
  sg: гід, гі́да, гі́дові|гі́ду, гі́да, гі́дом, гі́дові|гі́ді, гі́де
  pl: гі́ди, гі́дів, гі́дам, гі́дів, гі́дами, гі́дах, гі́ди
  example: Наш гід гово́рить англі́йською. = Our guide speaks English.
zakhidnyi:
  uk: за́хідний
  pos: adjective
  en: [western, west]
  example: Сього́дні за́хідний ві́тер. = There is a west wind today.
roztashovanyi:
  uk: розташо́ваний
  pos: adjective
  en: [located, situated]
  example: Готе́ль розташо́ваний у це́нтрі. = The hotel is located in the centre.
terytoriia:
  uk: терито́рія
  pos: noun
  gender: f
  en: [territory, grounds]
  sg: терито́рія, терито́рії, терито́рії, терито́рію, терито́рією, терито́рії, терито́ріє
  pl: терито́рії, терито́рій, терито́ріям, терито́рії, терито́ріями, терито́ріях, терито́рії
  example: На терито́рії па́рку є о́зеро. = There is a lake in the grounds of the park.
shliakh:
  uk: шлях
  pos: noun
  gender: m
  en: [way, route]
  sg: шлях, шля́ху|шляху́, шля́ху|шля́хові, шлях, шля́хом|шляхо́м, шляху́, шля́ху
  pl: шляхи́, шляхі́в, шляха́м, шляхи́, шляха́ми, шляха́х, шляхи́
  example: Це до́вгий шлях. = It is a long way.
  note: The way from one place to another, whatever roads it takes.
zaplanuvaty:
  uk: запланува́ти
  pos: verb
  aspect: perfective
  partner: planuvaty
  governs: [acc]
  en: [to plan (something definite)]
  future: заплану́ю, заплану́єш, заплану́є, заплану́ємо, заплану́єте, заплану́ють
  past: запланува́в, запланува́ла, запланува́ло, запланува́ли
  imperative: заплану́й, заплану́ймо, заплану́йте
  example: Що ти запланува́в на за́втра? = What have you planned for tomorrow?
zibraty:
  uk: зібра́ти
  pos: verb
  aspect: perfective
  partner: zbyraty
  governs: [acc]
  en: [to pack (a bag), to gather]
  future: зберу́, збере́ш, збере́, зберемо́, зберете́, зберу́ть
  past: зібра́в, зібра́ла, зібра́ло, зібра́ли
  imperative: збери́, збері́мо, збері́ть
  example: Я вже зібра́в рюкза́к. = I have already packed my backpack.
zbyraty:
  uk: збира́ти
  pos: verb
  aspect: imperfective
  partner: zibraty
  governs: [acc]
  en: [to be packing, to pick (berries), to collect]
  present: збира́ю, збира́єш, збира́є, збира́ємо, збира́єте, збира́ють
  past: збира́в, збира́ла, збира́ло, збира́ли
  imperative: збира́й, збира́ймо, збира́йте
  example: Я збира́ю валі́зу. = I am packing my suitcase.
zibratysia:
  uk: зібра́тися
  pos: verb
  aspect: perfective
  partner: zbyratysia
  en: [to get ready (to leave), to gather together]
  future: зберу́ся, збере́шся, збере́ться, зберемо́ся, зберете́ся, зберу́ться
  past: зібра́вся, зібра́лася, зібра́лося, зібра́лися
  imperative: збери́ся, збері́мося, збері́ться
  example: Ми шви́дко зібра́лися. = We got ready quickly.
namet:
  uk: наме́т
  pos: noun
  gender: m
  en: [tent]
  sg: наме́т, наме́ту, наме́ту|наме́тові, наме́т, наме́том, наме́ті, наме́те
  pl: наме́ти, наме́тів, наме́там, наме́ти, наме́тами, наме́тах, наме́ти
  example: Ми спа́ли в наме́ті. = We slept in a tent.
likhtar:
  uk: ліхта́р
  pos: noun
  gender: m
  en: [torch, lantern, street lamp]
  sg: ліхта́р, ліхтаря́, ліхтарю́|ліхтаре́ві, ліхта́р, ліхтаре́м, ліхтарі́, ліхта́рю
  pl: ліхтарі́, ліхтарі́в, ліхтаря́м, ліхтарі́, ліхтаря́ми, ліхтаря́х, ліхтарі́
  example: Візьми́ з собо́ю ліхта́р. = Take a torch with you.
  note: A small pocket torch is often called ліхта́рик.
plashch:
  uk: плащ
  pos: noun
  gender: m
  en: [raincoat]
  sg: плащ, плаща́, плащу́|плаще́ві, плащ, плаще́м, плащі́, пла́щу
  pl: плащі́, плащі́в, плаща́м, плащі́, плаща́ми, плаща́х, плащі́
  example: Іде́ дощ, візьми́ плащ. = It is raining, take a raincoat.
shorty:
  uk: шо́рти
  pos: noun
  gender: pl
  en: [shorts]
  pl: шо́рти, шо́ртів, шо́ртам, шо́рти, шо́ртами, шо́ртах, шо́рти
  example: Де мої́ шо́рти? = Where are my shorts?
kupalnyk:
  uk: купа́льник
  pos: noun
  gender: m
  en: [swimsuit]
  sg: купа́льник, купа́льника, купа́льнику|купа́льникові, купа́льник, купа́льником, купа́льнику, купа́льнику
  pl: купа́льники, купа́льників, купа́льникам, купа́льники, купа́льниками, купа́льниках, купа́льники
  example: Я забу́ла купа́льник удо́ма. = I left my swimsuit at home.
fotoaparat:
  uk: фотоапара́т
  pos: noun
  gender: m
  en: [camera (for photographs)]
  sg: фотоапара́т, фотоапара́та, фотоапара́ту|фотоапара́тові, фотоапара́т, фотоапара́том, фотоапара́ті, фотоапара́те
  pl: фотоапара́ти, фотоапара́тів, фотоапара́там, фотоапара́ти, фотоапара́тами, фотоапара́тах, фотоапара́ти
  example: Чий це фотоапара́т? = Whose camera is this?
znadobytysia:
  uk: знадоби́тися
  pos: verb
  aspect: perfective
  governs: [dat]
  en: [to be needed, to come in useful]
  future: знадоблю́ся, знадоби́шся, знадоби́ться, знадобимо́ся, знадобите́ся, знадобля́ться
  past: знадоби́вся, знадоби́лася, знадоби́лося, знадоби́лися
  example: Тобі́ знадоби́ться те́плий светр. = You will need a warm sweater.
  note: As with подо́батися, the thing is the subject and the person is in the dative.
khostel:
  uk: хо́стел
  pos: noun
  gender: m
  en: [hostel]
  sg: хо́стел, хо́стелу, хо́стелу|хо́стелові, хо́стел, хо́стелом, хо́стелі, хо́стеле
  pl: хо́стели, хо́стелів, хо́стелам, хо́стели, хо́стелами, хо́стелах, хо́стели
  example: Ми живемо́ в хо́стелі. = We are staying in a hostel.
mistsevyi:
  uk: місце́вий
  pos: adjective
  en: [local]
  example: Скушту́йте місце́вий сир. = Try the local cheese.
chas-zaselennia:
  uk: час засе́лення
  pos: noun
  gender: m
  en: [check-in time]
  sg: час засе́лення, ча́су засе́лення, ча́су засе́лення|ча́сові засе́лення, час засе́лення, ча́сом засе́лення, ча́сі засе́лення, ча́се засе́лення
  example: Час засе́лення — дру́га годи́на. = Check-in time is two o'clock.
  note: Only час changes its ending.
chas-vyselennia:
  uk: час ви́селення
  pos: noun
  gender: m
  en: [check-out time]
  sg: час ви́селення, ча́су ви́селення, ча́су ви́селення|ча́сові ви́селення, час ви́селення, ча́сом ви́селення, ча́сі ви́селення, ча́се ви́селення
  example: Яки́й у вас час ви́селення? = What is your check-out time?
  note: Only час changes its ending. Hotels also say час ви́їзду.
komfortnyi:
  uk: комфо́ртний
  pos: adjective
  en: [comfortable (of a room or a journey)]
  example: Но́мер мале́нький, але́ комфо́ртний. = The room is small but comfortable.
nichnyi:
  uk: нічни́й
  pos: adjective
  en: [night, overnight]
  example: Ми ї́демо нічни́м по́їздом. = We are going by the night train.
broniuvaty:
  uk: бронюва́ти
  pos: verb
  aspect: imperfective
  partner: zabroniuvaty
  governs: [acc]
  en: [to book (as a rule), to be booking]
  present: броню́ю, броню́єш, броню́є, броню́ємо, броню́єте, броню́ють
  past: бронюва́в, бронюва́ла, бронюва́ло, бронюва́ли
  imperative: броню́й, броню́ймо, броню́йте
  example: Я за́вжди броню́ю готе́ль онла́йн. = I always book a hotel online.
kraievyd:
  uk: краєви́д
  pos: noun
  gender: m
  en: [view, scenery]
  sg: краєви́д, краєви́ду, краєви́ду|краєви́дові, краєви́д, краєви́дом, краєви́ді, краєви́де
  pl: краєви́ди, краєви́дів, краєви́дам, краєви́ди, краєви́дами, краєви́дах, краєви́ди
  example: Яки́й га́рний краєви́д! = What a beautiful view!
sezon:
  uk: сезо́н
  pos: noun
  gender: m
  en: ["season (for tourists, sport or fruit)"]
  sg: сезо́н, сезо́ну, сезо́ну|сезо́нові, сезо́н, сезо́ном, сезо́ні, сезо́не
  pl: сезо́ни, сезо́нів, сезо́нам, сезо́ни, сезо́нами, сезо́нах, сезо́ни
  example: Сезо́н почина́ється в че́рвні. = The season starts in June.
  note: Winter, spring, summer and autumn are each пора́ ро́ку.
chetvero:
  uk: че́тверо
  pos: numeral
  governs: [gen]
  en: [four (people together), the four of]
  cases: че́тверо, чотирьо́х, чотирьо́м, че́тверо|чотирьо́х, чотирма́, чотирьо́х
  example: Нас че́тверо. = There are four of us.
  note: "The people are in the genitive plural: нас че́тверо, че́тверо дру́зів."
hoverla:
  uk: Гове́рла
  pos: noun
  gender: f
  en: [Hoverla (the highest mountain in Ukraine)]
  sg: Гове́рла, Гове́рли, Гове́рлі, Гове́рлу, Гове́рлою, Гове́рлі, Гове́рло
  example: За́втра ми йдемо́ на Гове́рлу. = Tomorrow we are going up Hoverla.
stezhka:
  uk: сте́жка
  pos: noun
  gender: f
  en: [path, trail]
  sg: сте́жка, сте́жки, сте́жці, сте́жку, сте́жкою, сте́жці, сте́жко
  pl: стежки́, стежо́к, стежка́м, стежки́, стежка́ми, стежка́х, стежки́
  example: Іді́ть по цій сте́жці. = Go along this path.
  note: The word that this course is named after.
povz:
  uk: повз
  pos: preposition
  governs: [acc]
  en: [past]
  example: Ми йдемо́ повз це́ркву. = We are walking past the church.
vzdovzh:
  uk: вздовж
  pos: preposition
  governs: [gen]
  twins: [уздо́вж]
  en: [along (beside)]
  example: Доро́га йде вздовж рі́чки. = The road runs along the river.
  note: You usually go beside the thing, and not on it.
vershyna:
  uk: верши́на
  pos: noun
  gender: f
  en: [summit, top]
  sg: верши́на, верши́ни, верши́ні, верши́ну, верши́ною, верши́ні, верши́но
  pl: верши́ни, верши́н, верши́нам, верши́ни, верши́нами, верши́нах, верши́ни
  example: На верши́ні хо́лодно. = It is cold at the summit.
pidniatysia:
  uk: підня́тися
  pos: verb
  aspect: perfective
  en: [to go up, to climb]
  future: підніму́ся, підні́мешся, підні́меться, підні́мемося, підні́метеся, підні́муться
  past: підня́вся, підняла́ся, підняло́ся, підняли́ся
  imperative: підніми́ся, піднімі́мося, піднімі́ться
  example: Ми підняли́ся на верши́ну. = We climbed to the summit.
spustytysia:
  uk: спусти́тися
  pos: verb
  aspect: perfective
  en: [to go down, to come down]
  future: спущу́ся, спу́стишся, спу́ститься, спу́стимося, спу́ститеся, спу́стяться
  past: спусти́вся, спусти́лася, спусти́лося, спусти́лися
  imperative: спусти́ся, спусті́мося, спусті́ться
  example: Уве́чері ми спусти́лися з гори́. = In the evening we came down the mountain.
kamin:
  uk: ка́мінь
  pos: noun
  gender: m
  en: [stone, rock]
  sg: ка́мінь, ка́меня|ка́меню, ка́меню|ка́меневі, ка́мінь, ка́менем, ка́мені, ка́меню
  pl: ка́мені, ка́менів, ка́меням, ка́мені, ка́менями, ка́менях, ка́мені
  example: Він сиди́ть на ка́мені. = He is sitting on a rock.
dykyi:
  uk: ди́кий
  pos: adjective
  en: [wild]
  example: У лі́сі живу́ть ди́кі твари́ни. = Wild animals live in the forest.
azh:
  uk: аж
  pos: particle
  en: [all the way, as much as]
  example: Ми йшли аж до о́зера. = We walked all the way to the lake.
  note: It shows that a distance, a time or a number is more than one would expect.
hroza:
  uk: гроза́
  pos: noun
  gender: f
  en: [thunderstorm]
  sg: гроза́, грози́, грозі́, грозу́, грозо́ю, грозі́, гро́зо
  pl: гро́зи, гроз, гро́зам, гро́зи, гро́зами, гро́зах, гро́зи
  example: Уве́чері бу́де гроза́. = There will be a thunderstorm this evening.
speka:
  uk: спе́ка
  pos: noun
  gender: f
  en: [heat (hot weather)]
  sg: спе́ка, спе́ки, спе́ці, спе́ку, спе́кою, спе́ці, спе́ко
  example: Яка́ сього́дні спе́ка! = How hot it is today!
soniachnyi:
  uk: со́нячний
  pos: adjective
  en: [sunny]
  example: Яки́й со́нячний день! = What a sunny day!
veselka:
  uk: весе́лка
  pos: noun
  gender: f
  en: [rainbow]
  sg: весе́лка, весе́лки, весе́лці, весе́лку, весе́лкою, весе́лці, весе́лко
  pl: весе́лки, весе́лок, весе́лкам, весе́лки, весе́лками, весе́лках, весе́лки
  example: Пі́сля дощу́ була́ весе́лка. = There was a rainbow after the rain.
vohon:
  uk: вого́нь
  pos: noun
  gender: m
  en: [fire]
  sg: вого́нь, вогню́, вогню́|вогне́ві, вого́нь, вогне́м, вогні́, вогню́
  pl: вогні́, вогні́в, вогня́м, вогні́, вогня́ми, вогня́х, вогні́
  example: Ми сиді́ли бі́ля вогню́. = We sat by the fire.
komakha:
  uk: кома́ха
  pos: noun
  gender: f
  animate: true
  en: [insect]
  sg: кома́ха, кома́хи, кома́сі, кома́ху, кома́хою, кома́сі, кома́хо
  pl: кома́хи, кома́х, кома́хам, кома́х|кома́хи, кома́хами, кома́хах, кома́хи
  example: Тут бага́то кома́х. = There are a lot of insects here.
chornytsia:
  uk: чорни́ця
  pos: noun
  gender: f
  en: [bilberry, blueberry]
  sg: чорни́ця, чорни́ці, чорни́ці, чорни́цю, чорни́цею, чорни́ці, чорни́це
  pl: чорни́ці, чорни́ць, чорни́цям, чорни́ці, чорни́цями, чорни́цях, чорни́ці
  example: Ми збира́ли чорни́ці в лі́сі. = We were picking bilberries in the forest.
  note: The small wild berry, named after чо́рний. The singular can also stand for a whole basketful.
zablukaty:
  uk: заблука́ти
  pos: verb
  aspect: perfective
  en: [to get lost, to lose your way]
  future: заблука́ю, заблука́єш, заблука́є, заблука́ємо, заблука́єте, заблука́ють
  past: заблука́в, заблука́ла, заблука́ло, заблука́ли
  imperative: заблука́й, заблука́ймо, заблука́йте
  example: Здає́ться, ми заблука́ли. = I think we are lost.
sered:
  uk: се́ред
  pos: preposition
  governs: [gen]
  en: [among, in the middle of]
  example: Хо́стел стої́ть се́ред лі́су. = The hostel stands in the middle of the forest.
vedmid:
  uk: ведмі́дь
  pos: noun
  gender: m
  animate: true
  en: [bear]
  sg: ведмі́дь, ведме́дя, ведме́деві|ведме́дю, ведме́дя, ведме́дем, ведме́деві|ведме́ді, ведме́дю
  pl: ведме́ді, ведме́дів, ведме́дям, ведме́дів, ведме́дями, ведме́дях, ведме́ді
  example: У Карпа́тах живу́ть ведме́ді. = Bears live in the Carpathians.
zamok:
  uk: за́мок
  pos: noun
  gender: m
  en: [castle]
  sg: за́мок, за́мку, за́мку|за́мкові, за́мок, за́мком, за́мку, за́мку
  pl: за́мки, за́мків, за́мкам, за́мки, за́мками, за́мках, за́мки
  example: На горі́ стої́ть стари́й за́мок. = An old castle stands on the hill.
  note: "Mind the stress: with it on the second syllable, the word means a lock."
fortetsia:
  uk: форте́ця
  pos: noun
  gender: f
  en: [fortress]
  sg: форте́ця, форте́ці, форте́ці, форте́цю, форте́цею, форте́ці, форте́це
  pl: форте́ці, форте́ць, форте́цям, форте́ці, форте́цями, форте́цях, форте́ці
  example: Цій форте́ці п'ятсо́т рокі́в. = This fortress is five hundred years old.
vezha:
  uk: ве́жа
  pos: noun
  gender: f
  en: [tower]
  sg: ве́жа, ве́жі, ве́жі, ве́жу, ве́жею, ве́жі, ве́же
  pl: ве́жі, веж, ве́жам, ве́жі, ве́жами, ве́жах, ве́жі
  example: Ми підняли́ся на ве́жу. = We climbed the tower.
palats:
  uk: пала́ц
  pos: noun
  gender: m
  en: [palace]
  sg: пала́ц, пала́цу, пала́цу|пала́цові, пала́ц, пала́цом, пала́ці, пала́це
  pl: пала́ци, пала́ців, пала́цам, пала́ци, пала́цами, пала́цах, пала́ци
  example: У пала́ці тепе́р музе́й. = The palace is a museum now.
korol:
  uk: коро́ль
  pos: noun
  gender: m
  animate: true
  en: [king]
  sg: коро́ль, короля́, короле́ві|королю́, короля́, короле́м, короле́ві|королі́, коро́лю
  pl: королі́, королі́в, короля́м, королі́в, короля́ми, короля́х, королі́
  example: Тут коли́сь жив коро́ль. = A king once lived here.
kamianyi:
  uk: кам'яни́й
  pos: adjective
  en: [stone, made of stone]
  example: Це стара́ кам'яна́ це́рква. = It is an old stone church.
skhidnyi:
  uk: схі́дний
  pos: adjective
  en: [eastern, east]
  example: Схі́дна ве́жа ду́же висо́ка. = The east tower is very tall.
pivdennyi:
  uk: півде́нний
  pos: adjective
  en: [southern, south]
  example: Оде́са — півде́нне мі́сто. = Odesa is a southern city.
pivnichnyi:
  uk: півні́чний
  pos: adjective
  en: [northern, north]
  example: Кана́да — півні́чна краї́на. = Canada is a northern country.
nochuvaty:
  uk: ночува́ти
  pos: verb
  aspect: imperfective
  en: [to spend the night, to stay overnight]
  present: ночу́ю, ночу́єш, ночу́є, ночу́ємо, ночу́єте, ночу́ють
  past: ночува́в, ночува́ла, ночува́ло, ночува́ли
  imperative: ночу́й, ночу́ймо, ночу́йте
  example: Де ми бу́демо ночува́ти? = Where will we spend the night?
