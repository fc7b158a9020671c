podorozh:
  uk: по́дорож
  pos: noun
  gender: f
  en: [journey, trip]
  sg: по́дорож, по́дорожі, по́дорожі, по́дорож, по́дорожжю, по́дорожі, по́дороже
  pl: по́дорожі, по́дорожей, по́дорожам, по́дорожі, по́дорожами, по́дорожах, по́дорожі
  example: Це була́ до́вга по́дорож. = It was a long journey.
  note: Feminine, although it ends in a consonant.
potiah:
  uk: по́тяг
  pos: noun
  gender: m
  en: [train]
  sg: по́тяг, по́тяга|по́тягу, по́тягу|по́тягові, по́тяг, по́тягом, по́тягу|по́тязі, по́тягу
  pl: по́тяги, по́тягів, по́тягам, по́тяги, по́тягами, по́тягах, по́тяги
  example: Наш по́тяг уже́ на платфо́рмі. = Our train is already at the platform.
  note: The same as по́їзд. You will hear both every day.
pasazhyr:
  uk: пасажи́р
  pos: noun
  gender: m
  animate: true
  en: [passenger]
  sg: пасажи́р, пасажи́ра, пасажи́рові|пасажи́ру, пасажи́ра, пасажи́ром, пасажи́рові|пасажи́рі, пасажи́ре
  pl: пасажи́ри, пасажи́рів, пасажи́рам, пасажи́рів, пасажи́рами, пасажи́рах, пасажи́ри
  example: Усі́ пасажи́ри вже сплять. = All the passengers are already asleep.
prybuty:
  uk: прибу́ти
  pos: verb
  aspect: perfective
  partner: prybuvaty
  en: [to arrive]
  future: прибу́ду, прибу́деш, прибу́де, прибу́демо, прибу́дете, прибу́дуть
  past: прибу́в, прибула́, прибуло́, прибули́
  imperative: прибу́дь, прибу́дьмо, прибу́дьте
  example: По́тяг прибу́в о шо́стій. = The train arrived at six.
  note: Mostly of trains and buses. Of people, приї́хати is more usual.
zapiznytysia:
  uk: запізни́тися
  pos: verb
  aspect: perfective
  partner: zapizniuvatysia
  en: [to be late, to miss (a train)]
  future: запізню́ся|запізню́сь, запі́знишся, запі́зниться, запі́знимося|запі́знимось, запі́знитеся|запі́знитесь, запі́зняться
  past: запізни́вся, запізни́лася|запізни́лась, запізни́лося|запізни́лось, запізни́лися|запізни́лись
  imperative: запізни́ся|запізни́сь, запізні́мося|запізні́мось, запізні́ться
  example: Ми запізни́лися на по́тяг. = We missed the train.
  note: На and the accusative say what you were late for, or by how long.
vstyhnuty:
  uk: всти́гнути
  pos: verb
  aspect: perfective
  partner: vstyhaty
  twins: [усти́гнути]
  en: [to be in time, to have time to, to catch (a train)]
  future: всти́гну, всти́гнеш, всти́гне, всти́гнемо, всти́гнете, всти́гнуть
  past: встиг|всти́гнув, всти́гла, всти́гло, всти́гли
  imperative: всти́гни, всти́гнімо, всти́гніть
  example: Ми всти́гли на авто́бус. = We caught the bus.
  note: "The past drops -ну-: встиг, всти́гла. A verb after it is usually perfective."
raptom:
  uk: ра́птом
  pos: adverb
  en: [suddenly]
  example: Ра́птом пішо́в сніг. = Suddenly it began to snow.
na-shchastia:
  uk: на ща́стя
  pos: phrase
  en: [luckily, fortunately]
  example: На ща́стя, ми всти́гли. = Luckily, we were in time.
  note: The opposite of на жаль.
doba:
  uk: доба́
  pos: noun
  gender: f
  en: [twenty-four hours, a day and a night]
  sg: доба́, доби́, добі́, добу́, добо́ю, добі́, до́бо
  pl: до́би, діб, до́бам, до́би, до́бами, до́бах, до́би
  example: Ми ї́хали ці́лу добу́. = We travelled for a full twenty-four hours.
  note: Journeys and hotel stays are counted in these.
statysia:
  uk: ста́тися
  pos: verb
  aspect: perfective
  en: [to happen]
  future: "-, -, ста́неться, -, -, ста́нуться"
  past: ста́вся, ста́лася|ста́лась, ста́лося|ста́лось, ста́лися|ста́лись
  example: Коли́ це ста́лося? = When did it happen?
  note: "Mostly of something unexpected. The person it happens to follows з: що з тобо́ю ста́лося?"
prokynutysia:
  uk: проки́нутися
  pos: verb
  aspect: perfective
  partner: prokydatysia
  en: [to wake up]
  future: проки́нуся|проки́нусь, проки́нешся, проки́неться, проки́немося|проки́немось, проки́нетеся|проки́нетесь, проки́нуться
  past: проки́нувся, проки́нулася|проки́нулась, проки́нулося|проки́нулось, проки́нулися|проки́нулись
  imperative: проки́нься, проки́ньмося|проки́ньмось, проки́ньтеся|проки́ньтесь
  example: Сього́дні я проки́нувся ра́но. = I woke up early today.
vstaty:
  uk: вста́ти
  pos: verb
  aspect: perfective
  partner: vstavaty
  twins: [уста́ти]
  en: [to get up, to stand up]
  future: вста́ну, вста́неш, вста́не, вста́немо, вста́нете, вста́нуть
  past: встав, вста́ла, вста́ло, вста́ли
  imperative: встань, вста́ньмо, вста́ньте
  example: За́втра тре́ба вста́ти о шо́стій. = Tomorrow I have to get up at six.
budylnyk:
  uk: буди́льник
  pos: noun
  gender: m
  en: [alarm clock, alarm]
  sg: буди́льник, буди́льника, буди́льнику|буди́льникові, буди́льник, буди́льником, буди́льнику, буди́льнику
  pl: буди́льники, буди́льників, буди́льникам, буди́льники, буди́льниками, буди́льниках, буди́льники
  example: Мій буди́льник дзво́нить о сьо́мій. = My alarm goes off at seven.
liahty:
  uk: лягти́
  pos: verb
  aspect: perfective
  partner: liahaty
  en: [to lie down, to go to bed]
  future: ля́жу, ля́жеш, ля́же, ля́жемо, ля́жете, ля́жуть
  past: ліг, лягла́, лягло́, лягли́
  imperative: ляж, ля́жмо, ля́жте
  example: Учо́ра ми лягли́ пі́зно. = We went to bed late yesterday.
  note: A man says ліг, and a woman лягла́. Спа́ти is often added.
prospaty:
  uk: проспа́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to oversleep, to sleep through]
  future: просплю́, проспи́ш, проспи́ть, проспимо́, проспите́, проспля́ть
  past: проспа́в, проспа́ла, проспа́ло, проспа́ли
  imperative: проспи́, проспі́мо, проспі́ть
  example: Ви́бачте, я проспа́в. = Sorry, I overslept.
zasnuty:
  uk: засну́ти
  pos: verb
  aspect: perfective
  en: [to fall asleep]
  future: засну́, засне́ш, засне́, заснемо́, заснете́, засну́ть
  past: засну́в, засну́ла, засну́ло, засну́ли
  imperative: засни́, засні́мо, засні́ть
  example: Дити́на наре́шті засну́ла. = The child has finally fallen asleep.
odiahnutysia:
  uk: одягну́тися
  pos: verb
  aspect: perfective
  partner: odiahatysia
  twins: [вдягну́тися]
  en: [to get dressed]
  future: одягну́ся|одягну́сь, одя́гнешся, одя́гнеться, одя́гнемося|одя́гнемось, одя́гнетеся|одя́гнетесь, одя́гнуться
  past: одягну́вся, одягну́лася|одягну́лась, одягну́лося|одягну́лось, одягну́лися|одягну́лись
  imperative: одягни́ся|одягни́сь, одягні́мося|одягні́мось, одягні́ться
  example: Окса́на шви́дко одягну́лася. = Oksana got dressed quickly.
vmytysia:
  uk: вми́тися
  pos: verb
  aspect: perfective
  twins: [уми́тися]
  en: [to wash your face, to have a wash]
  future: вми́юся|вми́юсь, вми́єшся, вми́ється, вми́ємося|вми́ємось, вми́єтеся|вми́єтесь, вми́ються
  past: вми́вся, вми́лася|вми́лась, вми́лося|вми́лось, вми́лися|вми́лись
  imperative: вми́йся, вми́ймося|вми́ймось, вми́йтеся|вми́йтесь
  example: Де тут мо́жна вми́тися? = Where can I wash my face here?
pobihty:
  uk: побі́гти
  pos: verb
  aspect: perfective
  partner: bihty
  en: [to run off, to set off running]
  future: побіжу́, побіжи́ш, побіжи́ть, побіжимо́, побіжите́, побіжа́ть
  past: побі́г, побі́гла, побі́гло, побі́гли
  imperative: побіжи́, побіжі́мо, побіжі́ть
  example: Ді́ти побі́гли в сад. = The children ran off into the garden.
  note: По- marks the start of the run, as in піти́ and пої́хати.
bihty:
  uk: бі́гти
  pos: verb
  aspect: imperfective
  partner: pobihty
  en: [to run, to be running]
  present: біжу́, біжи́ш, біжи́ть, біжимо́, біжите́, біжа́ть
  past: біг, бі́гла, бі́гло, бі́гли
  imperative: біжи́, біжі́мо, біжі́ть
  example: Куди́ ти біжи́ш? = Where are you running to?
  note: One run to one place. Running for exercise is бі́гати.
chuzhyi:
  uk: чужи́й
  pos: adjective
  en: [someone else's, foreign]
  example: Це чужа́ су́мка. = That is someone else's bag.
  note: The opposite of свій. Чужа́ люди́на is a stranger.
pomylytysia:
  uk: помили́тися
  pos: verb
  aspect: perfective
  partner: pomyliatysia
  en: [to make a mistake, to be wrong]
  future: помилю́ся|помилю́сь, поми́лишся, поми́литься, поми́лимося|поми́лимось, поми́литеся|поми́литесь, поми́ляться
  past: помили́вся, помили́лася|помили́лась, помили́лося|помили́лось, помили́лися|помили́лись
  imperative: помили́ся|помили́сь, помилі́мося|помилі́мось, помилі́ться
  example: Ви́бачте, я помили́вся. = Sorry, I made a mistake.
  note: "What you got wrong is in the instrumental: помили́тися но́мером."
vidchynyty:
  uk: відчини́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to open (a door or window)]
  future: відчиню́, відчи́ниш, відчи́нить, відчи́нимо, відчи́ните, відчи́нять
  past: відчини́в, відчини́ла, відчини́ло, відчини́ли
  imperative: відчини́, відчині́мо, відчині́ть
  example: Мо́жна відчини́ти вікно́? = May I open the window?
  note: For things with a door or a lid on hinges. Eyes and books take відкри́ти.
zachynyty:
  uk: зачини́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to close (a door or window), to shut]
  future: зачиню́, зачи́ниш, зачи́нить, зачи́нимо, зачи́ните, зачи́нять
  past: зачини́в, зачини́ла, зачини́ло, зачини́ли
  imperative: зачини́, зачині́мо, зачині́ть
  example: Зачині́ть две́рі, будь ла́ска. = Close the door, please.
kyshenia:
  uk: кише́ня
  pos: noun
  gender: f
  en: [pocket]
  sg: кише́ня, кише́ні, кише́ні, кише́ню, кише́нею, кише́ні, кише́не
  pl: кише́ні, кише́нь, кише́ням, кише́ні, кише́нями, кише́нях, кише́ні
  example: Ключ у кише́ні. = The key is in my pocket.
dyvnyi:
  uk: ди́вний
  pos: adjective
  en: [strange, odd]
  example: Яки́й ди́вний день! = What a strange day!
pomityty:
  uk: помі́тити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to notice]
  future: помі́чу, помі́тиш, помі́тить, помі́тимо, помі́тите, помі́тять
  past: помі́тив, помі́тила, помі́тило, помі́тили
  imperative: помі́ть, помі́тьмо, помі́тьте
  example: Ніхто́ не помі́тив, що я запізни́вся. = Nobody noticed that I was late.
viddaty:
  uk: відда́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to give back, to hand over]
  future: відда́м, віддаси́, відда́сть, віддамо́, віддасте́, віддаду́ть
  past: відда́в, віддала́, віддало́, віддали́
  imperative: відда́й, відда́ймо, відда́йте
  example: Я відда́м гро́ші за́втра. = I will give the money back tomorrow.
  note: It changes as да́ти does.
hodynnyk:
  uk: годи́нник
  pos: noun
  gender: m
  en: [watch, clock]
  sg: годи́нник, годи́нника, годи́ннику|годи́нникові, годи́нник, годи́нником, годи́ннику, годи́ннику
  pl: годи́нники, годи́нників, годи́нникам, годи́нники, годи́нниками, годи́нниках, годи́нники
  example: Це годи́нник мого́ дідуся́. = This is my grandfather's watch.
  note: One word for the wrist and the wall.
pochuty:
  uk: почу́ти
  pos: verb
  aspect: perfective
  partner: chuty
  governs: [acc]
  en: [to hear, to catch (a sound)]
  future: почу́ю, почу́єш, почу́є, почу́ємо, почу́єте, почу́ють
  past: почу́в, почу́ла, почу́ло, почу́ли
  imperative: почу́й, почу́ймо, почу́йте
  example: Ви́бачте, я не почу́в. = Sorry, I didn't catch that.
rozpovisty:
  uk: розповісти́
  pos: verb
  aspect: perfective
  partner: rozpovidaty
  governs: [acc, dat]
  en: [to tell (a story)]
  future: розпові́м, розповіси́, розпові́сть, розповімо́, розповісте́, розповідя́ть
  past: розпові́в, розповіла́, розповіло́, розповіли́
  example: Я за́втра все розпові́м. = I will tell the whole story tomorrow.
  note: To ask for a story, say розповіда́й or розповіда́йте.
rozpovidaty:
  uk: розповіда́ти
  pos: verb
  aspect: imperfective
  partner: rozpovisty
  governs: [acc, dat]
  en: [to tell (a story), to talk about]
  present: розповіда́ю, розповіда́єш, розповіда́є, розповіда́ємо, розповіда́єте, розповіда́ють
  past: розповіда́в, розповіда́ла, розповіда́ло, розповіда́ли
  imperative: розповіда́й, розповіда́ймо, розповіда́йте
  example: Діду́сь ча́сто розповіда́є про село́. = Grandpa often talks about the village.
  note: The same as розка́зувати.
pochatok:
  uk: поча́ток
  pos: noun
  gender: m
  en: [beginning, start]
  sg: поча́ток, поча́тку, поча́тку|поча́ткові, поча́ток, поча́тком, поча́тку, поча́тку
  pl: поча́тки, поча́тків, поча́ткам, поча́тки, поча́тками, поча́тках, поча́тки
  example: Це ті́льки поча́ток. = This is only the beginning.
  note: "\"At the beginning\" is на поча́тку."
pochatysia:
  uk: поча́тися
  pos: verb
  aspect: perfective
  partner: pochynatysia
  en: [to begin (of an event), to start]
  future: "-, -, почне́ться, -, -, почну́ться"
  past: поча́вся, почала́ся|почала́сь, почало́ся|почало́сь, почали́ся|почали́сь
  example: Фільм уже́ поча́вся. = The film has already started.
  note: A thing begins by itself with -ся. A person who begins something uses поча́ти.
zakinchytysia:
  uk: закі́нчитися
  pos: verb
  aspect: perfective
  en: [to end, to run out]
  future: "-, -, закі́нчиться, -, -, закі́нчаться"
  past: закі́нчився, закі́нчилася|закі́нчилась, закі́нчилося|закі́нчилось, закі́нчилися|закі́нчились
  example: Кані́кули закі́нчилися. = The holidays are over.
  note: "Also of supplies: ка́ва закі́нчилася, the coffee has run out."
po-pershe:
  uk: по-пе́рше
  pos: adverb
  en: [firstly, first of all]
  example: По-пе́рше, я не голо́дний. = First of all, I am not hungry.
  note: For listing reasons. What happened first is споча́тку.
po-druhe:
  uk: по-дру́ге
  pos: adverb
  en: [secondly]
  example: По-дру́ге, вже пі́зно. = Secondly, it is late.
smishnyi:
  uk: смішни́й
  pos: adjective
  en: [funny]
  example: Це ду́же смішна́ істо́рія. = It is a very funny story.
zhartuvaty:
  uk: жартува́ти
  pos: verb
  aspect: imperfective
  partner: pozhartuvaty
  en: [to joke]
  present: жарту́ю, жарту́єш, жарту́є, жарту́ємо, жарту́єте, жарту́ють
  past: жартува́в, жартува́ла, жартува́ло, жартува́ли
  imperative: жарту́й, жарту́ймо, жарту́йте
  example: Я не жарту́ю! = I am not joking!
vypadkovo:
  uk: випадко́во
  pos: adverb
  en: [by accident, by chance]
  example: Ми зустрі́лися випадко́во. = We met by chance.
prybraty:
  uk: прибра́ти
  pos: verb
  aspect: perfective
  partner: prybyraty
  governs: [acc]
  en: [to tidy up, to clear away]
  future: приберу́, прибере́ш, прибере́, приберемо́, приберете́, приберу́ть
  past: прибра́в, прибра́ла, прибра́ло, прибра́ли
  imperative: прибери́, прибері́мо, прибері́ть
  example: Ми вже прибра́ли в кімна́ті. = We have already tidied the room.
  note: Both прибра́ти кімна́ту and прибра́ти в кімна́ті are said.
pomyty:
  uk: поми́ти
  pos: verb
  aspect: perfective
  partner: myty
  governs: [acc]
  en: [to wash]
  future: поми́ю, поми́єш, поми́є, поми́ємо, поми́єте, поми́ють
  past: поми́в, поми́ла, поми́ло, поми́ли
  imperative: поми́й, поми́ймо, поми́йте
  example: Хто поми́в по́суд? = Who washed the dishes?
  note: For dishes, floors and hands, but not clothes.
pryhotuvaty:
  uk: приготува́ти
  pos: verb
  aspect: perfective
  partner: hotuvaty
  governs: [acc]
  en: [to cook, to prepare]
  future: приготу́ю, приготу́єш, приготу́є, приготу́ємо, приготу́єте, приготу́ють
  past: приготува́в, приготува́ла, приготува́ло, приготува́ли
  imperative: приготу́й, приготу́ймо, приготу́йте
  example: Том приготува́в вече́рю. = Tom has cooked dinner.
zisty:
  uk: з'ї́сти
  pos: verb
  aspect: perfective
  partner: yisty
  governs: [acc]
  en: [to eat up, to eat]
  future: з'їм, з'їси́, з'їсть, з'їмо́, з'їсте́, з'їдя́ть
  past: з'їв, з'ї́ла, з'ї́ло, з'ї́ли
  imperative: з'їж, з'ї́жмо, з'ї́жте
  example: Хто з'їв мій бутербро́д? = Who has eaten my sandwich?
  note: "It needs an object: you usually say what was eaten."
vypyty:
  uk: ви́пити
  pos: verb
  aspect: perfective
  partner: pyty
  governs: [acc, gen]
  en: [to drink up, to have a drink of]
  future: ви́п'ю, ви́п'єш, ви́п'є, ви́п'ємо, ви́п'єте, ви́п'ють
  past: ви́пив, ви́пила, ви́пило, ви́пили
  imperative: ви́пий, ви́пиймо, ви́пийте
  example: Він ви́пив усе́ молоко́. = He drank all the milk.
  note: "The stress stays on ви-. The genitive means \"some\": ви́пити ча́ю."
vyvchyty:
  uk: ви́вчити
  pos: verb
  aspect: perfective
  partner: vyvchaty
  governs: [acc]
  en: [to learn, to learn by heart]
  future: ви́вчу, ви́вчиш, ви́вчить, ви́вчимо, ви́вчите, ви́вчать
  past: ви́вчив, ви́вчила, ви́вчило, ви́вчили
  imperative: ви́вчи, ви́вчімо, ви́вчіть
  example: Я ви́вчив нові́ слова́. = I have learned the new words.
  note: Вивча́в says that you studied it, and ви́вчив that you know it.
vidpochyty:
  uk: відпочи́ти
  pos: verb
  aspect: perfective
  partner: vidpochyvaty
  en: [to have a rest]
  future: відпочи́ну, відпочи́неш, відпочи́не, відпочи́немо, відпочи́нете, відпочи́нуть
  past: відпочи́в, відпочи́ла, відпочи́ло, відпочи́ли
  imperative: відпочи́нь, відпочи́ньмо, відпочи́ньте
  example: Тобі́ тре́ба відпочи́ти. = You need a rest.
  note: "The future gains an н: відпочи́ну."
vtomytysia:
  uk: втоми́тися
  pos: verb
  aspect: perfective
  twins: [утоми́тися]
  en: [to get tired]
  future: втомлю́ся|втомлю́сь, вто́мишся, вто́миться, вто́мимося|вто́мимось, вто́митеся|вто́митесь, вто́мляться
  past: втоми́вся, втоми́лася|втоми́лась, втоми́лося|втоми́лось, втоми́лися|втоми́лись
  example: Ми ду́же втоми́лися. = We are very tired.
  note: "The past is the everyday way to say \"I am tired\": я втоми́вся, я втоми́лася."
zabuvaty:
  uk: забува́ти
  pos: verb
  aspect: imperfective
  partner: zabuty
  governs: [acc]
  en: [to forget (again and again)]
  present: забува́ю, забува́єш, забува́є, забува́ємо, забува́єте, забува́ють
  past: забува́в, забува́ла, забува́ло, забува́ли
  imperative: забува́й, забува́ймо, забува́йте
  example: Я ча́сто забува́ю ключі́. = I often forget my keys.
liahaty:
  uk: ляга́ти
  pos: verb
  aspect: imperfective
  partner: liahty
  en: [to go to bed (as a habit), to lie down]
  present: ляга́ю, ляга́єш, ляга́є, ляга́ємо, ляга́єте, ляга́ють
  past: ляга́в, ляга́ла, ляга́ло, ляга́ли
  imperative: ляга́й, ляга́ймо, ляга́йте
  example: Ми зазвича́й ляга́ємо ра́но. = We usually go to bed early.
  note: The movement. Once you are lying there, the verb is лежа́ти.
kontsert:
  uk: конце́рт
  pos: noun
  gender: m
  en: [concert]
  sg: конце́рт, конце́рту, конце́рту|конце́ртові, конце́рт, конце́ртом, конце́рті, конце́рте
  pl: конце́рти, конце́ртів, конце́ртам, конце́рти, конце́ртами, конце́ртах, конце́рти
  example: Учо́ра ми були́ на конце́рті. = We were at a concert yesterday.
  note: "It takes на: на конце́рт, на конце́рті."
vystava:
  uk: виста́ва
  pos: noun
  gender: f
  en: [play (at the theatre), performance]
  sg: виста́ва, виста́ви, виста́ві, виста́ву, виста́вою, виста́ві, виста́во
  pl: виста́ви, виста́в, виста́вам, виста́ви, виста́вами, виста́вах, виста́ви
  example: Виста́ва почина́ється о сьо́мій. = The play starts at seven.
spodobatysia:
  uk: сподо́батися
  pos: verb
  aspect: perfective
  partner: podobatysia
  governs: [dat]
  en: [to please (to be liked), to like]
  future: сподо́баюся|сподо́баюсь, сподо́баєшся, сподо́бається, сподо́баємося|сподо́баємось, сподо́баєтеся|сподо́баєтесь, сподо́баються
  past: сподо́бався, сподо́балася|сподо́балась, сподо́балося|сподо́балось, сподо́балися|сподо́бались
  example: Мені́ сподо́бався конце́рт. = I liked the concert.
  note: As with подо́батися, the thing liked is the subject.
veselo:
  uk: ве́село
  pos: adverb
  en: [fun, merrily]
  example: Нам було́ ве́село. = We had fun.
  note: The person having fun is in the dative.
nudno:
  uk: ну́дно
  pos: adverb
  en: [boring, bored]
  example: Мені́ ну́дно. = I am bored.
  note: The person who is bored is in the dative.
zal:
  uk: зал
  pos: noun
  gender: m
  en: [hall, auditorium]
  sg: зал, за́лу, за́лу|за́лові, зал, за́лом, за́лі, за́ле
  pl: за́ли, за́лів, за́лам, за́ли, за́лами, за́лах, за́ли
  example: У за́лі бага́то люде́й. = There are a lot of people in the hall.
  note: The feminine за́ла is just as good.
aktor:
  uk: акто́р
  pos: noun
  gender: m
  animate: true
  en: [actor]
  sg: акто́р, акто́ра, акто́рові|акто́ру, акто́ра, акто́ром, акто́рові|акто́рі, акто́ре
  pl: акто́ри, акто́рів, акто́рам, акто́рів, акто́рами, акто́рах, акто́ри
  example: Це мій улю́блений акто́р. = He is my favourite actor.
odrazu:
  uk: одра́зу
  pos: adverb
  twins: [відра́зу, зра́зу]
  en: [straight away, at once]
  example: Я одра́зу засну́в. = I fell asleep straight away.
