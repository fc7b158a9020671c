unit: train
title: At the ticket office
situation: It is your turn at the station's ticket window, and there is a queue behind you.
opening: Жі́нка> До́брий день! Куди́ ви ї́дете? = Hello! Where are you going?
turns:
  where:
    - say: (|До́брий день!) (|Мені́|Да́йте|Мо́жна) (Оди́н) квито́к (до Льво́ва|у Львів), (будь ла́ска).
      also:
        - (|До́брий день!) ((Я) ї́ду (до Льво́ва|у Львів)|(до Льво́ва|у Львів)(|, будь ла́ска)).
        - (|До́брий день!) оди́н до Льво́ва(|, будь ла́ска).
      en: One ticket to Lviv, please.
      why: До takes the genitive, and Львів becomes Льво́ва.
      response: Жі́нка> На яки́й день? = For which day?
      next: day
    - say: (|До́брий день!) (|Мені́|Да́йте|Мо́жна) два квитки́ (до Оде́си|в Оде́су) на сього́дні, (будь ла́ска).
      also:
        - (|До́брий день!) (два|два квитки́|) до Оде́си (|на сього́дні)(|, будь ла́ска).
      en: Two tickets to Odesa for today, please.
      why: На says which day the tickets are for.
      response: Жі́нка> На сього́дні є ті́льки оди́н по́їзд, об одина́дцятій ве́чора. = There is only one train today, at eleven in the evening.
      next: night
  day:
    - say: На п'я́тницю, (на ра́нок|вра́нці|зра́нку)(|, будь ла́ска).
      also:
        - На (ра́нок п'я́тниці|п'я́тницю)(|, будь ла́ска).
      en: For Friday, in the morning.
      why: After на, п'я́тниця becomes п'я́тницю.
      response: Жі́нка> Є швидки́й по́їзд о сьо́мій ра́нку. = There's a fast train at seven in the morning.
      next: time
    - say: На субо́ту, (на ве́чір|вве́чері)(|, будь ла́ска).
      also:
        - На (ве́чір субо́ти|субо́ту)(|, будь ла́ска).
      en: For Saturday, in the evening.
      why: After на, субо́та becomes субо́ту.
      response: Жі́нка> Є по́їзд о деся́тій ве́чора. = There's a train at ten in the evening.
      next: time
  night:
    - say: (До́бре.|Гара́зд.|) (А) (о котрі́й (|годи́ні)|коли́) (він|по́їзд|по́тяг|) прибува́є (до Оде́си|в Оде́су|)?
      also:
        - (|До́бре.) (|А) (о котрі́й|коли́) (|він) (бу́де|) в Оде́сі?
      en: Fine. And at what time does it arrive in Odesa?
      why: О котрі́й asks for the time of an event.
      response: Жі́нка> О во́сьмій ра́нку. Ва́ші докуме́нти, будь ла́ска. = At eight in the morning. Your documents, please.
      next: papers
    - say: (Це) (ду́же) пі́зно. (А) (на за́втра ^є квитки́|є квитки́ на за́втра|квитки́ на за́втра є|на за́втра є|на за́втра)?
      en: That's very late. And are there tickets for tomorrow?
      why: За́втра never changes, even after на.
      response: Жі́нка> Є, о дев'я́тій ра́нку. Ва́ші докуме́нти, будь ла́ска. = Yes, at nine in the morning. Your documents, please.
      next: papers
  time:
    - say: (Чудо́во.|До́бре.|) (А) (скі́льки ко́штує (квито́к|)|скі́льки (квито́к|він|це) ко́штує)?
      also:
        - (|Чудо́во.|До́бре.) (|А) (почі́м квито́к|скі́льки з ме́не|квито́к скі́льки ко́штує|скі́льки)?
      en: Great. And how much is the ticket?
      why: One ticket, so the verb is ко́штує.
      response: Жі́нка> Шістсо́т гри́вень. Ваш па́спорт, будь ла́ска. = Six hundred hryvnias. Your passport, please.
      next: papers
    - say: (До́бре.|Чудо́во.|) (А) (^до́вго ї́хати (до Льво́ва|туди́|)|(до Льво́ва|туди́|) (до́вго ї́хати|ї́хати до́вго))?
      also:
        - (|До́бре.) (|А) скі́льки (|ча́су) ї́хати (|до Льво́ва)?
      en: Fine. And is it a long journey to Lviv?
      why: До́вго ї́хати is literally "long to ride".
      response: Жі́нка> Шість годи́н. Ваш па́спорт, будь ла́ска. = Six hours. Your passport, please.
      next: papers
  papers:
    - say: (Ось (мій) па́спорт(|, будь ла́ска)|(Будь ла́ска, ось|Ось, будь ла́ска,) (мій) па́спорт).
      also:
        - Ось(|, будь ла́ска).
        - (Будь ла́ска|Про́шу|Трима́йте).
      en: Here is my passport.
      why: Ось goes with handing something over.
      response: Жі́нка> Дя́кую. Ваго́н но́мер п'ять. Ще щось? = Thank you. Carriage number five. Anything else?
      next: else
    - say: ((Хвили́ну|Одну́ хвили́ну|Хвили́нку|Хвили́ночку), (будь ла́ска)|За́раз), (|мій) па́спорт у (|мої́й) валі́зі.
      en: One minute, please, my passport is in the suitcase.
      why: After у, валі́за becomes валі́зі.
      response: Жі́нка> Нічо́го. Дя́кую! Ваго́н но́мер п'ять. Ще щось? = That's fine. Thank you! Carriage number five. Anything else?
      next: else
  else:
    - say: (|Так.) (|А|Скажі́ть, будь ла́ска,) з яко́ї (ко́лії|платфо́рми) ((відправля́ється|відхо́дить|вируша́є) (по́їзд|по́тяг|)|(по́їзд|по́тяг|він) (відправля́ється|відхо́дить|вируша́є))?
      also:
        - (|Так.) (|А) (з яко́ї (ко́лії|платфо́рми)|яка́ (ко́лія|платфо́рма))?
      en: Which track does the train leave from?
      why: "З takes the genitive: з яко́ї ко́лії."
      response: Жі́нка> Зазвича́й із тре́тьої. Ро́зклад там, право́руч. = Usually from track three. The timetable is over there, on the right.
      next: thanks
    - say: (|Так.) (|А) (Як ї́хати в центр|Як ї́хати до це́нтру|Як дої́хати до це́нтру)? (Авто́бусом чи трамва́єм|Трамва́єм чи авто́бусом)?
      also:
        - (|Так.) (|А) як (дої́хати|ї́хати|діста́тися) (до це́нтру|в центр)?
      en: How do I get to the centre? By bus or by tram?
      why: The instrumental ending says what you travel by.
      response: Жі́нка> Трамва́єм. Зупи́нка бі́ля вокза́лу. = By tram. The stop is next to the station.
      next: tram
  tram:
    - say: (А) (мо́жна (йти|дійти́|) пі́шки|пі́шки мо́жна)? (У ме́не (|ті́льки) одна́ валі́за|Я ма́ю ті́льки одну́ валі́зу).
      also:
        - (|А) (мо́жна пі́шки|пі́шки мо́жна)?
      en: And can I go on foot? I have one suitcase.
      why: Going on foot takes іти́, never ї́хати.
      response: Жі́нка> Мо́жна, це два́дцять хвили́н. = You can, it's twenty minutes.
      next: thanks
  thanks:
    - say: (Ду́же) дя́кую (|вам)! (До поба́чення!|Га́рного дня!|)
      en: Thank you very much! Goodbye!
      why: Thanks and a goodbye close a talk at any counter.
      response: Жі́нка> Щасли́вої доро́ги! = Have a good journey!
      ending: You have your ticket, and you know where to go.
