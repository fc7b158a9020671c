title: Laying the table
situation: Tom and Oksana lay the table and find out what is missing.
grammar: genitive
steps:
  - words: [stil, tarilka, lozhka, vydelka, nizh]
  - id: 1
    meaning: Ось тарі́лка, а де ло́жка?
    en: Here is the plate, but where is the spoon?
    wrong:
      - Here is the plate, but where is the fork?
      - Here is the table, but where is the spoon?
      - Here is the table, but where is the fork?
    why: Тарі́лка is a plate or a soup bowl, and ло́жка is a spoon.
    grammar: questions
  - id: 2
    listen: Де виде́лка й ніж?
    en: Where are the fork and knife?
    wrong:
      - Де тарі́лка й ніж?
      - Де виде́лка й ло́жка?
      - Де тарі́лка й ло́жка?
    why: Виде́лка is a fork and ніж is a knife.
    grammar: questions
  - pattern: Missing things
    text: "Masculine objects that you can count mostly add **-а** in the genitive. An і in the last syllable often turns into о: ніж becomes нож**а́**, and стіл becomes стол**а́**. People change too, so you can say who has no fork: у То́м**а**, в Окса́н**и**."
    examples:
      - У ме́не нема́є ножа́. = I do not have a knife.
      - У То́ма нема́є виде́лки. = Tom does not have a fork.
  - id: 3
    fill: Тут нема́є _ножа́_.
    en: There is no knife here.
    wrong:
      ніж: Ніж goes with є. After нема́є it is ножа́.
      стола́: Стола́ is a table.
      стіл: Стіл is a table, and it would go with є.
    why: Ніж adds -а after нема́є, and its і turns into о.
  - id: 4
    fill: У _Тара́са_ нема́є тарі́лки.
    en: Taras does not have a plate.
    wrong:
      Тара́се: Тара́се is for calling him. After у, the owner is in the genitive.
    why: "Both words are genitive: Тара́са after у, and тарі́лки after нема́є."
  - id: 5
    type: <У ме́не ~ нема́є ~ ло́жки>.
    en: I do not have a spoon.
    also:
      - (Я) <не ма́ю ~ ло́жки>.
      - Ло́жки я не ма́ю.
    why: After нема́є, ло́жка becomes ло́жки.
    mistakes:
      У ме́не нема́є ло́жку: Ло́жку is for taking or putting one. After нема́є it is ло́жки.
  - words: [servetka, stilets, chystyi, poklasty]
  - pattern: Putting it on the table
    text: "With **покла́сти**, the thing that you put is in the accusative, and so is the place after на: **на стіл**. Keep -у for what you handle and -и for what is missing. Стіле́ць loses its е in the genitive: нема́є **стільця́**."
    examples:
      - Тре́ба покла́сти серве́тку на стіл. = We need to put a napkin on the table.
      - Нема́є серве́тки. = There is no napkin.
      - Тут нема́є стільця́. = There is no chair here.
  - dialogue: The last chair
    lines:
      - Окса́на> То́ме, сього́дні ти офіціа́нт. ^Мо́жеш покла́сти хліб на стіл? = Tom, you are the waiter today. Can you put the bread on the table?
      - Том> Звича́йно. Але́ тут нема́є виде́лки. = Of course. But there is no fork here.
      - Окса́на> Ось чи́ста виде́лка, а ось серве́тка. Тепе́р усе́? = Here is a clean fork, and here is a napkin. Is that everything now?
      - Том> Ні, у ме́не нема́є стільця́. = No, I do not have a chair.
      - Окса́на> А ось ві́льний стіле́ць. = But here is a free chair.
      - Том> Він не ві́льний. Там спить кіт. = It is not free. The cat is asleep there.
      - Окса́на> Ну, то це його́ мі́сце! = Well, then that is his seat!
  - id: 6
    say: У ме́не є тарі́лка, але́ нема́є стільця́.
    en: I have a plate, but I do not have a chair.
    ask: What do you bring him?
    right: Стіле́ць.
    wrong:
      - Ло́жку.
    why: Стільця́ is the genitive of стіле́ць, so the chair is what is missing.
  - id: 7
    fill: Мо́жна _чи́сту_ тарі́лку?
    en: Could I have a clean plate?
    wrong:
      чи́ста: Чи́ста goes with тарі́лка. With тарі́лку it ends in -у too.
      чи́сте: Чи́сте is neuter, for вікно́ or дзе́ркало.
    why: What you ask for with мо́жна is in the accusative, adjective and all.
    grammar: accusative
  - id: 8
    tiles: Тре́ба <покла́сти ~ ло́жку ~ на стіл>.
    en: We need to put a spoon on the table.
    also:
      - Ло́жку тре́ба покла́сти на стіл.
      - На стіл тре́ба покла́сти ло́жку.
      - <Ло́жку ~ на стіл> <тре́ба ~ покла́сти>.
      - Ло́жку тре́ба на стіл покла́сти.
      - На стіл тре́ба ло́жку покла́сти.
    extra: [ло́жка, стіле́ць]
    why: The spoon is being put somewhere, so it is ло́жку. На стіл says where it goes.
    grammar: accusative
  - id: 10
    type: (|Чи) Мо́жна (|мені́) серве́тку?
    en: Could I have a napkin?
    also:
      - (|Чи) Мо́жна (|мені́) серве́тку, будь ла́ска?
      - (|Чи) Мо́жна (|мені́), будь ла́ска, серве́тку?
      - Серве́тку мо́жна?
      - (|Чи) (Мо́жна|Мо́жу я|Я мо́жу) (взя́ти|попроси́ти) серве́тку?
      - Да́йте (|мені́) <серве́тку, ~ будь ла́ска>.
      - Будь ла́ска, (мо́жна|дай|да́йте) (|мені́) серве́тку?
      - (|Дай|Дай мені́|Пода́йте|Переда́йте) <серве́тку, ~ будь ла́ска>.
      - (|Чи) (Мо́жна мені́|Мені́ мо́жна) (взя́ти) серве́тку?
      - (|Чи) (Ви мо́жете|Мо́жете|Ти мо́жеш|Мо́жеш) да́ти (|мені́) серве́тку?
    why: Мо́жна plus the accusative asks for a thing, so серве́тка becomes серве́тку.
    mistakes:
      Мо́жна серве́тка: "The napkin is what you are asking for, so it ends in -у: серве́тку."
    grammar: accusative
  - id: 9
    tiles: Це <твій ~ стіле́ць>.
    en: This is your chair. (informal)
    also:
      - Твій це стіле́ць.
    extra: [твоя́, стіл, стільця́]
    why: Стіле́ць is masculine, so it takes твій, and after це nothing changes.
    grammar: possessives
  - id: 14
    tiles: Том допомага́є, а Тара́с ро́бить дома́шнє завда́ння.
    en: Tom is helping, and Taras is doing his homework.
    also:
      - Тара́с ро́бить дома́шнє завда́ння, а Том допомага́є.
      - Том допомага́є, а Тара́с дома́шнє завда́ння ро́бить.
    extra: [допомага́ю, дома́шній]
    why: Завда́ння is neuter, so its -я does not change as the object.
    grammar: accusative
  - id: 11
    type: (|Тут) Є ніж, (але́|а) <нема́є ~ виде́лки>.
    en: There is a knife, but there is no fork.
    also:
      - (|Тут) (Є ніж|Ніж є), (але́|а|проте́) <нема́є ~ виде́лки>.
    why: The knife is there, so it keeps its dictionary form. The fork is missing, so виде́лка becomes виде́лки.
    mistakes:
      Є ніж, але́ нема́є виде́лка: "After нема́є, -а becomes -и: виде́лки."
  - id: 13
    tiles: <Гість ~ уже́ тут>, а <стільця́ ~ нема́є>.
    en: The guest is already here, but there is no chair.
    also:
      - Гість тут уже́, а <стільця́ ~ нема́є>.
    extra: [стіле́ць, стола́]
    why: With нема́є, стіле́ць loses its е and becomes стільця́.
  - id: 12
    dictation: Стіл уже́ чи́стий.
    en: The table is already clean.
    why: Стіл is masculine, so it is чи́стий. After a consonant, уже́ is smoother than вже.
    grammar: adjectives
