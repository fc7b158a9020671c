title: Someone is in my seat
situation: Tom finds a stranger in his seat, and they compare tickets.
grammar: motion
steps:
  - words: [yasno, tobto, nichoho-strashnoho]
  - id: 1
    meaning: f> Це двана́дцятий ваго́н, то́бто оста́нній.
    en: This is carriage twelve, that is, the last one.
    wrong:
      - This is carriage eleven, that is, the last one.
      - This is carriage twelve, that is, the next one.
      - This is carriage eleven, that is, the next one.
    why: То́бто brings in the same thing in other words, like "that is" or "I mean".
    grammar: linking
  - id: 2
    say: Ой, ви́бачте! Це ^ва́ша валі́за?
    en: Oh, sorry! Is this your suitcase?
    ask: He has knocked it over, and you don't mind. What do you answer?
    right: Моя́. Нічо́го страшно́го.
    wrong:
      - Моя́. Щасли́вої доро́ги.
    why: Нічо́го страшно́го is literally "nothing terrible", and is a warm answer to an apology.
    grammar: politeness
  - id: 3
    listen: Я́сно, це не моє́ мі́сце.
    en: I see, this is not my seat.
    wrong:
      - Я́сно, це моє́ мі́сце.
    why: Я́сно is "clear", and shows that you have understood, like зрозумі́ло.
    grammar: possessives
  - id: 4
    fill: У ме́не квито́к на _вісімна́дцяте_ мі́сце.
    en: I have a ticket for seat eighteen.
    wrong:
      вісімна́дцятий: Мі́сце is neuter, so the ending is -е.
      сімна́дцяте: Сімна́дцяте is seat seventeen.
      сімна́дцятий: Сімна́дцятий is seventeenth, and is masculine.
    why: Seats go by order, like carriages, and мі́сце is neuter.
    grammar: ordinals-dates
  - dialogue: Two tickets, one seat
    lines:
      - Том> Ви́бачте, здає́ться, це моє́ мі́сце. Чотирна́дцяте. = Excuse me, I think this is my seat. Number fourteen.
      - Чолові́к> Хіба́? У ме́не теж чотирна́дцяте. Ось квито́к. = Is it? I have fourteen too. Here is my ticket.
      - Том> П'я́тниця, два́дцять дру́га годи́на, до Льво́ва… Усе́ пра́вильно. = Friday, 22:00, to Lviv… That is all correct.
      - Чолові́к> А яки́й у вас ваго́н? = And which carriage are you in?
      - Том> Сьо́мий. То́бто цей. = Seven. That is, this one.
      - Чолові́к> Ні, це во́сьмий. Сьо́мий — насту́пний, он там, де туале́т. = No, this is eight. Seven is the next one, over there by the toilet.
      - Том> Я́сно. Ви́бачте, це моя́ поми́лка! = I see. Sorry, my mistake!
      - Чолові́к> Нічо́го страшно́го. Ті́льки це моя́ ко́вдра. = No harm done. Only that is my blanket.
  - id: 5
    say: Ні, це во́сьмий. Сьо́мий — насту́пний, он там, де туале́т.
    en: No, this is eight. Seven is the next one, over there by the toilet.
    ask: Which carriage is he in, and which is next?
    right: He is in 8, and 7 is next
    wrong:
      - He is in 7, and 8 is next
      - He is in 8, and 9 is next
      - He is in 7, and 9 is next
    why: Це во́сьмий is the carriage that he is in, and насту́пний is the next.
    grammar: ordinals-dates
  - id: 6
    tiles: По́їзд о двадця́тій, то́бто о во́сьмій ве́чора.
    en: The train is at 20:00, that is, at eight in the evening.
    extra: [ра́нку, во́сьма]
    why: After то́бто the time is said again, so it has о and -ій again.
    grammar: time
  - id: 14
    tiles: Мій па́спорт у ку́ртці, а ку́ртка в рюкзаку́.
    en: My passport is in my jacket, and the jacket is in the backpack.
    also:
      - Па́спорт (|мій) у ку́ртці, а ку́ртка в рюкзаку́.
    extra: [ку́ртку, рюкза́к]
    why: Both places are in the locative, but the к of ку́ртка becomes ц, while рюкза́к keeps it and adds -у.
    grammar: locative
  - id: 7
    type: (Ви́бачте|Перепро́шую), (але́) (ви) сидите́ на моє́му мі́сці.
    en: Excuse me, but you are sitting in my seat. (polite)
    also:
      - (Ви́бачте|Перепро́шую), (|але́) ви на моє́му мі́сці (|сидите́).
    why: A seat takes на and the locative, so моє́ мі́сце becomes моє́му мі́сці.
    mistakes:
      Ви́бачте, але́ ви сидите́ на моє́ мі́сце: To say where, use the locative, на моє́му мі́сці.
    grammar: locative
  - id: 8
    say: f> Туале́т он там, але́ за́раз він не працю́є. Че́рез де́сять хвили́н мо́жна.
    en: The toilet is over there, but it is out of use just now. You can use it in ten minutes.
    ask: When can you use the toilet?
    right: In ten minutes
    wrong:
      - In nine minutes
      - At ten o'clock
      - At nine o'clock
    why: Че́рез де́сять хвили́н counts forward from now. On older trains the toilets are locked near stations.
    grammar: time
    culture: on-the-train
  - id: 9
    type: Нічо́го (страшно́го), (я теж|я тако́ж) (і́ноді|ча́сом|і́нколи) (запі́знююся|спі́знююся).
    en: No harm done, I am sometimes late too.
    also:
      - Нічо́го (страшно́го), (я (і́ноді|ча́сом|і́нколи)|(і́ноді|ча́сом|і́нколи) я) (теж|тако́ж) (запі́знююся|спі́знююся).
    why: Нічо́го страшно́го waves an apology away, and теж follows the word that it belongs to, я.
    grammar: politeness
  - id: 10
    tiles: Ви не ^зна́єте, де тут туале́т?
    en: Do you happen to know where the toilet is? (polite)
    also:
      - (Ви) не зна́єте, де <тут ~ туале́т>?
    extra: [куди́, зна́єш]
    why: Ви не зна́єте is a soft way to open a question. It asks about a place, so the word is де.
    grammar: questions
  - id: 15
    fill: Без квитка́ тре́ба плати́ти _штраф_.
    en: Without a ticket you have to pay a fine.
    wrong:
      шарф: Шарф is a scarf.
    why: Штраф is a fine. After без, квито́к drops its о and takes -а.
    grammar: genitive
  - id: 11
    fill: Це не мій _докуме́нт_, тут і́нше прі́звище.
    en: This is not my ID. It has a different surname on it.
    wrong:
      квито́к: Квито́к is a ticket.
      ваго́н: Ваго́н is a carriage.
      ро́зклад: Ро́зклад is a timetable.
    why: Докуме́нт is any official paper that says who you are.
    grammar: possessives
  - id: 12
    type: (Я́сно|Зрозумі́ло), (дя́кую|спаси́бі). Щасли́вої доро́ги!
    en: I see, thank you. Have a good journey!
    also:
      - (Я́сно|Зрозумі́ло), (дя́кую|спаси́бі). (Га́рної доро́ги|Га́рної по́дорожі|Щасли́вої по́дорожі)!
    why: Я́сно closes the matter, and щасли́вої доро́ги is the wish for anyone travelling.
    grammar: politeness
  - id: 13
    say: f> ^Хо́чете ча́ю? Скля́нка — два́дцять гри́вень.
    en: Would you like some tea? It is twenty hryvnias a glass.
    ask: You would like two, with lemon. What do you answer?
    right: Дві скля́нки, з лимо́ном.
    wrong:
      - Дві скля́нки, з молоко́м.
      - Одну́ скля́нку, з лимо́ном.
      - Одну́ скля́нку, з молоко́м.
    why: Скля́нка is feminine, so "two" is дві. Tea on a train comes in a glass with a metal holder.
    grammar: numbers
    culture: on-the-train
