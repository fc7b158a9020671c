title: Ukrainian Lessons Podcast, later seasons
summary: Anna Ohoiko's podcast goes on. Most of these episodes are from its second season, under short titles of our own.
level: A2
publisher: Ukrainian Lessons
home: https://www.ukrainianlessons.com/thepodcast/
feed: https://feeds.buzzsprout.com/1370836.rss
appleId: 1128346151
prefix: ULP
episodes:
  - id: ulp-42
    number: 42
    title: Home and plurals, part 1
    page: https://www.ukrainianlessons.com/episode42/
    unit: flat
    words: [kvartyra, vitalnia, kimnata, zatyshnyi]
    notes: Episode 42 is one of three on home, pets and plurals. The key words are our own choice for the topic.
  - id: ulp-43
    number: 43
    title: Home and plurals, part 2
    page: https://www.ukrainianlessons.com/episode43/
    unit: flat
    words: [polytsia, kylym, mebli, zruchnyi]
    notes: Episode 43 is one of three on home, pets and plurals. The key words are our own choice for the topic.
  - id: ulp-44
    number: 44
    title: Home and plurals, part 3
    page: https://www.ukrainianlessons.com/episode44/
    unit: flat
    words: [pes, kit, susid, dim]
    notes: Episode 44 is one of three on home, pets and plurals. The key words are our own choice for the topic.
  - id: ulp-46
    number: 46
    title: Food and the genitive, part 1
    page: https://www.ukrainianlessons.com/episode46/
    unit: cooking
    words: [pachka, banka, kilohram, polovyna]
    notes: Episode 46 is one of four on food and the genitive. The key words are our own choice for the topic.
  - id: ulp-47
    number: 47
    title: Food and the genitive, part 2
    page: https://www.ukrainianlessons.com/episode47/
    unit: cooking
    words: [bazar, chasnyk, hryb, svizhyi]
    notes: Episode 47 is one of four on food and the genitive. The key words are our own choice for the topic.
  - id: ulp-49
    number: 49
    title: Making syrnyky
    page: https://www.ukrainianlessons.com/episode49/
    unit: cooking
    words: [syr, boroshno, zmishaty, smazhyty, skovoridka]
    notes: Episode 49 is about making syrnyky, and the genitive. The key words are our own choice for the topic.
  - id: ulp-51
    number: 51
    title: Technology and the dative, part 1
    page: https://www.ukrainianlessons.com/episode51/
    unit: messages
    words: [ekran, zastosunok, zariadyty, parol]
    notes: Episode 51 is one of three on technology and the dative. The key words are our own choice for the topic.
  - id: ulp-52
    number: 52
    title: Technology and the dative, part 2
    page: https://www.ukrainianlessons.com/episode52/
    unit: messages
    words: [povidomlennia, nadislaty, chat, vidpovisty]
    notes: Episode 52 is one of three on technology and the dative. The key words are our own choice for the topic.
  - id: ulp-53
    number: 53
    title: Technology and the dative, part 3
    page: https://www.ukrainianlessons.com/episode53/
    unit: choosing
    words: [tekhnika, navushnyky, rekomenduvaty]
    notes: Episode 53 is one of three on technology and the dative. The key words are our own choice for the topic.
  - id: ulp-54
    number: 54
    title: Saying thank you
    page: https://www.ukrainianlessons.com/episode54/
    unit: volunteering
    words: [podiakuvaty, vdiachnyi, shchyro, zavdiaky]
    notes: Episode 54 is about thanking people. The key words are our own choice for the topic.
  - id: ulp-59
    number: 59
    title: Verbs of motion
    page: https://www.ukrainianlessons.com/episode59/
    unit: getting-around
    words: [ity, khodyty, yikhaty, yizdyty]
    notes: Episode 59 is about the verbs of motion. The key words are our own choice for the topic.
  - id: ulp-69
    number: 69
    title: Calling people by name
    page: https://www.ukrainianlessons.com/episode69/
    unit: wedding
    words: [pan, pani, liubyi, kokhanyi]
    notes: Episode 69 is about the vocative. The key words are our own choice for the topic.
  - id: ulp-71
    number: 71
    title: The history of Ukraine
    page: https://www.ukrainianlessons.com/episode71/
    unit: childhood
    words: [istoriia, stolittia, istorychnyi, korol]
    notes: Episode 71 is one of a series on the history of Ukraine. The key words are our own choice for the topic.
  - id: ulp-84
    number: 84
    title: At the bank
    page: https://www.ukrainianlessons.com/episode84/
    unit: paperwork
    words: [bank, rakhunok, valiuta, bankomat]
    notes: Episode 84 is about going to the bank. The key words are our own choice for the topic. It is from a later season, and is harder than this course.
  - id: ulp-101
    number: 101
    title: Being ill
    page: https://www.ukrainianlessons.com/episode101/
    unit: keeping-well
    words: [zakhvority, zastuda, likuvaty, oduzhaty]
    notes: Episode 101 is one of three on illness and the doctor. The key words are our own choice for the topic. It is from a later season, and is harder than this course.
  - id: ulp-112
    number: 112
    title: Varenyky
    page: https://www.ukrainianlessons.com/episode112/
    unit: cooking
    words: [varenyky, tisto, varyty, vyshnia]
    notes: Episode 112 is about varenyky. The key words are our own choice for the topic. It is from a later season, and is harder than this course.
  - id: ulp-113
    number: 113
    title: Embroidery
    page: https://www.ukrainianlessons.com/episode113/
    unit: wedding
    words: [vyshyvanka, vyshyvaty, tradytsiinyi]
    notes: Episode 113 is about embroidery. The key words are our own choice for the topic. It is from a later season, and is harder than this course.
  - id: ulp-118
    number: 118
    title: A Ukrainian wedding
    page: https://www.ukrainianlessons.com/episode118/
    unit: wedding
    words: [vesillia, korovai, molodiata, zvychai]
    notes: Episode 118 is about weddings. The key words are our own choice for the topic. It is from a later season, and is harder than this course.
