title: Opening an account
situation: Tom opens a bank account and chooses a PIN that he cannot forget.
grammar: declined-numerals
steps:
  - words: [bankomat, zniaty, valiuta, pin-kod]
  - id: 1
    meaning: Де банкома́т? Мені́ тре́ба зня́ти гро́ші.
    en: Where is the cash machine? I need to withdraw money.
    wrong:
      - Where is the cash machine? I need to change money.
      - Where is the parcel locker? I need to withdraw money.
      - Where is the parcel locker? I need to change money.
    why: Зня́ти гро́ші is to take money out of an account.
    grammar: modals
  - pattern: In two, with three
    text: "After **у** and **на** for a place, numbers look as they do after до: у **двох** ба́нках. The instrumental ends in **-ма**: **двома́**, **трьома́**, **чотирма́**, **п'ятьма́**. The noun is plural, in the same case."
    examples:
      - Я був у трьох відді́леннях. = I have been to three branches.
      - Я користу́юся двома́ картка́ми. = I use two cards.
  - id: 2
    fill: Раху́нок мо́жна відкри́ти у _двох_ валю́тах.
    en: You can open an account in two currencies.
    wrong:
      двома́: Двома́ is the instrumental, "with two".
      двом: Двом is the dative, "to two".
    why: Валю́тах is locative, and the locative of дві is двох.
  - words: [posluha, suma, perekaz, podatok, porakhuvaty]
  - dialogue: A secret number
    lines:
      - Каси́рка> Ви громадя́нин Кана́ди? Запо́вніть бланк і ви́беріть валю́ту. = Are you a citizen of Canada? Fill in the form and choose a currency.
      - Том> Гри́вні. А пере́каз із Кана́ди — це до́рого? = Hryvnias. And is a transfer from Canada expensive?
      - Каси́рка> Деше́вше, ніж торі́к. Скажі́ть су́му, і я пораху́ю. = It is cheaper than last year. Tell me the amount, and I will work it out.
      - Том> По́тім. А пода́тки мо́жна плати́ти онла́йн? = Later. And can I pay taxes online?
      - Каси́рка> Так, ця по́слуга безкошто́вна. Тепе́р пін-ко́д із чотирьо́х цифр. = Yes, that service is free. Now a PIN of four digits.
      - Том> Це ле́гко! Я народи́вся в дев'яно́сто п'я́тому ро́ці, тому́… = That's easy! I was born in 1995, so…
      - Каси́рка> Тому́ ви́беріть і́нший. Цей уже́ зна́є все відді́лення. = So choose another. The whole branch knows that one now.
  - id: 3
    say: f> Від ціє́ї по́слуги мо́жна відмо́витися, а пере́каз безкошто́вний.
    en: You can opt out of this service, and the transfer is free.
    ask: What is free?
    right: The transfer
    wrong:
      - The service
    why: Пере́каз is a transfer. It is the service, по́слуга, that you can turn down.
    grammar: genitive
  - id: 4
    listen: Пораху́й ува́жно, це вели́ка су́ма.
    en: Count it carefully, it is a large amount. (informal)
    wrong:
      - Пораху́й ува́жно, це мала́ су́ма.
      - Пораху́йте ува́жно, це вели́ка су́ма.
      - Пораху́йте ува́жно, це мала́ су́ма.
    why: Пораху́й is the ти command of порахува́ти.
    grammar: command-aspect
  - id: 5
    fill: Я заплати́в за пилосо́с _трьома́_ пере́казами.
    en: I paid for the vacuum cleaner in three transfers.
    wrong:
      трьох: Трьох goes with пере́казів or пере́казах.
      трьом: Трьом is the dative, "to three".
    why: Пере́казами is instrumental, so три becomes трьома́.
  - id: 6
    tiles: Допоможі́ть мені́ порахува́ти пода́ток.
    also:
      - Допоможі́ть мені́ пода́ток порахува́ти.
      - Допоможі́ть порахува́ти (мені́) пода́ток.
    en: Help me to work out the tax.
    extra: [мене́, пода́тку]
    why: Порахува́ти is both to count and to work out a figure.
    grammar: dative
  - id: 7
    type: Я хоті́в зня́ти гро́ші, але́ забу́в пін-ко́д.
    also:
      - (Я) (хоті́в/хоті́ла) зня́ти (гро́ші|готі́вку|ко́шти), (але́|проте́|та) (я) (забу́в/забу́ла) (|свій) (пін-ко́д|пін).
      - Я (хоті́в/хоті́ла) зня́ти гро́шей, але́ (забу́в/забу́ла) (|свій) (пін-ко́д|пін).
      - Я (хоті́в/хоті́ла) зня́ти гро́ші, (але́|проте́|та) (я) (забу́в/забу́ла) мій (пін-ко́д|пін).
    en: I wanted to withdraw money, but forgot my PIN.
    why: "Money is \"taken off\" an account: зня́ти."
    grammar: past-aspect
  - id: 8
    meaning: На база́рі беру́ть готі́вку, а банкома́та там нема́є.
    en: The market takes cash, and there is no cash machine there.
    wrong:
      - The market takes cash, and there is no parcel locker there.
      - The branch takes cash, and there is no cash machine there.
      - The branch takes cash, and there is no parcel locker there.
    why: Нема́є takes the genitive, so банкома́т becomes банкома́та.
    grammar: genitive
  - id: 9
    fill: Цей банк працю́є з _дев'яно́стого_ ро́ку.
    en: This bank has been open since 1990.
    wrong:
      дев'яно́стому: Дев'яно́стому goes with у … ро́ці.
      дев'ятна́дцятого: That is "of the year 19".
      дев'ятна́дцятому: That is "in the year 19".
    why: З meaning "since" takes the genitive.
    grammar: years
  - id: 10
    fill: Із _чотирьо́х_ банкома́тів працю́є ті́льки оди́н.
    en: Of the four cash machines, only one is working.
    wrong:
      чотирма́: Чотирма́ is the instrumental, "with four".
      чоти́ри: After із the number changes too.
    why: Із meaning "out of" takes the genitive, so чоти́ри becomes чотирьо́х.
  - id: 11
    tiles: Валю́ту шви́дше обміня́ти у відді́ленні.
    also:
      - <Шви́дше <обміня́ти ~ валю́ту> ~ у відді́ленні>.
      - <<Обміня́ти ~ валю́ту> ~ у відді́ленні> шви́дше.
      - <Обміня́ти ~ валю́ту> шви́дше у відді́ленні.
      - У відді́ленні валю́ту шви́дше обміня́ти.
      - Валю́ту у відді́ленні <шви́дше ~ обміня́ти>.
    en: It is quicker to change currency at the branch.
    extra: [валю́та, відді́лення]
    why: The currency is the object of обміня́ти, so it is валю́ту.
    grammar: comparative
  - id: 12
    type: Це вели́ка су́ма, тому́ я зроблю́ пере́каз.
    also:
      - (Це (вели́ка|значна́) су́ма|Су́ма вели́ка), (тому́|тож|о́тже|так що|і тому́) (я) (зроблю́|здійсню́) (|грошови́й) пере́каз.
      - (Це вели́ка су́ма|Су́ма вели́ка), (тому́|тож) (я) перекажу́ (гро́ші|ко́шти|її́).
    en: It is a large amount, so I will make a transfer.
    why: A transfer is "made", with зроби́ти.
    grammar: linking
  - id: 13
    type: Я користу́юся двома́ картка́ми, бо це зру́чно.
    also:
      - (Я) (користу́юся двома́ (картка́ми|ка́ртами)|використо́вую дві (ка́ртки|ка́рти)), (бо|тому́ що|а́дже|оскі́льки) (це|так) зру́чно.
    en: I use two cards, because it is convenient.
    why: Користува́тися takes the instrumental, so дві becomes двома́.
    mistakes:
      Я користу́юся дві картка́ми, бо це зру́чно: "The number goes into the instrumental with its noun: двома́ картка́ми."
