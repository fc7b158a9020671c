title: A coffee, please
situation: Tom and Oksana order drinks at the counter of a Kyiv coffee house.
grammar: accusative
steps:
  - pattern: What you want changes its ending
    text: "Хоті́ти runs я хо́чу, ти хо́чеш, він хо́че, ми хо́чемо, ви хо́чете. When a word in **-а** is the thing you want, it ends in **-у**: ка́ва becomes ка́в**у**. This form is called the accusative, and words like чай, сік and молоко́ do not change in it. To order, you can simply name the drink in this form and add будь ла́ска."
    examples:
      - Я хо́чу ка́ву. = I want coffee.
      - Ти ^хо́чеш чай? = Do you want tea?
      - Во́ду, будь ла́ска. = Water, please.
  - id: 1
    meaning: Що ви хо́чете?
    en: What would you like?
    wrong:
      - What are you drinking?
      - What are you doing?
      - What do they want?
    why: Хо́чете is the ви form of хоті́ти. The words are "what do you want", but with ви it is not as blunt as in English.
    grammar: modals
  - id: 2
    fill: Окса́на хо́че _ка́ву_.
    en: Oksana wants coffee.
    wrong:
      ка́ва: Ка́ва is the dictionary form. As the thing she wants, it ends in -у.
      во́ду: The ending is right, but во́ду is water.
    why: Coffee is what Oksana wants, so ка́ва becomes ка́ву.
  - id: 3
    type: (Я) <хо́чу ~ (ка́ву|ка́ви)>.
    en: I want coffee.
    also:
      - (Ка́ву|Ка́ви) я хо́чу.
      - (Я) хо́чу ви́пити (ка́ви|ка́ву).
      - (Мені́) хо́четься ка́ви.
    why: Ка́ва is what you want, so it becomes ка́ву. Хо́чу already shows who wants it, so я can be left out.
    mistakes:
      Я хо́чу ка́ва: "Ка́ва is the dictionary form. The thing you want goes into the accusative, where -а becomes -у: ка́ву."
      Я хо́чеш ка́ву: Хо́чеш goes with ти. With я it is хо́чу.
  - pattern: Drinking
    text: "Пи́ти has very short forms: я **п'ю**, ти **п'єш**, він **п'є**, ми **п'ємо́**, ви **п'єте́**, вони́ **п'ють**. What you drink is in the accusative too. To say that you are thirsty, say that you want to drink."
    examples:
      - Що ти п'єш? = What are you drinking?
      - Я хо́чу пи́ти. = I am thirsty.
  - id: 4
    meaning: Вра́нці я п'ю чай або́ сік.
    en: In the morning I drink tea or juice.
    wrong:
      - In the morning I drink tea and juice.
      - In the morning I want tea or juice.
      - In the evening I drink tea or juice.
    why: Або́ is "or". Чай and сік do not end in -а, so they stay as they are after п'ю.
  - id: 5
    type: (Я) <п'ю ~ ка́ву>.
    en: I drink coffee.
    also:
      - Ка́ву я п'ю.
    why: П'ю is the я form of пи́ти, and ка́ва becomes ка́ву because it is what you drink.
  - id: 6
    say: Ка́ва — мій улю́блений напі́й.
    written: true
    en: Coffee is my favourite drink.
    ask: Why is it ка́ва here, and not ка́ву?
    right: Nobody is wanting or drinking it in this sentence.
    wrong: [It is a cold drink., A man is speaking.]
    why: The sentence only says what coffee is, so ка́ва keeps its dictionary form. Напі́й is any drink.
    culture: coffee-culture
  - words: [chornyi, zelenyi, hariachyi, kholodnyi, z-soboiu]
  - pattern: The adjective follows suit
    text: 'When the noun takes **-у**, so does its adjective: чо́рна ка́ва becomes чо́рн**у** ка́в**у**. With чай or молоко́, neither word changes. A question that offers a choice uses **чи** for "or", not або́.'
    examples:
      - Чо́рну ка́ву, будь ла́ска. = A black coffee, please.
      - Зеле́ний чай чи чо́рний? = Green tea or black?
  - dialogue: At the counter
    lines:
      - Офіціа́нт> До́брий день! Що ви хо́чете? = Hello! What would you like?
      - Том> Чо́рну ка́ву, будь ла́ска. Окса́но, а ти? = A black coffee, please. What about you, Oksana?
      - Окса́на> А я хо́чу зеле́ний чай. = And I would like green tea.
      - Офіціа́нт> Гаря́чий чи холо́дний? = Hot or iced?
      - Окса́на> Холо́дний, будь ла́ска. = Iced, please.
      - Офіціа́нт> Тут чи з собо́ю? = For here or to take away?
      - Том> З собо́ю. Дя́кую! = To take away. Thank you!
  - id: 7
    say: Тут чи з собо́ю?
    en: For here or to take away?
    ask: You have a train to catch. What do you answer?
    right: З собо́ю, будь ла́ска.
    wrong:
      - Тут, будь ла́ска.
      - Гаря́чий, будь ла́ска.
    why: З собо́ю is "to take away". You will be asked this at nearly every coffee counter.
    grammar: questions
    culture: coffee-culture
  - id: 8
    listen: Чай ще ду́же гаря́чий.
    en: The tea is still very hot.
    wrong: [Чай уже́ ду́же холо́дний., Ка́ва ще ду́же гаря́ча.]
    why: Гаря́чий is hot to the touch, and it ends in -ий to match чай.
    grammar: adjectives
  - id: 9
    fill: Я хо́чу _холо́дну_ во́ду.
    en: I want cold water.
    wrong:
      холо́дна: Холо́дна goes with вода́. With во́ду it ends in -у too.
      холо́дний: Холо́дний is masculine, for чай or сік.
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
  - id: 12
    type: (Вона́) <п'є ~ зеле́ний чай>.
    en: She is drinking green tea.
    also:
      - (Вона́) п'є чай зеле́ний.
      - Зеле́ний чай вона́ п'є.
    why: П'є goes with він and вона́. Зеле́ний чай is masculine, so nothing changes.
    mistakes:
      Вона́ п'є зеле́ну чай: Чай is masculine, so it stays зеле́ний чай, whoever is drinking it.
      Вона́ п'ю зеле́ний чай: П'ю goes with я. With вона́ it is п'є.
  - id: 13
    dictation: Моя́ ка́ва вже холо́дна.
    en: My coffee is already cold.
    why: Nobody is doing anything to the coffee here, so моя́, ка́ва and холо́дна keep their first forms.
    grammar: adjectives
