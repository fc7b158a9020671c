unit: video-call
title: A call from Kyiv
situation: Your friend Taras is calling you by video. He could not reach you yesterday.
informal: true
opening: Тара́с> Алло́! Приві́т! Ти мене́ ^чу́єш? = Hello! Hi! Can you hear me?
turns:
  hear:
    - say: (|Приві́т!) (Так,) (я) (тебе́ до́бре|до́бре тебе́|до́бре|тебе́|) (чу́ю й ба́чу|ба́чу й чу́ю).
      also:
        - (|Приві́т!) Так(|, чу́ю|, до́бре чу́ю).
        - (|Приві́т!) (Так,) (я) (до́бре чу́ю (й ба́чу) тебе́|чу́ю (й ба́чу) (тебе́) до́бре|(тебе́ до́бре|до́бре тебе́) чу́ю).
        - (|Приві́т!) (Так,|Ага́,|) (чу́ю|до́бре чу́ю|до́бре чу́ти|все чу́ти).
        - Ага́.
      en: Yes, I can hear and see you well.
      why: Ukrainian needs no "can" with чу́ю and ба́чу.
      response: Тара́с> Наре́шті! Я вчо́ра дзвони́в тобі́ ці́лий ве́чір! = At last! I was ringing you all evening yesterday!
      next: yesterday
    - say: (|Приві́т!) (|Так,) (Чу́ю|Я тебе́ чу́ю|Я чу́ю), але́ (ду́же) ти́хо. (У нас|У ме́не|Тут|) (зно́ву) пога́ний зв'язо́к.
      also:
        - (Чу́ю, але́ (ду́же) (ти́хо|пога́но)|Ду́же ти́хо).
        - (|Тебе́) пога́но чу́ти.
        - (Пога́но|Ле́две) (|тебе́) чу́ю.
        - (|Щось) зв'язо́к пога́ний.
      en: I can hear you, but very faintly. We have a bad connection again.
      why: Пога́ний agrees with the masculine зв'язо́к.
      response: Тара́с> За́раз, одну́ хвили́ну. А так кра́ще? = Hold on, one minute. Is that better?
      next: better
  better:
    - say: (Так,) (тепе́р|за́раз|так|) кра́ще, (дя́кую). (Що ста́лося?)
      also:
        - (Так,|О,|) (тепе́р|за́раз) (до́бре|норма́льно|чу́ю)(|, дя́кую). (|Що ста́лося?|Що тра́пилося?)
        - Так(|, дя́кую).
      en: Yes, it's better now, thanks. What happened?
      why: Кра́ще means "better", and never changes.
      response: Тара́с> Я вчо́ра дзвони́в тобі́ ці́лий ве́чір! = I was ringing you all evening yesterday!
      next: yesterday
  yesterday:
    - say: (Ви́бач,) (учо́ра) (я) ((ці́лий|весь) день (працюва́в/працюва́ла)|(працюва́в/працюва́ла) (ці́лий|весь) день).
      also:
        - (Ви́бач,) я вчо́ра ((ці́лий|весь) день (працюва́в/працюва́ла)|(працюва́в/працюва́ла) (ці́лий день)).
        - (Ви́бач,|Проба́ч,|) (|я) (|вчо́ра) ((працюва́в/працюва́ла)|(був/була́) на робо́ті) (|ці́лий день|весь день).
      en: Sorry, yesterday I worked all day.
      why: In the past a man says працюва́в and a woman працюва́ла.
      response: Тара́с> ^Зно́ву нови́й проє́кт? = A new project again?
      next: project
    - say: (Ви́бач,) (я) ((забу́в/забу́ла)|(зали́шив/зали́шила)) (|свій) телефо́н (в о́фісі|на робо́ті).
      also:
        - (Ви́бач,|Проба́ч,|) (|я) телефо́н ((забу́в/забу́ла)|(зали́шив/зали́шила)) (в о́фісі|на робо́ті).
      en: Sorry, I left my phone at the office.
      why: In the past a man says забу́в and a woman забу́ла.
      response: Тара́с> Нічо́го. А яка́ у вас сього́дні пого́да? = Never mind. And what's the weather like where you are today?
      next: weather
  project:
    - say: (Так,) (і|) (в нас|в ме́не) була́ (ду́же) до́вга (зу́стріч|нара́да).
      also:
        - Так(|, зно́ву|, нови́й проє́кт).
      en: Yes, and we had a very long meeting.
      why: Була́ agrees with the feminine зу́стріч.
      response: Тара́с> Розумі́ю. А яка́ у вас сього́дні пого́да? = I see. And what's the weather like where you are today?
      next: weather
  weather:
    - say: (У нас|Тут|Сього́дні|) (|ду́же) хо́лодно, (і|) (вночі́|) (па́дав|ішо́в|був) сніг.
      also:
        - (|У нас|Тут|Сього́дні) (|ду́же) хо́лодно.
      en: It's cold here, and it snowed in the night.
      why: 'Weather needs no "it", and snow "falls": па́дав сніг.'
      response: Тара́с> Спра́вді? А яка́ температу́ра? = Really? And what's the temperature?
      next: degrees
    - say: (У нас|Тут|Сього́дні|) те́пло, але́ (ці́лий день (іде́|па́дає) дощ|(іде́|па́дає) дощ (ці́лий день)|дощ іде́ ці́лий день).
      also:
        - (|У нас|Тут|Сього́дні) те́пло(|, але́ (дощ|дощи́ть|ці́лий день дощ)).
      en: It's warm here, but it's been raining all day.
      why: 'In Ukrainian, rain "walks": іде́ дощ.'
      response: "Тара́с> А в нас со́нце. І новина́: у Софі́ї народи́лася до́нька! = We have sun. And some news: Sofiia has had a daughter!"
      next: news
  degrees:
    - say: (За́раз|Тепе́р|) мі́нус два (|гра́дуси), (а|але́|) (вночі́ було́|було́) мі́нус де́сять (|гра́дусів).
      also:
        - (|За́раз) мі́нус два (|гра́дуси).
        - (|За́раз) мі́нус два, (а|) вночі́ мі́нус де́сять.
      en: It's minus two now, and in the night it was minus ten.
      why: The past of a sentence with no subject takes було́.
      response: "Тара́с> Хо́лодно! А в нас новина́: у Софі́ї народи́лася до́нька! = That's cold! We have some news: Sofiia has had a daughter!"
      next: news
  news:
    - say: (|Яка́) (чудо́ва|га́рна) новина́! (А|) коли́ (вона́ народи́лася|це ста́лося|)?
      also:
        - (Чудо́во|Кла́сно|Су́пер|Спра́вді|Ого́|Віта́ю|Як до́бре)! (|А) коли́ (|народи́лася|вона́ народи́лася)?
      en: Wonderful news! And when was she born?
      why: Народи́лася agrees with вона́.
      response: Тара́с> Учо́ра вра́нці. Ка́жуть, що пла́кав на́віть та́то! = Yesterday morning. They say that even the father cried!
      next: bye
    - say: (Я) (вже) зна́ю! (Софі́я|Вона́) (неда́вно|нещода́вно|вже|) (написа́ла мені́|мені́ написа́ла) (повідо́млення).
      also:
        - (|Так,) (|я) (|вже) зна́ю!
      en: I already know! Sofiia wrote me a message recently.
      why: Написа́ла is a finished action by a woman.
      response: Тара́с> Усі́ зна́ли, ті́льки я не знав! = Everyone knew but me!
      next: bye
  bye:
    - say: (Ви́бач,) мені́ (|вже) (час|пора́). (Обійма́ю|Цілу́ю) (|тебе́|вас|усі́х), (я|) (ду́же) суму́ю!
      also:
        - (Ви́бач,) мені́ (час|пора́). (Обійма́ю|Па-па́|До зу́стрічі)!
        - (Ви́бач,) мені́ (час|пора́|тре́ба йти). Обійма́ю, (я) (ду́же) <суму́ю ~ за (тобо́ю|ва́ми)>!
        - (Ви́бач,|) (мені́ (час|пора́)|му́шу бі́гти). (|Бува́й!)
      en: Sorry, I have to go. Hugs, I miss you very much!
      why: Обійма́ю, "I hug", closes a call with someone close.
      response: Тара́с> Па-па́! Ми суму́ємо. Дзвони́! = Bye! We miss you. Call us!
      ending: You kept a call going and heard the news.
