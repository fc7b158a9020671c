stavaty:
  uk: става́ти
  pos: verb
  aspect: imperfective
  partner: staty
  en: [to be becoming, to be getting]
  present: стаю́, стає́ш, стає́, стаємо́, стаєте́, стаю́ть
  past: става́в, става́ла, става́ло, става́ли
  imperative: става́й, става́ймо, става́йте
  example: Уве́чері стає́ хо́лодно. = It gets cold in the evening.
  note: Like дава́ти, it loses -ва- in the present.
fakh:
  uk: фах
  pos: noun
  gender: m
  en: [profession, field (of training)]
  sg: фах, фа́ху, фа́ху|фа́хові, фах, фа́хом, фа́ху|фа́хові, фа́ху
  example: Хто ви за фа́хом? = What are you by profession?
  note: What you trained for, whatever job you have now.
osvita:
  uk: осві́та
  pos: noun
  gender: f
  en: [education]
  sg: осві́та, осві́ти, осві́ті, осві́ту, осві́тою, осві́ті, осві́то
  example: У не́ї хоро́ша осві́та. = She has a good education.
dyplom:
  uk: дипло́м
  pos: noun
  gender: m
  en: [degree certificate, diploma]
  sg: дипло́м, дипло́ма, дипло́му|дипло́мові, дипло́м, дипло́мом, дипло́мі, дипло́ме
  pl: дипло́ми, дипло́мів, дипло́мам, дипло́ми, дипло́мами, дипло́мах, дипло́ми
  example: Тара́с ско́ро отри́має дипло́м. = Taras will get his degree soon.
ekonomist:
  uk: економі́ст
  pos: noun
  gender: m
  animate: true
  en: [economist]
  sg: економі́ст, економі́ста, економі́стові|економі́сту, економі́ста, економі́стом, економі́стові|економі́сті|економі́сту, економі́сте
  pl: економі́сти, економі́стів, економі́стам, економі́стів, економі́стами, економі́стах, економі́сти
  example: Мій ба́тько — економі́ст. = My father is an economist.
arkhitektor:
  uk: архіте́ктор
  pos: noun
  gender: m
  animate: true
  en: [architect]
  sg: архіте́ктор, архіте́ктора, архіте́кторові|архіте́ктору, архіте́ктора, архіте́ктором, архіте́кторові|архіте́кторі|архіте́ктору, архіте́кторе
  pl: архіте́ктори, архіте́кторів, архіте́кторам, архіте́кторів, архіте́кторами, архіте́кторах, архіте́ктори
  example: Він хо́че ста́ти архіте́ктором. = He wants to become an architect.
zaimatysia:
  uk: займа́тися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to do (as an occupation), to be busy with]
  present: займа́юся, займа́єшся, займа́ється, займа́ємося, займа́єтеся, займа́ються
  past: займа́вся, займа́лася, займа́лося, займа́лися
  imperative: займа́йся, займа́ймося, займа́йтеся
  example: Я займа́юся бі́знесом. = I am in business.
  note: What you do is in the instrumental, with no preposition.
tsikavytysia:
  uk: ціка́витися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to be interested in]
  present: ціка́влюся, ціка́вишся, ціка́виться, ціка́вимося, ціка́витеся, ціка́вляться
  past: ціка́вився, ціка́вилася, ціка́вилося, ціка́вилися
  imperative: ціка́вся, ціка́вмося, ціка́втеся
  example: Я ціка́влюся істо́рією. = I am interested in history.
  note: The interest is in the instrumental, with no word for "in".
dosvid:
  uk: до́свід
  pos: noun
  gender: m
  en: [experience]
  sg: до́свід, до́свіду, до́свіду|до́свідові, до́свід, до́свідом, до́свіді, до́свіде
  example: У не́ї вели́кий до́свід. = She has a lot of experience.
vchyty:
  uk: вчи́ти
  pos: verb
  aspect: imperfective
  governs: [acc, gen]
  partner: vyvchyty
  twins: [учи́ти]
  en: [to learn, to teach]
  present: вчу, вчиш, вчить, вчимо́, вчите́, вчать
  past: вчив, вчи́ла, вчи́ло, вчи́ли
  imperative: вчи, вчі́мо, вчіть
  example: Я вчу нові́ слова́. = I am learning new words.
  note: With a thing it is "to learn", and with a person "to teach".
reziume:
  uk: резюме́
  pos: noun
  gender: n
  indeclinable: true
  en: [CV, résumé]
  example: Ось моє́ резюме́. = Here is my CV.
  note: Neuter, and it never changes.
fakhivets:
  uk: фахіве́ць
  pos: noun
  gender: m
  animate: true
  en: [specialist, professional]
  sg: фахіве́ць, фахівця́, фахівце́ві|фахівцю́, фахівця́, фахівце́м, фахівце́ві|фахівці́|фахівцю́, фахівцю́
  pl: фахівці́, фахівці́в, фахівця́м, фахівці́в, фахівця́ми, фахівця́х, фахівці́
  example: Вона́ шука́є хоро́шого фахівця́. = She is looking for a good specialist.
firma:
  uk: фі́рма
  pos: noun
  gender: f
  en: [firm, company]
  sg: фі́рма, фі́рми, фі́рмі, фі́рму, фі́рмою, фі́рмі, фі́рмо
  pl: фі́рми, фірм, фі́рмам, фі́рми, фі́рмами, фі́рмах, фі́рми
  example: Це мале́нька фі́рма. = It is a small firm.
korystuvatysia:
  uk: користува́тися
  pos: verb
  aspect: imperfective
  governs: [ins]
  partner: skorystatysia
  en: [to use]
  present: користу́юся, користу́єшся, користу́ється, користу́ємося, користу́єтеся, користу́ються
  past: користува́вся, користува́лася, користува́лося, користува́лися
  imperative: користу́йся, користу́ймося, користу́йтеся
  example: Я рі́дко користу́юся словнико́м. = I rarely use a dictionary.
  note: What you use is in the instrumental. Використо́вувати takes the accusative.
vmity:
  uk: вмі́ти
  pos: verb
  aspect: imperfective
  twins: [умі́ти]
  en: [to know how to, can]
  present: вмі́ю, вмі́єш, вмі́є, вмі́ємо, вмі́єте, вмі́ють
  past: вмів, вмі́ла, вмі́ло, вмі́ли
  example: Я вмі́ю води́ти маши́ну. = I can drive.
  note: For a skill. Могти́ is for what is possible or allowed.
riven:
  uk: рі́вень
  pos: noun
  gender: m
  en: [level]
  sg: рі́вень, рі́вня, рі́вню|рі́вневі, рі́вень, рі́внем, рі́вні, рі́вню
  pl: рі́вні, рі́внів, рі́вням, рі́вні, рі́внями, рі́внях, рі́вні
  example: Яки́й у вас рі́вень? = What level are you?
opysaty:
  uk: описа́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to describe]
  future: опишу́, опи́шеш, опи́ше, опи́шемо, опи́шете, опи́шуть
  past: описа́в, описа́ла, описа́ло, описа́ли
  imperative: опиши́, опиші́мо, опиші́ть
  example: Опиші́ть свій до́свід. = Describe your experience.
nadislaty:
  uk: надісла́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  partner: nadsylaty
  en: [to send]
  future: надішлю́, надішле́ш, надішле́, надішлемо́, надішлете́, надішлю́ть
  past: надісла́в, надісла́ла, надісла́ло, надісла́ли
  imperative: надішли́, надішлі́мо, надішлі́ть
  example: Надішлі́ть мені́ адре́су. = Send me the address.
kolyshnii:
  uk: коли́шній
  pos: adjective
  en: [former, ex-]
  example: Це мій коли́шній коле́га. = This is a former colleague of mine.
spivbesida:
  uk: співбе́сіда
  pos: noun
  gender: f
  en: [job interview]
  sg: співбе́сіда, співбе́сіди, співбе́сіді, співбе́сіду, співбе́сідою, співбе́сіді, співбе́сідо
  pl: співбе́сіди, співбе́сід, співбе́сідам, співбе́сіди, співбе́сідами, співбе́сідах, співбе́сіди
  example: За́втра в ме́не співбе́сіда. = I have a job interview tomorrow.
  note: It takes на, as in на співбе́сіді.
kerivnyk:
  uk: керівни́к
  pos: noun
  gender: m
  animate: true
  en: [manager, head]
  sg: керівни́к, керівника́, керівнико́ві|керівнику́, керівника́, керівнико́м, керівнико́ві|керівнику́, керівнику́
  pl: керівники́, керівникі́в, керівника́м, керівникі́в, керівника́ми, керівника́х, керівники́
  example: Хто керівни́к проє́кту? = Who is the project manager?
keruvaty:
  uk: керува́ти
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to manage, to be in charge of]
  present: керу́ю, керу́єш, керу́є, керу́ємо, керу́єте, керу́ють
  past: керува́в, керува́ла, керува́ло, керува́ли
  imperative: керу́й, керу́ймо, керу́йте
  example: Вона́ керу́є фі́рмою. = She runs a firm.
  note: What you manage is in the instrumental. It is also the formal word for driving.
zarobliaty:
  uk: заробля́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: zarobyty
  en: [to earn]
  present: заробля́ю, заробля́єш, заробля́є, заробля́ємо, заробля́єте, заробля́ють
  past: заробля́в, заробля́ла, заробля́ло, заробля́ли
  imperative: заробля́й, заробля́ймо, заробля́йте
  example: Він до́бре заробля́є. = He earns good money.
skladnyi:
  uk: складни́й
  pos: adjective
  en: [complicated, difficult]
  example: Це складне́ пита́ння. = That is a difficult question.
zaproponuvaty:
  uk: запропонува́ти
  pos: verb
  aspect: perfective
  partner: proponuvaty
  governs: [acc, dat]
  en: [to offer (once), to suggest]
  future: запропону́ю, запропону́єш, запропону́є, запропону́ємо, запропону́єте, запропону́ють
  past: запропонува́в, запропонува́ла, запропонува́ло, запропонува́ли
  imperative: запропону́й, запропону́ймо, запропону́йте
  example: Мені́ запропонува́ли робо́ту! = I have been offered a job!
pohodytysia:
  uk: пого́дитися
  pos: verb
  aspect: perfective
  partner: pohodzhuvatysia
  en: [to agree]
  future: пого́джуся, пого́дишся, пого́диться, пого́димося, пого́дитеся, пого́дяться
  past: пого́дився, пого́дилася, пого́дилося, пого́дилися
  imperative: пого́дься, пого́дьмося, пого́дьтеся
  example: Вона́ поду́мала й пого́дилася. = She thought about it and agreed.
  note: You agree з a person, and на an offer.
serioznyi:
  uk: серйо́зний
  pos: adjective
  en: [serious]
  example: Це серйо́зна компа́нія. = This is a serious company.
vvazhaty:
  uk: вважа́ти
  pos: verb
  aspect: imperfective
  governs: [acc, ins]
  en: [to consider, to think]
  present: вважа́ю, вважа́єш, вважа́є, вважа́ємо, вважа́єте, вважа́ють
  past: вважа́в, вважа́ла, вважа́ло, вважа́ли
  imperative: вважа́й, вважа́ймо, вважа́йте
  example: Я вважа́ю його́ дру́гом. = I consider him a friend.
  note: The person is in the accusative, and what you consider them in the instrumental. Я вважа́ю, що… gives an opinion.
pratsovytyi:
  uk: працьови́тий
  pos: adjective
  en: [hard-working]
  example: Вона́ ду́же працьови́та люди́на. = She is a very hard-working person.
nachalnyk:
  uk: нача́льник
  pos: noun
  gender: m
  animate: true
  en: [boss, chief]
  sg: нача́льник, нача́льника, нача́льникові|нача́льнику, нача́льника, нача́льником, нача́льникові|нача́льнику, нача́льнику
  pl: нача́льники, нача́льників, нача́льникам, нача́льників, нача́льниками, нача́льниках, нача́льники
  example: Богда́н — мій нови́й нача́льник. = Bohdan is my new boss.
sekretar:
  uk: секрета́р
  pos: noun
  gender: m
  animate: true
  en: [secretary]
  sg: секрета́р, секретаря́, секретаре́ві|секретарю́, секретаря́, секретаре́м, секретаре́ві|секретарі́|секретарю́, секрета́рю
  pl: секретарі́, секретарі́в, секретаря́м, секретарі́в, секретаря́ми, секретаря́х, секретарі́
  example: Ключ у секретаря́. = The secretary has the key.
viddil:
  uk: ві́дділ
  pos: noun
  gender: m
  en: [department]
  sg: ві́дділ, ві́дділу, ві́дділу|ві́дділові, ві́дділ, ві́дділом, ві́дділі, ві́дділе
  pl: ві́дділи, ві́дділів, ві́дділам, ві́дділи, ві́дділами, ві́дділах, ві́дділи
  example: Я працю́ю в цьо́му ві́дділі. = I work in this department.
noutbuk:
  uk: ноутбу́к
  pos: noun
  gender: m
  en: [laptop]
  sg: ноутбу́к, ноутбу́ка, ноутбу́ку|ноутбу́кові, ноутбу́к, ноутбу́ком, ноутбу́ці|ноутбу́ку, ноутбу́ку
  pl: ноутбу́ки, ноутбу́ків, ноутбу́кам, ноутбу́ки, ноутбу́ками, ноутбу́ках, ноутбу́ки
  example: Де мій ноутбу́к? = Where is my laptop?
prynter:
  uk: при́нтер
  pos: noun
  gender: m
  en: [printer]
  sg: при́нтер, при́нтера, при́нтеру|при́нтерові, при́нтер, при́нтером, при́нтері, при́нтере
  pl: при́нтери, при́нтерів, при́нтерам, при́нтери, при́нтерами, при́нтерах, при́нтери
  example: При́нтер зно́ву не працю́є. = The printer is not working again.
nadrukuvaty:
  uk: надрукува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to print, to type]
  future: надруку́ю, надруку́єш, надруку́є, надруку́ємо, надруку́єте, надруку́ють
  past: надрукува́в, надрукува́ла, надрукува́ло, надрукува́ли
  imperative: надруку́й, надруку́ймо, надруку́йте
  example: Надруку́йте цю сторі́нку, будь ла́ска. = Print this page, please.
  note: For a printer, роздрукува́ти does as well.
yidalnia:
  uk: їда́льня
  pos: noun
  gender: f
  en: [canteen, dining room]
  sg: їда́льня, їда́льні, їда́льні, їда́льню, їда́льнею, їда́льні, їда́льне
  pl: їда́льні, їда́лень, їда́льням, їда́льні, їда́льнями, їда́льнях, їда́льні
  example: Ми обі́даємо в їда́льні. = We have lunch in the canteen.
poiasnyty:
  uk: поясни́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  partner: poiasniuvaty
  en: [to explain]
  future: поясню́, поя́сниш, поя́снить, поя́снимо, поя́сните, поя́снять
  past: поясни́в, поясни́ла, поясни́ло, поясни́ли
  imperative: поясни́, поясні́мо, поясні́ть
  example: Поясні́ть ще раз, будь ла́ска. = Explain again, please.
zvertatysia:
  uk: зверта́тися
  pos: verb
  aspect: imperfective
  partner: zvernutysia
  en: [to turn to (for help), to address]
  present: зверта́юся, зверта́єшся, зверта́ється, зверта́ємося, зверта́єтеся, зверта́ються
  past: зверта́вся, зверта́лася, зверта́лося, зверта́лися
  imperative: зверта́йся, зверта́ймося, зверта́йтеся
  example: Як до вас зверта́тися? = How should I address you?
  note: The person follows до. After thanks, Зверта́йтеся! means "Any time!"
povynen:
  uk: пови́нен
  pos: adjective
  en: [must, supposed to]
  pl: пови́нні, -, -, -, -, -
  m: пови́нен|пови́нний, -, -, -, -, -
  f: пови́нна, -, -, -, -, -
  n: пови́нне, -, -, -, -, -
  example: Я пови́нен іти́. = I must go.
  note: It matches whoever has the duty, so він пови́нен, вона́ пови́нна, ми пови́нні.
prezentatsiia:
  uk: презента́ція
  pos: noun
  gender: f
  en: [presentation]
  sg: презента́ція, презента́ції, презента́ції, презента́цію, презента́цією, презента́ції, презента́ціє
  pl: презента́ції, презента́цій, презента́ціям, презента́ції, презента́ціями, презента́ціях, презента́ції
  example: Я готу́ю презента́цію. = I am preparing a presentation.
konferentsiia:
  uk: конфере́нція
  pos: noun
  gender: f
  en: [conference]
  sg: конфере́нція, конфере́нції, конфере́нції, конфере́нцію, конфере́нцією, конфере́нції, конфере́нціє
  pl: конфере́нції, конфере́нцій, конфере́нціям, конфере́нції, конфере́нціями, конфере́нціях, конфере́нції
  example: Богда́н за́раз на конфере́нції. = Bohdan is at a conference just now.
uchasnyk:
  uk: уча́сник
  pos: noun
  gender: m
  animate: true
  en: [participant]
  sg: уча́сник, уча́сника, уча́сникові|уча́снику, уча́сника, уча́сником, уча́сникові|уча́снику, уча́снику
  pl: уча́сники, уча́сників, уча́сникам, уча́сників, уча́сниками, уча́сниках, уча́сники
  example: Усі́ уча́сники вже тут. = All the participants are already here.
braty-uchast:
  uk: бра́ти у́часть
  pos: verb
  aspect: imperfective
  en: [to take part]
  present: беру́ у́часть, бере́ш у́часть, бере́ у́часть, беремо́ у́часть, берете́ у́часть, беру́ть у́часть
  past: брав у́часть, бра́ла у́часть, бра́ло у́часть, бра́ли у́часть
  imperative: бери́ у́часть, бері́мо у́часть, бері́ть у́часть
  example: Я беру́ у́часть у конфере́нції. = I am taking part in a conference.
  note: The event follows у and is in the locative.
vidbutysia:
  uk: відбу́тися
  pos: verb
  aspect: perfective
  partner: vidbuvatysia
  en: [to take place]
  future: відбу́дуся, відбу́дешся, відбу́деться, відбу́демося, відбу́детеся, відбу́дуться
  past: відбу́вся, відбула́ся, відбуло́ся, відбули́ся
  example: Зу́стріч відбу́деться за́втра. = The meeting will take place tomorrow.
  note: For planned events. What happens by chance takes ста́тися.
tryvaty:
  uk: трива́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to last, to go on]
  present: трива́ю, трива́єш, трива́є, трива́ємо, трива́єте, трива́ють
  past: трива́в, трива́ла, трива́ло, трива́ли
  example: Уро́к трива́є годи́ну. = The lesson lasts an hour.
  note: The length of time is in the accusative.
vidsotok:
  uk: відсо́ток
  pos: noun
  gender: m
  en: [per cent]
  sg: відсо́ток, відсо́тка, відсо́тку|відсо́ткові, відсо́ток, відсо́тком, відсо́тку, відсо́тку
  pl: відсо́тки, відсо́тків, відсо́ткам, відсо́тки, відсо́тками, відсо́тках, відсо́тки
  example: Я впе́внений на сто відсо́тків. = I am a hundred per cent sure.
uspishnyi:
  uk: успі́шний
  pos: adjective
  en: [successful]
  example: Це був успі́шний рік. = It was a successful year.
tema:
  uk: те́ма
  pos: noun
  gender: f
  en: [topic, subject]
  sg: те́ма, те́ми, те́мі, те́му, те́мою, те́мі, те́мо
  pl: те́ми, тем, те́мам, те́ми, те́мами, те́мах, те́ми
  example: Це ціка́ва те́ма. = That is an interesting topic.
ispyt:
  uk: і́спит
  pos: noun
  gender: m
  en: [exam]
  sg: і́спит, і́спиту, і́спиту|і́спитові, і́спит, і́спитом, і́спиті, і́спите
  pl: і́спити, і́спитів, і́спитам, і́спити, і́спитами, і́спитах, і́спити
  example: Коли́ в те́бе і́спит? = When is your exam?
  note: The subject follows з, as in і́спит з істо́рії.
ekzamen:
  uk: екза́мен
  pos: noun
  gender: m
  en: [exam, examination]
  sg: екза́мен, екза́мену, екза́мену|екза́менові, екза́мен, екза́меном, екза́мені, екза́мене
  pl: екза́мени, екза́менів, екза́менам, екза́мени, екза́менами, екза́менах, екза́мени
  example: Екза́мен трива́є дві годи́ни. = The exam lasts two hours.
  note: The same as і́спит. You will hear both.
sklasty:
  uk: скла́сти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to pass (an exam), to put together]
  future: складу́, складе́ш, складе́, складемо́, складете́, складу́ть
  past: склав, скла́ла, скла́ло, скла́ли
  imperative: склади́, складі́мо, складі́ть
  example: Е́мма скла́ла і́спит! = Emma has passed her exam!
zdaty:
  uk: зда́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to hand in, to pass (an exam)]
  future: здам, здаси́, здасть, здамо́, здасте́, здаду́ть
  past: здав, здала́, здало́, здали́
  imperative: здай, зда́ймо, зда́йте
  example: Час зда́ти зо́шити. = It is time to hand in the exercise books.
  note: It goes like да́ти. Many people say зда́ти екза́мен, but teachers prefer скла́сти.
otsinka:
  uk: оці́нка
  pos: noun
  gender: f
  en: [mark, grade]
  sg: оці́нка, оці́нки, оці́нці, оці́нку, оці́нкою, оці́нці, оці́нко
  pl: оці́нки, оці́нок, оці́нкам, оці́нки, оці́нками, оці́нках, оці́нки
  example: Яка́ в те́бе оці́нка? = What mark did you get?
pidruchnyk:
  uk: підру́чник
  pos: noun
  gender: m
  en: [textbook]
  sg: підру́чник, підру́чника, підру́чнику|підру́чникові, підру́чник, підру́чником, підру́чнику, підру́чнику
  pl: підру́чники, підру́чників, підру́чникам, підру́чники, підру́чниками, підру́чниках, підру́чники
  example: Відкри́йте підру́чник. = Open the textbook.
hramatyka:
  uk: грама́тика
  pos: noun
  gender: f
  en: [grammar]
  sg: грама́тика, грама́тики, грама́тиці, грама́тику, грама́тикою, грама́тиці, грама́тико
  example: Грама́тика не така́ складна́. = Grammar is not so difficult.
rechennia:
  uk: ре́чення
  pos: noun
  gender: n
  en: [sentence]
  sg: ре́чення, ре́чення, ре́ченню, ре́чення, ре́ченням, ре́ченні, ре́чення
  pl: ре́чення, ре́чень, ре́ченням, ре́чення, ре́ченнями, ре́ченнях, ре́чення
  example: Прочита́йте пе́рше ре́чення. = Read the first sentence.
zaniattia:
  uk: заня́ття
  pos: noun
  gender: n
  en: [class, lesson, occupation]
  sg: заня́ття, заня́ття, заня́ттю, заня́ття, заня́ттям, заня́тті, заня́ття
  pl: заня́ття, заня́ть, заня́ттям, заня́ття, заня́ттями, заня́ттях, заня́ття
  example: Заня́ття почина́ється о дев'я́тій. = The class starts at nine.
  note: A class for adults or at university. At school it is уро́к.
povtoriuvaty:
  uk: повто́рювати
  pos: verb
  aspect: imperfective
  partner: povtoryty
  governs: [acc]
  en: [to revise, to keep repeating]
  present: повто́рюю, повто́рюєш, повто́рює, повто́рюємо, повто́рюєте, повто́рюють
  past: повто́рював, повто́рювала, повто́рювало, повто́рювали
  imperative: повто́рюй, повто́рюймо, повто́рюйте
  example: Я щодня́ повто́рюю слова́. = I revise the words every day.
