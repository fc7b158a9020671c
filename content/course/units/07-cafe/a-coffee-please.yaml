title: A coffee, please
situation: Tom and Oksana order drinks at the counter of a Kyiv coffee house.
grammar: accusative
steps:
  - pattern: What you want changes its ending
    text: "When a word in **-а** is the thing you want or drink, it ends in **-у**: ка́ва becomes ка́в**у**. This form is called the accusative, and words like чай, сік and молоко́ do not change in it. To order, you can simply name the drink in this form and add будь ла́ска."
    rules:
      - { words: noun, from: -а, form: acc sg, to: -у }
    examples:
      - Я хо́чу ка́ву. = I want coffee.
      - Ми п'ємо́ ка́ву з молоко́м. = We drink coffee with milk.
      - Во́ду, будь ла́ска. = Water, please.
  - id: 1
    meaning: Що ви хо́чете?
    en: What would you like?
    wrong:
      - What are you drinking?
      - What would they like?
      - What are they drinking?
    why: Хо́чете is the ви form of хоті́ти. The words are "what do you want", but with ви it is not as blunt as in English.
    grammar: modals
  - id: 2
    fill: Окса́на хо́че _ка́ву_.
    en: Oksana wants coffee.
    wrong:
      ка́ва: Ка́ва is the dictionary form. As the thing she wants, it ends in -у.
      во́ду: The ending is right, but во́ду is water.
      вода́: Вода́ is water, in its dictionary form.
    why: Coffee is what Oksana wants, so ка́ва becomes ка́ву.
  - id: 3
    type: (Я) хо́чу (ка́ву|ка́ви) з молоко́м.
    en: I want coffee with milk.
    also:
      - (Ка́ву|Ка́ви) з молоко́м (я) хо́чу.
      - (Мені́) хо́четься ка́ви з молоко́м.
      - Я (ка́ву|ка́ви) з молоко́м хо́чу.
    why: Ка́ва is what you want, so it becomes ка́ву. З молоко́м stays as it is.
    mistakes:
      Я хо́чу ка́ва з молоко́м: "Ка́ва is the dictionary form. The thing you want goes into the accusative, where -а becomes -у: ка́ву."
  - id: 4
    meaning: Уде́нь я п'ю во́ду або́ сік.
    en: In the daytime I drink water or juice.
    wrong:
      - In the daytime I drink coffee or juice.
      - In the evening I drink water or juice.
      - In the evening I drink coffee or juice.
    why: Во́ду is вода́ as the thing you drink. Сік does not end in -а, so it stays as it is.
  - id: 6
    fill: _Ка́ва_ — мій улю́блений напі́й.
    en: Coffee is my favourite drink.
    wrong:
      Ка́ву: Ка́ву is for wanting or drinking it.
    why: The sentence only says what coffee is, so ка́ва keeps its dictionary form.
    culture: coffee-culture
  - words: [chornyi, zelenyi, hariachyi, kholodnyi, z-soboiu]
  - pattern: The adjective follows suit
    text: 'An adjective in -а takes **-у** along with its noun: чо́рна ка́ва becomes чо́рн**у** ка́в**у**. With чай or молоко́, neither word changes. A question that offers a choice uses **чи** for "or", not або́.'
    examples:
      - Чо́рну ка́ву, будь ла́ска. = A black coffee, please.
      - Зеле́ний чай чи чо́рний? = Green tea or black?
  - dialogue: At the counter
    lines:
      - Офіціа́нт> До́брий день! Що ви хо́чете? = Hello! What would you like?
      - Том> Чо́рну ка́ву, будь ла́ска. Окса́но, а ти? = A black coffee, please. What about you, Oksana?
      - Окса́на> А я хо́чу зеле́ний чай. = And I would like green tea.
      - Офіціа́нт> З лимо́ном? Гаря́чий чи холо́дний? = With lemon? Hot or iced?
      - Окса́на> З лимо́ном, холо́дний. = With lemon, iced.
      - Офіціа́нт> Тут чи з собо́ю? = For here or to take away?
      - Том> З собо́ю. Дя́кую! = To take away. Thank you!
  - id: 7
    say: Тут чи з собо́ю?
    en: For here or to take away?
    ask: You have a train to catch. What do you answer?
    right: З собо́ю, будь ла́ска.
    wrong:
      - Тут, будь ла́ска.
    why: З собо́ю is "to take away". You will be asked this at nearly every coffee counter.
    grammar: questions
    culture: coffee-culture
  - id: 8
    listen: Чай ще ду́же гаря́чий.
    en: The tea is still very hot.
    wrong:
      - Чай ще ду́же холо́дний.
      - Суп ще ду́же гаря́чий.
      - Суп ще ду́же холо́дний.
    why: Гаря́чий is hot to the touch, and it ends in -ий to match чай.
    grammar: adjectives
  - id: 9
    fill: Я хо́чу _холо́дну_ во́ду.
    en: I want cold water.
    wrong:
      холо́дна: Холо́дна goes with вода́. With во́ду it ends in -у too.
      гаря́чу: Гаря́чу is hot.
      гаря́ча: Гаря́ча is hot, and goes with вода́.
    why: "Adjective and noun change together: холо́дна вода́ becomes холо́дну во́ду. The stress of вода́ moves to the front."
  - id: 10
    tiles: <Чо́рну ка́ву з собо́ю, ~ будь ла́ска>.
    en: A black coffee to take away, please.
    also:
      - <Ка́ву чо́рну з собо́ю, ~ будь ла́ска>.
      - Чо́рну ка́ву, будь ла́ска, з собо́ю.
      - З собо́ю <чо́рну ка́ву, ~ будь ла́ска>.
      - Ка́ву чо́рну, будь ла́ска, з собо́ю.
    extra: [чо́рний, холо́дну]
    why: Я хо́чу is understood, so both чо́рну and ка́ву end in -у.
  - id: 12
    type: (Вона́) <п'є ~ зеле́ний чай>.
    en: She is drinking green tea.
    also:
      - (Вона́) п'є чай зеле́ний.
      - Зеле́ний чай вона́ п'є.
      - <Вона́ ~ за́раз> п'є зеле́ний чай.
    why: П'є goes with він and вона́. Зеле́ний чай is masculine, so nothing changes.
    mistakes:
      Вона́ п'є зеле́ну чай: Чай is masculine, so it stays зеле́ний чай, whoever is drinking it.
      Вона́ п'ю зеле́ний чай: П'ю goes with я. With вона́ it is п'є.
  - id: 11
    tiles: (Ти) хо́чеш (чай чи ка́ву|ка́ву чи чай)?
    en: Do you want tea or coffee? (informal)
    also:
      - (Ти) чай чи ка́ву хо́чеш?
      - Чай чи ка́ву ти хо́чеш?
      - (Ти) чай хо́чеш чи ка́ву?
      - <(Ти) ~ ка́ву чи чай> хо́чеш?
      - (Ти) ка́ву хо́чеш чи чай?
    extra: [ка́ва, хо́че]
    why: Чи offers the choice. Both drinks are in the accusative, but only ка́ва shows it.
  - id: 5
    type: <(Я) ~ (рі́дко|неча́сто)> п'ю чо́рну ка́ву.
    en: I rarely drink black coffee.
    also:
      - (Я) п'ю чо́рну ка́ву (рі́дко|неча́сто).
      - <(Я) ~ чо́рну ка́ву> <п'ю ~ (рі́дко|неча́сто)>.
      - (Я) п'ю (рі́дко|неча́сто) чо́рну ка́ву.
    why: Black coffee is what you drink, so both words end in -у.
    mistakes:
      Я рі́дко п'ю чо́рна ка́ву: "The adjective changes with its noun: чо́рну ка́ву."
  - id: 14
    tiles: (Я) <хо́чу ~ спа́ти>. Ка́ву, будь ла́ска!
    en: I am sleepy. A coffee, please!
    also:
      - (Я) <хо́чу ~ спа́ти>. Будь ла́ска, ка́ву!
      - <Ка́ву, ~ будь ла́ска>! (Я) <хо́чу ~ спа́ти>.
    extra: [ка́ва, пи́ти]
    why: Being sleepy is wanting to sleep, just as being thirsty is wanting to drink. The coffee that you order is ка́ву.
  - id: 13
    dictation: Моя́ ка́ва вже холо́дна.
    en: My coffee is already cold.
    why: Nobody is doing anything to the coffee here, so ка́ва keeps its dictionary form, and моя́ and холо́дна match it.
    grammar: adjectives
