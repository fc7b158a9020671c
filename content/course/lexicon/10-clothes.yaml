tsei:
  uk: цей
  pos: pronoun
  en: [this, this one]
  m: цей, цього́|цьо́го, цьому́, цей/цього́, цим, цьо́му|цім
  f: ця, ціє́ї, цій, цю, ціє́ю, цій
  n: це, цього́|цьо́го, цьому́, це, цим, цьо́му|цім
  pl: ці, цих, цим, ці/цих, ци́ми, цих
  example: Цей торт ду́же смачни́й. = This cake is very tasty.
  note: Цей торт is "this cake", while це торт is a whole sentence, "this is a cake".
toi:
  uk: той
  pos: pronoun
  en: [that, that one]
  m: той, того́|то́го, тому́, той/того́, тим, то́му|тім
  f: та, тіє́ї|то́ї, тій, ту, тіє́ю|то́ю, тій
  n: те, того́|то́го, тому́, те, тим, то́му|тім
  pl: ті, тих, тим, ті/тих, ти́ми, тих
  example: Той сто́лик ві́льний. = That table is free.
  note: The feminine та looks just like the та that means "and".
odiah:
  uk: о́дяг
  pos: noun
  gender: m
  en: [clothes, clothing]
  sg: о́дяг, о́дягу, о́дягу|о́дягові, о́дяг, о́дягом, о́дязі|о́дягу, о́дягу
  example: Де мій о́дяг? = Where are my clothes?
  moreExamples:
    - "Тут деше́вий о́дяг: футбо́лка ко́штує дві́сті гри́вень. = The clothes here are cheap: a T-shirt costs two hundred hryvnias."
  note: It is singular, like the English "clothing".
futbolka:
  uk: футбо́лка
  pos: noun
  gender: f
  en: [T-shirt]
  sg: футбо́лка, футбо́лки, футбо́лці, футбо́лку, футбо́лкою, футбо́лці, футбо́лко
  pl: футбо́лки, футбо́лок, футбо́лкам, футбо́лки, футбо́лками, футбо́лках, футбо́лки
  example: Це моя́ улю́блена футбо́лка. = This is my favourite T-shirt.
svetr:
  uk: светр
  pos: noun
  gender: m
  en: [jumper, sweater]
  sg: светр, све́тра, све́тру|све́трові, светр, све́тром, све́трі, све́тре
  pl: све́три, све́трів, све́трам, све́три, све́трами, све́трах, све́три
  example: Яки́й га́рний светр! = What a lovely jumper!
pokazaty:
  uk: показа́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  partner: pokazuvaty
  en: [to show]
  future: покажу́, пока́жеш, пока́же, пока́жемо, пока́жете, пока́жуть
  past: показа́в, показа́ла, показа́ло, показа́ли
  imperative: покажи́, покажі́мо, покажі́ть
  example: Ви ^мо́жете показа́ти меню́? = Can you show me the menu?
  note: The polite request is покажі́ть, будь ла́ска.
inshyi:
  uk: і́нший
  pos: adjective
  en: [different, other, another]
  example: У вас ^є і́нший сир? = Do you have a different cheese?
  moreExamples:
    - Цей светр дороги́й, покажі́ть і́нший. = This jumper is expensive, show me a different one.
  note: It is "another" in the sense of a different one. One more of the same is ще оди́н.
prodavets:
  uk: продаве́ць
  pos: noun
  gender: m
  animate: true
  en: [shop assistant (man), seller]
  sg: продаве́ць, продавця́, продавце́ві|продавцю́, продавця́, продавце́м, продавце́ві|продавцю́|продавці́, продавцю́
  pl: продавці́, продавці́в, продавця́м, продавці́в, продавця́ми, продавця́х, продавці́
  example: Ви́бачте, ви продаве́ць? = Excuse me, are you a shop assistant?
  moreExamples:
    - Цей продаве́ць за́йнятий, а та продавчи́ня ві́льна. = This shop assistant is busy, but that one is free. (a man, then a woman)
prodavchynia:
  uk: продавчи́ня
  pos: noun
  gender: f
  animate: true
  en: [shop assistant (woman), seller]
  sg: продавчи́ня, продавчи́ні, продавчи́ні, продавчи́ню, продавчи́нею, продавчи́ні, продавчи́не
  pl: продавчи́ні, продавчи́нь, продавчи́ням, продавчи́нь, продавчи́нями, продавчи́нях, продавчи́ні
  example: Продавчи́ня гово́рить ду́же шви́дко. = The shop assistant speaks very fast.
kolir:
  uk: ко́лір
  pos: noun
  gender: m
  en: [colour]
  sg: ко́лір, ко́льору, ко́льору|ко́льорові, ко́лір, ко́льором, ко́льорі, ко́льоре
  pl: кольори́, кольорі́в, кольора́м, кольори́, кольора́ми, кольора́х, кольори́
  example: Яки́й твій улю́блений ко́лір? = What is your favourite colour?
  moreExamples:
    - "Яко́го ко́льору су́кня: черво́на чи роже́ва? = What colour is the dress, red or pink?"
    - Жо́втий і си́ній — мої́ улю́блені кольори́. = Yellow and blue are my favourite colours.
  note: The stem changes before an ending, as in ко́льору and кольори́.
bilyi:
  uk: бі́лий
  pos: adjective
  en: [white]
  example: У вас ^є бі́лий хліб? = Do you have white bread?
chervonyi:
  uk: черво́ний
  pos: adjective
  en: [red]
  example: Мій рюкза́к черво́ний. = My backpack is red.
synii:
  uk: си́ній
  pos: adjective
  en: [blue, dark blue]
  example: Це ^твій си́ній светр? = Is this your blue jumper?
  note: Its endings are soft, as in си́ня, си́нє, си́ні. It is a deep blue; pale blue has a word of its own.
zhovtyi:
  uk: жо́втий
  pos: adjective
  en: [yellow]
  example: Цей бана́н ще не жо́втий. = This banana is not yellow yet.
rozhevyi:
  uk: роже́вий
  pos: adjective
  en: [pink]
  example: Чий це роже́вий телефо́н? = Whose pink phone is this?
suknia:
  uk: су́кня
  pos: noun
  gender: f
  en: [dress]
  sg: су́кня, су́кні, су́кні, су́кню, су́кнею, су́кні, су́кне
  pl: су́кні, су́конь, су́кням, су́кні, су́княми, су́княх, су́кні
  example: У те́бе ^нова́ су́кня? = Have you got a new dress?
spidnytsia:
  uk: спідни́ця
  pos: noun
  gender: f
  en: [skirt]
  sg: спідни́ця, спідни́ці, спідни́ці, спідни́цю, спідни́цею, спідни́ці, спідни́це
  pl: спідни́ці, спідни́ць, спідни́цям, спідни́ці, спідни́цями, спідни́цях, спідни́ці
  example: Скі́льки ко́штує ця спідни́ця? = How much is this skirt?
  moreExamples:
    - Я беру́ си́ню спідни́цю й бі́лу футбо́лку. = I'll take the blue skirt and the white T-shirt.
prymiriaty:
  uk: примі́ряти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to try on]
  future: примі́ряю, примі́ряєш, примі́ряє, примі́ряємо, примі́ряєте, примі́ряють
  past: примі́ряв, примі́ряла, примі́ряло, примі́ряли
  imperative: примі́ряй, примі́ряймо, примі́ряйте
  example: Мо́жна ^примі́ряти цей светр? = May I try on this jumper?
  note: It is only for things you wear, never for tasting food.
rozmir:
  uk: ро́змір
  pos: noun
  gender: m
  en: [size]
  sg: ро́змір, ро́зміру, ро́зміру|ро́змірові, ро́змір, ро́зміром, ро́змірі, ро́зміре
  pl: ро́зміри, ро́змірів, ро́змірам, ро́зміри, ро́змірами, ро́змірах, ро́зміри
  example: Це не мій ро́змір. = This is not my size.
  moreExamples:
    - Це мій ро́змір, але́ штани́ до́вгі. = It is my size, but the trousers are long.
shtany:
  uk: штани́
  pos: noun
  gender: pl
  en: [trousers]
  pl: штани́, штані́в, штана́м, штани́, штана́ми|штаньми́, штана́х, штани́
  example: Ці штани́ нові́. = These trousers are new.
  note: Always plural, as in English.
pidzhak:
  uk: піджа́к
  pos: noun
  gender: m
  en: [suit jacket, blazer]
  sg: піджа́к, піджака́, піджаку́|піджако́ві, піджа́к, піджако́м, піджаку́, піджаку́
  pl: піджаки́, піджакі́в, піджака́м, піджаки́, піджака́ми, піджака́х, піджаки́
  example: У ме́не є чо́рний піджа́к. = I have a black suit jacket.
  note: This is the smart kind of jacket. The outdoor kind is ку́ртка.
dovhyi:
  uk: до́вгий
  pos: adjective
  en: [long]
  example: Яки́й до́вгий день! = What a long day!
korotkyi:
  uk: коро́ткий
  pos: adjective
  en: [short]
  example: Сього́дні уро́к коро́ткий. = The lesson is short today.
  note: It is about length or time, not a person's height.
shyrokyi:
  uk: широ́кий
  pos: adjective
  en: [wide, loose]
  example: Дніпро́ ду́же широ́кий. = The Dnipro is very wide.
  moreExamples:
    - Ці штани́ коро́ткі й ду́же широ́кі. = These trousers are short and very wide.
malyi:
  uk: мали́й
  pos: adjective
  en: [small (in size), too small]
  example: Цей светр мали́й. = This jumper is too small.
  moreExamples:
    - Піджа́к мали́й, ^мо́жна примі́ряти і́нший ро́змір? = The jacket is too small, may I try on another size?
  note: Said of clothes, it usually means that they do not fit. Мале́нький is simply "little".
teplyi:
  uk: те́плий
  pos: adjective
  en: [warm]
  example: Хліб ще те́плий. = The bread is still warm.
palto:
  uk: пальто́
  pos: noun
  gender: n
  en: [coat, overcoat]
  sg: пальто́, пальта́, пальту́, пальто́, пальто́м, пальті́, пальто́
  pl: па́льта, пальт, па́льтам, па́льта, па́льтами, па́льтах, па́льта
  example: Це ^ва́ше пальто́? = Is this your coat?
  moreExamples:
    - Я шука́ю те́плу ку́ртку або́ пальто́. = I am looking for a warm jacket or a coat.
  note: Unlike метро́, it takes endings, as in без пальта́.
kurtka:
  uk: ку́ртка
  pos: noun
  gender: f
  en: [outdoor jacket, anorak]
  sg: ку́ртка, ку́ртки, ку́ртці, ку́ртку, ку́рткою, ку́ртці, ку́ртко
  pl: ку́ртки, ку́рток, ку́рткам, ку́ртки, ку́ртками, ку́ртках, ку́ртки
  example: Де моя́ ку́ртка? = Where is my jacket?
  note: Keep the т, or you will be asking for ку́рка, a chicken.
shapka:
  uk: ша́пка
  pos: noun
  gender: f
  en: [warm hat, woolly hat]
  sg: ша́пка, ша́пки, ша́пці, ша́пку, ша́пкою, ша́пці, ша́пко
  pl: шапки́, шапо́к, шапка́м, шапки́, шапка́ми, шапка́х, шапки́
  example: Чому́ ти без ша́пки? = Why haven't you got a hat on?
  note: A soft hat without a brim, knitted or of fur.
sharf:
  uk: шарф
  pos: noun
  gender: m
  en: [scarf]
  sg: шарф, ша́рфа, ша́рфу|ша́рфові, шарф, ша́рфом, ша́рфі, ша́рфе
  pl: ша́рфи, ша́рфів, ша́рфам, ша́рфи, ша́рфами, ша́рфах, ша́рфи
  example: Цей шарф для те́бе. = This scarf is for you.
shkarpetka:
  uk: шкарпе́тка
  pos: noun
  gender: f
  en: [sock]
  sg: шкарпе́тка, шкарпе́тки, шкарпе́тці, шкарпе́тку, шкарпе́ткою, шкарпе́тці, шкарпе́тко
  pl: шкарпе́тки, шкарпе́ток, шкарпе́ткам, шкарпе́тки, шкарпе́тками, шкарпе́тках, шкарпе́тки
  example: Тут ті́льки одна́ шкарпе́тка. = There is only one sock here.
vzuttia:
  uk: взуття́
  pos: noun
  gender: n
  en: [shoes, footwear]
  sg: взуття́, взуття́, взуттю́, взуття́, взуття́м, взутті́|взуттю́, взуття́
  example: Де моє́ взуття́? = Where are my shoes?
  moreExamples:
    - Мені́ тре́ба купи́ти те́пле взуття́ й шкарпе́тки. = I need to buy warm shoes and socks.
  note: Neuter and singular, like the English "footwear".
siryi:
  uk: сі́рий
  pos: adjective
  en: [grey]
  example: У нас є сі́рий кіт. = We have a grey cat.
  moreExamples:
    - Де мій шарф і моя́ сі́ра ша́пка? = Where are my scarf and my grey hat?
vyshyvanka:
  uk: вишива́нка
  pos: noun
  gender: f
  en: [embroidered shirt, vyshyvanka]
  sg: вишива́нка, вишива́нки, вишива́нці, вишива́нку, вишива́нкою, вишива́нці, вишива́нко
  pl: вишива́нки, вишива́нок, вишива́нкам, вишива́нки, вишива́нками, вишива́нках, вишива́нки
  example: Яка́ га́рна вишива́нка! = What a beautiful embroidered shirt!
sorochka:
  uk: соро́чка
  pos: noun
  gender: f
  en: [shirt]
  sg: соро́чка, соро́чки, соро́чці, соро́чку, соро́чкою, соро́чці, соро́чко
  pl: сорочки́, сорочо́к, сорочка́м, сорочки́, сорочка́ми, сорочка́х, сорочки́
  example: У те́бе ^є чи́ста соро́чка? = Do you have a clean shirt?
  note: The stress moves to the ending in the plural, сорочки́.
cholovichyi:
  uk: чолові́чий
  pos: adjective
  en: ["men's", male]
  example: Де тут чолові́чий туале́т? = Where is the men's toilet here?
  note: A Ч on a toilet door stands for this word.
zhinochyi:
  uk: жіно́чий
  pos: adjective
  en: ["women's", female]
  example: Тут ті́льки жіно́чий о́дяг. = There are only women's clothes here.
  moreExamples:
    - Ця вишива́нка жіно́ча чи чолові́ча? = Is this embroidered shirt for women or for men?
  note: A Ж on a toilet door stands for this word.
odiahaty:
  uk: одяга́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  partner: odiahnuty
  en: [to put on, to dress someone]
  present: одяга́ю, одяга́єш, одяга́є, одяга́ємо, одяга́єте, одяга́ють
  past: одяга́в, одяга́ла, одяга́ло, одяга́ли
  imperative: одяга́й, одяга́ймо, одяга́йте
  example: Я рі́дко одяга́ю піджа́к. = I rarely put on a suit jacket.
  moreExamples:
    - Я одяга́ю вишива́нку, тому́ що сього́дні особли́вий день. = I am putting on an embroidered shirt because today is a special day.
  note: Name the garment after it. With no garment, "to get dressed" is одяга́тися.
osoblyvyi:
  uk: особли́вий
  pos: adjective
  en: [special]
  example: Сього́дні особли́вий день. = Today is a special day.
prostyi:
  uk: прости́й
  pos: adjective
  en: [simple, plain]
  example: Це ду́же прости́й реце́пт. = This is a very simple recipe.
  moreExamples:
    - Я хо́чу таку́ соро́чку, бі́лу й просту́. = I want a shirt like this, white and simple.
  note: Stressing the first syllable is also correct.
takyi:
  uk: таки́й
  pos: pronoun
  declension: adjective
  en: [like this, such, so]
  example: Я теж хо́чу таки́й светр. = I want a jumper like this too.
  note: Before an adjective it means "so", as in таки́й га́рний.
tomu-shcho:
  uk: тому́ що
  pos: conjunction
  en: [because, for the reason that]
  example: Я вдо́ма, тому́ що сього́дні не працю́ю. = I am at home because I am not working today.
  note: It means the same as бо, and is the usual way to begin an answer to чому́.
holubyi:
  uk: голуби́й
  pos: adjective
  en: [light blue]
  example: Я хо́чу голубу́ су́кню. = I want a light blue dress.
  note: A different colour from си́ній. Блаки́тний means the same.
korychnevyi:
  uk: кори́чневий
  pos: adjective
  en: [brown]
  example: У ме́не є кори́чнева су́мка. = I have a brown bag.
vuzkyi:
  uk: вузьки́й
  pos: adjective
  en: [narrow, tight]
  example: Ці штани́ тро́хи вузькі́. = These trousers are a bit tight.
serednii:
  uk: сере́дній
  pos: adjective
  en: [medium, middle, average]
  example: У вас ^є сере́дній ро́змір? = Do you have a medium size?
rukavytsia:
  uk: рукави́ця
  pos: noun
  gender: f
  en: [mitten, glove]
  sg: рукави́ця, рукави́ці, рукави́ці, рукави́цю, рукави́цею, рукави́ці, рукави́це
  pl: рукави́ці, рукави́ць, рукави́цям, рукави́ці, рукави́цями, рукави́цях, рукави́ці
  example: Мені́ потрі́бні те́плі рукави́ці. = I need warm mittens.
lehkyi:
  uk: легки́й
  pos: adjective
  en: [light (in weight), easy]
  example: Ку́ртка легка́, але́ те́пла. = The jacket is light but warm.
lychyty:
  uk: ли́чити
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to suit, to look good on]
  present: ли́чу, ли́чиш, ли́чить, ли́чимо, ли́чите, ли́чать
  past: ли́чив, ли́чила, ли́чило, ли́чили
  example: Тобі́ ду́же ли́чить! = It really suits you!
kostium:
  uk: костю́м
  pos: noun
  gender: m
  en: [suit]
  sg: костю́м, костю́ма, костю́му|костю́мові, костю́м, костю́мом, костю́мі, костю́ме
  pl: костю́ми, костю́мів, костю́мам, костю́ми, костю́мами, костю́мах, костю́ми
  example: Вам ли́чить цей костю́м. = This suit looks good on you.
bluzka:
  uk: блу́зка
  pos: noun
  gender: f
  en: [blouse]
  sg: блу́зка, блу́зки, блу́зці, блу́зку, блу́зкою, блу́зці, блу́зко
  pl: блу́зки, блу́зок, блу́зкам, блу́зки, блу́зками, блу́зках, блу́зки
  example: Мо́жна ^примі́ряти цю блу́зку? = May I try on this blouse?
zanadto:
  uk: зана́дто
  pos: adverb
  en: [too, too much]
  example: Спідни́ця зана́дто до́вга. = The skirt is too long.
temnyi:
  uk: те́мний
  pos: adjective
  en: [dark]
  example: Цей ко́лір зана́дто те́мний. = This colour is too dark.
krasyvyi:
  uk: краси́вий
  pos: adjective
  en: [beautiful, handsome]
  example: Яка́ краси́ва су́кня! = What a beautiful dress!
perukarnia:
  uk: перука́рня
  pos: noun
  gender: f
  en: [hairdresser's, barber's]
  sg: перука́рня, перука́рні, перука́рні, перука́рню, перука́рнею, перука́рні, перука́рне
  pl: перука́рні, перука́рень, перука́рням, перука́рні, перука́рнями, перука́рнях, перука́рні
  example: Де тут перука́рня? = Where is there a hairdresser's around here?
volossia:
  uk: воло́сся
  pos: noun
  gender: n
  en: [hair]
  sg: воло́сся, воло́сся, воло́ссю, воло́сся, воло́ссям, воло́ссі, воло́сся
  example: У не́ї до́вге те́мне воло́сся. = She has long dark hair.
yakraz:
  uk: якра́з
  pos: adverb
  en: [just right, exactly]
  example: Дя́кую, так якра́з до́бре. = Thanks, that's just right.
