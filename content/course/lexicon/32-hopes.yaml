piknik:
  uk: пікні́к
  pos: noun
  gender: m
  en: [picnic]
  sg: пікні́к, пікніка́, пікніку́|пікніко́ві, пікні́к, пікніко́м, пікніку́, пікніку́
  pl: пікніки́, пікнікі́в, пікніка́м, пікніки́, пікніка́ми, пікніка́х, пікніки́
  example: У неді́лю ми ї́демо на пікні́к. = On Sunday we are going on a picnic.
vilnyi-chas:
  uk: ві́льний час
  pos: noun
  gender: m
  en: [free time]
  sg: ві́льний час, ві́льного ча́су, ві́льному ча́су|ві́льному ча́сові, ві́льний час, ві́льним ча́сом, ві́льному ча́сі, ві́льний ча́се
  example: У ме́не ма́ло ві́льного ча́су. = I have little free time.
  note: "\"In my free time\" is у ві́льний час."
provesty-chas:
  uk: провести́ час
  pos: verb
  aspect: perfective
  en: [to spend time]
  future: проведу́ час, проведе́ш час, проведе́ час, проведемо́ час, проведете́ час, проведу́ть час
  past: прові́в час, провела́ час, провело́ час, провели́ час
  imperative: проведи́ час, проведі́мо час, проведі́ть час
  example: Ми чудо́во провели́ час. = We had a wonderful time.
  note: До́бре провести́ час is "to have a good time".
vystavka:
  uk: ви́ставка
  pos: noun
  gender: f
  en: [exhibition]
  sg: ви́ставка, ви́ставки, ви́ставці, ви́ставку, ви́ставкою, ви́ставці, ви́ставко
  pl: ви́ставки, ви́ставок, ви́ставкам, ви́ставки, ви́ставками, ви́ставках, ви́ставки
  example: Учо́ра ми були́ на ви́ставці. = We were at an exhibition yesterday.
halereia:
  uk: галере́я
  pos: noun
  gender: f
  en: [gallery]
  sg: галере́я, галере́ї, галере́ї, галере́ю, галере́єю, галере́ї, галере́є
  pl: галере́ї, галере́й, галере́ям, галере́ї, галере́ями, галере́ях, галере́ї
  example: У галере́ї нова́ ви́ставка. = There is a new exhibition at the gallery.
festyval:
  uk: фестива́ль
  pos: noun
  gender: m
  en: [festival]
  sg: фестива́ль, фестива́лю, фестива́лю|фестива́леві, фестива́ль, фестива́лем, фестива́лі, фестива́лю
  pl: фестива́лі, фестива́лів, фестива́лям, фестива́лі, фестива́лями, фестива́лях, фестива́лі
  example: Ми ї́демо на фестива́ль до Льво́ва. = We are going to a festival in Lviv.
vidbuvatysia:
  uk: відбува́тися
  pos: verb
  aspect: imperfective
  partner: vidbutysia
  en: [to take place, to be going on]
  present: відбува́юся|відбува́юсь, відбува́єшся, відбува́ється, відбува́ємося|відбува́ємось, відбува́єтеся|відбува́єтесь, відбува́ються
  past: відбува́вся, відбува́лася|відбува́лась, відбува́лося|відбува́лось, відбува́лися|відбува́лись
  example: Що тут відбува́ється? = What is going on here?
inakshe:
  uk: іна́кше
  pos: adverb
  en: [otherwise, differently]
  example: Візьми́ ша́пку, іна́кше бу́де хо́лодно. = Take a hat, otherwise you will be cold.
litnii:
  uk: лі́тній
  pos: adjective
  en: [summer (adjective), elderly]
  example: Яки́й те́плий лі́тній ве́чір! = What a warm summer evening!
  note: Of a person it is a polite word for "old".
yakby:
  uk: якби́
  pos: conjunction
  en: [if (something that is not so), if only]
  example: Якби́ я знав, я б допомі́г. = If I had known, I would have helped.
  note: A past form follows it, and the other half of the sentence has б or би.
mriiaty:
  uk: мрі́яти
  pos: verb
  aspect: imperfective
  en: [to dream (of something wished for)]
  present: мрі́ю, мрі́єш, мрі́є, мрі́ємо, мрі́єте, мрі́ють
  past: мрі́яв, мрі́яла, мрі́яло, мрі́яли
  imperative: мрій, мрі́ймо, мрі́йте
  example: Я мрі́ю про відпу́стку. = I dream of a holiday.
  note: It takes про with the accusative, or an infinitive. It is not for dreams in sleep.
milion:
  uk: мільйо́н
  pos: noun
  gender: m
  en: [million]
  sg: мільйо́н, мільйо́на, мільйо́ну|мільйо́нові, мільйо́н, мільйо́ном, мільйо́ні, мільйо́не
  pl: мільйо́ни, мільйо́нів, мільйо́нам, мільйо́ни, мільйо́нами, мільйо́нах, мільйо́ни
  example: Ця кварти́ра ко́штує мільйо́н гри́вень. = This flat costs a million hryvnias.
  note: What you count is in the genitive plural, as after ти́сяча.
zarobyty:
  uk: зароби́ти
  pos: verb
  aspect: perfective
  partner: zarobliaty
  governs: [acc]
  en: [to earn]
  future: зароблю́, заро́биш, заро́бить, заро́бимо, заро́бите, заро́блять
  past: зароби́в, зароби́ла, зароби́ло, зароби́ли
  imperative: зароби́, заробі́мо, заробі́ть
  example: Улі́тку він зароби́в ти́сячу до́ларів. = He earned a thousand dollars in the summer.
prodaty:
  uk: прода́ти
  pos: verb
  aspect: perfective
  partner: prodavaty
  governs: [acc, dat]
  en: [to sell]
  future: прода́м, продаси́, прода́сть, продамо́, продасте́, продаду́ть
  past: прода́в, продала́, продало́, продали́
  imperative: прода́й, прода́ймо, прода́йте
  example: Сусі́д прода́в маши́ну. = The neighbour has sold his car.
  note: Its future goes like that of да́ти.
pobuduvaty:
  uk: побудува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to build]
  future: побуду́ю, побуду́єш, побуду́є, побуду́ємо, побуду́єте, побуду́ють
  past: побудува́в, побудува́ла, побудува́ло, побудува́ли
  imperative: побуду́й, побуду́ймо, побуду́йте
  example: Діду́сь сам побудува́в цей дім. = Grandad built this house himself.
dacha:
  uk: да́ча
  pos: noun
  gender: f
  en: [summer cottage, dacha]
  sg: да́ча, да́чі, да́чі, да́чу, да́чею, да́чі, да́че
  pl: да́чі, дач, да́чам, да́чі, да́чами, да́чах, да́чі
  example: Улі́тку батьки́ живу́ть на да́чі. = In summer my parents live at their summer cottage.
  note: It takes на, as in на да́чу and на да́чі.
morskyi:
  uk: морськи́й
  pos: adjective
  en: [sea (adjective), marine]
  example: Я люблю́ морське́ пові́тря. = I love sea air.
vytratyty:
  uk: ви́тратити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to spend (money), to use up]
  future: ви́трачу, ви́тратиш, ви́тратить, ви́тратимо, ви́тратите, ви́тратять
  past: ви́тратив, ви́тратила, ви́тратило, ви́тратили
  imperative: ви́трать, ви́тратьмо, ви́тратьте
  example: Я ви́тратив усі́ гро́ші на книжки́. = I spent all the money on books.
  note: "\"On\" is на with the accusative."
uiavyty:
  uk: уяви́ти
  pos: verb
  aspect: perfective
  partner: uiavliaty
  governs: [acc]
  en: [to imagine, to picture]
  future: уявлю́, уя́виш, уя́вить, уя́вимо, уя́вите, уя́влять
  past: уяви́в, уяви́ла, уяви́ло, уяви́ли
  imperative: уяви́, уяві́мо, уяві́ть
  example: Уяви́, що ми на мо́рі! = Imagine that we are at the seaside!
maibutnii:
  uk: майбу́тній
  pos: adjective
  en: [future (adjective)]
  example: Це мій майбу́тній чолові́к. = This is my future husband.
  note: Майбу́тнє on its own is "the future", and у майбу́тньому is "in the future".
pereizhdzhaty:
  uk: переїжджа́ти
  pos: verb
  aspect: imperfective
  partner: pereikhaty
  en: [to move (house), to be moving]
  present: переїжджа́ю, переїжджа́єш, переїжджа́є, переїжджа́ємо, переїжджа́єте, переїжджа́ють
  past: переїжджа́в, переїжджа́ла, переїжджа́ло, переїжджа́ли
  imperative: переїжджа́й, переїжджа́ймо, переїжджа́йте
  example: Ми переїжджа́ємо до Льво́ва. = We are moving to Lviv.
klimat:
  uk: клі́мат
  pos: noun
  gender: m
  en: [climate]
  sg: клі́мат, клі́мату, клі́мату|клі́матові, клі́мат, клі́матом, клі́маті, клі́мате
  example: На пі́вдні те́плий клі́мат. = The south has a warm climate.
yevropeiskyi-soiuz:
  uk: Європе́йський Сою́з
  pos: noun
  gender: m
  en: [the European Union]
  sg: Європе́йський Сою́з, Європе́йського Сою́зу, Європе́йському Сою́зу|Європе́йському Сою́зові, Європе́йський Сою́з, Європе́йським Сою́зом, Європе́йському Сою́зі, Європе́йський Сою́зе
  example: По́льща — краї́на Європе́йського Сою́зу. = Poland is a country of the European Union.
yevropeiskyi:
  uk: європе́йський
  pos: adjective
  en: [European]
  example: Львів — старе́ європе́йське мі́сто. = Lviv is an old European city.
zakordonnyi:
  uk: закордо́нний
  pos: adjective
  en: [foreign, for travel abroad]
  example: Де мій закордо́нний па́спорт? = Where is my passport for travel abroad?
  note: Ukrainians have one passport or card for use at home, and a закордо́нний па́спорт for travel.
ispaniia:
  uk: Іспа́нія
  pos: noun
  gender: f
  en: [Spain]
  sg: Іспа́нія, Іспа́нії, Іспа́нії, Іспа́нію, Іспа́нією, Іспа́нії, Іспа́ніє
  example: В Іспа́нії те́пло на́віть узи́мку. = In Spain it is warm even in winter.
naselennia:
  uk: насе́лення
  pos: noun
  gender: n
  en: [population]
  sg: насе́лення, насе́лення, насе́ленню, насе́лення, насе́ленням, насе́ленні, насе́лення
  example: Яке́ насе́лення Ки́єва? = What is the population of Kyiv?
zhytel:
  uk: жи́тель
  pos: noun
  gender: m
  animate: true
  en: [inhabitant, resident]
  sg: жи́тель, жи́теля, жи́телеві|жи́телю, жи́теля, жи́телем, жи́телеві|жи́телю|жи́телі, жи́телю
  pl: жи́телі, жи́телів, жи́телям, жи́телів, жи́телями, жи́телях, жи́телі
  example: У селі́ три́ста жи́телів. = The village has three hundred inhabitants.
vybir:
  uk: ви́бір
  pos: noun
  gender: m
  en: [choice]
  sg: ви́бір, ви́бору, ви́бору|ви́борові, ви́бір, ви́бором, ви́борі, ви́боре
  example: Це твій ви́бір. = It is your choice.
rishennia:
  uk: рі́шення
  pos: noun
  gender: n
  en: [decision, solution]
  sg: рі́шення, рі́шення, рі́шенню, рі́шення, рі́шенням, рі́шенні, рі́шення
  pl: рі́шення, рі́шень, рі́шенням, рі́шення, рі́шеннями, рі́шеннях, рі́шення
  example: Це було́ важке́ рі́шення. = It was a hard decision.
mozhlyvist:
  uk: можли́вість
  pos: noun
  gender: f
  en: [opportunity, possibility]
  sg: можли́вість, можли́вості, можли́вості, можли́вість, можли́вістю, можли́вості, можли́восте
  pl: можли́вості, можли́востей, можли́востям, можли́вості, можли́востями, можли́востях, можли́вості
  example: Це чудо́ва можли́вість! = It is a wonderful opportunity!
stypendiia:
  uk: стипе́ндія
  pos: noun
  gender: f
  en: [scholarship, student grant]
  sg: стипе́ндія, стипе́ндії, стипе́ндії, стипе́ндію, стипе́ндією, стипе́ндії, стипе́ндіє
  pl: стипе́ндії, стипе́ндій, стипе́ндіям, стипе́ндії, стипе́ндіями, стипе́ндіях, стипе́ндії
  example: Тара́с отри́мує стипе́ндію. = Taras gets a grant.
naukovyi:
  uk: науко́вий
  pos: adjective
  en: [scientific, academic, research (adjective)]
  example: Вона́ пи́ше науко́ву робо́ту. = She is writing a research paper.
konkurs:
  uk: ко́нкурс
  pos: noun
  gender: m
  en: [competition, contest]
  sg: ко́нкурс, ко́нкурсу, ко́нкурсу|ко́нкурсові, ко́нкурс, ко́нкурсом, ко́нкурсі, ко́нкурсе
  pl: ко́нкурси, ко́нкурсів, ко́нкурсам, ко́нкурси, ко́нкурсами, ко́нкурсах, ко́нкурси
  example: О́ля співа́ла на ко́нкурсі. = Olia sang in a competition.
  note: For arts, study and jobs, not for sport.
profesor:
  uk: профе́сор
  pos: noun
  gender: m
  animate: true
  en: [professor]
  sg: профе́сор, профе́сора, профе́сорові|профе́сору, профе́сора, профе́сором, профе́сорові|профе́сорі, профе́соре
  pl: професори́, професорі́в, професора́м, професорі́в, професора́ми, професора́х, професори́
  example: Профе́сор чека́є в кабіне́ті. = The professor is waiting in his office.
namahatysia:
  uk: намага́тися
  pos: verb
  aspect: imperfective
  en: [to try, to make an effort]
  present: намага́юся|намага́юсь, намага́єшся, намага́ється, намага́ємося|намага́ємось, намага́єтеся|намага́єтесь, намага́ються
  past: намага́вся, намага́лася|намага́лась, намага́лося|намага́лось, намага́лися|намага́лись
  imperative: намага́йся, намага́ймося|намага́ймось, намага́йтеся|намага́йтесь
  example: Я намага́юся говори́ти украї́нською. = I try to speak Ukrainian.
  note: It is for an effort that goes on. Спро́бувати is to have one go.
vdatysia:
  uk: вда́тися
  pos: verb
  aspect: perfective
  governs: [dat]
  twins: [уда́тися]
  en: [to work out, to be managed (by someone)]
  future: вда́мся, вдаси́ся|вдаси́сь, вда́сться, вдамо́ся|вдамо́сь, вдасте́ся|вдасте́сь, вдаду́ться
  past: вда́вся, вдала́ся|вдала́сь, вдало́ся|вдало́сь, вдали́ся|вдали́сь
  example: Мені́ вдало́ся купи́ти квитки́. = I managed to buy tickets.
  note: The one who manages is in the dative, as in мені́ вдало́ся and тобі́ вда́сться.
porekomenduvaty:
  uk: порекомендува́ти
  pos: verb
  aspect: perfective
  partner: rekomenduvaty
  governs: [acc, dat]
  en: [to recommend]
  future: порекоменду́ю, порекоменду́єш, порекоменду́є, порекоменду́ємо, порекоменду́єте, порекоменду́ють
  past: порекомендува́в, порекомендува́ла, порекомендува́ло, порекомендува́ли
  imperative: порекоменду́й, порекоменду́ймо, порекоменду́йте
  example: Що б ви порекомендува́ли? = What would you recommend?
skorystatysia:
  uk: скориста́тися
  pos: verb
  aspect: perfective
  partner: korystuvatysia
  governs: [ins]
  en: [to use (once), to make use of]
  future: скориста́юся|скориста́юсь, скориста́єшся, скориста́ється, скориста́ємося|скориста́ємось, скориста́єтеся|скориста́єтесь, скориста́ються
  past: скориста́вся, скориста́лася|скориста́лась, скориста́лося|скориста́лось, скориста́лися|скориста́лись
  imperative: скориста́йся, скориста́ймося|скориста́ймось, скориста́йтеся|скориста́йтесь
  example: Мо́жна скориста́тися ва́шим телефо́ном? = May I use your phone?
  note: What you use is in the instrumental.
vykorystaty:
  uk: ви́користати
  pos: verb
  aspect: perfective
  partner: vykorystovuvaty
  governs: [acc]
  en: [to use, to use up]
  future: ви́користаю, ви́користаєш, ви́користає, ви́користаємо, ви́користаєте, ви́користають
  past: ви́користав, ви́користала, ви́користало, ви́користали
  imperative: ви́користай, ви́користаймо, ви́користайте
  example: Ми вже ви́користали все бо́рошно. = We have already used all the flour.
zminiuvaty:
  uk: змі́нювати
  pos: verb
  aspect: imperfective
  partner: zminyty
  governs: [acc]
  en: [to change (something), to keep changing]
  present: змі́нюю, змі́нюєш, змі́нює, змі́нюємо, змі́нюєте, змі́нюють
  past: змі́нював, змі́нювала, змі́нювало, змі́нювали
  imperative: змі́нюй, змі́нюймо, змі́нюйте
  example: Я не хо́чу змі́нювати пла́ни. = I do not want to change the plans.
pozychyty:
  uk: пози́чити
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to lend, to borrow]
  future: пози́чу, пози́чиш, пози́чить, пози́чимо, пози́чите, пози́чать
  past: пози́чив, пози́чила, пози́чило, пози́чили
  imperative: пози́ч, пози́чмо, пози́чте
  example: Пози́ч мені́ ру́чку, будь ла́ска. = Lend me a pen, please.
  note: With the dative it is "lend to". With у and the genitive it is "borrow from".
khotitysia:
  uk: хоті́тися
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to feel like, to be wanted]
  present: -, -, хо́четься, -, -, -
  past: -, -, хоті́лося|хоті́лось, -
  example: Мені́ хо́четься спа́ти. = I feel like sleeping.
  note: Softer than хоті́ти. The one who wants is in the dative. Мені́ хоті́лося б is "I would like".
bud-yakyi:
  uk: будь-яки́й
  pos: pronoun
  declension: adjective
  en: [any (no matter which)]
  example: Бері́ть будь-яки́й стіле́ць. = Take any chair.
rannii:
  uk: ра́нній
  pos: adjective
  en: [early]
  example: Є ра́нній по́їзд о шо́стій. = There is an early train at six.
piznii:
  uk: пі́зній
  pos: adjective
  en: [late]
  example: У нас сього́дні пі́зній обі́д. = We are having a late lunch today.
pensiia:
  uk: пе́нсія
  pos: noun
  gender: f
  en: [pension, retirement]
  sg: пе́нсія, пе́нсії, пе́нсії, пе́нсію, пе́нсією, пе́нсії, пе́нсіє
  pl: пе́нсії, пе́нсій, пе́нсіям, пе́нсії, пе́нсіями, пе́нсіях, пе́нсії
  example: Мій діду́сь уже́ на пе́нсії. = My grandad is retired now.
  note: На пе́нсії is "retired", and ви́йти на пе́нсію is "to retire".
kukhar:
  uk: ку́хар
  pos: noun
  gender: m
  animate: true
  en: [cook, chef]
  sg: ку́хар, ку́харя, ку́хареві|ку́харю, ку́харя, ку́харем, ку́хареві|ку́харю|ку́харі, ку́харю
  pl: кухарі́, кухарі́в, кухаря́м, кухарі́в, кухаря́ми, кухаря́х, кухарі́
  example: Мій брат — чудо́вий ку́хар. = My brother is a wonderful cook.
pekarnia:
  uk: пека́рня
  pos: noun
  gender: f
  en: [bakery]
  sg: пека́рня, пека́рні, пека́рні, пека́рню, пека́рнею, пека́рні, пека́рне
  pl: пека́рні, пека́рень, пека́рням, пека́рні, пека́рнями, пека́рнях, пека́рні
  example: Я купу́ю хліб у пека́рні. = I buy bread at the bakery.
knyharnia:
  uk: книга́рня
  pos: noun
  gender: f
  en: [bookshop]
  sg: книга́рня, книга́рні, книга́рні, книга́рню, книга́рнею, книга́рні, книга́рне
  pl: книга́рні, книга́рень, книга́рням, книга́рні, книга́рнями, книга́рнях, книга́рні
  example: У книга́рні є словники́. = The bookshop has dictionaries.
muzychnyi:
  uk: музи́чний
  pos: adjective
  en: [musical, music (adjective)]
  example: О́ля хо́дить до музи́чної шко́ли. = Olia goes to music school.
instrument:
  uk: інструме́нт
  pos: noun
  gender: m
  en: [instrument, tool]
  sg: інструме́нт, інструме́нта, інструме́нту|інструме́нтові, інструме́нт, інструме́нтом, інструме́нті, інструме́нте
  pl: інструме́нти, інструме́нтів, інструме́нтам, інструме́нти, інструме́нтами, інструме́нтах, інструме́нти
  example: На яко́му інструме́нті ти гра́єш? = What instrument do you play?
skrypka:
  uk: скри́пка
  pos: noun
  gender: f
  en: [violin]
  sg: скри́пка, скри́пки, скри́пці, скри́пку, скри́пкою, скри́пці, скри́пко
  pl: скрипки́, скрипо́к, скрипка́м, скрипки́, скрипка́ми, скрипка́х, скрипки́
  example: Вона́ гра́є на скри́пці. = She plays the violin.
nadiia:
  uk: наді́я
  pos: noun
  gender: f
  en: [hope]
  sg: наді́я, наді́ї, наді́ї, наді́ю, наді́єю, наді́ї, наді́є
  pl: наді́ї, наді́й, наді́ям, наді́ї, наді́ями, наді́ях, наді́ї
  example: У нас ще є наді́я. = We still have hope.
zdiisnytysia:
  uk: здійсни́тися
  pos: verb
  aspect: perfective
  en: [to come true]
  future: здійсню́ся|здійсню́сь, здійсни́шся, здійсни́ться, здійснимо́ся|здійснимо́сь, здійсните́ся|здійсните́сь, здійсня́ться
  past: здійсни́вся, здійсни́лася|здійсни́лась, здійсни́лося|здійсни́лось, здійсни́лися|здійсни́лись
  example: Моя́ мрі́я здійсни́лася! = My dream has come true!
