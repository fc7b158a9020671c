title: Come for Easter
situation: The tree is still up, but Grandma is already on the phone about the next holiday.
grammar: imperative
steps:
  - words: [velykden, pryizhdzhaty, paska, pysanka, koshyk]
  - pattern: Do come!
    text: >-
      A warm invitation uses the imperfective imperative, as in захо́дьте and сіда́йте.
      So your host says **приїжджа́й** or **приїжджа́йте**.
      Your promise is about one visit, so you answer with the perfective **приї́ду**.
    examples:
      - Приїжджа́йте до нас на Вели́кдень! = Come to us for Easter!
      - Дя́кую, я обов'язко́во приї́ду. = Thank you, I will definitely come.
      - Ді́ти ча́сто приїжджа́ють у село́. = The children often come to the village.
  - id: 1
    meaning: f> Приїжджа́й до нас на Вели́кдень!
    en: Come to us for Easter!
    wrong:
      - Write to us for Easter!
      - Come to us for Christmas!
      - Write to us for Christmas!
    why: Вели́кдень, the "great day", is Easter, and приїжджа́й is an invitation to ти.
  - id: 2
    listen: У ко́шику па́ска й писанки́.
    en: There is Easter bread in the basket, and decorated eggs.
    wrong:
      - У ко́шику па́ска й ковбаса́.
      - На столі́ па́ска й писанки́.
      - На столі́ па́ска й ковбаса́.
    why: Both nouns move their stress to the ending in the plural, паски́ and писанки́.
    grammar: plurals
  - id: 3
    fill: Марі́я _приїжджа́є_ до бабу́сі ко́жного мі́сяця.
    en: Mariia comes to see Grandma every month.
    wrong:
      приї́де: Приї́де is one future visit.
      приїжджа́й: Приїжджа́й is an invitation, "do come".
      приї́дь: Приї́дь is a request for one visit.
    why: A habit takes the imperfective. Ко́жного мі́сяця is in the genitive, like насту́пного мі́сяця.
    grammar: aspect
  - id: 4
    tiles: <Покладі́ть ~ па́ску ~ в ко́шик>.
    en: Put the Easter bread in the basket. (polite)
    extra: [па́ска, ко́шику]
    why: Покладі́ть is the ви imperative of покла́сти. The bread moves into the basket, so в takes the accusative.
  - words: [khrystos-voskres, voistynu-voskres, boh]
  - pattern: The Easter greeting
    text: >-
      At Easter this pair of phrases takes the place of hello.
      You will also hear **Бог** in everyday phrases, from believers and others alike.
    examples:
      - Христо́с воскре́с! Воі́стину воскре́с! = Christ is risen! He is risen indeed!
      - Якщо́ Бог дасть. = God willing.
      - Хай Бог вас береже́! = May God keep you!
  - id: 5
    say: f> До́брого ра́нку, сусі́де! Христо́с воскре́с!
    en: Good morning, neighbour! Christ is risen!
    ask: What is the traditional reply?
    right: Воі́стину воскре́с!
    wrong:
      - Славі́мо Його́!
      - З Нови́м ро́ком!
    why: The reply repeats воскре́с, "is risen". Славі́мо Його́ belongs to Christmas.
    grammar: wishes
    culture: easter
  - dialogue: A rehearsal
    lines:
      - Га́нна> То́ме, приїжджа́й на Вели́кдень! Весна́ — найкра́ща пора́ ро́ку. = Tom, come for Easter! Spring is the best time of year.
      - Том> З ра́дістю! Я хоті́в би піти́ з ва́ми до це́ркви. Як ви святку́єте? = Gladly! I would like to go to church with you. How do you celebrate?
      - Га́нна> Ура́нці одяга́ємо вишива́нки й несемо́ туди́ ко́шик. Там під рушнико́м па́ска, я́йця, сир і ковбаса́. = In the morning we put on our embroidered shirts and carry a basket there. In it, under an embroidered cloth, are Easter bread, eggs, cheese and sausage.
      - Том> У ме́не запита́ння. Писанки́ ^мо́жна ї́сти? = I have a question. Can you eat the decorated eggs?
      - Га́нна> Бо́же, ні! Пи́санка — це мисте́цтво. А тепе́р уро́к. Я кажу́ «Христо́с воскре́с!» А ти? = Heavens, no! A pysanka is art. And now a lesson. I say, "Christ is risen!" And you?
      - Том> Воі́стину воскре́с! Пра́вильно? = He is risen indeed! Is that right?
      - Га́нна> Пра́вильно. Якщо́ Бог дасть, бу́демо святкува́ти ра́зом. = That's right. God willing, we will celebrate together.
  - id: 6
    say: f> Приїжджа́йте на кані́кули! У лі́сі вже весна́, і птахи́ співа́ють.
    en: Come for the holidays! It's already spring in the forest, and the birds are singing.
    ask: What does she tempt you with?
    right: Spring in the forest, and birds
    wrong:
      - Spring in the field, and birds
      - Spring in the forest, and flowers
      - Spring in the field, and flowers
    why: У лі́сі is "in the forest", and птахи́ are birds.
  - id: 7
    meaning: f> Хай Бог тебе́ береже́!
    en: May God keep you!
    wrong:
      - May God help you!
      - May God keep us!
      - May God help us!
    why: Береже́ is the he form of берегти́, and хай makes it a wish.
    grammar: wishes
  - id: 8
    fill: Віта́ю з _Вели́коднем_!
    en: Happy Easter!
    wrong:
      Вели́кдень: After з the holiday needs the instrumental.
      Вели́кодня: Вели́кодня is the genitive, as in пі́сля Вели́кодня.
    why: The word ends like з днем, and an о appears in the middle.
    grammar: wishes
  - id: 12
    type: Христо́с воскре́с! Воі́стину воскре́с!
    also:
      - Христо́с (воскре́с|воскре́се)! Воі́стину (воскре́с|воскре́се)!
    en: Christ is risen! He is risen indeed!
    why: One person says the first half, and the other answers with the second.
    grammar: wishes
  - id: 14
    fill: На кані́кулах ми ча́сто _бува́ємо_ в селі́.
    en: We are often in the village in the holidays.
    wrong:
      бува́єте: Бува́єте goes with ви.
      приїжджа́ємо: Приїжджа́ємо is movement, and would need в село́.
      приїжджа́єте: Приїжджа́єте goes with ви, and would need в село́.
    why: Бува́ти is to be somewhere now and then, so the place is in the locative.
    grammar: aspect
  - id: 10
    type: Приїжджа́йте до нас! Тут (|є) ліс і чи́сте пові́тря.
    also:
      - (Приїжджа́йте|Приїзді́ть|Приї́дьте) (до нас|до нас у го́сті|в го́сті)! (Тут|У нас|У нас тут) (|є) ліс і <чи́сте ~ пові́тря>.
    en: Come and visit us! There is a forest here, and clean air. (polite)
    why: An invitation takes the imperfective приїжджа́йте, and "to us" is до нас.
    mistakes:
      Приїжджа́єте до нас! Тут ліс і чи́сте пові́тря: That ending makes a statement. The invitation ends in -йте.
  - id: 13
    type: (Я) вже (забронюва́в|забронюва́ла) квито́к на міжнаро́дний (по́їзд|по́тяг).
    also:
      - (Я) <вже ~ (забронюва́в|забронюва́ла|замо́вив|замо́вила)> (квито́к|квитка́) на міжнаро́дний (по́їзд|по́тяг).
    en: I have already booked a ticket for the international train.
    why: A ticket is на a train, with the accusative.
    grammar: aspect
  - id: 11
    type: (Ми) <приї́демо ~ на Вели́кдень>, якщо́ (|ми) отри́маємо ві́зу.
    also:
      - Якщо́ (ми) отри́маємо (ві́зу|ві́зи), (|то) (ми) <приї́демо ~ на (Вели́кдень|Па́сху)>.
      - На Вели́кдень (ми) приї́демо, якщо́ (ми) отри́маємо ві́зу.
      - (Ми) приї́демо на Вели́кдень, якщо́ (|у нас) бу́де ві́за.
    en: We will come for Easter if we get a visa.
    why: One visit takes the perfective, and "for" a holiday is на.
    grammar: future
    mistakes:
      Ми приї́демо для Вели́кодня, якщо́ отри́маємо ві́зу: Для is for someone's benefit. You come на Вели́кдень.
  - id: 9
    tiles: Якщо́ (я) змо́жу, (я) обов'язко́во приї́ду.
    also:
      - (Я) <обов'язко́во ~ приї́ду>, якщо́ (я) змо́жу.
      - Якщо́ (я) змо́жу, (я) приї́ду обов'язко́во.
    en: If I can, I will definitely come.
    extra: [приїжджа́й, приї́хати]
    why: Both halves look ahead, so both verbs are perfective futures.
    grammar: linking
  - id: 15
    say: f> Ти ^приї́деш на Вели́кдень? Ми зустрі́немо тебе́ на автовокза́лі.
    en: Will you come for Easter? We will meet you at the bus station.
    ask: What could you answer?
    right: Домо́вилися, приї́ду!
    wrong:
      - Домо́вилися, приїжджа́й!
    why: You are the guest, so you promise with приї́ду. Приїжджа́й is the host's word.
