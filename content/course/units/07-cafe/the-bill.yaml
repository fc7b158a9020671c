title: The bill, please
situation: Tom asks for the bill and has a friendly fight about who pays.
grammar: accusative
steps:
  - words: [rakhunok, platyty, kartka, hotivka, hroshi]
  - pattern: By card or in cash
    text: "To say how you pay, swap -а for **-ою**: ка́ртк**ою**, by card, and готі́вк**ою**, in cash. Learn these two as they are. Плати́ти changes т to ч with я only: я **плачу́**, ти **пла́тиш**, він **пла́тить**, ми **пла́тимо**, ви **пла́тите**, вони́ **пла́тять**."
    examples:
      - Мо́жна плати́ти ка́рткою? = Can I pay by card?
      - Я плачу́ готі́вкою. = I am paying in cash.
  - id: 1
    meaning: Перепро́шую, мо́жна раху́нок?
    en: Excuse me, could we have the bill?
    wrong:
      - Excuse me, could we have the menu?
      - Excuse me, could we have a table?
      - Excuse me, could we have some water?
    why: Мо́жна plus a thing is an easy, polite way to ask for it. Раху́нок is the bill.
    grammar: modals
    culture: getting-attention
  - id: 2
    say: Ка́рткою чи готі́вкою?
    en: By card or in cash?
    ask: You only have banknotes. What do you say?
    right: Готі́вкою.
    wrong:
      - Ка́рткою.
    why: Готі́вка is cash, and готі́вкою is "in cash".
    grammar: questions
  - id: 3
    fill: Де _мої́_ гро́ші?
    en: Where is my money?
    wrong:
      моя́: Моя́ is for one feminine thing, such as ка́ртка.
      моє́: Моє́ is for one neuter thing, such as мі́сце.
    why: Гро́ші is always plural, like окуля́ри, so it takes мої́.
    grammar: possessives
  - id: 4
    type: <Раху́нок, ~ будь ла́ска>.
    en: The bill, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) раху́нок, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, раху́нок.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) раху́нок.
      - Принесі́ть <раху́нок, ~ будь ла́ска>.
      - Будь ла́ска, принесі́ть (|мені́|нам) раху́нок.
      - (Принесі́ть мені́|Принесі́ть нам|Да́йте нам|Нам) <раху́нок, ~ будь ла́ска>.
      - Прошу́ раху́нок.
    why: Раху́нок is a masculine thing, so it does not change when you ask for it.
  - id: 5
    type: (|Чи) Мо́жна <(плати́ти|заплати́ти|оплати́ти|розрахува́тися|) ~ ка́рткою>?
    en: Can I pay by card?
    also:
      - (|Чи) ((Я) мо́жу|Мо́жу я) <(плати́ти|заплати́ти|оплати́ти|розрахува́тися) ~ ка́рткою>?
      - Ка́рткою мо́жна (плати́ти|заплати́ти|оплати́ти|)?
      - (|Чи) (Мо́жна|Я мо́жу|Мо́жу я) <(розрахува́тись|розплати́тися|розплати́тись|сплати́ти) ~ ка́рткою>?
      - (|Чи) (Мо́жна мені́|Мені́ мо́жна|Мо́жна тут|Тут мо́жна|У вас мо́жна) (плати́ти|заплати́ти|оплати́ти|розрахува́тися) ка́рткою?
      - Ка́рткою мо́жна (розрахува́тися|розрахува́тись)?
      - <Ка́рткою ~ (плати́ти|заплати́ти)> мо́жна?
      - (|Чи) (Мо́жна|Я мо́жу) (плати́ти|заплати́ти|оплати́ти|розрахува́тися|) ка́ртою?
    why: The ending of ка́рткою does the work of "by", so no extra word is needed.
    mistakes:
      Мо́жна плати́ти ка́ртку: "The card is what you pay with, so it ends in -ою: ка́рткою."
    grammar: modals
  - words: [maty-verb, reshta, okremo, zaproshuvaty, zadovolenyi]
  - pattern: Another way to have
    text: "Besides у ме́не є, there is an ordinary verb: я **ма́ю**, ти **ма́єш**, він **ма́є**, ми **ма́ємо**, ви **ма́єте**, вони́ **ма́ють**. The two mean the same, but only ма́ти puts the thing in the accusative."
    examples:
      - У ме́не є ка́ртка. = I have a card.
      - Я ма́ю ка́ртку. = I have a card.
      - Ти ^ма́єш готі́вку? = Do you have cash?
  - dialogue: My treat
    lines:
      - Офіціа́нт> Усе́ до́бре? ^Хо́чете ще щось? = Is everything all right? Would you like anything else?
      - Том> Дя́кую, ми ду́же задово́лені. Раху́нок, будь ла́ска. = Thank you, we are very pleased. The bill, please.
      - Офіціа́нт> Ви пла́тите ра́зом чи окре́мо? = Are you paying together or separately?
      - Том> Ра́зом. Я плачу́ ка́рткою. = Together. I am paying by card.
      - Васи́ль> Ні, То́ме! Ви наш гість. Я запро́шую — я й плачу́. = No, Tom! You are our guest. I am the one inviting, so I am paying.
      - Том> Але́ я ма́ю гро́ші! = But I have money!
      - Васи́ль> Чудо́во. А я ма́ю готі́вку. Ось, будь ла́ска. = Wonderful. And I have cash. Here you are.
      - Офіціа́нт> Дя́кую. Ось ва́ша ре́шта. = Thank you. Here is your change.
  - id: 6
    say: Я вас запро́шую.
    en: I am inviting you.
    ask: A colleague says this at the door of a restaurant. What can you expect?
    right: He will pay for both of you.
    wrong:
      - He will split the bill.
      - He will leave you to pay.
    why: The words are "I am inviting you", and the one who invites usually pays.
    grammar: object-pronouns
    culture: paying-and-tipping
  - id: 7
    listen: Ось ва́ша ре́шта.
    en: Here is your change.
    wrong:
      - Ось ва́ша ка́ртка.
      - Це ва́ша ре́шта.
      - Це ва́ша ка́ртка.
    why: Ре́шта is the money that you get back.
    grammar: possessives
  - id: 8
    fill: Я ма́ю ті́льки _готі́вку_.
    en: I only have cash.
    wrong:
      готі́вка: Готі́вка would follow у ме́не є. After ма́ю it ends in -у.
      ка́ртку: Ка́ртку is a card.
      ка́ртка: Ка́ртка is a card, and would follow у ме́не є.
    why: Ма́ти takes the accusative, so готі́вка becomes готі́вку.
  - id: 14
    listen: Ваш коле́га задово́лений?
    en: Is your colleague pleased?
    wrong:
      - Ваш кліє́нт задово́лений?
      - Ваш коле́га за́йнятий?
      - Ваш кліє́нт за́йнятий?
    why: Задово́лений is pleased with how something has turned out. Ваш shows that this colleague is a man.
    grammar: adjectives
  - id: 13
    type: Обі́д був (смачни́й|смачни́м), (і) я (задово́лений|задово́лена).
    en: Lunch was tasty, and I am pleased.
    also:
      - Обі́д був (смачни́й|смачни́м), (тому́|тож) я (задово́лений|задово́лена).
    why: A man says задово́лений and a woman задово́лена. Був goes with the masculine обі́д.
    mistakes:
      Обі́д було́ смачни́й, і я задово́лений: Обі́д is masculine, so "was" is був.
    grammar: adjectives
  - id: 9
    tiles: (Я) <запро́шую ~ тебе́> на ка́ву.
    en: I am inviting you for coffee. (informal)
    also:
      - (Я) запро́шую на ка́ву тебе́.
      - <Я ~ тебе́> на ка́ву запро́шую.
      - На ка́ву (я) <тебе́ ~ запро́шую>.
      - Тебе́ я запро́шую на ка́ву.
    extra: [ти, ка́ва, для]
    why: "Тебе́ is the person invited. What you invite them for takes на and the accusative: на ка́ву."
    grammar: object-pronouns
    culture: coffee-culture
  - id: 12
    type: <Сього́дні ~ (я) ~ (плачу́|заплачу́)>.
    en: I am paying today.
    also:
      - <Сього́дні ~ я ~ (бу́ду плати́ти|плати́тиму)>.
      - Сього́дні <я ~ пригоща́ю>.
    why: The т of плати́ти turns into ч with я. Stress the ending, because пла́чу means "I am crying".
    mistakes:
      Сього́дні я пла́тить: Пла́тить goes with він or вона́. With я it is плачу́.
    grammar: second-conjugation
  - id: 11
    type: (Ми) <(пла́тимо|запла́тимо|розрахо́вуємося) ~ окре́мо>. Я (плачу́|заплачу́|розрахо́вуюся) готі́вкою.
    en: We are paying separately. I am paying in cash.
    also:
      - (Ми) <пла́тимо ~ окре́мо>. (Плачу́ готі́вкою|Я готі́вкою|Я готі́вкою плачу́).
    why: Пла́тимо is stressed at the front and плачу́ at the end. Окре́мо is the opposite of ра́зом.
    mistakes:
      Ми пла́тимо окре́мо. Я плачу́ готі́вку: "Cash is what you pay with, so it ends in -ою: готі́вкою."
    grammar: second-conjugation
    culture: paying-and-tipping
  - id: 10
    tiles: (Він) <шука́є ~ свою́ ка́ртку>.
    en: He is looking for his card. (his own)
    also:
      - Свою́ ка́ртку він шука́є.
      - (Він) шука́є ка́ртку свою́.
    extra: [свій, ка́рткою]
    why: The card is what he is looking for, so it is ка́ртку, and свою́ matches it.
  - id: 15
    tiles: Це раху́нок за ^наш сто́лик?
    en: Is this the bill for our table?
    also:
      - Це за наш сто́лик раху́нок?
    extra: [для, на́ша]
    why: A bill is за something, as thanks are. Сто́лик is a masculine thing and does not change.
