title: "Review: lunch for two"
situation: Emma and Sofiia have lunch, from the door to the bill.
grammar: accusative
review: true
steps:
  - dialogue: A table and an order
    lines:
      - Софі́я> До́брий день! Ми шука́ємо ві́льний сто́лик. = Hello! We are looking for a free table.
      - Офіціа́нт> Ось сто́лик, а ось меню́. Що ви хо́чете замо́вити? = Here is a table, and here is the menu. What would you like to order?
      - Софі́я> Я ду́же голо́дна. Мені́, будь ла́ска, ку́рку й карто́плю. = I am very hungry. Chicken and potatoes for me, please.
      - Е́мма> А я не їм м'я́са. У вас ^є щось вегетаріа́нське? = And I do not eat meat. Do you have anything vegetarian?
      - Офіціа́нт> Так, ви мо́жете замо́вити рис і о́вочі. Це ду́же смачна́ стра́ва. = Yes, you can order rice and vegetables. It is a very tasty dish.
      - Е́мма> До́бре, тоді́ я беру́ рис. І холо́дну во́ду, будь ла́ска. = Good, then I will have the rice. And cold water, please.
  - id: 1
    say: f> Мені́, будь ла́ска, ку́рку й карто́плю.
    en: Chicken and potatoes for me, please.
    ask: What does she order?
    right: Chicken and potatoes
    wrong:
      - Fish and potatoes
      - Chicken and pasta
      - Fish and pasta
    why: Ку́рку and карто́плю are ку́рка and карто́пля as things ordered.
  - id: 2
    say: f> У вас ^є щось вегетаріа́нське?
    en: Do you have anything vegetarian?
    ask: Which answer will please her?
    right: Так, рис і о́вочі.
    wrong:
      - Так, ку́рка й рис.
      - Так, м'я́со й о́вочі.
    why: Rice and vegetables is the only offer with no meat in it.
    grammar: having
  - id: 3
    listen: Це ду́же смачна́ стра́ва.
    en: It is a very tasty dish.
    wrong:
      - Це ду́же соло́дка стра́ва.
      - Це ду́же смачна́ ка́ва.
      - Це ду́же соло́дка ка́ва.
    why: Смачна́ is feminine, to match стра́ва.
    grammar: adjectives
  - id: 4
    fill: Ви _мо́жете_ замо́вити макаро́ни.
    en: You can order pasta.
    wrong:
      мо́жемо: Мо́жемо goes with ми.
      хо́чете: Хо́чете is "you want".
      хо́чемо: Хо́чемо is "we want".
    why: Мо́жете is the ви form of могти́.
    grammar: modals
  - id: 5
    fill: Софі́я шука́є _офіціа́нта_.
    en: Sofiia is looking for the waiter.
    wrong:
      офіціа́нт: A man who is being looked for adds -а.
      викладача́: Викладача́ is a lecturer.
      виклада́ч: Виклада́ч is a lecturer, and he would need -а too.
    why: The waiter is a person, so офіціа́нт adds -а as the object.
    culture: getting-attention
  - id: 6
    tiles: Споча́тку (я) беру́ сала́т, а по́тім (|беру́) ри́бу.
    en: First I am having a salad, and then the fish.
    also:
      - (Я) <споча́тку ~ беру́> сала́т, (а) по́тім ри́бу.
      - Споча́тку (я) беру́ сала́т, по́тім ри́бу.
    extra: [ри́ба, бере́]
    why: "Беру́ serves both halves, so ри́ба is still in the accusative: ри́бу."
  - id: 7
    type: (Я) <хо́чу ~ замо́вити ~ ри́бу>.
    en: I want to order the fish.
    also:
      - Ри́бу я хо́чу замо́вити.
      - (Я) (хоті́в би|хоті́ла (б|би)) замо́вити ри́бу.
    why: Хо́чу takes the ending, замо́вити stays as it is, and ри́ба becomes ри́бу.
    mistakes:
      Я хо́чу замо́вити ри́ба: "The fish is what you order, so it ends in -у: ри́бу."
    grammar: modals
  - id: 15
    dictation: Ра́зом чи окре́мо?
    en: Together or separately?
    why: This is what a waiter asks before bringing the bill. Чи offers the choice.
    grammar: questions
  - id: 8
    type: <(Холо́дну во́ду|Холо́дної води́), ~ будь ла́ска>.
    en: Cold water, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) (холо́дну во́ду|холо́дної води́), будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, (холо́дну во́ду|холо́дної води́).
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (холо́дну во́ду|холо́дної води́).
      - <Холо́дна вода́, ~ будь ла́ска>.
      - <(Во́ду холо́дну|Води́ холо́дної), ~ будь ла́ска>.
    why: "In an order both words take -у: холо́дну во́ду."
    mistakes:
      Холо́дна во́ду, будь ла́ска: "The adjective changes with its noun: холо́дну во́ду."
  - dialogue: Dessert and the bill
    lines:
      - Офіціа́нт> ^Хо́чете щось соло́дке? Є моро́зиво й пе́чиво. = Would you like something sweet? There is ice cream and there are biscuits.
      - "Е́мма> Я ду́же люблю́ моро́зиво, але́ не мо́жу: на ме́не чека́є па́ні Оле́на. = I really love ice cream, but I cannot: Olena is waiting for me."
      - Софі́я> Тоді́ ті́льки чо́рну ка́ву з собо́ю. І раху́нок, будь ла́ска. = Then just a black coffee to take away. And the bill, please.
      - Офіціа́нт> Ра́зом чи окре́мо? = Together or separately?
      - Софі́я> Ра́зом. Е́ммо, сього́дні плачу́ я! Але́ де моя́ ка́ртка? = Together. Emma, I am paying today! But where is my card?
      - Е́мма> Мабу́ть, удо́ма. Нічо́го, я ма́ю готі́вку. = At home, probably. Never mind, I have cash.
  - id: 9
    say: f> На ме́не чека́є па́ні Оле́на.
    en: Olena is waiting for me.
    ask: Who is doing the waiting?
    right: Olena
    wrong:
      - The speaker
    why: Оле́на has her dictionary form, so she is the one who waits, even at the end of the sentence. На ме́не is "for me".
    grammar: object-pronouns
  - id: 10
    say: f> Нічо́го, я ма́ю готі́вку.
    en: Never mind, I have cash.
    ask: How is she going to pay?
    right: Вона́ пла́тить готі́вкою.
    wrong:
      - Вона́ пла́тить ка́рткою.
    why: Ма́ю готі́вку is "I have cash", so she pays готі́вкою.
    culture: paying-and-tipping
  - id: 11
    fill: Е́ммо, я _запро́шую_ тебе́ на обі́д!
    en: Emma, I am inviting you to lunch!
    wrong:
      запро́шує: Запро́шує goes with він or вона́.
      замовля́ю: Замовля́ю is "I am ordering".
      замовля́є: Замовля́є is "orders", with він or вона́.
    why: Запро́шую is the я form, and whoever says it usually means to pay.
    grammar: first-conjugation
  - id: 14
    type: (Я) <чека́ю ~ (на дру́га|дру́га)>.
    en: I am waiting for a friend. (a man)
    also:
      - (На) дру́га я чека́ю.
      - (Я) чека́ю (на) (това́риша|при́ятеля).
      - (Я) чека́ю (на) свого́ дру́га.
    why: Друг is a man, so he adds -а after чека́ти на.
    mistakes:
      Я чека́ю на друг: "A masculine word for a person adds -а here: на дру́га."
  - id: 12
    tiles: (Я) ду́же люблю́ гаря́чий шокола́д.
    en: I really love hot chocolate.
    also:
      - <(Я) ~ гаря́чий шокола́д> ду́же люблю́.
      - (Я) люблю́ гаря́чий шокола́д ду́же.
    extra: [лю́бить, гаря́чу]
    why: Ду́же goes before люблю́. Шокола́д is masculine, so гаря́чий does not change.
  - id: 13
    type: То що (ти) п'єш, (чай чи ка́ву|ка́ву чи чай)?
    en: So what are you drinking, tea or coffee? (informal)
    also:
      - (То|Так|Тож|О́тже|Ну) (що ти|ти що|що) (п'єш|бу́деш пи́ти), (чай чи ка́ву|ка́ву чи чай)?
    why: П'єш is the ти form of пи́ти. A question that offers a choice uses чи, and ка́ва becomes ка́ву.
    mistakes:
      То що ти п'єш, чай чи ка́ва: "Coffee is what is drunk, so it ends in -у: ка́ву."
    grammar: first-conjugation
  - id: 16
    type: <Раху́нок, ~ будь ла́ска>. (Ми) <(пла́тимо|запла́тимо|розрахо́вуємося) ~ окре́мо>.
    en: The bill, please. We are paying separately.
    also:
      - (Мо́жна|Да́йте|Принесі́ть) <раху́нок, ~ будь ла́ска>. (Ми) <(пла́тимо|запла́тимо|розрахо́вуємося) ~ окре́мо>.
    why: Say окре́мо when you ask for the bill, and the waiter will split it.
    grammar: second-conjugation
    culture: paying-and-tipping
