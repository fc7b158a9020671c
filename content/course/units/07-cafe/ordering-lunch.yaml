title: Ready to order
situation: Tom takes Taras out and orders lunch for two.
grammar: accusative
steps:
  - words: [yisty, holodnyi, obid, zamovyty]
  - pattern: Eating, and wanting to
    text: 'Ї́сти is irregular: я **їм**, ти **їси́**, він **їсть**, ми **їмо́**, ви **їсте́**, вони́ **їдя́ть**. After хоті́ти, a second verb stays in its dictionary form, as in English "want to eat". "For lunch" is на обі́д.'
    examples:
      - Я хо́чу ї́сти. = I am hungry.
      - Що ти їси́ на обі́д? = What do you eat for lunch?
      - Ми хо́чемо замо́вити борщ. = We would like to order borshch.
  - id: 1
    listen: Він ду́же голо́дний.
    en: He is very hungry.
    wrong:
      Він ду́же холо́дний.: Холо́дний, cold, starts with a breathy х. This word starts with a voiced г.
      Вона́ ду́же голо́дна.: That would be about a woman.
      Вона́ ду́же холо́дна.: That is "cold", and feminine.
    why: Голо́дний, hungry, starts with г. Only that sound tells it from холо́дний, cold.
    grammar: adjectives
  - id: 2
    meaning: Що сього́дні на обі́д?
    en: What is for lunch today?
    wrong:
      - What is usually for lunch?
      - What is on the menu today?
      - What is usually on the menu?
    why: На обі́д is "for lunch". You know the root from обі́дати.
  - id: 3
    fill: Що ви хо́чете _замо́вити_?
    en: What would you like to order?
    wrong:
      пи́ти: Пи́ти is to drink.
      повтори́ти: Повтори́ти is to repeat.
    why: Хо́чете carries the ending, so замо́вити stays in its dictionary form.
    grammar: modals
  - id: 4
    type: (Я) хо́чу (ї́сти|пої́сти) й (пи́ти|попи́ти).
    en: I want to eat and drink.
    also:
      - (Я) (ї́сти й пи́ти|пи́ти й ї́сти) хо́чу.
      - (Мені́) хо́четься ї́сти й пи́ти.
      - (Я) хо́чу (пи́ти й ї́сти|пої́сти й ви́пити).
    why: After хо́чу, both verbs stay in the dictionary form. It is an everyday way to say that you are hungry and thirsty.
    mistakes:
      Я хо́чу їм і п'ю: Only the first verb takes an ending. After хо́чу come the dictionary forms, ї́сти and пи́ти.
    grammar: modals
  - words: [salat, ryba, kurka, kartoplia]
  - pattern: For me, the potatoes
    text: 'Just as -а becomes -у, the **-я** of a feminine word becomes **-ю**: карто́пля, карто́пл**ю**. When several people order, each starts with **мені́**, "for me". Learn it as it is for now.'
    rules:
      - { words: noun f, from: -я, form: acc sg, to: -ю }
    examples:
      - Ми їмо́ карто́плю. = We are eating potatoes.
      - Мені́, будь ла́ска, ри́бу. = The fish for me, please.
  - dialogue: A student's appetite
    lines:
      - Офіціа́нт> Що ви хо́чете замо́вити? = What would you like to order?
      - Том> Мені́, будь ла́ска, ри́бу й сала́т. = The fish and a salad for me, please.
      - Тара́с> А мені́ борщ, ку́рку, карто́плю й хліб. = And borshch, chicken, potatoes and bread for me.
      - Том> Тара́се, ти ^ду́же голо́дний? = Taras, are you very hungry?
      - Тара́с> Ні, не ду́же. Я за́вжди так їм. = No, not very. I always eat like this.
      - Офіціа́нт> Це все? = Is that all?
      - Тара́с> Ні. Ще торт, будь ла́ска. = No. A cake too, please.
  - id: 5
    say: Мені́, будь ла́ска, ри́бу й сала́т.
    en: The fish and a salad for me, please.
    ask: What will the waiter bring?
    right: Fish and a salad
    wrong:
      - Chicken and a salad
      - Fish and potatoes
      - Chicken and potatoes
    why: Ри́бу is ри́ба as the thing ordered. Сала́т is masculine and does not change.
  - id: 6
    fill: Тара́с їсть _карто́плю_.
    en: Taras is eating potatoes.
    wrong:
      карто́пля: That is the dictionary form. As the thing eaten, -я becomes -ю.
      ку́рку: Ку́рку is chicken.
      ку́рка: Ку́рка is chicken, in its dictionary form.
    why: Карто́пля ends in -я, so as the thing eaten it is карто́плю. It is singular in Ukrainian.
  - id: 7
    fill: Ви ^_їсте́_ ри́бу?
    en: Do you eat fish?
    wrong:
      їси́: Їси́ goes with ти.
      їсть: Їсть goes with він or вона́.
      їмо́: Їмо́ goes with ми.
    why: With ви the form is їсте́, stressed on the ending.
    grammar: second-conjugation
  - id: 8
    tiles: (Ми) хо́чемо <замо́вити ~ ку́рку>.
    en: We would like to order the chicken.
    also:
      - Ку́рку (ми) хо́чемо замо́вити.
      - Ми ку́рку хо́чемо замо́вити.
    extra: [ку́рка, хо́чете]
    why: Хо́чемо is the ми form, замо́вити stays as it is, and ку́рка becomes ку́рку.
    grammar: modals
  - id: 11
    type: (|Чи) (Ти) (голо́дний|голо́дна)?
    en: Are you hungry? (informal)
    also:
      - (|Чи) (Ти) <хо́чеш ~ ї́сти>?
      - (Голо́дний|Голо́дна) ти?
      - (|Чи) (Ти) (зголодні́в|зголодні́ла)?
      - Чи (голо́дний|голо́дна) ти?
      - Чи хо́чеш ти ї́сти?
      - (Ти) не (голо́дний|голо́дна)?
    why: Ask a man ти голо́дний and a woman ти голо́дна. Хо́чеш ї́сти works for both.
    mistakes:
      Ти холо́дний: With х it means cold. Hungry is голо́дний, with г.
    grammar: adjectives
  - id: 10
    type: <Ку́рку й сала́т, ~ будь ла́ска>.
    en: The chicken and a salad, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) ку́рку й сала́т, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, ку́рку й сала́т.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) ку́рку й сала́т.
      - <Ку́рка й сала́т, ~ будь ла́ска>.
      - <(Сала́т і ку́рку|Ку́рятину й сала́т), ~ будь ла́ска>.
    why: An order is normally in the accusative, so ку́рка becomes ку́рку, while сала́т has nothing to change.
  - id: 9
    tiles: <На обі́д ~ (я) <їм ~ сала́т>>.
    en: For lunch I eat a salad.
    also:
      - Я на обі́д <їм ~ сала́т>.
      - (Я) їм на обі́д сала́т.
      - Сала́т (я) їм на обі́д.
    extra: [їсть, для]
    why: '"For" a meal is на, and the я form of ї́сти is just їм.'
  - id: 12
    type: <Вона́ ~ і́ноді> їсть ри́бу.
    en: She sometimes eats fish.
    also:
      - <(Вона́) ~ (і́ноді|і́нколи|ча́сом|де́коли)> <їсть ~ ри́бу>.
      - (Вона́) їсть <ри́бу ~ (і́ноді|і́нколи|ча́сом)>.
      - Ри́бу вона́ <(і́ноді|і́нколи) ~ їсть>.
    why: Їсть goes with він and вона́, and ри́ба becomes ри́бу as the thing eaten.
    mistakes:
      Вона́ і́ноді їсть ри́ба: "The fish is what she eats, so it ends in -у: ри́бу."
  - id: 14
    tiles: <Уде́нь ~ мій коле́га> їсть ті́льки сала́т.
    en: During the day my colleague only eats salad.
    also:
      - Мій коле́га їсть (уде́нь ті́льки сала́т|ті́льки сала́т уде́нь).
      - <Уде́нь ~ мій коле́га> ті́льки сала́т їсть.
    extra: [їм, коле́гу]
    why: The colleague is the one eating, so коле́га keeps its dictionary form and takes їсть.
  - id: 13
    say: Ви вже ^гото́ві замо́вити обі́д?
    en: Are you ready to order lunch?
    ask: You are still reading the menu. What do you answer?
    right: Ще ні. Зачека́йте, будь ла́ска.
    wrong:
      - Так. Мені́ сала́т, будь ла́ска.
    why: Ще ні is "not yet", and зачека́йте asks the waiter for a little more time.
    grammar: politeness
