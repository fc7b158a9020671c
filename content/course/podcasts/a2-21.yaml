title: Further along the path
summary: Longer scenes at nearly natural speed, one for each unit, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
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
