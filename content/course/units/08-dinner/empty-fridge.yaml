title: We have no butter
situation: Grandmother is coming to stay, and Iryna and Tom check the fridge.
grammar: genitive
steps:
  - words: [kholodylnyk, maslo, smetana, yaitse]
  - pattern: What there is none of
    text: "After **нема́є**, the missing thing takes a new ending, called the genitive. Words in -а end in **-и**, and words in -о end in **-а**. Masculine words add **-а** or **-у**, and most foods and drinks take -у: си́р**у**, цу́кр**у**. Bread is an exception: хлі́б**а**."
    examples:
      - У нас нема́є смета́ни. = We have no sour cream.
      - Нема́є ма́сла. = There is no butter.
      - У ме́не нема́є цу́кру. = I have no sugar.
  - id: 1
    meaning: Холоди́льник вели́кий, але́ там ті́льки одне́ яйце́.
    en: The fridge is big, but there is only one egg in it.
    wrong:
      - The fridge is big, but there is only one apple in it.
      - The fridge is new, but there is only one egg in it.
      - The fridge is big, but there are no eggs in it.
    why: Холоди́льник comes from the same root as холо́дний. Яйце́ is neuter, so "one" is одне́.
    grammar: gender
  - id: 2
    say: Ма́сло є, а молока́ нема́є.
    en: There is butter, but there is no milk.
    ask: What goes on the shopping list?
    right: Молоко́.
    wrong: [Ма́сло., Смета́на.]
    why: Ма́сло keeps its dictionary form with є. The -а of молока́ goes with нема́є, even when it comes first.
  - id: 3
    fill: У нас нема́є _смета́ни_.
    en: We have no sour cream.
    wrong:
      смета́на: Смета́на goes with є. After нема́є it ends in -и.
      смета́ну: Смета́ну is for wanting or buying it.
    why: After нема́є, -а becomes -и.
  - id: 4
    fill: Удо́ма нема́є _хлі́ба_.
    en: There is no bread at home.
    wrong:
      хліб: Хліб goes with є. After нема́є it adds -а.
      си́ру: Си́ру is cheese.
    why: "Хліб adds -а in the genitive: нема́є хлі́ба."
  - id: 5
    type: <У нас ~ нема́є ~ ма́сла>.
    en: We have no butter.
    also:
      - (Ми) <не ма́ємо ~ ма́сла>.
      - Ма́сла ми не ма́ємо.
    why: Нема́є takes the place of є, and ма́сло becomes ма́сла.
    mistakes:
      У нас нема́є ма́сло: "After нема́є, -о becomes -а: ма́сла."
      У нас не є ма́сло: The opposite of є is one word, нема́є, and it turns ма́сло into ма́сла.
  - words: [boroshno, oliia, mahazyn, treba, kupyty]
  - pattern: What needs doing
    text: "**Тре́ба** plus a dictionary form says that something needs doing, without naming who. What you buy is in the accusative, so compare купи́ти олі́**ю** with нема́є олі́**ї**: in the genitive, -ія becomes -ії."
    examples:
      - Тре́ба купи́ти олі́ю. = We need to buy oil.
      - Нема́є олі́ї. = There is no oil.
  - dialogue: Who ate it all?
    lines:
      - Іри́на> То́ме, сього́дні бабу́ся готу́є борщ. У нас ^є смета́на? = Tom, Grandma is making borshch today. Do we have sour cream?
      - Том> Ні, смета́ни нема́є. І ма́сла теж нема́є. = No, there is no sour cream. And there is no butter either.
      - Іри́на> А бо́рошно? А олі́я? = What about flour? And oil?
      - Том> Бо́рошно є, а олі́ї нема́є. = There is flour, but there is no oil.
      - Іри́на> Це все Тара́с! Тре́ба купи́ти смета́ну, ма́сло й олі́ю. = This is all Taras's doing! We need to buy sour cream, butter and oil.
      - Том> Нічо́го, магази́н по́руч. = Never mind, the shop is nearby.
  - id: 6
    listen: Бо́рошна нема́є.
    en: There is no flour.
    wrong: [Бо́рошно є., Моро́зива нема́є.]
    why: Бо́рошно ends in -о, so with нема́є it is бо́рошна.
  - id: 7
    fill: Тре́ба купи́ти _олі́ю_.
    en: We need to buy oil.
    wrong:
      олі́я: Олі́я is the dictionary form. What you buy ends in -ю.
      смета́ну: Смета́ну is sour cream.
    why: "Oil is the thing to be bought, so it is in the accusative: олі́ю."
    grammar: accusative
  - id: 8
    tiles: Тут по́руч ^є магази́н?
    en: Is there a shop near here?
    also:
      - <Тут ~ по́руч ~ (є) ~ магази́н>?
      - <По́руч ~ є ~ магази́н>?
    extra: [нема́є, холоди́льник]
    why: With є the shop keeps its dictionary form. Магази́н is a shop, not a magazine.
    grammar: having
  - id: 9
    tiles: <У ме́не ~ нема́є ~ цу́кру>.
    en: I have no sugar.
    extra: [цу́кор, є, не]
    why: Цу́кор loses its о and adds -у after нема́є.
  - id: 10
    type: (|Нам) (Тре́ба|Потрі́бно) <купи́ти ~ (хліб|хлі́ба)>.
    en: We need to buy bread.
    also:
      - Хліб (|нам) тре́ба купи́ти.
      - (Ми) (ма́ємо|му́симо|пови́нні) купи́ти (хліб|хлі́ба).
      - (Хліб|Хлі́ба) (|нам) <(тре́ба|потрі́бно) ~ купи́ти>.
      - (|Нам) Необхі́дно купи́ти (хліб|хлі́ба).
    why: Тре́ба never changes, and it needs no word for "we".
    mistakes:
      Ми тре́ба купи́ти хліб: Тре́ба does not go with ми. Simply leave ми out.
    grammar: modals
  - id: 11
    type: <Нема́є ~ ка́ви>.
    en: There is no coffee.
    also:
      - <Тут ~ нема́є ~ ка́ви>.
    why: After нема́є, ка́ва becomes ка́ви.
    mistakes:
      Нема́є ка́ву: Ка́ву is for wanting or drinking it. With нема́є it is ка́ви.
      Нема́є ка́ва: "After нема́є, -а becomes -и: ка́ви."
  - id: 12
    dictation: Магази́н ще працю́є?
    en: Is the shop still open?
    why: A shop that is open "works", so the verb is працю́є.
    grammar: questions
