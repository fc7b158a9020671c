mene-zvaty:
  uk: мене́ зва́ти
  pos: phrase
  en: [my name is]
  example: Мене́ зва́ти Том. = My name is Tom.
  note: Word for word, "me to call". It needs no я.
zvaty:
  uk: зва́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to call (by a name)]
  present: зву, звеш, зве, звемо́, звете́, звуть
  past: звав, зва́ла, зва́ло, зва́ли
  imperative: зви, зві́мо, звіть
  example: Як вас зва́ти? = What is your name?
  note: "With names you will also hear звуть, \"they call\": мене́ звуть Том."
pryiemno:
  uk: приє́мно
  pos: adverb
  en: [nice (to meet you), pleasantly]
  example: Ду́же приє́мно! = Nice to meet you!
  moreExamples:
    - Ду́же приє́мно! А мене́ зва́ти Тара́с. = Nice to meet you! And my name is Taras.
    - Як вас зва́ти? — Тара́с. Ду́же приє́мно! = What is your name? — Taras. Nice to meet you! (polite)
  note: Ду́же приє́мно, "very pleasant", is what you say on hearing someone's name.
imia:
  uk: ім'я́
  pos: noun
  gender: n
  en: [first name, name]
  sg: ім'я́, і́мені|ім'я́, і́мені, ім'я́, і́менем|ім'я́м, і́мені, ім'я́
  pl: імена́, іме́н, імена́м, імена́, імена́ми, імена́х, імена́
  example: Тара́с — це ім'я́. = Taras is a first name.
  moreExamples:
    - Це ва́ше ім'я́, а прі́звище? = That is your first name, but what about your surname? (polite)
  note: "Neuter, although it ends in -я: моє́ ім'я́."
prizvyshche:
  uk: прі́звище
  pos: noun
  gender: n
  en: [surname, last name]
  sg: прі́звище, прі́звища, прі́звищу, прі́звище, прі́звищем, прі́звищі, прі́звище
  pl: прі́звища, прі́звищ, прі́звищам, прі́звища, прі́звищами, прі́звищах, прі́звища
  example: Моє́ прі́звище — Ковале́нко. = My surname is Kovalenko.
mii:
  uk: мій
  pos: pronoun
  en: [my, mine]
  m: мій, мого́, моє́му, мій/мого́, мої́м, моє́му|мої́м
  f: моя́, моє́ї, мої́й, мою́, моє́ю, мої́й
  n: моє́, мого́, моє́му, моє́, мої́м, моє́му|мої́м
  pl: мої́, мої́х, мої́м, мої́/мої́х, мої́ми, мої́х
  example: Це мій брат. = This is my brother.
tvii:
  uk: твій
  pos: pronoun
  en: [your (informal), yours]
  m: твій, твого́, твоє́му, твій/твого́, твої́м, твоє́му|твої́м
  f: твоя́, твоє́ї, твої́й, твою́, твоє́ю, твої́й
  n: твоє́, твого́, твоє́му, твоє́, твої́м, твоє́му|твої́м
  pl: твої́, твої́х, твої́м, твої́/твої́х, твої́ми, твої́х
  example: Це ^твій кіт? = Is this your cat?
  note: For someone you call ти.
vash:
  uk: ваш
  pos: pronoun
  en: [your (polite or plural), yours]
  m: ваш, ва́шого, ва́шому, ваш/ва́шого, ва́шим, ва́шому|ва́шім
  f: ва́ша, ва́шої, ва́шій, ва́шу, ва́шою, ва́шій
  n: ва́ше, ва́шого, ва́шому, ва́ше, ва́шим, ва́шому|ва́шім
  pl: ва́ші, ва́ших, ва́шим, ва́ші/ва́ших, ва́шими, ва́ших
  example: Ось ваш чай. = Here is your tea.
  note: For anyone you call ви.
druh:
  uk: друг
  pos: noun
  gender: m
  animate: true
  en: [friend (man)]
  sg: друг, дру́га, дру́гові|дру́гу, дру́га, дру́гом, дру́гові|дру́гу, дру́же
  pl: дру́зі, дру́зів, дру́зям, дру́зів, дру́зями, дру́зях, дру́зі
  example: Це мій друг Том. = This is my friend Tom.
  moreExamples:
    - Твоя́ по́друга тут, а мій друг там. = Your friend is here, and my friend is over there. (informal)
  note: The plural, дру́зі, covers friends of both sexes.
podruha:
  uk: по́друга
  pos: noun
  gender: f
  animate: true
  en: [friend (woman)]
  sg: по́друга, по́други, по́друзі, по́другу, по́другою, по́друзі, по́друго
  pl: по́други, по́друг, по́другам, по́друг, по́другами, по́другах, по́други
  example: f> Е́мма — моя́ по́друга. = Emma is my friend.
  note: The stress is on the first syllable.
zvidky:
  uk: зві́дки
  pos: adverb
  en: [where from]
  example: Зві́дки ви? = Where are you from?
z:
  uk: з
  pos: preposition
  governs: [gen, ins]
  twins: [із, зі]
  en: [from, with]
  example: Я з Кана́ди. = I am from Canada.
  note: Say it as part of the next word. It becomes із or зі where consonants would pile up.
kraina:
  uk: краї́на
  pos: noun
  gender: f
  en: [country]
  sg: краї́на, краї́ни, краї́ні, краї́ну, краї́ною, краї́ні, краї́но
  pl: краї́ни, краї́н, краї́нам, краї́ни, краї́нами, краї́нах, краї́ни
  example: Кана́да — моя́ краї́на. = Canada is my country.
  moreExamples:
    - Кана́да — моя́ краї́на, а Ки́їв — моє́ мі́сто. = Canada is my country, and Kyiv is my city.
misto:
  uk: мі́сто
  pos: noun
  gender: n
  en: [city, town]
  sg: мі́сто, мі́ста, мі́сту, мі́сто, мі́стом, мі́сті|мі́сту, мі́сто
  pl: міста́, міст, міста́м, міста́, міста́ми, міста́х, міста́
  example: Ки́їв — моє́ мі́сто. = Kyiv is my city.
kanada:
  uk: Кана́да
  pos: noun
  gender: f
  en: [Canada]
  sg: Кана́да, Кана́ди, Кана́ді, Кана́ду, Кана́дою, Кана́ді, Кана́до
  example: Том із Кана́ди. = Tom is from Canada.
  note: Stressed in the middle, unlike the English.
ameryka:
  uk: Аме́рика
  pos: noun
  gender: f
  en: [America]
  sg: Аме́рика, Аме́рики, Аме́риці, Аме́рику, Аме́рикою, Аме́риці, Аме́рико
  example: Ви з Аме́рики? = Are you from America?
  moreExamples:
    - Зві́дки твій друг? З Аме́рики? = Where is your friend from? America? (informal)
velyka-brytaniia:
  uk: Вели́ка Брита́нія
  pos: noun
  gender: f
  en: [Great Britain, the UK]
  sg: Вели́ка Брита́нія, Вели́кої Брита́нії, Вели́кій Брита́нії, Вели́ку Брита́нію, Вели́кою Брита́нією, Вели́кій Брита́нії, Вели́ка Брита́ніє
  example: Е́мма з Вели́кої Брита́нії. = Emma is from Great Britain.
  moreExamples:
    - Він зі США, а вона́ з Вели́кої Брита́нії. = He is from the USA, and she is from Great Britain.
  note: The everyday name for the whole United Kingdom. Both words change their endings.
ssha:
  uk: США
  pos: noun
  gender: pl
  indeclinable: true
  en: [the USA]
  example: Мій друг зі США. = My friend is from the USA.
  note: Said letter by letter, "se-she-A", or run together as "ssha". It never changes.
chy:
  uk: чи
  pos: conjunction
  en: [or (in questions), whether]
  example: Чай чи ка́ва? = Tea or coffee?
  note: It can also open a yes-or-no question, where English has no word for it.
ukrainets:
  uk: украї́нець
  pos: noun
  gender: m
  animate: true
  en: [Ukrainian (man)]
  sg: украї́нець, украї́нця, украї́нцеві|украї́нцю, украї́нця, украї́нцем, украї́нцеві|украї́нці|украї́нцю, украї́нцю
  pl: украї́нці, украї́нців, украї́нцям, украї́нців, украї́нцями, украї́нцях, украї́нці
  example: Тара́с — украї́нець. = Taras is Ukrainian.
  note: Nationalities take no capital letter.
ukrainka:
  uk: украї́нка
  pos: noun
  gender: f
  animate: true
  en: [Ukrainian (woman)]
  sg: украї́нка, украї́нки, украї́нці, украї́нку, украї́нкою, украї́нці, украї́нко
  pl: украї́нки, украї́нок, украї́нкам, украї́нок, украї́нками, украї́нках, украї́нки
  example: Окса́на — украї́нка. = Oksana is Ukrainian.
kanadets:
  uk: кана́дець
  pos: noun
  gender: m
  animate: true
  en: [Canadian (man)]
  sg: кана́дець, кана́дця, кана́дцеві|кана́дцю, кана́дця, кана́дцем, кана́дцеві|кана́дці|кана́дцю, кана́дцю
  pl: кана́дці, кана́дців, кана́дцям, кана́дців, кана́дцями, кана́дцях, кана́дці
  example: Мій друг — кана́дець. = My friend is Canadian.
  moreExamples:
    - Я кана́дець, але́ моя́ ма́ма — украї́нка. = I am Canadian, but my mum is Ukrainian. (a man speaking)
  note: A Canadian woman is кана́дка.
brytanka:
  uk: брита́нка
  pos: noun
  gender: f
  animate: true
  en: [British woman]
  sg: брита́нка, брита́нки, брита́нці, брита́нку, брита́нкою, брита́нці, брита́нко
  pl: брита́нки, брита́нок, брита́нкам, брита́нок, брита́нками, брита́нках, брита́нки
  example: Е́мма — брита́нка. = Emma is British.
  note: A British man is брита́нець.
inozemets:
  uk: інозе́мець
  pos: noun
  gender: m
  animate: true
  en: [foreigner (man)]
  sg: інозе́мець, інозе́мця, інозе́мцеві|інозе́мцю, інозе́мця, інозе́мцем, інозе́мцеві|інозе́мці|інозе́мцю, інозе́мцю
  pl: інозе́мці, інозе́мців, інозе́мцям, інозе́мців, інозе́мцями, інозе́мцях, інозе́мці
  example: Я інозе́мець, але́ тро́хи розумі́ю. = I am a foreigner, but I understand a little.
  moreExamples:
    - Він інозе́мець, але́ не тури́ст. = He is a foreigner, but not a tourist.
  note: A neutral word, with nothing unfriendly about it.
inozemka:
  uk: інозе́мка
  pos: noun
  gender: f
  animate: true
  en: [foreigner (woman)]
  sg: інозе́мка, інозе́мки, інозе́мці, інозе́мку, інозе́мкою, інозе́мці, інозе́мко
  pl: інозе́мки, інозе́мок, інозе́мкам, інозе́мок, інозе́мками, інозе́мках, інозе́мки
  example: Вона́ теж інозе́мка. = She is a foreigner too.
  moreExamples:
    - Вона́ украї́нка чи інозе́мка? = Is she Ukrainian or a foreigner?
turyst:
  uk: тури́ст
  pos: noun
  gender: m
  animate: true
  en: [tourist (man)]
  sg: тури́ст, тури́ста, тури́стові|тури́сту, тури́ста, тури́стом, тури́стові|тури́сті, тури́сте
  pl: тури́сти, тури́стів, тури́стам, тури́стів, тури́стами, тури́стах, тури́сти
  example: Ви тури́ст? = Are you a tourist?
turystka:
  uk: тури́стка
  pos: noun
  gender: f
  animate: true
  en: [tourist (woman)]
  sg: тури́стка, тури́стки, тури́стці, тури́стку, тури́сткою, тури́стці, тури́стко
  pl: тури́стки, тури́сток, тури́сткам, тури́сток, тури́стками, тури́стках, тури́стки
  example: f> Ні, я не тури́стка. = No, I am not a tourist.
  moreExamples:
    - f> Ви тури́стка? — Так, я брита́нка. = Are you a tourist? — Yes, I am British. (two women speaking)
ale:
  uk: але́
  pos: conjunction
  en: [but]
  example: Я розумі́ю, але́ не говорю́. = I understand, but I don't speak.
  note: Takes a comma before it.
student:
  uk: студе́нт
  pos: noun
  gender: m
  animate: true
  en: [student (man)]
  sg: студе́нт, студе́нта, студе́нтові|студе́нту, студе́нта, студе́нтом, студе́нтові|студе́нті, студе́нте
  pl: студе́нти, студе́нтів, студе́нтам, студе́нтів, студе́нтами, студе́нтах, студе́нти
  example: Мій брат — студе́нт. = My brother is a student.
  moreExamples:
    - Я студе́нт із Німе́ччини, а ви? = I am a student from Germany, and you? (a man speaking)
  note: At a university or college, never a child at school.
studentka:
  uk: студе́нтка
  pos: noun
  gender: f
  animate: true
  en: [student (woman)]
  sg: студе́нтка, студе́нтки, студе́нтці, студе́нтку, студе́нткою, студе́нтці, студе́нтко
  pl: студе́нтки, студе́нток, студе́нткам, студе́нток, студе́нтками, студе́нтках, студе́нтки
  example: Е́мма — студе́нтка. = Emma is a student.
hrupa:
  uk: гру́па
  pos: noun
  gender: f
  en: [group, class (of students)]
  sg: гру́па, гру́пи, гру́пі, гру́пу, гру́пою, гру́пі, гру́по
  pl: гру́пи, груп, гру́пам, гру́пи, гру́пами, гру́пах, гру́пи
  example: Це моя́ гру́па. = This is my group.
  moreExamples:
    - Ось моя́ гру́па, а це виклада́чка. = Here is my group, and this is the teacher.
vykladachka:
  uk: виклада́чка
  pos: noun
  gender: f
  animate: true
  en: [lecturer (woman), teacher (of adults)]
  sg: виклада́чка, виклада́чки, виклада́чці, виклада́чку, виклада́чкою, виклада́чці, виклада́чко
  pl: виклада́чки, виклада́чок, виклада́чкам, виклада́чок, виклада́чками, виклада́чках, виклада́чки
  example: f> Я ва́ша виклада́чка. = I am your teacher.
  note: A woman who teaches at a university or on a course for adults.
polshcha:
  uk: По́льща
  pos: noun
  gender: f
  en: [Poland]
  sg: По́льща, По́льщі, По́льщі, По́льщу, По́льщею, По́льщі, По́льще
  example: Він із По́льщі. = He is from Poland.
nimechchyna:
  uk: Німе́ччина
  pos: noun
  gender: f
  en: [Germany]
  sg: Німе́ччина, Німе́ччини, Німе́ччині, Німе́ччину, Німе́ччиною, Німе́ччині, Німе́ччино
  example: Моя́ по́друга з Німе́ччини. = My friend is from Germany.
  note: The double ч is one long "ch".
frantsiia:
  uk: Фра́нція
  pos: noun
  gender: f
  en: [France]
  sg: Фра́нція, Фра́нції, Фра́нції, Фра́нцію, Фра́нцією, Фра́нції, Фра́нціє
  example: Вони́ з Фра́нції. = They are from France.
  moreExamples:
    - Виклада́чка з По́льщі чи з Фра́нції? = Is the teacher from Poland or from France?
zhyty:
  uk: жи́ти
  pos: verb
  aspect: imperfective
  en: [to live]
  present: живу́, живе́ш, живе́, живемо́, живете́, живу́ть
  past: жив, жила́, жило́, жили́
  imperative: живи́, живі́мо, живі́ть
  example: Я живу́ в Ки́єві. = I live in Kyiv.
  note: "A в appears in the present tense: я живу́."
v:
  uk: в
  pos: preposition
  governs: [loc, acc, gen]
  twins: [у]
  en: [in, at, into]
  example: Ми в Украї́ні. = We are in Ukraine.
  note: В and у are one word. Use whichever is easier to say between its neighbours.
teper:
  uk: тепе́р
  pos: adverb
  en: [now (unlike before), nowadays]
  example: Тепе́р я живу́ тут. = I live here now.
  note: Says that something has changed. За́раз is simply "at this moment".
razom:
  uk: ра́зом
  pos: adverb
  en: [together]
  example: Ми живемо́ ра́зом. = We live together.
susid:
  uk: сусі́д
  pos: noun
  gender: m
  animate: true
  en: [neighbour (man)]
  sg: сусі́д, сусі́да, сусі́дові|сусі́ду, сусі́да, сусі́дом, сусі́дові|сусі́ді, сусі́де
  pl: сусі́ди, сусі́дів, сусі́дам, сусі́дів, сусі́дами, сусі́дах, сусі́ди
  example: Я ваш сусі́д. = I am your neighbour.
  moreExamples:
    - Мій сусі́д із По́льщі, але́ тепе́р живе́ тут. = My neighbour is from Poland, but he lives here now.
    - Тепе́р я ваш сусі́д. Ось моя́ адре́са. = Now I am your neighbour. Here is my address. (a man speaking)
susidka:
  uk: сусі́дка
  pos: noun
  gender: f
  animate: true
  en: [neighbour (woman)]
  sg: сусі́дка, сусі́дки, сусі́дці, сусі́дку, сусі́дкою, сусі́дці, сусі́дко
  pl: сусі́дки, сусі́док, сусі́дкам, сусі́док, сусі́дками, сусі́дках, сусі́дки
  example: Оле́на — моя́ сусі́дка. = Olena is my neighbour.
  moreExamples:
    - Ви моя́ сусі́дка? Ви ^теж тут живете́? = Are you my neighbour? Do you live here too? (to a woman)
  note: Also a woman you share a flat with.
daleko:
  uk: дале́ко
  pos: adverb
  en: [far, far away]
  example: Вокза́л дале́ко? = Is the station far?
blyzko:
  uk: бли́зько
  pos: adverb
  en: [near, close]
  example: Метро́ ду́же бли́зько. = The metro is very close.
adresa:
  uk: адре́са
  pos: noun
  gender: f
  en: [address]
  sg: адре́са, адре́си, адре́сі, адре́су, адре́сою, адре́сі, адре́со
  pl: адре́си, адре́с, адре́сам, адре́си, адре́сами, адре́сах, адре́си
  example: Ось моя́ адре́са. = Here is my address.
nul:
  uk: нуль
  pos: numeral
  governs: [gen]
  en: [zero, nought]
  cases: нуль, нуля́, нулю́|нуле́ві, нуль, нуле́м, нулі́
  example: "Мій но́мер — нуль, шість, сім… = My number is zero, six, seven…"
odyn:
  uk: оди́н
  pos: numeral
  en: [one]
  m: оди́н, одного́, одному́, оди́н/одного́, одни́м, одному́|одні́м
  f: одна́, одніє́ї|одно́ї, одні́й, одну́, одніє́ю|одно́ю, одні́й
  n: одне́|одно́, одного́, одному́, одне́|одно́, одни́м, одному́|одні́м
  pl: одні́, одни́х, одни́м, одні́/одни́х, одни́ми, одни́х
  example: Оди́н чай, будь ла́ска. = One tea, please.
  note: "Before a noun it changes as мій does: оди́н чай, одна́ ка́ва, одне́ я́блуко."
dva:
  uk: два
  pos: numeral
  en: [two]
  m: два, двох, двом, два/двох, двома́, двох
  f: дві, двох, двом, дві/двох, двома́, двох
  n: два, двох, двом, два, двома́, двох
  example: Два меню́, будь ла́ска. = Two menus, please.
  note: Before a feminine noun it is дві.
try:
  uk: три
  pos: numeral
  en: [three]
  cases: три, трьох, трьом, три|трьох, трьома́, трьох
  example: Ось три фо́то. = Here are three photos.
chotyry:
  uk: чоти́ри
  pos: numeral
  en: [four]
  cases: чоти́ри, чотирьо́х, чотирьо́м, чоти́ри|чотирьо́х, чотирма́, чотирьо́х
  example: Тут чоти́ри кафе́. = There are four cafés here.
piat:
  uk: п'ять
  pos: numeral
  governs: [gen]
  en: [five]
  cases: п'ять, п'яти́|п'ятьо́х, п'яти́|п'ятьо́м, п'ять|п'ятьо́х, п'ятьма́|п'ятьома́, п'яти́|п'ятьо́х
  example: Це п'ять чи шість? = Is that a five or a six?
shist:
  uk: шість
  pos: numeral
  governs: [gen]
  en: [six]
  cases: шість, шести́|шістьо́х, шести́|шістьо́м, шість|шістьо́х, шістьма́|шістьома́, шести́|шістьо́х
  example: Ні, не сім, а шість. = No, not seven but six.
  moreExamples:
    - Не ві́сім, а шість. Шість, п'ять, два. = Not eight but six. Six, five, two.
sim:
  uk: сім
  pos: numeral
  governs: [gen]
  en: [seven]
  cases: сім, семи́|сімо́х, семи́|сімо́м, сім|сімо́х, сьома́|сімома́, семи́|сімо́х
  example: Ви́бачте, це оди́н чи сім? = Sorry, is that a one or a seven?
visim:
  uk: ві́сім
  pos: numeral
  governs: [gen]
  en: [eight]
  cases: ві́сім, восьми́|вісьмо́х, восьми́|вісьмо́м, ві́сім|вісьмо́х, вісьма́|вісьмома́, восьми́|вісьмо́х
  example: Це ві́сім, а не три. = That is an eight, not a three.
  note: It ends in сім, "seven", so listen for the stressed first syllable.
deviat:
  uk: де́в'ять
  pos: numeral
  governs: [gen]
  en: [nine]
  cases: де́в'ять, дев'яти́|дев'ятьо́х, дев'яти́|дев'ятьо́м, де́в'ять|дев'ятьо́х, дев'ятьма́|дев'ятьома́, дев'яти́|дев'ятьо́х
  example: Так, це де́в'ять. = Yes, that is a nine.
  moreExamples:
    - "Мій телефо́н: нуль, де́в'ять, сім, чоти́ри… = My phone number is zero, nine, seven, four…"
desiat:
  uk: де́сять
  pos: numeral
  en: [ten]
  cases: де́сять, десяти́|десятьо́х, десяти́|десятьо́м, де́сять|десятьо́х, десятьма́|десятьома́, десяти́|десятьо́х
  example: Це но́мер де́сять. = This is number ten.
  moreExamples:
    - Де́сять яє́ць, будь ла́ска. = Ten eggs, please.
odynadtsiat:
  uk: одина́дцять
  pos: numeral
  en: [eleven]
  cases: одина́дцять, одинадцяти́|одинадцятьо́х, одинадцяти́|одинадцятьо́м, одина́дцять|одинадцятьо́х, одинадцятьма́|одинадцятьома́, одинадцяти́|одинадцятьо́х
  example: Де но́мер одина́дцять? = Where is number eleven?
  moreExamples:
    - "Скі́льки пиріжкі́в: одина́дцять чи двана́дцять? = How many pies, eleven or twelve?"
  note: All the numbers from eleven to nineteen are stressed on -на́-.
dvanadtsiat:
  uk: двана́дцять
  pos: numeral
  en: [twelve]
  cases: двана́дцять, дванадцяти́|дванадцятьо́х, дванадцяти́|дванадцятьо́м, двана́дцять|дванадцятьо́х, дванадцятьма́|дванадцятьома́, дванадцяти́|дванадцятьо́х
  example: Ось но́мер двана́дцять. = Here is number twelve.
  moreExamples:
    - У нас двана́дцять таріло́к. = We have twelve plates.
trynadtsiat:
  uk: трина́дцять
  pos: numeral
  en: [thirteen]
  cases: трина́дцять, тринадцяти́|тринадцятьо́х, тринадцяти́|тринадцятьо́м, трина́дцять|тринадцятьо́х, тринадцятьма́|тринадцятьома́, тринадцяти́|тринадцятьо́х
  example: Це но́мер трина́дцять? = Is this number thirteen?
  moreExamples:
    - Де́сять пиріжкі́в — це ма́ло, да́йте трина́дцять. = Ten pies is not enough, give me thirteen.
chotyrnadtsiat:
  uk: чотирна́дцять
  pos: numeral
  en: [fourteen]
  cases: чотирна́дцять, чотирнадцяти́|чотирнадцятьо́х, чотирнадцяти́|чотирнадцятьо́м, чотирна́дцять|чотирнадцятьо́х, чотирнадцятьма́|чотирнадцятьома́, чотирнадцяти́|чотирнадцятьо́х
  example: Но́мер чотирна́дцять ось тут. = Number fourteen is right here.
  moreExamples:
    - Тут чотирна́дцять яє́ць, а тре́ба п'ятна́дцять. = There are fourteen eggs here, but we need fifteen.
piatnadtsiat:
  uk: п'ятна́дцять
  pos: numeral
  en: [fifteen]
  cases: п'ятна́дцять, п'ятнадцяти́|п'ятнадцятьо́х, п'ятнадцяти́|п'ятнадцятьо́м, п'ятна́дцять|п'ятнадцятьо́х, п'ятнадцятьма́|п'ятнадцятьома́, п'ятнадцяти́|п'ятнадцятьо́х
  example: Но́мер п'ятна́дцять ще дале́ко. = Number fifteen is still a long way off.
  moreExamples:
    - Тут п'ятна́дцять варе́ників. = There are fifteen varenyky here.
shistnadtsiat:
  uk: шістна́дцять
  pos: numeral
  en: [sixteen]
  cases: шістна́дцять, шістнадцяти́|шістнадцятьо́х, шістнадцяти́|шістнадцятьо́м, шістна́дцять|шістнадцятьо́х, шістнадцятьма́|шістнадцятьома́, шістнадцяти́|шістнадцятьо́х
  example: Шість чи шістна́дцять? = Six or sixteen?
  moreExamples:
    - Лимо́н ко́штує шістна́дцять гри́вень. = A lemon costs sixteen hryvnias.
  note: The first т is not pronounced.
simnadtsiat:
  uk: сімна́дцять
  pos: numeral
  en: [seventeen]
  cases: сімна́дцять, сімнадцяти́|сімнадцятьо́х, сімнадцяти́|сімнадцятьо́м, сімна́дцять|сімнадцятьо́х, сімнадцятьма́|сімнадцятьома́, сімнадцяти́|сімнадцятьо́х
  example: Не сім, а сімна́дцять. = Not seven but seventeen.
  moreExamples:
    - З вас сімна́дцять гри́вень. — Ось два́дцять. = That will be seventeen hryvnias. — Here is twenty.
visimnadtsiat:
  uk: вісімна́дцять
  pos: numeral
  en: [eighteen]
  cases: вісімна́дцять, вісімнадцяти́|вісімнадцятьо́х, вісімнадцяти́|вісімнадцятьо́м, вісімна́дцять|вісімнадцятьо́х, вісімнадцятьма́|вісімнадцятьома́, вісімнадцяти́|вісімнадцятьо́х
  example: Ви́бачте, де но́мер вісімна́дцять? = Excuse me, where is number eighteen?
  moreExamples:
    - Вода́ ко́штує вісімна́дцять гри́вень. = The water costs eighteen hryvnias.
deviatnadtsiat:
  uk: дев'ятна́дцять
  pos: numeral
  en: [nineteen]
  cases: дев'ятна́дцять, дев'ятнадцяти́|дев'ятнадцятьо́х, дев'ятнадцяти́|дев'ятнадцятьо́м, дев'ятна́дцять|дев'ятнадцятьо́х, дев'ятнадцятьма́|дев'ятнадцятьома́, дев'ятнадцяти́|дев'ятнадцятьо́х
  example: Мій но́мер — дев'ятна́дцять. = My number is nineteen.
  moreExamples:
    - Пиріжо́к ко́штує вісімна́дцять чи дев'ятна́дцять? = Does a pie cost eighteen or nineteen?
nomer:
  uk: но́мер
  pos: noun
  gender: m
  en: [number (of a phone or house), hotel room]
  sg: но́мер, но́мера, но́меру|но́мерові, но́мер, но́мером, но́мері, но́мере
  pl: номери́, номері́в, номера́м, номери́, номера́ми, номера́х, номери́
  example: Ось мій но́мер. = Here is my number.
navzaiem:
  uk: навза́єм
  pos: adverb
  en: [likewise, the same to you]
  example: Ду́же приє́мно! — Навза́єм! = Very nice to meet you! — Likewise!
klub:
  uk: клуб
  pos: noun
  gender: m
  en: [club]
  sg: клуб, клу́бу, клу́бу|клу́бові, клуб, клу́бом, клу́бі, клу́бе
  pl: клу́би, клу́бів, клу́бам, клу́би, клу́бами, клу́бах, клу́би
  example: Ви́бачте, де тут клуб? = Excuse me, where is the club?
prosto:
  uk: про́сто
  pos: adverb
  en: [just, simply, it's simple]
  example: Він про́сто мій друг. = He is just my friend.
zvisno:
  uk: зві́сно
  pos: adverb
  en: [of course, sure]
  example: Мо́жна? — Зві́сно! = May I? — Of course!
  note: Means the same as звича́йно.
