unit: what-happened
title: Sorry I'm late
situation: Your friend Sofiia has been waiting outside the theatre, and wants to know what kept you.
informal: true
opening: Софі́я> Наре́шті! Я чека́ю вже пів годи́ни. Що ста́лося? = At last! I've been waiting for half an hour. What happened?
turns:
  excuse:
    - say: (Ви́бач|Проба́ч), (я) (ліг/лягла́) відпочи́ти й (засну́в/засну́ла).
      also:
        - (|Ви́бач,|Проба́ч,) (я) ((проспа́в/проспа́ла)|(засну́в/засну́ла)).
        - (|Ви́бач,|Проба́ч,) (я) ((ліг/лягла́)|(прилі́г/прилягла́)) (відпочи́ти|перепочи́ти) й (засну́в/засну́ла).
      en: Sorry, I lay down for a rest and fell asleep.
      why: One step followed the other, so both verbs are perfective.
      grammar: sequence
      response: Софі́я> Серйо́зно? А буди́льник? = Seriously? And the alarm?
      next: alarm
    - say: (Ви́бач|Проба́ч), (я) (запізни́вся/запізни́лася) на авто́бус.
      also:
        - (|Ви́бач,|Проба́ч,) (я) ((запізни́вся/запізни́лася) на|(спізни́вся/спізни́лася) на|не (встиг/всти́гла) на|(пропусти́в/пропусти́ла)) авто́бус.
      en: Sorry, I missed the bus.
      why: To miss a bus is запізни́тися на, with the accusative.
      grammar: past-aspect
      response: Софі́я> Так бува́є. І що було́ по́тім? = It happens. And what came next?
      next: bus
  alarm:
    - say: (Він|Буди́льник) дзвони́в, але́ я не (почу́в/почу́ла).
      also:
        - (|(Він|Буди́льник|) дзвони́в, (але́|а|проте́)) (я) ((|його́) не ((почу́в/почу́ла)|(чув/чу́ла))|не ((почу́в/почу́ла)|(чув/чу́ла)) його́).
        - (Він|Буди́льник) дзвені́в, але́ я не (почу́в/почу́ла).
      en: It was ringing, but I didn't hear.
      why: The ringing went on, so дзвони́в is imperfective.
      grammar: past-aspect
      response: Софі́я> Смішна́ істо́рія! А квитки́ в ^те́бе? = A funny story! And have you got the tickets?
      next: tickets
  bus:
    - say: Споча́тку (я) (чека́в/чека́ла), а по́тім (побі́г/побі́гла).
      also:
        - (Я споча́тку|Спе́ршу я|Споча́тку я|Споча́тку) ((чека́в/чека́ла)|(почека́в/почека́ла)), ((а|і|) по́тім|а тоді́) (|я) ((побі́г/побі́гла)|(біг/бі́гла)).
        - (|По́тім) (я) (побі́г/побі́гла).
        - (Я спе́ршу|Спе́ршу) (чека́в/чека́ла), а по́тім (побі́г/побі́гла).
      en: First I waited, and then I ran.
      why: The waiting went on, and побі́г or побі́гла is the moment of setting off.
      grammar: sequence
      response: Софі́я> Молоде́ць! А квитки́ в ^те́бе? = Well done! And have you got the tickets?
      next: tickets
    - say: На ща́стя, (я) одра́зу (знайшо́в/знайшла́) таксі́.
      also:
        - (|На ща́стя,|По́тім) (я) (|одра́зу|одра́зу ж) ((знайшо́в/знайшла́)|(узя́в/взяла́)|(ви́кликав/ви́кликала)) таксі́.
        - На ща́стя, (я) (знайшо́в/знайшла́) <таксі́ ~ одра́зу>.
      en: Luckily, I found a taxi straight away.
      why: One event with a result takes the perfective.
      grammar: past-aspect
      response: Софі́я> Сла́ва Бо́гу! А квитки́ в ^те́бе? = Thank God! And have you got the tickets?
      next: tickets
  tickets:
    - say: Так, (вони́) в (ме́не в|мої́й|) кише́ні.
      also:
        - (Так|Так, у ме́не|У ме́не|Так, ось вони́|(Вони́) в кише́ні).
        - Вони́ в ме́не в кише́ні.
      en: Yes, they are in my pocket.
      why: Кише́ня becomes кише́ні in the locative.
      grammar: locative
      response: Софі́я> Чудо́во. Ти ^хо́чеш ї́сти? У ме́не є пиріжо́к. = Wonderful. Are you hungry? I have a pie.
      next: pie
    - say: (Я) (забу́в/забу́ла) їх удо́ма. (Я) жарту́ю!
      also:
        - (|Ні,) (я їх ((забу́в/забу́ла)|(зали́шив/зали́шила)|(лиши́в/лиши́ла))|(я) ((забу́в/забу́ла)|(зали́шив/зали́шила)|(лиши́в/лиши́ла)) їх) вдо́ма. (Я) жарту́ю!
        - Ні. (Я) жарту́ю!
        - (Забу́в/Забу́ла) вдо́ма. Жарту́ю!
      en: I left them at home. I'm joking!
      why: Забу́ти is also to leave something behind by mistake.
      grammar: past-aspect
      response: Софі́я> Ой, моє́ се́рце! Не жарту́й так. ^Хо́чеш пиріжо́к? = Oh, my heart! Don't joke like that. Would you like a pie?
      next: pie
  pie:
    - say: (|Ні,) дя́кую, (я) вже (з'їв/з'ї́ла) бутербро́д.
      also:
        - Ні(|, дя́кую).
        - (|Ні,) (|дя́кую,|спаси́бі,) (я) (вже) (з'їв/з'ї́ла) (бутербро́д|се́ндвіч|кана́пку).
      en: Thanks, I have already eaten a sandwich.
      why: The sandwich is gone, so the verb is perfective.
      grammar: past-aspect
      response: Софі́я> Тоді́ я з'їм сама́. Ой, виста́ва почне́ться че́рез п'ять хвили́н! = Then I'll eat it myself. Oh, the play starts in five minutes!
      next: hall
    - say: Так, (я) не (встиг/всти́гла) приготува́ти обі́д.
      also:
        - (Так|Хо́чу|Так, хо́чу)(|, дя́кую|, будь ла́ска).
        - (|Так,) (я) не (встиг/всти́гла) ((приготува́ти|звари́ти|зроби́ти) обі́д|пообі́дати).
        - (|Так,) ((у ме́не) не було́|(я) не (мав/ма́ла)) ча́су (|, щоб) (приготува́ти|готува́ти) обі́д.
      en: Yes, I didn't have time to cook lunch.
      why: Всти́гнути is followed by a perfective infinitive.
      grammar: past-aspect
      response: Софі́я> Трима́й, ті́льки шви́дко. Виста́ва почне́ться че́рез п'ять хвили́н! = Here you are, but be quick. The play starts in five minutes!
      next: hall
  hall:
    - say: (Біжі́мо|Біжимо́) в зал, (ми) (ще) всти́гнемо!
      also:
        - (|Тоді́) (Біжі́мо|Біжимо́|Побі́гли|Ході́мо) (|в зал|до за́лу|в за́лу|до за́ли)(|, (ми) (ще|все ще|) всти́гнемо)!
      en: Let's run to the hall, we'll still make it!
      why: Біжі́мо is "let's run", and всти́гнемо is a perfective future.
      grammar: imperative
      response: Софі́я> Біжі́мо! По́тім розповіси́ все від поча́тку. = Let's run! You can tell me everything from the beginning afterwards.
      ending: You explained yourself and reached your seats in time.
    - say: (Зачека́й|Почека́й), я куплю́ (во́ду|води́).
      also:
        - (|Почека́й,|Зачека́й,|Чека́й,|Хвили́нку,) (я) (|ті́льки|шви́дко|споча́тку) куплю́ (во́ду|води́).
        - (Почека́й|Зачека́й|Чека́й|Хвили́нку), (я) (|ті́льки) (во́ду|води́) куплю́.
        - (Почека́й|Зачека́й), (я) куплю́ тро́хи води́.
      en: Wait, I'll buy some water.
      why: Куплю́ is a perfective future, for one thing that you will get done.
      response: Софі́я> Зно́ву чека́ти? До́бре, ті́льки шви́дко! = More waiting? All right, but be quick!
      ending: You went for water, and slipped into your seat as the lights went down.
