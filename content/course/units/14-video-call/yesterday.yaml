title: Where were you yesterday?
situation: You missed Oksana's call and have some explaining to do.
grammar: past
steps:
  - words: [zustrich, dyrektor]
  - pattern: I had, and I didn't have
    text: "You know [був](lesson:been-here-before), була́, було́ and були́. They also stand in for є when you say what you had, and they match the *thing*: у ме́не **була́** зу́стріч, whoever is speaking. The past of нема́є is always **не було́**, with the genitive."
    examples:
      - Учо́ра в ме́не була́ зу́стріч. = I had a meeting yesterday.
      - У нас був хоро́ший дире́ктор. = We had a good director.
      - У ме́не не було́ ча́су. = I had no time.
  - id: 1
    say: f> Учо́ра я була́ на зу́стрічі, а дире́ктора не було́.
    en: Yesterday I was at the meeting, but the director wasn't.
    ask: Who was at the meeting?
    right: Only the speaker
    wrong:
      - Only the director
      - Both of them
      - Neither of them
    why: Я була́ says that she was there. Не було́ with the genitive, дире́ктора, says that he was not.
  - id: 2
    fill: У понеді́лок у нас не _було́_ інтерне́ту.
    en: On Monday we had no internet.
    wrong:
      був: '"There was no" is не було́, whatever the noun''s gender.'
      була́: '"There was no" is always the neuter не було́.'
      були́: The verb does not agree with нас. "There was no" is не було́.
    why: Не було́ is the past of нема́є, and it never changes.
  - id: 3
    fill: У ме́не _була́_ важли́ва зу́стріч.
    en: I had an important meeting.
    wrong:
      був: The verb agrees with зу́стріч, which is feminine, whoever is speaking.
      було́: Було́ is neuter, and зу́стріч is feminine.
    why: In the past, the є of у ме́не є becomes a form of бу́ти that agrees with the thing you had.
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
  - words: [mynulyi, proiekt, tsilyi, zabuty]
  - pattern: Most verbs in the past
    text: 'Take -ти off the dictionary form and add **-в**, **-ла**, **-ло** or **-ли**, just as in був, була́. That is the whole rule for most verbs. For "last week" use the genitive: мину́л**ого** ти́жн**я**.'
    examples:
      - Я працюва́в ці́лий день. = I worked all day.
      - f> Я забу́ла телефо́н. = I forgot my phone.
      - Мину́лого ти́жня ми були́ у Льво́ві. = Last week we were in Lviv.
  - id: 4
    meaning: Мину́лого мі́сяця я ча́сто запі́знювався.
    en: Last month I was often late.
    wrong:
      - Last week I was often late.
      - Last month I often travelled.
      - Last week I often travelled.
    why: Мину́лого мі́сяця is "last month". The past has -в for a man, and -ся stays at the end.
  - id: 5
    listen: f> Я забу́ла про проє́кт.
    en: I forgot about the project.
    wrong:
      - Я забу́в про проє́кт.
      - Я забу́ла про зу́стріч.
      - Я забу́в про зу́стріч.
    why: The ending -ла shows that a woman is speaking about herself.
  - id: 7
    fill: Па́ні Іри́но, де ви _працюва́ли_?
    en: Iryna, where did you work? (polite)
    wrong:
      працюва́ла: Ви takes the plural even when you speak to one woman.
      працю́єте: That is the present, "do you work".
      працю́є: That is the present, "she works".
    why: With ви the past always ends in -ли.
  - id: 8
    tiles: f> <Я ~ малюва́ла ~ ці́лий ра́нок>.
    en: I was drawing all morning. (a woman speaking)
    extra: [малюва́в, ці́ла]
    also:
      - <Малюва́ла ~ ці́лий ра́нок>.
    why: A woman says малюва́ла. Ра́нок is masculine, so "whole" is ці́лий.
  - id: 11
    type: (Ви́бач|Проба́ч|Перепро́шую), (я) (забу́в|забу́ла) про (на́шу) зу́стріч.
    en: Sorry, I forgot about our meeting. (informal)
    also:
      - (Ви́бач|Проба́ч), (я) про (на́шу) зу́стріч (забу́в|забу́ла).
      - (Ви́бач|Проба́ч), (я) (забу́в|забу́ла) за на́шу зу́стріч.
    why: A man says забу́в and a woman забу́ла. Зу́стріч is feminine, so "our" is на́шу after про.
    mistakes:
      Ви́бач, я забу́ти про на́шу зу́стріч: Take off -ти and add -в or -ла.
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
    say: Дире́ктор до́вго говори́в про нови́й проє́кт.
    en: The director talked about the new project for a long time.
    ask: What did the director do?
    right: Talked about a new project
    wrong:
      - Asked about a new project
      - Talked about an old project
      - Asked about an old project
    why: Говори́в is the past of говори́ти, and до́вго is "for a long time".
  - id: 13
    say: f> Що ви роби́ли в се́реду вве́чері?
    en: What were you doing on Wednesday evening?
    ask: What do you reply?
    right: Ми вече́ряли вдо́ма.
    wrong:
      - Ми вече́ряємо в це́нтрі.
    why: Роби́ли asks about the past, so the reply ends in -ли too.
  - id: 14
    type: (Ми) <ці́лу годи́ну ~ стоя́ли ~ в че́рзі>.
    en: We stood in the queue for a whole hour.
    also:
      - Ці́лу годи́ну ми <стоя́ли ~ в че́рзі>.
      - У че́рзі ми стоя́ли ці́лу годи́ну.
      - (Ми) <ці́лу годи́ну ~ просто́яли в че́рзі>.
    why: A length of time is in the accusative, ці́лу годи́ну, with no word for "for".
    mistakes:
      Ми для ці́лу годи́ну стоя́ли в че́рзі: A length of time needs no preposition.
  - id: 15
    type: (Я) (забу́в|забу́ла), (яке́ <сього́дні ~ число́>|яка́ <сього́дні ~ да́та>).
    en: I have forgotten what the date is today.
    why: One past tense covers "forgot" and "have forgotten".
  - id: 12
    type: (Я) не (відповіда́в/відповіда́ла), (бо|тому́ що) (|я) (диви́вся/диви́лася) (фільм|кіно́).
    en: I wasn't answering because I was watching a film.
    why: Both verbs match the speaker. In диви́вся and диви́лася, -ся comes after the past ending.
  - id: 9
    tiles: <Мину́лого ти́жня ~ ми ходи́ли в кіно́>.
    en: Last week we went to the cinema.
    extra: [ходи́в, ти́ждень]
    also:
      - Ми <мину́лого ти́жня ~ ходи́ли> в кіно́.
      - У кіно́ ми ходи́ли мину́лого ти́жня.
      - <Мину́лого ти́жня ~ ходи́ли в кіно́>.
      - <Мину́лого ти́жня ~ ми> в кіно́ ходи́ли.
    why: '"Last week" is in the genitive, with no preposition, and ми takes -ли.'
