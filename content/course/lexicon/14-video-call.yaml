dzvonyty:
  uk: дзвони́ти
  pos: verb
  aspect: imperfective
  partner: podzvonyty
  governs: [dat]
  en: [to ring, to call, to phone]
  present: дзвоню́, дзво́ниш, дзво́нить, дзво́нимо, дзво́ните, дзво́нять
  past: дзвони́в, дзвони́ла, дзвони́ло, дзвони́ли
  imperative: дзвони́, дзвоні́мо|дзвоні́м, дзвоні́ть
  example: Я щодня́ дзвоню́ ма́мі. = I ring Mum every day.
  note: You ring "to" someone, so the person is in the dative.
video:
  uk: ві́део
  pos: noun
  gender: n
  indeclinable: true
  en: [video]
  example: У ме́не не працю́є ві́део. = My video isn't working.
  moreExamples:
    - Ти гово́риш ду́же ти́хо. Без ві́део кра́ще? = You are speaking very quietly. Is it better without video? (informal)
kompiuter:
  uk: комп'ю́тер
  pos: noun
  gender: m
  en: [computer]
  sg: комп'ю́тер, комп'ю́тера, комп'ю́теру|комп'ю́терові, комп'ю́тер, комп'ю́тером, комп'ю́тері, комп'ю́тере
  pl: комп'ю́тери, комп'ю́терів, комп'ю́терам, комп'ю́тери, комп'ю́терами, комп'ю́терах, комп'ю́тери
  example: Мій комп'ю́тер ду́же стари́й. = My computer is very old.
problema:
  uk: пробле́ма
  pos: noun
  gender: f
  en: [problem]
  sg: пробле́ма, пробле́ми, пробле́мі, пробле́му, пробле́мою, пробле́мі, пробле́мо
  pl: пробле́ми, пробле́м, пробле́мам, пробле́ми, пробле́мами, пробле́мах, пробле́ми
  example: Це не пробле́ма. = That is not a problem.
  moreExamples:
    - "У ме́не пробле́ма: комп'ю́тер зно́ву не працю́є. = I have a problem: the computer is not working again."
znovu:
  uk: зно́ву
  pos: adverb
  en: [again]
  example: Кіт зно́ву спить. = The cat is asleep again.
  moreExamples:
    - Я дзвоню́, але́ зно́ву нема́є зв'язку́. = I am ringing, but again there is no connection.
tykho:
  uk: ти́хо
  pos: adverb
  en: [quietly, it is quiet]
  example: Ти гово́риш ду́же ти́хо. = You are speaking very quietly.
krashche:
  uk: кра́ще
  pos: adverb
  en: [better]
  example: Тепе́р я чу́ю тебе́ кра́ще. = Now I can hear you better.
zviazok:
  uk: зв'язо́к
  pos: noun
  gender: m
  en: [connection, phone signal]
  sg: зв'язо́к, зв'язку́, зв'язку́|зв'язко́ві, зв'язо́к, зв'язко́м, зв'язку́, зв'язку́
  pl: зв'язки́, зв'язкі́в, зв'язка́м, зв'язки́, зв'язка́ми, зв'язка́х, зв'язки́
  example: Тут нема́є зв'язку́. = There is no signal here.
  note: До зв'язку́! ends a call, like "Speak soon!"
mynulyi:
  uk: мину́лий
  pos: adjective
  en: [last (previous), past]
  example: Мину́лого ро́ку я був у Льво́ві. = Last year I was in Lviv.
  moreExamples:
    - Мину́лий ти́ждень був ду́же важки́й. = Last week was very hard.
  note: "To say when, use the genitive: мину́лого ти́жня, мину́лого ро́ку."
zustrich:
  uk: зу́стріч
  pos: noun
  gender: f
  en: [meeting]
  sg: зу́стріч, зу́стрічі, зу́стрічі, зу́стріч, зу́стріччю, зу́стрічі, зу́стріче
  pl: зу́стрічі, зу́стрічей, зу́стрічам, зу́стрічі, зу́стрічами, зу́стрічах, зу́стрічі
  example: Сього́дні в ме́не важли́ва зу́стріч. = I have an important meeting today.
  moreExamples:
    - Дире́ктор забу́в про на́шу зу́стріч. = The director forgot about our meeting.
    - Учо́ра дире́ктор ці́лий день був на зу́стрічі. = Yesterday the director was at a meeting all day.
  note: Feminine, like ніч. You know it from до зу́стрічі.
dyrektor:
  uk: дире́ктор
  pos: noun
  gender: m
  animate: true
  en: [director, boss, head teacher]
  sg: дире́ктор, дире́ктора, дире́кторові|дире́ктору, дире́ктора, дире́ктором, дире́кторові|дире́кторі|дире́ктору, дире́кторе
  pl: директори́, директорі́в, директора́м, директорі́в, директора́ми, директора́х, директори́
  example: Дире́ктор за́раз за́йнятий. = The director is busy right now.
  note: The head of a company or a school, not someone who directs films.
proiekt:
  uk: проє́кт
  pos: noun
  gender: m
  en: [project]
  sg: проє́кт, проє́кту, проє́кту|проє́ктові, проє́кт, проє́ктом, проє́кті, проє́кте
  pl: проє́кти, проє́ктів, проє́ктам, проє́кти, проє́ктами, проє́ктах, проє́кти
  example: У нас нови́й проє́кт. = We have a new project.
  moreExamples:
    - Учо́ра ми ці́лий день говори́ли про проє́кт. = Yesterday we talked about the project all day.
  note: Books from before 2019 spell it with е in place of є.
tsilyi:
  uk: ці́лий
  pos: adjective
  en: [whole, entire]
  example: Кіт спить ці́лий день. = The cat sleeps all day.
zabuty:
  uk: забу́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: zabuvaty
  en: [to forget, to leave behind]
  future: забу́ду, забу́деш, забу́де, забу́демо, забу́дете, забу́дуть
  past: забу́в, забу́ла, забу́ло, забу́ли
  imperative: забу́дь, забу́дьмо, забу́дьте
  example: Я забу́в телефо́н удо́ма. = I left my phone at home.
  note: "Unlike була́, the stress stays put: забу́ла."
pohoda:
  uk: пого́да
  pos: noun
  gender: f
  en: [weather]
  sg: пого́да, пого́ди, пого́ді, пого́ду, пого́дою, пого́ді, пого́до
  example: Яка́ сього́дні пого́да? = What is the weather like today?
  moreExamples:
    - "Пого́да пога́на: хо́лодно, і йде дощ. = The weather is bad: it is cold, and it is raining."
    - Яка́ га́рна пого́да! Те́пло, і нема́є ві́тру. = What lovely weather! It is warm, and there is no wind.
teplo:
  uk: те́пло
  pos: adverb
  en: [it is warm, warmly]
  example: У кварти́рі те́пло. = It is warm in the flat.
kholodno:
  uk: хо́лодно
  pos: adverb
  en: [it is cold, coldly]
  example: Тобі́ не хо́лодно? = Aren't you cold?
  note: "\"I am cold\" is мені́ хо́лодно. The stress differs from холо́дний."
khmarno:
  uk: хма́рно
  pos: adverb
  en: [it is cloudy]
  example: У Льво́ві сього́дні хма́рно. = It is cloudy in Lviv today.
  moreExamples:
    - Ура́нці було́ хма́рно, а тепе́р со́нце й те́пло. = It was cloudy in the morning, but now it is sunny and warm.
sontse:
  uk: со́нце
  pos: noun
  gender: n
  en: [sun]
  sg: со́нце, со́нця, со́нцю, со́нце, со́нцем, со́нці, со́нце
  example: Кіт лежи́ть на со́нці. = The cat is lying in the sun.
  note: Also a fond name for someone you love.
doshch:
  uk: дощ
  pos: noun
  gender: m
  en: [rain]
  sg: дощ, дощу́, дощу́|доще́ві, дощ, доще́м, дощі́|дощу́, до́щу
  pl: дощі́, дощі́в, доща́м, дощі́, доща́ми, доща́х, дощі́
  example: Зно́ву йде дощ. = It is raining again.
viter:
  uk: ві́тер
  pos: noun
  gender: m
  en: [wind]
  sg: ві́тер, ві́тру, ві́тру|ві́трові, ві́тер, ві́тром, ві́трі, ві́тре
  pl: вітри́, вітрі́в, вітра́м, вітри́, вітра́ми, вітра́х, вітри́
  example: Сього́дні холо́дний ві́тер. = There is a cold wind today.
nebo:
  uk: не́бо
  pos: noun
  gender: n
  en: [sky]
  sg: не́бо, не́ба, не́бу, не́бо, не́бом, не́бі, не́бо
  example: Яке́ си́нє не́бо! = What a blue sky!
  moreExamples:
    - Не́бо си́нє, але́ ві́тер холо́дний. = The sky is blue, but the wind is cold.
pohanyi:
  uk: пога́ний
  pos: adjective
  en: [bad]
  example: Тут пога́ний зв'язо́к. = The signal is bad here.
snih:
  uk: сніг
  pos: noun
  gender: m
  en: [snow]
  sg: сніг, сні́гу, сні́гу|сні́гові, сніг, сні́гом, снігу́, сні́гу
  pl: сніги́, снігі́в, сніга́м, сніги́, сніга́ми, сніга́х, сніги́
  example: У Кана́ді бага́то сні́гу. = There is a lot of snow in Canada.
padaty:
  uk: па́дати
  pos: verb
  aspect: imperfective
  partner: vpasty
  en: [to fall, to be falling]
  present: па́даю, па́даєш, па́дає, па́даємо, па́даєте, па́дають
  past: па́дав, па́дала, па́дало, па́дали
  imperative: па́дай, па́даймо, па́дайте
  example: На ву́лиці па́дає сніг. = It is snowing outside.
temperatura:
  uk: температу́ра
  pos: noun
  gender: f
  en: [temperature, fever]
  sg: температу́ра, температу́ри, температу́рі, температу́ру, температу́рою, температу́рі, температу́ро
  pl: температу́ри, температу́р, температу́рам, температу́ри, температу́рами, температу́рах, температу́ри
  example: Яка́ за́раз температу́ра? = What is the temperature now?
  moreExamples:
    - Температу́ра па́дає, уже́ мі́нус п'ять гра́дусів. = The temperature is falling, it is already minus five degrees.
hradus:
  uk: гра́дус
  pos: noun
  gender: m
  en: [degree (of temperature)]
  sg: гра́дус, гра́дуса, гра́дусу|гра́дусові, гра́дус, гра́дусом, гра́дусі, гра́дусе
  pl: гра́дуси, гра́дусів, гра́дусам, гра́дуси, гра́дусами, гра́дусах, гра́дуси
  example: У кімна́ті два́дцять гра́дусів. = It is twenty degrees in the room.
  note: Always Celsius.
minus:
  uk: мі́нус
  pos: noun
  gender: m
  en: [minus, below zero]
  sg: мі́нус, мі́нуса, мі́нусу|мі́нусові, мі́нус, мі́нусом, мі́нусі, мі́нусе
  pl: мі́нуси, мі́нусів, мі́нусам, мі́нуси, мі́нусами, мі́нусах, мі́нуси
  example: Сього́дні мі́нус п'ять. = It is minus five today.
plius:
  uk: плюс
  pos: noun
  gender: m
  en: [plus, above zero]
  sg: плюс, плю́са, плю́су|плю́сові, плюс, плю́сом, плю́сі, плю́се
  pl: плюси́, плюсі́в, плюса́м, плюси́, плюса́ми, плюса́х, плюси́
  example: В Оде́сі плюс де́сять. = It is plus ten in Odesa.
zyma:
  uk: зима́
  pos: noun
  gender: f
  en: [winter]
  sg: зима́, зими́, зимі́, зи́му, зимо́ю, зимі́, зи́мо
  pl: зи́ми, зим, зи́мам, зи́ми, зи́мами, зи́мах, зи́ми
  example: У Кана́ді до́вга зима́. = Winter is long in Canada.
  moreExamples:
    - Що це за зима́? Плюс сім і нема́є сні́гу! = What kind of winter is this? Plus seven and no snow!
  note: "The stress moves back in the accusative: люблю́ зи́му."
osin:
  uk: о́сінь
  pos: noun
  gender: f
  en: [autumn, fall]
  sg: о́сінь, о́сені, о́сені, о́сінь, о́сінню, о́сені, о́сене
  example: Яка́ те́пла о́сінь! = What a warm autumn!
  moreExamples:
    - Ще о́сінь, а вночі́ вже мі́нус. = It is still autumn, but at night it is already below zero.
  note: Feminine, like сіль.
novyna:
  uk: новина́
  pos: noun
  gender: f
  en: [piece of news, news]
  sg: новина́, новини́, новині́, новину́, новино́ю, новині́, нови́но
  pl: нови́ни, нови́н, нови́нам, нови́ни, нови́нами, нови́нах, нови́ни
  example: У ме́не чудо́ва новина́! = I have some wonderful news!
  note: One item is новина́. News in general is plural, with a different stress, нови́ни.
shcho-stalosia:
  uk: що ста́лося
  pos: phrase
  en: [what happened?, what is the matter?]
  example: Ма́мо, що ста́лося? = Mum, what happened?
narodytysia:
  uk: народи́тися
  pos: verb
  aspect: perfective
  en: [to be born]
  future: народжу́ся|народжу́сь, наро́дишся, наро́диться, наро́димося|наро́димось, наро́дитеся|наро́дитесь, наро́дяться
  past: народи́вся|народи́всь, народи́лася|народи́лась, народи́лося|народи́лось, народи́лися|народи́лись
  example: Том народи́вся в Кана́ді. = Tom was born in Canada.
  note: It needs no word for "was".
nedavno:
  uk: неда́вно
  pos: adverb
  en: [recently, not long ago]
  example: Ми неда́вно були́ у Льво́ві. = We were in Lviv recently.
  moreExamples:
    - "Є новина́: у сестри́ неда́вно народи́вся син! = There is news: my sister recently had a son!"
davno:
  uk: давно́
  pos: adverb
  en: [long ago, for a long time now]
  example: Це було́ давно́. = That was long ago.
  moreExamples:
    - Ма́ма ка́же, що давно́ так не смія́лася. = Mum says that she has not laughed like that for a long time.
kazaty:
  uk: каза́ти
  pos: verb
  aspect: imperfective
  partner: skazaty
  governs: [acc, dat]
  en: [to be saying, to say, to tell]
  present: кажу́, ка́жеш, ка́же, ка́жемо, ка́жете, ка́жуть
  past: каза́в, каза́ла, каза́ло, каза́ли
  imperative: кажи́, кажі́мо|кажі́м, кажі́ть
  example: Ма́ма ка́же, що вече́ря гото́ва. = Mum says that supper is ready.
  note: "З becomes ж throughout the present: кажу́, ка́жеш."
rozkazuvaty:
  uk: розка́зувати
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: rozkazaty
  en: [to tell (a story), to tell about]
  present: розка́зую, розка́зуєш, розка́зує, розка́зуємо, розка́зуєте, розка́зують
  past: розка́зував, розка́зувала, розка́зувало, розка́зували
  imperative: розка́зуй, розка́зуймо, розка́зуйте
  example: Діду́сь розка́зує ціка́ві істо́рії. = Grandpa tells interesting stories.
  moreExamples:
    - Ми давно́ не розмовля́ли. Розка́зуй, що ста́лося! = We haven't talked for ages. Tell me what happened! (informal)
    - Вона́ на́віть пла́кала, коли́ розка́зувала цю новину́. = She even cried when she was telling this news.
plakaty:
  uk: пла́кати
  pos: verb
  aspect: imperfective
  en: [to cry, to weep]
  present: пла́чу, пла́чеш, пла́че, пла́чемо, пла́чете, пла́чуть
  past: пла́кав, пла́кала, пла́кало, пла́кали
  imperative: плач, пла́чмо, пла́чте
  example: Чому́ дити́на пла́че? = Why is the child crying?
  note: "Mind the stress: я пла́чу is \"I cry\", and я плачу́ is \"I pay\"."
smiiatysia:
  uk: смія́тися
  pos: verb
  aspect: imperfective
  en: [to laugh]
  present: смію́ся|смію́сь, сміє́шся, сміє́ться, сміємо́ся|сміємо́сь, смієте́ся|смієте́сь, смію́ться
  past: смія́вся|смія́всь, смія́лася|смія́лась, смія́лося|смія́лось, смія́лися|смія́лись
  imperative: смі́йся, смі́ймося|смі́ймось, смі́йтеся|смі́йтесь
  example: Чому́ ти сміє́шся? = Why are you laughing?
navit:
  uk: на́віть
  pos: particle
  en: [even]
  example: На́віть та́то танцю́є. = Even Dad is dancing.
kokhaty:
  uk: коха́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to love (romantically)]
  present: коха́ю, коха́єш, коха́є, коха́ємо, коха́єте, коха́ють
  past: коха́в, коха́ла, коха́ло, коха́ли
  imperative: коха́й, коха́ймо, коха́йте
  example: Я тебе́ коха́ю. = I love you.
  moreExamples:
    - Я тебе́ коха́ю й ду́же суму́ю. = I love you and miss you very much.
    - Він написа́в у листі́, що коха́є мене́. = He wrote in the letter that he loves me.
  note: Only for the person you are in love with. For family, friends and borshch, use люби́ти.
sumuvaty:
  uk: сумува́ти
  pos: verb
  aspect: imperfective
  en: [to miss (someone), to be sad]
  present: суму́ю, суму́єш, суму́є, суму́ємо, суму́єте, суму́ють
  past: сумува́в, сумува́ла, сумува́ло, сумува́ли
  imperative: суму́й, суму́ймо, суму́йте
  example: Я суму́ю за тобо́ю. = I miss you.
  note: The person you miss comes after за, as in за тобо́ю and за ва́ми.
tsiluvaty:
  uk: цілува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: potsiluvaty
  en: [to kiss]
  present: цілу́ю, цілу́єш, цілу́є, цілу́ємо, цілу́єте, цілу́ють
  past: цілува́в, цілува́ла, цілува́ло, цілува́ли
  imperative: цілу́й, цілу́ймо, цілу́йте
  example: Цілу́ю, до за́втра! = Kisses, see you tomorrow!
  moreExamples:
    - Я ду́же суму́ю. Цілу́ю й обійма́ю! = I miss you very much. Kisses and hugs!
obiimaty:
  uk: обійма́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to hug]
  present: обійма́ю, обійма́єш, обійма́є, обійма́ємо, обійма́єте, обійма́ють
  past: обійма́в, обійма́ла, обійма́ло, обійма́ли
  imperative: обійма́й, обійма́ймо, обійма́йте
  example: Бабу́ся обійма́є вну́ка. = Grandma is hugging her grandson.
  note: Обійма́ю! is a warm way to end a call or message to friends and family.
lyst:
  uk: лист
  pos: noun
  gender: m
  en: [letter (by post or email)]
  sg: лист, листа́, листу́|листо́ві, лист|листа́, листо́м, листі́, ли́сте
  pl: листи́, листі́в, листа́м, листи́, листа́ми, листа́х, листи́
  example: Цей лист для те́бе. = This letter is for you.
  note: Not a list. As an object it is either лист or листа́.
povidomlennia:
  uk: повідо́млення
  pos: noun
  gender: n
  en: [message]
  sg: повідо́млення, повідо́млення, повідо́мленню, повідо́млення, повідо́мленням, повідо́мленні, повідо́млення
  pl: повідо́млення, повідо́млень, повідо́мленням, повідо́млення, повідо́мленнями, повідо́мленнях, повідо́млення
  example: У те́бе нове́ повідо́млення. = You have a new message.
otrymuvaty:
  uk: отри́мувати
  pos: verb
  aspect: imperfective
  partner: otrymaty
  governs: [acc]
  en: [to receive, to get]
  present: отри́мую, отри́муєш, отри́мує, отри́муємо, отри́муєте, отри́мують
  past: отри́мував, отри́мувала, отри́мувало, отри́мували
  imperative: отри́муй, отри́муймо, отри́муйте
  example: Я люблю́ отри́мувати подару́нки. = I love getting presents.
  moreExamples:
    - Я люблю́ отри́мувати твої́ листи́ й повідо́млення. = I love getting your letters and messages. (informal)
napysaty:
  uk: написа́ти
  pos: verb
  aspect: perfective
  partner: pysaty
  governs: [acc, dat]
  en: [to write (and finish), to get written]
  future: напишу́, напи́шеш, напи́ше, напи́шемо, напи́шете, напи́шуть
  past: написа́в, написа́ла, написа́ло, написа́ли
  imperative: напиши́, напиші́мо|напиші́м, напиші́ть
  example: Мені́ тре́ба написа́ти ма́мі. = I need to write to Mum.
  note: Писа́ти is the activity. Написа́ти is writing something to the end.
planshet:
  uk: планше́т
  pos: noun
  gender: m
  en: [tablet (computer)]
  sg: планше́т, планше́та, планше́ту|планше́тові, планше́т, планше́том, планше́ті, планше́те
  pl: планше́ти, планше́тів, планше́там, планше́ти, планше́тами, планше́тах, планше́ти
  example: Мій планше́т не працю́є. = My tablet isn't working.
pochaty:
  uk: поча́ти
  pos: verb
  aspect: perfective
  partner: pochynaty
  governs: [acc]
  en: [to begin (once), to start]
  future: почну́, почне́ш, почне́, почнемо́, почнете́, почну́ть
  past: поча́в, почала́, почало́, почали́
  imperative: почни́, почні́мо, почні́ть
  example: Учо́ра я поча́в нови́й проє́кт. = Yesterday I started a new project.
zakinchyty:
  uk: закі́нчити
  pos: verb
  aspect: perfective
  partner: zakinchuvaty
  governs: [acc]
  en: [to finish (once), to complete]
  future: закі́нчу, закі́нчиш, закі́нчить, закі́нчимо, закі́нчите, закі́нчать
  past: закі́нчив, закі́нчила, закі́нчило, закі́нчили
  imperative: закінчи́, закінчі́мо, закінчі́ть
  example: Я вже закі́нчив робо́ту. = I have already finished work.
povernutysia:
  uk: поверну́тися
  pos: verb
  aspect: perfective
  partner: povertatysia
  en: [to come back, to return]
  future: поверну́ся, пове́рнешся, пове́рнеться, пове́рнемося, пове́рнетеся, пове́рнуться
  past: поверну́вся, поверну́лася, поверну́лося, поверну́лися
  imperative: поверни́ся, поверні́мося, поверні́ться
  example: Я поверну́вся додо́му пі́зно. = I got back home late.
zalyshyty:
  uk: зали́шити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to leave (something somewhere)]
  future: зали́шу, зали́шиш, зали́шить, зали́шимо, зали́шите, зали́шать
  past: зали́шив, зали́шила, зали́шило, зали́шили
  imperative: зали́ш, зали́шмо, зали́ште
  example: Я зали́шив телефо́н удо́ма. = I left my phone at home.
zahubyty:
  uk: загуби́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to lose]
  future: загублю́, загу́биш, загу́бить, загу́бимо, загу́бите, загу́блять
  past: загуби́в, загуби́ла, загуби́ло, загуби́ли
  imperative: загуби́, загубі́мо, загубі́ть
  example: Я загуби́в ключі́. = I have lost my keys.
vyrishyty:
  uk: ви́рішити
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: vyrishuvaty
  en: [to decide, to solve]
  future: ви́рішу, ви́рішиш, ви́рішить, ви́рішимо, ви́рішите, ви́рішать
  past: ви́рішив, ви́рішила, ви́рішило, ви́рішили
  imperative: ви́ріши, ви́рішімо, ви́рішіть
  example: Я ви́рішив іти́ пі́шки. = I decided to walk.
staty:
  uk: ста́ти
  pos: verb
  aspect: perfective
  partner: stavaty
  en: [to become, to get]
  future: ста́ну, ста́неш, ста́не, ста́немо, ста́нете, ста́нуть
  past: став, ста́ла, ста́ло, ста́ли
  imperative: стань, ста́ньмо, ста́ньте
  example: Уве́чері ста́ло хо́лодно. = It got cold in the evening.
kinets:
  uk: кіне́ць
  pos: noun
  gender: m
  en: [end]
  sg: кіне́ць, кінця́, кінцю́|кінце́ві, кіне́ць, кінце́м, кінці́, кінцю́
  pl: кінці́, кінці́в, кінця́м, кінці́, кінця́ми, кінця́х, кінці́
  example: І це ще не кіне́ць! = And that's not the end of it!
otrymaty:
  uk: отри́мати
  pos: verb
  aspect: perfective
  partner: otrymuvaty
  governs: [acc]
  en: [to get, to receive (once)]
  future: отри́маю, отри́маєш, отри́має, отри́маємо, отри́маєте, отри́мають
  past: отри́мав, отри́мала, отри́мало, отри́мали
  imperative: отри́май, отри́маймо, отри́майте
  example: Ти ^отри́мала моє́ повідо́млення? = Did you get my message?
shchoino:
  uk: що́йно
  pos: adverb
  en: [just now]
  example: Я що́йно написа́в тобі́. = I have just written to you.
vidkryvaty:
  uk: відкрива́ти
  pos: verb
  aspect: imperfective
  partner: vidkryty
  governs: [acc]
  en: ["to open (as a rule, or right now)"]
  present: відкрива́ю, відкрива́єш, відкрива́є, відкрива́ємо, відкрива́єте, відкрива́ють
  past: відкрива́в, відкрива́ла, відкрива́ло, відкрива́ли
  imperative: відкрива́й, відкрива́ймо, відкрива́йте
  example: Я якра́з відкрива́ю твоє́ фо́то. = I am just opening your photo.
uiavliaty:
  uk: уявля́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: uiavyty
  en: [to imagine]
  present: уявля́ю, уявля́єш, уявля́є, уявля́ємо, уявля́єте, уявля́ють
  past: уявля́в, уявля́ла, уявля́ло, уявля́ли
  imperative: уявля́й, уявля́ймо, уявля́йте
  example: Уявля́єш, тут уже́ сніг! = Can you imagine, there is snow here already!
  note: Уявля́єш opens a piece of news, like "guess what".
naspravdi:
  uk: наспра́вді
  pos: adverb
  en: [actually, in fact]
  example: Наспра́вді все до́бре. = Actually, everything is fine.
dosi:
  uk: до́сі
  pos: adverb
  en: [still, until now]
  example: Інтерне́т до́сі не працю́є. = The internet still isn't working.
