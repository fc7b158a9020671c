title: Stop here, please
situation: The taxi driver's map has frozen, and Emma talks him to her door.
grammar: politeness
steps:
  - words: [zupynyty, prospekt, vpered, dali, metr]
  - id: 1
    meaning: Да́лі пря́мо, по проспе́кту.
    en: Then straight on, along the avenue.
    wrong:
      - Then to the right, along the avenue.
      - Then straight on, across the square.
      - Then to the right, across the square.
    why: Да́лі is "further on" or "next". A проспе́кт is a wide main street, and after по it usually ends in -у.
    grammar: locative
  - id: 2
    listen: Ще сто ме́трів упере́д.
    en: Another hundred metres ahead.
    wrong:
      - Ще сто ме́трів наза́д.
      - Ще дві́сті ме́трів упере́д.
      - Ще дві́сті ме́трів наза́д.
    why: Упере́д, or впере́д, is the opposite of наза́д. After сто, метр becomes ме́трів.
    grammar: numbers
  - id: 3
    fill: _Зупині́ть_ бі́ля апте́ки, будь ла́ска.
    en: Stop by the pharmacy, please.
    wrong:
      Поверні́ть: Поверні́ть asks the driver to turn.
      Покажі́ть: Покажі́ть asks someone to show you.
      Повторі́ть: Повторі́ть asks someone to say it again.
    why: Зупині́ть is the polite request from зупини́ти. The car is understood, so you need not name it.
  - words: [livyi, pravyi, bik, zvidsy]
  - pattern: Which side?
    text: To tell a driver which side of the street you want, say **з лі́вого бо́ку** (on the left) or **з пра́вого бо́ку** (on the right). After a consonant, з often becomes із. They come from лі́вий, пра́вий and бік, a side.
    examples:
      - З яко́го бо́ку ваш буди́нок? = Which side is your building on?
      - Зупині́ть із пра́вого бо́ку. = Stop on the right.
      - Вхід із лі́вого бо́ку, де́сять ме́трів зві́дси. = The entrance is on the left, ten metres from here.
  - id: 4
    meaning: Ри́нок да́лі, з лі́вого бо́ку.
    en: The market is further on, on the left.
    wrong:
      - The market is further on, on the right.
      - The market is just here, on the left.
      - The market is just here, on the right.
    why: Да́лі is further on, and з лі́вого бо́ку is the left side.
  - id: 5
    fill: Проспе́кт ^дале́ко _зві́дси_?
    en: Is the avenue far from here?
    wrong:
      зві́дки: Зві́дки asks "where from?".
      сюди́: Сюди́ is "to here", the opposite direction.
      да́лі: Да́лі means "further on".
    why: Зві́дси is "from here". It is one letter away from the question зві́дки.
    grammar: adverbs
  - dialogue: The map has frozen
    lines:
      - Воді́й> Ой, ка́рта не працю́є. Ви ^зна́єте цей райо́н? = Oh, the map is not working. Do you know this area?
      - Е́мма> Так, це бли́зько зві́дси. За́раз пря́мо, по проспе́кту. = Yes, it is not far from here. Straight on now, along the avenue.
      - Воді́й> А да́лі? = And then?
      - Е́мма> Бі́ля це́ркви поверні́ть ліво́руч. Мій буди́нок із пра́вого бо́ку. = Turn left by the church. My building is on the right.
      - Воді́й> Тут? = Here?
      - Е́мма> Ще тро́хи впере́д, десь два́дцять ме́трів. Зупині́ть тут, будь ла́ска. = A little further, about twenty metres. Stop here, please.
      - Воді́й> Сто дев'яно́сто гри́вень. А де проспе́кт, ви ^мо́жете сказа́ти? = A hundred and ninety hryvnias. And can you tell me where the avenue is?
      - Е́мма> Зві́сно. Наза́д і право́руч. З вас де́сять гри́вень! = Of course. Back and to the right. That will be ten hryvnias!
      - Воді́й> Га́рний у вас бі́знес! = Nice business you have there!
  - id: 6
    say: f> Бі́ля це́ркви поверні́ть ліво́руч. Мій буди́нок із пра́вого бо́ку.
    en: Turn left by the church. My building is on the right.
    ask: Which way is the turn, and which side is the building on?
    right: Turn left, and it is on the right
    wrong:
      - Turn right, and it is on the left
      - Turn left, and it is on the left
      - Turn right, and it is on the right
    why: Ліво́руч goes with поверні́ть and gives the turn. Із пра́вого бо́ку gives the side.
  - id: 14
    tiles: Поверні́ть наза́д, це не мій райо́н.
    en: Turn back, this is not my neighbourhood.
    also:
      - Це не мій райо́н, поверні́ть наза́д.
    extra: [впере́д, моя́]
    why: Поверні́ть наза́д asks for a U-turn. Райо́н is masculine, so it takes мій.
  - id: 7
    tiles: Це прибли́зно п'ятсо́т ме́трів зві́дси.
    en: It is about five hundred metres from here.
    also:
      - Зві́дси це прибли́зно п'ятсо́т ме́трів.
      - Це зві́дси прибли́зно п'ятсо́т ме́трів.
      - Це прибли́зно ме́трів п'ятсо́т зві́дси.
    extra: [ме́три, зві́дки]
    why: After п'ятсо́т, метр takes -ів. Зві́дси says where you are counting from.
    grammar: numbers
  - id: 8
    type: (Зупині́ть|Зупині́ться|Ста́ньте), будь ла́ска, (бі́ля|ко́ло) суперма́ркету.
    en: Please stop by the supermarket. (polite)
    also:
      - Будь ла́ска, (зупині́ть|зупині́ться|ста́ньте) (бі́ля|ко́ло) суперма́ркету.
      - <(Зупині́ть|Зупині́ться|Ста́ньте) ~ (бі́ля|ко́ло) суперма́ркету>, будь ла́ска.
    why: Зупині́ть is the polite request, and бі́ля takes the genitive.
    mistakes:
      Стоп, будь ла́ска, бі́ля суперма́ркету: Стоп is for emergencies. To ask a driver, say зупині́ть.
  - id: 9
    say: З яко́го бо́ку ваш під'ї́зд?
    en: Which side is your entrance on?
    ask: It is on the left. What do you answer?
    right: З лі́вого.
    wrong:
      - З пра́вого.
    why: You can leave out бо́ку, since the question has just said it.
  - id: 15
    tiles: На ка́рті центр зо́всім бли́зько.
    en: On the map the centre is really close.
    also:
      - Центр <на ка́рті ~ зо́всім бли́зько>.
    extra: [ка́рта, да́лі]
    why: Ка́рта becomes ка́рті after на. Зо́всім before бли́зько means "really".
    grammar: locative
  - id: 10
    tiles: Ще сто ме́трів упере́д, а да́лі право́руч.
    en: Another hundred metres ahead, and then right.
    also:
      - Упере́д ще сто ме́трів, а да́лі право́руч.
      - Ще ме́трів сто упере́д, а да́лі право́руч.
    extra: [наза́д, пра́вий]
    why: Упере́д and право́руч need no verb when you are guiding a driver. Пра́вий describes a noun.
    grammar: adverbs
  - id: 11
    type: (Мій буди́нок|Мій дім) оста́нній, (з пра́вого бо́ку|право́руч|спра́ва|з пра́вої сторони́|на пра́вому бо́ці|по пра́вий бік).
    en: My building is the last one, on the right side.
    why: З пра́вого бо́ку is a set phrase, and both words keep these endings.
    mistakes:
      Мій буди́нок оста́нній, з пра́вий бік: "After з, both words change: з пра́вого бо́ку."
  - id: 12
    tiles: Ви́бачте, у ме́не нема́є готі́вки, лише́ ка́ртка.
    en: Sorry, I have no cash, only a card.
    also:
      - Ви́бачте, готі́вки у ме́не нема́є, лише́ ка́ртка.
      - Ви́бачте, у ме́не готі́вки нема́є, лише́ ка́ртка.
    extra: [готі́вка, ка́рта]
    why: After нема́є, готі́вка becomes готі́вки. A bank card is ка́ртка, while ка́рта is a map.
    grammar: genitive
  - id: 13
    dictation: Зупині́ть тут, з лі́вого бо́ку.
    en: Stop here, on the left.
    why: Зупині́ть ends in a soft -ть, like the other polite requests. The і of бік becomes о in бо́ку.
