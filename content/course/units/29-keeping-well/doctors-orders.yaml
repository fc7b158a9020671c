title: Doctor's orders
situation: The result has come, and so has advice from everyone Tom knows.
grammar: advice
steps:
  - words: [varto, radyty, likuvaty, likuvatysia, oduzhaty]
  - pattern: You should
    text: "\"You should\" is **ва́рто** with the dative and an infinitive. For \"you shouldn't\", say **не ва́рто** with an imperfective. The person whom you advise, ра́дити, is in the dative too."
    examples:
      - Тобі́ ва́рто відпочи́ти. = You should have a rest.
      - f> Вам не ва́рто хвилюва́тися. = You shouldn't worry.
      - Ра́джу вам щолі́та куди́сь ї́здити. = I advise you to go away somewhere every summer.
  - id: 1
    meaning: Лі́карка ра́дить мені́ лікува́тися вдо́ма.
    en: The doctor advises me to be treated at home.
    wrong:
      - The doctor advises him to be treated at home.
      - The doctor advises me to be treated in hospital.
      - The doctor advises him to be treated in hospital.
    why: Мені́ is the person advised. Лікува́тися is what the patient does, and лікува́ти what the doctor does.
  - id: 2
    fill: _Вам_ ва́рто переві́рити тиск.
    en: You should check your blood pressure.
    wrong:
      Ви: Ва́рто has no subject, so ви cannot go with it.
    why: The person who gets the advice is in the dative, вам.
  - words: [krapli, zasib, vzhyvaty, dvichi, likarnianyi]
  - id: 3
    say: f> Ужива́йте цей за́сіб дві́чі на день, пі́сля ї́жі.
    en: Take this remedy twice a day, after food.
    ask: How should you take it?
    right: Twice a day, after food
    wrong:
      - Twice a day, before food
      - Once a day, after food
      - Once a day, before food
    why: Дві́чі is "twice", and пі́сля is "after".
    grammar: imperative
  - dialogue: Seven days or a week
    lines:
      - "Лі́карка> Ана́ліз до́брий: це не грип. Я дам вам лікарня́ний. = The test is fine: it isn't flu. I will give you a sick note."
      - Том> А як мені́ лікува́тися? Я хо́чу шви́дко оду́жати. = And what treatment do I need? I want to get well quickly.
      - Лі́карка> Ось кра́плі, вжива́йте їх дві́чі на день. І вам ва́рто бі́льше спа́ти. = Here are some drops, use them twice a day. And you should sleep more.
      - Том> Усі́ ро́дичі ра́дять лікува́ти засту́ду цибу́лею. = All the relatives advise treating a cold with onion.
      - Лі́карка> З ва́шим ^шлу́нком? Не ва́рто. Найкра́щий за́сіб — чай і лі́жко. = With your stomach? You shouldn't. The best remedy is tea and bed.
      - Том> І коли́ цей ка́шель зни́кне? = And when will this cough go away?
      - Лі́карка> З лі́ками паціє́нти хворі́ють сім днів, а без лі́ків — ці́лий ти́ждень. = With medicine patients are ill for seven days, and without it for a whole week.
  - id: 4
    listen: f> Мій при́ятель за́раз на лікарня́ному.
    en: My friend is on sick leave at the moment.
    wrong:
      - Мій при́ятель за́раз на прийо́мі.
      - Мій ро́дич за́раз на лікарня́ному.
      - Мій ро́дич за́раз на прийо́мі.
    why: На лікарня́ному is "on sick leave", and на прийо́мі is "at an appointment".
    grammar: locative
    culture: seeing-a-doctor
  - id: 5
    fill: Бабу́ся _ліку́є_ сухи́й ка́шель ме́дом.
    en: Grandma treats a dry cough with honey.
    wrong:
      ліку́ється: Лікува́тися takes no object. It would mean that Grandma is the patient.
    why: With an object such as ка́шель, the verb is лікува́ти, without -ся.
    grammar: reflexive-verbs
  - id: 6
    tiles: Мені́ потрі́бні кра́плі від не́житю.
    en: I need drops for a runny nose.
    also:
      - Кра́плі від не́житю мені́ потрі́бні.
      - Потрі́бні мені́ кра́плі від не́житю.
    extra: [для, потрі́бна]
    why: A medicine is від what it treats, and не́жить becomes не́житю.
    grammar: genitive
  - id: 7
    fill: Цей за́сіб не для слабко́го _шлу́нка_.
    en: This remedy is not for a weak stomach.
    wrong:
      шлу́нок: Для takes the genitive.
      шлу́нком: Шлу́нком is the instrumental, as in зі шлу́нком.
    why: Для takes the genitive, and шлу́нок loses its о before an ending.
    grammar: genitive
  - id: 8
    type: Якщо́ (ти) хо́чеш оду́жати, тобі́ ва́рто взя́ти лікарня́ний.
    en: If you want to recover, you should take sick leave. (informal)
    also:
      - Якщо́ (ти) хо́чеш (оду́жати|ви́дужати), (|то) (тобі́) (ва́рто|слід|тре́ба|потрі́бно) (взя́ти|піти́ на) лікарня́ний.
      - Якщо́ (ти) хо́чеш оду́жати, (|то) ти (пови́нен|пови́нна|ма́єш) (взя́ти|піти́ на) лікарня́ний.
      - Тобі́ (ва́рто|слід|тре́ба) (взя́ти|піти́ на) лікарня́ний, якщо́ (ти) хо́чеш оду́жати.
    why: Ва́рто takes the dative тобі́ and an infinitive.
    mistakes:
      Якщо́ ти хо́чеш оду́жати, ти ва́рто взя́ти лікарня́ний: Ва́рто goes with тобі́, never with ти.
  - id: 9
    type: Бабу́ся оду́жала, тому́ зно́ву працю́є на горо́ді.
    en: Grandma has recovered, so she is working in the vegetable garden again.
    also:
      - (Бабу́ся|Ба́ба) (|вже) (оду́жала|ви́дужала), (тому́|тож|о́тже) (|вона́) ((зно́ву|знов) працю́є (на|в) горо́ді|працю́є (на|в) горо́ді зно́ву).
    why: "Оду́жала is perfective: she is quite well now."
    grammar: past-aspect
  - id: 10
    tiles: Пі́сля засту́ди не ва́рто купа́тися.
    en: You shouldn't go swimming after a cold.
    also:
      - Не ва́рто купа́тися пі́сля засту́ди.
      - Купа́тися пі́сля засту́ди не ва́рто.
      - Пі́сля засту́ди купа́тися не ва́рто.
      - Не ва́рто пі́сля засту́ди купа́тися.
    extra: [засту́ду, купа́єшся]
    why: "Advice for everybody needs no person: just не ва́рто and an imperfective."
  - id: 11
    type: Лі́кар ра́дить паціє́нтові вжива́ти кра́плі дві́чі на день.
    en: The doctor advises the patient to use the drops twice a day.
    also:
      - (Лі́кар|Лі́карка) (ра́дить|рекоменду́є) (паціє́нтові|паціє́нту|паціє́нтці) <(вжива́ти|використо́вувати|прийма́ти|застосо́вувати|ка́пати) кра́плі ~ (дві́чі|два ра́зи) на день>.
      - Лі́кар ра́дить (паціє́нтові|паціє́нту) (вжива́ти|використо́вувати|зака́пувати) кра́плі (дві́чі|два ра́зи) (на добу́|на день|в день).
      - (Лі́кар|Лі́карка) (ра́дить|рекоменду́є) (паціє́нтові|паціє́нту) <користува́тися кра́плями ~ (дві́чі|два ра́зи) на день>.
    why: The person advised is in the dative, паціє́нтові.
    mistakes:
      Лі́кар ра́дить паціє́нта вжива́ти кра́плі дві́чі на день: Ра́дити takes the dative, паціє́нтові.
  - id: 12
    type: Я ліку́юся вже ти́ждень, але́ мені́ ва́жко ди́хати.
    en: I have been having treatment for a week already, but it is hard for me to breathe.
    also:
      - (Я) (ліку́юся <вже ~ ти́ждень>|вже ти́ждень ліку́юся|вже ліку́юся ти́ждень|прохо́джу лікува́ння вже ти́ждень), (але́|проте́|а) (мені́|мені́ до́сі|) ((ва́жко|тя́жко|скла́дно) ди́хати|ди́хати ва́жко).
      - (Я) (ліку́юся вже ти́ждень|вже ти́ждень ліку́юся), (але́|проте́|а) ди́хати мені́ (ва́жко|тя́жко).
    why: Something that is still going on is in the present, ліку́юся.
    grammar: reflexive-verbs
  - id: 13
    dictation: Я оду́жав і вже не відчува́ю бо́лю.
    en: I have recovered and no longer feel any pain.
    why: After не відчува́ю, біль takes the genitive, бо́лю.
    grammar: genitive
