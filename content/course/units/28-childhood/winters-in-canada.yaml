title: Winters in Canada
situation: It is Tom's turn to remember, and Petro expects tales of hockey glory.
grammar: past-habits
steps:
  - words: [katatysia, lyzhi, kovzany, lid, zymovyi]
  - id: 1
    meaning: На зимо́вих кані́кулах ми щодня́ ката́лися на ли́жах.
    en: In the winter holidays we went skiing every day.
    wrong:
      - In the winter holidays we went skating every day.
      - In the spring holidays we went skiing every day.
      - In the spring holidays we went skating every day.
    why: Ката́тися на ли́жах is "to ride on skis".
  - words: [khokei, zmahannia, prohraty, vyhraty]
  - id: 2
    say: Моя́ кома́нда програ́ла змага́ння, але́ та́то мно́ю пиша́вся.
    en: My team lost the competition, but Dad was proud of me.
    ask: What happened?
    right: They lost, and Dad was proud
    wrong:
      - They lost, and Dad was angry
      - They won, and Dad was proud
      - They won, and Dad was angry
    why: Програ́ти is to lose, and ви́грати to win.
    grammar: past-aspect
  - id: 3
    fill: Без _льо́ду_ нема́є хоке́ю.
    en: Without ice there is no hockey.
    wrong:
      лід: Без takes the genitive, which needs an ending.
      льо́дом: Льо́дом follows з, "with".
    why: With an ending, лід becomes льод-.
    grammar: sound-changes
  - dialogue: The hockey star
    lines:
      - Петро́> То́ме, а яке́ захо́плення було́ в те́бе в дити́нстві? Хоке́й? = Tom, and what was your passion as a child? Hockey?
      - Том> Звича́йно. У нас лід усю́ди, ді́ти росту́ть на ковзана́х і ли́жах. = Of course. We have ice everywhere, and children grow up on skates and skis.
      - Петро́> І бага́то змага́нь ти ви́грав? = And did you win many competitions?
      - Том> Жо́дного. Нас було́ тро́є близьки́х при́ятелів, і ми щове́чора па́дали ра́зом, як у мультфі́льмі. = Not one. There were three of us close pals, and every evening we fell over together, as in a cartoon.
      - Петро́> Бі́дна дити́на! І ніхто́ не був злий, ніхто́ тебе́ не свари́в? = Poor child! And nobody was angry, nobody told you off?
      - Том> Ні. А одного́ ра́зу я ніку́ди не пої́хав, і кома́нда впе́рше не програ́ла. = No. And one day I didn't go anywhere, and for the first time the team didn't lose.
      - Петро́> От спорти́вний хара́ктер! Узи́мку бу́демо ката́тися на на́шому о́зері. = Now that's a sporting spirit! In winter we'll go skating on our lake.
  - id: 4
    listen: Мій пра́дід захо́плювався хоке́єм і ковзана́ми.
    en: My great-grandfather was keen on hockey and skating.
    wrong:
      - Мій пра́дід захо́плювався хоке́єм і ша́хами.
      - Мій пра́дід захо́плювався футбо́лом і ковзана́ми.
      - Мій пра́дід захо́плювався футбо́лом і ша́хами.
    why: Захо́плюватися takes the instrumental. Ковзани́ also names the sport.
    grammar: verb-cases
  - id: 5
    tiles: Праба́ба ката́лася на цих ковзана́х.
    en: Great-grandmother used to skate on these skates.
    extra: [ці, ковзани́]
    why: Ката́тися на takes the locative.
    also:
      - На цих ковзана́х <ката́лася ~ праба́ба>.
      - Праба́ба на цих ковзана́х ката́лася.
  - id: 6
    fill: Ми _мо́вчки_ ї́хали додо́му зі змага́нь.
    en: We drove home from the competition in silence.
    wrong:
      вго́лос: Вго́лос is "aloud".
      напа́м'ять: Напа́м'ять is "by heart".
    why: Мо́вчки is "without a word".
    grammar: adverbs
  - id: 7
    meaning: Та́то зніма́в змага́ння на ка́меру, але́ всі фа́йли зни́кли.
    en: Dad used to film the competitions, but all the files have vanished.
    wrong:
      - Dad used to film the competitions, but all the photos have vanished.
      - Dad used to watch the competitions, but all the files have vanished.
      - Dad used to watch the competitions, but all the photos have vanished.
    why: Зніма́в is the habit, and зни́кли happened once.
  - id: 8
    type: (Ми) не ви́грали жо́дної гри, але́ ніхто́ не крича́в.
    en: We didn't win a single game, but nobody shouted.
    why: Жо́дної and ніхто́ each need не with their verb.
    also:
      - (Ми) <не ви́грали ~ (жо́дної гри|жо́дного ма́тчу|жо́дну гру|ні одніє́ї гри)>, (але́|проте́|та) ніхто́ не крича́в.
      - (Ми) не перемогли́ в (жо́дній грі|жо́дному ма́тчі), (але́|проте́|та) ніхто́ не крича́в.
    grammar: nobody-somebody
  - id: 9
    tiles: Кома́нда на́шої о́бласті зно́ву програ́ла.
    en: Our region's team has lost again.
    extra: [о́бласть, ви́грала]
    why: The owner follows in the genitive, на́шої о́бласті.
    also:
      - Кома́нда на́шої о́бласті програ́ла зно́ву.
      - Зно́ву <програ́ла ~ кома́нда на́шої о́бласті>.
    grammar: genitive
  - id: 10
    fill: Я _нена́видів_ зимо́вий шарф, яки́й носи́в на ши́ї.
    en: I used to hate the winter scarf that I wore round my neck.
    wrong:
      нена́виджу: Нена́виджу is what I feel now.
    why: '"Used to hate" is the imperfective past.'
  - id: 11
    type: У дити́нстві (я) (ката́вся/ката́лася) на ли́жах.
    en: As a child I used to ski.
    why: Skiing is "riding on skis", and the habit is imperfective.
    also:
      - (У дити́нстві (я)|Я в дити́нстві|Дити́ною я|Коли́ я (був/була́) дити́ною, (я)) ((ката́вся/ката́лася)|(ходи́в/ходи́ла)|(ї́здив/ї́здила)) на ли́жах.
      - (Я) (ката́вся/ката́лася) на ли́жах у дити́нстві.
      - Коли́ я (був/була́) ((мали́м/мало́ю)|(мале́ньким/мале́нькою)|(мали́й/мала́)|(мале́нький/мале́нька)), (я|то) (ката́вся/ката́лася) на ли́жах.
  - id: 12
    fill: У на́шому _альбо́мі_ є фо́то, де я лежу́ на льоду́.
    en: There is a photo in our album where I am lying on the ice.
    wrong:
      альбо́м: After у на́шому the noun is locative.
      альбо́мом: Альбо́мом is the instrumental.
    why: Both places are locative. "On the ice" is на льоду́, stressed on the ending.
    grammar: locative
  - id: 13
    type: І́нколи (ми) ката́лися на ковзана́х, якщо́ лід був товсти́й.
    en: Sometimes we used to go skating if the ice was thick.
    why: Товсти́й is "thick" for things. The habit is imperfective.
    also:
      - <(і́нколи|і́ноді|ча́сом) ~ (ми)> (ката́лися|ходи́ли ката́тися) на ковзана́х, (якщо́|коли́) (лід був (товсти́й|товсти́м)|був товсти́й лід|кри́га була́ (товста́|товсто́ю)).
      - (Якщо́|Коли́) лід був (товсти́й|товсти́м), <ми ~ (і́нколи|і́ноді|ча́сом)> (ката́лися|ходи́ли ката́тися) на ковзана́х.
      - (І́нколи|І́ноді) ми ходи́ли на ковзани́, якщо́ лід був (товсти́й|товсти́м).
  - id: 14
    tiles: Ли́жі — на́ше сіме́йне захо́плення.
    en: Skiing is our family passion.
    extra: [сіме́йні, на́ші]
    why: На́ше and сіме́йне agree with захо́плення, not with ли́жі.
    also:
      - На́ше сіме́йне захо́плення — ли́жі.
    grammar: adjectives
