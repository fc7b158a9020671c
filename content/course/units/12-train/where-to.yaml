title: Where are you going?
situation: Tom is off to the station, and meets Oksana's neighbour on the way out.
grammar: motion
steps:
  - words: [kudy, tudy, dodomu, pishky, khvylyna]
  - pattern: Where to?
    text: "For a destination, **в** and **на** take the accusative, the form of objects: на робо́т**у**, not на робо́т**і**. You can also use **до** with the genitive, which is usual for towns and people. Іти́ goes я йду, ти йдеш, він іде́, ми йдемо́, ви йдете́, вони́ йдуть."
    examples:
      - Куди́ ти йдеш? = Where are you going?
      - Я йду на робо́ту. = I am going to work.
      - Ми йдемо́ до бабу́сі. = We are going to Grandma's.
  - id: 1
    meaning: f> Я йду додо́му пі́шки.
    en: I am going home on foot.
    wrong:
      - I am going there on foot.
      - I am going home by bus.
      - I am going there by bus.
    why: Додо́му is the direction "home", and пі́шки is "on foot".
  - id: 2
    fill: _Куди́_ ви йдете́?
    en: Where are you going?
    wrong:
      Де: Де asks where someone is, not where they are heading.
      Зві́дки: Зві́дки asks where from.
      Коли́: Коли́ asks when.
    why: English uses "where" for both place and direction. For direction, Ukrainian has куди́.
  - id: 3
    fill: Я йду на _по́шту_.
    en: I am going to the post office.
    wrong:
      по́шті: На по́шті is where you are once you have arrived.
      по́шта: A destination after на takes the accusative.
    why: The post office is your destination, so по́шта takes the accusative ending -у.
    grammar: accusative
  - id: 13
    meaning: Туди́ де́сять хвили́н пі́шки.
    en: It is ten minutes' walk to get there.
    wrong:
      - It is nine minutes' walk to get there.
      - It is ten minutes' walk to get home.
      - It is nine minutes' walk to get home.
    why: After де́сять, хвили́на loses its ending and becomes хвили́н. Туди́ is "to there".
    grammar: numbers
  - words: [yikhaty, avtobus, tramvai, transport]
  - pattern: On foot or on wheels
    text: "**Іти́** is going on foot, and **ї́хати** is going by any kind of wheels: ї́ду, ї́деш, ї́де, ї́демо, ї́дете, ї́дуть. Learn **авто́бусом** (by bus) and **трамва́єм** (by tram) as whole words for now."
    examples:
      - Я ї́ду до Льво́ва. = I am going to Lviv.
      - Ми ї́демо в центр трамва́єм. = We are going to the centre by tram.
      - Туди́ ї́де авто́бус но́мер одина́дцять або́ чотирна́дцять. = Bus number eleven or fourteen goes there.
      - Ти ї́деш авто́бусом чи йдеш пі́шки? = Are you going by bus or walking?
  - id: 4
    listen: Я ї́ду туди́.
    en: I am going there (by transport).
    wrong:
      - Я йду туди́.
      - Я ї́ду додо́му.
      - Я йду додо́му.
    why: Ї́ду has two syllables, with the stress on the first. Йду would mean walking.
  - id: 5
    meaning: Яки́й тра́нспорт ї́де зві́дси в центр?
    en: What transport goes from here to the centre?
    wrong:
      - What transport goes from here to the hotel?
      - Which tram goes from here to the centre?
      - Which tram goes from here to the hotel?
    why: Тра́нспорт covers buses, trams and the metro. Its stress is on the first syllable.
    grammar: questions
  - dialogue: On the doorstep
    lines:
      - Оле́на> До́брий день, То́ме! Куди́ ви йдете́? = Hello, Tom! Where are you going?
      - Том> На зупи́нку. Я ї́ду на вокза́л. А ви? = To the stop. I am going to the station. And you?
      - Оле́на> А я якра́з іду́ додо́му. Ви ї́дете авто́бусом? = I am just on my way home. Are you going by bus?
      - Том> Так. Або́ трамва́єм. = Yes. Or by tram.
      - Оле́на> За́раз уве́сь тра́нспорт стої́ть. А до вокза́лу п'ятна́дцять хвили́н пі́шки, або́ й ме́нше. = All the transport is at a standstill just now. And the station is fifteen minutes' walk away, or even less.
      - Том> Тоді́ я йду туди́ пі́шки! = Then I am going there on foot!
  - id: 6
    say: Тоді́ я йду туди́ пі́шки!
    en: Then I am going there on foot!
    ask: How will he get there?
    right: On foot
    wrong:
      - By bus
      - By tram
      - By taxi
    why: Both йду and пі́шки say that he is walking. Туди́ is "to there".
  - id: 7
    fill: Ми _ї́демо_ в центр трамва́єм.
    en: We are going to the centre by tram.
    wrong:
      йдемо́: Йдемо́ is for walking, and you are on a tram.
      ї́дете: Ї́дете goes with ви.
      йдете́: Йдете́ is for walking, and goes with ви.
    why: A tram has wheels, so the verb is ї́хати, here in its ми form.
  - id: 8
    tiles: Цей авто́бус <^ї́де ~ на вокза́л>?
    en: Does this bus go to the station?
    also:
      - На вокза́л (ї́де цей авто́бус|цей авто́бус ї́де)?
      - Ї́де цей авто́бус на вокза́л?
      - Ї́де на вокза́л цей авто́бус?
    extra: [вокза́лі, ї́ду]
    why: The station is the destination, so вокза́л has no ending. На вокза́лі would be "at the station".
    grammar: accusative
  - id: 15
    tiles: З Майда́ну ми ї́демо в готе́ль.
    en: From the Maidan we are going to the hotel.
    also:
      - (Ми) ї́демо <з Майда́ну ~ в готе́ль>.
      - Ми з Майда́ну ї́демо в готе́ль.
      - З Майда́ну ї́демо в готе́ль.
    extra: [готе́лі, Майда́ні]
    why: Where from takes з and the genitive. Where to takes the accusative, so готе́ль does not change.
  - id: 10
    type: Куди́ (ти йдеш|йдеш|ти ї́деш|ї́деш)?
    en: Where are you going? (informal)
    also:
      - Ти куди́ (|йдеш|ї́деш)?
      - Куди́ (ти|(йдеш|ї́деш) ти)?
    why: Going somewhere is a direction, so the question word is куди́.
    mistakes:
      Де ти йдеш: Де asks about a place. For a direction, use куди́.
  - id: 11
    type: (Я) <(йду|ї́ду) ~ додо́му>, (бо|тому́ що) (вже пі́зно|пі́зно вже|пі́зно).
    en: I am going home, because it is already late.
    also:
      - (Уже́ пі́зно|Пі́зно вже), (|тому́|і) (я) <(йду|ї́ду) ~ додо́му>.
    why: Додо́му needs no preposition. Use йду if you are walking and ї́ду if you are riding.
    mistakes:
      Я йду вдо́ма, бо вже пі́зно: Вдо́ма is "at home". Heading home is додо́му.
  - id: 12
    type: (Я) <ї́ду ~ на робо́ту ~ (авто́бусом|на авто́бусі)>.
    en: I am going to work by bus.
    also:
      - (Я) (ї́жджу на робо́ту|ї́ду до робо́ти) (авто́бусом|на авто́бусі).
      - На робо́ту я ї́ду (авто́бусом|на авто́бусі).
      - (Авто́бусом|На авто́бусі) я ї́ду на робо́ту.
    why: A bus calls for ї́ду, and work as a destination is на робо́ту.
    mistakes:
      Я йду на робо́ту авто́бусом: Йду is for walking. By bus it is ї́ду.
      Я ї́ду на робо́ті авто́бусом: На робо́ті is "at work". To work is на робо́ту.
  - id: 14
    type: (Споча́тку|Спе́ршу) (ми) (йдемо́|ї́демо) (в перука́рню|до перука́рні), (а|і|) (по́тім|тоді́|да́лі) — (у бібліоте́ку|до бібліоте́ки).
    en: First we are going to the hairdresser's, and then to the library.
    also:
      - Ми (споча́тку|спе́ршу) (йдемо́|ї́демо) (в перука́рню|до перука́рні), (а|і|) (по́тім|тоді́) — (у бібліоте́ку|до бібліоте́ки).
    why: Both are destinations, so after в they take the accusative, -ю and -у.
    mistakes:
      Споча́тку ми йдемо́ в перука́рні, а по́тім — в бібліоте́ці: Those endings say where you are. For where to, use перука́рню and бібліоте́ку.
    grammar: accusative
  - id: 9
    dictation: Ось наш трамва́й.
    en: Here is our tram.
    why: Трамва́й ends in the consonant й, so it is masculine and takes наш.
    grammar: gender
