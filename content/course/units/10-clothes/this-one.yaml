title: This one or that one?
situation: Tom packed for August, and now it is September. He asks a shop assistant to show him a jumper.
grammar: this-that
steps:
  - words: [odiah, futbolka, svetr, tsei, toi]
  - pattern: This and that
    text: '**Цей** (this) and **той** (that) agree with their noun, as мій does. The feminine forms are **ця** and **та**, the neuter **це** and **те**, the plural **ці** and **ті**. On their own they mean "this one" and "that one".'
    examples:
      - Цей светр нови́й, а той стари́й. = This jumper is new, and that one is old.
      - Ця футбо́лка моя́, а та твоя́. = This T-shirt is mine, and that one is yours.
      - Цей чолові́к — учи́тель, а та жі́нка — журналі́стка. = This man is a teacher, and that woman is a journalist.
      - Ці све́три дорогі́, а ті деше́ві. = These jumpers are expensive, and those are cheap.
  - id: 1
    meaning: Цей о́дяг нови́й.
    en: These clothes are new.
    wrong:
      - Those clothes are new.
      - These clothes are old.
      - Those clothes are old.
    why: О́дяг is masculine and singular, so it takes цей even though English says "these".
  - id: 2
    listen: Той светр дороги́й.
    en: That jumper is expensive.
    wrong:
      - Цей светр дороги́й.
      - Той светр деше́вий.
      - Цей светр деше́вий.
    why: Той points to something further away, and цей to something at hand.
  - id: 3
    fill: Скі́льки ко́штує _ця_ футбо́лка?
    en: How much is this T-shirt?
    wrong:
      цей: Цей goes with masculine nouns, such as светр.
      ці: Ці means "these" and needs a plural.
      це: Before a noun, це goes only with the neuter.
    why: Футбо́лка is feminine, so "this" is ця.
  - words: [pokazaty, inshyi, prodavets, prodavchynia]
  - pattern: Show me that one
    text: To see something, say **покажі́ть**, the polite request form of показа́ти. What you want to see is the object, so the feminine ця, та and і́нша become **цю**, **ту** and **і́ншу**. With masculine things nothing changes.
    examples:
      - Покажі́ть, будь ла́ска, той светр. = Show me that jumper, please.
      - Я хо́чу цю футбо́лку, а не ту. = I want this T-shirt, not that one.
      - Покажі́ть і́ншу футбо́лку. = Show me a different T-shirt.
  - id: 4
    say: Ви́бачте, ви продаве́ць?
    en: Excuse me, are you a shop assistant?
    ask: Which reply fits?
    right: Ні, я тут не працю́ю.
    wrong:
      - Ні, я тут не живу́.
      - Ні, я тут не обі́даю.
    why: Продаве́ць is someone who sells things, so you are being asked whether you work here. A woman is продавчи́ня.
    grammar: questions
  - id: 5
    fill: Покажі́ть, будь ла́ска, _ту_ футбо́лку.
    en: Show me that T-shirt, please.
    wrong:
      та: Та goes with футбо́лка. Here the T-shirt is the object, футбо́лку.
      цю: Цю has the right ending, but it means "this".
      ця: Ця means "this", and is not the object form.
    why: As the object, та футбо́лка becomes ту футбо́лку. Both words change.
    grammar: accusative
  - dialogue: The one on the top shelf
    lines:
      - Продавчи́ня> До́брий день! Що ви шука́єте? = Hello! What are you looking for?
      - Том> Светр. Допоможі́ть, будь ла́ска, бо в ме́не є ті́льки футбо́лки. = A jumper. Please help me, because I only have T-shirts.
      - Продавчи́ня> Ось цей ду́же га́рний. = This one here is very nice.
      - Том> А ^мо́жете показа́ти і́нший? Той, зеле́ний. = Could you show me a different one? That one, the green one.
      - Продавчи́ня> Той не мо́жу. = I can't show you that one.
      - Том> Чому́? = Why not?
      - Продавчи́ня> Бо це мій светр! = Because it is my jumper!
  - id: 6
    say: f> Той не мо́жу, бо це мій светр!
    en: I can't show you that one, because it is my jumper!
    ask: Why does she refuse to show the jumper?
    right: It is hers
    wrong:
      - It is old
      - It is dirty
    why: Це мій светр is a whole sentence, "it is my jumper". This це never changes for gender.
  - id: 7
    tiles: (Ви) ^мо́жете показа́ти і́нший светр?
    en: Can you show me a different jumper?
    also:
      - (Ви) мо́жете і́нший светр показа́ти?
      - Мо́жете ви показа́ти і́нший светр?
      - І́нший светр (ви) мо́жете показа́ти?
    extra: [і́нша, цю]
    why: Мо́жете is followed by the infinitive показа́ти. Ukrainian needs no word for "me" here.
    grammar: modals
  - id: 8
    tiles: Ця продавчи́ня <гово́рить ~ англі́йською>.
    en: This shop assistant speaks English.
    also:
      - Англі́йською гово́рить ця продавчи́ня.
    extra: [цей, цю]
    why: Продавчи́ня is feminine and is the one speaking, so she takes ця.
  - id: 15
    tiles: Та футбо́лка <ко́штує ~ ти́сячу дві́сті гри́вень>.
    en: That T-shirt costs one thousand two hundred hryvnias.
    extra: [ту, три́ста]
    why: The T-shirt is the subject, so it is та футбо́лка. The price is the object, so ти́сяча becomes ти́сячу.
    grammar: numbers
  - id: 9
    dictation: Де продаве́ць?
    en: Where is the shop assistant?
    why: Продаве́ць ends in a soft ц, written -ць.
    grammar: questions
  - id: 10
    type: (Я) <хо́чу ~ цю футбо́лку>.
    en: I want this T-shirt.
    also:
      - Цю футбо́лку я хо́чу.
      - (Я) хо́чу (оцю́|ось цю) футбо́лку.
    why: The T-shirt is what you want, so ця футбо́лка becomes цю футбо́лку.
    mistakes:
      Я хо́чу ця футбо́лку: Ця has to change along with its noun, to цю.
      Я хо́чу цю футбо́лка: After хо́чу, футбо́лка becomes футбо́лку.
    grammar: accusative
  - id: 11
    type: Скі́льки <ко́штує ~ той (светр|дже́мпер)>?
    en: How much is that jumper?
    also:
      - Той (светр|дже́мпер) скі́льки ко́штує?
      - Почо́му той (светр|дже́мпер)?
      - Скі́льки ко́штує (ото́й|он той) светр?
      - Скі́льки той светр?
      - Яка́ ціна́ того́ све́тра?
      - <Почі́м ~ той (светр|дже́мпер)>?
    why: Светр is masculine, so "that" is той.
    mistakes:
      Скі́льки ко́штує те светр: Те is neuter. Светр needs той.
  - id: 14
    type: (Мені́ потрі́бен|Мені́ потрі́бний|Мені́ тре́ба|Потрі́бен|Тре́ба) (светр|дже́мпер), (але́|а) цей (ду́же дороги́й|ко́штує ду́же до́рого).
    en: I need a jumper, but this one is very expensive.
    why: Цей on its own is "this one". It is masculine because it stands for светр, and so is потрі́бен.
    mistakes:
      Мені́ потрі́бен светр, але́ це ду́же дороги́й: "\"This one\" stands for светр, so it is цей."
  - id: 12
    type: (У|Чи у) вас ^є і́нша футбо́лка?
    en: Do you have a different T-shirt? (polite)
    also:
      - (|Чи) Є (у вас|) і́нша футбо́лка?
      - (|Чи) (Ви) ма́єте і́ншу футбо́лку?
      - І́нша футбо́лка (у вас є|є у вас)?
      - У вас і́нша футбо́лка є?
      - І́нша футбо́лка є?
      - (|Чи) Ма́єте ви і́ншу футбо́лку?
      - (У вас нема́є|Чи нема́є у вас) і́ншої футбо́лки?
    why: After у вас є the thing keeps its dictionary form, and і́нша agrees with it.
    mistakes:
      У вас є і́ншу футбо́лку: After є the ending stays as it is, і́нша футбо́лка.
    grammar: having
  - id: 13
    say: f> Цей светр ко́штує дев'ятсо́т гри́вень, а той — лише́ шістсо́т.
    en: This jumper costs nine hundred hryvnias, and that one only six hundred.
    ask: What does the jumper further away from her cost?
    right: 600 hryvnias
    wrong:
      - 900 hryvnias
      - 700 hryvnias
      - 800 hryvnias
    why: Той is the one further away, and it costs шістсо́т. The one at hand, цей, costs дев'ятсо́т.
    grammar: numbers
