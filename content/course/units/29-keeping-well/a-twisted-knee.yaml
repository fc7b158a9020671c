title: A twisted knee
situation: Taras took Kateryna to the ice rink. Tom and Oksana visit him the day after.
grammar: modals-in-time
steps:
  - words: [kolino, zlamaty, operatsiia, maz, plastyr]
  - id: 1
    meaning: f> Пі́дліток ката́вся на ли́жах і злама́в но́гу.
    en: The teenager was skiing and broke his leg.
    wrong:
      - The teenager was skating and broke his leg.
      - The teenager was skiing and broke his arm.
      - The teenager was skating and broke his arm.
    why: Злама́ти но́гу is "to break your leg". Ukrainian needs no word for "his" here.
    grammar: past-aspect
  - id: 2
    listen: Ось мазь для колі́на.
    en: Here is some ointment for the knee.
    wrong:
      - Ось крем для колі́на.
      - Ось мазь для па́льця.
      - Ось крем для па́льця.
    why: Мазь is ointment, and колі́но becomes колі́на after для.
    grammar: genitive
  - words: [hirshe, lehshe, pryiniaty, vidvidaty]
  - pattern: Shouldn't have, will be able to
    text: "**Було́** and **бу́де** move ва́рто and мо́жна in time, just as they do тре́ба. Не ва́рто було́ is \"you shouldn't have\", and мо́жна бу́де is \"you will be allowed to\"."
    examples:
      - Не ва́рто було́ бі́гти. = You shouldn't have run.
      - f> За́втра мо́жна бу́де вста́ти. = You will be allowed to get up tomorrow.
      - У гурто́житку не мо́жна було́ кури́ти. = Smoking was not allowed in the hall of residence.
  - dialogue: In no hurry to recover
    lines:
      - Том> Ми прийшли́ тебе́ відві́дати. Яки́й сумни́й ви́гляд! Ти ^злама́в но́гу? = We have come to visit you. How sad you look! Have you broken your leg?
      - Тара́с> Ні, це колі́но. Я ката́вся з Катери́ною і впав на лід. = No, it's my knee. I was skating with Kateryna and fell on the ice.
      - Том> Ти ж нена́видиш ковзани́! Не ва́рто було́ йти туди́ на поба́чення. = But you hate skates! You shouldn't have gone there on a date.
      - Тара́с> Уночі́ ста́ло гі́рше, але́ я прийня́в табле́тку, і тепе́р ле́гше. = It got worse in the night, but I took a tablet, and now it's better.
      - Окса́на> Опера́ція не потрі́бна. Ось мазь і пла́стир. За́втра мо́жна бу́де ходи́ти. = You don't need an operation. Here's some ointment and a plaster. You'll be allowed to walk tomorrow.
      - Тара́с> Уже́ за́втра? А вона́ обіця́ла прихо́дити щове́чора, по́ки я не оду́жаю. = As soon as tomorrow? But she promised to come every evening until I recover.
      - Окса́на> Я́сно. Тоді́ ра́джу лікува́тися ще ти́ждень. = I see. Then I advise another week of treatment.
  - id: 3
    say: Медсестра́ дала́ мені́ кра́плі, і ста́ло ле́гше.
    en: The nurse gave me some drops, and I felt better.
    ask: What happened?
    right: The drops helped
    wrong:
      - The drops didn't help
      - The ointment helped
      - The ointment didn't help
    why: Ста́ло ле́гше, "it became easier", means that the treatment helped.
    grammar: comparative
  - id: 4
    fill: Пі́сля опера́ції два ти́жні не мо́жна _бу́де_ гра́ти в хоке́й.
    en: After the operation you will not be allowed to play hockey for two weeks.
    wrong:
      було́: Було́ would put it in the past.
      бу́деш: Мо́жна has no subject, so the verb cannot take the ти ending.
    why: The future of мо́жна is always мо́жна бу́де.
  - id: 5
    tiles: Прийми́ <цей за́сіб ~ від бо́лю>.
    en: Take this remedy for the pain.
    extra: [біль, ця]
    why: Прийми́ is one dose, now. Біль becomes бо́лю after від.
    grammar: command-aspect
  - id: 6
    fill: Я впав, і тепе́р у ме́не _пла́стир_ на колі́ні.
    en: I fell, and now I have a plaster on my knee.
    wrong:
      пла́стиру: The genitive пла́стиру would follow нема́є.
    why: The thing that you have stays in its dictionary form.
    grammar: having
  - id: 7
    type: Якщо́ (вам) ста́не гі́рше, тре́ба бу́де зроби́ти ана́ліз.
    en: If you get worse, it will be necessary to do a test. (polite)
    also:
      - Якщо́ (вам) (ста́не|бу́де) гі́рше, (|то) (<(тре́ба|потрі́бно|необхі́дно) ~ бу́де>|доведе́ться) (зроби́ти|зда́ти|роби́ти) (ана́ліз|тест).
      - (Тре́ба|Потрі́бно) бу́де (зроби́ти|зда́ти) ана́ліз, якщо́ вам (ста́не|бу́де) гі́рше.
      - Якщо́ вам погі́ршає, (|то) ((тре́ба|потрі́бно|необхі́дно) бу́де|доведе́ться) (зроби́ти|зда́ти) (ана́ліз|тест).
    why: "Both halves are in the future: ста́не and тре́ба бу́де."
    mistakes:
      Якщо́ ви ста́не гі́рше, тре́ба бу́де зроби́ти ана́ліз: It gets worse "to you", so the person is in the dative, вам.
  - id: 8
    fill: Бабу́ся ска́ржилася, що їй тре́ба було́ _вжива́ти_ лі́ки щодня́.
    en: Grandma complained that she had to take medicine every day.
    wrong:
      вжива́ла: The past is shown by було́, and the next verb stays in the infinitive.
      вжива́є: After тре́ба було́ the verb has no personal ending.
    why: Тре́ба було́ is followed by an infinitive.
  - id: 9
    tiles: Коли́ мо́жна бу́де відві́дати паціє́нта?
    en: When will it be possible to visit the patient?
    also:
      - Коли́ <мо́жна ~ бу́де> <відві́дати ~ паціє́нта>?
      - Коли́ паціє́нта <мо́жна ~ бу́де> відві́дати?
    extra: [було́, паціє́нт]
    why: Мо́жна бу́де is the future, and the person visited is in the accusative.
  - id: 10
    type: Я дві́чі (впав/впа́ла), але́ нічо́го не (злама́в/злама́ла).
    en: I fell twice, but I didn't break anything.
    also:
      - (Я) <(дві́чі|два ра́зи) ~ (впав/впа́ла)>, (але́|проте́|та) (|я) <нічо́го ~ не (злама́в/злама́ла)>.
      - (Я) <(дві́чі|два ра́зи) ~ (па́дав/па́дала)>, (але́|проте́) (|я) нічо́го (|собі́) не (злама́в/злама́ла).
      - (Я) <(дві́чі|два ра́зи) ~ (впав/впа́ла)>, але́ (|я) нічо́го (собі́ не (злама́в/злама́ла)|не (полама́в/полама́ла)).
      - Я <дві́чі ~ (па́дав/па́дала)>, (але́|проте́) (|я) нічо́го не (полама́в/полама́ла).
    why: Нічо́го needs не before the verb.
    grammar: nobody-somebody
  - id: 11
    type: Тобі́ не ва́рто було́ ката́тися на ковзана́х.
    en: You shouldn't have gone skating. (informal)
    also:
      - <Тобі́ ~ не (ва́рто|слід|тре́ба|потрі́бно) було́> (|йти|ходи́ти) ката́тися на ковзана́х.
      - Не (ва́рто|слід|тре́ба|потрі́бно) було́ (|йти|ходи́ти) ката́тися на ковзана́х.
      - (Тобі́) не (ва́рто|слід|тре́ба) було́ (йти|ходи́ти) на ко́взанку.
      - Не (ва́рто|слід|тре́ба) було́ тобі́ (йти|ходи́ти) на ко́взанку.
      - Ти не (пови́нен був|пови́нна була́|мав|ма́ла) (|йти) ката́тися на ковзана́х.
    why: Не ва́рто було́ and an imperfective say that it was a bad idea.
    mistakes:
      Тобі́ не ва́рто був ката́тися на ковзана́х: With ва́рто the past is always було́.
  - id: 12
    tiles: Медсестра́ ка́же, що тиск уже́ норма́льний.
    en: The nurse says that the blood pressure is normal now.
    also:
      - Медсестра́ ка́же, що вже тиск норма́льний.
      - Тиск уже́ норма́льний, ка́же медсестра́.
    extra: [норма́льна, щоб]
    why: Тиск is masculine, so the adjective is норма́льний.
    grammar: reported-speech
  - id: 13
    say: Я програ́в зимо́ві змага́ння, бо злама́в ли́жі.
    en: I lost the winter competition, because I broke my skis.
    ask: What happened?
    right: He broke his skis and lost
    wrong:
      - He broke his skis but won
      - He broke his skates and lost
      - He broke his skates but won
    why: Злама́в is "broke", and програ́в is "lost".
    grammar: past-aspect
