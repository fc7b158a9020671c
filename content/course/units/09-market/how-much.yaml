title: How much is it?
situation: Tom asks the price of a few small things and counts his change.
grammar: numbers
steps:
  - words: [koshtuvaty, hryvnia, paket, kopiika, lyshe]
  - pattern: Asking the price
    text: "Ask **скі́льки ко́штує** about one thing and **скі́льки ко́штують** about several. In the answer, the last word of the number picks the form: одна́ **гри́вня**, дві, три or чоти́ри **гри́вні**, and otherwise **гри́вень**."
    examples:
      - Скі́льки ко́штує паке́т? = How much is a bag?
      - Два́дцять дві гри́вні. = Twenty-two hryvnias.
      - Три́дцять гри́вень. = Thirty hryvnias.
  - id: 1
    meaning: Паке́т ко́штує три гри́вні.
    en: A bag costs three hryvnias.
    wrong:
      - A bag costs thirty hryvnias.
      - A pie costs three hryvnias.
      - A pie costs thirty hryvnias.
    why: Паке́т is a carrier bag, and три is followed by гри́вні.
    culture: hryvnia
  - id: 2
    fill: Скі́льки _ко́штують_ гру́ші?
    en: How much are the pears?
    wrong:
      ко́штує: Ко́штує is for one thing.
      купу́ють: Купу́ють is "they buy".
      купу́є: Купу́є is "buys".
    why: Гру́ші is plural, so the verb is ко́штують.
    grammar: plurals
  - id: 3
    fill: Хліб ко́штує три́дцять _гри́вень_.
    en: The bread costs thirty hryvnias.
    wrong:
      гри́вні: Гри́вні follows дві, три and чоти́ри, but not три́дцять.
      копійо́к: Копійо́к is kopiikas, the small coins.
      копі́йки: Копі́йки is kopiikas, after дві, три or чоти́ри.
    why: Round tens take the genitive plural, гри́вень.
  - id: 4
    fill: Ось два́дцять чоти́ри _гри́вні_.
    en: Here is twenty-four hryvnias.
    wrong:
      гри́вень: Гри́вень would follow два́дцять alone. Here the last word is чоти́ри.
    why: Only the last word of the number counts, and чоти́ри takes гри́вні.
  - id: 5
    type: Скі́льки <(це) ~ ко́штує>?
    en: How much does this cost?
    also:
      - Це скі́льки ко́штує?
      - Скі́льки воно́ ко́штує?
      - (Почі́м|По чо́му|По скі́льки) це?
      - Скі́льки за це?
      - Яка́ ціна́?
    why: Це is one thing, so the verb is ко́штує. Point at anything and it works.
    mistakes:
      Як бага́то це ко́штує: '"How much" is a single word, скі́льки.'
    grammar: questions
  - dialogue: Small change
    lines:
      - Том> Скі́льки ко́штує лимо́н? = How much is a lemon?
      - Продаве́ць> Вели́кий — дев'ятна́дцять гри́вень, мале́нький — шістна́дцять. = A big one is nineteen hryvnias, and a small one is sixteen.
      - Том> Мале́нький, будь ла́ска. А паке́т? = A small one, please. And a bag?
      - Продаве́ць> Лише́ дві гри́вні. Ра́зом вісімна́дцять, без копійо́к. = Only two hryvnias. That is eighteen altogether, and no kopiikas.
      - Том> Ви́бачте, сімна́дцять чи вісімна́дцять? = Sorry, seventeen or eighteen?
      - Продаве́ць> Для вас — сімна́дцять. Ви до́бре гово́рите украї́нською! = For you, seventeen. You speak Ukrainian well!
  - id: 6
    say: Ра́зом вісімна́дцять гри́вень.
    en: That is eighteen hryvnias altogether.
    ask: You hand over twenty. What change should you get?
    right: Дві гри́вні.
    wrong:
      - Три гри́вні.
      - Чоти́ри гри́вні.
    why: Ві́сім plus -на́дцять is eighteen, which leaves two. Гри́вня is feminine, so it is дві.
    culture: hryvnia
  - id: 7
    listen: Сімна́дцять гри́вень.
    en: Seventeen hryvnias.
    wrong:
      - Вісімна́дцять гри́вень.
      - Сімна́дцять копійо́к.
      - Вісімна́дцять копійо́к.
    why: "Listen to the very start: сім- is seven, and вісім- is eight."
  - id: 8
    say: Вода́ ко́штує дев'ятна́дцять гри́вень.
    en: The water costs nineteen hryvnias.
    ask: Which price tag is on the water?
    right: ₴19
    wrong:
      - ₴12
      - ₴15
      - ₴16
    why: Де́в'ять plus -на́дцять is nineteen.
  - id: 9
    tiles: <Лимо́н ~ ко́штує> лише́ шістна́дцять гри́вень.
    en: A lemon costs only sixteen hryvnias.
    also:
      - Лише́ шістна́дцять гри́вень ко́штує лимо́н.
      - Лимо́н лише́ шістна́дцять гри́вень ко́штує.
    extra: [гри́вні, ко́штують, шість]
    why: One lemon takes ко́штує, and every number in -надцять takes гри́вень. Лише́ is another word for ті́льки.
  - id: 11
    type: Скі́льки <ко́штують ~ я́блука>?
    en: How much are the apples?
    also:
      - Я́блука скі́льки ко́штують?
      - (По скі́льки|По чо́му|Почі́м) я́блука?
      - Скі́льки ко́штують ці я́блука?
      - Яка́ ціна́ (я́блук|на я́блука)?
      - Скі́льки за я́блука?
    why: Я́блука is plural, so the verb ends in -ють.
    mistakes:
      Скі́льки ко́штує я́блука: With several things, the verb is ко́штують.
    grammar: plurals
  - id: 10
    tiles: Ва́ша ре́шта — два́дцять одна́ гри́вня.
    en: Your change is twenty-one hryvnias.
    also:
      - Ре́шта ва́ша — два́дцять одна́ гри́вня.
      - Два́дцять одна́ гри́вня — ва́ша ре́шта.
    extra: [оди́н, гри́вень]
    why: The number ends in одна́, so the noun is singular, even though there are twenty-one.
  - id: 12
    type: (Ось|От|Ось вам|Трима́йте|Візьмі́ть|Тут) два́дцять гри́вень (і|) п'ятдеся́т копійо́к.
    en: Here is twenty hryvnias and fifty kopiikas.
    why: "Два́дцять and п'ятдеся́т both take the genitive plural: гри́вень, копійо́к."
    mistakes:
      Ось два́дцять гри́вні і п'ятдеся́т копійо́к: Гри́вні only follows дві, три and чоти́ри. After два́дцять it is гри́вень.
      Ось двана́дцять гри́вень і п'ятдеся́т копійо́к: Двана́дцять is twelve. Twenty is два́дцять.
  - id: 13
    dictation: Три́дцять п'ять гри́вень.
    en: Thirty-five hryvnias.
    why: The tens and the units are two separate words, and п'ять takes гри́вень.
  - id: 14
    type: Скі́льки ко́штують (буря́к|буряки́) і капу́ста?
    en: How much are the beetroot and the cabbage?
    also:
      - (Скі́льки ко́штують|Скі́льки ко́штує|Почі́м|По чо́му|По скі́льки) (буря́к і капу́ста|буряки́ й капу́ста|капу́ста й буря́к)?
      - Буря́к і капу́ста (скі́льки ко́штують|почі́м)?
    why: "Two things together make the verb plural: ко́штують."
    grammar: plurals
  - id: 15
    say: f> Паке́т тре́ба?
    en: Do you need a bag?
    ask: You have brought your own. What do you answer?
    right: Ні, дя́кую, у ме́не є су́мка.
    wrong:
      - Так, дя́кую, да́йте оди́н паке́т.
    why: You will hear this at every till. Паке́т is the shop's bag, and су́мка is the one you bring.
    grammar: questions
