unit: holiday
title: New Year with the family
situation: The whole family is at the New Year table, and the father, Vasyl, turns to you.
opening: Васи́ль> З Нови́м ро́ком! Вам ^подо́бається на́ше свя́то? = Happy New Year! Do you like our celebration?
turns:
  feast:
    - say: (І вас із|З) Нови́м ро́ком! (|Так,|Ду́же!) Це (найкра́ще свя́то в моє́му житті́|моє́ найкра́ще свя́то|найкра́ще свя́то).
      also:
        - (І вас|І вас із Нови́м ро́ком|З Нови́м ро́ком)! (|Так,) (|ду́же) подо́бається.
      en: Happy New Year to you too! It's the best celebration of my life.
      why: Найкра́ще agrees with the neuter свя́то.
      response: Васи́ль> Приє́мно чу́ти! А як святку́ють у ва́шій краї́ні? = That's good to hear! And how do people celebrate in your country?
      next: home
    - say: (|З Нови́м ро́ком!|Ду́же!|Так,|Так, ду́же!) (Мені́ ду́же подо́баються|Мені́ подо́баються) ва́ші тради́ції, (а найбі́льше|найбі́льше|особли́во) кутя́.
      en: I really like your traditions, and kutia most of all.
      why: Тради́ції is plural, so the verb is подо́баються.
      response: Васи́ль> Кутю́ готува́ла бабу́ся. А ви ^зна́єте, коли́ ще її́ їдя́ть? = Grandmother made the kutia. And do you know when else it is eaten?
      next: kutia
  home:
    - say: (У нас|Для нас|У мої́й краї́ні|) головне́ свя́то — (це|) Різдво́. (Ми) святку́ємо (|його́) (вдо́ма з роди́ною|з роди́ною вдо́ма|з роди́ною|вдо́ма з сім'є́ю|з сім'є́ю).
      also:
        - (У нас|На́ше|) головне́ свя́то — (це|) Різдво́.
      en: Our main holiday is Christmas. We celebrate at home with the family.
      why: '"With the family" is з and the instrumental.'
      response: Васи́ль> У нас теж! А тепе́р ваш тост. За що п'ємо́? = So is ours! And now it's your toast. What shall we drink to?
      next: toast
    - say: У нас (теж|тако́ж) (є яли́нка|яли́нка), (а|і) під (не́ю|яли́нкою) (лежа́ть|є|) подару́нки.
      en: We have a tree too, and presents lie under it.
      why: Під takes the instrumental when it says where something is.
      response: Васи́ль> А в нас під яли́нкою кіт! Тепе́р ваш тост. За що п'ємо́? = And under our tree there's a cat! Now it's your toast. What shall we drink to?
      next: toast
  kutia:
    - say: (Так,|Зна́ю,|Так, зна́ю,|) ((її́|кутю́|) їдя́ть|) на Святве́чір, (пе́ред Різдво́м).
      also:
        - (|Так,) (пе́ред Різдво́м|на Різдво́).
      en: Yes, it's eaten on Christmas Eve, before Christmas.
      why: На names the holiday on which something happens.
      response: Васи́ль> Пра́вильно! А тепе́р ваш тост. За що п'ємо́? = That's right! And now it's your toast. What shall we drink to?
      next: toast
    - say: (Ні,|Не зна́ю,|Ні, не зна́ю,) (але́) (я) (ду́же) хо́чу, щоб ви (мені́) (сказа́ли|розказа́ли|розповіли́).
      also:
        - Ні(|, не зна́ю).
        - (Ні,|Не зна́ю,|Ні, не зна́ю,) (розкажі́ть|скажі́ть) (|мені́), будь ла́ска.
      en: No, but I'd really like you to tell me.
      why: After щоб, the verb takes its past form.
      response: Васи́ль> На Святве́чір, пе́ред Різдво́м. А тепе́р ваш тост. За що п'ємо́? = On Christmas Eve, before Christmas. And now it's your toast. What shall we drink to?
      next: toast
  toast:
    - say: (|П'ємо́) за (мир і перемо́гу|перемо́гу і мир)! (Хай|Неха́й) (у ко́жному до́мі бу́де|бу́де в ко́жному до́мі) ра́дість! (|Бу́дьмо!)
      also:
        - За (мир і перемо́гу|перемо́гу і мир)! (|Бу́дьмо!)
      en: To peace and victory! May there be joy in every home!
      why: Хай and a future verb make a wish.
      response: Васи́ль> Бу́дьмо! А яка́ у вас мрі́я на нови́й рік? = Cheers! And what is your dream for the new year?
      next: dream
    - say: (|П'ємо́) за ва́шу (роди́ну|сім'ю́)! (Я) (ду́же) (вдя́чний/вдя́чна) (вам) за (все|це свя́то). (|Бу́дьмо!)
      also:
        - За ва́шу (роди́ну|сім'ю́)! (|Бу́дьмо!)
      en: To your family! I'm very grateful to you for everything.
      why: A man says вдя́чний and a woman вдя́чна.
      response: Васи́ль> Тепе́р це й ва́ша роди́на. Бу́дьмо! Ви ^приї́дете на Вели́кдень? = It's your family too now. Cheers! Will you come for Easter?
      next: easter
  dream:
    - say: (Я хо́чу|Хо́чу|Моя́ мрі́я —|Я мрі́ю) (до́бре|кра́ще) (говори́ти|розмовля́ти) украї́нською, щоб (розумі́ти (вас|всіх|все)|(вас|всіх|все) розумі́ти).
      also:
        - (|Я) (хо́чу|мрі́ю) (|до́бре|кра́ще) (говори́ти|розмовля́ти) украї́нською.
      en: I want to speak Ukrainian well, in order to understand you.
      why: Щоб and an infinitive give the purpose.
      response: Васи́ль> Ви вже чудо́во гово́рите! Ще куті́? = You already speak wonderfully! More kutia?
      next: more
    - say: (Я хо́чу|Хо́чу|Я мрі́ю), щоб (мої́ батьки́|батьки́) (теж|тако́ж|) приї́хали (в Украї́ну|до Украї́ни).
      en: I want my parents to come to Ukraine too.
      why: To want someone to do something is хо́чу, щоб and a past form.
      response: Васи́ль> Хай приїжджа́ють, ми чека́ємо! Ще куті́? = Let them come, we'll be waiting! More kutia?
      next: more
  easter:
    - say: (|Так,) (Обов'язко́во|Звича́йно|) приї́ду! (Я) хо́чу (поба́чити|подиви́тися), як (ви) (ро́бите|малю́єте|пи́шете) писанки́.
      also:
        - (Так,) (обов'язко́во|звича́йно|зві́сно) (|приї́ду)!
        - (Так|Приї́ду|Так, приї́ду)!
      en: I'll definitely come! I want to see how you make pysanky.
      why: "Приї́ду is perfective: one arrival, in the future."
      response: Васи́ль> Поба́чите і писанки́, і па́ску! Ще куті́? = You'll see both the pysanky and the paska! More kutia?
      next: more
    - say: (Я) (ще) не зна́ю, але́ ((|я) приї́ду, якщо́ (в ме́не) бу́де відпу́стка|якщо́ (в ме́не) бу́де відпу́стка, (|то) (|я) приї́ду).
      also:
        - (|Я) (|ще) не зна́ю.
        - (|Приї́ду,) якщо́ бу́де відпу́стка.
      en: I don't know yet, but I'll come if I have a holiday.
      why: After якщо́, Ukrainian uses the future where English has the present.
      response: Васи́ль> Бу́демо чека́ти! Ще куті́? = We'll be waiting! More kutia?
      next: more
  more:
    - say: (Так,) (тро́хи,) (будь ла́ска|дя́кую). (Бажа́ю|Я бажа́ю) (вам) (усі́м|) (ща́стя й здоро́в'я|здоро́в'я і ща́стя) (в ново́му ро́ці)!
      also:
        - (Так|Тро́хи|Тро́шки|Так, тро́хи)(|, будь ла́ска|, дя́кую).
      en: Yes, a little, please. I wish you all happiness and health in the new year!
      why: What you wish is in the genitive.
      response: Васи́ль> Смачно́го! З Нови́м ро́ком! = Enjoy! Happy New Year!
      ending: You gave a toast at a Ukrainian family table.
    - say: (Дя́кую,|Ні, дя́кую,) (|мені́) до́сить. (Хай|Неха́й) (цей|нови́й|цей нови́й) рік бу́де (для вас) (щасли́вим|щасли́вий)!
      also:
        - (Ні, дя́кую|Дя́кую, (|мені́) (до́сить|ви́стачить)).
      en: Thank you, that's enough. May this year be a happy one for you!
      why: Хай and a future verb make a wish.
      response: Васи́ль> Хай бу́де так! З Нови́м ро́ком! = May it be so! Happy New Year!
      ending: You gave a toast at a Ukrainian family table.
