unit: feelings
title: You didn't come
situation: You promised to come to your friend Sofiia's concert yesterday, and did not. She rings you.
informal: true
opening: Софі́я> Приві́т. Я вчо́ра чека́ла тебе́ весь ве́чір. Що ста́лося? = Hi. I waited for you all evening yesterday. What happened?
turns:
  why:
    - say: (Проба́ч|Ви́бач) (|мені́), (я) (|зо́всім) (забу́в/забу́ла) че́рез робо́ту.
      also:
        - (Проба́ч|Ви́бач) (|мені́), (|я) (забу́в|забу́ла).
        - (Проба́ч|Ви́бач) (|мені́), че́рез робо́ту (я) (забу́в|забу́ла).
        - (Проба́ч|Ви́бач) (|мені́), я че́рез робо́ту (|зо́всім) (забу́в|забу́ла).
        - (Проба́ч|Ви́бач), че́рез робо́ту я зо́всім (забу́в/забу́ла).
      grammar: cause-and-result
      en: Forgive me, I forgot because of work.
      why: Че́рез and the accusative give the cause.
      response: Софі́я> Невже́? Я ж тобі́ дві́чі нагада́ла! = Really? But I reminded you twice!
      next: forgot
    - say: (У ме́не був|(Я) (мав/ма́ла)) жахли́вий на́стрій, (тому́|тож|і тому́|ото́ж) (я) (зали́шився/зали́шилася) вдо́ма.
      also:
        - (В ме́не) був (жахли́вий|пога́ний) на́стрій.
        - (В ме́не був (жахли́вий на́стрій|на́стрій жахли́вий)|(Я) (був/була́) в жахли́вому на́строї), (тому́|тож|і тому́) (я) ((зали́шився|лиши́вся)/(зали́шилася|лиши́лася)) вдо́ма.
        - У ме́не був (|ду́же) пога́ний на́стрій, (тому́|тож) (я) (зали́шився/зали́шилася) вдо́ма.
      grammar: cause-and-result
      en: I was in a terrible mood, so I stayed at home.
      why: Тому́ brings in the result.
      response: Софі́я> Ой, я не зна́ла. А яка́ причи́на? = Oh, I didn't know. What's the reason?
      next: mood
  forgot:
    - say: (Ти) ма́єш ра́цію, (мені́) (ду́же|так|) со́ромно.
      also:
        - (Мені́) (|ду́же) со́ромно.
        - (Так, ти|Так,|Ти|) ма́єш ра́цію.
        - (|Так,) (ти права́|твоя́ пра́вда|(ти) ма́єш ра́цію), мені́ (ду́же|так|) со́ромно.
      en: You are right, I am very ashamed.
      why: Со́ромно takes the dative, мені́.
      response: Софі́я> Гара́зд, я вже не се́рджуся. Ти ^при́йдеш у субо́ту? = All right, I'm not cross any more. Will you come on Saturday?
      next: saturday
    - say: Не (се́рдься|обража́йся) (|на ме́не), (це|) я (ви́нен/ви́нна).
      also:
        - (|Так,) (це) я (ви́нен|ви́нна).
        - Не (се́рдься|зли́ся|гні́вайся) (|на ме́не), ((це) моя́ (вина́|прови́на)|(це) я (ви́нен|ви́нна|ви́нний)).
        - (|Не обража́йся,) (це моя́ (вина́|прови́на)|(це) я (винува́тий/винува́та)).
      en: Don't be angry, it is my fault.
      why: A man says ви́нен and a woman ви́нна.
      response: Софі́я> До́бре, усі́ помиля́ються. Ти ^при́йдеш у субо́ту? = Fine, everyone makes mistakes. Will you come on Saturday?
      next: saturday
  mood:
    - say: (Мені́) су́мно, (бо|тому́ що|а́дже|оскі́льки) (я) (ще|до́сі|) не (звик/зви́кла) до (мі́ста|цьо́го мі́ста|ново́го мі́ста).
      also:
        - (Мені́) (|про́сто) су́мно.
        - (Мені́ су́мно|(Я) суму́ю), (бо|тому́ що) (я) (ще не (звик|зви́кла) до мі́ста|до мі́ста ще не (звик|зви́кла)|ще до мі́ста не (звик|зви́кла)).
      en: I feel sad, because I haven't got used to the city yet.
      why: Зви́кнути takes до and the genitive.
      response: Софі́я> Розумі́ю. Тобі́ потрі́бна підтри́мка. Ти ^при́йдеш у субо́ту? = I understand. You need some support. Will you come on Saturday?
      next: saturday
    - say: (Я) (посвари́вся/посвари́лася) з (дру́гом|по́другою), (але́|проте́|одна́к) ми (вже|) помири́лися.
      also:
        - (Я) <(посвари́вся|посвари́лася) ~ з (дру́гом|по́другою)>, (але́|проте́|одна́к|та) (ми) вже помири́лися.
      en: I fell out with a friend, but we have already made up.
      why: You fall out з someone, with the instrumental.
      response: Софі́я> Сла́ва Бо́гу! А ти ^при́йдеш у субо́ту? = Thank goodness! And will you come on Saturday?
      next: saturday
  saturday:
    - say: (Я|Так, я|Так,|) (то́чно|обов'язко́во) прийду́, не сумніва́йся.
      also:
        - (|Так,) (|я) (|то́чно|обов'язко́во|звича́йно) прийду́.
        - (Так|Обов'язко́во|Звича́йно).
        - (|Так,) (я) <(то́чно|обов'язко́во|неодмі́нно) ~ прийду́>, (|на́віть) не сумніва́йся (|в цьо́му).
        - (Я) (то́чно|обов'язко́во) прийду́, мо́жеш не сумніва́тися.
      grammar: certainty
      en: I will definitely come, don't doubt it.
      why: То́чно leaves no doubt.
      response: Софі́я> Чудо́во! Я співа́тиму три годи́ни. На твою́ ду́мку, це ^бага́то? = Wonderful! I'll be singing for three hours. Is that a lot, in your opinion?
      next: long
    - say: (Це|Все|) зале́жить від робо́ти, (але́|проте́|одна́к) (я) (спро́бую|постара́юся).
      also:
        - (|Це|Все) зале́жить від робо́ти.
        - (Це|Все|) зале́жить від робо́ти, (але́|проте́|одна́к) (я) (бу́ду намага́тися|намага́тимуся|бу́ду стара́тися).
      en: It depends on work, but I will try.
      why: Зале́жати takes від and the genitive.
      response: Софі́я> Спро́буй! Я співа́тиму три годи́ни. На твою́ ду́мку, це ^бага́то? = Do try! I'll be singing for three hours. Is that a lot, in your opinion?
      next: long
  long:
    - say: Навпаки́, (це|) (ма́ло|зама́ло)! (Ти) (чудо́во|ду́же га́рно|га́рно|прекра́сно) співа́єш.
      also:
        - (|Ні,) навпаки́(|, ма́ло|, це ма́ло|, цього́ ма́ло|, зама́ло)!
        - Навпаки́, ((це|цього́|) (ма́ло|зама́ло)|(цього́) недоста́тньо)! (Ти) <(чудо́во|прекра́сно|ду́же га́рно) ~ співа́єш>.
      en: On the contrary, it's not enough! You sing wonderfully.
      why: Навпаки́ says that the opposite is true.
      response: Софі́я> Ого́! Пі́сля таки́х слів я все вибача́ю. Дя́кую! = Wow! After words like those I forgive everything. Thank you!
      next: thanks
    - say: Не обража́йся, (але́|проте́|одна́к) (це|три годи́ни — це|) (тро́хи|тро́шки) (забага́то|бага́то|зана́дто).
      also:
        - (|Так,) (це) (|тро́хи) (забага́то|бага́то).
        - Не обража́йся, але́ це тро́хи (зана́дто бага́то|задо́вго).
        - Так.
      en: Don't be offended, but it is a bit too much.
      why: Не обража́йся softens what comes next.
      response: Софі́я> Я пожартува́ла, там лише́ три пі́сні. Дя́кую за че́сну ві́дповідь! = I was joking, there are only three songs. Thank you for an honest answer!
      next: songs
  thanks:
    - say: Нема́ за що. (Я) (ра́дий/ра́да), що ми помири́лися.
      also:
        - (Нема́ за що|Нема́є за що|Будь ла́ска|Про́шу).
        - (Нема́ за що|Нема́є за що|Будь ла́ска|Про́шу). (Я) (ра́дий|ра́да|раді́ю), що ми помири́лися.
      en: Don't mention it. I am glad that we have made up.
      why: Нема́ за що answers thanks.
      response: Софі́я> Я теж. До субо́ти! = So am I. See you on Saturday!
      ending: You apologised, and kept a friend.
  songs:
    - say: (Лише́|Ті́льки) три? Тоді́ (я) (то́чно|обов'язко́во) прийду́!
      also:
        - (|Лише́ три?|Ті́льки три?|Усього́ три?) (|Тоді́) (я) (|то́чно|обов'язко́во|неодмі́нно) прийду́!
        - (Лише́|Ті́льки|Усього́) три (|пі́сні)? Тоді́ (я) <(то́чно|обов'язко́во) ~ прийду́>!
      grammar: certainty
      en: Only three? Then I will definitely come!
      why: Тоді́ draws the conclusion, and то́чно leaves no doubt.
      response: Софі́я> Домо́вилися. До субо́ти! = It's a deal. See you on Saturday!
      ending: You were honest, Sofiia teased you, and you are friends again.
