title: A fall on the ice
situation: An elderly man slips on the icy pavement right in front of Emma.
grammar: imperative
steps:
  - words: [vpasty, ruka, noha, palets, nebezpechno]
  - id: 1
    meaning: Обере́жно, тут небезпе́чно!
    en: Careful, it's dangerous here!
    wrong:
      - Sorry, it's dangerous here!
      - Careful, it's dark here!
      - Sorry, it's dark here!
    why: Небезпе́чно is a whole statement, like хо́лодно, with no word for "it is".
    grammar: adverbs
  - id: 2
    listen: Жі́нка впа́ла на ву́лиці.
    en: A woman has fallen in the street.
    wrong:
      - Жі́нка спа́ла на ву́лиці.
      - Жі́нка впа́ла на подві́р'ї.
      - Жі́нка спа́ла на подві́р'ї.
    why: Впа́сти drops -сти in the past, giving впав and впа́ла.
    grammar: past
  - id: 3
    fill: У ньо́го боли́ть _нога́_.
    en: His leg hurts.
    wrong:
      но́гу: Но́гу is the object form, but the leg is the subject of боли́ть.
      рука́: Рука́ is an arm or a hand.
      ру́ку: Ру́ку is an arm or a hand, as an object.
    why: Нога́ covers both leg and foot.
    grammar: having
  - words: [krov, travma, pleche, hrudy]
  - pattern: Saying what is wrong
    text: >-
      You already know [допоможі́ть](lesson:help) and [ви́кличте](lesson:help). Next say what is hurt, with **боли́ть**, or with **тра́вма** and the genitive.
      Dial **112** for any emergency, 103 for an ambulance or 102 for the police.
      Швидка́ допомо́га is often cut to **швидка́**.
    examples:
      - Ви́кличте швидку́! У ньо́го тра́вма плеча́. = Call an ambulance! He has a shoulder injury.
      - У не́ї боли́ть у гру́дях. = She has a pain in her chest.
      - Да́йте мені́ ру́ку. = Give me your hand.
  - id: 4
    fill: У не́ї боли́ть _плече́_.
    en: Her shoulder hurts.
    wrong:
      плеча́: Плеча́ is the genitive, as in тра́вма плеча́.
      плечі́: Плечі́ is the locative, as in на плечі́.
    why: The shoulder is the subject of боли́ть, so it keeps its dictionary form.
    grammar: having
  - id: 5
    meaning: У вас кров на па́льці.
    en: You have blood on your finger.
    wrong:
      - You have blood on your coat.
      - You have snow on your finger.
      - You have snow on your coat.
    why: Па́лець loses its е in the locative, на па́льці. A coat is пальто́.
    grammar: locative
  - dialogue: On the ice
    lines:
      - Е́мма> Допоможі́ть! Чолові́к упа́в! Па́не, ви мене́ чу́єте? = Help! A man has fallen! Sir, can you hear me?
      - Чолові́к> Чу́ю. Боля́ть нога́ й плече́. І на руці́ кров. = I can. My leg and shoulder hurt. And there is blood on my hand.
      - Е́мма> Не встава́йте, це небезпе́чно. Мо́же, у вас тра́вма. А гру́ди не боля́ть? = Don't get up, it's dangerous. You may have an injury. Does your chest hurt?
      - Чолові́к> Ні, гру́ди не боля́ть. = No, my chest doesn't hurt.
      - Хло́пець> Що ста́лося? Ви́кликати полі́цію? = What happened? Shall I call the police?
      - Е́мма> Ні, ви́кличте швидку́ допомо́гу! Скажі́ть, що ми бі́ля по́шти, буди́нок де́сять. = No, call an ambulance! Say that we are by the post office, at number ten.
      - Хло́пець> Я ви́кликав. Швидка́ вже ї́де, але́ в це́нтрі зато́ри. = I have called them. The ambulance is on its way, but there are traffic jams in the centre.
      - Чолові́к> Дя́кую вам, ді́ти. = Thank you, my dears.
  - id: 6
    say: f> Мій знайо́мий упа́в із велосипе́да, і в ньо́го боли́ть у гру́дях.
    en: Someone I know has fallen off his bike, and he has a pain in his chest.
    ask: What is she reporting?
    right: A fall from a bike, and chest pain
    wrong:
      - A fall from a tree, and chest pain
      - A fall from a bike, and shoulder pain
      - A fall from a tree, and shoulder pain
    why: Упа́в із велосипе́да is "fell off a bike", and у гру́дях is "in the chest".
    grammar: past
  - id: 7
    fill: У ме́не тра́вма _руки́_.
    en: I have an arm injury.
    wrong:
      руці́: Руці́ is the form in на руці́, "on the arm".
      ру́ку: Ру́ку is the accusative, as in да́йте ру́ку.
      рука́: Рука́ is the subject form, and here it is "of the arm".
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
    type: (Моя́) бабу́ся впа́ла й лежи́ть на землі́.
    also:
      - (Моя́|У ме́не) (бабу́ся|ба́бця|ба́ба) впа́ла, (і|і вона́|вона́|і тепе́р) лежи́ть на землі́.
    en: My grandmother has fallen and is lying on the ground.
    why: A fall is one complete event, so it is the perfective, with -ла for a woman.
    grammar: past
    mistakes:
      Моя́ бабу́ся впав і лежи́ть на землі́: Впав is for a man. A woman's past ends in -ла.
  - id: 14
    fill: Швидка́ вже ї́де. _Зустрі́ньте_ її́ на подві́р'ї.
    en: The ambulance is on its way. Meet it in the yard. (polite)
    wrong:
      Зустрі́нете: Зустрі́нете is a statement, "you will meet".
      Зустрі́ли: Зустрі́ли is the past, "met".
    why: Зустрі́ньте is the ви imperative of зустрі́ти. Like ви́бачте, it has plain -те and no -іть.
  - id: 13
    type: Ви́кличте швидку́! У ньо́го <боли́ть ~ у гру́дях>.
    also:
      - (Ви́кличте|Виклика́йте|Ви́клич) швидку́ (допомо́гу)! (У ньо́го|Йому́) (<боли́ть ~ у гру́дях>|<боля́ть ~ гру́ди>).
      - (Ви́кличте|Виклика́йте) швидку́ (допомо́гу)! (У ньо́го|Він ма́є) біль у гру́дях.
    en: Call an ambulance! He has a pain in his chest.
    why: A pain inside is боли́ть у гру́дях, "it hurts in the chest", with no subject.
    grammar: having
  - id: 12
    type: (Я) (телефону́ю|дзвоню́) (в полі́цію|до полі́ції), (бо|тому́ що) <тут ~ небезпе́чно>.
    also:
      - (Я) виклика́ю полі́цію, (бо|тому́ що) <тут ~ небезпе́чно>.
    en: I am phoning the police, because it is dangerous here.
    why: You phone "into" an institution, в полі́цію, with the accusative.
    grammar: linking
  - id: 15
    say: f> Швидка́, слу́хаю. Що ста́лося?
    en: Ambulance service. What has happened?
    ask: What could you answer?
    right: Чолові́к упа́в, у ньо́го кров.
    wrong:
      - Чолові́к упа́в, у не́ї кров.
    why: The man who fell is він, so it is у ньо́го.
    grammar: having
