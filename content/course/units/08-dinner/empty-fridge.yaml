title: We have no butter
situation: Grandmother is coming to stay, and Iryna and Tom check the fridge.
grammar: genitive
steps:
  - words: [kholodylnyk, maslo, smetana, yaitse]
  - pattern: What there is none of
    text: "After **нема́є**, the missing thing takes a new ending, called the genitive. Most words in -а end in **-и**, and words in -о end in **-а**. Masculine words usually add **-а** or **-у**, or -я or -ю if they are soft. Most foods and drinks that you cannot count take -у or -ю: си́р**у**, цу́кр**у**, ча́**ю**. Bread is an exception: хлі́б**а**."
    rules:
      - { words: noun, from: -а, form: gen sg, to: -и, most: true }
      - { words: noun n, from: -о, form: gen sg, to: -а }
      - { words: noun m, from: consonant, form: gen sg, to: -а -у, most: true }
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
      - The fridge is new, but there is only one apple in it.
    why: Холоди́льник comes from the same root as холо́дний. Яйце́ is neuter, so "one" is одне́.
    grammar: gender
  - id: 2
    say: Ма́сло є, а молока́ нема́є.
    en: There is butter, but there is no milk.
    ask: What goes on the shopping list?
    right: Молоко́.
    wrong:
      - Ма́сло.
    why: Ма́сло keeps its dictionary form with є. The -а of молока́ goes with нема́є, even when it comes first.
  - id: 3
    fill: Борщ є, а _смета́ни_ нема́є.
    en: There is borshch, but there is no sour cream.
    wrong:
      смета́на: Смета́на goes with є. With нема́є it ends in -и.
      смета́ну: Смета́ну is for wanting or buying it.
    why: With нема́є, -а becomes -и, even when the word comes first.
  - id: 4
    fill: Удо́ма нема́є _хлі́ба_.
    en: There is no bread at home.
    wrong:
      хліб: Хліб goes with є. After нема́є it adds -а.
      си́ру: Си́ру is cheese.
      сир: Сир is cheese, and it would go with є.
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
      - Том> Бо́рошно є, рис і макаро́ни теж. А олі́ї й шокола́ду нема́є. = There is flour, and rice and pasta too. But there is no oil and no chocolate.
      - Іри́на> Це все Тара́с! Тре́ба купи́ти смета́ну, ма́сло й олі́ю. = This is all Taras's doing! We need to buy sour cream, butter and oil.
      - Том> Нічо́го, магази́н по́руч. = Never mind, the shop is nearby.
  - id: 6
    listen: Бо́рошна нема́є.
    en: There is no flour.
    wrong:
      - Бо́рошно є.
      - Моро́зива нема́є.
      - Моро́зиво є.
    why: Бо́рошно ends in -о, so with нема́є it is бо́рошна.
  - id: 7
    fill: Тре́ба купи́ти _олі́ю_.
    en: We need to buy oil.
    wrong:
      олі́я: Олі́я is the dictionary form. What you buy ends in -ю.
      смета́ну: Смета́ну is sour cream.
      смета́на: Смета́на is sour cream, in its dictionary form.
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
  - id: 9
    tiles: <У ме́не ~ нема́є ~ цу́кру>.
    en: I have no sugar.
    extra: [цу́кор, є, не]
    why: Цу́кор loses its о and adds -у after нема́є.
  - id: 11
    type: <Нема́є ~ ка́ви>, (|є) ті́льки зеле́ний чай.
    en: There is no coffee, only green tea.
    also:
      - <Нема́є ~ ка́ви>, (|є) (лише́|лиш) зеле́ний чай.
      - <Нема́є ~ ка́ви>, ті́льки зеле́ний чай є.
    why: After нема́є, ка́ва becomes ка́ви. The tea is there, so it keeps its dictionary form.
    mistakes:
      Нема́є ка́ву, ті́льки зеле́ний чай: Ка́ву is for wanting or drinking it. With нема́є it is ка́ви.
      Нема́є ка́ва, ті́льки зеле́ний чай: "After нема́є, -а becomes -и: ка́ви."
  - id: 14
    tiles: <Ї́жі ~ нема́є>, тому́ (ми) замовля́ємо пі́цу.
    en: There is no food, so we are ordering pizza.
    also:
      - <Ї́жі ~ нема́є>, тому́ (ми) пі́цу замовля́ємо.
    extra: [ї́жа, пі́ца]
    why: "After ж, ч, ш and щ the genitive ends in -і, not -и: ї́жі."
  - id: 12
    dictation: Магази́н ще працю́є?
    en: Is the shop still open?
    why: A shop that is open "works", so the verb is працю́є.
    grammar: questions
  - id: 13
    say: f> Магази́н по́руч. Що тре́ба купи́ти?
    en: The shop is nearby. What do we need to buy?
    ask: You are out of flour and butter. What do you answer?
    right: Бо́рошно й ма́сло.
    wrong:
      - Бо́рошно й олі́ю.
      - Моро́зиво й ма́сло.
      - Моро́зиво й олі́ю.
    why: Бо́рошно is flour and ма́сло is butter. Words in -о do not change as the thing bought.
    grammar: accusative
  - id: 15
    tiles: Тре́ба купи́ти (моро́зиво й пе́чиво|пе́чиво й моро́зиво).
    en: We need to buy ice cream and biscuits.
    also:
      - (Моро́зиво й пе́чиво|Пе́чиво й моро́зиво) тре́ба купи́ти.
    extra: [нема́є, ма́сло]
    why: Words in -о do not change as the thing bought.
    grammar: accusative
