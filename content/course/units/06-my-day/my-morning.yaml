title: My morning
situation: Oksana is up with the birds, and Tom is not. They compare mornings.
grammar: reflexive-verbs
steps:
  - words: [vrantsi, zazvychai, vstavaty, snidaty, den]
  - pattern: Getting up
    text: 'Встава́ти loses its **-ва-**, as працюва́ти does, and is stressed on the ending: вста**ю́**, вста**є́ш**, вста**є́**, вста**ємо́**, вста**єте́**, вста**ю́ть**. Сні́дати is regular, and says "have breakfast" in one word.'
    examples:
      - f> Я встаю́ ра́но. = I get up early.
      - Ура́нці ми сні́даємо ра́зом. = In the morning we have breakfast together.
  - id: 1
    meaning: f> Зазвича́й я встаю́ ра́но.
    en: I usually get up early.
    wrong:
      - Of course I get up early.
      - I usually get up late.
      - Of course I get up late.
    why: Зазвича́й means usually. "Of course" is the similar звича́йно.
    grammar: first-conjugation
  - id: 2
    fill: Ти зазвича́й _сні́даєш_ удо́ма?
    en: Do you usually have breakfast at home? (informal)
    wrong:
      сні́даю: Сні́даю goes with я.
      сні́дає: Сні́дає goes with він or вона́.
    why: With ти the verb ends in -єш.
    grammar: first-conjugation
  - id: 3
    listen: Сього́дні га́рний день.
    en: It's a lovely day today.
    wrong:
      - Сього́дні га́рний ве́чір.
      - Сього́дні ти́хий день.
      - Сього́дні ти́хий ве́чір.
    why: День is masculine, as you know from [до́брий день](lesson:hello).
    grammar: adjectives
  - words: [prokydatysia, odiahatysia]
  - pattern: Verbs with -ся
    text: 'Some verbs carry **-ся** after the usual ending: прокида́ю**ся**, прокида́єш**ся**, прокида́ємо**ся**, прокида́єте**ся**, прокида́ють**ся**. A він or вона́ form in -є gains -ть- before it: прокида́є**ться**. Say -ться as a soft "tsia" and -шся as a soft "sia".'
    examples:
      - Я прокида́юся пі́зно. = I wake up late.
      - Ти вже одяга́єшся? = Are you getting dressed yet?
      - Вона́ прокида́ється ра́но. = She wakes up early.
    rules:
      - { words: verb, base: pres 2 sg, from: -єшся, form: pres 3 sg, to: -ється }
  - id: 4
    fill: Зазвича́й я _прокида́юся_ ду́же ра́но.
    en: I usually wake up very early.
    wrong:
      прокида́ється: That form goes with він or вона́.
      прокида́єшся: That form goes with ти.
      прокида́ємося: That form goes with ми.
    why: The я ending -ю comes first, and -ся follows it.
  - id: 5
    fill: f> Том ще _одяга́ється_.
    en: Tom is still getting dressed.
    wrong:
      одяга́юся: That form goes with я.
      одяга́ються: That form goes with вони́.
    why: With він the verb ends in -ється.
  - words: [spochatku, potim, shvydko]
  - id: 6
    say: f> Споча́тку я одяга́юся, а по́тім сні́даю.
    en: First I get dressed, and then I have breakfast.
    ask: What does she do first?
    right: She gets dressed
    wrong:
      - She has breakfast
    why: Споча́тку marks the first step, and по́тім the next.
  - dialogue: The lark and the owl
    lines:
      - Том> До́брого ра́нку… Яка́ ти весе́ла! Хіба́ ти не вто́млена? = Good morning… How cheerful you are! Aren't you tired?
      - Окса́на> Ні! Кімна́та сві́тла, день чудо́вий. = No! The room is bright, and it's a wonderful day.
      - Том> Ти зазвича́й прокида́єшся ра́но? = Do you usually wake up early?
      - Окса́на> Так. Шви́дко встаю́, одяга́юся й сні́даю. А ти? = Yes. I quickly get up, get dressed and have breakfast. And you?
      - Том> Я теж прокида́юся ра́но. Але́ не встаю́. = I wake up early too. But I don't get up.
      - Окса́на> А що ти вра́нці ро́биш? = So what do you do in the morning?
      - Том> Споча́тку ду́маю. По́тім ка́ва. = First I think. Then coffee.
      - Окса́на> А по́тім? = And then?
      - Том> А по́тім уже́ день! = And by then it's afternoon!
  - id: 7
    meaning: Споча́тку робо́та, по́тім му́зика.
    en: First work, then music.
    wrong:
      - First music, then work.
    why: Споча́тку and по́тім put things in order, even without a verb.
    grammar: time
  - id: 8
    tiles: На́ша го́стя шви́дко одяга́ється.
    also:
      - <На́ша го́стя ~ шви́дко ~ одяга́ється>.
    en: Our guest gets dressed quickly. (a woman)
    extra: [одяга́юся, гість]
    why: With вона́ the verb ends in -ється. Шви́дко is the opposite of пові́льно.
  - id: 9
    tiles: Ура́нці ми сні́даємо ра́зом.
    also:
      - <Вра́нці ~ (ми) сні́даємо ра́зом>.
      - <Вра́нці ~ ми> <ра́зом ~ сні́даємо>.
      - Ми <ра́зом ~ сні́даємо> вра́нці.
      - Ми сні́даємо вра́нці ра́зом.
    en: In the morning we have breakfast together.
    extra: [сні́дають, по́тім]
    why: Вра́нці is "in the morning" in one word, so it needs no preposition.
    grammar: first-conjugation
  - id: 14
    tiles: Таксі́ вже тут, а ти ще одяга́єшся!
    also:
      - <Таксі́ ~ вже> тут, а ти ще одяга́єшся!
      - Ти ще одяга́єшся, а таксі́ вже тут!
    en: The taxi is already here, and you're still getting dressed! (informal)
    extra: [одяга́ється, по́тім]
    why: The ти ending -єш comes first, and -ся follows it.
  - id: 10
    type: (Я) <(прокида́юся|просина́юся) ~ ра́но>, бо кімна́та сві́тла.
    also:
      - (Я) <(прокида́юся|просина́юся|просина́юсь) ~ ра́но>, (бо|тому́ що) <кімна́та ~ сві́тла>.
      - (Я) <(прокида́юся|просина́юся|просина́юсь) ~ ра́но>, (бо|тому́ що) в кімна́ті сві́тло.
    en: I wake up early because the room is bright.
    why: The я form is прокида́юся. In speech the last sound is often cut to -сь.
    mistakes:
      Я прокида́ю ра́но, бо кімна́та сві́тла: "This verb always keeps its -ся: прокида́юся."
  - id: 11
    type: <(Я) ~ (зазвича́й|звича́йно|перева́жно|як пра́вило)> <встаю́ ~ пі́зно>.
    also:
      - (Я) встаю́ зазвича́й пі́зно.
      - Зазвича́й встаю́ я пі́зно.
      - Встаю́ я зазвича́й пі́зно.
      - (Я) <встаю́ ~ пі́зно> зазвича́й.
    en: I usually get up late.
    why: Встава́ти loses its -ва-, so the я form is встаю́.
    grammar: first-conjugation
  - id: 13
    dictation: Він прокида́ється пі́зно.
    en: He wakes up late.
    why: The end of the verb sounds like "tsia" but is spelt -ться.
  - id: 12
    type: Споча́тку (я) сні́даю, (а) (по́тім|тоді́|да́лі) (|я) (одяга́юся|вдяга́юся|вдяга́юсь).
    also:
      - (Спе́ршу|Споча́тку) (я) сні́даю, (|а|і) (по́тім|тоді́) (|вже) (одяга́юся|вдяга́юся|вдяга́юсь).
      - Я (споча́тку|спе́ршу) сні́даю, (|а|і) (по́тім|тоді́) (одяга́юся|вдяга́юся|вдяга́юсь).
    en: First I have breakfast, and then I get dressed.
    why: Споча́тку and по́тім put the steps in order. The -ся means that you dress yourself.
    mistakes:
      Споча́тку я сні́даю, а по́тім одяга́ється: Одяга́ється goes with він or вона́. With я it is одяга́юся.
  - id: 15
    say: f> До́брого ра́нку! Ти вже встає́ш?
    en: Good morning! Are you getting up?
    ask: You are. What do you answer?
    right: Ага́, встаю́.
    wrong:
      - Ага́, встає́.
      - Ага́, встає́ш.
      - Ага́, встаю́ть.
    why: She asks with ти, and you answer with the я form, встаю́.
    grammar: first-conjugation
