title: "Review: in the shop"
situation: Oksana helps Tom to choose a shirt, try it on and pay, and lets him do the talking.
grammar: this-that
review: true
steps:
  - dialogue: Choosing
    lines:
      - Окса́на> То́ме, у те́бе є піджа́к, але́ нема́є соро́чки. = Tom, you have a jacket, but no shirt.
      - Том> Зна́ю. Покажі́ть, будь ла́ска, ту жо́вту соро́чку. = I know. Show me that yellow shirt, please.
      - Продавчи́ня> Ви́бачте, але́ там жіно́чий о́дяг. Це коро́тка су́кня. = Sorry, but those are women's clothes over there. That is a short dress.
      - Том> Тоді́ цю, си́ню. Вона́ чолові́ча? = Then this one, the blue one. Is it a men's one?
      - Продавчи́ня> Так. Яки́й у вас ро́змір? = Yes. What size are you?
      - Том> Не зна́ю. ^Мо́жна примі́ряти? = I don't know. May I try it on?
  - id: 1
    say: f> Ви́бачте, але́ це коро́тка су́кня.
    en: Sorry, but that is a short dress.
    ask: What does she say it is?
    right: A short dress
    wrong:
      - A short skirt
      - A long dress
      - A long skirt
    why: Су́кня is a dress, and коро́тка means short.
    grammar: adjectives
  - id: 2
    meaning: f> У те́бе є піджа́к, але́ нема́є соро́чки.
    en: You have a jacket, but no shirt.
    wrong:
      - You have a shirt, but no jacket.
      - I have a jacket, but no shirt.
      - I have a shirt, but no jacket.
    why: After нема́є, соро́чка takes the genitive ending -и.
    grammar: genitive
  - id: 3
    listen: Покажі́ть ту жо́вту соро́чку.
    en: Show me that yellow shirt.
    wrong:
      - Покажі́ть цю жо́вту соро́чку.
      - Покажі́ть ту роже́ву соро́чку.
      - Покажі́ть цю роже́ву соро́чку.
    why: Ту is "that" for a feminine object, and цю is "this".
  - id: 4
    fill: Мо́жна ^примі́ряти _це_ пальто́?
    en: May I try on this coat?
    wrong:
      цю: Цю is for a feminine object, such as ку́ртку.
      те: Те is neuter, but it means "that".
      ту: Ту is "that", for a feminine object.
    why: Пальто́ is neuter, so "this" is це.
  - id: 5
    fill: Ці штани́ тро́хи _широ́кі_.
    en: These trousers are a bit wide.
    wrong:
      широ́ка: Широ́ка is for one feminine thing.
      вузькі́: Вузькі́ has the right ending, but it means tight.
      вузька́: Вузька́ means tight, and is for one feminine thing.
    why: Штани́ is always plural, so its adjective ends in -і.
    grammar: adjectives
  - id: 6
    tiles: Цей костю́м зана́дто те́мний. У вас ^є голуби́й?
    en: This suit is too dark. Do you have a light blue one?
    also:
      - Цей костю́м зана́дто те́мний. (Є у вас|Є) голуби́й?
      - Цей костю́м зана́дто те́мний. Голуби́й (у вас є|є у вас|є)?
      - Цей костю́м зана́дто те́мний. У вас голуби́й є?
    extra: [те́мна, голуба́]
    why: Костю́м is masculine, and so are те́мний and голуби́й, which stands for another suit.
    grammar: adjectives
  - dialogue: Paying
    lines:
      - Окса́на> Сере́дній ро́змір мали́й і вузьки́й. А ось ця соро́чка якра́з! = The medium is too small and tight. But this shirt here is just right!
      - Том> Чудо́во! Скі́льки вона́ ко́штує? = Great! How much is it?
      - Продавчи́ня> Вісімсо́т гри́вень. А сі́рий шарф — дві́сті. = Eight hundred hryvnias. And the grey scarf is two hundred.
      - Том> Беру́ соро́чку й па́ру шкарпе́ток, тому́ що шарф у ме́не вже є. = I'll take the shirt and a pair of socks, because I already have a scarf.
      - Окса́на> Тепе́р у те́бе є вишива́нка, проста́ соро́чка й легке́ взуття́. = Now you have a vyshyvanka, a plain shirt and light shoes.
      - Том> Так. Ті́льки гро́шей нема́є! = Yes. Only there is no money left!
      - Окса́на> Нічо́го, за́втра зарпла́та. = Never mind, tomorrow is payday.
  - id: 7
    say: f> Вісімсо́т гри́вень. А сі́рий шарф — дві́сті.
    en: Eight hundred hryvnias. And the grey scarf is two hundred.
    ask: How much is the scarf?
    right: 200 hryvnias
    wrong:
      - 800 hryvnias
      - 300 hryvnias
      - 900 hryvnias
    why: Дві́сті is two hundred. Вісімсо́т, eight hundred, is the price of the shirt.
    grammar: numbers
  - id: 8
    say: Беру́ ті́льки соро́чку, тому́ що шарф у ме́не вже є.
    en: I'll take just the shirt, because I already have a scarf.
    ask: Why does he leave the scarf?
    right: He has one already
    wrong:
      - He finds it too short
      - He has no money left
    why: The reason follows тому́ що, and вже є means that he already has one.
    grammar: linking
  - id: 9
    fill: Ці рукави́ці ко́штують _сімсо́т_ гри́вень.
    en: These mittens cost seven hundred hryvnias.
    wrong:
      сімдеся́т: Сімдеся́т is seventy.
    why: The hundreds from five to nine end in -сот, so seven hundred is сімсо́т.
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
  - id: 12
    type: Покажі́ть, будь ла́ска, (|мені́) (|он) той (светр|дже́мпер).
    en: Show me that jumper, please. (polite)
    also:
      - Покажі́ть мені́, будь ла́ска, (|он) той (светр|дже́мпер).
      - Будь ла́ска, покажі́ть (|мені́) (|он) той (светр|дже́мпер).
      - Покажі́ть (|мені́) (|он) той (светр|дже́мпер), будь ла́ска.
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
      - <Почі́м ~ ця ку́ртка>?
    why: The jacket is the subject of ко́штує, so it stays as ця ку́ртка.
    mistakes:
      Скі́льки ко́штує цю ку́ртку: The jacket is what does the costing, so it keeps the form ця ку́ртка.
      Скі́льки ко́штує ця ку́рка: That asks the price of a chicken. A jacket is ку́ртка.
  - id: 14
    type: (Ці штани́|Штани́ ці) (краси́ві|га́рні), але́ (|вони́) ((зана́дто|на́дто) широ́кі|заширо́кі).
    en: These trousers are beautiful, but too wide.
    why: Ці and both adjectives are plural, to match штани́.
    mistakes:
      Це штани́ краси́ві, але́ зана́дто широ́кі: Before a plural noun "these" is ці.
    grammar: adjectives
  - id: 16
    tiles: Продавчи́ня зна́є, де тут чолові́чий о́дяг.
    en: The shop assistant knows where the menswear is here.
    also:
      - Де тут чолові́чий о́дяг, <продавчи́ня ~ зна́є>.
      - Продавчи́ня зна́є, де чолові́чий о́дяг тут.
    extra: [чолові́чі, чолові́ча]
    why: О́дяг is masculine and singular, so "men's" is чолові́чий.
    grammar: adjectives
  - id: 15
    type: (Я) (беру́|візьму́) цю бі́лу (блу́зку|блу́зу), (тому́ що|бо) вона́ (легка́|леге́нька).
    en: I'll take this white blouse, because it is light.
    also:
      - Цю бі́лу блу́зку (я) (беру́|візьму́), (тому́ що|бо) вона́ легка́.
    why: As the object, ця бі́ла блу́зка changes all three of its endings. A blouse is feminine, so "it" is вона́.
    mistakes:
      Я беру́ цю бі́лу блу́зку, тому́ що воно́ легке́: "\"It\" stands for блу́зка, so it is вона́, and the adjective is легка́."
    grammar: accusative
  - id: 11
    dictation: Це взуття́ таке́ те́пле!
    en: These shoes are so warm!
    why: Взуття́ has a double т. It is neuter, like це, таке́ and те́пле.
