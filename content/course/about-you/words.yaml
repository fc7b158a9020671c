anhliia:
  uk: А́нглія
  pos: noun
  gender: f
  en: [England]
  sg: А́нглія, А́нглії, А́нглії, А́нглію, А́нглією, А́нглії, А́нгліє
shotlandiia:
  uk: Шотла́ндія
  pos: noun
  gender: f
  en: [Scotland]
  sg: Шотла́ндія, Шотла́ндії, Шотла́ндії, Шотла́ндію, Шотла́ндією, Шотла́ндії, Шотла́ндіє
irlandiia:
  uk: Ірла́ндія
  pos: noun
  gender: f
  en: [Ireland]
  sg: Ірла́ндія, Ірла́ндії, Ірла́ндії, Ірла́ндію, Ірла́ндією, Ірла́ндії, Ірла́ндіє
avstraliia:
  uk: Австра́лія
  pos: noun
  gender: f
  en: [Australia]
  sg: Австра́лія, Австра́лії, Австра́лії, Австра́лію, Австра́лією, Австра́лії, Австра́ліє
indiia:
  uk: І́ндія
  pos: noun
  gender: f
  en: [India]
  sg: І́ндія, І́ндії, І́ндії, І́ндію, І́ндією, І́ндії, І́ндіє
niheriia:
  uk: Ніге́рія
  pos: noun
  gender: f
  en: [Nigeria]
  sg: Ніге́рія, Ніге́рії, Ніге́рії, Ніге́рію, Ніге́рією, Ніге́рії, Ніге́ріє
shvetsiia:
  uk: Шве́ція
  pos: noun
  gender: f
  en: [Sweden]
  sg: Шве́ція, Шве́ції, Шве́ції, Шве́цію, Шве́цією, Шве́ції, Шве́ціє
norvehiia:
  uk: Норве́гія
  pos: noun
  gender: f
  en: [Norway]
  sg: Норве́гія, Норве́гії, Норве́гії, Норве́гію, Норве́гією, Норве́гії, Норве́гіє
italiia:
  uk: Іта́лія
  pos: noun
  gender: f
  en: [Italy]
  sg: Іта́лія, Іта́лії, Іта́лії, Іта́лію, Іта́лією, Іта́лії, Іта́ліє
brytaniia:
  uk: Брита́нія
  pos: noun
  gender: f
  en: [Britain]
  sg: Брита́нія, Брита́нії, Брита́нії, Брита́нію, Брита́нією, Брита́нії, Брита́ніє
uels:
  uk: Уе́льс
  pos: noun
  gender: m
  en: [Wales]
  sg: Уе́льс, Уе́льсу, Уе́льсу, Уе́льс, Уе́льсом, Уе́льсі, Уе́льсе
pakystan:
  uk: Пакиста́н
  pos: noun
  gender: m
  en: [Pakistan]
  sg: Пакиста́н, Пакиста́ну, Пакиста́ну, Пакиста́н, Пакиста́ном, Пакиста́ні, Пакиста́не
sinhapur:
  uk: Сінгапу́р
  pos: noun
  gender: m
  en: [Singapore]
  sg: Сінгапу́р, Сінгапу́ру, Сінгапу́ру, Сінгапу́р, Сінгапу́ром, Сінгапу́рі, Сінгапу́ре
nova-zelandiia:
  uk: Нова́ Зела́ндія
  pos: noun
  gender: f
  en: [New Zealand]
  sg: Нова́ Зела́ндія, Ново́ї Зела́ндії, Нові́й Зела́ндії, Нову́ Зела́ндію, Ново́ю Зела́ндією, Нові́й Зела́ндії, Нова́ Зела́ндіє
pivdenna-afryka:
  uk: Півде́нна А́фрика
  pos: noun
  gender: f
  en: [South Africa]
  sg: Півде́нна А́фрика, Півде́нної А́фрики, Півде́нній А́фриці, Півде́нну А́фрику, Півде́нною А́фрикою, Півде́нній А́фриці, Півде́нна А́фрико
filippiny:
  uk: Філіппі́ни
  pos: noun
  gender: pl
  en: [the Philippines]
  pl: Філіппі́ни, Філіппі́н, Філіппі́нам, Філіппі́ни, Філіппі́нами, Філіппі́нах, Філіппі́ни
niderlandy:
  uk: Нідерла́нди
  pos: noun
  gender: pl
  en: [the Netherlands]
  pl: Нідерла́нди, Нідерла́ндів, Нідерла́ндам, Нідерла́нди, Нідерла́ндами, Нідерла́ндах, Нідерла́нди
rodom:
  uk: ро́дом
  pos: adverb
  en: [by birth, originally]
nezamizhnia:
  uk: незамі́жня
  pos: adjective
  en: [unmarried (of a woman)]
  f: незамі́жня, незамі́жньої, незамі́жній, незамі́жню, незамі́жньою, незамі́жній
zaruchenyi:
  uk: зару́чений
  pos: adjective
  en: [engaged]
rozluchenyi:
  uk: розлу́чений
  pos: adjective
  en: [divorced]
iedynyi:
  uk: єди́ний
  pos: adjective
  en: [only]
vdivets:
  uk: вдіве́ць
  pos: noun
  gender: m
  animate: true
  en: [widower]
  sg: вдіве́ць, вдівця́, вдівце́ві|вдівцю́, вдівця́, вдівце́м, вдівце́ві|вдівці́, вдівцю́
vdova:
  uk: вдова́
  pos: noun
  gender: f
  animate: true
  en: [widow]
  sg: вдова́, вдови́, вдові́, вдову́, вдово́ю, вдові́, вдо́во
bukhhalter:
  uk: бухга́лтер
  pos: noun
  gender: m
  animate: true
  en: [accountant]
  sg: бухга́лтер, бухга́лтера, бухга́лтерові|бухга́лтеру, бухга́лтера, бухга́лтером, бухга́лтерові|бухга́лтері, бухга́лтере
bukhhalterka:
  uk: бухга́лтерка
  pos: noun
  gender: f
  animate: true
  en: [accountant (woman)]
  sg: бухга́лтерка, бухга́лтерки, бухга́лтерці, бухга́лтерку, бухга́лтеркою, бухга́лтерці, бухга́лтерко
arkhitektorka:
  uk: архіте́кторка
  pos: noun
  gender: f
  animate: true
  en: [architect (woman)]
  sg: архіте́кторка, архіте́кторки, архіте́кторці, архіте́кторку, архіте́кторкою, архіте́кторці, архіте́кторко
budivelnyk:
  uk: будіве́льник
  pos: noun
  gender: m
  animate: true
  en: [builder]
  sg: будіве́льник, будіве́льника, будіве́льникові|будіве́льнику, будіве́льника, будіве́льником, будіве́льникові|будіве́льнику, будіве́льнику
budivelnytsia:
  uk: будіве́льниця
  pos: noun
  gender: f
  animate: true
  en: [builder (woman)]
  sg: будіве́льниця, будіве́льниці, будіве́льниці, будіве́льницю, будіве́льницею, будіве́льниці, будіве́льнице
derzhsluzhbovets:
  uk: держслужбо́вець
  pos: noun
  gender: m
  animate: true
  en: [civil servant]
  sg: держслужбо́вець, держслужбо́вця, держслужбо́вцеві|держслужбо́вцю, держслужбо́вця, держслужбо́вцем, держслужбо́вцеві|держслужбо́вці, держслужбо́вцю
derzhsluzhbovytsia:
  uk: держслужбо́виця
  pos: noun
  gender: f
  animate: true
  en: [civil servant (woman)]
  sg: держслужбо́виця, держслужбо́виці, держслужбо́виці, держслужбо́вицю, держслужбо́вицею, держслужбо́виці, держслужбо́вице
kukharka:
  uk: куха́рка
  pos: noun
  gender: f
  animate: true
  en: [cook (woman)]
  sg: куха́рка, куха́рки, куха́рці, куха́рку, куха́ркою, куха́рці, куха́рко
dyzainer:
  uk: диза́йнер
  pos: noun
  gender: m
  animate: true
  en: [designer]
  sg: диза́йнер, диза́йнера, диза́йнерові|диза́йнеру, диза́йнера, диза́йнером, диза́йнерові|диза́йнері, диза́йнере
dyzainerka:
  uk: диза́йнерка
  pos: noun
  gender: f
  animate: true
  en: [designer (woman)]
  sg: диза́йнерка, диза́йнерки, диза́йнерці, диза́йнерку, диза́йнеркою, диза́йнерці, диза́йнерко
vodiika:
  uk: воді́йка
  pos: noun
  gender: f
  animate: true
  en: [driver (woman)]
  sg: воді́йка, воді́йки, воді́йці, воді́йку, воді́йкою, воді́йці, воді́йко
elektryk:
  uk: еле́ктрик
  pos: noun
  gender: m
  animate: true
  en: [electrician]
  sg: еле́ктрик, еле́ктрика, еле́ктрикові|еле́ктрику, еле́ктрика, еле́ктриком, еле́ктрикові|еле́ктрику, еле́ктрику
inzhener:
  uk: інжене́р
  pos: noun
  gender: m
  animate: true
  en: [engineer]
  sg: інжене́р, інжене́ра, інжене́рові|інжене́ру, інжене́ра, інжене́ром, інжене́рові|інжене́рі, інжене́ре
inzhenerka:
  uk: інжене́рка
  pos: noun
  gender: f
  animate: true
  en: [engineer (woman)]
  sg: інжене́рка, інжене́рки, інжене́рці, інжене́рку, інжене́ркою, інжене́рці, інжене́рко
fermer:
  uk: фе́рмер
  pos: noun
  gender: m
  animate: true
  en: [farmer]
  sg: фе́рмер, фе́рмера, фе́рмерові|фе́рмеру, фе́рмера, фе́рмером, фе́рмерові|фе́рмері, фе́рмере
fermerka:
  uk: фе́рмерка
  pos: noun
  gender: f
  animate: true
  en: [farmer (woman)]
  sg: фе́рмерка, фе́рмерки, фе́рмерці, фе́рмерку, фе́рмеркою, фе́рмерці, фе́рмерко
perukar:
  uk: перука́р
  pos: noun
  gender: m
  animate: true
  en: [hairdresser]
  sg: перука́р, перукаря́, перукаре́ві|перукарю́, перукаря́, перукаре́м, перукаре́ві|перукарі́, перука́рю
perukarka:
  uk: перука́рка
  pos: noun
  gender: f
  animate: true
  en: [hairdresser (woman)]
  sg: перука́рка, перука́рки, перука́рці, перука́рку, перука́ркою, перука́рці, перука́рко
iuryst:
  uk: юри́ст
  pos: noun
  gender: m
  animate: true
  en: [lawyer]
  sg: юри́ст, юри́ста, юри́стові|юри́сту, юри́ста, юри́стом, юри́стові|юри́сті, юри́сте
iurystka:
  uk: юри́стка
  pos: noun
  gender: f
  animate: true
  en: [lawyer (woman)]
  sg: юри́стка, юри́стки, юри́стці, юри́стку, юри́сткою, юри́стці, юри́стко
menedzher:
  uk: ме́неджер
  pos: noun
  gender: m
  animate: true
  en: [manager]
  sg: ме́неджер, ме́неджера, ме́неджерові|ме́неджеру, ме́неджера, ме́неджером, ме́неджерові|ме́неджері, ме́неджере
menedzherka:
  uk: ме́неджерка
  pos: noun
  gender: f
  animate: true
  en: [manager (woman)]
  sg: ме́неджерка, ме́неджерки, ме́неджерці, ме́неджерку, ме́неджеркою, ме́неджерці, ме́неджерко
mekhanik:
  uk: меха́нік
  pos: noun
  gender: m
  animate: true
  en: [mechanic]
  sg: меха́нік, меха́ніка, меха́нікові|меха́ніку, меха́ніка, меха́ніком, меха́нікові|меха́ніку, меха́ніку
muzykant:
  uk: музика́нт
  pos: noun
  gender: m
  animate: true
  en: [musician]
  sg: музика́нт, музика́нта, музика́нтові|музика́нту, музика́нта, музика́нтом, музика́нтові|музика́нті, музика́нте
muzykantka:
  uk: музика́нтка
  pos: noun
  gender: f
  animate: true
  en: [musician (woman)]
  sg: музика́нтка, музика́нтки, музика́нтці, музика́нтку, музика́нткою, музика́нтці, музика́нтко
medbrat:
  uk: медбра́т
  pos: noun
  gender: m
  animate: true
  en: [nurse (man)]
  sg: медбра́т, медбра́та, медбра́тові|медбра́ту, медбра́та, медбра́том, медбра́тові|медбра́ті, медбра́те
farmatsevtka:
  uk: фармаце́втка
  pos: noun
  gender: f
  animate: true
  en: [pharmacist (woman)]
  sg: фармаце́втка, фармаце́втки, фармаце́втці, фармаце́втку, фармаце́вткою, фармаце́втці, фармаце́втко
prohramistka:
  uk: програмі́стка
  pos: noun
  gender: f
  animate: true
  en: [programmer (woman)]
  sg: програмі́стка, програмі́стки, програмі́стці, програмі́стку, програмі́сткою, програмі́стці, програмі́стко
psykholohynia:
  uk: психологи́ня
  pos: noun
  gender: f
  animate: true
  en: [psychologist (woman)]
  sg: психологи́ня, психологи́ні, психологи́ні, психологи́ню, психологи́нею, психологи́ні, психологи́не
naukovets:
  uk: науко́вець
  pos: noun
  gender: m
  animate: true
  en: [scientist]
  sg: науко́вець, науко́вця, науко́вцеві|науко́вцю, науко́вця, науко́вцем, науко́вцеві|науко́вці, науко́вцю
naukovytsia:
  uk: науко́виця
  pos: noun
  gender: f
  animate: true
  en: [scientist (woman)]
  sg: науко́виця, науко́виці, науко́виці, науко́вицю, науко́вицею, науко́виці, науко́вице
perekladach:
  uk: переклада́ч
  pos: noun
  gender: m
  animate: true
  en: [translator]
  sg: переклада́ч, перекладача́, перекладаче́ві|перекладачу́, перекладача́, перекладаче́м, перекладаче́ві|перекладачі́, переклада́чу
perekladachka:
  uk: переклада́чка
  pos: noun
  gender: f
  animate: true
  en: [translator (woman)]
  sg: переклада́чка, переклада́чки, переклада́чці, переклада́чку, переклада́чкою, переклада́чці, переклада́чко
ofitsiantka:
  uk: офіціа́нтка
  pos: noun
  gender: f
  animate: true
  en: [waitress]
  sg: офіціа́нтка, офіціа́нтки, офіціа́нтці, офіціа́нтку, офіціа́нткою, офіціа́нтці, офіціа́нтко
pysmennytsia:
  uk: письме́нниця
  pos: noun
  gender: f
  animate: true
  en: [writer (woman)]
  sg: письме́нниця, письме́нниці, письме́нниці, письме́нницю, письме́нницею, письме́нниці, письме́ннице
pensioner:
  uk: пенсіоне́р
  pos: noun
  gender: m
  animate: true
  en: [pensioner]
  sg: пенсіоне́р, пенсіоне́ра, пенсіоне́рові|пенсіоне́ру, пенсіоне́ра, пенсіоне́ром, пенсіоне́рові|пенсіоне́рі, пенсіоне́ре
vykhovuvaty:
  uk: вихо́вувати
  pos: verb
  aspect: imperfective
  en: [to bring up]
  governs: [acc]
  present: вихо́вую, вихо́вуєш, вихо́вує, вихо́вуємо, вихо́вуєте, вихо́вують
  past: вихо́вував, вихо́вувала, вихо́вувало, вихо́вували
rybalyty:
  uk: риба́лити
  pos: verb
  aspect: imperfective
  en: [to fish]
  present: риба́лю, риба́лиш, риба́лить, риба́лимо, риба́лите, риба́лять
  past: риба́лив, риба́лила, риба́лило, риба́лили
viazaty:
  uk: в'яза́ти
  pos: verb
  aspect: imperfective
  en: [to knit]
  present: в'яжу́, в'я́жеш, в'я́же, в'я́жемо, в'я́жете, в'я́жуть
  past: в'яза́в, в'яза́ла, в'яза́ло, в'яза́ли
tenis:
  uk: те́ніс
  pos: noun
  gender: m
  en: [tennis]
  sg: те́ніс, те́нісу, те́нісу, те́ніс, те́нісом, те́нісі, те́нісе
kompiuternyi:
  uk: комп'ю́терний
  pos: adjective
  en: [computer (adjective)]
spilkuvatysia:
  uk: спілкува́тися
  pos: verb
  aspect: imperfective
  en: [to talk, to communicate]
  present: спілку́юся, спілку́єшся, спілку́ється, спілку́ємося, спілку́єтеся, спілку́ються
  past: спілкува́вся, спілкува́лася, спілкува́лося, спілкува́лися
