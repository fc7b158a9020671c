title: It suits you
situation: Emma has to give a talk, and tries on one outfit after another in front of Sofiia.
grammar: adjectives
steps:
  - words: [lychyty, kostium, bluzka]
  - pattern: It suits you
    text: To tell a friend that something looks good on them, say **тобі́ ли́чить**. To someone you call ви, say **вам ли́чить**, and about yourself, **мені́ ли́чить**. The garment keeps its dictionary form. With a plural such as штани́, the verb is **ли́чать**.
    examples:
      - Тобі́ ли́чить ця блу́зка. = This blouse suits you.
      - Тобі́ ли́чать широ́кі штани́. = Wide trousers suit you.
      - Вам ду́же ли́чить сі́рий костю́м. = The grey suit looks very good on you.
      - f> Жо́втий ко́лір мені́ не ли́чить. = Yellow does not suit me.
  - id: 1
    meaning: f> Цей костю́м тобі́ не ли́чить.
    en: This suit doesn't look good on you.
    wrong:
      - This suit doesn't look good on me.
      - This blouse doesn't look good on you.
      - This blouse doesn't look good on me.
    why: Костю́м is a suit, and тобі́ says that it is the listener who is wearing it.
  - id: 2
    listen: Вам ли́чить бі́ла блу́зка.
    en: The white blouse suits you. (polite)
    wrong:
      - Вам ли́чить бі́ла ку́ртка.
      - Тобі́ ли́чить бі́ла блу́зка.
      - Тобі́ ли́чить бі́ла ку́ртка.
    why: Вам is for someone you call ви, such as a customer. A friend would hear тобі́.
    grammar: ty-vy
  - id: 3
    fill: Ці окуля́ри тобі́ ду́же _ли́чать_.
    en: These glasses really suit you.
    wrong:
      ли́чить: Ли́чить is for one thing, and окуля́ри is plural.
    why: The glasses do the suiting, and they are plural, so the verb is ли́чать.
    grammar: second-conjugation
  - words: [zanadto, temnyi, krasyvyi]
  - id: 4
    meaning: f> Су́кня краси́ва, але́ зана́дто те́мна.
    en: The dress is beautiful, but too dark.
    wrong:
      - The dress is beautiful, but too warm.
      - The dress is beautiful, but too long.
      - The dress is beautiful, but too tight.
    why: Зана́дто is "too", and goes before the adjective. Те́мна is dark, while те́пла would be warm.
  - id: 5
    fill: f> Я шука́ю _те́мну_ блу́зку.
    en: I am looking for a dark blouse.
    wrong:
      те́мна: Те́мна goes with блу́зка. Here the blouse is the object.
      те́плу: Те́плу has the right ending, but it means warm.
      те́пла: Те́пла means warm, and is not the object form.
    why: The blouse is what you are looking for, so те́мна блу́зка becomes те́мну блу́зку.
    grammar: accusative
  - dialogue: Three outfits later
    lines:
      - Е́мма> Софі́є, за́втра мене́ слу́хає вся гру́па. Як тобі́ цей костю́м? = Sofiia, the whole class will be listening to me tomorrow. What do you think of this suit?
      - Софі́я> Зана́дто те́мний. Ти ж студе́нтка, а не виклада́чка! = Too dark. You are a student, after all, not the teacher!
      - Е́мма> А ця су́кня? Краси́ва, пра́вда? = What about this dress? It is beautiful, isn't it?
      - Софі́я> Краси́ва, але́ зана́дто коро́тка. = Beautiful, but too short.
      - Е́мма> Ну, тоді́ звича́йні джи́нси й голуба́ блу́зка. = Well then, ordinary jeans and a light blue blouse.
      - Софі́я> Кла́сно! Тобі́ ду́же ли́чить. Особли́во блу́зка. = Great! It really suits you. Especially the blouse.
      - Е́мма> Спра́вді? Я ра́да, бо вона́ твоя́. = Really? I am glad, because it is yours.
  - id: 6
    say: f> Зана́дто те́мний. Ти ж студе́нтка, а не виклада́чка!
    en: Too dark. You are a student, after all, not the teacher!
    ask: What would she rather see her friend in?
    right: Something lighter in colour
    wrong:
      - Something smaller in size
      - Something lower in price
    why: Зана́дто те́мний is "too dark", so it is the colour that she objects to.
  - id: 7
    tiles: f> Блу́зка краси́ва, але́ ціна́ зана́дто висо́ка.
    en: The blouse is beautiful, but the price is too high.
    also:
      - Краси́ва блу́зка, але́ <ціна́ ~ зана́дто висо́ка>.
      - Блу́зка краси́ва, але́ зана́дто висо́ка ціна́.
    extra: [краси́вий, висо́кий]
    why: Блу́зка and ціна́ are both feminine, so both adjectives end in -а. Зана́дто never changes.
  - id: 13
    tiles: f> Мо́жна <^примі́ряти ~ ту роже́ву спідни́цю>?
    en: May I try on that pink skirt?
    also:
      - Ту роже́ву спідни́цю <мо́жна ~ примі́ряти>?
    extra: [роже́ва, спідни́ця]
    why: The skirt is the object of примі́ряти, so all three of its words end in -у or -ю.
    grammar: accusative
  - id: 8
    type: <Тобі́ ~ (ду́же|спра́вді|так) (ли́чить|пасу́є|йде) ~ цей ко́лір>.
    en: This colour really suits you. (informal)
    why: The colour is the subject and stays as цей ко́лір. The person whom it suits is тобі́.
    mistakes:
      Ти ду́же ли́чить цей ко́лір: With ли́чить, "you" is тобі́.
  - id: 14
    type: (Цей піджа́к|Піджа́к цей) (|мені́) ((зана́дто|на́дто) (вузьки́й|тісни́й)|завузьки́й|затісни́й).
    en: This jacket is too tight. (a suit jacket)
    why: Зана́дто goes before the adjective, which is masculine to match піджа́к.
  - id: 9
    dictation: Яки́й краси́вий костю́м!
    en: What a beautiful suit!
    why: Костю́м is masculine, like яки́й and краси́вий. It is spelled with ю.
  - id: 15
    tiles: Це са́ме твій ко́лір, я <то́чно ~ зна́ю>.
    en: This is exactly your colour, I know it for sure.
    also:
      - Я <то́чно ~ зна́ю>, це са́ме твій ко́лір.
    extra: [твоя́, зана́дто]
    why: Са́ме puts weight on the word after it, твій.
    grammar: possessives
  - id: 10
    type: (Здає́ться|Мені́ здає́ться|Ду́маю|Я ду́маю), (|що) (цей костю́м|костю́м цей) ((зана́дто|на́дто) те́мний|зате́мний).
    en: I think this suit is too dark.
    also:
      - (По-мо́єму|На мою́ ду́мку), (цей костю́м|костю́м цей) ((зана́дто|на́дто) те́мний|зате́мний).
    why: Здає́ться softens a verdict. Зана́дто goes straight before те́мний.
    mistakes:
      Здає́ться, цей костю́м ду́же те́мний: Ду́же is only "very". "Too" is зана́дто.
  - id: 11
    tiles: f> Ця блу́зка брудна́, а чи́ста <мені́ ~ не ли́чить>.
    en: This blouse is dirty, and the clean one doesn't suit me.
    extra: [я, чи́сту]
    why: Чи́ста stands for the clean blouse and is the subject. With ли́чить, "me" is мені́.
  - id: 12
    say: f> Ну як? Мені́ ^ли́чить?
    en: Well? Does it suit me?
    ask: You think that your friend looks great. What do you answer?
    right: Так, тобі́ ду́же ли́чить!
    wrong:
      - Так, мені́ ду́же ли́чить!
      - Ні, тобі́ зо́всім не ли́чить.
      - Ні, мені́ зо́всім не ли́чить.
    why: She asks about herself with мені́, so you answer about her with тобі́.
