nizh-than:
  uk: ніж
  pos: conjunction
  en: [than]
  example: Я ста́рший, ніж моя́ сестра́. = I am older than my sister.
  note: It is spelled like the word for a knife. In a comparison it usually has a comma before it.
deshevshyi:
  uk: деше́вший
  pos: adjective
  en: [cheaper]
  example: У вас ^є деше́вший квито́к? = Do you have a cheaper ticket?
dorozhchyi:
  uk: доро́жчий
  pos: adjective
  en: [more expensive, dearer]
  example: Цей сир доро́жчий, але́ кра́щий. = This cheese is dearer, but better.
  note: From дороги́й.
bilshyi:
  uk: бі́льший
  pos: adjective
  en: [bigger, larger]
  example: Мені́ потрі́бен бі́льший ро́змір. = I need a bigger size.
  note: The comparative of вели́кий.
menshyi:
  uk: ме́нший
  pos: adjective
  en: [smaller]
  example: Львів ме́нший, ніж Ки́їв. = Lviv is smaller than Kyiv.
  note: The comparative of мали́й and мале́нький.
doroho:
  uk: до́рого
  pos: adverb
  en: [expensive (it is), at a high price]
  example: Для ме́не це до́рого. = That is expensive for me.
  note: The stress is at the front, unlike дороги́й.
deshevo:
  uk: де́шево
  pos: adverb
  en: [cheap (it is), cheaply]
  example: Тут сма́чно й де́шево. = The food here is tasty and cheap.
  note: The stress is at the front, unlike деше́вий.
znyzhka:
  uk: зни́жка
  pos: noun
  gender: f
  en: [discount]
  sg: зни́жка, зни́жки, зни́жці, зни́жку, зни́жкою, зни́жці, зни́жко
  pl: зни́жки, зни́жок, зни́жкам, зни́жки, зни́жками, зни́жках, зни́жки
  example: У вас ^є зни́жка? = Do you have a discount?
  note: A discount on something is зни́жка на, with the accusative.
vybraty:
  uk: ви́брати
  pos: verb
  aspect: perfective
  partner: vybyraty
  governs: [acc]
  en: [to choose (once), to pick]
  future: ви́беру, ви́береш, ви́бере, ви́беремо, ви́берете, ви́беруть
  past: ви́брав, ви́брала, ви́брало, ви́брали
  imperative: ви́бери, ви́берімо, ви́беріть
  example: Допоможи́ мені́ ви́брати подару́нок. = Help me choose a present.
vybyraty:
  uk: вибира́ти
  pos: verb
  aspect: imperfective
  partner: vybraty
  governs: [acc]
  en: [to be choosing, to choose (as a rule)]
  present: вибира́ю, вибира́єш, вибира́є, вибира́ємо, вибира́єте, вибира́ють
  past: вибира́в, вибира́ла, вибира́ло, вибира́ли
  imperative: вибира́й, вибира́ймо, вибира́йте
  example: Ми до́вго вибира́ли дива́н. = We spent a long time choosing a sofa.
cherevyky:
  uk: череви́ки
  pos: noun
  gender: pl
  en: [ankle boots, shoes (sturdy)]
  pl: череви́ки, череви́ків, череви́кам, череви́ки, череви́ками, череви́ках, череви́ки
  example: Мені́ потрі́бні нові́ череви́ки. = I need new ankle boots.
  note: Sturdy shoes or boots that end at about the ankle. One is череви́к.
choboty:
  uk: чо́боти
  pos: noun
  gender: pl
  en: [boots (high)]
  pl: чо́боти, чобі́т, чобо́тям|чо́ботам, чо́боти, чобітьми́|чо́ботами, чобо́тях|чо́ботах, чо́боти
  example: Це ду́же те́плі чо́боти. = These are very warm boots.
  note: High boots. "A pair of boots" is па́ра чобі́т.
krosivky:
  uk: кросі́вки
  pos: noun
  gender: pl
  en: [trainers, sneakers]
  pl: кросі́вки, кросі́вок, кросі́вкам, кросі́вки, кросі́вками, кросі́вках, кросі́вки
  example: Де мої́ бі́лі кросі́вки? = Where are my white trainers?
tufli:
  uk: ту́флі
  pos: noun
  gender: pl
  en: [shoes (smart)]
  pl: ту́флі, ту́фель, ту́флям, ту́флі, ту́флями, ту́флях, ту́флі
  example: Мо́жна примі́ряти ці ту́флі? = May I try on these shoes?
  note: Low, smart shoes, for men or women. One is ту́фля.
shkira:
  uk: шкі́ра
  pos: noun
  gender: f
  en: [leather, skin]
  sg: шкі́ра, шкі́ри, шкі́рі, шкі́ру, шкі́рою, шкі́рі, шкі́ро
  example: Це ^спра́вжня шкі́ра? = Is this real leather?
miakyi:
  uk: м'яки́й
  pos: adjective
  en: [soft]
  example: Яки́й м'яки́й светр! = What a soft sweater!
zavelykyi:
  uk: завели́кий
  pos: adjective
  en: [too big]
  example: Цей піджа́к мені́ завели́кий. = This jacket is too big for me.
  note: За- in front of an adjective can mean "too".
zamalyi:
  uk: замали́й
  pos: adjective
  en: [too small]
  example: Ця ша́пка мені́ замала́. = This hat is too small for me.
zruchnishyi:
  uk: зручні́ший
  pos: adjective
  en: [more comfortable, more convenient]
  example: Наш стари́й дива́н був зручні́ший. = Our old sofa was more comfortable.
teplishyi:
  uk: теплі́ший
  pos: adjective
  en: [warmer]
  example: Візьми́ теплі́ший шарф. = Take a warmer scarf.
tekhnika:
  uk: те́хніка
  pos: noun
  gender: f
  en: [appliances, equipment]
  sg: те́хніка, те́хніки, те́хніці, те́хніку, те́хнікою, те́хніці, те́хніко
  example: У кварти́рі нова́ те́хніка. = The flat has new appliances.
  note: A singular word for all of them together, like "equipment".
pylosos:
  uk: пилосо́с
  pos: noun
  gender: m
  en: [vacuum cleaner]
  sg: пилосо́с, пилосо́са, пилосо́су|пилосо́сові, пилосо́с, пилосо́сом, пилосо́сі, пилосо́се
  pl: пилосо́си, пилосо́сів, пилосо́сам, пилосо́си, пилосо́сами, пилосо́сах, пилосо́си
  example: Наш кіт бої́ться пилосо́са. = Our cat is afraid of the vacuum cleaner.
  note: You will also see пилосмо́к.
praska:
  uk: пра́ска
  pos: noun
  gender: f
  en: [iron (for clothes)]
  sg: пра́ска, пра́ски, пра́сці, пра́ску, пра́скою, пра́сці, пра́ско
  pl: пра́ски, пра́сок, пра́скам, пра́ски, пра́сками, пра́сках, пра́ски
  example: Обере́жно, пра́ска гаря́ча! = Careful, the iron is hot!
navushnyky:
  uk: наву́шники
  pos: noun
  gender: pl
  en: [headphones, earphones]
  pl: наву́шники, наву́шників, наву́шникам, наву́шники, наву́шниками, наву́шниках, наву́шники
  example: Я загуби́в наву́шники в метро́. = I lost my headphones on the metro.
  note: Things that go на ву́ха, on the ears.
bilsh:
  uk: більш
  pos: adverb
  en: [more (before an adjective)]
  example: Цей телефо́н більш суча́сний. = This phone is more modern.
  note: It goes before a plain adjective or adverb. More of something is бі́льше.
mensh:
  uk: менш
  pos: adverb
  en: [less (before an adjective)]
  example: Дру́гий фільм менш ціка́вий. = The second film is less interesting.
  note: It goes before a plain adjective or adverb. Less of something is ме́нше.
naibilshyi:
  uk: найбі́льший
  pos: adjective
  en: [biggest, largest]
  example: Ки́їв — найбі́льше мі́сто Украї́ни. = Kyiv is Ukraine's biggest city.
naidorozhchyi:
  uk: найдоро́жчий
  pos: adjective
  en: [most expensive, dearest]
  example: Це найдоро́жчий готе́ль у мі́сті. = It is the most expensive hotel in town.
yakist:
  uk: я́кість
  pos: noun
  gender: f
  en: [quality]
  sg: я́кість, я́кості, я́кості, я́кість, я́кістю, я́кості, я́косте
  pl: я́кості, я́костей, я́костям, я́кості, я́костями, я́костях, я́кості
  example: До́рого, але́ я́кість чудо́ва. = It is expensive, but the quality is excellent.
  note: Feminine, like other nouns for qualities that end in -ість.
rekomenduvaty:
  uk: рекомендува́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: porekomenduvaty
  en: [to recommend]
  present: рекоменду́ю, рекоменду́єш, рекоменду́є, рекоменду́ємо, рекоменду́єте, рекоменду́ють
  past: рекомендува́в, рекомендува́ла, рекомендува́ло, рекомендува́ли
  imperative: рекоменду́й, рекоменду́ймо, рекоменду́йте
  example: Що ви рекоменду́єте? = What do you recommend?
chek:
  uk: чек
  pos: noun
  gender: m
  en: [receipt]
  sg: чек, че́ка, че́ку|че́кові, чек, че́ком, че́ку|че́кові, че́ку
  pl: че́ки, че́ків, че́кам, че́ки, че́ками, че́ках, че́ки
  example: Візьмі́ть чек, будь ла́ска. = Please take your receipt.
  note: What you get after paying. The bill before you pay is раху́нок.
obminiaty:
  uk: обміня́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to exchange (once), to swap]
  future: обміня́ю, обміня́єш, обміня́є, обміня́ємо, обміня́єте, обміня́ють
  past: обміня́в, обміня́ла, обміня́ло, обміня́ли
  imperative: обміня́й, обміня́ймо, обміня́йте
  example: Мо́жна обміня́ти цей светр? = May I exchange this sweater?
  note: What you get instead follows на, in the accusative.
povertaty:
  uk: поверта́ти
  pos: verb
  aspect: imperfective
  partner: povernuty
  governs: [acc, dat]
  en: [to give back (as a rule), to be returning (something), to be turning]
  present: поверта́ю, поверта́єш, поверта́є, поверта́ємо, поверта́єте, поверта́ють
  past: поверта́в, поверта́ла, поверта́ло, поверта́ли
  imperative: поверта́й, поверта́ймо, поверта́йте
  example: Він за́вжди поверта́є книжки́ вча́сно. = He always returns books on time.
  note: With -ся, it is you who go back.
kasyrka:
  uk: каси́рка
  pos: noun
  gender: f
  animate: true
  en: [cashier (woman)]
  sg: каси́рка, каси́рки, каси́рці, каси́рку, каси́ркою, каси́рці, каси́рко
  pl: каси́рки, каси́рок, каси́ркам, каси́рок, каси́рками, каси́рках, каси́рки
  example: Каси́рка дала́ мені́ ре́шту. = The cashier gave me my change.
  note: A man is каси́р.
skarha:
  uk: ска́рга
  pos: noun
  gender: f
  en: [complaint]
  sg: ска́рга, ска́рги, ска́рзі, ска́ргу, ска́ргою, ска́рзі, ска́рго
  pl: ска́рги, скарг, ска́ргам, ска́рги, ска́ргами, ска́ргах, ска́рги
  example: Я хо́чу написа́ти ска́ргу. = I want to write a complaint.
zvernutysia:
  uk: зверну́тися
  pos: verb
  aspect: perfective
  partner: zvertatysia
  en: [to turn to (someone), to contact]
  future: зверну́ся, зве́рнешся, зве́рнеться, зве́рнемося, зве́рнетеся, зве́рнуться
  past: зверну́вся, зверну́лася, зверну́лося, зверну́лися
  imperative: зверни́ся, зверні́мося, зверні́ться
  example: Зверні́ться до лі́каря. = See a doctor.
  note: The person follows до, in the genitive.
zamist:
  uk: за́мість
  pos: preposition
  en: [instead of]
  governs: [gen]
  example: Мо́жна чай за́мість ка́ви? = May I have tea instead of coffee?
harantiia:
  uk: гара́нтія
  pos: noun
  gender: f
  en: [guarantee, warranty]
  sg: гара́нтія, гара́нтії, гара́нтії, гара́нтію, гара́нтією, гара́нтії, гара́нтіє
  pl: гара́нтії, гара́нтій, гара́нтіям, гара́нтії, гара́нтіями, гара́нтіях, гара́нтії
  example: Гара́нтія — два ро́ки. = The guarantee is for two years.
vidmovytysia:
  uk: відмо́витися
  pos: verb
  aspect: perfective
  partner: vidmovliatysia
  en: [to refuse (once), to turn down]
  future: відмо́влюся, відмо́вишся, відмо́виться, відмо́вимося, відмо́витеся, відмо́вляться
  past: відмо́вився, відмо́вилася, відмо́вилося, відмо́вилися
  imperative: відмо́вся, відмо́вмося, відмо́втеся
  example: Він відмо́вився від вече́рі. = He turned down supper.
  note: Follow it with an infinitive, or with від and the thing that you turn down.
hirshyi:
  uk: гі́рший
  pos: adjective
  en: [worse]
  example: Сього́дні зв'язо́к гі́рший, ніж учо́ра. = The connection is worse today than yesterday.
  note: The comparative of пога́ний.
zamovlennia:
  uk: замо́влення
  pos: noun
  gender: n
  en: [order (of goods or food)]
  sg: замо́влення, замо́влення, замо́вленню, замо́влення, замо́вленням, замо́вленні, замо́влення
  pl: замо́влення, замо́влень, замо́вленням, замо́влення, замо́вленнями, замо́вленнях, замо́влення
  example: Ва́ше замо́влення гото́ве. = Your order is ready.
dostavka:
  uk: доста́вка
  pos: noun
  gender: f
  en: [delivery]
  sg: доста́вка, доста́вки, доста́вці, доста́вку, доста́вкою, доста́вці, доста́вко
  example: Скі́льки ко́штує доста́вка? = How much is delivery?
kurier:
  uk: кур'є́р
  pos: noun
  gender: m
  animate: true
  en: [courier]
  sg: кур'є́р, кур'є́ра, кур'є́рові|кур'є́ру, кур'є́ра, кур'є́ром, кур'є́рові|кур'є́рі, кур'є́ре
  pl: кур'є́ри, кур'є́рів, кур'є́рам, кур'є́рів, кур'є́рами, кур'є́рах, кур'є́ри
  example: Кур'є́р уже́ бі́ля під'ї́зду. = The courier is already at the entrance.
bezkoshtovnyi:
  uk: безкошто́вний
  pos: adjective
  en: [free (of charge)]
  example: Вхід сього́дні безкошто́вний. = Entry is free today.
  note: Only about money. A free seat or a free evening is ві́льний.
shvydshe:
  uk: шви́дше
  pos: adverb
  en: [faster, sooner]
  example: На метро́ бу́де шви́дше. = It will be faster by metro.
dodatkovyi:
  uk: додатко́вий
  pos: adjective
  en: [extra, additional]
  example: Мо́жна додатко́ву ко́вдру? = May I have an extra blanket?
reklama:
  uk: рекла́ма
  pos: noun
  gender: f
  en: [advertising, advert]
  sg: рекла́ма, рекла́ми, рекла́мі, рекла́му, рекла́мою, рекла́мі, рекла́мо
  example: Я не ві́рю рекла́мі. = I don't believe adverts.
  note: Commercial advertising. A small notice is оголо́шення.
nabahato:
  uk: набага́то
  pos: adverb
  en: [much (with a comparative), far]
  example: Сього́дні мені́ набага́то кра́ще. = I am much better today.
  note: A comparative takes набага́то, never ду́же.
naideshevshyi:
  uk: найдеше́вший
  pos: adjective
  en: [cheapest]
  example: Яки́й квито́к найдеше́вший? = Which ticket is the cheapest?
tak-samo:
  uk: так са́мо
  pos: adverb
  en: [in the same way, just as, the same]
  example: Я ду́маю так са́мо. = I think the same.
prykrasa:
  uk: прикра́са
  pos: noun
  gender: f
  en: [piece of jewellery, decoration]
  sg: прикра́са, прикра́си, прикра́сі, прикра́су, прикра́сою, прикра́сі, прикра́со
  pl: прикра́си, прикра́с, прикра́сам, прикра́си, прикра́сами, прикра́сах, прикра́си
  example: Ма́ма лю́бить прикра́си. = Mum loves jewellery.
  note: "\"Jewellery\" is the plural, прикра́си."
namysto:
  uk: нами́сто
  pos: noun
  gender: n
  en: [necklace, beads]
  sg: нами́сто, нами́ста, нами́сту, нами́сто, нами́стом, нами́сті, нами́сто
  pl: нами́ста, нами́ст, нами́стам, нами́ста, нами́стами, нами́стах, нами́ста
  example: У бабу́сі черво́не нами́сто. = Grandma has a red necklace.
serezhka:
  uk: сере́жка
  pos: noun
  gender: f
  en: [earring]
  sg: сере́жка, сере́жки, сере́жці, сере́жку, сере́жкою, сере́жці, сере́жко
  pl: сере́жки, сере́жок, сере́жкам, сере́жки, сере́жками, сере́жках, сере́жки
  example: Які́ га́рні сере́жки! = What lovely earrings!
sribnyi:
  uk: срі́бний
  pos: adjective
  en: [silver]
  example: Це стара́ срі́бна ло́жка. = This is an old silver spoon.
yaskravyi:
  uk: яскра́вий
  pos: adjective
  en: [bright, vivid]
  example: Цей ко́лір зана́дто яскра́вий. = This colour is too bright.
blakytnyi:
  uk: блаки́тний
  pos: adjective
  en: [sky blue, light blue]
  example: У не́ї блаки́тні о́чі. = She has blue eyes.
  note: The same colour as голуби́й.
modnyi:
  uk: мо́дний
  pos: adjective
  en: [fashionable, trendy]
  example: У те́бе мо́дні окуля́ри! = You have trendy glasses!
takyi-samyi:
  uk: таки́й са́мий
  pos: pronoun
  en: [the same (kind), just like]
  m: таки́й са́мий, тако́го са́мого, тако́му са́мому, таки́й са́мий/тако́го са́мого, таки́м са́мим, тако́му са́мому
  f: така́ са́ма, тако́ї са́мої, такі́й са́мій, таку́ са́му, тако́ю са́мою, такі́й са́мій
  n: таке́ са́ме, тако́го са́мого, тако́му са́мому, таке́ са́ме, таки́м са́мим, тако́му са́мому
  pl: такі́ са́мі, таки́х са́мих, таки́м са́мим, такі́ са́мі/таки́х са́мих, таки́ми са́мими, таки́х са́мих
  example: У ме́не таки́й са́мий рюкза́к. = I have the same backpack.
  note: Both words agree with the noun. It is another thing of the same kind, not the very same one.
dovshyi:
  uk: до́вший
  pos: adjective
  en: [longer]
  example: Мені́ потрі́бен до́вший шарф. = I need a longer scarf.
lehshyi:
  uk: ле́гший
  pos: adjective
  en: [lighter, easier]
  example: Твій рюкза́к ле́гший за мій. = Your backpack is lighter than mine.
