title: An embroidered shirt
situation: There is a family birthday in October, and Tom wants a vyshyvanka for it.
grammar: adjectives
steps:
  - words: [vyshyvanka, sorochka, cholovichyi, zhinochyi]
  - id: 1
    meaning: Ця вишива́нка — чолові́ча соро́чка.
    en: This vyshyvanka is a men's shirt.
    wrong:
      - This vyshyvanka is a women's shirt.
      - This vyshyvanka is a men's T-shirt.
      - This vyshyvanka is a women's T-shirt.
    why: Соро́чка is any shirt, and a вишива́нка is an embroidered one. Чолові́ча says that it is for a man.
    culture: vyshyvanka
  - id: 2
    listen: Де тут жіно́чий о́дяг?
    en: Where are the women's clothes here?
    wrong:
      - Де тут чолові́чий о́дяг?
    why: Жіно́чий comes from жі́нка, and чолові́чий from чолові́к.
  - id: 3
    fill: Це ^_чолові́ча_ соро́чка?
    en: Is this a men's shirt?
    wrong:
      чолові́чий: Соро́чка is feminine, whoever wears it.
      жіно́ча: Жіно́ча has the right ending, but it means "women's".
      жіно́чий: Жіно́чий means "women's", and is masculine.
    why: The adjective agrees with the word соро́чка, not with the man who wears it.
  - words: [takyi, prostyi, osoblyvyi]
  - pattern: One like this
    text: '**Таки́й** means "like this" or "like that", and has adjective endings: так**а́**, так**е́**, так**і́**. Point and say it, and you can buy anything. Before another adjective it means "so".'
    examples:
      - Я хо́чу таку́ вишива́нку. = I want a vyshyvanka like this.
      - У вас ^є таки́й шарф? = Do you have a scarf like this?
      - Скі́льки ко́штує таки́й костю́м? = How much is a suit like this?
      - Вона́ така́ га́рна! = It is so beautiful!
  - id: 4
    meaning: Ця соро́чка проста́, а та особли́ва.
    en: This shirt is plain, and that one is special.
    wrong:
      - This shirt is special, and that one is plain.
      - This skirt is plain, and that one is special.
      - This skirt is special, and that one is plain.
    why: Проста́ is plain or simple, and особли́ва is special. Both agree with соро́чка.
  - id: 5
    fill: f> Я теж хо́чу _таку́_ вишива́нку.
    en: I want a vyshyvanka like that too.
    wrong:
      така́: Така́ goes with вишива́нка. Here the noun is the object.
      таке́: Таке́ is neuter.
      такі́: Такі́ is plural.
    why: Така́ changes like any adjective, so with вишива́нку it is таку́.
    grammar: this-that
  - words: [odiahaty, tomu-shcho]
  - dialogue: Flowers or no flowers?
    lines:
      - Том> До́брий день! Я шука́ю вишива́нку. Ось таку́. = Hello! I am looking for a vyshyvanka. One like this.
      - Продавчи́ня> Це жіно́ча. Чолові́чі сорочки́ там. = That one is for women. The men's shirts are over there.
      - Том> Ця бі́ла ду́же га́рна. Така́ проста́! = This white one is very beautiful. So simple!
      - Продавчи́ня> Проста́, але́ особли́ва. Це моя́ робо́та. = Simple, but special. It is my own work.
      - Том> А вона́ не ^мала́? У ме́не вели́кий ро́змір. = Isn't it too small, though? I take a large.
      - Продавчи́ня> Ні, це ваш ро́змір. = No, it is your size.
      - Том> А коли́ украї́нці одяга́ють вишива́нку? = And when do Ukrainians put on a vyshyvanka?
      - Продавчи́ня> На весі́лля, на робо́ту — коли́ хо́чуть! = For a wedding, for work, whenever they like!
      - Том> Беру́, тому́ що в ме́не тепе́р украї́нська роди́на. = I'll take it, because I have a Ukrainian family now.
  - id: 6
    say: Беру́, тому́ що в ме́не тепе́р украї́нська роди́на.
    en: I'll take it, because I have a Ukrainian family now.
    ask: What is his reason for buying it?
    right: His Ukrainian family
    wrong:
      - His Ukrainian job
      - His Ukrainian teacher
    why: Тому́ що brings in the reason, just as бо does. A comma goes before it.
    grammar: linking
  - id: 7
    tiles: <Сього́дні ~ (я) одяга́ю вишива́нку>.
    en: Today I am putting on a vyshyvanka.
    also:
      - Я сього́дні одяга́ю вишива́нку.
      - (Сього́дні я|Я сього́дні|Сього́дні) вишива́нку одяга́ю.
      - (Я) одяга́ю сього́дні вишива́нку.
    extra: [одяга́юся, вишива́нка]
    why: When you name the garment, the verb is одяга́ю, without -ся.
    grammar: accusative
    culture: vyshyvanka
  - id: 8
    tiles: Тому́ що сього́дні особли́вий день.
    en: Because today is a special day.
    also:
      - Тому́ що (сього́дні день особли́вий|день сього́дні особли́вий).
      - Тому́ що особли́вий <день ~ сього́дні>.
    extra: [чому́, особли́ва]
    why: Чому́ asks why, and тому́ що answers. День is masculine.
    grammar: linking
  - id: 15
    tiles: Мені́ потрі́бна си́ня соро́чка, сере́дній ро́змір.
    en: I need a blue shirt, in a medium size.
    also:
      - (Потрі́бна си́ня соро́чка|Мені́ потрі́бна соро́чка си́ня), сере́дній ро́змір.
      - Мені́ потрі́бна си́ня соро́чка, ро́змір сере́дній.
    extra: [си́ній, сере́дня]
    why: Си́ня matches соро́чка, and сере́дній matches ро́змір. Both have soft endings.
  - id: 9
    dictation: Така́ проста́ соро́чка!
    en: Such a simple shirt!
    why: Така́ and проста́ are both feminine, to match соро́чка.
    grammar: this-that
  - id: 11
    type: (Я) <шука́ю ~ (чолові́чу соро́чку|соро́чку чолові́чу)>.
    en: I am looking for a men's shirt.
    also:
      - (Я) шука́ю соро́чку для чолові́ка.
    why: Шука́ю needs no word for "for". Its object is чолові́чу соро́чку.
    mistakes:
      Я шука́ю для чолові́чу соро́чку: Шука́ю already means "I am looking for", so leave out для.
      Я шука́ю чолові́чий соро́чку: Соро́чка is feminine, so as an object it takes чолові́чу.
    grammar: accusative
  - id: 12
    type: (Я) <хо́чу ~ таки́й (|са́мий|же) (светр|дже́мпер)>.
    en: I want a jumper like this.
    also:
      - (Я) хо́чу (ось таки́й|отаки́й) светр.
      - (Я) хо́чу (таки́й светр|светр таки́й|светр), як (цей|оце́й).
      - Таки́й светр я хо́чу.
      - (Я) хо́чу (схо́жий|поді́бний) светр.
    why: The one word таки́й does the work of "like this", and it goes before the noun.
    grammar: this-that
  - id: 13
    type: (Я) (одяга́ю|вдяга́ю|надяга́ю) вишива́нку, (тому́ що|бо|а́дже) (сього́дні весі́лля|весі́лля сього́дні).
    en: I am putting on a vyshyvanka because there is a wedding today.
    why: What you put on is the object, вишива́нку. Тому́ що brings in the reason, with a comma before it.
    mistakes:
      Я одяга́юся вишива́нку, тому́ що сього́дні весі́лля: When you name the garment, the verb has no -ся.
    grammar: linking
    culture: vyshyvanka
  - id: 14
    say: f> Ця вишива́нка ко́штує дві ти́сячі п'ятсо́т, тому́ що вона́ особли́ва.
    en: This vyshyvanka costs two thousand five hundred, because it is special.
    ask: How much is it?
    right: 2,500
    wrong:
      - 2,900
      - 3,500
      - 3,900
    why: Дві ти́сячі is two thousand, and п'ятсо́т adds five hundred.
    grammar: numbers
  - id: 10
    type: Яка́ (краси́ва|га́рна|чудо́ва|прекра́сна) вишива́нка! (|Вона́) (Вам ду́же (ли́чить|пасу́є|йде)|Ду́же вам (ли́чить|пасу́є|йде)|Вам так (ли́чить|пасу́є|йде)).
    en: What a beautiful vyshyvanka! It really suits you. (polite)
    why: Яка́ before an adjective makes an exclamation, and вам ли́чить completes the compliment.
    mistakes:
      Що краси́ва вишива́нка! Вам ду́же ли́чить: "\"What a\" is яка́ here, agreeing with вишива́нка."
    culture: vyshyvanka
