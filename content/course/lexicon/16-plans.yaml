plan:
  uk: план
  pos: noun
  gender: m
  en: [plan]
  sg: план, пла́ну, пла́ну|пла́нові, план, пла́ном, пла́ні, пла́не
  pl: пла́ни, пла́нів, пла́нам, пла́ни, пла́нами, пла́нах, пла́ни
  example: Які́ у вас пла́ни на за́втра? = What are your plans for tomorrow?
mozhlyvo:
  uk: можли́во
  pos: adverb
  en: [possibly, perhaps]
  example: Можли́во, вона́ ще на робо́ті. = Perhaps she is still at work.
  moreExamples:
    - Які́ пла́ни на насту́пний ти́ждень? Можли́во, кіно́? = What are the plans for next week? The cinema, perhaps?
musyty:
  uk: му́сити
  pos: verb
  aspect: imperfective
  en: [to have to, must]
  present: му́шу, му́сиш, му́сить, му́симо, му́сите, му́сять
  past: му́сив, му́сила, му́сило, му́сили
  example: Ви́бачте, я му́шу йти. = Sorry, I have to go.
  note: Stronger than тре́ба, for when you have no choice. The с becomes ш only in му́шу.
yakshcho:
  uk: якщо́
  pos: conjunction
  en: [if]
  example: Якщо́ хо́чеш, у нас є борщ. = If you like, we have some borshch.
  note: For conditions only. The "if" that means "whether" is чи.
robochyi:
  uk: робо́чий
  pos: adjective
  en: [working, work-related]
  example: Це мій робо́чий телефо́н. = This is my work phone.
  moreExamples:
    - За́втра робо́чий день, і я му́шу ра́но встава́ти. = Tomorrow is a working day, and I have to get up early.
    - Можли́во, насту́пна субо́та бу́де робо́ча. = Next Saturday may be a working day.
    - Якщо́ це робо́чий день, я му́шу бу́ти в о́фісі. = If it is a working day, I have to be at the office.
oboviazkovo:
  uk: обов'язко́во
  pos: adverb
  en: [definitely, without fail]
  example: Я обов'язко́во бу́ду вдо́ма. = I will definitely be at home.
  moreExamples:
    - Якщо́ бу́де со́нце, ми обов'язко́во бу́демо гуля́ти. = If it is sunny, we will definitely go for a walk.
  note: On its own it is a warm promise. Не обов'язко́во means "not necessarily".
litak:
  uk: літа́к
  pos: noun
  gender: m
  en: [plane, aeroplane]
  sg: літа́к, літака́, літаку́|літако́ві, літа́к, літако́м, літаку́|літако́ві, літаку́
  pl: літаки́, літакі́в, літака́м, літаки́, літака́ми, літака́х, літаки́
  example: Мій літа́к о сьо́мій годи́ні. = My plane is at seven o'clock.
  moreExamples:
    - Споча́тку я лечу́ літако́м, а по́тім ї́ду авто́бусом. = First I am going by plane, and then by bus.
    - Літа́к уже́ в аеропорту́, я ско́ро приї́ду. = The plane is already at the airport, I will come soon.
letity:
  uk: леті́ти
  pos: verb
  aspect: imperfective
  en: [to fly]
  present: лечу́, лети́ш, лети́ть, летимо́, летите́, летя́ть
  past: леті́в, леті́ла, леті́ло, леті́ли
  imperative: лети́, леті́мо, леті́ть
  example: За́втра я лечу́ до Кана́ди. = Tomorrow I am flying to Canada.
  note: One flight in one direction, as ї́хати is one ride.
aeroport:
  uk: аеропо́рт
  pos: noun
  gender: m
  en: [airport]
  sg: аеропо́рт, аеропо́рту, аеропо́рту|аеропо́ртові, аеропо́рт, аеропо́ртом, аеропорту́|аеропо́рті, аеропо́рте
  pl: аеропорти́, аеропорті́в, аеропорта́м, аеропорти́, аеропорта́ми, аеропорта́х, аеропорти́
  example: Цей авто́бус ^ї́де в аеропо́рт? = Does this bus go to the airport?
  moreExamples:
    - Ти приї́деш в аеропо́рт чи на автовокза́л? = Will you come to the airport or to the bus station? (informal)
  note: At the airport is в аеропорту́, with the stress on the ending.
kordon:
  uk: кордо́н
  pos: noun
  gender: m
  en: [border]
  sg: кордо́н, кордо́ну, кордо́ну|кордо́нові, кордо́н, кордо́ном, кордо́ні, кордо́не
  pl: кордо́ни, кордо́нів, кордо́нам, кордо́ни, кордо́нами, кордо́нах, кордо́ни
  example: На кордо́ні вели́ка че́рга. = There is a long queue at the border.
viza:
  uk: ві́за
  pos: noun
  gender: f
  en: [visa]
  sg: ві́за, ві́зи, ві́зі, ві́зу, ві́зою, ві́зі, ві́зо
  pl: ві́зи, віз, ві́зам, ві́зи, ві́зами, ві́зах, ві́зи
  example: Ось мій па́спорт і ві́за. = Here are my passport and visa.
avtovokzal:
  uk: автовокза́л
  pos: noun
  gender: m
  en: [bus station, coach station]
  sg: автовокза́л, автовокза́лу, автовокза́лу|автовокза́лові, автовокза́л, автовокза́лом, автовокза́лі, автовокза́ле
  pl: автовокза́ли, автовокза́лів, автовокза́лам, автовокза́ли, автовокза́лами, автовокза́лах, автовокза́ли
  example: Ви́бачте, де автовокза́л? = Excuse me, where is the bus station?
pryikhaty:
  uk: приї́хати
  pos: verb
  aspect: perfective
  partner: pryizhdzhaty
  en: [to arrive (by transport), to come]
  future: приї́ду, приї́деш, приї́де, приї́демо, приї́дете, приї́дуть
  past: приї́хав, приї́хала, приї́хало, приї́хали
  imperative: приї́дь, приї́дьмо, приї́дьте
  example: Бабу́ся приї́де в субо́ту. = Grandma will arrive on Saturday.
poikhaty:
  uk: пої́хати
  pos: verb
  aspect: perfective
  partner: yikhaty
  en: [to set off (by transport), to go]
  future: пої́ду, пої́деш, пої́де, пої́демо, пої́дете, пої́дуть
  past: пої́хав, пої́хала, пої́хало, пої́хали
  imperative: пої́дь, пої́дьмо, пої́дьте
  example: Улі́тку ми пої́демо в Карпа́ти. = In summer we will go to the Carpathians.
sait:
  uk: сайт
  pos: noun
  gender: m
  en: [website]
  sg: сайт, са́йту, са́йту|са́йтові, сайт, са́йтом, са́йті, са́йте
  pl: са́йти, са́йтів, са́йтам, са́йти, са́йтами, са́йтах, са́йти
  example: Квитки́ мо́жна купи́ти на са́йті. = You can buy tickets on the website.
  moreExamples:
    - На са́йті пи́шуть, що на кордо́ні ві́зи не тре́ба. = The website says that no visa is needed at the border.
spysok:
  uk: спи́сок
  pos: noun
  gender: m
  en: [list]
  sg: спи́сок, спи́ску, спи́ску|спи́скові, спи́сок, спи́ском, спи́ску, спи́ску
  pl: спи́ски, спи́сків, спи́скам, спи́ски, спи́сками, спи́сках, спи́ски
  example: Ось спи́сок, а ось гро́ші. = Here is the list, and here is the money.
  moreExamples:
    - Я зроблю́ спи́сок і переві́рю всі ре́чі. = I will make a list and check all my things.
zrobyty:
  uk: зроби́ти
  pos: verb
  aspect: perfective
  partner: robyty
  governs: [acc]
  en: [to get done, to do, to make]
  future: зроблю́, зро́биш, зро́бить, зро́бимо, зро́бите, зро́блять
  past: зроби́в, зроби́ла, зроби́ло, зроби́ли
  imperative: зроби́, зробі́мо, зробі́ть
  example: Я вже зроби́в дома́шнє завда́ння. = I have already done my homework.
pereviryty:
  uk: переві́рити
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: pereviriaty
  en: [to check]
  future: переві́рю, переві́риш, переві́рить, переві́римо, переві́рите, переві́рять
  past: переві́рив, переві́рила, переві́рило, переві́рили
  imperative: переві́р, переві́рмо, переві́рте
  example: Тре́ба переві́рити адре́су. = We need to check the address.
rozdrukuvaty:
  uk: роздрукува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to print out]
  future: роздруку́ю, роздруку́єш, роздруку́є, роздруку́ємо, роздруку́єте, роздруку́ють
  past: роздрукува́в, роздрукува́ла, роздрукува́ло, роздрукува́ли
  imperative: роздруку́й, роздруку́ймо, роздруку́йте
  example: Де мо́жна роздрукува́ти квито́к? = Where can I print out a ticket?
strakhovyi-polis:
  uk: страхови́й по́ліс
  pos: noun
  gender: m
  en: [insurance policy]
  sg: страхови́й по́ліс, страхово́го по́ліса, страхово́му по́лісу|страхово́му по́лісові, страхови́й по́ліс, страхови́м по́лісом, страхово́му по́лісі, страхови́й по́лісе
  pl: страхові́ по́ліси, страхови́х по́лісів, страхови́м по́лісам, страхові́ по́ліси, страхови́ми по́лісами, страхови́х по́лісах, страхові́ по́ліси
  example: У вас ^є страхови́й по́ліс? = Do you have an insurance policy?
  moreExamples:
    - Тре́ба роздрукува́ти страхови́й по́ліс і взя́ти па́спорт. = I need to print out the insurance policy and take my passport.
  note: Nothing to do with the police.
vziaty:
  uk: взя́ти
  twins: [узя́ти]
  pos: verb
  aspect: perfective
  partner: braty
  governs: [acc]
  en: [to take (once), to take along]
  future: візьму́, ві́зьмеш, ві́зьме, ві́зьмемо, ві́зьмете, ві́зьмуть
  past: взяв, взяла́, взяло́, взяли́
  imperative: візьми́, візьмі́мо, візьмі́ть
  example: Тре́ба взя́ти парасо́лю. = We need to take an umbrella.
  note: The perfective partner of бра́ти. Its future is irregular, візьму́, ві́зьмеш.
rich:
  uk: річ
  pos: noun
  gender: f
  en: [thing]
  sg: річ, ре́чі, ре́чі, річ, рі́ччю, ре́чі, ре́че
  pl: ре́чі, рече́й, реча́м, ре́чі, реча́ми, реча́х, ре́чі
  example: Це ^ва́ші ре́чі? = Are these your things?
  note: Feminine, despite its ending. The plural ре́чі also means belongings or clothes.
prochytaty:
  uk: прочита́ти
  pos: verb
  aspect: perfective
  partner: chytaty
  governs: [acc]
  en: [to read through, to finish reading]
  future: прочита́ю, прочита́єш, прочита́є, прочита́ємо, прочита́єте, прочита́ють
  past: прочита́в, прочита́ла, прочита́ло, прочита́ли
  imperative: прочита́й, прочита́ймо, прочита́йте
  example: Я вже прочита́в цю кни́жку. = I have already read this book.
imeil:
  uk: іме́йл
  pos: noun
  gender: m
  en: [email]
  sg: іме́йл, іме́йла|іме́йлу, іме́йлу|іме́йлові, іме́йл, іме́йлом, іме́йлі, іме́йле
  pl: іме́йли, іме́йлів, іме́йлам, іме́йли, іме́йлами, іме́йлах, іме́йли
  example: Яки́й у вас іме́йл? = What is your email?
  moreExamples:
    - f> Я прочита́ла іме́йл і вже все зроби́ла. = I have read the email and have already done everything. (a woman speaking)
  note: Both the message and the address.
pity:
  uk: піти́
  pos: verb
  aspect: perfective
  partner: ity
  en: [to set off (on foot), to go, to leave]
  future: піду́, пі́деш, пі́де, пі́демо, пі́дете, пі́дуть
  past: пішо́в, пішла́, пішло́, пішли́
  imperative: піди́, піді́мо, піді́ть
  example: Я хо́чу піти́ в теа́тр. = I want to go to the theatre.
  note: Do not confuse it with пи́ти, to drink.
zustritysia:
  uk: зустрі́тися
  pos: verb
  aspect: perfective
  partner: zustrichatysia
  en: [to meet up]
  future: зустрі́нуся|зустрі́нусь, зустрі́нешся, зустрі́неться, зустрі́немося|зустрі́немось, зустрі́нетеся|зустрі́нетесь, зустрі́нуться
  past: зустрі́вся, зустрі́лася|зустрі́лась, зустрі́лося|зустрі́лось, зустрі́лися|зустрі́лись
  imperative: зустрі́нься, зустрі́ньмося|зустрі́ньмось, зустрі́ньтеся|зустрі́ньтесь
  example: Зустрі́немося бі́ля метро́. = We will meet by the metro.
  note: The person you meet up with follows з, in the instrumental.
ekskursiia:
  uk: екску́рсія
  pos: noun
  gender: f
  en: [guided tour, excursion]
  sg: екску́рсія, екску́рсії, екску́рсії, екску́рсію, екску́рсією, екску́рсії, екску́рсіє
  pl: екску́рсії, екску́рсій, екску́рсіям, екску́рсії, екску́рсіями, екску́рсіях, екску́рсії
  example: Скі́льки ко́штує екску́рсія? = How much is the guided tour?
znaiomyi:
  uk: знайо́мий
  pos: adjective
  en: [acquaintance, familiar]
  example: Це мій знайо́мий з Оде́си. = This is an acquaintance of mine from Odesa.
  note: Often a noun, знайо́мий for a man and знайо́ма for a woman. Ukrainians keep друг for close friends.
proponuvaty:
  uk: пропонува́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: zaproponuvaty
  en: [to suggest, to offer]
  present: пропону́ю, пропону́єш, пропону́є, пропону́ємо, пропону́єте, пропону́ють
  past: пропонува́в, пропонува́ла, пропонува́ло, пропонува́ли
  imperative: пропону́й, пропону́ймо, пропону́йте
  example: Що ти пропону́єш? = What do you suggest?
  moreExamples:
    - Мій знайо́мий пропону́є зустрі́тися пе́ред теа́тром. = An acquaintance of mine suggests meeting in front of the theatre.
proty:
  uk: про́ти
  pos: preposition
  governs: [gen]
  en: [against]
  example: Я не про́ти. = I don't mind.
  moreExamples:
    - Ти не ^про́ти піти́ на екску́рсію? = Do you mind going on a guided tour? (informal)
    - Я не про́ти, але́ змо́жу ті́льки вве́чері. = I don't mind, but I will only be able to in the evening.
  note: Я не про́ти, "I am not against", is a friendly yes.
pered:
  uk: пе́ред
  pos: preposition
  governs: [ins]
  en: [before, in front of]
  example: Маши́на стої́ть пе́ред буди́нком. = The car is in front of the building.
zmohty:
  uk: змогти́
  pos: verb
  aspect: perfective
  partner: mohty
  en: [to manage to, to be able to]
  future: змо́жу, змо́жеш, змо́же, змо́жемо, змо́жете, змо́жуть
  past: зміг, змогла́, змогло́, змогли́
  example: Ви́бачте, за́втра я не змо́жу. = Sorry, I won't be able to tomorrow.
zabroniuvaty:
  uk: забронюва́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: broniuvaty
  en: [to book, to reserve]
  future: заброню́ю, заброню́єш, заброню́є, заброню́ємо, заброню́єте, заброню́ють
  past: забронюва́в, забронюва́ла, забронюва́ло, забронюва́ли
  imperative: заброню́й, заброню́ймо, заброню́йте
  example: Я хо́чу забронюва́ти сто́лик. = I want to book a table.
telefonuvaty:
  uk: телефонува́ти
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to telephone, to call]
  present: телефону́ю, телефону́єш, телефону́є, телефону́ємо, телефону́єте, телефону́ють
  past: телефонува́в, телефонува́ла, телефонува́ло, телефонува́ли
  imperative: телефону́й, телефону́ймо, телефону́йте
  example: Я телефону́ю з Кана́ди. = I am calling from Canada.
  moreExamples:
    - Я телефону́ю, бо хоті́в би забронюва́ти но́мер. = I am calling because I would like to book a room. (a man speaking)
    - Якщо́ бу́дуть запита́ння, мо́жете телефонува́ти. = If you have any questions, you can call.
  note: A little more formal than дзвони́ти.
b:
  uk: б
  heard: хоті́ла б
  pos: particle
  en: [would (after a vowel)]
  example: f> Я хоті́ла б замо́вити ка́ву. = I would like to order a coffee.
  note: The short form of би. It can only follow a vowel, as in хоті́ла б and хоті́ли б.
by:
  uk: би
  pos: particle
  en: [would (after a consonant)]
  example: Я хоті́в би замо́вити чай. = I would like to order tea.
  note: It goes with a past form, as in хоті́в би. After a vowel it usually shrinks to б.
rushnyk:
  uk: рушни́к
  pos: noun
  gender: m
  en: [towel]
  sg: рушни́к, рушника́, рушнику́|рушнико́ві, рушни́к, рушнико́м, рушнику́|рушнико́ві, рушнику́
  pl: рушники́, рушникі́в, рушника́м, рушники́, рушника́ми, рушника́х, рушники́
  example: Ось чи́стий рушни́к. = Here is a clean towel.
  note: Also the long embroidered cloth used at weddings.
podushka:
  uk: поду́шка
  pos: noun
  gender: f
  en: [pillow, cushion]
  sg: поду́шка, поду́шки, поду́шці, поду́шку, поду́шкою, поду́шці, поду́шко
  pl: подушки́, подушо́к, подушка́м, подушки́, подушка́ми, подушка́х, подушки́
  example: Кіт спить на поду́шці. = The cat is sleeping on the pillow.
  moreExamples:
    - f> Я хоті́ла б ще одну́ поду́шку й рушни́к. = I would like another pillow and a towel. (a woman speaking)
mylo:
  uk: ми́ло
  pos: noun
  gender: n
  en: [soap]
  sg: ми́ло, ми́ла, ми́лу, ми́ло, ми́лом, ми́лі, ми́ло
  example: У нас нема́є ми́ла. = We have no soap.
  moreExamples:
    - ^Мо́жна спита́ти, де ми́ло й рушники́? = May I ask where the soap and towels are?
zapytannia:
  uk: запита́ння
  pos: noun
  gender: n
  en: [question]
  sg: запита́ння, запита́ння, запита́нню, запита́ння, запита́нням, запита́нні|запита́нню, запита́ння
  pl: запита́ння, запита́нь, запита́нням, запита́ння, запита́ннями, запита́ннях, запита́ння
  example: У ме́не є запита́ння. = I have a question.
spytaty:
  uk: спита́ти
  pos: verb
  aspect: perfective
  partner: pytaty
  governs: [acc]
  en: [to ask (once)]
  future: спита́ю, спита́єш, спита́є, спита́ємо, спита́єте, спита́ють
  past: спита́в, спита́ла, спита́ло, спита́ли
  imperative: спита́й, спита́ймо, спита́йте
  example: ^Мо́жна вас спита́ти? = May I ask you something?
  note: For asking a question, not for asking for something.
zustrity:
  uk: зустрі́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: zustrichaty
  en: [to meet (someone), to pick up]
  future: зустрі́ну, зустрі́неш, зустрі́не, зустрі́немо, зустрі́нете, зустрі́нуть
  past: зустрі́в, зустрі́ла, зустрі́ло, зустрі́ли
  imperative: зустрі́нь, зустрі́ньмо, зустрі́ньте
  example: Я зустрі́ну вас на вокза́лі. = I will meet you at the station.
  moreExamples:
    - Не хвилю́йся, я тебе́ зустрі́ну й допоможу́. = Don't worry, I will meet you and help. (informal)
  note: You meet someone off a train, or by chance. Getting together by agreement is зустрі́тися.
podzvonyty:
  uk: подзвони́ти
  pos: verb
  aspect: perfective
  partner: dzvonyty
  governs: [dat]
  en: [to give a call, to ring]
  future: подзвоню́, подзво́ниш, подзво́нить, подзво́нимо, подзво́ните, подзво́нять
  past: подзвони́в, подзвони́ла, подзвони́ло, подзвони́ли
  imperative: подзвони́, подзвоні́мо, подзвоні́ть
  example: Я подзвоню́ тобі́ вве́чері. = I will give you a call in the evening.
pobachyty:
  uk: поба́чити
  pos: verb
  aspect: perfective
  partner: bachyty
  governs: [acc]
  en: [to catch sight of, to see]
  future: поба́чу, поба́чиш, поба́чить, поба́чимо, поба́чите, поба́чать
  past: поба́чив, поба́чила, поба́чило, поба́чили
  imperative: поба́ч, поба́чмо, поба́чте
  example: Я хо́чу поба́чити Львів. = I want to see Lviv.
  note: Поба́чимо on its own means "We'll see".
pryity:
  uk: прийти́
  pos: verb
  aspect: perfective
  partner: prykhodyty
  en: [to come (on foot), to arrive]
  future: прийду́, при́йдеш, при́йде, при́йдемо, при́йдете, при́йдуть
  past: прийшо́в, прийшла́, прийшло́, прийшли́
  imperative: прийди́, прийді́мо, прийді́ть
  example: Го́сті при́йдуть о шо́стій. = The guests will come at six.
  moreExamples:
    - Ти при́йдеш і все поба́чиш. = You will come and see everything. (informal)
khvyliuvatysia:
  uk: хвилюва́тися
  pos: verb
  aspect: imperfective
  en: [to worry, to be nervous]
  present: хвилю́юся|хвилю́юсь, хвилю́єшся, хвилю́ється, хвилю́ємося|хвилю́ємось, хвилю́єтеся|хвилю́єтесь, хвилю́ються
  past: хвилюва́вся, хвилюва́лася|хвилюва́лась, хвилюва́лося|хвилюва́лось, хвилюва́лися|хвилюва́лись
  imperative: хвилю́йся, хвилю́ймося|хвилю́ймось, хвилю́йтеся|хвилю́йтесь
  example: Ма́ма за́вжди хвилю́ється. = Mum always worries.
zatory:
  uk: зато́ри
  pos: noun
  gender: pl
  en: [traffic jams]
  pl: зато́ри, зато́рів, зато́рам, зато́ри, зато́рами, зато́рах, зато́ри
  example: Ура́нці в це́нтрі зато́ри. = There are traffic jams in the centre in the morning.
  moreExamples:
    - Тут зато́ри, але́ не хвилю́йтеся. Я ще подзвоню́. = There are traffic jams here, but don't worry. I will ring again.
  note: Usually heard in the plural. A single jam is зато́р.
zapamiataty:
  uk: запам'ята́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to memorise, to remember]
  future: запам'ята́ю, запам'ята́єш, запам'ята́є, запам'ята́ємо, запам'ята́єте, запам'ята́ють
  past: запам'ята́в, запам'ята́ла, запам'ята́ло, запам'ята́ли
  imperative: запам'ята́й, запам'ята́ймо, запам'ята́йте
  example: Це сло́во ле́гко запам'ята́ти. = This word is easy to remember.
  moreExamples:
    - Я все зрозумі́в і запам'ята́в адре́су. = I have understood everything and memorised the address. (a man speaking)
  note: To put something into your memory. Keeping it there is пам'ята́ти.
zrozumity:
  uk: зрозумі́ти
  pos: verb
  aspect: perfective
  partner: rozumity
  governs: [acc]
  en: [to grasp, to understand]
  future: зрозумі́ю, зрозумі́єш, зрозумі́є, зрозумі́ємо, зрозумі́єте, зрозумі́ють
  past: зрозумі́в, зрозумі́ла, зрозумі́ло, зрозумі́ли
  imperative: зрозумі́й, зрозумі́ймо, зрозумі́йте
  example: Ви́бачте, я не зрозумі́в. = Sorry, I didn't understand.
  moreExamples:
    - Я не зрозумі́в, хто нас зустрі́не. = I didn't understand who will meet us. (a man speaking)
  note: For "Got it!" a man says Зрозумі́в and a woman Зрозумі́ла.
mizhnarodnyi:
  uk: міжнаро́дний
  pos: adjective
  en: [international]
  example: Це міжнаро́дний по́їзд. = This is an international train.
zbyratysia:
  uk: збира́тися
  pos: verb
  aspect: imperfective
  partner: zibratysia
  en: [to be going to, to get ready]
  present: збира́юся, збира́єшся, збира́ється, збира́ємося, збира́єтеся, збира́ються
  past: збира́вся, збира́лася, збира́лося, збира́лися
  imperative: збира́йся, збира́ймося, збира́йтеся
  example: Що ти збира́єшся роби́ти? = What are you going to do?
spodivatysia:
  uk: сподіва́тися
  pos: verb
  aspect: imperfective
  en: [to hope]
  present: сподіва́юся, сподіва́єшся, сподіва́ється, сподіва́ємося, сподіва́єтеся, сподіва́ються
  past: сподіва́вся, сподіва́лася, сподіва́лося, сподіва́лися
  imperative: сподіва́йся, сподіва́ймося, сподіва́йтеся
  example: Сподіва́юся, все бу́де до́бре. = I hope everything will be fine.
zalyshytysia:
  uk: зали́шитися
  pos: verb
  aspect: perfective
  en: [to stay, to be left]
  future: зали́шуся, зали́шишся, зали́шиться, зали́шимося, зали́шитеся, зали́шаться
  past: зали́шився, зали́шилася, зали́шилося, зали́шилися
  imperative: зали́шся, зали́шмося, зали́штеся
  example: Я хо́чу зали́шитися на мі́сяць. = I want to stay for a month.
povertatysia:
  uk: поверта́тися
  pos: verb
  aspect: imperfective
  partner: povernutysia
  en: [to be going back, to return (as a rule)]
  present: поверта́юся, поверта́єшся, поверта́ється, поверта́ємося, поверта́єтеся, поверта́ються
  past: поверта́вся, поверта́лася, поверта́лося, поверта́лися
  imperative: поверта́йся, поверта́ймося, поверта́йтеся
  example: Коли́ ти поверта́єшся в Кана́ду? = When are you going back to Canada?
podumaty:
  uk: поду́мати
  pos: verb
  aspect: perfective
  partner: dumaty
  en: [to have a think]
  future: поду́маю, поду́маєш, поду́має, поду́маємо, поду́маєте, поду́мають
  past: поду́мав, поду́мала, поду́мало, поду́мали
  imperative: поду́май, поду́маймо, поду́майте
  example: Мені́ тре́ба поду́мати. = I need to think about it.
napevno:
  uk: напе́вно
  pos: adverb
  en: [probably, for certain]
  example: Напе́вно, я приї́ду в субо́ту. = I will probably arrive on Saturday.
  note: Set off by a comma, it means "probably".
poky:
  uk: по́ки
  pos: conjunction
  en: [while, for now]
  example: Я по́ки не зна́ю. = I don't know yet.
  note: По́ки що also means "for now". It is not a way to say goodbye.
vpevnenyi:
  uk: впе́внений
  pos: adjective
  twins: [упе́внений]
  en: [sure, confident]
  example: Я ще не впе́внений. = I am not sure yet.
pidpys:
  uk: пі́дпис
  pos: noun
  gender: m
  en: [signature]
  sg: пі́дпис, пі́дпису, пі́дпису|пі́дписові, пі́дпис, пі́дписом, пі́дписі, пі́дписе
  pl: пі́дписи, пі́дписів, пі́дписам, пі́дписи, пі́дписами, пі́дписах, пі́дписи
  example: Тут потрі́бен ваш пі́дпис. = Your signature is needed here.
informatsiia:
  uk: інформа́ція
  pos: noun
  gender: f
  en: [information]
  sg: інформа́ція, інформа́ції, інформа́ції, інформа́цію, інформа́цією, інформа́ції, інформа́ціє
  example: Уся́ інформа́ція є на са́йті. = All the information is on the website.
domovylysia:
  uk: домо́вилися
  pos: interjection
  twins: [домо́вились]
  en: [it's a deal, agreed]
  example: За́втра о деся́тій? — Домо́вилися! = Tomorrow at ten? — It's a deal!
