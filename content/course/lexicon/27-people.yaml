boroda:
  uk: борода́
  pos: noun
  gender: f
  en: [beard]
  sg: борода́, бороди́, бороді́, бо́роду, бородо́ю, бороді́, бо́родо
  pl: бо́роди, борі́д, бо́родам, бо́роди, бо́родами, бо́родах, бо́роди
  example: У дя́дька до́вга борода́. = My uncle has a long beard.
  note: The stress jumps to the front in the accusative, бо́роду.
vusa:
  uk: ву́са
  pos: noun
  gender: pl
  en: [moustache]
  pl: ву́са, ву́сів, ву́сам, ву́са, ву́сами, ву́сах, ву́са
  example: Хто цей чолові́к із ву́сами? = Who is this man with a moustache?
  note: One moustache is plural in Ukrainian, like окуля́ри.
rudyi:
  uk: руди́й
  pos: adjective
  en: [red-haired, ginger]
  example: У не́ї руде́ воло́сся. = She has red hair.
  note: Hair and fur are руди́й. Черво́не воло́сся comes out of a bottle.
syvyi:
  uk: си́вий
  pos: adjective
  en: [grey-haired, grey]
  example: Мій ба́тько вже зо́всім си́вий. = My father is completely grey now.
  note: For hair that has gone grey. A coat or a cat is сі́рий.
lysyi:
  uk: ли́сий
  pos: adjective
  en: [bald]
  example: Він ли́сий, але́ з бородо́ю. = He is bald, but has a beard.
khudyi:
  uk: худи́й
  pos: adjective
  en: [thin, skinny]
  example: Їж, ти таки́й худи́й! = Eat, you are so thin!
  note: For people and animals. A thing is тонки́й.
tovstyi:
  uk: товсти́й
  pos: adjective
  en: [fat, thick]
  example: Яки́й товсти́й кіт! = What a fat cat!
  note: Blunt about a person. По́вний is kinder.
karyi:
  uk: ка́рий
  pos: adjective
  en: [brown (of eyes), hazel]
  example: В Окса́ни ка́рі о́чі. = Oksana has brown eyes.
  note: Brown eyes are ка́рі. Brown shoes are кори́чневі.
vyhliad:
  uk: ви́гляд
  pos: noun
  gender: m
  en: [look, appearance]
  sg: ви́гляд, ви́гляду, ви́гляду|ви́глядові, ви́гляд, ви́глядом, ви́гляді, ви́гляде
  example: Ти ма́єш чудо́вий ви́гляд! = You look wonderful!
  note: Ма́ти га́рний ви́гляд, "to have a good look", is to look good.
zrist:
  uk: зріст
  pos: noun
  gender: m
  en: [height]
  sg: зріст, зро́сту, зро́сту|зро́стові, зріст, зро́стом, зро́сті, зро́сте
  example: Він сере́днього зро́сту. = He is of medium height.
  note: A person's height. Висо́кого зро́сту, in the genitive, means tall.
rodych:
  uk: ро́дич
  pos: noun
  gender: m
  animate: true
  en: [relative]
  sg: ро́дич, ро́дича, ро́дичеві|ро́дичу, ро́дича, ро́дичем, ро́дичеві|ро́дичу|ро́дичі, ро́дичу
  pl: ро́дичі, ро́дичів, ро́дичам, ро́дичів, ро́дичами, ро́дичах, ро́дичі
  example: У нас бага́то ро́дичів. = We have a lot of relatives.
  note: Ро́дичі are relatives. Parents are батьки́.
rodychka:
  uk: ро́дичка
  pos: noun
  gender: f
  animate: true
  en: [relative (woman)]
  sg: ро́дичка, ро́дички, ро́дичці, ро́дичку, ро́дичкою, ро́дичці, ро́дичко
  pl: ро́дички, ро́дичок, ро́дичкам, ро́дичок, ро́дичками, ро́дичках, ро́дички
  example: Це на́ша ро́дичка з Оде́си. = This is our relative from Odesa.
pleminnyk:
  uk: племі́нник
  pos: noun
  gender: m
  animate: true
  en: [nephew]
  sg: племі́нник, племі́нника, племі́нникові|племі́ннику, племі́нника, племі́нником, племі́нникові|племі́ннику, племі́ннику
  pl: племі́нники, племі́нників, племі́нникам, племі́нників, племі́нниками, племі́нниках, племі́нники
  example: Макси́м — племі́нник Окса́ни. = Maksym is Oksana's nephew.
pleminnytsia:
  uk: племі́нниця
  pos: noun
  gender: f
  animate: true
  en: [niece]
  sg: племі́нниця, племі́нниці, племі́нниці, племі́нницю, племі́нницею, племі́нниці, племі́ннице
  pl: племі́нниці, племі́нниць, племі́нницям, племі́нниць, племі́нницями, племі́нницях, племі́нниці
  example: Моя́ племі́нниця лю́бить малюва́ти. = My niece loves drawing.
dvoiuridnyi:
  uk: двою́рідний
  pos: adjective
  en: [cousin (with брат or сестра́), once removed]
  example: Це моя́ двою́рідна сестра́. = This is my cousin.
  note: A cousin is двою́рідний брат or двою́рідна сестра́, and often just брат or сестра́.
blyzkyi:
  uk: близьки́й
  pos: adjective
  en: [close, near]
  example: Софі́я — моя́ близька́ по́друга. = Sofiia is a close friend of mine.
pryiatel:
  uk: при́ятель
  pos: noun
  gender: m
  animate: true
  en: [pal, friend]
  sg: при́ятель, при́ятеля, при́ятелеві|при́ятелю, при́ятеля, при́ятелем, при́ятелеві|при́ятелю|при́ятелі, при́ятелю
  pl: при́ятелі, при́ятелів, при́ятелям, при́ятелів, при́ятелями, при́ятелях, при́ятелі
  example: Це мій при́ятель із робо́ти. = This is a pal of mine from work.
  note: Closer than знайо́мий, but not as close as друг.
vik:
  uk: вік
  pos: noun
  gender: m
  en: [age]
  sg: вік, ві́ку, ві́ку|ві́кові, вік, ві́ком, ві́ці|віку́, ві́ку
  pl: віки́, вікі́в, віка́м, віки́, віка́ми, віка́х, віки́
  example: Він мого́ ві́ку. = He is my age.
  note: Мого́ ві́ку is "of my age", and у моє́му ві́ці "at my age".
pidlitok:
  uk: пі́дліток
  pos: noun
  gender: m
  animate: true
  en: [teenager]
  sg: пі́дліток, пі́длітка, пі́дліткові|пі́длітку, пі́длітка, пі́длітком, пі́дліткові|пі́длітку, пі́длітку
  pl: пі́длітки, пі́длітків, пі́дліткам, пі́длітків, пі́длітками, пі́длітках, пі́длітки
  example: Ї́хній син уже́ пі́дліток. = Their son is a teenager now.
nazvaty:
  uk: назва́ти
  pos: verb
  aspect: perfective
  governs: [acc, ins]
  partner: nazyvaty
  en: [to name, to call]
  future: назву́, назве́ш, назве́, назвемо́, назвете́, назву́ть
  past: назва́в, назва́ла, назва́ло, назва́ли
  imperative: назви́, назві́мо, назві́ть
  example: Як ви назва́ли до́ньку? = What did you name your daughter?
  note: "The name that is given is usually in the instrumental: назва́ли Макси́мом."
shchyryi:
  uk: щи́рий
  pos: adjective
  en: [sincere, warm-hearted]
  example: Вона́ до́бра й щи́ра люди́на. = She is a kind and sincere person.
shchedryi:
  uk: ще́дрий
  pos: adjective
  en: [generous]
  example: Дя́кую за ще́дрий подару́нок! = Thank you for the generous present!
smilyvyi:
  uk: сміли́вий
  pos: adjective
  en: [brave, bold]
  example: Яка́ сміли́ва ді́вчинка! = What a brave girl!
linyvyi:
  uk: ліни́вий
  pos: adjective
  en: [lazy]
  example: Наш кіт ду́же ліни́вий. = Our cat is very lazy.
chesnyi:
  uk: че́сний
  pos: adjective
  en: [honest, fair]
  example: Мені́ потрі́бна че́сна ві́дповідь. = I need an honest answer.
sympatychnyi:
  uk: симпати́чний
  pos: adjective
  en: [nice-looking, likeable]
  example: Яки́й симпати́чний хло́пець! = What a nice-looking young man!
  note: It never means "sympathetic".
zlyi:
  uk: злий
  pos: adjective
  en: [angry, nasty, fierce]
  example: Обере́жно, злий соба́ка! = Beware of the dog!
sumnyi:
  uk: сумни́й
  pos: adjective
  en: [sad]
  example: Чому́ ти така́ сумна́? = Why are you so sad?
usmikhatysia:
  uk: усміха́тися
  pos: verb
  aspect: imperfective
  governs: [dat]
  partner: usmikhnutysia
  en: [to smile]
  present: усміха́юся, усміха́єшся, усміха́ється, усміха́ємося, усміха́єтеся, усміха́ються
  past: усміха́вся, усміха́лася, усміха́лося, усміха́лися
  imperative: усміха́йся, усміха́ймося, усміха́йтеся
  twins: [всміха́тися]
  example: Вона́ за́вжди всміха́ється. = She is always smiling.
  note: The person that you smile at is in the dative.
druzhyty:
  uk: дружи́ти
  pos: verb
  aspect: imperfective
  en: [to be friends]
  present: дружу́, дру́жиш, дру́жить, дру́жимо, дру́жите, дру́жать
  past: дружи́в, дружи́ла, дружи́ло, дружи́ли
  imperative: дружи́, дружі́мо, дружі́ть
  example: Ми дру́жимо вже де́сять рокі́в. = We have been friends for ten years.
  note: To be friends with someone is дружи́ти з and the instrumental.
zachiska:
  uk: за́чіска
  pos: noun
  gender: f
  en: [hairstyle, haircut]
  sg: за́чіска, за́чіски, за́чісці, за́чіску, за́чіскою, за́чісці, за́чіско
  pl: за́чіски, за́чісок, за́чіскам, за́чіски, за́чісками, за́чісках, за́чіски
  example: У те́бе нова́ за́чіска! = You have a new hairstyle!
salon-krasy:
  uk: сало́н краси́
  pos: noun
  gender: m
  en: [beauty salon]
  sg: сало́н краси́, сало́ну краси́, сало́ну краси́|сало́нові краси́, сало́н краси́, сало́ном краси́, сало́ні краси́, сало́не краси́
  pl: сало́ни краси́, сало́нів краси́, сало́нам краси́, сало́ни краси́, сало́нами краси́, сало́нах краси́, сало́ни краси́
  example: Вона́ працю́є в сало́ні краси́. = She works at a beauty salon.
  note: Literally "salon of beauty". Only сало́н changes its ending.
fen:
  uk: фен
  pos: noun
  gender: m
  en: [hairdryer]
  sg: фен, фе́на, фе́ну|фе́нові, фен, фе́ном, фе́ні, фе́не
  pl: фе́ни, фе́нів, фе́нам, фе́ни, фе́нами, фе́нах, фе́ни
  example: У но́мері ^є фен? = Is there a hairdryer in the room?
  note: It is not a fan.
poholytysia:
  uk: поголи́тися
  pos: verb
  aspect: perfective
  en: [to shave, to have a shave]
  future: поголю́ся, пого́лишся, пого́литься, пого́лимося, пого́литеся, пого́ляться
  past: поголи́вся, поголи́лася, поголи́лося, поголи́лися
  imperative: поголи́ся, поголі́мося, поголі́ться
  example: Мені́ тре́ба поголи́тися. = I need a shave.
makiiazh:
  uk: макія́ж
  pos: noun
  gender: m
  en: [make-up]
  sg: макія́ж, макія́жу, макія́жу|макія́жеві, макія́ж, макія́жем, макія́жі, макія́же
  example: Сього́дні я без макія́жу. = I have no make-up on today.
blondynka:
  uk: блонди́нка
  pos: noun
  gender: f
  animate: true
  en: [blonde]
  sg: блонди́нка, блонди́нки, блонди́нці, блонди́нку, блонди́нкою, блонди́нці, блонди́нко
  pl: блонди́нки, блонди́нок, блонди́нкам, блонди́нок, блонди́нками, блонди́нках, блонди́нки
  example: Його́ сестра́ — висо́ка блонди́нка. = His sister is a tall blonde.
  note: A fair-haired man is блонди́н.
shyia:
  uk: ши́я
  pos: noun
  gender: f
  en: [neck]
  sg: ши́я, ши́ї, ши́ї, ши́ю, ши́єю, ши́ї, ши́є
  pl: ши́ї, ший, ши́ям, ши́ї, ши́ями, ши́ях, ши́ї
  example: У ме́не боли́ть ши́я. = My neck hurts.
pidstryhty:
  uk: підстри́гти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to cut (hair), to trim]
  future: підстрижу́, підстриже́ш, підстриже́, підстрижемо́, підстрижете́, підстрижу́ть
  past: підстри́г, підстри́гла, підстри́гло, підстри́гли
  imperative: підстрижи́, підстрижі́мо, підстрижі́ть
  example: Як вас підстри́гти? = How would you like your hair cut?
  note: You can підстри́гти hair, a beard or the person.
zminytysia:
  uk: зміни́тися
  pos: verb
  aspect: perfective
  en: [to change, to become different]
  future: зміню́ся, змі́нишся, змі́ниться, змі́нимося, змі́нитеся, змі́няться
  past: зміни́вся, зміни́лася, зміни́лося, зміни́лися
  imperative: зміни́ся, зміні́мося, зміні́ться
  example: Ти зо́всім не зміни́вся! = You haven't changed at all!
  note: With -ся you become different yourself. Зміни́ти is to change something.
khudozhnyk:
  uk: худо́жник
  pos: noun
  gender: m
  animate: true
  en: [artist, painter]
  sg: худо́жник, худо́жника, худо́жникові|худо́жнику, худо́жника, худо́жником, худо́жникові|худо́жнику, худо́жнику
  pl: худо́жники, худо́жників, худо́жникам, худо́жників, худо́жниками, худо́жниках, худо́жники
  example: Це карти́на відо́мого худо́жника. = This is a picture by a famous artist.
khudozhnytsia:
  uk: худо́жниця
  pos: noun
  gender: f
  animate: true
  en: [artist (woman), painter (woman)]
  sg: худо́жниця, худо́жниці, худо́жниці, худо́жницю, худо́жницею, худо́жниці, худо́жнице
  pl: худо́жниці, худо́жниць, худо́жницям, худо́жниць, худо́жницями, худо́жницях, худо́жниці
  example: О́ля хо́че ста́ти худо́жницею. = Olia wants to be an artist.
spivak:
  uk: співа́к
  pos: noun
  gender: m
  animate: true
  en: [singer]
  sg: співа́к, співака́, співако́ві|співаку́, співака́, співако́м, співако́ві|співаку́, співа́че
  pl: співаки́, співакі́в, співака́м, співакі́в, співака́ми, співака́х, співаки́
  example: Хто твій улю́блений співа́к? = Who is your favourite singer?
spivachka:
  uk: співа́чка
  pos: noun
  gender: f
  animate: true
  en: [singer (woman)]
  sg: співа́чка, співа́чки, співа́чці, співа́чку, співа́чкою, співа́чці, співа́чко
  pl: співа́чки, співа́чок, співа́чкам, співа́чок, співа́чками, співа́чках, співа́чки
  example: У ціє́ї співа́чки чудо́вий го́лос. = This singer has a wonderful voice.
avtor:
  uk: а́втор
  pos: noun
  gender: m
  animate: true
  en: [author]
  sg: а́втор, а́втора, а́второві|а́втору, а́втора, а́втором, а́второві|а́вторі, а́вторе
  pl: автори́, авторі́в, автора́м, авторі́в, автора́ми, автора́х, автори́
  example: Хто а́втор ціє́ї пі́сні? = Who wrote this song?
pysmennyk:
  uk: письме́нник
  pos: noun
  gender: m
  animate: true
  en: [writer]
  sg: письме́нник, письме́нника, письме́нникові|письме́ннику, письме́нника, письме́нником, письме́нникові|письме́ннику, письме́ннику
  pl: письме́нники, письме́нників, письме́нникам, письме́нників, письме́нниками, письме́нниках, письме́нники
  example: Він відо́мий украї́нський письме́нник. = He is a famous Ukrainian writer.
  note: A woman is письме́нниця.
tvir:
  uk: твір
  pos: noun
  gender: m
  en: [work (of art), essay]
  sg: твір, тво́ру, тво́ру|тво́рові, твір, тво́ром, тво́рі, тво́ре
  pl: тво́ри, тво́рів, тво́рам, тво́ри, тво́рами, тво́рах, тво́ри
  example: Це його́ найкра́щий твір. = This is his best work.
  note: Something that a writer, painter or composer has made.
zakhopliuvatysia:
  uk: захо́плюватися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to admire, to be keen on]
  present: захо́плююся, захо́плюєшся, захо́плюється, захо́плюємося, захо́плюєтеся, захо́плюються
  past: захо́плювався, захо́плювалася, захо́плювалося, захо́плювалися
  imperative: захо́плюйся, захо́плюймося, захо́плюйтеся
  example: Тара́с захо́плюється футбо́лом. = Taras is keen on football.
  note: "With the instrumental: a person that you admire, or a hobby that you are keen on."
pyshatysia:
  uk: пиша́тися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to be proud of]
  present: пиша́юся, пиша́єшся, пиша́ється, пиша́ємося, пиша́єтеся, пиша́ються
  past: пиша́вся, пиша́лася, пиша́лося, пиша́лися
  imperative: пиша́йся, пиша́ймося, пиша́йтеся
  example: Я пиша́юся тобо́ю! = I am proud of you!
  note: The instrumental does the work of "of".
narodnyi:
  uk: наро́дний
  pos: adjective
  en: [folk, people's]
  example: Бабу́ся співа́є наро́дні пісні́. = Grandma sings folk songs.
pobachennia:
  uk: поба́чення
  pos: noun
  gender: n
  en: [date (romantic)]
  sg: поба́чення, поба́чення, поба́ченню, поба́чення, поба́ченням, поба́ченні, поба́чення
  pl: поба́чення, поба́чень, поба́ченням, поба́чення, поба́ченнями, поба́ченнях, поба́чення
  example: Тара́с іде́ на поба́чення. = Taras is going on a date.
  note: The same word as in до поба́чення. A date in the calendar is да́та.
poznaiomyty:
  uk: познайо́мити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to introduce]
  future: познайо́млю, познайо́миш, познайо́мить, познайо́мимо, познайо́мите, познайо́млять
  past: познайо́мив, познайо́мила, познайо́мило, познайо́мили
  imperative: познайо́м, познайо́ммо, познайо́мте
  example: Познайо́м мене́ зі своє́ю сестро́ю. = Introduce me to your sister.
  note: 'You introduce someone "with" someone: з and the instrumental.'
znaiomytysia:
  uk: знайо́митися
  pos: verb
  aspect: imperfective
  partner: poznaiomytysia
  en: [to meet (new people), to get to know]
  present: знайо́млюся, знайо́мишся, знайо́миться, знайо́мимося, знайо́митеся, знайо́мляться
  past: знайо́мився, знайо́милася, знайо́милося, знайо́милися
  imperative: знайо́мся, знайо́ммося, знайо́мтеся
  example: Знайо́мтеся, це Катери́на. = Meet Kateryna.
  note: Знайо́мтеся is how you introduce people to each other.
kaviarnia:
  uk: кав'я́рня
  pos: noun
  gender: f
  en: [coffee shop, coffee house]
  sg: кав'я́рня, кав'я́рні, кав'я́рні, кав'я́рню, кав'я́рнею, кав'я́рні, кав'я́рне
  pl: кав'я́рні, кав'я́рень, кав'я́рням, кав'я́рні, кав'я́рнями, кав'я́рнях, кав'я́рні
  example: Зустрі́немося в кав'я́рні. = Let's meet at the coffee shop.
zakhoplennia:
  uk: захо́плення
  pos: noun
  gender: n
  en: [passion, hobby, admiration]
  sg: захо́плення, захо́плення, захо́пленню, захо́плення, захо́пленням, захо́пленні, захо́плення
  pl: захо́плення, захо́плень, захо́пленням, захо́плення, захо́пленнями, захо́пленнях, захо́плення
  example: Му́зика — моє́ захо́плення. = Music is my passion.
sportyvnyi:
  uk: спорти́вний
  pos: adjective
  en: [sporty, sports]
  example: Де мій спорти́вний костю́м? = Where is my tracksuit?
kravatka:
  uk: крава́тка
  pos: noun
  gender: f
  en: [tie]
  sg: крава́тка, крава́тки, крава́тці, крава́тку, крава́ткою, крава́тці, крава́тко
  pl: крава́тки, крава́ток, крава́ткам, крава́тки, крава́тками, крава́тках, крава́тки
  example: Тобі́ ли́чить ця крава́тка. = This tie suits you.
bahatyi:
  uk: бага́тий
  pos: adjective
  en: [rich]
  example: Він не бага́тий, але́ ще́дрий. = He is not rich, but he is generous.
