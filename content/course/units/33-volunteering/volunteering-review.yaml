title: "Review: the new volunteer"
situation: Sofiia is away, and for the first time Tom has to show a newcomer round.
grammar: requests-and-offers
review: true
steps:
  - dialogue: Where do I start?
    lines:
      - Мико́ла> До́брий день! Я на пе́нсії, і вдо́ма мені́ су́мно. Вам ^потрі́бні волонте́ри? = Hello! I'm retired, and I feel low at home. Do you need volunteers?
      - Том> Па́не Мико́ло! Дава́йте я покажу́ вам склад. Тут апте́чки для фро́нту, там о́дяг для переселе́нців. = Mykola! Let me show you the storeroom. Here are first-aid kits for the front, and there clothes for displaced people.
      - Мико́ла> А чому́ генера́тор не працю́є? Сього́дні ж відклю́чення. = And why isn't the generator running? There's a power cut today, after all.
      - Том> Причи́ни ніхто́ не зна́є. Профе́сор намага́вся відремонтува́ти, але́ ті́льки посвари́вся з ку́харем. = Nobody knows the cause. The professor tried to repair it, but only quarrelled with the cook.
      - Мико́ла> Сва́рка генера́тор не ви́лікує. Чи не могли́ б ви пози́чити мені́ інструме́нти? = A quarrel won't cure a generator. Could you lend me some tools?
      - Том> Бері́ть будь-які́. Невже́ все так пога́но? = Take any you like. Is it really that bad?
      - Мико́ла> Навпаки́, він зо́всім здоро́вий. Про́сто ніхто́ не нали́в бензи́ну. = On the contrary, it's perfectly healthy. It's just that nobody has put petrol in.
      - Том> Ой. Як со́ромно! Мо́же, ви бу́дете прихо́дити щодня́? = Oh. How embarrassing! Maybe you could come every day?
  - id: 1
    say: f> Ра́нній авто́бус скасува́ли че́рез о́бстріл, пої́ду пі́знім.
    en: The early bus was cancelled because of the attack. I'll take the late one.
    ask: What was cancelled, and why?
    right: The early bus, because of an attack
    wrong:
      - The early bus, because of a power cut
      - The late bus, because of an attack
      - The late bus, because of a power cut
    why: Ра́нній is "early", and че́рез о́бстріл gives the cause.
    grammar: cause-and-result
  - id: 2
    meaning: Фонд дає́ стипе́ндії ді́тям ветера́нів.
    en: The charity gives scholarships to the children of veterans.
    wrong:
      - The charity gives scholarships to the children of volunteers.
      - The charity gives pensions to the children of veterans.
      - The charity gives pensions to the children of volunteers.
    why: Стипе́ндія is money for study, and пе́нсія is for the retired.
    grammar: plural-cases
  - id: 3
    listen: f> Вони́ слу́жать на фро́нті й трима́ються ра́зом.
    en: They serve at the front and stick together.
    wrong:
      - Вони́ слу́жать на фро́нті й трима́лися ра́зом.
      - Вони́ служи́ли на фро́нті й трима́ються ра́зом.
      - Вони́ служи́ли на фро́нті й трима́лися ра́зом.
    why: Слу́жать and трима́ються are both in the present.
    grammar: second-conjugation
  - id: 4
    fill: Дава́йте я _пораху́ю_ апте́чки.
    en: Let me count the first-aid kits.
    wrong:
      порахува́ти: Дава́йте я is followed by a я form, not an infinitive.
      порахува́в: Порахува́в is the past, and an offer is about the future.
    why: An offer with дава́йте я takes the future.
  - id: 5
    tiles: Науко́вий ко́нкурс відбува́ється в Ха́ркові.
    also:
      - <Науко́вий ко́нкурс ~ відбува́ється ~ в Ха́ркові>.
    en: The science competition is taking place in Kharkiv.
    extra: [науко́ва, Ха́рків]
    why: Науко́вий agrees with ко́нкурс, and the і of Ха́рків becomes о.
    grammar: sound-changes
  - id: 6
    fill: Не тре́ба _змі́нювати_ гра́фік щодня́.
    en: There is no need to change the schedule every day.
    wrong:
      зміни́ти: Зміни́ти is one change, but щодня́ makes it a habit.
    why: Something done every day takes the imperfective.
    grammar: aspect
  - id: 7
    type: Чи не могли́ б ви (пози́чити мені́|мені́ пози́чити) (|свої́|ва́ші) но́жиці?
    also:
      - ((Ви) не могли́ б|Не могли́ б ви|Чи могли́ б ви|Ви могли́ б|Могли́ б ви|Чи (ви) мо́жете|(Ви) мо́жете) <(пози́чити|да́ти) ~ мені́> (|свої́|ва́ші) но́жиці?
      - (Ви б не могли́|Чи ви не могли́ б|Чи не могли́ б ви) <(пози́чити|да́ти) ~ мені́> (|свої́|ва́ші) но́жиці?
      - (Чи) не пози́чите мені́ но́жиці?
    en: Could you lend me some scissors? (polite)
    why: With the dative мені́, пози́чити means "lend".
  - id: 8
    say: Полови́на насе́лення ви́їхала, коли́ почала́ся окупа́ція.
    en: Half the population left when the occupation began.
    ask: What happened when the occupation began?
    right: Half of the population left
    wrong:
      - Half of the population stayed
      - All of the population left
      - All of the population stayed
    why: Полови́на насе́лення is "half the population", and ви́їхала is "left".
    grammar: sequence
  - id: 9
    tiles: f> Ва́жко уяви́ти, як їм було́ стра́шно.
    also:
      - (Ва́жко уяви́ти|Уяви́ти ва́жко), як <їм ~ було́ ~ стра́шно>.
    en: It is hard to imagine how scared they were.
    extra: [вони́, були́]
    why: The ones who were scared are in the dative, so the verb is було́.
    grammar: dative
  - id: 10
    type: Якби́ (в нас був|ми ма́ли) генера́тор, (|то) (ми б працюва́ли|ми працюва́ли б|працюва́ли б|ми б могли́ працюва́ти|ми могли́ б працюва́ти) (вночі́|ноча́ми).
    also:
      - (Ми б працюва́ли|Ми працюва́ли б) вночі́, якби́ (в нас був|ми ма́ли|ма́ли) генера́тор.
    en: If we had a generator, we would work at night.
    why: There is no generator, so it is якби́, with б in the other half.
    grammar: would
  - id: 11
    fill: Я ма́ю _можли́вість_ підтри́мувати захисникі́в.
    en: I have the chance to support the defenders.
    wrong:
      можли́во: Можли́во is "perhaps", and cannot be had.
      можли́вістю: Можли́вістю is the instrumental.
    why: Можли́вість is a noun, and looks the same in the accusative.
    grammar: accusative
  - id: 12
    type: (Ми) продали́ (|свою́|на́шу) да́чу й (ви́тратили|потра́тили) (|ці|всі) (гро́ші|ко́шти) на (дро́ни|безпіло́тники).
    also:
      - (Ми) продали́ (|свою́|на́шу) да́чу, (а|і) гро́ші ви́тратили на (дро́ни|безпіло́тники).
      - (Ми) продали́ (|свою́|на́шу) да́чу, (і|а) <(гро́ші|ко́шти) ~ ви́тратили> на дро́ни.
    en: We sold the dacha and spent the money on drones.
    why: Two finished steps are both perfective, and "on" is на with the accusative.
    grammar: past-aspect
  - id: 13
    tiles: Ветера́н побудува́в пека́рню й став ку́харем.
    also:
      - Ветера́н став ку́харем і побудува́в пека́рню.
      - Ветера́н <побудува́в ~ пека́рню> й <став ~ ку́харем>.
    en: The veteran built a bakery and became a cook.
    extra: [ку́хар, пека́рня]
    why: What you become is in the instrumental, ку́харем.
    grammar: roles
  - id: 14
    type: (Я) хо́чу (подя́кувати|сказа́ти дя́кую) (|всім) волонте́рам за (|ї́хню|їх) підтри́мку.
    also:
      - (Я) (хо́чу|хоті́в би|хоті́ла б) (подя́кувати волонте́рам|волонте́рам подя́кувати) за (|ї́хню) підтри́мку.
      - (Я) хо́чу подя́кувати <(волонте́рам|волонте́ркам) ~ за (|ї́хню) підтри́мку>.
      - (Я) хо́чу сказа́ти волонте́рам (дя́кую|спаси́бі) за (|ї́хню) підтри́мку.
    en: I want to thank the volunteers for their support.
    why: Those you thank are in the dative, and the reason follows за.
    grammar: plural-cases
