title: May I try it on?
situation: Tom tries on trousers and a jacket, and finds that Ukrainian sizes are not Canadian ones.
grammar: adjectives
steps:
  - words: [prymiriaty, rozmir, shtany, pidzhak]
  - id: 1
    meaning: Мо́жна ^примі́ряти цей піджа́к?
    en: May I try on this jacket?
    wrong:
      - May I buy this jacket?
      - May I try on this jumper?
      - May I buy this jumper?
    why: Мо́жна with an infinitive asks for permission, and needs no word for "I".
    grammar: modals
  - id: 2
    say: f> Яки́й у вас ро́змір?
    en: What size are you?
    ask: Which reply fits?
    right: Мабу́ть, п'ятдеся́т.
    wrong:
      - Мабу́ть, кори́чневий.
    why: Ро́змір is size, so a number is wanted. Men's sizes in Ukraine run from the forties into the fifties.
    grammar: questions
  - id: 3
    fill: Скі́льки ко́штують _ці_ штани́?
    en: How much are these trousers?
    wrong:
      ця: Ця is for one feminine thing, and штани́ is plural.
      ті: Ті is plural, but it means "those".
      та: Та is "that", for one feminine thing.
    why: Штани́ is always plural, so it takes ці and the plural verb ко́штують.
    grammar: this-that
  - words: [dovhyi, korotkyi, shyrokyi, malyi, vuzkyi, serednii]
  - pattern: When it does not fit
    text: 'In a fitting room a plain adjective is enough: **мали́й** is understood as "too small" and **вели́кий** as "too big". Add **тро́хи** for "a bit". With штани́ and джи́нси the adjective is plural and ends in **-і**.'
    examples:
      - Цей піджа́к мали́й. = This jacket is too small.
      - f> Спідни́ця тро́хи коро́тка. = The skirt is a bit short.
      - Штани́ до́вгі й широ́кі. = The trousers are long and wide.
  - id: 4
    listen: Ці штани́ коро́ткі.
    en: These trousers are short.
    wrong:
      - Ті штани́ коро́ткі.
      - Ці штани́ вузькі́.
      - Ті штани́ вузькі́.
    why: Коро́ткі is "short", with the plural ending that штани́ always needs.
    grammar: plurals
  - id: 5
    fill: Джи́нси тро́хи _до́вгі_.
    en: The jeans are a bit long.
    wrong:
      до́вга: До́вга is for one feminine thing, such as су́кня.
      вузькі́: Вузькі́ has the right ending, but it means tight.
      вузька́: Вузька́ means tight, and is for one feminine thing.
    why: Джи́нси is plural, so the adjective ends in -і.
    grammar: plurals
  - dialogue: Through the curtain
    lines:
      - Том> Ви́бачте, мо́жна ^примі́ряти ці штани́ й піджа́к? = Excuse me, may I try on these trousers and the jacket?
      - Продаве́ць> Звича́йно. Ось дзе́ркало. = Of course. Here is the mirror.
      - Том> Штани́ широ́кі, але́ коро́ткі. = The trousers are wide, but short.
      - Продаве́ць> Так, я ба́чу. А як піджа́к? = Yes, I can see. And how is the jacket?
      - Том> Сере́дній ро́змір вузьки́й. У вас ^є вели́кий? = The medium is tight. Do you have a large?
      - Продаве́ць> Є, але́ ті́льки роже́вий. = We do, but only in pink.
      - Том> Дя́кую, це не мій ко́лір. У ме́не ще є стари́й піджа́к. = Thank you, that is not my colour. I still have my old jacket.
  - id: 6
    say: Штани́ широ́кі, але́ коро́ткі.
    en: The trousers are wide, but short.
    ask: What is wrong with the trousers?
    right: They are too short
    wrong:
      - They are too tight
      - They are too long
    why: Коро́ткі says that they are short. Широ́кі says that they are wide, so they cannot be tight.
  - id: 7
    tiles: Цей піджа́к тро́хи широ́кий.
    en: This jacket is a bit loose.
    also:
      - Тро́хи широ́кий цей піджа́к.
      - Піджа́к цей тро́хи широ́кий.
    extra: [ця, широ́кі]
    why: Піджа́к is masculine, so it takes цей and широ́кий. Тро́хи goes before the adjective.
  - id: 15
    tiles: Зачека́йте, (я) хо́чу <примі́ряти ~ ще щось>.
    en: Wait, I want to try on something else.
    also:
      - Зачека́йте, (я) хо́чу <примі́ряти ~ щось ще>.
      - Зачека́йте, (я) ще хо́чу <примі́ряти ~ щось>.
    extra: [хтось, хо́че]
    why: Ще щось is "something more", and примі́ряти stays in the infinitive after хо́чу.
    grammar: modals
  - id: 8
    tiles: f> (Я) хо́чу <примі́ряти ~ ту до́вгу су́кню>.
    en: I want to try on that long dress.
    also:
      - Ту до́вгу су́кню (я) хо́чу примі́ряти.
    extra: [до́вга, ті]
    why: The dress is the object of примі́ряти, so it is ту до́вгу су́кню.
    grammar: accusative
  - id: 9
    dictation: f> Ця спідни́ця тро́хи вузька́.
    en: This skirt is a bit tight.
    why: Вузька́ is feminine, to match спідни́ця. Keep the soft sign after з.
  - id: 11
    type: Ця футбо́лка (|мені́|на ме́не|для ме́не) (мала́|замала́|(на́дто|зана́дто) (мала́|мале́нька)|мале́нька).
    en: This T-shirt is too small.
    also:
      - Мені́ ця футбо́лка (мала́|замала́).
      - Футбо́лка ця (мала́|замала́).
    why: Мала́ is the feminine of мали́й, and of clothes it already means "too small".
    mistakes:
      Ця футбо́лка мали́й: Футбо́лка is feminine, so it needs мала́.
  - id: 12
    type: (Мо́жна|Чи мо́жна) (|мені́) <(^примі́ряти|помі́ряти) ~ ці штани́>?
    en: May I try on these trousers?
    also:
      - (|Чи) (Я мо́жу|Мо́жу я|Мо́жу) (примі́ряти|помі́ряти) ці штани́?
      - Ці штани́ мо́жна (примі́ряти|помі́ряти)?
      - Мо́жна я (примі́ряю|помі́ряю) ці штани́?
      - Ці штани́ (примі́ряти|помі́ряти) мо́жна?
      - Мо́жна я ці штани́ (примі́ряю|помі́ряю)?
    why: Plural things do not change as objects, so ці штани́ stays as it is.
    mistakes:
      Мо́жна примі́ряти цей штани́: Штани́ is plural, so "these" is ці.
    grammar: this-that
  - id: 14
    type: (Ці штани́|Штани́ ці) (|мені́) (вузькі́|тісні́|завузькі́|затісні́), (а|і) (ті|ті штани́) ((тро́хи|тро́шки) (до́вгі|задо́вгі)|довгува́ті).
    en: These trousers are tight, and those are a bit long.
    why: Штани́ is plural, so ці, ті and both adjectives are plural too.
    mistakes:
      Ці штани́ вузьки́й, а ті тро́хи до́вгий: Штани́ is plural, so its adjectives end in -і.
    grammar: plurals
  - id: 10
    type: Це не мій ро́змір. (Мені́ потрі́бен|Мені́ потрі́бний|Мені́ тре́ба|Потрі́бен|Тре́ба) сере́дній (|ро́змір).
    en: This is not my size. I need a medium.
    also:
      - Цей ро́змір не мій. (Мені́ потрі́бен|Мені́ потрі́бний|Мені́ тре́ба|Потрі́бен|Тре́ба) сере́дній (|ро́змір).
    why: Ро́змір is masculine, so мій, потрі́бен and сере́дній are too. Сере́дній has soft endings, like си́ній.
    mistakes:
      Це ні мій ро́змір. Мені́ потрі́бен сере́дній: Ні is the answer "no". "Not" is не.
  - id: 13
    say: f> Яки́й ро́змір — сере́дній чи вели́кий?
    en: Which size, medium or large?
    ask: You take a medium. What do you answer?
    right: Сере́дній, будь ла́ска.
    wrong:
      - Сере́дню, будь ла́ска.
      - Вели́кий, будь ла́ска.
      - Вели́ку, будь ла́ска.
    why: Medium is сере́дній. It stands for ро́змір, which is masculine.
