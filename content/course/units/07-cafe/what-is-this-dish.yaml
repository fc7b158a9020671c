title: What can you recommend?
situation: Emma cannot make sense of the menu, so she asks the waiter.
grammar: modals
steps:
  - words: [mohty, sprobuvaty, poradyty]
  - pattern: Can
    text: Могти́ runs я **мо́жу**, ти **мо́жеш**, він **мо́же**, ми **мо́жемо**, ви **мо́жете**, вони́ **мо́жуть**. Like хоті́ти, it is followed by a verb in its dictionary form. Use спро́бувати and пора́дити that way for now.
    examples:
      - Що ви мо́жете пора́дити? = What can you recommend?
      - Я хо́чу спро́бувати борщ. = I want to try borshch.
  - id: 1
    meaning: Я мо́жу пора́дити ри́бу.
    en: I can recommend the fish.
    wrong:
      - I can try the fish.
      - I can recommend the chicken.
      - I can try the chicken.
    why: Мо́жу is the я form of могти́, and пора́дити is to recommend.
  - id: 2
    fill: Що я _мо́жу_ замо́вити?
    en: What can I order?
    wrong:
      мо́же: Мо́же goes with він or вона́.
    why: With я it is мо́жу, and замо́вити stays as it is.
  - id: 3
    tiles: (Ти) мо́жеш <спро́бувати ~ мій сала́т>.
    en: You can try my salad. (informal)
    also:
      - Мій сала́т (ти) мо́жеш спро́бувати.
      - Ти мій сала́т мо́жеш спро́бувати.
    extra: [мо́жу, пора́дити]
    why: Мо́жеш goes with ти, and спро́бувати follows in its dictionary form.
  - words: [strava, nazyvatysia, todi]
  - dialogue: A hard word
    lines:
      - Е́мма> Перепро́шую, у ме́не пита́ння. Як назива́ється ва́ша стра́ва но́мер п'ять? = Excuse me, I have a question. What is your dish number five called?
      - Офіціа́нт> «Ве́чір, Оде́са, му́зика». = "Evening, Odesa, Music".
      - Е́мма> Ціка́во! А що це означа́є? = Interesting! And what does that mean?
      - Офіціа́нт> Це про́сто ри́ба й карто́пля. = It is just fish and potatoes.
      - Е́мма> Зрозумі́ло. А що ви мо́жете пора́дити? = I see. And what can you recommend?
      - Офіціа́нт> Сала́т «Львів». Це на́ша нова́ стра́ва. ^Хо́чете спро́бувати? = The Lviv salad. It is our new dish. Would you like to try it?
      - Е́мма> До́бре, тоді́ мені́ «Львів». Я там ще не була́! = All right, Lviv for me, then. I have not been there yet!
  - id: 4
    listen: Це ду́же відо́ма стра́ва.
    en: It is a very famous dish.
    wrong:
      - Це ду́же відо́ма ка́ва.
      - Це ду́же гаря́ча стра́ва.
      - Це ду́же гаря́ча ка́ва.
    why: Стра́ва is a dish on the menu. It is feminine, so the adjective ends in -а.
    grammar: adjectives
  - id: 5
    fill: Як _назива́ється_ ваш рестора́н?
    en: What is your restaurant called?
    wrong:
      назива́ються: Назива́ються is for several things.
      означа́є: Означа́є asks what a word means.
      означа́ють: Означа́ють asks what several words mean.
    why: Things and places use назива́ється, and the question starts with як, "how".
    grammar: reflexive-verbs
  - id: 6
    type: Як <це ~ (назива́ється|зве́ться)>?
    en: What is this called?
    also:
      - Це як (назива́ється|зве́ться)?
      - Як воно́ (назива́ється|зве́ться)?
    why: Ukrainian asks "how is this called", so the question starts with як.
    mistakes:
      Що це назива́ється: Ukrainian asks how a thing is called, so start with як.
    grammar: reflexive-verbs
  - id: 7
    say: Ви ^хо́чете спро́бувати борщ?
    en: Would you like to try the borshch?
    ask: Which answer fits?
    right: Так, це моя́ улю́блена стра́ва.
    wrong:
      - Так, це мій улю́блений рестора́н.
    why: Borshch is a dish, стра́ва, and спро́бувати is to try it.
  - id: 8
    tiles: Тоді́ (я) хо́чу <спро́бувати ~ ку́рку>.
    en: In that case, I want to try the chicken.
    also:
      - Я тоді́ хо́чу <спро́бувати ~ ку́рку>.
      - Тоді́ (я) ку́рку хо́чу спро́бувати.
      - (Я) хо́чу тоді́ спро́бувати ку́рку.
    extra: [по́тім, ку́рка]
    why: Тоді́ is "then" in the sense of "in that case". По́тім would mean "afterwards".
  - id: 9
    type: (|Чи) (Ви) ^мо́жете перекла́сти меню́?
    en: Can you translate the menu? (polite)
    also:
      - Чи мо́жете ви перекла́сти меню́?
      - (Ви) меню́ мо́жете перекла́сти?
      - (|Чи) (Ви) не могли́ б перекла́сти меню́?
      - (|Чи) (Не) могли́ б ви перекла́сти меню́?
      - (Ви) мо́жете <перекла́сти меню́, ~ будь ла́ска>?
    why: Мо́жете takes the ending, and перекла́сти stays in its dictionary form.
    mistakes:
      Ви мо́жна перекла́сти меню́: Мо́жна never goes with ви. "You can" is ви мо́жете.
  - id: 10
    tiles: Яку́ стра́ву (ви) мо́жете пора́дити?
    en: Which dish can you recommend? (polite)
    also:
      - Яку́ (ви) мо́жете пора́дити стра́ву?
      - Яку́ ви стра́ву мо́жете пора́дити?
      - Ви яку́ стра́ву мо́жете пора́дити?
    extra: [яка́, стра́ва]
    why: The dish is what is recommended, so яка́ стра́ва becomes яку́ стра́ву.
    grammar: accusative
  - id: 13
    tiles: У ме́не пита́ння. Це ^по́льська стра́ва?
    en: I have a question. Is this a Polish dish?
    also:
      - У ме́не пита́ння. Це стра́ва по́льська?
    extra: [по́льський, стра́ву]
    why: After це nothing is an object, so по́льська стра́ва keeps its dictionary form.
    grammar: adjectives
  - id: 11
    type: Що (ти) мо́жеш (пора́дити|порекомендува́ти)?
    en: What can you recommend? (informal)
    also:
      - Ти що мо́жеш (пора́дити|порекомендува́ти)?
      - Що (ти) (пора́диш|порекоменду́єш|ра́диш)?
      - Що (ти) <мо́жеш ~ мені́> пора́дити?
    why: With a friend it is мо́жеш. A waiter would get мо́жете.
  - id: 12
    dictation: Тоді́ ми мо́жемо замо́вити обі́д.
    en: Then we can order lunch.
    why: Мо́жемо is the ми form, and тоді́ means "in that case".
