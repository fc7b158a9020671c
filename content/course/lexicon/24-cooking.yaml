bazar:
  uk: база́р
  pos: noun
  gender: m
  en: [market, bazaar]
  sg: база́р, база́ру, база́ру|база́рові, база́р, база́ром, база́рі, база́ре
  pl: база́ри, база́рів, база́рам, база́ри, база́рами, база́рах, база́ри
  example: Бабу́ся купу́є сир на база́рі. = Grandma buys cheese at the market.
  note: A homelier word for ри́нок. It also takes на.
chasnyk:
  uk: часни́к
  pos: noun
  gender: m
  en: [garlic]
  sg: часни́к, часнику́, часнику́|часнико́ві, часни́к, часнико́м, часнику́|часнико́ві, часнику́
  example: Я люблю́ хліб із часнико́м. = I love bread with garlic.
kvasolia:
  uk: квасо́ля
  pos: noun
  gender: f
  en: [beans]
  sg: квасо́ля, квасо́лі, квасо́лі, квасо́лю, квасо́лею, квасо́лі, квасо́ле
  example: Це борщ із квасо́лею. = This is borshch with beans.
  note: Singular, like карто́пля.
hryb:
  uk: гриб
  pos: noun
  gender: m
  en: [mushroom]
  sg: гриб, гриба́, грибу́|грибо́ві, гриб, грибо́м, грибі́, гри́бе
  pl: гриби́, грибі́в, гриба́м, гриби́, гриба́ми, гриба́х, гриби́
  example: Мені́ варе́ники з гриба́ми. = Varenyky with mushrooms for me.
salo:
  uk: са́ло
  pos: noun
  gender: n
  en: [salo, cured pork fat]
  sg: са́ло, са́ла, са́лу, са́ло, са́лом, са́лі, са́ло
  example: Діду́сь лю́бить са́ло з часнико́м. = Grandad loves salo with garlic.
  note: Salted pork fat, eaten in thin slices on dark bread.
pachka:
  uk: па́чка
  pos: noun
  gender: f
  en: [packet, pack]
  sg: па́чка, па́чки, па́чці, па́чку, па́чкою, па́чці, па́чко
  pl: пачки́|па́чки, пачо́к|па́чок, пачка́м|па́чкам, пачки́|па́чки, пачка́ми|па́чками, пачка́х|па́чках, пачки́|па́чки
  example: Купи́ па́чку ма́сла. = Buy a packet of butter.
banka:
  uk: ба́нка
  pos: noun
  gender: f
  en: [jar, tin, can]
  sg: ба́нка, ба́нки, ба́нці, ба́нку, ба́нкою, ба́нці, ба́нко
  pl: банки́|ба́нки, бано́к|ба́нок, банка́м|ба́нкам, банки́|ба́нки, банка́ми|ба́нками, банка́х|ба́нках, банки́|ба́нки
  example: Скі́льки ко́штує ба́нка ме́ду? = How much is a jar of honey?
  note: У ба́нці is "in a jar", and у ба́нку is "at the bank".
polovyna:
  uk: полови́на
  pos: noun
  gender: f
  en: [half]
  sg: полови́на, полови́ни, полови́ні, полови́ну, полови́ною, полови́ні, полови́но
  pl: полови́ни, полови́н, полови́нам, полови́ни, полови́нами, полови́нах, полови́ни
  example: Візьми́ полови́ну я́блука. = Take half of the apple.
  note: A noun that can stand alone, while пів needs a word after it.
zvazhyty:
  uk: зва́жити
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to weigh (something), to weigh out]
  future: зва́жу, зва́жиш, зва́жить, зва́жимо, зва́жите, зва́жать
  past: зва́жив, зва́жила, зва́жило, зва́жили
  imperative: зваж, зва́жмо, зва́жте
  example: Зва́жте мені́ два кілогра́ми. = Weigh me out two kilos.
zabahato:
  uk: забага́то
  pos: adverb
  en: [too much, too many]
  governs: [gen]
  example: Тут забага́то цу́кру. = There is too much sugar in this.
kastrulia:
  uk: кастру́ля
  pos: noun
  gender: f
  en: [saucepan, pot]
  sg: кастру́ля, кастру́лі, кастру́лі, кастру́лю, кастру́лею, кастру́лі, кастру́ле
  pl: кастру́лі, кастру́ль, кастру́лям, кастру́лі, кастру́лями, кастру́лях, кастру́лі
  example: Суп у вели́кій кастру́лі. = The soup is in the big saucepan.
varyty:
  uk: вари́ти
  pos: verb
  aspect: imperfective
  partner: zvaryty
  governs: [acc]
  en: [to boil (food), to be making (soup or coffee)]
  present: варю́, ва́риш, ва́рить, ва́римо, ва́рите, ва́рять
  past: вари́в, вари́ла, вари́ло, вари́ли
  imperative: вари́, варі́мо, варі́ть
  example: Бабу́ся ва́рить борщ. = Grandma is making borshch.
  note: For anything cooked in water, including soup and coffee.
zvaryty:
  uk: звари́ти
  pos: verb
  aspect: perfective
  partner: varyty
  governs: [acc]
  en: [to boil (until done), to make (soup or coffee)]
  future: зварю́, зва́риш, зва́рить, зва́римо, зва́рите, зва́рять
  past: звари́в, звари́ла, звари́ло, звари́ли
  imperative: звари́, зварі́мо, зварі́ть
  example: Звари́ мені́ ка́ву, будь ла́ска. = Make me a coffee, please.
rizaty:
  uk: рі́зати
  pos: verb
  aspect: imperfective
  partner: porizaty
  governs: [acc]
  en: [to be cutting, to cut (as a rule)]
  present: рі́жу, рі́жеш, рі́же, рі́жемо, рі́жете, рі́жуть
  past: рі́зав, рі́зала, рі́зало, рі́зали
  imperative: ріж, рі́жмо, рі́жте
  example: Цей ніж пога́но рі́же. = This knife cuts badly.
porizaty:
  uk: порі́зати
  pos: verb
  aspect: perfective
  partner: rizaty
  governs: [acc]
  en: [to cut up, to chop]
  future: порі́жу, порі́жеш, порі́же, порі́жемо, порі́жете, порі́жуть
  past: порі́зав, порі́зала, порі́зало, порі́зали
  imperative: порі́ж, порі́жмо, порі́жте
  example: Порі́ж хліб, будь ла́ска. = Cut up the bread, please.
  note: Recipes often say нарі́зати.
pochystyty:
  uk: почи́стити
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: chystyty
  en: [to peel, to clean]
  future: почи́щу, почи́стиш, почи́стить, почи́стимо, почи́стите, почи́стять
  past: почи́стив, почи́стила, почи́стило, почи́стили
  imperative: почи́сть|почи́сти, почи́стьмо|почи́стімо, почи́стьте|почи́стіть
  example: Тре́ба почи́стити карто́плю. = The potatoes need peeling.
  note: From чи́стий. It is also what you do to teeth and shoes.
dodaty:
  uk: дода́ти
  pos: verb
  aspect: perfective
  partner: dodavaty
  governs: [acc, gen]
  en: [to add (once)]
  future: дода́м, додаси́, дода́сть, додамо́, додасте́, додаду́ть
  past: дода́в, додала́, додало́, додали́
  imperative: дода́й, дода́ймо, дода́йте
  example: Дода́й тро́хи со́лі. = Add a little salt.
  note: It changes like да́ти.
plyta:
  uk: плита́
  pos: noun
  gender: f
  en: [cooker, stove]
  sg: плита́, плити́, плиті́, плиту́, плито́ю, плиті́, пли́то
  pl: пли́ти, плит, пли́там, пли́ти, пли́тами, пли́тах, пли́ти
  example: Ча́йник стої́ть на плиті́. = The kettle is on the cooker.
kypity:
  uk: кипі́ти
  pos: verb
  aspect: imperfective
  en: [to be boiling, to simmer]
  present: киплю́, кипи́ш, кипи́ть, кипимо́, кипите́, кипля́ть
  past: кипі́в, кипі́ла, кипі́ло, кипі́ли
  imperative: кипи́, кипі́мо, кипі́ть
  example: Вода́ вже кипи́ть. = The water is already boiling.
  note: What the water does. What the cook does is вари́ти.
povnyi:
  uk: по́вний
  pos: adjective
  en: [full]
  example: У нас по́вний холоди́льник. = We have a full fridge.
mlynets:
  uk: млине́ць
  pos: noun
  gender: m
  en: [pancake]
  sg: млине́ць, млинця́, млинцю́|млинце́ві, млине́ць, млинце́м, млинці́|млинцю́, млинцю́
  pl: млинці́, млинці́в, млинця́м, млинці́, млинця́ми, млинця́х, млинці́
  example: На сніда́нок бу́дуть млинці́. = There will be pancakes for breakfast.
skovoridka:
  uk: сковорі́дка
  pos: noun
  gender: f
  en: [frying pan]
  sg: сковорі́дка, сковорі́дки, сковорі́дці, сковорі́дку, сковорі́дкою, сковорі́дці, сковорі́дко
  pl: сковорі́дки, сковорі́док, сковорі́дкам, сковорі́дки, сковорі́дками, сковорі́дках, сковорі́дки
  example: Сковорі́дка ще гаря́ча. = The frying pan is still hot.
  note: Food is на сковорі́дці, "on" it. Пате́льня means the same.
smazhyty:
  uk: сма́жити
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to fry]
  present: сма́жу, сма́жиш, сма́жить, сма́жимо, сма́жите, сма́жать
  past: сма́жив, сма́жила, сма́жило, сма́жили
  imperative: смаж, сма́жмо, сма́жте
  example: Та́то сма́жить ри́бу. = Dad is frying fish.
tisto:
  uk: ті́сто
  pos: noun
  gender: n
  en: [dough, batter]
  sg: ті́сто, ті́ста, ті́сту, ті́сто, ті́стом, ті́сті, ті́сто
  example: Це ті́сто на варе́ники. = This is dough for varenyky.
zmishaty:
  uk: зміша́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to mix (together)]
  future: зміша́ю, зміша́єш, зміша́є, зміша́ємо, зміша́єте, зміша́ють
  past: зміша́в, зміша́ла, зміша́ло, зміша́ли
  imperative: зміша́й, зміша́ймо, зміша́йте
  example: Зміша́йте я́йця з цу́кром. = Mix the eggs with the sugar.
nalyty:
  uk: нали́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat, gen]
  en: [to pour (once)]
  future: наллю́, наллє́ш, наллє́, наллємо́, наллєте́, наллю́ть
  past: нали́в, налила́, налило́, налили́
  imperative: нали́й, нали́ймо, нали́йте
  example: Нали́й мені́ ча́ю, будь ла́ска. = Pour me some tea, please.
tonkyi:
  uk: тонки́й
  pos: adjective
  en: [thin (of things)]
  example: Мені́ оди́н тонки́й шмато́к. = One thin slice for me.
varennia:
  uk: варе́ння
  pos: noun
  gender: n
  en: [jam, preserves]
  sg: варе́ння, варе́ння, варе́нню, варе́ння, варе́нням, варе́нні, варе́ння
  example: Хо́чеш ча́ю з варе́нням? = Would you like some tea with jam?
  note: From вари́ти. It is runny, with whole fruit.
zamalo:
  uk: зама́ло
  pos: adverb
  en: [too little, too few, not enough]
  governs: [gen]
  example: У нас зама́ло молока́. = We have too little milk.
dodavaty:
  uk: додава́ти
  pos: verb
  aspect: imperfective
  partner: dodaty
  governs: [acc, gen]
  en: [to add (as a rule), to be adding]
  present: додаю́, додає́ш, додає́, додаємо́, додаєте́, додаю́ть
  past: додава́в, додава́ла, додава́ло, додава́ли
  imperative: додава́й, додава́ймо, додава́йте
  example: Я ніко́ли не додаю́ цу́кру. = I never add sugar.
solonyi:
  uk: соло́ний
  pos: adjective
  en: [salty, pickled (in brine)]
  example: Суп зана́дто соло́ний. = The soup is too salty.
  note: Do not mix it up with соло́дкий, sweet.
kyslyi:
  uk: ки́слий
  pos: adjective
  en: [sour]
  example: Це я́блуко ду́же ки́сле. = This apple is very sour.
hirkyi:
  uk: гірки́й
  pos: adjective
  en: [bitter]
  example: Ка́ва без цу́кру гірка́. = Coffee without sugar is bitter.
hostryi:
  uk: го́стрий
  pos: adjective
  en: [spicy, sharp]
  example: Обере́жно, пе́рець го́стрий! = Careful, the pepper is hot!
  note: Said of both food and knives. Hot from the cooker is гаря́чий.
smazhenyi:
  uk: сма́жений
  pos: adjective
  en: [fried]
  example: Я люблю́ сма́жену карто́плю. = I love fried potatoes.
varenyi:
  uk: варе́ний
  pos: adjective
  en: [boiled]
  example: Хо́чеш варе́не яйце́? = Would you like a boiled egg?
sous:
  uk: со́ус
  pos: noun
  gender: m
  en: [sauce]
  sg: со́ус, со́усу, со́усу|со́усові, со́ус, со́усом, со́усі, со́усе
  pl: со́уси, со́усів, со́усам, со́уси, со́усами, со́усах, со́уси
  example: Мені́ без со́усу, будь ла́ска. = No sauce for me, please.
skushtuvaty:
  uk: скуштува́ти
  pos: verb
  aspect: perfective
  governs: [acc, gen]
  en: [to taste, to try (food)]
  future: скушту́ю, скушту́єш, скушту́є, скушту́ємо, скушту́єте, скушту́ють
  past: скуштува́в, скуштува́ла, скуштува́ло, скуштува́ли
  imperative: скушту́й, скушту́ймо, скушту́йте
  example: Скушту́йте наш мед! = Taste our honey!
smak:
  uk: смак
  pos: noun
  gender: m
  en: [taste, flavour]
  sg: смак, смаку́, смаку́|смако́ві, смак, смако́м, смаку́|смако́ві, сма́ку
  pl: смаки́, смакі́в, смака́м, смаки́, смака́ми, смака́х, смаки́
  example: Яки́й ціка́вий смак! = What an interesting taste!
  note: На смак is "in taste", as in ки́слий на смак.
smachnishyi:
  uk: смачні́ший
  pos: adjective
  en: [tastier]
  example: Дома́шній хліб за́вжди смачні́ший. = Home-made bread is always tastier.
dukhovka:
  uk: духо́вка
  pos: noun
  gender: f
  en: [oven]
  sg: духо́вка, духо́вки, духо́вці, духо́вку, духо́вкою, духо́вці, духо́вко
  pl: духо́вки, духо́вок, духо́вкам, духо́вки, духо́вками, духо́вках, духо́вки
  example: Ку́рка вже в духо́вці. = The chicken is already in the oven.
pekty:
  uk: пекти́
  pos: verb
  aspect: imperfective
  partner: spekty
  governs: [acc]
  en: [to be baking, to bake (as a rule)]
  present: печу́, пече́ш, пече́, печемо́, печете́, печу́ть
  past: пік, пекла́, пекло́, пекли́
  imperative: печи́, печі́мо, печі́ть
  example: Ма́ма сама́ пече́ хліб. = Mum bakes bread herself.
spekty:
  uk: спекти́
  pos: verb
  aspect: perfective
  partner: pekty
  governs: [acc]
  en: [to bake (once)]
  future: спечу́, спече́ш, спече́, спечемо́, спечете́, спечу́ть
  past: спік, спекла́, спекло́, спекли́
  imperative: спечи́, спечі́мо, спечі́ть
  example: Хто спік цей торт? = Who baked this cake?
  note: A man says я спік, and a woman я спекла́.
vyshnia:
  uk: ви́шня
  pos: noun
  gender: f
  en: [cherry (sour), cherry tree]
  sg: ви́шня, ви́шні, ви́шні, ви́шню, ви́шнею, ви́шні, ви́шне
  pl: ви́шні, ви́шень, ви́шням, ви́шні, ви́шнями, ви́шнях, ви́шні
  example: Я люблю́ варе́ники з ви́шнями. = I love varenyky with cherries.
  note: The sour kind that goes into pies. A sweet cherry is чере́шня.
polunytsia:
  uk: полуни́ця
  pos: noun
  gender: f
  en: [strawberry, strawberries]
  sg: полуни́ця, полуни́ці, полуни́ці, полуни́цю, полуни́цею, полуни́ці, полуни́це
  pl: полуни́ці, полуни́ць, полуни́цям, полуни́ці, полуни́цями, полуни́цях, полуни́ці
  example: Скі́льки ко́штує полуни́ця? = How much are the strawberries?
  note: The singular often stands for a whole bowlful.
yahoda:
  uk: я́года
  pos: noun
  gender: f
  en: [berry]
  sg: я́года, я́годи, я́годі, я́году, я́годою, я́годі, я́годо
  pl: я́годи, я́гід, я́годам, я́годи, я́годами, я́годах, я́годи
  example: У лі́сі бага́то я́гід. = There are lots of berries in the forest.
  note: Cherries count as я́годи too.
horikh:
  uk: горі́х
  pos: noun
  gender: m
  en: [nut, walnut]
  sg: горі́х, горі́ха, горі́ху|горі́хові, горі́х, горі́хом, горі́ху|горі́сі, горі́ше
  pl: горі́хи, горі́хів, горі́хам, горі́хи, горі́хами, горі́хах, горі́хи
  example: У ме́не алергі́я на горі́хи. = I am allergic to nuts.
mak:
  uk: мак
  pos: noun
  gender: m
  en: [poppy seed, poppy]
  sg: мак, ма́ку, ма́ку|ма́кові, мак, ма́ком, ма́ку|ма́кові, ма́ку
  pl: ма́ки, ма́ків, ма́кам, ма́ки, ма́ками, ма́ках, ма́ки
  example: Оди́н пиріжо́к із ма́ком, будь ла́ска. = One poppy-seed bun, please.
desert:
  uk: десе́рт
  pos: noun
  gender: m
  en: [dessert]
  sg: десе́рт, десе́рту, десе́рту|десе́ртові, десе́рт, десе́ртом, десе́рті, десе́рте
  pl: десе́рти, десе́ртів, десе́ртам, десе́рти, десе́ртами, десе́ртах, десе́рти
  example: Що в нас на десе́рт? = What are we having for dessert?
chastyna:
  uk: части́на
  pos: noun
  gender: f
  en: [part, portion]
  sg: части́на, части́ни, части́ні, части́ну, части́ною, части́ні, части́но
  pl: части́ни, части́н, части́нам, части́ни, части́нами, части́нах, части́ни
  example: Порі́ж я́блуко на чоти́ри части́ни. = Cut the apple into four parts.
holubtsi:
  uk: голубці́
  pos: noun
  gender: pl
  en: [holubtsi, stuffed cabbage rolls]
  pl: голубці́, голубці́в, голубця́м, голубці́, голубця́ми, голубця́х, голубці́
  example: Мені́ голубці́ зі смета́ною. = Holubtsi with sour cream for me.
  note: Cabbage leaves rolled round rice and meat or mushrooms. One is голубе́ць.
kotleta:
  uk: котле́та
  pos: noun
  gender: f
  en: [meat patty, rissole]
  sg: котле́та, котле́ти, котле́ті, котле́ту, котле́тою, котле́ті, котле́то
  pl: котле́ти, котле́т, котле́там, котле́ти, котле́тами, котле́тах, котле́ти
  example: На обі́д котле́ти з карто́плею. = Lunch is meat patties with potatoes.
  note: Usually fried mince, not a cutlet on the bone.
kasha:
  uk: ка́ша
  pos: noun
  gender: f
  en: [porridge, cooked grain]
  sg: ка́ша, ка́ші, ка́ші, ка́шу, ка́шею, ка́ші, ка́ше
  pl: ка́ші, каш, ка́шам, ка́ші, ка́шами, ка́шах, ка́ші
  example: Ура́нці я варю́ ка́шу. = In the morning I make porridge.
  note: Any boiled grain, whether sweet for breakfast or served with meat.
zakuska:
  uk: заку́ска
  pos: noun
  gender: f
  en: [starter, appetiser]
  sg: заку́ска, заку́ски, заку́сці, заку́ску, заку́скою, заку́сці, заку́ско
  pl: заку́ски, заку́сок, заку́скам, заку́ски, заку́сками, заку́сках, заку́ски
  example: Заку́ски вже на столі́. = The starters are already on the table.
kompot:
  uk: компо́т
  pos: noun
  gender: m
  en: [kompot, stewed-fruit drink]
  sg: компо́т, компо́ту, компо́ту|компо́тові, компо́т, компо́том, компо́ті, компо́те
  pl: компо́ти, компо́тів, компо́там, компо́ти, компо́тами, компо́тах, компо́ти
  example: Нали́ти тобі́ компо́ту? = Shall I pour you some kompot?
  note: A drink of fresh fruit boiled with sugar. Узва́р is made from dried fruit.
hliuten:
  uk: глюте́н
  pos: noun
  gender: m
  en: [gluten]
  sg: глюте́н, глюте́ну, глюте́ну|глюте́нові, глюте́н, глюте́ном, глюте́ні, глюте́не
  example: У вас ^є хліб без глюте́ну? = Do you have gluten-free bread?
ovochevyi:
  uk: овоче́вий
  pos: adjective
  en: [vegetable (made of vegetables)]
  example: Я бу́ду овоче́вий суп. = I'll have the vegetable soup.
tistechko:
  uk: ті́стечко
  pos: noun
  gender: n
  en: [small cake, pastry]
  sg: ті́стечко, ті́стечка, ті́стечку, ті́стечко, ті́стечком, ті́стечку, ті́стечко
  pl: ті́стечка, ті́стечок, ті́стечкам, ті́стечка, ті́стечками, ті́стечках, ті́стечка
  example: Ка́ву й ті́стечко, будь ла́ска. = A coffee and a pastry, please.
  note: A cake for one. A whole big one is торт.
klasty:
  uk: кла́сти
  pos: verb
  aspect: imperfective
  partner: poklasty
  governs: [acc, gen]
  en: [to put (as a rule), to be putting]
  present: кладу́, кладе́ш, кладе́, кладемо́, кладете́, кладу́ть
  past: клав, кла́ла, кла́ло, кла́ли
  imperative: клади́, кладі́мо, кладі́ть
  example: Не клади́ телефо́н на стіл. = Don't put your phone on the table.
naismachnishyi:
  uk: найсмачні́ший
  pos: adjective
  en: [tastiest, most delicious]
  example: Ваш борщ найсмачні́ший! = Your borshch is the tastiest!
