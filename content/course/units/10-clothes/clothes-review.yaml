title: "Review: in the shop"
situation: Oksana helps Tom to choose a shirt, try it on and pay, and lets him do the talking.
grammar: this-that
review: true
steps:
  - dialogue: Choosing
    lines:
      - Окса́на> То́ме, у те́бе є піджа́к, але́ нема́є соро́чки. = Tom, you have a jacket, but no shirt.
      - Том> Зна́ю. Покажі́ть, будь ла́ска, ту жо́вту соро́чку. = I know. Show me that yellow shirt, please.
      - Продавчи́ня> Ви́бачте, але́ це коро́тка су́кня. = Sorry, but that is a short dress.
      - Том> Тоді́ цю, си́ню. Вона́ чолові́ча? = Then this one, the blue one. Is it a men's one?
      - Продавчи́ня> Так. Яки́й у вас ро́змір? = Yes. What size are you?
      - Том> Не зна́ю. ^Мо́жна примі́ряти? = I don't know. May I try it on?
  - id: 1
    say: f> Ви́бачте, але́ це коро́тка су́кня.
    en: Sorry, but that is a short dress.
    ask: What is the yellow "shirt" really?
    right: A short dress
    wrong:
      - A short skirt
      - A long dress
      - A women's T-shirt
    why: Су́кня is a dress, and коро́тка means short.
    grammar: adjectives
  - id: 2
    meaning: f> У те́бе є піджа́к, але́ нема́є соро́чки.
    en: You have a jacket, but no shirt.
    wrong:
      - You have a shirt, but no jacket.
      - You have a jacket, but no socks.
    why: After нема́є, соро́чка takes the genitive ending -и.
    grammar: genitive
  - id: 3
    listen: Покажі́ть ту жо́вту соро́чку.
    en: Show me that yellow shirt.
    wrong:
      - Покажі́ть цю жо́вту соро́чку.
      - Покажі́ть ту жо́вту футбо́лку.
      - Покажі́ть ту роже́ву соро́чку.
    why: Ту is "that" for a feminine object, and цю is "this".
  - id: 4
    fill: Мо́жна ^примі́ряти _це_ пальто́?
    en: May I try on this coat?
    wrong:
      цей: Цей is masculine, and пальто́ is neuter.
      цю: Цю is for a feminine object, such as ку́ртку.
      ці: Ці is plural.
    why: Пальто́ is neuter, so "this" is це.
  - id: 5
    fill: Ці штани́ тро́хи _широ́кі_.
    en: These trousers are a bit wide.
    wrong:
      широ́кий: Широ́кий is for one masculine thing.
      широ́ка: Широ́ка is for one feminine thing.
    why: Штани́ is always plural, so its adjective ends in -і.
    grammar: adjectives
  - id: 6
    tiles: У вас ^є і́нший ко́лір?
    en: Do you have a different colour?
    also:
      - (Є у вас|Є) і́нший ко́лір?
      - І́нший ко́лір (у вас є|є у вас)?
      - (У вас) і́нший ко́лір є?
    extra: [і́нша, ви]
    why: Ко́лір is masculine, so it takes і́нший.
    grammar: having
  - dialogue: Paying
    lines:
      - Окса́на> Вона́ мала́. Ось така́ соро́чка, але́ і́нший ро́змір. = It is too small. Here is a shirt like it, but in a different size.
      - Том> Чудо́во! Скі́льки вона́ ко́штує? = Great! How much is it?
      - Продавчи́ня> Вісімсо́т гри́вень. А сі́рий шарф — дві́сті. = Eight hundred hryvnias. And the grey scarf is two hundred.
      - Том> Беру́ ті́льки соро́чку, тому́ що шарф у ме́не вже є. = I'll take just the shirt, because I already have a scarf.
      - Окса́на> Тепе́р у те́бе є вишива́нка, соро́чка і те́плий о́дяг. = Now you have a vyshyvanka, a shirt and warm clothes.
      - Том> Так. Ті́льки гро́шей нема́є! = Yes. Only there is no money left!
  - id: 7
    say: f> Вісімсо́т гри́вень. А сі́рий шарф — дві́сті.
    en: Eight hundred hryvnias. And the grey scarf is two hundred.
    ask: How much is the scarf?
    right: 200 hryvnias
    wrong:
      - 800 hryvnias
      - 20 hryvnias
      - 12 hryvnias
    why: Дві́сті is two hundred. Вісімсо́т, eight hundred, is the price of the shirt.
    grammar: numbers
  - id: 8
    say: Беру́ ті́льки соро́чку, тому́ що шарф у ме́не вже є.
    en: I'll take just the shirt, because I already have a scarf.
    ask: Why does Tom leave the scarf?
    right: He already has one
    wrong:
      - It is too short
      - He does not like grey
    why: The reason follows тому́ що, and вже є means that he already has one.
    grammar: linking
  - id: 9
    fill: Ці шкарпе́тки ко́штують сто _гри́вень_.
    en: These socks cost a hundred hryvnias.
    wrong:
      гри́вня: Гри́вня follows одна́.
      гри́вні: Гри́вні follows дві, три and чоти́ри.
    why: Сто, like п'ять, is followed by гри́вень.
    grammar: numbers
  - id: 10
    tiles: Моя́ бабу́ся <ча́сто одяга́є ~ вишива́нку>.
    en: My grandmother often puts on a vyshyvanka.
    also:
      - Моя́ бабу́ся ча́сто вишива́нку одяга́є.
      - Моя́ бабу́ся одяга́є вишива́нку ча́сто.
      - Ча́сто моя́ бабу́ся одяга́є вишива́нку.
      - Бабу́ся (|моя́) ча́сто одяга́є вишива́нку.
    extra: [одяга́ю, вишива́нка]
    why: Бабу́ся takes the form одяга́є, and what she puts on ends in -у.
    grammar: accusative
    culture: vyshyvanka
  - id: 11
    dictation: Це взуття́ таке́ те́пле!
    en: These shoes are so warm!
    why: Взуття́ has a double т. It is neuter, like це, таке́ and те́пле.
  - id: 12
    type: Покажі́ть, будь ла́ска, (|мені́) той (светр|дже́мпер).
    en: Show me that jumper, please. (polite)
    also:
      - Покажі́ть мені́, будь ла́ска, той (светр|дже́мпер).
      - Будь ла́ска, покажі́ть (|мені́) той (светр|дже́мпер).
      - Покажі́ть (|мені́) той (светр|дже́мпер), будь ла́ска.
      - Той светр покажі́ть, будь ла́ска.
    why: Покажі́ть is the polite request. A masculine thing such as той светр does not change as an object.
    mistakes:
      Покажі́ть, будь ла́ска, ту светр: Ту is feminine. Светр takes той.
  - id: 13
    type: Скі́льки <ко́штує ~ ця ку́ртка>?
    en: How much is this jacket? (an outdoor one)
    also:
      - Ця ку́ртка скі́льки ко́штує?
      - Почо́му ця ку́ртка?
      - Скі́льки ця ку́ртка?
      - Яка́ ціна́ ціє́ї ку́ртки?
    why: The jacket is the subject of ко́штує, so it stays as ця ку́ртка.
    mistakes:
      Скі́льки ко́штує цю ку́ртку: The jacket is what does the costing, so it keeps the form ця ку́ртка.
      Скі́льки ко́штує ця ку́рка: That asks the price of a chicken. A jacket is ку́ртка.
  - id: 14
    type: (Ці штани́|Штани́ ці) ду́же до́вгі.
    en: These trousers are very long.
    why: Both ці and до́вгі are plural, to match штани́.
    mistakes:
      Це штани́ ду́же до́вгі: Before a plural noun "these" is ці.
    grammar: adjectives
  - id: 15
    type: (Я) <(беру́|візьму́) ~ цю бі́лу соро́чку>.
    en: I'll take this white shirt.
    also:
      - Цю бі́лу соро́чку я (беру́|візьму́).
    why: As the object, ця бі́ла соро́чка changes all three of its endings.
    grammar: accusative
