title: Your favourite season
situation: In class, Emma tells her teacher what she does at each time of year.
grammar: time
steps:
  - words: [pora-roku, vesna, lito, huliaty, kanikuly]
  - id: 1
    meaning: Яка́ твоя́ улю́блена пора́ ро́ку?
    en: What is your favourite season?
    wrong:
      - What is his favourite season?
      - What is your favourite weather?
      - What is his favourite weather?
    why: Пора́ ро́ку is literally "time of the year". Пора́ is feminine, so it takes яка́ and твоя́.
    grammar: questions
  - id: 2
    fill: Мені́ найбі́льше подо́бається _весна́_.
    en: I like spring most of all.
    wrong:
      ве́сну: Ве́сну would follow люблю́.
      зима́: Зима́ is winter.
      зи́му: Зи́му is winter, in the form that follows люблю́.
    why: The season is the subject of подо́бається, so it keeps its dictionary form.
    grammar: liking
  - id: 3
    say: f> Ско́ро лі́то й кані́кули! Мо́жна гуля́ти ці́лий день.
    en: It will soon be summer and the holidays! We can be out walking all day.
    ask: What is she looking forward to?
    right: Summer, and being out all day
    wrong:
      - Spring, and being out all day
      - Summer, and sleeping all day
      - Spring, and sleeping all day
    why: Ско́ро лі́то is "summer soon", and гуля́ти is to be out and about. Only pupils and students have кані́кули.
  - words: [navesni, vlitku, voseny, vzymku]
  - pattern: One word for "in summer"
    text: "Each season has its own word for when, like вра́нці for the morning. It needs no preposition and never changes: весна́ gives **навесні́**, лі́то **влі́тку**, о́сінь **восени́** and зима́ **взи́мку**. At the start of a sentence or after a consonant, say улі́тку and узи́мку."
    examples:
      - Я люблю́ лі́то, бо влі́тку те́пло. = I love summer, because it is warm in summer.
      - Восени́ ми гуля́ємо в па́рку. = In autumn we go for walks in the park.
  - id: 4
    listen: Навесні́ Ки́їв ду́же га́рний.
    en: In spring Kyiv is very beautiful.
    wrong:
      Восени́ Ки́їв ду́же га́рний.: Восени́ is "in autumn".
      Узи́мку Ки́їв ду́же га́рний.: Узи́мку is "in winter".
      Улі́тку Ки́їв ду́же га́рний.: Улі́тку is "in summer".
    why: You can hear весна́ inside навесні́.
  - id: 5
    fill: _Узи́мку_ в Кана́ді бага́то сні́гу.
    en: In winter there is a lot of snow in Canada.
    wrong:
      Зима́: Зима́ names the season. "In winter" has its own word.
      Улі́тку: Улі́тку is "in summer".
      Лі́то: Лі́то names the summer.
    why: Узи́мку says when, with no preposition.
  - id: 9
    tiles: Моя́ улю́блена пора́ ро́ку — лі́то.
    en: My favourite season is summer.
    extra: [влі́тку, моє́]
    also:
      - Лі́то — моя́ улю́блена пора́ ро́ку.
    why: Here you name the season, so it is лі́то. Моя́ agrees with пора́.
  - id: 7
    tiles: У бе́резні тут ще зима́, а не весна́.
    en: In March it is still winter here, not spring.
    extra: [взи́мку, навесні́]
    also:
      - (Тут у бе́резні ще|У бе́резні ще тут) зима́, а не весна́.
    why: Here you name the seasons, so they are зима́ and весна́.
  - id: 8
    tiles: <Восени́ ~ ча́сто йде дощ>.
    en: It often rains in autumn.
    extra: [о́сінь, в]
    also:
      - Дощ <ча́сто йде ~ восени́>.
      - Восени́ дощ (іде́ ча́сто|ча́сто йде).
      - Ча́сто восени́ йде дощ.
      - Восени́ (ча́сто дощ іде́|йде ча́сто дощ|йде дощ ча́сто).
      - Дощ іде́ <восени́ ~ ча́сто>.
      - Дощ восени́ йде ча́сто.
    why: Восени́ already means "in autumn", so it needs no в.
  - id: 11
    type: Що (ти/ви) <(ро́биш/ро́бите) ~ (улі́тку|лі́том)>?
    en: What do you do in summer?
    also:
      - Що <(ро́биш|ро́бите) ~ (влі́тку|лі́том)>?
      - Чим (ти/ви) (займа́єшся/займа́єтеся) (влі́тку|лі́том)?
      - Влі́тку що (ти/ви) (ро́биш/ро́бите)?
      - (Ти/Ви) що <(ро́биш/ро́бите) ~ влі́тку>?
      - Чим (ти) <займа́єшся ~ влі́тку>?
      - Чим (ви) <(займа́єтеся|займа́єтесь) ~ влі́тку>?
    why: Влі́тку is one word, and it includes the "in".
    mistakes:
      Що ти ро́биш в лі́то: '"In summer" is the single word влі́тку.'
  - dialogue: A very British answer
    lines:
      - Оле́на> Е́ммо, яка́ ва́ша улю́блена пора́ ро́ку? = Emma, what is your favourite season?
      - Е́мма> Лі́то, бо влі́тку в ме́не кані́кули. = Summer, because I have my holidays in summer.
      - Оле́на> А весна́? Що ви ро́бите навесні́? = And spring? What do you do in spring?
      - Е́мма> Бага́то гуля́ю, особли́во у кві́тні, коли́ наре́шті є со́нце. = I go for a lot of walks, especially in April, when there is some sun at last.
      - Оле́на> А зима́ вам подо́бається? = And do you like winter?
      - Е́мма> Наспра́вді ні. Узи́мку я сиджу́ вдо́ма й дивлю́ся, як па́дає сніг. = Not really. In winter I stay at home and watch the snow fall.
      - Оле́на> А о́сінь? Що ви ро́бите восени́, коли́ йде дощ? = And autumn? What do you do in autumn, when it rains?
      - Е́мма> Теж гуля́ю. Я брита́нка, для ме́не це га́рна пого́да. = I go for walks then too. I am British, so for me that is nice weather.
  - id: 6
    say: f> Навесні́ я ї́жджу на велосипе́ді, а восени́ ходжу́ в басе́йн.
    en: In spring I ride my bike, and in autumn I go to the pool.
    ask: When does she go to the pool?
    right: In autumn
    wrong:
      - In spring
      - In winter
      - In summer
    why: Восени́ is "in autumn", and it stands with ходжу́ в басе́йн.
  - id: 14
    say: f> Коли́ в О́лі почина́ються кані́кули?
    en: When do Olia's holidays start?
    ask: What do you reply?
    right: У кінці́ тра́вня.
    wrong:
      - У тре́тьому кла́сі.
      - У це́нтрі мі́ста.
    why: Коли́ asks when. У кінці́ тра́вня is "at the end of May", when the school year ends.
  - id: 15
    type: <Кані́кули ~ почина́ються> тридця́того тра́вня.
    en: The school holidays start on the thirtieth of May.
    also:
      - Тридця́того тра́вня <почина́ються ~ (|шкільні́) кані́кули>.
      - (|Шкільні́) кані́кули (почина́ються|почну́ться) тридця́того тра́вня.
    why: Кані́кули is plural, so the verb ends in -ються.
    mistakes:
      Кані́кули почина́ється тридця́того тра́вня: Кані́кули is always plural, so it takes почина́ються.
    grammar: ordinals-dates
  - id: 12
    type: <(Узи́мку|Зимо́ю) ~ тут> хо́лодно, (а|але́) (навесні́|весно́ю) те́пло.
    en: In winter it is cold here, but in spring it is warm.
    also:
      - (Тут хо́лодно (взи́мку|зимо́ю)|(Узи́мку|Зимо́ю) в нас хо́лодно), (а|але́) <(навесні́|весно́ю) ~ те́пло>.
    why: Each season has its own word for when, and хо́лодно and те́пло need no "it is".
    mistakes:
      В зима́ тут хо́лодно, а в весна́ те́пло: '"In winter" and "in spring" are the single words узи́мку and навесні́.'
  - id: 13
    type: (Ми) лю́бимо гуля́ти восени́, на́віть (коли́|якщо́) (хма́рно|похму́ро).
    en: We love going for walks in autumn, even when it is cloudy.
    also:
      - (Восени́ (ми) лю́бимо (гуля́ти|прогу́люватися)|(Ми) лю́бимо (прогу́люватися восени́|восени́ гуля́ти)|Нам подо́бається (гуля́ти|прогу́люватися) восени́), на́віть (коли́|якщо́) (хма́рно|похму́ро).
    why: The one verb гуля́ти covers all of "to go for walks".
    grammar: liking
  - id: 10
    dictation: Наре́шті весна́!
    en: Spring at last!
    why: Весна́ is stressed on its ending. In Ukraine it is counted from the first of March.
