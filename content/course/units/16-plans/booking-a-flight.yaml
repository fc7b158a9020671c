title: How will you get here?
situation: There are no flights to Kyiv, so Tom and Oksana work out a route through Poland.
grammar: future
steps:
  - words: [sait]
  - id: 1
    meaning: Мій літа́к уже́ в аеропорту́.
    en: My plane is already at the airport.
    wrong: [My train is already at the station., My plane is not at the airport yet., My ticket is already on the website.]
    why: Аеропо́рт has the locative аеропорту́, with the stress on the ending.
    grammar: locative
  - pattern: By plane, by train
    text: >-
      Авто́бусом, "by bus", is in the **instrumental** case, which says how or with what.
      Masculine nouns end in **-ом**, or **-ем** and **-єм** if they are soft. Most feminine nouns end in **-ою**.
      No word for "by" is needed.
    examples:
      - Я лечу́ літако́м. = I am going by plane.
      - Ми ї́демо по́їздом, а вони́ — маши́ною. = We are going by train, and they are going by car.
      - Ти лети́ш чи ї́деш? = Are you flying or going overland?
  - id: 2
    fill: До По́льщі я лечу́ _літако́м_.
    en: I am going to Poland by plane.
    wrong:
      літа́к: Літа́к is the plane as subject or object. "By plane" needs an ending.
      літака́: Літака́ is the genitive, "of the plane".
    why: The instrumental ending -ом does the work of "by".
    grammar: instrumental
  - id: 3
    tiles: <Квитки́ ~ мо́жна купи́ти ~ на са́йті>.
    also:
      - Купи́ти квитки́ мо́жна на са́йті.
      - Мо́жна <квитки́ ~ на са́йті> купи́ти.
      - Мо́жна на са́йті купи́ти квитки́.
      - <Квитки́ ~ на са́йті> купи́ти мо́жна.
      - Квитки́ купи́ти мо́жна на са́йті.
      - Квитки́ мо́жна на са́йті купи́ти.
      - На са́йті мо́жна квитки́ купи́ти.
      - Купи́ти квитки́ на са́йті мо́жна.
    en: You can buy tickets on the website.
    extra: [са́йтом, літа́к]
    why: As in English, things are "on" a website, so it is на with the locative са́йті.
    grammar: locative
  - words: [poikhaty, pryikhaty, viza]
  - pattern: A future without бу́ду
    text: >-
      **Пої́хати** (set off) and **приї́хати** (arrive) are **perfective** verbs, each naming one complete action.
      They have no present. Give them the endings of ї́ду, ї́деш, and you get the future.
      Never put бу́ду in front of them.
    examples:
      - Я пої́ду до Льво́ва. = I will go to Lviv.
      - Коли́ ти приї́деш? = When will you arrive?
      - Ми приї́демо за́втра. = We will arrive tomorrow.
  - id: 4
    listen: Я приї́ду в п'я́тницю.
    en: I will arrive on Friday.
    wrong: [Я пої́ду в п'я́тницю., Я приї́хав у п'я́тницю.]
    why: При- means arriving and по- means setting off.
  - dialogue: The route
    lines:
      - Том> Я вже купи́в квито́к на са́йті. Лечу́ до По́льщі дев'я́того гру́дня. = I have already bought a ticket on the website. I fly to Poland on the ninth of December.
      - Окса́на> Чудо́во! А ві́зи не тре́ба? = Wonderful! And you don't need a visa?
      - Том> Ні, ті́льки па́спорт. З аеропо́рту я пої́ду на автовокза́л. = No, just a passport. From the airport I will go to the bus station.
      - Окса́на> А по́тім? = And then?
      - Том> По́тім авто́бусом до Льво́ва, а до Ки́єва — по́їздом. = Then by bus to Lviv, and to Kyiv by train.
      - Окса́на> На кордо́ні, можли́во, бу́де че́рга. Коли́ ти приї́деш? = There may be a queue at the border. When will you arrive?
      - Том> Двана́дцятого вра́нці. Яка́ до́вга доро́га! = On the morning of the twelfth. What a long journey!
  - id: 5
    say: З аеропо́рту я пої́ду на автовокза́л.
    en: From the airport I will go to the bus station.
    ask: Where is Tom going after he lands?
    right: To the bus station
    wrong: [To the railway station, To a hotel]
    why: Вокза́л alone is for trains. With авто- in front it is for buses.
  - id: 6
    meaning: Ось мій па́спорт, а ось ві́за.
    en: Here is my passport, and here is the visa.
    wrong: ["Here is my passport, and here is the suitcase.", "Here is my ticket, and here is the visa."]
    why: Ві́за is a visa. The suitcase is валі́за.
    grammar: no-to-be
  - id: 7
    fill: На _кордо́ні_ бу́де че́рга.
    en: There will be a queue at the border.
    wrong:
      кордо́н: На кордо́н would be "to the border".
      кордо́ном: Кордо́ном goes with за, in за кордо́ном, "abroad".
    why: The queue is at a place, so кордо́н takes the locative ending -і.
    grammar: locative
  - id: 8
    fill: Батьки́ _приї́дуть_ у неді́лю.
    en: My parents will arrive on Sunday.
    wrong:
      приї́де: Приї́де is for one person.
      приї́хали: Приї́хали is the past, "arrived".
    why: Приї́дуть has the same ending as ї́дуть, and it is future by itself.
  - id: 9
    tiles: (Ми) <пої́демо ~ на автовокза́л ~ трамва́єм>.
    also:
      - На автовокза́л ми пої́демо трамва́єм.
      - Трамва́єм ми пої́демо на автовокза́л.
    en: We will go to the bus station by tram.
    extra: [бу́демо, трамва́й]
    why: Пої́демо is already future. Трамва́й ends in -й, so "by tram" is трамва́єм.
    grammar: instrumental
  - id: 10
    type: Коли́ (ти/ви) (приї́деш/приї́дете)?
    also:
      - Коли́ (приї́деш|приї́дете)?
      - (Ти/Ви) коли́ (приї́деш/приї́дете)?
      - Коли́ (ти/ви) (при́йдеш/при́йдете)?
      - Коли́ (ти/ви) (прибу́деш/прибу́дете)?
      - Коли́ (при́йдеш|при́йдете|прибу́деш|прибу́дете)?
      - Коли́ (приї́деш ти|приї́дете ви)?
    en: When will you arrive?
    why: Arriving is one complete action, so the perfective приї́хати gives the future in one word.
    mistakes:
      Коли́ ти бу́деш приї́хати: Приї́хати is perfective and never follows бу́деш. Say приї́деш.
  - id: 11
    type: (Я) <пої́ду ~ (по́їздом|по́тягом|на по́їзді|на по́тязі)>.
    also:
      - (Я) (бу́ду ї́хати|ї́хатиму) (по́їздом|по́тягом|на по́їзді).
      - (По́їздом|По́тягом) я пої́ду.
    en: I will go by train.
    why: По́їзд adds -ом to mean "by train".
    grammar: instrumental
    mistakes:
      Я пої́ду по́їзд: The way you travel is in the instrumental, по́їздом.
  - id: 12
    dictation: За́втра ми летимо́ до По́льщі.
    en: Tomorrow we are flying to Poland.
    why: As in English, the present can describe a fixed plan. Летимо́ is the ми form of леті́ти.
    grammar: motion
