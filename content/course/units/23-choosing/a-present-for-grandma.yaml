title: A present for Grandma
situation: Hanna is coming for Easter. Tom and Oksana look for a present in the old town.
grammar: comparative
steps:
  - words: [prykrasa, namysto, serezhka, sribnyi, yaskravyi, blakytnyi]
  - id: 1
    meaning: f> Бабу́ся ціка́виться прикра́сами, особли́во срі́бними.
    en: Grandma is interested in jewellery, especially silver.
    wrong:
      - Grandma is interested in jewellery, especially gold.
      - Grandma is interested in necklaces, especially silver.
      - Grandma is interested in necklaces, especially gold.
    why: Ціка́витися takes the instrumental, and прикра́си is jewellery of any kind.
    grammar: verb-cases
  - id: 2
    say: Пройді́ть оди́н кварта́л. Магази́н прикра́с — між собо́ром і фонта́ном.
    en: Walk one block. The jewellery shop is between the cathedral and the fountain.
    ask: Where is the shop?
    right: Between the cathedral and the fountain
    wrong:
      - Between the cathedral and the underpass
      - Between the monument and the fountain
      - Between the monument and the underpass
    why: Між takes the instrumental of собо́р and фонта́н.
    grammar: place-prepositions
  - id: 3
    listen: f> Це блаки́тне нами́сто зана́дто яскра́ве.
    en: This sky-blue necklace is too bright.
    wrong:
      - Це блаки́тне нами́сто зана́дто дороге́.
      - Це срі́бне нами́сто зана́дто яскра́ве.
      - Це срі́бне нами́сто зана́дто дороге́.
    why: Нами́сто is neuter, so both adjectives end in -е.
    grammar: adjectives
  - words: [modnyi, takyi-samyi, dovshyi, lehshyi]
  - dialogue: Something for her age
    lines:
      - Окса́на> Нам потрі́бна прикра́са для бабу́сі. Щось менш яскра́ве. = We need a piece of jewellery for Grandma. Something less bright.
      - Продавчи́ня> Рекоменду́ю срі́бні сере́жки. Вони́ ле́гші за золоті́. = I recommend silver earrings. They are lighter than the gold ones.
      - Том> А це черво́не нами́сто? Воно́ до́вше й ду́же мо́дне. = What about this red necklace? It's longer, and very fashionable.
      - Окса́на> І найдоро́жче. То́ме, їй сімдеся́т де́в'ять рокі́в! = And the most expensive. Tom, she is seventy-nine!
      - Том> Вона́ надісла́ла мені́ фо́то. Хо́че таке́ са́ме, як у сусі́дки, ті́льки до́вше. = She sent me a photo. She wants the same as her neighbour has, only longer.
      - Продавчи́ня> Серйо́зна жі́нка! Коро́бка безкошто́вна, ось ваш чек. = A woman who means business! The box is free, and here is your receipt.
  - id: 4
    fill: У ме́не такі́ _са́мі_ ту́флі, ті́льки блаки́тні!
    en: I have the same shoes, only sky blue!
    wrong:
      са́мий: Ту́флі is plural, and both words must agree with it.
      са́ма: Са́ма is feminine singular, and ту́флі is plural.
    why: Both halves of таки́й са́мий go into the plural.
    grammar: adjectives
  - id: 5
    fill: f> Мені́ не потрі́бна _найдеше́вша_ прикра́са, я до́бре заробля́ю.
    en: I don't need the cheapest piece of jewellery, I earn well.
    wrong:
      найдеше́вшу: With потрі́бна, the thing that you need is the subject.
      найдоро́жча: Найдоро́жча is "the most expensive".
      найдоро́жчу: Найдоро́жчу is "the most expensive", and is accusative.
    why: The superlative agrees with прикра́са, in the nominative.
    grammar: superlative
  - id: 6
    fill: У перехо́ді _де́шево_, але́ там нема́є гара́нтії.
    en: It is cheap in the underpass, but there is no guarantee there.
    wrong:
      деше́вий: Деше́вий needs a noun to describe.
      до́рого: До́рого is "it is expensive".
      дороги́й: Дороги́й is "expensive", and needs a noun.
    why: With no noun to agree with, use the adverb де́шево.
    grammar: adverbs
  - id: 7
    say: f> Каси́рка сказа́ла, що сере́жки обміня́ти не мо́жна.
    en: The cashier said that earrings cannot be exchanged.
    ask: What is the rule?
    right: Earrings cannot be exchanged
    wrong:
      - Earrings cannot be tried on
      - Necklaces cannot be exchanged
      - Necklaces cannot be tried on
    why: Сере́жки are earrings, and не мо́жна says that it is not allowed.
    grammar: modals
  - id: 8
    tiles: За́раз мо́дні яскра́ві су́мки зі шкі́ри.
    also:
      - <Яскра́ві су́мки зі шкі́ри ~ <за́раз ~ мо́дні>>.
      - За́раз яскра́ві су́мки зі шкі́ри мо́дні.
    en: Bright leather bags are fashionable now.
    extra: [мо́дний, шкі́ра]
    why: Both adjectives are plural, and зі шкі́ри is "made of leather".
    grammar: adjectives
  - id: 9
    tiles: Цей м'яки́й шарф теплі́ший за мій.
    also:
      - Цей м'яки́й шарф за мій теплі́ший.
    en: This soft scarf is warmer than mine.
    extra: [те́плий, мого́]
    why: For a masculine thing the accusative looks unchanged, so it is за мій.
  - id: 10
    type: (Я) (загуби́в|загуби́ла) срі́бну сере́жку бі́ля фонта́на.
    also:
      - (Я) <(загуби́в|загуби́ла) (|одну́) срі́бну сере́жку ~ (бі́ля|ко́ло|поблизу́|неподалі́к) (фонта́на|фонта́ну)>.
      - (Я) (загуби́в|загуби́ла) (срі́бну сере́жку по́руч із фонта́ном|бі́ля фонта́на срі́бну сере́жку).
      - Бі́ля фонта́на я (загуби́в|загуби́ла) срі́бну сере́жку.
    en: I lost a silver earring near the fountain.
    why: One earring is the object here, so both words end in -у.
    grammar: accusative
  - id: 11
    fill: Магази́н на центра́льній пло́щі _більш_ відо́мий.
    en: The shop on the central square is better known.
    wrong:
      менш: Менш відо́мий is "less well known".
    why: Більш and a plain adjective make a comparative.
  - id: 12
    type: Блаки́тне нами́сто до́вше, (але́|проте́|одна́к) черво́не ле́гше.
    also:
      - (Блаки́тне|Голубе́|Небе́сно-блаки́тне) нами́сто до́вше, (а|але́|проте́|одна́к|зате́) черво́не (|нами́сто) ле́гше (|за ваго́ю).
    en: The sky-blue necklace is longer, but the red one is lighter in weight.
    why: Both comparatives are neuter, like нами́сто.
  - id: 13
    type: (Я) хо́чу таки́й са́мий шарф, (ті́льки|але́|лише́) менш яскра́вий.
    also:
      - (Я) хо́чу (таки́й са́мий|таки́й же) (шарф|ша́лик), (ті́льки|але́|лише́|лиш|проте́) (менш|не таки́й) яскра́вий.
      - (Я) хо́чу (таку́ са́му|таку́ ж) ху́стку, (ті́льки|але́|лише́) (менш|не таку́) яскра́ву.
    en: I want the same scarf, only less bright.
    why: Both words of таки́й са́мий agree with шарф, and менш goes before the plain adjective.
    mistakes:
      Я хо́чу так са́мо шарф, ті́льки менш яскра́вий: Так са́мо says how something is done. A thing is таки́й са́мий.
