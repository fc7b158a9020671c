title: Which day?
situation: Tom and Oksana compare their week with the timetable.
grammar: time
steps:
  - words: [ponedilok, vivtorok, sereda, chetver, piatnytsia]
  - id: 1
    meaning: Сього́дні вівто́рок, а за́втра середа́.
    en: Today is Tuesday, and tomorrow is Wednesday.
    wrong:
      - Today is Monday, and tomorrow is Tuesday.
      - Today is Wednesday, and tomorrow is Thursday.
      - Today is Thursday, and tomorrow is Friday.
    why: Вівто́рок is Tuesday. Середа́ is the middle of the week, like всере́дині.
  - id: 2
    listen: За́втра четве́р.
    en: Tomorrow is Thursday.
    wrong:
      - За́втра вівто́рок.
      - Сього́дні четве́р.
      - Сього́дні вівто́рок.
    why: Четве́р is the fourth day, like четве́ртий, since the week starts on Monday.
  - pattern: On Monday
    text: '"On" a day is **у** or **в** with the accusative. Masculine days stay as they are, and feminine ones end in **-у** or **-ю**. In у се́реду the stress also jumps to the front.'
    examples:
      - У понеді́лок я працю́ю. = I work on Monday.
      - У се́реду в ме́не уро́к. = I have a lesson on Wednesday.
      - У четве́р зарпла́та. = Payday is on Thursday.
      - У вівто́рок я прибира́ю. = On Tuesday I do the cleaning.
      - Ми ї́демо в п'я́тницю. = We are going on Friday.
  - id: 3
    fill: У _се́реду_ я ві́льний.
    en: I am free on Wednesday.
    wrong:
      середа́: Середа́ names the day. After у it needs the accusative.
      п'я́тницю: У п'я́тницю is "on Friday".
      п'я́тниця: П'я́тниця is Friday, and only names the day.
    why: '"On Wednesday" is у се́реду, with a new ending and a new stress.'
    grammar: accusative
  - words: [subota, nedilia, tyzhden, rozklad]
  - id: 4
    meaning: f> Я працю́ю весь ти́ждень.
    en: I am working all week.
    wrong:
      - I am working all day.
      - I am resting all week.
      - I am resting all day.
    why: Ти́ждень is a week. It has день inside it, and is masculine too.
  - id: 5
    fill: У _неді́лю_ ми відпочива́ємо.
    en: On Sunday we rest.
    wrong:
      неді́ля: Неді́ля names the day. After у its -я becomes -ю.
      субо́ту: У субо́ту is "on Saturday".
      субо́та: Субо́та is Saturday, and only names the day.
    why: Неді́ля ends in -я, so "on Sunday" is у неді́лю.
    grammar: accusative
  - dialogue: A doctor's week
    lines:
      - Том> Ось ро́зклад. ^Ї́демо до Льво́ва у вівто́рок? = Here is the timetable. Shall we go to Lviv on Tuesday?
      - Окса́на> Не мо́жу. У вівто́рок і в се́реду я в ліка́рні. = I can't. On Tuesday and Wednesday I am at the hospital.
      - Том> А в четве́р? = What about Thursday?
      - Окса́на> Теж. Таки́й у ме́не ти́ждень! А мо́жна ^пізні́ше? = Then too. That is the kind of week I have! Could we go later?
      - Том> Тоді́ в п'я́тницю вве́чері? = On Friday evening, then?
      - Окса́на> Так! У субо́ту ми у Льво́ві, а в неді́лю — у бабу́сі. = Yes! On Saturday we are in Lviv, and on Sunday at Grandma's.
      - Том> Тоді́ в субо́ту я не їм. = Then I am not eating on Saturday.
  - id: 6
    say: f> У субо́ту ми у Льво́ві, а в неді́лю — у бабу́сі.
    en: On Saturday we are in Lviv, and on Sunday at Grandma's.
    ask: When will they be at Grandma's?
    right: On Sunday
    wrong:
      - On Saturday
      - On Monday
      - On Friday
    why: В неді́лю is "on Sunday". У бабу́сі means at her home.
  - id: 7
    tiles: <(Ми) ї́демо ~ в п'я́тницю об одина́дцятій>.
    en: We are going on Friday at eleven.
    also:
      - Ми в п'я́тницю <ї́демо ~ об одина́дцятій>.
      - В п'я́тницю (ми) ї́демо об одина́дцятій.
      - (Ми) ї́демо об одина́дцятій в п'я́тницю.
    extra: [п'я́тниця, одина́дцята]
    why: The present tense serves for a fixed plan, as in English. A day takes в, and a time takes о or об.
  - id: 8
    tiles: Яки́й сього́дні день?
    en: What day is it today?
    also:
      - Сього́дні яки́й день?
      - Яки́й день сього́дні?
    extra: [яка́, ти́ждень]
    why: День is masculine, so the question word is яки́й. The answer needs no у.
    grammar: questions
  - id: 15
    tiles: У се́реду я йду в перука́рню, бо воло́сся вже до́вге.
    en: On Wednesday I am going to the hairdresser's, because my hair is long now.
    also:
      - (Я йду в перука́рню у се́реду|Я у се́реду йду в перука́рню|У се́реду йду в перука́рню|Йду в перука́рню у се́реду), бо <воло́сся ~ вже> до́вге.
    extra: [середа́, перука́рні]
    why: Both the day and the destination are in the accusative.
    grammar: accusative
  - id: 10
    type: Сього́дні (|у нас) понеді́лок, (і|тому́|тож|а|) музе́й (не працю́є|зачи́нений|закри́тий|зачи́нено).
    en: Today is Monday, and the museum is not open.
    why: To name the day, use its dictionary form, with no capital letter.
    mistakes:
      Сього́дні в понеді́лок, і музе́й не працю́є: В понеді́лок is "on Monday". To name the day, leave out в.
  - id: 12
    type: У четве́р (я) (працю́ю|працюва́тиму|бу́ду працюва́ти) онла́йн, (а|але́|і) у вівто́рок — (|працю́ю) в о́фісі.
    en: On Thursday I am working online, and on Tuesday at the office.
    also:
      - (Я) працю́ю онла́йн у четве́р, (а|і) <у вівто́рок ~ в о́фісі>.
      - Я в четве́р працю́ю онла́йн, (а|і) у вівто́рок — (|працю́ю) в о́фісі.
    why: Четве́р and вівто́рок are masculine, so they do not change after у. The office is a place, so it is в о́фісі.
  - id: 9
    dictation: Ось ро́зклад на ти́ждень.
    en: Here is the timetable for the week.
    why: Ро́зклад is stressed on its first syllable. На ти́ждень means "for the week".
  - id: 11
    type: Що (ти ро́биш|ро́биш|ви ро́бите|ро́бите) у субо́ту?
    en: What are you doing on Saturday?
    also:
      - (Що ти/Що ви) в субо́ту (ро́биш/ро́бите)?
      - (Ти/Ви) що (ро́биш/ро́бите) у субо́ту?
      - (Ти/Ви) що в субо́ту (ро́биш/ро́бите)?
      - У субо́ту що (ти ро́биш|ро́биш|ви ро́бите|ро́бите)?
      - Що (ти роби́тимеш|роби́тимеш|ви роби́тимете|роби́тимете|(ти) бу́деш роби́ти|(ви) бу́дете роби́ти) у субо́ту?
      - Що в субо́ту (ро́биш|ро́бите)?
      - У субо́ту (ти/ви) що (ро́биш/ро́бите)?
      - Чим (ти) займа́єшся в субо́ту?
      - Чим (ви) (займа́єтеся|займа́єтесь) у субо́ту?
    why: '"On Saturday" is у субо́ту, with the accusative ending -у.'
    mistakes:
      Що ти ро́биш на субо́ту: '"On" a day is в or у, not на.'
      Що ти ро́биш у субо́та: After у, субо́та becomes субо́ту.
    grammar: accusative
  - id: 14
    tiles: У неді́лю ми запро́шуємо вас на варе́ники.
    en: We are inviting you for varenyky on Sunday.
    also:
      - (Ми) <запро́шуємо ~ вас> <на варе́ники ~ у неді́лю>.
      - У неді́лю (ми) <запро́шуємо ~ вас> на варе́ники.
      - Ми у неді́лю <запро́шуємо ~ вас> на варе́ники.
    extra: [неді́ля, ти́ждень]
    why: "\"On Sunday\" is у неді́лю. What you invite someone for follows на."
    grammar: accusative
  - id: 13
    say: f> Коли́ ти ві́льний?
    en: When are you free?
    ask: You are free on Wednesday at half past six. What do you answer?
    right: У се́реду, о пів на сьо́му.
    wrong:
      - У се́реду, о пів на шо́сту.
      - У субо́ту, о пів на сьо́му.
      - У субо́ту, о пів на шо́сту.
    why: Wednesday is у се́реду, and half past six is halfway to seven.
