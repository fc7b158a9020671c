title: Giving advice
summary: From a friendly "you should" to a firm "you must".
blocks:
  - text: |
      Тобі́ **ва́рто** відпочи́ти is "you should have a rest". There is no subject in it. The person is in the dative, the advice word never changes, and the action is an infinitive. **Кра́ще**, **слід** and **тре́ба** work in the same way.
  - table:
      - Say | Meaning | Tone
      - тобі́ ва́рто | you should | a friendly suggestion
      - тобі́ кра́ще | you had better | the wiser of two choices
      - вам слід | you ought to | an instruction
      - вам тре́ба | you need to | plain need
      - ви пови́нні | you must | a duty
  - examples:
      - Тобі́ ва́рто піти́ до лі́каря. = You should go to the doctor.
      - f> Вам слід пи́ти бі́льше води́. = You ought to drink more water.
  - text: |
      **Пови́нен** is the odd one out. It has a subject, and matches it: він пови́нен, вона́ пови́нна, ми пови́нні.

      Advice to do something once is usually perfective. Advice about a habit is imperfective, and so, as a rule, is advice against something, after **не ва́рто** or **не слід**.

      You can also use the verb **ра́дити**, with the dative, or call an action **кори́сно** or **важли́во**.
  - examples:
      - Не ва́рто хвилюва́тися. = There is no point in worrying.
      - f> Я пови́нна ки́нути кури́ти. = I must give up smoking.
      - Ра́джу вам бі́льше ходи́ти. = I advise you to walk more.
  - text: |
      **Watch out.** It is **тобі́** ва́рто but **ти** пови́нен. Do not mix the two.
exercises:
  - id: 1
    fill: _Тобі́_ ва́рто бі́льше спа́ти.
    en: You should sleep more. (informal)
    wrong:
      Ти: Ва́рто has no subject, so ти cannot go with it.
      Тебе́: Тебе́ is the accusative or genitive.
    why: Ва́рто takes the dative.
  - id: 2
    fill: _Він_ пови́нен лікува́тися.
    en: He must get treatment.
    wrong:
      Йому́: Йому́ goes with ва́рто, слід or тре́ба.
      Його́: Його́ is the accusative or genitive.
    why: Пови́нен has a subject, він.
  - id: 3
    fill: Ми _пови́нні_ відві́дати бабу́сю.
    en: We must visit Grandma.
    wrong:
      пови́нен: Пови́нен is for one man.
      пови́нна: Пови́нна is for one woman.
    why: With ми, ви and вони́ the form is пови́нні.
  - id: 4
    fill: Не ва́рто _купува́ти_ цю мазь.
    en: You shouldn't buy this ointment.
    wrong:
      купу́єте: After ва́рто the verb has no personal ending.
      купу́йте: Купу́йте is a command, and cannot follow ва́рто.
    why: Не ва́рто is followed by an imperfective infinitive.
  - id: 5
    fill: Лі́кар ра́дить _ма́мі_ пла́вання.
    en: The doctor recommends swimming to Mum.
    wrong:
      ма́му: Ма́му is the accusative, but advice is given to someone.
      ма́мою: Ма́мою is the instrumental.
    why: The person advised is in the dative.
  - id: 6
    fill: Вам _слід_ прийня́ти лі́ки.
    en: You ought to take the medicine. (polite)
    wrong:
      пови́нні: Пови́нні would need ви.
      му́сите: Му́сите would need ви.
    why: Of these, only слід goes with the dative вам.
