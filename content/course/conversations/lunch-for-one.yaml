unit: cafe
title: Lunch for one
situation: You walk into a café at lunchtime. Order what you like, and pay.
opening: Офіціа́нт> До́брий день! Що ви хо́чете замо́вити? = Hello! What would you like to order?
turns:
  order:
    - say: (|До́брий день!) ((Мені́, будь ла́ска,|Будь ла́ска,) ку́рку (й рис|з ри́сом)|(Мені́|(Я) хо́чу (|замо́вити)|Я бу́ду|Я візьму́|Мо́жна|) ку́рку (й рис|з ри́сом)(|, будь ла́ска)).
      also:
        - (|До́брий день!) (Да́йте|Принесі́ть)(|, будь ла́ска,) ку́рку з ри́сом.
      en: The chicken and rice for me, please.
      why: What you order is in the accusative, so ку́рка becomes ку́рку.
      response: Офіціа́нт> Ви́бачте, ку́рка ще не гото́ва. Є ри́ба. = Sorry, the chicken isn't ready yet. There is fish.
      next: instead
    - say: (|Ви́бачте,) (я) не їм (м'я́са|м'я́со).
      also:
        - (Я) м'я́са не їм.
        - (|Я) (вегетаріа́нець/вегетаріа́нка).
      en: I don't eat meat.
      why: After не їм, м'я́со usually becomes м'я́са.
      response: Офіціа́нт> Тоді́ ви мо́жете замо́вити сала́т або́ макаро́ни. = Then you can order a salad or pasta.
      next: vegetarian
  instead:
    - say: (Тоді́|До́бре, тоді́|Гара́зд, тоді́|До́бре,|) (|мені́|я беру́|я хо́чу) ри́бу(, будь ла́ска).
      also:
        - (|Тоді́) (Мені́, будь ла́ска,|Будь ла́ска,|Я бу́ду|(Я) візьму́) ри́бу.
        - (|Тоді́|До́бре,) (дава́йте|мо́жна) ри́бу.
      en: Then the fish, please.
      why: Ри́ба becomes ри́бу when you order it.
      response: Офіціа́нт> До́бре. А що ви хо́чете пи́ти? = Good. And what would you like to drink?
      next: drink
    - say: (Я) (не люблю́ (ри́бу|ри́би)|не їм (ри́би|ри́бу)). (Тоді́|Мені́|Мо́жна|) борщ(, будь ла́ска).
      also:
        - (Тоді́|Мені́|Мо́жна|) борщ(, будь ла́ска).
      en: I don't like fish. Then borshch, please.
      why: "Люби́ти gains an л in the я form: люблю́."
      response: Офіціа́нт> До́бре. А що ви хо́чете пи́ти? = Good. And what would you like to drink?
      next: drink
  vegetarian:
    - say: (|Тоді́) (Мені́|(Я) хо́чу|Мо́жна|) сала́т(, будь ла́ска).
      also:
        - (|Тоді́) (Мені́, будь ла́ска,|Будь ла́ска,|Я бу́ду|(Я) візьму́) сала́т.
      en: A salad for me, please.
      why: Сала́т does not change when you order it.
      response: Офіціа́нт> До́бре. А що ви хо́чете пи́ти? = Good. And what would you like to drink?
      next: drink
    - say: (|Тоді́) (Мені́|(Я) хо́чу|Мо́жна|) макаро́ни(, будь ла́ска).
      also:
        - (|Тоді́) (Мені́, будь ла́ска,|Будь ла́ска,|Я бу́ду|(Я) візьму́) макаро́ни.
      en: Pasta for me, please.
      why: Макаро́ни is always plural.
      response: Офіціа́нт> До́бре. А що ви хо́чете пи́ти? = Good. And what would you like to drink?
      next: drink
  drink:
    - say: (|Мені́|(Я) хо́чу|Мо́жна) чо́рну ка́ву(, будь ла́ска).
      also:
        - (|Тоді́) (Мені́, будь ла́ска,|Будь ла́ска,|Я бу́ду|(Я) візьму́) чо́рну ка́ву.
      en: A black coffee, please.
      why: "The adjective goes into the accusative with its noun: чо́рну ка́ву."
      response: Офіціа́нт> Ось ва́ша ка́ва. Хо́чете щось соло́дке? = Here's your coffee. Would you like something sweet?
      next: sweet
    - say: (|Мені́|(Я) хо́чу|Мо́жна) зеле́ний чай(, будь ла́ска).
      also:
        - (|Тоді́) (Мені́, будь ла́ска,|Будь ла́ска,|Я бу́ду|(Я) візьму́) зеле́ний чай.
      en: A green tea, please.
      why: Чай is masculine and does not change.
      response: Офіціа́нт> Гаря́чий чи холо́дний? = Hot or iced?
      next: tea
  tea:
    - say: Гаря́чий (|чай)(, будь ла́ска).
      en: Hot, please.
      why: Гаря́чий agrees with чай.
      response: Офіціа́нт> Ось ваш чай. Хо́чете щось соло́дке? = Here's your tea. Would you like something sweet?
      next: sweet
    - say: Холо́дний (|чай)(, будь ла́ска).
      en: Iced, please.
      why: Холо́дний means cold, and agrees with чай.
      response: Офіціа́нт> Ось ваш чай. Хо́чете щось соло́дке? = Here's your tea. Would you like something sweet?
      next: sweet
  sweet:
    - say: (Ні, дя́кую.|Ні.|Дя́кую, ні.|) (Раху́нок|Мо́жна раху́нок|Ті́льки раху́нок)(, будь ла́ска).
      also:
        - Ні, дя́кую.
      en: No, thank you. The bill, please.
      why: Раху́нок, будь ла́ска is all you need to ask for the bill.
      response: Офіціа́нт> Ви пла́тите ка́рткою чи готі́вкою? = Are you paying by card or in cash?
      next: pay
    - say: (Так,) (|мені́|(я) хо́чу) моро́зиво й раху́нок(, будь ла́ска).
      en: Yes, an ice cream and the bill, please.
      why: Neither моро́зиво nor раху́нок changes here.
      response: Офіціа́нт> Ось моро́зиво. Ви пла́тите ка́рткою чи готі́вкою? = Here's the ice cream. Are you paying by card or in cash?
      next: pay
  pay:
    - say: ((Я) (плачу́|заплачу́) ка́рткою|(|Мо́жна) ка́рткою(|, будь ла́ска)).
      en: I'm paying by card.
      why: The ending -ою says what you pay with.
      response: Офіціа́нт> Дя́кую! До поба́чення! = Thank you! Goodbye!
      ending: You ordered lunch and paid by card.
    - say: ((Я) (плачу́|заплачу́) готі́вкою|(|Мо́жна) готі́вкою(|, будь ла́ска)).
      en: I'm paying in cash.
      why: The ending -ою says what you pay with.
      response: Офіціа́нт> Ось ва́ша ре́шта. До поба́чення! = Here's your change. Goodbye!
      ending: You ordered lunch and got your change.
