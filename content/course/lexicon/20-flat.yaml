oholoshennia:
  uk: оголо́шення
  pos: noun
  gender: n
  en: [advert, notice, announcement]
  sg: оголо́шення, оголо́шення, оголо́шенню, оголо́шення, оголо́шенням, оголо́шенні, оголо́шення
  pl: оголо́шення, оголо́шень, оголо́шенням, оголо́шення, оголо́шеннями, оголо́шеннях, оголо́шення
  example: Я прочита́в ва́ше оголо́шення. = I have read your advert.
orenduvaty:
  uk: орендува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to rent]
  present: оренду́ю, оренду́єш, оренду́є, оренду́ємо, оренду́єте, оренду́ють
  past: орендува́в, орендува́ла, орендува́ло, орендува́ли
  imperative: оренду́й, оренду́ймо, оренду́йте
  example: Ми оренду́ємо кварти́ру в це́нтрі. = We rent a flat in the centre.
  note: What the tenant does. You will also hear винайма́ти and зніма́ти.
variant:
  uk: варіа́нт
  pos: noun
  gender: m
  en: [option, version]
  sg: варіа́нт, варіа́нта, варіа́нту|варіа́нтові, варіа́нт, варіа́нтом, варіа́нті, варіа́нте
  pl: варіа́нти, варіа́нтів, варіа́нтам, варіа́нти, варіа́нтами, варіа́нтах, варіа́нти
  example: Є ще оди́н варіа́нт. = There is one more option.
okremyi:
  uk: окре́мий
  pos: adjective
  en: [separate]
  example: Тут окре́мий вхід. = There is a separate entrance here.
vitalnia:
  uk: віта́льня
  pos: noun
  gender: f
  en: [living room]
  sg: віта́льня, віта́льні, віта́льні, віта́льню, віта́льнею, віта́льні, віта́льне
  pl: віта́льні, віта́лень, віта́льням, віта́льні, віта́льнями, віта́льнях, віта́льні
  example: Го́сті сидя́ть у віта́льні. = The guests are sitting in the living room.
  note: "From віта́ти: the room where you greet people."
zatyshnyi:
  uk: за́тишний
  pos: adjective
  en: [cosy]
  example: Яка́ за́тишна ку́хня! = What a cosy kitchen!
zruchnyi:
  uk: зру́чний
  pos: adjective
  en: [comfortable, convenient]
  example: Це ду́же зру́чне крі́сло. = This is a very comfortable armchair.
umova:
  uk: умо́ва
  pos: noun
  gender: f
  en: [condition, term (of an agreement)]
  sg: умо́ва, умо́ви, умо́ві, умо́ву, умо́вою, умо́ві, умо́во
  pl: умо́ви, умо́в, умо́вам, умо́ви, умо́вами, умо́вах, умо́ви
  example: Які́ умо́ви оре́нди? = What are the terms of the rental?
navproty:
  uk: навпро́ти
  pos: preposition
  governs: [gen]
  en: [opposite]
  example: Апте́ка навпро́ти шко́ли. = The pharmacy is opposite the school.
  note: "It can also stand alone: він живе́ навпро́ти."
temno:
  uk: те́мно
  pos: adverb
  en: [dark, it is dark]
  example: У коридо́рі те́мно. = It is dark in the corridor.
hospodar:
  uk: госпо́дар
  pos: noun
  gender: m
  animate: true
  en: [landlord, owner, host]
  sg: госпо́дар, госпо́даря, госпо́дареві|госпо́дарю, госпо́даря, госпо́дарем, госпо́дареві|госпо́дарі, госпо́дарю
  pl: госпо́дарі, госпо́дарів, госпо́дарям, госпо́дарів, госпо́дарями, госпо́дарях, госпо́дарі
  example: Госпо́дар живе́ навпро́ти. = The landlord lives opposite.
  note: The plural, госпо́дарі, also covers a couple.
hospodynia:
  uk: господи́ня
  pos: noun
  gender: f
  animate: true
  en: [landlady, hostess]
  sg: господи́ня, господи́ні, господи́ні, господи́ню, господи́нею, господи́ні, господи́не
  pl: господи́ні, господи́нь, господи́ням, господи́нь, господи́нями, господи́нях, господи́ні
  example: Господи́ня показа́ла нам кварти́ру. = The landlady showed us the flat.
pidloha:
  uk: підло́га
  pos: noun
  gender: f
  en: [floor (of a room)]
  sg: підло́га, підло́ги, підло́зі, підло́гу, підло́гою, підло́зі, підло́го
  pl: підло́ги, підло́г, підло́гам, підло́ги, підло́гами, підло́гах, підло́ги
  example: Кіт спить на підло́зі. = The cat is sleeping on the floor.
  note: The floor that you walk on. A storey is по́верх.
stelia:
  uk: сте́ля
  pos: noun
  gender: f
  en: [ceiling]
  sg: сте́ля, сте́лі, сте́лі, сте́лю, сте́лею, сте́лі, сте́ле
  pl: сте́лі, стель, сте́лям, сте́лі, сте́лями, сте́лях, сте́лі
  example: Тут висо́ка сте́ля. = The ceiling is high here.
dakh:
  uk: дах
  pos: noun
  gender: m
  en: [roof]
  sg: дах, да́ху, да́ху|да́хові, дах, да́хом, даху́|да́ху, да́ху
  pl: дахи́, дахі́в, даха́м, дахи́, даха́ми, даха́х, дахи́
  example: На даху́ лежи́ть сніг. = There is snow on the roof.
nad:
  uk: над
  pos: preposition
  governs: [ins, acc]
  en: [above, over]
  example: Ла́мпа над столо́м. = The lamp is above the table.
mizh:
  uk: між
  pos: preposition
  governs: [ins, acc]
  en: [between, among]
  example: Ша́фа між вікно́м і лі́жком. = The wardrobe is between the window and the bed.
kutok:
  uk: куто́к
  pos: noun
  gender: m
  en: [corner (of a room)]
  sg: куто́к, кутка́, кутку́|кутко́ві, куто́к, кутко́м, кутку́, кутку́
  pl: кутки́, куткі́в, кутка́м, кутки́, кутка́ми, кутка́х, кутки́
  example: Крі́сло стої́ть у кутку́. = The armchair is in the corner.
  note: A corner seen from inside, never a street corner.
poriad:
  uk: по́ряд
  pos: adverb
  en: [nearby, next to]
  example: Метро́ зо́всім по́ряд. = The metro is very close by.
  note: The same as по́руч. "Next to" is по́ряд з and the instrumental.
pralna-mashyna:
  uk: пра́льна маши́на
  pos: noun
  gender: f
  en: [washing machine]
  sg: пра́льна маши́на, пра́льної маши́ни, пра́льній маши́ні, пра́льну маши́ну, пра́льною маши́ною, пра́льній маши́ні, пра́льна маши́но
  pl: пра́льні маши́ни, пра́льних маши́н, пра́льним маши́нам, пра́льні маши́ни, пра́льними маши́нами, пра́льних маши́нах, пра́льні маши́ни
  example: Пра́льна маши́на стої́ть на ку́хні. = The washing machine is in the kitchen.
dohovir:
  uk: до́говір
  pos: noun
  gender: m
  en: [contract, lease, agreement]
  sg: до́говір, до́говору, до́говору|до́говорові, до́говір, до́говором, до́говорі, до́говоре
  pl: до́говори, до́говорів, до́говорам, до́говори, до́говорами, до́говорах, до́говори
  example: Ось наш до́говір оре́нди. = Here is our lease.
pidpysaty:
  uk: підписа́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to sign]
  future: підпишу́, підпи́шеш, підпи́ше, підпи́шемо, підпи́шете, підпи́шуть
  past: підписа́в, підписа́ла, підписа́ло, підписа́ли
  imperative: підпиши́, підпиші́мо, підпиші́ть
  example: Підпиші́ть тут, будь ла́ска. = Sign here, please.
komunalna-posluha:
  uk: комуна́льна по́слуга
  pos: noun
  gender: f
  en: ["utility (water, heating and so on)"]
  sg: комуна́льна по́слуга, комуна́льної по́слуги, комуна́льній по́слузі, комуна́льну по́слугу, комуна́льною по́слугою, комуна́льній по́слузі, комуна́льна по́слуго
  pl: комуна́льні по́слуги, комуна́льних по́слуг, комуна́льним по́слугам, комуна́льні по́слуги, комуна́льними по́слугами, комуна́льних по́слугах, комуна́льні по́слуги
  example: Хто пла́тить за комуна́льні по́слуги? = Who pays for the utilities?
  note: Nearly always plural. In conversation it is shortened to комуна́лка.
zaplatyty:
  uk: заплати́ти
  pos: verb
  aspect: perfective
  partner: platyty
  governs: [acc, ins, dat]
  en: [to pay]
  future: заплачу́, запла́тиш, запла́тить, запла́тимо, запла́тите, запла́тять
  past: заплати́в, заплати́ла, заплати́ло, заплати́ли
  imperative: заплати́, заплаті́мо, заплаті́ть
  example: Ми вже заплати́ли за мі́сяць. = We have already paid for a month.
  note: Mind the stress in заплачу́. With the stress on the middle syllable it means "I will cry".
pravylo:
  uk: пра́вило
  pos: noun
  gender: n
  en: [rule]
  sg: пра́вило, пра́вила, пра́вилу, пра́вило, пра́вилом, пра́вилі, пра́вило
  pl: пра́вила, пра́вил, пра́вилам, пра́вила, пра́вилами, пра́вилах, пра́вила
  example: У нас є одне́ пра́вило. = We have one rule.
termin:
  uk: те́рмін
  pos: noun
  gender: m
  en: [term (length of time), deadline]
  sg: те́рмін, те́рміну, те́рміну|те́рмінові, те́рмін, те́рміном, те́рміні, те́рміне
  pl: те́рміни, те́рмінів, те́рмінам, те́рміни, те́рмінами, те́рмінах, те́рміни
  example: Те́рмін оре́нди — оди́н рік. = The term of the lease is one year.
krim:
  uk: крім
  pos: preposition
  governs: [gen]
  twins: [окрі́м]
  en: [except, apart from]
  example: Я їм усе́, крім ри́би. = I eat everything except fish.
dozvolyty:
  uk: дозво́лити
  pos: verb
  aspect: perfective
  governs: [dat, acc]
  en: [to allow, to let]
  future: дозво́лю, дозво́лиш, дозво́лить, дозво́лимо, дозво́лите, дозво́лять
  past: дозво́лив, дозво́лила, дозво́лило, дозво́лили
  imperative: дозво́ль, дозво́льмо, дозво́льте
  example: Госпо́дар дозво́лив нам ма́ти кота́. = The landlord has let us have a cat.
  note: The person who is allowed is in the dative.
vlasnyi:
  uk: вла́сний
  pos: adjective
  en: [own]
  example: У ме́не вла́сна кімна́та. = I have my own room.
pereikhaty:
  uk: переї́хати
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: pereizhdzhaty
  en: [to move (house)]
  future: переї́ду, переї́деш, переї́де, переї́демо, переї́дете, переї́дуть
  past: переї́хав, переї́хала, переї́хало, переї́хали
  imperative: переї́дь, переї́дьмо, переї́дьте
  example: Том переї́хав до Ки́єва. = Tom has moved to Kyiv.
postavyty:
  uk: поста́вити
  pos: verb
  aspect: perfective
  partner: stavyty
  governs: [acc]
  en: [to put (upright), to stand something]
  future: поста́влю, поста́виш, поста́вить, поста́вимо, поста́вите, поста́влять
  past: поста́вив, поста́вила, поста́вило, поста́вили
  imperative: поста́в, поста́вмо, поста́вте
  example: Поста́в ча́шку на стіл. = Put the cup on the table.
  note: For what will then stand. What will lie takes покла́сти.
stavyty:
  uk: ста́вити
  pos: verb
  aspect: imperfective
  partner: postavyty
  governs: [acc]
  en: ["to put (upright, as a habit)", to be putting]
  present: ста́влю, ста́виш, ста́вить, ста́вимо, ста́вите, ста́влять
  past: ста́вив, ста́вила, ста́вило, ста́вили
  imperative: став, ста́вмо, ста́вте
  example: Куди́ ви ста́вите взуття́? = Where do you put your shoes?
vysity:
  uk: ви́сіти
  pos: verb
  aspect: imperfective
  en: [to hang, to be hanging]
  present: ви́шу, ви́сиш, ви́сить, ви́симо, ви́сите, ви́сять
  past: ви́сів, ви́сіла, ви́сіло, ви́сіли
  example: Карти́на ви́сить над дива́ном. = The picture hangs above the sofa.
  note: You will also hear it stressed on the ending.
povisyty:
  uk: пові́сити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to hang up, to hang something]
  future: пові́шу, пові́сиш, пові́сить, пові́симо, пові́сите, пові́сять
  past: пові́сив, пові́сила, пові́сило, пові́сили
  imperative: пові́сь, пові́сьмо, пові́сьте
  example: Куди́ пові́сити ку́ртку? = Where shall I hang my jacket?
polytsia:
  uk: поли́ця
  pos: noun
  gender: f
  en: [shelf]
  sg: поли́ця, поли́ці, поли́ці, поли́цю, поли́цею, поли́ці, поли́це
  pl: поли́ці, поли́ць, поли́цям, поли́ці, поли́цями, поли́цях, поли́ці
  example: Словни́к стої́ть на поли́ці. = The dictionary is on the shelf.
  note: Also a berth on a train.
kylym:
  uk: ки́лим
  pos: noun
  gender: m
  en: [rug, carpet]
  sg: ки́лим, ки́лима, ки́лиму|ки́лимові, ки́лим, ки́лимом, ки́лимі, ки́лиме
  pl: килими́, килимі́в, килима́м, килими́, килима́ми, килима́х, килими́
  example: На підло́зі лежи́ть ки́лим. = There is a rug on the floor.
tumbochka:
  uk: ту́мбочка
  pos: noun
  gender: f
  en: [bedside table, small cabinet]
  sg: ту́мбочка, ту́мбочки, ту́мбочці, ту́мбочку, ту́мбочкою, ту́мбочці, ту́мбочко
  pl: ту́мбочки, ту́мбочок, ту́мбочкам, ту́мбочки, ту́мбочками, ту́мбочках, ту́мбочки
  example: Буди́льник стої́ть на ту́мбочці. = The alarm clock is on the bedside table.
vaza:
  uk: ва́за
  pos: noun
  gender: f
  en: [vase]
  sg: ва́за, ва́зи, ва́зі, ва́зу, ва́зою, ва́зі, ва́зо
  pl: ва́зи, ваз, ва́зам, ва́зи, ва́зами, ва́зах, ва́зи
  example: Поста́в кві́ти у ва́зу. = Put the flowers in the vase.
derevianyi:
  uk: дерев'я́ний
  pos: adjective
  en: [wooden]
  example: Тут дерев'я́на підло́га. = The floor here is wooden.
kran:
  uk: кран
  pos: noun
  gender: m
  en: [tap]
  sg: кран, кра́на, кра́ну|кра́нові, кран, кра́ном, кра́ні, кра́не
  pl: кра́ни, кра́нів, кра́нам, кра́ни, кра́нами, кра́нах, кра́ни
  example: У кра́ні нема́є води́. = There is no water in the tap.
tekty:
  uk: текти́
  pos: verb
  aspect: imperfective
  en: [to leak, to flow]
  present: "-, -, тече́, -, -, течу́ть"
  future: "-, -, бу́де текти́|текти́ме, -, -, бу́дуть текти́|текти́муть"
  past: тік, текла́, текло́, текли́
  example: У нас тече́ кран. = Our tap is leaking.
  note: Rivers, taps and roofs all do this.
zlamatysia:
  uk: злама́тися
  pos: verb
  aspect: perfective
  en: [to break, to break down]
  future: злама́юся|злама́юсь, злама́єшся, злама́ється, злама́ємося|злама́ємось, злама́єтеся|злама́єтесь, злама́ються
  past: злама́вся, злама́лася|злама́лась, злама́лося|злама́лось, злама́лися|злама́лись
  example: Ліфт зно́ву злама́вся. = The lift has broken down again.
maister:
  uk: ма́йстер
  pos: noun
  gender: m
  animate: true
  en: [repairman, craftsman]
  sg: ма́йстер, ма́йстра, ма́йстрові|ма́йстру, ма́йстра, ма́йстром, ма́йстрові|ма́йстрі, ма́йстре
  pl: майстри́, майстрі́в, майстра́м, майстрі́в, майстра́ми, майстра́х, майстри́
  example: Тре́ба ви́кликати ма́йстра. = We need to call a repairman.
  note: Anyone skilled whom you call in, from a plumber to an electrician.
remontuvaty:
  uk: ремонтува́ти
  pos: verb
  aspect: imperfective
  partner: vidremontuvaty
  governs: [acc]
  en: [to repair, to be fixing]
  present: ремонту́ю, ремонту́єш, ремонту́є, ремонту́ємо, ремонту́єте, ремонту́ють
  past: ремонтува́в, ремонтува́ла, ремонтува́ло, ремонтува́ли
  imperative: ремонту́й, ремонту́ймо, ремонту́йте
  example: Ма́йстер ремонту́є холоди́льник. = The repairman is fixing the fridge.
rozetka:
  uk: розе́тка
  pos: noun
  gender: f
  en: [socket]
  sg: розе́тка, розе́тки, розе́тці, розе́тку, розе́ткою, розе́тці, розе́тко
  pl: розе́тки, розе́ток, розе́ткам, розе́тки, розе́тками, розе́тках, розе́тки
  example: Розе́тка за ту́мбочкою. = The socket is behind the bedside table.
uvimknuty:
  uk: увімкну́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: vmykaty
  twins: [ввімкну́ти]
  en: [to turn on, to switch on]
  future: увімкну́, увімкне́ш, увімкне́, увімкнемо́, увімкнете́, увімкну́ть
  past: увімкну́в, увімкну́ла, увімкну́ло, увімкну́ли
  imperative: увімкни́, увімкні́мо, увімкні́ть
  example: Увімкни́ сві́тло, будь ла́ска. = Turn on the light, please.
vymknuty:
  uk: ви́мкнути
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: vymykaty
  en: [to turn off, to switch off]
  future: ви́мкну, ви́мкнеш, ви́мкне, ви́мкнемо, ви́мкнете, ви́мкнуть
  past: ви́мкнув, ви́мкнула, ви́мкнуло, ви́мкнули
  imperative: ви́мкни, ви́мкнімо, ви́мкніть
  example: Ви́мкніть телеві́зор, будь ла́ска. = Turn off the television, please.
  note: The stress stays on ви-, which helps to tell it from увімкну́ти.
mokryi:
  uk: мо́крий
  pos: adjective
  en: [wet]
  example: Обере́жно, підло́га мо́кра! = Careful, the floor is wet!
vidro:
  uk: відро́
  pos: noun
  gender: n
  en: [bucket]
  sg: відро́, відра́, відру́, відро́, відро́м, відрі́, відро́
  pl: ві́дра, ві́дер, ві́драм, ві́дра, ві́драми, ві́драх, ві́дра
  example: Принеси́ відро́ води́. = Bring a bucket of water.
poznaiomytysia:
  uk: познайо́митися
  pos: verb
  aspect: perfective
  partner: znaiomytysia
  en: [to meet (for the first time), to get to know]
  future: познайо́млюся|познайо́млюсь, познайо́мишся, познайо́миться, познайо́мимося|познайо́мимось, познайо́митеся|познайо́митесь, познайо́мляться
  past: познайо́мився, познайо́милася|познайо́милась, познайо́милося|познайо́милось, познайо́милися|познайо́мились
  imperative: познайо́мся, познайо́ммося|познайо́ммось, познайо́мтеся|познайо́мтесь
  example: Ми познайо́милися з сусі́дом. = We have met our neighbour.
  note: The person follows з, in the instrumental.
susidnii:
  uk: сусі́дній
  pos: adjective
  en: [next-door, neighbouring]
  example: Апте́ка в сусі́дньому буди́нку. = The pharmacy is in the building next door.
pes:
  uk: пес
  pos: noun
  gender: m
  animate: true
  en: [dog]
  sg: пес, пса, псо́ві|псу, пса, псом, псо́ві|псі|псу, псе
  pl: пси, псів, псам, псів|пси, пса́ми, псах, пси
  example: Це наш стари́й пес. = This is our old dog.
  note: "As common as соба́ка. The е drops out before an ending: пса."
zaprosyty:
  uk: запроси́ти
  pos: verb
  aspect: perfective
  partner: zaproshuvaty
  governs: [acc]
  en: [to invite]
  future: запрошу́, запро́сиш, запро́сить, запро́симо, запро́сите, запро́сять
  past: запроси́в, запроси́ла, запроси́ло, запроси́ли
  imperative: запроси́, запросі́мо, запросі́ть
  example: Сусі́ди запроси́ли нас на чай. = The neighbours invited us for tea.
poprosyty:
  uk: попроси́ти
  pos: verb
  aspect: perfective
  partner: prosyty
  governs: [acc, gen]
  en: [to ask (someone to do something), to ask for]
  future: попрошу́, попро́сиш, попро́сить, попро́симо, попро́сите, попро́сять
  past: попроси́в, попроси́ла, попроси́ло, попроси́ли
  imperative: попроси́, попросі́мо, попросі́ть
  example: Я попрошу́ сусі́да допомогти́. = I will ask the neighbour to help.
  note: For a request. To ask a question is спита́ти.
zavazhaty:
  uk: заважа́ти
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to disturb, to bother, to be in the way]
  present: заважа́ю, заважа́єш, заважа́є, заважа́ємо, заважа́єте, заважа́ють
  past: заважа́в, заважа́ла, заважа́ло, заважа́ли
  imperative: заважа́й, заважа́ймо, заважа́йте
  example: Я вам не ^заважа́ю? = Am I disturbing you?
  note: The person who is bothered is in the dative.
pensionerka:
  uk: пенсіоне́рка
  pos: noun
  gender: f
  animate: true
  en: [pensioner (a woman), retired woman]
  sg: пенсіоне́рка, пенсіоне́рки, пенсіоне́рці, пенсіоне́рку, пенсіоне́ркою, пенсіоне́рці, пенсіоне́рко
  pl: пенсіоне́рки, пенсіоне́рок, пенсіоне́ркам, пенсіоне́рок, пенсіоне́рками, пенсіоне́рках, пенсіоне́рки
  example: На́ша сусі́дка — пенсіоне́рка. = Our neighbour is a pensioner.
  note: A man is пенсіоне́р.
dekilka:
  uk: де́кілька
  pos: numeral
  governs: [gen]
  en: [several, a few]
  cases: де́кілька, декілько́х, декілько́м, де́кілька|декілько́х, декількома́, декілько́х
  example: У ме́не де́кілька пита́нь. = I have several questions.
  note: The same as кі́лька.
shum:
  uk: шум
  pos: noun
  gender: m
  en: [noise]
  sg: шум, шу́му, шу́му|шу́мові, шум, шу́мом, шу́мі, шу́ме
  example: Ви́бачте за шум! = Sorry about the noise!
vidremontuvaty:
  uk: відремонтува́ти
  pos: verb
  aspect: perfective
  partner: remontuvaty
  governs: [acc]
  en: [to repair, to get fixed]
  future: відремонту́ю, відремонту́єш, відремонту́є, відремонту́ємо, відремонту́єте, відремонту́ють
  past: відремонтува́в, відремонтува́ла, відремонтува́ло, відремонтува́ли
  imperative: відремонту́й, відремонту́ймо, відремонту́йте
  example: Сусі́д відремонтува́в наш кран. = The neighbour has fixed our tap.
  note: You will also hear пола́годити.
