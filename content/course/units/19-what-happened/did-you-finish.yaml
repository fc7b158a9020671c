title: But did you finish?
situation: Oksana comes home from a long shift. Tom has been busy all day, which is not the same as getting things done.
grammar: past-aspect
steps:
  - words: [prybraty, pomyty, pryhotuvaty, zisty, vypyty]
  - pattern: Busy with it, or done?
    text: The imperfective says only what you spent your time on. The perfective says that there is a **result**. So you can use both in one breath.
    examples:
      - Я прибира́в, але́ не прибра́в. = I did some tidying, but didn't finish.
      - f> Я до́вго готува́ла й наре́шті приготува́ла кутю́. = I cooked for ages, and at last the kutia is made.
  - id: 1
    meaning: f> Я вже поми́ла по́суд і прибра́ла бі́ля яли́нки.
    en: I have already washed the dishes and tidied up by the tree.
    wrong:
      - I have already washed the dishes and had a rest by the tree.
      - I have already brought the dishes and tidied up by the tree.
      - I have already brought the dishes and had a rest by the tree.
    why: "Both verbs are perfective: the two jobs are done."
  - id: 2
    listen: Хто з'їв мій суп і пив мій чай?
    en: Who has eaten up my soup and been drinking my tea?
    wrong:
      - Хто з'їв мій суп і ви́пив мій чай?
      - Хто їв мій суп і пив мій чай?
      - Хто їв мій суп і ви́пив мій чай?
    why: З'їв means that no soup is left. Пив says only that someone has been at the tea.
  - words: [vyvchyty, vtomytysia, vidpochyty, zabuvaty, liahaty]
  - dialogue: A busy day
    lines:
      - Окса́на> Я так утоми́лася! А ти що роби́в ці́лий день? = I'm so tired! And what have you been doing all day?
      - Том> Прибира́в, готува́в, вивча́в нові́ слова́. = Tidying, cooking, studying new words.
      - Окса́на> І ^прибра́в? Нови́й рік давно́ закі́нчився, а яли́нка стої́ть. = And did you finish tidying? New Year ended long ago, and the tree is still up.
      - Том> Я сказа́в «прибира́в». Але́ по́суд я поми́в! = I said I had been tidying. But I did wash the dishes!
      - Окса́на> А вече́рю ти готува́в чи приготува́в? = And were you just cooking supper, or is it cooked?
      - Том> Приготува́в. Але́ зайшо́в Тара́с, усе́ з'їв і ліг відпочи́ти. = It's cooked. But Taras dropped in, ate it all and lay down for a rest.
      - Окса́на> Я за́вжди забува́ю, що в ньо́го кані́кули. А слова́? = I always forget that he is on holiday. And the words?
      - "Том> Ви́вчив одне́: «співчува́ю». = I've learned one: \"you have my sympathy\"."
  - id: 3
    fill: Я три годи́ни _вивча́в_ реце́пт па́ски.
    en: I spent three hours studying the recipe for Easter bread.
    wrong:
      ви́вчив: Ви́вчив is the result. For how long you were at it, use вивча́в.
    why: Три годи́ни says how long the activity went on, so the verb is imperfective.
  - id: 4
    fill: Рані́ше я за́вжди _ляга́в_ пі́зно.
    en: I always used to go to bed late.
    wrong:
      ліг: Ліг is one night, but за́вжди makes it a habit.
      лежа́в: Лежа́в is "was lying", with no movement.
    why: A habit takes the imperfective, even though each bedtime was completed.
  - id: 5
    say: f> Я ви́пила лі́ки, відпочи́ла й тепе́р здоро́ва.
    en: I took my medicine and had a rest, and now I am well.
    ask: What did she do?
    right: Took medicine and had a rest
    wrong:
      - Took medicine and got dressed
      - Bought medicine and had a rest
      - Bought medicine and got dressed
    why: In Ukrainian you "drink" medicine, even tablets. Відпочи́ла is "had a rest".
  - id: 6
    meaning: f> Ді́ти вми́лися, одягну́лися й поми́ли фру́кти.
    en: The children had a wash, got dressed and washed the fruit.
    wrong:
      - The children had a wash, got dressed and ate the fruit.
      - The children woke up, got dressed and washed the fruit.
      - The children woke up, got dressed and ate the fruit.
    why: Вми́тися is to wash your own face, and поми́ти is to wash something else.
    grammar: sequence
  - id: 7
    tiles: (Я) ча́сто забува́ю зачини́ти две́рі.
    en: I often forget to close the door.
    extra: [забу́в, відчини́ти]
    why: It keeps happening, so the verb is the imperfective забува́ю.
    also:
      - (Я) ча́сто забува́ю две́рі зачини́ти.
      - Ча́сто я забува́ю зачини́ти две́рі.
      - Две́рі (я) ча́сто забува́ю зачини́ти.
  - id: 8
    type: (Я) (прибра́в/прибра́ла) (кімна́ту|в кімна́ті), (поми́в/поми́ла) по́суд і (приготува́в/приготува́ла) вече́рю.
    en: I have tidied the room, washed the dishes and cooked supper.
    why: Three jobs are ticked off, so all three verbs are perfective.
    also:
      - (Я) (|вже) ((прибра́в/прибра́ла)|(поприбира́в/поприбира́ла)) (в кімна́ті|кімна́ту), ((поми́в/поми́ла)|(ви́мив/ви́мила)) по́суд і ((приготува́в/приготува́ла)|(зроби́в/зроби́ла)|(звари́в/звари́ла)|(зготува́в/зготува́ла)) вече́рю.
    mistakes:
      Я прибира́в у кімна́ті, мив по́суд і готува́в вече́рю: These say only that you were busy. For finished jobs, use прибра́в, поми́в and приготува́в.
  - id: 9
    type: (Ми) ду́же втоми́лися, (тому́|тож) (|ми) хо́чемо (відпочи́ти|перепочи́ти).
    en: We are very tired, so we want to have a rest.
    why: Втоми́лися is a past with a result that you feel now, so English says "are tired".
    also:
      - ((Ми) (ду́же|си́льно) (втоми́лися|стоми́лися)|Ми (ду́же|си́льно) (вто́млені|сто́млені)), (тому́|тож|і тому́|о́тже|і) (|ми) хо́чемо (відпочи́ти|перепочи́ти).
  - id: 10
    tiles: По-пе́рше, ти проспа́в, по-дру́ге, не прибра́в.
    en: Firstly you overslept, and secondly you didn't tidy up.
    extra: [проспа́ла, прибере́ш]
    why: Не with a perfective says that an expected result is missing.
  - id: 11
    dictation: Фармаце́вт розпові́в, як прийма́ти табле́тки.
    en: The pharmacist explained how to take the tablets.
    why: Розпові́в is one finished telling. Прийма́ти is imperfective, because you take them again and again.
  - id: 12
    tiles: (Вона́) <ви́вчила ~ поча́ток пі́сні>.
    en: She has learned the beginning of the song.
    extra: [вивча́ла, поча́тку]
    why: She knows it now, so it is the perfective ви́вчила.
    also:
      - Поча́ток пі́сні вона́ ви́вчила.
  - id: 13
    type: (Він) з'їв бутербро́д, ви́пив (ка́ву|ка́ви) й побі́г на робо́ту.
    en: He ate up a sandwich, drank his coffee and ran off to work.
    why: Each step was finished before the next, so the verbs are perfective.
    also:
      - (Він) (з'їв|дої́в) (бутербро́д|се́ндвіч|кана́пку), ((ви́пив|допи́в) (|свою́) ка́ву|(ви́пив|попи́в) ка́ви) й побі́г на робо́ту.
    grammar: sequence
