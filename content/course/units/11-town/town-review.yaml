title: "Review: the housewarming"
situation: Emma guides Tom by phone from the metro to her sofa. He has the cake.
grammar: locative
review: true
steps:
  - dialogue: From the metro
    lines:
      - Том> Е́ммо, я на ста́нції «Університе́т». Де твій буди́нок? = Emma, I am at Universytet station. Where is your building?
      - Е́мма> Бі́ля метро́ є зупи́нка. По́тім тре́ба йти пря́мо. = There is a stop by the metro. Then you need to go straight on.
      - Том> Іду́. Злі́ва яка́сь це́рква, спра́ва суперма́ркет. = On my way. There is a church of some kind on the left and a supermarket on the right.
      - Е́мма> До́бре. Ще сто ме́трів упере́д, а да́лі ліво́руч. = Good. Another hundred metres ahead, and then left.
      - Том> Ба́чу жо́втий буди́нок. На яко́му ти по́версі? = I can see a yellow building. Which floor are you on?
      - Е́мма> На шо́стому. Сла́ва Бо́гу, ліфт наре́шті працю́є! = On the sixth. Thank goodness, the lift is working at last!
  - id: 1
    say: Злі́ва це́рква, спра́ва суперма́ркет.
    en: There is a church on the left and a supermarket on the right.
    ask: What is on his left?
    right: A church
    wrong:
      - A supermarket
      - A library
      - A hospital
    why: Злі́ва is the left side, and це́рква comes straight after it.
    grammar: adverbs
  - id: 2
    meaning: f> На пло́щі тре́ба поверну́ти ліво́руч.
    en: At the square you need to turn left.
    wrong:
      - At the square you need to turn right.
      - At the post office you need to turn left.
      - At the post office you need to turn right.
    why: На пло́щі is "at the square", and ліво́руч is left.
  - id: 3
    listen: f> Я живу́ на шо́стому по́версі.
    en: I live on the sixth floor.
    wrong:
      - Я живу́ на п'я́тому по́версі.
      - Я працю́ю на шо́стому по́версі.
      - Я працю́ю на п'я́тому по́версі.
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
    fill: Е́мма живе́ в _старо́му_ райо́ні.
    en: Emma lives in an old neighbourhood.
    wrong:
      стари́й: The adjective has to be locative, like райо́ні.
      старі́й: The ending -ій is feminine, and райо́н is masculine.
    why: A masculine adjective ends in -ому in the locative.
  - id: 6
    tiles: Я на проспе́кті, але́ не мо́жу <знайти́ ~ твій буди́нок>.
    en: I am on the avenue, but I can't find your building.
    also:
      - Я на проспе́кті, але́ твій буди́нок <не мо́жу ~ знайти́>.
    extra: [проспе́кт, твоя́]
    why: Проспе́кт adds -і after на. Знайти́ stays in the infinitive after мо́жу.
    grammar: modals
  - dialogue: To the sofa
    lines:
      - "Том> Я вже тут. Приві́т! Це для те́бе: торт і карти́на. = Here I am. Hi! This is for you, a cake and a picture."
      - Е́мма> Дя́кую! Окса́на на балко́ні, а Софі́я на ку́хні, замовля́є пі́цу. = Thank you! Oksana is on the balcony, and Sofiia is in the kitchen, ordering pizza.
      - Том> Яка́ сві́тла кварти́ра! А де Тара́с? = What a bright flat! And where is Taras?
      - Е́мма> Он він, лежи́ть на дива́ні. Мій пе́рший гість! = There he is, lying on the sofa. My first guest!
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
      - In the hallway
    why: На ку́хні is "in the kitchen". The word а sets the two people side by side.
  - id: 8
    say: f> Ва́нна на балко́ні, тому́ в нас ті́льки душ.
    en: The bath is on the balcony, so we only have a shower.
    ask: What can they use for washing?
    right: Only a shower
    wrong:
      - Only a bath
    why: Ті́льки душ is "only a shower". The bath, ва́нна, is out on the balcony.
    grammar: linking
  - id: 9
    fill: Твоя́ ку́ртка лежи́ть на _лі́жку_.
    en: Your jacket is lying on the bed.
    wrong:
      лі́жко: To say where, the noun needs the locative.
      крі́слі: На крі́слі is "on the armchair".
      крі́сло: Крі́сло is an armchair, and is not locative.
    why: Лі́жко has к at the end of its stem, so its locative ends in -у.
  - id: 10
    tiles: Ла́мпа стої́ть бі́ля стіни́, а крі́сло — бі́ля ша́фи.
    en: The lamp stands by the wall, and the armchair next to the wardrobe.
    also:
      - Бі́ля стіни́ стої́ть ла́мпа, а бі́ля ша́фи — крі́сло.
      - Ла́мпа бі́ля стіни́, а крі́сло стої́ть бі́ля ша́фи.
    extra: [ша́фі, стоя́ть]
    why: Furniture "stands" in Ukrainian, and бі́ля takes the genitive both times.
    grammar: genitive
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
    type: Я (|за́раз) (на|бі́ля) ста́нції метро́. (|І|А) Тут (|є) (до́вга|вели́ка) че́рга.
    en: I am at the metro station. There is a long queue here.
    also:
      - Я (|за́раз) (на|бі́ля) ста́нції метро́. (|І|А) (Че́рга тут|Тут че́рга) (до́вга|вели́ка).
    why: Ста́нція becomes ста́нції, and метро́ never changes. "There is" needs no word.
    mistakes:
      Я на ста́нція метро́. Тут до́вга че́рга: After на, ста́нція takes the locative, ста́нції.
  - id: 11
    dictation: У спа́льні нові́ ме́блі.
    en: There is new furniture in the bedroom.
    why: Спа́льні is a locative, while нові́ ме́блі is a plural. All three end in -і.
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
    type: (Пирі́г|Пирі́г лежи́ть|Пирі́г стої́ть) на столі́, (а|і) (пи́во|пи́во стої́ть) — у холоди́льнику.
    en: The pie is on the table, and the beer is in the fridge.
    also:
      - Пирі́г на столі́, (а|і) пи́во лежи́ть у холоди́льнику.
    why: The і of стіл becomes о in на столі́. Холоди́льник ends in к, so its locative ends in -у.
    mistakes:
      Пирі́г на стіл, а пи́во у холоди́льнику: To say where it is, use the locative, на столі́.
  - id: 16
    tiles: Зупині́ть бі́ля бібліоте́ки, з лі́вого бо́ку.
    en: Stop by the library, on the left.
    also:
      - Зупині́ть з лі́вого бо́ку, бі́ля бібліоте́ки.
      - Бі́ля бібліоте́ки зупині́ть, з лі́вого бо́ку.
    extra: [бібліоте́ці, пра́вого]
    why: Бі́ля takes the genitive, бібліоте́ки, and з лі́вого бо́ку gives the side.
    grammar: politeness
