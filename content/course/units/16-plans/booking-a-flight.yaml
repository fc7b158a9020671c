title: When will you arrive?
situation: There are no flights to Kyiv, so Tom has booked by way of Poland. Oksana wants to know when he will arrive.
grammar: future
steps:
  - words: [sait]
  - id: 1
    meaning: Ти купи́в квито́к на са́йті?
    en: Did you buy the ticket on the website?
    wrong:
      - Did you find the ticket on the website?
      - Did you buy the ticket at the airport?
      - Did you find the ticket at the airport?
    why: As in English, things are "on" a website, на са́йті.
    grammar: locative
  - id: 2
    fill: Цей _сайт_ зно́ву не працю́є.
    en: This website is down again.
    wrong:
      са́йті: Са́йті is the locative, as in на са́йті.
      планше́т: Планше́т is a tablet.
      планше́ті: На планше́ті is "on a tablet".
    why: The website is the subject, so it keeps its dictionary form. Like a machine, it "does not work".
    grammar: negation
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
    wrong:
      - Я пої́ду в п'я́тницю.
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
    say: f> Улі́тку ми пої́демо на пі́вдень, на Чо́рне мо́ре.
    en: In the summer we will go south, to the Black Sea.
    ask: What does she say about the trip?
    right: They will go south
    wrong:
      - They went south
      - They will go north
      - They went north
    why: Пої́демо has a present-looking ending, but it is the future. Пі́вдень is the south.
  - id: 6
    meaning: Ось мій па́спорт, а ось ві́за.
    en: Here is my passport, and here is the visa.
    wrong:
      - Here is my ticket, and here is the visa.
      - Here is my passport, and here is the suitcase.
      - Here is my ticket, and here is the suitcase.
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
      пої́дуть: Пої́дуть is "will set off".
      пої́де: Пої́де is "will set off", and is for one person.
    why: Приї́дуть has the same ending as ї́дуть, and it is future by itself.
  - id: 11
    type: (Я) (пої́ду|ї́хатиму) (по́їздом|по́тягом|на по́їзді), (бо|тому́ що) (|я) <бою́ся ~ (леті́ти|літа́ти)>.
    also:
      - (Я) (по́їздом|по́тягом) пої́ду, (бо|тому́ що) (я) <бою́ся ~ (леті́ти|літа́ти)>.
    en: I will go by train, because I am afraid to fly.
    why: Пої́ду is future by itself, and бою́ся takes an infinitive.
    mistakes:
      Я бу́ду пої́хати по́їздом, бо я бою́ся леті́ти: Пої́хати is perfective and never follows бу́ду. Say пої́ду.
  - id: 10
    type: Коли́ (ти/ви) (приї́деш/приї́дете)?
    also:
      - Коли́ (приї́деш|приї́дете)?
      - (Ти/Ви) коли́ (приї́деш/приї́дете)?
      - Коли́ (ти/ви) (при́йдеш/при́йдете)?
      - Коли́ (ти/ви) (прибу́деш/прибу́дете)?
      - Коли́ (при́йдеш|при́йдете|прибу́деш|прибу́дете)?
      - Коли́ (приї́деш ти|приї́дете ви)?
      - Коли́ (ти/ви) (прилети́ш/прилетите́)?
      - Коли́ (прилети́ш|прилетите́)?
    en: When will you arrive?
    why: Arriving is one complete action, so the perfective приї́хати gives the future in one word.
    mistakes:
      Коли́ ти бу́деш приї́хати: Приї́хати is perfective and never follows бу́деш. Say приї́деш.
  - id: 15
    type: (Я) не приї́ду в четве́р, (я) приї́ду в субо́ту.
    also:
      - (Я) приї́ду не в четве́р, а в субо́ту.
      - У четве́р (я) не приї́ду, (|а) (я) <приї́ду ~ в субо́ту>.
    en: I won't come on Thursday, I will come on Saturday.
    why: Не goes straight before приї́ду, and both days take в with the accusative.
    grammar: time
  - id: 13
    type: Якщо́ (бу́де ві́за|ві́за бу́де|(в ме́не) бу́де ві́за|(я) (отри́маю|ма́тиму) ві́зу), (|то) (я) <приї́ду ~ (навесні́|весно́ю)>.
    also:
      - (Я) <приї́ду ~ (навесні́|весно́ю)>, якщо́ ((в ме́не) бу́де ві́за|(я) отри́маю ві́зу|(я) ма́тиму ві́зу).
    en: If I have a visa, I will come in the spring.
    why: Both halves look ahead, so both are future. Бу́де ві́за is the future of є ві́за, and у ме́не is understood.
  - id: 12
    dictation: За́втра ми летимо́ до По́льщі.
    en: Tomorrow we are flying to Poland.
    why: As in English, the present can describe a fixed plan. Летимо́ is the ми form of леті́ти.
    grammar: motion
  - id: 14
    type: Коли́ (в ме́не) бу́де відпу́стка, (я) пої́ду (в Карпа́ти|до Карпа́т).
    also:
      - (Я) пої́ду (в Карпа́ти|до Карпа́т), коли́ ((в ме́не) бу́де відпу́стка|(я) бу́ду у відпу́стці|ма́тиму відпу́стку).
      - Коли́ ((в ме́не) бу́де відпу́стка|(я) бу́ду у відпу́стці|(я) ма́тиму відпу́стку|(в ме́не) бу́дуть вихідні́), (|то) (я) пої́ду (в Карпа́ти|до Карпа́т).
    en: When I have time off work, I will go to the Carpathians.
    why: Like якщо́, коли́ is followed by the future when it means the future.
  - id: 9
    tiles: (Ми) <пої́демо ~ на автовокза́л ~ трамва́єм>.
    also:
      - На автовокза́л ми пої́демо трамва́єм.
      - Трамва́єм ми пої́демо на автовокза́л.
    en: We will go to the bus station by tram.
    extra: [бу́демо, трамва́й]
    why: Пої́демо is already future. Трамва́й ends in -й, so "by tram" is трамва́єм.
    grammar: instrumental
