title: Overslept
situation: Tom promised to bring Oksana a coffee before work, but his body is still on Canadian time.
grammar: sequence
steps:
  - words: [liahty, zasnuty, budylnyk, prospaty, prokynutysia]
  - id: 1
    meaning: f> Я лягла́ ра́но, але́ засну́ла ті́льки вра́нці.
    en: I went to bed early, but only fell asleep in the morning.
    wrong:
      - I went to bed early, but only woke up in the morning.
      - I got up early, but only fell asleep in the morning.
      - I got up early, but only woke up in the morning.
    why: Лягти́ is to get into bed, and засну́ти is to fall asleep there.
  - id: 2
    listen: Буди́льник не дзвони́в, і я проспа́в.
    en: The alarm didn't ring, and I overslept.
    wrong:
      - Буди́льник не дзвони́в, і я проки́нувся.
      - Буди́льник дзвони́в, і я проспа́в.
      - Буди́льник дзвони́в, і я проки́нувся.
    why: "Проспа́в is спав with про-: he slept right through."
  - words: [vstaty, vmytysia, odiahnutysia, bihty, pobihty]
  - pattern: One thing after another
    text: When each action is over before the next begins, line up **perfectives** in the order in which things happened. **Споча́тку** and **по́тім** mark the steps.
    examples:
      - Він уста́в, уми́вся й одягну́вся. = He got up, washed his face and got dressed.
      - f> Споча́тку я лягла́, а по́тім подзвони́ла ма́мі. = First I went to bed, and then I rang Mum.
  - dialogue: Outside the clinic
    lines:
      - Окса́на> То́ме, я вже пів годи́ни стою́ бі́ля поліклі́ніки. Що ста́лося? = Tom, I've been standing outside the clinic for half an hour. What happened?
      - Том> Ви́бач, я проспа́в! Ліг о деся́тій, а засну́в о п'я́тій. = Sorry, I overslept! I went to bed at ten, and fell asleep at five.
      - Окса́на> Пі́сля по́дорожі так бува́є. А буди́льник? = That happens after a journey. And the alarm?
      - Том> Був під поду́шкою. Я проки́нувся, одягну́вся й побі́г. = It was under the pillow. I woke up, got dressed and ran.
      - Окса́на> Ти ^біг? Там же сніг, це небезпе́чно! = You were running? But there's snow, it's dangerous!
      - Том> Так, я впав. На ща́стя, ру́ки й но́ги ці́лі. = Yes, I fell. Luckily my arms and legs are in one piece.
      - Окса́на> А моя́ ка́ва? = And my coffee?
      - Том> Трима́й! Спи́ну я не бері́г, а ка́ву бері́г. = Here you are! I didn't take care of my back, but I took care of the coffee.
  - id: 3
    fill: Учо́ра в Окса́ни болі́ла голова́, і вона́ ра́но _лягла́_.
    en: Yesterday Oksana had a headache, and she went to bed early.
    wrong:
      ліг: Ліг is for a man.
      лягли́: Лягли́ is for several people.
    why: The past of лягти́ is він ліг, but вона́ лягла́.
    grammar: past
  - id: 4
    say: Споча́тку я вми́вся, а по́тім узя́в зубну́ щі́тку.
    en: First I washed my face, and then I took my toothbrush.
    ask: What did he do first?
    right: He washed his face
    wrong:
      - He took his toothbrush
    why: "Споча́тку marks the first step: вми́вся."
  - id: 5
    fill: Пасажи́ри до́вго _бі́гли_ по платфо́рмі.
    en: The passengers were running along the platform for a long time.
    wrong:
      побі́гли: Побі́гли is the moment of setting off, so it cannot last до́вго.
    why: The running went on, so it is the imperfective бі́гли.
    grammar: past-aspect
  - id: 6
    tiles: (Я) проки́нувся, встав і вми́вся.
    en: I woke up, got up and washed my face.
    extra: [прокида́вся, встава́в]
    why: Three steps of one morning, so three perfectives.
  - id: 7
    type: Споча́тку (я) ((одягну́вся/одягну́лася)|(одя́гся/одягла́ся)), (а|і|) (по́тім|тоді́) (побі́г/побі́гла) на (вокза́л|ста́нцію).
    en: First I got dressed, and then I ran off to the station.
    why: One step follows another, so both verbs are perfective.
    also:
      - (Споча́тку я|Я споча́тку|Спе́ршу я|Споча́тку) (одягну́вся/одягну́лася), (а по́тім|і по́тім|по́тім|а тоді́|а по́тім я|і по́тім я) (побі́г/побі́гла) (на вокза́л|до вокза́лу|на ста́нцію|до ста́нції).
      - (Споча́тку я|Я споча́тку|Спе́ршу я) ((одя́гся/одягла́ся)|(вдя́гся/вдягла́ся)), (а по́тім|по́тім|а тоді́) (побі́г/побі́гла) (на вокза́л|до вокза́лу|на ста́нцію).
      - Спе́ршу (одягну́вся/одягну́лася), а (по́тім|тоді́) (побі́г/побі́гла) на (вокза́л|ста́нцію).
    mistakes:
      Споча́тку я одяга́вся, а по́тім побі́г на вокза́л: Одяга́вся only says that you were busy dressing. A finished step is одягну́вся.
  - id: 8
    tiles: На ща́стя, (я) встав і не запізни́вся.
    en: Luckily, I got up and was not late.
    extra: [встава́в, запізни́лася]
    why: Two results, so two perfectives, both in a man's form.
    also:
      - Я, на ща́стя, встав і не запізни́вся.
      - (Я) встав і, на ща́стя, не запізни́вся.
  - id: 9
    dictation: Ра́птом у ко́шику проки́нувся кіт.
    en: Suddenly the cat woke up in its basket.
    why: Ра́птом brings in one event, so the verb is the perfective проки́нувся.
  - id: 10
    type: (Я) (проспа́в/проспа́ла), (бо|тому́ що) (пі́зно (ліг/лягла́)|я пі́зно (ліг/лягла́)|(|я) (ліг/лягла́) пі́зно) (спа́ти).
    en: I overslept because I went to bed late.
    why: Both happened once, so both are perfective. A man says ліг, and a woman лягла́.
    also:
      - (Я) ((проспа́в/проспа́ла)|(заспа́в/заспа́ла)), (бо|тому́ що) (|я) (пі́зно (пішо́в/пішла́) спа́ти|((ліг/лягла́)|(пішо́в/пішла́)) спа́ти пі́зно|пі́зно (ліг/лягла́) (спа́ти)).
      - (Я) (проспа́в/проспа́ла) че́рез те, що (я) <пі́зно ~ (ліг/лягла́)> (спа́ти).
      - (Я) (проспа́в/проспа́ла), а́дже (пі́зно (ліг/лягла́)|я пі́зно (ліг/лягла́)|(|я) (ліг/лягла́) пі́зно) (спа́ти).
  - id: 11
    meaning: f> Я проки́нулася, бо в ме́не болі́ли ву́хо й живі́т.
    en: I woke up because my ear and my stomach hurt.
    wrong:
      - I woke up because my eye and my stomach hurt.
      - I lay down because my ear and my stomach hurt.
      - I lay down because my eye and my stomach hurt.
    why: Проки́нулася is one event. The pain went on, so болі́ли is imperfective.
    grammar: past-aspect
  - id: 12
    fill: Мій _буди́льник_ дзвони́в три ра́зи, але́ я не встав.
    en: My alarm rang three times, but I didn't get up.
    wrong:
      холоди́льник: Холоди́льник is a fridge.
      понеді́лок: Понеді́лок is Monday.
    why: Буди́льник is the thing that wakes you.
  - id: 13
    type: Оди́н пасажи́р засну́в і проки́нувся в Оде́сі.
    en: One passenger fell asleep and woke up in Odesa.
    why: Two events in order, so two perfectives.
    also:
      - Оди́н (пасажи́р|із пасажи́рів) засну́в, (і|а) проки́нувся (|вже|аж) в Оде́сі.
      - Одна́ пасажи́рка засну́ла, (і|а) проки́нулася в Оде́сі.
