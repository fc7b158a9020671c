title: A room for two nights
situation: Tom rings a hotel in Lviv to book his stopover.
grammar: modals
steps:
  - words: [telefonuvaty, zabroniuvaty, by, b]
  - pattern: I would like
    text: >-
      Put **би** or **б** after a past form, and it means "would". It makes хо́чу softer and more polite.
      A man says хоті́в **би**. After a vowel it shrinks, so a woman says хоті́ла **б**.
      In a hotel, a room is **но́мер**.
    examples:
      - Я хоті́в би забронюва́ти но́мер. = I would like to book a room.
      - f> Я хоті́ла б но́мер із балко́ном. = I would like a room with a balcony.
      - Ми хоті́ли б но́мер на дві но́чі. = We would like a room for two nights.
  - id: 1
    meaning: Я хоті́в би забронюва́ти но́мер на дві но́чі.
    en: I would like to book a room for two nights.
    wrong:
      - I have booked a room for two nights.
      - I would like to book a room for two days.
      - I have booked a room for two days.
    why: Хоті́в би is "would like", and на дві но́чі says for how long.
  - id: 2
    listen: До́брий день, я телефону́ю з Кана́ди.
    en: Hello, I am calling from Canada.
    wrong:
      - До́брий день, я телефонува́в з Кана́ди.
      - До́брий день, я телефону́ю до Кана́ди.
      - До́брий день, я телефонува́в до Кана́ди.
    why: Like most verbs in -увати, телефонува́ти drops -ва- in the present.
    grammar: first-conjugation
  - id: 3
    fill: f> Я _хоті́ла_ б забронюва́ти сто́лик.
    en: I would like to book a table. (a woman speaking)
    wrong:
      хо́чу: Б needs a past form, not the present.
      хоті́в: Хоті́в is for a man, and it would be followed by би.
    why: Б goes with the past form, which shows that the speaker is a woman.
  - id: 4
    fill: У вас ^є но́мер із _балко́ном_?
    en: Do you have a room with a balcony?
    wrong:
      балко́н: After з the noun needs an ending.
      балко́ні: Балко́ні is the locative, as in на балко́ні.
    why: З meaning "with" takes the instrumental, for things as well as people.
    grammar: instrumental
  - words: [zapytannia, spytaty, rushnyk, podushka, mylo]
  - id: 5
    meaning: ^Мо́жна спита́ти? У ме́не є запита́ння.
    en: May I ask? I have a question.
    wrong:
      - May I book? I have a question.
      - May I ask? I have a problem.
      - May I book? I have a problem.
    why: Спита́ти is to ask once, and запита́ння is the question itself. Both come from пита́ти.
  - dialogue: On the phone to Lviv
    lines:
      - Жі́нка> Готе́ль «Зі́рка», слу́хаю вас. = Star Hotel, how can I help?
      - Том> До́брий день! Я телефону́ю з Кана́ди. Хоті́в би забронюва́ти но́мер на дві но́чі. = Hello! I am calling from Canada. I would like to book a room for two nights.
      - Жі́нка> Є но́мер на четве́ртому по́версі, зі сніда́нком, ти́сяча гри́вень за ніч. Коли́ ви приї́дете? = We have a room on the fourth floor, with breakfast, a thousand hryvnias a night. When will you arrive?
      - Том> Деся́того гру́дня. ^Мо́жна спита́ти? Там ^є рушники́ й ми́ло? = On the tenth of December. May I ask something? Are there towels and soap?
      - Жі́нка> Звича́йно. У вас ^є ще запита́ння? = Of course. Do you have any more questions?
      - Том> Так. Мо́жна дві поду́шки? Я бу́ду до́вго спа́ти. = Yes. May I have two pillows? I will be sleeping for a long time.
      - Жі́нка> Мо́жна на́віть три. Чека́ємо на вас! = You can even have three. We look forward to seeing you!
  - id: 6
    say: f> Но́мер із ві́кнами на подві́р'я ко́штує дві ти́сячі, зі сніда́нком.
    en: A room with windows onto the courtyard costs two thousand, with breakfast.
    ask: What is she offering?
    right: A courtyard view, with breakfast
    wrong:
      - A street view, with breakfast
      - A courtyard view, without breakfast
      - A street view, without breakfast
    why: The windows face на подві́р'я, and зі сніда́нком is "with breakfast".
    grammar: instrumental
  - id: 7
    fill: Ви́бачте, у но́мері нема́є _ми́ла_.
    en: Excuse me, there is no soap in the room.
    wrong:
      ми́ло: Ми́ло would follow є. Нема́є needs the genitive.
      ми́лом: Ми́лом is the instrumental, "with soap".
    why: What is missing goes into the genitive, so ми́ло becomes ми́ла.
    grammar: genitive
  - id: 15
    meaning: Я хоті́в би но́мер із ду́шем і вели́ким лі́жком.
    en: I would like a room with a shower and a big bed.
    wrong:
      - I would like a room with a balcony and a big bed.
      - I would like a room with a shower and a big wardrobe.
      - I would like a room with a balcony and a big wardrobe.
    why: З takes the instrumental for both things. After ш the ending is -ем, ду́шем.
    grammar: instrumental
  - id: 8
    tiles: Мо́жна ще одну́ поду́шку?
    also:
      - Ще одну́ поду́шку мо́жна?
      - Мо́жна поду́шку ще одну́?
    en: May I have one more pillow?
    extra: [оди́н, поду́шкою]
    why: The pillow is what you are asking for, so both одна́ and поду́шка end in -у.
    grammar: accusative
  - id: 9
    tiles: (Я) <хоті́в би ~ спита́ти> про сніда́нок.
    also:
      - Я би хоті́в спита́ти про сніда́нок.
      - (Я) хоті́в би про сніда́нок спита́ти.
      - Про сніда́нок (я) хоті́в би спита́ти.
      - Я би хоті́в про сніда́нок спита́ти.
    en: I would like to ask about breakfast.
    extra: [спита́в, запита́ння]
    why: Хоті́в ends in a consonant, so it is followed by the full form би.
  - id: 10
    type: (Я) (хоті́в би|хоті́ла б) (забронюва́ти|замо́вити|зарезервува́ти) (но́мер|кімна́ту) на (ти́ждень|оди́н ти́ждень).
    also:
      - Я (б|би) (хоті́в|хоті́ла) (забронюва́ти|замо́вити|зарезервува́ти) (но́мер|кімна́ту) на (ти́ждень|оди́н ти́ждень).
      - ((Я) хоті́ла би|(Мені́) хоті́лося б) (забронюва́ти|замо́вити) (но́мер|кімна́ту) на ти́ждень.
    en: I would like to book a room for a week.
    why: A man says хоті́в би and a woman хоті́ла б. На ти́ждень says for how long.
    mistakes:
      Я хоті́в б забронюва́ти но́мер на ти́ждень: Б can only follow a vowel. After хоті́в it is би.
      Я хо́чу б забронюва́ти но́мер на ти́ждень: Б needs the past form, хоті́в би or хоті́ла б.
  - id: 13
    fill: Ми хоті́ли б но́мер бі́ля _пля́жу_.
    en: We would like a room near the beach.
    wrong:
      пля́жі: Пля́жі is the locative, as in на пля́жі.
      лі́су: Бі́ля лі́су is "near the forest".
      лі́сі: У лі́сі is "in the forest".
    why: Бі́ля takes the genitive. With ми, "would like" is хоті́ли б.
    grammar: genitive
  - id: 11
    type: У нас (пробле́ма|є пробле́ма). У (но́мері|кімна́ті) (нема́є|нема́) рушника́.
    also:
      - (У нас (є) пробле́ма|(Ми) ма́ємо пробле́му|Є пробле́ма). <У (но́мері|кімна́ті) ~ (нема́є|нема́) ~ рушника́>.
    en: We have a problem. There is no towel in the room.
    why: After нема́є, рушни́к takes the genitive ending -а, which carries the stress.
    grammar: genitive
    mistakes:
      У нас пробле́ма. У но́мері нема́є рушни́к: Нема́є needs the genitive, рушника́.
  - id: 14
    say: f> Готе́ль «Зі́рка». Коли́ ви збира́єтеся приї́хати?
    en: Star Hotel. When are you planning to arrive?
    ask: What could you answer?
    right: Напе́вно, тре́тього бе́резня.
    wrong:
      - Напе́вно, на три но́чі.
      - Напе́вно, но́мер три.
    why: Коли́ asks when, so you give a date. На три но́чі would say for how long.
    grammar: ordinals-dates
  - id: 12
    type: У ме́не (є) (запита́ння|пита́ння). (Чи) у вас ^є басе́йн?
    also:
      - ((Я) ма́ю|Є|У ме́не (є)) (запита́ння|пита́ння). (Чи) ((у вас) є басе́йн|є у вас басе́йн|у вас басе́йн є|(ви) ма́єте басе́йн)?
    en: I have a question. Do you have a swimming pool? (polite)
    why: Both things stay in their dictionary form after у ме́не є and у вас є.
    grammar: having
