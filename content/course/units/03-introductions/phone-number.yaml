title: What is your number?
situation: Tom has a new Ukrainian SIM card, and Taras takes down the number digit by digit.
grammar: numbers
steps:
  - words: [nul, odyn, dva, try, chotyry]
  - id: 1
    meaning: три, оди́н, два
    en: three, one, two
    wrong: ["two, three, one", "one, two, three"]
    why: Два and три are cousins of "two" and "three". Оди́н is stressed on its second syllable.
  - id: 2
    listen: нуль, чоти́ри, чоти́ри
    en: zero, four, four
    wrong: ["нуль, три, три", "оди́н, чоти́ри, чоти́ри", "оди́н, три, три"]
    why: Чоти́ри, "four", has three syllables, and три has one. This is the dialling code for Kyiv.
  - id: 3
    fill: _Оди́н_ чай, будь ла́ска.
    en: One tea, please.
    wrong:
      Два: Два is two.
      Три: Три is three.
    why: Оди́н is "one", in counting and before a word like чай.
  - words: [piat, shist, sim, visim, deviat]
  - pattern: Giving your number
    text: Your number is your **но́мер**, or in full **но́мер телефо́ну**. On a form it may be just телефо́н. Every Ukrainian mobile number starts with **нуль**. People usually read the digits in twos and threes, but one at a time is always understood.
    examples:
      - Ваш но́мер телефо́ну, будь ла́ска. = Your phone number, please.
      - Мій но́мер — нуль, шість, сім… = My number is zero, six, seven…
  - dialogue: Seven or eight?
    lines:
      - Тара́с> Мо́жна твій но́мер? = May I have your number?
      - Том> Звича́йно. Нуль, шість, ві́сім… = Of course. Zero, six, eight…
      - Тара́с> Ви́бач, сім чи ві́сім? = Sorry, seven or eight?
      - Том> Ві́сім. Де́в'ять, п'ять, чоти́ри, оди́н… = Eight. Nine, five, four, one…
      - Тара́с> Стоп, секу́нду! Пові́льно, будь ла́ска. = Stop, just a second! Slowly, please.
      - Том> Два, три, нуль. = Two, three, zero.
      - Тара́с> Алло́! Це Том? Як спра́ви? = Hello! Is that Tom? How are things?
      - Том> Норма́льно. Я ще тут. Па-па́! = Fine. I'm still here. Bye!
  - id: 4
    say: Ви́бач, сім чи ві́сім?
    en: Sorry, seven or eight?
    ask: Which two digits is he unsure about?
    right: 7 and 8
    wrong: [6 and 7, 6 and 8]
    why: Сім is seven. Ві́сім, eight, is the same with a stressed syllable in front.
  - id: 5
    meaning: нуль, де́в'ять, п'ять
    en: zero, nine, five
    wrong: ["zero, five, nine", "one, nine, five", "one, five, nine"]
    why: Де́в'ять and п'ять end alike. Nine is the longer one.
  - id: 6
    listen: шість, ві́сім, сім
    en: six, eight, seven
    wrong: ["шість, сім, ві́сім", "п'ять, ві́сім, сім", "п'ять, сім, ві́сім"]
    why: Шість starts with "sh". Ві́сім has two syllables, and сім has one.
  - id: 7
    fill: Чоти́ри, _п'ять_, шість.
    en: Four, five, six.
    wrong:
      ві́сім: Ві́сім is eight.
      сім: Сім is seven.
    why: П'ять is five. The apostrophe keeps п hard, "pyat".
  - id: 8
    tiles: Мій но́мер — нуль, шість, три…
    en: My number is zero, six, three…
    extra: [сім, чоти́ри, моя́]
    why: Но́мер ends in a consonant, so it takes мій. The digits follow with no "is".
  - id: 9
    tiles: Не де́в'ять, а ві́сім.
    also: ["Ві́сім, (а) не де́в'ять."]
    en: Not nine, but eight.
    extra: [сім, п'ять]
    why: To put a slip right, say не before the wrong digit and а before the right one.
    grammar: negation
  - id: 10
    type: Полі́ція — оди́н, нуль, два.
    also:
      - Полі́ція — це оди́н, нуль, два.
      - Но́мер полі́ції — оди́н, нуль, два.
    en: "Police: one, zero, two."
    why: The police are on 102. Оди́н is spelt with и, and нуль ends in ь.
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
  - id: 15
    type: Мо́жна (ваш) ^но́мер (|телефо́ну), будь ла́ска?
    also:
      - (|Чи) мо́жна, будь ла́ска, (|ваш) но́мер (|телефо́ну)?
      - Будь ла́ска, мо́жна (|ваш) но́мер (|телефо́ну)?
      - (Чи мо́жна|Мо́жна мені́|Мо́жна взя́ти|Да́йте|Скажі́ть|) ваш но́мер (|телефо́ну), будь ла́ска?
      - (Да́йте|Скажі́ть), будь ла́ска, (ваш|свій) но́мер (|телефо́ну).
      - Мо́жна ваш телефо́н, будь ла́ска?
      - (|Чи) мо́жна ваш но́мер (|телефо́ну)?
    en: May I have your number, please? (polite)
    why: Мо́жна ваш но́мер asks for the number. With телефо́н, you might be asking to borrow the phone.
    grammar: politeness
    mistakes:
      Мо́жна твій но́мер, будь ла́ска: Твій is for someone you call ти. The polite word is ваш.
  - id: 14
    tiles: Швидка́ допомо́га — оди́н, нуль, три.
    en: "Ambulance: one, zero, three."
    extra: [два, полі́ція]
    why: An ambulance is on 103, and 112 reaches every service.
