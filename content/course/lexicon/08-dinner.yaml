kholodylnyk:
  uk: холоди́льник
  pos: noun
  gender: m
  en: [fridge]
  sg: холоди́льник, холоди́льника, холоди́льнику|холоди́льникові, холоди́льник, холоди́льником, холоди́льнику|холоди́льникові, холоди́льнику
  pl: холоди́льники, холоди́льників, холоди́льникам, холоди́льники, холоди́льниками, холоди́льниках, холоди́льники
  example: У нас нови́й холоди́льник. = We have a new fridge.
  moreExamples:
    - Ось холоди́льник. А чому́ нема́є ма́сла? = Here is the fridge. But why is there no butter?
maslo:
  uk: ма́сло
  pos: noun
  gender: n
  en: [butter]
  sg: ма́сло, ма́сла, ма́слу, ма́сло, ма́слом, ма́слі, ма́сло
  example: У нас нема́є ма́сла. = We have no butter.
yaitse:
  uk: яйце́
  pos: noun
  gender: n
  en: [egg]
  sg: яйце́, яйця́, яйцю́, яйце́, яйце́м, яйці́|яйцю́, яйце́
  pl: я́йця, яє́ць, я́йцям, я́йця, я́йцями, я́йцях, я́йця
  example: У нас є ті́льки одне́ яйце́. = We only have one egg.
  note: In the plural the stress jumps to the front, я́йця.
boroshno:
  uk: бо́рошно
  pos: noun
  gender: n
  en: [flour]
  sg: бо́рошно, бо́рошна, бо́рошну, бо́рошно, бо́рошном, бо́рошні, бо́рошно
  example: Ма́мо, де бо́рошно? = Mum, where is the flour?
  moreExamples:
    - Бо́рошно є, а смета́ни й олі́ї нема́є. = There is flour, but there is no sour cream or oil.
oliia:
  uk: олі́я
  pos: noun
  gender: f
  en: [cooking oil]
  sg: олі́я, олі́ї, олі́ї, олі́ю, олі́єю, олі́ї, олі́є
  pl: олі́ї, олі́й, олі́ям, олі́ї, олі́ями, олі́ях, олі́ї
  example: Тре́ба купи́ти олі́ю. = We need to buy oil.
  note: In a Ukrainian kitchen it is usually sunflower oil.
smetana:
  uk: смета́на
  pos: noun
  gender: f
  en: [sour cream]
  sg: смета́на, смета́ни, смета́ні, смета́ну, смета́ною, смета́ні, смета́но
  example: Ось борщ, а ось смета́на. = Here is the borshch, and here is the sour cream.
mahazyn:
  uk: магази́н
  pos: noun
  gender: m
  en: [shop]
  sg: магази́н, магази́ну, магази́ну|магази́нові, магази́н, магази́ном, магази́ні, магази́не
  pl: магази́ни, магази́нів, магази́нам, магази́ни, магази́нами, магази́нах, магази́ни
  example: Магази́н ще працю́є? = Is the shop still open?
  moreExamples:
    - Де магази́н? Тре́ба купи́ти я́йця. = Where is the shop? We need to buy eggs.
  note: A false friend. It is never a magazine that you read.
treba:
  uk: тре́ба
  pos: adverb
  en: [it is necessary, need to]
  example: Тре́ба купи́ти хліб. = We need to buy bread.
  note: It never changes. Не тре́ба means "no need" or "don't".
kupyty:
  uk: купи́ти
  pos: verb
  aspect: perfective
  partner: kupuvaty
  governs: [acc, gen, dat]
  en: [to buy (once)]
  future: куплю́, ку́пиш, ку́пить, ку́пимо, ку́пите, ку́плять
  past: купи́в, купи́ла, купи́ло, купи́ли
  imperative: купи́, купі́мо, купі́ть
  example: Я хо́чу купи́ти торт. = I want to buy a cake.
  note: For one purchase. Use it as it stands, after тре́ба, хо́чу or мо́жу.
retsept:
  uk: реце́пт
  pos: noun
  gender: m
  en: [recipe, prescription]
  sg: реце́пт, реце́пта|реце́пту, реце́пту|реце́птові, реце́пт, реце́птом, реце́пті, реце́пте
  pl: реце́пти, реце́птів, реце́птам, реце́пти, реце́птами, реце́птах, реце́пти
  example: Це ду́же стари́й реце́пт. = This is a very old recipe.
  note: Also a doctor's prescription, but never a receipt.
buriak:
  uk: буря́к
  pos: noun
  gender: m
  en: [beetroot]
  sg: буря́к, буряка́|буряку́, буряку́|буряко́ві, буря́к, буряко́м, буряку́|буряко́ві, буряку́
  pl: буряки́, бурякі́в, буряка́м, буряки́, буряка́ми, буряка́х, буряки́
  example: Тре́ба купи́ти буря́к на борщ. = We need to buy beetroot for the borshch.
  moreExamples:
    - Буря́к є, а мо́ркви ду́же ма́ло. = There is beetroot, but there are very few carrots.
kapusta:
  uk: капу́ста
  pos: noun
  gender: f
  en: [cabbage]
  sg: капу́ста, капу́сти, капу́сті, капу́сту, капу́стою, капу́сті, капу́сто
  example: Тара́с не лю́бить капу́сти. = Taras does not like cabbage.
morkva:
  uk: мо́рква
  pos: noun
  gender: f
  en: [carrots, carrot]
  sg: мо́рква, мо́ркви, мо́ркві, мо́ркву, мо́рквою, мо́ркві, мо́ркво
  example: Мо́рква ду́же соло́дка. = The carrots are very sweet.
  note: Singular for any amount, like карто́пля.
tsybulia:
  uk: цибу́ля
  pos: noun
  gender: f
  en: [onions, onion]
  sg: цибу́ля, цибу́лі, цибу́лі, цибу́лю, цибу́лею, цибу́лі, цибу́ле
  example: У вас ^є зеле́на цибу́ля? = Do you have spring onions?
  note: Singular for any amount, like карто́пля.
bahato:
  uk: бага́то
  pos: adverb
  governs: [gen]
  en: [a lot, much, many]
  example: У ме́не бага́то робо́ти. = I have a lot of work.
malo:
  uk: ма́ло
  pos: adverb
  governs: [gen]
  en: [not much, too little, few]
  example: У нас ма́ло ча́су. = We do not have much time.
  moreExamples:
    - "Ось мій реце́пт: бага́то капу́сти й ма́ло цибу́лі. = Here is my recipe: a lot of cabbage and not much onion."
    - Внук бага́то їсть, але́ ма́ло допомага́є. = My grandson eats a lot, but does not help much.
  note: Ма́ло hints that it is not enough. A neutral "a little" is тро́хи.
dopomahaty:
  uk: допомага́ти
  pos: verb
  aspect: imperfective
  partner: dopomohty
  governs: [dat]
  en: [to help, to be helping]
  present: допомага́ю, допомага́єш, допомага́є, допомага́ємо, допомага́єте, допомага́ють
  past: допомага́в, допомага́ла, допомага́ло, допомага́ли
  imperative: допомага́й, допомага́ймо, допомага́йте
  example: Бабу́ся готу́є, а Том допомага́є. = Grandma is cooking and Tom is helping.
stil:
  uk: стіл
  pos: noun
  gender: m
  en: [table]
  sg: стіл, стола́|сто́лу, столу́|столо́ві, стіл, столо́м, столі́|столу́, сто́ле
  pl: столи́, столі́в, стола́м, столи́, стола́ми, стола́х, столи́
  example: У нас вели́кий стіл. = We have a big table.
  note: It sounds like "steel" and is not a stool.
tarilka:
  uk: тарі́лка
  pos: noun
  gender: f
  en: [plate, soup bowl]
  sg: тарі́лка, тарі́лки, тарі́лці, тарі́лку, тарі́лкою, тарі́лці, тарі́лко
  pl: тарілки́, таріло́к, тарілка́м, тарілки́, тарілка́ми, тарілка́х, тарілки́
  example: Чия́ це тарі́лка? = Whose plate is this?
lozhka:
  uk: ло́жка
  pos: noun
  gender: f
  en: [spoon]
  sg: ло́жка, ло́жки, ло́жці, ло́жку, ло́жкою, ло́жці, ло́жко
  pl: ложки́, ложо́к, ложка́м, ложки́, ложка́ми, ложка́х, ложки́
  example: У ме́не нема́є ло́жки. = I do not have a spoon.
vydelka:
  uk: виде́лка
  pos: noun
  gender: f
  en: [fork]
  sg: виде́лка, виде́лки, виде́лці, виде́лку, виде́лкою, виде́лці, виде́лко
  pl: виде́лки, виде́лок, виде́лкам, виде́лки, виде́лками, виде́лках, виде́лки
  example: Мо́жна ще одну́ виде́лку? = Could I have one more fork?
nizh:
  uk: ніж
  pos: noun
  gender: m
  en: [knife]
  sg: ніж, ножа́, ножу́|ноже́ві, ніж, ноже́м, ножі́|ножу́, но́же
  pl: ножі́, ножі́в, ножа́м, ножі́, ножа́ми, ножа́х, ножі́
  example: Де вели́кий ніж? = Where is the big knife?
  moreExamples:
    - Тре́ба покла́сти на стіл ніж і виде́лку. = We need to put a knife and a fork on the table.
  note: The і becomes о when an ending is added, as in нема́є ножа́.
servetka:
  uk: серве́тка
  pos: noun
  gender: f
  en: [napkin]
  sg: серве́тка, серве́тки, серве́тці, серве́тку, серве́ткою, серве́тці, серве́тко
  pl: серве́тки, серве́ток, серве́ткам, серве́тки, серве́тками, серве́тках, серве́тки
  example: Мо́жна серве́тку? = Could I have a napkin?
  moreExamples:
    - Ло́жка є, а серве́тки нема́є. = There is a spoon, but there is no napkin.
stilets:
  uk: стіле́ць
  pos: noun
  gender: m
  en: [chair]
  sg: стіле́ць, стільця́, стільцю́|стільце́ві, стіле́ць, стільце́м, стільці́|стільцю́, стільцю́
  pl: стільці́, стільці́в, стільця́м, стільці́, стільця́ми, стільця́х, стільці́
  example: Тут є ві́льний стіле́ць. = There is a free chair here.
  moreExamples:
    - Ось ваш стіле́ць і чи́ста тарі́лка. = Here is your chair and a clean plate. (polite)
chystyi:
  uk: чи́стий
  pos: adjective
  en: [clean, pure]
  example: Ось чи́ста тарі́лка. = Here is a clean plate.
poklasty:
  uk: покла́сти
  pos: verb
  aspect: perfective
  governs: [acc, gen]
  partner: klasty
  en: [to put, to lay down]
  future: покладу́, покладе́ш, покладе́, покладемо́, покладете́, покладу́ть
  past: покла́в, покла́ла, покла́ло, покла́ли
  imperative: поклади́, покладі́мо, покладі́ть
  example: Тре́ба покла́сти хліб на стіл. = We need to put the bread on the table.
  note: For things that end up lying, such as a spoon or bread, and for putting food on a plate.
smachnoho:
  uk: смачно́го
  pos: interjection
  en: [enjoy your meal]
  example: Ось ваш борщ. Смачно́го! = Here is your borshch. Enjoy your meal!
  moreExamples:
    - "Ось ва́ша вече́ря: варе́ники. Смачно́го! = Here is your dinner: varenyky. Enjoy your meal!"
  note: Said to anyone who is eating or about to. The answer is дя́кую.
smachno:
  uk: сма́чно
  pos: adverb
  en: [it is delicious, tastily]
  example: Дя́кую, ду́же сма́чно! = Thank you, it is delicious!
  note: The stress is at the front, unlike in смачни́й.
varenyky:
  uk: варе́ники
  pos: noun
  gender: pl
  en: [varenyky, filled dumplings]
  pl: варе́ники, варе́ників, варе́никам, варе́ники, варе́никами, варе́никах, варе́ники
  example: Бабу́ся готу́є варе́ники. = Grandma is making varenyky.
  note: Boiled dumplings filled with potato, cabbage, curd cheese or cherries. One is варе́ник.
vecheria:
  uk: вече́ря
  pos: noun
  gender: f
  en: [dinner, supper]
  sg: вече́ря, вече́рі, вече́рі, вече́рю, вече́рею, вече́рі, вече́ре
  pl: вече́рі, вече́р, вече́рям, вече́рі, вече́рями, вече́рях, вече́рі
  example: Вече́ря гото́ва! = Dinner is ready!
bilshe:
  uk: бі́льше
  pos: adverb
  governs: [gen]
  en: [more, any more]
  example: Дя́кую, я бі́льше не мо́жу. = Thank you, I cannot manage any more.
  note: A larger amount, or with не "no more". For another helping, ask for ще.
dosyt:
  uk: до́сить
  pos: adverb
  governs: [gen]
  en: [enough, quite]
  example: Дя́кую, до́сить. = Thank you, that is enough.
  moreExamples:
    - Ду́же сма́чно, але́ до́сить, я бі́льше не мо́жу. = It's delicious, but that's enough, I can't eat any more.
  note: At the table, soften it with дя́кую. On its own it can sound like "Stop it!"
shmatok:
  uk: шмато́к
  pos: noun
  gender: m
  en: [piece, slice]
  sg: шмато́к, шматка́, шматку́|шматко́ві, шмато́к, шматко́м, шматку́|шматко́ві, шматку́
  pl: шматки́, шматкі́в, шматка́м, шматки́, шматка́ми, шматка́х, шматки́
  example: Мо́жна шмато́к хлі́ба? = Could I have a piece of bread?
kovbasa:
  uk: ковбаса́
  pos: noun
  gender: f
  en: [sausage]
  sg: ковбаса́, ковбаси́, ковбасі́, ковбасу́, ковбасо́ю, ковбасі́, ковба́со
  pl: ковба́си, ковба́с, ковба́сам, ковба́си, ковба́сами, ковба́сах, ковба́си
  example: Це дома́шня ковбаса́. = This is home-made sausage.
  moreExamples:
    - Да́йте, будь ла́ска, ще шмато́к ковбаси́. = Please give me another piece of sausage.
daty:
  uk: да́ти
  pos: verb
  aspect: perfective
  partner: davaty
  governs: [acc, dat, gen]
  en: [to give (once)]
  future: дам, даси́, дасть, дамо́, дасте́, даду́ть
  past: дав, дала́, дало́, дали́
  imperative: дай, да́ймо, да́йте
  example: Да́йте, будь ла́ска, хліб. = Pass the bread, please.
  note: With будь ла́ска, дай (ти) and да́йте (ви) are perfectly polite ways to ask for something.
sklianka:
  uk: скля́нка
  pos: noun
  gender: f
  en: [drinking glass, tumbler]
  sg: скля́нка, скля́нки, скля́нці, скля́нку, скля́нкою, скля́нці, скля́нко
  pl: склянки́, скляно́к, склянка́м, склянки́, склянка́ми, склянка́х, склянки́
  example: Мо́жна скля́нку води́? = Could I have a glass of water?
  moreExamples:
    - Вам ча́шку ча́ю чи скля́нку узва́ру? = Would you like a cup of tea or a glass of uzvar?
  note: A glass without a stem, for water, juice or milk.
chashka:
  uk: ча́шка
  pos: noun
  gender: f
  en: [cup]
  sg: ча́шка, ча́шки, ча́шці, ча́шку, ча́шкою, ча́шці, ча́шко
  pl: чашки́, чашо́к, чашка́м, чашки́, чашка́ми, чашка́х, чашки́
  example: ^Хо́чеш ча́шку ча́ю? = Would you like a cup of tea?
pliashka:
  uk: пля́шка
  pos: noun
  gender: f
  en: [bottle]
  sg: пля́шка, пля́шки, пля́шці, пля́шку, пля́шкою, пля́шці, пля́шко
  pl: пляшки́, пляшо́к, пляшка́м, пляшки́, пляшка́ми, пляшка́х, пляшки́
  example: Пля́шку води́, будь ла́ска. = A bottle of water, please.
vyno:
  uk: вино́
  pos: noun
  gender: n
  en: [wine]
  sg: вино́, вина́, вину́, вино́, вино́м, вині́, вино́
  pl: ви́на, вин, ви́нам, ви́на, ви́нами, ви́нах, ви́на
  example: Це украї́нське вино́. = This is Ukrainian wine.
pyvo:
  uk: пи́во
  pos: noun
  gender: n
  en: [beer]
  sg: пи́во, пи́ва, пи́ву, пи́во, пи́вом, пи́ві, пи́во
  example: У вас ^є холо́дне пи́во? = Do you have cold beer?
  moreExamples:
    - Пи́ва нема́є, але́ є пля́шка вина́. = There is no beer, but there is a bottle of wine.
med:
  uk: мед
  pos: noun
  gender: m
  en: [honey]
  sg: мед, ме́ду, ме́ду|ме́дові, мед, ме́дом, меду́|ме́ді, ме́де
  example: Мо́жна тро́хи ме́ду? = Could I have a little honey?
uzvar:
  uk: узва́р
  pos: noun
  gender: m
  en: [uzvar, dried-fruit drink]
  sg: узва́р, узва́ру, узва́ру|узва́рові, узва́р, узва́ром, узва́рі, узва́ре
  example: Узва́р — мій улю́блений напі́й. = Uzvar is my favourite drink.
  note: Made by simmering dried apples, pears and plums. It has no alcohol.
pislia:
  uk: пі́сля
  pos: preposition
  governs: [gen]
  en: [after]
  example: Пі́сля вече́рі ми п'ємо́ чай. = After dinner we drink tea.
do:
  uk: до
  pos: preposition
  governs: [gen]
  en: [to, until, before]
  example: Я працю́ю до ве́чора. = I work until the evening.
myty:
  uk: ми́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: pomyty
  en: [to wash]
  present: ми́ю, ми́єш, ми́є, ми́ємо, ми́єте, ми́ють
  past: мив, ми́ла, ми́ло, ми́ли
  imperative: мий, ми́ймо, ми́йте
  example: Хто сього́дні ми́є по́суд? = Who is washing up today?
  note: For dishes, hands, fruit and floors, but not for clothes.
posud:
  uk: по́суд
  pos: noun
  gender: m
  en: [the dishes, crockery]
  sg: по́суд, по́суду, по́суду|по́судові, по́суд, по́судом, по́суді, по́суде
  example: По́суд уже́ чи́стий. = The dishes are already clean.
  note: Singular, for all the plates, cups and pans together.
brudnyi:
  uk: брудни́й
  pos: adjective
  en: [dirty]
  example: Ви́бачте, моя́ виде́лка брудна́. = Excuse me, my fork is dirty.
  moreExamples:
    - По́суд брудни́й, а до вече́рі ма́ло ча́су. = The dishes are dirty, and there is not much time before dinner.
sam:
  uk: сам
  pos: pronoun
  en: [by oneself, myself, alone]
  m: сам, само́го, само́му, сам/само́го, сами́м, само́му|самі́м
  f: сама́, само́ї, самі́й, саму́, само́ю, самі́й
  n: само́|саме́, само́го, само́му, само́|саме́, сами́м, само́му|самі́м
  pl: самі́, сами́х, сами́м, самі́/сами́х, сами́ми, сами́х
  example: Дя́кую, я сам. = Thank you, I will do it myself.
  moreExamples:
    - Пі́сля сніда́нку я сам ми́ю по́суд. = After breakfast I wash the dishes myself. (a man speaking)
  note: A man says я сам, a woman я сама́, and a group ми самі́.
zavtra:
  uk: за́втра
  pos: adverb
  en: [tomorrow]
  example: До за́втра! = See you tomorrow!
snidanok:
  uk: сніда́нок
  pos: noun
  gender: m
  en: [breakfast]
  sg: сніда́нок, сніда́нку, сніда́нку|сніда́нкові, сніда́нок, сніда́нком, сніда́нку|сніда́нкові, сніда́нку
  pl: сніда́нки, сніда́нків, сніда́нкам, сніда́нки, сніда́нками, сніда́нках, сніда́нки
  example: Що ти хо́чеш на сніда́нок? = What do you want for breakfast?
buterbrod:
  uk: бутербро́д
  pos: noun
  gender: m
  en: [open sandwich, sandwich]
  sg: бутербро́д, бутербро́да, бутербро́ду|бутербро́дові, бутербро́д, бутербро́дом, бутербро́ді, бутербро́де
  pl: бутербро́ди, бутербро́дів, бутербро́дам, бутербро́ди, бутербро́дами, бутербро́дах, бутербро́ди
  example: На сніда́нок я їм бутербро́д. = I eat a sandwich for breakfast.
  moreExamples:
    - За́втра на сніда́нок ті́льки бутербро́д і чай. = Tomorrow there is only a sandwich and tea for breakfast.
  note: Usually one slice of bread with something on top.
smittia:
  uk: сміття́
  pos: noun
  gender: n
  en: [rubbish]
  sg: сміття́, сміття́, сміттю́, сміття́, сміття́м, смітті́, сміття́
  example: Це сміття́? = Is this rubbish?
khtos:
  uk: хтось
  pos: pronoun
  en: [someone, anyone]
  cases: хтось, кого́сь, кому́сь, кого́сь, ки́мось|кимсь, ко́мусь
  example: Хтось ^хо́че чай? = Does anyone want tea?
nikhto:
  uk: ніхто́
  pos: pronoun
  en: [nobody]
  cases: ніхто́, ніко́го, ніко́му, ніко́го, ніки́м, -
  example: Ніхто́ не зна́є. = Nobody knows.
  note: The verb still needs не. A preposition splits the word, as in ні в ко́го.
des:
  uk: десь
  pos: adverb
  en: [somewhere, roughly]
  example: Він десь тут. = It's here somewhere.
pyrih:
  uk: пирі́г
  pos: noun
  gender: m
  en: [pie]
  sg: пирі́г, пирога́, пирогу́|пирого́ві, пирі́г, пирого́м, пирозі́|пирогу́, пиро́гу
  pl: пироги́, пирогі́в, пирога́м, пироги́, пирога́ми, пирога́х, пироги́
  example: Де мій пирі́г? = Where is my pie?
  note: A big one that is cut into slices. A small one is пиріжо́к.
chainyk:
  uk: ча́йник
  pos: noun
  gender: m
  en: [kettle, teapot]
  sg: ча́йник, ча́йника, ча́йнику|ча́йникові, ча́йник, ча́йником, ча́йнику, ча́йнику
  pl: ча́йники, ча́йників, ча́йникам, ча́йники, ча́йниками, ча́йниках, ча́йники
  example: Ча́йник ще гаря́чий. = The kettle is still hot.
nepravda:
  uk: непра́вда
  pos: noun
  gender: f
  en: [untruth, it's not true]
  sg: непра́вда, непра́вди, непра́вді, непра́вду, непра́вдою, непра́вді, непра́вдо
  example: Це непра́вда! = That's not true!
zdaietsia:
  uk: здає́ться
  pos: particle
  en: [it seems, I think]
  example: Здає́ться, тут хтось був. = I think someone has been here.
tochno:
  uk: то́чно
  pos: adverb
  en: [definitely, exactly]
  example: Це то́чно не я. = It's definitely not me.
trava:
  uk: трава́
  pos: noun
  gender: f
  en: [grass]
  sg: трава́, трави́, траві́, траву́, траво́ю, траві́, тра́во
  pl: тра́ви, трав, тра́вам, тра́ви, тра́вами, тра́вах, тра́ви
  example: Трава́ ще холо́дна. = The grass is still cold.
same:
  uk: са́ме
  pos: particle
  en: [exactly, just]
  example: Що са́ме тре́ба купи́ти? = What exactly do we need to buy?
na-zhal:
  uk: на жаль
  pos: phrase
  en: [unfortunately, I'm afraid]
  example: На жаль, хлі́ба нема́є. = I'm afraid there is no bread.
