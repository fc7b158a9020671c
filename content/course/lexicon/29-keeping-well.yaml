pryiom:
  uk: прийо́м
  pos: noun
  gender: m
  en: [appointment (with a doctor or official), reception]
  sg: прийо́м, прийо́му, прийо́му|прийо́мові, прийо́м, прийо́мом, прийо́мі, прийо́ме
  pl: прийо́ми, прийо́мів, прийо́мам, прийо́ми, прийо́мами, прийо́мах, прийо́ми
  example: Я йду на прийо́м до лі́каря. = I am going to an appointment with the doctor.
  note: You go на прийо́м, and while you are there you are на прийо́мі.
zapysatysia:
  uk: записа́тися
  pos: verb
  aspect: perfective
  en: [to make an appointment, to sign up]
  future: запишу́ся, запи́шешся, запи́шеться, запи́шемося, запи́шетеся, запи́шуться
  past: записа́вся, записа́лася, записа́лося, записа́лися
  imperative: запиши́ся, запиші́мося, запиші́ться
  example: Я хо́чу записа́тися до лі́каря. = I want to make an appointment with the doctor.
  note: "Literally \"to write yourself in\": до a person, на a day or a class."
patsiient:
  uk: паціє́нт
  pos: noun
  gender: m
  animate: true
  en: [patient]
  sg: паціє́нт, паціє́нта, паціє́нтові|паціє́нту, паціє́нта, паціє́нтом, паціє́нтові|паціє́нті, паціє́нте
  pl: паціє́нти, паціє́нтів, паціє́нтам, паціє́нтів, паціє́нтами, паціє́нтах, паціє́нти
  example: Лі́кар чека́є на паціє́нта. = The doctor is waiting for a patient.
medsestra:
  uk: медсестра́
  pos: noun
  gender: f
  animate: true
  en: [nurse]
  sg: медсестра́, медсестри́, медсестрі́, медсестру́, медсестро́ю, медсестрі́, медсе́стро
  pl: медсе́стри, медсесте́р, медсе́страм, медсесте́р, медсе́страми, медсе́страх, медсе́стри
  example: Медсестра́ за́раз при́йде. = The nurse will come in a moment.
  note: A "medical sister". It changes just as сестра́ does.
zakhvority:
  uk: захворі́ти
  pos: verb
  aspect: perfective
  partner: khvority
  en: [to fall ill]
  future: захворі́ю, захворі́єш, захворі́є, захворі́ємо, захворі́єте, захворі́ють
  past: захворі́в, захворі́ла, захворі́ло, захворі́ли
  example: Здає́ться, я захворі́в. = I think I have fallen ill.
  note: Я захворі́в or я захворі́ла is the usual way to say that you are ill now.
khvority:
  uk: хворі́ти
  pos: verb
  aspect: imperfective
  partner: zakhvority
  en: [to be ill]
  present: хворі́ю, хворі́єш, хворі́є, хворі́ємо, хворі́єте, хворі́ють
  past: хворі́в, хворі́ла, хворі́ло, хворі́ли
  imperative: хворі́й, хворі́ймо, хворі́йте
  example: Я рі́дко хворі́ю. = I am rarely ill.
  note: The illness follows на, in the accusative.
zastuda:
  uk: засту́да
  pos: noun
  gender: f
  en: [a cold]
  sg: засту́да, засту́ди, засту́ді, засту́ду, засту́дою, засту́ді, засту́до
  pl: засту́ди, засту́д, засту́дам, засту́ди, засту́дами, засту́дах, засту́ди
  example: Це звича́йна засту́да. = It is an ordinary cold.
hryp:
  uk: грип
  pos: noun
  gender: m
  en: [flu]
  sg: грип, гри́пу, гри́пу|гри́пові, грип, гри́пом, гри́пі, гри́пе
  example: Узи́мку я хворі́в на грип. = I had flu in the winter.
nezhyt:
  uk: не́жить
  pos: noun
  gender: m
  en: [runny nose]
  sg: не́жить, не́житю, не́житю|не́житеві, не́жить, не́житем, не́житі, не́житю
  example: У ме́не си́льний не́жить. = I have a very runny nose.
  note: It is masculine, like ка́шель.
bil:
  uk: біль
  pos: noun
  gender: m
  en: [pain, ache]
  sg: біль, бо́лю, бо́лю|бо́леві, біль, бо́лем, бо́лі|бо́лю, бо́лю
  pl: бо́лі, бо́лів, бо́лям, бо́лі, бо́лями, бо́лях, бо́лі
  example: У ме́не си́льний головни́й біль. = I have a bad headache.
  note: "It is masculine, and its і becomes о before an ending: від бо́лю."
vidchuvaty:
  uk: відчува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: vidchuty
  en: [to feel (something), to sense]
  present: відчува́ю, відчува́єш, відчува́є, відчува́ємо, відчува́єте, відчува́ють
  past: відчува́в, відчува́ла, відчува́ло, відчува́ли
  imperative: відчува́й, відчува́ймо, відчува́йте
  example: Я відчува́ю біль у спи́ні. = I feel a pain in my back.
  note: It says what you feel. For how you feel, use почува́тися.
dykhaty:
  uk: ди́хати
  pos: verb
  aspect: imperfective
  en: [to breathe]
  present: ди́хаю, ди́хаєш, ди́хає, ди́хаємо, ди́хаєте, ди́хають
  past: ди́хав, ди́хала, ди́хало, ди́хали
  imperative: ди́хай, ди́хаймо, ди́хайте
  example: Мені́ ва́жко ди́хати. = It is hard for me to breathe.
tysk:
  uk: тиск
  pos: noun
  gender: m
  en: [blood pressure, pressure]
  sg: тиск, ти́ску, ти́ску|ти́скові, тиск, ти́ском, ти́ску, ти́ску
  example: У бабу́сі висо́кий тиск. = Grandma has high blood pressure.
shlunok:
  uk: шлу́нок
  pos: noun
  gender: m
  en: [stomach (the organ)]
  sg: шлу́нок, шлу́нка, шлу́нку|шлу́нкові, шлу́нок, шлу́нком, шлу́нку, шлу́нку
  pl: шлу́нки, шлу́нків, шлу́нкам, шлу́нки, шлу́нками, шлу́нках, шлу́нки
  example: Пі́сля ка́ви боли́ть шлу́нок. = My stomach hurts after coffee.
  note: The organ itself. Живі́т is the whole belly.
slabkyi:
  uk: слабки́й
  pos: adjective
  en: [weak]
  example: Пі́сля гри́пу він ще слабки́й. = He is still weak after the flu.
sukhyi:
  uk: сухи́й
  pos: adjective
  en: [dry]
  example: У ме́не сухи́й ка́шель. = I have a dry cough.
hlybokyi:
  uk: глибо́кий
  pos: adjective
  en: [deep]
  example: Це о́зеро ду́же глибо́ке. = This lake is very deep.
analiz:
  uk: ана́ліз
  pos: noun
  gender: m
  en: [test (medical), analysis]
  sg: ана́ліз, ана́лізу, ана́лізу|ана́лізові, ана́ліз, ана́лізом, ана́лізі, ана́лізе
  pl: ана́лізи, ана́лізів, ана́лізам, ана́лізи, ана́лізами, ана́лізах, ана́лізи
  example: Вам потрі́бно зроби́ти ана́ліз кро́ві. = You need to have a blood test.
  note: To have a test is зроби́ти ана́ліз, or зда́ти ана́ліз, to "hand it in".
skarzhytysia:
  uk: ска́ржитися
  pos: verb
  aspect: imperfective
  en: [to complain]
  present: ска́ржуся, ска́ржишся, ска́ржиться, ска́ржимося, ска́ржитеся, ска́ржаться
  past: ска́ржився, ска́ржилася, ска́ржилося, ска́ржилися
  imperative: ска́ржся, ска́ржмося, ска́ржтеся
  example: На що ви ска́ржитеся? = What seems to be the trouble?
  note: What you complain of follows на, in the accusative.
varto:
  uk: ва́рто
  pos: adverb
  en: [should, it is worth]
  example: Вам ва́рто бі́льше спа́ти. = You should sleep more.
  note: Friendly advice. Like тре́ба, it never changes and goes with мені́, тобі́ or вам.
slid:
  uk: слід
  pos: adverb
  en: [ought to, one should]
  example: Ці лі́ки слід прийма́ти вра́нці. = This medicine should be taken in the morning.
  note: Firmer and more formal than ва́рто. Doctors and leaflets use it.
radyty:
  uk: ра́дити
  pos: verb
  aspect: imperfective
  partner: poradyty
  governs: [dat, acc]
  en: [to advise]
  present: ра́джу, ра́диш, ра́дить, ра́димо, ра́дите, ра́дять
  past: ра́див, ра́дила, ра́дило, ра́дили
  imperative: радь, ра́дьмо, ра́дьте
  example: Що ви мені́ ра́дите? = What do you advise me to do?
likuvaty:
  uk: лікува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: vylikuvaty
  en: [to treat (an illness or a patient)]
  present: ліку́ю, ліку́єш, ліку́є, ліку́ємо, ліку́єте, ліку́ють
  past: лікува́в, лікува́ла, лікува́ло, лікува́ли
  imperative: ліку́й, ліку́ймо, ліку́йте
  example: Бабу́ся ліку́є засту́ду ме́дом. = Grandma treats a cold with honey.
likuvatysia:
  uk: лікува́тися
  pos: verb
  aspect: imperfective
  en: [to have treatment, to treat yourself (for an illness)]
  present: ліку́юся, ліку́єшся, ліку́ється, ліку́ємося, ліку́єтеся, ліку́ються
  past: лікува́вся, лікува́лася, лікува́лося, лікува́лися
  imperative: ліку́йся, ліку́ймося, ліку́йтеся
  example: Я ліку́юся вдо́ма. = I am being treated at home.
oduzhaty:
  uk: оду́жати
  pos: verb
  aspect: perfective
  partner: oduzhuvaty
  en: [to recover (fully), to get well]
  future: оду́жаю, оду́жаєш, оду́жає, оду́жаємо, оду́жаєте, оду́жають
  past: оду́жав, оду́жала, оду́жало, оду́жали
  imperative: оду́жай, оду́жаймо, оду́жайте
  example: Я вже оду́жав. = I have already recovered.
krapli:
  uk: кра́плі
  pos: noun
  gender: pl
  en: [drops]
  pl: кра́плі, кра́пель, кра́плям, кра́плі, кра́плями, кра́плях, кра́плі
  example: Да́йте, будь ла́ска, кра́плі від не́житю. = Some drops for a runny nose, please.
  note: A medicine is від, "from", what it treats.
vzhyvaty:
  uk: вжива́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  twins: [ужива́ти]
  en: ["to take (food, drink or medicine)", to use (a word)]
  present: вжива́ю, вжива́єш, вжива́є, вжива́ємо, вжива́єте, вжива́ють
  past: вжива́в, вжива́ла, вжива́ло, вжива́ли
  imperative: вжива́й, вжива́ймо, вжива́йте
  example: Я не вжива́ю цу́кру. = I do not take sugar.
  note: A formal word for having something regularly, common on labels.
zasib:
  uk: за́сіб
  pos: noun
  gender: m
  en: [remedy, means]
  sg: за́сіб, за́собу, за́собу|за́собові, за́сіб, за́собом, за́собі, за́собе
  pl: за́соби, за́собів, за́собам, за́соби, за́собами, за́собах, за́соби
  example: Це до́брий за́сіб від ка́шлю. = It is a good remedy for a cough.
likarnianyi:
  uk: лікарня́ний
  pos: noun
  gender: m
  en: [sick leave, sick note]
  sg: лікарня́ний, лікарня́ного, лікарня́ному, лікарня́ний, лікарня́ним, лікарня́ному, лікарня́ний
  pl: лікарня́ні, лікарня́них, лікарня́ним, лікарня́ні, лікарня́ними, лікарня́них, лікарня́ні
  example: Я за́раз на лікарня́ному. = I am on sick leave at the moment.
  note: It changes as an adjective does.
dvichi:
  uk: дві́чі
  pos: adverb
  en: [twice]
  example: Прийма́йте лі́ки дві́чі на день. = Take the medicine twice a day.
kolino:
  uk: колі́но
  pos: noun
  gender: n
  en: [knee]
  sg: колі́но, колі́на, колі́ну, колі́но, колі́ном, колі́ні, колі́но
  pl: колі́на, колі́н, колі́нам, колі́на, колі́нами, колі́нах, колі́на
  example: У ме́не боли́ть лі́ве колі́но. = My left knee hurts.
maz:
  uk: мазь
  pos: noun
  gender: f
  en: [ointment]
  sg: мазь, ма́зі, ма́зі, мазь, ма́ззю, ма́зі, ма́зе
  pl: ма́зі, ма́зей, ма́зям, ма́зі, ма́зями, ма́зях, ма́зі
  example: Ця мазь до́бре допомага́є. = This ointment helps a lot.
plastyr:
  uk: пла́стир
  pos: noun
  gender: m
  en: [sticking plaster]
  sg: пла́стир, пла́стиру, пла́стиру|пла́стирові, пла́стир, пла́стиром, пла́стирі, пла́стире
  pl: пла́стирі, пла́стирів, пла́стирам, пла́стирі, пла́стирами, пла́стирах, пла́стирі
  example: У вас ^є пла́стир? = Do you have a plaster?
zlamaty:
  uk: злама́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to break (something)]
  future: злама́ю, злама́єш, злама́є, злама́ємо, злама́єте, злама́ють
  past: злама́в, злама́ла, злама́ло, злама́ли
  imperative: злама́й, злама́ймо, злама́йте
  example: Він упа́в і злама́в ру́ку. = He fell and broke his arm.
operatsiia:
  uk: опера́ція
  pos: noun
  gender: f
  en: [operation, surgery]
  sg: опера́ція, опера́ції, опера́ції, опера́цію, опера́цією, опера́ції, опера́ціє
  pl: опера́ції, опера́цій, опера́ціям, опера́ції, опера́ціями, опера́ціях, опера́ції
  example: Опера́ція вам не потрі́бна. = You do not need an operation.
vidvidaty:
  uk: відві́дати
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: vidviduvaty
  en: [to visit]
  future: відві́даю, відві́даєш, відві́дає, відві́даємо, відві́даєте, відві́дають
  past: відві́дав, відві́дала, відві́дало, відві́дали
  imperative: відві́дай, відві́даймо, відві́дайте
  example: Я хо́чу відві́дати дру́га в ліка́рні. = I want to visit a friend in hospital.
hirshe:
  uk: гі́рше
  pos: adverb
  en: [worse]
  example: Уночі́ мені́ ста́ло гі́рше. = I got worse in the night.
lehshe:
  uk: ле́гше
  pos: adverb
  en: [easier, better (of pain or illness)]
  example: Сього́дні мені́ вже ле́гше. = I feel better today.
  note: Мені́ ле́гше, "it is easier for me", says that a pain has eased.
pryiniaty:
  uk: прийня́ти
  pos: verb
  aspect: perfective
  partner: pryimaty
  governs: [acc]
  en: ["to take (medicine, once)", to see (a patient), to accept]
  future: прийму́, при́ймеш, при́йме, при́ймемо, при́ймете, при́ймуть
  past: прийня́в, прийняла́, прийняло́, прийняли́
  imperative: прийми́, приймі́мо, приймі́ть
  example: Приймі́ть одну́ табле́тку. = Take one tablet.
stomatoloh:
  uk: стомато́лог
  pos: noun
  gender: m
  animate: true
  en: [dentist]
  sg: стомато́лог, стомато́лога, стомато́логові|стомато́логу, стомато́лога, стомато́логом, стомато́логові|стомато́логу, стомато́логу
  pl: стомато́логи, стомато́логів, стомато́логам, стомато́логів, стомато́логами, стомато́логах, стомато́логи
  example: Я записа́вся до стомато́лога. = I have made an appointment with the dentist.
chystyty:
  uk: чи́стити
  pos: verb
  aspect: imperfective
  partner: pochystyty
  governs: [acc]
  en: [to clean, to brush (teeth), to peel]
  present: чи́щу, чи́стиш, чи́стить, чи́стимо, чи́стите, чи́стять
  past: чи́стив, чи́стила, чи́стило, чи́стили
  imperative: чисть, чи́стьмо, чи́стьте
  example: Я чи́щу зу́би дві́чі на день. = I brush my teeth twice a day.
tverdyi:
  uk: тверди́й
  pos: adjective
  en: [hard, firm]
  example: Ця гру́ша ще тверда́. = This pear is still hard.
shkidlyvyi:
  uk: шкідли́вий
  pos: adjective
  en: [harmful, bad for you]
  example: Цу́кор шкідли́вий для зубі́в. = Sugar is bad for the teeth.
korysno:
  uk: кори́сно
  pos: adverb
  en: [it is good for you, usefully]
  example: Ходи́ти пі́шки кори́сно. = Walking is good for you.
syhareta:
  uk: сигаре́та
  pos: noun
  gender: f
  en: [cigarette]
  sg: сигаре́та, сигаре́ти, сигаре́ті, сигаре́ту, сигаре́тою, сигаре́ті, сигаре́то
  pl: сигаре́ти, сигаре́т, сигаре́там, сигаре́ти, сигаре́тами, сигаре́тах, сигаре́ти
  example: Я не купу́ю сигаре́т. = I do not buy cigarettes.
alkohol:
  uk: алкого́ль
  pos: noun
  gender: m
  en: [alcohol]
  sg: алкого́ль, алкого́лю, алкого́лю|алкого́леві, алкого́ль, алкого́лем, алкого́лі, алкого́лю
  example: Я не вжива́ю алкого́лю. = I do not drink alcohol.
kynuty:
  uk: ки́нути
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to give up (a habit), to throw]
  future: ки́ну, ки́неш, ки́не, ки́немо, ки́нете, ки́нуть
  past: ки́нув, ки́нула, ки́нуло, ки́нули
  imperative: кинь, ки́ньмо, ки́ньте
  example: Та́то наре́шті ки́нув кури́ти. = Dad has finally given up smoking.
  note: What you give up doing is an imperfective infinitive.
terminovyi:
  uk: терміно́вий
  pos: adjective
  en: [urgent]
  example: Йому́ потрі́бна терміно́ва опера́ція. = He needs an urgent operation.
sportzal:
  uk: спортза́л
  pos: noun
  gender: m
  en: [gym]
  sg: спортза́л, спортза́лу, спортза́лу|спортза́лові, спортза́л, спортза́лом, спортза́лі, спортза́ле
  pl: спортза́ли, спортза́лів, спортза́лам, спортза́ли, спортза́лами, спортза́лах, спортза́ли
  example: Я ходжу́ в спортза́л. = I go to the gym.
trener:
  uk: тре́нер
  pos: noun
  gender: m
  animate: true
  en: [coach, trainer]
  sg: тре́нер, тре́нера, тре́нерові|тре́неру, тре́нера, тре́нером, тре́нерові|тре́нері, тре́нере
  pl: тре́нери, тре́нерів, тре́нерам, тре́нерів, тре́нерами, тре́нерах, тре́нери
  example: Це наш нови́й тре́нер. = This is our new coach.
trenuvannia:
  uk: тренува́ння
  pos: noun
  gender: n
  en: [workout, training session]
  sg: тренува́ння, тренува́ння, тренува́нню, тренува́ння, тренува́нням, тренува́нні, тренува́ння
  pl: тренува́ння, тренува́нь, тренува́нням, тренува́ння, тренува́ннями, тренува́ннях, тренува́ння
  example: Тренува́ння почина́ється о сьо́мій. = The workout starts at seven.
trenuvatysia:
  uk: тренува́тися
  pos: verb
  aspect: imperfective
  en: [to train, to work out]
  present: трену́юся, трену́єшся, трену́ється, трену́ємося, трену́єтеся, трену́ються
  past: тренува́вся, тренува́лася, тренува́лося, тренува́лися
  imperative: трену́йся, трену́ймося, трену́йтеся
  example: Я трену́юся дві́чі на ти́ждень. = I work out twice a week.
plavannia:
  uk: пла́вання
  pos: noun
  gender: n
  en: [swimming]
  sg: пла́вання, пла́вання, пла́ванню, пла́вання, пла́ванням, пла́ванні, пла́вання
  example: О́ля хо́дить на пла́вання. = Olia goes to swimming lessons.
bih:
  uk: біг
  pos: noun
  gender: m
  en: [running]
  sg: біг, бі́гу, бі́гу|бі́гові, біг, бі́гом, бі́гу, бі́гу
  example: Це взуття́ для бі́гу. = These are running shoes.
yoha:
  uk: йо́га
  pos: noun
  gender: f
  en: [yoga]
  sg: йо́га, йо́ги, йо́зі, йо́гу, йо́гою, йо́зі, йо́го
  example: Уве́чері я йду на йо́гу. = I am going to yoga this evening.
diieta:
  uk: діє́та
  pos: noun
  gender: f
  en: [diet]
  sg: діє́та, діє́ти, діє́ті, діє́ту, діє́тою, діє́ті, діє́то
  pl: діє́ти, діє́т, діє́там, діє́ти, діє́тами, діє́тах, діє́ти
  example: Дя́кую, але́ я на діє́ті. = Thank you, but I am on a diet.
vazhlyvo:
  uk: важли́во
  pos: adverb
  en: [it is important]
  example: Важли́во пи́ти бага́то води́. = It is important to drink a lot of water.
skhudnuty:
  uk: сху́днути
  pos: verb
  aspect: perfective
  en: [to lose weight]
  future: сху́дну, сху́днеш, сху́дне, сху́днемо, сху́днете, сху́днуть
  past: схуд|сху́днув, сху́дла|сху́днула, сху́дло|сху́днуло, сху́дли|сху́днули
  example: Я хо́чу тро́хи сху́днути. = I want to lose a little weight.
  note: "The amount follows на: сху́днути на два кілогра́ми."
