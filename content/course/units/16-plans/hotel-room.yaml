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
      - f> Я хоті́ла б но́мер з балко́ном. = I would like a room with a balcony.
      - Ми хоті́ли б но́мер на дві но́чі. = We would like a room for two nights.
  - id: 1
    meaning: Я хоті́в би забронюва́ти но́мер на дві но́чі.
    en: I would like to book a room for two nights.
    wrong: [I have booked a room for two nights., I would like to book two rooms for the night., I would like to book room number two.]
    why: Хоті́в би is "would like", and на дві но́чі says for how long.
  - id: 2
    listen: До́брий день, я телефону́ю з Кана́ди.
    en: Hello, I am calling from Canada.
    wrong: ["До́брий день, я телефонува́в з Кана́ди.", "До́брий день, я телефону́ю до Кана́ди."]
    why: Like other verbs in -увати, телефонува́ти drops -ва- in the present.
    grammar: first-conjugation
  - id: 3
    fill: f> Я _хоті́ла_ б забронюва́ти сто́лик.
    en: I would like to book a table. (a woman speaking)
    wrong:
      хо́чу: Б needs a past form, not the present.
      хоті́в: Хоті́в is for a man, and it would be followed by би.
    why: Б goes with the past form, which shows that the speaker is a woman.
  - id: 4
    fill: У вас ^є но́мер з _балко́ном_?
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
    wrong: [May I book? I have a question., May I ask? I have a task., May I ask? I have a message.]
    why: Спита́ти is to ask once, and запита́ння is the question itself. Both come from пита́ти.
  - dialogue: On the phone to Lviv
    lines:
      - Жі́нка> Готе́ль «Зі́рка», слу́хаю вас. = Star Hotel, how can I help?
      - Том> До́брий день! Я телефону́ю з Кана́ди. Хоті́в би забронюва́ти но́мер на дві но́чі. = Hello! I am calling from Canada. I would like to book a room for two nights.
      - Жі́нка> Є но́мер зі сніда́нком, ти́сяча гри́вень за ніч. Коли́ ви приї́дете? = We have a room with breakfast, a thousand hryvnias a night. When will you arrive?
      - Том> Деся́того гру́дня. ^Мо́жна спита́ти? Там ^є рушники́ й ми́ло? = On the tenth of December. May I ask something? Are there towels and soap?
      - Жі́нка> Звича́йно. У вас ^є ще запита́ння? = Of course. Do you have any more questions?
      - Том> Так. Мо́жна дві поду́шки? Я бу́ду до́вго спа́ти. = Yes. May I have two pillows? I will be sleeping for a long time.
      - Жі́нка> Мо́жна на́віть три. Чека́ємо на вас! = You can even have three. We look forward to seeing you!
  - id: 6
    say: Но́мер зі сніда́нком ко́штує ти́сячу гри́вень за ніч.
    en: A room with breakfast costs a thousand hryvnias a night.
    ask: What do you get for a thousand hryvnias?
    right: One night with breakfast
    wrong: [Two nights with breakfast, One night without breakfast]
    why: Зі сніда́нком is "with breakfast", and за ніч is "per night".
    grammar: instrumental
  - id: 7
    fill: Ви́бачте, у но́мері нема́є _ми́ла_.
    en: Excuse me, there is no soap in the room.
    wrong:
      ми́ло: Ми́ло would follow є. Нема́є needs the genitive.
      ми́лом: Ми́лом is the instrumental, "with soap".
    why: What is missing goes into the genitive, so ми́ло becomes ми́ла.
    grammar: genitive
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
    type: (Я) (хоті́в би|хоті́ла б) (забронюва́ти|замо́вити) (но́мер|кімна́ту).
    also:
      - Я (б|би) (хоті́в|хоті́ла) <(забронюва́ти|замо́вити|зарезервува́ти) ~ (но́мер|кімна́ту)>.
      - (Я) (хоті́в би|хоті́ла б|хоті́ла би) <(забронюва́ти|замо́вити|зарезервува́ти) ~ (но́мер|кімна́ту)>.
      - (Мені́) хоті́лося б (забронюва́ти|замо́вити) (но́мер|кімна́ту).
    en: I would like to book a room.
    why: A man says хоті́в би and a woman хоті́ла б. The infinitive follows.
    mistakes:
      Я хоті́в б забронюва́ти но́мер: Б can only follow a vowel. After хоті́в it is би.
      Я хо́чу б забронюва́ти но́мер: Б needs the past form, хоті́в би or хоті́ла б.
  - id: 11
    type: У но́мері нема́є рушника́.
    also:
      - <У (но́мері|кімна́ті) ~ (нема́є|нема́) ~ рушника́>.
    en: There is no towel in the room.
    why: After нема́є, рушни́к takes the genitive ending -а, which carries the stress.
    grammar: genitive
    mistakes:
      У но́мері нема́є рушни́к: Нема́є needs the genitive, рушника́.
  - id: 12
    type: У ме́не (є) (запита́ння|пита́ння).
    also:
      - (Я) ма́ю (запита́ння|пита́ння).
      - Є (запита́ння|пита́ння).
      - У ме́не (є) одне́ (запита́ння|пита́ння).
    en: I have a question.
    why: Запита́ння is what you have, so it stays in its dictionary form after у ме́не є.
    grammar: having
