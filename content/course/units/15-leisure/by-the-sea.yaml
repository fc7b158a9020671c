title: By the sea
situation: Sofiia, who grew up in Odesa, remembers holidays by the sea and one place she cannot go back to yet.
grammar: locative
steps:
  - words: [more, chorne-more, pliazh, korabel]
  - pattern: To the sea, at the sea
    text: "Both мо́ре and пляж take на. Going there is the accusative: на мо́р**е**, на пляж. Being there is the locative: на мо́р**і**, на пля́ж**і**. Keep у мо́рі for being in the water."
    examples:
      - Ми ї́здили на мо́ре. = We went to the seaside.
      - Ми були́ на Чо́рному мо́рі. = We were at the Black Sea.
      - Ді́ти пла́вали в мо́рі. = The children swam in the sea.
  - id: 1
    meaning: Улі́тку Чо́рне мо́ре те́пле.
    en: The Black Sea is warm in summer.
    wrong:
      - The Black Sea is quiet in summer.
      - The Black Sea is warm in autumn.
      - The Black Sea is quiet in autumn.
    why: Мо́ре is neuter, so both Чо́рне and те́пле end in -е.
    grammar: adjectives
  - id: 2
    fill: Ми ці́лий день лежа́ли на _пля́жі_.
    en: We lay on the beach all day.
    wrong:
      пляж: На пляж says where you are going.
    why: Lying is staying in one place, so на takes the locative.
  - id: 3
    listen: Ми диви́лися на кораблі́.
    en: We were looking at the ships.
    wrong:
      - Ми диви́лися на корабе́ль.
      - Ви диви́лися на кораблі́.
      - Ви диви́лися на корабе́ль.
    why: "Корабе́ль loses its е in the plural: кораблі́."
    grammar: plurals
  - id: 8
    tiles: <У ли́пні ~ ми ї́здили на мо́ре>.
    en: In July we went to the seaside.
    extra: [мо́рі, ї́здив]
    also:
      - Ми <в ли́пні ~ ї́здили> на мо́ре.
      - У ли́пні ї́здили на мо́ре.
      - На мо́ре ми ї́здили в ли́пні.
      - <У ли́пні ~ ми> на мо́ре ї́здили.
      - Ї́здили <на мо́ре ~ в ли́пні>.
    why: The sea is where you went, so it is the accusative, на мо́ре.
    grammar: motion
  - id: 12
    type: (Ми) були́ на пля́жі, (але́|та) вода́ була́ (холо́дна|холо́дною).
    en: We were on the beach, but the water was cold.
    also:
      - (Ми) були́ на пля́жі, (але́|та|проте́|а) (вода́ (холо́дна була́|була́ холо́дна)|була́ холо́дна вода́).
    why: Були́ says where you were, so пляж takes the locative.
    mistakes:
      Ми були́ на пляж, але́ вода́ була́ холо́дна: На пляж is for going there. Being there is на пля́жі.
  - words: [vidpustka, za-kordonom, krym]
  - pattern: On holiday
    text: '"On holiday" is у відпу́ст**ці**, with к changing to ц. Крим has a stressed **-у** in the locative: у Крим**у́**. Many Ukrainians spent their summers there before Russia occupied it in 2014, so the subject may be a tender one.'
    examples:
      - Я за́раз у відпу́стці. = I am on holiday at the moment.
      - f> Моя́ ті́тка жила́ в Криму́. = My aunt used to live in Crimea.
  - id: 4
    say: Мину́лого ро́ку в ме́не була́ відпу́стка за кордо́ном.
    en: Last year I had a holiday abroad.
    ask: Where and when was the holiday?
    right: Abroad, last year
    wrong:
      - Abroad, last month
      - In Crimea, last year
      - In Crimea, last month
    why: За кордо́ном, literally "beyond the border", means abroad.
    grammar: past
  - id: 5
    fill: Дире́ктор за́раз у _відпу́стці_.
    en: The director is on holiday at the moment.
    wrong:
      відпу́стку: У відпу́стку is for going on holiday, not for being on it.
      кані́кулах: Кані́кули are for pupils and students, and they take на.
      кані́кули: Кані́кули are for pupils and students.
    why: Being on leave is у with the locative, where к becomes ц.
  - id: 7
    fill: Її́ бабу́ся народи́лася в _Криму́_.
    en: Her grandmother was born in Crimea.
    wrong:
      Крим: В Крим says where someone is going.
      Ки́єві: That is Kyiv.
      Ки́їв: That is Kyiv, and it lacks the locative ending.
    why: Крим takes a stressed -у in the locative.
    culture: talking-about-war
  - id: 10
    type: Коли́ (в те́бе|твоя́) відпу́стка?
    en: When is your holiday from work? (informal)
    also:
      - Коли́ відпу́стка в те́бе?
      - У те́бе <коли́ ~ відпу́стка>?
      - Твоя́ відпу́стка коли́?
      - Коли́ (ти) ма́єш відпу́стку?
      - Коли́ (в те́бе бу́де|бу́де твоя́) відпу́стка?
      - Коли́ (бу́де в те́бе відпу́стка|в те́бе відпу́стка бу́де)?
      - Коли́ (ти) (йдеш|іде́ш|пі́деш) у відпу́стку?
      - Коли́ ти (|бу́деш) у відпу́стці?
    why: Time off from a job is відпу́стка, and you "have" it with в те́бе.
    mistakes:
      Коли́ в те́бе кані́кули: Кані́кули are for pupils and students. Leave from work is відпу́стка.
    grammar: having
  - dialogue: Sofiia's sea
    lines:
      - Е́мма> Софі́є, ти ^ча́сто відпочива́ла за кордо́ном? = Sofiia, did you often go on holiday abroad?
      - Софі́я> Рі́дко. Я з Оде́си, у нас є Чо́рне мо́ре! = Rarely. I am from Odesa, we have the Black Sea!
      - Софі́я> А у ве́ресні, коли́ в батькі́в була́ відпу́стка, ми ї́здили в Крим. = And in September, when my parents had their holiday, we used to go to Crimea.
      - Е́мма> Що ти пам'ята́єш? = What do you remember?
      - Софі́я> Го́ри, пляж, бі́лий корабе́ль. Я давно́ там не була́. = The mountains, the beach, a white ship. I haven't been there for a long time.
      - Софі́я> У ме́не до́сі є ві́део на старо́му комп'ю́тері. І́ноді я його́ відкрива́ю, а там ми всі сміємо́ся. = I still have a video on an old computer. Sometimes I open it, and there we all are, laughing.
      - Е́мма> Мені́ ду́же шкода́. Ти суму́єш? = I am so sorry. Do you miss it?
      - Софі́я> Так. Але́ Крим — це Украї́на, і я чека́ю. = Yes. But Crimea is Ukraine, and I am waiting.
  - id: 6
    say: f> Я давно́ не була́ в Криму́.
    en: I haven't been to Crimea for a long time.
    ask: What is she saying?
    right: She was there long ago
    wrong:
      - She was there recently
      - She has never been there
    why: Давно́ не була́ means that she has been, but not for a long time. Мені́ ду́же шкода́ is a kind reply.
    grammar: past
    culture: talking-about-war
  - id: 13
    type: (|Моя́) Бабу́ся (каза́ла|говори́ла|розка́зувала|розповіда́ла), що (|вона́) народи́лася (бі́ля|ко́ло) мо́ря.
    en: Grandma used to say that she was born by the sea.
    also:
      - (|Моя́) Бабу́ся (каза́ла|говори́ла|розка́зувала|розповіда́ла), що (|вона́) народи́лася (на мо́рі|на бе́резі мо́ря).
    why: Бі́ля takes the genitive, мо́ря. The second half needs no вона́.
    grammar: genitive
  - id: 9
    tiles: f> (Я) <ніко́ли не була́ ~ на Чо́рному мо́рі>.
    en: I have never been to the Black Sea. (a woman speaking)
    extra: [був, Чо́рне, мо́ре]
    also:
      - На Чо́рному мо́рі я ніко́ли не була́.
      - Я (не була́ ніко́ли на Чо́рному мо́рі|не була́ на Чо́рному мо́рі ніко́ли|ніко́ли на Чо́рному мо́рі не була́).
      - Ніко́ли я не була́ на Чо́рному мо́рі.
      - На Чо́рному мо́рі (я) не була́ ніко́ли.
      - Я на Чо́рному мо́рі не була́ ніко́ли.
    why: Була́ says where, so both words take the locative. Ніко́ли needs не as well.
  - id: 14
    say: f> Де ви були́ у відпу́стці?
    en: Where did you go on holiday?
    ask: What do you reply?
    right: На Чо́рному мо́рі.
    wrong:
      - На Чо́рне мо́ре.
    why: She asks де, where you were, so the reply is in the locative.
  - id: 11
    type: (Мої́) батьки́ (давно́|вже давно́) живу́ть за кордо́ном.
    en: My parents have lived abroad for a long time.
    also:
      - (Мої́) батьки́ (живу́ть|ме́шкають|прожива́ють) за кордо́ном (|вже) (давно́|до́вго).
      - (Мої́) батьки́ (|вже) (давно́|до́вго) (живу́ть|ме́шкають|прожива́ють) за кордо́ном.
    why: They still live there, so Ukrainian uses the present, with давно́.
    mistakes:
      Мої́ батьки́ давно́ жили́ за кордо́ном: That says they lived there long ago. If they still do, use the present.
    grammar: first-conjugation
  - id: 15
    tiles: Температу́ра води́ — плюс два́дцять гра́дусів.
    en: The water temperature is plus twenty degrees.
    extra: [вода́, гра́дуси]
    why: Води́ is "of the water", and два́дцять takes гра́дусів.
    grammar: numbers
