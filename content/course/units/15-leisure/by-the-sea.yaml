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
    meaning: Влі́тку Чо́рне мо́ре те́пле.
    en: The Black Sea is warm in summer.
    wrong:
      - The Black Sea is quiet in summer.
      - The Black Sea is warm in autumn.
    why: Мо́ре is neuter, so both Чо́рне and те́пле end in -е.
    grammar: adjectives
  - id: 2
    fill: Ми ці́лий день лежа́ли на _пля́жі_.
    en: We lay on the beach all day.
    wrong:
      пляж: На пляж says where you are going.
      пля́жем: That form does not follow на.
    why: Lying is staying in one place, so на takes the locative.
  - id: 3
    listen: Ми диви́лися на кораблі́.
    en: We were looking at the ships.
    wrong:
      - Ми диви́лися на корабе́ль.
      - Ми диви́лися на Карпа́ти.
    why: "Корабе́ль loses its е in the plural: кораблі́."
    grammar: plurals
  - words: [vidpustka, za-kordonom, krym]
  - pattern: On holiday
    text: '"On holiday" is у відпу́ст**ці**, with к changing to ц. Крим has a stressed **-у** in the locative: у Крим**у́**. Many Ukrainians spent their summers there before Russia occupied it in 2014, so the subject may be a tender one.'
    examples:
      - Я за́раз у відпу́стці. = I am on holiday at the moment.
      - f> Моя́ ті́тка жила́ в Криму́. = My aunt used to live in Crimea.
  - id: 4
    say: Мину́лого ро́ку в ме́не була́ відпу́стка за кордо́ном.
    en: Last year I had a holiday abroad.
    ask: Where was the holiday?
    right: In another country
    wrong:
      - In Crimea
      - On a ship
    why: За кордо́ном, literally "beyond the border", means abroad.
    grammar: past
  - id: 5
    fill: Дире́ктор за́раз у _відпу́стці_.
    en: The director is on holiday at the moment.
    wrong:
      відпу́стку: У відпу́стку is for going on holiday, not for being on it.
      кані́кулах: Кані́кули are for pupils and students, and they take на.
    why: Being on leave is у with the locative, where к becomes ц.
  - dialogue: Sofiia's sea
    lines:
      - Е́мма> Софі́є, ти ^ча́сто відпочива́ла за кордо́ном? = Sofiia, did you often go on holiday abroad?
      - Софі́я> Рі́дко. Я з Оде́си, у нас є Чо́рне мо́ре! = Rarely. I am from Odesa, we have the Black Sea!
      - Софі́я> А коли́ в батькі́в була́ відпу́стка, ми ї́здили в Крим. = And when my parents had their holiday, we used to go to Crimea.
      - Е́мма> Що ти пам'ята́єш? = What do you remember?
      - Софі́я> Го́ри, пляж, бі́лий корабе́ль. Я давно́ там не була́. = The mountains, the beach, a white ship. I haven't been there for a long time.
      - Е́мма> Мені́ ду́же шкода́. Ти суму́єш? = I am so sorry. Do you miss it?
      - Софі́я> Так. Але́ Крим — це Украї́на, і я чека́ю. = Yes. But Crimea is Ukraine, and I am waiting.
  - id: 6
    say: f> Я давно́ не була́ в Криму́.
    en: I haven't been to Crimea for a long time.
    ask: What is Sofiia saying?
    right: Her last visit was long ago
    wrong:
      - She was there recently
      - She has never been there
    why: Давно́ не була́ means that she has been, but not for a long time. Мені́ ду́же шкода́ is a kind reply.
    grammar: past
    culture: talking-about-war
  - id: 7
    fill: Її́ бабу́ся народи́лася в _Криму́_.
    en: Her grandmother was born in Crimea.
    wrong:
      Крим: В Крим says where someone is going.
      Кри́мом: That form does not follow в.
    why: Крим takes a stressed -у in the locative.
    culture: talking-about-war
  - id: 8
    tiles: <Влі́тку ~ ми ї́здили на мо́ре>.
    en: In summer we went to the seaside.
    extra: [мо́рі, ї́здив]
    also:
      - Ми <влі́тку ~ ї́здили> на мо́ре.
      - Влі́тку ї́здили на мо́ре.
      - На мо́ре ми ї́здили влі́тку.
      - <Влі́тку ~ ми> на мо́ре ї́здили.
      - Ї́здили <на мо́ре ~ влі́тку>.
      - Ми на мо́ре ї́здили влі́тку.
    why: The sea is where you went, so it is the accusative, на мо́ре.
    grammar: motion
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
  - id: 11
    type: (Мої́) батьки́ <живу́ть ~ за кордо́ном>.
    en: My parents live abroad.
    also:
      - За кордо́ном живу́ть мої́ батьки́.
      - (Мої́) (ма́ма і та́то|та́то і ма́ма) живу́ть за кордо́ном.
      - (У ме́не батьки́|Батьки́ мої́) живу́ть за кордо́ном.
      - (Мої́) батьки́ (ме́шкають|прожива́ють) за кордо́ном.
    why: За кордо́ном is two words and says where they live.
    grammar: first-conjugation
  - id: 12
    type: (Ми) <були́ ~ на пля́жі>.
    en: We were on the beach.
    also:
      - На пля́жі ми були́.
    why: Були́ says where you were, so пляж takes the locative.
    mistakes:
      Ми були́ на пляж: На пляж is for going there. Being there is на пля́жі.
