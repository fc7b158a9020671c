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
    ask: What does Sofiia order?
    right: Chicken and potatoes
    wrong: [Fish and potatoes, Chicken and pasta, Coffee and cake]
    why: Ку́рку and карто́плю are ку́рка and карто́пля as things ordered.
  - id: 2
    say: f> У вас ^є щось вегетаріа́нське?
    en: Do you have anything vegetarian?
    ask: Which answer will please Emma?
    right: Так, рис і о́вочі.
    wrong:
      - Так, ку́рка й рис.
      - Ні, ті́льки м'я́со.
    why: Rice and vegetables is the only offer with no meat in it.
    grammar: having
  - id: 3
    listen: Це ду́же смачна́ стра́ва.
    en: It is a very tasty dish.
    wrong: [Це ду́же соло́дка стра́ва., Це ду́же смачна́ ка́ва.]
    why: Смачна́ is feminine, to match стра́ва.
    grammar: adjectives
  - id: 4
    fill: Ви _мо́жете_ замо́вити макаро́ни.
    en: You can order pasta.
    wrong:
      мо́жеш: Мо́жеш goes with ти.
      мо́жемо: Мо́жемо goes with ми.
      хо́чете: Хо́чете is "want".
    why: Мо́жете is the ви form of могти́.
    grammar: modals
  - id: 5
    fill: Софі́я шука́є _офіціа́нта_.
    en: Sofiia is looking for the waiter.
    wrong:
      офіціа́нт: A man who is being looked for adds -а.
      коле́гу: Коле́гу is a colleague.
    why: The waiter is a person, so офіціа́нт adds -а as the object.
    culture: getting-attention
  - id: 6
    tiles: (Ми) <шука́ємо ~ ві́льний сто́лик>.
    en: We are looking for a free table.
    also:
      - Ві́льний сто́лик ми шука́ємо.
      - (Ми) шука́ємо сто́лик ві́льний.
    extra: [ві́льну, для, чека́ємо]
    why: A table is a masculine thing, so ві́льний сто́лик does not change.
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
      - "Е́мма> Я ду́же люблю́ моро́зиво, але́ не мо́жу: на ме́не чека́є па́ні Оле́на. = I really love ice cream, but I cannot: Ms Olena is waiting for me."
      - Софі́я> Тоді́ ті́льки чо́рну ка́ву з собо́ю. І раху́нок, будь ла́ска. = Then just a black coffee to take away. And the bill, please.
      - Офіціа́нт> Ра́зом чи окре́мо? = Together or separately?
      - Софі́я> Ра́зом. Е́ммо, сього́дні плачу́ я! Але́ де моя́ ка́ртка? = Together. Emma, I am paying today! But where is my card?
      - Е́мма> Мабу́ть, удо́ма. Нічо́го, я ма́ю готі́вку. = At home, probably. Never mind, I have cash.
  - id: 9
    say: f> На ме́не чека́є па́ні Оле́на.
    en: Ms Olena is waiting for me.
    ask: Who is doing the waiting?
    right: Olena
    wrong:
      - Emma, who is speaking
      - The waiter
    why: Оле́на has her dictionary form, so she is the one who waits, even at the end of the sentence. На ме́не is "for me".
    grammar: object-pronouns
  - id: 10
    say: f> Нічо́го, я ма́ю готі́вку.
    en: Never mind, I have cash.
    ask: How is the bill paid in the end?
    right: Е́мма пла́тить готі́вкою.
    wrong: [Софі́я пла́тить ка́рткою., Вони́ пла́тять окре́мо.]
    why: Sofiia offers to pay but cannot find her card, so Emma pays in cash.
    culture: paying-and-tipping
  - id: 11
    fill: Е́ммо, я запро́шую _тебе́_ на обі́д!
    en: Emma, I am inviting you to lunch!
    wrong:
      ти: Ти is for the one who acts, and here Emma is being invited.
      мене́: Мене́ is "me".
    why: Emma is the one invited, so ти becomes тебе́.
    grammar: object-pronouns
  - id: 12
    tiles: (Я) ду́же люблю́ гаря́чий шокола́д.
    en: I really love hot chocolate.
    also:
      - <(Я) ~ гаря́чий шокола́д> ду́же люблю́.
      - (Я) люблю́ гаря́чий шокола́д ду́же.
    extra: [лю́бить, гаря́чу]
    why: Ду́же goes before люблю́. Шокола́д is masculine, so гаря́чий does not change.
  - id: 13
    type: Що (ти) п'єш?
    en: What are you drinking? (informal)
    also:
      - Ти що п'єш?
      - Що п'єш ти?
      - Що ти за́раз п'єш?
    why: П'єш is the ти form of пи́ти, with an apostrophe after п.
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
  - id: 15
    dictation: Ра́зом чи окре́мо?
    en: Together or separately?
    why: This is what a waiter asks before bringing the bill. Чи offers the choice.
    grammar: questions
