title: "Review: get well soon"
situation: Grandma Hanna has heard that Tom is ill. She rings for a full report and a second opinion.
grammar: imperative
review: true
steps:
  - dialogue: What the doctor said
    lines:
      - Га́нна> То́ме, телефонува́ла Іри́на. Ка́же, що ти хво́рий! Як ти почува́єшся? = Tom, Iryna rang. She says you are ill! How are you feeling?
      - Том> Уже́ кра́ще, па́ні Га́нно. У субо́ту ду́же болі́ла голова́, а тепе́р ті́льки го́рло. = Better now, Hanna. On Saturday my head hurt a lot, but now it's only my throat.
      - Га́нна> А температу́ра є? Мо́же, ви́кликати швидку́? = Do you have a temperature? Should we call an ambulance?
      - Том> Не тре́ба! Я був у поліклі́ніці. Лі́кар сказа́в, що се́рце здоро́ве. = There's no need! I have been to the clinic. The doctor said that my heart is healthy.
      - Га́нна> А лі́ки ти прийма́єш? = And are you taking any medicine?
      - Том> Так, табле́тки від ка́шлю, три ра́зи на день. = Yes, cough pills, three times a day.
  - id: 1
    say: f> Учо́ра була́ температу́ра три́дцять ві́сім, а сього́дні боли́ть ті́льки плече́.
    en: Yesterday I had a temperature of thirty-eight, and today only my shoulder hurts.
    ask: What is wrong today?
    right: Her shoulder hurts
    wrong:
      - Her chest hurts
      - She has a temperature
      - She has a cough
    why: Була́ puts the temperature in the past. The present боли́ть goes with плече́.
    grammar: having
  - id: 2
    meaning: Лі́кар сказа́в, що результа́т хоро́ший.
    en: The doctor said that the result is good.
    wrong:
      - The doctor wrote that the result is good.
      - The doctor said that the result is bad.
      - The doctor wrote that the result is bad.
    why: Ukrainian reports his words in the tense that he used, so there is no verb after що.
    grammar: linking
  - id: 3
    listen: f> Напе́вно, тре́ба ви́кликати швидку́.
    en: We should probably call an ambulance.
    wrong:
      - Можли́во, тре́ба ви́кликати швидку́.
      - Напе́вно, тре́ба ви́кликати полі́цію.
      - Можли́во, тре́ба ви́кликати полі́цію.
    why: Швидку́ is short for швидку́ допомо́гу.
    grammar: modals
  - id: 4
    fill: Я прийма́ю табле́тки _від_ ка́шлю.
    en: I am taking pills for my cough.
    wrong:
      для: Для means for someone's benefit.
      на: На goes with an allergy, алергі́я на мед.
    why: Medicine is "from" the trouble that it cures.
    grammar: genitive
  - id: 5
    fill: Учо́ра в ме́не _болі́в_ живі́т.
    en: Yesterday I had a stomach ache.
    wrong:
      болі́ла: Болі́ла goes with a feminine noun such as голова́.
      боли́ть: Боли́ть is the present.
      боля́ть: Боля́ть is the present, and is for several things.
    why: The past agrees with the part that hurt. Живі́т is masculine, whoever is speaking.
    grammar: past
  - id: 6
    tiles: Прийма́йте <лі́ки ~ три ра́зи на день>.
    also:
      - <Лі́ки ~ три ра́зи на день> прийма́йте.
      - Лі́ки прийма́йте три ра́зи на день.
      - Три ра́зи на день прийма́йте лі́ки.
    en: Take the medicine three times a day. (polite)
    extra: [разі́в, прийма́й]
    why: After два, три and чоти́ри the form is ра́зи.
  - id: 7
    type: У ме́не <боли́ть ~ го́рло>, (тому́|тож) (я) (говорю́ ти́хо|ти́хо говорю́).
    also:
      - (|Мені́|У ме́не) <боли́ть ~ го́рло>, (тому́|тож|і тому́) (я) <(говорю́|розмовля́ю) ~ ти́хо>.
    en: I have a sore throat, so I am speaking quietly.
    why: У ме́не names the sufferer, and го́рло is the subject of боли́ть.
    grammar: having
  - dialogue: What Grandma says
    lines:
      - Га́нна> Табле́тки — це до́бре. А тепе́р слу́хай мене́ й запам'ята́й. Пий гаря́че молоко́ з ме́дом і ма́слом. = Pills are fine. And now listen to me and remember. Drink hot milk with honey and butter.
      - Том> З ма́слом? Мо́же, у ме́не алергі́я на ма́сло... = With butter? Maybe I'm allergic to butter...
      - Га́нна> Нема́є в те́бе алергі́ї. І не ходи́ без ша́пки! А вночі́ у вас ^була́ триво́га? = You haven't got an allergy. And don't go about without a hat! Was there an air alert in the night?
      - Том> Була́, але́ ми сиді́ли в укритті́. Не хвилю́йтеся, ми в безпе́ці. = There was, but we sat in the shelter. Don't worry, we are safe.
      - Га́нна> Оду́жуй, дити́но. І бережи́ Окса́ну. = Get well soon, my child. And take care of Oksana.
      - Том> Обов'язко́во. І ви бережі́ть себе́! = I certainly will. And you take care of yourself!
  - id: 8
    say: f> Я пропону́ю чай з лимо́ном, а пі́сля обі́ду — табле́тку.
    en: I suggest tea with lemon, and a pill after lunch.
    ask: What is her advice?
    right: Tea with lemon, and a pill after lunch
    wrong:
      - Tea with honey, and a pill after lunch
      - Tea with lemon, and a pill before lunch
      - Tea with honey, and a pill before lunch
    why: Пропону́ю is "I suggest", and пі́сля обі́ду says when to take the pill.
  - id: 9
    meaning: Уночі́ була́ триво́га, і ми сиді́ли в укритті́.
    en: There was an alert in the night, and we sat in the shelter.
    wrong:
      - There was no power in the night, and we sat in the shelter.
      - There was an alert in the night, and we sat on the stairs.
      - There was no power in the night, and we sat on the stairs.
    why: В укритті́ is the locative, for being in the shelter.
    grammar: locative
    culture: air-alerts
  - id: 10
    fill: f> То́ме, не _ходи́_ без ша́пки!
    en: Tom, don't go about without a hat! (informal)
    wrong:
      хо́диш: Хо́диш is a statement, "you go".
      ході́ть: Ході́ть is for ви.
      хо́дите: Хо́дите is a statement, and goes with ви.
    why: The stem ход- ends in a consonant, and like most such verbs it adds -и for ти.
  - id: 11
    tiles: <Ході́мо ~ в поліклі́ніку ~ ра́зом>.
    en: Let's go to the clinic together.
    extra: [поліклі́ніці, іді́ть]
    why: Ході́мо is "let's go", and the place you are heading for is in the accusative.
  - id: 13
    type: У ме́не алергі́я на твари́н, (особли́во|найбі́льше) на птахі́в.
    also:
      - (У ме́не є алергі́я|(Я) ма́ю алергі́ю) на твари́н, (|а) (особли́во|найбі́льше) на птахі́в.
      - (У ме́не алергі́я|(Я) ма́ю алергі́ю) на твари́н, особли́во птахі́в.
    en: I am allergic to animals, especially birds.
    why: Алергі́я takes на with the accusative, which for living things looks like the genitive.
    grammar: having
    mistakes:
      У ме́не алергі́я від твари́н, особли́во від птахі́в: Від goes with medicine. An allergy to something is на.
  - id: 14
    type: (Ви́кличте|Покли́чте) лі́каря, будь ла́ска. (Я) пога́но почува́юся.
    also:
      - <(Ви́кличте|Покли́чте|Виклика́йте) (лі́каря|лі́карку) ~ будь ла́ска>. ((Я) <пога́но ~ почува́юся>|Мені́ (пога́но|недо́бре|зле)|(Я) пога́но себе́ почува́ю).
      - (Ви́кличте|Покли́чте), будь ла́ска, лі́каря. ((Я) <пога́но ~ почува́юся>|Мені́ пога́но).
      - <(Подзвоні́ть|Зателефону́йте) (лі́карю|лі́кареві) ~ будь ла́ска>. ((Я) <пога́но ~ почува́юся>|Мені́ пога́но).
    en: Call a doctor, please. I feel unwell. (polite)
    why: A doctor is a person, so as the object лі́кар becomes лі́каря.
    mistakes:
      Ви́кличте лі́кар, будь ла́ска. Я пога́но почува́юся: A masculine noun for a person changes as the object, so it is лі́каря.
  - id: 12
    tiles: Не хвилю́йтеся, (я) вже оду́жую.
    also:
      - (Я) вже оду́жую, не хвилю́йтеся.
      - Не хвилю́йтеся, (я) оду́жую вже.
    en: Don't worry, I am already getting better. (polite)
    extra: [оду́жуйте, хвилю́юся]
    why: Хвилю́йтеся is an imperative, while оду́жую is the plain я form.
  - id: 16
    say: f> Ти ^збира́єшся за́втра на робо́ту? Ти ж хво́рий!
    en: Are you going to go to work tomorrow? But you are ill!
    ask: You have decided to stay at home. What do you say?
    right: Ні, я ви́рішив зали́шитися вдо́ма.
    wrong:
      - Ні, я ви́рішив поверну́тися в о́фіс.
    why: Зали́шитися is to stay, and ви́рішив says that the decision is made.
    grammar: aspect
  - id: 15
    type: Бережи́ себе́! (|Я) <Обійма́ю ~ тебе́> й цілу́ю.
    also:
      - (Бережи́ себе́|Бережи́ся)! (Я) (обійма́ю|обніма́ю) й цілу́ю (тебе́).
      - (Бережи́ себе́|Бережи́ся)! (Цілу́ю й обійма́ю|Цілу́ю, обійма́ю|Обійма́ю, цілу́ю) (тебе́).
    en: Take care of yourself! Hugs and kisses. (informal)
    why: Бережи́ is the ти imperative. Ukrainian signs off with verbs, "I hug and kiss you".
