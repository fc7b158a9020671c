title: With milk?
situation: Tom and Oksana read the drinks board outside a coffee house and decide what they want.
grammar: modals
steps:
  - words: [khotity, pyty, abo]
  - pattern: Wanting and drinking
    text: "Хоті́ти runs я **хо́чу**, ти **хо́чеш**, він **хо́че**, ми **хо́чемо**, ви **хо́чете**, вони́ **хо́чуть**. Пи́ти has very short forms: я **п'ю**, ти **п'єш**, він **п'є**, ми **п'ємо́**, ви **п'єте́**, вони́ **п'ють**. To say that you are thirsty, say that you want to drink."
    examples:
      - Ти ^хо́чеш чай? = Do you want tea?
      - Ми п'ємо́ сік. = We are drinking juice.
      - Я хо́чу пи́ти. = I am thirsty.
  - id: 1
    meaning: Вони́ хо́чуть молоко́.
    en: They want milk.
    wrong:
      - We want milk.
      - They drink milk.
      - We drink milk.
    why: Хо́чуть is the вони́ form of хоті́ти. "They drink" would be п'ють.
  - id: 2
    fill: Що ви зазвича́й _п'єте́_?
    en: What do you usually drink?
    wrong:
      п'ємо́: П'ємо́ goes with ми.
      хо́чете: Хо́чете is "you want".
      хо́чемо: Хо́чемо is "we want".
    why: П'єте́ is the ви form of пи́ти, stressed on its last syllable.
    grammar: first-conjugation
  - id: 3
    type: (Я) <хо́чу ~ (сік|со́ку)>.
    en: I want juice.
    also:
      - (Сік|Со́ку) я хо́чу.
      - (Мені́) хо́четься со́ку.
    why: Хо́чу already shows who wants it, so я can be left out.
    mistakes:
      Я хо́чеш сік: Хо́чеш goes with ти. With я it is хо́чу.
  - id: 4
    tiles: <Ура́нці ~ (я) п'ю> (чай або́ сік|сік або́ чай).
    en: In the morning I drink tea or juice.
    also:
      - Я <вра́нці ~ п'ю> (чай або́ сік|сік або́ чай).
      - (Я) п'ю (чай або́ сік|сік або́ чай) ура́нці.
    extra: [п'є, хо́чу]
    why: П'ю goes with я, and або́ is "or" in a statement.
    grammar: first-conjugation
  - words: [napii, bez, lymon]
  - pattern: With and without
    text: 'Learn these four whole, and put them after any drink: **з молоко́м**, **з цу́кром**, **з лимо́ном** and **без цу́кру**. Here з means "with". Between consonants it becomes із, which is easier to say.'
    examples:
      - Ка́ва з молоко́м. = Coffee with milk.
      - Чай із лимо́ном, без цу́кру. = Tea with lemon, no sugar.
      - Це напі́й із цу́кром. = This drink has sugar in it.
  - dialogue: The drinks board
    lines:
      - Окса́на> Ось меню́. Що ти хо́чеш? = Here is the menu. What do you want?
      - Том> Ну, не зна́ю. Чай або́ сік. А ти що п'єш? = Well, I do not know. Tea or juice. What do you drink?
      - Окса́на> Мій улю́блений напі́й — ка́ва з молоко́м. = My favourite drink is coffee with milk.
      - Том> З цу́кром? = With sugar?
      - Окса́на> Ні, без цу́кру. Я ж лі́карка! = No, without sugar. I am a doctor, after all!
      - Том> А я хо́чу чай із лимо́ном, теж без цу́кру. І торт. = And I want tea with lemon, also without sugar. And cake.
      - Окса́на> Торт ^теж без цу́кру? = Is the cake without sugar too?
  - id: 5
    listen: Це чай із молоко́м.
    en: This is tea with milk.
    wrong:
      - Це чай із лимо́ном.
      - Це ка́ва з молоко́м.
      - Це ка́ва з лимо́ном.
    why: З молоко́м is "with milk", and after чай the з becomes із.
  - id: 6
    say: f> Ка́ва з цу́кром?
    en: Sugar in the coffee?
    ask: You never take it. What do you answer?
    right: Ні, без цу́кру.
    wrong:
      - Так, із цу́кром.
    why: Без цу́кру is "without sugar", and з цу́кром is "with sugar".
    grammar: questions
    culture: coffee-culture
  - id: 7
    fill: Це мій улю́блений _напі́й_.
    en: This is my favourite drink.
    wrong:
      лимо́н: Лимо́н is a lemon.
      йо́гурт: Йо́гурт is yoghurt.
      цу́кор: Цу́кор is sugar.
    why: Напі́й is any drink. It is masculine, so it takes мій улю́блений.
    grammar: gender
  - id: 8
    tiles: <Чай із лимо́ном, ~ будь ла́ска>.
    en: Tea with lemon, please.
    also:
      - Чай, будь ла́ска, з лимо́ном.
    extra: [лимо́н, без]
    why: The fruit is лимо́н, and "with lemon" is з лимо́ном.
    grammar: politeness
  - id: 9
    meaning: Та́то п'є чай без цу́кру.
    en: Dad drinks tea without sugar.
    wrong:
      - Dad drinks tea with sugar.
      - Dad wants tea without sugar.
      - Dad wants tea with sugar.
    why: П'є is "drinks", and без leaves the sugar out.
    grammar: first-conjugation
  - id: 10
    type: <(Я) ~ за́вжди> п'ю чай без цу́кру.
    en: I always drink tea without sugar.
    also:
      - (Я) п'ю чай <за́вжди ~ без цу́кру>.
      - <(Я) ~ чай> <за́вжди ~ п'ю> без цу́кру.
    why: П'ю is the я form of пи́ти, and без цу́кру follows the drink.
    mistakes:
      Я за́вжди п'ю чай без цу́кор: "Learn the two words together: без цу́кру."
    grammar: first-conjugation
  - id: 11
    type: (|Чи) (Ти) ^хо́чеш (чай|ча́ю) із молоко́м?
    en: Do you want tea with milk? (informal)
    also:
      - (Ти) (чай|ча́ю) із молоко́м хо́чеш?
      - (Ти) чай хо́чеш із молоко́м?
      - Чи хо́чеш ти (чай|ча́ю) із молоко́м?
      - (Ти) бу́деш чай із молоко́м?
    why: Хо́чеш goes with ти, and "with milk" is з молоко́м.
    mistakes:
      Ти хо́чеш чай з молоко́: After з, "with", молоко́ becomes молоко́м.
  - id: 13
    tiles: (Я) прокида́юся, одяга́юся й п'ю чай.
    en: I wake up, get dressed and drink tea.
    extra: [п'є, або́]
    why: All three verbs are in the я form, so one я is enough.
    grammar: reflexive-verbs
  - id: 12
    say: Ви ^хо́чете пи́ти?
    en: Are you thirsty?
    ask: Which answer fits?
    right: Так. Мо́жна сік або́ чай?
    wrong:
      - Так. Мо́жна хліб або́ торт?
    why: Хоті́ти пи́ти is to be thirsty, so you ask for a drink.
