bolity:
  uk: болі́ти
  pos: verb
  aspect: imperfective
  en: [to hurt, to ache]
  present: "-, -, боли́ть, -, -, боля́ть"
  future: "-, -, бу́де болі́ти|болі́тиме, -, -, бу́дуть болі́ти|болі́тимуть"
  past: болі́в, болі́ла, болі́ло, болі́ли
  example: Що у вас боли́ть? = What hurts?
  note: The part of the body does the hurting, so the present has only боли́ть and боля́ть.
holova:
  uk: голова́
  pos: noun
  gender: f
  en: [head]
  sg: голова́, голови́, голові́, го́лову, голово́ю, голові́, го́лово
  pl: го́лови, голі́в, го́ловам, го́лови, го́ловами, го́ловах, го́лови
  example: У ме́не боли́ть голова́. = I have a headache.
horlo:
  uk: го́рло
  pos: noun
  gender: n
  en: [throat]
  sg: го́рло, го́рла, го́рлу, го́рло, го́рлом, го́рлі, го́рло
  example: У дити́ни черво́не го́рло. = The child's throat is red.
  moreExamples:
    - Го́рло вже не боли́ть, але́ ка́шель ще є. = My throat no longer hurts, but I still have a cough.
zhyvit:
  uk: живі́т
  pos: noun
  gender: m
  en: [stomach, belly]
  sg: живі́т, живота́, животу́|живото́ві, живі́т, живото́м, животі́, живо́те
  pl: животи́, животі́в, живота́м, животи́, живота́ми, живота́х, животи́
  example: Пі́сля обі́ду в ме́не боли́ть живі́т. = My stomach hurts after lunch.
zub:
  uk: зуб
  pos: noun
  gender: m
  en: [tooth]
  sg: зуб, зу́ба, зу́бу|зу́бові, зуб, зу́бом, зу́бі, зу́бе
  pl: зу́би, зубі́в, зуба́м, зу́би, зуба́ми, зуба́х, зу́би
  example: Яки́й зуб боли́ть? = Which tooth hurts?
  moreExamples:
    - У ме́не боли́ть зуб і тро́хи го́рло. = My tooth hurts, and so does my throat a little.
spyna:
  uk: спи́на
  pos: noun
  gender: f
  en: [back (of the body)]
  sg: спи́на, спи́ни, спи́ні, спи́ну, спи́ною, спи́ні, спи́но
  pl: спи́ни, спин, спи́нам, спи́ни, спи́нами, спи́нах, спи́ни
  example: У дідуся́ боли́ть спи́на. = Grandpa's back hurts.
  moreExamples:
    - Як ви почува́єтеся? Спи́на ще ^боли́ть? = How are you feeling? Does your back still hurt? (polite)
  note: The whole back, not just the spine.
khvoryi:
  uk: хво́рий
  pos: adjective
  en: [ill, sick]
  example: Мій син хво́рий. = My son is ill.
  moreExamples:
    - Учо́ра я був хво́рий, а сього́дні вже здоро́вий. = Yesterday I was ill, but today I am well again. (a man speaking)
zdorovyi:
  uk: здоро́вий
  pos: adjective
  en: [healthy, well]
  example: У нас усі́ здоро́ві. = We are all well.
  note: When someone sneezes, say Бу́дьте здоро́ві!
pochuvatysia:
  uk: почува́тися
  pos: verb
  aspect: imperfective
  en: [to feel (well or ill)]
  present: почува́юся|почува́юсь, почува́єшся, почува́ється, почува́ємося|почува́ємось, почува́єтеся|почува́єтесь, почува́ються
  past: почува́вся, почува́лася|почува́лась, почува́лося|почува́лось, почува́лися|почува́лись
  imperative: почува́йся, почува́ймося|почува́ймось, почува́йтеся|почува́йтесь
  example: Як ви почува́єтеся? = How are you feeling?
  moreExamples:
    - "Я пога́но почува́юся: боля́ть голова́ й живі́т. = I feel unwell: my head and stomach hurt."
kashel:
  uk: ка́шель
  pos: noun
  gender: m
  en: [cough]
  sg: ка́шель, ка́шлю, ка́шлю|ка́шлеві, ка́шель, ка́шлем, ка́шлі|ка́шлю, ка́шлю
  example: У ме́не си́льний ка́шель. = I have a bad cough.
poliklinika:
  uk: поліклі́ніка
  pos: noun
  gender: f
  en: [clinic, health centre]
  sg: поліклі́ніка, поліклі́ніки, поліклі́ніці, поліклі́ніку, поліклі́нікою, поліклі́ніці, поліклі́ніко
  pl: поліклі́ніки, поліклі́нік, поліклі́нікам, поліклі́ніки, поліклі́ніками, поліклі́ніках, поліклі́ніки
  example: Поліклі́ніка бі́ля па́рку. = The clinic is by the park.
  note: Where you go to see a doctor. The place where patients stay is ліка́рня.
kabinet:
  uk: кабіне́т
  pos: noun
  gender: m
  en: [consulting room, office (one room)]
  sg: кабіне́т, кабіне́ту, кабіне́ту|кабіне́тові, кабіне́т, кабіне́том, кабіне́ті, кабіне́те
  pl: кабіне́ти, кабіне́тів, кабіне́там, кабіне́ти, кабіне́тами, кабіне́тах, кабіне́ти
  example: Лі́кар у кабіне́ті. = The doctor is in the consulting room.
  moreExamples:
    - Захо́дьте в кабіне́т, сіда́йте й відкри́йте рот. = Come into the consulting room, sit down and open your mouth.
  note: A room, never a cupboard.
sidaty:
  uk: сіда́ти
  pos: verb
  aspect: imperfective
  partner: sisty
  en: [to sit down, to take a seat]
  present: сіда́ю, сіда́єш, сіда́є, сіда́ємо, сіда́єте, сіда́ють
  past: сіда́в, сіда́ла, сіда́ло, сіда́ли
  imperative: сіда́й, сіда́ймо, сіда́йте
  example: Сіда́йте, будь ла́ска. = Take a seat, please.
  note: The movement. Once you are in the chair, the verb is сиді́ти.
vidkryty:
  uk: відкри́ти
  pos: verb
  aspect: perfective
  partner: vidkryvaty
  governs: [acc]
  en: [to open]
  future: відкри́ю, відкри́єш, відкри́є, відкри́ємо, відкри́єте, відкри́ють
  past: відкри́в, відкри́ла, відкри́ло, відкри́ли
  imperative: відкри́й, відкри́ймо, відкри́йте
  example: Відкри́йте валі́зу, будь ла́ска. = Open the suitcase, please.
  note: For a mouth, a bottle or a bag. For doors and windows, careful speakers use відчини́ти.
rot:
  uk: рот
  pos: noun
  gender: m
  en: [mouth]
  sg: рот, ро́та, ро́ту|ро́тові, рот|ро́та, ро́том, ро́ті, ро́те
  pl: роти́, роті́в, рота́м, роти́, рота́ми, рота́х, роти́
  example: Відкри́йте рот, будь ла́ска. = Open your mouth, please.
nis:
  uk: ніс
  pos: noun
  gender: m
  en: [nose]
  sg: ніс, но́са, но́су|но́сові, ніс|но́са, но́сом, но́сі, но́се
  pl: носи́, носі́в, носа́м, носи́, носа́ми, носа́х, носи́
  example: У соба́ки холо́дний ніс. = The dog has a cold nose.
  moreExamples:
    - У поліклі́ніці лі́кар переві́рив мені́ ву́ха й ніс. = At the clinic the doctor checked my ears and nose.
vukho:
  uk: ву́хо
  pos: noun
  gender: n
  en: [ear]
  sg: ву́хо, ву́ха, ву́ху, ву́хо, ву́хом, ву́сі, ву́хо
  pl: ву́ха, вух, ву́хам, ву́ха, ву́хами, ву́хах, ву́ха
  example: У ме́не боли́ть ву́хо. = I have earache.
  moreExamples:
    - Сіда́йте, будь ла́ска. Яке́ ву́хо боли́ть? = Take a seat, please. Which ear hurts?
oko:
  uk: о́ко
  pos: noun
  gender: n
  en: [eye]
  sg: о́ко, о́ка, о́ку, о́ко, о́ком, о́ці, о́ко
  pl: о́чі, оче́й, оча́м, о́чі, очи́ма, оча́х, о́чі
  example: У те́бе га́рні о́чі. = You have beautiful eyes.
  note: The plural is irregular, о́чі.
sertse:
  uk: се́рце
  pos: noun
  gender: n
  en: [heart]
  sg: се́рце, се́рця, се́рцю, се́рце, се́рцем, се́рці|се́рцю, се́рце
  pl: серця́, серде́ць, серця́м, серця́, серця́ми, серця́х, серця́
  example: У бабу́сі до́бре се́рце. = Grandma has a kind heart.
  moreExamples:
    - Не курі́ть, це пога́но для се́рця. = Don't smoke, it is bad for the heart.
kuryty:
  uk: кури́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to smoke]
  present: курю́, ку́риш, ку́рить, ку́римо, ку́рите, ку́рять
  past: кури́в, кури́ла, кури́ло, кури́ли
  imperative: кури́, курі́мо, курі́ть
  example: Тут не мо́жна кури́ти. = You can't smoke here.
farmatsevt:
  uk: фармаце́вт
  pos: noun
  gender: m
  animate: true
  en: [pharmacist]
  sg: фармаце́вт, фармаце́вта, фармаце́втові|фармаце́вту, фармаце́вта, фармаце́втом, фармаце́втові|фармаце́вті|фармаце́вту, фармаце́вте
  pl: фармаце́вти, фармаце́втів, фармаце́втам, фармаце́втів, фармаце́втами, фармаце́втах, фармаце́вти
  example: Фармаце́вт працю́є в апте́ці. = A pharmacist works in a pharmacy.
  moreExamples:
    - Фармаце́вт пропону́є табле́тки від алергі́ї. = The pharmacist suggests some allergy pills.
liky:
  uk: лі́ки
  pos: noun
  gender: pl
  en: [medicine, medication]
  pl: лі́ки, лі́ків, лі́кам, лі́ки, лі́ками, лі́ках, лі́ки
  example: Де мої́ лі́ки? = Where is my medicine?
  note: Plural even for one medicine, like гро́ші.
tabletka:
  uk: табле́тка
  pos: noun
  gender: f
  en: [pill, tablet (medicine)]
  sg: табле́тка, табле́тки, табле́тці, табле́тку, табле́ткою, табле́тці, табле́тко
  pl: табле́тки, табле́ток, табле́ткам, табле́тки, табле́тками, табле́тках, табле́тки
  example: Ось табле́тка й вода́. = Here is a pill and some water.
vid:
  uk: від
  pos: preposition
  governs: [gen]
  en: [from (a person), for (an illness), away from]
  example: Це подару́нок від бабу́сі. = This is a present from Grandma.
  note: Coming from a country or town is з.
raz:
  uk: раз
  pos: noun
  gender: m
  en: [time (occasion), once]
  sg: раз, ра́зу, ра́зу|ра́зові, раз, ра́зом, ра́зі, ра́зе
  pl: рази́|ра́зи, разі́в, раза́м, рази́|ра́зи, раза́ми, раза́х, рази́
  example: Повторі́ть ще раз, будь ла́ска. = Say it once more, please.
  moreExamples:
    - Прийма́йте ці лі́ки два ра́зи на день. Оду́жуйте! = Take this medicine twice a day. Get well soon!
  note: Count оди́н раз, два ра́зи, п'ять разі́в. The stress ра́зи is only for counting after два, три and чоти́ри. Time on the clock is час.
pryimaty:
  uk: прийма́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: pryiniaty
  en: [to take (medicine), to accept]
  present: прийма́ю, прийма́єш, прийма́є, прийма́ємо, прийма́єте, прийма́ють
  past: прийма́в, прийма́ла, прийма́ло, прийма́ли
  imperative: прийма́й, прийма́ймо, прийма́йте
  example: Як прийма́ти ці лі́ки? = How do I take this medicine?
  note: In everyday speech people also "drink" their pills, пи́ти табле́тки.
alerhiia:
  uk: алергі́я
  pos: noun
  gender: f
  en: [allergy]
  sg: алергі́я, алергі́ї, алергі́ї, алергі́ю, алергі́єю, алергі́ї, алергі́є
  pl: алергі́ї, алергі́й, алергі́ям, алергі́ї, алергі́ями, алергі́ях, алергі́ї
  example: У ме́не алергі́я на ри́бу. = I am allergic to fish.
zubna-pasta:
  uk: зубна́ па́ста
  pos: noun
  gender: f
  en: [toothpaste]
  sg: зубна́ па́ста, зубно́ї па́сти, зубні́й па́сті, зубну́ па́сту, зубно́ю па́стою, зубні́й па́сті, зубна́ па́сто
  example: Де на́ша зубна́ па́ста? = Where is our toothpaste?
  moreExamples:
    - Я забу́в зубну́ щі́тку й зубну́ па́сту. = I forgot my toothbrush and toothpaste. (a man speaking)
zubna-shchitka:
  uk: зубна́ щі́тка
  pos: noun
  gender: f
  en: [toothbrush]
  sg: зубна́ щі́тка, зубно́ї щі́тки, зубні́й щі́тці, зубну́ щі́тку, зубно́ю щі́ткою, зубні́й щі́тці, зубна́ щі́тко
  pl: зубні́ щітки́, зубни́х щіто́к, зубни́м щітка́м, зубні́ щітки́, зубни́ми щітка́ми, зубни́х щітка́х, зубні́ щітки́
  example: Це моя́ зубна́ щі́тка! = That's my toothbrush!
oduzhuvaty:
  uk: оду́жувати
  pos: verb
  aspect: imperfective
  partner: oduzhaty
  en: [to get better, to recover]
  present: оду́жую, оду́жуєш, оду́жує, оду́жуємо, оду́жуєте, оду́жують
  past: оду́жував, оду́жувала, оду́жувало, оду́жували
  imperative: оду́жуй, оду́жуймо, оду́жуйте
  example: Діду́сь уже́ оду́жує. = Grandpa is already getting better.
  moreExamples:
    - Та́то прийма́є табле́тки й уже́ оду́жує. = Dad is taking the pills and is already getting better.
  note: Оду́жуй or Оду́жуйте is how you say "Get well soon".
vpasty:
  uk: впа́сти
  twins: [упа́сти]
  pos: verb
  aspect: perfective
  partner: padaty
  en: [to fall over, to fall]
  future: впаду́, впаде́ш, впаде́, впадемо́, впадете́, впаду́ть
  past: впав, впа́ла, впа́ло, впа́ли
  imperative: впади́, впаді́мо, впаді́ть
  example: Дити́на впа́ла й пла́че. = The child has fallen over and is crying.
ruka:
  uk: рука́
  pos: noun
  gender: f
  en: [hand, arm]
  sg: рука́, руки́, руці́, ру́ку, руко́ю, руці́, ру́ко
  pl: ру́ки, рук, рука́м, ру́ки, рука́ми, рука́х, ру́ки
  example: У те́бе холо́дні ру́ки. = Your hands are cold.
  note: One word for everything from shoulder to fingertips.
noha:
  uk: нога́
  pos: noun
  gender: f
  en: [leg, foot]
  sg: нога́, ноги́, нозі́, но́гу, ного́ю, нозі́, но́го
  pl: но́ги, ніг, нога́м, но́ги, нога́ми, нога́х, но́ги
  example: Пі́сля екску́рсії в ме́не боля́ть но́ги. = My feet hurt after the tour.
  note: One word for everything from hip to toes.
palets:
  uk: па́лець
  pos: noun
  gender: m
  en: [finger, toe]
  sg: па́лець, па́льця, па́льцю|па́льцеві, па́лець, па́льцем, па́льці|па́льцю, па́льцю
  pl: па́льці, па́льців, па́льцям, па́льці, па́льцями, па́льцях, па́льці
  example: У ме́не боли́ть па́лець. = My finger hurts.
krov:
  uk: кров
  pos: noun
  gender: f
  en: [blood]
  sg: кров, кро́ві, кро́ві, кров, кро́в'ю, кро́ві, кро́ве
  example: Яка́ у вас гру́па кро́ві? = What is your blood group?
  moreExamples:
    - У ме́не кров на па́льці, але́ рука́ не боли́ть. = I have blood on my finger, but my hand does not hurt.
  note: Feminine, like сіль and ніч.
travma:
  uk: тра́вма
  pos: noun
  gender: f
  en: [injury]
  sg: тра́вма, тра́вми, тра́вмі, тра́вму, тра́вмою, тра́вмі, тра́вмо
  pl: тра́вми, травм, тра́вмам, тра́вми, тра́вмами, тра́вмах, тра́вми
  example: У ньо́го тра́вма ноги́. = He has a leg injury.
  moreExamples:
    - Я впав, і тепе́р у ме́не тра́вма ноги́. = I fell, and now I have a leg injury. (a man speaking)
  note: The ordinary word for any injury, even a small one.
nebezpechno:
  uk: небезпе́чно
  pos: adverb
  en: [it is dangerous, dangerously]
  example: Тут небезпе́чно пла́вати. = It is dangerous to swim here.
tryvoha:
  uk: триво́га
  pos: noun
  gender: f
  en: [alert, alarm, anxiety]
  sg: триво́га, триво́ги, триво́зі, триво́гу, триво́гою, триво́зі, триво́го
  pl: триво́ги, триво́г, триво́гам, триво́ги, триво́гами, триво́гах, триво́ги
  example: Уночі́ була́ триво́га. = There was an alert in the night.
  moreExamples:
    - Коли́ триво́га, ми йдемо́ вниз, в укриття́. = When there is an alert, we go down to the shelter.
  note: Announcements give it in full as пові́тряна триво́га, air alert.
ukryttia:
  uk: укриття́
  pos: noun
  gender: n
  en: [shelter]
  sg: укриття́, укриття́, укриттю́, укриття́, укриття́м, укритті́|укриттю́, укриття́
  pl: укриття́, укритті́в, укриття́м, укриття́, укриття́ми, укриття́х, укриття́
  example: Де тут укриття́? = Where is the shelter here?
  note: Look for this word with an arrow on walls and doors.
vidbii:
  uk: відбі́й
  pos: noun
  gender: m
  en: [all-clear]
  sg: відбі́й, відбо́ю, відбо́ю|відбо́єві, відбі́й, відбо́єм, відбо́ї, відбо́ю
  example: Уже́ відбі́й, мо́жна йти додо́му. = It's the all-clear, we can go home.
  moreExamples:
    - Відбі́й триво́ги, ми в безпе́ці. = The alert is over, we are safe.
  note: Announced as Відбі́й пові́тряної триво́ги.
bezpeka:
  uk: безпе́ка
  pos: noun
  gender: f
  en: [safety, security]
  sg: безпе́ка, безпе́ки, безпе́ці, безпе́ку, безпе́кою, безпе́ці, безпе́ко
  example: Ми в безпе́ці. = We are safe.
skhody:
  uk: схо́ди
  pos: noun
  gender: pl
  en: [stairs]
  pl: схо́ди, схо́дів, схо́дам, схо́ди, схо́дами, схо́дах, схо́ди
  example: Схо́ди бі́ля лі́фта. = The stairs are by the lift.
  moreExamples:
    - Сві́тла нема́є, іді́ть схо́дами вниз. = The power is off, go down by the stairs.
vnyz:
  uk: вниз
  twins: [уни́з]
  pos: adverb
  en: [down, downstairs]
  example: Цей ліфт ї́де вниз. = This lift is going down.
  note: A direction, the answer to куди́.
svitlo:
  uk: сві́тло
  pos: noun
  gender: n
  en: [light, electricity]
  sg: сві́тло, сві́тла, сві́тлу, сві́тло, сві́тлом, сві́тлі, сві́тло
  example: У вас ^є сві́тло? = Do you have power?
  note: Also the everyday word for mains power. Нема́є сві́тла means a power cut.
viina:
  uk: війна́
  pos: noun
  gender: f
  en: [war]
  sg: війна́, війни́, війні́, війну́, війно́ю, війні́, ві́йно
  pl: ві́йни, во́єн|війн, ві́йнам, ві́йни, ві́йнами, ві́йнах, ві́йни
  example: До війни́ вони́ жили́ в Криму́. = Before the war they lived in Crimea.
  moreExamples:
    - Іде́ війна́, бережі́ть себе́. = There is a war on, take care of yourselves.
    - За́раз війна́, і я ду́маю про ва́шу безпе́ку. = There is a war on now, and I am thinking about your safety.
berehty:
  uk: берегти́
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to take care of, to keep safe]
  present: бережу́, береже́ш, береже́, бережемо́, бережете́, бережу́ть
  past: бері́г, берегла́, берегло́, берегли́
  imperative: бережи́, бережі́мо, бережі́ть
  example: Тре́ба берегти́ здоро́в'я. = You have to take care of your health.
sebe:
  uk: себе́
  pos: pronoun
  en: [oneself, myself, yourself]
  cases: "-, себе́|+се́бе, собі́, себе́|+се́бе, собо́ю, собі́"
  example: Бережі́ть себе́! = Take care of yourself!
  note: One word for myself, yourself, ourselves and the rest. You know it from з собо́ю.
pleche:
  uk: плече́
  pos: noun
  gender: n
  en: [shoulder]
  sg: плече́, плеча́, плечу́, плече́, плече́м, плечі́, плече́
  pl: пле́чі, плече́й, плеча́м, пле́чі, плечи́ма, плеча́х, пле́чі
  example: У ньо́го боли́ть плече́. = His shoulder hurts.
hrudy:
  uk: гру́ди
  pos: noun
  gender: pl
  en: [chest]
  pl: гру́ди, груде́й, гру́дям, гру́ди, грудьми́, гру́дях, гру́ди
  example: У ме́не боли́ть у гру́дях. = I have a pain in my chest.
prynesty:
  uk: принести́
  pos: verb
  aspect: perfective
  governs: [acc, dat, gen]
  en: [to bring]
  future: принесу́, принесе́ш, принесе́, принесемо́, принесете́, принесу́ть
  past: прині́с, принесла́, принесло́, принесли́
  imperative: принеси́, принесі́мо, принесі́ть
  example: Принеси́ мені́ води́, будь ла́ска. = Bring me some water, please.
zabraty:
  uk: забра́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to take away, to pick up]
  future: заберу́, забере́ш, забере́, заберемо́, заберете́, заберу́ть
  past: забра́в, забра́ла, забра́ло, забра́ли
  imperative: забери́, забері́мо, забері́ть
  example: Забери́ мої́ лі́ки з апте́ки. = Pick up my medicine from the pharmacy.
trymaty:
  uk: трима́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to hold]
  present: трима́ю, трима́єш, трима́є, трима́ємо, трима́єте, трима́ють
  past: трима́в, трима́ла, трима́ло, трима́ли
  imperative: трима́й, трима́ймо, трима́йте
  example: Трима́й, це твій чай. = Here you are, this is your tea.
  note: Трима́й is what you say as you hand something over.
podyvytysia:
  uk: подиви́тися
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: dyvytysia
  en: [to take a look, to watch (once)]
  future: подивлю́ся, поди́вишся, поди́виться, поди́вимося, поди́витеся, поди́вляться
  past: подиви́вся, подиви́лася, подиви́лося, подиви́лися
  imperative: подиви́ся, подиві́мося, подиві́ться
  example: Подиви́ся, яка́ в ме́не температу́ра. = Have a look at what my temperature is.
zaity:
  uk: зайти́
  pos: verb
  aspect: perfective
  partner: zakhodyty
  en: [to drop in, to come in (once)]
  future: зайду́, за́йдеш, за́йде, за́йдемо, за́йдете, за́йдуть
  past: зайшо́в, зайшла́, зайшло́, зайшли́
  imperative: зайди́, зайді́мо, зайді́ть
  example: Зайди́ в апте́ку, будь ла́ска. = Drop in at the pharmacy, please.
pohovoryty:
  uk: поговори́ти
  pos: verb
  aspect: perfective
  partner: hovoryty
  en: [to have a talk]
  future: поговорю́, погово́риш, погово́рить, погово́римо, погово́рите, погово́рять
  past: поговори́в, поговори́ла, поговори́ло, поговори́ли
  imperative: поговори́, поговорі́мо, поговорі́ть
  example: Поговори́ з лі́карем. = Have a word with the doctor.
rezultat:
  uk: результа́т
  pos: noun
  gender: m
  en: [result]
  sg: результа́т, результа́ту, результа́ту|результа́тові, результа́т, результа́том, результа́ті, результа́те
  pl: результа́ти, результа́тів, результа́там, результа́ти, результа́тами, результа́тах, результа́ти
  example: Коли́ бу́де результа́т? = When will the result be ready?
maska:
  uk: ма́ска
  pos: noun
  gender: f
  en: [mask]
  sg: ма́ска, ма́ски, ма́сці, ма́ску, ма́скою, ма́сці, ма́ско
  pl: ма́ски, ма́сок, ма́скам, ма́ски, ма́сками, ма́сках, ма́ски
  example: Мені́ ^потрі́бна ма́ска? = Do I need a mask?
seriozno:
  uk: серйо́зно
  pos: adverb
  en: [seriously, it's serious]
  example: Це серйо́зно? = Is it serious?
