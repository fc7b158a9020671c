title: Boots for spring
situation: The snow is melting, Tom's trainers leak, and he has a presentation tomorrow.
grammar: comparative
steps:
  - words: [cherevyky, choboty, krosivky, tufli, shkira, miakyi]
  - id: 1
    meaning: Мені́ потрі́бні чо́рні ту́флі на співбе́сіду.
    en: I need black shoes for a job interview.
    wrong:
      - I need black boots for a job interview.
      - I need brown shoes for a job interview.
      - I need brown boots for a job interview.
    why: Ту́флі are smart, low shoes.
  - id: 2
    listen: f> Узи́мку я ношу́ чо́боти, а навесні́ — кросі́вки.
    en: In winter I wear boots, and in spring trainers.
    wrong:
      - Узи́мку я ношу́ чо́боти, а навесні́ — ту́флі.
      - Узи́мку я ношу́ череви́ки, а навесні́ — кросі́вки.
      - Узи́мку я ношу́ череви́ки, а навесні́ — ту́флі.
    why: Носи́ти, "to carry", is also the verb for what you usually wear.
    grammar: motion-pairs
  - words: [zavelykyi, zamalyi, zruchnishyi, teplishyi]
  - pattern: The usual ending, -іший
    text: Most adjectives swap **-ий** for **-іший**, so те́плий gives теплі́ший. "Than" can also be **за** with the accusative, and then there is no comma.
    examples:
      - Пальто́ теплі́ше за ку́ртку. = A coat is warmer than a jacket.
      - f> Кросі́вки зручні́ші за ту́флі. = Trainers are more comfortable than shoes.
  - dialogue: The right pair
    lines:
      - Том> За́втра в ме́не презента́ція, а кросі́вки зно́ву мо́крі. = I have a presentation tomorrow, and my trainers are wet again.
      - Продавчи́ня> Примі́ряйте ці ту́флі. На них зни́жка. = Try on these shoes. There's a discount on them.
      - Том> Замалі́. А бі́льший ро́змір ^є? = Too small. Is there a bigger size?
      - Продавчи́ня> Ті́льки череви́ки. Вони́ доро́жчі, але́ шкі́ра ду́же м'яка́. = Only the ankle boots. They cost more, but the leather is very soft.
      - Том> О, ці зручні́ші! І теплі́ші. Я ви́брав! = Oh, these are more comfortable! And warmer. I have chosen!
      - Продавчи́ня> Чудо́во. А де бу́де ва́ша презента́ція? = Wonderful. And where will your presentation be?
      - Том> Онла́йн. Але́ я бу́ду зна́ти, що вони́ на мені́. = Online. But I will know that I have them on.
  - id: 3
    fill: Ця ку́ртка теплі́ша за _мою́_.
    en: This jacket is warmer than mine.
    wrong:
      моя́: Моя́ would follow ніж.
      моє́ї: Моє́ї is the genitive, and за needs the accusative.
    why: За meaning "than" takes the accusative, мою́.
  - id: 4
    fill: Маршру́т че́рез міст _зручні́ший_, ніж цей.
    en: The route over the bridge is more convenient than this one.
    wrong:
      зру́чний: Зру́чний is just "convenient". Ніж needs a comparative.
      зручні́ша: Зручні́ша is feminine, and маршру́т is masculine.
      зру́чна: Зру́чна is feminine, and is just "convenient".
    why: Зру́чний becomes зручні́ший, with the stress on -і-.
  - id: 5
    tiles: <Ці ту́флі ~ мені́> замалі́.
    also:
      - <Ці ту́флі ~ замалі́ мені́>.
      - Мені́ замалі́ ці ту́флі.
    en: These shoes are too small for me.
    extra: [мене́, замали́й]
    why: The person whom they do not fit is in the dative, мені́.
    grammar: dative
    culture: sizes-and-receipts
  - id: 6
    fill: Я за́вжди вибира́ю взуття́ з м'яко́ї _шкі́ри_.
    en: I always choose footwear made of soft leather.
    wrong:
      шкі́рою: З with the instrumental means "with".
    why: What something is made of is з with the genitive.
    grammar: genitive
  - id: 7
    fill: Допоможі́ть мені́ _ви́брати_ ту́флі на конфере́нцію.
    en: Help me choose shoes for a conference.
    wrong:
      ви́беру: Ви́беру is "I will choose". After допоможі́ть you need the infinitive.
    why: One choice to be made is the perfective ви́брати.
    grammar: aspect
  - id: 8
    tiles: У кросі́вках зру́чно води́ти автомобі́ль.
    also:
      - <У кросі́вках ~ зру́чно ~ (води́ти автомобі́ль|автомобі́ль води́ти)>.
    en: It is comfortable to drive a car in trainers.
    extra: [кросі́вки, зру́чний]
    why: What you wear is у with the locative, here in the plural.
    grammar: plural-cases
  - id: 9
    type: Череви́ки теплі́ші (за|ніж|ані́ж) кросі́вки, (але́|проте́|одна́к) (вони́) доро́жчі.
    also:
      - Череви́ки теплі́ші (за кросі́вки|ніж кросі́вки|від кросі́вок), (але́|проте́|одна́к|зате́) (вони́) (доро́жчі|ко́штують доро́жче|ко́штують бі́льше).
    en: Ankle boots are warmer than trainers, but they are more expensive.
    why: Both comparatives are plural. Кросі́вки looks the same after за and after ніж.
    mistakes:
      Череви́ки те́плі за кросі́вки, але́ вони́ доро́жчі: Те́плі is just "warm". To compare, add -іш-, as in теплі́ші.
  - id: 10
    type: Ці чо́боти завели́кі. У вас ^є ме́нший ро́змір?
    also:
      - Ці (чо́боти|череви́ки) (|мені́) (завели́кі|зана́дто вели́кі|на́дто вели́кі). (|Чи) (у вас є|є у вас|є|ма́єте|ви ма́єте) (ме́нший ро́змір|ро́змір ме́нший).
    en: These boots are too big. Do you have a smaller size? (polite)
    why: Завели́кі is plural like чо́боти, and ме́нший is masculine like ро́змір.
  - id: 11
    type: Це до́рого, (але́|проте́|одна́к) шкі́ра ду́же м'яка́.
    also:
      - (Це) (до́рого|ко́штує до́рого|до́рого ко́штує), (але́|проте́|одна́к|зате́) шкі́ра ду́же м'яка́.
      - (Він дороги́й|Вона́ дорога́|Воно́ дороге́), (але́|проте́|зате́) шкі́ра ду́же м'яка́.
    en: It is expensive, but the leather is very soft.
    why: До́рого judges the price, and м'яка́ agrees with шкі́ра.
    grammar: adjectives
  - id: 12
    dictation: Де́шево, але́ ходи́ти в них ва́жко.
    en: They are cheap, but it is hard to walk in them.
    why: Де́шево is stressed on its first syllable.
    grammar: adverbs
  - id: 13
    say: f> Ці чо́боти деше́вші, але́ вони́ мені́ завели́кі.
    en: These boots are cheaper, but they are too big for me.
    ask: What does she say about the boots?
    right: Cheaper, but too big
    wrong:
      - Cheaper, but too small
      - Warmer, but too big
      - Warmer, but too small
    why: За- in front of вели́кі means "too".
