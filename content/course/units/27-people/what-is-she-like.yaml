title: What is she like?
situation: Taras keeps smiling at his phone, and his sister wants to know why.
grammar: yakyi
steps:
  - words: [shchyryi, shchedryi, smilyvyi, linyvyi, chesnyi]
  - id: 1
    meaning: Мій племі́нник сміли́вий, але́ тро́хи ліни́вий.
    en: My nephew is brave, but a little lazy.
    wrong:
      - My nephew is brave, but a little noisy.
      - My nephew is honest, but a little lazy.
      - My nephew is honest, but a little noisy.
    why: Сміли́вий is brave, and ліни́вий is lazy.
    grammar: adjectives
  - words: [sympatychnyi, zlyi, sumnyi, usmikhatysia, druzhyty]
  - id: 2
    listen: Він не злий, він про́сто ліни́вий.
    en: He isn't nasty, he is just lazy.
    wrong:
      - Він не злий, він про́сто сумни́й.
      - Він не худи́й, він про́сто ліни́вий.
      - Він не худи́й, він про́сто сумни́й.
    why: Злий is angry or nasty, and ліни́вий is lazy.
    grammar: adjectives
  - pattern: The preposition goes first
    text: English can end with "with" or "about". In Ukrainian the preposition stands before the question word, or before **яки́й**, and sets its case.
    examples:
      - З ким ти дру́жиш? = Who are you friends with?
      - Про ко́го ви гово́рите? = Who are you talking about?
      - Це ді́вчина, з яко́ю я вчу́ся. = This is the girl I study with.
  - id: 3
    fill: З _ким_ зустріча́ється твоя́ племі́нниця?
    en: Who is your niece going out with?
    wrong:
      ко́го: З ко́го would be "from whom".
      хто: Хто cannot follow a preposition.
    why: З meaning "with" takes the instrumental, and хто becomes ким.
  - dialogue: A sister's questions
    lines:
      - Окса́на> Тара́се, кому́ ти там усміха́єшся? Екра́ну? = Taras, who are you smiling at over there? The screen?
      - Тара́с> Одні́й симпати́чній ді́вчині, з яко́ю дру́жить Е́мма. = A nice-looking girl that Emma is friends with.
      - Окса́на> То ось чому́ ти вже не сумни́й і не злий! І яка́ вона́? = So that's why you aren't sad or cross any more! And what is she like?
      - Тара́с> Щи́ра, ще́дра, сміли́ва. Вона́ пе́рша мені́ написа́ла. = Sincere, generous, brave. She wrote to me first.
      - Окса́на> І що ти відпові́в? = And what did you reply?
      - Тара́с> Що я че́сний, але́ ліни́вий. Я писа́в це два дні. = That I'm honest but lazy. It took me two days to write that.
      - Окса́на> Ну, тепе́р вона́ зна́є, що це пра́вда. = Well, now she knows that it's true.
  - id: 4
    say: f> Ро́дичка, у яко́ї ми жили́, ду́же ще́дра й за́вжди всміха́ється.
    en: The relative that we stayed with is very generous and is always smiling.
    ask: Who is she describing?
    right: A generous relative who put them up
    wrong:
      - A generous relative who came to stay
      - A sincere relative who put them up
      - A sincere relative who came to stay
    why: У яко́ї ми жили́ is "at whose home we lived", and ще́дра is generous.
  - id: 5
    fill: Це той симпати́чний при́ятель, про _яко́го_ я розка́зував.
    en: This is that nice pal I was telling you about.
    wrong:
      яки́м: Яки́м follows з. Про takes the accusative.
      яку́: Яку́ is for a woman.
      яко́ю: Яко́ю is for a woman, and follows з.
    why: Про takes the accusative, which for a man is яко́го.
  - id: 6
    tiles: Для ко́го ця поси́лка?
    en: Who is this parcel for?
    extra: [хто, ким]
    why: Для comes first, and turns хто into the genitive.
    also:
      - Ця поси́лка для ко́го?
  - id: 7
    fill: _Кому́_ ти обіця́в передзвони́ти?
    en: Who did you promise to call back? (informal)
    wrong:
      Кого́: Кого́ is the accusative, and calling takes the dative.
      Хто: Хто would be the one who promised.
    why: You call "to" someone, so хто becomes кому́.
  - id: 8
    type: Чому́ (ти) (таки́й/така́) (сумни́й/сумна́), коли́ всі всміха́ються?
    en: Why are you so sad when everyone is smiling? (informal)
    why: Таки́й agrees with сумни́й, and всі takes a plural verb.
    also:
      - (Чому́|Чого́) (ти) (таки́й сумни́й|така́ сумна́|так суму́єш), (коли́|якщо́) всі (всміха́ються|посміха́ються)?
    grammar: adjectives
  - id: 9
    fill: Я не бою́ся _злих_ соба́к, я сміли́вий.
    en: I'm not afraid of fierce dogs, I am brave.
    wrong:
      зли́ми: Зли́ми is the instrumental, and боя́тися takes the genitive.
      злим: Злим is the dative plural.
    why: Соба́к is genitive plural, so злий ends in -их.
    grammar: plural-adjectives
  - id: 10
    tiles: Дя́кую за щи́ру розмо́ву й ще́дрий подару́нок!
    en: Thank you for the sincere talk and the generous present!
    extra: [щи́ра, ще́дру]
    why: За takes the accusative, which changes only the feminine pair.
    grammar: accusative
  - id: 11
    type: Це люди́на, з яко́ю (я) давно́ дружу́.
    en: This is a person I have been friends with for a long time.
    why: З moves to the front of its clause. The friendship goes on, so the verb is present.
    also:
      - (Це|Ось) люди́на, з (яко́ю|котро́ю) (я) <(|вже) (давно́|до́вго|до́вгий час) ~ (дружу́|товаришу́ю)>.
      - Це люди́на, з яко́ю ми (|вже) (давно́|до́вго) (дру́жимо|дру́зі).
    mistakes:
      Це люди́на, яка́ я давно́ дружу́ з: The preposition cannot wait until the end. Say з яко́ю.
  - id: 12
    type: Він че́сний, але́ ліни́вий, як усі́ пі́длітки.
    en: He is honest but lazy, like all teenagers.
    why: Як, "like", leaves the next words in the nominative.
    also:
      - Він че́сний, (але́|проте́|одна́к) (ліни́вий|леда́чий), як (|і) всі пі́длітки.
      - Як (|і) всі пі́длітки, він че́сний, (але́|проте́|одна́к) (ліни́вий|леда́чий).
    grammar: adjectives
  - id: 13
    listen: f> Спеціалі́ст, з яки́м я говори́ла, був сумни́й і злий.
    en: The specialist I spoke with was sad and cross.
    wrong:
      - Спеціалі́ст, з яки́м я говори́ла, був че́сний і злий.
      - Спеціалі́ст, з яки́м я говори́ла, був сумни́й і щи́рий.
      - Спеціалі́ст, з яки́м я говори́ла, був че́сний і щи́рий.
    why: З яки́м я говори́ла is "with whom I spoke".
