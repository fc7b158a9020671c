title: Summers in the village
situation: Petro shows Tom round the yard where his grandchildren spent every summer.
grammar: sound-changes
steps:
  - words: [khata, silskyi, horod, kavun, shcholita]
  - id: 1
    meaning: f> Щолі́та на горо́ді за ха́тою росли́ кавуни́.
    en: Every summer, watermelons grew in the garden behind the house.
    wrong:
      - Every summer, cucumbers grew in the garden behind the house.
      - Every year, watermelons grew in the garden behind the house.
      - Every year, cucumbers grew in the garden behind the house.
    why: Щолі́та is built like щодня́, and каву́н is a watermelon.
    grammar: past-habits
  - words: [korova, svynia, kin, lovyty, kupatysia]
  - id: 2
    say: У нас була́ руда́ коро́ва й ду́же товста́ свиня́.
    en: We had a ginger cow and a very fat pig.
    ask: What did they keep?
    right: A ginger cow and a fat pig
    wrong:
      - A ginger cow and a thin pig
      - A ginger horse and a fat pig
      - A ginger horse and a thin pig
    why: Коро́ва is a cow, and товста́ свиня́ is a fat pig.
    grammar: past-habits
  - pattern: Sounds that change
    text: In many words, **і** in the last syllable becomes **о** or **е** when an ending is added. And before the ending -і of the dative and locative, **к**, **г** and **х** become **ц**, **з** and **с**.
    examples:
      - Це кінь, а це я на коні́. = This is a horse, and this is me on the horse.
      - Он рі́чка, а ді́ти вже в рі́чці. = There's the river, and the children are already in the river.
  - id: 3
    fill: Ми щолі́та купа́лися в цій _рі́чці_.
    en: Every summer we used to swim in this river.
    wrong:
      рі́чку: В рі́чку is "into the river".
      рі́чки: Рі́чки is the genitive, as in бі́ля рі́чки.
    why: The locative ends in -і, and before it к becomes ц.
  - dialogue: The tour
    lines:
      - Петро́> У цій ха́ті вну́ки жили́ щолі́та. Купа́лися, лови́ли ри́бу, ї́ли кавуни́. = The grandchildren stayed in this house every summer. They swam, fished and ate watermelons.
      - Том> А на горо́ді допомага́ли? = And did they help in the vegetable garden?
      - "Петро́> Окса́на допомага́ла. А Тара́с був ліни́вий: назва́в свиню́ Коне́м і ї́здив на ній. = Oksana did. But Taras was lazy. He named the pig Horse and rode about on her."
      - Том> Сміли́вий хло́пчик! А спра́вжнього коня́ не було́? = A brave boy! And wasn't there a real horse?
      - Петро́> Був, але́ злий. Він дружи́в ті́льки з коро́вою. = There was, but a bad-tempered one. He was only friends with the cow.
      - Том> Мені́ подо́бається сільське́ життя́. Тут і вай-фа́ю не тре́ба. = I like village life. You don't even need Wi-Fi here.
      - Петро́> Як це не тре́ба? Ро́утер бі́ля коро́ви, паро́ль — «каву́н». = What do you mean, you don't? The router is by the cow, and the password is "watermelon".
  - id: 4
    fill: Діду́сь купи́в _коня́_ з ка́рими очи́ма.
    en: Grandad bought a horse with brown eyes.
    wrong:
      кінь: A horse is alive, so as an object it needs an ending.
      коні́: Коні́ follows на, "on a horse".
    why: With an ending, the і of кінь becomes о.
  - id: 5
    listen: Коро́ва зно́ву була́ на горо́ді!
    en: The cow has been in the vegetable garden again!
    wrong:
      - Коро́ва зно́ву була́ на доро́зі!
      - Свиня́ зно́ву була́ на горо́ді!
      - Свиня́ зно́ву була́ на доро́зі!
    why: One is на горо́ді. На доро́зі, with г changed to з, is "on the road".
  - id: 6
    tiles: У сільські́й ха́ті не було́ фе́на.
    en: There was no hairdryer in the village house.
    extra: [сільська́, фен]
    why: Не було́ takes the genitive, and the place is locative.
    also:
      - Фе́на <не було́ ~ в сільські́й ха́ті>.
      - У сільські́й ха́ті фе́на не було́.
    grammar: genitive
  - id: 7
    type: (Ми) щолі́та лови́ли ри́бу й купа́лися в рі́чці.
    en: Every summer we used to fish and swim in the river.
    why: Both are habits, so both are imperfective. Рі́чка becomes рі́чці.
    also:
      - <(ми) ~ (щолі́та|ко́жного лі́та|ко́жне лі́то)> (лови́ли ри́бу|риба́лили) й (купа́лися|пла́вали) в (рі́чці|ріці́).
    mistakes:
      Ми щолі́та лови́ли ри́бу й купа́лися в рі́чкі: "Before the ending -і, к becomes ц: в рі́чці."
  - id: 8
    fill: У ко́жній _ка́зці_ є ще́дрий дід і худи́й кінь.
    en: Every fairy tale has a generous old man and a thin horse.
    wrong:
      ка́зка: After у ко́жній the noun is locative.
      ка́зку: Ка́зку is the accusative.
    why: In the locative, the к of ка́зка becomes ц.
  - id: 9
    type: Коли́ я (ріс/росла́), у нас були́ коро́ва й свиня́.
    en: When I was growing up, we had a cow and a pig.
    why: Growing up is the background, so it is imperfective. Ріс has і, and росла́ has о.
    also:
      - (Коли́|По́ки) я (ріс|росла́|зроста́в|зроста́ла|підроста́в|підроста́ла), (у нас (були́|була́) коро́ва й свиня́|ми (ма́ли|трима́ли) коро́ву й свиню́).
      - (У дити́нстві|У моє́му дити́нстві) (в нас (були́|була́) коро́ва й свиня́|ми (ма́ли|трима́ли) коро́ву й свиню́).
    grammar: past-habits
  - id: 10
    tiles: Мої́ двою́рідні брати́ гра́лися на горо́ді.
    en: My cousins used to play in the vegetable garden.
    extra: [горо́д, мої́х]
    why: Where they played takes на and the locative.
    also:
      - На горо́ді гра́лися мої́ двою́рідні брати́.
      - Мої́ двою́рідні брати́ на горо́ді гра́лися.
      - На горо́ді мої́ двою́рідні брати́ гра́лися.
    grammar: past-habits
  - id: 11
    type: Бабу́ся дава́ла нам каву́н, коли́ ми диви́лися мультфі́льми.
    en: Grandma used to give us watermelon when we watched cartoons.
    why: It happened every time, so it is дава́ла and not дала́.
    also:
      - (Бабу́ся|Ба́ба) <дава́ла ~ нам> (каву́н|кавуна́|кавуни́), (коли́|по́ки) ми диви́лися (мультфі́льми|му́льтики).
      - (Коли́|По́ки) ми диви́лися (мультфі́льми|му́льтики), бабу́ся <дава́ла ~ нам> (каву́н|кавуна́|кавуни́).
      - (Рані́ше|Зазвича́й) бабу́ся дава́ла нам (каву́н|кавуна́), коли́ ми диви́лися (мультфі́льми|му́льтики).
    mistakes:
      Бабу́ся дала́ нам каву́н, коли́ ми диви́лися мультфі́льми: Дала́ is one occasion. "Used to give" is дава́ла.
    grammar: past-habits
  - id: 12
    say: f> Прогно́з обіця́є дощ, тому́ сього́дні на горо́д не йдемо́.
    en: The forecast promises rain, so we aren't going to the vegetable garden today.
    ask: What is off today?
    right: Gardening
    wrong:
      - Swimming
      - Fishing
    why: На горо́д, with no ending, is where they would be going.
    grammar: accusative
  - id: 13
    tiles: Наш кінь був худи́й, ліни́вий і злий.
    en: Our horse was thin, lazy and bad-tempered.
    extra: [коня́, була́]
    why: As the subject, кінь has no ending and keeps its і.
    also:
      - Наш кінь був <худи́й ~ ліни́вий> і злий.
