title: "Review: a working day"
situation: Tom and Taras compare a programmer's day with a student's.
grammar: first-conjugation
review: true
steps:
  - dialogue: The programmer
    lines:
      - Тара́с> То́ме, ти сього́дні за́йнятий? Що ти ро́биш? = Tom, are you busy today? What are you doing?
      - Том> Працю́ю. Я програмі́ст, і мій о́фіс — це ку́хня. = Working. I'm a programmer, and my office is the kitchen.
      - Тара́с> Ти ^ра́но встає́ш? = Do you get up early?
      - Том> Рі́дко. Зазвича́й я працю́ю вдень і вве́чері, бо Кана́да вра́нці ще спить. = Rarely. I usually work in the afternoon and evening, because in the morning Canada is still asleep.
      - Тара́с> А коли́ ти вивча́єш украї́нську мо́ву? = And when do you learn Ukrainian?
      - Том> Щодня́, коли́ сні́даю. Чита́ти вже ле́гко, а розмовля́ти ще ва́жко. = Every day when I have breakfast. Reading is easy now, but talking is still hard.
  - id: 1
    say: Я працю́ю вдень і вве́чері, бо Кана́да вра́нці ще спить.
    en: I work in the afternoon and evening, because in the morning Canada is still asleep.
    ask: Why does Tom start work late?
    right: Canada is still asleep
    wrong:
      - He is still asleep
      - He has a lesson in the morning
    why: The reason follows бо, and спить is the вона́ form of спа́ти.
    grammar: linking
  - id: 2
    say: Чита́ти вже ле́гко, а розмовля́ти ще ва́жко.
    en: Reading is easy now, but talking is still hard.
    ask: What has become easy for Tom?
    right: Reading
    wrong:
      - Talking
      - Writing
    why: Вже ле́гко is "easy by now", and ще ва́жко is "still hard".
    grammar: adverbs
  - id: 3
    fill: Ти ^ра́но _встає́ш_?
    en: Do you get up early? (informal)
    wrong:
      встаю́: Встаю́ goes with я.
      встає́: Встає́ goes with він or вона́.
    why: With ти, встава́ти becomes встає́ш.
  - id: 4
    fill: Я _роблю́_ дома́шнє завда́ння.
    en: I'm doing my homework.
    wrong:
      ро́бить: Ро́бить goes with він or вона́.
      працю́ю: Працю́ю is "I work", and cannot take a task after it.
    why: The я form of роби́ти adds л.
    grammar: second-conjugation
  - id: 5
    tiles: Коли́ ти вивча́єш украї́нську мо́ву?
    also:
      - <Коли́ ~ (ти)> <вивча́єш ~ украї́нську (мо́ву)>?
    en: When do you learn Ukrainian? (informal)
    extra: [вчи́шся, украї́нською]
    why: The thing that you learn is named, so the verb is вивча́ти.
  - dialogue: The student
    lines:
      - Том> А ти працю́єш чи вчи́шся? = And do you work or study?
      - Тара́с> Вчу́ся. Прокида́юся, шви́дко одяга́юся, а по́тім уве́сь день сиджу́ й слу́хаю. = I study. I wake up, get dressed quickly, and then sit and listen all day.
      - Том> А вве́чері ^ро́биш дома́шнє завда́ння? = And in the evening you do your homework?
      - Тара́с> І́ноді. Споча́тку вече́ряю й дивлю́ся телеві́зор, по́тім відпочива́ю. = Sometimes. First I have dinner and watch television, then I rest.
      - Том> А хто у вас готу́є й прибира́є? = And who cooks and tidies up at your place?
      - Тара́с> Ма́ма і та́то. Я ніко́ли не готу́ю, бо я ду́же за́йнятий! = Mum and Dad. I never cook, because I'm very busy!
  - id: 6
    say: Споча́тку вече́ряю й дивлю́ся телеві́зор, по́тім відпочива́ю.
    en: First I have dinner and watch television, then I rest.
    ask: What does Taras do after watching television?
    right: He rests
    wrong:
      - He has dinner
      - He does his homework
      - He tidies up
    why: По́тім brings in the last step. The endings show that he means himself, so я can be left out.
    grammar: time
  - id: 7
    meaning: Ти працю́єш чи вчи́шся?
    en: Do you work or study?
    wrong:
      - Do you work or rest?
      - Do you work or teach?
      - Does he work or study?
    why: Вчи́тися on its own means to be a student.
    grammar: reflexive-verbs
  - id: 8
    listen: Він ніко́ли не готу́є.
    en: He never cooks.
    wrong:
      - Він нічо́го не готу́є.
      - Він і́ноді не готу́є.
      - Я ніко́ли не готу́ю.
    why: Ніко́ли and не work together to say never.
    grammar: negation
  - id: 9
    fill: Ми _прокида́ємося_ ра́но.
    en: We wake up early.
    wrong:
      прокида́ються: That form goes with вони́.
      прокида́єтеся: That form goes with ви.
    why: The ми ending is -ємо, and -ся follows it.
    grammar: reflexive-verbs
  - id: 10
    tiles: Я сиджу́ вдо́ма й пишу́.
    also:
      - (Я) <сиджу́ ~ вдо́ма> й пишу́.
    en: I sit at home and write.
    extra: [сиди́ть, пи́ше]
    why: "Both verbs change a consonant here: д to дж in сиджу́, and с to ш in пишу́."
    grammar: second-conjugation
  - id: 11
    type: (Я) <працю́ю ~ в о́фісі>.
    also:
      - Працю́ю я в о́фісі.
    en: I work in an office.
    why: The я form is працю́ю, and в о́фісі says where.
    mistakes:
      Я працю́ю в о́фіс: "To say where, о́фіс adds -і: в о́фісі."
  - id: 12
    type: <Що (ти) ро́биш ~ уве́чері>?
    also:
      - Що (ти) (вве́чері|вечора́ми) ро́биш?
      - Що (ти) ро́биш вечора́ми?
      - Ти що <ро́биш ~ вве́чері>?
      - Ти вве́чері що ро́биш?
      - Чим (ти) <займа́єшся ~ (вве́чері|вечора́ми)>?
    en: What do you do in the evening? (informal)
    why: Ро́биш covers both "do you do" and "are you doing".
    grammar: second-conjugation
  - id: 13
    type: (Я) ніко́ли не (дивлю́ся|дивлю́сь) (телеві́зор|телеві́зора).
    also:
      - <(Я) ~ (телеві́зор|телеві́зора)> ніко́ли не (дивлю́ся|дивлю́сь).
      - (Я) не (дивлю́ся|дивлю́сь) <(телеві́зор|телеві́зора) ~ ніко́ли>.
      - Ніко́ли я не (дивлю́ся|дивлю́сь) (телеві́зор|телеві́зора).
      - (Я) ніко́ли не (дивлю́ся|дивлю́сь) телеба́чення.
    en: I never watch television.
    why: Ніко́ли needs не, and the я form of диви́тися has an extra л.
    mistakes:
      Я ніко́ли дивлю́ся телеві́зор: "The verb still needs не: ніко́ли не дивлю́ся."
    grammar: negation
  - id: 14
    type: (Ми) <(розмовля́ємо|гово́римо) ~ украї́нською (|мо́вою)>.
    also:
      - Украї́нською (|мо́вою) ми (розмовля́ємо|гово́римо).
      - (Ми) (розмовля́ємо|гово́римо) по-украї́нськи.
      - (Ми) (спілку́ємося|спілку́ємось) украї́нською (|мо́вою).
    en: We speak Ukrainian.
    why: With ми the verb ends in -мо, and the language that you speak in ends in -ою.
    mistakes:
      Ми розмовля́ємо украї́нську: Украї́нську is for learning it. You speak украї́нською.
  - id: 15
    dictation: Я вчу́ся щодня́.
    en: I study every day.
    why: Вчу́ся starts with в, and щодня́ is written as one word.
    grammar: reflexive-verbs
