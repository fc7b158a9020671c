title: An evening out
situation: Oksana took Tom to the theatre. Next day, Emma wants to know how it went.
grammar: past-aspect
steps:
  - words: [vystava, kontsert, zal, aktor]
  - id: 1
    meaning: f> Головни́й акто́р запізни́вся на виста́ву.
    en: The leading actor was late for the play.
    wrong:
      - The leading actor was late for the concert.
      - The young actor was late for the play.
      - The young actor was late for the concert.
    why: Головни́й акто́р is the leading actor, and виста́ва is a play.
  - words: [spodobatysia, veselo, nudno, odrazu]
  - id: 2
    listen: На конце́рті нам було́ ве́село.
    en: We had fun at the concert.
    wrong:
      - На конце́рті нам було́ ну́дно.
      - На конце́рті вам було́ ве́село.
      - На конце́рті вам було́ ну́дно.
    why: Нам було́ ве́село is literally "to us it was merry".
    grammar: dative
  - dialogue: How was the play?
    lines:
      - Е́мма> Ну, як виста́ва? Тобі́ ^сподо́балася? = Well, how was the play? Did you like it?
      - Том> На поча́тку було́ ну́дно. Я втоми́вся, у за́лі те́пло… Я одра́зу засну́в. = It was boring at the start. I was tired, the hall was warm… I fell asleep straight away.
      - Е́мма> Серйо́зно? І ^все проспа́в? = Seriously? And slept through it all?
      - Том> Ні, бо почала́ся триво́га, і всі пішли́ вниз, в укриття́. = No, because an alert began, and everyone went down to the shelter.
      - Е́мма> Шкода́! І що ви там роби́ли? = What a shame! And what did you do there?
      - Том> Акто́ри принесли́ гіта́ру, і був спра́вжній конце́рт. Вони́ співа́ли й жартува́ли. = The actors brought a guitar, and there was a real concert. They sang and joked.
      - Е́мма> А пі́сля відбо́ю? = And after the all-clear?
      - Том> Ми поверну́лися в зал. Окса́на ка́же, що кіне́ць був чудо́вий. = We went back into the hall. Oksana says that the ending was wonderful.
  - id: 3
    fill: Мені́ ду́же _сподо́балася_ ця смішна́ виста́ва.
    en: I really liked this funny play.
    wrong:
      сподо́бався: Сподо́бався is for a masculine thing, such as конце́рт.
      сподо́балося: Сподо́балося is for a neuter thing, such as свя́то.
    why: The play does the pleasing, so the verb is feminine, whoever is speaking.
    grammar: liking
  - id: 4
    say: Це був конце́рт па́м'яті акто́ра. Він заги́нув на війні́.
    en: It was a concert in memory of an actor. He was killed in the war.
    ask: What was the evening?
    right: A concert in memory of an actor
    wrong:
      - A concert in memory of a doctor
      - A play in memory of an actor
      - A play in memory of a doctor
    why: Конце́рт па́м'яті is a memorial concert. Заги́нув is used of someone who was killed.
    culture: talking-about-war
  - id: 5
    fill: Коли́ виста́ва закі́нчилася, уве́сь зал _уста́в_.
    en: When the play ended, the whole hall stood up.
    wrong:
      засну́в: Засну́в is "fell asleep".
      запізни́вся: Запізни́вся is "was late".
    why: Зал can mean the audience, and вста́ти is also to rise from a seat.
    culture: at-the-theatre
  - id: 6
    tiles: (Ми) помили́лися й зайшли́ в і́нший зал.
    en: We made a mistake and went into a different hall.
    extra: [за́лі, захо́дили]
    why: Going into a place takes the accusative, which is the same as зал.
    also:
      - Ми помили́лися й в і́нший зал зайшли́.
  - id: 7
    type: Коли́ (поча́вся конце́рт|конце́рт поча́вся), (я) одра́зу (забу́в/забу́ла) про робо́ту.
    en: When the concert began, I forgot about work straight away.
    why: One event follows another, so both verbs are perfective.
    also:
      - (Коли́|Як ті́льки|Що́йно) <(поча́вся|розпоча́вся) ~ конце́рт>, (я|то|) (<одра́зу ~ (забу́в/забу́ла)>|одра́зу ж (забу́в/забу́ла)) про робо́ту.
      - Коли́ <поча́вся ~ конце́рт>, (я) (забу́в/забу́ла) про робо́ту одра́зу.
      - (Я) одра́зу (|ж) (забу́в/забу́ла) про робо́ту, коли́ <поча́вся ~ конце́рт>.
    grammar: sequence
  - id: 8
    type: Споча́тку (було́ ну́дно|ну́дно було́), (а|але́) по́тім (було́|ста́ло) ве́село.
    en: At first it was boring, but then it was fun.
    why: With no subject, the past of "to be" is the neuter було́.
    also:
      - (Споча́тку|Спе́ршу|На поча́тку) (|це) було́ ну́дно, (а|але́|проте́) (по́тім|тоді́) (було́|ста́ло|) ве́село.
    grammar: sequence
  - id: 9
    type: Акто́ри жартува́ли, і всім було́ ве́село.
    en: The actors were joking, and everyone had fun.
    why: The joking went on, so жартува́ли is imperfective. Those who have fun are in the dative, всім.
    also:
      - Акто́ри жартува́ли, ((і|а) (всім <було́ ~ ве́село>|всі (весели́лися|розважа́лися))|і <було́ ~ ве́село> всім).
  - id: 10
    dictation: f> Акто́р трима́в сві́чку й до́вго мовча́в.
    en: The actor held a candle and was silent for a long time.
    why: Both went on for a while, so both verbs are imperfective.
  - id: 11
    tiles: (Він) ці́лий ве́чір <розповіда́в ~ про свій у́спіх>.
    en: He talked about his success all evening.
    extra: [розпові́в, у́спіху]
    why: Ці́лий ве́чір says how long it went on, so the verb is imperfective.
    also:
      - (Він) розповіда́в <про свій у́спіх ~ ці́лий ве́чір>.
      - Ці́лий ве́чір він <розповіда́в ~ про свій у́спіх>.
      - Про свій у́спіх (він) <розповіда́в ~ ці́лий ве́чір>.
  - id: 12
    type: Нам сподо́балася (виста́ва|п'є́са), (але́|проте́) акто́ри (говори́ли|розмовля́ли) ду́же шви́дко.
    en: We liked the play, but the actors spoke very fast.
    why: Сподо́балася is your verdict on the whole. Говори́ли describes what went on.
    also:
      - (Нам <сподо́балася ~ (виста́ва|п'є́са)>|(Виста́ва|П'є́са) <нам ~ сподо́балася>|Нам <сподо́бався ~ спекта́кль>|Спекта́кль <нам ~ сподо́бався>), (але́|проте́) акто́ри <(говори́ли|розмовля́ли) ~ ду́же шви́дко>.
    mistakes:
      Ми сподо́балися виста́ву, але́ акто́ри говори́ли ду́же шви́дко: The play pleases you, so виста́ва is the subject and "we" is нам.
  - id: 13
    say: f> Тобі́ ^сподо́бався конце́рт?
    en: Did you like the concert?
    ask: What could you answer?
    right: Так, було́ ве́село.
    wrong:
      - Так, бу́де ве́село.
    why: The question is about the past, so the answer has було́.
    grammar: liking
