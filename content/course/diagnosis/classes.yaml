# The words of each class, by id. src/utils/course/wordClasses.ts says what the classes mean.

# Verbs
be: [buty]
have: [maty-verb]
pleasing: [podobatysia, spodobatysia]
calling: [zvaty]
costing: [koshtuvaty, vazhyty, tryvaty]
paying: [
  miniaty, platyty, zaplatyty, obminiaty, oplatyty, vytratyty, perenesty, porizaty, zmishaty,
  pozychyty, zakhyshchaty, poznaiomyty, pidniaty]
going: [
  poklasty, klasty, postavyty, sidaty, sisty, povertatysia, povernutysia, liahty, liahaty, prybuty,
  prybuvaty, stavyty, povisyty, peresisty, nalyty, dodaty, dodavaty, pidniatysia, spustytysia,
  vpasty, padaty, kynuty, zbyratysia, zibratysia]
staying: [
  zhyty, pratsiuvaty, lezhaty, stoiaty, sydity, spaty, huliaty, vchytysia, zasnuty, prokynutysia,
  vidpochyty, vidpochyvaty, vysity, zupynytysia, zupyniatysia, pryparkuvaty, pobuvaty, buvaty,
  nochuvaty, zablukaty, zalyshytysia, zalyshyty, rosty, vyrosty, narodytysia, sluzhyty, kupatysia,
  hratysia, trenuvatysia, zustritysia, zustrichatysia, poznaiomytysia]
becoming: [buty, staty, stavaty]
working: [pratsiuvaty]
labelling: [nazvaty, nazyvaty, vvazhaty]
adapting: [zvyknuty]
teaching: [vchyty]
phase: [pochynaty, pochaty, zakinchuvaty, zakinchyty, prodovzhuvaty, perestaty, kynuty, navchytysia]
telling: [
  kazaty, skazaty, hovoryty, rozkazuvaty, rozpovidaty, rozpovisty, pytaty, spytaty, zapytaty,
  pokazaty, poiasnyty, vidpovidaty, obitsiaty, dumaty, znaty, pamiataty, rozumity, zrozumity,
  rozkazaty, pokazuvaty, vvazhaty, povidomyty, povidomliaty, peredaty, vidpovisty, nahadaty,
  poiasniuvaty, diznatysia, skarzhytysia, podumaty, napysaty, pysaty, pochuty, zghadaty]
lasting: [
  chekaty, pochekaty, chytaty, pysaty, hovoryty, dyvytysia, slukhaty, vyvchaty, hotuvaty, varyty,
  shukaty, robyty, prybyraty, rozpovidaty, remontuvaty, orenduvaty, tryvaty, vchyty, povtoriuvaty,
  vybyraty, rizaty, smazhyty, pekty, kypity, zbyraty, likuvaty, zachekaty, zariadzhaty, plesty,
  vyshyvaty, sortuvaty, khvority]
takes-infinitive: [
  khotity, mohty, zmohty, musyty, liubyty, podobatysia, vchytysia, zabuty, boiatysia, proponuvaty,
  prosyty, maty-verb, ity, treba, potribno, mozhna, chas, radyi, hotovyi, pryiemno, vazhko, lehko,
  varto, neobkhidno, povynen, pochynaty, pochaty, zakinchuvaty, zakinchyty, prodovzhuvaty,
  perestaty, radyty, poradyty, obitsiaty, mriiaty, zabuvaty, poprosyty, zbyratysia, vstyhnuty,
  vstyhaty, liahty, liahaty, vtomytysia, nudno, veselo, dozvolyty, zaprosyty, zaproshuvaty,
  zavazhaty, zruchno, vmity, pohodytysia, pohodzhuvatysia, zaproponuvaty, vchyty, vidmovytysia,
  vidmovliatysia, rekomenduvaty, porekomenduvaty, planuvaty, zaplanuvaty, nahadaty, nenavydity,
  slid, korysno, vazhlyvo, kynuty, zibratysia, vyrishyty, vyrishuvaty, zvyknuty, soromno,
  nemozhlyvo, strashno, namahatysia, vdatysia, khotitysia, mozhlyvist, navchytysia, sprobuvaty,
  dopomohty, dopomahaty, krashche, lehshe, pravo, tsikavo]
keeps-object: [
  maty-verb, podobatysia, prosyty, poprosyty, proponuvaty, radyty, poradyty, obitsiaty, dozvolyty,
  zaprosyty, zaproshuvaty, zavazhaty, zaproponuvaty, vchyty, rekomenduvaty, porekomenduvaty,
  nahadaty, vdatysia, khotitysia, dopomohty, dopomahaty]

# Sentences with no subject
feeling: [
  treba, potribno, mozhna, chas, kholodno, teplo, vazhko, lehko, pryiemno, dobre, pohano, shkoda,
  krashche, smachno, varto, neobkhidno, potribnyi, hirshe, lehshe, vazhche, veselo, nudno, temno,
  zruchno, slid, korysno, vazhlyvo, sumno, soromno, baiduzhe, strashno, spokiino, tsikavo, doroho,
  khotitysia, vdatysia, znadobytysia]
modal: [treba, potribno, mozhna, varto, neobkhidno, slid]
may: [mozhna]
absence: [nemaie]

# Adjectives
needed: [potribnyi]
obliged: [povynen]

# Nouns
measure: [
  sklianka, chashka, pliashka, shmatok, kilohram, hram, litr, paket, tarilka, lozhka, zakhid,
  tsentr, nomer, stolytsia, vidro, pachka, banka, polovyna, chastyna, kastrulia, kelykh, buket,
  vidsotok, riven, kerivnyk, nachalnyk, uchasnyk, pochatok, kopiia, prohnoz, nazva, avtor, symvol]
trait: [zrist, vik, kolir, rozmir, yakist]
title: [pan, pani]
means: [
  avtobus, tramvai, poizd, litak, mashyna, velosyped, korabel, transport, kartka, hotivka, skhody,
  potiah, avtomobil, marshrutka, troleibus]
vehicle: [
  velosyped, mashyna, avtobus, tramvai, poizd, taksi, metro, potiah, avtomobil, marshrutka,
  troleibus]
musical: [hitara, pianino, skrypka, instrument]
place-with-on: [
  ploshcha, vulytsia, stantsiia, kukhnia, podviria, koliia, polytsia, stelia, konferentsiia,
  prezentatsiia, terytoriia, vezha, dacha, pensiia, hariacha-liniia]
never-owner: [tse, shcho, rodyna, sebe]

# Time
month: [
  sichen, liutyi, berezen, kviten, traven, cherven, lypen, serpen, veresen, zhovten, lystopad,
  hruden]
day: [
  ponedilok, vivtorok, sereda, chetver, piatnytsia, subota, nedilia, velykden, rizdvo, vykhidnyi,
  kanikuly, sviato]
period: [
  rik, misiats, tyzhden, den, nich, ranok, vechir, hodyna, khvylyna, lito, zyma, vesna, osin, doba,
  stolittia, khvylynka, sekunda]
span: [rik, misiats, tyzhden, den, hodyna, khvylyna, doba, khvylynka, sekunda]
stretch: [doroha, zhyttia, chas, sezon, dytynstvo, vidpustka, podorozh]
year: [rik]
time: [chas]
occasion: [raz]
which-time: [mynulyi, nastupnyi, tsei, toi, kozhen]
whole-time: [tsilyi, ves, kozhen]
each: [kozhen]
habit: [
  shchodnia, zavzhdy, chasto, inodi, ridko, zazvychai, shchoranku, shchovechora, shchotyzhnia,
  shchomisiatsia, shchoroku, shcholita, postiino, inkoly, dvichi, trychi]
long: [dovho]
ago: [tomu]
past-time: [vchora, nedavno, mynulyi, pozavchora, torik, shchoino]
present-time: [zaraz, teper]
future-time: [zavtra, skoro, nastupnyi, pisliazavtra]

# Numbers and amounts
zero: [nul]
half: [piv]
one: [odyn]
two: [dva]
few: [dva, try, chotyry]
collective: [dvoie, troie, chetvero, piatero, shestero]
number-noun: [tysiacha, milion]
much: [bahato]
how-many: [skilky]
all: [ves]

# Pronouns
familiar: [ty, tvii]
polite: [vy, vash]
fixed-possessive: [yoho-possessive, yii-possessive]
possessive: [mii, tvii, nash, vash, yikhnii, yoho-possessive, yii-possessive]
third-person: [yikhnii, yoho-possessive, yii-possessive]
own: [svii]
self: [sebe]
relative: [yakyi, kotryi]
question: [de, shcho, khto, yak, koly, chomu, kudy, zvidky, skilky, chy, navishcho]
negative: [nikoly, nichoho, nikhto, zhoden, niiakyi, nide, nikudy, niiak]

# Small words
in: [v]
on: [na]
up-to: [do]
within: [za]
place-or-goal: [v, na, pid, za, nad, mizh]
compares: [za, vid]
than: [nizh-than]
more: [bilsh, bilshe, mensh]
as: [yak]
and: [i]
linking: [i, chy, abo]
opens-clause: [a, ale, bo, shchob, yakshcho, yakby, khocha, nizh-than, adzhe, odnak, zate]
very: [duzhe]
intensifier: [duzhe, trokhy, dosyt, zanadto, nabahato, trishky]
if-real: [yakshcho]
if-unreal: [yakby]
when: [koly]
would: [b, by]
so-that: [shchob]
let: [khai]
aside: [na-shchastia]
