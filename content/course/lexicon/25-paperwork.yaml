posylka:
  uk: поси́лка
  pos: noun
  gender: f
  en: [parcel, package]
  sg: поси́лка, поси́лки, поси́лці, поси́лку, поси́лкою, поси́лці, поси́лко
  pl: поси́лки, поси́лок, поси́лкам, поси́лки, поси́лками, поси́лках, поси́лки
  example: Вам поси́лка з Кана́ди. = There is a parcel for you from Canada.
poshtomat:
  uk: поштома́т
  pos: noun
  gender: m
  en: [parcel locker]
  sg: поштома́т, поштома́та, поштома́ту|поштома́тові, поштома́т, поштома́том, поштома́ті, поштома́те
  pl: поштома́ти, поштома́тів, поштома́там, поштома́ти, поштома́тами, поштома́тах, поштома́ти
  example: Поси́лка вже в поштома́ті. = The parcel is already in the locker.
  note: You open it with your phone. Many blocks of flats have one by the entrance.
viddilennia:
  uk: відді́лення
  pos: noun
  gender: n
  en: [branch (of a post office or bank), department (in a hospital)]
  sg: відді́лення, відді́лення, відді́ленню, відді́лення, відді́ленням, відді́ленні, відді́лення
  pl: відді́лення, відді́лень, відді́ленням, відді́лення, відді́леннями, відді́леннях, відді́лення
  example: Відді́лення працю́є до во́сьмої. = The branch is open until eight.
konvert:
  uk: конве́рт
  pos: noun
  gender: m
  en: [envelope]
  sg: конве́рт, конве́рта, конве́рту|конве́ртові, конве́рт, конве́ртом, конве́рті, конве́рте
  pl: конве́рти, конве́ртів, конве́ртам, конве́рти, конве́ртами, конве́ртах, конве́рти
  example: Да́йте, будь ла́ска, вели́кий конве́рт. = A large envelope, please.
lystivka:
  uk: листі́вка
  pos: noun
  gender: f
  en: [postcard, greetings card]
  sg: листі́вка, листі́вки, листі́вці, листі́вку, листі́вкою, листі́вці, листі́вко
  pl: листі́вки, листі́вок, листі́вкам, листі́вки, листі́вками, листі́вках, листі́вки
  example: Це листі́вка від ма́ми. = This is a postcard from Mum.
indeks:
  uk: і́ндекс
  pos: noun
  gender: m
  en: [postcode, zip code]
  sg: і́ндекс, і́ндексу, і́ндексу|і́ндексові, і́ндекс, і́ндексом, і́ндексі, і́ндексе
  pl: і́ндекси, і́ндексів, і́ндексам, і́ндекси, і́ндексами, і́ндексах, і́ндекси
  example: Яки́й у вас і́ндекс? = What is your postcode?
  note: It has five digits.
vazhyty:
  uk: ва́жити
  pos: verb
  aspect: imperfective
  en: [to weigh (so much)]
  present: ва́жу, ва́жиш, ва́жить, ва́жимо, ва́жите, ва́жать
  past: ва́жив, ва́жила, ва́жило, ва́жили
  example: Поси́лка ва́жить два кілогра́ми. = The parcel weighs two kilograms.
  note: It says how heavy something is. To put something on the scales is зва́жити.
nadsylaty:
  uk: надсила́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: nadislaty
  en: [to send (regularly), to be sending]
  present: надсила́ю, надсила́єш, надсила́є, надсила́ємо, надсила́єте, надсила́ють
  past: надсила́в, надсила́ла, надсила́ло, надсила́ли
  imperative: надсила́й, надсила́ймо, надсила́йте
  example: Ма́ма ча́сто надсила́є нам листі́вки. = Mum often sends us postcards.
vidpravyty:
  uk: відпра́вити
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to send off, to post]
  future: відпра́влю, відпра́виш, відпра́вить, відпра́вимо, відпра́вите, відпра́влять
  past: відпра́вив, відпра́вила, відпра́вило, відпра́вили
  imperative: відпра́в, відпра́вмо, відпра́вте
  example: Я хо́чу відпра́вити поси́лку. = I want to send off a parcel.
  note: For letters and parcels, надісла́ти means the same.
anketa:
  uk: анке́та
  pos: noun
  gender: f
  en: [questionnaire, application form]
  sg: анке́та, анке́ти, анке́ті, анке́ту, анке́тою, анке́ті, анке́то
  pl: анке́ти, анке́т, анке́там, анке́ти, анке́тами, анке́тах, анке́ти
  example: В анке́ті де́сять пита́нь. = There are ten questions in the questionnaire.
  note: A form that asks about you.
blank:
  uk: бланк
  pos: noun
  gender: m
  en: [blank form, form]
  sg: бланк, бла́нка, бла́нку|бла́нкові, бланк, бла́нком, бла́нку, бла́нку
  pl: бла́нки, бла́нків, бла́нкам, бла́нки, бла́нками, бла́нках, бла́нки
  example: Візьмі́ть нови́й бланк. = Take a new form.
  note: Any printed sheet with gaps to fill in.
zapovnyty:
  uk: запо́внити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to fill in, to fill out]
  future: запо́вню, запо́вниш, запо́внить, запо́внимо, запо́вните, запо́внять
  past: запо́внив, запо́внила, запо́внило, запо́внили
  imperative: запо́вни, запо́внімо, запо́вніть
  example: Запо́вніть анке́ту, будь ла́ска. = Fill in the form, please.
hromadianstvo:
  uk: громадя́нство
  pos: noun
  gender: n
  en: [citizenship, nationality]
  sg: громадя́нство, громадя́нства, громадя́нству, громадя́нство, громадя́нством, громадя́нстві, громадя́нство
  example: Яке́ у вас громадя́нство? = What is your citizenship?
hromadianyn:
  uk: громадя́нин
  pos: noun
  gender: m
  animate: true
  en: [citizen (man)]
  sg: громадя́нин, громадя́нина, громадя́нинові|громадя́нину, громадя́нина, громадя́нином, громадя́нинові|громадя́нині, громадя́нине
  pl: громадя́ни, громадя́н, громадя́нам, громадя́н, громадя́нами, громадя́нах, громадя́ни
  example: Том — громадя́нин Кана́ди. = Tom is a citizen of Canada.
  note: "The plural loses -ин: громадя́ни. You will also hear it stressed on the last syllable."
po-batkovi:
  uk: по ба́тькові
  pos: phrase
  en: [patronymic]
  example: Напиші́ть ім'я́ й по ба́тькові. = Write your first name and patronymic.
  note: Literally "after the father". If you have none, leave the line empty.
mistse-narodzhennia:
  uk: мі́сце наро́дження
  pos: noun
  gender: n
  en: [place of birth]
  sg: мі́сце наро́дження, мі́сця наро́дження, мі́сцю наро́дження, мі́сце наро́дження, мі́сцем наро́дження, мі́сці наро́дження, мі́сце наро́дження
  example: Моє́ мі́сце наро́дження — Львів. = My place of birth is Lviv.
  note: Only мі́сце changes its ending. Date of birth is да́та наро́дження.
simeinyi-stan:
  uk: сіме́йний стан
  pos: noun
  gender: m
  en: [marital status]
  sg: сіме́йний стан, сіме́йного ста́ну, сіме́йному ста́ну|сіме́йному ста́нові, сіме́йний стан, сіме́йним ста́ном, сіме́йному ста́ні, сіме́йний ста́не
  example: Яки́й ваш сіме́йний стан? = What is your marital status?
mistse-prozhyvannia:
  uk: мі́сце прожива́ння
  pos: noun
  gender: n
  en: [place of residence]
  sg: мі́сце прожива́ння, мі́сця прожива́ння, мі́сцю прожива́ння, мі́сце прожива́ння, мі́сцем прожива́ння, мі́сці прожива́ння, мі́сце прожива́ння
  example: Моє́ мі́сце прожива́ння — Ки́їв. = My place of residence is Kyiv.
  note: The official way to ask where you live.
uvazhno:
  uk: ува́жно
  pos: adverb
  en: [carefully, attentively]
  example: Чита́йте ува́жно! = Read carefully!
  note: Ува́жно is with attention, and обере́жно is with caution.
sorokovyi:
  uk: сороко́вий
  pos: numeral
  declension: adjective
  en: [fortieth]
  example: Це його́ сороко́вий день наро́дження. = It is his fortieth birthday.
piatdesiatyi:
  uk: п'ятдеся́тий
  pos: numeral
  declension: adjective
  en: [fiftieth]
  example: Діду́сь народи́вся в п'ятдеся́тому ро́ці. = Grandpa was born in 1950.
shistdesiatyi:
  uk: шістдеся́тий
  pos: numeral
  declension: adjective
  en: [sixtieth]
  example: Це фо́то шістдеся́того ро́ку. = This is a photo from 1960.
simdesiatyi:
  uk: сімдеся́тий
  pos: numeral
  declension: adjective
  en: [seventieth]
  example: Вони́ одружи́лися в сімдеся́тому ро́ці. = They married in 1970.
visimdesiatyi:
  uk: вісімдеся́тий
  pos: numeral
  declension: adjective
  en: [eightieth]
  example: Це фільм вісімдеся́того ро́ку. = This is a film from 1980.
devianostyi:
  uk: дев'яно́стий
  pos: numeral
  declension: adjective
  en: [ninetieth]
  example: Я народи́вся в дев'яно́стому ро́ці. = I was born in 1990.
dvokhtysiachnyi:
  uk: двохти́сячний
  pos: numeral
  declension: adjective
  en: [two-thousandth]
  example: Це було́ у двохти́сячному ро́ці. = That was in the year 2000.
  note: Only for the year 2000 itself. Later years begin with дві ти́сячі.
stolittia:
  uk: столі́ття
  pos: noun
  gender: n
  en: [century]
  sg: столі́ття, столі́ття, столі́ттю, столі́ття, столі́ттям, столі́тті, столі́ття
  pl: столі́ття, столі́ть, столі́ттям, столі́ття, столі́ттями, столі́ттях, столі́ття
  example: Це це́рква одина́дцятого столі́ття. = This is an eleventh-century church.
torik:
  uk: торі́к
  pos: adverb
  en: [last year]
  example: Торі́к я жив у Кана́ді. = Last year I lived in Canada.
  note: Мину́лого ро́ку means the same.
bankomat:
  uk: банкома́т
  pos: noun
  gender: m
  en: [cash machine, ATM]
  sg: банкома́т, банкома́та, банкома́ту|банкома́тові, банкома́т, банкома́том, банкома́ті, банкома́те
  pl: банкома́ти, банкома́тів, банкома́там, банкома́ти, банкома́тами, банкома́тах, банкома́ти
  example: Де тут банкома́т? = Where is there a cash machine here?
zniaty:
  uk: зня́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: znimaty
  en: [to withdraw (money), to take off, to film]
  future: зніму́, зні́меш, зні́ме, зні́мемо, зні́мете, зні́муть
  past: зняв, зняла́, зняло́, зняли́
  imperative: зніми́, знімі́мо, знімі́ть
  example: Мені́ тре́ба зня́ти гро́ші. = I need to withdraw some money.
  note: You take money off a card as you take off a coat.
valiuta:
  uk: валю́та
  pos: noun
  gender: f
  en: [currency, foreign currency]
  sg: валю́та, валю́ти, валю́ті, валю́ту, валю́тою, валю́ті, валю́то
  pl: валю́ти, валю́т, валю́там, валю́ти, валю́тами, валю́тах, валю́ти
  example: Де мо́жна купи́ти валю́ту? = Where can I buy foreign currency?
pin-kod:
  uk: пін-ко́д
  pos: noun
  gender: m
  en: [PIN, PIN code]
  sg: пін-ко́д, пін-ко́ду, пін-ко́ду|пін-ко́дові, пін-ко́д, пін-ко́дом, пін-ко́ді, пін-ко́де
  pl: пін-ко́ди, пін-ко́дів, пін-ко́дам, пін-ко́ди, пін-ко́дами, пін-ко́дах, пін-ко́ди
  example: Я забу́в пін-ко́д. = I have forgotten my PIN.
posluha:
  uk: по́слуга
  pos: noun
  gender: f
  en: [service (that you pay for), favour]
  sg: по́слуга, по́слуги, по́слузі, по́слугу, по́слугою, по́слузі, по́слуго
  pl: по́слуги, по́слуг, по́слугам, по́слуги, по́слугами, по́слугах, по́слуги
  example: Скі́льки ко́штує ця по́слуга? = How much does this service cost?
suma:
  uk: су́ма
  pos: noun
  gender: f
  en: [amount, sum]
  sg: су́ма, су́ми, су́мі, су́му, су́мою, су́мі, су́мо
  pl: су́ми, сум, су́мам, су́ми, су́мами, су́мах, су́ми
  example: Це вели́ка су́ма. = That is a large amount.
perekaz:
  uk: пере́каз
  pos: noun
  gender: m
  en: [money transfer, transfer]
  sg: пере́каз, пере́казу, пере́казу|пере́казові, пере́каз, пере́казом, пере́казі, пере́казе
  pl: пере́кази, пере́казів, пере́казам, пере́кази, пере́казами, пере́казах, пере́кази
  example: Я хо́чу зроби́ти пере́каз. = I want to make a transfer.
podatok:
  uk: пода́ток
  pos: noun
  gender: m
  en: [tax]
  sg: пода́ток, пода́тку, пода́тку|пода́ткові, пода́ток, пода́тком, пода́тку, пода́тку
  pl: пода́тки, пода́тків, пода́ткам, пода́тки, пода́тками, пода́тках, пода́тки
  example: Я плачу́ пода́тки в Украї́ні. = I pay taxes in Ukraine.
porakhuvaty:
  uk: порахува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: rakhuvaty
  en: [to count, to work out]
  future: пораху́ю, пораху́єш, пораху́є, пораху́ємо, пораху́єте, пораху́ють
  past: порахува́в, порахува́ла, порахува́ло, порахува́ли
  imperative: пораху́й, пораху́ймо, пораху́йте
  example: Пораху́йте гро́ші, будь ла́ска. = Count the money, please.
posvidka:
  uk: по́свідка
  pos: noun
  gender: f
  en: [residence permit]
  sg: по́свідка, по́свідки, по́свідці, по́свідку, по́свідкою, по́свідці, по́свідко
  pl: по́свідки, по́свідок, по́свідкам, по́свідки, по́свідками, по́свідках, по́свідки
  example: Ось мій па́спорт і по́свідка. = Here are my passport and residence permit.
  note: A plastic card for foreigners who live in Ukraine.
dovidka:
  uk: до́відка
  pos: noun
  gender: f
  en: [official note, certificate]
  sg: до́відка, до́відки, до́відці, до́відку, до́відкою, до́відці, до́відко
  pl: до́відки, до́відок, до́відкам, до́відки, до́відками, до́відках, до́відки
  example: Мені́ потрі́бна до́відка з робо́ти. = I need a note from work.
  note: A paper from an office or doctor that confirms one fact about you.
pechatka:
  uk: печа́тка
  pos: noun
  gender: f
  en: [official stamp, seal]
  sg: печа́тка, печа́тки, печа́тці, печа́тку, печа́ткою, печа́тці, печа́тко
  pl: печа́тки, печа́ток, печа́ткам, печа́тки, печа́тками, печа́тках, печа́тки
  example: Тут нема́є печа́тки. = There is no stamp here.
  note: The round ink stamp of an office, not a postage stamp.
kopiia:
  uk: ко́пія
  pos: noun
  gender: f
  en: [copy, photocopy]
  sg: ко́пія, ко́пії, ко́пії, ко́пію, ко́пією, ко́пії, ко́піє
  pl: ко́пії, ко́пій, ко́піям, ко́пії, ко́піями, ко́піях, ко́пії
  example: Це ко́пія па́спорта. = This is a copy of the passport.
posolstvo:
  uk: посо́льство
  pos: noun
  gender: n
  en: [embassy]
  sg: посо́льство, посо́льства, посо́льству, посо́льство, посо́льством, посо́льстві, посо́льство
  pl: посо́льства, посо́льств, посо́льствам, посо́льства, посо́льствами, посо́льствах, посо́льства
  example: Де посо́льство Кана́ди? = Where is the Canadian embassy?
derzhavnyi:
  uk: держа́вний
  pos: adjective
  en: [state, state-run]
  example: Це держа́вний банк. = This is a state bank.
ofitsiinyi:
  uk: офіці́йний
  pos: adjective
  en: [official, formal]
  example: Це офіці́йний докуме́нт. = This is an official document.
termin-dii:
  uk: те́рмін ді́ї
  pos: noun
  gender: m
  en: [period of validity, expiry date]
  sg: те́рмін ді́ї, те́рміну ді́ї, те́рміну ді́ї|те́рмінові ді́ї, те́рмін ді́ї, те́рміном ді́ї, те́рміні ді́ї, те́рміне ді́ї
  example: Те́рмін ді́ї — оди́н рік. = It is valid for one year.
  note: Literally "term of action". Only те́рмін changes its ending.
strakhuvannia:
  uk: страхува́ння
  pos: noun
  gender: n
  en: [insurance]
  sg: страхува́ння, страхува́ння, страхува́нню, страхува́ння, страхува́нням, страхува́нні, страхува́ння
  example: Скі́льки ко́штує страхува́ння? = How much does the insurance cost?
protiahom:
  uk: про́тягом
  pos: preposition
  governs: [gen]
  en: [within (a time), during]
  example: Ві́дповідь бу́де про́тягом ти́жня. = There will be an answer within a week.
zaiava:
  uk: зая́ва
  pos: noun
  gender: f
  en: [application, statement]
  sg: зая́ва, зая́ви, зая́ві, зая́ву, зая́вою, зая́ві, зая́во
  pl: зая́ви, зая́в, зая́вам, зая́ви, зая́вами, зая́вах, зая́ви
  example: Напиші́ть зая́ву. = Write an application.
svidotstvo:
  uk: свідо́цтво
  pos: noun
  gender: n
  en: [certificate (of birth or marriage)]
  sg: свідо́цтво, свідо́цтва, свідо́цтву, свідо́цтво, свідо́цтвом, свідо́цтві, свідо́цтво
  pl: свідо́цтва, свідо́цтв, свідо́цтвам, свідо́цтва, свідо́цтвами, свідо́цтвах, свідо́цтва
  example: Ось на́ше свідо́цтво про шлюб. = Here is our marriage certificate.
  note: What it records follows про.
shliub:
  uk: шлюб
  pos: noun
  gender: m
  en: [marriage]
  sg: шлюб, шлю́бу, шлю́бу|шлю́бові, шлюб, шлю́бом, шлю́бі, шлю́бе
  pl: шлю́би, шлю́бів, шлю́бам, шлю́би, шлю́бами, шлю́бах, шлю́би
  example: У них щасли́вий шлюб. = They have a happy marriage.
  note: Шлюб is the marriage, and весі́лля is the celebration.
podaty:
  uk: пода́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to hand in, to submit, to pass (at table)]
  future: пода́м, подаси́, пода́сть, подамо́, подасте́, подаду́ть
  past: пода́в, подала́, подало́, подали́
  imperative: пода́й, пода́ймо, пода́йте
  example: Ми хо́чемо пода́ти зая́ву. = We want to hand in an application.
  note: It changes like да́ти.
zareiestruvatysia:
  uk: зареєструва́тися
  pos: verb
  aspect: perfective
  en: [to register, to sign up]
  future: зареєстру́юся|зареєстру́юсь, зареєстру́єшся, зареєстру́ється, зареєстру́ємося|зареєстру́ємось, зареєстру́єтеся|зареєстру́єтесь, зареєстру́ються
  past: зареєструва́вся, зареєструва́лася|зареєструва́лась, зареєструва́лося|зареєструва́лось, зареєструва́лися|зареєструва́лись
  imperative: зареєстру́йся, зареєстру́ймося|зареєстру́ймось, зареєстру́йтеся|зареєстру́йтесь
  example: Тре́ба зареєструва́тися на са́йті. = You need to register on the website.
zakon:
  uk: зако́н
  pos: noun
  gender: m
  en: [law]
  sg: зако́н, зако́ну, зако́ну|зако́нові, зако́н, зако́ном, зако́ні, зако́не
  pl: зако́ни, зако́нів, зако́нам, зако́ни, зако́нами, зако́нах, зако́ни
  example: Таки́й зако́н. = That is the law.
pravo:
  uk: пра́во
  pos: noun
  gender: n
  en: [right (to do something), law (as a subject)]
  sg: пра́во, пра́ва, пра́ву, пра́во, пра́вом, пра́ві, пра́во
  pl: права́, прав, права́м, права́, права́ми, права́х, права́
  example: Ви ма́єте пра́во тут працюва́ти. = You have the right to work here.
osoba:
  uk: осо́ба
  pos: noun
  gender: f
  animate: true
  en: [person (in official use), individual]
  sg: осо́ба, осо́би, осо́бі, осо́бу, осо́бою, осо́бі, осо́бо
  pl: осо́би, осі́б, осо́бам, осі́б, осо́бами, осо́бах, осо́би
  example: Сто́лик на дві осо́би. = A table for two people.
  note: Used on forms and in bookings. In everyday talk a person is люди́на.
dvoie:
  uk: дво́є
  pos: numeral
  governs: [gen]
  en: [two (people), the two of]
  cases: дво́є, двох, двом, дво́є|двох, двома́, двох
  example: Нас дво́є. = There are two of us.
  note: "For two men, children or a mixed pair. The noun is in the genitive plural: дво́є діте́й."
hromadianka:
  uk: громадя́нка
  pos: noun
  gender: f
  animate: true
  en: [citizen (woman)]
  sg: громадя́нка, громадя́нки, громадя́нці, громадя́нку, громадя́нкою, громадя́нці, громадя́нко
  pl: громадя́нки, громадя́нок, громадя́нкам, громадя́нок, громадя́нками, громадя́нках, громадя́нки
  example: Окса́на — громадя́нка Украї́ни. = Oksana is a citizen of Ukraine.
