title: Telling it in order
summary: Say what came first, what came next and what was going on meanwhile.
blocks:
  - text: |
      **Perfectives** in a row are steps: each is over before the next begins. **Imperfectives** side by side usually go on at the same time. Put one of each together, and the perfective breaks in on the imperfective.

      So the aspect decides what **коли́** (when) means.
  - table:
      - Verbs | Timing | Example
      - perfective, perfective | one after the other | Коли́ я встав, я вми́вся.
      - imperfective, imperfective | at the same time | Коли́ я готува́в, я співа́в.
      - imperfective, perfective | one during the other | Коли́ я біг, я впав.
  - text: |
      Signposts help your listener: **споча́тку** (first), **по́тім** (then), **ра́птом** (suddenly) and **наре́шті** (at last). По-пе́рше and по-дру́ге are for listing reasons.

      **По́ки** with an imperfective means "while". **По́ки не** with a perfective means "until", and that не is not translated.
  - examples:
      - Споча́тку ми прибра́ли, а по́тім відпочи́ли. = First we tidied up, and then we had a rest.
      - f> По́ки я спа́ла, по́тяг прибу́в до Льво́ва. = While I was sleeping, the train arrived in Lviv.
      - Я чита́в, по́ки не засну́в. = I read until I fell asleep.
      - f> Коли́ виста́ва закі́нчилася, всі вста́ли. = When the play ended, everyone stood up.
  - text: |
      **Watch out.** There is no separate form for "had done". Use the perfective, often with вже: фільм уже́ поча́вся, the film had already started. A comma always separates a коли́ or по́ки clause from the rest.
exercises:
  - id: 1
    fill: Я проки́нувся, _встав_ і відчини́в вікно́.
    en: I woke up, got up and opened the window.
    wrong:
      встава́в: Встава́в would be "was getting up", but this step was finished.
    why: Steps in a row are all perfective.
  - id: 2
    fill: По́ки Окса́на _одяга́лася_, Том приготува́в ка́ву.
    en: While Oksana was getting dressed, Tom made the coffee.
    wrong:
      одягну́лася: Одягну́лася is the finished result, not the background.
    why: По́ки meaning "while" takes the imperfective.
  - id: 3
    fill: _Споча́тку_ ми ї́хали авто́бусом, а по́тім по́тягом.
    en: First we went by bus, and then by train.
    wrong:
      Наре́шті: Наре́шті is "at last".
      Випадко́во: Випадко́во is "by accident".
    why: Споча́тку and по́тім put events in order.
  - id: 4
    fill: Коли́ ми йшли додо́му, ра́птом _поча́вся_ дощ.
    en: As we were walking home, it suddenly started to rain.
    wrong:
      почина́вся: Почина́вся is "was starting", which cannot be sudden.
    why: The event that breaks in is perfective.
  - id: 5
    fill: Ми чека́ли, по́ки не _прибу́в_ по́тяг.
    en: We waited until the train arrived.
    wrong:
      прибува́в: По́ки не meaning "until" needs the event that ends the wait.
    why: По́ки не with a perfective means "until".
  - id: 6
    fill: По́ки він _розповіда́в_, усі́ мовча́ли.
    en: While he was telling the story, everyone was silent.
    wrong:
      розпові́в: Розпові́в means that the story was over.
    why: Two things went on together, so both are imperfective.
