# The words of each class, by id. src/utils/course/wordClasses.ts says what the classes mean.

be: [buty]
have: [maty-verb]
pleasing: [podobatysia]
calling: [zvaty]
costing: [koshtuvaty]
paying: [miniaty, platyty]
going: [ity, pity, khodyty, yikhaty, poikhaty, yizdyty, pryikhaty, pryity, letity, poklasty]
staying: [zhyty, pratsiuvaty, lezhaty, stoiaty, sydity, spaty, huliaty, vchytysia]
takes-infinitive: [
  khotity, mohty, zmohty, musyty, liubyty, podobatysia, vchytysia, zabuty, boiatysia, proponuvaty,
  prosyty, maty-verb, ity, treba, potribno, mozhna, chas, radyi, hotovyi, pryiemno, vazhko, lehko]

feeling: [
  treba, potribno, mozhna, chas, kholodno, teplo, vazhko, lehko, pryiemno, dobre, pohano, shkoda,
  krashche, smachno]
may: [mozhna]
absence: [nemaie]

measure: [
  sklianka, chashka, pliashka, shmatok, kilohram, hram, litr, paket, tarilka, lozhka, zakhid, tsentr,
  nomer, stolytsia]
title: [pan, pani]
means: [
  avtobus, tramvai, poizd, litak, mashyna, velosyped, korabel, transport, kartka, hotivka, skhody]
vehicle: [velosyped, mashyna, avtobus, tramvai, poizd, taksi, metro]
musical: [hitara, pianino]
place-with-on: [ploshcha, vulytsia, stantsiia, kukhnia, podviria, koliia]
never-owner: [tse, shcho, rodyna]

month: [
  sichen, liutyi, berezen, kviten, traven, cherven, lypen, serpen, veresen, zhovten, lystopad, hruden]
day: [ponedilok, vivtorok, sereda, chetver, piatnytsia, subota, nedilia, velykden, rizdvo]
period: [rik, misiats, tyzhden, den, nich, ranok, vechir, hodyna, khvylyna, lito, zyma]
year: [rik]
time: [chas]
occasion: [raz]
which-time: [mynulyi, nastupnyi, tsei, toi, kozhen]
whole-time: [tsilyi, ves, kozhen]
each: [kozhen]
past-time: [vchora, nedavno, mynulyi]
present-time: [zaraz, teper]
future-time: [zavtra, skoro, nastupnyi]

zero: [nul]
half: [piv]
one: [odyn]
two: [dva]
few: [dva, try, chotyry]
number-noun: [tysiacha]
much: [bahato]
how-many: [skilky]
all: [ves]

familiar: [ty, tvii]
polite: [vy, vash]
fixed-possessive: [yoho-possessive, yii-possessive]
question: [de, shcho, khto, yak, koly, chomu, kudy, zvidky, skilky, chy]
negative: [nikoly, nichoho]

in: [v]
on: [na]
up-to: [do]
and: [i]
linking: [i, chy, abo]
opens-clause: [a, ale, bo, shchob, yakshcho]
very: [duzhe]
intensifier: [duzhe, trokhy, dosyt]
would: [b, by]
so-that: [shchob]
let: [khai]
