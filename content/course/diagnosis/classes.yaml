# The words of each class, by id. src/utils/course/wordClasses.ts says what the classes mean.

# Verbs
be: [buty]
have: [maty-verb]
pleasing: [podobatysia, spodobatysia]
calling: [zvaty]
costing: [koshtuvaty]
paying: [miniaty, platyty, zaplatyty]
going: [poklasty, klasty, postavyty, sidaty, sisty, povertatysia, povernutysia]
staying: [zhyty, pratsiuvaty, lezhaty, stoiaty, sydity, spaty, huliaty, vchytysia]
becoming: [buty, staty, stavaty]
working: [pratsiuvaty]
phase: [pochynaty, pochaty, zakinchuvaty, zakinchyty, prodovzhuvaty, perestaty]
telling: [
  kazaty, skazaty, hovoryty, rozkazuvaty, rozpovidaty, rozpovisty, pytaty, spytaty, zapytaty,
  pokazaty, poiasnyty, vidpovidaty, obitsiaty, dumaty, znaty, pamiataty, rozumity, zrozumity]
lasting: [
  chekaty, pochekaty, chytaty, pysaty, hovoryty, dyvytysia, slukhaty, vyvchaty, hotuvaty, varyty,
  shukaty, robyty, prybyraty]
takes-infinitive: [
  khotity, mohty, zmohty, musyty, liubyty, podobatysia, vchytysia, zabuty, boiatysia, proponuvaty,
  prosyty, maty-verb, ity, treba, potribno, mozhna, chas, radyi, hotovyi, pryiemno, vazhko, lehko,
  varto, neobkhidno, povynen, pochynaty, pochaty, zakinchuvaty, zakinchyty, prodovzhuvaty,
  perestaty, radyty, poradyty, obitsiaty, mriiaty, zabuvaty, poprosyty, zbyratysia]
keeps-object: [maty-verb, podobatysia, prosyty, poprosyty, proponuvaty, radyty, poradyty, obitsiaty]

# Sentences with no subject
feeling: [
  treba, potribno, mozhna, chas, kholodno, teplo, vazhko, lehko, pryiemno, dobre, pohano, shkoda,
  krashche, smachno, varto, neobkhidno, potriben, hirshe, lehshe, vazhche]
modal: [treba, potribno, mozhna, varto, neobkhidno]
may: [mozhna]
absence: [nemaie]

# Nouns
measure: [
  sklianka, chashka, pliashka, shmatok, kilohram, hram, litr, paket, tarilka, lozhka, zakhid,
  tsentr, nomer, stolytsia]
title: [pan, pani]
means: [
  avtobus, tramvai, poizd, litak, mashyna, velosyped, korabel, transport, kartka, hotivka, skhody]
vehicle: [velosyped, mashyna, avtobus, tramvai, poizd, taksi, metro]
musical: [hitara, pianino]
place-with-on: [ploshcha, vulytsia, stantsiia, kukhnia, podviria, koliia]
never-owner: [tse, shcho, rodyna, sebe]

# Time
month: [
  sichen, liutyi, berezen, kviten, traven, cherven, lypen, serpen, veresen, zhovten, lystopad,
  hruden]
day: [
  ponedilok, vivtorok, sereda, chetver, piatnytsia, subota, nedilia, velykden, rizdvo, vykhidnyi,
  kanikuly, sviato]
period: [rik, misiats, tyzhden, den, nich, ranok, vechir, hodyna, khvylyna, lito, zyma, vesna, osin]
span: [rik, misiats, tyzhden, den, hodyna, khvylyna]
year: [rik]
time: [chas]
occasion: [raz]
which-time: [mynulyi, nastupnyi, tsei, toi, kozhen]
whole-time: [tsilyi, ves, kozhen]
each: [kozhen]
habit: [
  shchodnia, zavzhdy, chasto, inodi, ridko, zazvychai, shchoranku, shchovechora, shchotyzhnia,
  shchomisiatsia, shchoroku, shcholita, postiino, dvichi, trychi]
long: [dovho]
ago: [tomu]
past-time: [vchora, nedavno, mynulyi, pozavchora, torik]
present-time: [zaraz, teper]
future-time: [zavtra, skoro, nastupnyi, pisliazavtra]

# Numbers and amounts
zero: [nul]
half: [piv]
one: [odyn]
two: [dva]
few: [dva, try, chotyry]
number-noun: [tysiacha]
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
question: [de, shcho, khto, yak, koly, chomu, kudy, zvidky, skilky, chy]
negative: [nikoly, nichoho, nikhto, zhoden, niiakyi, nide, nikudy, niiak]

# Small words
in: [v]
on: [na]
up-to: [do]
place-or-goal: [v, na, pid, za]
compares: [za, vid]
than: [nizh-than]
more: [bilsh, bilshe]
as: [yak]
and: [i]
linking: [i, chy, abo]
opens-clause: [a, ale, bo, shchob, yakshcho, yakby, khocha, nizh-than]
very: [duzhe]
intensifier: [duzhe, trokhy, dosyt]
if-real: [yakshcho]
if-unreal: [yakby]
when: [koly]
would: [b, by]
so-that: [shchob]
let: [khai]
