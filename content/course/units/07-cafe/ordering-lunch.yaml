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
    why: Голо́дний, hungry, starts with г. Only that sound tells it from холо́дний, cold.
    grammar: adjectives
  - id: 2
    meaning: Що сього́дні на обі́д?
    en: What is for lunch today?
    wrong:
      - When is lunch today?
      - Who is making lunch today?
      - What are you ordering today?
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
    type: (Я) <хо́чу ~ (ї́сти|пої́сти)>.
    en: I want to eat.
    also:
      - Ї́сти я хо́чу.
      - (Мені́) хо́четься (ї́сти|пої́сти).
    why: Хо́чу plus the dictionary form ї́сти. It is also an everyday way to say that you are hungry.
    mistakes:
      Я хо́чу їм: Only the first verb takes an ending. After хо́чу comes the dictionary form, ї́сти.
    grammar: modals
  - words: [salat, ryba, kurka, kartoplia]
  - pattern: For me, the potatoes
    text: 'Just as -а becomes -у, **-я** becomes **-ю**: карто́пля, карто́пл**ю**. When several people order, each starts with **мені́**, "for me". Learn it as it is for now.'
    examples:
      - Ми їмо́ карто́плю. = We are eating potatoes.
      - Мені́, будь ла́ска, ри́бу. = The fish for me, please.
  - dialogue: A student's appetite
    lines:
      - Офіціа́нт> Що ви хо́чете замо́вити? = What would you like to order?
      - Том> Мені́, будь ла́ска, ри́бу й сала́т. = The fish and a salad for me, please.
      - Тара́с> А мені́ борщ, ку́рку, карто́плю і хліб. = And borshch, chicken, potatoes and bread for me.
      - Том> Тара́се, ти ду́же голо́дний? = Taras, are you very hungry?
      - Тара́с> Ні, не ду́же. Я за́вжди так їм. = No, not very. I always eat like this.
      - Офіціа́нт> Це все? = Is that all?
      - Тара́с> Ні. Ще торт, будь ла́ска. = No. A cake too, please.
  - id: 5
    say: Мені́, будь ла́ска, ри́бу й сала́т.
    en: The fish and a salad for me, please.
    ask: What will the waiter bring?
    right: Fish and a salad
    wrong: [Chicken and a salad, Fish and potatoes]
    why: Ри́бу is ри́ба as the thing ordered. Сала́т is masculine and does not change.
  - id: 6
    fill: Тара́с їсть _карто́плю_.
    en: Taras is eating potatoes.
    wrong:
      карто́пля: That is the dictionary form. As the thing eaten, -я becomes -ю.
      ку́рку: Ку́рку is chicken.
    why: Карто́пля ends in -я, so as the thing eaten it is карто́плю. It is singular in Ukrainian.
  - id: 7
    fill: Ви _^їсте́_ ри́бу?
    en: Do you eat fish?
    wrong:
      їси́: Їси́ goes with ти.
      ї́сти: Ї́сти, stressed at the front, is the dictionary form.
      їсть: Їсть goes with він or вона́.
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
  - id: 9
    tiles: <На обі́д ~ (я) <їм ~ сала́т>>.
    en: For lunch I eat a salad.
    also:
      - Я на обі́д <їм ~ сала́т>.
      - (Я) їм на обі́д сала́т.
      - Сала́т (я) їм на обі́д.
    extra: [їсть, для]
    why: '"For" a meal is на, and the я form of ї́сти is just їм.'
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
  - id: 12
    type: (Вона́) <їсть ~ ри́бу>.
    en: She is eating fish.
    also:
      - Ри́бу вона́ їсть.
    why: Їсть goes with він and вона́, and ри́ба becomes ри́бу as the thing eaten.
    mistakes:
      Вона́ їсть ри́ба: "The fish is what she eats, so it ends in -у: ри́бу."
