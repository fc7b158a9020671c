unit: plans
title: Booking a room
situation: You ring a small hotel in Lviv about your coming visit.
opening: Жі́нка> Готе́ль «Зі́рка», до́брий день! Слу́хаю вас. = Hotel Zirka, hello! How can I help?
turns:
  want:
    - say: (|До́брий день!) (Я) ((хоті́в би/хоті́ла б)|хо́чу) забронюва́ти (но́мер|кімна́ту) на дві но́чі.
      also:
        - (|До́брий день!) (Я б (хоті́в/хоті́ла)|Мо́жна) забронюва́ти но́мер на дві но́чі.
        - (|До́брий день!) (Мені́ потрі́бен|Мо́жна) но́мер на дві но́чі.
      en: I would like to book a room for two nights.
      why: A man says хоті́в би and a woman хоті́ла б.
      response: Жі́нка> Звича́йно. Коли́ ви приї́дете? = Of course. When will you arrive?
      next: when
    - say: (|До́брий день!) (Я) (забронюва́в/забронюва́ла) (но́мер|кімна́ту) на (|ва́шому) са́йті( й|,) хо́чу (все переві́рити|переві́рити (|все|це)).
      en: I booked a room on the website and want to check everything.
      why: A man's past ends in -в, and a woman's in -ла.
      response: Жі́нка> За́раз переві́рю. На яке́ число́? = I'll check now. For which date?
      next: check
  when:
    - say: ((Я) (приї́ду|бу́ду)|) деся́того гру́дня, (вра́нці|зра́нку).
      also:
        - (|Я) (приїжджа́ю|прибува́ю) деся́того гру́дня(|, вра́нці).
        - (|Я) (|приї́ду) деся́того гру́дня.
      en: I'll arrive on the tenth of December, in the morning.
      why: Приї́ду is perfective, so it is future without бу́ду.
      response: Жі́нка> Є ві́льний но́мер. Ви бу́дете сні́дати в готе́лі? = We have a room free. Will you have breakfast at the hotel?
      next: breakfast
    - say: ((Я) (приї́ду|бу́ду)|) (насту́пної п'я́тниці|в насту́пну п'я́тницю), (пі́зно вве́чері|вве́чері).
      also:
        - (|Я) (приїжджа́ю|прибува́ю) (насту́пної п'я́тниці|в насту́пну п'я́тницю)(|, вве́чері|, пі́зно вве́чері).
        - (|Я) (|приї́ду) (насту́пної п'я́тниці|в насту́пну п'я́тницю).
      en: I'll arrive next Friday, late in the evening.
      why: '"Next Friday" is in the genitive, with no preposition.'
      response: Жі́нка> До́бре, ми працю́ємо вдень і вночі́. Ви бу́дете сні́дати в готе́лі? = Good, we're open day and night. Will you have breakfast at the hotel?
      next: breakfast
  check:
    - say: На деся́те гру́дня(, на дві но́чі).
      en: For the tenth of December, for two nights.
      why: After на the day is in the accusative, and the month stays in the genitive.
      response: Жі́нка> Не хвилю́йтеся, усе́ гара́зд. Ви бу́дете сні́дати в готе́лі? = Don't worry, everything is in order. Will you have breakfast at the hotel?
      next: breakfast
  breakfast:
    - say: (Так,) ((я) ((хоті́в би/хоті́ла б)|хо́чу)|) (но́мер) зі сніда́нком(|, будь ла́ска).
      also:
        - Так(|, бу́ду|, будь ла́ска).
        - (Бу́ду|(|Так,) (звича́йно|зві́сно)).
      en: Yes, I would like a room with breakfast.
      why: '"With" is з and the instrumental, and зі is easier to say before сн-.'
      response: Жі́нка> До́бре. А як ви бу́дете ї́хати до Льво́ва? = Good. And how will you be travelling to Lviv?
      next: travel
    - say: (Ні,|Ні, дя́кую,|) (я) (бу́ду сні́дати|сні́датиму) з дру́зями (в мі́сті).
      also:
        - Ні(|, дя́кую|, не бу́ду).
        - (|Ні,) (|я) (сні́даю|посні́даю) з дру́зями (|в мі́сті).
      en: No, I'll be having breakfast with friends in town.
      why: Бу́ду and an infinitive make the future of something repeated.
      response: Жі́нка> До́бре. А як ви бу́дете ї́хати до Льво́ва? = Good. And how will you be travelling to Lviv?
      next: travel
  travel:
    - say: (Споча́тку) (я) (лечу́|полечу́|літако́м) (до По́льщі|в По́льщу), (а) по́тім (пої́ду|ї́ду|) авто́бусом.
      also:
        - (|Споча́тку) літако́м, (|а) по́тім авто́бусом.
      en: First I'm flying to Poland, and then I'll go by bus.
      why: The instrumental, авто́бусом, says what you travel by.
      response: Жі́нка> Автовокза́л дале́ко. Наш воді́й мо́же вас зустрі́ти. = The bus station is a long way off. Our driver can meet you.
      next: driver
    - say: (Я) (приї́ду|пої́ду|ї́ду|бу́ду ї́хати|) (по́їздом|по́тягом) із Ки́єва.
      also:
        - (|Я) (|ї́ду|приї́ду) (по́їздом|по́тягом).
        - (|Я) ї́ду з Ки́єва (по́їздом|по́тягом).
      en: I'll come by train from Kyiv.
      why: The instrumental, по́їздом, says what you travel by.
      response: Жі́нка> Ми бі́ля вокза́лу, п'ять хвили́н пі́шки. У вас ^є запита́ння? = We're near the station, five minutes on foot. Do you have any questions?
      next: question
  driver:
    - say: (Дя́кую,|Чудо́во,|До́бре,|) (я) (подзвоню́|зателефону́ю) (вам|йому́|), (коли́|як) бу́ду на кордо́ні.
      also:
        - (Дя́кую,|До́бре,|) (|я) (подзвоню́|зателефону́ю) з кордо́ну.
      en: Thank you, I'll ring you when I'm at the border.
      why: After коли́, Ukrainian uses the future where English has the present.
      response: Жі́нка> Воді́й бу́де чека́ти. До зу́стрічі у Льво́ві! = The driver will be waiting. See you in Lviv!
      next: bye
    - say: (Дя́кую, (але́)|Ні, дя́кую,|Не тре́ба,|) (мене́ зустрі́не (|мій) (друг|знайо́мий)|(|мій) (друг|знайо́мий) (мене́ зустрі́не|зустрі́не мене́)).
      also:
        - (Дя́кую, (але́)|Ні, дя́кую,) (мене́ зустрі́не (|моя́) по́друга|(|моя́) по́друга <мене́ ~ зустрі́не>).
        - (Дя́кую,|Ні, дя́кую,|Не тре́ба,|) мене́ зустріча́є (друг|по́друга).
        - (Дя́кую, не тре́ба|Ні, дя́кую).
      en: Thank you, but a friend will meet me.
      why: Зустрі́не is perfective, so it is future without бу́де.
      response: Жі́нка> Гара́зд. Тоді́ до зу́стрічі у Льво́ві! = All right. See you in Lviv, then!
      next: bye
  question:
    - say: (Так.) (|Чи) (у но́мері ^бу́дуть|бу́дуть у но́мері|у но́мері є) (рушники́ й ми́ло|ми́ло й рушники́)?
      also:
        - (|Так.) (|А) рушники́ й ми́ло (є|бу́дуть)?
      en: Yes. Will there be towels and soap in the room?
      why: Бу́дуть agrees with the two things that will be there.
      response: Жі́нка> Звича́йно, усе́ бу́де. До зу́стрічі у Льво́ві! = Of course, everything will be there. See you in Lviv!
      next: bye
    - say: ((Ні,) ((я) все (зрозумі́в/зрозумі́ла)|все зрозумі́ло)(, дя́кую)|Ні, дя́кую, ((я) все (зрозумі́в/зрозумі́ла)|все зрозумі́ло)).
      also:
        - Ні(|, дя́кую|, нема́є).
        - (Нема́є|Усе́ я́сно|Ні, все я́сно)(|, дя́кую).
      en: No, I've understood everything, thank you.
      why: A man says зрозумі́в and a woman зрозумі́ла.
      response: Жі́нка> Чудо́во. Тоді́ до зу́стрічі у Льво́ві! = Excellent. See you in Lviv, then!
      next: bye
  bye:
    - say: (|Ду́же) дя́кую, (ви (мені́ ду́же|ду́же мені́|мені́|ду́же|) допомогли́). (До зу́стрічі|До поба́чення)!
      also:
        - (|Ду́же) дя́кую(|, до поба́чення|, до зу́стрічі)!
      en: Thank you, you've helped me a lot. See you!
      why: "Допомогти́ takes the dative: мені́."
      response: Жі́нка> Будь ла́ска. Щасли́вої доро́ги! = You're welcome. Have a good journey!
      ending: Your room is waiting for you.
