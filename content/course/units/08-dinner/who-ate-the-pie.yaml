title: Who has had the pie?
situation: Half of Hanna's pie has gone in the night, and nobody knows anything about it.
grammar: negation
steps:
  - words: [khtos, nikhto, des, pyrih]
  - pattern: Someone and nobody
    text: '**Хтось** is "someone", and in a question "anyone". **Ніхто́** is "nobody", and its verb still needs **не**, just as it does after ніко́ли. "There is nobody" is **ніко́го нема́є**, with the genitive of ніхто́.'
    examples:
      - Тут хтось був. = Someone has been here.
      - Ніхто́ не хо́че пирога́. = Nobody wants any pie.
      - Удо́ма ніко́го нема́є. = There is nobody at home.
  - id: 1
    meaning: Хтось їсть мій пирі́г.
    en: Someone is eating my pie.
    wrong:
      - Nobody is eating my pie.
      - Someone is eating my sandwich.
      - Nobody is eating my sandwich.
    why: Хтось is "someone", and takes the він form of the verb. "Nobody" would be ніхто́ не.
  - id: 2
    fill: Уночі́ тут _ніхто́_ не працю́є.
    en: Nobody works here at night.
    wrong:
      хтось: Хтось is "someone".
      ніко́го: Ніко́го goes with нема́є. The one who acts is ніхто́.
      щось: Щось is "something".
    why: Ніхто́ and не work together, and make one negative.
  - id: 3
    tiles: Мої́ окуля́ри <десь ~ тут>.
    en: My glasses are here somewhere.
    also:
      - <Десь ~ тут> мої́ окуля́ри.
      - Окуля́ри мої́ <десь ~ тут>.
    extra: [де, хтось]
    why: Add -сь to де, "where", and you get десь, "somewhere", just as хто gives хтось.
    grammar: no-to-be
  - id: 4
    type: Ніхто́ не ми́є (по́суд|по́суду).
    en: Nobody is washing the dishes.
    also:
      - (По́суд|По́суду) ніхто́ не ми́є.
      - Ніхто́ (по́суд|по́суду) не ми́є.
    why: After ніхто́, the verb needs не.
    mistakes:
      Ніхто́ ми́є по́суд: "Ukrainian says it twice: ніхто́ не ми́є."
  - words: [chainyk, nepravda, zdaietsia, tochno]
  - dialogue: The evidence
    lines:
      - Га́нна> Де мій пирі́г? Учо́ра він був вели́кий, а тепе́р тут оди́н шмато́к! = Where is my pie? Yesterday it was big, and now there is one piece here!
      - Васи́ль> Це то́чно не я. Я вночі́ сплю. = It was definitely not me. I sleep at night.
      - Іри́на> Здає́ться, тут хтось був. Ча́йник ще гаря́чий. = It seems that someone has been here. The kettle is still hot.
      - Окса́на> А ось брудна́ тарі́лка й виде́лка. Де Тара́с? = And here is a dirty plate and a fork. Where is Taras?
      - Том> Десь тут. Здає́ться, одяга́ється. = Somewhere around. I think he is getting dressed.
      - Тара́с> Це непра́вда! Це не я! І пирі́г був ду́же соло́дкий! = It is not true! It was not me! And the pie was very sweet!
      - Га́нна> Ну, от і все. Мій внук за́втра без сніда́нку. = Well, that settles it. No breakfast for my grandson tomorrow.
  - id: 5
    listen: Здає́ться, ча́йник холо́дний.
    en: I think the kettle is cold.
    wrong:
      - Здає́ться, ча́йник гаря́чий.
      - Звича́йно, ча́йник холо́дний.
      - Звича́йно, ча́йник гаря́чий.
    why: Здає́ться is "it seems", and is how people say "I think" when they are not sure.
    grammar: adjectives
  - id: 6
    say: f> Ти ніко́ли не допомага́єш!
    en: You never help!
    ask: You wash up every day. What do you answer?
    right: Непра́вда! Я щодня́ ми́ю по́суд.
    wrong:
      - То́чно! Я ніко́ли не ми́ю по́суд.
    why: Непра́вда says that it is not true. То́чно would agree with her.
  - id: 7
    fill: Тут _ніко́го_ нема́є.
    en: There is nobody here.
    wrong:
      ніхто́: Нема́є takes the genitive, so ніхто́ becomes ніко́го.
      нічо́го: Нічо́го нема́є is "there is nothing".
    why: What is missing is in the genitive, and that goes for ніхто́ too.
    grammar: genitive
  - id: 8
    tiles: Це непра́вда, (я) <був ~ удо́ма>.
    en: That is not true, I was at home. (a man)
    also:
      - Непра́вда це, (я) <був ~ удо́ма>.
    extra: [пра́вда, була́]
    why: Непра́вда is one word, and a man says був.
    grammar: past
  - id: 9
    type: (|Чи) Хтось ^хо́че (шмато́к|шмато́чок) пирога́?
    en: Does anyone want a piece of pie?
    also:
      - (|Чи) (Хо́че хтось|Хто-не́будь хо́че|Хтось бу́де) (шмато́к|шмато́чок) пирога́?
      - (Шмато́к|Шмато́чок) пирога́ хтось хо́че?
      - Хто хо́че (шмато́к|шмато́чок) пирога́?
    why: In a question, хтось is "anyone". After шмато́к, пирі́г becomes пирога́.
    mistakes:
      Хтось хо́че шмато́к пирі́г: "After шмато́к the pie is in the genitive, where its і turns into о: пирога́."
    grammar: genitive
  - id: 10
    tiles: Ча́йник то́чно <десь ~ тут>.
    en: The kettle is definitely here somewhere.
    also:
      - <Ча́йник ~ то́чно ~ десь тут>.
    extra: [здає́ться, хтось]
    why: То́чно says that you are sure. Здає́ться would say that you only think so.
    grammar: adverbs
  - id: 14
    tiles: "<Тут ~ хтось> був: ніж брудни́й."
    en: "Someone has been here: the knife is dirty."
    also:
      - "Хтось був тут: ніж брудни́й."
      - "Ніж брудни́й: (тут хтось був|хтось тут був|хтось був тут)."
    extra: [ніхто́, ножа́]
    why: Хтось takes the masculine був, whoever it turns out to be.
    grammar: past
  - id: 11
    type: (|Мені́) Здає́ться, <ніхто́ не зна́є ~ (|цього́)>.
    en: It seems that nobody knows.
    also:
      - (Здає́ться|Схо́же|Мені́ здає́ться), (що) ніхто́ (|цього́) не зна́є.
      - Ніхто́, здає́ться, не зна́є.
    why: Здає́ться needs no "it" or "that", and ніхто́ needs не.
    mistakes:
      Здає́ться, ніхто́ зна́є: After ніхто́, the verb needs не.
  - id: 12
    say: Хтось ^зна́є, де ча́йник?
    en: Does anyone know where the kettle is?
    ask: You are quite sure that it is here. What do you answer?
    right: Він то́чно тут.
    wrong:
      - Він то́чно там.
      - Здає́ться, він тут.
      - Здає́ться, він там.
    why: То́чно is "definitely", while здає́ться leaves room for doubt.
    grammar: adverbs
  - id: 13
    dictation: Це то́чно непра́вда.
    en: That is definitely not true.
    why: Непра́вда is written as one word.
