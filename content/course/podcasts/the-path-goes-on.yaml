title: Further Along the Path
summary: Longer scenes with the people of the course, at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-what-happened
    title: Who ate the cake?
    unit: what-happened
    words: [statysia, prokynutysia, pomityty, zisty, vypadkovo, rozpovisty]
    notes: A cake has vanished in the night, and Iryna questions the suspects. Listen for the difference between їв, was eating, and з'їв, ate it all.
    lines:
      - Іри́на> Васи́лю! Тара́се! Іді́ть на ку́хню. Сіда́йте, нам тре́ба серйо́зно поговори́ти. = Vasyl! Taras! Come to the kitchen. Sit down, we need to have a serious talk.
      - Тара́с> Ма́мо, я ще не вми́вся. У ме́не кані́кули, а за́раз ті́льки во́сьма. Що ста́лося? = Mum, I haven't washed yet. I'm on holiday, and it's only eight. What's happened?
      - Іри́на> Учо́ра я приготува́ла торт, бо сього́дні при́йдуть Том і Окса́на. = Yesterday I made a cake, because Tom and Oksana are coming today.
      - Васи́ль> Пам'ята́ю. Ти готува́ла його́ ці́лий ве́чір і ду́же втоми́лася. = I remember. You were making it all evening, and got very tired.
      - Іри́на> А вра́нці я відчини́ла холоди́льник і поба́чила чи́сту тарі́лку. Де торт? = And this morning I opened the fridge and saw a clean plate. Where is the cake?
      - Васи́ль> Ди́вна істо́рія. Мо́же, ти помили́лася, і він на балко́ні? = A strange story. Perhaps you made a mistake, and it's on the balcony?
      - Іри́на> На балко́ні ті́льки стара́ яли́нка. Ти збира́вся прибра́ти її́ ще два ти́жні тому́. = There's only the old tree on the balcony. You were going to clear it away two weeks ago.
      - Васи́ль> Я прибира́в, але́ не встиг. А мо́же, торт сам пішо́в? Йому́ ста́ло хо́лодно. = I was clearing it, but ran out of time. Or perhaps the cake left by itself? It was feeling cold.
      - Іри́на> Я не жарту́ю. Тара́се, розповіда́й. Що ти роби́в учо́ра вве́чері? = I'm not joking. Taras, tell me. What were you doing yesterday evening?
      - Тара́с> Я був на конце́рті. Він поча́вся о сьо́мій, а закі́нчився о деся́тій. = I was at a concert. It began at seven and ended at ten.
      - Іри́на> І як, було́ ве́село? Ти, мабу́ть, до́вго танцюва́в і був ду́же голо́дний? = And was it fun? You danced for a long time, I suppose, and were very hungry?
      - Тара́с> Ні, у за́лі всі сиді́ли й слу́хали піані́но. Я засну́в на поча́тку й чудо́во відпочи́в. = No, everyone in the hall sat and listened to a piano. I fell asleep at the start and had a wonderful rest.
      - Іри́на> А по́тім? Від поча́тку до кінця́, будь ла́ска. = And then? From beginning to end, please.
      - Тара́с> По́тім я побі́г на метро́, прийшо́в додо́му, ви́пив ча́ю й одра́зу ліг. = Then I ran for the metro, came home, drank some tea and went straight to bed.
      - Іри́на> Ти пив чай без ^то́рта? А що це в те́бе в кише́ні? = You drank tea without cake? And what's that in your pocket?
      - Тара́с> Це? Ло́жка. Я взяв її́ випадко́во. = This? A spoon. I took it by accident.
      - Іри́на> На ній шокола́д. Ти ^з'їв мій торт? = There's chocolate on it. Did you eat my cake?
      - Тара́с> Я його́ їв, але́ не з'їв! Це рі́зні ре́чі, спита́й То́ма. Він уже́ це ви́вчив. = I had some, but I didn't eat it up! Those are different things, ask Tom. He's learned that already.
      - Іри́на> І скі́льки ти з'їв? = And how much did you eat?
      - Тара́с> Два шматки́. Але́ коли́ я засну́в, торт був ще живи́й і здоро́вий. = Two pieces. But when I fell asleep, the cake was still alive and well.
      - Іри́на> До́бре. Васи́лю, чому́ ти мовчи́ш і ди́вишся на годи́нник? = Very well. Vasyl, why are you silent and looking at your watch?
      - Васи́ль> Я бою́ся запізни́тися на робо́ту. Якщо́ побіжу́ за́раз, то всти́гну. = I'm afraid of being late for work. If I run now, I'll be in time.
      - Іри́на> Сього́дні неді́ля. Що ти роби́в уночі́? = It's Sunday. What were you doing in the night?
      - Васи́ль> Спав. А о дру́гій ра́птом проки́нувся, бо почу́в щось на ку́хні. = Sleeping. But at two I suddenly woke up, because I heard something in the kitchen.
      - Тара́с> Це був не я! О дру́гій я вже давно́ спав. = It wasn't me! By two I had long been asleep.
      - Васи́ль> Я встав, одягну́вся й пішо́в подиви́тися. Я ду́мав про на́шу безпе́ку! = I got up, got dressed and went to look. I was thinking of our safety!
      - Іри́на> І хто там був? Чужа́ люди́на? = And who was there? A stranger?
      - Васи́ль> Ні, холоди́льник. Хтось забу́в його́ зачини́ти. = No, the fridge. Someone had forgotten to close it.
      - Іри́на> І ти, звича́йно, одра́зу зачини́в. = And you closed it straight away, of course.
      - Васи́ль> Не одра́зу. Споча́тку я переві́рив, як почува́ється торт. Три ра́зи. = Not straight away. First I checked how the cake was feeling. Three times.
      - Тара́с> Та́ту! І як він, ^сподо́бався? = Dad! And did you like it?
      - Васи́ль> Найкра́щий у моє́му житті́. Але́ я його́ теж не з'їв! Там було́ ще три шматки́. = The best of my life. But I didn't eat it up either! There were still three pieces.
      - Іри́на> Непра́вда! Там було́ ті́льки два, і ду́же мале́нькі. = Not true! There were only two, and very small ones.
      - Тара́с> Ма́мо, зачека́й. А ти зві́дки зна́єш? = Wait, Mum. How do you know?
      - Васи́ль> Так, ціка́во. І ще я помі́тив, що тарі́лка чи́ста. Хто її́ поми́в? = Yes, interesting. And I also noticed that the plate is clean. Who washed it?
      - Тара́с> У цій роди́ні ті́льки одна́ люди́на ми́є по́суд уночі́. = Only one person in this family washes dishes at night.
      - Іри́на> Гара́зд, я все розпові́м. О четве́ртій я вста́ла ви́пити води́. = All right, I'll tell you everything. At four I got up for a drink of water.
      - Іри́на> По-пе́рше, два шматки́ — це вже не торт. По-дру́ге, мені́ було́ ну́дно. = Firstly, two pieces are no longer a cake. Secondly, I was bored.
      - Васи́ль> То́бто ми з Тара́сом його́ ї́ли, а з'ї́ла його́ ти. = So Taras and I had some, and you were the one who ate it up.
      - Тара́с> Тоді́ наві́що ми тут сидимо́? Я міг ще спа́ти! = Then why are we sitting here? I could still have been asleep!
      - Іри́на> Я хоті́ла зна́ти, хто поча́в. Одяга́йся й біжи́ в магази́н. = I wanted to know who started it. Get dressed and run to the shop.
      - Васи́ль> Ті́льки То́мові не розповіда́йте. Він до́сі ду́має, що ми норма́льна роди́на. = Just don't tell Tom. He still thinks that we're a normal family.
      - Тара́с> Не розпові́м. То що купи́ти, торт? = I won't. So what shall I buy, a cake?
      - Іри́на> Два. Оди́н для госте́й, а дру́гий на ніч. = Two. One for the guests, and the other for the night.
  - id: further-flat
    title: Where is the cat?
    unit: flat
    words: [hospodar, dohovir, kutok, mizh, susidnii, zavazhaty]
    notes: The landlady is on her way, and the cat that came with the flat is missing. Listen for all the places where Tom and Oksana look, and for what Mykola knows.
    lines:
      - Окса́на> То́ме, дзвони́ла господи́ня. Вона́ при́йде че́рез годи́ну, хо́че поба́чити кота́. = Tom, the landlady rang. She's coming in an hour, and wants to see the cat.
      - Том> Чудо́во. Я вже прибра́в, поми́в підло́гу й заплати́в за комуна́льні по́слуги. = Wonderful. I've already tidied up, washed the floor and paid for the utilities.
      - Окса́на> Молоде́ць. А де кіт? Я не ба́чила його́ від ра́нку. = Well done. And where is the cat? I haven't seen him since this morning.
      - Том> У віта́льні, у кутку́. Він за́вжди спить там у ко́шику. = In the living room, in the corner. He always sleeps there in his basket.
      - Окса́на> У ко́шику ті́льки твоя́ шкарпе́тка. Подиви́ся під дива́ном. = There's only your sock in the basket. Look under the sofa.
      - Том> Тут те́мно, увімкни́ сві́тло. Так… Дві копі́йки, оліве́ць і мій годи́нник! = It's dark here, turn on the light. Right… Two kopiykas, a pencil and my watch!
      - Окса́на> А за ша́фою? Між ту́мбочкою та лі́жком? На поли́цях? = And behind the wardrobe? Between the bedside table and the bed? On the shelves?
      - Том> Нема́є. І під ки́лимом нема́є, і у ва́зі теж. = No. He's not under the rug, and not in the vase either.
      - Окса́на> То́ме, у ньо́му ві́сім кілогра́мів. Яка́ ва́за? Ой! А пра́льна маши́на? = Tom, he weighs eight kilos. What vase? Oh! What about the washing machine?
      - Том> Не хвилю́йся, я переві́рив. Там ті́льки мо́крі рушники́. = Don't worry, I checked. There are only wet towels in there.
      - Окса́на> Поду́май до́бре. Що ти роби́в, коли́ ба́чив його́ оста́нній раз? = Think hard. What were you doing when you last saw him?
      - Том> Прибира́в. І відчини́в балко́н на де́кілька хвили́н. = Tidying. And I opened the balcony for a few minutes.
      - Окса́на> Ой, ні! Над балко́ном дах, а на даху́ мо́крий сніг. А якщо́ він упа́в? = Oh, no! Above the balcony is the roof, and there's wet snow on the roof. What if he's fallen?
      - "Том> Є варіа́нт: ми поста́вимо ко́шик у куто́к і покладемо́ туди́ мою́ сі́ру ша́пку. = Here's an option: we'll put the basket in the corner, and put my grey hat in it."
      - Окса́на> Вона́ одра́зу помі́тить! Ми ж підписа́ли до́говір. Без кота́ нема́є кварти́ри. = She'll notice at once! We signed a lease! No cat, no flat.
      - Том> Зно́ву чита́ти оголо́шення? Ні! Біжі́мо до сусі́дів. = Read adverts again? No! Let's run to the neighbours.
      - Мико́ла> До́брий ве́чір! Що ста́лося? Зно́ву тече́ кран? Я ж його́ відремонтува́в. = Good evening! What's happened? Is the tap leaking again? But I fixed it.
      - Окса́на> Ви́бачте, що заважа́ємо. Ми загуби́ли кота́. Вели́кий, сі́рий, одне́ ву́хо бі́ле. = Sorry to disturb you. We've lost the cat. Big and grey, with one white ear.
      - Мико́ла> А, госпо́даря! А яки́й сього́дні день? = Ah, the master! And what day is it today?
      - Том> Четве́р. А це ^важли́ве пита́ння? = Thursday. Is that an important question?
      - Мико́ла> Ду́же. Захо́дьте. Ба́чите, над столо́м ви́сить папі́р? Це його́ ро́зклад. = Very. Come in. Do you see the paper hanging above the table? That's his timetable.
      - Окса́на> У кота́ є вла́сний ро́зклад? Ви жарту́єте! = The cat has his own timetable? You're joking!
      - Мико́ла> У понеді́лок він сні́дає з пенсіоне́ркою. У вівто́рок обі́дає зі студе́нтами. = On Monday he has breakfast with the pensioner. On Tuesday he has lunch with the students.
      - Окса́на> А в се́реду? Учо́ра він поверну́вся пі́зно й на́віть не з'їв вече́рю. = And on Wednesday? Yesterday he came back late and didn't even eat his supper.
      - Мико́ла> У се́реду його́ запроси́в ма́йстер із пе́ршого по́верху. Там за́вжди ри́ба. = On Wednesday the repairman on the first floor invited him. There's always fish there.
      - Том> Але́ ми живемо́ на п'я́тому по́версі. Як він туди́ хо́дить? = But we live on the fifth floor. How does he get there?
      - Мико́ла> По балко́нах. А якщо́ вто́миться, то ї́де лі́фтом. = Along the balconies. And if he gets tired, he takes the lift.
      - Окса́на> І він не заважа́є сусі́дам? = And doesn't he bother the neighbours?
      - Мико́ла> Ні, до ньо́го че́рга! Акто́р із сусі́днього під'ї́зду чека́в пів ро́ку. = No, there's a queue for him! An actor from the next entrance waited for six months.
      - Том> А вдо́ма він ди́виться на холоди́льник і пла́че. Я ду́мав, він голо́дний! = And at home he looks at the fridge and cries. I thought he was hungry!
      - Мико́ла> Він усі́м це розповіда́є. Тому́ в ньо́му й ві́сім кілогра́мів. = He tells everyone that. That's why he weighs eight kilos.
      - Окса́на> То де він у четве́р? Нам тре́ба всти́гнути, ско́ро при́йде господи́ня. = So where is he on Thursday? We need to be quick, the landlady is coming soon.
      - Мико́ла> У четве́р він у ме́не, ми ди́вимося футбо́л. Он він, між подушка́ми. = On Thursday he's with me, we watch football. There he is, between the cushions.
      - Том> Сла́ва Бо́гу! Ви ^дозво́лите його́ забра́ти? Ми ду́же вас про́симо, це ті́льки на годи́ну. = Thank God! Will you let us take him? Please do, it's only for an hour.
      - Мико́ла> Дозво́лю, але́ є одна́ умо́ва. Пі́сля господи́ні принесі́ть його́ наза́д. = I will, but there's one condition. After the landlady, bring him back.
      - Окса́на> Домо́вилися. Па́не Мико́ло, а чому́ в ро́зкладі нема́є нас? = It's a deal. Mykola, why aren't we in the timetable?
      - "Мико́ла> Ви там є. Ось, під субо́тою: «Відпочи́ти від люде́й». = You are in it. Here, under Saturday: \"Have a rest from people\"."
      - Том> То́бто ми оренду́ємо кварти́ру, а він про́сто в ній відпочива́є? = So we rent the flat, and he simply rests in it?
      - Мико́ла> Так. І попрошу́ не ста́вити його́ ко́шик бі́ля вікна́. Йому́ не сподо́балося. = Yes. And I would ask you not to put his basket by the window. He didn't like it.
      - Окса́на> Це він ^сам вам розпові́в? = Did he tell you that himself?
      - Мико́ла> Ми ж познайо́милися де́сять рокі́в тому́. Я розумі́ю його́ без слів. = We met ten years ago, after all. I understand him without words.
  - id: further-getting-around
    title: The other bank
    unit: getting-around
    words: [bereh, mist, peresisty, doikhaty, pidiity, vezty]
    notes: Tom is locked out, Taras has the spare key, and each is too polite to let the other travel. Then Oksana joins the call. Listen for the prefixes, which tell you who is where.
    lines:
      - Том> Тара́се, приві́т! Я зачини́в две́рі, а ключ зали́шив у кварти́рі. У те́бе ж є наш дру́гий ключ? = Taras, hi! I've shut the door and left the key in the flat. You've got our other key, haven't you?
      - Тара́с> Є, я за́вжди ношу́ його́ в рюкзаку́. Але́ я в університе́ті, на пра́вому бе́резі. = I have, I always carry it in my rucksack. But I'm at the university, on the right bank.
      - Том> Нічо́го страшно́го. Тоді́ до зу́стрічі, це пів годи́ни. = Never mind. See you soon, then, it's half an hour.
      - Тара́с> Так, маршру́т прями́й. До зу́стрічі! = Yes, it's a direct route. See you!
      - Том> Алло́, Тара́се! Я вже дої́хав. Стою́ бі́ля па́м'ятника, навпро́ти університе́ту. = Hello, Taras! I've got here. I'm standing by the monument, opposite the university.
      - Тара́с> Як бі́ля па́м'ятника? А я стою́ бі́ля твого́ під'ї́зду. Я приві́з тобі́ ключ! = What do you mean, by the monument? I'm standing at your front door. I've brought you the key!
      - Том> Наві́що? Це ж моя́ пробле́ма, тому́ я й пої́хав. = What for? It's my problem, and that's why I came.
      - Тара́с> А ти гість у на́шому мі́сті, тому́ пої́хав я. Ну до́бре, за́раз усе́ бу́де. = And you're a guest in our city, and that's why I came. All right, we'll soon fix it.
      - Том> Так, за́раз усе́ бу́де. Я вже біжу́. = Yes, we'll soon fix it. I'm running already.
      - Окса́на> Алло́, хло́пці, ви мене́ ^чу́єте? У ме́не де́сять повідо́млень. Що ста́лося? = Hello, boys, can you hear me? I've got ten messages. What's happened?
      - Том> Нічо́го, про́сто мале́нька прогу́лянка. Я диви́вся на істори́чний центр, а Тара́с — на на́ші две́рі. = Nothing, just a little outing. I was looking at the historic centre, and Taras at our door.
      - Окса́на> Ви сього́дні ду́же ди́вні. Тара́се, де ти за́раз і що там за шум? = You two are very odd today. Taras, where are you now, and what's that noise?
      - Тара́с> Усе́ до́бре. Я сів на метро́ й везу́ То́мові ключ. Ми якра́з на мосту́. = Everything's fine. I've got on the metro and I'm taking Tom the key. We're just on the bridge.
      - Том> Ди́вно. Я теж на мосту́. Тут таки́й га́рний Дніпро́! = Odd. I'm on the bridge too. The Dnipro is so beautiful here!
      - Окса́на> То́ме, а в яко́му на́прямку ти ї́деш? = Tom, which direction are you going in?
      - Том> Додо́му, на лі́вий бе́рег. Ой, по́ряд і́нший по́тяг. Там хло́пець із рюкзако́м, ду́же схо́жий на Тара́са. = Home, to the left bank. Oh, there's another train alongside. There's a lad with a rucksack who looks just like Taras.
      - Тара́с> Це я. Приві́т. Га́рна ша́пка. = It's me. Hi. Nice hat.
      - Окса́на> Так. Тепе́р слу́хайте мене́. Тара́се, ви́йди на насту́пній ста́нції та стій. = Right. Now listen to me. Taras, get off at the next station and stand still.
      - Тара́с> Мо́же, мені́ кра́ще пересі́сти й пої́хати наза́д? = Maybe I'd better change trains and go back?
      - Окса́на> Ні! Ти стої́ш, як па́м'ятник. А Том ро́бить переса́дку. = No! You stand there like a monument. And Tom makes the change.
      - Том> Зрозумі́в. Ви́йти, перейти́ платфо́рму, сі́сти зно́ву. = Got it. Get off, cross the platform, get on again.
      - Окса́на> Молоде́ць. Ті́льки не засни́ й не прої́дь ста́нцію. = Well done. Just don't fall asleep and go past the station.
      - Том> Окса́но, я ви́йшов. Але́ Тара́са на платфо́рмі нема́є. = Oksana, I've got off. But Taras isn't on the platform.
      - Тара́с> Я ті́льки зайшо́в у підзе́мний перехі́д. Тут продаю́ть пиріжки́, а я ж не обі́дав. = I've only popped into the underpass. They sell pies here, and I haven't had lunch.
      - Окса́на> Я ж попроси́ла тебе́ стоя́ти! Па́м'ятники не хо́дять по пиріжки́! = But I asked you to stand still! Monuments don't go off for pies!
      - Тара́с> Тепе́р я стою́. У че́рзі. Тут ті́льки де́кілька люде́й. = I'm standing now. In the queue. There are only a few people here.
      - Окса́на> То́ме, пройди́ пря́мо, по́тім уго́ру по схо́дах. Що ти ба́чиш? = Tom, walk straight on, then up the stairs. What can you see?
      - Том> Кіо́ск, кві́ти, поліце́йського. Він на ме́не ди́виться, бо я тут ходжу́ вже тре́тій раз. = A kiosk, flowers, a policeman. He's looking at me, because this is the third time I've been round.
      - Окса́на> Підійди́ до ньо́го й спита́й, як дійти́ до пиріжкі́в. = Go up to him and ask how to get to the pies.
      - Том> Не тре́ба, я вже ба́чу рюкза́к. Тара́се! Наре́шті! = No need, I can see the rucksack. Taras! At last!
      - Тара́с> Трима́й свій ключ. Він сього́дні прої́хав три́дцять кіломе́трів. = Here's your key. It has travelled thirty kilometres today.
      - Том> Дя́кую! А чому́ він таки́й вели́кий? Наш був мале́нький і золоти́й. = Thanks! But why is it so big? Ours was small and golden.
      - Тара́с> Покажи́. Ой. Здає́ться, це ключ від гаража́. = Show me. Oh. I think that's the key to the garage.
      - Окса́на> Тара́се! А де наш? = Taras! And where's ours?
      - Тара́с> Мабу́ть, у та́та. Він якра́з пої́хав у гара́ж по автомобі́ль. = Dad's probably got it. He's just gone to the garage for the car.
      - Том> Тоді́ я зна́ю, що роби́ти. Яка́ маршру́тка туди́ хо́дить? = Then I know what to do. Which minibus goes there?
      - Тара́с> Прямо́ї нема́є. Тре́ба дої́хати до ри́нку, пересі́сти на трамва́й, а по́тім пройти́ два кварта́ли. = There isn't a direct one. You have to get to the market, change to a tram, and then walk two blocks.
      - Том> Чудо́во, це зру́чно. Дзвони́ та́тові й кажи́, що ми виїжджа́ємо. = Great, that's convenient. Ring your dad and say we're setting off.
      - Окса́на> Стоп! Та́то, мабу́ть, уже́ ви́їхав до вас. Ніхто́ бі́льше ніку́ди не ї́де! = Stop! Dad has probably set off to find you. Nobody is going anywhere else!
      - Том> А як же кварти́ра? Де ми бу́демо спа́ти? = But what about the flat? Where shall we sleep?
      - Окса́на> Я вже годи́ну вдо́ма, у віта́льні. Две́рі ти не зачини́в. = I've been at home for an hour, in the living room. You didn't shut the door.
      - Том> А чому́ ти не сказа́ла одра́зу? = Why didn't you say so straight away?
      - Окса́на> Ти ж хоті́в ви́вчити мі́сто. Привези́ пиріжкі́в! = Well, you wanted to learn the city. Bring some pies!
  - id: further-job
    title: A better offer
    unit: job
    words: [spivbesida, keruvaty, zarobliaty, dosvid, zaproponuvaty, pohodytysia]
    notes: Olia has to interview a grown-up for school, and rings Tom. Her questions grow oddly businesslike. Listen for the instrumental after керува́ти, займа́тися and ста́ти.
    lines:
      - Марі́я> То́ме, приві́т! В О́лі дома́шнє завда́ння. Вона́ пови́нна поговори́ти з доро́слим про його́ робо́ту. = Tom, hi! Olia has some homework. She has to talk to a grown-up about his job.
      - Том> Звича́йно! У ме́не якра́з пере́рва. Приві́т, О́лю, як спра́ви? = Of course! I'm just on a break. Hi, Olia, how are things?
      - О́ля> До́брий день. Сіда́йте, будь ла́ска. Ма́мо, ви́йди, у нас серйо́зна зу́стріч. = Good afternoon. Take a seat, please. Mum, go out, we're having a serious meeting.
      - Том> Ми ^на «ви»? До́бре. Я вже сиджу́. = We're on formal terms? All right. I'm sitting down already.
      - О́ля> Пе́рше пита́ння. Ким ви працю́єте? = First question. What do you work as?
      - Том> Я працю́ю програмі́стом. Керу́ю мале́ньким, але́ складни́м проє́ктом. = I work as a programmer. I manage a small but complicated project.
      - О́ля> А чим ви займа́єтеся ці́лий день? Поясні́ть одни́м ре́ченням. = And what do you do all day? Explain in one sentence.
      - Том> Ура́нці я роблю́ помилки́, а пі́сля обі́ду їх шука́ю. = In the morning I make mistakes, and after lunch I look for them.
      - О́ля> Я теж так роблю́. Але́ мені́ за це ста́влять пога́ну оці́нку. = I do that too. But I get a bad mark for it.
      - Том> Це тому́, що в те́бе ще нема́є дипло́ма. = That's because you haven't got a degree yet.
      - О́ля> Дру́ге пита́ння. Ким ви хоті́ли ста́ти, коли́ ходи́ли до шко́ли? = Second question. What did you want to become when you were at school?
      - Том> Поліце́йським. По́тім архіте́ктором. А по́тім я хоті́в вози́ти моро́зиво. = A policeman. Then an architect. And then I wanted to deliver ice cream.
      - О́ля> Шкода́, це хоро́ший фах. Яки́й у вас рі́вень англі́йської? = A pity, that's a good profession. What's your level of English?
      - Том> Ду́маю, висо́кий. Я користу́юся не́ю вже три́дцять рокі́в. = High, I think. I've been using it for thirty years.
      - О́ля> До́свід є. А грама́тику ви ^зна́єте? Ви ^вмі́єте писа́ти без помило́к? = So you have experience. And do you know grammar? Can you write without mistakes?
      - Том> Зазвича́й умі́ю. О́лю, а ці пита́ння ^є в підру́чнику? = Usually I can. Olia, are these questions in the textbook?
      - О́ля> Тут пита́ю я. Ви вважа́єте себе́ ^працьови́тим? = I ask the questions here. Do you consider yourself hard-working?
      - Том> Так. Мій нача́льник, здає́ться, теж так вважа́є. = Yes. My boss seems to think so too.
      - О́ля> Я йому́ подзвоню́ й переві́рю. А як ви прихо́дите на робо́ту, вча́сно чи як наш Макси́м? = I'll ring him and check. And do you come to work on time, or like our Maksym?
      - Том> Ма́йже за́вжди вча́сно. Оди́н раз я запізни́вся, бо маршру́тка пої́хала в і́ншому на́прямку. = Almost always on time. I was late once, because the minibus went in the other direction.
      - "О́ля> Так і напишу́: лю́бить подорожува́ти. Ви ^берете́ у́часть у конфере́нціях? = I'll put that he likes to travel. Do you take part in conferences?"
      - Том> Брав оди́н раз. Моя́ презента́ція трива́ла годи́ну, і засну́ли ті́льки два уча́сники. = I did once. My presentation lasted an hour, and only two participants fell asleep.
      - О́ля> Скі́льки ви заробля́єте? = How much do you earn?
      - Том> Це складна́ те́ма. На хліб і ка́ву гро́ші є. = That's a difficult subject. There's money for bread and coffee.
      - О́ля> Ті́льки на хліб? Я́сно. А цуке́рки у ва́шій їда́льні ^даю́ть? = Only for bread? I see. And do they give you sweets in your canteen?
      - Том> Ні, ті́льки борщ і сала́т. = No, only borshch and salad.
      - О́ля> Пога́ні умо́ви. Що ж, співбе́сіда була́ успі́шною. Я хо́чу запропонува́ти вам робо́ту. = Poor conditions. Well, the interview has been a success. I want to offer you a job.
      - Том> Це була́ ^співбе́сіда? У те́бе що, вла́сна фі́рма? = That was a job interview? What, have you got a firm of your own?
      - О́ля> Так. Я керівни́к, а Макси́м — секрета́р. Він ще не вмі́є чита́ти, але́ ду́же акти́вний. = Yes. I'm the manager, and Maksym is the secretary. He can't read yet, but he's very active.
      - Том> І що я пови́нен роби́ти? = And what do I have to do?
      - О́ля> Я надішлю́ вам сторі́нку з підру́чника. Ви напи́шете впра́ви англі́йською, а я надруку́ю та здам. = I'll send you a page of the textbook. You'll write the exercises in English, and I'll print them and hand them in.
      - Том> То́бто я бу́ду роби́ти твої́ уро́ки. А зарпла́та? = So I'll be doing your homework. And the pay?
      - О́ля> Дві цуке́рки на ти́ждень. Якщо́ я складу́ і́спит, бу́де три. = Two sweets a week. If I pass the exam, it will be three.
      - Том> А відпу́стка бу́де? І окре́мий кабіне́т? = Will there be holidays? And an office of my own?
      - О́ля> Відпу́стка — улі́тку, три мі́сяці. А кабіне́т у нас оди́н, під столо́м у віта́льні. = Holidays are in the summer, three months. And we have one office, under the living room table.
      - Том> А секрета́р скі́льки отри́мує? = And how much does the secretary get?
      - О́ля> П'ятдеся́т відсо́тків. Він зна́є, де ма́ма трима́є цуке́рки. = Fifty per cent. He knows where Mum keeps the sweets.
      - "Том> Я не мо́жу пого́дитися. Але́ мо́жу вчи́ти тебе́: одне́ заня́ття на ти́ждень. Писа́ти бу́деш сама́. = I can't accept. But I can teach you: one class a week. You'll do the writing yourself."
      - О́ля> Мій коли́шній фахіве́ць теж так каза́в. Тепе́р він про́сто та́то. = My former specialist said that too. Now he's just Dad.
      - Марі́я> О́лю, ви вже ^закі́нчили? І хто з'їв усі́ цуке́рки на ку́хні? = Olia, have you finished? And who has eaten all the sweets in the kitchen?
      - О́ля> Зверта́йтеся до секретаря́. = Please speak to the secretary.
      - Марі́я> Я зверта́юся до керівника́. Іди́ сюди́! = I'm speaking to the manager. Come here!
      - О́ля> То́ме, фі́рма бі́льше не працю́є. Я зго́дна на заня́ття. Мо́жна поча́ти про́сто за́раз? = Tom, the firm has closed down. I agree to the classes. Can we start right now?
  - id: further-choosing
    title: A present for Iryna
    unit: choosing
    words: [deshevshyi, naidorozhchyi, pylosos, serezhka, obminiaty, zamist]
    notes: Vasyl has firm ideas about what his wife wants for their anniversary, and takes Tom along to carry it. Listen for how he and the saleswoman compare things.
    lines:
      - Васи́ль> То́ме, за́втра в нас з Іри́ною свя́то. Три́дцять шість рокі́в ра́зом! Допоможи́ ви́брати подару́нок. = Tom, Iryna and I have a celebration tomorrow. Thirty-six years together! Help me choose a present.
      - Том> Віта́ю! Але́ чому́ ми у ві́дділі те́хніки? Прикра́си на дру́гому по́версі. = Congratulations! But why are we in the appliance department? Jewellery is on the next floor up.
      - Васи́ль> Бо я до́бре зна́ю свою́ дружи́ну. Вона́ лю́бить серйо́зні ре́чі. = Because I know my wife well. She likes serious things.
      - Продавчи́ня> До́брий день! Вам ^допомогти́? = Hello! Can I help you?
      - Васи́ль> Так. Покажі́ть, будь ла́ска, ва́шу найкра́щу пра́ску. = Yes. Please show us your best iron.
      - Продавчи́ня> Ось ця. Вона́ ле́гша за і́нші й працю́є набага́то шви́дше. Гара́нтія — три ро́ки. = This one. It's lighter than the others and works much faster. The guarantee is three years.
      - Васи́ль> А та, блаки́тна? Вона́ ^деше́вша? = And that one, the blue one? Is it cheaper?
      - Продавчи́ня> Деше́вша, але́ я́кість гі́рша. Ви вибира́єте для се́бе? = Cheaper, but the quality is worse. Are you choosing for yourself?
      - Васи́ль> Для дружи́ни. Це подару́нок. = For my wife. It's a present.
      - Продавчи́ня> Ой. Тоді́ я не рекоменду́ю пра́ску. = Oh. Then I don't recommend an iron.
      - Васи́ль> Розумі́ю. Замали́й подару́нок. Тоді́ покажі́ть найбі́льший пилосо́с. = I understand. Too small a present. Then show us the biggest vacuum cleaner.
      - Продавчи́ня> Ось він. Його́ вибира́ють для о́фісів і готе́лів. Але́ для кварти́ри він, мабу́ть, завели́кий. = Here it is. People choose it for offices and hotels. But it's probably too big for a flat.
      - Васи́ль> Вели́ке свя́то — вели́кий пилосо́с. Я ба́чив його́ в рекла́мі, там жі́нка на́віть співа́ла. = A big occasion, a big vacuum cleaner. I saw it in an advert, and the woman was even singing.
      - Том> Мо́же, за́мість пилосо́са ку́пимо нами́сто? Або́ срі́бні сере́жки? = Shall we buy a necklace instead of a vacuum cleaner? Or silver earrings?
      - Васи́ль> Сере́жки в не́ї є. Дві па́ри! А ву́ха ті́льки два. = She has earrings. Two pairs! And only two ears.
      - Том> А що ви подарува́ли їй мину́лого ро́ку? = And what did you give her last year?
      - Васи́ль> Ча́йник. Найдоро́жчий у магази́ні. А рані́ше — при́нтер. = A kettle. The most expensive in the shop. And before that, a printer.
      - Том> Я ча́сто у вас бува́ю, але́ не ба́чив ні ча́йника, ні при́нтера. = I'm often at your place, but I haven't seen the kettle or the printer.
      - Васи́ль> Вона́ їх береже́. Мабу́ть, вони́ десь у ша́фі. = She is keeping them safe. They are probably in a cupboard somewhere.
      - Продавчи́ня> Перепро́шую, а ва́шу дружи́ну зва́ти ^Іри́на? Така́ приє́мна жі́нка в яскра́вому пальті́? = Excuse me, is your wife called Iryna? A very pleasant woman in a bright coat?
      - Васи́ль> Так. А зві́дки ви її́ зна́єте? = Yes. How do you know her?
      - Продавчи́ня> Вона́ прихо́дить до нас ко́жного ро́ку, у бе́резні. За́вжди з коро́бкою та че́ком. = She comes to us every year, in March. Always with a box and a receipt.
      - Васи́ль> З че́ком? Вона́ що, пи́ше ска́рги? = With a receipt? Does she write complaints, then?
      - Продавчи́ня> Ні, вона́ про́сто поверта́є те́хніку. А по́тім іде́ на дру́гий по́верх. = No, she just returns the appliance. And then she goes up to the next floor.
      - Том> Здає́ться, тепе́р ми зна́ємо, зві́дки в не́ї дві па́ри сере́жок. = I think we now know where her two pairs of earrings came from.
      - Васи́ль> То це був мій ча́йник? А я каза́в, що вони́ їй ду́же ли́чать! = So that was my kettle? And I told her that they really suited her!
      - Продавчи́ня> Срі́бні — це ча́йник. А золоті́ — при́нтер, він був доро́жчий. = The silver ones are the kettle. And the gold ones are the printer, which cost more.
      - Васи́ль> І каси́рка ніко́ли не каза́ла «ні»? У вас же є які́сь пра́вила! = And the cashier has never said no? You must have some rules!
      - Продавчи́ня> Усе́ за пра́вилами. Ва́ша дружи́на на́віть не відкрива́є коро́бку. Вона́ наш найкра́щий кліє́нт, ми за́вжди її́ чека́ємо. = It's all by the rules. Your wife doesn't even open the box. She is our best customer, and we always look forward to seeing her.
      - Том> Ході́мо на дру́гий по́верх. Так бу́де шви́дше й зручні́ше для всіх. = Let's go upstairs. It will be quicker and more convenient for everyone.
      - Васи́ль> Ні, То́ме. Я не вмі́ю вибира́ти прикра́си. Для ме́не вони́ всі схо́жі. = No, Tom. I do not know how to choose jewellery. It all looks alike to me.
      - Продавчи́ня> Учо́ра вона́ до́вго диви́лася на одне́ нами́сто. До́вге, блаки́тне, ду́же мо́дне. = Yesterday she spent a long time looking at one necklace. Long, sky blue, very fashionable.
      - Васи́ль> І скі́льки воно́ ко́штує? = And how much does it cost?
      - Продавчи́ня> Так са́мо, як цей пилосо́с. Якщо́ без зни́жки. = The same as this vacuum cleaner. Without the discount.
      - Васи́ль> Чудо́во. Тоді́ я беру́ пилосо́с. І зни́жки не тре́ба. = Wonderful. Then I'll take the vacuum cleaner. And no discount.
      - Том> Але́ наві́що? Вона́ ж його́ пове́рне! = But what for? She'll only take it back!
      - Васи́ль> Звича́йно, пове́рне. Це на́ша тради́ція. Я вибира́ю, по́тім вона́ вибира́є, і всі задово́лені. = Of course she will. It's our tradition. I choose, then she chooses, and everyone is happy.
      - Продавчи́ня> Вам ^потрі́бна доста́вка? Вона́ безкошто́вна. = Do you need delivery? It's free.
      - Васи́ль> Ні, у ме́не є Том. А ^мо́жна обміня́ти цей на ме́нший? = No, I have Tom. But can I exchange this one for a smaller one?
      - Продавчи́ня> Є ме́нший і ле́гший, а ціна́ така́ са́ма. Але́ він гі́рший. = There's a smaller, lighter one at the same price. But it's worse.
      - Васи́ль> Нічо́го. Іри́ні ще нести́ його́ наза́д. А чек покладі́ть у коро́бку, щоб вона́ не шука́ла. = Never mind. Iryna has to carry it back. And put the receipt in the box, so that she doesn't have to look for it.
  - id: further-cooking
    title: Grandad makes soup
    unit: cooking
    words: [kastrulia, zvaryty, dodaty, kypity, zabahato, skushtuvaty]
    notes: With Hanna away in Kyiv, Petro has to cook for himself, and rings for instructions. Listen for the change of verb when she tells him not to do something.
    lines:
      - Том> Алло́! До́брий день, па́не Пе́тре! Як ви там самі́ в селі́? = Hello! Good afternoon, Petro! How are you managing alone in the village?
      - Петро́> Чудо́во, То́ме. Ті́льки котле́ти закі́нчилися. І голубці́ теж. Де Га́нна? = Splendidly, Tom. Only the patties have run out. And the holubtsi too. Where is Hanna?
      - Том> Вона́ пече́ па́ску, у не́ї ру́ки в ті́сті. Але́ вона́ вас чу́є. = She's baking paska, and her hands are in the dough. But she can hear you.
      - Га́нна> Як закі́нчилися? Я ж зали́шила по́вний холоди́льник, на два ти́жні! = What do you mean, run out? I left a full fridge, for two weeks!
      - Петро́> Прихо́див сусі́д. Два ра́зи. Тепе́р я хо́чу звари́ти суп. Що роби́ти? = The neighbour came round. Twice. Now I want to make soup. What do I do?
      - Га́нна> Ой, Бо́же. Візьми́ кастру́лю. Ті́льки не бери́ найбі́льшу, вона́ для варе́ння. = Oh, Lord. Take a saucepan. Only don't take the biggest, it's for jam.
      - Петро́> Узя́в. А чому́ вона́ така́ низька́ й із до́вгою ру́чкою? = Got it. But why is it so low, with a long handle?
      - Га́нна> Бо це сковорі́дка! Кастру́ля стої́ть на поли́ці, над плито́ю. = Because that's a frying pan! The saucepan is on the shelf above the cooker.
      - Петро́> Знайшо́в. Я й не знав, що в нас там поли́ця. = Found it. I didn't even know that we had a shelf there.
      - Га́нна> Нали́й води́ й поста́в на плиту́. Хай кипи́ть. А ти почи́сть карто́плю. = Pour in some water and put it on the cooker. Let it boil. And you peel the potatoes.
      - Петро́> Скі́льки? Одне́ відро́? = How many? One bucket?
      - Том> Відро́ — це, мабу́ть, забага́то. Я чита́в, що до́сить пів кілогра́ма. = A bucket is probably too much. I have read that half a kilo is enough.
      - Петро́> О, Том уже́ фахіве́ць! До́бре, карто́пля є. Що да́лі? = Oh, Tom is a specialist now! All right, I have the potatoes. What next?
      - Га́нна> Поми́й її́. І ру́ки поми́й. І не став кастру́лю на стіл, вона́ гаря́ча. = Wash them. And wash your hands. And don't put the pot on the table, it's hot.
      - Петро́> Не так шви́дко! Ти гово́риш шви́дше, ніж я працю́ю. Усе́, карто́пля чи́ста. = Not so fast! You talk faster than I work. There, the potatoes are clean.
      - Га́нна> Порі́ж її́. І мо́ркву порі́ж. Ті́льки ріж пові́льно, ніж ду́же го́стрий. = Cut them up. And cut up a carrot. But cut slowly, the knife is very sharp.
      - Петро́> А са́ло ^мо́жна дода́ти? І часни́к? = And may I add salo? And garlic?
      - Га́нна> Не додава́й са́ла, це овоче́вий суп! Лі́кар що тобі́ сказа́в? = Don't add salo, it's vegetable soup! What did the doctor tell you?
      - Петро́> Він сказа́в, що тре́ба ї́сти ме́нше. Я порі́жу на ме́нші шматки́. = He said that I should eat less. I'll cut it into smaller pieces.
      - Га́нна> Пе́тре! Кра́ще поклади́ гриби́. Вони́ в мале́нькій ба́нці, бі́ля квасо́лі. = Petro! Put in mushrooms instead. They are in a small jar, next to the beans.
      - Петро́> Тут три ба́нки, і всі те́мні. До́бре, я покла́в. = There are three jars here, and they are all dark. Right, I have put them in.
      - Га́нна> Тепе́р дода́й ло́жку со́лі. І вари́ два́дцять хвили́н. = Now add a spoonful of salt. And boil it for twenty minutes.
      - Петро́> Га́нно, а суп пови́нен бу́ти ^черво́ний? Таки́й га́рний, яскра́вий. = Hanna, is the soup supposed to be red? Such a nice bright colour.
      - Том> Мо́же, ви випадко́во звари́ли борщ? = Perhaps you have accidentally made borshch?
      - Га́нна> Без буряка́? Пе́тре, скушту́й. Яки́й він на смак? = Without beetroot? Petro, taste it. What does it taste like?
      - Петро́> Тро́хи соло́ний, тро́хи ки́слий. І ду́же соло́дкий. А гриби́ мале́нькі, як я́годи. = A bit salty, a bit sour. And very sweet. And the mushrooms are small, like berries.
      - Га́нна> Це ви́шні! Ти покла́в у суп моє́ варе́ння! = Those are cherries! You have put my jam in the soup!
      - Том> Тоді́ це ма́йже компо́т. Ті́льки з карто́плею. = Then it's almost kompot. Only with potatoes.
      - Петро́> От ба́чиш, і обі́д, і десе́рт в одні́й кастру́лі. Ду́же зру́чно. = There you are, lunch and dessert in one pot. Very convenient.
      - Том> Мо́же, дода́ти пе́рцю або́ го́строго со́усу? У Кана́ді ми їмо́ м'я́со з я́годами, і це ду́же сма́чно. = Perhaps add some pepper or hot sauce? In Canada we eat meat with berries, and it's very tasty.
      - Петро́> Га́рна іде́я. У ме́не тут ще є па́чка ма́ку й тро́хи горі́хів. Зміша́ю все ра́зом. = Good idea. I also have a packet of poppy seed here, and a few nuts. I'll mix it all together.
      - Га́нна> Не їж цього́! І не дава́й соба́ці. Ви́мкни плиту́ й нічо́го бі́льше не вари́. = Don't eat it! And don't give it to the dog. Turn off the cooker and don't cook anything else.
      - Петро́> А що ж мені́ ї́сти? Я голо́дний. = Then what am I to eat? I'm hungry.
      - Га́нна> Я подзвоню́ Марі́ї. Хай приї́де зі Льво́ва й привезе́ тобі́ млинці́в. = I'll ring Mariia. Let her come over from Lviv and bring you some pancakes.
      - Петро́> І котле́т. Хай привезе́ котле́т. І, мо́же, ті́стечко з ма́ком. = And some patties. Have her bring patties. And perhaps a poppy-seed pastry.
      - Га́нна> До́бре, до́бре. Усе́, я йду до духо́вки. = All right, all right. That's it, I'm off to the oven.
      - Том> Вона́ ви́йшла. Па́не Пе́тре, а чому́ я не чув, як кипи́ть вода́? = She has left the room. Petro, why didn't I hear the water boiling?
      - Петро́> Бо я сиджу́ в саду́, То́ме. Я на́віть не захо́див на ку́хню. = Because I'm sitting in the garden, Tom. I haven't even been into the kitchen.
      - Том> То су́пу нема́є? А варе́ння? = So there's no soup? And the jam?
      - Петро́> Варе́ння стої́ть у ба́нці. Я чудо́во вмі́ю вари́ти суп. Але́ в Марі́ї котле́ти смачні́ші. = The jam is in its jar. I can make soup perfectly well. But Mariia's patties are tastier.
      - Том> А якщо́ па́ні Га́нна спита́є? = And what if Hanna asks?
      - Петро́> Не кажи́ їй нічо́го. Хай ду́має, що без не́ї я не мо́жу. Це ж пра́вда. = Don't tell her anything. Let her think that I can't manage without her. It's true, after all.
  - id: further-paperwork
    title: A form for a friend
    unit: paperwork
    words: [anketa, zapovnyty, hromadianstvo, dovidka, pechatka, simeinyi-stan]
    notes: Mykola asks Tom, who now knows all about forms, to help him with one. Listen for the years, and see how soon you guess who is applying.
    lines:
      - Мико́ла> То́ме, до́брий ве́чір! Ка́жуть, що ви тепе́р фахіве́ць із докуме́нтів. = Tom, good evening! They say that you are an expert on documents now.
      - Том> Я був у двох ба́нках, у посо́льстві й у трьох че́ргах. Що у вас? = I have been to two banks, the embassy and three queues. What have you got?
      - Мико́ла> Тре́ба запо́внити анке́ту, а я загуби́в окуля́ри. Улі́тку ми ї́демо до до́ньки в По́льщу. = I need to fill in a form, and I have lost my glasses. In the summer we are going to my daughter's in Poland.
      - Том> Дава́йте бланк. Ой, він по́льською! Нічо́го, я вже зна́ю всі ці пита́ння, вони́ за́вжди такі́ са́мі. Анке́та для вас? = Give me the form. Oh, it is in Polish! Never mind, I know all these questions by now, they are always the same. Is the form for you?
      - Мико́ла> Ні, свої́ докуме́нти я пода́в ще взи́мку. У ме́не все є, на́віть ко́пії. = No, I handed in my own papers back in the winter. I have everything, even copies.
      - Том> То для ко́го ми це пи́шемо? Для ва́шої до́ньки? = Then who are we writing this for? Your daughter?
      - Мико́ла> Ні, для дру́га. Нас ї́де дво́є. Він живе́ в ме́не вже ці́лий рік, на́віть бі́льше. = No, for a friend. There are two of us going. He has been living with me for a whole year, even longer.
      - Том> До́бре. Ім'я́, прі́звище, по ба́тькові? = Right. First name, surname, patronymic?
      - Мико́ла> Ім'я́ — Джон. Прі́звище пиші́ть моє́. А ба́тька ніхто́ не ба́чив. = The first name is John. For the surname put mine. And nobody ever saw his father.
      - Том> Джон, як мій та́то! Він ^інозе́мець? Яке́ в ньо́го громадя́нство? = John, like my dad! Is he a foreigner? What is his citizenship?
      - Мико́ла> Ма́ма в ньо́го з Німе́ччини. Але́ він усе́ життя́ живе́ в Украї́ні. = His mother is from Germany. But he has lived in Ukraine all his life.
      - Том> Тоді́, мабу́ть, громадя́нин Украї́ни. Мі́сце наро́дження? = Then he is probably a citizen of Ukraine. Place of birth?
      - Мико́ла> Ки́їв, наш райо́н. Гара́ж бі́ля база́ру. = Kyiv, our district. A garage near the market.
      - Том> Гара́ж? Важке́ було́ життя́. Напишу́ про́сто «Ки́їв». У яко́му ро́ці він народи́вся? = A garage? It must have been a hard life. I will just write "Kyiv". In what year was he born?
      - Мико́ла> У двадця́тому. Здає́ться, у бе́резні. = In 'twenty. In March, I think.
      - Том> У двадця́тому?! Він живе́ вже ці́ле столі́ття! І він ще подорожу́є? = In 'twenty?! He has lived a whole century! And he still travels?
      - Мико́ла> Він акти́вний. Щора́нку бі́гає в па́рку, а взи́мку лю́бить лежа́ти на снігу́. = He is active. He runs in the park every morning, and in winter he likes to lie in the snow.
      - Том> Яке́ здоро́в'я! Сіме́йний стан? = What health! Marital status?
      - Мико́ла> Неодру́жений. Але́ ді́ти є. Торі́к було́ шість. = Unmarried. But he has children. Last year there were six.
      - Том> Торі́к? Шість? До́бре, я нічо́го не пита́ю. Де він працю́є? = Last year? Six? All right, I am not asking. Where does he work?
      - Мико́ла> Ніде́. Він спить до одина́дцятої, а по́тім ди́виться у вікно́. = Nowhere. He sleeps until eleven, and then looks out of the window.
      - Том> Він ^пла́тить пода́тки? Ма́є раху́нок у ба́нку, ка́ртку, валю́ту? = Does he pay taxes? Does he have a bank account, a card, any foreign currency?
      - Мико́ла> Ні. Я сам плачу́ і за ї́жу, і за страхува́ння. Це, між на́ми, вели́ка су́ма. = No. I pay for both his food and his insurance myself. Between ourselves, it is a large amount.
      - Том> Ви спра́вжній друг. Тут ще, здає́ться, потрі́бна до́відка від лі́каря. = You are a true friend. I think they need a doctor's note here too.
      - Мико́ла> Є, офіці́йна, з двома́ печа́тками. Те́рмін ді́ї — оди́н рік. Лі́кар пи́ше, що зу́би чудо́ві, а ніс холо́дний. = I have one, official, with two stamps. It is valid for a year. The doctor writes that his teeth are excellent and his nose is cold.
      - Том> Ди́вна до́відка. А наві́що тут пита́ють про кілогра́ми? Скі́льки він ва́жить? = An odd note. And why do they ask about kilograms here? How much does he weigh?
      - Мико́ла> Три́дцять два. Лі́кар ка́же, що це забага́то. Тепе́р він живе́ без са́ла й без котле́т. = Thirty-two. The doctor says that it is too much. Now he does without salo and patties.
      - Том> Три́дцять два кілогра́ми — забага́то? Па́не Мико́ло, вам потрі́бний і́нший лі́кар! = Thirty-two kilograms is too much? Mykola, you need a different doctor!
      - Окса́на> До́брий ве́чір! Що це ви тут пи́шете? = Good evening! What are you two writing here?
      - Том> Зая́ву для дру́га па́на Мико́ли. Йому́ сто рокі́в, він бі́гає в па́рку й ва́жить три́дцять два кілогра́ми. Окса́но, ти му́сиш йому́ допомогти́! = An application for Mykola's friend. He is a hundred, he runs in the park and he weighs thirty-two kilograms. Oksana, you must help him!
      - Окса́на> То́ме, прочита́й ува́жно. Ти ^ба́чиш, яке́ тут фо́то? = Tom, read it carefully. Do you see what photo this is?
      - Том> Фо́то на і́ншій сторі́нці… Це ж пес! = The photo is on the other page… But that's a dog!
      - Мико́ла> Звича́йно, пес. Дві ти́сячі двадця́того ро́ку наро́дження. А ви що ду́мали? = Of course it is a dog. Born in two thousand and twenty. What did you think?
      - Том> Я ду́мав, що це мину́ле столі́ття. А я вже написа́в, що він громадя́нин і ба́тько. = I thought it was the last century. And I have already written that he is a citizen and a father.
      - Окса́на> Нічо́го. У па́на Мико́ли, мабу́ть, є ко́пія бла́нка. = Never mind. Mykola probably has a copy of the form.
      - Мико́ла> Була́. Джон з'їв її́ вчо́ра. = I had one. John ate it yesterday.
      - Том> Тоді́ я надруку́ю нову́. І зна́єте, я його́ розумі́ю. Я теж хоті́в з'ї́сти свою́ анке́ту. = Then I will print a new one. And you know, I understand him. I wanted to eat my form too.
      - Мико́ла> Дя́кую! А за зако́ном він ^ма́є пра́во сиді́ти бі́ля вікна́? = Thank you! And by law, does he have the right to sit by the window?
  - id: further-messages
    title: The go-between
    unit: messages
    words: [peredaty, zapytaty, vidpovisty, parol, serial, nahadaty]
    notes: Iryna and Vasyl are not speaking to each other, and Tom has come to mend the Wi-Fi. Listen for що, чи and щоб, and for how Tom improves each message.
    lines:
      - Том> До́брий ве́чір! Окса́на сказа́ла, що у вас не працю́є вай-фа́й. А чому́ так ти́хо? = Good evening! Oksana said that your Wi-Fi was not working. Why is it so quiet?
      - Іри́на> Захо́дь, То́ме. Переда́й Василе́ві, що я з ним не розмовля́ю. = Come in, Tom. Tell Vasyl that I am not speaking to him.
      - Том> Але́ він сиди́ть по́руч, на дива́ні. = But he is sitting next to you, on the sofa.
      - Васи́ль> Скажи́ їй, що я це зна́ю. Вона́ повідо́мила мені́ позавчо́ра, у ча́ті. = Tell her that I know. She informed me the day before yesterday, in the chat.
      - Том> Розкажі́ть, що ста́лося. Мо́же, тре́ба подзвони́ти Окса́ні? = Tell me what has happened. Perhaps I should ring Oksana?
      - Іри́на> Не тре́ба. Ми два мі́сяці ра́зом диви́лися серіа́л. Він обіця́в, що не бу́де диви́тися без ме́не. = No need. We had been watching a series together for two months. He promised that he would not watch without me.
      - Васи́ль> Переда́й, що я випадко́во. Я хоті́в дізна́тися прогно́з і нати́снув не туди́. = Tell her that it was an accident. I wanted to find out the forecast, and pressed the wrong thing.
      - Іри́на> Запита́й його́, чи прогно́з трива́в три годи́ни. = Ask him whether the forecast lasted three hours.
      - Том> Па́ні Іри́на пита́є, чи вам сподо́бався кіне́ць. = Iryna is asking whether you liked the ending.
      - Васи́ль> Ду́же! Я на́віть пла́кав. Там лі́кар наре́шті… = Very much! I even cried. The doctor finally…
      - Іри́на> Скажи́ йому́, щоб він мовча́в! Терміно́во! = Tell him to be quiet! This minute!
      - Том> Вона́ про́сить, щоб ви розказа́ли пізні́ше. А я по́ки подивлю́ся, де ро́утер. = She is asking you to tell her later. And meanwhile I will see where the router is.
      - Васи́ль> Я його́ вже й вимика́в, і вмика́в. Чита́в інстру́кцію, дзвони́в на гаря́чу лі́нію. = I have already switched it off and on. I have read the instructions and rung the helpline.
      - Том> І що відпові́в спеціалі́ст? = And what did the technician answer?
      - Васи́ль> Що в них усе́ працю́є й що хтось зміни́в наш паро́ль. = That everything was working at their end, and that someone had changed our password.
      - Том> Мо́же, це сусі́ди? Або́ Тара́с? Він позавчо́ра зніма́в тут ві́део для соціа́льних мере́ж. = Could it be the neighbours? Or Taras? He was filming a video for social media here the day before yesterday.
      - Васи́ль> Я надісла́в йому́ голосове́. Він відпові́в, що нічо́го не зна́є, і попроси́в, щоб я зроби́в йому́ пере́каз. = I sent him a voice message. He answered that he knew nothing, and asked me to transfer him some money.
      - Том> Ціка́во. Па́ні Іри́но, ви не ^зна́єте, хто це зроби́в? = Interesting. Iryna, you don't happen to know who did that?
      - Іри́на> Зна́ю. Я заванта́жила застосу́нок, там усе́ ду́же про́сто. = I do. I downloaded an app, and it is all very simple there.
      - Васи́ль> То́ме, дізна́йся, будь ла́ска, яки́й тепе́р паро́ль. У ме́не за́втра ранко́вий дзвіно́к. = Tom, please find out what the password is now. I have a morning call tomorrow.
      - Іри́на> Запита́й, чи він не мо́же перенести́ свій дзвіно́к. Скажі́мо, на о́сінь. = Ask whether he couldn't move his call. To the autumn, say.
      - Том> Па́ні Іри́но, я обіця́в Окса́ні, що поверну́ся сього́дні. Допоможі́ть нам тро́хи! = Iryna, I promised Oksana that I would be back today. Give us a little help!
      - Іри́на> Переда́й, що паро́ль легки́й. Це да́та на́шої пе́ршої зу́стрічі. = Tell him that the password is easy. It is the date when we first met.
      - Васи́ль> Скажи́ їй, що це було́ в мину́лому столі́тті! = Tell her that that was in the last century!
      - Том> Пан Васи́ль ка́же, що для ньо́го це було́ як учо́ра. = Vasyl says that for him it is like yesterday.
      - Іри́на> Спра́вді? Тоді́ нагада́й йому́, що йшов дощ, а він запізни́вся на со́рок хвили́н. = Really? Then remind him that it was raining, and he was forty minutes late.
      - Том> Вона́ ка́же, що чека́ла вас на́віть під доще́м. = She says that she waited for you even in the rain.
      - Васи́ль> Я запізни́вся, бо шука́в кві́ти. На ній була́ блаки́тна су́кня. А по ра́діо гра́ла на́ша пі́сня. = I was late because I was looking for flowers. She had a light blue dress on. And our song was playing on the radio.
      - Іри́на> Су́кня була́ зеле́на. Але́ пі́сню він пам'ята́є пра́вильно. = The dress was green. But he is right about the song.
      - Васи́ль> Це було́ двана́дцятого тра́вня вісімдеся́т дев'я́того ро́ку. Пиши́, То́ме. = It was the twelfth of May 1989. Type it in, Tom.
      - Том> Пишу́… Ні. Екра́н повідомля́є, що паро́ль не той. = I am typing… No. The screen says that it is the wrong password.
      - Іри́на> Звича́йно, не той. Це було́ трина́дцятого! = Of course it is wrong. It was the thirteenth!
      - Васи́ль> Двана́дцятого. У ме́не в па́спорті до́сі лежи́ть квито́к у кіно́. Ось, перевіря́й. = The twelfth. I still have the cinema ticket in my passport. Here, check.
      - Іри́на> Двана́дцяте… Васи́лю, ти ^но́сиш його́ всі ці ро́ки? = The twelfth… Vasyl, have you been carrying it all these years?
      - Том> Па́не Васи́лю, вона́ пита́є, чи ви… = Vasyl, she is asking whether you…
      - Васи́ль> Дя́кую, То́ме, я чув. Ношу́, Іри́но. Хо́чеш, поди́вимося кіне́ць ра́зом? = Thank you, Tom, I heard. I have, Iryna. Would you like to watch the ending together?
      - Іри́на> Хо́чу. До ре́чі, я його́ теж ба́чила. Ще в неді́лю, коли́ ти спав. = I would. By the way, I have seen it too. Back on Sunday, while you were asleep.
      - Васи́ль> Що?! То́ме, переда́й їй, що я з не́ю не розмовля́ю. = What?! Tom, tell her that I am not speaking to her.
      - Том> Ви́бачте, на́ша слу́жба не працю́є цілодобо́во. Передзвоні́ть за́втра! = Sorry, our service is not open round the clock. Please ring back tomorrow!
      - Іри́на> Куди́ ти? А вече́ря? Я ж дві годи́ни котле́ти сма́жила! = Where are you going? What about supper? I spent two hours frying patties!
  - id: further-people
    title: The relative nobody knows
    unit: people
    words: [rodych, dvoiuridnyi, boroda, vusa, zminytysia, shchedryi]
    notes: A stranger is drinking tea in Iryna's kitchen, and she and Vasyl each think that he is from the other's family. Listen for how they describe him, and for the forms of яки́й.
    lines:
      - Іри́на> Васи́лю, іди́ сюди́. Ті́льки ти́хо. Як зва́ти твого́ ро́дича, яки́й сиди́ть у нас на ку́хні? = Vasyl, come here. But quietly. What's the name of your relative who is sitting in our kitchen?
      - Васи́ль> Мого́? Я ду́мав, що це твій двою́рідний брат, про яко́го ти розка́зувала. = Mine? I thought he was that cousin of yours that you were telling me about.
      - Іри́на> Мій двою́рідний брат худи́й і висо́кого зро́сту. А цей низьки́й, ли́сий і з бородо́ю. = My cousin is thin and tall. And this one is short, bald and has a beard.
      - Васи́ль> Ти не ба́чила його́ два́дцять рокі́в. Він міг зміни́тися. = You haven't seen him for twenty years. He could have changed.
      - Іри́на> Борода́ — так. Але́ зріст, Васи́лю! = The beard, yes. But his height, Vasyl!
      - Васи́ль> А що він сказа́в, коли́ ти відчини́ла две́рі? = And what did he say when you opened the door?
      - "Іри́на> Сказа́в: «До́брий день, ви мене́ чека́ли». І так щи́ро всміха́вся! = He said, \"Hello, you've been expecting me.\" And he was smiling so warmly!"
      - Васи́ль> І ти нічо́го не запита́ла? = And you didn't ask anything?
      - Іри́на> Запита́ла, чи він бу́де борщ. Він уже́ їсть дру́гу тарі́лку. = I asked whether he'd have some borshch. He's on his second bowl.
      - Васи́ль> Тоді́ то́чно ро́дич. Де спи́сок госте́й? Дава́й шука́ти. = Then he's definitely a relative. Where's the guest list? Let's look.
      - Іри́на> Ось. Мо́же, це чолові́к твоє́ї племі́нниці? Той, у яко́го сало́н краси́? = Here. Maybe he's your niece's husband? The one who has a beauty salon?
      - Васи́ль> Ні, той руди́й і спорти́вний. А цей мого́ ві́ку, і ву́са в ньо́го си́ві. = No, that one is ginger and sporty. And this one is my age, and his moustache is grey.
      - Іри́на> А співа́к з Оде́си, яки́м так пиша́ється твоя́ ма́ма? = And the singer from Odesa that your mum is so proud of?
      - Васи́ль> Співа́к за́вжди в крава́тці. І він не мо́же мовча́ти так до́вго. = The singer always wears a tie. And he can't keep quiet for that long.
      - Іри́на> Тоді́ худо́жник, яко́го твоя́ ро́дичка знайшла́ в соціа́льних мере́жах. Вони́ зустріча́ються вже рік, і вона́ обіця́ла нас познайо́мити. = Then it's the artist that your relative found on social media. They've been going out for a year now, and she promised to introduce us.
      - Васи́ль> Я ба́чив його́ фо́то в на́шому ча́ті. У ньо́го до́вге воло́сся, сумні́ о́чі й шарф на ши́ї. А цей ма́є щасли́вий ви́гляд. = I've seen his photo in our chat. He has long hair, sad eyes and a scarf round his neck. And this one looks happy.
      - Том> До́брий ве́чір! А чому́ ви стоїте́ в коридо́рі? Про ко́го гово́рите? = Good evening! Why are you standing in the hall? Who are you talking about?
      - Іри́на> То́ме! У те́бе ^є близькі́ ро́дичі з бородо́ю й ка́рими очи́ма? = Tom! Do you have any close relatives with a beard and brown eyes?
      - Том> Є дя́дько. Але́ він у Кана́ді й не лю́бить подорожува́ти. = There's an uncle. But he's in Canada, and doesn't like travelling.
      - Васи́ль> А украї́нською він ^гово́рить? Борщ їсть із часнико́м? = And does he speak Ukrainian? Does he eat borshch with garlic?
      - Том> Ні. А що ста́лося? Хто там на ку́хні? = No. Why, what's happened? Who's that in the kitchen?
      - Іри́на> Гість, яко́го ми не зна́ємо. Ду́же симпати́чний. Я вже запроси́ла його́ на весі́лля. = A guest that we don't know. Very likeable. I've already invited him to the wedding.
      - Том> А про що ви з ним розмовля́ли? Він ^пита́в про ва́ших племі́нників, про бабу́сю? = And what did you talk to him about? Did he ask about your nephews, or Grandma?
      - Іри́на> Ні, розмовля́ла я. Він кі́лька разі́в хоті́в щось сказа́ти, але́ я дава́ла йому́ пиріжки́. = No, I did the talking. He tried to say something several times, but I kept giving him pies.
      - Том> Чому́ ви про́сто не запита́єте, як його́ зва́ти? = Why don't you just ask what his name is?
      - Іри́на> Пі́сля двох таріло́к борщу́? Тепе́р уже́ пі́зно знайо́митися! = After two bowls of borshch? It's too late for introductions now!
      - Васи́ль> То́ме, ти люди́на сміли́ва, і ти інозе́мець. Тобі́ мо́жна. Іди́ й дізна́йся. = Tom, you're a brave man, and you're a foreigner. You're allowed to. Go and find out.
      - Том> До́бре. Чека́йте тут, я шви́дко. = All right. Wait here, I'll be quick.
      - Іри́на> А мо́же, це той бага́тий письме́нник, з яки́м дружи́в твій ба́тько? = Or maybe he's that rich writer that your father was friends with?
      - Васи́ль> Бага́тий письме́нник? Іри́но, таки́х не бува́є. = A rich writer? Iryna, there's no such thing.
      - Іри́на> Але́ в ньо́го така́ вели́ка су́мка. Мабу́ть, там його́ тво́ри. Або́ подару́нки. = But he has such a big bag. His works are probably in it. Or presents.
      - Васи́ль> Якщо́ подару́нки, то він мій ро́дич. У нас усі́ ще́дрі. = If it's presents, he's my relative. We are all generous.
      - Іри́на> Ти́хо, Том іде́. Ну що? Чий він? = Hush, Tom's coming. Well? Whose is he?
      - Том> Іри́но, ви позавчо́ра ^дзвони́ли на гаря́чу лі́нію? = Iryna, did you ring the helpline the day before yesterday?
      - Іри́на> Дзвони́ла. У нас не працю́є вай-фа́й. Вони́ обіця́ли, що при́йде спеціалі́ст... Ой. = I did. Our Wi-Fi isn't working. They promised that a specialist would come... Oh.
      - Том> Він пита́є, де ро́утер. І ка́же, що таки́х ще́дрих кліє́нтів у ньо́го ще не було́. = He's asking where the router is. And he says he has never had such generous customers.
      - Васи́ль> Я ж ба́чив, що він на нас не схо́жий! = I could see that he didn't look like us!
      - Іри́на> А весі́лля? Я показа́ла йому́ всі на́ші фотогра́фії й назва́ла да́ту! = And the wedding? I've shown him all our photos and told him the date!
      - Том> Він при́йде. З дружи́ною й двома́ пі́длітками. = He's coming. With his wife and two teenagers.
      - Васи́ль> Ну що ж. Пиши́ в спи́сок, Іри́но. = Oh well. Put him on the list, Iryna.
      - Іри́на> А як писа́ти? До твої́х ро́дичів чи до мої́х? = But where do I put him? With your relatives or with mine?
      - Васи́ль> Якщо́ бу́де інтерне́т, то до мої́х. = If we get the internet back, with mine.
  - id: further-childhood
    title: Five kilometres through the snow
    unit: childhood
    words: [dytynstvo, shkoliar, lyzhi, zhoden, khata, zghadaty]
    notes: Olia is interviewing her great-grandfather for a school project, and his childhood gets harder with every question. Listen for the imperfective verbs of habit, and for ні- words with не.
    lines:
      - "О́ля> Діду́сю, у ме́не завда́ння на лі́то: інтерв'ю́ про дити́нство. Я вже ввімкну́ла ка́меру. = Grandad, I have a task for the summer: an interview about childhood. I've switched the camera on."
      - Петро́> Ка́меру? Чека́й, я ж не поголи́вся. Ну до́бре, пита́й. = The camera? Wait, I haven't shaved. Oh, all right, ask away.
      - О́ля> Пе́рше пита́ння. Які́ в те́бе були́ і́грашки? = First question. What toys did you have?
      - Петро́> Нія́ких. Ми були́ бі́дні. Я гра́вся карто́плею, а вве́чері ми її́ ї́ли. = None at all. We were poor. I used to play with a potato, and in the evening we ate it.
      - О́ля> А які́ мультфі́льми ти диви́вся? = And what cartoons did you watch?
      - Петро́> Жо́дного не ба́чив. Щове́чора ми мо́вчки сиді́ли в ха́ті й диви́лися у вікно́. = I never saw a single one. Every evening we sat silently in the house and looked out of the window.
      - О́ля> І що там пока́зували? = And what was on?
      - Петро́> Коро́ву. І́нколи свиню́, якщо́ було́ свя́то. = The cow. Sometimes the pig, if it was a holiday.
      - О́ля> А що ви роби́ли влі́тку, на кані́кулах? Ви куди́сь ^ї́здили з батька́ми, купа́лися в мо́рі? = And what did you do in the summer holidays? Did you go anywhere with your parents, and swim in the sea?
      - Петро́> Яке́ мо́ре? Щолі́та ми працюва́ли на горо́ді. Я встава́в о четве́ртій ра́нку, а со́нце встава́ло вже пі́сля ме́не. = What sea? Every summer we worked in the vegetable garden. I got up at four in the morning, and the sun got up after me.
      - О́ля> Бі́дний діду́сь! А як ти ї́здив до шко́ли? = Poor Grandad! And how did you travel to school?
      - Петро́> Ніхто́ ніку́ди не ї́здив. Ми ходи́ли пі́шки, п'ять кіломе́трів че́рез ліс. = Nobody travelled anywhere. We went on foot, five kilometres through the forest.
      - О́ля> А взи́мку, коли́ всю́ди був сніг? = And in winter, when there was snow everywhere?
      - Петро́> Узи́мку — де́сять. На ли́жах. Нас було́ тро́є браті́в, і на всіх одна́ па́ра лиж. = In winter it was ten. On skis. There were three of us brothers, and one pair of skis between us.
      - О́ля> Чому́ взи́мку де́сять? Шко́ла ж стоя́ла на мі́сці! = Why ten in winter? The school stayed where it was!
      - Петро́> Зимо́ві кіломе́три за́вжди до́вгі. Ви́ростеш — зрозумі́єш. = Winter kilometres are always long. You'll understand when you grow up.
      - О́ля> А вчителі́ тебе́ ^свари́ли? = And did the teachers tell you off?
      - Петро́> Ніко́ли. Я був найкра́щий школя́р в о́бласті. Ні з ким не говори́в на уро́ках, усе́ знав напа́м'ять. = Never. I was the best schoolboy in the region. I didn't talk to anyone in lessons, and I knew everything by heart.
      - О́ля> Тоді́ розкажи́ яки́йсь вірш! Ті́льки го́лосно, бо в ме́не пога́но працю́є звук. = Then recite a poem! But speak up, the sound on my phone is bad.
      - Петро́> За́раз не мо́жу. Вони́ всі ду́же до́вгі, а в те́бе телефо́н мале́нький, там нема́є мі́сця. = I can't just now. They're all very long, and your phone is small, there's no room in it.
      - О́ля> А спо́ртом ти ^займа́вся? = And did you do any sport?
      - Петро́> Звича́йно. Ката́вся на ковзана́х і не програ́в жо́дного ра́зу. А влі́тку лови́в ри́бу рука́ми. = Of course. I skated, and never lost once. And in summer I caught fish with my hands.
      - Га́нна> Що це ти розка́зуєш дити́ні, Пе́тре? Зно́ву казки́? = What's this you're telling the child, Petro? Fairy tales again?
      - Петро́> Га́нно, не заважа́й, у нас інтерв'ю́. Іди́ куди́сь на горо́д. = Hanna, don't interrupt, we're doing an interview. Go off to the garden somewhere.
      - О́ля> Бабу́сю, а ти ^зна́ла, що він ходи́в до шко́ли де́сять кіломе́трів? = Grandma, did you know that he used to walk ten kilometres to school?
      - Га́нна> О́лю, подиви́ся у вікно́. Ба́чиш бі́лий буди́нок навпро́ти? = Olia, look out of the window. Do you see the white building opposite?
      - О́ля> Ба́чу. Це ж сільська́ шко́ла. = Yes. That's the village school.
      - Га́нна> А ви́ріс він у цій ха́ті. І щодня́ запі́знювався. = And he grew up in this house. And he was late every day.
      - Петро́> Бо я ходи́в че́рез ліс! Так було́ ціка́во. = Because I went by way of the forest! It was interesting that way.
      - О́ля> А і́грашки? У ньо́го спра́вді була́ ті́льки карто́пля? = And the toys? Did he really only have a potato?
      - Га́нна> Ось альбо́м. Хто це на дерев'я́ному коні́, у нові́й ша́пці? = Here's the album. Who is this on a wooden horse, in a new hat?
      - Петро́> Не мо́жу згада́ти. Яки́йсь дале́кий ро́дич. = I can't recall. Some distant relative.
      - "О́ля> Тут хтось написа́в: «Петро́, п'ять рокі́в». = Somebody has written here: \"Petro, five years old\"."
      - Петро́> У на́шому роду́ це популя́рне ім'я́. = It's a popular name in our family.
      - Га́нна> А ось цей ро́дич на велосипе́ді, а ось він у Криму́. І ніхто́ ніко́ли не проси́в його́ працюва́ти на горо́ді. = And here is that relative on a bicycle, and here he is in Crimea. And nobody ever asked him to work in the garden.
      - Петро́> Ніко́му не пока́зуй цей альбо́м, О́лю. Це сіме́йна таємни́ця. = Don't show this album to anyone, Olia. It's a family secret.
      - О́ля> А змага́ння? Він ка́же, що ніко́ли ніко́му не програ́в. = And the competitions? He says that he never lost to anyone.
      - Га́нна> Це пра́вда. Він боя́вся льо́ду й жо́дного ра́зу не брав у́часті. = That's true. He was afraid of the ice and never once took part.
      - О́ля> То що мені́ тепе́р роби́ти? Мені́ потрі́бна че́сна істо́рія! = So what am I to do now? I need an honest story!
      - Петро́> Тоді́ пиши́. Щора́нку я ходи́в че́рез ліс, бо за лі́сом жила́ одна́ руда́ ді́вчинка. = Then write this. Every morning I went through the forest, because beyond the forest lived a certain red-haired girl.
      - Петро́> Я носи́в її́ книжки́ до шко́ли. Сім рокі́в, у дощ і в сніг. = I used to carry her books to school. For seven years, in rain and snow.
      - О́ля> Бабу́сю, це ^теж ка́зка? = Grandma, is that a fairy tale too?
      - Га́нна> Ні, це пра́вда. Ті́льки не сім, а ві́сім. Вимика́й ка́меру, бу́демо ї́сти каву́н. = No, that's true. Only it was eight, not seven. Switch off the camera, we're going to eat a watermelon.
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
  - id: further-carpathians
    title: Turn left at the horse
    unit: carpathians
    words: [stezhka, povz, vzdovzh, zablukaty, fortetsia, azh]
    notes: Tom and Emma ask an old man the way to a fortress, and follow his directions exactly. Listen for по, че́рез, повз and вздовж, and for how long everything takes.
    lines:
      - Е́мма> До́брий день! Ви ^місце́вий? Ми шука́ємо стару́ форте́цю. = Good afternoon! Are you from round here? We are looking for the old fortress.
      - Дід> Місце́вий, уже́ вісімдеся́т рокі́в. Форте́ця бли́зько, ді́йдете за пів годи́ни. = I have been for eighty years. The fortress is near, you'll get there in half an hour.
      - Том> Чудо́во! А на ма́пі вона́ розташо́вана аж за тіє́ю горо́ю. = Wonderful! But on the map it is right over behind that mountain.
      - Дід> Ма́па тут не жила́. Іді́ть по цій сте́жці, вздовж рі́чки, по́тім че́рез міст. = The map has never lived here. Go by this path, along the river, and then over the bridge.
      - Е́мма> Уздо́вж рі́чки, че́рез міст. А да́лі? = Along the river, over the bridge. And then?
      - Дід> Да́лі повз вели́кий ка́мінь, аж до бі́лого коня́. Бі́ля коня́ поверні́ть ліво́руч. = Then past a big rock, as far as the white horse. At the horse, turn left.
      - Том> Бі́ля коня́ ліво́руч. Це про́сто. Дя́куємо! = Left at the horse. That's simple. Thank you!
      - Дід> Мо́же, ку́пите си́ру? У доро́зі знадоби́ться. = Would you like to buy some cheese? It will come in useful on the way.
      - Е́мма> Ні, дя́куємо. Че́рез годи́ну ми вже бу́демо обі́дати в хо́стелі. = No, thank you. In an hour we'll be having lunch at the hostel.
      - Дід> Ну, як хо́чете. Якщо́ заблука́єте, я бу́ду тут ці́лий день, бі́ля ха́ти. Га́рної прогу́лянки! = Well, as you like. If you get lost, I'll be here by the cottage all day. Enjoy your walk!
      - Том> Е́ммо, ми йдемо́ вже дві годи́ни. У таку́ спе́ку! Де цей кінь? = Emma, we have been walking for two hours now. In this heat! Where is that horse?
      - Е́мма> Не ска́ржся. Ра́нок був со́нячний, шлях легки́й. І повз ка́мінь ми вже пройшли́. = Don't complain. The morning was sunny and the way was easy. And we have already passed the rock.
      - Том> Дві́чі! Я його́ до́бре запам'ята́в. Тре́ба було́ взя́ти тур із гі́дом. = Twice! I remember it well. We should have taken a tour with a guide.
      - Е́мма> А он і кінь, се́ред дере́в! Бі́лий, усе́ пра́вильно. Тепе́р ліво́руч. = And there is the horse, among the trees! White, just as he should be. Now left.
      - Том> Тут нема́є сте́жки. Ті́льки трава́, чорни́ці й ди́ка приро́да. = There's no path here. Only grass, bilberries and wilderness.
      - Е́мма> Тре́ба спусти́тися че́рез ліс. Диви́ся, там яки́йсь дах і кам'яна́ стіна́! Це, мабу́ть, ве́жа. = We need to go down through the forest. Look, there's a roof and a stone wall! That must be a tower.
      - Том> Це ха́та. І бі́ля не́ї сиди́ть дід. Ду́же схо́жий на на́шого. = It's a cottage. And there is an old man sitting by it. Very like ours.
      - Дід> О, це ви! Ну як форте́ця? Сподо́балася? = Oh, it's you! Well, how was the fortress? Did you like it?
      - Е́мма> Ми її́ не ба́чили. Здає́ться, ми заблука́ли. = We didn't see it. I think we got lost.
      - Дід> Як? Ви йшли по сте́жці? Повз ка́мінь ^пройшли́? = How come? Did you go by the path? Did you pass the rock?
      - Том> Пройшли́. По́тім підняли́ся на го́ру, знайшли́ коня́ й поверну́ли ліво́руч. = We did. Then we went up a hill, found the horse and turned left.
      - Дід> На го́ру? А котра́ годи́на? = Up a hill? What time is it?
      - Е́мма> Уже́ пе́рша. А чому́ це важли́во? = One o'clock already. Why does that matter?
      - Дід> Бо в спе́ку він іде́ в ліс, там ме́нше кома́х. Тре́ба було́ йти вра́нці! = Because in the heat he goes into the forest, where there are fewer insects. You should have gone in the morning!
      - Том> Чека́йте. То́бто цей кінь ці́лий день хо́дить по го́рах? = Wait. You mean that this horse walks around the mountains all day?
      - Дід> Звича́йно, він же живи́й. Ура́нці стої́ть на схі́дному бо́ці, а вве́чері — на за́хідному. = Of course, he's alive, isn't he? In the morning he stands on the east side, and in the evening on the west.
      - Е́мма> А є шлях без коня́? Щось таке́, що ніку́ди не хо́дить? = Is there a way without the horse? Something that doesn't walk anywhere?
      - "Дід> Є. Але́ сього́дні не ра́джу: ба́чите хма́ру? Че́рез де́сять хвили́н бу́де гроза́. = There is. But I don't advise it today: do you see that cloud? There will be a storm in ten minutes."
      - Том> А в нас ні плаща́, ні наме́ту. Ті́льки фотоапара́т і шо́рти. = And we have neither a raincoat nor a tent. Only a camera and shorts.
      - Дід> То захо́дьте в ха́ту. Там вого́нь, чай, варе́ники з чорни́цями. І сир. = Then come into the house. There's a fire, tea, varenyky with bilberries. And cheese.
      - Е́мма> Тепе́р ми ку́пимо сир. Ці́лий кілогра́м. Я ду́же голо́дна. = Now we will buy the cheese. A whole kilo. I'm very hungry.
      - "Том> Е́ммо, подиви́ся: за столо́м уже́ сидя́ть че́тверо тури́стів. = Emma, look: there are four tourists sitting at the table already."
      - Дід> Так, вони́ теж шука́ли форте́цю. Ви́йшли о сьо́мій, а поверну́лися годи́ну тому́, з півде́нного бо́ку. = Yes, they were looking for the fortress too. They set out at seven, and came back an hour ago, from the south.
      - Е́мма> А ті дво́є, які́ сплять на дива́ні? = And those two who are asleep on the sofa?
      - Дід> Ті прийшли́ в понеді́лок на п'ять хвили́н. Тепе́р ночу́ють, їм подо́бається краєви́д. = They came on Monday for five minutes. Now they are staying over, they like the view.
      - Том> Скажі́ть, а хтось коли́сь побува́в у цій форте́ці? = Tell me, has anyone ever been to this fortress?
      - Дід> Коро́ль побува́в, три́ста рокі́в тому́. Але́ в ньо́го був свій кінь. = A king came, three hundred years ago. But he had his own horse.
      - Е́мма> А бі́лий кінь чий? = And whose is the white horse?
      - Дід> Мій, звича́йно. Ми з ним працю́ємо ра́зом уже́ деся́тий сезо́н. = Mine, of course. This is the tenth season that he and I have worked together.
      - Том> І скі́льки си́ру ви продаєте́ за сезо́н? = And how much cheese do you sell in a season?
      - "Дід> Не ска́ржуся. Сіда́йте! А за́втра я сам бу́ду ва́шим гі́дом: форте́ця за мої́м горо́дом. = I can't complain. Sit down! And tomorrow I'll be your guide myself: the fortress is behind my vegetable garden."
  - id: further-feelings
    title: The family psychologist
    unit: feelings
    words: [serdytysia, obrazytysia, vynen, prychyna, maty-ratsiiu, pomyrytysia]
    notes: Taras has read half a book on psychology, and offers to help his parents, who are not speaking. Listen for how each gives a reason, and for who turns out to be at fault.
    lines:
      - Тара́с> Ма́мо, та́ту, сіда́йте. Я ба́чу, що ви посвари́лися, тому́ сього́дні я ваш психо́лог. = Mum, Dad, sit down. I can see that you've fallen out, so today I'm your psychologist.
      - Іри́на> Невже́? І давно́ ти психо́лог? = Really? And have you been a psychologist for long?
      - Тара́с> З вівто́рка. Я прочита́в полови́ну кни́жки. Та́ту, як твій на́стрій? = Since Tuesday. I've read half a book. Dad, how are you feeling?
      - Васи́ль> Так собі́. Я зму́чений, голо́дний і не розумі́ю, що я тут роблю́. = So-so. I'm worn out and hungry, and I don't understand what I'm doing here.
      - Тара́с> Мо́же, ти нерву́єш че́рез весі́лля? Чи че́рез дити́нство? = Perhaps you're on edge because of the wedding? Or because of your childhood?
      - Васи́ль> Я нерву́ю че́рез те, що футбо́л поча́вся де́сять хвили́н тому́. = I'm on edge because the football started ten minutes ago.
      - Тара́с> Типо́ва ві́дповідь. Ма́мо, а що відчува́єш ти? Говори́ про свої́ почуття́. = A typical answer. Mum, and what do you feel? Talk about your feelings.
      - Іри́на> Я се́рджуся. Учо́ра я спекла́ пирі́г із чорни́цею для госте́й, а вра́нці його́ не було́. = I'm angry. Yesterday I baked a bilberry pie for our guests, and in the morning it was gone.
      - Васи́ль> І вона́ одра́зу ви́рішила, що ви́нен я. Тому́ я й обра́зився. = And she decided at once that I was to blame. That's why I'm offended.
      - Іри́на> А́дже ти пості́йно хо́диш уночі́ до холоди́льника! Хоча́ лі́кар сказа́в, що тобі́ потрі́бна діє́та. = Well, you're always going to the fridge at night! Although the doctor said that you need a diet.
      - Васи́ль> Я ходжу́ туди́ ті́льки подиви́тися. Диви́тися лі́кар дозво́лив. = I only go there to look. The doctor allows looking.
      - Тара́с> Переста́ньте свари́тися. А пирі́г був ^вели́кий? = Stop quarrelling. Was it a big pie?
      - Іри́на> Вели́кий. Він стоя́в на дру́гій поли́ці, за кастру́лею. = Yes. It was on the second shelf, behind the saucepan.
      - Тара́с> Ага́. Зна́єте, на мою́ ду́мку, причи́на сва́рки — не пирі́г. Забу́дьмо про ньо́го. = I see. You know, in my opinion the cause of the quarrel isn't the pie. Let's forget about it.
      - Іри́на> Я не пого́джуюся. Причи́на — са́ме пирі́г. Я пекла́ його́ три годи́ни, у таку́ спе́ку! = I disagree. The cause is precisely the pie. I spent three hours baking it, in this heat!
      - Тара́с> Одна́к у кни́жці пи́шуть, що головне́ в сім'ї́ — це пова́га й підтри́мка. Ма́мо, ти ^довіря́єш та́тові? = But the book says that the main thing in a family is respect and support. Mum, do you trust Dad?
      - Іри́на> Не за́вжди. Гро́ші довіря́ю, а десе́рт — ні. = Not always. I trust him with money, but not with dessert.
      - Васи́ль> Іри́но, поду́май сама́. Учо́ра в ме́не болі́в зуб. Я на́віть від вече́рі відмо́вився. = Iryna, think about it. Yesterday I had toothache. I even refused supper.
      - Іри́на> Це пра́вда. Я тоді́ ду́же здивува́лася. = That's true. I was very surprised at the time.
      - Васи́ль> А по́тім я ви́пив табле́тку й спав аж до ра́нку. = And then I took a tablet and slept right through till morning.
      - Іри́на> Ти ма́єш ра́цію, я чу́ла. І сусі́ди, мабу́ть, теж. Васи́лю, проба́ч, мені́ со́ромно. = You're right, I heard you. So did the neighbours, probably. Vasyl, forgive me, I'm ashamed.
      - Васи́ль> Нічо́го, усі́ помиля́ються. Іди́ сюди́, я тебе́ поцілу́ю. = Never mind, everyone makes mistakes. Come here, let me give you a kiss.
      - Тара́с> Чудо́во, ви помири́лися! Дя́кувати не тре́ба. Ну, я піду́. = Wonderful, you've made up! No need to thank me. Well, I'm off.
      - "Іри́на> Зачека́й. Ди́вно: якщо́ це не та́то, то хто? = Wait. It's odd: if it wasn't Dad, then who?"
      - Тара́с> Мо́же, кіт? = The cat, perhaps?
      - Васи́ль> Навря́д чи. По-пе́рше, кіт не мо́же відчини́ти холоди́льник. По-дру́ге, наш кіт не їсть я́гід. = Hardly. First, a cat can't open the fridge. Second, our cat doesn't eat berries.
      - Іри́на> Тара́се, а о котрі́й ти вчо́ра поверну́вся з тренува́ння? = Taras, what time did you get back from training yesterday?
      - Тара́с> Пі́зно. Але́ психо́лог не відповіда́є на пита́ння, навпаки́, він пита́є сам. = Late. But a psychologist doesn't answer questions. On the contrary, he asks them.
      - Іри́на> Зроби́ для ма́ми ви́няток. І всміхни́ся, будь ла́ска. = Make an exception for your mother. And smile, please.
      - Тара́с> Наві́що? У ме́не нема́є на́строю. = What for? I'm not in the mood.
      - Васи́ль> Усміхни́ся, си́ну. Ого́! Іри́но, ти ^ба́чиш? У ньо́го си́ні зу́би. = Smile, son. Wow! Iryna, do you see? His teeth are blue.
      - Тара́с> Це неможли́во, я чи́стив їх дві́чі! = That's impossible, I brushed them twice!
      - Васи́ль> А я пожартува́в. Зу́би бі́лі, зате́ тепе́р ми все зна́ємо. = And I was joking. Your teeth are white, but now we know everything.
      - Тара́с> Проба́чте. Я хоті́в ті́льки скуштува́ти, а він ра́птом закі́нчився. = Forgive me. I only wanted a taste, and suddenly it was all gone.
      - Іри́на> І ти мовча́в, по́ки ми свари́лися? = And you kept quiet while we quarrelled?
      - Тара́с> Я ж не знав, че́рез що! Ма́мо, ти ^се́рдишся? = I didn't know what it was about! Mum, are you angry?
      - Іри́на> Ні, я вибача́ю. Го́сті бу́дуть о сьо́мій. Бо́рошно в ша́фі, чорни́ця на база́рі. = No, I forgive you. The guests are coming at seven. The flour is in the cupboard, and the bilberries are at the market.
      - Тара́с> Але́ я не вмі́ю пекти́! Я сумніва́юся, що це мо́жна бу́де ї́сти. = But I can't bake! I doubt that it will be fit to eat.
      - Васи́ль> Не нерву́й, ось кни́жка з реце́птами. Ті́льки цю прочита́й до кінця́. = Don't fret, here's a recipe book. Just make sure you read this one to the end.
  - id: further-hopes
    title: A friend of mine
    unit: hopes
    words: [yakby, uiavyty, pozychyty, vytratyty, khotitysia, rishennia]
    notes: Tom asks Oksana a string of purely imaginary questions. Listen for the moment when якби́ stops being imaginary.
    lines:
      - Том> Окса́но, у те́бе ^є ві́льний час? Мені́ хоті́лося б щось спита́ти. = Oksana, have you got some free time? I'd like to ask you something.
      - Окса́на> Якщо́ це зно́ву про серве́тки, то нема́є. = If it's about the napkins again, then I haven't.
      - Том> Ні, це про́сто гра. Уяви́, що ми зароби́ли мільйо́н. Що б ти зроби́ла? = No, it's just a game. Imagine that we'd earned a million. What would you do?
      - "Окса́на> Споча́тку я б ти́ждень спа́ла. По́тім пої́хала б до Іспа́нії: морське́ пові́тря, галере́ї, пі́зні сніда́нки. = First I'd sleep for a week. Then I'd go to Spain: sea air, galleries, late breakfasts."
      - Том> А тобі́ не ^хоті́лося б ма́ти да́чу? = Wouldn't you like to have a cottage?
      - Окса́на> Да́чу? Це ж горо́д, кома́хи й робо́та в будь-яку́ пого́ду. = A cottage? That means a vegetable garden, insects and work in any weather.
      - Том> А якби́ там не було́ горо́ду? Ті́льки стара́ ви́шня, рі́чка й мі́сце для пікніка́? = And if there were no vegetable garden? Only an old cherry tree, a river and a spot for a picnic?
      - Окса́на> Тоді́ я б поду́мала. Це зале́жить від буди́нку. = Then I'd think about it. It depends on the house.
      - Том> А якби́ буди́нок був мале́нький? І, напри́клад, без да́ху? = And if the house were small? And, say, without a roof?
      - Окса́на> Ди́вна гра. У нас мільйо́н, а да́ху нема́є? = An odd game. We have a million, and no roof?
      - Том> Зате́ вночі́ мо́жна диви́тися на зірки́. А дах я б побудува́в сам. = But then you can look at the stars at night. And I'd build the roof myself.
      - Окса́на> Ти три мі́сяці намага́єшся пові́сити поли́цю. То́ме, що відбува́ється? = You've been trying to put up a shelf for three months. Tom, what's going on?
      - Том> Нічо́го. Про́сто оди́н мій при́ятель мав чудо́ву можли́вість. І він прийня́в рі́шення. = Nothing. It's just that a friend of mine had a wonderful opportunity. And he made a decision.
      - Окса́на> Я́сно. І бага́то цей при́ятель ви́тратив? = I see. And did this friend spend much?
      - Том> Ще нічо́го. Він ма́є да́ти ві́дповідь сього́дні. Що б ти йому́ порекомендува́ла? = Nothing yet. He has to give an answer today. What would you recommend to him?
      - Окса́на> На його́ мі́сці я б споча́тку поговори́ла з майбу́тньою дружи́ною. Іна́кше він там і жи́тиме. = In his place I'd talk to my future wife first. Otherwise he'll be living there.
      - Том> А якби́ він боя́вся, що вона́ бу́де се́рдитися? = And if he were afraid that she'd be angry?
      - Окса́на> Тоді́ він міг би приготува́ти їй вече́рю. До ре́чі, чому́ в нас сього́дні свічки́ й торт? = Then he could cook her supper. By the way, why have we got candles and a cake today?
      - Том> Він якра́з намага́ється з не́ю поговори́ти. = He's trying to talk to her at this very moment.
      - Мико́ла> До́брий ве́чір, сусі́ди! Проба́чте, що так пі́зно, у вас було́ відчи́нено. = Good evening, neighbours! Sorry that it is so late, your door was open.
      - Том> Па́не Мико́ло, ви не ^могли́ б зайти́ за́втра? = Mykola, could you possibly come round tomorrow?
      - Мико́ла> Міг би, але́ я вже прині́с ключі́ від да́чі. Двере́й там нема́є, одна́к ключі́ є. = I could, but I've already brought the keys to the cottage. There's no door, but there are keys.
      - Окса́на> То це ^ви продаєте́ да́чу при́ятелю То́ма? = So it's you who are selling a cottage to Tom's friend?
      - Мико́ла> Яко́му при́ятелю? То́мові. Я на пе́нсії, мені́ вже ва́жко туди́ ї́здити. = What friend? To Tom. I'm retired, and it's hard for me to get there now.
      - Окса́на> А де вона́ розташо́вана? Там ^є які́сь жи́телі? = And where is it? Does anyone live there?
      - Мико́ла> Со́рок кіломе́трів від Ки́єва. Насе́лення — двана́дцять люде́й і коро́ва. Клі́мат ма́йже європе́йський. = Forty kilometres from Kyiv. The population is twelve people and a cow. The climate is almost European.
      - Том> Якщо́ ти про́ти, я відмо́влюся. Це наш ви́бір, а не мій. = If you're against it, I'll say no. It's our choice, not mine.
      - Окса́на> Па́не Мико́ло, а якби́ мені́ подзвони́ли з ліка́рні, я б ^почу́ла? = Mykola, if the hospital rang me, would I hear?
      - Мико́ла> На жаль, ні. Зв'язку́ там нема́є. Якщо́ хо́чете скориста́тися телефо́ном, тре́ба підня́тися на ви́шню. = I'm afraid not. There's no signal. If you want to use the phone, you have to climb the cherry tree.
      - Окса́на> Зо́всім нема́є? І ма́ма теж не могла́ б подзвони́ти? = None at all? And Mum couldn't ring either?
      - Мико́ла> Ніхто́ не міг би. Я розумі́ю, це пробле́ма. = Nobody could. I understand, it's a problem.
      - Окса́на> То́ме, чому́ ти мовча́в? Я мрі́яла про таке́ мі́сце все життя́! = Tom, why didn't you say? I've dreamed of a place like that all my life!
      - Том> Невже́? А як же Іспа́нія? = Really? But what about Spain?
      - Окса́на> В Іспа́нії є зв'язо́к. Па́не Мико́ло, ми беремо́. = Spain has a signal. Mykola, we'll take it.
      - Мико́ла> Чудо́ве рі́шення! Якщо́ знадобля́ться інструме́нти, я пози́чу. = A wonderful decision! If you need tools, I'll lend you some.
      - Том> Дя́кую. Є наді́я, що до зими́ мені́ вда́сться зроби́ти дах. = Thank you. There's hope that I'll manage to do the roof by winter.
      - Окса́на> Дах — як хо́чеш. Але́ якщо́ там бу́де інтерне́т, весі́лля не бу́де. = Do as you like with the roof. But if there's internet there, the wedding is off.
      - Том> Домо́вилися. Я переда́м при́ятелю. = It's a deal. I'll tell my friend.
  - id: further-volunteering
    title: Sixty jars of cherries
    unit: volunteering
    words: [sklad, sortuvaty, konservovanyi, strichka, rakhuvaty, zakhysnyk]
    notes: Hanna has sent food for the soldiers, and every jar has the same label. Listen for three ways to offer or ask for help.
    lines:
      - Софі́я> То́ме, на склад привезли́ п'ять коро́бок від па́ні Га́нни. Чи не міг би ти подиви́тися, що там? = Tom, five boxes from Hanna have been delivered to the warehouse. Could you see what's in them?
      - Том> Уже́ дивлю́ся. Ого́, тут самі́ банки́! Дава́й я їх пораху́ю. = I'm looking now. Wow, it's nothing but jars! Let me count them.
      - Софі́я> Раху́й і сорту́й. За́втра ра́но маши́на ї́де на фронт, і мені́ потрі́бен спи́сок. = Count and sort. The van leaves for the front early tomorrow, and I need a list.
      - Том> Це бу́де ле́гко. На пе́ршій ба́нці бабу́ся написа́ла «ви́шня». На дру́гій теж «ви́шня». І на тре́тій. = That will be easy. On the first jar Grandma has written "cherry". On the second it's "cherry" too. And on the third.
      - Софі́я> Шістдеся́т бано́к варе́ння? Ми ж проси́ли консерво́вані о́вочі та м'я́со. = Sixty jars of jam? But we asked for preserved vegetables and meat.
      - Том> Зачека́й. Ця ви́шня зеле́на й ду́же схо́жа на огіро́к. = Wait. This cherry is green and looks very like a cucumber.
      - Софі́я> А в цій, здає́ться, квасо́ля. Мо́же, подзво́нимо бабу́сі? = And this one seems to have beans in it. Shall we ring Grandma?
      - Том> Уже́ дзвоню́. Бабу́сю, до́брий день! Ми хо́чемо подя́кувати вам за коро́бки. = I'm ringing now. Grandma, hello! We want to thank you for the boxes.
      - Га́нна> Нема́ за що. Це не ті́льки я, усе́ село́ працюва́ло. Банки́ ^ці́лі? = Don't mention it. It wasn't just me, the whole village worked. Are the jars in one piece?
      - Том> Ці́лі. Мо́жна запита́ти? Чому́ на всіх одне́ сло́во, «ви́шня»? = They are. May I ask something? Why do they all have the one word, "cherry"?
      - Га́нна> Бо коли́сь там була́ ви́шня. Банки́ до́брі, наві́що щось змі́нювати? = Because there were cherries in them once. They're good jars, why change anything?
      - Софі́я> Ви ма́єте ра́цію. Але́ чи не могли́ б ви поясни́ти, що в них тепе́р? = You're right. But could you explain what is in them now?
      - Га́нна> Там усе́ ду́же ле́гко зрозумі́ти. Ви стрічки́ ^ба́чите? = It's all very easy to understand. Can you see the ribbons?
      - Том> Ба́чимо. Черво́ні, зеле́ні й си́ні. = We can. Red, green and blue.
      - Софі́я> Я вже пишу́. Черво́на стрі́чка — це помідо́ри, а зеле́на — огірки́? = I'm writing it down. A red ribbon is tomatoes, and a green one is cucumbers?
      - Га́нна> Навпаки́. Черво́на — це огірки́. Зеле́ний матеріа́л закі́нчився, ми ж плетемо́ сітки́. = The other way round. Red is cucumbers. The green material ran out, since we're weaving nets.
      - Том> Але́ тут є зеле́ні стрічки́. = But there are green ribbons here.
      - Га́нна> То квасо́ля. Її́ я роби́ла рані́ше. = Those are beans. I did them earlier.
      - Софі́я> То́бто зеле́на стрі́чка — це квасо́ля, а черво́на — огірки́. А де ж тоді́ помідо́ри? = So a green ribbon is beans, and a red one is cucumbers. Then where are the tomatoes?
      - Га́нна> Помідо́ри ще на горо́ді. Вони́ бу́дуть у ве́ресні, якщо́ діду́сь не забу́де про во́ду. = The tomatoes are still in the garden. They'll come in September, if Grandad doesn't forget the water.
      - Софі́я> До́бре, помідо́ри бу́дуть восени́. А що означа́є си́ня стрі́чка? = All right, tomatoes in the autumn, then. And what does a blue ribbon mean?
      - Га́нна> М'я́со з ка́шею. Його́ мо́жна ї́сти на́віть холо́дним, коли́ нема́є сві́тла. = Meat with kasha. You can even eat it cold, when there's no power.
      - Том> А якщо́ стрі́чки нема́є? = And if there's no ribbon?
      - Га́нна> Тоді́ це са́ло. Невже́ в Кана́ді цього́ не зна́ють? = Then it's salo. Do they really not know that in Canada?
      - Том> Я сорту́ю тут коро́бки вже три ти́жні, але́ тако́го ще не ба́чив. Будь-яка́ програ́ма прості́ша. = I've been sorting boxes here for three weeks, but I've never seen anything like it. Any computer program is simpler.
      - Га́нна> Зате́ працю́є без сві́тла й без інтерне́ту. Я так роблю́ со́рок рокі́в і ще ніко́ли не помили́лася. = But it works without power or the internet. I've done it this way for forty years and never once made a mistake.
      - Софі́я> Ви не ^про́ти, якщо́ ми напи́шемо нові́ на́зви? Іна́кше на́ші захисники́ бу́дуть пи́ти чай із квасо́лею. = Do you mind if we write new labels? Otherwise our defenders will be having beans with their tea.
      - Га́нна> Пиші́ть. Ті́льки скажі́ть їм, щоб поверну́ли банки́. = Go ahead. Just tell them to return the jars.
      - Том> Банки́? Навря́д чи в них бу́де така́ можли́вість. = The jars? I doubt they'll have the chance.
      - Га́нна> Хай привезу́ть самі́, пі́сля перемо́ги. Ко́жен свою́. Я бу́ду чека́ти й рахува́ти. = Let them bring them in person, after the victory. Each their own. I'll be waiting and counting.
      - Софі́я> Я обов'язко́во переда́м. Са́ме так і напишу́. = I'll be sure to pass that on. That's exactly what I'll write.
      - Га́нна> І напиши́, щоб те́пло одяга́лися. Уночі́ в степу́ хо́лодно, на́віть у се́рпні. = And write that they should dress warmly. It's cold in the steppe at night, even in August.
      - Том> Тут є ще одна́ ба́нка, мале́нька. На ній ви написа́ли «го́стрий со́ус». = There's one more jar here, a small one. You have written "hot sauce" on it.
      - Га́нна> А, це тобі́. Ти ж волонте́р, тебе́ теж тре́ба підтри́мувати. = Ah, that's for you. You're a volunteer, after all, and you need supporting too.
      - Том> Дя́кую, але́ ви ж зна́єте, що я не їм го́строго. = Thank you, but you know I don't eat hot things.
      - Га́нна> Зна́ю. А ти відкри́й і скушту́й. = I know. Just open it and taste.
      - Софі́я> Мо́же, тобі́ принести́ води́? = Shall I bring you some water?
      - Том> Не тре́ба, я сміли́вий. За́раз. Ди́вно, воно́ соло́дке! = No need, I'm brave. Here goes. That's odd, it's sweet!
      - Софі́я> То що там? Мені́ тре́ба написа́ти в спи́ску. = So what is it? I have to put it on the list.
      - Том> Ти не пові́риш. Це ви́шня. = You won't believe it. It's cherry.
      - Га́нна> Зві́сно, ви́шня. Якби́ я так і написа́ла, діду́сь з'їв би її́ ще в ли́пні. = Of course it's cherry. If I had written that, Grandad would have eaten it back in July.
  - id: further-wedding
    title: The price of a bride
    unit: wedding
    words: [zvychai, buket, vinok, obruchka, kokhanyi, vidminno]
    notes: By custom the groom has to get past the bride's family at the gate, and may be offered a false bride first. The false bride is a man, who uses a woman's forms as a joke. Olia is in charge. This is the last scene, so see how much of it you can follow without the transcript.
    lines:
      - О́ля> Стоп! Да́лі не мо́жна. Хто ви таки́й і чому́ прийшли́ з буке́том? = Stop! No further. Who are you, and why have you come with a bouquet?
      - Том> О́лю, со́нечко, це ж я, Том. Я сього́дні одру́жуюся, і че́рез годи́ну нас чека́ють у хра́мі. = Olia, sunshine, it's me, Tom. I'm getting married today, and they expect us at the church in an hour.
      - О́ля> Нічо́го не зна́ю. За зви́чаєм за нарече́ну тре́ба заплати́ти. = That's nothing to me. By custom you have to pay for the bride.
      - Том> Ніхто́ мені́ про це не каза́в! ^Ка́рткою мо́жна? = Nobody told me about that! Can I pay by card?
      - О́ля> Ті́льки готі́вкою або́ цуке́рками. Але́ споча́тку бу́де екза́мен. Де ваш сві́док? Він мо́же вам допомага́ти. = Only in cash or sweets. But first there will be an exam. Where's your best man? He is allowed to help you.
      - Том> Тара́с побі́г додо́му, бо забу́в попрасува́ти соро́чку. То́бто споча́тку він забу́в її́ ви́прати. = Taras has run home, because he forgot to iron his shirt. That is, first he forgot to wash it.
      - О́ля> Типо́вий дя́дько Тара́с. Тоді́ бу́дете відповіда́ти самі́. = Typical Uncle Taras. Then you'll answer on your own.
      - Том> Невже́ без цьо́го не мо́жна? Я ж уже́ склав оди́н екза́мен у бе́резні. = Is there really no way round it? I already passed one exam in March.
      - О́ля> То був легки́й. Пе́рше пита́ння. Про що найбі́льше мрі́є ва́ша нарече́на? = That was an easy one. First question. What does your bride dream of most?
      - Том> Вона́ лі́карка. Вона́ мрі́є спа́ти ві́сім годи́н. = She's a doctor. She dreams of sleeping for eight hours.
      - О́ля> Пра́вильно. Дру́ге пита́ння. Чий борщ кра́щий, ва́шої майбу́тньої те́щі чи бабу́сі? = Correct. Second question. Whose borshch is better, your future mother-in-law's or Grandma's?
      - Том> Вони́ за́раз нас ^чу́ють? = Can they hear us right now?
      - О́ля> Так, вони́ стоя́ть бі́ля вікна́. = Yes, they're standing by the window.
      - Том> Проба́чте, я інозе́мець і ду́же пога́но розумі́ю украї́нську. = Forgive me, I'm a foreigner and I understand Ukrainian very badly.
      - О́ля> Відмі́нно! Мій та́то теж не зміг відповісти́. Тепе́р гро́ші. = Top marks! My dad couldn't answer either. Now the money.
      - Том> Ось дві́сті гри́вень і шокола́д. Бі́льше в ме́не нічо́го нема́є, ті́льки обру́чки. = Here's two hundred hryvnias and some chocolate. I have nothing else, only the rings.
      - О́ля> Трі́шки зама́ло. За дві́сті гри́вень у нас є ось така́ нарече́на. Вихо́дь, лю́ба! = That's a bit too little. For two hundred hryvnias we have this bride here. Come out, dear!
      - Петро́> До́брий день, коха́ний. Я так до́вго тебе́ чека́ла! = Hello, my love. I have waited for you so long!
      - Том> Яки́й га́рний віно́к! І пла́ття ду́же схо́же на скатерти́ну. = What a lovely wreath! And the dress looks very like a tablecloth.
      - Петро́> Я сама́ вишива́ла. Ну що, ідемо́ в храм? = I embroidered it myself. Well, shall we go to the church?
      - Том> Хвили́нку. Чому́ в моє́ї нарече́ної си́ві ву́са? = Just a moment. Why does my bride have a grey moustache?
      - Петро́> Бо ти запізни́вся, а я нервува́ла. = Because you were late, and I was worrying.
      - О́ля> Бері́ть, це хоро́ший варіа́нт. Вона́ вмі́є ремонтува́ти маши́ну й уже́ отри́мує пе́нсію. = Take her, she's a good option. She can repair a car and already draws a pension.
      - Том> Па́не Пе́тре, ви чудо́ва нарече́на. Але́ моє́ се́рце вже за́йняте. = Petro, you are a wonderful bride. But my heart is already taken.
      - Петро́> Шкода́. А я на́віть поголи́вся. Ну, ма́йже. = A pity. And I even shaved. Well, almost.
      - Том> Не обража́йтеся. Якби́ я не зустрі́в Окса́ну, я б на́віть не сумніва́вся. = Don't be offended. If I hadn't met Oksana, I wouldn't even hesitate.
      - Петро́> Усі́ ви так ка́жете. Нічо́го, я ще знайду́ свою́ до́лю. Мені́ давно́ подо́бається одна́ Га́нна. = That's what you all say. Never mind, I'll find my happiness yet. I've long been fond of a certain Hanna.
      - О́ля> Тоді́ оста́ннє завда́ння. Скажі́ть, чому́ вам потрі́бна са́ме Окса́на. Украї́нською й без словника́! = Then here is the last task. Say why it has to be Oksana. In Ukrainian, and with no dictionary!
      - Том> Рік тому́ я не міг прочита́ти жо́дного сло́ва. Я пості́йно помиля́вся, а вона́ ніко́ли не се́рдилася. = A year ago I couldn't read a single word. I made mistakes all the time, and she never got angry.
      - О́ля> Непра́вда, вона́ смія́лася. = That's not true, she laughed.
      - Том> Смія́лася, а по́тім повто́рювала ще раз, пові́льно. Я вчив мо́ву, щоб розумі́ти її́. А знайшо́в ці́лу роди́ну. = She would laugh, and then say it again, slowly. I learned the language to understand her. And I found a whole family.
      - О́ля> Діду́сю, ти що, ^пла́чеш? = Grandad, are you crying?
      - Петро́> Нарече́на ма́є пра́во. Таки́й зви́чай. = A bride has the right. It's the custom.
      - Том> То мені́ ^мо́жна зайти́? = So may I come in?
      - О́ля> Мо́жна. Гро́ші пі́дуть на збір для а́рмії, а шокола́д — мені́. = You may. The money will go to the collection for the army, and the chocolate to me.
      - Петро́> Захо́дь, сино́чку. Вона́ чека́є в саду́, бі́ля кали́ни. Сте́жку ти зна́єш. = Come in, my boy. She's waiting in the garden, by the guelder rose. You know the path.
      - Том> Зна́ю. Дя́кую вам за все. Ті́льки тепе́р мені́ трі́шки стра́шно. = I do. Thank you for everything. Only now I'm a little scared.
      - Петро́> Так і ма́є бу́ти. Мені́ теж було́ стра́шно, а ми до́сі живемо́ щасли́во. Іди́. = That's as it should be. I was scared too, and we're still living happily. Go on.
      - О́ля> Діду́сю, бабу́ся пита́є, де її́ святко́ва скатерти́на. = Grandad, Grandma is asking where her best tablecloth is.
      - Петро́> Ой. Скажи́ їй, що я інозе́мець і пога́но розумі́ю украї́нську. = Oh. Tell her I'm a foreigner and I don't understand Ukrainian well.
