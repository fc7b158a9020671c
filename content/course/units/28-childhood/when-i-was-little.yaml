title: When I was little
situation: In the village, Hanna brings down a box of Oksana's old things.
grammar: past-habits
steps:
  - words: [dytynstvo, rosty, vyrosty, ihrashka, hratysia]
  - id: 1
    meaning: Я ви́ріс у мі́сті, але́ в дити́нстві гра́вся в лі́сі.
    en: I grew up in a city, but as a child I played in the forest.
    wrong:
      - I grew up in a city, but as a child I got lost in the forest.
      - I grew up in a village, but as a child I played in the forest.
      - I grew up in a village, but as a child I got lost in the forest.
    why: Ви́ріс is the past of ви́рости, and у дити́нстві is "as a child".
  - words: [kazka, dytiachyi, multfilm, maliunok, shchovechora]
  - pattern: Used to
    text: Ukrainian has no word for "used to". The **imperfective past** does the job, often with a word such as ча́сто or щове́чора. The perfective is for something that happened once.
    examples:
      - Ма́ма щове́чора чита́ла нам казки́. = Mum used to read us stories every evening.
      - Учо́ра ма́ма прочита́ла нам ка́зку. = Yesterday Mum read us a story.
  - id: 2
    fill: У дити́нстві я щове́чора _диви́вся_ мультфі́льми.
    en: As a child I used to watch cartoons every evening.
    wrong:
      подиви́вся: Подиви́вся is one viewing, and щове́чора makes it a habit.
      подивлю́ся: Подивлю́ся is one viewing in the future.
      дивлю́ся: Дивлю́ся is what I do now.
    why: A habit of the past takes the imperfective past.
  - dialogue: The box
    lines:
      - Га́нна> Ось дитя́чі малю́нки Окса́ни. Ми ду́мали, що росте́ худо́жниця. = Here are Oksana's childhood drawings. We thought we had an artist growing up.
      - Том> Хто ця сумна́ блонди́нка з до́вгою ши́єю? = Who is this sad blonde with a long neck?
      - Га́нна> Це я. Я щове́чора розповіда́ла їй наро́дні казки́, а вона́ малюва́ла. = That's me. Every evening I told her folk tales, and she drew.
      - Том> А чому́ всі і́грашки ли́сі? Вона́ гра́лася в сало́н краси́? = And why are all the toys bald? Did she play beauty salons?
      - Окса́на> У ліка́рню! Я му́сила їх підстри́гти, щоб поба́чити, де боли́ть. = Hospitals! I had to cut their hair to see where it hurt.
      - Том> До́бре, що ми познайо́милися, коли́ ти вже ви́росла. = It's a good thing we met when you had already grown up.
  - id: 3
    say: f> У твоє́му ві́ці я не диви́лася мультфі́льмів, а слу́хала казки́ по ра́діо.
    en: At your age I didn't watch cartoons, I listened to stories on the radio.
    ask: What did she use to do?
    right: Listen to stories
    wrong:
      - Listen to the news
      - Read stories
      - Read the news
    why: "Не…, а… puts the true thing second: слу́хала казки́."
  - id: 4
    tiles: Мій племі́нник за́вжди гра́вся мої́ми і́грашками.
    en: My nephew always used to play with my toys.
    extra: [мої́х, гра́ли]
    why: The toys are in the instrumental, with no word for "with".
    also:
      - Мій племі́нник <за́вжди ~ гра́вся ~ мої́ми і́грашками>.
      - Мої́ми і́грашками за́вжди гра́вся мій племі́нник.
      - За́вжди мій племі́нник гра́вся мої́ми і́грашками.
  - id: 5
    listen: Хто а́втор цих дитя́чих малю́нків?
    en: Who is the author of these children's drawings?
    wrong:
      - Хто а́втор тих дитя́чих малю́нків?
      - Хто а́втор цих чудо́вих малю́нків?
      - Хто а́втор тих чудо́вих малю́нків?
    why: All three words after а́втор are genitive plural.
    grammar: plural-adjectives
  - id: 6
    fill: "Ді́ти так шви́дко _росту́ть_: племі́нниця вже мого́ зро́сту!"
    en: "Children grow so fast: my niece is already my height!"
    wrong:
      росте́: Росте́ is for one child.
      росте́ш: Росте́ш goes with ти.
    why: Ді́ти is plural, so рости́ becomes росту́ть.
    grammar: first-conjugation
  - id: 7
    fill: Окса́на _пиша́лася_ ко́жним свої́м малю́нком.
    en: Oksana used to be proud of every one of her drawings.
    wrong:
      пиша́ється: Пиша́ється is how she feels now.
    why: '"Used to be proud" is the imperfective past.'
  - id: 8
    type: (Я) (ви́ріс/ви́росла) у Кана́ді, де живу́ть мої́ ро́дичі.
    en: I grew up in Canada, where my relatives live.
    why: Growing up is complete, so it is perfective. The man's form has no -в.
    also:
      - (Я) (ви́ріс|ви́росла|ріс|росла́|зроста́в|зроста́ла) в Кана́ді, де <(живу́ть|ме́шкають) ~ мої́ (ро́дичі|рі́дні)>.
      - Я (ви́ріс|ви́росла|ріс|росла́|зроста́в|зроста́ла) в Кана́ді, де <(живе́|ме́шкає) ~ моя́ рідня́>.
    grammar: past-aspect
  - id: 9
    tiles: Це мій улю́блений дитя́чий письме́нник.
    en: This is my favourite children's writer.
    extra: [дити́нство, дитя́ча]
    why: Дитя́чий is an adjective, so it agrees with письме́нник.
    grammar: adjectives
  - id: 10
    type: У дити́нстві (я) (люби́в/люби́ла) наро́дні казки́.
    en: As a child I loved folk tales.
    why: A liking that lasted is imperfective.
    also:
      - (У дити́нстві (я)|Я в дити́нстві|Дити́ною я|Коли́ я (був/була́) дити́ною, (я)) ((|ду́же) (люби́в/люби́ла)|(обо́жнював/обо́жнювала)) наро́дні казки́.
      - (Я) (люби́в|люби́ла) наро́дні казки́ в дити́нстві.
      - У дити́нстві мені́ (|ду́же) подо́балися наро́дні казки́.
      - Коли́ я (був/була́) ((мали́м/мало́ю)|(мале́ньким/мале́нькою)|(мали́й/мала́)|(мале́нький/мале́нька)), (я|то) (люби́в/люби́ла) наро́дні казки́.
  - id: 11
    dictation: Щове́чора він дарува́в ма́мі нови́й малю́нок.
    en: Every evening he gave his mum a new drawing.
    why: It happened again and again, so the verb is the imperfective дарува́в.
  - id: 12
    type: (Ми) щове́чора гра́лися, по́ки батьки́ вече́ряли.
    en: Every evening we used to play while our parents were having supper.
    why: Both things went on, evening after evening, so both verbs are imperfective.
    also:
      - <(ми) ~ (щове́чора|ко́жного ве́чора|ко́жен ве́чір)> (гра́лися|гра́ли|ба́вилися), (по́ки|до́ки|коли́|тоді́ як) (|на́ші) батьки́ вече́ряли.
      - (Щове́чора|Ко́жного ве́чора|Ко́жен ве́чір) ми (гра́лися|гра́ли), (по́ки|до́ки|коли́) вече́ряли (|на́ші) батьки́.
      - Ми гра́лися (щове́чора|ко́жного ве́чора), (по́ки|до́ки|коли́) (|на́ші) батьки́ вече́ряли.
      - (По́ки|Коли́) (|на́ші) батьки́ вече́ряли, ми щове́чора гра́лися.
  - id: 13
    meaning: f> Ранко́вий мультфі́льм ми диви́лися без зву́ку, бо та́то спав.
    en: We watched the morning cartoon with no sound, as Dad was asleep.
    wrong:
      - We watched the morning cartoon with no sound, as Dad was ill.
      - We watched the evening cartoon with no sound, as Dad was asleep.
      - We watched the evening cartoon with no sound, as Dad was ill.
    why: Диви́лися and спав are imperfective, since this was the routine.
