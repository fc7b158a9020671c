title: At the dentist's
situation: Vasyl needs a dentist today, and it all began with good advice.
grammar: advice
steps:
  - words: [stomatoloh, chystyty, tverdyi, terminovyi, slid]
  - id: 1
    meaning: f> Стомато́лог при́йме вас, якщо́ це щось терміно́ве.
    en: The dentist will see you if it is something urgent.
    wrong:
      - The dentist has seen you because it is something urgent.
      - The dentist will see you if it is something serious.
      - The dentist has seen you because it is something serious.
    why: При́йме is the future of прийня́ти, here "to see" a patient.
    grammar: future
  - pattern: Firmer advice
    text: "**Слід** works like ва́рто, and sounds more like an instruction. **Пови́нен** is firmer still. It has a subject, such as я or ви, and changes to match: пови́нен, пови́нна, пови́нні."
    examples:
      - Вам слід відпочи́ти. = You ought to rest.
      - f> Ви пови́нні лікува́тися. = You must get treatment.
  - id: 2
    fill: Вам слід _чи́стити_ зу́би щове́чора.
    en: You ought to brush your teeth every evening.
    wrong:
      чи́стите: After слід the verb has no personal ending.
    why: Слід is followed by an infinitive.
  - words: [shkidlyvyi, korysno, syhareta, alkohol, kynuty]
  - id: 3
    listen: Сигаре́ти ду́же шкідли́ві для се́рця.
    en: Cigarettes are very bad for the heart.
    wrong:
      - Сигаре́ти ду́же шкідли́ві для го́рла.
      - Сигаре́ти ду́же шкідли́ві для шлу́нка.
    why: Сигаре́ти is plural, so the adjective is шкідли́ві.
    grammar: adjectives
  - dialogue: A hard nut
    lines:
      - Стомато́лог> Медсестра́ ка́же, що у вас щось терміно́ве. На що ска́ржитеся? = The nurse says that you have something urgent. What's the trouble?
      - Васи́ль> Я злама́в зуб. Горі́х був ду́же тверди́й. = I have broken a tooth. The nut was very hard.
      - Стомато́лог> Ба́чу. Бу́демо лікува́ти. Сигаре́ти? Алкого́ль ^ужива́єте? = So I see. We'll treat it. Any cigarettes? Do you drink alcohol?
      - Васи́ль> Кури́ти я ки́нув, а вино́ п'ю ті́льки на весі́ллях. = I have given up smoking, and I only drink wine at weddings.
      - Стомато́лог> Цуке́рки теж шкідли́ві. Ви пови́нні про них забу́ти. = Sweets are bad for you too. You must forget about them.
      - Васи́ль> Уже́ забу́в! До́нька сказа́ла, що кори́сно ї́сти горі́хи. = I already have! My daughter said that it's good for you to eat nuts.
      - Стомато́лог> Кори́сно. Але́ споча́тку їх слід почи́стити. = It is. But you ought to shell them first.
  - id: 4
    say: "f> Пі́сля опера́ції ї́жте ті́льки ка́шу: нічо́го твердо́го."
    en: "After the operation eat only porridge: nothing hard."
    ask: What is the advice?
    right: Eat soft food after the operation
    wrong:
      - Eat soft food before the operation
      - Eat cold food after the operation
      - Eat cold food before the operation
    why: Нічо́го твердо́го is "nothing hard".
    grammar: imperative
  - id: 5
    fill: Окса́но, ти _пови́нна_ відві́дати стомато́лога.
    en: Oksana, you must visit the dentist.
    wrong:
      пови́нен: Пови́нен is for a man.
      пови́нні: Пови́нні goes with ми, ви or вони́.
    why: With ти for a woman, the form is пови́нна.
  - id: 6
    tiles: Йому́ потрі́бна терміно́ва опера́ція.
    en: He needs an urgent operation.
    also:
      - Терміно́ва опера́ція йому́ потрі́бна.
      - Потрі́бна йому́ терміно́ва опера́ція.
    extra: [терміно́вий, він]
    why: Опера́ція is feminine, so both потрі́бна and терміно́ва end in -а.
    grammar: adjectives
  - id: 7
    fill: Від ціє́ї _ма́зі_ мені́ ста́ло гі́рше.
    en: This ointment has made me worse.
    wrong:
      мазь: Від takes the genitive.
    why: Від takes the genitive, and the feminine мазь ends in -і there.
    grammar: genitive
  - id: 8
    type: Коли́ (я) (ки́нув/ки́нула) кури́ти, мені́ ста́ло ле́гше ди́хати.
    en: When I gave up smoking, it became easier for me to breathe.
    also:
      - (Коли́|Пі́сля то́го як) (я) (ки́нув|ки́нула|поки́нув|поки́нула|переста́в|переста́ла) (кури́ти|пали́ти), (мені́) (ста́ло ле́гше ди́хати|ди́хати ста́ло ле́гше).
      - Мені́ ста́ло ле́гше ди́хати, (коли́|пі́сля то́го як) (я) (ки́нув|ки́нула|переста́в|переста́ла) (кури́ти|пали́ти).
    why: Ки́нути is followed by an imperfective infinitive, кури́ти.
    grammar: sequence
  - id: 9
    type: Це таємни́ця, але́ я бою́ся стомато́логів.
    en: It is a secret, but I am afraid of dentists.
    also:
      - Це (таємни́ця|секре́т), (але́|проте́) (я) <бою́ся ~ (стомато́логів|зубни́х лікарі́в|данти́стів)>.
    why: Боя́тися takes the genitive, here the plural in -ів.
    grammar: plural-cases
  - id: 10
    tiles: Ді́тям кори́сно пи́ти молоко́.
    en: It is good for children to drink milk.
    also:
      - <Ді́тям кори́сно ~ пи́ти молоко́>.
      - Кори́сно ді́тям пи́ти молоко́.
      - Ді́тям пи́ти молоко́ кори́сно.
      - Молоко́ пи́ти ді́тям кори́сно.
      - Молоко́ ді́тям кори́сно пи́ти.
    extra: [ді́ти, п'ють]
    why: Кори́сно takes the dative, ді́тям, and an infinitive.
  - id: 11
    type: Стомато́лог ра́дить чи́стити зу́би дві́чі на день.
    en: The dentist advises brushing your teeth twice a day.
    also:
      - (Стомато́лог|Стоматологи́ня|Зубни́й лі́кар|Данти́ст) (ра́дить|рекоменду́є) (|вам|тобі́) <чи́стити зу́би ~ (дві́чі|два ра́зи) (на день|на добу́|в день)>.
    why: Ра́дити is followed by an infinitive, and a habit takes the imperfective.
  - id: 12
    type: Якщо́ (ви) прийняли́ табле́тку, не слід ужива́ти алкого́ль.
    en: If you have taken a tablet, you ought not to consume alcohol. (polite)
    also:
      - Якщо́ (ви) (прийняли́|ви́пили) табле́тку, (|то) (|вам) не (слід|ва́рто|тре́ба|мо́жна) (вжива́ти|пи́ти) (алкого́ль|алкого́лю).
      - Якщо́ ви (прийняли́|ви́пили) пігу́лку, (|то) (|вам) не (слід|ва́рто) (вжива́ти|спожива́ти) (алкого́ль|алкого́лю).
      - Якщо́ ви (прийняли́|ви́пили) табле́тку, (|то) ви не пови́нні (вжива́ти|пи́ти) (алкого́ль|алкого́лю).
      - (Вам) не (слід|ва́рто) (вжива́ти|пи́ти) (алкого́ль|алкого́лю), якщо́ ви (прийняли́|ви́пили) табле́тку.
      - Якщо́ ви (прийняли́|ви́пили) пігу́лку, (|то) (|вам) не (слід|ва́рто) пи́ти алкого́ль.
      - Вам не мо́жна (вжива́ти|пи́ти) (алкого́ль|алкого́лю), якщо́ ви (прийняли́|ви́пили) табле́тку.
    why: Не слід is followed by an imperfective, as не ва́рто is.
    mistakes:
      Якщо́ ви прийняли́ табле́тку, ви не слід вжива́ти алкого́ль: Слід goes with вам, never with ви.
  - id: 13
    meaning: Дитя́чий стомато́лог пока́зує мультфі́льми, і ніхто́ не кричи́ть.
    en: The children's dentist shows cartoons, and nobody screams.
    wrong:
      - The children's dentist shows drawings, and nobody screams.
      - The children's dentist shows cartoons, and nobody complains.
      - The children's dentist shows drawings, and nobody complains.
    why: Дитя́чий стомато́лог is a dentist for children.
    grammar: nobody-somebody
