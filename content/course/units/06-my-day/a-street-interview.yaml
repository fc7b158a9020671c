title: A street interview
situation: A radio journalist stops Emma in the street and asks how a foreigner lives in Kyiv.
grammar: first-conjugation
steps:
  - words: [zhurnalist, vzahali, tomu]
  - id: 1
    meaning: Я журналі́ст. У вас ^є час?
    en: I'm a journalist. Do you have time?
    wrong:
      - I'm a programmer. Do you have time?
      - I'm a journalist. Do you have a job?
      - I'm a programmer. Do you have a job?
    why: Журналі́ст is the man's word, and журналі́стка the woman's.
    grammar: having
  - id: 2
    say: f> О́фіс бли́зько, тому́ я встаю́ пі́зно.
    en: The office is close by, so I get up late.
    ask: What does she say about her mornings?
    right: She gets up late, as the office is near
    wrong:
      - She gets up early, as the office is far
    why: 'Тому́ means "so", and brings in the result: встаю́ пі́зно.'
    grammar: linking
  - id: 3
    listen: Я взагалі́ не готу́ю.
    en: I don't cook at all.
    wrong:
      - Я взагалі́ не чита́ю.
      - Я зазвича́й не готу́ю.
      - Я зазвича́й не чита́ю.
    why: With не, взагалі́ means "not at all".
    grammar: negation
  - id: 4
    fill: f> Я інозе́мка, _тому́_ говорю́ пові́льно.
    en: I'm a foreigner, so I speak slowly. (a woman)
    wrong:
      бо: Бо gives the reason. Here the reason has come first, and the result follows.
    why: Тому́ means "so" or "that's why", and brings in the result.
    grammar: linking
  - dialogue: One minute on the radio
    lines:
      - Журналі́ст> До́брий день! Я журналі́ст. Як ва́ше ім'я́? Ви тури́стка зі США? = Good afternoon! I'm a journalist. What is your name? Are you a tourist from the USA?
      - Е́мма> Е́мма. Ні, я з Вели́кої Брита́нії, але́ вчу́ся тут. Мені́ два́дцять оди́н. = Emma. No, I'm from Great Britain, but I study here. I'm twenty-one.
      - Журналі́ст> Ціка́во! А рані́ше ви коли́сь ^були́ в Украї́ні? = Interesting! And had you ever been to Ukraine before?
      - Е́мма> Ніко́ли, я тут упе́рше. Мо́ва для ме́не нова́, тому́ я щодня́ роблю́ дома́шнє завда́ння. = Never, it's my first time here. The language is new to me, so I do my homework every day.
      - Журналі́ст> А взагалі́, як вам на́ша столи́ця? = And all in all, how do you like our capital?
      - Е́мма> Тут ду́же га́рно, особли́во рі́чка. І мі́сто суча́сне. = It's very beautiful here, especially the river. And the city is modern.
      - Журналі́ст> Чудо́во! Ой, секу́нду, телефо́н не працю́є… Повторі́ть, будь ла́ска! = Wonderful! Oh, just a second, my phone isn't working… Please say that again!
      - Е́мма> Усе́? Ну гара́зд. Мене́ зва́ти Е́мма… = All of it? Well, all right. My name is Emma…
  - id: 5
    say: f> Моя́ дочка́ — вчи́телька, тому́ вра́нці вона́ за́йнята.
    en: My daughter is a teacher, so she is busy in the morning.
    ask: Why is her daughter busy in the morning?
    right: She is a teacher
    wrong:
      - She is a doctor
      - She is a journalist
      - She is a student
    why: The reason comes before тому́, and вчи́телька is a teacher.
    grammar: linking
  - id: 6
    tiles: Ти коли́сь ^був у Льво́ві? Там га́рно!
    also:
      - (Ти) <коли́сь ~ був> у Льво́ві? Там га́рно!
      - (Ти) <у Льво́ві ~ коли́сь> був? Там га́рно!
      - (Ти) був у Льво́ві коли́сь? Там га́рно!
    en: Have you ever been to Lviv? It's beautiful there! (informal, to a man)
    extra: [коли́, га́рний]
    why: Коли́сь is "ever", while коли́ asks when.
    grammar: past
  - id: 7
    say: Яке́ ва́ше рі́дне мі́сто?
    en: What is your home town like?
    ask: What could you answer?
    right: Ти́хе й ду́же старе́.
    wrong:
      - Ти́ха й ду́же стара́.
    why: Мі́сто is neuter, so the answer has adjectives in -е.
    grammar: adjectives
  - id: 8
    type: Моє́ мі́сто мале́ньке, але́ там є рі́чка.
    also:
      - (Моє́ мі́сто|Мі́сто моє́|У ме́не мі́сто|Моє́ місте́чко) (мале́ньке|мале́|невели́ке|невели́чке), (але́|проте́|зате́) (там є|там|є|в ньо́му є) (рі́чка|ріка́).
    en: My town is small, but there is a river there.
    why: Мале́ньке matches мі́сто, and там є is "there is".
    grammar: having
  - id: 9
    tiles: Мій брат — журналі́ст, а я програмі́ст.
    also:
      - Я програмі́ст, а (мій) брат — журналі́ст.
      - Брат (мій) — журналі́ст, а я програмі́ст.
    en: My brother is a journalist, and I'm a programmer.
    extra: [журналі́стка, моя́]
    why: Both are men, so neither job has -ка.
    grammar: no-to-be
  - id: 10
    type: (Я) працю́ю онла́йн, (тому́|о́тже|тож) (|я) <сиджу́ ~ вдо́ма>.
    also:
      - (Я) <працю́ю ~ онла́йн>, (тому́|тож|і тому́|так що) (я) (сиджу́ вдо́ма|залиша́юся вдо́ма|залиша́юсь удо́ма|вдо́ма).
      - (Я) працю́ю онла́йн, (тому́|тож) сиджу́ до́ма.
    en: I work online, so I stay at home.
    why: The reason comes first, and тому́ brings in the result.
    mistakes:
      Я працю́ю онла́йн, бо сиджу́ вдо́ма: Бо means because. "So" is тому́.
    grammar: linking
  - id: 11
    tiles: Ки́їв — столи́ця, тому́ тут ціка́во.
    also:
      - Ки́їв — столи́ця, тому́ ціка́во тут.
    en: Kyiv is the capital, so it's interesting here.
    extra: [бо, ціка́ва]
    why: Тому́ follows the reason, with a comma before it.
    grammar: linking
  - id: 12
    type: (Я) (взагалі́|зо́всім) не дивлю́ся (телеві́зор|телеві́зора).
    also:
      - <(Я) ~ (телеві́зор|телеві́зора)> (взагалі́|зо́всім) не дивлю́ся.
      - (Я) не дивлю́ся (телеві́зор|телеві́зора) (взагалі́|зо́всім).
    en: I don't watch television at all.
    why: Взагалі́ before не makes it "not at all".
    grammar: negation
  - id: 15
    tiles: Моя́ партне́рка — лі́карка, тому́ працю́є вночі́.
    also:
      - (Моя́ партне́рка|Партне́рка моя́) — лі́карка, тому́ <працю́є ~ вночі́>.
    en: My partner is a doctor, so she works at night.
    extra: [бо, вдень]
    why: The job is the reason, and тому́ brings in the result.
    grammar: linking
  - id: 13
    dictation: Він журналі́ст, тому́ за́вжди пи́ше.
    en: He is a journalist, so he is always writing.
    why: Тому́ is stressed at the end, like чому́.
    grammar: linking
  - id: 14
    say: Чому́ ви вивча́єте украї́нську мо́ву?
    en: Why are you learning Ukrainian?
    ask: What could you answer?
    right: Бо моя́ дружи́на — украї́нка.
    wrong:
      - Бо моя́ дружи́на — украї́нська.
    why: A person is украї́нка. Украї́нська is for things, such as мо́ва.
    grammar: linking
