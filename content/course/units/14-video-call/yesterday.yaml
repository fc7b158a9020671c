title: Where were you yesterday?
situation: You missed Oksana's call and have some explaining to do.
grammar: past
steps:
  - words: [zustrich, dyrektor]
  - pattern: Was and were
    text: '"To be" is silent in the present but not in the past. The form depends on gender and number: **був** for a man or a masculine noun, **була́** for feminine, **було́** for neuter, **були́** for plurals and for ви. So я and ти take був or була́, depending on who is meant.'
    examples:
      - Вчо́ра я був на робо́ті. = I was at work yesterday.
      - f> А я була́ вдо́ма. = And I was at home.
      - Де ви були́? = Where were you?
  - id: 1
    say: f> Вчо́ра я була́ на зу́стрічі.
    written: true
    en: I was at a meeting yesterday.
    ask: What does була́ tell you?
    right: A woman is talking about the past
    wrong:
      - A man is talking about the past
      - A woman is talking about the present
    why: Була́ is the feminine past of бу́ти. A man would say я був.
  - id: 2
    fill: Дире́ктор учо́ра _був_ в о́фісі.
    en: The director was in the office yesterday. (a man)
    wrong:
      була́: Була́ is feminine, and this director is a man.
      були́: Були́ is for plurals and for ви.
      бу́ти: That is the dictionary form, "to be".
    why: This director is a man, so "was" is був.
  - id: 3
    fill: У ме́не _була́_ важли́ва зу́стріч.
    en: I had an important meeting.
    wrong:
      був: The verb agrees with зу́стріч, which is feminine, whoever is speaking.
      було́: Було́ is neuter, and зу́стріч is feminine.
    why: In the past, the є of у ме́не є becomes a form of бу́ти that agrees with the thing you had.
  - words: [mynulyi, proiekt, tsilyi, zabuty]
  - pattern: Any verb in the past
    text: 'Take -ти off the dictionary form and add **-в**, **-ла**, **-ло** or **-ли**, just as in був, була́. That is the whole rule for most verbs. For "last week" use the genitive: мину́л**ого** ти́жн**я**.'
    examples:
      - Я працюва́в ці́лий день. = I worked all day.
      - f> Я забу́ла телефо́н. = I forgot my phone.
      - Мину́лого ти́жня ми були́ у Льво́ві. = Last week we were in Lviv.
  - id: 4
    meaning: Мину́лого ти́жня я бага́то працюва́в.
    en: I worked a lot last week.
    wrong:
      - I am working a lot this week.
      - I worked a lot last month.
      - I worked all week.
    why: Мину́лого ти́жня is "last week", and -в puts працюва́ти in the past for a man.
  - id: 5
    listen: f> Я забу́ла про проє́кт.
    en: I forgot about the project.
    wrong:
      - Я забу́в про проє́кт.
      - Ми забу́ли про проє́кт.
    why: The ending -ла shows that a woman is speaking about herself.
  - dialogue: Three missed calls
    lines:
      - Окса́на> Де ти вчо́ра був? Я дзвони́ла тобі́ ці́лий ве́чір. = Where were you yesterday? I was ringing you all evening.
      - Том> У те́бе був ве́чір, а в ме́не — день. Я працюва́в. = It was evening for you, but daytime for me. I was working.
      - Окса́на> ^Зно́ву нови́й проє́кт? = A new project again?
      - Том> Так, у нас була́ зу́стріч. Дире́ктор говори́в три годи́ни. = Yes, we had a meeting. The director talked for three hours.
      - Окса́на> А твій телефо́н? = And your phone?
      - Том> Я забу́в його́ вдо́ма. = I left it at home.
      - Окса́на> Мину́лого ти́жня ти забу́в його́ в холоди́льнику. = Last week you left it in the fridge.
  - id: 6
    say: Дире́ктор говори́в три годи́ни.
    en: The director talked for three hours.
    ask: What did the director do?
    right: He talked for three hours
    wrong:
      - He rang at three o'clock
      - He waited for three hours
    why: Говори́в is the past of говори́ти. A length of time needs no word for "for".
  - id: 7
    fill: Па́ні Іри́но, де ви _працюва́ли_?
    en: Iryna, where did you work? (polite)
    wrong:
      працюва́ла: Ви takes the plural even when you speak to one woman.
      працю́єте: That is the present, "do you work".
    why: With ви the past always ends in -ли.
  - id: 8
    tiles: f> <Я ~ чека́ла ~ ці́лий день>.
    en: I waited all day. (a woman speaking)
    extra: [чека́в, ці́ла]
    also:
      - <Чека́ла ~ ці́лий день>.
    why: A woman says чека́ла. День is masculine, so "whole" is ці́лий.
  - id: 9
    tiles: <Мину́лого ро́ку ~ ми були́ в Оде́сі>.
    en: Last year we were in Odesa.
    extra: [був, рік]
    also:
      - Ми <мину́лого ро́ку ~ були́> в Оде́сі.
      - В Оде́сі ми були́ мину́лого ро́ку.
      - <Мину́лого ро́ку ~ були́ в Оде́сі>.
      - Мину́лого ро́ку ми в Оде́сі були́.
      - Ми мину́лого ро́ку в Оде́сі були́.
    why: '"Last year" is in the genitive, with no preposition, and ми takes були́.'
  - id: 10
    type: Де ти <(був|була́) ~ учо́ра>?
    en: Where were you yesterday? (informal)
    also:
      - Де <(був|була́) ~ вчо́ра>?
      - Ти де <(був|була́) ~ вчо́ра>?
      - Де (вчо́ра (був|була́) ти|(був|була́) ти вчо́ра)?
      - (Ти вчо́ра|Вчо́ра ти) де (був|була́)?
      - Вчо́ра де ти (був|була́)?
      - Де вчо́ра ти (був|була́)?
    why: Ask a man де ти був and a woman де ти була́.
    mistakes:
      Де ти вчо́ра: The past needs its verb, був or була́.
      Де ти були́ вчо́ра: Були́ goes with ви. With ти it is був or була́.
  - id: 11
    type: (Я) <(забу́в|забу́ла) ~ (|свій|мій) телефо́н>.
    en: I forgot my phone.
    also:
      - (|Свій|Мій) телефо́н я (забу́в|забу́ла).
    why: A man says забу́в and a woman забу́ла. It is clear whose phone it is, so "my" can be left out.
    mistakes:
      Я забу́ти телефо́н: Take off -ти and add -в or -ла.
  - id: 12
    type: <Вона́ ~ була́ ~ вдо́ма>.
    en: She was at home.
    also:
      - Була́ вдо́ма.
    why: Вона́ takes була́, with the stress on the ending.
    mistakes:
      Вона́ був удо́ма: Був is masculine. With вона́ it is була́.
