title: If it happens
summary: Use якщо́ for what may really be so, with the future for what is still to come.
blocks:
  - text: |
      **Якщо́** sets a condition that may really be met. Each verb takes the tense of its own time. So where English says "if it rains tomorrow", Ukrainian says "if it will rain". The same goes for **коли́**, "when".

      The result may be a statement or a command. When it comes second, it may start with **то**.
  - table:
      - Time | Condition | Result
      - always | Якщо́ я не сплю, | я чита́ю.
      - future | Якщо́ бу́де час, | я прийду́.
      - future, with a command | Якщо́ бу́де час, | прихо́дь.
      - past | Якщо́ ти помили́вся, | скажи́.
  - examples:
      - Якщо́ бу́де дощ, то пі́демо в галере́ю. = If it rains, we will go to the gallery.
      - f> Я подзвоню́, якщо́ запізню́ся. = I will ring if I am late.
      - Якщо́ ти зму́чена, відпочи́нь. = If you are worn out, have a rest.
      - f> Встава́й, іна́кше ми не всти́гнемо. = Get up, or we won't make it.
  - text: |
      **Іна́кше**, "otherwise", says what will happen if the condition is not met.

      **Watch out.** When "if" means "whether", it is **чи**: Я не зна́ю, чи він при́йде.
exercises:
  - id: 1
    fill: Якщо́ за́втра _бу́де_ те́пло, зро́бимо пікні́к.
    en: If it is warm tomorrow, we will have a picnic.
    wrong:
      було́: Було́ is the past.
      бу́ти: Бу́ти is the infinitive.
    why: Tomorrow needs the future, even after якщо́.
  - id: 2
    fill: f> Якщо́ ти при́йдеш, я _бу́ду_ ра́да.
    en: If you come, I will be glad.
    wrong:
      була́: Була́ is the past.
      бу́де: Бу́де goes with він or вона́.
    why: The result is in the future too.
  - id: 3
    fill: Я не зна́ю, _чи_ бу́де фестива́ль.
    en: I don't know if there will be a festival.
    wrong:
      якщо́: Якщо́ sets a condition. This "if" means "whether".
      коли́: Коли́ would ask when it will be.
    why: "\"If\" that means \"whether\" is чи."
  - id: 4
    fill: Візьми́ парасо́лю, _іна́кше_ бу́деш мо́крий.
    en: Take an umbrella, or you will get wet.
    wrong:
      якщо́: Якщо́ is "if".
      одна́к: Одна́к is "however".
    why: Іна́кше says what will happen if you don't.
  - id: 5
    fill: f> Якщо́ ма́єш ві́льний час, _то_ допоможи́ мені́.
    en: If you have some free time, then help me.
    wrong:
      що: Що is "that".
      бо: Бо is "because".
    why: То may open the result.
  - id: 6
    fill: Якщо́ ви за́втра _поба́чите_ То́ма, переда́йте приві́т.
    en: If you see Tom tomorrow, say hello from me.
    wrong:
      ба́чите: Ба́чите is the present, for seeing him now.
      поба́чили: Поба́чили is the past.
    why: They have not seen him yet, so it is the future.
