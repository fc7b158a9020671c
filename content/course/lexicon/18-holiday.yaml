rizdvo:
  uk: Різдво́
  pos: noun
  gender: n
  en: [Christmas]
  sg: Різдво́, Різдва́, Різдву́, Різдво́, Різдво́м, Різдві́, Різдво́
  example: На Різдво́ вся роди́на вдо́ма. = At Christmas the whole family is at home.
  note: Most Ukrainians now keep it on 25 December, though some families hold to 7 January.
sviato:
  uk: свя́то
  pos: noun
  gender: n
  en: [holiday (special day), celebration]
  sg: свя́то, свя́та, свя́ту, свя́то, свя́том, свя́ті, свя́то
  pl: свя́та, свят, свя́там, свя́та, свя́тами, свя́тах, свя́та
  example: Це моє́ улю́блене свя́то. = This is my favourite holiday.
  note: A day that people celebrate. Time off work is відпу́стка.
sviatvechir:
  uk: Святве́чір
  pos: noun
  gender: m
  en: [Christmas Eve]
  sg: Святве́чір, Святве́чора, Святве́чору|Святве́чорові, Святве́чір, Святве́чором, Святве́чорі, Святве́чоре
  example: На Святве́чір ми не їмо́ м'я́са. = We don't eat meat on Christmas Eve.
sviatyi:
  uk: святи́й
  pos: adjective
  en: [holy, saint]
  example: Бабу́ся готу́є Святу́ вече́рю. = Grandma is making the Holy Supper.
  moreExamples:
    - Свята́ вече́ря — на́ша стара́ тради́ція. = The Holy Supper is an old tradition of ours.
kutia:
  uk: кутя́
  pos: noun
  gender: f
  en: [kutia (sweet Christmas wheat)]
  sg: кутя́, куті́, куті́, кутю́, куте́ю, куті́, ку́те
  example: Кутя́ ду́же соло́дка. = Kutia is very sweet.
  note: Boiled wheat with honey, poppy seeds and nuts.
svichka:
  uk: сві́чка
  pos: noun
  gender: f
  en: [candle]
  sg: сві́чка, сві́чки, сві́чці, сві́чку, сві́чкою, сві́чці, сві́чко
  pl: свічки́, свічо́к, свічка́м, свічки́, свічка́ми, свічка́х, свічки́
  example: На столі́ стої́ть сві́чка. = There is a candle on the table.
  moreExamples:
    - На Святве́чір на столі́ кутя́ й сві́чка. = On Christmas Eve there is kutia and a candle on the table.
    - Сві́чка на вікні́ — це тради́ція на Різдво́. = A candle in the window is a Christmas tradition.
tradytsiia:
  uk: тради́ція
  pos: noun
  gender: f
  en: [tradition]
  sg: тради́ція, тради́ції, тради́ції, тради́цію, тради́цією, тради́ції, тради́ціє
  pl: тради́ції, тради́цій, тради́ціям, тради́ції, тради́ціями, тради́ціях, тради́ції
  example: Це стара́ украї́нська тради́ція. = This is an old Ukrainian tradition.
holovnyi:
  uk: головни́й
  pos: adjective
  en: [main, most important]
  example: Де головни́й вхід? = Where is the main entrance?
  moreExamples:
    - Різдво́ — головне́ свя́то в на́шій роди́ні. = Christmas is the main holiday in our family.
  note: On its own, головне́ means "the main thing".
khrystos-narodyvsia:
  uk: Христо́с народи́вся
  pos: phrase
  en: [Christ is born (Christmas greeting)]
  example: Христо́с народи́вся, па́ні Га́нно! = Christ is born, Hanna!
  moreExamples:
    - Зі свя́том! Христо́с народи́вся! — Славі́мо Його́! = Happy holiday! Christ is born! — Let us praise Him!
  note: In western Ukraine you will also hear Христо́с рожда́ється. The reply is the same.
slavimo-yoho:
  uk: славі́мо Його́
  pos: phrase
  en: [let us praise Him (Christmas reply)]
  example: Славі́мо Його́! Захо́дьте, будь ла́ска. = Let us praise Him! Come in, please.
tost:
  uk: тост
  pos: noun
  gender: m
  en: [toast (with a drink)]
  sg: тост, то́сту, то́сту|то́стові, тост, то́стом, то́сті, то́сте
  pl: то́сти, то́стів, то́стам, то́сти, то́стами, то́стах, то́сти
  example: Я хо́чу сказа́ти тост. = I want to make a toast.
budmo:
  uk: бу́дьмо
  pos: interjection
  en: [cheers]
  example: За нас! Бу́дьмо! = To us! Cheers!
  note: Literally "let us be".
shanovnyi:
  uk: шано́вний
  pos: adjective
  en: [dear (formal), respected]
  example: Шано́вні го́сті, ласка́во про́симо! = Dear guests, welcome!
  moreExamples:
    - Шано́вні го́сті, мій тост — за любо́в! = Dear guests, my toast is to love!
  note: For speeches and formal letters. People close to you are дорогі́.
liubov:
  uk: любо́в
  pos: noun
  gender: f
  en: [love]
  sg: любо́в, любо́ві, любо́ві, любо́в, любо́в'ю, любо́ві, любо́ве
  example: Бабу́ся готу́є з любо́в'ю. = Grandma cooks with love.
radist:
  uk: ра́дість
  pos: noun
  gender: f
  en: [joy]
  sg: ра́дість, ра́дості, ра́дості, ра́дість, ра́дістю, ра́дості, ра́досте
  example: Ді́ти — це вели́ка ра́дість. = Children are a great joy.
  moreExamples:
    - Хай ко́жен день дару́є вам ра́дість! = May every day bring you joy!
myr:
  uk: мир
  pos: noun
  gender: m
  en: [peace]
  sg: мир, ми́ру, ми́ру|ми́рові, мир, ми́ром, ми́рі, ми́ре
  example: Ми всі хо́чемо ми́ру. = We all want peace.
peremoha:
  uk: перемо́га
  pos: noun
  gender: f
  en: [victory]
  sg: перемо́га, перемо́ги, перемо́зі, перемо́гу, перемо́гою, перемо́зі, перемо́го
  pl: перемо́ги, перемо́г, перемо́гам, перемо́ги, перемо́гами, перемо́гах, перемо́ги
  example: Це на́ша пе́рша перемо́га. = This is our first victory.
  moreExamples:
    - За мир і за перемо́гу! Бу́дьмо! = To peace and to victory! Cheers!
khai:
  uk: хай
  twins: [неха́й]
  pos: particle
  en: [may (in wishes), let]
  example: Хай усе́ бу́де до́бре! = May all be well!
  note: Неха́й is the same word, a little more solemn.
kozhen:
  uk: ко́жен
  pos: pronoun
  en: [every, each, everyone]
  m: ко́жен|ко́жний, ко́жного, ко́жному, ко́жен|ко́жний/ко́жного, ко́жним, ко́жному|ко́жнім
  f: ко́жна, ко́жної, ко́жній, ко́жну, ко́жною, ко́жній
  n: ко́жне, ко́жного, ко́жному, ко́жне, ко́жним, ко́жному|ко́жнім
  pl: ко́жні, ко́жних, ко́жним, ко́жні/ко́жних, ко́жними, ко́жних
  example: Ко́жен студе́нт зна́є це сло́во. = Every student knows this word.
novyi-rik:
  uk: Нови́й рік
  pos: noun
  gender: m
  en: [New Year]
  sg: Нови́й рік, Ново́го ро́ку, Ново́му ро́ку|Ново́му ро́кові, Нови́й рік, Нови́м ро́ком, Ново́му ро́ці, Нови́й ро́ку
  example: Ско́ро Нови́й рік. = It will soon be New Year.
sviatkuvaty:
  uk: святкува́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to celebrate]
  present: святку́ю, святку́єш, святку́є, святку́ємо, святку́єте, святку́ють
  past: святкува́в, святкува́ла, святкува́ло, святкува́ли
  imperative: святку́й, святку́ймо, святку́йте
  example: Що ви святку́єте? = What are you celebrating?
yalynka:
  uk: яли́нка
  pos: noun
  gender: f
  en: [Christmas tree, fir tree]
  sg: яли́нка, яли́нки, яли́нці, яли́нку, яли́нкою, яли́нці, яли́нко
  pl: яли́нки, яли́нок, яли́нкам, яли́нки, яли́нками, яли́нках, яли́нки
  example: На пло́щі стої́ть вели́ка яли́нка. = There is a big Christmas tree in the square.
pid:
  uk: під
  pos: preposition
  governs: [ins, acc]
  en: [under]
  example: Кіт спить під столо́м. = The cat is sleeping under the table.
  moreExamples:
    - Найкра́щий подару́нок лежи́ть під яли́нкою. = The best present is lying under the Christmas tree.
mriia:
  uk: мрі́я
  pos: noun
  gender: f
  en: [dream (a hope)]
  sg: мрі́я, мрі́ї, мрі́ї, мрі́ю, мрі́єю, мрі́ї, мрі́є
  pl: мрі́ї, мрій, мрі́ям, мрі́ї, мрі́ями, мрі́ях, мрі́ї
  example: Моя́ мрі́я — жи́ти бі́ля мо́ря. = My dream is to live by the sea.
  moreExamples:
    - Моя́ мрі́я — святкува́ти Нови́й рік у Карпа́тах. = My dream is to celebrate New Year in the Carpathians.
  note: Something you long for, never what you see in your sleep.
zhyttia:
  uk: життя́
  pos: noun
  gender: n
  en: [life]
  sg: життя́, життя́, життю́, життя́, життя́м, житті́|життю́, життя́
  pl: життя́, житті́в, життя́м, життя́, життя́ми, життя́х, життя́
  example: У не́ї ціка́ве життя́. = She has an interesting life.
  moreExamples:
    - Хай насту́пний рік бу́де кра́щий, а життя́ — спокі́йне! = May next year be better, and may life be peaceful!
uspikh:
  uk: у́спіх
  pos: noun
  gender: m
  en: [success]
  sg: у́спіх, у́спіху, у́спіху|у́спіхові, у́спіх, у́спіхом, у́спіху|у́спіхові, у́спіху
  pl: у́спіхи, у́спіхів, у́спіхам, у́спіхи, у́спіхами, у́спіхах, у́спіхи
  example: Бажа́ю вам у́спіху! = I wish you success!
  moreExamples:
    - Це чудо́ва мрі́я, бажа́ю тобі́ у́спіху! = That is a wonderful dream, I wish you success! (informal)
    - Твій у́спіх — найкра́щий подару́нок для ме́не. = Your success is the best present for me. (informal)
  note: У́спіхів! on its own means "Good luck!"
krashchyi:
  uk: кра́щий
  pos: adjective
  en: [better (of a thing or person)]
  example: Цей торт до́брий, а той ще кра́щий. = This cake is good, and that one is even better.
naikrashchyi:
  uk: найкра́щий
  pos: adjective
  en: [best]
  example: Це мій найкра́щий друг. = This is my best friend.
velykden:
  uk: Вели́кдень
  pos: noun
  gender: m
  en: [Easter]
  sg: Вели́кдень, Вели́кодня, Вели́кодню, Вели́кдень, Вели́коднем, Вели́кодні|Вели́кодню, Вели́кодню
  example: На Вели́кдень ми ї́демо в село́. = At Easter we go to the village.
  note: Literally "great day". An о appears in the other cases, as in до Вели́кодня.
paska:
  uk: па́ска
  pos: noun
  gender: f
  en: [Easter bread, paska]
  sg: па́ска, па́ски, па́сці, па́ску, па́скою, па́сці, па́ско
  pl: паски́, пасо́к, паска́м, паски́, паска́ми, паска́х, паски́
  example: Яка́ смачна́ па́ска! = What delicious Easter bread!
  moreExamples:
    - Приїжджа́йте на Вели́кдень, бу́дуть паски́ й писанки́. = Come for Easter, there will be Easter bread and decorated eggs.
    - Дя́кувати Бо́гу, па́ска вже в ко́шику. = Thank God, the Easter bread is already in the basket.
pysanka:
  uk: пи́санка
  pos: noun
  gender: f
  en: [decorated Easter egg, pysanka]
  sg: пи́санка, пи́санки, пи́санці, пи́санку, пи́санкою, пи́санці, пи́санко
  pl: писанки́, писано́к, писанка́м, писанки́, писанка́ми, писанка́х, писанки́
  example: Ця пи́санка для те́бе. = This Easter egg is for you.
  note: From писа́ти, because the pattern is "written" in wax. It is for keeping, not eating.
koshyk:
  uk: ко́шик
  pos: noun
  gender: m
  en: [basket]
  sg: ко́шик, ко́шика, ко́шику|ко́шикові, ко́шик, ко́шиком, ко́шику|ко́шикові, ко́шику
  pl: ко́шики, ко́шиків, ко́шикам, ко́шики, ко́шиками, ко́шиках, ко́шики
  example: У ко́шику я́блука. = There are apples in the basket.
boh:
  uk: Бог
  pos: noun
  gender: m
  animate: true
  en: [God]
  sg: Бог, Бо́га, Бо́гу|Бо́гові, Бо́га, Бо́гом, Бо́гові|Бо́гу, Бо́же
  example: Бо́же, як сма́чно! = God, that's delicious!
khrystos-voskres:
  uk: Христо́с воскре́с
  pos: phrase
  en: [Christ is risen (Easter greeting)]
  example: Христо́с воскре́с, бабу́сю! = Christ is risen, Grandma!
  moreExamples:
    - Христо́с воскре́с! — Воі́стину воскре́с! Ось вам пи́санка. = Christ is risen! — He is risen indeed! Here is a decorated egg for you.
voistynu-voskres:
  uk: воі́стину воскре́с
  pos: phrase
  en: [He is risen indeed (Easter reply)]
  example: Воі́стину воскре́с! Захо́дьте, будь ла́ска. = He is risen indeed! Come in, please.
pryizhdzhaty:
  uk: приїжджа́ти
  pos: verb
  aspect: imperfective
  partner: pryikhaty
  en: [to come to visit, to come (regularly)]
  present: приїжджа́ю, приїжджа́єш, приїжджа́є, приїжджа́ємо, приїжджа́єте, приїжджа́ють
  past: приїжджа́в, приїжджа́ла, приїжджа́ло, приїжджа́ли
  imperative: приїжджа́й, приїжджа́ймо, приїжджа́йте
  example: Приїжджа́йте до нас улі́тку! = Come and visit us in the summer!
  note: By transport. This is the verb for invitations.
odruzhytysia:
  uk: одружи́тися
  pos: verb
  aspect: perfective
  partner: odruzhuvatysia
  en: [to get married]
  future: одружу́ся|одружу́сь, одру́жишся, одру́житься, одру́жимося|одру́жимось, одру́житеся|одру́житесь, одру́жаться
  past: одружи́вся, одружи́лася|одружи́лась, одружи́лося|одружи́лось, одружи́лися|одружи́лись
  imperative: одружи́ся|одружи́сь, одружі́мося|одружі́мось, одружі́ться
  example: Ми хо́чемо одружи́тися. = We want to get married.
  note: The person you marry follows з, in the instrumental.
narechenyi:
  uk: нарече́ний
  pos: noun
  gender: m
  animate: true
  en: [fiancé, bridegroom]
  sg: нарече́ний, нарече́ного, нарече́ному, нарече́ного, нарече́ним, нарече́ному, нарече́ний
  pl: нарече́ні, нарече́них, нарече́ним, нарече́них, нарече́ними, нарече́них, нарече́ні
  example: Її́ нарече́ний з Кана́ди. = Her fiancé is from Canada.
  moreExamples:
    - Нарече́ний про́сить, щоб ми мовча́ли. = The groom is asking us to keep quiet.
  note: It takes adjective endings. The couple together are нарече́ні.
narechena:
  uk: нарече́на
  pos: noun
  gender: f
  animate: true
  en: [fiancée, bride]
  sg: нарече́на, нарече́ної, нарече́ній, нарече́ну, нарече́ною, нарече́ній, нарече́на
  pl: нарече́ні, нарече́них, нарече́ним, нарече́них, нарече́ними, нарече́них, нарече́ні
  example: Яка́ га́рна нарече́на! = What a beautiful bride!
  moreExamples:
    - Ми з нарече́ною хо́чемо одружи́тися влі́тку. = My fiancée and I want to get married in the summer.
vidpovid:
  uk: ві́дповідь
  pos: noun
  gender: f
  en: [answer, reply]
  sg: ві́дповідь, ві́дповіді, ві́дповіді, ві́дповідь, ві́дповіддю, ві́дповіді, ві́дповіде
  pl: ві́дповіді, ві́дповідей, ві́дповідям, ві́дповіді, ві́дповідями, ві́дповідях, ві́дповіді
  example: Дя́кую за ві́дповідь. = Thank you for your reply.
  moreExamples:
    - Чому́ ви мовчите́? Я прошу́ да́ти ві́дповідь. = Why are you silent? I am asking you to give an answer.
movchaty:
  uk: мовча́ти
  pos: verb
  aspect: imperfective
  en: [to be silent, to say nothing]
  present: мовчу́, мовчи́ш, мовчи́ть, мовчимо́, мовчите́, мовча́ть
  past: мовча́в, мовча́ла, мовча́ло, мовча́ли
  imperative: мовчи́, мовчі́мо, мовчі́ть
  example: Чому́ ти мовчи́ш? = Why aren't you saying anything?
prosyty:
  uk: проси́ти
  pos: verb
  aspect: imperfective
  governs: [acc, gen]
  partner: poprosyty
  en: [to ask for, to request]
  present: прошу́, про́сиш, про́сить, про́симо, про́сите, про́сять
  past: проси́в, проси́ла, проси́ло, проси́ли
  imperative: проси́, просі́мо, просі́ть
  example: Ма́ма про́сить купи́ти хліб. = Mum is asking us to buy some bread.
  note: For requests. Asking a question is пита́ти.
shchob:
  uk: щоб
  pos: conjunction
  en: [in order to, so that]
  example: Я вивча́ю мо́ву, щоб розмовля́ти з бабу́сею. = I am learning the language in order to talk to Grandma.
zghoden:
  uk: зго́ден
  pos: adjective
  en: [in agreement, willing]
  m: зго́ден|зго́дний, зго́дного, зго́дному, зго́дний/зго́дного, зго́дним, зго́дному|зго́днім
  f: зго́дна, зго́дної, зго́дній, зго́дну, зго́дною, зго́дній
  n: зго́дне, зго́дного, зго́дному, зго́дне, зго́дним, зго́дному|зго́днім
  pl: зго́дні, зго́дних, зго́дним, зго́дні/зго́дних, зго́дними, зго́дних
  example: Я зго́ден із ва́ми. = I agree with you.
  note: For "I agree" a man says Я зго́ден and a woman Я зго́дна.
vdiachnyi:
  uk: вдя́чний
  pos: adjective
  en: [grateful]
  example: Ми вам ду́же вдя́чні. = We are very grateful to you.
  moreExamples:
    - Я ду́же вдя́чний, що ви зго́дні. = I am very grateful that you agree. (a man speaking)
spivchuvaty:
  uk: співчува́ти
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to sympathise, to be sorry for a loss]
  present: співчува́ю, співчува́єш, співчува́є, співчува́ємо, співчува́єте, співчува́ють
  past: співчува́в, співчува́ла, співчува́ло, співчува́ли
  imperative: співчува́й, співчува́ймо, співчува́йте
  example: Я вам ду́же співчува́ю. = I am so sorry for your loss.
pomerty:
  uk: поме́рти
  pos: verb
  aspect: perfective
  en: [to die]
  future: помру́, помре́ш, помре́, помремо́, помрете́, помру́ть
  past: поме́р, поме́рла, поме́рло, поме́рли
  imperative: помри́, помрі́мо, помрі́ть
  example: Її́ сестра́ поме́рла рік тому́. = Her sister died a year ago.
zahynuty:
  uk: заги́нути
  pos: verb
  aspect: perfective
  en: [to be killed, to lose one's life]
  future: заги́ну, заги́неш, заги́не, заги́немо, заги́нете, заги́нуть
  past: заги́нув, заги́нула, заги́нуло, заги́нули
  example: Він заги́нув на війні́. = He was killed in the war.
  note: Used of war and accidents. For illness or old age, use поме́рти.
pamiat:
  uk: па́м'ять
  pos: noun
  gender: f
  en: [memory]
  sg: па́м'ять, па́м'яті, па́м'яті, па́м'ять, па́м'яттю, па́м'яті, па́м'яте
  example: Сві́тла па́м'ять. = May they rest in peace.
  note: Сві́тла па́м'ять, "bright memory", is said of someone who has died.
zhyvyi:
  uk: живи́й
  pos: adjective
  en: [alive, living]
  example: Сла́ва Бо́гу, він живи́й і здоро́вий. = Thank God, he is alive and well.
viiskovyi:
  uk: військо́вий
  pos: adjective
  en: [military, serving in the forces]
  example: Її́ син військо́вий. = Her son is in the forces.
viryty:
  uk: ві́рити
  pos: verb
  aspect: imperfective
  governs: [dat]
  partner: poviryty
  en: [to believe]
  present: ві́рю, ві́риш, ві́рить, ві́римо, ві́рите, ві́рять
  past: ві́рив, ві́рила, ві́рило, ві́рили
  imperative: вір, ві́рмо, ві́рте
  example: Я ві́рю, що він пове́рнеться. = I believe that he will come back.
slava-ukraini:
  uk: Сла́ва Украї́ні
  pos: phrase
  en: [glory to Ukraine]
  example: Сла́ва Украї́ні! — Геро́ям сла́ва! = Glory to Ukraine! — Glory to the heroes!
  note: The national salute. It is said with feeling, not as an everyday hello.
heroiam-slava:
  uk: Геро́ям сла́ва
  pos: phrase
  en: [glory to the heroes]
  example: Геро́ям сла́ва! Дя́куємо вам! = Glory to the heroes! Thank you!
  note: The answer to Сла́ва Украї́ні.
shchyro:
  uk: щи́ро
  pos: adverb
  en: [sincerely, warmly]
  example: Щи́ро дя́кую! = Thank you so much!
