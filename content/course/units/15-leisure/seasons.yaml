title: Your favourite season
situation: In class, Emma tells her teacher what she does at each time of year.
grammar: time
steps:
  - words: [pora-roku, vesna, lito, huliaty, kanikuly]
  - id: 1
    meaning: Яка́ твоя́ улю́блена пора́ ро́ку?
    en: What is your favourite season?
    wrong:
      - What is your favourite month?
      - What is your favourite weather?
    why: Пора́ ро́ку is literally "time of the year". Пора́ is feminine, so it takes яка́ and твоя́.
    grammar: questions
  - id: 2
    fill: Мені́ найбі́льше подо́бається _весна́_.
    en: I like spring most of all.
    wrong:
      ве́сну: Ве́сну would follow люблю́.
      весни́: Весни́ means "of spring".
    why: The season is the subject of подо́бається, so it keeps its dictionary form.
    grammar: liking
  - id: 3
    say: f> Ско́ро лі́то і кані́кули! Мо́жна гуля́ти ці́лий день.
    en: It will soon be summer and the holidays! We can be out walking all day.
    ask: Who is most likely to say this?
    right: A schoolgirl in May
    wrong:
      - A schoolgirl in September
      - A doctor in May
    why: Ско́ро лі́то is "summer soon", and only pupils and students have кані́кули.
  - words: [navesni, vlitku, voseny, vzymku]
  - pattern: One word for "in summer"
    text: "Each season has its own word for when, like вра́нці for the morning. It needs no preposition and never changes: весна́ gives **навесні́**, лі́то **влі́тку**, о́сінь **восени́** and зима́ **взи́мку**."
    examples:
      - Я люблю́ лі́то, бо влі́тку те́пло. = I love summer, because it is warm in summer.
      - Восени́ ми гуля́ємо в па́рку. = In autumn we go for walks in the park.
  - id: 4
    listen: Навесні́ Ки́їв ду́же га́рний.
    en: In spring Kyiv is very beautiful.
    wrong:
      Восени́ Ки́їв ду́же га́рний.: Восени́ is "in autumn".
      Взи́мку Ки́їв ду́же га́рний.: Взи́мку is "in winter".
    why: You can hear весна́ inside навесні́.
  - id: 5
    fill: _Взи́мку_ в Кана́ді бага́то сні́гу.
    en: In winter there is a lot of snow in Canada.
    wrong:
      Зима́: Зима́ names the season. "In winter" has its own word.
      Влі́тку: Влі́тку is "in summer".
    why: Взи́мку says when, with no preposition.
  - dialogue: A very British answer
    lines:
      - Оле́на> Е́ммо, яка́ ва́ша улю́блена пора́ ро́ку? = Emma, what is your favourite season?
      - Е́мма> Лі́то, бо влі́тку в ме́не кані́кули. = Summer, because I have my holidays in summer.
      - Оле́на> А весна́? Що ви ро́бите навесні́? = And spring? What do you do in spring?
      - Е́мма> Бага́то гуля́ю. А взи́мку сиджу́ вдо́ма і п'ю чай. = I go for a lot of walks. And in winter I stay at home and drink tea.
      - Оле́на> А ^восени́, коли́ йде дощ? = And in autumn, when it rains?
      - Е́мма> Теж гуля́ю. Я брита́нка, для ме́не це га́рна пого́да. = I go for walks then too. I am British, so for me that is nice weather.
  - id: 6
    say: f> Навесні́ я гуля́ю, а взи́мку сиджу́ вдо́ма.
    en: In spring I go for walks, and in winter I stay at home.
    ask: When does Emma stay at home?
    right: In winter
    wrong:
      - In spring
      - In autumn
    why: Взи́мку goes with сиджу́ вдо́ма, literally "I sit at home".
  - id: 7
    fill: Влі́тку в О́лі _були́_ до́вгі кані́кули.
    en: In summer Olia had a long holiday.
    wrong:
      була́: The verb agrees with кані́кули, not with О́ля.
      було́: Кані́кули is always plural.
    why: Кані́кули has no singular, so it takes були́ and до́вгі.
    grammar: past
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
  - id: 9
    tiles: Моя́ улю́блена пора́ ро́ку — лі́то.
    en: My favourite season is summer.
    also:
      - Лі́то — моя́ улю́блена пора́ ро́ку.
    extra: [влі́тку, моє́]
    why: Here you name the season, so it is лі́то. Моя́ agrees with пора́.
  - id: 10
    dictation: Наре́шті весна́!
    en: Spring at last!
    why: Весна́ is stressed on its ending. In Ukraine it is counted from the first of March.
  - id: 11
    type: Що (ти/ви) <(ро́биш/ро́бите) ~ (влі́тку|лі́том)>?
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
  - id: 12
    type: <(Взи́мку|Зимо́ю) ~ тут ~ хо́лодно>.
    en: It is cold here in winter.
    also:
      - <(Взи́мку|Зимо́ю) ~ в нас ~ хо́лодно>.
    why: Взи́мку says when, and хо́лодно needs no "it is".
    mistakes:
      В зима́ тут хо́лодно: '"In winter" is the single word взи́мку.'
  - id: 13
    type: (Ми) <лю́бимо ~ гуля́ти>.
    en: We love going for walks.
    also:
      - Нам (|ду́же) подо́бається (гуля́ти|прогу́люватися|ходи́ти на прогу́лянки).
      - (Ми) (|ду́же) лю́бимо (гуля́ти|прогу́люватися|ходи́ти гуля́ти|ходи́ти на прогу́лянки|прогу́лянки).
      - Гуля́ти (ми лю́бимо|нам подо́бається).
      - (Ми) обо́жнюємо (гуля́ти|прогу́лянки).
      - Нам (|ду́же) подо́баються прогу́лянки.
    why: The one verb гуля́ти covers all of "to go for walks".
    grammar: liking
