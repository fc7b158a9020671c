title: On the Path
summary: Short, slow scenes with the people of the course, one for each unit after the alphabet, with a transcript. The voices are synthetic.
level: A1
publisher: Stezhka
episodes:
  - id: path-greetings
    title: A café called Open
    unit: greetings
    words: [vidchyneno, zachyneno, oznachaty, rozumity, povtoryty]
    notes: Oksana rings to find out where Tom has got to. He has read the name on the café door very carefully. Listen for how she asks him to say it again.
    lines:
      - Окса́на> Алло́! Приві́т! Як спра́ви? = Hello! Hi! How are things?
      - Том> До́бре, дя́кую. А ти як? = Fine, thanks. And how are you?
      - Окса́на> Теж до́бре. Де ти за́раз? = Fine too. Where are you now?
      - Том> Я вже тут. Це кафе́ «Відчи́нено». = I'm here already. It's the Open Café.
      - Окса́на> Ви́бач, я не розумі́ю. Повтори́, будь ла́ска. = Sorry, I don't understand. Say that again, please.
      - Том> Кафе́ «Відчи́нено». Ось вхід, а ось сло́во «відчи́нено». = The Open Café. Here is the entrance, and here is the word "open".
      - Окса́на> А що там ще? = And what else is there?
      - Том> Апте́ка «Відчи́нено». І банк «Відчи́нено»! = The Open Pharmacy. And the Open Bank!
      - Окса́на> А що це означа́є? = And what does that mean?
      - Том> Не зна́ю. = I don't know.
      - Окса́на> «Відчи́нено» означа́є «мо́жна». А «зачи́нено» — «не мо́жна». = "Open" means "you may". And "closed" means "you may not".
      - Том> Розумі́ю! Дя́кую. = I understand! Thank you.
      - Окса́на> Чудо́во. А де ти? = Great. So where are you?
      - Том> Не зна́ю. Тут парк і метро́ «Вхід». = I don't know. There's a park here, and the Entrance metro station.
  - id: path-introductions
    title: Wrong number
    unit: introductions
    words: [sim, visim, zvidky, inozemka, susidka]
    notes: Emma is trying to ring Sofiia, and gets one digit wrong. Listen for the two numbers that sound almost the same.
    lines:
      - Е́мма> Алло́! Це Софі́я? = Hello! Is that Sofiia?
      - Тара́с> Ні, це не Софі́я. Мене́ зва́ти Тара́с. = No, it isn't Sofiia. My name is Taras.
      - Е́мма> Перепро́шую! Це нуль, шість, три, два, сім? = I'm sorry! Is that zero, six, three, two, seven?
      - Тара́с> Ні. Нуль, шість, три, два, ві́сім. = No. Zero, six, three, two, eight.
      - Е́мма> Сім, ві́сім… Ви́бачте, я інозе́мка. = Seven, eight… Sorry, I'm a foreigner.
      - Тара́с> Нічо́го. А зві́дки ви? = That's all right. And where are you from?
      - Е́мма> З Вели́кої Брита́нії. Але́ тепе́р я живу́ в Ки́єві. = From Great Britain. But now I live in Kyiv.
      - Тара́с> Ви студе́нтка? Як вас зва́ти? = Are you a student? What is your name?
      - Е́мма> Так, студе́нтка. Мене́ зва́ти Е́мма. = Yes, I am. My name is Emma.
      - Тара́с> Ду́же приє́мно! А Софі́я — ва́ша по́друга? = Pleased to meet you! And is Sofiia your friend?
      - Е́мма> По́друга й сусі́дка. Ми живемо́ ра́зом. = My friend and flatmate. We live together.
      - Тара́с> Вона́ з Оде́си? = Is she from Odesa?
      - Е́мма> Так, з Оде́си! = Yes, from Odesa!
      - Тара́с> Я зна́ю, де вона́. Вона́ за́раз тут! І моя́ сестра́ Окса́на теж. = I know where she is. She's here right now! And so is my sister Oksana.
      - Е́мма> Чудо́во! Алло́! Це Софі́я? = Wonderful! Hello! Is that Sofiia?
      - Тара́с> Ні, це все ще я. = No, it's still me.
  - id: path-family
    title: Olena's grandson
    unit: family
    words: [fotohrafiia, donka, vnuk, khlopchyk, sobaka]
    notes: Tom picks up a photograph that his neighbour has dropped on the stairs. One member of her family is hard to find in it. Listen for the ways of saying who has what.
    lines:
      - Том> До́брий день! Це ^ва́ша фотогра́фія? = Hello! Is this your photograph?
      - Оле́на> Так, моя́. Дя́кую! Це моя́ роди́на. = Yes, it's mine. Thank you! That's my family.
      - Том> Це, мабу́ть, ва́ша до́нька? = This must be your daughter?
      - Оле́на> Так. Вона́ замі́жня. А це її́ чолові́к. = Yes. She is married. And that's her husband.
      - Том> А внук у вас є? = And do you have a grandson?
      - Оле́на> У ме́не є Ґу́дзик. = I have Button.
      - Том> Ґу́дзик? Ви́бачте, я не розумі́ю. = Button? Sorry, I don't understand.
      - Оле́на> Це його́ ім'я́. Він ще мале́нький. = That's his name. He is still little.
      - Том> Це хло́пчик? = Is it a boy?
      - Оле́на> Так, хло́пчик. У ньо́го є м'яч. І мої́ окуля́ри, мабу́ть, теж у ньо́го. = Yes, a boy. He has a ball. And he probably has my glasses too.
      - Том> А де він на фо́то? Тут ті́льки жі́нка, чолові́к і соба́ка. = But where is he in the photo? There is only a woman, a man and a dog.
      - Оле́на> Так! Ось він. = Yes! There he is.
      - Том> Ґу́дзик — це соба́ка! = Button is a dog!
      - Оле́на> Звича́йно. А я його́ бабу́ся. = Of course. And I am his grandmother.
  - id: path-parents
    title: The rehearsal
    unit: parents
    words: [hotovyi, pan, pani, kvartyra, tsukerka, ves]
    notes: Outside her parents' door, Oksana takes a nervous Tom through his lines one last time. Listen for how the names change when someone is spoken to.
    lines:
      - Окса́на> То́ме, ти гото́вий? = Tom, are you ready?
      - Том> Так. Ні. Не зна́ю! = Yes. No. I don't know!
      - Окса́на> Гара́зд. За́раз я ма́ма. До́брий ве́чір, То́ме! = All right. I'm Mum now. Good evening, Tom!
      - Том> До́брий ве́чір, па́не Іри́но! = Good evening, Iryna, sir!
      - Окса́на> Па́ні Іри́но. Пан — це та́то. = You mean "madam". "Sir" is for Dad.
      - Том> Па́ні Іри́но, ра́дий вас ба́чити! Це кві́ти для вас. = Iryna, I'm glad to see you! These flowers are for you.
      - Окса́на> Які́ га́рні! А тепе́р я та́то. = How lovely! And now I'm Dad.
      - Том> Па́не Васи́лю, яка́ у вас нова́ кварти́ра! = Vasyl, what a new flat you have!
      - Окса́на> Вона́ стара́, То́ме. = It's old, Tom.
      - Том> Яка́ у вас стара́ кварти́ра! = What an old flat you have!
      - Окса́на> Ні, ні! Га́рна. Сві́тла. = No, no! Lovely. Bright.
      - Том> Яка́ га́рна, сві́тла кварти́ра! А це цуке́рки для вас. = What a lovely, bright flat! And these sweets are for you.
      - Окса́на> Чудо́во! Але́ тут ті́льки одна́ цуке́рка. = Wonderful! But there is only one sweet here.
      - Том> Ви́бач. Це мої́ улю́блені. = Sorry. They're my favourites.
      - Окса́на> А торт у нас ще є? = And do we still have the cake?
      - Том> Є. Але́ не весь. = We do. But not all of it.
  - id: path-my-day
    title: Not going to school
    unit: my-day
    words: [spaty, vstavaty, urok, chomu, bo, vchytel]
    notes: It is morning in Lviv, and someone in Mariia's family will not get up for school. Listen for each "why" and its "because".
    lines:
      - Марі́я> Андрі́ю, ти ще спиш? Уже́ пі́зно! = Andrii, are you still asleep? It's late!
      - Андрі́й> Я не сплю. Я ду́маю. = I'm not asleep. I'm thinking.
      - Марі́я> Про що ти ду́маєш? = What are you thinking about?
      - Андрі́й> Про уро́к. Сього́дні я не встаю́. = About the lesson. I'm not getting up today.
      - Марі́я> Чому́? Зазвича́й ти встає́ш ра́но. = Why? You usually get up early.
      - Андрі́й> Бо шко́ла — це ва́жко. Ура́нці уро́к, уде́нь уро́к, а вве́чері дома́шнє завда́ння. = Because school is hard. A lesson in the morning, a lesson in the afternoon, and homework in the evening.
      - Марі́я> Але́ там ді́ти. Вони́ весе́лі й розу́мні. = But the children are there. They are cheerful and clever.
      - Андрі́й> Я говорю́, а вони́ не слу́хають. = I talk, and they don't listen.
      - Марі́я> Ніко́ли? = Never?
      - Андрі́й> І́ноді слу́хають. Коли́ я говорю́ непра́вильно. = Sometimes they do. When I say something wrong.
      - Марі́я> Розумі́ю. Але́ за́раз ти шви́дко одяга́єшся, а по́тім ми сні́даємо. = I understand. But now you get dressed quickly, and then we have breakfast.
      - Андрі́й> А ^мо́жна сього́дні сиді́ти вдо́ма? = Can't I stay at home today?
      - Марі́я> Не мо́жна. = You can't.
      - Андрі́й> Чому́? = Why not?
      - Марі́я> Бо ти вчи́тель, Андрі́ю! = Because you're the teacher, Andrii!
  - id: path-cafe
    title: Something new
    unit: cafe
    words: [khotity, braty, strava, zamovyty, holodnyi, ofitsiant]
    notes: Vasyl and Iryna are at their usual restaurant, and today he is feeling adventurous. Listen for the dishes that he turns down.
    lines:
      - Іри́на> Васи́лю, ось меню́. Що ти хо́чеш? = Vasyl, here's the menu. What do you want?
      - Васи́ль> Сього́дні я хо́чу щось нове́. = Today I want something new.
      - Іри́на> Пра́вда? Ти за́вжди бере́ш борщ. = Really? You always have borshch.
      - Васи́ль> Не за́вжди! Що це на фо́то? = Not always! What's this in the photo?
      - Іри́на> Це ри́ба й рис. Ду́же смачна́ стра́ва. = That's fish and rice. A very tasty dish.
      - Васи́ль> Вона́ гаря́ча? = Is it hot?
      - Іри́на> Ні, холо́дна. = No, it's cold.
      - Васи́ль> Холо́дна ри́ба? Ні, дя́кую. А це що? = Cold fish? No, thank you. And what's this?
      - Іри́на> Зеле́ний сала́т. Він вегетаріа́нський. = A green salad. It's vegetarian.
      - Васи́ль> Але́ я голо́дний! = But I'm hungry!
      - Іри́на> Тоді́ мо́жеш замо́вити ку́рку або́ макаро́ни. = Then you can order chicken or pasta.
      - Васи́ль> Ку́рку я їм удо́ма. Зна́єш, я беру́ борщ. Де офіціа́нт? = I eat chicken at home. You know what, I'll have borshch. Where's the waiter?
      - Іри́на> Ось він. А ось і твій борщ. = Here he is. And here's your borshch.
      - Васи́ль> Як? Уже́? = What? Already?
      - Іри́на> Так. Офіціа́нт тебе́ до́бре зна́є. І я теж. = Yes. The waiter knows you well. And so do I.
  - id: path-dinner
    title: Home alone
    unit: dinner
    words: [nemaie, vecheria, tarilka, posud, brudnyi, bez]
    notes: While Hanna is visiting the family in Kyiv, Petro rings from the village with an emergency. Listen for how a word's ending changes when there is none of it left.
    lines:
      - Петро́> Алло́, Га́нно! У ме́не нема́є вече́рі. = Hello, Hanna! I have no supper.
      - Га́нна> Як нема́є? Там є борщ. Бага́то борщу́! = What do you mean, none? There's borshch. Lots of borshch!
      - Петро́> Борщу́ вже нема́є. = There's no borshch left.
      - Га́нна> А ковбаса́? = What about the sausage?
      - Петро́> Є мале́нький шмато́к. Але́ нема́є хлі́ба. = There's a small piece. But there's no bread.
      - Га́нна> Пе́тре, хліб тре́ба купи́ти. = Petro, bread has to be bought.
      - Петро́> Магази́н зачи́нено. Є яйце́, бо́рошно й тро́хи молока́. = The shop is closed. There's an egg, flour and a little milk.
      - Га́нна> Тоді́ мо́жеш готува́ти сам. ^Хо́чеш реце́пт? = Then you can cook for yourself. Do you want a recipe?
      - Петро́> Не мо́жу. У ме́не нема́є тарі́лки. = I can't. I have no plate.
      - Га́нна> У нас бага́то по́суду! = We have lots of dishes!
      - Петро́> Бага́то. Але́ він уве́сь брудни́й. = Lots. But they are all dirty.
      - Га́нна> По́суд тре́ба ми́ти, Пе́тре. = Dishes have to be washed, Petro.
      - Петро́> Зна́ю. Але́ без те́бе тут усе́ не так. І чай не соло́дкий. = I know. But without you nothing is right here. Even the tea isn't sweet.
      - Га́нна> Гара́зд. За́втра я вдо́ма. = All right. I'm home tomorrow.
      - Петро́> За́втра? До сніда́нку? = Tomorrow? Before breakfast?
      - Га́нна> Пі́сля обі́ду. І я хо́чу ба́чити чи́стий по́суд! = After lunch. And I want to see clean dishes!
  - id: path-market
    title: A head for business
    unit: market
    words: [rynok, koshtuvaty, hryvnia, prodavaty, kupuvaty, tsina]
    notes: Hanna has left Petro in charge of their fruit stall for an hour. Listen for the prices, and for which way they are going.
    lines:
      - Га́нна> Пе́тре, скі́льки ко́штують на́ші гру́ші? = Petro, how much are our pears?
      - Петро́> Со́рок гри́вень за кілогра́м. = Forty hryvnias a kilo.
      - Га́нна> А я́блука? = And the apples?
      - Петро́> Три́дцять. Але́ для сусі́дки — два́дцять. = Thirty. But for our neighbour, twenty.
      - Га́нна> Чому́ два́дцять? = Why twenty?
      - Петро́> Бо в не́ї три вну́ки. А для лі́карки — п'ятна́дцять. = Because she has three grandsons. And for the doctor, fifteen.
      - Га́нна> А там хло́пчик, і в ньо́го дві вели́кі гру́ші. Це на́ші? = And there's a boy over there with two big pears. Are they ours?
      - Петро́> На́ші. Це подару́нок. = They are. It's a present.
      - Га́нна> Пе́тре, це ри́нок! Тут тре́ба продава́ти. Скі́льки в нас гро́шей? = Petro, this is a market! You are meant to sell things. How much money have we got?
      - Петро́> Сімна́дцять гри́вень. І літр ме́ду. = Seventeen hryvnias. And a litre of honey.
      - Га́нна> Зві́дки в нас мед? = Where did we get honey?
      - Петро́> Його́ продаю́ть по́руч. Ті́льки три́ста гри́вень! = They sell it at the next stall. Only three hundred hryvnias!
      - Га́нна> Ти тут продає́ш чи купу́єш? = Are you selling here or buying?
      - Петро́> Але́ це для те́бе. Твій улю́блений. = But it's for you. Your favourite.
      - Га́нна> Для ме́не? Тоді́ це до́бра ціна́. = For me? Then it's a good price.
  - id: path-clothes
    title: A special evening
    unit: clothes
    words: [sorochka, shtany, pidzhak, rozmir, sharf, osoblyvyi]
    notes: Taras is dressing up for once, and wants his sister's opinion. Listen for the colours, and count how many of the clothes are his.
    lines:
      - Тара́с> Окса́но, ця ^бі́ла соро́чка чи та си́ня? = Oksana, this white shirt or that blue one?
      - Окса́на> Си́ня. А чому́ соро́чка? Ти за́вжди одяга́єш футбо́лку. = The blue one. But why a shirt? You always put on a T-shirt.
      - Тара́с> Тому́ що сього́дні особли́вий ве́чір. = Because tonight is a special evening.
      - Окса́на> Як її́ зва́ти? = What's her name?
      - Тара́с> Я тебе́ не чу́ю. А ці штани́ не коро́ткі? = I can't hear you. Aren't these trousers short?
      - Окса́на> Тро́хи коро́ткі. Я ба́чу твої́ шкарпе́тки. = A bit short. I can see your socks.
      - Тара́с> Це пога́но? = Is that bad?
      - Окса́на> Одна́ черво́на, а і́нша жо́вта. = One is red and the other is yellow.
      - Тара́с> Це мої́ улю́блені кольори́. А як цей сі́рий піджа́к? = They're my favourite colours. And how about this grey jacket?
      - Окса́на> Га́рний, але́ широ́кий. Це не твій ро́змір. = It's nice, but wide. It isn't your size.
      - Тара́с> Зна́ю. Це піджа́к та́та. = I know. It's Dad's jacket.
      - Окса́на> А соро́чка чия́? = And whose is the shirt?
      - Тара́с> То́ма. Але́ взуття́ моє́! = Tom's. But the shoes are mine!
      - Окса́на> А цей те́плий шарф? Тара́се, це мій шарф! Він жіно́чий! = And this warm scarf? Taras, that's my scarf! It's a woman's!
      - Тара́с> Сього́дні він чолові́чий. Дя́кую, па-па́! = Today it's a man's. Thanks, bye!
  - id: path-town
    title: Where is the car?
    unit: town
    words: [stoiaty, bilia, ploshcha, priamo, livoruch, pravoruch]
    notes: Vasyl drives for a living and knows every street in Kyiv. After an afternoon's shopping, there is just one thing he cannot find. Follow the route that he and Iryna take.
    lines:
      - Васи́ль> Іри́но, де на́ша маши́на? = Iryna, where is our car?
      - Іри́на> Ти не зна́єш? Ти воді́й! = Don't you know? You're the driver!
      - Васи́ль> Зна́ю. Вона́ стої́ть бі́ля суперма́ркету. = I do know. It's parked by the supermarket.
      - Іри́на> Ми за́раз бі́ля суперма́ркету. Тут її́ нема́є. = We are by the supermarket now. It isn't here.
      - Васи́ль> Тоді́ вона́ на пло́щі. Тре́ба йти пря́мо, а по́тім поверну́ти ліво́руч. = Then it's in the square. We need to go straight on, and then turn left.
      - Іри́на> Ось пло́ща. Злі́ва теа́тр, спра́ва готе́ль. А маши́на? = Here is the square. The theatre is on the left, the hotel on the right. And the car?
      - Васи́ль> Мабу́ть, на і́ншій ву́лиці. У те́бе ^є ка́рта? = In another street, I suppose. Have you got a map?
      - Іри́на> Є, у телефо́ні. Але́ на ка́рті маши́ни теж нема́є. = Yes, on my phone. But the car isn't on the map either.
      - Васи́ль> І ключі́ я не мо́жу знайти́. Вони́ не в су́мці? = And I can't find the keys. Aren't they in your bag?
      - Іри́на> Ні. За́раз… Тара́с пи́ше, що твої́ ключі́ лежа́ть на столі́. = No. Just a moment… Taras writes that your keys are lying on the table.
      - Васи́ль> На столі́? А маши́на? = On the table? And the car?
      - Іри́на> А маши́на стої́ть бі́ля буди́нку. = And the car is parked outside the house.
      - Васи́ль> Пра́вильно! Сього́дні ми без маши́ни. = That's right! We came without the car today.
      - Іри́на> Так, Васи́лю. Ста́нція метро́ — право́руч. = Yes, Vasyl. The metro station is on the right.
  - id: path-train
    title: Plenty of time
    unit: train
    words: [poizd, kotryi, khvylyna, hodyna, platforma, valiza]
    notes: Vasyl has offered to drive Oksana to the station, and has worked out when they must leave. Listen for the times, and for his real reason.
    lines:
      - Васи́ль> Окса́но, о котрі́й ваш по́їзд? = Oksana, what time is your train?
      - Окса́на> У п'я́тницю, о деся́тій ве́чора. = On Friday, at ten in the evening.
      - Васи́ль> Тоді́ ї́демо на вокза́л о шо́стій. = Then we leave for the station at six.
      - Окса́на> О шо́стій? Та́ту, туди́ ї́хати два́дцять хвили́н! = At six? Dad, it's a twenty-minute drive!
      - Васи́ль> У п'я́тницю весь тра́нспорт стої́ть. = On a Friday all the traffic is at a standstill.
      - Окса́на> Гара́зд, со́рок хвили́н. = All right, forty minutes.
      - Васи́ль> По́тім тре́ба знайти́ платфо́рму й ваго́н. А валі́за важка́. = Then you have to find the platform and the carriage. And the suitcase is heavy.
      - Окса́на> Це ще де́сять хвили́н. = That's another ten minutes.
      - Васи́ль> А квитки́? А па́спорт? = And the tickets? And your passport?
      - Окса́на> Квитки́ в телефо́ні, па́спорт у су́мці. Що роби́ти на вокза́лі три годи́ни? = The tickets are on my phone and the passport is in my bag. What is there to do at the station for three hours?
      - Васи́ль> Сиді́ти. Пи́ти чай. Розмовля́ти. = Sit. Drink tea. Talk.
      - Окса́на> Розмовля́ти мо́жна і вдо́ма. = We can talk at home too.
      - Васи́ль> Удо́ма ти за́вжди за́йнята. Я тебе́ ма́йже не ба́чу. = At home you are always busy. I hardly see you.
      - Окса́на> Це пра́вда. До́бре, та́ту. Ї́демо о п'я́тій. = That's true. All right, Dad. We leave at five.
  - id: path-birthday
    title: An important date
    unit: birthday
    words: [vitaty, den-narodzhennia, data, pamiataty, podobatysia, bazhaty]
    notes: Petro knows that today is important, so he rings his granddaughter to wish her a happy birthday. Listen for the two months.
    lines:
      - Петро́> Марі́є, віта́ю тебе́ з днем наро́дження! = Mariia, happy birthday!
      - Марі́я> Дя́кую, діду́сю! Але́ сього́дні двадця́те ве́ресня. = Thank you, Grandad! But today is the twentieth of September.
      - Петро́> Так, двадця́те. Я до́бре пам'ята́ю цю да́ту. = Yes, the twentieth. I remember that date well.
      - Марі́я> А в ме́не день наро́дження в жо́втні. = But my birthday is in October.
      - Петро́> У жо́втні? Але́ сього́дні теж важли́вий день. Бабу́ся готу́є торт. = In October? But today is an important day too. Your grandmother is making a cake.
      - Марі́я> Мо́же, у вас го́сті? = Perhaps you are having guests?
      - Петро́> Ні. Вона́ співа́є й весь час пита́є, яке́ сього́дні число́. = No. She is singing, and she keeps asking what the date is.
      - Марі́я> І що ти відповіда́єш? = And what do you answer?
      - Петро́> Що двадця́те. = That it's the twentieth.
      - Марі́я> Діду́сю, це день ва́шого весі́лля! = Grandad, it's the day of your wedding!
      - Петро́> Пра́вда! П'ятдеся́т ві́сім рокі́в ра́зом! А в ме́не нема́є подару́нка. = So it is! Fifty-eight years together! And I have no present.
      - Марі́я> Що їй найбі́льше подо́бається? = What does she like most?
      - Петро́> Кві́ти. І танцюва́ти. = Flowers. And dancing.
      - Марі́я> У те́бе є сад і му́зика. Що ще потрі́бно? = You have a garden and music. What else do you need?
      - Петро́> Чудо́ва іде́я! А тобі́ я бажа́ю ща́стя. Че́рез мі́сяць! = A wonderful idea! And I wish you happiness. In a month!
  - id: path-video-call
    title: Hugs and kisses
    unit: video-call
    words: [povidomlennia, napysaty, otrymuvaty, sumuvaty, tsiluvaty, smiiatysia]
    notes: Tom sent a tender message from Canada last night and has had no reply. Listen for the past tense, and for how it differs between him and Oksana.
    lines:
      - Окса́на> То́ме, що ти роби́в учо́ра вве́чері? = Tom, what were you doing yesterday evening?
      - Том> Писа́в тобі́ повідо́млення. Чому́ ти не відповіда́ла? = Writing you a message. Why didn't you answer?
      - Окса́на> Бо я нічо́го не отри́мувала. Що ти написа́в? = Because I didn't get anything. What did you write?
      - Том> «Тут хо́лодно, па́дає сніг. Я суму́ю за тобо́ю». = "It's cold here, and snowing. I miss you."
      - Окса́на> А по́тім? = And then?
      - Том> «Обійма́ю, цілу́ю». Що ста́лося? Чому́ ти сміє́шся? = "Hugs and kisses." What's happened? Why are you laughing?
      - Окса́на> Сього́дні вра́нці мені́ дзвони́в та́то. = Dad rang me this morning.
      - Том> Та́то? Ні… Я написа́в це йому́? = Your dad? No… I wrote that to him?
      - Окса́на> Так. Він чита́в і ма́йже пла́кав. = Yes. He read it and almost cried.
      - Том> Це пробле́ма? Що він сказа́в? = Is it a problem? What did he say?
      - Окса́на> Що на́віть ма́ма давно́ йому́ так не писа́ла. = That even Mum hasn't written to him like that for a long time.
      - Том> За́раз… У ме́не нове́ повідо́млення. Це він! = Just a moment… I have a new message. It's him!
      - Окса́на> І що він пи́ше? = And what does he say?
      - Том> «У нас плюс два й дощ. Я теж суму́ю. Цілува́ти не тре́ба». = "It's plus two here, and raining. I miss you too. No need for kisses."
  - id: path-leisure
    title: Grandmother needs exercise
    unit: leisure
    words: [zaimatysia-sportom, sylnyi, podviria, pole, velosyped, bihaty]
    notes: On a weekend in the village, Taras gives his grandmother some advice on keeping fit. Listen for everything that she has done since five o'clock.
    lines:
      - Тара́с> Бабу́сю, тобі́ тре́ба займа́тися спо́ртом. = Grandma, you need to do some sport.
      - Га́нна> Пра́вда? А ти що ро́биш? = Do I? And what do you do?
      - Тара́с> Улі́тку я гра́ю у футбо́л, а взи́мку пла́ваю в басе́йні. Я ду́же си́льний! = In summer I play football, and in winter I swim at the pool. I'm very strong!
      - Га́нна> До́бре. А що ти роби́в сього́дні вра́нці? = Good. And what did you do this morning?
      - Тара́с> Спав. У ме́не вихідни́й. = I slept. It's my day off.
      - Га́нна> А я о п'я́тій уже́ була́ на подві́р'ї. Твари́ни хоті́ли ї́сти. = Well, I was out in the yard by five. The animals were hungry.
      - Тара́с> О п'я́тій? А по́тім? = By five? And then?
      - Га́нна> По́тім працюва́ла в по́лі. А по́тім була́ в лі́сі. = Then I worked in the field. And then I was in the forest.
      - Тара́с> У лі́сі? Це дале́ко! = In the forest? That's a long way!
      - Га́нна> Я ї́здила на велосипе́ді. А ще тро́хи бі́гала. = I went by bicycle. And I did a bit of running too.
      - Тара́с> Ти бі́гала? Чому́? = You went running? Why?
      - Га́нна> Бо ку́рка хоті́ла гуля́ти бі́ля о́зера. = Because a hen wanted a walk by the lake.
      - Тара́с> А за́раз ти відпочива́єш? = And are you resting now?
      - Га́нна> За́раз я несу́ карто́плю. Ні, ти си́льний, тепе́р ти несе́ш. = Now I'm carrying potatoes. No, you're strong, now you're carrying them.
      - Тара́с> Яка́ важка́! Бабу́сю, а коли́ в те́бе кані́кули? = They're so heavy! Grandma, when do you have your holidays?
      - Га́нна> Взи́мку. Тоді́ я мо́жу займа́тися спо́ртом. = In winter. Then I can do some sport.
  - id: path-plans
    title: One small thing
    unit: plans
    words: [zmohty, dopomohty, rich, zapytannia, khvyliuvatysia, zustrity]
    notes: Tom rings Oksana's sister about some shopping that he has to do in Lviv. He never says what it is. See whether you can guess before Mariia does.
    lines:
      - Том> Марі́є, я бу́ду у Льво́ві оди́н день. Ти ^змо́жеш мені́ допомогти́? = Mariia, I'll be in Lviv for one day. Will you be able to help me?
      - Марі́я> Звича́йно. ^Хо́чеш піти́ на екску́рсію? = Of course. Do you want to go on a tour?
      - Том> Ні, я му́шу купи́ти подару́нок для Окса́ни. = No, I have to buy a present for Oksana.
      - Марі́я> До́бре. Я подзвоню́ їй і спита́ю, що вона́ хо́че. = Fine. I'll ring her and ask what she wants.
      - Том> Ні! Їй не тре́ба про це зна́ти. = No! She mustn't know about it.
      - Марі́я> Чому́? Це ^вели́ка річ? = Why? Is it something big?
      - Том> Ні, ду́же мале́нька. Але́ ду́же важли́ва. = No, very small. But very important.
      - Марі́я> І дорога́? = And expensive?
      - Том> Так. І мені́ потрі́бно зна́ти ро́змір. = Yes. And I need to know the size.
      - Марі́я> Мале́нька, дорога́, ро́змір… То́ме! Я зрозумі́ла! = Small, expensive, the size… Tom! I've got it!
      - Том> У ме́не бу́де до не́ї одне́ запита́ння. Я ду́же хвилю́юся. = I'll have one question for her. I'm very nervous.
      - Марі́я> Не хвилю́йся. Я зустрі́ну тебе́ на автовокза́лі, і ми пі́демо ра́зом. = Don't worry. I'll meet you at the bus station, and we'll go together.
      - Том> Дя́кую! Ти не ^ска́жеш ма́мі? = Thank you! You won't tell your mum?
      - Марі́я> Не скажу́. І бабу́сі не скажу́. = I won't. And I won't tell Grandma.
      - Том> Але́ ти журналі́стка… = But you're a journalist…
      - Марі́я> Так. Це бу́де ду́же важки́й мі́сяць! = Yes. It's going to be a very hard month!
  - id: path-health
    title: The worst patient
    unit: health
    words: [pochuvatysia, bolity, horlo, khvoryi, tabletka, berehty]
    notes: Tom is better, and now the doctor has caught his cold. Listen for the same kind of advice given to someone close and to a patient.
    lines:
      - Том> Окса́но, у те́бе черво́ний ніс. Як ти почува́єшся? = Oksana, your nose is red. How are you feeling?
      - Окса́на> Чудо́во. Де моя́ су́мка? Я йду на робо́ту. = Wonderful. Where's my bag? I'm going to work.
      - Том> У те́бе ка́шель. Го́рло боли́ть? = You have a cough. Does your throat hurt?
      - Окса́на> Тро́хи. І голова́. Але́ я не хво́ра, я лі́карка. = A little. And my head. But I'm not ill, I'm a doctor.
      - Том> Сіда́й, будь ла́ска. Відкри́й рот. = Sit down, please. Open your mouth.
      - Окса́на> То́ме, ти програмі́ст! Що ти там ба́чиш? = Tom, you're a programmer! What can you see in there?
      - Том> Зу́би. Ду́же га́рні. А температу́ра в те́бе три́дцять ві́сім. = Teeth. Very nice ones. And your temperature is thirty-eight.
      - Окса́на> Це нічо́го. Дай мені́ табле́тку, і я піду́. = That's nothing. Give me a tablet and I'll go.
      - Том> А що ти ка́жеш, коли́ в люди́ни така́ температу́ра? = And what do you say when someone has a temperature like that?
      - Окса́на> «Лежі́ть удо́ма, пи́йте чай і бережі́ть себе́». = "Stay in bed, drink tea and take care of yourself."
      - Том> Ду́же розу́мна лі́карка. Слу́хай її́. = A very clever doctor. Listen to her.
      - Окса́на> Гара́зд. А чай бу́де з ме́дом? = All right. Will there be honey in the tea?
      - Том> З ме́дом і лимо́ном. Три ра́зи на день. = Honey and lemon. Three times a day.
      - Окса́на> Дя́кую. Ті́льки не кажи́ бабу́сі. = Thank you. Just don't tell Grandma.
      - Том> Пі́зно. Вона́ вже ї́де. = Too late. She's already on her way.
  - id: path-holiday
    title: The new student
    unit: holiday
    words: [tost, khai, radist, liubov, uspikh, budmo]
    notes: |
      With the wedding set for the summer, Hanna takes Tom aside to ask a favour. Listen for her toast, which you could use yourself.

      This is the last scene of A1. The story goes on, at a faster pace, in Further Along the Path.
    lines:
      - Га́нна> То́ме, допоможи́ мені́. Ті́льки ти́хо, щоб діду́сь не чув. = Tom, help me. But quietly, so that Grandad doesn't hear.
      - Том> Звича́йно. Що ста́лося? = Of course. What's happened?
      - Га́нна> Улі́тку весі́лля, приї́дуть твої́ батьки́. Я хо́чу сказа́ти тост англі́йською. = The wedding is in the summer, and your parents are coming. I want to give a toast in English.
      - Том> Ви ^вивча́єте англі́йську? = You're learning English?
      - Га́нна> Щодня́, пі́сля вече́рі. Я вже зна́ю де́сять слів. = Every day, after supper. I know ten words already.
      - Том> Це вели́кий у́спіх! Що ви хо́чете сказа́ти? = That's a great success! What do you want to say?
      - Га́нна> «Хай у ва́шому до́мі бу́дуть мир, любо́в і ра́дість». = "May there be peace, love and joy in your home."
      - Том> Чудо́вий тост. Я напишу́ його́ для вас. = A wonderful toast. I'll write it out for you.
      - Га́нна> Але́ ва́ша мо́ва така́ важка́! Ви пи́шете одне́, а чита́єте і́нше. = But your language is so hard! You write one thing and read another.
      - Том> Це пра́вда. У се́рпні я теж боя́вся ва́ших букв. = That's true. In August I was afraid of your letters too.
      - Га́нна> А якщо́ я зроблю́ поми́лку? = And what if I make a mistake?
      - Том> Тоді́ я скажу́, що ви ду́же до́бре гово́рите. Так мені́ каза́ли всі. = Then I'll say that you speak very well. That's what everyone told me.
      - Га́нна> А як англі́йською «ї́жте ще»? = And how do you say "eat some more" in English?
      - Том> Це мо́жна не вивча́ти. Вони́ зрозумі́ють. = You needn't learn that one. They'll understand.
      - Га́нна> Тоді́ я гото́ва. Бу́дьмо, То́ме! = Then I'm ready. Cheers, Tom!
      - Том> Бу́дьмо! За нову́ студе́нтку! = Cheers! To the new student!
