povidomyty:
  uk: повідо́мити
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  partner: povidomliaty
  en: [to let know, to inform]
  future: повідо́млю, повідо́миш, повідо́мить, повідо́мимо, повідо́мите, повідо́млять
  past: повідо́мив, повідо́мила, повідо́мило, повідо́мили
  imperative: повідо́м, повідо́ммо, повідо́мте
  example: Повідо́мте нам, коли́ приї́дете. = Let us know when you are coming.
  note: "The person may be in the dative or the accusative: повідо́мте нам, повідо́мте нас."
peredaty:
  uk: переда́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to pass on, to give a message]
  future: переда́м, передаси́, переда́сть, передамо́, передасте́, передаду́ть
  past: переда́в, передала́, передало́, передали́
  imperative: переда́й, переда́ймо, переда́йте
  example: Що йому́ переда́ти? = What message shall I give him?
  note: It changes like да́ти.
vidpovisty:
  uk: відповісти́
  pos: verb
  aspect: perfective
  governs: [dat]
  partner: vidpovidaty
  en: [to answer (once), to reply]
  future: відпові́м, відповіси́, відпові́сть, відповімо́, відповісте́, відповідя́ть
  past: відпові́в, відповіла́, відповіло́, відповіли́
  example: Він ще не відпові́в. = He has not answered yet.
  note: For a command, use відповіда́й or дай ві́дповідь.
zapytaty:
  uk: запита́ти
  pos: verb
  aspect: perfective
  governs: [acc, gen]
  partner: pytaty
  en: [to ask (a question)]
  future: запита́ю, запита́єш, запита́є, запита́ємо, запита́єте, запита́ють
  past: запита́в, запита́ла, запита́ло, запита́ли
  imperative: запита́й, запита́ймо, запита́йте
  example: Запита́й, де він. = Ask where he is.
  note: It means the same as спита́ти.
rozmova:
  uk: розмо́ва
  pos: noun
  gender: f
  en: [conversation, talk]
  sg: розмо́ва, розмо́ви, розмо́ві, розмо́ву, розмо́вою, розмо́ві, розмо́во
  pl: розмо́ви, розмо́в, розмо́вам, розмо́ви, розмо́вами, розмо́вах, розмо́ви
  example: Це до́вга розмо́ва. = It is a long conversation.
rozkazaty:
  uk: розказа́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  partner: rozkazuvaty
  en: [to tell (the whole story)]
  future: розкажу́, розка́жеш, розка́же, розка́жемо, розка́жете, розка́жуть
  past: розказа́в, розказа́ла, розказа́ло, розказа́ли
  imperative: розкажи́, розкажі́мо, розкажі́ть
  example: Розкажи́, що він сказа́в. = Tell me what he said.
  note: It means the same as розповісти́.
terminovo:
  uk: терміно́во
  pos: adverb
  en: [urgently, urgent]
  example: Подзвони́ ма́мі, це терміно́во! = Ring Mum, it is urgent!
zainiato:
  uk: за́йнято
  pos: adverb
  en: [engaged (of a phone line), occupied]
  example: Я дзвоню́, а там за́йнято. = I ring, and the line is engaged.
  note: Also of a seat or a toilet.
peredzvonyty:
  uk: передзвони́ти
  pos: verb
  aspect: perfective
  governs: [dat]
  en: [to ring back, to call back]
  future: передзвоню́, передзво́ниш, передзво́нить, передзво́нимо, передзво́ните, передзво́нять
  past: передзвони́в, передзвони́ла, передзвони́ло, передзвони́ли
  imperative: передзвони́, передзвоні́мо, передзвоні́ть
  example: Я вам передзвоню́. = I will ring you back.
obitsiaty:
  uk: обіця́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  en: [to promise]
  present: обіця́ю, обіця́єш, обіця́є, обіця́ємо, обіця́єте, обіця́ють
  past: обіця́в, обіця́ла, обіця́ло, обіця́ли
  imperative: обіця́й, обіця́ймо, обіця́йте
  example: Він обіця́в передзвони́ти. = He promised to ring back.
diznatysia:
  uk: дізна́тися
  pos: verb
  aspect: perfective
  en: [to find out]
  future: дізна́юся|дізна́юсь, дізна́єшся, дізна́ється, дізна́ємося|дізна́ємось, дізна́єтеся|дізна́єтесь, дізна́ються
  past: дізна́вся, дізна́лася|дізна́лась, дізна́лося|дізна́лось, дізна́лися|дізна́лись
  imperative: дізна́йся, дізна́ймося|дізна́ймось, дізна́йтеся|дізна́йтесь
  example: Дізна́йся, коли́ вони́ приї́дуть. = Find out when they are coming.
zminyty:
  uk: зміни́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: zminiuvaty
  en: [to change (something)]
  future: зміню́, змі́ниш, змі́нить, змі́нимо, змі́ните, змі́нять
  past: зміни́в, зміни́ла, зміни́ло, зміни́ли
  imperative: зміни́, зміні́мо, зміні́ть
  example: Мо́жна зміни́ти час? = May I change the time?
perenesty:
  uk: перенести́
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to move (to another time), to postpone, to carry across]
  future: перенесу́, перенесе́ш, перенесе́, перенесемо́, перенесете́, перенесу́ть
  past: перені́с, перенесла́, перенесло́, перенесли́
  imperative: перенеси́, перенесі́мо, перенесі́ть
  example: Тре́ба перенести́ зу́стріч на четве́р. = We need to move the meeting to Thursday.
  note: The new time follows на, in the accusative.
skasuvaty:
  uk: скасува́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to cancel]
  future: скасу́ю, скасу́єш, скасу́є, скасу́ємо, скасу́єте, скасу́ють
  past: скасува́в, скасува́ла, скасува́ло, скасува́ли
  imperative: скасу́й, скасу́ймо, скасу́йте
  example: Дире́ктор скасува́в зу́стріч. = The director has cancelled the meeting.
planuvaty:
  uk: планува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: zaplanuvaty
  en: [to plan]
  present: плану́ю, плану́єш, плану́є, плану́ємо, плану́єте, плану́ють
  past: планува́в, планува́ла, планува́ло, планува́ли
  imperative: плану́й, плану́ймо, плану́йте
  example: Що ти плану́єш на субо́ту? = What are you planning for Saturday?
zustrichatysia:
  uk: зустріча́тися
  pos: verb
  aspect: imperfective
  partner: zustritysia
  en: [to meet (regularly or as arranged), to be dating]
  present: зустріча́юся|зустріча́юсь, зустріча́єшся, зустріча́ється, зустріча́ємося|зустріча́ємось, зустріча́єтеся|зустріча́єтесь, зустріча́ються
  past: зустріча́вся, зустріча́лася|зустріча́лась, зустріча́лося|зустріча́лось, зустріча́лися|зустріча́лись
  imperative: зустріча́йся, зустріча́ймося|зустріча́ймось, зустріча́йтеся|зустріча́йтесь
  example: Де ми зустріча́ємося? = Where are we meeting?
vechirnii:
  uk: вечі́рній
  pos: adjective
  en: [evening]
  example: Я ї́ду вечі́рнім по́їздом. = I am going by the evening train.
rankovyi:
  uk: ранко́вий
  pos: adjective
  en: [morning]
  example: Це моя́ ранко́ва ка́ва. = This is my morning coffee.
do-rechi:
  uk: до ре́чі
  pos: phrase
  en: [by the way]
  example: До ре́чі, дзвони́ла ма́ма. = By the way, Mum rang.
dzvinok:
  uk: дзвіно́к
  pos: noun
  gender: m
  en: [phone call, bell]
  sg: дзвіно́к, дзвінка́, дзвінку́|дзвінко́ві, дзвіно́к, дзвінко́м, дзвінку́, дзвінку́
  pl: дзвінки́, дзвінкі́в, дзвінка́м, дзвінки́, дзвінка́ми, дзвінка́х, дзвінки́
  example: Дя́кую за дзвіно́к! = Thank you for the call!
zariadyty:
  uk: заряди́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: zariadzhaty
  en: [to charge (a battery)]
  future: заряджу́, заря́диш, заря́дить, заря́димо, заря́дите, заря́дять
  past: заряди́в, заряди́ла, заряди́ло, заряди́ли
  imperative: заряди́, заряді́мо, заряді́ть
  example: Де мо́жна заряди́ти телефо́н? = Where can I charge my phone?
ekran:
  uk: екра́н
  pos: noun
  gender: m
  en: [screen]
  sg: екра́н, екра́на, екра́ну|екра́нові, екра́н, екра́ном, екра́ні, екра́не
  pl: екра́ни, екра́нів, екра́нам, екра́ни, екра́нами, екра́нах, екра́ни
  example: Екра́н зо́всім чо́рний. = The screen is completely black.
natysnuty:
  uk: нати́снути
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to press, to tap, to click]
  future: нати́сну, нати́снеш, нати́сне, нати́снемо, нати́снете, нати́снуть
  past: нати́снув, нати́снула, нати́снуло, нати́снули
  imperative: нати́сни, нати́снімо, нати́сніть
  example: Нати́сніть тут. = Press here.
parol:
  uk: паро́ль
  pos: noun
  gender: m
  en: [password]
  sg: паро́ль, паро́ля, паро́лю|паро́леві, паро́ль, паро́лем, паро́лі, паро́лю
  pl: паро́лі, паро́лів, паро́лям, паро́лі, паро́лями, паро́лях, паро́лі
  example: Яки́й тут паро́ль? = What is the password here?
  note: "What it opens follows від or до: паро́ль від вай-фа́ю."
vai-fai:
  uk: вай-фа́й
  pos: noun
  gender: m
  twins: [вайфа́й]
  en: [Wi-Fi]
  sg: вай-фа́й, вай-фа́ю, вай-фа́ю, вай-фа́й, вай-фа́єм, вай-фа́ї, вай-фа́ю
  example: У вас ^є вай-фа́й? = Do you have Wi-Fi?
  note: Also written as one word.
zavantazhyty:
  uk: заванта́жити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to download, to upload, to load]
  future: заванта́жу, заванта́жиш, заванта́жить, заванта́жимо, заванта́жите, заванта́жать
  past: заванта́жив, заванта́жила, заванта́жило, заванта́жили
  imperative: заванта́ж, заванта́жмо, заванта́жте
  example: Заванта́жте цей файл. = Download this file.
zastosunok:
  uk: застосу́нок
  pos: noun
  gender: m
  en: [app, application (on a phone)]
  sg: застосу́нок, застосу́нку, застосу́нку|застосу́нкові, застосу́нок, застосу́нком, застосу́нку, застосу́нку
  pl: застосу́нки, застосу́нків, застосу́нкам, застосу́нки, застосу́нками, застосу́нках, застосу́нки
  example: Квито́к у застосу́нку. = The ticket is in the app.
  note: Many people also say дода́ток.
fail:
  uk: файл
  pos: noun
  gender: m
  en: [file (on a computer)]
  sg: файл, фа́йлу, фа́йлу|фа́йлові, файл, фа́йлом, фа́йлі, фа́йле
  pl: фа́йли, фа́йлів, фа́йлам, фа́йли, фа́йлами, фа́йлах, фа́йли
  example: Я не мо́жу відкри́ти файл. = I cannot open the file.
kamera:
  uk: ка́мера
  pos: noun
  gender: f
  en: [camera (on a phone or computer)]
  sg: ка́мера, ка́мери, ка́мері, ка́меру, ка́мерою, ка́мері, ка́меро
  pl: ка́мери, ка́мер, ка́мерам, ка́мери, ка́мерами, ка́мерах, ка́мери
  example: У ме́не не працю́є ка́мера. = My camera is not working.
zvuk:
  uk: звук
  pos: noun
  gender: m
  en: [sound]
  sg: звук, зву́ку|зву́ка, зву́ку|зву́кові, звук, зву́ком, зву́ку|зву́ці, зву́ку
  pl: зву́ки, зву́ків, зву́кам, зву́ки, зву́ками, зву́ках, зву́ки
  example: Ві́део є, а зву́ку нема́є. = There is video, but no sound.
chat:
  uk: чат
  pos: noun
  gender: m
  en: [chat, group chat]
  sg: чат, ча́ту, ча́ту|ча́тові, чат, ча́том, ча́ті, ча́те
  pl: ча́ти, ча́тів, ча́там, ча́ти, ча́тами, ча́тах, ча́ти
  example: Напиши́ в наш чат. = Write in our chat.
dopys:
  uk: до́пис
  pos: noun
  gender: m
  en: [post (online)]
  sg: до́пис, до́пису, до́пису|до́писові, до́пис, до́писом, до́писі, до́писе
  pl: до́писи, до́писів, до́писам, до́писи, до́писами, до́писах, до́писи
  example: Я чита́в твій до́пис. = I read your post.
sotsialna-merezha:
  uk: соціа́льна мере́жа
  pos: noun
  gender: f
  en: [social network]
  sg: соціа́льна мере́жа, соціа́льної мере́жі, соціа́льній мере́жі, соціа́льну мере́жу, соціа́льною мере́жею, соціа́льній мере́жі, соціа́льна мере́же
  pl: соціа́льні мере́жі, соціа́льних мере́ж, соціа́льним мере́жам, соціа́льні мере́жі, соціа́льними мере́жами, соціа́льних мере́жах, соціа́льні мере́жі
  example: Бабу́ся лю́бить соціа́льні мере́жі. = Grandma loves social networks.
  note: Often shortened to соцмере́жа.
znimaty:
  uk: зніма́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: zniaty
  en: [to film, to be taking off, to withdraw (regularly)]
  present: зніма́ю, зніма́єш, зніма́є, зніма́ємо, зніма́єте, зніма́ють
  past: зніма́в, зніма́ла, зніма́ло, зніма́ли
  imperative: зніма́й, зніма́ймо, зніма́йте
  example: Тара́с зніма́є ві́део. = Taras is filming a video.
elektronnyi:
  uk: електро́нний
  pos: adjective
  en: [electronic]
  example: Яка́ ва́ша електро́нна адре́са? = What is your email address?
  note: Електро́нна по́шта is email.
poslukhaty:
  uk: послу́хати
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: slukhaty
  en: [to have a listen, to listen to]
  future: послу́хаю, послу́хаєш, послу́хає, послу́хаємо, послу́хаєте, послу́хають
  past: послу́хав, послу́хала, послу́хало, послу́хали
  imperative: послу́хай, послу́хаймо, послу́хайте
  example: Послу́хай цю пі́сню! = Listen to this song!
nahadaty:
  uk: нагада́ти
  pos: verb
  aspect: perfective
  governs: [dat, acc]
  en: [to remind]
  future: нагада́ю, нагада́єш, нагада́є, нагада́ємо, нагада́єте, нагада́ють
  past: нагада́в, нагада́ла, нагада́ло, нагада́ли
  imperative: нагада́й, нагада́ймо, нагада́йте
  example: Нагада́й мені́ за́втра. = Remind me tomorrow.
  note: The person is in the dative.
vchorashnii:
  uk: вчора́шній
  pos: adjective
  twins: [учора́шній]
  en: [yesterday's]
  example: Це вчора́шнє фо́то. = This is yesterday's photo.
pozavchora:
  uk: позавчо́ра
  pos: adverb
  en: [the day before yesterday]
  example: Він дзвони́в позавчо́ра. = He rang the day before yesterday.
holosovyi:
  uk: голосови́й
  pos: adjective
  en: [voice (as in voice message)]
  example: Ма́ма лю́бить голосові́ повідо́млення. = Mum loves voice messages.
  note: A voice message is often just голосове́.
hariacha-liniia:
  uk: гаря́ча лі́нія
  pos: noun
  gender: f
  en: [helpline, hotline]
  sg: гаря́ча лі́нія, гаря́чої лі́нії, гаря́чій лі́нії, гаря́чу лі́нію, гаря́чою лі́нією, гаря́чій лі́нії, гаря́ча лі́ніє
  pl: гаря́чі лі́нії, гаря́чих лі́ній, гаря́чим лі́ніям, гаря́чі лі́нії, гаря́чими лі́ніями, гаря́чих лі́ніях, гаря́чі лі́нії
  example: Подзвоні́ть на гаря́чу лі́нію. = Ring the helpline.
tsilodobovo:
  uk: цілодобо́во
  pos: adverb
  en: [round the clock, 24 hours a day]
  example: Апте́ка працю́є цілодобо́во. = The pharmacy is open round the clock.
router:
  uk: ро́утер
  pos: noun
  gender: m
  en: [router]
  sg: ро́утер, ро́утера, ро́утеру|ро́утерові, ро́утер, ро́утером, ро́утері, ро́утере
  pl: ро́утери, ро́утерів, ро́утерам, ро́утери, ро́утерами, ро́утерах, ро́утери
  example: Ро́утер стої́ть у коридо́рі. = The router is in the hall.
instruktsiia:
  uk: інстру́кція
  pos: noun
  gender: f
  en: [instructions, manual]
  sg: інстру́кція, інстру́кції, інстру́кції, інстру́кцію, інстру́кцією, інстру́кції, інстру́кціє
  pl: інстру́кції, інстру́кцій, інстру́кціям, інстру́кції, інстру́кціями, інстру́кціях, інстру́кції
  example: Споча́тку прочита́й інстру́кцію. = Read the instructions first.
  note: One set of instructions is singular.
vmykaty:
  uk: вмика́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: uvimknuty
  twins: [умика́ти]
  en: [to switch on (regularly), to be turning on]
  present: вмика́ю, вмика́єш, вмика́є, вмика́ємо, вмика́єте, вмика́ють
  past: вмика́в, вмика́ла, вмика́ло, вмика́ли
  imperative: вмика́й, вмика́ймо, вмика́йте
  example: Не вмика́й сві́тло. = Do not switch the light on.
vymykaty:
  uk: вимика́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: vymknuty
  en: [to switch off (regularly), to be turning off]
  present: вимика́ю, вимика́єш, вимика́є, вимика́ємо, вимика́єте, вимика́ють
  past: вимика́в, вимика́ла, вимика́ло, вимика́ли
  imperative: вимика́й, вимика́ймо, вимика́йте
  example: Не вимика́йте телефо́н. = Do not switch off your phone.
poiasniuvaty:
  uk: поя́снювати
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: poiasnyty
  en: [to be explaining, to explain]
  present: поя́снюю, поя́снюєш, поя́снює, поя́снюємо, поя́снюєте, поя́снюють
  past: поя́снював, поя́снювала, поя́снювало, поя́снювали
  imperative: поя́снюй, поя́снюймо, поя́снюйте
  example: Ви ду́же до́бре поя́снюєте. = You explain things very well.
pereviriaty:
  uk: перевіря́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: pereviryty
  en: [to be checking, to check]
  present: перевіря́ю, перевіря́єш, перевіря́є, перевіря́ємо, перевіря́єте, перевіря́ють
  past: перевіря́в, перевіря́ла, перевіря́ло, перевіря́ли
  imperative: перевіря́й, перевіря́ймо, перевіря́йте
  example: Я щодня́ перевіря́ю по́шту. = I check my mail every day.
sluzhba:
  uk: слу́жба
  pos: noun
  gender: f
  en: [service (an organisation), duty]
  sg: слу́жба, слу́жби, слу́жбі, слу́жбу, слу́жбою, слу́жбі, слу́жбо
  pl: слу́жби, служб, слу́жбам, слу́жби, слу́жбами, слу́жбах, слу́жби
  example: Це слу́жба таксі́? = Is that the taxi service?
  note: Слу́жба is the organisation, and по́слуга is what it does for you.
spetsialist:
  uk: спеціалі́ст
  pos: noun
  gender: m
  animate: true
  en: [specialist, technician]
  sg: спеціалі́ст, спеціалі́ста, спеціалі́стові|спеціалі́сту, спеціалі́ста, спеціалі́стом, спеціалі́стові|спеціалі́сті, спеціалі́сте
  pl: спеціалі́сти, спеціалі́стів, спеціалі́стам, спеціалі́стів, спеціалі́стами, спеціалі́стах, спеціалі́сти
  example: Спеціалі́ст при́йде за́втра. = A specialist will come tomorrow.
  note: Фахіве́ць means the same.
radio:
  uk: ра́діо
  pos: noun
  gender: n
  indeclinable: true
  en: [radio]
  example: Діду́сь слу́хає ра́діо. = Grandpa listens to the radio.
  note: What you hear on it is по ра́діо.
prohnoz:
  uk: прогно́з
  pos: noun
  gender: m
  en: [forecast]
  sg: прогно́з, прогно́зу, прогно́зу|прогно́зові, прогно́з, прогно́зом, прогно́зі, прогно́зе
  pl: прогно́зи, прогно́зів, прогно́зам, прогно́зи, прогно́зами, прогно́зах, прогно́зи
  example: Яки́й прогно́з пого́ди на за́втра? = What is the weather forecast for tomorrow?
povidomliaty:
  uk: повідомля́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: povidomyty
  en: [to report, to inform (regularly)]
  present: повідомля́ю, повідомля́єш, повідомля́є, повідомля́ємо, повідомля́єте, повідомля́ють
  past: повідомля́в, повідомля́ла, повідомля́ло, повідомля́ли
  imperative: повідомля́й, повідомля́ймо, повідомля́йте
  example: Ра́діо повідомля́є, що бу́де дощ. = The radio reports that it will rain.
interviu:
  uk: інтерв'ю́
  pos: noun
  gender: n
  indeclinable: true
  en: [interview (in the media)]
  example: Це ціка́ве інтерв'ю́. = This is an interesting interview.
  note: A job interview is співбе́сіда.
zhurnal:
  uk: журна́л
  pos: noun
  gender: m
  en: [magazine]
  sg: журна́л, журна́лу, журна́лу|журна́лові, журна́л, журна́лом, журна́лі, журна́ле
  pl: журна́ли, журна́лів, журна́лам, журна́ли, журна́лами, журна́лах, журна́ли
  example: Марі́я пи́ше для журна́лу. = Mariia writes for a magazine.
serial:
  uk: серіа́л
  pos: noun
  gender: m
  en: [TV series, serial]
  sg: серіа́л, серіа́лу, серіа́лу|серіа́лові, серіа́л, серіа́лом, серіа́лі, серіа́ле
  pl: серіа́ли, серіа́лів, серіа́лам, серіа́ли, серіа́лами, серіа́лах, серіа́ли
  example: Ми ди́вимося нови́й серіа́л. = We are watching a new series.
populiarnyi:
  uk: популя́рний
  pos: adjective
  en: [popular]
  example: Це ду́же популя́рна пі́сня. = This is a very popular song.
nazva:
  uk: на́зва
  pos: noun
  gender: f
  en: [name (of a thing), title]
  sg: на́зва, на́зви, на́зві, на́зву, на́звою, на́зві, на́зво
  pl: на́зви, назв, на́звам, на́зви, на́звами, на́звах, на́зви
  example: Я забу́в на́зву фі́льму. = I have forgotten the name of the film.
  note: A person's name is ім'я́.
