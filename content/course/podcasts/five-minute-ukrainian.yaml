title: 5 Minute Ukrainian
summary: Short episodes on everyday topics, listed under titles of our own. The show starts at beginner level and gets harder as it goes.
level: A1
publisher: Ukrainian Lessons
home: https://www.ukrainianlessons.com/fmu/
appleId: 1532711571
prefix: FMU
episodes:
  - id: fmu-1
    number: 1
    title: Saying that you speak only a little
    page: https://www.ukrainianlessons.com/fmu1/
    unit: greetings
    words: [trokhy, hovoryty, rozumity, ukrainskoiu]
    notes: Episode 1 is about saying that you speak only a little Ukrainian. The key words are our own choice for the topic.
  - id: fmu-2
    number: 2
    title: Phrases for learners
    page: https://www.ukrainianlessons.com/fmu2/
    unit: greetings
    words: [povtoryty, povilno, oznachaty, bud-laska]
    notes: Episode 2 is about phrases that a learner needs. The key words are our own choice for the topic.
  - id: fmu-3
    number: 3
    title: Taking a taxi
    page: https://www.ukrainianlessons.com/fmu3/
    unit: train
    words: [taksi, adresa, yikhaty, kudy]
    notes: Episode 3 is about taking a taxi. The key words are our own choice for the topic.
  - id: fmu-4
    number: 4
    title: Transport, part 1
    page: https://www.ukrainianlessons.com/fmu4/
    unit: train
    words: [transport, avtobus, tramvai, metro, zupynka]
    notes: Episode 4 is about transport. The key words are our own choice for the topic.
  - id: fmu-5
    number: 5
    title: Transport, part 2
    page: https://www.ukrainianlessons.com/fmu5/
    unit: train
    words: [kvytok, poizd, vokzal, rozklad]
    notes: Episode 5 is about transport. The key words are our own choice for the topic.
  - id: fmu-6
    number: 6
    title: At the bank
    page: https://www.ukrainianlessons.com/fmu6/
    unit: market
    words: [bank, hroshi, kartka, rakhunok]
    notes: Episode 6 is about going to the bank. The key words are our own choice for the topic.
  - id: fmu-7
    number: 7
    title: Numbers with nouns
    page: https://www.ukrainianlessons.com/fmu7/
    unit: market
    words: [odyn, dva, piat, skilky, hryvnia]
    notes: Episode 7 is about numbers with nouns. The key words are our own choice for the topic.
  - id: fmu-8
    number: 8
    title: Changing money
    page: https://www.ukrainianlessons.com/fmu8/
    unit: market
    words: [miniaty, kurs, dolar, yevro, hryvnia]
    notes: Episode 8 is about changing money. The key words are our own choice for the topic.
  - id: fmu-9
    number: 9
    title: Sending a parcel
    page: https://www.ukrainianlessons.com/fmu9/
    unit: paperwork
    words: [posylka, viddilennia, vidpravyty, vazhyty]
    notes: Episode 9 is about sending a parcel. The key words are our own choice for the topic.
  - id: fmu-10
    number: 10
    title: Linking words
    page: https://www.ukrainianlessons.com/fmu10/
    unit: clothes
    words: [ale, abo, bo, tomu-shcho]
    notes: Episode 10 is about linking words. The key words are our own choice for the topic.
  - id: fmu-11
    number: 11
    title: Coffee
    page: https://www.ukrainianlessons.com/fmu11/
    unit: cafe
    words: [kava, moloko, tsukor, z-soboiu]
    notes: Episode 11 is about coffee. The key words are our own choice for the topic.
  - id: fmu-12
    number: 12
    title: Drinks
    page: https://www.ukrainianlessons.com/fmu12/
    unit: dinner
    words: [napii, voda, sik, uzvar, vyno]
    notes: Episode 12 is about drinks. The key words are our own choice for the topic.
  - id: fmu-13
    number: 13
    title: Dishes
    page: https://www.ukrainianlessons.com/fmu13/
    unit: dinner
    words: [strava, borshch, varenyky, sup, salat]
    notes: Episode 13 is about dishes. The key words are our own choice for the topic.
  - id: fmu-14
    number: 14
    title: Booking a table
    page: https://www.ukrainianlessons.com/fmu14/
    unit: plans
    words: [zabroniuvaty, stolyk, restoran, vilnyi]
    notes: Episode 14 is about booking a table. The key words are our own choice for the topic.
  - id: fmu-15
    number: 15
    title: The accusative
    page: https://www.ukrainianlessons.com/fmu15/
    unit: cafe
    words: [khotity, braty, liubyty, shukaty]
    notes: Episode 15 is about the accusative case. The key words are our own choice for the topic.
  - id: fmu-16
    number: 16
    title: Ordering
    page: https://www.ukrainianlessons.com/fmu16/
    unit: cafe
    words: [zamovyty, meniu, ofitsiant, bud-laska]
    notes: Episode 16 is about ordering. The key words are our own choice for the topic.
  - id: fmu-17
    number: 17
    title: Paying
    page: https://www.ukrainianlessons.com/fmu17/
    unit: cafe
    words: [rakhunok, platyty, kartka, hotivka, reshta]
    notes: Episode 17 is about paying. The key words are our own choice for the topic.
  - id: fmu-18
    number: 18
    title: Shopping
    page: https://www.ukrainianlessons.com/fmu18/
    unit: market
    words: [mahazyn, kupuvaty, koshtuvaty, tsina]
    notes: Episode 18 is about shopping. The key words are our own choice for the topic.
  - id: fmu-19
    number: 19
    title: At the checkout
    page: https://www.ukrainianlessons.com/fmu19/
    unit: market
    words: [kasa, paket, platyty, reshta]
    notes: Episode 19 is about the checkout. The key words are our own choice for the topic.
  - id: fmu-20
    number: 20
    title: First phrases
    page: https://www.ukrainianlessons.com/fmu20/
    unit: greetings
    words: [tak, ni, diakuvaty, bud-laska, pereproshuiu]
    notes: Episode 20 is about first phrases. The key words are our own choice for the topic.
  - id: fmu-21
    number: 21
    title: Introductions
    page: https://www.ukrainianlessons.com/fmu21/
    unit: introductions
    words: [mene-zvaty, pryiemno, zvidky, imia]
    notes: Episode 21 is about introductions. The key words are our own choice for the topic.
  - id: fmu-22
    number: 22
    title: Meeting the parents
    page: https://www.ukrainianlessons.com/fmu22/
    unit: parents
    words: [batky, pan, pani, radyi, podarunok]
    notes: Episode 22 is about meeting the parents. The key words are our own choice for the topic.
  - id: fmu-23
    number: 23
    title: Hobbies, part 1
    page: https://www.ukrainianlessons.com/fmu23/
    unit: leisure
    words: [khobi, hraty, maliuvaty, chytaty]
    notes: Episode 23 is about hobbies. The key words are our own choice for the topic.
  - id: fmu-24
    number: 24
    title: Hobbies, part 2
    page: https://www.ukrainianlessons.com/fmu24/
    unit: leisure
    words: [fotohrafuvaty, spivaty, tantsiuvaty, hitara]
    notes: Episode 24 is about hobbies. The key words are our own choice for the topic.
  - id: fmu-25
    number: 25
    title: Sport, part 1
    page: https://www.ukrainianlessons.com/fmu25/
    unit: leisure
    words: [sport, zaimatysia-sportom, bihaty, plavaty]
    notes: Episode 25 is about sport. The key words are our own choice for the topic.
  - id: fmu-26
    number: 26
    title: Sport, part 2
    page: https://www.ukrainianlessons.com/fmu26/
    unit: leisure
    words: [futbol, hra, stadion, miach]
    notes: Episode 26 is about sport. The key words are our own choice for the topic.
  - id: fmu-27
    number: 27
    title: Christmas wishes
    page: https://www.ukrainianlessons.com/fmu27/
    unit: holiday
    words: [rizdvo, vitaty, bazhaty, radist, myr]
    notes: Episode 27 is about Christmas wishes. The key words are our own choice for the topic.
  - id: fmu-28
    number: 28
    title: The weather
    page: https://www.ukrainianlessons.com/fmu28/
    unit: video-call
    words: [pohoda, snih, viter, khmarno, hradus]
    notes: Episode 28 is about the weather. The key words are our own choice for the topic.
  - id: fmu-29
    number: 29
    title: The months
    page: https://www.ukrainianlessons.com/fmu29/
    unit: birthday
    words: [misiats, sichen, kviten, lypen, zhovten]
    notes: Episode 29 is about the months. The key words are our own choice for the topic.
  - id: fmu-30
    number: 30
    title: Holidays
    page: https://www.ukrainianlessons.com/fmu30/
    unit: carpathians
    words: [vidpochynok, vidpustka, sviato]
    notes: Episode 30 is about holidays. The key words are our own choice for the topic.
  - id: fmu-31
    number: 31
    title: Jobs, part 1
    page: https://www.ukrainianlessons.com/fmu31/
    unit: job
    words: [fakh, pratsiuvaty, zaimatysia]
    notes: Episode 31 is one of three on jobs. The key words are our own choice for the topic.
  - id: fmu-32
    number: 32
    title: Conditions
    page: https://www.ukrainianlessons.com/fmu32/
    unit: hopes
    words: [yakshcho, yakby, b]
    notes: Episode 32 is about conditional sentences. The key words are our own choice for the topic.
  - id: fmu-33
    number: 33
    title: Family
    page: https://www.ukrainianlessons.com/fmu33/
    unit: family
    words: [rodyna, batko, mama, syn, donka]
    notes: Episode 33 is about family. The key words are our own choice for the topic.
  - id: fmu-34
    number: 34
    title: Jobs, part 2
    page: https://www.ukrainianlessons.com/fmu34/
    unit: job
    words: [firma, dosvid, reziume]
    notes: Episode 34 is one of three on jobs. The key words are our own choice for the topic.
  - id: fmu-35
    number: 35
    title: Jobs, part 3
    page: https://www.ukrainianlessons.com/fmu35/
    unit: job
    words: [spivbesida, kerivnyk, zarplata]
    notes: Episode 35 is one of three on jobs. The key words are our own choice for the topic.
  - id: fmu-36
    number: 36
    title: Dating and love, part 1
    page: https://www.ukrainianlessons.com/fmu36/
    unit: people
    words: [pobachennia, znaiomytysia, sympatychnyi]
    notes: Episode 36 is one of three on dating and love. The key words are our own choice for the topic.
  - id: fmu-37
    number: 37
    title: Dating and love, part 2
    page: https://www.ukrainianlessons.com/fmu37/
    unit: feelings
    words: [pochuttia, podobatysia, potsiluvaty]
    notes: Episode 37 is one of three on dating and love. The key words are our own choice for the topic.
  - id: fmu-38
    number: 38
    title: Dating and love, part 3
    page: https://www.ukrainianlessons.com/fmu38/
    unit: wedding
    words: [kokhannia, kokhanyi, kokhaty]
    notes: Episode 38 is one of three on dating and love. The key words are our own choice for the topic.
  - id: fmu-39
    number: 39
    title: Compliments
    page: https://www.ukrainianlessons.com/fmu39/
    unit: parents
    words: [harnyi, chudovyi, rozumnyi, yakyi]
    notes: Episode 39 is about compliments. The key words are our own choice for the topic.
  - id: fmu-40
    number: 40
    title: Etiquette
    page: https://www.ukrainianlessons.com/fmu40/
    unit: parents
    words: [vy, pan, pani, vybachyty, diakuvaty]
    notes: Episode 40 is about etiquette. The key words are our own choice for the topic.
  - id: fmu-41
    number: 41
    title: Housing
    page: https://www.ukrainianlessons.com/fmu41/
    unit: town
    words: [kvartyra, orenda, budynok, kimnata, poverkh]
    notes: Episode 41 is about housing, as are the four that follow it. The key words are our own choice for the topic.
  - id: fmu-42
    number: 42
    title: Housing, part 2
    page: https://www.ukrainianlessons.com/fmu42/
    unit: flat
    words: [orenduvaty, oholoshennia, variant]
    notes: Episode 42 is one of five on housing. The key words are our own choice for the topic.
  - id: fmu-43
    number: 43
    title: Housing, part 3
    page: https://www.ukrainianlessons.com/fmu43/
    unit: flat
    words: [hospodar, dohovir, umova]
    notes: Episode 43 is one of five on housing. The key words are our own choice for the topic.
  - id: fmu-46
    number: 46
    title: Plurals
    page: https://www.ukrainianlessons.com/fmu46/
    unit: market
    words: [frukt, hrusha, pomidor, ohirok]
    notes: Episode 46 is about plurals. The key words are our own choice for the topic.
  - id: fmu-47
    number: 47
    title: Gardening
    page: https://www.ukrainianlessons.com/fmu47/
    unit: childhood
    words: [horod, sad, rosty]
    notes: Episode 47 is about gardening. The key words are our own choice for the topic.
  - id: fmu-48
    number: 48
    title: Staple foods
    page: https://www.ukrainianlessons.com/fmu48/
    unit: dinner
    words: [khlib, moloko, yaitse, maslo, boroshno]
    notes: Episode 48 is about staple foods. The key words are our own choice for the topic.
  - id: fmu-49
    number: 49
    title: At the market
    page: https://www.ukrainianlessons.com/fmu49/
    unit: market
    words: [rynok, svizhyi, kilohram, ovochi]
    notes: Episode 49 is about the market. The key words are our own choice for the topic.
  - id: fmu-50
    number: 50
    title: Greetings
    page: https://www.ukrainianlessons.com/fmu50/
    unit: greetings
    words: [pryvit, dobryi-den, dobroho-ranku, dobryi-vechir]
    notes: Episode 50 is about greetings. The key words are our own choice for the topic.
  - id: fmu-51
    number: 51
    title: At the hairdresser's
    page: https://www.ukrainianlessons.com/fmu51/
    unit: people
    words: [zachiska, pidstryhty, fen, volossia]
    notes: Episode 51 is about going to the hairdresser's. The key words are our own choice for the topic.
  - id: fmu-52
    number: 52
    title: The body
    page: https://www.ukrainianlessons.com/fmu52/
    unit: health
    words: [holova, ruka, noha, oko, spyna]
    notes: Episode 52 is about the body. The key words are our own choice for the topic.
  - id: fmu-53
    number: 53
    title: Pain
    page: https://www.ukrainianlessons.com/fmu53/
    unit: health
    words: [bolity, horlo, zhyvit, zub, tabletka]
    notes: Episode 53 is about pain. The key words are our own choice for the topic.
  - id: fmu-54
    number: 54
    title: At the doctor's
    page: https://www.ukrainianlessons.com/fmu54/
    unit: health
    words: [likar, poliklinika, khvoryi, pochuvatysia, liky]
    notes: Episode 54 is about seeing a doctor. The key words are our own choice for the topic.
  - id: fmu-55
    number: 55
    title: Driving, part 1
    page: https://www.ukrainianlessons.com/fmu55/
    unit: getting-around
    words: [vodyty, avtomobil, benzyn]
    notes: Episode 55 is one of two on driving. The key words are our own choice for the topic.
  - id: fmu-56
    number: 56
    title: Driving, part 2
    page: https://www.ukrainianlessons.com/fmu56/
    unit: getting-around
    words: [zapravka, stoianka, pryparkuvaty]
    notes: Episode 56 is one of two on driving. The key words are our own choice for the topic.
  - id: fmu-57
    number: 57
    title: Conjugation
    page: https://www.ukrainianlessons.com/fmu57/
    unit: my-day
    words: [chytaty, zhyty, hovoryty, robyty]
    notes: Episode 57 is about conjugating verbs. The key words are our own choice for the topic.
  - id: fmu-58
    number: 58
    title: Daily routine
    page: https://www.ukrainianlessons.com/fmu58/
    unit: my-day
    words: [prokydatysia, snidaty, pratsiuvaty, vecheriaty, spaty]
    notes: Episode 58 is about daily routine. The key words are our own choice for the topic.
  - id: fmu-59
    number: 59
    title: Weekend plans
    page: https://www.ukrainianlessons.com/fmu59/
    unit: plans
    words: [plan, vykhidnyi, zustritysia, poikhaty]
    notes: Episode 59 is about weekend plans. The key words are our own choice for the topic.
  - id: fmu-60
    number: 60
    title: Goodbyes
    page: https://www.ukrainianlessons.com/fmu60/
    unit: greetings
    words: [do-pobachennia, do-zustrichi, pa-pa, na-dobranich]
    notes: Episode 60 is about goodbyes. The key words are our own choice for the topic.
