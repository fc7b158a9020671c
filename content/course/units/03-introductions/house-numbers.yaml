title: Which number is it?
situation: Tom and Taras walk down a dark street, reading out the house numbers in search of a friend's address.
grammar: numbers
steps:
  - words: [desiat, odynadtsiat, dvanadtsiat, trynadtsiat, chotyrnadtsiat]
  - pattern: One on ten
    text: From eleven to nineteen, say the digit and add **-на́дцять**, which once meant "on ten". The stress is always on **-на́-**. Some digits are trimmed a little, so чоти́ри gives чотирна́дцять, and a final ь drops out.
    examples:
      - два, двана́дцять = two, twelve
      - три, трина́дцять = three, thirteen
      - Ось но́мер де́сять. = Here is number ten.
  - id: 1
    meaning: Це но́мер двана́дцять.
    en: This is number twelve.
    wrong: [This is number thirteen., This is number fourteen.]
    why: Два and -на́дцять make двана́дцять, two on ten.
  - id: 2
    listen: Де но́мер трина́дцять?
    en: Where is number thirteen?
    wrong: [Де но́мер чотирна́дцять?, Це но́мер трина́дцять?, Це но́мер чотирна́дцять?]
    why: These numbers all end alike, so listen to the start. Трина́дцять starts with три.
  - id: 3
    fill: Не де́сять, а _одина́дцять_.
    en: Not ten, but eleven.
    wrong:
      двана́дцять: Двана́дцять is twelve.
      трина́дцять: Трина́дцять is thirteen.
    why: Оди́н and -на́дцять share one н in одина́дцять.
  - words: [piatnadtsiat, shistnadtsiat, simnadtsiat, visimnadtsiat, deviatnadtsiat]
  - id: 4
    say: f> Це шко́ла но́мер шістна́дцять.
    en: This is school number sixteen.
    ask: Which school is it?
    right: Number 16
    wrong: [Number 15, Number 17]
    why: Шістна́дцять starts with шість, although its first т is silent. Ukrainian schools usually go by a number.
  - id: 5
    listen: Ка́са но́мер вісімна́дцять.
    en: Ticket window number eighteen.
    wrong: [Ка́са но́мер сімна́дцять., Ка́са но́мер дев'ятна́дцять.]
    why: Вісімна́дцять has one more syllable in front than сімна́дцять, just as ві́сім has.
  - dialogue: The wrong side of the street
    lines:
      - Том> Ну, де твій друг? Це дале́ко? = So, where is your friend? Is it far?
      - Тара́с> Ні, зо́всім бли́зько. Но́мер дев'ятна́дцять. = No, it's really close. Number nineteen.
      - Том> Ось де́сять, двана́дцять, чотирна́дцять… = Here are ten, twelve, fourteen…
      - Тара́с> Шістна́дцять, вісімна́дцять… Стоп! А це вже кіо́ск. = Sixteen, eighteen… Stop! And this one is a kiosk.
      - Том> Ага́! Одина́дцять і трина́дцять — там! = Aha! Eleven and thirteen are over there!
      - Тара́с> Обере́жно, маши́на! Так, п'ятна́дцять, сімна́дцять… = Careful, a car! Right, fifteen, seventeen…
      - Том> Ось дев'ятна́дцять! Але́ це полі́ція. = Here is nineteen! But it's the police.
      - Тара́с> Ой, ви́бач. Не дев'ятна́дцять, а де́в'ять. = Oops, sorry. Not nineteen, but nine.
  - id: 6
    say: Ой, ви́бач. Не дев'ятна́дцять, а де́в'ять.
    en: Oops, sorry. Not nineteen, but nine.
    ask: Which is the right house?
    right: Number 9
    wrong: [Number 19]
    why: Не rules out дев'ятна́дцять, and а brings in the right number, де́в'ять.
  - id: 7
    tiles: Стоп! Ось но́мер п'ятна́дцять.
    en: Stop! Here is number fifteen.
    extra: [п'ять, дев'ятна́дцять]
    why: П'ять loses its ь in п'ятна́дцять, but keeps the apostrophe.
  - id: 8
    fill: Апте́ка — це но́мер _чотирна́дцять_.
    en: The pharmacy is number fourteen.
    wrong:
      чоти́ри: Чоти́ри is just four.
      трина́дцять: Трина́дцять is thirteen.
      три: Три is three.
    why: Чоти́ри loses its last vowel in чотирна́дцять.
  - id: 9
    type: <Де ~ но́мер де́сять>?
    also:
      - Де (|тут) (|буди́нок) но́мер де́сять?
      - Де (|тут) деся́тий (но́мер|буди́нок)?
      - А де (|тут) но́мер де́сять?
    en: Where is number ten?
    why: The number follows но́мер, as in English.
    mistakes:
      Де но́мер де́в'ять: Де́в'ять, with в, is nine. Ten is де́сять.
  - id: 10
    tiles: Ви́бачте, но́мер сімна́дцять дале́ко?
    also:
      - Ви́бачте, дале́ко но́мер сімна́дцять?
      - Но́мер сімна́дцять дале́ко, ви́бачте?
    en: Excuse me, is number seventeen far? (polite)
    extra: [вісімна́дцять, бли́зько]
    why: Сім and -на́дцять make сімна́дцять, with nothing trimmed.
  - id: 11
    dictation: Ось но́мер одина́дцять.
    en: Here is number eleven.
    why: The д of -дцять melts into the ц, but it is always written.
  - id: 12
    type: (Це) п'ятна́дцять чи шістна́дцять?
    also:
      - Це но́мер п'ятна́дцять чи шістна́дцять?
      - (Це) шістна́дцять чи п'ятна́дцять?
      - То п'ятна́дцять чи шістна́дцять?
    en: Is that fifteen or sixteen?
    why: Both numbers drop the ь of their digit, and шістна́дцять keeps a т that you do not hear.
    mistakes:
      Це п'ять чи шість: Those are five and six. Add -на́дцять to each.
  - id: 13
    say: f> Де́сять і ві́сім.
    en: Ten and eight.
    ask: Add the two numbers up.
    right: вісімна́дцять
    wrong:
      шістна́дцять: That is ten and шість.
      дев'ятна́дцять: That is ten and де́в'ять.
    why: Ві́сім on ten is вісімна́дцять, eighteen.
  - id: 14
    tiles: Це дев'ятна́дцять, а не двана́дцять.
    also:
      - Це не двана́дцять, а дев'ятна́дцять.
      - Це дев'ятна́дцять, не двана́дцять.
    en: This is nineteen, not twelve.
    extra: [де́в'ять, чи]
    why: The two are easy to mix up. Дев'ятна́дцять has де́в'ять in it, and двана́дцять has два.
