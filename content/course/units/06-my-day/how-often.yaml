title: Always or never
situation: Emma and Sofiia share a flat, and disagree about who does the chores.
grammar: adverbs
steps:
  - words: [hotuvaty, prybyraty, shchodnia, zavzhdy]
  - pattern: Who does what, and how often
    text: "Готува́ти loses its **-ва-**, as працюва́ти does: готу́**ю**, готу́**єш**, готу́**є**. Прибира́ти is regular: прибира́**ю**, прибира́**єш**, прибира́**є**. A word for how often usually stands just before the verb."
    examples:
      - f> Я щодня́ готу́ю. = I cook every day.
      - Він за́вжди прибира́є. = He always tidies up.
  - id: 1
    meaning: f> Моя́ ма́ти щодня́ прибира́є.
    en: My mother tidies up every day.
    wrong:
      - My mother cooks every day.
      - My mother is tidying up today.
      - My mother is cooking today.
    why: Щодня́ is built on день and means every day.
  - id: 2
    fill: Бабу́ся _готу́є_ чудо́вий борщ.
    en: Granny makes wonderful borshch.
    wrong:
      готу́ю: Готу́ю goes with я.
      готу́єш: Готу́єш goes with ти.
      готу́ють: Готу́ють goes with вони́.
    why: Бабу́ся is вона́, so the verb is готу́є.
    grammar: first-conjugation
  - id: 3
    tiles: Чому́ за́вжди я прибира́ю?
    also:
      - Чому́ <за́вжди ~ я ~ прибира́ю>?
    en: Why is it always me who tidies up?
    extra: [прибира́є, бо]
    why: За́вжди straight before я puts the weight on "me".
  - words: [chasto, inodi, ridko, nikoly]
  - pattern: Never takes two words
    text: '**Ніко́ли** cannot do the job alone: the verb still needs **не**. The same goes for **нічо́го**, which you know as ["never mind"](lesson:please-sorry) and which literally means "nothing".'
    examples:
      - Я ніко́ли не готу́ю. = I never cook.
      - f> Ти нічо́го не ро́биш! = You don't do anything!
  - id: 4
    listen: Ми ча́сто вече́ряємо ра́зом.
    en: We often have dinner together.
    wrong:
      Ми рі́дко вече́ряємо ра́зом.: Рі́дко means rarely.
      Ми ча́сто обі́даємо ра́зом.: Обі́даємо is having lunch.
      Ми рі́дко обі́даємо ра́зом.: That is "we rarely have lunch together".
    why: Ча́сто means often.
  - id: 5
    say: Я рі́дко готу́ю, але́ ча́сто прибира́ю.
    en: I rarely cook, but I often tidy up.
    ask: Which does he do more?
    right: He tidies up
    wrong:
      - He cooks
    why: Рі́дко goes with готу́ю, and ча́сто with прибира́ю.
  - id: 6
    fill: Тара́с ніко́ли _не_ прибира́є.
    en: Taras never tidies up.
    wrong:
      ні: Ні is the answer "no". Before a verb it is не.
    why: Ніко́ли always needs не before the verb.
    grammar: negation
  - dialogue: Whose turn is it?
    lines:
      - Софі́я> Е́ммо, ти ніко́ли не прибира́єш! = Emma, you never tidy up!
      - Е́мма> Чому́ ніко́ли? І́ноді прибира́ю. = What do you mean, never? Sometimes I do.
      - Софі́я> Ду́же рі́дко! А я прибира́ю щодня́. = Very rarely! And I tidy up every day.
      - Е́мма> Але́ я ча́сто готу́ю. = But I often cook.
      - Софі́я> Що ти готу́єш? = What do you make?
      - Е́мма> Чай. І він за́вжди чудо́вий! = Tea. And it's always wonderful!
      - Софі́я> Ну й хара́ктер! Гара́зд, де твій чай? = You're impossible! All right, where's this tea of yours?
  - id: 7
    meaning: І́ноді я обі́даю вдо́ма.
    en: Sometimes I have lunch at home.
    wrong:
      - I always have lunch at home.
      - Sometimes I have dinner at home.
      - I always have dinner at home.
    why: І́ноді means sometimes, and often opens the sentence.
  - id: 8
    tiles: Сього́дні я нічо́го не роблю́.
    also:
      - <Сього́дні ~ (я)> <нічо́го ~ не роблю́>.
      - (Я) <нічо́го ~ не роблю́> сього́дні.
      - Я нічо́го сього́дні не роблю́.
      - Нічо́го (я) сього́дні не роблю́.
      - (Я) не роблю́ сього́дні нічо́го.
    en: Today I'm not doing anything.
    extra: [ніко́ли, ро́биш]
    why: Нічо́го needs не before the verb, just as ніко́ли does.
    grammar: negation
  - id: 9
    tiles: Рані́ше тут за́вжди було́ кла́сно.
    also:
      - <Рані́ше ~ тут> <за́вжди ~ було́> кла́сно.
      - <Тут ~ за́вжди> було́ кла́сно рані́ше.
      - Рані́ше за́вжди <тут ~ було́> кла́сно.
    en: It always used to be great here.
    extra: [ніко́ли, був]
    why: За́вжди is not a negative word, so there is no не.
  - id: 10
    type: (Я) ніко́ли не сні́даю, бо (|я) <встаю́ ~ пі́зно>.
    also:
      - (Я) <ніко́ли ~ не сні́даю>, (бо|тому́ що) (я) <встаю́ ~ пі́зно>.
    en: I never have breakfast because I get up late.
    why: '"Never" takes two words, ніко́ли and не.'
    mistakes:
      Я ніко́ли сні́даю, бо встаю́ пі́зно: "The verb still needs не: ніко́ли не сні́даю."
    grammar: negation
  - id: 14
    tiles: У ньо́го спокі́йний хара́ктер, але́ не за́вжди.
    also:
      - <У ньо́го ~ хара́ктер> спокі́йний, але́ не за́вжди.
    en: He has a calm personality, but not always.
    extra: [ніко́ли, спокі́йна]
    why: Не за́вжди is "not always", which is far milder than ніко́ли.
  - id: 13
    dictation: Він за́вжди за́йнятий.
    en: He is always busy.
    why: "За́вжди has three consonants in a row: в, ж, д."
  - id: 11
    type: (|Чи) (Ти) <^ча́сто ~ готу́єш>?
    also:
      - (|Чи) Ча́сто ти готу́єш?
      - (|Чи) (Ти) ча́сто готу́єш (ї́сти|ї́жу)?
    en: Do you often cook? (informal)
    why: Готува́ти loses its -ва-, so the ти form is готу́єш.
  - id: 12
    type: (Ми) <(щодня́|щоде́нно|ко́жного дня|ко́жен день) ~ готу́ємо>, (але́|а|проте́) <рі́дко ~ прибира́ємо>.
    also:
      - (Щодня́|Ко́жного дня) ми готу́ємо, (але́|а|проте́) <рі́дко ~ прибира́ємо>.
    en: We cook every day but rarely tidy up.
    why: Щодня́ is one word, and with ми both verbs end in -ємо.
    mistakes:
      Ми сього́дні готу́ємо, але́ рі́дко прибира́ємо: Сього́дні is today. Every day is щодня́.
  - id: 15
    say: Ти ^ча́сто ди́вишся телеві́зор?
    en: Do you often watch television?
    ask: You watch it now and then. What do you answer?
    right: Ні, ті́льки і́ноді.
    wrong:
      - Ні, ніко́ли.
    why: І́ноді is sometimes, and ніко́ли would be never.
