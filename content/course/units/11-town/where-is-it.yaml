title: Where are my keys?
situation: It is moving day, and Emma cannot find anything. Sofiia helps.
grammar: locative
steps:
  - words: [dyvan, krislo, shafa, lezhaty, stoiaty]
  - pattern: Things lie and stand
    text: 'Where English says "is", Ukrainian often says that a thing lies or stands. Keys and clothes lie: **лежи́ть**, plural **лежа́ть**. Furniture and cups stand: **стої́ть**, plural **стоя́ть**. Notice that стіл becomes на **столі́**.'
    examples:
      - Телефо́н лежи́ть на дива́ні. = The phone is lying on the sofa.
      - Ча́шка стої́ть на столі́. = The cup is standing on the table.
      - Кни́га лежи́ть на стільці́. = The book is on the chair.
      - Джи́нси лежа́ть у ша́фі. = The jeans are lying in the wardrobe.
  - id: 1
    meaning: Твій светр лежи́ть у ша́фі.
    en: Your jumper is in the wardrobe.
    wrong:
      - Your jumper is on the sofa.
      - Your scarf is in the wardrobe.
      - Your scarf is on the sofa.
    why: У ша́фі is the locative of ша́фа. A folded jumper "lies" there.
  - id: 2
    listen: Кіт спить у крі́слі.
    en: The cat is asleep in the armchair.
    wrong:
      - Кіт спить у ша́фі.
      - Кіт сиди́ть у крі́слі.
      - Кіт сиди́ть у ша́фі.
    why: Neuter nouns swap -о for -і, so крі́сло becomes у крі́слі.
  - id: 3
    fill: Мої́ окуля́ри _лежа́ть_ на столі́.
    en: My glasses are lying on the table.
    wrong:
      лежи́ть: Лежи́ть is for one thing, and окуля́ри is plural.
      стоя́ть: Стоя́ть is plural, but it means that they are standing.
      стої́ть: Стої́ть is for one thing that is standing.
    why: Окуля́ри is plural, so the verb takes the вони́ form, лежа́ть.
    grammar: second-conjugation
  - words: [lampa, stina, bilia, znaity, kartyna]
  - pattern: In, on or next to
    text: "Before the locative -і, к turns into **ц**, so су́мка becomes у су́м**ці**. Most masculine nouns in к keep it and take **-у**, and so does лі́жко: на лі́жк**у**, у рюкзак**у́**. **Бі́ля** is different, since it takes the genitive, like без."
    examples:
      - Ключі́ в су́мці. = The keys are in the bag.
      - Мій костю́м у ша́фі, бі́ля твоє́ї блу́зки. = My suit is in the wardrobe, next to your blouse.
      - Кіт лежи́ть на лі́жку. = The cat is lying on the bed.
      - Ла́мпа стої́ть бі́ля дива́на. = The lamp stands next to the sofa.
    rules:
      - { words: noun f, from: -ка, form: loc sg, to: -ці }
      - { words: noun m inanimate, from: -к, form: loc sg, to: -ку, most: true }
  - id: 4
    meaning: Карти́на на стіні́, бі́ля ша́фи.
    en: The picture is on the wall, next to the wardrobe.
    wrong:
      - The mirror is on the wall, next to the wardrobe.
      - The picture is on the wall, next to the lamp.
      - The mirror is on the wall, next to the lamp.
    why: На takes the locative, стіні́, while бі́ля takes the genitive, ша́фи.
  - id: 5
    fill: Гамане́ць у _су́мці_.
    en: The wallet is in the bag.
    wrong:
      су́мка: After у, a place needs the locative.
      су́мки: Су́мки is the genitive, as after бі́ля.
      су́мку: Су́мку is the object form. Feminine nouns do not take -у in the locative.
    why: In су́мці the к of су́мка has become ц before -і.
  - dialogue: Somewhere in this room
    lines:
      - Е́мма> Софі́є, я не мо́жу знайти́ ключі́! = Sofiia, I can't find my keys!
      - Софі́я> Мабу́ть, вони́ лежа́ть на дива́ні. Або́ на лі́жку. = They are probably on the sofa. Or on the bed.
      - "Е́мма> Ні, там ті́льки о́дяг: штани́ й па́ра шкарпе́ток. = No, there are only clothes there: trousers and a pair of socks."
      - Софі́я> А в су́мці? Вона́ стої́ть бі́ля крі́сла. = What about in your bag? It is next to the armchair.
      - Е́мма> У су́мці ла́мпа, карти́на й ча́шка. = There is a lamp, a picture and a cup in the bag.
      - Софі́я> Е́ммо, а чому́ твої́ ключі́ в холоди́льнику? = Emma, why are your keys in the fridge?
      - Е́мма> Не зна́ю. Але́ де тоді́ сир? = I don't know. But then where is the cheese?
  - id: 6
    say: f> Е́ммо, а чому́ твої́ ключі́ в холоди́льнику?
    en: Emma, why are your keys in the fridge?
    ask: Where do the keys turn up?
    right: In the fridge
    wrong:
      - On the fridge
      - In the backpack
      - On the backpack
    why: Холоди́льник ends in к, so its locative is в холоди́льнику.
  - id: 7
    fill: Крі́сло стої́ть бі́ля _стіни́_.
    en: The armchair stands by the wall.
    wrong:
      стіні́: Стіні́ is the locative, as in на стіні́.
      ша́фи: Ша́фи has the right ending, but it is the wardrobe.
      ша́фі: Ша́фі is the locative of ша́фа, the wardrobe.
    why: Бі́ля takes the genitive, so стіна́ becomes стіни́.
    grammar: genitive
  - id: 8
    tiles: <Мій мобі́льний ~ лежи́ть ~ бі́ля лі́жка>.
    en: My mobile is lying next to the bed.
    extra: [лі́жку, лежа́ть]
    why: One phone takes лежи́ть, and бі́ля turns лі́жко into лі́жка.
    grammar: genitive
  - id: 14
    tiles: <Шарф і рукави́ці ~ лежа́ть ~ у коридо́рі>.
    en: The scarf and the mittens are lying in the hallway.
    also:
      - <Рукави́ці і шарф ~ лежа́ть ~ у коридо́рі>.
    extra: [лежи́ть, коридо́р]
    why: Two things take the plural лежа́ть, and коридо́р adds -і after у.
  - id: 10
    type: f> (Я) не мо́жу знайти́ (|свій|мій) телефо́н.
    en: I can't find my phone.
    also:
      - (Я) не мо́жу знайти́ (|свого́|мого́) телефо́на.
      - (Я) не мо́жу (|свій|мій) телефо́н знайти́.
      - (|Свій|Мій) Телефо́н (я) не мо́жу знайти́.
      - Я (|свій|мій) телефо́н не мо́жу знайти́.
    why: Не мо́жу is followed by the infinitive знайти́. "My" can be left out when it is obvious.
    mistakes:
      Я не мо́жу шука́ти телефо́н: Шука́ти is to look for. To find is знайти́.
    grammar: modals
  - id: 15
    type: (|А) (Чому́|Чого́) (мої́ шкарпе́тки|шкарпе́тки мої́) (|лежа́ть) у ва́нні?
    en: Why are my socks in the bath?
    why: Ва́нна swaps its -а for -і, and keeps its double н.
    mistakes:
      Чому́ мої́ шкарпе́тки у ва́нна: After у, a place takes the locative, ва́нні.
  - id: 11
    type: (Здає́ться|Мені́ здає́ться|Ду́маю|Я ду́маю|Мабу́ть), (|що) ключі́ (|лежа́ть) на (дива́ні|кана́пі|софі́).
    en: I think the keys are on the sofa.
    also:
      - Ключі́, (здає́ться|мабу́ть), (|лежа́ть) на (дива́ні|кана́пі|софі́).
    why: Дива́н adds -і after на. You can put in лежа́ть or leave it out.
    mistakes:
      Здає́ться, ключі́ на дива́н: To say where they are, add -і to дива́н.
  - id: 9
    dictation: Ко́вдра лежи́ть на лі́жку.
    en: The duvet is on the bed.
    why: Лі́жко keeps its к and takes -у in the locative.
  - id: 12
    type: (Твоє́ пальто́|Ва́ше пальто́) (|ви́сить|лежи́ть) в ша́фі, (а|і) по́суд (|лежи́ть|стої́ть) у коро́бці.
    en: Your coat is in the wardrobe, and the dishes are in the box.
    why: Ша́фа becomes ша́фі. In коро́бці the к of коро́бка has turned into ц.
    mistakes:
      Твоє́ пальто́ в ша́фі, а по́суд у коро́бка: After у, коро́бка becomes коро́бці.
  - id: 13
    tiles: <Блокно́т і газе́та ~ лежа́ть ~ бі́ля ла́мпи>.
    en: The notepad and the newspaper are lying next to the lamp.
    also:
      - <Газе́та і блокно́т ~ лежа́ть ~ бі́ля ла́мпи>.
    extra: [лежи́ть, ла́мпі]
    why: Two things take the plural лежа́ть, and бі́ля turns ла́мпа into ла́мпи.
    grammar: genitive
