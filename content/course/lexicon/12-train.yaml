kudy:
  uk: куди́
  pos: adverb
  en: [where to]
  example: Куди́ ти йдеш? = Where are you going?
  moreExamples:
    - Куди́ ї́де цей трамва́й? = Where is this tram going?
    - Куди́ ви ї́дете? Додо́му? = Where are you going? Home?
  note: Де asks where something is; куди́ asks where it is heading.
yikhaty:
  uk: ї́хати
  pos: verb
  aspect: imperfective
  partner: poikhaty
  en: [to go (by transport), to ride]
  present: ї́ду, ї́деш, ї́де, ї́демо, ї́дете, ї́дуть
  past: ї́хав, ї́хала, ї́хало, ї́хали
  imperative: їдь, ї́дьмо, ї́дьте
  example: За́втра я ї́ду до Льво́ва. = Tomorrow I am going to Lviv.
  note: Keep ї́ду (I am riding) apart from іду́ (I am walking). Both the first letter and the stress differ.
tudy:
  uk: туди́
  pos: adverb
  en: [to there, that way]
  example: Я теж іду́ туди́. = I am going there too.
  moreExamples:
    - Туди́ тре́ба ї́хати де́сять хвили́н. = It is a ten-minute ride to get there.
  note: Там is being there; туди́ is going there.
dodomu:
  uk: додо́му
  pos: adverb
  en: [homewards, (to) home]
  example: Я хо́чу додо́му. = I want to go home.
  note: It is for going home. Being at home is вдо́ма.
pishky:
  uk: пі́шки
  pos: adverb
  en: [on foot]
  example: Ми йдемо́ пі́шки. = We are going on foot.
avtobus:
  uk: авто́бус
  pos: noun
  gender: m
  en: [bus, coach]
  sg: авто́бус, авто́буса, авто́бусу|авто́бусові, авто́бус, авто́бусом, авто́бусі, авто́бусе
  pl: авто́буси, авто́бусів, авто́бусам, авто́буси, авто́бусами, авто́бусах, авто́буси
  example: Ось наш авто́бус. = Here is our bus.
tramvai:
  uk: трамва́й
  pos: noun
  gender: m
  en: [tram]
  sg: трамва́й, трамва́я, трамва́ю|трамва́єві, трамва́й, трамва́єм, трамва́ї, трамва́ю
  pl: трамва́ї, трамва́їв, трамва́ям, трамва́ї, трамва́ями, трамва́ях, трамва́ї
  example: Я чека́ю на трамва́й. = I am waiting for the tram.
transport:
  uk: тра́нспорт
  pos: noun
  gender: m
  en: [transport]
  sg: тра́нспорт, тра́нспорту, тра́нспорту|тра́нспортові, тра́нспорт, тра́нспортом, тра́нспорті, тра́нспорте
  example: Тра́нспорт тут деше́вий. = Transport is cheap here.
  moreExamples:
    - Тра́нспорту нема́є, і ми йдемо́ додо́му пі́шки. = There is no transport, so we are going home on foot.
kotryi:
  uk: котри́й
  pos: pronoun
  declension: adjective
  en: [which (in order)]
  example: Котра́ годи́на? = What time is it?
  note: You will meet it mostly in questions about the time.
hodyna:
  uk: годи́на
  pos: noun
  gender: f
  en: [hour, "o'clock"]
  sg: годи́на, годи́ни, годи́ні, годи́ну, годи́ною, годи́ні, годи́но
  pl: годи́ни, годи́н, годи́нам, годи́ни, годи́нами, годи́нах, годи́ни
  example: У нас є одна́ годи́на. = We have one hour.
o:
  uk: о
  pos: preposition
  governs: [loc]
  en: [at (a time)]
  example: Я встаю́ о шо́стій. = I get up at six.
  note: Before a vowel it is об, as in об одина́дцятій.
ob:
  uk: об
  pos: preposition
  governs: [loc]
  en: ["at (a time, before a vowel)"]
  example: Уро́к об одина́дцятій. = The lesson is at eleven.
  moreExamples:
    - Вже деся́та годи́на, а уро́к об одина́дцятій. = It is already ten o'clock, and the lesson is at eleven.
  note: Of the twelve hours only eleven starts with a vowel. All the others take о.
khvylyna:
  uk: хвили́на
  pos: noun
  gender: f
  en: [minute]
  sg: хвили́на, хвили́ни, хвили́ні, хвили́ну, хвили́ною, хвили́ні, хвили́но
  pl: хвили́ни, хвили́н, хвили́нам, хвили́ни, хвили́нами, хвили́нах, хвили́ни
  example: Одну́ хвили́ну, будь ла́ска. = One minute, please.
somyi:
  uk: сьо́мий
  pos: numeral
  declension: adjective
  en: [seventh]
  example: Це сьо́мий по́верх. = This is the seventh floor.
vosmyi:
  uk: во́сьмий
  pos: numeral
  declension: adjective
  en: [eighth]
  example: Ось во́сьмий трамва́й. = Here is the number eight tram.
  moreExamples:
    - "О котрі́й вече́ря: о сьо́мій чи о во́сьмій? = What time is dinner, at seven or at eight?"
deviatyi:
  uk: дев'я́тий
  pos: numeral
  declension: adjective
  en: [ninth]
  example: Дев'я́тий по́верх, а ліфт не працю́є! = The ninth floor, and the lift is not working!
  moreExamples:
    - Сніда́нок о дев'я́тій, а обі́д о двана́дцятій. = Breakfast is at nine, and lunch is at twelve.
desiatyi:
  uk: деся́тий
  pos: numeral
  declension: adjective
  en: [tenth]
  example: Це мій деся́тий день в Украї́ні. = This is my tenth day in Ukraine.
odynadtsiatyi:
  uk: одина́дцятий
  pos: numeral
  declension: adjective
  en: [eleventh]
  example: Я шука́ю одина́дцятий авто́бус. = I am looking for the number eleven bus.
dvanadtsiatyi:
  uk: двана́дцятий
  pos: numeral
  declension: adjective
  en: [twelfth]
  example: Двана́дцятий буди́нок право́руч. = Building number twelve is to the right.
ponedilok:
  uk: понеді́лок
  pos: noun
  gender: m
  en: [Monday]
  sg: понеді́лок, понеді́лка, понеді́лку|понеді́лкові, понеді́лок, понеді́лком, понеді́лку, понеді́лку
  pl: понеді́лки, понеді́лків, понеді́лкам, понеді́лки, понеді́лками, понеді́лках, понеді́лки
  example: Сього́дні понеді́лок. = Today is Monday.
  moreExamples:
    - У понеді́лок я працю́ю, а в четве́р відпочива́ю. = On Monday I work, and on Thursday I rest.
  note: The days of the week have no capital letter.
vivtorok:
  uk: вівто́рок
  pos: noun
  gender: m
  en: [Tuesday]
  sg: вівто́рок, вівто́рка, вівто́рку|вівто́ркові, вівто́рок, вівто́рком, вівто́рку, вівто́рку
  pl: вівто́рки, вівто́рків, вівто́ркам, вівто́рки, вівто́рками, вівто́рках, вівто́рки
  example: У вівто́рок у ме́не уро́к. = I have a lesson on Tuesday.
sereda:
  uk: середа́
  pos: noun
  gender: f
  en: [Wednesday]
  sg: середа́, середи́, середі́, се́реду, середо́ю, середі́, се́редо
  pl: се́реди, се́ред, се́редам, се́реди, се́редами, се́редах, се́реди
  example: За́втра середа́. = Tomorrow is Wednesday.
  note: The stress jumps to the front in у се́реду, on Wednesday.
chetver:
  uk: четве́р
  pos: noun
  gender: m
  en: [Thursday]
  sg: четве́р, четверга́, четвергу́|четверго́ві, четве́р, четверго́м, четвергу́, четвергу́
  pl: четверги́, четвергі́в, четверга́м, четверги́, четверга́ми, четверга́х, четверги́
  example: У четве́р я працю́ю вдо́ма. = On Thursday I am working from home.
  note: A г appears before an ending, as in до четверга́.
piatnytsia:
  uk: п'я́тниця
  pos: noun
  gender: f
  en: [Friday]
  sg: п'я́тниця, п'я́тниці, п'я́тниці, п'я́тницю, п'я́тницею, п'я́тниці, п'я́тнице
  pl: п'я́тниці, п'я́тниць, п'я́тницям, п'я́тниці, п'я́тницями, п'я́тницях, п'я́тниці
  example: Наре́шті п'я́тниця! = Friday at last!
  moreExamples:
    - Ти ї́деш у п'я́тницю чи в субо́ту? = Are you going on Friday or on Saturday? (informal)
subota:
  uk: субо́та
  pos: noun
  gender: f
  en: [Saturday]
  sg: субо́та, субо́ти, субо́ті, субо́ту, субо́тою, субо́ті, субо́то
  pl: субо́ти, субо́т, субо́там, субо́ти, субо́тами, субо́тах, субо́ти
  example: Субо́та — мій улю́блений день. = Saturday is my favourite day.
nedilia:
  uk: неді́ля
  pos: noun
  gender: f
  en: [Sunday]
  sg: неді́ля, неді́лі, неді́лі, неді́лю, неді́лею, неді́лі, неді́ле
  pl: неді́лі, неді́ль, неді́лям, неді́лі, неді́лями, неді́лях, неді́лі
  example: У неді́лю ми відпочива́ємо. = On Sunday we rest.
  note: It means only Sunday. A week is ти́ждень.
tyzhden:
  uk: ти́ждень
  pos: noun
  gender: m
  en: [week]
  sg: ти́ждень, ти́жня, ти́жню|ти́жневі, ти́ждень, ти́жнем, ти́жні, ти́жню
  pl: ти́жні, ти́жнів, ти́жням, ти́жні, ти́жнями, ти́жнях, ти́жні
  example: Я працю́ю весь ти́ждень. = I work all week.
  note: The д and е drop out before an ending, as in два ти́жні.
rozklad:
  uk: ро́зклад
  pos: noun
  gender: m
  en: [timetable, schedule]
  sg: ро́зклад, ро́зкладу, ро́зкладу|ро́зкладові, ро́зклад, ро́зкладом, ро́зкладі, ро́зкладе
  pl: ро́зклади, ро́зкладів, ро́зкладам, ро́зклади, ро́зкладами, ро́зкладах, ро́зклади
  example: Ось наш нови́й ро́зклад. = Here is our new timetable.
  moreExamples:
    - У неді́лю я пишу́ ро́зклад на ти́ждень. = On Sunday I write the timetable for the week.
    - У вівто́рок і се́реду в ме́не і́нший ро́зклад. = On Tuesday and Wednesday I have a different timetable.
kvytok:
  uk: квито́к
  pos: noun
  gender: m
  en: [ticket]
  sg: квито́к, квитка́, квитку́|квитко́ві, квито́к, квитко́м, квитку́, квитку́
  pl: квитки́, квиткі́в, квитка́м, квитки́, квитка́ми, квитка́х, квитки́
  example: Скі́льки ко́штує квито́к? = How much is a ticket?
  note: The о drops out before an ending, as in два квитки́. Do not mix it up with кві́тка, a flower.
poizd:
  uk: по́їзд
  pos: noun
  gender: m
  en: [train]
  sg: по́їзд, по́їзда, по́їзду|по́їздові, по́їзд, по́їздом, по́їзді, по́їзде
  pl: поїзди́, поїзді́в, поїзда́м, поїзди́, поїзда́ми, поїзда́х, поїзди́
  example: Це ^наш по́їзд? = Is this our train?
  note: You will also hear по́тяг, which means the same.
vahon:
  uk: ваго́н
  pos: noun
  gender: m
  en: [carriage, coach (of a train)]
  sg: ваго́н, ваго́на, ваго́ну|ваго́нові, ваго́н, ваго́ном, ваго́ні, ваго́не
  pl: ваго́ни, ваго́нів, ваго́нам, ваго́ни, ваго́нами, ваго́нах, ваго́ни
  example: Де п'я́тий ваго́н? = Where is carriage five?
  moreExamples:
    - Ваш квито́к і па́спорт, будь ла́ска. Ваго́н шо́стий. = Your ticket and passport, please. Carriage six.
    - Мої́ докуме́нти й квито́к у ваго́ні. = My documents and my ticket are in the carriage.
shvydkyi:
  uk: швидки́й
  pos: adjective
  en: [fast, quick]
  example: Тут швидки́й інтерне́т. = The internet is fast here.
  moreExamples:
    - Швидки́й по́їзд прибува́є о сьо́мій ра́нку. = The fast train arrives at seven in the morning.
pasport:
  uk: па́спорт
  pos: noun
  gender: m
  en: [passport]
  sg: па́спорт, па́спорта, па́спорту|па́спортові, па́спорт, па́спортом, па́спорті, па́спорте
  pl: паспорти́, паспорті́в, паспорта́м, паспорти́, паспорта́ми, паспорта́х, паспорти́
  example: Ось мій па́спорт. = Here is my passport.
dokument:
  uk: докуме́нт
  pos: noun
  gender: m
  en: [document, ID]
  sg: докуме́нт, докуме́нта, докуме́нту|докуме́нтові, докуме́нт, докуме́нтом, докуме́нті, докуме́нте
  pl: докуме́нти, докуме́нтів, докуме́нтам, докуме́нти, докуме́нтами, докуме́нтах, докуме́нти
  example: Ва́ші докуме́нти, будь ла́ска. = Your documents, please.
ranok:
  uk: ра́нок
  pos: noun
  gender: m
  en: [morning]
  sg: ра́нок, ра́нку, ра́нку|ра́нкові, ра́нок, ра́нком, ра́нку, ра́нку
  pl: ра́нки, ра́нків, ра́нкам, ра́нки, ра́нками, ра́нках, ра́нки
  example: Яки́й чудо́вий ра́нок! = What a wonderful morning!
  note: After a clock time it is ра́нку, as in о шо́стій ра́нку. Otherwise "in the morning" is вра́нці.
nich:
  uk: ніч
  pos: noun
  gender: f
  en: [night]
  sg: ніч, но́чі, но́чі, ніч, ні́ччю, но́чі, но́че
  pl: но́чі, ноче́й, ноча́м, но́чі, ноча́ми, ноча́х, но́чі
  example: Яка́ ти́ха ніч! = What a quiet night!
  note: It is feminine, although it ends in a consonant.
vidpravliatysia:
  uk: відправля́тися
  pos: verb
  aspect: imperfective
  en: [to depart, to leave]
  present: відправля́юся, відправля́єшся, відправля́ється, відправля́ємося, відправля́єтеся, відправля́ються
  past: відправля́вся, відправля́лася, відправля́лося, відправля́лися
  imperative: відправля́йся, відправля́ймося, відправля́йтеся
  example: Коли́ відправля́ється авто́бус? = When does the bus leave?
  moreExamples:
    - По́їзд відправля́ється о пе́ршій но́чі. = The train leaves at one in the morning.
  note: The word of timetables and announcements, used of trains and buses.
prybuvaty:
  uk: прибува́ти
  pos: verb
  aspect: imperfective
  partner: prybuty
  en: [to arrive (of transport), to get in]
  present: прибува́ю, прибува́єш, прибува́є, прибува́ємо, прибува́єте, прибува́ють
  past: прибува́в, прибува́ла, прибува́ло, прибува́ли
  imperative: прибува́й, прибува́ймо, прибува́йте
  example: По́їзд прибува́є вра́нці. = The train arrives in the morning.
uvaha:
  uk: ува́га
  pos: noun
  gender: f
  en: [attention]
  sg: ува́га, ува́ги, ува́зі, ува́гу, ува́гою, ува́зі, ува́го
  example: Ува́га! Ліфт не працю́є. = Attention! The lift is not working.
  moreExamples:
    - Ува́га! По́їзд прибува́є на пе́ршу платфо́рму, дру́га ко́лія. = Attention! The train is arriving at platform one, track two.
platforma:
  uk: платфо́рма
  pos: noun
  gender: f
  en: [platform]
  sg: платфо́рма, платфо́рми, платфо́рмі, платфо́рму, платфо́рмою, платфо́рмі, платфо́рмо
  pl: платфо́рми, платфо́рм, платфо́рмам, платфо́рми, платфо́рмами, платфо́рмах, платфо́рми
  example: Де тре́тя платфо́рма? = Where is platform three?
koliia:
  uk: ко́лія
  pos: noun
  gender: f
  en: [track (railway)]
  sg: ко́лія, ко́лії, ко́лії, ко́лію, ко́лією, ко́лії, ко́ліє
  pl: ко́лії, ко́лій, ко́ліям, ко́лії, ко́ліями, ко́ліях, ко́лії
  example: Пе́рша ко́лія ліво́руч. = Track one is to the left.
  note: Boards and announcements usually give the number of the track. One platform may serve two tracks.
valiza:
  uk: валі́за
  pos: noun
  gender: f
  en: [suitcase]
  sg: валі́за, валі́зи, валі́зі, валі́зу, валі́зою, валі́зі, валі́зо
  pl: валі́зи, валі́з, валі́зам, валі́зи, валі́зами, валі́зах, валі́зи
  example: Чия́ це валі́за? = Whose suitcase is this?
bahazh:
  uk: бага́ж
  pos: noun
  gender: m
  en: [luggage]
  sg: бага́ж, багажу́, багажу́|багаже́ві, бага́ж, багаже́м, багажі́, бага́же
  example: Це ^ваш бага́ж? = Is this your luggage?
  moreExamples:
    - Таксі́ че́рез п'ять хвили́н, я вже несу́ бага́ж. = The taxi is in five minutes, I am bringing the luggage now.
vazhkyi:
  uk: важки́й
  pos: adjective
  en: [heavy, difficult]
  example: Твій рюкза́к ду́же важки́й. = Your backpack is very heavy.
  moreExamples:
    - Обере́жно, ця валі́за ду́же важка́! = Careful, this suitcase is very heavy!
nesty:
  uk: нести́
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to carry]
  present: несу́, несе́ш, несе́, несемо́, несете́, несу́ть
  past: ніс, несла́, несло́, несли́
  imperative: неси́, несі́мо, несі́ть
  example: Офіціа́нт уже́ несе́ ка́ву. = The waiter is already bringing the coffee.
cherez:
  uk: че́рез
  pos: preposition
  governs: [acc]
  en: [through, across, in (a time from now)]
  example: Уро́к че́рез п'ять хвили́н. = The lesson is in five minutes.
yizdyty:
  uk: ї́здити
  pos: verb
  aspect: imperfective
  en: [to go regularly (by transport)]
  present: ї́жджу, ї́здиш, ї́здить, ї́здимо, ї́здите, ї́здять
  past: ї́здив, ї́здила, ї́здило, ї́здили
  imperative: їздь, ї́здьмо, ї́здьте
  example: Ви ^ча́сто ї́здите до Льво́ва? = Do you often go to Lviv?
  note: It is for repeated trips. One trip in one direction is ї́хати.
khodyty:
  uk: ходи́ти
  pos: verb
  aspect: imperfective
  en: [to go regularly (on foot), to walk about]
  present: ходжу́, хо́диш, хо́дить, хо́димо, хо́дите, хо́дять
  past: ходи́в, ходи́ла, ходи́ло, ходи́ли
  imperative: ходи́, ході́мо, ході́ть
  example: Я ходжу́ на робо́ту пі́шки. = I walk to work.
  note: It is for repeated trips. One trip in one direction is іти́.
podorozhuvaty:
  uk: подорожува́ти
  pos: verb
  aspect: imperfective
  en: [to travel]
  present: подорожу́ю, подорожу́єш, подорожу́є, подорожу́ємо, подорожу́єте, подорожу́ють
  past: подорожува́в, подорожува́ла, подорожува́ло, подорожува́ли
  imperative: подорожу́й, подорожу́ймо, подорожу́йте
  example: Ми лю́бимо подорожува́ти. = We love to travel.
  moreExamples:
    - Ско́ро в доро́гу! Я люблю́ подорожува́ти. = We'll soon be on the road! I love to travel.
doroha:
  uk: доро́га
  pos: noun
  gender: f
  en: [road, journey, way]
  sg: доро́га, доро́ги, доро́зі, доро́гу, доро́гою, доро́зі, доро́го
  pl: доро́ги, дорі́г, доро́гам, доро́ги, доро́гами, доро́гах, доро́ги
  example: Це доро́га на Львів? = Is this the road to Lviv?
  note: Only the stress tells доро́га (a road) from дорога́ (expensive, dear).
dovho:
  uk: до́вго
  pos: adverb
  en: [for a long time]
  example: У неді́лю я до́вго сплю. = On Sunday I sleep for a long time.
  moreExamples:
    - Доро́га га́рна, але́ ї́хати до́вго. = The road is beautiful, but it takes a long time.
skoro:
  uk: ско́ро
  pos: adverb
  en: [soon]
  example: Ско́ро обі́д. = It will soon be lunchtime.
maizhe:
  uk: ма́йже
  pos: adverb
  en: [almost, nearly]
  example: Ми ма́йже вдо́ма. = We are almost home.
  moreExamples:
    - Я ма́йже не ї́жджу авто́бусом, я ходжу́ пі́шки. = I almost never go by bus, I walk.
    - Ще до́вго? — Ні, ми вже ма́йже вдо́ма. = Is it much longer? — No, we are almost home.
nastupnyi:
  uk: насту́пний
  pos: adjective
  en: [next, following]
  example: Яка́ насту́пна зупи́нка? = What is the next stop?
dvadtsiatyi:
  uk: двадця́тий
  pos: numeral
  declension: adjective
  en: [twentieth]
  example: По́їзд відправля́ється о двадця́тій. = The train leaves at 20:00.
  moreExamples:
    - Сього́дні двадця́те тра́вня. = Today is the twentieth of May.
troleibus:
  uk: троле́йбус
  pos: noun
  gender: m
  en: [trolleybus]
  sg: троле́йбус, троле́йбуса, троле́йбусу|троле́йбусові, троле́йбус, троле́йбусом, троле́йбусі, троле́йбусе
  pl: троле́йбуси, троле́йбусів, троле́йбусам, троле́йбуси, троле́йбусами, троле́йбусах, троле́йбуси
  example: Куди́ ї́де цей троле́йбус? = Where does this trolleybus go?
vykhodyty:
  uk: вихо́дити
  pos: verb
  aspect: imperfective
  partner: vyity
  en: [to get off, to go out]
  present: вихо́джу, вихо́диш, вихо́дить, вихо́димо, вихо́дите, вихо́дять
  past: вихо́див, вихо́дила, вихо́дило, вихо́дили
  imperative: вихо́дь, вихо́дьмо, вихо́дьте
  example: Ви ^вихо́дите на насту́пній? = Are you getting off at the next stop?
  note: On a crowded bus, this is how you ask someone to let you past.
vyity:
  uk: ви́йти
  pos: verb
  aspect: perfective
  partner: vykhodyty
  en: [to get off (once), to step out]
  future: ви́йду, ви́йдеш, ви́йде, ви́йдемо, ви́йдете, ви́йдуть
  past: ви́йшов, ви́йшла, ви́йшло, ви́йшли
  imperative: ви́йди, ви́йдімо, ви́йдіть
  example: Де мені́ тре́ба ви́йти? = Where do I need to get off?
avtomat:
  uk: автома́т
  pos: noun
  gender: m
  en: [ticket machine, vending machine]
  sg: автома́т, автома́та, автома́ту|автома́тові, автома́т, автома́том, автома́ті, автома́те
  pl: автома́ти, автома́тів, автома́там, автома́ти, автома́тами, автома́тах, автома́ти
  example: Автома́т не працю́є. = The machine isn't working.
shtraf:
  uk: штраф
  pos: noun
  gender: m
  en: [fine (penalty)]
  sg: штраф, штра́фу, штра́фу|штра́фові, штраф, штра́фом, штра́фі, штра́фе
  pl: штра́фи, штра́фів, штра́фам, штра́фи, штра́фами, штра́фах, штра́фи
  example: Тре́ба плати́ти штраф? = Do I have to pay a fine?
piv-na:
  uk: пів на
  pos: phrase
  en: [half past (half towards the next hour)]
  example: За́раз пів на сьо́му. = It is half past six.
  note: It names the hour that is coming, so пів на сьо́му is 6:30.
chvert:
  uk: чверть
  pos: noun
  gender: f
  en: [quarter]
  sg: чверть, чве́рті, чве́рті, чверть, чве́ртю, чве́рті, чве́рте
  pl: чве́рті, чве́ртей, чве́ртям, чве́рті, чве́ртями, чве́ртях, чве́рті
  example: За́раз чверть на во́сьму. = It is a quarter past seven.
  note: Чверть на во́сьму is 7:15, and за чверть во́сьма is 7:45.
pochynatysia:
  uk: почина́тися
  pos: verb
  aspect: imperfective
  partner: pochatysia
  en: [to begin (of an event)]
  present: почина́юся, почина́єшся, почина́ється, почина́ємося, почина́єтеся, почина́ються
  past: почина́вся, почина́лася, почина́лося, почина́лися
  imperative: почина́йся, почина́ймося, почина́йтеся
  example: Уро́к почина́ється о пів на деся́ту. = The lesson begins at half past nine.
zapizniuvatysia:
  uk: запі́знюватися
  pos: verb
  aspect: imperfective
  partner: zapiznytysia
  en: [to be late]
  present: запі́знююся, запі́знюєшся, запі́знюється, запі́знюємося, запі́знюєтеся, запі́знюються
  past: запі́знювався, запі́знювалася, запі́знювалося, запі́знювалися
  imperative: запі́знюйся, запі́знюймося, запі́знюйтеся
  example: Ви́бач, я запі́знююся. = Sorry, I'm running late.
vchasno:
  uk: вча́сно
  pos: adverb
  en: [on time]
  example: Ти якра́з вча́сно! = You are just in time!
piznishe:
  uk: пізні́ше
  pos: adverb
  en: [later]
  example: Мо́жна тро́хи пізні́ше? = Could we make it a bit later?
trynadtsiatyi:
  uk: трина́дцятий
  pos: numeral
  declension: adjective
  en: [thirteenth]
  example: По́їзд о трина́дцятій годи́ні. = The train is at 13:00.
chotyrnadtsiatyi:
  uk: чотирна́дцятий
  pos: numeral
  declension: adjective
  en: [fourteenth]
  example: За́раз чотирна́дцята три́дцять. = It is 14:30 now.
piatnadtsiatyi:
  uk: п'ятна́дцятий
  pos: numeral
  declension: adjective
  en: [fifteenth]
  example: По́їзд відправля́ється о п'ятна́дцятій. = The train leaves at 15:00.
shistnadtsiatyi:
  uk: шістна́дцятий
  pos: numeral
  declension: adjective
  en: [sixteenth]
  example: Наш по́їзд о шістна́дцятій де́сять. = Our train is at 16:10.
simnadtsiatyi:
  uk: сімна́дцятий
  pos: numeral
  declension: adjective
  en: [seventeenth]
  example: Авто́бус відправля́ється о сімна́дцятій. = The bus leaves at 17:00.
visimnadtsiatyi:
  uk: вісімна́дцятий
  pos: numeral
  declension: adjective
  en: [eighteenth]
  example: Вісімна́дцята — це шо́ста ве́чора. = 18:00 is six in the evening.
deviatnadtsiatyi:
  uk: дев'ятна́дцятий
  pos: numeral
  declension: adjective
  en: [nineteenth]
  example: Оста́нній по́їзд о дев'ятна́дцятій. = The last train is at 19:00.
yasno:
  uk: я́сно
  pos: adverb
  en: [I see, it's clear]
  example: Я́сно, це не наш ваго́н. = I see, this isn't our carriage.
tobto:
  uk: то́бто
  pos: conjunction
  en: [that is, I mean]
  example: О вісімна́дцятій, то́бто о шо́стій. = At 18:00, that is, at six.
nichoho-strashnoho:
  uk: нічо́го страшно́го
  pos: phrase
  en: [no harm done, it's no big deal]
  example: Ви́бачте! — Нічо́го страшно́го. = Sorry! — No harm done.
