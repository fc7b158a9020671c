title: Working from home
situation: Tom works for his Canadian clients from Oksana's kitchen, and Vasyl doubts that this is a real job.
grammar: first-conjugation
steps:
  - words: [pochynaty, zakinchuvaty, pererva, onlain]
  - pattern: Starting and finishing
    text: "To say what you start or finish doing, add the dictionary form of the second verb. Only the first verb changes. Почина́ти goes like чита́ти, and закі́нчувати loses its **-ва-**, as працюва́ти does: закі́нчу**ю**, закі́нчу**єш**, закі́нчу**є**."
    examples:
      - Я почина́ю працюва́ти вдень. = I start work in the afternoon.
      - Коли́ ви закі́нчуєте працюва́ти? = When do you finish work?
      - У ме́не за́раз пере́рва. = I'm on a break now.
  - id: 1
    meaning: f> Сього́дні ми закі́нчуємо пі́зно.
    en: We finish late today.
    wrong:
      - We start late today.
      - We finish early today.
      - We start early today.
    why: Закі́нчуємо is "we finish", and пі́зно is late.
  - id: 2
    fill: Окса́на почина́є _працюва́ти_ ра́но.
    en: Oksana starts work early.
    wrong:
      працю́є: Почина́є already shows who. The second verb keeps its dictionary form.
      працю́ють: Працю́ють goes with вони́. After почина́є the verb keeps its dictionary form.
    why: After почина́ти the next verb ends in -ти.
  - id: 3
    listen: Ти працю́єш онла́йн?
    en: Do you work online?
    wrong:
      - Ви працю́єте онла́йн?
      - Ти працю́єш уве́чері?
      - Ви працю́єте вве́чері?
    why: Онла́йн is the English word, stressed at the end, and it never changes.
  - words: [kompaniia, biznes, kliient, zarplata, prohrama, vykorystovuvaty]
  - id: 4
    say: f> Компа́нія мале́нька, але́ зарпла́та норма́льна.
    en: The company is small, but the pay is decent.
    ask: What does she say?
    right: The firm is small and the pay is decent
    wrong:
      - The firm is big and the pay is decent
      - The firm is small and the pay is poor
      - The firm is big and the pay is poor
    why: Компа́нія is the firm and зарпла́та the pay. Норма́льна is mild praise.
    grammar: adjectives
  - id: 5
    fill: Наш кліє́нт _використо́вує_ ті́льки телефо́н.
    en: Our client uses only a phone.
    wrong:
      використо́вую: That form goes with я.
      використо́вуєш: That form goes with ти.
      використо́вують: That form goes with вони́.
    why: Використо́вувати loses its -ва- too, and the він form ends in -є.
  - id: 6
    tiles: У не́ї мале́нький бі́знес, і вона́ щасли́ва.
    also:
      - У не́ї бі́знес мале́нький, і вона́ щасли́ва.
    en: She has a small business, and she is happy.
    extra: [мале́нька, ньо́го]
    why: Бі́знес is masculine, so it is мале́нький, whoever owns it.
    grammar: having
  - dialogue: Is that a job?
    lines:
      - Васи́ль> То́ме, ви ще вдо́ма? А коли́ ви почина́єте працюва́ти? = Tom, are you still at home? When do you start work?
      - Том> Я вже працю́ю, онла́йн. Про́сто за́раз пере́рва. = I'm already working, online. It's just that I'm on a break now.
      - Васи́ль> Хіба́ це робо́та? А де компа́нія? Де кліє́нт? = You call that a job? Where is the company? Where is the client?
      - Том> Компа́нія в Кана́ді. Кліє́нт тако́ж, у ньо́го там бі́знес. = The company is in Canada. So is the client, he has a business there.
      - Васи́ль> Ціка́во. А що це ви використо́вуєте? = Interesting. And what's that you're using?
      - Том> Це на́ша нова́ програ́ма. Я закі́нчую пі́зно, але́ зарпла́та норма́льна. = It's our new program. I finish late, but the pay is decent.
      - Васи́ль> Є зарпла́та? От тепе́р я ба́чу, що це робо́та! = There's pay? Now I can see that it's a job!
  - id: 7
    say: f> Коли́ ви закі́нчуєте?
    en: When do you finish?
    ask: You finish in the evening. What do you answer?
    right: Зазвича́й уве́чері.
    wrong:
      - Зазвича́й ура́нці.
      - Зазвича́й удо́ма.
      - Зазвича́й онла́йн.
    why: Коли́ asks for a time, and уве́чері is in the evening.
    grammar: time
  - id: 8
    tiles: Наш нови́й кліє́нт — приє́мна люди́на.
    also:
      - Наш нови́й кліє́нт — люди́на приє́мна.
      - Нови́й наш кліє́нт — приє́мна люди́на.
    en: Our new client is a pleasant person.
    extra: [приє́мний, нова́]
    why: Нови́й matches кліє́нт, and приє́мна matches люди́на.
    grammar: adjectives
  - id: 9
    type: Коли́ (в те́бе|у вас) пере́рва?
    also:
      - У (те́бе|вас) коли́ пере́рва?
      - Коли́ (твоя́|ва́ша) пере́рва?
      - Коли́ пере́рва (в те́бе|у вас)?
      - О котрі́й (|годи́ні) (в те́бе|у вас) пере́рва?
    en: When is your break?
    why: A break is something that you have, so ask with в те́бе or у вас.
    grammar: having
  - id: 10
    tiles: Програ́ма нова́, але́ вона́ не працю́є.
    also:
      - <Програ́ма ~ нова́>, але́ (вона́) не працю́є.
    en: The program is new, but it doesn't work.
    extra: [воно́, нови́й]
    why: Програ́ма is feminine, so "it" is вона́.
    grammar: gender
  - id: 11
    type: (Я) <почина́ю ~ ра́но>, (а|і) <закі́нчую ~ пі́зно>.
    also:
      - (Я) (почина́ю|розпочина́ю) (|працюва́ти) ра́но, (а|і) (закі́нчую|заве́ршую) пі́зно.
      - Почина́ю я ра́но, (а|і) закі́нчую пі́зно.
    en: I start early and finish late.
    why: Both verbs end in -ю with я, and закі́нчувати loses its -ва-.
  - id: 15
    tiles: От і все, я вже закі́нчую.
    also:
      - От і все, (я) <вже ~ закі́нчую>.
    en: That's it, I'm just finishing.
    extra: [почина́ю, закі́нчує]
    why: От і все rounds something off, and вже says that the end has come.
  - id: 12
    dictation: Я використо́вую телефо́н, коли́ працю́ю.
    en: I use a phone when I work.
    why: Використо́вую is stressed on its -сто-.
  - id: 13
    type: Робо́та ціка́ва, (і|а) зарпла́та норма́льна.
    also:
      - Робо́та ціка́ва, (і|а) (зарпла́та|платня́|зарплатня́) (норма́льна|непога́на|присто́йна|гі́дна).
    en: The job is interesting and the pay is decent.
    why: Both nouns are feminine, so both adjectives end in -а.
    grammar: adjectives
  - id: 14
    tiles: Це молода́ компа́нія, але́ вже відо́ма.
    also:
      - Це компа́нія молода́, але́ вже відо́ма.
      - Це молода́, але́ вже відо́ма компа́нія.
      - Компа́нія молода́, але́ вже відо́ма.
    en: It's a young company, but already well known.
    extra: [молоди́й, відо́мий]
    why: Both adjectives match компа́нія.
    grammar: adjectives
