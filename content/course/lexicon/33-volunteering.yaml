volonter:
  uk: волонте́р
  pos: noun
  gender: m
  animate: true
  en: [volunteer]
  sg: волонте́р, волонте́ра, волонте́рові|волонте́ру, волонте́ра, волонте́ром, волонте́рові|волонте́рі, волонте́ре
  pl: волонте́ри, волонте́рів, волонте́рам, волонте́рів, волонте́рами, волонте́рах, волонте́ри
  example: Наш сусі́д — волонте́р. = Our neighbour is a volunteer.
  note: Usually someone who helps the army, or people hit by the war.
volonterka:
  uk: волонте́рка
  pos: noun
  gender: f
  animate: true
  en: [volunteer (woman)]
  sg: волонте́рка, волонте́рки, волонте́рці, волонте́рку, волонте́ркою, волонте́рці, волонте́рко
  pl: волонте́рки, волонте́рок, волонте́ркам, волонте́рок, волонте́рками, волонте́рках, волонте́рки
  example: Софі́я вже давно́ волонте́рка. = Sofiia has long been a volunteer.
orhanizatsiia:
  uk: організа́ція
  pos: noun
  gender: f
  en: [organisation]
  sg: організа́ція, організа́ції, організа́ції, організа́цію, організа́цією, організа́ції, організа́ціє
  pl: організа́ції, організа́цій, організа́ціям, організа́ції, організа́ціями, організа́ціях, організа́ції
  example: На́ша організа́ція допомага́є ліка́рням. = Our organisation helps hospitals.
sklad:
  uk: склад
  pos: noun
  gender: m
  en: [warehouse, storeroom]
  sg: склад, скла́ду, скла́ду|скла́дові, склад, скла́дом, скла́ді, скла́де
  pl: скла́ди, скла́дів, скла́дам, скла́ди, скла́дами, скла́дах, скла́ди
  example: Усі́ коро́бки вже на скла́ді. = All the boxes are already in the warehouse.
  note: It takes на, as in на скла́ді. The same word means a syllable, or what a thing is made of.
sortuvaty:
  uk: сортува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to sort]
  present: сорту́ю, сорту́єш, сорту́є, сорту́ємо, сорту́єте, сорту́ють
  past: сортува́в, сортува́ла, сортува́ло, сортува́ли
  imperative: сорту́й, сорту́ймо, сорту́йте
  example: Сього́дні ми сорту́ємо о́дяг. = Today we are sorting clothes.
sitka:
  uk: сі́тка
  pos: noun
  gender: f
  en: [net]
  sg: сі́тка, сі́тки, сі́тці, сі́тку, сі́ткою, сі́тці, сі́тко
  pl: сітки́, сіто́к, сітка́м, сітки́, сітка́ми, сітка́х, сітки́
  example: Ця сі́тка вже гото́ва. = This net is ready.
  note: Among volunteers it means a camouflage net.
plesty:
  uk: плести́
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to weave, to plait, to knit]
  present: плету́, плете́ш, плете́, плетемо́, плетете́, плету́ть
  past: плів, плела́, плело́, плели́
  imperative: плети́, плеті́мо, плеті́ть
  example: Ми плетемо́ сі́тку для військо́вих. = We are weaving a net for the soldiers.
material:
  uk: матеріа́л
  pos: noun
  gender: m
  en: [material]
  sg: матеріа́л, матеріа́лу, матеріа́лу|матеріа́лові, матеріа́л, матеріа́лом, матеріа́лі, матеріа́ле
  pl: матеріа́ли, матеріа́лів, матеріа́лам, матеріа́ли, матеріа́лами, матеріа́лах, матеріа́ли
  example: Нам потрі́бний зеле́ний матеріа́л. = We need green material.
nozhytsi:
  uk: но́жиці
  pos: noun
  gender: pl
  en: [scissors]
  pl: но́жиці, но́жиць, но́жицям, но́жиці, но́жицями, но́жицях, но́жиці
  example: Хто взяв мої́ но́жиці? = Who has taken my scissors?
  note: Always plural, as in English.
strichka:
  uk: стрі́чка
  pos: noun
  gender: f
  en: [ribbon, strip]
  sg: стрі́чка, стрі́чки, стрі́чці, стрі́чку, стрі́чкою, стрі́чці, стрі́чко
  pl: стрічки́, стрічо́к, стрічка́м, стрічки́, стрічка́ми, стрічка́х, стрічки́
  example: Ця стрі́чка зана́дто коро́тка. = This ribbon is too short.
armiia:
  uk: а́рмія
  pos: noun
  gender: f
  en: [army]
  sg: а́рмія, а́рмії, а́рмії, а́рмію, а́рмією, а́рмії, а́рміє
  pl: а́рмії, а́рмій, а́рміям, а́рмії, а́рміями, а́рміях, а́рмії
  example: Її́ брат за́раз в а́рмії. = Her brother is in the army now.
  note: You will also hear ЗСУ, short for the Armed Forces of Ukraine.
zbir:
  uk: збір
  pos: noun
  gender: m
  en: [collection (of money), fundraiser]
  sg: збір, збо́ру, збо́ру|збо́рові, збір, збо́ром, збо́рі, збо́ре
  pl: збо́ри, збо́рів, збо́рам, збо́ри, збо́рами, збо́рах, збо́ри
  example: Ми відкри́ли збір на маши́ну. = We have started a collection for a car.
  note: What it is for follows на, in the accusative.
fond:
  uk: фонд
  pos: noun
  gender: m
  en: [charity (foundation), fund]
  sg: фонд, фо́нду, фо́нду|фо́ндові, фонд, фо́ндом, фо́нді, фо́нде
  pl: фо́нди, фо́ндів, фо́ндам, фо́нди, фо́ндами, фо́ндах, фо́нди
  example: Цей фонд допомага́є ді́тям. = This charity helps children.
konservovanyi:
  uk: консерво́ваний
  pos: adjective
  en: [tinned, canned]
  example: Ми купи́ли консерво́вану ри́бу. = We bought tinned fish.
henerator:
  uk: генера́тор
  pos: noun
  gender: m
  en: [generator]
  sg: генера́тор, генера́тора, генера́тору|генера́торові, генера́тор, генера́тором, генера́торі, генера́торе
  pl: генера́тори, генера́торів, генера́торам, генера́тори, генера́торами, генера́торах, генера́тори
  example: У кафе́ є генера́тор. = The café has a generator.
aptechka:
  uk: апте́чка
  pos: noun
  gender: f
  en: [first-aid kit]
  sg: апте́чка, апте́чки, апте́чці, апте́чку, апте́чкою, апте́чці, апте́чко
  pl: апте́чки, апте́чок, апте́чкам, апте́чки, апте́чками, апте́чках, апте́чки
  example: Апте́чка лежи́ть у маши́ні. = The first-aid kit is in the car.
  note: Literally a "little pharmacy".
potrebuvaty:
  uk: потребува́ти
  pos: verb
  aspect: imperfective
  governs: [gen]
  en: [to need, to be in need of]
  present: потребу́ю, потребу́єш, потребу́є, потребу́ємо, потребу́єте, потребу́ють
  past: потребува́в, потребува́ла, потребува́ло, потребува́ли
  example: Ці лю́ди потребу́ють допомо́ги. = These people need help.
  note: More formal than потрі́бний. What is needed is in the genitive.
zavdiaky:
  uk: завдяки́
  pos: preposition
  en: [thanks to]
  governs: [dat]
  example: Завдяки́ вам ми купи́ли генера́тор. = Thanks to you we bought a generator.
  note: It takes the dative, and is for good things. For a bad cause use че́рез.
pidtrymuvaty:
  uk: підтри́мувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to support]
  present: підтри́мую, підтри́муєш, підтри́мує, підтри́муємо, підтри́муєте, підтри́мують
  past: підтри́мував, підтри́мувала, підтри́мувало, підтри́мували
  imperative: підтри́муй, підтри́муймо, підтри́муйте
  example: Дя́куємо, що підтри́муєте Украї́ну. = Thank you for supporting Ukraine.
rakhuvaty:
  uk: рахува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to count]
  present: раху́ю, раху́єш, раху́є, раху́ємо, раху́єте, раху́ють
  past: рахува́в, рахува́ла, рахува́ло, рахува́ли
  imperative: раху́й, раху́ймо, раху́йте
  partner: porakhuvaty
  example: Софі́я раху́є коро́бки. = Sofiia is counting the boxes.
  note: Only for numbers. To hold an opinion is вважа́ти.
elektrychnyi:
  uk: електри́чний
  pos: adjective
  en: [electric]
  example: У нас електри́чний ча́йник. = We have an electric kettle.
vidkliuchennia:
  uk: відклю́чення
  pos: noun
  gender: n
  en: [power cut, disconnection]
  sg: відклю́чення, відклю́чення, відклю́ченню, відклю́чення, відклю́ченням, відклю́ченні, відклю́чення
  pl: відклю́чення, відклю́чень, відклю́ченням, відклю́чення, відклю́ченнями, відклю́ченнях, відклю́чення
  example: Уве́чері бу́де відклю́чення. = There will be a power cut in the evening.
  note: Notices also use the word ви́мкнення.
hrafik:
  uk: гра́фік
  pos: noun
  gender: m
  en: [schedule, rota]
  sg: гра́фік, гра́фіка, гра́фіку|гра́фікові, гра́фік, гра́фіком, гра́фіку, гра́фіку
  pl: гра́фіки, гра́фіків, гра́фікам, гра́фіки, гра́фіками, гра́фіках, гра́фіки
  example: Ось гра́фік відклю́чень на за́втра. = Here is tomorrow's schedule of power cuts.
  note: За гра́фіком is "according to the schedule".
zariadzhaty:
  uk: заряджа́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to charge (a battery)]
  present: заряджа́ю, заряджа́єш, заряджа́є, заряджа́ємо, заряджа́єте, заряджа́ють
  past: заряджа́в, заряджа́ла, заряджа́ло, заряджа́ли
  imperative: заряджа́й, заряджа́ймо, заряджа́йте
  partner: zariadyty
  example: Я заряджа́ю телефо́н на робо́ті. = I charge my phone at work.
vybukh:
  uk: ви́бух
  pos: noun
  gender: m
  en: [explosion]
  sg: ви́бух, ви́буху, ви́буху|ви́бухові, ви́бух, ви́бухом, ви́буху, ви́буху
  pl: ви́бухи, ви́бухів, ви́бухам, ви́бухи, ви́бухами, ви́бухах, ви́бухи
  example: Уночі́ ми чу́ли ви́бухи. = We heard explosions in the night.
dron:
  uk: дрон
  pos: noun
  gender: m
  en: [drone]
  sg: дрон, дро́на, дро́ну|дро́нові, дрон, дро́ном, дро́ні, дро́не
  pl: дро́ни, дро́нів, дро́нам, дро́ни, дро́нами, дро́нах, дро́ни
  example: На мі́сто летя́ть дро́ни. = Drones are flying towards the city.
obstril:
  uk: о́бстріл
  pos: noun
  gender: m
  en: [attack (from the air), shelling]
  sg: о́бстріл, о́бстрілу, о́бстрілу|о́бстрілові, о́бстріл, о́бстрілом, о́бстрілі, о́бстріле
  pl: о́бстріли, о́бстрілів, о́бстрілам, о́бстріли, о́бстрілами, о́бстрілах, о́бстріли
  example: Пі́сля о́бстрілу не було́ сві́тла. = After the attack there was no power.
  note: Any attack with shells, missiles or drones.
trymatysia:
  uk: трима́тися
  pos: verb
  aspect: imperfective
  en: [to hold on, to bear up]
  present: трима́юся, трима́єшся, трима́ється, трима́ємося, трима́єтеся, трима́ються
  past: трима́вся, трима́лася, трима́лося, трима́лися
  imperative: трима́йся, трима́ймося, трима́йтеся
  example: Як ви? — Трима́ємося. = How are you? — We are holding on.
  note: Трима́йся and трима́йтеся are said to someone who is having a hard time.
strashno:
  uk: стра́шно
  pos: adverb
  en: [frightening, scared]
  example: Ді́тям було́ стра́шно. = The children were scared.
  note: The person who is scared is in the dative, as in мені́ стра́шно.
spokiino:
  uk: спокі́йно
  pos: adverb
  en: [calmly, quiet (peaceful)]
  example: Сього́дні в мі́сті спокі́йно. = It is quiet in the city today.
kharkiv:
  uk: Ха́рків
  pos: noun
  gender: m
  en: [Kharkiv]
  sg: Ха́рків, Ха́ркова, Ха́ркову, Ха́рків, Ха́рковом, Ха́ркові, Ха́ркове
  example: На́ші сусі́ди з Ха́ркова. = Our neighbours are from Kharkiv.
  note: Ukraine's second city, in the north-east. Its і becomes о before an ending.
pereselenets:
  uk: переселе́нець
  pos: noun
  gender: m
  animate: true
  en: [displaced person]
  sg: переселе́нець, переселе́нця, переселе́нцеві|переселе́нцю, переселе́нця, переселе́нцем, переселе́нцеві|переселе́нцю|переселе́нці, переселе́нцю
  pl: переселе́нці, переселе́нців, переселе́нцям, переселе́нців, переселе́нцями, переселе́нцях, переселе́нці
  example: Тут допомага́ють переселе́нцям. = They help displaced people here.
  note: Someone who has had to move within the country. Not everyone likes the label, so say where a person is from.
vtratyty:
  uk: втра́тити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to lose (for good)]
  future: втра́чу, втра́тиш, втра́тить, втра́тимо, втра́тите, втра́тять
  past: втра́тив, втра́тила, втра́тило, втра́тили
  imperative: втрать, втра́тьмо, втра́тьте
  twins: [утра́тити]
  example: Вони́ втра́тили дім. = They have lost their home.
  note: For a home, a job or a person. To mislay keys is загуби́ти.
zruinuvaty:
  uk: зруйнува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to destroy]
  future: зруйну́ю, зруйну́єш, зруйну́є, зруйну́ємо, зруйну́єте, зруйну́ють
  past: зруйнува́в, зруйнува́ла, зруйнува́ло, зруйнува́ли
  imperative: зруйну́й, зруйну́ймо, зруйну́йте
  example: Росі́йський дрон зруйнува́в шко́лу. = A Russian drone destroyed the school.
okupatsiia:
  uk: окупа́ція
  pos: noun
  gender: f
  en: [occupation (by an army)]
  sg: окупа́ція, окупа́ції, окупа́ції, окупа́цію, окупа́цією, окупа́ції, окупа́ціє
  example: Її́ село́ було́ в окупа́ції. = Her village was under occupation.
step:
  uk: степ
  pos: noun
  gender: m
  en: [steppe]
  sg: степ, сте́пу, сте́пу|сте́пові, степ, сте́пом, степу́, сте́пе
  pl: степи́, степі́в, степа́м, степи́, степа́ми, степа́х, степи́
  example: Навесні́ степ зеле́ний. = In spring the steppe is green.
  note: The open grassland of the south and east. "In the steppe" is у степу́.
odiahnuty:
  uk: одягну́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to put on, to dress someone]
  future: одягну́, одя́гнеш, одя́гне, одя́гнемо, одя́гнете, одя́гнуть
  past: одягну́в, одягну́ла, одягну́ло, одягну́ли
  imperative: одягни́, одягні́мо, одягні́ть
  partner: odiahaty
  twins: [вдягну́ти]
  example: Одягни́ те́плу ку́ртку. = Put on a warm jacket.
vidviduvaty:
  uk: відві́дувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to visit, to attend]
  present: відві́дую, відві́дуєш, відві́дує, відві́дуємо, відві́дуєте, відві́дують
  past: відві́дував, відві́дувала, відві́дувало, відві́дували
  imperative: відві́дуй, відві́дуймо, відві́дуйте
  partner: vidvidaty
  example: Ми ча́сто відві́дуємо бабу́сю. = We often visit Grandma.
nazyvaty:
  uk: назива́ти
  pos: verb
  aspect: imperfective
  governs: [acc, ins]
  en: [to call (by a name)]
  present: назива́ю, назива́єш, назива́є, назива́ємо, назива́єте, назива́ють
  past: назива́в, назива́ла, назива́ло, назива́ли
  imperative: назива́й, назива́ймо, назива́йте
  partner: nazvaty
  example: Назива́йте мене́ про́сто То́мом. = Just call me Tom.
  note: The name or label is usually in the instrumental.
piatero:
  uk: п'я́теро
  pos: numeral
  en: [five (people together)]
  governs: [gen]
  cases: п'я́теро, п'ятьо́х, п'ятьо́м, п'я́теро|п'ятьо́х, п'ятьма́|п'ятьома́, п'ятьо́х
  example: Нас у роди́ні п'я́теро. = There are five of us in the family.
  note: Like дво́є and тро́є, it is followed by the genitive plural, as in п'я́теро діте́й.
front:
  uk: фронт
  pos: noun
  gender: m
  en: [front (in a war)]
  sg: фронт, фро́нту, фро́нту|фро́нтові, фронт, фро́нтом, фро́нті, фро́нте
  pl: фронти́, фронті́в, фронта́м, фронти́, фронта́ми, фронта́х, фронти́
  example: Її́ син на фро́нті. = Her son is at the front.
sluzhyty:
  uk: служи́ти
  pos: verb
  aspect: imperfective
  en: [to serve]
  present: служу́, слу́жиш, слу́жить, слу́жимо, слу́жите, слу́жать
  past: служи́в, служи́ла, служи́ло, служи́ли
  imperative: служи́, служі́мо, служі́ть
  example: Моя́ сестра́ слу́жить в а́рмії. = My sister serves in the army.
zakhyshchaty:
  uk: захища́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to defend, to protect]
  present: захища́ю, захища́єш, захища́є, захища́ємо, захища́єте, захища́ють
  past: захища́в, захища́ла, захища́ло, захища́ли
  imperative: захища́й, захища́ймо, захища́йте
  example: Вони́ захища́ють свою́ краї́ну. = They are defending their country.
zakhysnyk:
  uk: захисни́к
  pos: noun
  gender: m
  animate: true
  en: [defender]
  sg: захисни́к, захисника́, захиснико́ві|захиснику́, захисника́, захиснико́м, захиснико́ві|захиснику́, захиснику́
  pl: захисники́, захисникі́в, захисника́м, захисникі́в, захисника́ми, захисника́х, захисники́
  example: Дя́куємо на́шим захисника́м. = We thank our defenders.
  note: A respectful word for a soldier. A woman is захисни́ця.
veteran:
  uk: ветера́н
  pos: noun
  gender: m
  animate: true
  en: [veteran]
  sg: ветера́н, ветера́на, ветера́нові|ветера́ну, ветера́на, ветера́ном, ветера́нові|ветера́ні, ветера́не
  pl: ветера́ни, ветера́нів, ветера́нам, ветера́нів, ветера́нами, ветера́нах, ветера́ни
  example: Це кафе́ відкри́в ветера́н. = A veteran opened this café.
poranenyi:
  uk: пора́нений
  pos: adjective
  en: [wounded, injured]
  example: Він був пора́нений у но́гу. = He was wounded in the leg.
  note: On its own, пора́нені means "the wounded".
polon:
  uk: поло́н
  pos: noun
  gender: m
  en: [captivity]
  sg: поло́н, поло́ну, поло́ну|поло́нові, поло́н, поло́ном, поло́ні, поло́не
  example: Він поверну́вся з поло́ну. = He has come back from captivity.
molytva:
  uk: моли́тва
  pos: noun
  gender: f
  en: [prayer]
  sg: моли́тва, моли́тви, моли́тві, моли́тву, моли́твою, моли́тві, моли́тво
  pl: молитви́, молито́в, молитва́м, молитви́, молитва́ми, молитва́х, молитви́
  example: Це моли́тва за Украї́ну. = It is a prayer for Ukraine.
podiakuvaty:
  uk: подя́кувати
  pos: verb
  aspect: perfective
  governs: [dat]
  en: [to thank]
  future: подя́кую, подя́куєш, подя́кує, подя́куємо, подя́куєте, подя́кують
  past: подя́кував, подя́кувала, подя́кувало, подя́кували
  imperative: подя́куй, подя́куймо, подя́куйте
  partner: diakuvaty
  example: Я хо́чу вам подя́кувати. = I want to thank you.
  note: The person is in the dative, and the reason follows за.
vylikuvaty:
  uk: ви́лікувати
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to cure, to heal]
  future: ви́лікую, ви́лікуєш, ви́лікує, ви́лікуємо, ви́лікуєте, ви́лікують
  past: ви́лікував, ви́лікувала, ви́лікувало, ви́лікували
  imperative: ви́лікуй, ви́лікуймо, ви́лікуйте
  partner: likuvaty
  example: Лікарі́ ви́лікували йому́ ру́ку. = The doctors healed his arm.
prapor:
  uk: пра́пор
  pos: noun
  gender: m
  en: [flag]
  sg: пра́пор, пра́пора, пра́пору|пра́порові, пра́пор, пра́пором, пра́порі, пра́поре
  pl: прапори́, прапорі́в, прапора́м, прапори́, прапора́ми, прапора́х, прапори́
  example: На балко́ні украї́нський пра́пор. = There is a Ukrainian flag on the balcony.
tryzub:
  uk: тризу́б
  pos: noun
  gender: m
  en: [trident (Ukraine's emblem)]
  sg: тризу́б, тризу́ба, тризу́бу|тризу́бові, тризу́б, тризу́бом, тризу́бі, тризу́бе
  pl: тризу́би, тризу́бів, тризу́бам, тризу́би, тризу́бами, тризу́бах, тризу́би
  example: У ньо́го на футбо́лці тризу́б. = He has a trident on his T-shirt.
  note: Literally "three teeth". It is also stressed on the first syllable.
symvol:
  uk: си́мвол
  pos: noun
  gender: m
  en: [symbol]
  sg: си́мвол, си́мволу, си́мволу|си́мволові, си́мвол, си́мволом, си́мволі, си́мволе
  pl: си́мволи, си́мволів, си́мволам, си́мволи, си́мволами, си́мволах, си́мволи
  example: Тризу́б — си́мвол Украї́ни. = The trident is a symbol of Ukraine.
himn:
  uk: гімн
  pos: noun
  gender: m
  en: [anthem]
  sg: гімн, гі́мну, гі́мну|гі́мнові, гімн, гі́мном, гі́мні, гі́мне
  pl: гі́мни, гі́мнів, гі́мнам, гі́мни, гі́мнами, гі́мнах, гі́мни
  example: Усі́ співа́ють гімн. = Everyone is singing the anthem.
den-nezalezhnosti:
  uk: День Незале́жності
  pos: noun
  gender: m
  en: [Independence Day]
  sg: День Незале́жності, Дня Незале́жності, Дню Незале́жності|Дне́ві Незале́жності, День Незале́жності, Днем Незале́жності, Дні Незале́жності, Дню Незале́жності
  example: З Днем Незале́жності! = Happy Independence Day!
  note: It is on 24 August. Only день changes its ending.
natsionalnyi:
  uk: націона́льний
  pos: adjective
  en: [national]
  example: Борщ — на́ша націона́льна стра́ва. = Borshch is our national dish.
prezydent:
  uk: президе́нт
  pos: noun
  gender: m
  animate: true
  en: [president]
  sg: президе́нт, президе́нта, президе́нтові|президе́нту, президе́нта, президе́нтом, президе́нтові|президе́нті, президе́нте
  pl: президе́нти, президе́нтів, президе́нтам, президе́нтів, президе́нтами, президе́нтах, президе́нти
  example: Президе́нт подя́кував волонте́рам. = The president thanked the volunteers.
peremohty:
  uk: перемогти́
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to win, to defeat]
  future: переможу́, перемо́жеш, перемо́же, перемо́жемо, перемо́жете, перемо́жуть
  past: перемі́г, перемогла́, перемогло́, перемогли́
  imperative: переможи́, переможі́мо, переможі́ть
  example: Ми ві́римо, що перемо́жемо. = We believe that we will win.
  note: It changes like допомогти́.
svoboda:
  uk: свобо́да
  pos: noun
  gender: f
  en: [freedom]
  sg: свобо́да, свобо́ди, свобо́ді, свобо́ду, свобо́дою, свобо́ді, свобо́до
  pl: свобо́ди, свобо́д, свобо́дам, свобо́ди, свобо́дами, свобо́дах, свобо́ди
  example: Вони́ захища́ють на́шу свобо́ду. = They are defending our freedom.
