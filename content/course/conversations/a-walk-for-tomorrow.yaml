unit: carpathians
title: A walk for tomorrow
situation: You have just checked in at a mountain hostel, and the owner likes to know her guests' plans.
opening: Господи́ня> Ласка́во про́симо! На скі́льки днів ви приї́хали? = Welcome! How many days have you come for?
turns:
  stay:
    - say: (|Я (приї́хав/приї́хала)|Ми приї́хали|(Приї́хав/Приї́хала)) На (|оди́н) ти́ждень.
      also:
        - (|Я (приї́хав/приї́хала)|Ми приї́хали) на сім днів.
        - (Я|Ми) (|тут) на (|оди́н) ти́ждень.
      en: For a week.
      why: The planned length of a stay follows на.
      grammar: time-spans
      response: Господи́ня> Чудо́во, бу́де спра́вжній відпочи́нок! Що ви запланува́ли на за́втра? = Wonderful, it will be a real holiday! What have you planned for tomorrow?
      next: plan
    - say: (Ті́льки|Лише́|) на дві но́чі. Нас че́тверо.
      also:
        - (|Ті́льки|Лише́) на (дві но́чі|два дні|дві доби́)(|. Нас че́тверо|. Ми вчотирьо́х).
      en: Only for two nights. There are four of us.
      why: На gives the length of the stay, and нас че́тверо is "there are four of us".
      grammar: time-spans
      response: Господи́ня> Це ма́ло! Що ви запланува́ли на за́втра? = That isn't long! What have you planned for tomorrow?
      next: plan
  plan:
    - say: (Я хо́чу|Хо́чу|Ми хо́чемо|Хо́чемо|) (підня́тися|зійти́|піти́) на Гове́рлу.
      also:
        - (Я хо́чу|Хо́чу) (на Гове́рлу підня́тися|(підня́тися|зійти́|ви́йти|ви́лізти) на (|го́ру) Гове́рлу).
      en: I want to climb Hoverla.
      why: You climb на a mountain, with the accusative.
      grammar: motion
      response: "Господи́ня> Тоді́ слід ви́йти ра́но: пі́сля обі́ду бу́де гроза́. = Then you ought to set out early: there will be a storm after lunch."
      next: mountain
    - say: (Я хо́чу|Хо́чу|Ми хо́чемо|Хо́чемо|) (побува́ти в (старо́му|) за́мку|відві́дати (|стари́й) за́мок).
      also:
        - (Я хо́чу|Хо́чу|Ми хо́чемо) (поба́чити|подиви́тися (|на)|відві́дати) (|стари́й|старови́нний) за́мок.
      en: I want to visit the old castle.
      why: Побува́ти takes в with the locative.
      grammar: locative
      response: Господи́ня> Він розташо́ваний бли́зько, мо́жна дійти́ пі́шки. = It is close by, you can get there on foot.
      next: castle
  mountain:
    - say: За скі́льки (годи́н|ча́су) мо́жна (підня́тися (на верши́ну|)|дійти́ (до верши́ни|))?
      also:
        - Скі́льки (|ча́су|годи́н) (|тре́ба) (йти|підніма́тися) (|на верши́ну|до верши́ни)?
        - (|А) За скі́льки годи́н мо́жна <(підня́тися|зійти́|ви́йти) ~ на верши́ну>?
      en: In how many hours can one climb to the summit?
      why: За asks how long something takes.
      grammar: time-spans
      response: Господи́ня> За три. Іді́ть по сте́жці че́рез ліс. А що ви берете́ з собо́ю? = In three. Take the path through the forest. And what are you taking with you?
      next: kit
  castle:
    - say: (|Мені́|Нам) (Тре́ба|Потрі́бно) йти (че́рез ліс|лі́сом) чи вздовж (рі́чки|ріки́)?
      also:
        - (|Іти́|Мені́ йти) (че́рез ліс|лі́сом) чи вздовж (рі́чки|ріки́)?
        - Чи ((|мені́) (тре́ба|потрі́бно)|(тре́ба|потрі́бно) мені́) йти (че́рез ліс|лі́сом), чи вздовж (рі́чки|ріки́)?
      en: Do I need to go through the forest or along the river?
      mistakes:
        Тре́ба йти че́рез ліс або́ вздовж рі́чки: In a question that offers a choice, "or" is чи.
      why: Че́рез takes the accusative, and вздовж the genitive.
      grammar: routes
      response: Господи́ня> Уздо́вж рі́чки, повз це́ркву, аж до ве́жі. А що ви берете́ з собо́ю? = Along the river, past the church, all the way to the tower. And what are you taking with you?
      next: kit
  kit:
    - say: (|Я беру́|Беру́|Я візьму́|Візьму́) (Плащ|Дощови́к), (ліхта́р|ліхта́рик) і за́сіб від кома́х.
      also:
        - (|Я беру́|Беру́|Я візьму́|Візьму́) (плащ|дощови́к), (ліхта́р|ліхта́рик) і ((за́сіб|спрей) (від|про́ти) (кома́х|комарі́в)|репеле́нт).
      en: A raincoat, a torch and insect repellent.
      why: За́сіб від кома́х is "a remedy against insects".
      grammar: genitive
      response: Господи́ня> Пра́вильно, усе́ знадоби́ться. Є ще запита́ння? = That's right, it will all come in useful. Any more questions?
      next: last
    - say: (|Я беру́|Беру́|Я візьму́|Візьму́) (Ті́льки|Лише́) фотоапара́т, (бо|тому́ що|а́дже) (|за́втра) бу́де спе́ка.
      also:
        - (|Я беру́|Беру́) (|ті́льки|лише́) (фотоапара́т|ка́меру)(|, (бо|тому́ що) бу́де (спе́ка|спеко́тно|жа́рко)).
      en: Only a camera, because it will be hot.
      why: Hot weather is the noun спе́ка.
      grammar: linking
      response: Господи́ня> Це ж го́ри! Візьмі́ть мій плащ. Є ще запита́ння? = But these are the mountains! Take my raincoat. Any more questions?
      next: last
  last:
    - say: (|Так,) (|А) (Тут|У лі́сі|У го́рах) є ведме́ді?
      also:
        - (|Так,) (|А) (чи є тут|є тут|чи тут є|тут во́дяться) ведме́ді?
        - (|Так,) (|А) ведме́ді тут є?
      en: Are there bears here?
      why: Ведмі́дь changes its і to е before an ending.
      grammar: sound-changes
      response: Господи́ня> Є, але́ дале́ко. Іді́ть по сте́жці й говорі́ть го́лосно. Га́рного відпочи́нку! = There are, but far away. Keep to the path and talk loudly. Have a good holiday!
      ending: You have a route, a raincoat and a reason to practise your Ukrainian aloud.
    - say: (|Так,) (|А) Що (|мені́|нам) роби́ти, якщо́ (я заблука́ю|заблука́ю|ми заблука́ємо|я заблуджу́ся|я загублю́ся)?
      also:
        - Що ((|мені́) (|слід|тре́ба|ва́рто|потрі́бно)|я (ма́ю|пови́нен|пови́нна)) роби́ти, якщо́ (|я) (заблука́ю|заблуджу́ся|загублю́ся)?
      en: What should I do if I get lost?
      why: After якщо́, a future event is in the future.
      grammar: future
      response: Господи́ня> Зупині́ться й подзвоні́ть мені́. Я зна́ю тут ко́жен ка́мінь. = Stop and ring me. I know every rock round here.
      ending: You have a route, a raincoat and a number to ring.
