title: What is your number?
situation: Tom has a new Ukrainian SIM card, and Taras takes down the number digit by digit.
grammar: numbers
steps:
  - words: [nul, odyn, dva, try, chotyry]
  - id: 1
    meaning: Оди́н, два, три!
    en: One, two, three!
    wrong: ["Three, two, one!", "Two, three, four!"]
    why: Два and три are cousins of "two" and "three". Оди́н is stressed on its second syllable.
  - id: 2
    listen: нуль, чоти́ри, чоти́ри
    en: zero, four, four
    wrong: ["нуль, три, три", "оди́н, чоти́ри, чоти́ри", "нуль, чоти́ри, три"]
    why: Чоти́ри, "four", has three syllables, and три has one. This is the dialling code for Kyiv.
  - id: 3
    fill: _Оди́н_ чай, будь ла́ска.
    en: One tea, please.
    wrong:
      Нуль: Нуль is zero, which would be a very small order.
      Три: Три is three.
    why: Оди́н is "one", in counting and before a word like чай.
  - words: [piat, shist, sim, visim, deviat]
  - pattern: Giving your number
    text: In everyday speech **телефо́н** also means your phone number. Every Ukrainian mobile number starts with **нуль**. People usually read the digits in twos and threes, but one at a time is always understood.
    examples:
      - Ваш телефо́н, будь ла́ска. = Your phone number, please.
      - Мій телефо́н — нуль, шість, сім… = My number is zero, six, seven…
  - dialogue: Seven or eight?
    lines:
      - Тара́с> Мо́жна твій телефо́н? = May I have your number?
      - Том> Звича́йно. Нуль, шість, ві́сім… = Of course. Zero, six, eight…
      - Тара́с> Ви́бач, сім чи ві́сім? = Sorry, seven or eight?
      - Том> Ві́сім. Де́в'ять, п'ять, чоти́ри, оди́н… = Eight. Nine, five, four, one…
      - Тара́с> Гара́зд. Алло́! Це Том? = All right. Hello! Is that Tom?
      - Том> Так. Я ще тут. = Yes. I'm still here.
  - id: 4
    say: Ви́бач, сім чи ві́сім?
    en: Sorry, seven or eight?
    ask: Which two digits is Taras unsure about?
    right: 7 and 8
    wrong: [6 and 7, 8 and 9]
    why: Сім is seven. Ві́сім, eight, is the same with a stressed syllable in front.
  - id: 5
    meaning: нуль, де́в'ять, п'ять
    en: zero, nine, five
    wrong: ["zero, five, nine", "zero, nine, six", "one, nine, five"]
    why: Де́в'ять and п'ять end alike. Nine is the longer one.
  - id: 6
    listen: шість, сім, ві́сім
    en: six, seven, eight
    wrong: ["шість, ві́сім, сім", "сім, шість, ві́сім", "п'ять, сім, ві́сім"]
    why: Шість starts with "sh" and ends softly, while сім starts with "s".
  - id: 7
    fill: Чоти́ри, _п'ять_, шість.
    en: Four, five, six.
    wrong:
      де́в'ять: Де́в'ять is nine.
      ві́сім: Ві́сім is eight.
    why: П'ять is five. The apostrophe keeps п hard, "pyat".
  - id: 8
    tiles: Мій телефо́н — нуль, шість, три…
    en: My number is zero, six, three…
    extra: [сім, чоти́ри, моя́]
    why: Телефо́н ends in a consonant, so it takes мій. The digits follow with no "is".
  - id: 9
    tiles: Не де́в'ять, а ві́сім.
    also: ["Ві́сім, (а) не де́в'ять."]
    en: Not nine, but eight.
    extra: [сім, п'ять]
    why: To put a slip right, say не before the wrong digit and а before the right one.
    grammar: negation
  - id: 10
    type: три, два, оди́н
    also:
      - три, два, раз
    en: three, two, one
    why: Три and оди́н are both spelt with и, the "i" of "bit".
  - id: 11
    dictation: нуль, п'ять, нуль
    en: zero, five, zero
    why: Both words end in ь, and п'ять has an apostrophe too.
  - id: 12
    type: (|Це) Шість чи сім?
    also:
      - (|Це) Сім чи шість?
    en: Six or seven?
    why: Чи is the "or" of questions, and the quickest way to check a digit.
    mistakes:
      Шість чи ві́сім: Ві́сім is eight. Seven is сім.
  - id: 13
    type: чоти́ри, ві́сім, де́в'ять
    en: four, eight, nine
    why: Де́в'ять has an apostrophe after the в and a soft sign at the end.
