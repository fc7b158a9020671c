title: Something warm
situation: Grandmother has heard that Tom has no hat. Oksana takes him shopping at once.
grammar: adjectives
steps:
  - words: [teplyi, palto, kurtka, shapka]
  - id: 1
    meaning: f> Я шука́ю те́пле пальто́.
    en: I am looking for a warm coat.
    wrong:
      - I am looking for a long coat.
      - I am buying a warm coat.
      - I am buying a long coat.
    why: Пальто́ is neuter, so те́плий becomes те́пле.
  - id: 2
    listen: Це моя́ ку́ртка.
    en: This is my jacket.
    wrong:
      - Це моя́ ка́ртка.
      - Це твоя́ ку́ртка.
      - Це твоя́ ка́ртка.
    why: Ку́ртка is an outdoor jacket. With а in place of у it is a bank card, and without its т it is a chicken.
    grammar: possessives
  - id: 3
    fill: У ме́не нема́є _ша́пки_.
    en: I don't have a hat.
    wrong:
      ша́пка: Ша́пка follows є. After нема́є the ending changes.
      ша́пку: Ша́пку is the object form, as after хо́чу.
    why: Нема́є takes the genitive, so ша́пка becomes ша́пки.
    grammar: genitive
  - id: 15
    fill: Я беру́ _кори́чневе_ пальто́.
    en: I'll take the brown coat.
    wrong:
      кори́чневу: Кори́чневу is for a feminine thing, such as ку́ртку.
      роже́ве: Роже́ве has the right ending, but it means pink.
      роже́ву: Роже́ву means pink, and is feminine.
    why: Пальто́ is neuter, and a neuter adjective does not change as an object.
  - words: [sharf, shkarpetka, vzuttia, siryi, rukavytsia, lehkyi]
  - pattern: One or many?
    text: Socks come in the plural, **шкарпе́тки**, with adjectives in **-і**. But **взуття́**, the word for shoes of every kind, is singular and neuter, so its adjectives end in **-е**. Remember that о́дяг is singular too.
    examples:
      - Ось па́ра шкарпе́ток. Вони́ те́плі. = Here is a pair of socks. They are warm.
      - Це те́пле взуття́. = These are warm shoes.
      - Де тут продаю́ть те́плі шкарпе́тки? = Where do they sell warm socks around here?
      - Це те́плий о́дяг. = These are warm clothes.
  - id: 4
    meaning: Чий це сі́рий шарф?
    en: Whose grey scarf is this?
    wrong:
      - Whose blue scarf is this?
      - Whose grey hat is this?
      - Whose blue hat is this?
    why: Сі́рий is grey. Take care not to confuse it with си́ній, blue.
    grammar: possessives
  - id: 5
    fill: Де моє́ _нове́_ взуття́?
    en: Where are my new shoes?
    wrong:
      нові́: '"Shoes" is plural in English, but взуття́ is singular.'
      нова́: Взуття́ ends in -я, but it is neuter, as моє́ shows.
    why: Взуття́ is neuter and singular, so it takes моє́ and нове́.
  - dialogue: Grandmother's orders
    lines:
      - Окса́на> То́ме, бабу́ся зна́є, що в те́бе нема́є ша́пки. = Tom, Grandma knows that you don't have a hat.
      - Том> Але́ я кана́дець! У ме́не є легка́ ку́ртка. = But I am Canadian! I have a light jacket.
      - Окса́на> Без ша́пки не мо́жна. Ось сі́ра ша́пка й шарф. = You can't go without a hat. Here is a grey hat, and a scarf.
      - Том> До́бре, беру́. А рукави́ці й шкарпе́тки? = Fine, I'll take them. What about mittens and socks?
      - Окса́на> Шкарпе́тки купува́ти не тре́ба. = There is no need to buy socks.
      - Том> Чому́? = Why?
      - Окса́на> Бабу́ся вже ро́бить для те́бе подару́нок! = Grandma is already making you a present!
  - id: 6
    say: f> Рукави́ці теж беремо́, а шкарпе́тки купува́ти не тре́ба.
    en: We'll take the mittens too, but there is no need to buy socks.
    ask: What can you cross off the shopping list without buying it?
    right: The socks
    wrong:
      - The mittens
      - The hat
    why: Шкарпе́тки are socks, and не тре́ба says that there is no need. The mittens, рукави́ці, are being bought.
    grammar: modals
  - id: 7
    tiles: Тре́ба <купи́ти ~ те́плу ку́ртку>.
    en: I need to buy a warm jacket.
    also:
      - Те́плу ку́ртку тре́ба купи́ти.
      - Купи́ти тре́ба те́плу ку́ртку.
      - Те́плу ку́ртку купи́ти тре́ба.
      - Тре́ба купи́ти ку́ртку те́плу.
    extra: [те́пла, ку́ртка]
    why: The jacket is what you buy, so те́пла ку́ртка becomes те́плу ку́ртку.
    grammar: accusative
  - id: 14
    tiles: Ця ша́пка мала́. У вас ^є і́нший ро́змір?
    en: This hat is too small. Do you have a different size?
    also:
      - Ця ша́пка мала́. (Є у вас|Є) і́нший ро́змір?
      - Ця ша́пка мала́. І́нший ро́змір (у вас є|є у вас|є)?
      - Ця ша́пка мала́. У вас і́нший ро́змір є?
    extra: [мали́й, і́нша]
    why: Мала́ matches ша́пка, which is feminine, and і́нший matches ро́змір.
  - id: 8
    tiles: Ці сі́рі шкарпе́тки <ко́штують ~ дев'яно́сто гри́вень>.
    en: These grey socks cost ninety hryvnias.
    extra: [ко́штує, сі́ра, ця]
    why: Шкарпе́тки is plural, and so are ці, сі́рі and the verb.
    grammar: plurals
  - id: 11
    type: Де мої́ шкарпе́тки?
    en: Where are my socks?
    also:
      - Мої́ шкарпе́тки де?
      - А де мої́ шкарпе́тки?
    why: The plural of шкарпе́тка ends in -и, and "my" with a plural is мої́.
    mistakes:
      Де моя́ шкарпе́тки: With a plural, моя́ becomes мої́.
    grammar: plurals
  - id: 12
    type: (Я) <(беру́|візьму́) ~ (|цю) сі́ру ша́пку>.
    en: I'll take the grey hat.
    also:
      - (|Цю) Сі́ру ша́пку я (беру́|візьму́).
    why: In a shop the present tense беру́ means "I'll take". The hat is its object, сі́ру ша́пку.
    mistakes:
      Я беру́ сі́ра ша́пка: What you take is the object, so both words end in -у.
    grammar: accusative
  - id: 10
    type: Це пальто́ (ду́же те́пле, хоча́ (|воно́) (|й) легке́|ду́же те́пле, хоч (|воно́) (|й) легке́).
    en: This coat is very warm, although it is light.
    also:
      - Це ду́же те́пле пальто́, (хоча́|хоч) (|воно́) (|й) легке́.
      - (Хоча́|Хоч) це пальто́ (|й) легке́, (|але́) воно́ ду́же те́пле.
    why: Пальто́ is neuter, so "this" is це, and both adjectives end in -е.
    mistakes:
      Цей пальто́ ду́же те́плий, хоча́ легки́й: Nouns in -о are usually neuter, and this one is. It takes це, те́пле and легке́.
  - id: 13
    type: (Мені́ потрі́бні|Мені́ тре́ба|Потрі́бні|Тре́ба) (рукави́ці|рукави́чки) й (|одна́) па́ра шкарпе́ток.
    en: I need mittens and a pair of socks.
    also:
      - (Мені́ тре́ба|Тре́ба) (рукави́ці|рукави́чки) й (|одну́) па́ру шкарпе́ток.
    why: Рукави́ці is plural, so the word is потрі́бні. After па́ра the socks are шкарпе́ток, as after п'ять.
    mistakes:
      Мені́ потрі́бні рукави́ці й па́ра шкарпе́тки: After па́ра, use the same form as after п'ять, шкарпе́ток.
    grammar: plurals
  - id: 9
    dictation: Те́плий шарф і ша́пка.
    en: A warm scarf and a hat.
    why: Те́плий agrees with шарф, which is masculine.
