title: Where does it go?
situation: It is moving day. Taras came for a party, and has been handed the furniture.
grammar: place-prepositions
steps:
  - words: [polytsia, kylym, tumbochka, vaza, derevianyi]
  - id: 1
    meaning: f> Дерев'я́на ту́мбочка стої́ть по́ряд із лі́жком.
    en: The wooden bedside table is next to the bed.
    wrong:
      - The wooden bedside table is opposite the bed.
      - The wooden shelf is next to the bed.
      - The wooden shelf is opposite the bed.
    why: Ту́мбочка is a low cabinet, and по́ряд із takes the instrumental.
  - words: [postavyty, stavyty, vysity, povisyty]
  - pattern: Where, or where to?
    text: "A thing stands, lies or hangs: **стої́ть**, **лежи́ть**, **ви́сить**. To put it there, use **поста́вити**, **покла́сти** or **пові́сити**. After these, на, в, під and за usually take the **accusative**. Над, пе́ред and між usually keep the instrumental."
    examples:
      - Ки́лим лежи́ть під столо́м. = The rug is lying under the table.
      - f> Поклади́ ки́лим під стіл. = Put the rug under the table.
  - id: 2
    listen: Я поста́вив ва́зу на поли́цю.
    en: I put the vase on the shelf.
    wrong:
      - Я поста́вив ва́зу на підло́гу.
      - Я ста́влю ва́зу на поли́цю.
      - Я ста́влю ва́зу на підло́гу.
    why: Поста́вив is one finished action, and на поли́цю says where the vase went.
  - dialogue: Grandma's vase
    lines:
      - Тара́с> Куди́ поста́вити ту́мбочку? Вона́ дерев'я́на, у ме́не вже пле́чі боля́ть! = Where shall I put the bedside table? It's wooden, my shoulders are aching already!
      - Окса́на> У куто́к. А ки́лим поклади́ пе́ред дива́ном. = In the corner. And put the rug in front of the sofa.
      - Том> Я прибра́в коро́бки й пові́сив поли́цю! Мо́жна ста́вити ва́зу? = I've cleared away the boxes and hung the shelf! Can I put the vase up?
      - Окса́на> Поли́ця ^до́бре ви́сить? Це найкра́ща ва́за бабу́сі. = Is the shelf hanging properly? That's Grandma's best vase.
      - Тара́с> Обере́жно, кіт! Він уже́ на поли́ці! = Careful, the cat! He's on the shelf already!
      - Окса́на> Так. Поли́ця на підло́зі, кіт побі́г під лі́жко. А ва́за? = Right. The shelf is on the floor, and the cat has run under the bed. And the vase?
      - Том> У ме́не. На ща́стя, я не встиг її́ поста́вити. = I've got it. Luckily I didn't have time to put it there.
      - Тара́с> Ве́село у вас! А коли́ почне́ться свя́то? = It's fun at your place! And when does the party start?
  - id: 3
    fill: Поста́в ко́шик під _ту́мбочку_.
    en: Put the basket under the bedside table.
    wrong:
      ту́мбочці: Ту́мбочці follows на, for where something is.
      ту́мбочки: Ту́мбочки follows бі́ля.
    why: The basket is going somewhere, so під takes the accusative.
  - id: 4
    fill: Господи́ня дозво́лила _пові́сити_ карти́ну над лі́жком.
    en: The landlady has allowed us to hang a picture above the bed.
    wrong:
      ви́сіти: Ви́сіти is what the picture does once it is up.
      покла́сти: Покла́сти is to lay something flat.
    why: Пові́сити is to put something up so that it hangs.
  - id: 5
    say: f> Писанки́ на поли́ці, між ва́зою та сві́чкою.
    en: The painted eggs are on the shelf, between the vase and the candle.
    ask: Where are the painted eggs?
    right: On the shelf, between the vase and the candle
    wrong:
      - On the shelf, between the vase and the clock
      - On the bedside table, between the vase and the candle
      - On the bedside table, between the vase and the clock
    why: На поли́ці is "on the shelf", and між takes the instrumental twice.
  - id: 6
    tiles: (Я) за́вжди ста́влю буди́льник на ту́мбочку.
    en: I always put the alarm clock on the bedside table.
    extra: [поста́влю, ту́мбочкою]
    why: A habit takes the imperfective ста́вити.
    also:
      - (Я) за́вжди ста́влю на ту́мбочку буди́льник.
      - Буди́льник (я) за́вжди ста́влю на ту́мбочку.
      - На ту́мбочку (я) за́вжди ста́влю буди́льник.
      - (Я) буди́льник за́вжди ста́влю на ту́мбочку.
  - id: 7
    meaning: Навпро́ти лі́жка ви́сить смішне́ фо́то з по́дорожі.
    en: A funny photo from the trip hangs opposite the bed.
    wrong:
      - A funny photo from the trip hangs above the bed.
      - A strange photo from the trip hangs opposite the bed.
      - A strange photo from the trip hangs above the bed.
    why: "Unlike над, навпро́ти takes the genitive: лі́жка."
  - id: 8
    type: Дерев'я́на поли́ця ви́сить над пра́льною маши́ною.
    en: The wooden shelf hangs above the washing machine.
    why: It is already in place, so the verb is ви́сить and над takes the instrumental.
    also:
      - <Дерев'я́на (поли́ця|поли́чка) ~ ви́сить ~ над (пра́льною маши́ною|пра́льною маши́нкою|пра́лкою)>.
  - id: 9
    type: (Я) (поста́вив/поста́вила) ва́зу на підло́гу, (бо|тому́ що) (|там|тут) нема́є поли́ць.
    en: I put the vase on the floor, because there are no shelves.
    why: The vase went somewhere, so на takes the accusative. Нема́є takes the genitive plural.
    also:
      - (Я) <((поста́вив/поста́вила)|ста́влю) ~ ва́зу> на (підло́гу|підло́зі), (бо|тому́ що) <нема́є ~ (поли́ць|поли́чок)>.
      - (Я) ((поста́вив/поста́вила)|ста́влю) ва́зу на підло́гу, (бо|тому́ що) (тут|там) нема́є (поли́ць|поли́чок).
      - (Я) (поста́вив/поста́вила) ва́зу на підло́гу, а́дже (|там|тут) нема́є поли́ць.
    mistakes:
      Я покла́в ва́зу на підло́гу, бо нема́є поли́ць: Покла́сти would lay the vase on its side. To stand it up, use поста́вити.
  - id: 10
    tiles: (Він) поста́вив ту́мбочку в куто́к і ліг.
    en: He put the bedside table in the corner and lay down.
    extra: [покла́в, лягла́]
    why: The table went somewhere, so в takes the accusative, куто́к.
    also:
      - (Він) поста́вив в куто́к ту́мбочку і ліг.
      - Він ту́мбочку поста́вив в куто́к і ліг.
  - id: 11
    dictation: Під ки́лимом я випадко́во знайшо́в копі́йку.
    en: I happened to find a kopiyka under the rug.
    why: This says where it was, so під takes the instrumental.
  - id: 12
    tiles: По́ряд з окре́мим вхо́дом <ви́сить ~ оголо́шення>.
    en: A notice hangs next to the separate entrance.
    extra: [пові́сить, вхід]
    why: По́ряд з takes the instrumental, and so does the adjective.
    also:
      - Оголо́шення <ви́сить ~ по́ряд з окре́мим вхо́дом>.
  - id: 13
    type: Коли́ (ми) переї́хали, (ми) покла́ли ки́лим у (віта́льні|віта́льню).
    en: When we moved in, we laid a rug in the living room.
    why: A rug lies flat, so the verb is покла́сти. The room may be the place, у віта́льні, or the goal, у віта́льню.
    also:
      - Коли́ (ми) (переї́хали|заї́хали|в'ї́хали|засели́лися), (ми|то|) (покла́ли|постели́ли) ((ки́лим|килимо́к) у (віта́льні|віта́льню)|у віта́льні (ки́лим|килимо́к)|у віта́льню ки́лим).
      - (Ми) (покла́ли|постели́ли) ((ки́лим|килимо́к) у (віта́льні|віта́льню)|у віта́льні ки́лим), коли́ (переї́хали|заї́хали).
