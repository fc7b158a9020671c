title: A picnic by the river
situation: The family unpacks a picnic by the Dnipro and finds out what was left at home.
grammar: genitive
steps:
  - words: [trava, same, na-zhal]
  - dialogue: What did we bring?
    lines:
      - Іри́на> Яке́ га́рне мі́сце! Дніпро́, трава́, і ніко́го нема́є. = What a lovely spot! The Dnipro, the grass, and nobody around.
      - Васи́ль> Так. Але́, здає́ться, тут не все. = Yes. But I think not everything is here.
      - Іри́на> А чого́ са́ме нема́є? Ось ї́жа, ось по́суд, ось узва́р і пи́во. = What exactly is missing? Here is the food, here are the dishes, and here are the uzvar and the beer.
      - Васи́ль> На жаль, нема́є ножа́. І со́лі теж. = There is no knife, I am afraid. And no salt either.
      - Окса́на> Ніж то́чно десь тут. Тара́се, де твій рюкза́к? = The knife is definitely here somewhere. Taras, where is your backpack?
      - Тара́с> На жаль, удо́ма. Але́ в ме́не є м'яч! = At home, I am afraid. But I have a ball!
      - Том> Нічо́го, тут і без ножа́ кла́сно. Смачно́го! = Never mind, it is great here even without a knife. Enjoy your meal!
      - Га́нна> Са́ме так! То́ме, ножа́ нема́є, тому́ вся ковбаса́ твоя́. = Exactly! Tom, there is no knife, so the whole sausage is yours.
      - Іри́на> То запро́шую на обі́д! А сміття́ по́тім беремо́ з собо́ю. = Then lunch is served! And afterwards we take our rubbish with us.
  - id: 1
    meaning: На жаль, трава́ ще холо́дна.
    en: Unfortunately, the grass is still cold.
    wrong:
      - Unfortunately, the water is still cold.
      - It seems that the grass is still cold.
      - It seems that the water is still cold.
    why: На жаль opens bad news, and трава́ is grass.
    grammar: adjectives
  - id: 2
    say: f> Що са́ме ти шука́єш?
    en: What exactly are you looking for?
    ask: Which answer fits?
    right: Ніж і чи́сту тарі́лку.
    wrong:
      - За́втра, пі́сля сніда́нку.
      - Так, ду́же сма́чно.
    why: Са́ме after a question word means "exactly", so she wants you to name the things.
    grammar: questions
  - id: 3
    fill: На жаль, у нас нема́є _вина́_.
    en: I am afraid we have no wine.
    wrong:
      вино́: Вино́ goes with є. After нема́є it ends in -а.
      пи́ва: Пи́ва is beer.
      пи́во: Пи́во is beer, and it would go with є.
    why: After нема́є, -о becomes -а.
  - id: 4
    tiles: Трава́ зеле́на, а рі́чка чи́ста.
    en: The grass is green, and the river is clean.
    also:
      - Рі́чка чи́ста, а трава́ зеле́на.
    extra: [трави́, чи́стий]
    why: Трава́ and рі́чка are both feminine, so the adjectives end in -а.
    grammar: adjectives
  - id: 5
    type: На жаль, <нема́є ~ ковбаси́>.
    en: Unfortunately, there is no sausage.
    also:
      - <Нема́є ~ ковбаси́>, на жаль.
      - Ковбаси́, на жаль, нема́є.
    why: На жаль is two words. After нема́є, ковбаса́ becomes ковбаси́.
    mistakes:
      На жаль, нема́є ковбаса́: "After нема́є, -а becomes -и: ковбаси́."
  - id: 6
    listen: Ось бутербро́д і яйце́.
    en: Here is a sandwich and an egg.
    wrong:
      - Ось бутербро́д і пе́чиво.
      - Ось пирі́г і яйце́.
      - Ось пирі́г і пе́чиво.
    why: Бутербро́д is a slice of bread with something on top, and яйце́ is an egg.
    grammar: no-to-be
  - id: 7
    tiles: ^Мо́жна <покла́сти ~ су́мку ~ на траву́>?
    en: Can I put the bag on the grass?
    also:
      - Су́мку мо́жна покла́сти на траву́?
      - На траву́ мо́жна покла́сти су́мку?
      - <Су́мку ~ на траву́> <мо́жна ~ покла́сти>?
    extra: [трава́, су́мки]
    why: "The bag and the place where it goes are both in the accusative: су́мку на траву́."
    grammar: accusative
  - id: 8
    say: ^Хо́чеш ще скля́нку узва́ру?
    en: Would you like another glass of uzvar?
    ask: You have had enough. What do you answer?
    right: Дя́кую, бі́льше не хо́чу.
    wrong:
      - Дя́кую, ду́же хо́чу ще.
    why: Бі́льше не is "no more", and дя́кую keeps the refusal friendly.
    grammar: politeness
  - id: 9
    type: Дай, будь ла́ска, (бутербро́д|кана́пку|се́ндвіч) і серве́тку.
    en: Pass me a sandwich and a napkin, please. (informal)
    also:
      - (Дай|Переда́й|Пода́й) (|мені́) <(бутербро́д|кана́пку|бутербро́да) і серве́тку, ~ будь ла́ска>.
      - Будь ла́ска, (дай|переда́й|пода́й) (|мені́) (бутербро́д|кана́пку) і серве́тку.
    why: Both things are in the accusative, but only серве́тка shows it.
    mistakes:
      Дай, будь ла́ска, бутербро́д і серве́тка: "The napkin is what you are asking for, so it ends in -у: серве́тку."
    grammar: accusative
  - id: 10
    fill: "Тут не мо́жна сиді́ти: бага́то _сміття́_."
    en: "We cannot sit here: there is a lot of rubbish."
    wrong:
      трави́: Трави́ is grass.
      по́суду: По́суду is dishes.
    why: Сміття́ is rubbish, and it looks the same in the genitive.
  - id: 14
    tiles: <Стільця́ ~ нема́є>, але́ <є ~ трава́>.
    en: There is no chair, but there is the grass.
    extra: [стіле́ць, трави́]
    why: What is missing is in the genitive, стільця́. What is there keeps its dictionary form.
  - id: 11
    type: Що са́ме (|нам) (тре́ба|потрі́бно) купи́ти?
    en: What exactly do we need to buy?
    also:
      - Що (са́ме|конкре́тно) <(|нам) ~ (тре́ба|потрі́бно)> купи́ти?
      - Що са́ме (ми) (ма́ємо|пови́нні|му́симо) купи́ти?
    why: Са́ме goes straight after the question word. It is stressed at the front, unlike сама́.
    grammar: modals
  - id: 12
    dictation: Тут га́рно, особли́во вве́чері.
    en: It is lovely here, especially in the evening.
    why: Га́рно describes the place with no noun, and особли́во singles out the best time.
    grammar: adverbs
  - id: 13
    tiles: Було́ кла́сно, (я) ду́же задово́лений.
    en: It was great, I am very pleased. (a man)
    also:
      - Кла́сно було́, (я) ду́же задово́лений.
      - Було́ ду́же кла́сно, я задово́лений.
      - (Я) ду́же задово́лений, <було́ ~ кла́сно>.
    extra: [був, задово́лена]
    why: '"It was" with an adverb is було́, whoever is speaking.'
    grammar: past
