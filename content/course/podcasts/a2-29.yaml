title: Further Along the Path
summary: Longer scenes with the people of the course, at nearly natural speed. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-keeping-well
    title: Twelve kilometres a day
    unit: keeping-well
    words: [tysk, varto, trenuvatysia, skhudnuty, diieta, bih]
    notes: A month ago Oksana gave her father a sports watch, and its figures are remarkable. Listen for advice with ва́рто and слід, and for regrets with тре́ба було́.
    lines:
      - Окса́на> Та́ту, сіда́й. Сього́дні я не до́нька, а лі́карка, і ти в ме́не на прийо́мі. = Dad, sit down. Today I'm not your daughter but a doctor, and you have an appointment with me.
      - Васи́ль> Наві́що? Я не хворі́ю й ні на що не ска́ржуся. = What for? I'm not ill, and I'm not complaining about anything.
      - Іри́на> Учо́ра ти ска́ржився на спи́ну, на шлу́нок і на мою́ діє́ту. = Yesterday you complained about your back, your stomach and my diet.
      - Окса́на> Мі́сяць тому́ я подарува́ла тобі́ спорти́вний годи́нник. Ти його́ ^но́сиш? = A month ago I gave you a sports watch. Do you wear it?
      - Васи́ль> Годи́нник працю́є щодня́. Мо́жеш переві́рити, усе́ є в телефо́ні. = The watch works every day. You can check, it's all on the phone.
      - Окса́на> За́раз подивлю́ся. Понеді́лок — де́сять кіломе́трів. Вівто́рок — двана́дцять! = Let me look. Monday, ten kilometres. Tuesday, twelve!
      - Васи́ль> Ти ж сама́ каза́ла, що в моє́му ві́ці важли́во тренува́тися. = You said yourself that at my age it's important to exercise.
      - Окса́на> Я ра́дила гуля́ти в па́рку. А тут біг, і ду́же швидки́й. Колі́на не ^боля́ть? = I advised walking in the park. But this is running, and very fast running. Don't your knees hurt?
      - Васи́ль> Зо́всім ні. Я на́віть не відчува́ю, що бі́гаю. = Not at all. I don't even feel that I'm running.
      - Іри́на> Ціка́во. А коли́ ліфт не працю́є, ти пів годи́ни не мо́жеш ди́хати. = Interesting. Yet when the lift isn't working, you can't breathe for half an hour.
      - Окса́на> І тиск у те́бе таки́й са́мий. А на скі́льки ти схуд? = And your blood pressure is just the same. How much weight have you lost?
      - "Васи́ль> На мі́нус два кілогра́ми. Це, мабу́ть, че́рез діє́ту: я від не́ї голо́дний. = Minus two kilos. It's probably because of the diet: it makes me hungry."
      - Окса́на> Чека́й. У се́реду о шо́стій ра́нку в те́бе було́ пла́вання. Де? = Wait. On Wednesday at six in the morning you went swimming. Where?
      - Васи́ль> У се́реду? Ну, у басе́йні, звича́йно. Там ду́же до́брий тре́нер. = On Wednesday? Well, at the pool, of course. They have a very good coach.
      - Окса́на> На ма́пі це фонта́н. Та́ту, ти купа́вся у ^фонта́ні? = On the map it's a fountain. Dad, did you go swimming in a fountain?
      - Васи́ль> Він не ду́же глибо́кий. І холо́дна вода́ — чудо́вий за́сіб від засту́ди. = It isn't very deep. And cold water is a wonderful remedy for colds.
      - Іри́на> У се́реду о шо́стій ти спав. Я це до́бре чу́ла, і сусі́ди теж. = On Wednesday at six you were asleep. I could hear it well, and so could the neighbours.
      - Окса́на> А ще ти зупиня́єшся бі́ля ко́жного де́рева. Тобі́ ^ва́жко ди́хати? = And you stop at every tree as well. Is it hard for you to breathe?
      - Васи́ль> Ні, я про́сто люблю́ приро́ду. Ка́жуть, що це кори́сно. = No, I just love nature. They say that it's good for you.
      - Окса́на> А вчо́ра ти со́рок хвили́н сиді́в пе́ред магази́ном, де продаю́ть ковбасу́. = And yesterday you sat for forty minutes in front of a shop that sells sausage.
      - Іри́на> А ось це вже схо́же на мого́ чолові́ка. = Now that does sound like my husband.
      - Окса́на> По́тім ти побі́г за кото́м. Та́ту, покажи́ ру́ку. Де годи́нник? = Then you ran after a cat. Dad, show me your wrist. Where is the watch?
      - Васи́ль> Він за́раз на тренува́нні. Ско́ро пове́рнеться. = It's out on a workout at the moment. It will be back soon.
      - Іри́на> Васи́лю, тобі́ кра́ще розповісти́ все само́му. І терміно́во. = Vasyl, you had better tell us everything yourself. And at once.
      - Васи́ль> Ну до́бре. У на́шого сусі́да є пес. Молоди́й, здоро́вий, ніко́ли не хворі́є. = Oh, all right. Our neighbour has a dog. Young, healthy, never ill.
      - Окса́на> І мій подару́нок уже́ мі́сяць ви́сить у ньо́го на ши́ї? = And my present has been hanging round his neck for a month?
      - Васи́ль> Ті́льки вра́нці й уве́чері. Я не хоті́в, щоб ти хвилюва́лася. = Only in the morning and the evening. I didn't want you to worry.
      - Окса́на> А я пока́зувала твої́ результа́ти коле́гам! Я так тобо́ю пиша́лася! = And I have been showing your results to my colleagues! I was so proud of you!
      - Васи́ль> Не ва́рто було́. Хоча́ пес спра́вді молоде́ць. = You shouldn't have. Although the dog really has done well.
      - Іри́на> Тре́ба було́ ви́брати кота́. Він ці́лий день лежи́ть на дива́ні, так са́мо, як ти. = You should have chosen the cat. He lies on the sofa all day, just as you do.
      - Васи́ль> До ре́чі, як у пса се́рце? Сусі́д ду́же хо́че зна́ти. = By the way, how is the dog's heart? The neighbour is very keen to know.
      - "Окса́на> Чудо́ве. Мій найкра́щий паціє́нт: ні сигаре́т, ні алкого́лю, щодня́ спорт. = Excellent. He's my best patient: no cigarettes, no alcohol, and exercise every day."
      - Васи́ль> От ба́чиш! Твій подару́нок уже́ кому́сь допомі́г. = There you are! Your present has helped somebody already.
      - Окса́на> Та́ту, це серйо́зно. Я хо́чу, щоб ти танцюва́в на моє́му весі́ллі. = Dad, this is serious. I want you to dance at my wedding.
      - Васи́ль> Я зна́ю. Але́ я нена́виджу спортза́л, і гуля́ти само́му ну́дно. = I know. But I hate the gym, and walking alone is dull.
      - Окса́на> Тоді́ тобі́ слід гуля́ти з ним. Дві́чі на день, щора́нку й щове́чора. = Then you ought to walk with him. Twice a day, every morning and every evening.
      - Васи́ль> Із псом? Двана́дцять кіломе́трів? Мені́ потрі́бен лікарня́ний! = With the dog? Twelve kilometres? I need a sick note!
      - Окса́на> Почне́ш із трьох. Че́рез ти́ждень бу́де ле́гше, і мо́жна бу́де дода́ти ще оди́н. = You'll start with three. In a week it will be easier, and you'll be able to add another.
      - "Іри́на> А я що́йно написа́ла сусі́дові. Він ду́же ра́дий: тре́нер чека́є бі́ля під'ї́зду. = And I have just written to the neighbour. He is delighted: your coach is waiting at the front door."
      - Васи́ль> Іду́, іду́. А у фонта́н теж тре́ба бу́де? = I'm going, I'm going. Will I have to go in the fountain too?
      - Окса́на> У фонта́н не ра́джу. І жо́дної ковбаси́! Ви дво́є тепе́р на діє́ті. = I don't advise the fountain. And no sausage! The two of you are on a diet now.
