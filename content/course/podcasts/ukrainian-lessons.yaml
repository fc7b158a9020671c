title: Ukrainian Lessons Podcast
summary: Anna Ohoiko's podcast for learners. These episodes are from its first season, for beginners, under short titles of our own.
level: A1
publisher: Ukrainian Lessons
home: https://www.ukrainianlessons.com/thepodcast/
feed: https://feeds.buzzsprout.com/1370836.rss
appleId: 1128346151
prefix: ULP
episodes:
  - id: ulp-1
    number: 1
    title: Informal greetings
    page: https://www.ukrainianlessons.com/episode1/
    unit: greetings
    words: [pryvit, yak-spravy, dobre, chudovo, pa-pa]
    notes: Episode 1 is about informal greetings. The key words are our own choice for the topic.
  - id: ulp-2
    number: 2
    title: Formal greetings and goodbyes
    page: https://www.ukrainianlessons.com/episode2/
    unit: greetings
    words: [dobryi-den, dobroho-ranku, dobryi-vechir, do-pobachennia, vy]
    notes: Episode 2 is about formal greetings, goodbyes and pronouns. The key words are our own choice for the topic.
  - id: ulp-3
    number: 3
    title: Introducing yourself
    page: https://www.ukrainianlessons.com/episode3/
    unit: introductions
    words: [mene-zvaty, zvaty, pryiemno, imia]
    notes: Episode 3 is about introductions. The key words are our own choice for the topic.
  - id: ulp-4
    number: 4
    title: Where you are from
    page: https://www.ukrainianlessons.com/episode4/
    unit: introductions
    words: [zvidky, kraina, misto, zhyty]
    notes: Episode 4 is about where you come from and where you live. The key words are our own choice for the topic.
  - id: ulp-5
    number: 5
    title: Numbers from 1 to 20
    page: https://www.ukrainianlessons.com/episode5/
    unit: market
    words: [odyn, try, chotyry, desiat, dvadtsiat]
    notes: Episode 5 is about the numbers from 1 to 20, and the letter и. The key words are our own choice for the topic.
  - id: ulp-6
    number: 6
    title: Family, and saying "I have"
    page: https://www.ukrainianlessons.com/episode6/
    unit: family
    words: [ye, simia, brat, sestra, dytyna]
    notes: Episode 6 is about family, and how to say "I have". The key words are our own choice for the topic.
  - id: ulp-7
    number: 7
    title: Family and possessives
    page: https://www.ukrainianlessons.com/episode7/
    unit: family
    words: [mii, tvii, nash, batky, babusia]
    notes: Episode 7 is about family and possessives. The key words are our own choice for the topic.
  - id: ulp-8
    number: 8
    title: Jobs
    page: https://www.ukrainianlessons.com/episode8/
    unit: my-day
    words: [pratsiuvaty, robota, likar, vchytelka, prohramist]
    notes: Episode 8 is about jobs. The key words are our own choice for the topic.
  - id: ulp-9
    number: 9
    title: Prices at the market
    page: https://www.ukrainianlessons.com/episode9/
    unit: market
    words: [rynok, skilky, koshtuvaty, hryvnia, tsina]
    notes: Episode 9 is about prices and the market. The key words are our own choice for the topic.
  - id: ulp-11
    number: 11
    title: Ordering drinks
    page: https://www.ukrainianlessons.com/episode11/
    unit: cafe
    words: [kava, chai, sik, khotity, pyty]
    notes: Episode 11 is about ordering drinks. The key words are our own choice for the topic.
  - id: ulp-12
    number: 12
    title: Ordering food
    page: https://www.ukrainianlessons.com/episode12/
    unit: cafe
    words: [zamovyty, meniu, strava, salat, rakhunok]
    notes: Episode 12 is about ordering food. The key words are our own choice for the topic.
  - id: ulp-13
    number: 13
    title: Food
    page: https://www.ukrainianlessons.com/episode13/
    unit: dinner
    words: [yisty, borshch, varenyky, smachno, vecheria]
    notes: Episode 13 is about food. The key words are our own choice for the topic.
  - id: ulp-14
    number: 14
    title: What you like
    page: https://www.ukrainianlessons.com/episode14/
    unit: birthday
    words: [podobatysia, liubyty, uliublenyi, naibilshe]
    notes: Episode 14 is about saying what you like. The key words are our own choice for the topic.
  - id: ulp-15
    number: 15
    title: Days, months and seasons
    page: https://www.ukrainianlessons.com/episode15/
    unit: leisure
    words: [tyzhden, misiats, pora-roku, vesna, lito]
    notes: Episode 15 is about days, months and seasons. The key words are our own choice for the topic.
  - id: ulp-16
    number: 16
    title: The weather
    page: https://www.ukrainianlessons.com/episode16/
    unit: video-call
    words: [pohoda, teplo, kholodno, doshch, sontse]
    notes: Episode 16 is about the weather. The key words are our own choice for the topic.
  - id: ulp-17
    number: 17
    title: Where things are
    page: https://www.ukrainianlessons.com/episode17/
    unit: town
    words: [de, bilia, zliva, sprava, stoiaty]
    notes: Episode 17 is about saying where things are. The key words are our own choice for the topic.
  - id: ulp-18
    number: 18
    title: Directions
    page: https://www.ukrainianlessons.com/episode18/
    unit: town
    words: [priamo, livoruch, pravoruch, povernuty, ity]
    notes: Episode 18 is about directions. The key words are our own choice for the topic.
  - id: ulp-19
    number: 19
    title: Phone numbers
    page: https://www.ukrainianlessons.com/episode19/
    unit: introductions
    words: [telefon, nul, piat, sim, deviat]
    notes: Episode 19 is about phone numbers. The key words are our own choice for the topic.
  - id: ulp-21
    number: 21
    title: Languages
    page: https://www.ukrainianlessons.com/episode21/
    unit: my-day
    words: [mova, rozmovliaty, vyvchaty, ukrainskoiu, anhliiskoiu]
    notes: Episode 21 is about languages. The key words are our own choice for the topic.
  - id: ulp-22
    number: 22
    title: Verbs of the first conjugation
    page: https://www.ukrainianlessons.com/episode22/
    unit: my-day
    words: [chytaty, znaty, pratsiuvaty, slukhaty, pysaty]
    notes: Episode 22 is about verbs of the first conjugation. The key words are our own choice for the topic.
  - id: ulp-23
    number: 23
    title: New Year and Christmas
    page: https://www.ukrainianlessons.com/episode23/
    unit: holiday
    words: [novyi-rik, rizdvo, sviato, yalynka, sviatkuvaty]
    notes: Episode 23 is about New Year and Christmas. The key words are our own choice for the topic.
  - id: ulp-24
    number: 24
    title: Verbs of the second conjugation
    page: https://www.ukrainianlessons.com/episode24/
    unit: my-day
    words: [hovoryty, robyty, bachyty, sydity]
    notes: Episode 24 is about verbs of the second conjugation. The key words are our own choice for the topic.
  - id: ulp-25
    number: 25
    title: Colours
    page: https://www.ukrainianlessons.com/episode25/
    unit: clothes
    words: [kolir, chervonyi, synii, zhovtyi, chornyi]
    notes: Episode 25 is about colours, and the letter р. The key words are our own choice for the topic.
  - id: ulp-26
    number: 26
    title: Travel and the past tense, part 1
    page: https://www.ukrainianlessons.com/episode26/
    unit: video-call
    words: [buty, vchora, mynulyi, podorozhuvaty, yizdyty]
    notes: Episode 26 is about travel and the past tense. The key words are our own choice for the topic.
  - id: ulp-27
    number: 27
    title: Travel and the past tense, part 2
    page: https://www.ukrainianlessons.com/episode27/
    unit: leisure
    words: [vidpustka, za-kordonom, more, hora, nedavno]
    notes: Episode 27 is about travel and the past tense. The key words are our own choice for the topic.
  - id: ulp-28
    number: 28
    title: Weekend plans and the future
    page: https://www.ukrainianlessons.com/episode28/
    unit: plans
    words: [plan, vykhidnyi, subota, nedilia, nastupnyi]
    notes: Episode 28 is about weekend plans and the future tense. The key words are our own choice for the topic.
  - id: ulp-29
    number: 29
    title: Love
    page: https://www.ukrainianlessons.com/episode29/
    unit: video-call
    words: [kokhaty, liubyty, tsiluvaty, obiimaty]
    notes: Episode 29 is about love. The key words are our own choice for the topic.
  - id: ulp-31
    number: 31
    title: In a shoe shop
    page: https://www.ukrainianlessons.com/episode31/
    unit: clothes
    words: [vzuttia, rozmir, prymiriaty, mahazyn]
    notes: Episode 31 is about shopping for shoes. The key words are our own choice for the topic.
  - id: ulp-32
    number: 32
    title: Clothes and the accusative
    page: https://www.ukrainianlessons.com/episode32/
    unit: clothes
    words: [odiah, suknia, sorochka, kurtka, odiahaty]
    notes: Episode 32 is about clothes and the accusative case. The key words are our own choice for the topic.
  - id: ulp-33
    number: 33
    title: Books and the accusative
    page: https://www.ukrainianlessons.com/episode33/
    unit: cafe
    words: [knyzhka, chytaty, tsikavyi, shukaty]
    notes: Episode 33 is about books and the accusative case. The key words are our own choice for the topic.
  - id: ulp-34
    number: 34
    title: The cinema and perfective verbs
    page: https://www.ukrainianlessons.com/episode34/
    unit: plans
    words: [kino, film, kvytok, pity, pobachyty]
    notes: Episode 34 is about the cinema and perfective verbs. The key words are our own choice for the topic.
  - id: ulp-35
    number: 35
    title: Question words
    page: https://www.ukrainianlessons.com/episode35/
    unit: train
    words: [khto, shcho, de, koly, chomu, kudy]
    notes: Episode 35 is about question words. The key words are our own choice for the topic.
