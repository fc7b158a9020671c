title: How are you?
situation: The morning after his journey, everyone wants to know how Tom is, from Taras to the neighbour, Olena.
grammar: ty-vy
steps:
  - words: [yak-spravy, dobre, chudovo, pohano, diakuvaty]
  - id: 1
    meaning: До́брого ра́нку! Як спра́ви?
    en: Good morning! How are things?
    wrong: [Good evening! How are things?, Good morning! Who is there?, Good evening! Who is there?]
    why: Як спра́ви is word for word "how affairs". Ask it of people you know, and expect a real answer.
    grammar: politeness
    culture: how-are-you
  - id: 2
    listen: Дя́кую, чудо́во!
    en: Great, thank you!
    wrong: ["Дя́кую, до́бре!"]
    why: Чудо́во is a step up from до́бре. Дя́кую thanks the person for asking.
    grammar: politeness
  - id: 3
    fill: Як спра́ви? — _Пога́но_. Де ка́ва?
    en: How are things? — Bad. Where is the coffee?
    wrong:
      До́бре: До́бре means "fine".
      Чудо́во: Чудо́во means "great".
    why: Пога́но is "bad" or "badly". Among friends it is a perfectly good answer.
    grammar: politeness
    culture: how-are-you
  - words: [ty, vy, yak, tezh, normalno]
  - pattern: Two words for "you"
    text: Say **ти** to one friend, relative or child. Say **ви** to a stranger, to someone older, and to any two or more people. When in doubt, choose **ви**. Neither needs a word for "are".
    examples:
      - Як ти? = How are you? (to a friend)
      - Як ви? = How are you? (polite)
      - До́бре, а ви? = Fine, and you?
  - dialogue: Morning in the courtyard
    lines:
      - Тара́с> Приві́т! Як спра́ви? = Hi! How are things?
      - Том> Чудо́во! А ти як? = Great! And how are you?
      - Тара́с> Норма́льно, дя́кую. = Fine, thanks.
      - Оле́на> До́брого ра́нку! Як ви? = Good morning! How are you?
      - Том> Дя́кую, до́бре. А ви? = Fine, thank you. And you?
      - Оле́на> Я теж до́бре, дя́кую. = I'm fine too, thank you.
  - id: 4
    say: Дя́кую, до́бре. А ви?
    en: Fine, thank you. And you?
    ask: Who is the speaker most likely talking to?
    right: An older neighbour
    wrong: [A younger brother]
    why: Ви shows respect. A brother would be ти.
    culture: ty-or-vy
  - id: 5
    fill: Приві́т! Як _ти_?
    en: Hi! How are you? (to your sister)
    wrong:
      ви: Ви would sound oddly formal to your own sister.
    why: One close person is ти.
  - id: 6
    fill: Ма́ма тут. А де _ви_?
    en: Mum is here. And where are you? (to your two brothers)
    wrong:
      ти: Ти is only ever one person.
    why: Two or more people are ви, however well you know them.
    culture: ty-or-vy
  - id: 7
    tiles: Я теж тут.
    also:
      - Я тут теж.
    en: I am here too.
    extra: [ти, там]
    why: Теж comes straight after я, and there is no word for "am".
    grammar: no-to-be
  - id: 8
    tiles: (А) <як ~ (ма́ма й та́то|та́то й ма́ма)>?
    en: And how are Mum and Dad?
    extra: [де, теж]
    why: Як and a person asks how they are. Asking after the family always goes down well.
    grammar: no-to-be
  - id: 9
    type: Як (|у те́бе|у вас|твої́|ва́ші) спра́ви?
    also:
      - Як (ти|ви)?
      - Як спра́ви (у те́бе|у вас)?
      - Як (життя́|іду́ть спра́ви)?
      - (У те́бе|У вас) як спра́ви?
      - Як (пожива́єш|пожива́єте)?
    en: How are things?
    why: Як спра́ви has no "you" in it, so it suits ти and ви alike.
    grammar: politeness
  - id: 10
    type: (Дя́кую|Спаси́бі), (|все|усе́) до́бре.
    also:
      - (|Все|Усе́) до́бре, (дя́кую|спаси́бі).
      - Дя́кую (|вам|тобі́), (до́бре|норма́льно|непога́но|я до́бре).
      - (До́бре|Норма́льно|Непога́но|Я до́бре), дя́кую (|вам|тобі́).
      - Дя́кую, (|у ме́не) (все|усе́) (до́бре|гара́зд|норма́льно).
      - (|У ме́не) (все|усе́) (до́бре|гара́зд|норма́льно), дя́кую.
    en: Fine, thank you.
    why: Дя́кую is "I thank", and can come before or after до́бре.
    grammar: politeness
  - id: 11
    dictation: Це чудо́во!
    en: That is wonderful!
    why: Це чудо́во is "this wonderful", with nothing for "is".
    grammar: no-to-be
  - id: 12
    type: (А) <як ~ ви>?
    also:
      - (А) як (у вас|ва́ші) спра́ви?
      - (А) як спра́ви у вас?
      - А ви?
      - (А) як спра́ви?
      - (А) у вас як (|спра́ви)?
      - А (|як) у вас?
      - (А) як (ви) пожива́єте?
    en: And how are you? (polite)
    why: Ви is the polite "you", and а hands the question back.
    mistakes:
      А як ти: Ти is for someone close. The polite word is ви.
      А ти як: Ти is for someone close. The polite word is ви.
  - id: 13
    tiles: Норма́льно. (А) <як ~ сім'я́>?
    en: Fine. And how is the family?
    extra: [пога́но, син]
    why: Норма́льно is the everyday "fine". It is not a complaint, as "just normal" might be.
    culture: how-are-you
  - id: 14
    say: Приві́т! Як син?
    en: Hi! How is your son?
    ask: Which answer fits the question?
    right: Він норма́льно, дя́кую.
    wrong:
      Я норма́льно, дя́кую.: That is about you, and the question is about your son.
    why: Як син asks after your son, so the answer is about він.
    grammar: no-to-be
