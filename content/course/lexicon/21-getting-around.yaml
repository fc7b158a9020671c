marshrut:
  uk: маршру́т
  pos: noun
  gender: m
  en: [route]
  sg: маршру́т, маршру́ту, маршру́ту|маршру́тові, маршру́т, маршру́том, маршру́ті, маршру́те
  pl: маршру́ти, маршру́тів, маршру́там, маршру́ти, маршру́тами, маршру́тах, маршру́ти
  example: Це мій улю́блений маршру́т. = This is my favourite route.
vesty:
  uk: вести́
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to lead, to take (someone on foot)]
  present: веду́, веде́ш, веде́, ведемо́, ведете́, веду́ть
  past: вів, вела́, вело́, вели́
  imperative: веди́, веді́мо, веді́ть
  example: Ма́ма веде́ си́на до шко́ли. = The mother is taking her son to school.
  note: One trip in one direction. A road can also lead somewhere, and вести́ маши́ну is to be at the wheel.
vodyty:
  uk: води́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to drive (a car), to take regularly (on foot)]
  present: воджу́, во́диш, во́дить, во́димо, во́дите, во́дять
  past: води́в, води́ла, води́ло, води́ли
  imperative: води́, воді́мо, воді́ть
  example: Окса́на до́бре во́дить маши́ну. = Oksana drives well.
  note: For being a driver, and for walking someone somewhere regularly. One such walk is вести́.
avtomobil:
  uk: автомобі́ль
  pos: noun
  gender: m
  en: [car, automobile]
  sg: автомобі́ль, автомобі́ля, автомобі́лю|автомобі́леві, автомобі́ль, автомобі́лем, автомобі́лі, автомобі́лю
  pl: автомобі́лі, автомобі́лів, автомобі́лям, автомобі́лі, автомобі́лями, автомобі́лях, автомобі́лі
  example: Чий це автомобі́ль? = Whose car is this?
  note: A little more formal than маши́на.
nosyty:
  uk: носи́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to carry regularly, to wear]
  present: ношу́, но́сиш, но́сить, но́симо, но́сите, но́сять
  past: носи́в, носи́ла, носи́ло, носи́ли
  imperative: носи́, носі́мо, носі́ть
  example: Я за́вжди ношу́ з собо́ю парасо́лю. = I always carry an umbrella with me.
  note: Carrying something somewhere now is нести́. Only носи́ти also means "to wear".
vezty:
  uk: везти́
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to take (by transport), to be driving (someone)]
  present: везу́, везе́ш, везе́, веземо́, везете́, везу́ть
  past: віз, везла́, везло́, везли́
  imperative: вези́, везі́мо, везі́ть
  example: Таксі́ везе́ нас на вокза́л. = The taxi is taking us to the station.
  note: One trip on wheels, with a person or a load. It differs from вести́ by one sound.
vozyty:
  uk: вози́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to take regularly (by transport), to transport]
  present: вожу́, во́зиш, во́зить, во́зимо, во́зите, во́зять
  past: вози́в, вози́ла, вози́ло, вози́ли
  imperative: вози́, возі́мо, возі́ть
  example: Та́то во́зить до́ньку в басе́йн. = The father drives his daughter to the pool.
  note: Я вожу́ is from вози́ти, and я воджу́ from води́ти.
zruchno:
  uk: зру́чно
  pos: adverb
  en: [convenient (it is), comfortably]
  example: Вам тут ^зру́чно? = Are you comfortable here?
  note: The person is in the dative, as in мені́ зру́чно, "it suits me".
miskyi:
  uk: міськи́й
  pos: adjective
  en: [city (of a city), urban]
  example: Це міськи́й авто́бус. = This is a city bus.
shchoranku:
  uk: щора́нку
  pos: adverb
  en: [every morning]
  example: Я щора́нку п'ю ка́ву. = I drink coffee every morning.
mist:
  uk: міст
  pos: noun
  gender: m
  en: [bridge]
  sg: міст, мо́сту|моста́, мо́сту|мосто́ві, міст, мо́стом|мосто́м, мосту́|мо́сті, мо́сте
  pl: мости́, мості́в, моста́м, мости́, моста́ми, моста́х, мости́
  example: Ми ї́демо че́рез міст. = We are driving over the bridge.
  note: The і becomes о before an ending, as in на мосту́. Do not confuse it with мі́сто, a city.
bereh:
  uk: бе́рег
  pos: noun
  gender: m
  en: [bank (of a river), shore]
  sg: бе́рег, бе́рега, бе́регу|бе́регові, бе́рег, бе́регом, бе́резі, бе́регу
  pl: береги́, берегі́в, берега́м, береги́, берега́ми, берега́х, береги́
  example: Я живу́ на лі́вому бе́резі. = I live on the left bank.
perekhid:
  uk: перехі́д
  pos: noun
  gender: m
  en: [crossing (for pedestrians), passage]
  sg: перехі́д, перехо́ду, перехо́ду|перехо́дові, перехі́д, перехо́дом, перехо́ді, перехо́де
  pl: перехо́ди, перехо́дів, перехо́дам, перехо́ди, перехо́дами, перехо́дах, перехо́ди
  example: Де тут перехі́д? = Where is there a crossing?
  note: Also the passage between two metro lines.
perekhrestia:
  uk: перехре́стя
  pos: noun
  gender: n
  en: [crossroads, junction]
  sg: перехре́стя, перехре́стя, перехре́стю, перехре́стя, перехре́стям, перехре́сті, перехре́стя
  pl: перехре́стя, перехре́сть, перехре́стям, перехре́стя, перехре́стями, перехре́стях, перехре́стя
  example: На перехре́сті поверні́ть ліво́руч. = Turn left at the crossroads.
svitlofor:
  uk: світлофо́р
  pos: noun
  gender: m
  en: [traffic lights]
  sg: світлофо́р, світлофо́ра, світлофо́ру|світлофо́рові, світлофо́р, світлофо́ром, світлофо́рі, світлофо́ре
  pl: світлофо́ри, світлофо́рів, світлофо́рам, світлофо́ри, світлофо́рами, світлофо́рах, світлофо́ри
  example: Апте́ка бі́ля світлофо́ра. = The pharmacy is by the traffic lights.
  note: One set of lights is singular.
pereity:
  uk: перейти́
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to cross (on foot)]
  future: перейду́, пере́йдеш, пере́йде, пере́йдемо, пере́йдете, пере́йдуть
  past: перейшо́в, перейшла́, перейшло́, перейшли́
  imperative: перейди́, перейді́мо, перейді́ть
  example: Тут мо́жна перейти́ ву́лицю. = You can cross the street here.
  note: Че́рез is optional, so перейти́ че́рез ву́лицю is right too.
proity:
  uk: пройти́
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to walk (a distance), to get through, to walk past]
  future: пройду́, про́йдеш, про́йде, про́йдемо, про́йдете, про́йдуть
  past: пройшо́в, пройшла́, пройшло́, пройшли́
  imperative: пройди́, пройді́мо, пройді́ть
  example: Ми пройшли́ три кіломе́три. = We have walked three kilometres.
  note: Як пройти́ до…? is the usual way to ask for directions on foot.
diity:
  uk: дійти́
  pos: verb
  aspect: perfective
  en: [to reach (on foot), to walk as far as]
  future: дійду́, ді́йдеш, ді́йде, ді́йдемо, ді́йдете, ді́йдуть
  past: дійшо́в, дійшла́, дійшло́, дійшли́
  imperative: дійди́, дійді́мо, дійді́ть
  example: Ми наре́шті дійшли́ до па́рку. = We finally reached the park.
  note: The prefix до- becomes ді- here. The goal follows до.
pidzemnyi:
  uk: підзе́мний
  pos: adjective
  en: [underground]
  example: Право́руч є підзе́мний перехі́д. = There is an underpass on the right.
kvartal:
  uk: кварта́л
  pos: noun
  gender: m
  en: [block (of streets)]
  sg: кварта́л, кварта́лу, кварта́лу|кварта́лові, кварта́л, кварта́лом, кварта́лі, кварта́ле
  pl: кварта́ли, кварта́лів, кварта́лам, кварта́ли, кварта́лами, кварта́лах, кварта́ли
  example: Пройді́ть ще оди́н кварта́л. = Walk one more block.
peresadka:
  uk: переса́дка
  pos: noun
  gender: f
  en: [change (of transport), transfer]
  sg: переса́дка, переса́дки, переса́дці, переса́дку, переса́дкою, переса́дці, переса́дко
  pl: переса́дки, переса́док, переса́дкам, переса́дки, переса́дками, переса́дках, переса́дки
  example: У нас переса́дка у Льво́ві. = We have a change in Lviv.
  note: To change is зроби́ти переса́дку.
peresisty:
  uk: пересі́сти
  pos: verb
  aspect: perfective
  en: [to change (transport), to change seats]
  future: переся́ду, переся́деш, переся́де, переся́демо, переся́дете, переся́дуть
  past: пересі́в, пересі́ла, пересі́ло, пересі́ли
  imperative: переся́дь, переся́дьмо, переся́дьте
  example: Тут тре́ба пересі́сти на трамва́й. = You need to change to a tram here.
sisty:
  uk: сі́сти
  pos: verb
  aspect: perfective
  partner: sidaty
  en: [to sit down (once), to get on]
  future: ся́ду, ся́деш, ся́де, ся́демо, ся́дете, ся́дуть
  past: сів, сі́ла, сі́ло, сі́ли
  imperative: сядь, ся́дьмо, ся́дьте
  example: Ми сі́ли на авто́бус. = We got on the bus.
  note: You "sit onto" a bus, even if you have to stand.
zupynytysia:
  uk: зупини́тися
  pos: verb
  aspect: perfective
  partner: zupyniatysia
  en: [to come to a stop, to stay (at a hotel)]
  future: зупиню́ся, зупи́нишся, зупи́ниться, зупи́нимося, зупи́нитеся, зупи́няться
  past: зупини́вся, зупини́лася, зупини́лося, зупини́лися
  imperative: зупини́ся, зупині́мося, зупині́ться
  example: Чому́ по́їзд зупини́вся? = Why has the train stopped?
  note: Without -ся, зупини́ти is to stop something else.
zupyniatysia:
  uk: зупиня́тися
  pos: verb
  aspect: imperfective
  partner: zupynytysia
  en: [to stop (regularly), to be stopping]
  present: зупиня́юся, зупиня́єшся, зупиня́ється, зупиня́ємося, зупиня́єтеся, зупиня́ються
  past: зупиня́вся, зупиня́лася, зупиня́лося, зупиня́лися
  imperative: зупиня́йся, зупиня́ймося, зупиня́йтеся
  example: Трамва́й тут не зупиня́ється. = The tram does not stop here.
napriamok:
  uk: на́прямок
  pos: noun
  gender: m
  en: [direction]
  sg: на́прямок, на́прямку, на́прямку|на́прямкові, на́прямок, на́прямком, на́прямку, на́прямку
  pl: на́прямки, на́прямків, на́прямкам, на́прямки, на́прямками, на́прямках, на́прямки
  example: Ми ї́демо в на́прямку це́нтру. = We are going towards the centre.
priamyi:
  uk: прями́й
  pos: adjective
  en: [direct, straight]
  example: Це ^прями́й по́їзд? = Is this a direct train?
doikhaty:
  uk: дої́хати
  pos: verb
  aspect: perfective
  en: [to get to (by transport), to ride as far as]
  future: дої́ду, дої́деш, дої́де, дої́демо, дої́дете, дої́дуть
  past: дої́хав, дої́хала, дої́хало, дої́хали
  imperative: дої́дь, дої́дьмо, дої́дьте
  example: Як дої́хати до вокза́лу? = How do I get to the station?
marshrutka:
  uk: маршру́тка
  pos: noun
  gender: f
  en: [minibus (on a fixed route), marshrutka]
  sg: маршру́тка, маршру́тки, маршру́тці, маршру́тку, маршру́ткою, маршру́тці, маршру́тко
  pl: маршру́тки, маршру́ток, маршру́ткам, маршру́тки, маршру́тками, маршру́тках, маршру́тки
  example: Ось на́ша маршру́тка. = Here is our minibus.
oplatyty:
  uk: оплати́ти
  pos: verb
  aspect: perfective
  governs: [acc, ins]
  en: [to pay for]
  future: оплачу́, опла́тиш, опла́тить, опла́тимо, опла́тите, опла́тять
  past: оплати́в, оплати́ла, оплати́ло, оплати́ли
  imperative: оплати́, оплаті́мо, оплаті́ть
  example: Квито́к мо́жна оплати́ти ка́рткою. = You can pay for the ticket by card.
  note: It takes no за. Compare оплати́ти квито́к and заплати́ти за квито́к.
prykhodyty:
  uk: прихо́дити
  pos: verb
  aspect: imperfective
  partner: pryity
  en: [to come (regularly), to get in (of a train)]
  present: прихо́джу, прихо́диш, прихо́дить, прихо́димо, прихо́дите, прихо́дять
  past: прихо́див, прихо́дила, прихо́дило, прихо́дили
  imperative: прихо́дь, прихо́дьмо, прихо́дьте
  example: Прихо́дьте до нас за́втра! = Come and see us tomorrow!
  note: People do it on foot, but trains and buses do it too.
vyikhaty:
  uk: ви́їхати
  pos: verb
  aspect: perfective
  partner: vyizhdzhaty
  en: [to leave (by transport), to set out]
  future: ви́їду, ви́їдеш, ви́їде, ви́їдемо, ви́їдете, ви́їдуть
  past: ви́їхав, ви́їхала, ви́їхало, ви́їхали
  imperative: ви́їдь, ви́їдьмо, ви́їдьте
  example: Ми ви́їхали о шо́стій. = We left at six.
  note: The stress is on ви- in every form.
vyizhdzhaty:
  uk: виїжджа́ти
  pos: verb
  aspect: imperfective
  partner: vyikhaty
  en: [to be leaving (by transport), to drive out]
  present: виїжджа́ю, виїжджа́єш, виїжджа́є, виїжджа́ємо, виїжджа́єте, виїжджа́ють
  past: виїжджа́в, виїжджа́ла, виїжджа́ло, виїжджа́ли
  imperative: виїжджа́й, виїжджа́ймо, виїжджа́йте
  example: Ми вже виїжджа́ємо. = We are just leaving.
zaikhaty:
  uk: заї́хати
  pos: verb
  aspect: perfective
  en: [to call in (by transport), to drive in]
  future: заї́ду, заї́деш, заї́де, заї́демо, заї́дете, заї́дуть
  past: заї́хав, заї́хала, заї́хало, заї́хали
  imperative: заї́дь, заї́дьмо, заї́дьте
  example: Тре́ба заї́хати в магази́н. = We need to call in at the shop.
  note: Заї́хати по кого́сь is to pick someone up.
pryvezty:
  uk: привезти́
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to bring (by transport)]
  future: привезу́, привезе́ш, привезе́, привеземо́, привезете́, привезу́ть
  past: приві́з, привезла́, привезло́, привезли́
  imperative: привези́, привезі́мо, привезі́ть
  example: Що тобі́ привезти́ зі Льво́ва? = What shall I bring you from Lviv?
  note: Bringing something on foot is принести́.
pidiity:
  uk: підійти́
  pos: verb
  aspect: perfective
  governs: [dat]
  en: [to come up (to), to approach]
  future: підійду́, піді́йдеш, піді́йде, піді́йдемо, піді́йдете, піді́йдуть
  past: підійшо́в, підійшла́, підійшло́, підійшли́
  imperative: підійди́, підійді́мо, підійді́ть
  example: Підійді́ть до ка́си, будь ла́ска. = Please go up to the ticket desk.
zustrichaty:
  uk: зустріча́ти
  pos: verb
  aspect: imperfective
  partner: zustrity
  governs: [acc]
  en: [to be meeting (someone), to welcome]
  present: зустріча́ю, зустріча́єш, зустріча́є, зустріча́ємо, зустріча́єте, зустріча́ють
  past: зустріча́в, зустріча́ла, зустріча́ло, зустріча́ли
  imperative: зустріча́й, зустріча́ймо, зустріча́йте
  example: Хто вас зустріча́є? = Who is meeting you?
peron:
  uk: перо́н
  pos: noun
  gender: m
  en: [platform (at a station)]
  sg: перо́н, перо́ну, перо́ну|перо́нові, перо́н, перо́ном, перо́ні, перо́не
  pl: перо́ни, перо́нів, перо́нам, перо́ни, перо́нами, перо́нах, перо́ни
  example: Я чека́ю на перо́ні. = I am waiting on the platform.
  note: The place where you stand. A numbered one is usually платфо́рма.
vstyhaty:
  uk: встига́ти
  pos: verb
  aspect: imperfective
  partner: vstyhnuty
  twins: [устига́ти]
  en: [to be in time, to manage in time]
  present: встига́ю, встига́єш, встига́є, встига́ємо, встига́єте, встига́ють
  past: встига́в, встига́ла, встига́ло, встига́ли
  imperative: встига́й, встига́ймо, встига́йте
  example: Ми не встига́ємо на по́їзд! = We are not going to make the train!
pisliazavtra:
  uk: післяза́втра
  pos: adverb
  en: [the day after tomorrow]
  example: Бабу́ся приї́де післяза́втра. = Grandma will arrive the day after tomorrow.
zapravka:
  uk: запра́вка
  pos: noun
  gender: f
  en: [petrol station]
  sg: запра́вка, запра́вки, запра́вці, запра́вку, запра́вкою, запра́вці, запра́вко
  pl: запра́вки, запра́вок, запра́вкам, запра́вки, запра́вками, запра́вках, запра́вки
  example: Де тут запра́вка? = Where is there a petrol station?
  note: It takes на, as in на запра́вці.
stoianka:
  uk: стоя́нка
  pos: noun
  gender: f
  en: [car park, taxi rank]
  sg: стоя́нка, стоя́нки, стоя́нці, стоя́нку, стоя́нкою, стоя́нці, стоя́нко
  pl: стоя́нки, стоя́нок, стоя́нкам, стоя́нки, стоя́нками, стоя́нках, стоя́нки
  example: Маши́на на стоя́нці. = The car is in the car park.
pryparkuvaty:
  uk: припаркува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to park]
  future: припарку́ю, припарку́єш, припарку́є, припарку́ємо, припарку́єте, припарку́ють
  past: припаркува́в, припаркува́ла, припаркува́ло, припаркува́ли
  imperative: припарку́й, припарку́ймо, припарку́йте
  example: Де мо́жна припаркува́ти маши́ну? = Where can I park the car?
  note: If you do not name the car, add -ся.
proikhaty:
  uk: прої́хати
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to drive past, to ride (a distance)]
  future: прої́ду, прої́деш, прої́де, прої́демо, прої́дете, прої́дуть
  past: прої́хав, прої́хала, прої́хало, прої́хали
  imperative: прої́дь, прої́дьмо, прої́дьте
  example: Ми прої́хали свою́ зупи́нку! = We have gone past our stop!
vodiiski-prava:
  uk: воді́йські права́
  pos: noun
  gender: pl
  en: [driving licence]
  pl: воді́йські права́, воді́йських прав, воді́йським права́м, воді́йські права́, воді́йськими права́ми, воді́йських права́х, воді́йські права́
  example: Ось мої́ воді́йські права́. = Here is my driving licence.
  note: Always plural, and often just the second word. It is the everyday name; the document itself says посві́дчення водія́.
politseiskyi:
  uk: поліце́йський
  pos: noun
  gender: m
  animate: true
  en: [police officer, policeman]
  sg: поліце́йський, поліце́йського, поліце́йському, поліце́йського, поліце́йським, поліце́йському, поліце́йський
  pl: поліце́йські, поліце́йських, поліце́йським, поліце́йських, поліце́йськими, поліце́йських, поліце́йські
  example: Поліце́йський переві́рив докуме́нти. = The police officer checked the documents.
  note: It takes adjective endings.
harazh:
  uk: гара́ж
  pos: noun
  gender: m
  en: [garage]
  sg: гара́ж, гаража́, гаражу́|гараже́ві, гара́ж, гараже́м, гаражі́, гара́же
  pl: гаражі́, гаражі́в, гаража́м, гаражі́, гаража́ми, гаража́х, гаражі́
  example: Автомобі́ль стої́ть у гаражі́. = The car is in the garage.
mapa:
  uk: ма́па
  pos: noun
  gender: f
  en: [map]
  sg: ма́па, ма́пи, ма́пі, ма́пу, ма́пою, ма́пі, ма́по
  pl: ма́пи, мап, ма́пам, ма́пи, ма́пами, ма́пах, ма́пи
  example: Покажі́ть на ма́пі, будь ла́ска. = Show me on the map, please.
  note: The same as ка́рта, but never a playing card.
benzyn:
  uk: бензи́н
  pos: noun
  gender: m
  en: [petrol]
  sg: бензи́н, бензи́ну, бензи́ну|бензи́нові, бензи́н, бензи́ном, бензи́ні, бензи́не
  example: У нас ма́ло бензи́ну. = We are low on petrol.
nebezpechnyi:
  uk: небезпе́чний
  pos: adjective
  en: [dangerous]
  example: Це небезпе́чне перехре́стя. = This is a dangerous junction.
pamiatnyk:
  uk: па́м'ятник
  pos: noun
  gender: m
  en: [monument, statue]
  sg: па́м'ятник, па́м'ятника, па́м'ятнику|па́м'ятникові, па́м'ятник, па́м'ятником, па́м'ятнику, па́м'ятнику
  pl: па́м'ятники, па́м'ятників, па́м'ятникам, па́м'ятники, па́м'ятниками, па́м'ятниках, па́м'ятники
  example: Зустрі́немося бі́ля па́м'ятника. = Let's meet by the monument.
  note: The person that it honours is in the dative.
sobor:
  uk: собо́р
  pos: noun
  gender: m
  en: [cathedral]
  sg: собо́р, собо́ру, собо́ру|собо́рові, собо́р, собо́ром, собо́рі, собо́ре
  pl: собо́ри, собо́рів, собо́рам, собо́ри, собо́рами, собо́рах, собо́ри
  example: Цей собо́р ду́же стари́й. = This cathedral is very old.
fontan:
  uk: фонта́н
  pos: noun
  gender: m
  en: [fountain]
  sg: фонта́н, фонта́на, фонта́ну|фонта́нові, фонта́н, фонта́ном, фонта́ні, фонта́не
  pl: фонта́ни, фонта́нів, фонта́нам, фонта́ни, фонта́нами, фонта́нах, фонта́ни
  example: Ді́ти бі́гають бі́ля фонта́на. = The children are running about by the fountain.
tsentralnyi:
  uk: центра́льний
  pos: adjective
  en: [central, main]
  example: Де центра́льний вхід? = Where is the main entrance?
istorychnyi:
  uk: істори́чний
  pos: adjective
  en: [historic, historical]
  example: Це істори́чний центр мі́ста. = This is the historic centre of the city.
zolotyi:
  uk: золоти́й
  pos: adjective
  en: [golden, gold]
  example: У не́ї золоте́ се́рце. = She has a heart of gold.
prohulianka:
  uk: прогу́лянка
  pos: noun
  gender: f
  en: [walk, outing]
  sg: прогу́лянка, прогу́лянки, прогу́лянці, прогу́лянку, прогу́лянкою, прогу́лянці, прогу́лянко
  pl: прогу́лянки, прогу́лянок, прогу́лянкам, прогу́лянки, прогу́лянками, прогу́лянках, прогу́лянки
  example: Ході́мо на прогу́лянку! = Let's go for a walk!
pokazuvaty:
  uk: пока́зувати
  pos: verb
  aspect: imperfective
  partner: pokazaty
  governs: [acc, dat]
  en: [to be showing, to show (regularly)]
  present: пока́зую, пока́зуєш, пока́зує, пока́зуємо, пока́зуєте, пока́зують
  past: пока́зував, пока́зувала, пока́зувало, пока́зували
  imperative: пока́зуй, пока́зуймо, пока́зуйте
  example: Том пока́зує нам мі́сто. = Tom is showing us the city.
vhoru:
  uk: вго́ру
  pos: adverb
  twins: [уго́ру]
  en: [up, uphill]
  example: Ця ву́лиця веде́ вго́ру. = This street leads uphill.
  note: The opposite of вниз.
