title: The first snow
situation: Snow has come to Canada, and Oksana's father wants the figures.
grammar: past
steps:
  - words: [snih, padaty, zyma, osin]
  - id: 1
    meaning: У нас па́дає пе́рший сніг!
    en: The first snow is falling here!
    wrong:
      - The first snow fell here!
      - It is raining here again!
    why: 'Па́дає is the present of па́дати. Snow can also "go", like rain: іде́ сніг.'
    grammar: first-conjugation
  - id: 2
    fill: Ці́лу ніч _па́дав_ сніг.
    en: It snowed all night.
    wrong:
      па́дала: The verb agrees with сніг, not with ніч.
      па́дало: Па́дало is neuter, and сніг is masculine.
    why: Сніг is the subject and it is masculine, so the past ends in -в.
  - id: 3
    say: У Ки́єві ще о́сінь, а в Кана́ді вже зима́.
    en: It is still autumn in Kyiv, but already winter in Canada.
    ask: What season is it in Kyiv?
    right: Autumn
    wrong:
      - Winter
      - The same as in Canada
    why: Ще о́сінь is "still autumn", and вже зима́ is "already winter".
    grammar: time
  - id: 4
    fill: О́сінь _була́_ те́пла.
    en: The autumn was warm.
    wrong:
      був: О́сінь ends in a soft consonant, but it is feminine.
      було́: Було́ goes with те́пло when there is no subject. Here the subject is о́сінь.
    why: О́сінь is feminine, so it takes була́ and те́пла.
  - words: [temperatura, hradus, minus, plius]
  - pattern: Degrees
    text: 'Degrees are Celsius and are counted like years: 1 гра́дус, 2 to 4 гра́дус**и**, 5 to 20 гра́дус**ів**. In everyday talk people say only плюс or мі́нус and the number. "Outside" is **на ву́лиці**, literally "in the street".'
    examples:
      - Яка́ у вас температу́ра? = What is the temperature where you are?
      - На ву́лиці плюс три гра́дуси. = It is plus three degrees outside.
      - Уночі́ було́ мі́нус де́сять. = It was minus ten in the night.
  - id: 5
    listen: Сього́дні мі́нус двана́дцять.
    en: It is minus twelve today.
    wrong:
      - Сього́дні мі́нус два́дцять.
      - Сього́дні плюс двана́дцять.
    why: Двана́дцять, twelve, has -на- in the middle. Два́дцять is twenty.
    grammar: numbers
  - id: 6
    fill: На ву́лиці плюс сім _гра́дусів_.
    en: It is plus seven degrees outside.
    wrong:
      гра́дуси: Гра́дуси goes with 2, 3 and 4.
      гра́дус: Гра́дус goes with 1.
    why: From five to twenty the form is гра́дусів.
    grammar: numbers
  - dialogue: Call that winter?
    lines:
      - Том> Па́не Васи́лю, у нас учо́ра па́дав пе́рший сніг! = Vasyl, we had our first snow yesterday!
      - Васи́ль> Уже́? А яка́ температу́ра? = Already? And what is the temperature?
      - Том> За́раз мі́нус п'ять, а вночі́ було́ мі́нус двана́дцять. = Minus five now, and in the night it was minus twelve.
      - Васи́ль> А в нас ще о́сінь, плюс чоти́ри гра́дуси. = And here it is still autumn, plus four degrees.
      - Том> Вам ^подо́бається зима́? = Do you like winter?
      - Васи́ль> Я воді́й, То́ме. Я люблю́ сніг ті́льки на фо́то. = I am a driver, Tom. I love snow only in photos.
  - id: 7
    say: За́раз мі́нус п'ять, а вночі́ було́ мі́нус двана́дцять.
    en: It is minus five now, and in the night it was minus twelve.
    ask: How cold was it in the night?
    right: Minus 12
    wrong:
      - Minus 5
      - Minus 20
    why: Було́ marks the part about the past, the night.
  - id: 8
    tiles: Яка́ <вчо́ра ~ була́ ~ температу́ра>?
    en: What was the temperature yesterday?
    extra: [було́, яки́й]
    also:
      - Вчо́ра яка́ <була́ ~ температу́ра>?
    why: Температу́ра is feminine, and both яка́ and була́ agree with it.
  - id: 9
    tiles: <У Кана́ді ~ було́ бага́то сні́гу>.
    en: There was a lot of snow in Canada.
    extra: [сніг, був]
    also:
      - <У Кана́ді ~ сні́гу> було́ бага́то.
      - У Кана́ді бага́то <сні́гу ~ було́>.
      - Бага́то сні́гу було́ в Кана́ді.
      - Було́ в Кана́ді бага́то сні́гу.
      - Сні́гу було́ бага́то в Кана́ді.
      - У Кана́ді було́ сні́гу бага́то.
      - Бага́то сні́гу в Кана́ді було́.
    why: Бага́то takes the genitive, сні́гу, and with a quantity "was" is було́.
  - id: 10
    dictation: Плюс два гра́дуси.
    en: Plus two degrees.
    why: Два is followed by гра́дуси.
    grammar: numbers
  - id: 11
    type: <(Па́дає|Іде́|Йде) ~ сніг>.
    en: It is snowing.
    also:
      - (За́раз|Надво́рі|На ву́лиці) (па́дає|іде́|йде) сніг.
      - Сніжи́ть.
    why: The snow is the subject, and it either falls or "goes".
    mistakes:
      Це па́дає сніг: Weather sentences need no word for "it".
    grammar: first-conjugation
  - id: 12
    type: (Я) <люблю́ ~ зи́му>.
    en: I love winter.
    also:
      - Мені́ (|ду́же) подо́бається зима́.
      - (Я) (ду́же люблю́|обо́жнюю) зи́му.
      - Зи́му я люблю́.
      - <Зима́ ~ мені́> (|ду́же) подо́бається.
    why: As an object зима́ becomes зи́му, and the stress moves to the front.
    mistakes:
      Я люблю́ зима́: After люблю́ you need the accusative, зи́му.
    grammar: accusative
  - id: 13
    type: <Вчо́ра ~ було́ мі́нус де́сять (|гра́дусів)>.
    en: It was minus ten yesterday.
    also:
      - Вчо́ра (температу́ра була́|була́ температу́ра) мі́нус де́сять (|гра́дусів).
      - Вчо́ра було́ де́сять гра́дусів моро́зу.
      - Мі́нус де́сять (|гра́дусів) було́ вчо́ра.
      - Вчо́ра (на ву́лиці|надво́рі) було́ мі́нус де́сять (|гра́дусів).
      - (Було́|Температу́ра була́) вчо́ра мі́нус де́сять (|гра́дусів).
      - Температу́ра вчо́ра була́ мі́нус де́сять (|гра́дусів).
      - Вчо́ра мі́нус де́сять (|гра́дусів) було́.
    why: A temperature in the past takes було́, like хо́лодно.
