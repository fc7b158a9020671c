title: The viewing
situation: The landlady shows Tom and Oksana round the flat with the cat.
grammar: place-prepositions
steps:
  - words: [hospodar, hospodynia, pidloha, stelia, dakh]
  - id: 1
    meaning: f> Господи́ня поми́ла підло́гу й відчини́ла вікно́.
    en: The landlady washed the floor and opened the window.
    wrong:
      - The landlady washed the ceiling and opened the window.
      - The landlord washed the floor and opened the window.
      - The landlord washed the ceiling and opened the window.
    why: Господи́ня is the woman, and підло́га is the floor that you walk on.
    grammar: past-aspect
  - words: [nad, mizh, kutok, poriad, pralna-mashyna]
  - pattern: Above, below and between
    text: "**Над** (above), **під** (under), **пе́ред** (in front of), **за** (behind) and **між** (between) all take the **instrumental** to say where something is. So does **по́ряд з** (next to)."
    examples:
      - Ла́мпа над столо́м, а кіт під столо́м. = The lamp is above the table, and the cat is under the table.
      - f> Крі́сло між ша́фою та вікно́м. = The armchair is between the wardrobe and the window.
  - id: 2
    listen: Годи́нник над ша́фою.
    en: The clock is above the wardrobe.
    wrong:
      - Годи́нник над ла́мпою.
      - Годи́нник під ша́фою.
      - Годи́нник під ла́мпою.
    why: Над is above, and під is under. They take the same ending.
  - dialogue: Who is in charge here?
    lines:
      - "Господи́ня> Це віта́льня: висо́ка сте́ля, нова́ підло́га. Над ва́ми ті́льки дах. = This is the living room: a high ceiling, a new floor. There is only the roof above you."
      - Окса́на> Яка́ за́тишна! А де пра́льна маши́на? = How cosy! And where is the washing machine?
      - "Господи́ня> На ку́хні, між холоди́льником і вікно́м. А за буди́нком трава́, дере́ва — приро́да! = In the kitchen, between the fridge and the window. And behind the building there's grass, trees: nature!"
      - Том> А що це в кутку́, по́ряд із крі́слом? = And what's that in the corner, next to the armchair?
      - Господи́ня> Ко́шик. У ньо́му що́йно проки́нувся госпо́дар. = A basket. The master of the house has just woken up in it.
      - Том> Ви́бачте, я, мабу́ть, не почу́в. Ваш чолові́к? = Sorry, I don't think I caught that. Your husband?
      - Господи́ня> Кіт! В оголо́шенні господи́ня я, але́ головни́й тут він. І ви йому́ сподо́балися. = The cat! In the advert I am the landlady, but he is in charge here. And he likes you.
  - id: 3
    fill: Над _віта́льнею_ нема́є кварти́р, ті́льки дах.
    en: There are no flats above the living room, only the roof.
    wrong:
      віта́льні: Віта́льні follows у or бі́ля.
      віта́льню: Віта́льню is the accusative.
    why: Над takes the instrumental, where -я becomes -ею.
  - id: 4
    say: Укриття́ по́ряд, між шко́лою та апте́кою.
    en: The shelter is nearby, between the school and the pharmacy.
    ask: Where is the shelter?
    right: Between the school and the pharmacy
    wrong:
      - Between the school and the library
      - Between the theatre and the pharmacy
      - Between the theatre and the library
    why: Both nouns after між are in the instrumental.
  - id: 5
    fill: Кіт з'їв ри́бу й засну́в за _дива́ном_.
    en: The cat ate the fish and fell asleep behind the sofa.
    wrong:
      дива́ні: Дива́ні follows на.
      дива́нами: Дива́нами is the plural.
    why: За means "behind" when the instrumental follows.
  - id: 6
    tiles: Пра́льна маши́на <стої́ть ~ у кутку́>.
    en: The washing machine stands in the corner.
    extra: [куто́к, лежи́ть]
    why: Куто́к drops its о, and its locative ends in -у.
    also:
      - У кутку́ <стої́ть ~ пра́льна маши́на>.
    grammar: locative
  - id: 7
    type: Госпо́дар (живе́|ме́шкає) по́ряд, (а|і) над на́ми (ті́льки|лише́) дах.
    en: The landlord lives nearby, and above us there is only the roof.
    why: Над takes the instrumental, so ми becomes на́ми.
    also:
      - (Госпо́дар|Вла́сник|Хазя́їн) (живе́|ме́шкає) (по́ряд|по́руч|бли́зько|недале́ко|неподалі́к|поблизу́), (а|і) над на́ми (|є) (ті́льки|лише́) дах.
      - Орендода́вець (живе́|ме́шкає) (по́ряд|по́руч|бли́зько|недале́ко|неподалі́к|поблизу́), (а|і) над на́ми (ті́льки|лише́) дах.
    mistakes:
      Госпо́дар живе́ по́ряд, а над нас ті́льки дах: "To say where something is, над takes the instrumental: над на́ми."
  - id: 8
    tiles: Господи́ня прибра́ла віта́льню й поми́ла підло́гу.
    en: The landlady tidied the living room and washed the floor.
    extra: [поми́в, підло́гою]
    why: Both jobs are done, and both objects are in the accusative.
    also:
      - Господи́ня поми́ла підло́гу й прибра́ла віта́льню.
      - Господи́ня віта́льню прибра́ла й підло́гу поми́ла.
    grammar: past-aspect
  - id: 9
    fill: Між підло́гою та _сте́лею_ три ме́три.
    en: It is three metres between the floor and the ceiling.
    wrong:
      сте́лі: Сте́лі follows на or до.
      сте́ля: Both nouns after між need the instrumental.
    why: Між governs both nouns, so сте́ля becomes сте́лею.
  - id: 10
    type: Кіт спить між (лі́жком і стіно́ю|стіно́ю і лі́жком).
    en: The cat sleeps between the bed and the wall.
    why: Both лі́жко and стіна́ go into the instrumental after між.
    also:
      - <(Кіт|Кі́шка) ~ спить ~ (між|по́між) лі́жком і стіно́ю>.
    mistakes:
      Кіт спить між лі́жком і стіна́: Між governs both nouns, so стіна́ becomes стіно́ю.
  - id: 11
    meaning: Навпро́ти оренду́є кварти́ру акто́р. Він пі́зно ляга́є.
    en: An actor rents the flat opposite. He goes to bed late.
    wrong:
      - An actor rents the flat opposite. He gets up late.
      - An actor rents the flat below. He goes to bed late.
      - An actor rents the flat below. He gets up late.
    why: With no noun after it, навпро́ти means "across the way".
  - id: 12
    dictation: f> Пе́ред буди́нком стої́ть жива́ яли́нка.
    en: There is a real Christmas tree in front of the building.
    why: Пе́ред takes the instrumental. A real tree is a "living" one.
  - id: 13
    type: Господи́ня (розповіла́|розказа́ла) нам про умо́ви, а по́тім (віддала́|дала́|передала́) ключі́.
    en: The landlady told us about the terms, and then handed over the keys.
    why: Two finished steps, so two perfectives.
    also:
      - (Господи́ня|Вла́сниця|Хазя́йка) ((розповіла́|розказа́ла) (|нам) про|нам (розповіла́|розказа́ла) про) умо́ви, (а по́тім|і по́тім|а тоді́) (віддала́|дала́|передала́) (|нам) ключі́.
      - Господи́ня (розповіла́|розказа́ла) (|нам) про умо́ви, (а по́тім|і по́тім|а тоді́) вручи́ла (|нам) ключі́.
    grammar: past-aspect
