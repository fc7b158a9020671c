title: Call an ambulance
situation: An elderly man slips on the icy pavement right in front of Emma.
grammar: imperative
steps:
  - words: [vpasty, ruka, noha, palets, nebezpechno]
  - id: 1
    meaning: Обере́жно, тут небезпе́чно!
    en: Careful, it's dangerous here!
    wrong: ["Careful, it's cold here!", "Don't worry, it's safe here!"]
    why: Небезпе́чно is a whole statement, like хо́лодно, with no word for "it is".
    grammar: adverbs
  - id: 2
    listen: Жі́нка впа́ла на ву́лиці.
    en: A woman has fallen in the street.
    wrong: [Жі́нка спа́ла на ву́лиці., Жі́нка була́ на ву́лиці.]
    why: Впа́сти drops -сти in the past, giving впав and впа́ла.
    grammar: past
  - id: 3
    fill: У ньо́го боли́ть _нога́_.
    en: His leg hurts.
    wrong:
      но́гу: Но́гу is the object form, but the leg is the subject of боли́ть.
      рука́: Рука́ is an arm or a hand.
    why: Нога́ covers both leg and foot.
    grammar: having
  - words: [krov, travma, pleche, hrudy]
  - pattern: Words for an emergency
    text: >-
      For help right now, use a perfective imperative. Learn **допоможі́ть** and **ви́кличте** by heart.
      Dial **112** for any emergency, 103 for an ambulance or 102 for the police.
      Швидка́ допомо́га is often cut to **швидка́**.
    examples:
      - Допоможі́ть! = Help!
      - Ви́кличте швидку́ допомо́гу! = Call an ambulance!
      - Да́йте мені́ ру́ку. = Give me your hand.
  - id: 4
    fill: Ви́кличте _полі́цію_!
    en: Call the police!
    wrong:
      полі́ція: The police are the object here, so the ending changes.
      полі́цією: Полі́цією is the instrumental, as in з полі́цією.
    why: Those you call out are the direct object, so -ія becomes -ію.
    grammar: accusative
  - id: 5
    meaning: У вас кров на па́льці.
    en: You have blood on your finger.
    wrong: [You have blood on your coat., You have an injured finger., You have blood on your leg.]
    why: Па́лець loses its е in the locative, на па́льці. A coat is пальто́.
    grammar: locative
  - dialogue: On the ice
    lines:
      - Е́мма> Допоможі́ть! Чолові́к упа́в! Па́не, ви мене́ чу́єте? = Help! A man has fallen! Sir, can you hear me?
      - Чолові́к> Чу́ю. Ду́же боли́ть нога́. І на руці́ кров. = I can. My leg hurts a lot. And there is blood on my hand.
      - Е́мма> Не встава́йте, це небезпе́чно. Мо́же, у вас тра́вма. = Don't get up, it's dangerous. You may have an injury.
      - Хло́пець> Що ста́лося? Ви́кликати полі́цію? = What happened? Shall I call the police?
      - Е́мма> Ні, ви́кличте швидку́ допомо́гу! Скажі́ть, що ми бі́ля по́шти, буди́нок де́сять. = No, call an ambulance! Say that we are by the post office, at number ten.
      - Хло́пець> Я ви́кликав. Швидка́ вже ї́де. = I have called them. The ambulance is on its way.
      - Чолові́к> Дя́кую вам, ді́ти. = Thank you, my dears.
  - id: 6
    say: f> Не встава́йте, це небезпе́чно.
    en: Don't get up, it's dangerous.
    ask: What does Emma want the man to do?
    right: Stay where he is
    wrong: [Get up slowly, Give her his hand]
    why: Не with the imperfective встава́йте means "don't get up".
  - id: 7
    fill: У ме́не тра́вма _руки́_.
    en: I have an arm injury.
    wrong:
      руці́: Руці́ is the form in на руці́, "on the arm".
      ру́ку: Ру́ку is the accusative, as in да́йте ру́ку.
    why: It is an injury "of the arm". The genitive руки́ is stressed on the ending, unlike the plural ру́ки.
    grammar: genitive
  - id: 8
    tiles: Ви́кличте швидку́ допомо́гу!
    also:
      - Швидку́ (допомо́гу) ви́кличте!
      - Ви́кличте швидку́!
    en: Call an ambulance! (polite)
    extra: [швидка́, ви́кликав]
    why: Both words of швидка́ допомо́га end in -у as the object.
  - id: 9
    tiles: <Да́йте ~ мені́> ру́ку.
    also:
      - Да́йте ру́ку (мені́).
      - Ру́ку <да́йте ~ мені́>.
    en: Give me your hand. (polite)
    extra: [мене́, рука́]
    why: In the accusative the stress jumps back, from рука́ to ру́ку.
  - id: 10
    type: Допоможі́ть (мені́), будь ла́ска!
    also:
      - <Допоможі́ть ~ (будь ла́ска|про́шу)>!
      - <Допоможі́ть мені́ ~ (будь ла́ска|про́шу)>!
      - Допоможі́ть, будь ла́ска, мені́!
      - <Поможі́ть (мені́) ~ будь ла́ска>!
    en: Help me, please! (polite)
    why: Допоможі́ть asks for help right now, and the person helped is in the dative.
    mistakes:
      Допоможі́ть мене́, будь ла́ска: Help is given "to" someone, so it is мені́.
  - id: 11
    type: <Моя́ бабу́ся ~ впа́ла>.
    also:
      - <(Бабу́ся|Моя́ ба́бця|Моя́ ба́ба) ~ впа́ла>.
      - У ме́не <бабу́ся ~ впа́ла>.
    en: My grandmother has fallen over.
    why: A fall is one complete event, so it is the perfective, with -ла for a woman.
    grammar: past
    mistakes:
      Моя́ бабу́ся впав: Впав is for a man. A woman's past ends in -ла.
  - id: 12
    type: (Тре́ба|Потрі́бно) ви́кликати полі́цію.
    also:
      - (Нам) (тре́ба|потрі́бно) <ви́кликати ~ полі́цію>.
      - (Ми) (му́симо|ма́ємо|пови́нні) ви́кликати полі́цію.
      - (Нам) (тре́ба|потрі́бно) (подзвони́ти|зателефонува́ти) (в полі́цію|до полі́ції).
      - Полі́цію (тре́ба|потрі́бно) ви́кликати.
      - (Ми) (му́симо|ма́ємо|пови́нні) (подзвони́ти|зателефонува́ти) (в полі́цію|до полі́ції).
      - (Нам) (тре́ба|потрі́бно) (дзвони́ти|телефонува́ти) (в полі́цію|до полі́ції).
    en: We need to call the police.
    why: Ви́кликати is to call someone out, so that they come to you.
    grammar: modals
