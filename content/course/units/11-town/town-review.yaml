title: "Review: the housewarming"
situation: Emma guides Tom by phone from the metro to her sofa. He has the cake.
grammar: locative
review: true
steps:
  - dialogue: From the metro
    lines:
      - Том> Е́ммо, я на ста́нції «Університе́т». Де твій буди́нок? = Emma, I am at Universytet station. Where is your building?
      - Е́мма> Бі́ля метро́ є зупи́нка. По́тім тре́ба йти пря́мо. = There is a stop by the metro. Then you need to go straight on.
      - Том> Іду́. Злі́ва це́рква, спра́ва суперма́ркет. = On my way. There is a church on the left and a supermarket on the right.
      - Е́мма> До́бре. На пло́щі тре́ба поверну́ти ліво́руч. = Good. At the square you need to turn left.
      - Том> Ба́чу жо́втий буди́нок. На яко́му ти по́версі? = I can see a yellow building. Which floor are you on?
      - Е́мма> На шо́стому. Ліфт наре́шті працю́є! = On the sixth. The lift is working at last!
  - id: 1
    say: Злі́ва це́рква, спра́ва суперма́ркет.
    en: There is a church on the left and a supermarket on the right.
    ask: What is on Tom's left?
    right: A church
    wrong:
      - A supermarket
      - A queue
      - A hospital
    why: Злі́ва is the left side, and це́рква comes straight after it.
    grammar: adverbs
  - id: 2
    meaning: f> На пло́щі тре́ба поверну́ти ліво́руч.
    en: At the square you need to turn left.
    wrong:
      - At the square you need to turn right.
      - At the post office you need to turn left.
      - At the square you need to go back.
    why: На пло́щі is "at the square", and ліво́руч is left.
  - id: 3
    listen: f> Я живу́ на шо́стому по́версі.
    en: I live on the sixth floor.
    wrong:
      - Я живу́ на п'я́тому по́версі.
      - Я живу́ на четве́ртому по́версі.
      - Я живу́ на пе́ршому по́версі.
    why: Шо́стому is the locative of шо́стий. Counting from street level, that is five floors up.
    grammar: ordinals-dates
    culture: addresses
  - id: 4
    fill: Зупи́нка бі́ля _теа́тру_.
    en: The stop is next to the theatre.
    wrong:
      теа́трі: Теа́трі is the locative, as in у теа́трі.
      теа́тр: After бі́ля the noun has to change.
    why: Бі́ля takes the genitive, unlike в and на.
    grammar: genitive
  - id: 5
    fill: Е́мма живе́ у _старо́му_ райо́ні.
    en: Emma lives in an old neighbourhood.
    wrong:
      стари́й: The adjective has to be locative, like райо́ні.
      старі́й: The ending -ій is feminine, and райо́н is masculine.
    why: A masculine adjective ends in -ому in the locative.
  - id: 6
    tiles: (Я) не мо́жу <знайти́ ~ твій буди́нок>.
    en: I can't find your building.
    also:
      - Твій буди́нок (я) не мо́жу знайти́.
      - Я твій буди́нок не мо́жу знайти́.
    extra: [твоя́, по́верх]
    why: Знайти́ stays in the infinitive after мо́жу, and буди́нок does not change as an object.
    grammar: modals
  - dialogue: To the sofa
    lines:
      - "Том> Я вже тут. Приві́т! Це для те́бе: торт і ла́мпа. = Here I am. Hi! This is for you, a cake and a lamp."
      - Е́мма> Дя́кую! Окса́на на балко́ні, а Софі́я на ку́хні. = Thank you! Oksana is on the balcony, and Sofiia is in the kitchen.
      - Том> Яка́ сві́тла кварти́ра! А де Тара́с? = What a bright flat! And where is Taras?
      - Е́мма> Лежи́ть на дива́ні. Він мій пе́рший гість. = Lying on the sofa. He is my first guest.
      - Том> А чому́ ва́нна стої́ть на балко́ні? = And why is there a bath standing on the balcony?
      - Е́мма> Це мій сад. ^Хо́чеш помідо́р? = That is my garden. Would you like a tomato?
  - id: 7
    say: f> Окса́на на балко́ні, а Софі́я на ку́хні.
    en: Oksana is on the balcony, and Sofiia is in the kitchen.
    ask: Where is Sofiia?
    right: In the kitchen
    wrong:
      - On the balcony
      - In the bedroom
      - On the sofa
    why: На ку́хні is "in the kitchen". The word а sets the two people side by side.
  - id: 8
    say: f> Тара́с лежи́ть на дива́ні.
    en: Taras is lying on the sofa.
    ask: How is Taras helping with the party?
    right: By lying on the sofa
    wrong:
      - By standing next to the sofa
      - By lying on the bed
    why: Лежи́ть is "is lying", and на дива́ні is "on the sofa".
    grammar: second-conjugation
  - id: 9
    fill: Твоя́ ку́ртка лежи́ть на _лі́жку_.
    en: Your jacket is lying on the bed.
    wrong:
      лі́жко: To say where, the noun needs the locative.
      лі́жка: Лі́жка is the genitive, as after бі́ля.
    why: Лі́жко has к at the end of its stem, so its locative ends in -у.
  - id: 10
    tiles: <Крі́сло ~ стої́ть ~ бі́ля ша́фи>.
    en: The armchair stands next to the wardrobe.
    extra: [ша́фі, стоя́ть]
    why: Furniture "stands" in Ukrainian, and бі́ля turns ша́фа into ша́фи.
    grammar: genitive
  - id: 11
    dictation: У спа́льні нові́ ме́блі.
    en: There is new furniture in the bedroom.
    why: Спа́льні is a locative, while нові́ ме́блі is a plural. All three end in -і.
  - id: 12
    type: <(Ми) (живемо́|ме́шкаємо) ~ на тре́тьому по́версі>.
    en: We live on the third floor.
    also:
      - Ми на тре́тьому по́версі (живемо́|ме́шкаємо).
    why: Тре́тій is soft, so its locative is тре́тьому.
    mistakes:
      Ми живемо́ на тре́тій по́верх: To say where you live, use the locative, тре́тьому по́версі.
    grammar: ordinals-dates
  - id: 13
    type: Я (|за́раз) на ста́нції метро́.
    en: I am at the metro station.
    also:
      - Я (|за́раз) бі́ля ста́нції метро́.
      - За́раз я на ста́нції метро́.
    why: Ста́нція becomes ста́нції, and метро́ never changes.
    mistakes:
      Я на ста́нція метро́: After на, ста́нція takes the locative, ста́нції.
  - id: 14
    type: Іді́ть пря́мо, (|а|і) (по́тім|да́лі|тоді́) (|поверні́ть) (ліво́руч|налі́во|влі́во).
    en: Go straight on, then left. (polite)
    also:
      - Іді́ть пря́мо, (|а) по́тім (іді́ть|зверні́ть|поверта́йте) (ліво́руч|налі́во).
      - (Будь ла́ска, іді́ть|Іді́ть, будь ла́ска,|Споча́тку іді́ть) пря́мо, (|а) по́тім ліво́руч.
      - Іді́ть пря́мо, (|а) по́тім ліво́руч, будь ла́ска.
    why: One іді́ть serves for both directions, and по́тім puts them in order.
    grammar: politeness
  - id: 15
    type: <Торт ~ (|стої́ть|лежи́ть) ~ на столі́>.
    en: The cake is on the table.
    why: The і of стіл becomes о when an ending is added, giving на столі́.
    mistakes:
      Торт на стіл: To say where it is, use the locative, на столі́.
