title: Have you been here before?
situation: Iryna asks where Tom has been in Ukraine so far, and how he liked it.
grammar: past
steps:
  - words: [buty, vchora, ranishe]
  - pattern: Was and were
    text: Ukrainian leaves out "am" and "is", but it does need "was". A man says я **був** and a woman я **була́**. A neuter thing takes **було́**, and ми, ви and вони́ take **були́**, even when ви is one person. The same words mean "have been".
    examples:
      - Я вже був у Льво́ві. = I have already been to Lviv.
      - f> Учо́ра я була́ вдо́ма. = I was at home yesterday.
      - Ви ^були́ тут рані́ше? = Have you been here before?
  - id: 1
    meaning: Учо́ра ми були́ в Оде́сі.
    en: Yesterday we were in Odesa.
    wrong:
      - Yesterday they were in Odesa.
      - We have been to Odesa before.
      - They have been to Odesa before.
    why: Учо́ра is yesterday, and були́ is the form for ми.
  - id: 2
    fill: Моя́ ді́вчина вже _була́_ в Кана́ді.
    en: My girlfriend has already been to Canada.
    wrong:
      був: Був is for a man.
      було́: Було́ is for a neuter thing.
      були́: Були́ is for several people, or for ви.
    why: Ді́вчина is feminine, so the form is була́.
  - id: 3
    listen: Рані́ше тут був банк.
    en: There used to be a bank here.
    wrong:
      - Рані́ше там був банк.
      - Рані́ше тут був парк.
      - Рані́ше там був парк.
    why: Рані́ше with був tells you what used to be. Банк is masculine, so it takes був.
  - words: [vpershe, kolys, tsikavo, harno]
  - pattern: How was it?
    text: To say how something was, put **було́** with a word in **-о**. There is no word for "it". In a question, **коли́сь** means "ever", and in a statement "once".
    examples:
      - Там було́ ду́же га́рно. = It was very beautiful there.
      - Ти коли́сь ^був у Ки́єві? = Have you ever been to Kyiv?
      - Ні, я тут упе́рше. = No, this is my first time here.
  - id: 4
    say: f> Я вже була́ у Льво́ві, а в Ки́єві я впе́рше.
    en: I have been to Lviv already, but this is my first time in Kyiv.
    ask: Which city is new to her?
    right: Kyiv
    wrong:
      - Lviv
    why: Впе́рше means for the first time, and it goes with в Ки́єві.
  - id: 5
    fill: Учо́ра _було́_ ду́же ціка́во.
    en: It was very interesting yesterday.
    wrong:
      був: Був needs a man or a masculine noun.
      була́: Була́ needs a woman or a feminine noun.
      були́: Були́ needs several people, or ви.
    why: Nobody is named, so "it was" is було́.
  - dialogue: Where have you been?
    lines:
      - Іри́на> То́ме, ви рані́ше ^були́ в Украї́ні? = Tom, have you been to Ukraine before?
      - Том> Ні, я тут упе́рше. Але́ вже був у Льво́ві. = No, this is my first time here. But I have already been to Lviv.
      - Іри́на> Спра́вді? Ну і як? = Really? And how was it?
      - Том> Там ду́же га́рно. І було́ ціка́во! = It's very beautiful there. And it was interesting!
      - Іри́на> А в Оде́сі коли́сь ^були́? = And have you ever been to Odesa?
      - Том> Ще ні. Але́ вчо́ра я був ду́же дале́ко. = Not yet. But yesterday I went a very long way.
      - Окса́на> Він про́сто впе́рше був у метро́. = It was just his first time on the metro.
      - Том> Там теж га́рно. Ті́льки де там ви́хід? = It's beautiful there too. Only where is the exit?
  - id: 6
    say: f> Ви коли́сь ^були́ у Льво́ві?
    en: Have you ever been to Lviv?
    ask: You have, and you liked it. What do you answer?
    right: Так, там було́ га́рно.
    wrong:
      - Так, я тут упе́рше.
    why: Там було́ га́рно is "it was beautiful there". Я тут упе́рше is "this is my first time here".
  - id: 7
    tiles: Ти коли́сь ^була́ в Кана́ді?
    also:
      - (Ти) була́ коли́сь в Кана́ді?
      - Коли́сь (ти) була́ в Кана́ді?
      - (Ти) <в Кана́ді ~ коли́сь> була́?
      - (Ти) була́ в Кана́ді коли́сь?
    en: Have you ever been to Canada? (informal, to a woman)
    extra: [був, учо́ра]
    why: Коли́сь is "ever", and a woman is asked with була́.
  - id: 8
    tiles: Мій дя́дько рані́ше був одру́жений.
    also:
      - Рані́ше мій дя́дько був одру́жений.
      - Мій дя́дько був <рані́ше ~ одру́жений>.
    en: My uncle used to be married.
    extra: [була́, одру́жена]
    why: Рані́ше був is "used to be". Дя́дько is a man, so the form is був.
  - id: 9
    type: Я <тут ~ упе́рше>.
    also:
      - Я <тут ~ пе́рший раз>.
      - Впе́рше я тут.
    en: I'm here for the first time.
    why: You are here now, so there is no word for "am".
    mistakes:
      Я був тут упе́рше: Був is "was". You are here now, so leave it out.
  - id: 10
    dictation: Там було́ га́рно й ціка́во.
    en: It was beautiful and interesting there.
    why: Було́ is stressed at the end. The last о of га́рно and ціка́во is unstressed, but stays a clear о.
  - id: 11
    type: <Учо́ра ~ я> (був/була́) удо́ма.
    also:
      - (Я) (був/була́) <вчо́ра ~ вдо́ма>.
      - <Вчо́ра ~ (я)> вдо́ма (був/була́).
      - Вчо́ра (був/була́) вдо́ма.
      - <Учо́ра ~ я> <(був/була́) ~ до́ма>.
    en: Yesterday I was at home.
    why: A man says був and a woman була́.
    mistakes:
      Учо́ра я вдо́ма: "The past needs its verb: був for a man, була́ for a woman."
  - id: 12
    fill: Це _ціка́во_! А ви там були́?
    en: That's interesting! And have you been there?
    wrong:
      ціка́вий: Ціка́вий needs a masculine noun to describe.
      ціка́ва: Ціка́ва needs a feminine noun to describe.
    why: On its own, "it's interesting" ends in -о.
    grammar: adjectives
  - id: 13
    type: Дя́кую, (|це) було́ ду́же ціка́во.
    also:
      - (Дя́кую|Спаси́бі) (|вам|тобі́), (|це) <було́ ~ ду́же ціка́во>.
    en: Thank you, it was very interesting.
    why: '"It was" is just було́, whoever is speaking.'
    mistakes:
      Дя́кую, був ду́же ціка́во: With a word in -о, "it was" is було́.
