title: The first snow
situation: Snow has come to Canada, and Oksana's father wants the figures.
grammar: past
steps:
  - words: [snih, padaty, zyma, osin]
  - id: 1
    meaning: У нас па́дає пе́рший сніг!
    en: The first snow is falling here!
    wrong:
      - The first snow has fallen here!
      - The last snow is falling here!
      - The last snow has fallen here!
    why: 'Па́дає is the present of па́дати. Snow can also "go", like rain: іде́ сніг.'
    grammar: first-conjugation
  - id: 2
    fill: Ці́лу ніч _па́дав_ сніг.
    en: It snowed all night.
    wrong:
      па́дала: The verb agrees with сніг, not with ніч.
      па́дало: Па́дало is neuter, and сніг is masculine.
      па́дали: Па́дали is plural, and сніг is singular.
    why: Сніг is the subject and it is masculine, so the past ends in -в.
  - id: 3
    say: У Ки́єві ще о́сінь, а в Кана́ді вже зима́.
    en: It is still autumn in Kyiv, but already winter in Canada.
    ask: What season is it in Kyiv?
    right: Autumn
    wrong:
      - Winter
    why: Ще о́сінь is "still autumn", and вже зима́ is "already winter".
    grammar: time
  - id: 4
    fill: О́сінь _була́_ те́пла.
    en: The autumn was warm.
    wrong:
      був: О́сінь ends in a soft consonant, but it is feminine.
      було́: Було́ goes with те́пло when there is no subject. Here the subject is о́сінь.
      були́: Були́ is plural, and о́сінь is singular.
    why: О́сінь is feminine, so it takes була́ and те́пла.
  - id: 11
    type: <(Па́дає|Іде́) ~ сніг>. Це (|вже) спра́вжня зима́!
    en: It is snowing. This is a real winter!
    also:
      - (Сніжи́ть|Па́дає сніг|Іде́ сніг). (|Це|Оце́|От) спра́вжня зима́!
    why: The snow is the subject, and it either falls or "goes". Зима́ is feminine, so it takes спра́вжня.
    mistakes:
      Це па́дає сніг. Це спра́вжня зима́: Weather sentences need no word for "it".
    grammar: first-conjugation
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
      - Сього́дні плюс два́дцять.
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
  - id: 8
    tiles: Яка́ <вчо́ра ~ була́ ~ температу́ра>?
    en: What was the temperature yesterday?
    extra: [було́, яки́й]
    also:
      - Вчо́ра яка́ <була́ ~ температу́ра>?
    why: Температу́ра is feminine, and both яка́ and була́ agree with it.
  - id: 10
    dictation: Плюс два гра́дуси.
    en: Plus two degrees.
    why: Два is followed by гра́дуси.
    grammar: numbers
  - dialogue: Call that winter?
    lines:
      - Том> Па́не Васи́лю, у нас учо́ра па́дав пе́рший сніг! = Vasyl, we had our first snow yesterday!
      - Васи́ль> Уже́? А яка́ температу́ра? = Already? And what is the temperature?
      - Том> За́раз мі́нус п'ять, а вночі́ було́ мі́нус двана́дцять. = Minus five now, and in the night it was minus twelve.
      - Васи́ль> А в нас ще о́сінь, плюс чоти́ри гра́дуси. = And here it is still autumn, plus four degrees.
      - Том> А в сі́чні й лю́тому в Ки́єві ^бага́то сні́гу? = And is there a lot of snow in Kyiv in January and February?
      - Васи́ль> Так. Мину́лого ро́ку, напри́клад, він лежа́в до бе́резня. = Yes. Last year, for example, it lay until March.
      - Том> Вам ^подо́бається зима́? = Do you like winter?
      - Васи́ль> Я воді́й, То́ме. Я люблю́ сніг ті́льки на фо́то. = I am a driver, Tom. I love snow only in photos.
  - id: 7
    say: Уде́нь було́ плюс три, а вночі́ — мі́нус сім.
    en: It was plus three in the daytime, and minus seven in the night.
    ask: What was it in the night?
    right: Minus 7
    wrong:
      - Minus 3
      - Plus 7
      - Plus 3
    why: А вночі́ starts the half about the night, and було́ serves for both halves.
  - id: 9
    tiles: <У лю́тому ~ було́ бага́то сні́гу>.
    en: There was a lot of snow in February.
    extra: [сніг, був, лю́тий]
    also:
      - <У лю́тому ~ сні́гу> було́ бага́то.
      - У лю́тому (бага́то сні́гу було́|було́ сні́гу бага́то).
      - (Бага́то сні́гу було́|Сні́гу було́ бага́то) в лю́тому.
    why: Бага́то takes the genitive, сні́гу, and with a quantity "was" is було́.
  - id: 12
    type: Я люблю́ о́сінь, (але́|а|та) (|я) не люблю́ (зи́му|зими́).
    en: I love autumn, but I don't love winter.
    also:
      - Люблю́ о́сінь, (а|але́|та) не люблю́ (зи́му|зими́).
      - (Я) люблю́ о́сінь, (а|але́) (зи́му|зими́) (не люблю́|ні).
      - О́сінь (я) люблю́, (а|але́) (зи́му|зими́) (не люблю́|ні).
      - Мені́ подо́бається о́сінь, (а|але́) (не подо́бається зима́|зима́ ні|зима́ не подо́бається).
    why: As an object о́сінь does not change, but зима́ becomes зи́му, with the stress at the front.
    mistakes:
      Я люблю́ о́сінь, але́ не люблю́ зима́: After люблю́ you need the accusative, зи́му.
    grammar: accusative
  - id: 13
    type: <Учо́ра ~ було́ мі́нус де́сять (|гра́дусів)>.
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
  - id: 15
    tiles: У гру́дні <потрі́бні ~ шарф і рукави́ці>.
    en: In December you need a scarf and mittens.
    extra: [потрі́бна, гру́день]
    also:
      - У гру́дні <потрі́бні ~ рукави́ці й шарф>.
      - (Шарф і рукави́ці|Рукави́ці й шарф) потрі́бні в гру́дні.
      - Потрі́бні шарф і рукави́ці в гру́дні.
    why: There are several things, so the word is потрі́бні.
    grammar: modals
  - id: 14
    say: f> Скі́льки гра́дусів на ву́лиці?
    en: How many degrees is it outside?
    ask: What do you reply?
    right: Ма́йже мі́нус п'ятна́дцять.
    wrong:
      - Ма́йже пів на одина́дцяту.
      - Прибли́зно со́рок хвили́н.
    why: Гра́дусів asks for the temperature, and мі́нус with a number gives it.
