pratsiuvaty:
  uk: працюва́ти
  pos: verb
  aspect: imperfective
  en: [to work]
  present: працю́ю, працю́єш, працю́є, працю́ємо, працю́єте, працю́ють
  past: працюва́в, працюва́ла, працюва́ло, працюва́ли
  imperative: працю́й, працю́ймо, працю́йте
  note: The -ва- drops out in the present, so я працю́ю.
  example: Де ви працю́єте? = Where do you work?
robota:
  uk: робо́та
  pos: noun
  gender: f
  en: [job, work]
  sg: робо́та, робо́ти, робо́ті, робо́ту, робо́тою, робо́ті, робо́то
  pl: робо́ти, робі́т, робо́там, робо́ти, робо́тами, робо́тах, робо́ти
  example: У ме́не ціка́ва робо́та. = I have an interesting job.
likar:
  uk: лі́кар
  pos: noun
  gender: m
  animate: true
  en: [doctor (man)]
  sg: лі́кар, лі́каря, лі́кареві|лі́карю, лі́каря, лі́карем, лі́кареві|лі́карю|лі́карі, лі́карю
  pl: лікарі́, лікарі́в, лікаря́м, лікарі́в, лікаря́ми, лікаря́х, лікарі́
  example: Мій дя́дько — лі́кар. = My uncle is a doctor.
likarka:
  uk: лі́карка
  pos: noun
  gender: f
  animate: true
  en: [doctor (woman)]
  sg: лі́карка, лі́карки, лі́карці, лі́карку, лі́каркою, лі́карці, лі́карко
  pl: лі́карки, лі́карок, лі́каркам, лі́карок, лі́карками, лі́карках, лі́карки
  example: Окса́на — лі́карка. = Oksana is a doctor.
  moreExamples:
    - Вона́ лі́карка, а її́ чолові́к — воді́й. = She is a doctor, and her husband is a driver.
vchytel:
  uk: вчи́тель
  pos: noun
  gender: m
  animate: true
  en: [schoolteacher (man), teacher]
  twins: [учи́тель]
  sg: вчи́тель, вчи́теля, вчи́телеві|вчи́телю, вчи́теля, вчи́телем, вчи́телеві|вчи́телю|вчи́телі, вчи́телю
  pl: вчителі́, вчителі́в, вчителя́м, вчителі́в, вчителя́ми, вчителя́х, вчителі́
  example: Я вчи́тель, а ви? = I'm a teacher. And you?
  moreExamples:
    - Я вчи́тель, і в ме́не ціка́ва робо́та. = I am a teacher, and I have an interesting job. (a man speaking)
vchytelka:
  uk: вчи́телька
  pos: noun
  gender: f
  animate: true
  en: [schoolteacher (woman), teacher]
  twins: [учи́телька]
  sg: вчи́телька, вчи́тельки, вчи́тельці, вчи́тельку, вчи́телькою, вчи́тельці, вчи́телько
  pl: вчительки́, вчительо́к, вчителька́м, вчительо́к, вчителька́ми, вчителька́х, вчительки́
  note: She teaches children. At a university or on a course she is a виклада́чка.
  example: Це на́ша нова́ вчи́телька. = This is our new teacher.
  moreExamples:
    - Мій ба́тько — лі́кар, а ма́ти — вчи́телька. = My father is a doctor, and my mother is a teacher.
prohramist:
  uk: програмі́ст
  pos: noun
  gender: m
  animate: true
  en: [programmer]
  sg: програмі́ст, програмі́ста, програмі́стові|програмі́сту, програмі́ста, програмі́стом, програмі́стові|програмі́сту|програмі́сті, програмі́сте
  pl: програмі́сти, програмі́стів, програмі́стам, програмі́стів, програмі́стами, програмі́стах, програмі́сти
  note: A woman is a програмі́стка.
  example: Том — програмі́ст. = Tom is a programmer.
zhurnalistka:
  uk: журналі́стка
  pos: noun
  gender: f
  animate: true
  en: [journalist (woman)]
  sg: журналі́стка, журналі́стки, журналі́стці, журналі́стку, журналі́сткою, журналі́стці, журналі́стко
  pl: журналі́стки, журналі́сток, журналі́сткам, журналі́сток, журналі́стками, журналі́стках, журналі́стки
  note: A man is a журналі́ст.
  example: Її́ сестра́ — відо́ма журналі́стка. = Her sister is a well-known journalist.
  moreExamples:
    - "Вона́ журналі́стка й працю́є вдо́ма: там її́ о́фіс. = She is a journalist and works at home: her office is there."
vodii:
  uk: воді́й
  pos: noun
  gender: m
  animate: true
  en: [driver]
  sg: воді́й, водія́, водіє́ві|водію́, водія́, водіє́м, водіє́ві|водію́|водії́, воді́ю
  pl: водії́, водії́в, водія́м, водії́в, водія́ми, водія́х, водії́
  example: Мій та́то — воді́й. = My dad is a driver.
ofis:
  uk: о́фіс
  pos: noun
  gender: m
  en: [office]
  sg: о́фіс, о́фісу, о́фісу|о́фісові, о́фіс, о́фісом, о́фісі, о́фісе
  pl: о́фіси, о́фісів, о́фісам, о́фіси, о́фісами, о́фісах, о́фіси
  example: Наш о́фіс бли́зько. = Our office is nearby.
mova:
  uk: мо́ва
  pos: noun
  gender: f
  en: [language]
  sg: мо́ва, мо́ви, мо́ві, мо́ву, мо́вою, мо́ві, мо́во
  pl: мо́ви, мов, мо́вам, мо́ви, мо́вами, мо́вах, мо́ви
  example: Це моя́ рі́дна мо́ва. = This is my native language.
ukrainskyi:
  uk: украї́нський
  pos: adjective
  en: [Ukrainian (adjective)]
  note: For things, with a small letter. A person is украї́нець or украї́нка.
  example: Украї́нська мо́ва ду́же га́рна. = The Ukrainian language is very beautiful.
anhliiskyi:
  uk: англі́йський
  pos: adjective
  en: [English (adjective)]
  example: Це англі́йський чай. = This is English tea.
rozmovliaty:
  uk: розмовля́ти
  pos: verb
  aspect: imperfective
  en: [to talk, to have a conversation, to speak (a language)]
  present: розмовля́ю, розмовля́єш, розмовля́є, розмовля́ємо, розмовля́єте, розмовля́ють
  past: розмовля́в, розмовля́ла, розмовля́ло, розмовля́ли
  imperative: розмовля́й, розмовля́ймо, розмовля́йте
  note: With a language, розмовля́ти and говори́ти are both right.
  example: Вдо́ма ми розмовля́ємо украї́нською. = At home we speak Ukrainian.
  moreExamples:
    - Чому́ ви не розмовля́єте? — Бо я чита́ю. = Why aren't you talking? — Because I am reading.
    - Ми розмовля́ємо украї́нською, бо це її́ рі́дна мо́ва. = We speak Ukrainian because it is her native language.
vyvchaty:
  uk: вивча́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: vyvchyty
  en: [to learn (a subject), to study]
  present: вивча́ю, вивча́єш, вивча́є, вивча́ємо, вивча́єте, вивча́ють
  past: вивча́в, вивча́ла, вивча́ло, вивча́ли
  imperative: вивча́й, вивча́ймо, вивча́йте
  note: Always say what you are learning.
  example: Я вивча́ю украї́нську мо́ву. = I am learning Ukrainian.
chytaty:
  uk: чита́ти
  pos: verb
  aspect: imperfective
  partner: prochytaty
  governs: [acc]
  en: [to read]
  present: чита́ю, чита́єш, чита́є, чита́ємо, чита́єте, чита́ють
  past: чита́в, чита́ла, чита́ло, чита́ли
  imperative: чита́й, чита́ймо, чита́йте
  example: Що ти чита́єш? = What are you reading?
pysaty:
  uk: писа́ти
  pos: verb
  aspect: imperfective
  partner: napysaty
  governs: [acc, dat]
  en: [to write]
  present: пишу́, пи́шеш, пи́ше, пи́шемо, пи́шете, пи́шуть
  past: писа́в, писа́ла, писа́ло, писа́ли
  imperative: пиши́, пиші́мо, пиші́ть
  note: The с becomes ш in the present, where only пишу́ is stressed on the ending.
  example: Я вже тро́хи пишу́ украї́нською. = I already write a little in Ukrainian.
  moreExamples:
    - Я вже чита́ю украї́нською, але́ ще не пишу́. = I already read in Ukrainian, but I don't write yet.
chomu:
  uk: чому́
  pos: adverb
  en: [why]
  example: Чому́ ти ще вдо́ма? = Why are you still at home?
bo:
  uk: бо
  pos: conjunction
  en: [because]
  note: A comma always comes before it in the middle of a sentence.
  example: Я вдо́ма, бо вже пі́зно. = I'm at home because it's late already.
robyty:
  uk: роби́ти
  pos: verb
  aspect: imperfective
  partner: zrobyty
  governs: [acc]
  en: [to do, to make]
  present: роблю́, ро́биш, ро́бить, ро́бимо, ро́бите, ро́блять
  past: роби́в, роби́ла, роби́ло, роби́ли
  imperative: роби́, робі́мо, робі́ть
  note: It looks like робо́та, but "to work" is працюва́ти.
  example: Що ти ро́биш? = What are you doing?
sydity:
  uk: сиді́ти
  pos: verb
  aspect: imperfective
  en: [to sit, to be sitting]
  present: сиджу́, сиди́ш, сиди́ть, сидимо́, сидите́, сидя́ть
  past: сиді́в, сиді́ла, сиді́ло, сиді́ли
  imperative: сиди́, сиді́мо, сиді́ть
  note: Сиді́ти вдо́ма is also the everyday way to say "to stay in".
  example: Ми сидимо́ в кафе́. = We are sitting in a café.
chuty:
  uk: чу́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: pochuty
  en: [to hear]
  present: чу́ю, чу́єш, чу́є, чу́ємо, чу́єте, чу́ють
  past: чув, чу́ла, чу́ло, чу́ли
  example: Ти мене́ чу́єш? = Can you hear me?
slukhaty:
  uk: слу́хати
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: poslukhaty
  en: [to listen to, to listen]
  present: слу́хаю, слу́хаєш, слу́хає, слу́хаємо, слу́хаєте, слу́хають
  past: слу́хав, слу́хала, слу́хало, слу́хали
  imperative: слу́хай, слу́хаймо, слу́хайте
  note: No word for "to" follows it. Слу́хаю is also a way to answer the phone.
  example: Я вас слу́хаю. = I'm listening to you.
  moreExamples:
    - Ти слу́хаєш, але́ не чу́єш! = You are listening, but you don't hear! (informal)
muzyka:
  uk: му́зика
  pos: noun
  gender: f
  en: [music]
  sg: му́зика, му́зики, му́зиці, му́зику, му́зикою, му́зиці, му́зико
  example: Яка́ га́рна му́зика! = What beautiful music!
dumaty:
  uk: ду́мати
  pos: verb
  aspect: imperfective
  partner: podumaty
  en: [to think]
  present: ду́маю, ду́маєш, ду́має, ду́маємо, ду́маєте, ду́мають
  past: ду́мав, ду́мала, ду́мало, ду́мали
  imperative: ду́май, ду́маймо, ду́майте
  example: Я ду́маю, що він удо́ма. = I think that he is at home.
  moreExamples:
    - Я сього́дні ві́льний, сиджу́ й ду́маю про те́бе. = I am free today, I am sitting and thinking about you. (a man speaking)
zainiatyi:
  uk: за́йнятий
  pos: adjective
  en: [busy, taken (of a seat)]
  example: Ви́бачте, я за́раз за́йнятий. = Sorry, I'm busy now.
  moreExamples:
    - Що ти сього́дні ро́биш? Ти за́йнята? = What are you doing today? Are you busy? (to a woman)
vilnyi:
  uk: ві́льний
  pos: adjective
  en: [free (not busy), vacant]
  note: Free as a person or a seat is. Free of charge is usually another word.
  example: Ти сього́дні ві́льна? = Are you free today?
sohodni:
  uk: сього́дні
  pos: adverb
  en: [today]
  example: Сього́дні я не працю́ю. = I'm not working today.
pro:
  uk: про
  pos: preposition
  governs: [acc]
  en: [about]
  example: Я ду́маю про те́бе. = I'm thinking about you.
vrantsi:
  uk: вра́нці
  pos: adverb
  en: [in the morning]
  twins: [ура́нці]
  example: Ура́нці я вдо́ма. = I'm at home in the morning.
vstavaty:
  uk: встава́ти
  pos: verb
  aspect: imperfective
  partner: vstaty
  en: [to get up, to stand up]
  twins: [устава́ти]
  present: встаю́, встає́ш, встає́, встаємо́, встаєте́, встаю́ть
  past: встава́в, встава́ла, встава́ло, встава́ли
  imperative: встава́й, встава́ймо, встава́йте
  note: The -ва- drops out in the present, so я встаю́.
  example: Бабу́ся встає́ ду́же ра́но. = Granny gets up very early.
prokydatysia:
  uk: прокида́тися
  pos: verb
  aspect: imperfective
  partner: prokynutysia
  en: [to wake up]
  present: прокида́юся, прокида́єшся, прокида́ється, прокида́ємося, прокида́єтеся, прокида́ються
  past: прокида́вся, прокида́лася, прокида́лося, прокида́лися
  imperative: прокида́йся, прокида́ймося, прокида́йтеся
  example: Я прокида́юся ра́но. = I wake up early.
  moreExamples:
    - Ура́нці я прокида́юся ра́но, але́ встаю́ пі́зно. = In the morning I wake up early, but get up late.
odiahatysia:
  uk: одяга́тися
  pos: verb
  aspect: imperfective
  partner: odiahnutysia
  en: [to get dressed]
  present: одяга́юся, одяга́єшся, одяга́ється, одяга́ємося, одяга́єтеся, одяга́ються
  past: одяга́вся, одяга́лася, одяга́лося, одяга́лися
  imperative: одяга́йся, одяга́ймося, одяга́йтеся
  example: Він ще одяга́ється. = He is still getting dressed.
  moreExamples:
    - Вже день, а він ті́льки встає́ й одяга́ється. = It is already daytime, and he is only just getting up and getting dressed.
snidaty:
  uk: сні́дати
  pos: verb
  aspect: imperfective
  en: [to have breakfast]
  present: сні́даю, сні́даєш, сні́дає, сні́даємо, сні́даєте, сні́дають
  past: сні́дав, сні́дала, сні́дало, сні́дали
  imperative: сні́дай, сні́даймо, сні́дайте
  example: Ми сні́даємо ра́зом. = We have breakfast together.
spochatku:
  uk: споча́тку
  pos: adverb
  en: [at first, first of all]
  example: Споча́тку ка́ва, по́тім робо́та. = First coffee, then work.
  moreExamples:
    - Споча́тку прокида́ється кіт, а по́тім я. = First the cat wakes up, and then I do.
potim:
  uk: по́тім
  pos: adverb
  en: [afterwards, then, later]
  example: Я сні́даю, а по́тім працю́ю. = I have breakfast and then I work.
shvydko:
  uk: шви́дко
  pos: adverb
  en: [quickly, fast]
  example: Ви гово́рите ду́же шви́дко. = You speak very fast.
  moreExamples:
    - Ура́нці я зазвича́й шви́дко сні́даю. = In the morning I usually have a quick breakfast.
zazvychai:
  uk: зазвича́й
  pos: adverb
  en: [usually]
  note: It looks like звича́йно, which most often means "of course".
  example: Зазвича́й я працю́ю вдо́ма. = I usually work at home.
den:
  uk: день
  pos: noun
  gender: m
  en: [day]
  sg: день, дня, дню|дне́ві, день, днем, дні, дню
  pl: дні, днів, дням, дні, дня́ми, днях, дні
  example: Сього́дні чудо́вий день. = It's a wonderful day today.
vden:
  uk: вдень
  pos: adverb
  en: [in the daytime, in the afternoon]
  twins: [уде́нь]
  example: Уде́нь я працю́ю. = I work in the daytime.
  moreExamples:
    - Він працю́є вночі́, а вдень спить. = He works at night and sleeps in the daytime.
vvecheri:
  uk: вве́чері
  pos: adverb
  en: [in the evening]
  twins: [уве́чері]
  example: Що ти ро́биш сього́дні вве́чері? = What are you doing this evening?
vnochi:
  uk: вночі́
  pos: adverb
  en: [at night]
  twins: [уночі́]
  note: The hours when people sleep. Until bedtime it is вве́чері.
  example: Сього́дні Окса́на працю́є вночі́. = Oksana is working a night shift today.
koly:
  uk: коли́
  pos: adverb
  en: [when]
  example: Коли́ ти вдо́ма? = When are you at home?
obidaty:
  uk: обі́дати
  pos: verb
  aspect: imperfective
  en: [to have lunch]
  present: обі́даю, обі́даєш, обі́дає, обі́даємо, обі́даєте, обі́дають
  past: обі́дав, обі́дала, обі́дало, обі́дали
  imperative: обі́дай, обі́даймо, обі́дайте
  example: Я обі́даю в кафе́. = I have lunch in a café.
  moreExamples:
    - Коли́ ти обі́даєш, а коли́ відпочива́єш? = When do you have lunch, and when do you rest? (informal)
vecheriaty:
  uk: вече́ряти
  pos: verb
  aspect: imperfective
  en: [to have dinner, to have supper]
  present: вече́ряю, вече́ряєш, вече́ряє, вече́ряємо, вече́ряєте, вече́ряють
  past: вече́ряв, вече́ряла, вече́ряло, вече́ряли
  imperative: вече́ряй, вече́ряймо, вече́ряйте
  example: Ми вече́ряємо вдо́ма. = We have dinner at home.
  moreExamples:
    - Уве́чері ми вече́ряємо й ди́вимося телеві́зор. = In the evening we have dinner and watch television.
vidpochyvaty:
  uk: відпочива́ти
  pos: verb
  aspect: imperfective
  partner: vidpochyty
  en: [to rest, to relax, to be on holiday]
  present: відпочива́ю, відпочива́єш, відпочива́є, відпочива́ємо, відпочива́єте, відпочива́ють
  past: відпочива́в, відпочива́ла, відпочива́ло, відпочива́ли
  imperative: відпочива́й, відпочива́ймо, відпочива́йте
  note: This verb keeps its -ва- in the present.
  example: Сього́дні ми відпочива́ємо. = We are resting today.
dyvytysia:
  uk: диви́тися
  pos: verb
  aspect: imperfective
  partner: podyvytysia
  governs: [acc]
  en: [to watch, to look]
  present: дивлю́ся, ди́вишся, ди́виться, ди́вимося, ди́витеся, ди́вляться
  past: диви́вся, диви́лася, диви́лося, диви́лися
  imperative: диви́ся, диві́мося, диві́ться
  note: To look at something is диви́тися на it.
  example: Що ти ди́вишся? = What are you watching?
televizor:
  uk: телеві́зор
  pos: noun
  gender: m
  en: [television, TV set]
  sg: телеві́зор, телеві́зора, телеві́зору|телеві́зорові, телеві́зор, телеві́зором, телеві́зорі|телеві́зору, телеві́зоре
  pl: телеві́зори, телеві́зорів, телеві́зорам, телеві́зори, телеві́зорами, телеві́зорах, телеві́зори
  example: Та́то ди́виться телеві́зор. = Dad is watching television.
spaty:
  uk: спа́ти
  pos: verb
  aspect: imperfective
  en: [to sleep]
  present: сплю, спиш, спить, спимо́, спите́, сплять
  past: спав, спа́ла, спа́ло, спа́ли
  imperative: спи, спі́мо, спіть
  example: Дити́на вже спить. = The child is already asleep.
zavzhdy:
  uk: за́вжди
  pos: adverb
  en: [always]
  note: Stressing the last syllable is also correct.
  example: Я за́вжди ра́дий тебе́ ба́чити. = I'm always glad to see you.
chasto:
  uk: ча́сто
  pos: adverb
  en: [often]
  example: Ми ча́сто обі́даємо ра́зом. = We often have lunch together.
inodi:
  uk: і́ноді
  pos: adverb
  en: [sometimes]
  example: І́ноді я працю́ю вдо́ма. = Sometimes I work at home.
  moreExamples:
    - Та́то і́ноді готу́є, але́ ніко́ли не прибира́є. = Dad sometimes cooks, but never tidies up.
ridko:
  uk: рі́дко
  pos: adverb
  en: [rarely, seldom]
  example: Я рі́дко дивлю́ся телеві́зор. = I rarely watch television.
  moreExamples:
    - Бабу́ся готу́є щодня́, а я рі́дко. = Grandma cooks every day, but I rarely do.
nikoly:
  uk: ніко́ли
  pos: adverb
  en: [never]
  note: The verb still needs не. Stressed on the first syllable, the same spelling means "no time".
  example: Він ніко́ли не сні́дає. = He never has breakfast.
shchodnia:
  uk: щодня́
  pos: adverb
  en: [every day, daily]
  example: Я щодня́ чита́ю украї́нською. = I read in Ukrainian every day.
hotuvaty:
  uk: готува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: pryhotuvaty
  en: [to cook, to prepare]
  present: готу́ю, готу́єш, готу́є, готу́ємо, готу́єте, готу́ють
  past: готува́в, готува́ла, готува́ло, готува́ли
  imperative: готу́й, готу́ймо, готу́йте
  example: Бабу́ся готу́є борщ. = Granny is making borshch.
prybyraty:
  uk: прибира́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: prybraty
  en: [to tidy up, to clean]
  present: прибира́ю, прибира́єш, прибира́є, прибира́ємо, прибира́єте, прибира́ють
  past: прибира́в, прибира́ла, прибира́ло, прибира́ли
  imperative: прибира́й, прибира́ймо, прибира́йте
  example: Хто сього́дні прибира́є? = Who is tidying up today?
  moreExamples:
    - Я ча́сто прибира́ю, а готу́є за́вжди ма́ма. = I often tidy up, but it is always Mum who cooks.
vchytysia:
  uk: вчи́тися
  pos: verb
  aspect: imperfective
  partner: navchytysia
  en: [to study (be a student), to learn]
  twins: [учи́тися]
  present: вчу́ся, вчи́шся, вчи́ться, вчимо́ся, вчите́ся, вча́ться
  past: вчи́вся, вчи́лася, вчи́лося, вчи́лися
  imperative: вчи́ся, вчі́мося, вчі́ться
  note: Use it for where or how you study, or with a verb for learning to do something. For a subject use вивча́ти.
  example: Я ще вчу́ся. = I'm still learning.
urok:
  uk: уро́к
  pos: noun
  gender: m
  en: [lesson]
  sg: уро́к, уро́ку, уро́ку|уро́кові, уро́к, уро́ком, уро́ці|уро́ку, уро́ку
  pl: уро́ки, уро́ків, уро́кам, уро́ки, уро́ками, уро́ках, уро́ки
  example: Дя́кую за уро́к! = Thank you for the lesson!
zavdannia:
  uk: завда́ння
  pos: noun
  gender: n
  en: [task, exercise, assignment]
  sg: завда́ння, завда́ння, завда́нню, завда́ння, завда́нням, завда́нні|завда́нню, завда́ння
  pl: завда́ння, завда́нь, завда́нням, завда́ння, завда́ннями, завда́ннях, завда́ння
  note: Neuter, like весі́лля.
  example: Це ціка́ве завда́ння. = This is an interesting task.
  moreExamples:
    - Сього́дні уро́к, а де моє́ дома́шнє завда́ння? = There is a lesson today, but where is my homework?
domashnii:
  uk: дома́шній
  pos: adjective
  en: [home (adjective), home-made]
  note: A soft adjective, so дома́шня and дома́шнє. Дома́шнє завда́ння is homework.
  example: Я роблю́ дома́шнє завда́ння. = I'm doing my homework.
pravylno:
  uk: пра́вильно
  pos: adverb
  en: [correctly, that's right]
  example: Так, усе́ пра́вильно. = Yes, it's all correct.
nepravylno:
  uk: непра́вильно
  pos: adverb
  en: [incorrectly, that's wrong]
  example: Ні, це непра́вильно. = No, that's wrong.
  moreExamples:
    - Я ще вчу́ся й ча́сто пишу́ непра́вильно. = I am still learning, and I often write things wrong.
pomylka:
  uk: поми́лка
  pos: noun
  gender: f
  en: [mistake, error]
  sg: поми́лка, поми́лки, поми́лці, поми́лку, поми́лкою, поми́лці, поми́лко
  pl: помилки́, помило́к, помилка́м, помилки́, помилка́ми, помилка́х, помилки́
  note: Stressing the first syllable is also correct.
  example: Тут одна́ мале́нька поми́лка. = There is one small mistake here.
  moreExamples:
    - Це пра́вильно чи тут поми́лка? = Is this right, or is there a mistake here?
vazhko:
  uk: ва́жко
  pos: adverb
  en: [it's hard, with difficulty]
  example: Говори́ти шви́дко ще ва́жко. = Speaking fast is still hard.
  moreExamples:
    - Говори́ти ле́гко, а говори́ти пра́вильно ва́жко. = Speaking is easy, but speaking correctly is hard.
lehko:
  uk: ле́гко
  pos: adverb
  en: [it's easy, easily]
  example: Чита́ти украї́нською ле́гко. = Reading in Ukrainian is easy.
ruchka:
  uk: ру́чка
  pos: noun
  gender: f
  en: [pen, handle]
  sg: ру́чка, ру́чки, ру́чці, ру́чку, ру́чкою, ру́чці, ру́чко
  pl: ру́чки|ручки́, ру́чок|ручо́к, ру́чкам|ручка́м, ру́чки|ручки́, ру́чками|ручка́ми, ру́чках|ручка́х, ру́чки|ручки́
  example: У те́бе ^є ру́чка? = Do you have a pen? (informal)
  moreExamples:
    - У вас ^є ру́чка? = Do you have a pen? (polite)
rosiiskyi:
  uk: росі́йський
  pos: adjective
  en: [Russian]
  example: Це украї́нське сло́во чи росі́йське? = Is this word Ukrainian or Russian?
inozemnyi:
  uk: інозе́мний
  pos: adjective
  en: [foreign]
  example: Це інозе́мна му́зика. = This is foreign music.
polskyi:
  uk: по́льський
  pos: adjective
  en: [Polish]
  example: Я ду́маю, це по́льська му́зика. = I think this is Polish music.
nimetskyi:
  uk: німе́цький
  pos: adjective
  en: [German]
  example: Це ^німе́цьке сло́во? = Is that a German word?
pytannia:
  uk: пита́ння
  pos: noun
  gender: n
  en: [question, issue]
  sg: пита́ння, пита́ння, пита́нню, пита́ння, пита́нням, пита́нні, пита́ння
  pl: пита́ння, пита́нь, пита́нням, пита́ння, пита́ннями, пита́ннях, пита́ння
  example: У ме́не є пита́ння. = I have a question.
  note: In speech it is any question. Careful speakers call one that you ask запита́ння.
zoshyt:
  uk: зо́шит
  pos: noun
  gender: m
  en: [exercise book]
  sg: зо́шит, зо́шита, зо́шиту|зо́шитові, зо́шит, зо́шитом, зо́шиті, зо́шите
  pl: зо́шити, зо́шитів, зо́шитам, зо́шити, зо́шитами, зо́шитах, зо́шити
  example: Чий це зо́шит? = Whose exercise book is this?
olivets:
  uk: оліве́ць
  pos: noun
  gender: m
  en: [pencil]
  sg: оліве́ць, олівця́, олівцю́|олівце́ві, оліве́ць, олівце́м, олівці́, олівцю́
  pl: олівці́, олівці́в, олівця́м, олівці́, олівця́ми, олівця́х, олівці́
  example: Мо́жна твій оліве́ць? = May I borrow your pencil?
slovnyk:
  uk: словни́к
  pos: noun
  gender: m
  en: [dictionary]
  sg: словни́к, словника́, словнику́|словнико́ві, словни́к, словнико́м, словнику́, словнику́
  pl: словники́, словникі́в, словника́м, словники́, словника́ми, словника́х, словники́
  example: У вас ^є словни́к? = Do you have a dictionary?
storinka:
  uk: сторі́нка
  pos: noun
  gender: f
  en: [page]
  sg: сторі́нка, сторі́нки, сторі́нці, сторі́нку, сторі́нкою, сторі́нці, сторі́нко
  pl: сторінки́, сторіно́к, сторінка́м, сторінки́, сторінка́ми, сторінка́х, сторінки́
  example: Ви́бачте, яка́ сторі́нка? = Sorry, which page?
vprava:
  uk: впра́ва
  pos: noun
  gender: f
  en: [exercise]
  sg: впра́ва, впра́ви, впра́ві, впра́ву, впра́вою, впра́ві, впра́во
  pl: впра́ви, вправ, впра́вам, впра́ви, впра́вами, впра́вах, впра́ви
  example: Сторі́нка де́сять, впра́ва три. = Page ten, exercise three.
tekst:
  uk: текст
  pos: noun
  gender: m
  en: [text]
  sg: текст, те́ксту, те́ксту|те́кстові, текст, те́кстом, те́ксті, те́ксте
  pl: те́ксти, те́кстів, те́кстам, те́ксти, те́кстами, те́кстах, те́ксти
  example: Ми чита́ємо нови́й текст. = We are reading a new text.
  note: A text on your phone is повідо́млення.
pryklad:
  uk: при́клад
  pos: noun
  gender: m
  en: [example]
  sg: при́клад, при́кладу, при́кладу|при́кладові, при́клад, при́кладом, при́кладі, при́кладе
  pl: при́клади, при́кладів, при́кладам, при́клади, при́кладами, при́кладах, при́клади
  example: Ось ще оди́н при́клад. = Here is one more example.
pereklasty:
  uk: перекла́сти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to translate]
  future: перекладу́, перекладе́ш, перекладе́, перекладемо́, перекладете́, перекладу́ть
  past: перекла́в, перекла́ла, перекла́ло, перекла́ли
  imperative: переклади́, перекладі́мо, перекладі́ть
  example: Як перекла́сти це сло́во? = How do you translate this word?
vykladach:
  uk: виклада́ч
  pos: noun
  gender: m
  animate: true
  en: [teacher (of adults), lecturer]
  sg: виклада́ч, викладача́, викладаче́ві|викладачу́, викладача́, викладаче́м, викладаче́ві|викладачі́, виклада́чу
  pl: викладачі́, викладачі́в, викладача́м, викладачі́в, викладача́ми, викладача́х, викладачі́
  example: Це наш нови́й виклада́ч. = This is our new teacher.
pochynaty:
  uk: почина́ти
  pos: verb
  aspect: imperfective
  partner: pochaty
  governs: [acc]
  en: [to begin, to start]
  present: почина́ю, почина́єш, почина́є, почина́ємо, почина́єте, почина́ють
  past: почина́в, почина́ла, почина́ло, почина́ли
  imperative: почина́й, почина́ймо, почина́йте
  example: Я почина́ю працюва́ти ра́но. = I start work early.
zakinchuvaty:
  uk: закі́нчувати
  pos: verb
  aspect: imperfective
  partner: zakinchyty
  governs: [acc]
  en: [to finish]
  present: закі́нчую, закі́нчуєш, закі́нчує, закі́нчуємо, закі́нчуєте, закі́нчують
  past: закі́нчував, закі́нчувала, закі́нчувало, закі́нчували
  imperative: закі́нчуй, закі́нчуймо, закі́нчуйте
  example: Коли́ ти закі́нчуєш працюва́ти? = When do you finish work?
pererva:
  uk: пере́рва
  pos: noun
  gender: f
  en: [break, pause]
  sg: пере́рва, пере́рви, пере́рві, пере́рву, пере́рвою, пере́рві, пере́рво
  pl: пере́рви, пере́рв, пере́рвам, пере́рви, пере́рвами, пере́рвах, пере́рви
  example: У ме́не за́раз пере́рва. = I am on a break now.
kompaniia:
  uk: компа́нія
  pos: noun
  gender: f
  en: [company]
  sg: компа́нія, компа́нії, компа́нії, компа́нію, компа́нією, компа́нії, компа́ніє
  pl: компа́нії, компа́ній, компа́ніям, компа́нії, компа́ніями, компа́ніях, компа́нії
  example: Це ^вели́ка компа́нія? = Is it a big company?
  note: Both a firm and a group of friends.
biznes:
  uk: бі́знес
  pos: noun
  gender: m
  en: [business]
  sg: бі́знес, бі́знесу, бі́знесу|бі́знесові, бі́знес, бі́знесом, бі́знесі, бі́знесе
  example: У них мале́нький бі́знес. = They have a small business.
kliient:
  uk: кліє́нт
  pos: noun
  gender: m
  animate: true
  en: [client, customer]
  sg: кліє́нт, кліє́нта, кліє́нтові|кліє́нту, кліє́нта, кліє́нтом, кліє́нтові|кліє́нті, кліє́нте
  pl: кліє́нти, кліє́нтів, кліє́нтам, кліє́нтів, кліє́нтами, кліє́нтах, кліє́нти
  example: Це наш нови́й кліє́нт. = This is our new client.
zarplata:
  uk: зарпла́та
  pos: noun
  gender: f
  en: [salary, pay]
  sg: зарпла́та, зарпла́ти, зарпла́ті, зарпла́ту, зарпла́тою, зарпла́ті, зарпла́то
  pl: зарпла́ти, зарпла́т, зарпла́там, зарпла́ти, зарпла́тами, зарпла́тах, зарпла́ти
  example: Робо́та ціка́ва, і зарпла́та норма́льна. = The work is interesting, and the pay is decent.
onlain:
  uk: онла́йн
  pos: adverb
  en: [online]
  example: Я працю́ю онла́йн. = I work online.
prohrama:
  uk: програ́ма
  pos: noun
  gender: f
  en: [program, app, programme]
  sg: програ́ма, програ́ми, програ́мі, програ́му, програ́мою, програ́мі, програ́мо
  pl: програ́ми, програ́м, програ́мам, програ́ми, програ́мами, програ́мах, програ́ми
  example: Моя́ програ́ма не працю́є. = My program doesn't work.
vykorystovuvaty:
  uk: використо́вувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: vykorystaty
  en: [to use]
  present: використо́вую, використо́вуєш, використо́вує, використо́вуємо, використо́вуєте, використо́вують
  past: використо́вував, використо́вувала, використо́вувало, використо́вували
  imperative: використо́вуй, використо́вуймо, використо́вуйте
  example: Я не використо́вую телефо́н для робо́ти. = I do not use my phone for work.
zhurnalist:
  uk: журналі́ст
  pos: noun
  gender: m
  animate: true
  en: [journalist]
  sg: журналі́ст, журналі́ста, журналі́стові|журналі́сту, журналі́ста, журналі́стом, журналі́стові|журналі́сті, журналі́сте
  pl: журналі́сти, журналі́стів, журналі́стам, журналі́стів, журналі́стами, журналі́стах, журналі́сти
  example: Я журналі́ст. Мо́жна одне́ пита́ння? = I am a journalist. May I ask one question?
vzahali:
  uk: взагалі́
  pos: adverb
  twins: [узагалі́]
  en: [in general, at all, actually]
  example: Я взагалі́ не сні́даю. = I don't have breakfast at all.
tomu:
  uk: тому́
  pos: adverb
  en: [so, that's why, ago]
  example: Я живу́ дале́ко, тому́ встаю́ ра́но. = I live far away, so I get up early.
  note: After a length of time it means "ago", as in рік тому́.
