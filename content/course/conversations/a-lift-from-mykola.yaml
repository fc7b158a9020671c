unit: getting-around
title: Which way are you going?
situation: Your neighbour Mykola meets you at the door early in the morning, and knows every route in Kyiv.
opening: Мико́ла> До́брого ра́нку! Куди́ ви так ра́но? = Good morning! Where are you off to so early?
turns:
  where:
    - say: (|До́брого ра́нку!) (Я) ї́ду на вокза́л, (|я) зустріча́ю (|свою́) сестру́.
      also:
        - (До́брого ра́нку!) ((Я) (ї́ду|йду)) на вокза́л (|зустріча́ти сестру́|зустрі́ти сестру́|по сестру́).
        - (До́брого ра́нку!) ((Я) (ї́ду|йду)) (на вокза́л|до вокза́лу|на ста́нцію), (я) зустріча́ю (свою́) сестру́.
      en: I'm going to the station, I'm meeting my sister.
      why: One trip by transport is ї́ду.
      grammar: motion-pairs
      response: Мико́ла> І коли́ прихо́дить по́тяг? = And when does the train get in?
      next: train
    - say: (|До́брого ра́нку!) (Я) йду на прогу́лянку (в істори́чний центр|до істори́чного це́нтру).
      also:
        - (До́брого ра́нку!) ((Я) йду) (на прогу́лянку|в істори́чний центр|до істори́чного це́нтру).
        - (До́брого ра́нку!) (Я) йду (гуля́ти|погуля́ти).
        - (До́брого ра́нку!) ((Я) (йду|ї́ду)) <(на прогу́лянку|гуля́ти|погуля́ти|прогуля́тися) ~ (в істори́чний центр|до істори́чного це́нтру)>.
      en: I'm going for a walk to the historic centre.
      why: One trip on foot is йду.
      grammar: motion-pairs
      response: Мико́ла> Це ж на пра́вому бе́резі! Ви ^зна́єте маршру́т? = But that's on the right bank! Do you know the route?
      next: route
  train:
    - say: (По́тяг|По́їзд|Він) (прихо́дить|прибува́є) о дев'я́тій. (Я) (встига́ю|всти́гну)?
      also:
        - О дев'я́тій (годи́ні). (|(Я) (встига́ю|всти́гну)?)
        - (По́тяг|По́їзд|Він) (прихо́дить|прибува́є|приїжджа́є|прибу́де) о дев'я́тій (годи́ні). (|(Чи) (я) (встига́ю|всти́гну)?)
      en: The train gets in at nine. Am I in time?
      why: A timetable takes the imperfective прихо́дити.
      grammar: motion-prefixes
      response: Мико́ла> Якщо́ не бу́де зато́рів. А ви ^во́дите маши́ну? = If there are no jams. Do you drive?
      next: drive
  route:
    - say: (Ні|Не зна́ю|Ні, не зна́ю). Як (|мені́) (дійти́|пройти́|діста́тися) до (мо́сту|моста́)?
      also:
        - (Ні|Не зна́ю|Ні, не зна́ю|) (А) як (мені́) (дійти́|пройти́|діста́тися) до (мо́сту|моста́) (пі́шки)?
        - (Ні|Не зна́ю|Ні, не зна́ю|) Як (мені́) (пі́шки (дійти́|пройти́|діста́тися)|(дійти́|пройти́|діста́тися) пі́шки) до (мо́сту|моста́)?
      en: No. How do I get to the bridge on foot?
      why: Дійти́ до is to walk all the way to something.
      grammar: motion-prefixes
      response: Мико́ла> Тре́ба пройти́ де́сять кварта́лів, це дале́ко. Ви ^во́дите маши́ну? = You have to walk ten blocks, it's a long way. Do you drive?
      next: drive
    - say: (Так|Зна́ю|Так, зна́ю), (|мені́) (тре́ба|потрі́бно) перейти́ (|че́рез) міст і (піти́|йти|пройти́) вго́ру.
      also:
        - (Так|Зна́ю|Так, зна́ю).
        - Так, ((мені́) (тре́ба|потрі́бно)|(я) (ма́ю|му́шу|пови́нен|пови́нна)) перейти́ (че́рез) міст і (піти́|йти|підня́тися) (вго́ру|наго́ру).
      en: Yes, I need to cross the bridge and go uphill.
      why: Пере- takes you across.
      grammar: motion-prefixes
      response: Мико́ла> Пра́вильно, але́ це дві годи́ни. Ви ^во́дите маши́ну? = That's right, but it takes two hours. Do you drive?
      next: drive
  drive:
    - say: (Так|Воджу́|Так, воджу́), але́ (в ме́не нема́є|я не ма́ю|не ма́ю|нема́є) (автомобі́ля|маши́ни|авто́).
      also:
        - (Так|Воджу́|Так, воджу́).
        - (Так|Воджу́|Так, воджу́), але́ (автомобі́ля|маши́ни) (в ме́не) нема́є.
      en: Yes, but I haven't got a car.
      why: Нема́є takes the genitive, автомобі́ля.
      response: Мико́ла> Тоді́ ся́дьте на маршру́тку. = Then take the minibus.
      next: minibus
    - say: (Ні|Не воджу́|Ні, не воджу́), (я) (зазвича́й) (ї́жджу|користу́юся) (міськи́м|грома́дським) тра́нспортом.
      also:
        - (Ні|Не воджу́|Ні, не воджу́).
        - (Ні|Ні, не воджу́), (<(я) ~ зазвича́й>|я) ((ї́жджу|користу́юся) (міськи́м|грома́дським) тра́нспортом|ї́жджу на (місько́му|грома́дському) тра́нспорті).
      en: No, I usually travel by public transport.
      why: A habit takes ї́здити.
      grammar: motion-pairs
      response: Мико́ла> І пра́вильно, бензи́н дороги́й. Ся́дьте на маршру́тку. = Quite right, petrol is expensive. Take the minibus.
      next: minibus
  minibus:
    - say: Це прями́й маршру́т чи (бу́де|потрі́бна|є) переса́дка?
      also:
        - (Це прями́й маршру́т|Маршру́т прями́й|Вона́ пряма́) чи (з переса́дкою|(бу́де|потрі́бна|є) переса́дка|(тре́ба|потрі́бно|тре́ба бу́де|бу́де тре́ба) (пересі́сти|пересіда́ти|роби́ти переса́дку|зроби́ти переса́дку)).
      en: Is it a direct route, or will there be a change?
      why: Чи offers the choice.
      response: Мико́ла> Дві переса́дки. А зна́єте що? Я за́раз ї́ду в то́му на́прямку. Сіда́йте! = Two changes. You know what? I'm going in that direction now. Get in!
      next: lift
    - say: (|А) де (зупиня́ється маршру́тка|вона́ зупиня́ється|маршру́тка зупиня́ється|її́ зупи́нка|зупи́нка)?
      en: Where does the minibus stop?
      why: A regular stop takes the imperfective зупиня́тися.
      response: Мико́ла> За перехре́стям. А зна́єте що? Я за́раз виїжджа́ю. Сіда́йте! = Beyond the crossroads. You know what? I'm just leaving. Get in!
      next: lift
  lift:
    - say: (Дя́кую|Щи́ро дя́кую|Ду́же дя́кую)! (Я) (мо́жу оплати́ти|мо́жу заплати́ти за|оплачу́|заплачу́ за) бензи́н.
      also:
        - (Дя́кую (вам)|Щи́ро дя́кую|Ду́же дя́кую|Спаси́бі)! (|(Я) мо́жу (<оплати́ти ~ бензи́н>|<заплати́ти ~ за бензи́н>).)
      en: Thank you! I can pay for the petrol.
      why: Оплати́ти takes no за.
      response: Мико́ла> На́віть не ду́майте! Ті́льки бі́ля ме́не сиди́ть пес. = Don't even think of it! Only, the dog sits next to me.
      ending: You crossed Kyiv in the back seat, behind the dog.
    - say: (Дя́кую|Ні, дя́кую), (але́) (я) (кра́ще|) (ся́ду на маршру́тку|пої́ду маршру́ткою|пої́ду на маршру́тці).
      also:
        - (Ні, дя́кую|Дя́кую, ні).
        - (Дя́кую|Ні, дя́кую|Спаси́бі), (але́) <(я) ~ кра́ще> (ся́ду (на|в) маршру́тку|(пої́ду) (маршру́ткою|на маршру́тці)).
      en: Thank you, but I'd rather take the minibus.
      why: Ся́ду is the future of сі́сти.
      response: Мико́ла> Тоді́ біжі́ть, он вона́ ї́де! = Then run, here it comes!
      ending: You ran for the minibus, and caught it.
