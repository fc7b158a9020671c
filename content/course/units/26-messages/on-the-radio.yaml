title: On the radio
situation: Mariia is on the radio, and her grandparents hear only what matters to them.
grammar: reported-speech
steps:
  - words: [radio, prohnoz, povidomliaty, interviu]
  - id: 1
    meaning: Ра́діо повідомля́є, що ранко́вий по́їзд скасува́ли.
    en: The radio reports that the morning train has been cancelled.
    wrong:
      - The radio reports that the morning train has been rescheduled.
      - The radio reports that the evening train has been cancelled.
      - The radio reports that the evening train has been rescheduled.
    why: Повідомля́є is "reports", and скасува́ли is "they have cancelled".
  - id: 2
    fill: У прогно́зі сказа́ли, що за́втра _бу́де_ дощ.
    en: They said in the forecast that it would rain tomorrow.
    wrong:
      був: Був is the past, and the rain is still to come.
    why: The forecast said «бу́де», and the report keeps it.
  - words: [zhurnal, serial, populiarnyi, nazva]
  - dialogue: What did she say?
    lines:
      - Га́нна> Пе́тре, вмика́й ра́діо! Там інтерв'ю́ з Марі́єю. = Petro, put the radio on! There is an interview with Mariia.
      - Петро́> Я вже послу́хав. Вона́ поя́снювала, чому́ її́ журна́л таки́й популя́рний. = I have already listened. She was explaining why her magazine is so popular.
      - Га́нна> А про нас розказа́ла? Вона́ обіця́ла! = And did she talk about us? She promised!
      - Петро́> Сказа́ла, що плану́є зніма́ти серіа́л про село́. На́зву я забу́в. = She said she was planning to film a series about a village. I have forgotten the title.
      - Га́нна> Про на́ше? Їй тре́ба зня́ти наш дім, він сороко́вого ро́ку! А я спечу́ пирі́г. Що було́ да́лі? = About ours? She must film our house, it dates from 1940! And I will bake a pie. What came next?
      - "Петро́> Головне́ — прогно́з. Повідомля́ють, що бу́де дощ. Квасо́ля бу́де до́бра! = The main thing: the forecast. They report that it will rain. The beans will be good!"
      - Га́нна> Тоді́ вимика́й. Я надішлю́ їй голосове́, бо в не́ї за́вжди за́йнято. = Then switch it off. I will send her a voice message, because her line is always engaged.
  - id: 3
    say: f> Цей серіа́л був популя́рний у дев'яно́стому ро́ці.
    en: This series was popular in 1990.
    ask: What was popular, and when?
    right: A series, in 1990
    wrong:
      - A series, in 1980
      - A magazine, in 1990
      - A magazine, in 1980
    why: Серіа́л is a TV series, and дев'яно́стому is from дев'яно́сто.
    grammar: years
  - id: 4
    tiles: У журна́лі є інтерв'ю́ про зако́н і пода́тки.
    also:
      - <У журна́лі ~ є ~ інтерв'ю́ про (зако́н і пода́тки|пода́тки і зако́н)>.
    en: The magazine has an interview about the law and taxes.
    extra: [журна́л, пода́тків]
    why: Інтерв'ю́ never changes. Зако́н is a law.
    grammar: locative
  - id: 5
    tiles: Нагада́й мені́ на́зву цього́ журна́лу.
    also:
      - <Нагада́й ~ мені́> на́зву цього́ журна́лу.
      - На́зву цього́ журна́лу <нагада́й ~ мені́>.
    en: Remind me of the name of this magazine.
    extra: [ім'я́, мене́]
    why: A thing has на́зва, and a person has ім'я́.
    grammar: genitive
  - id: 6
    meaning: f> Спеціалі́ст ка́же, що тре́ба ї́сти ме́нше соло́ного й сма́женого.
    en: The specialist says we should eat less salty and fried food.
    wrong:
      - The specialist says we should eat less spicy and fried food.
      - The service says we should eat less salty and fried food.
      - The service says we should eat less spicy and fried food.
    why: Соло́ного and сма́женого stand alone here, for salty and fried things.
    grammar: quantities
  - id: 7
    fill: Інтерв'ю́ _перенесли́_, бо в го́стя не працю́є ка́мера.
    en: The interview has been moved, because the guest's camera is not working.
    wrong:
      перенесла́: Перенесла́ needs a "she" who did it.
      перенести́: The infinitive cannot say what happened.
    why: The вони́ form with no subject says that something was done, without saying by whom.
    grammar: past
  - id: 8
    type: Я щора́нку перевіря́ю прогно́з у застосу́нку.
    also:
      - <(Я) ~ (щора́нку|ко́жного ра́нку|ко́жен ра́нок)> (перевіря́ю|дивлю́ся) прогно́з (|пого́ди) (у застосу́нку|у дода́тку).
      - (Я) (перевіря́ю|дивлю́ся) прогно́з (|пого́ди) <(у застосу́нку|у дода́тку) ~ (щора́нку|ко́жного ра́нку|ко́жен ра́нок)>.
    en: I check the forecast in the app every morning.
    why: A habit needs the imperfective перевіря́ти.
    grammar: aspect
  - id: 9
    tiles: У соціа́льних мере́жах популя́рні до́писи про десе́рти.
    also:
      - <У соціа́льних мере́жах ~ популя́рні ~ до́писи про десе́рти>.
    en: Posts about desserts are popular on social networks.
    extra: [мере́жі, десе́ртів]
    why: After у, the plural мере́жі takes the locative -ах.
    grammar: plural-cases
  - id: 10
    tiles: Заряди́ ка́меру, ми бу́демо зніма́ти інтерв'ю́.
    also:
      - <Заряди́ ~ ка́меру>, (ми) бу́демо <зніма́ти ~ інтерв'ю́>.
    en: Charge the camera, we are going to film an interview.
    extra: [зня́ти, ка́мера]
    why: "After бу́демо the verb must be imperfective: зніма́ти."
    grammar: aspect
  - id: 11
    type: Запита́й, чи вона́ послу́хала вчора́шнє інтерв'ю́.
    also:
      - (Запита́й|Спита́й) (|її́|у не́ї), чи <вона́ ~ (|вже) (послу́хала|слу́хала|прослу́хала)> вчора́шнє інтерв'ю́.
    en: Ask whether she has listened to yesterday's interview. (informal)
    why: Інтерв'ю́ is neuter, so the adjective is вчора́шнє.
  - id: 12
    dictation: Послу́хай прогно́з по ра́діо.
    en: Listen to the forecast on the radio.
    why: Ра́діо never changes, even after по.
    grammar: command-aspect
  - id: 13
    type: Це популя́рний серіа́л, але́ я забу́в на́зву.
    also:
      - (Це популя́рний (серіа́л|телесеріа́л)|(Цей) серіа́л популя́рний), (але́|проте́|та) (я) (забу́в|забу́ла) ((|його́) на́зву|, як він назива́ється).
      - (Це популя́рний серіа́л|(Цей) серіа́л популя́рний), (але́|проте́|та) (|його́) на́зву (я) (забу́в|забу́ла).
    en: It is a popular series, but I have forgotten the title.
    why: The title of a film or a series is на́зва.
    grammar: accusative
