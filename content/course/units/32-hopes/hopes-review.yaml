title: "Review: what if?"
situation: Grandma Hanna wants to know what Tom would have done if he had never met Oksana.
grammar: would
review: true
steps:
  - dialogue: One wrong turning
    lines:
      - Га́нна> То́ме, а якби́ ти не зустрі́в Окса́ну, що б ти роби́в? = Tom, if you hadn't met Oksana, what would you be doing?
      - Том> Намага́вся б зароби́ти мільйо́н. Це неможли́во уяви́ти! = Trying to earn a million. It's impossible to imagine!
      - Га́нна> А я мрі́яла про музи́чну шко́лу. Була́ й можли́вість, і стипе́ндія. = I used to dream of music school. I had both the chance and a grant.
      - Том> І чому́ ж не пої́хали? = So why didn't you go?
      - Га́нна> По́їзд був ра́нній, а Петро́ поцілува́в мене́ на перо́ні. = The train was an early one, and Petro kissed me on the platform.
      - Том> А ви б ^зміни́ли своє́ рі́шення? = And would you change your decision?
      - Га́нна> Ні. Він ви́нен, але́ я вибача́ю. Уже́ ма́йже шістдеся́т рокі́в. = No. It's his fault, but I forgive him. I've been doing so for almost sixty years.
  - id: 1
    meaning: f> На пе́нсії я б ви́тратила все на закордо́нні ту́ри.
    en: In retirement I would spend everything on foreign tours.
    wrong:
      - In retirement I would spend everything on foreign books.
      - In retirement I spent everything on foreign tours.
      - In retirement I spent everything on foreign books.
    why: Б turns ви́тратила from "spent" into "would spend".
  - id: 2
    say: Жи́телі села́ не хо́чуть переїжджа́ти, хоча́ клі́мат жахли́вий.
    en: The villagers don't want to move, although the climate is terrible.
    ask: What do they want, and in spite of what?
    right: To stay, in spite of the climate
    wrong:
      - To stay, in spite of the prices
      - To leave, in spite of the climate
      - To leave, in spite of the prices
    why: Не хо́чуть переїжджа́ти is "don't want to move", and хоча́ is "although".
    grammar: cause-and-result
  - id: 3
    listen: f> Книга́рня стара́, зате́ ка́ва там чудо́ва.
    en: The bookshop is old, but then the coffee there is wonderful.
    wrong:
      - Книга́рня стара́, зате́ ка́ша там чудо́ва.
      - Пека́рня стара́, зате́ ка́ва там чудо́ва.
      - Пека́рня стара́, зате́ ка́ша там чудо́ва.
    why: Книга́рня comes from кни́га, and зате́ brings in the good side.
    grammar: cause-and-result
  - id: 4
    fill: _Якби́_ в нас був ку́хар, ми б не свари́лися.
    en: If we had a cook, we wouldn't quarrel.
    wrong:
      Якщо́: Якщо́ is for what may really be so, and does not go with б.
      Хоча́: Хоча́ means "although".
    why: Б in the second half calls for якби́ in the first.
  - id: 5
    fill: Якщо́ ти пози́чиш мені́ інструме́нт, я _проба́чу_ тобі́ все.
    en: If you lend me the tool, I will forgive you everything.
    wrong:
      проба́чив: Проба́чив is the past, and would need би and якби́.
      проба́чити: Проба́чити is the infinitive.
    why: After a real condition the result is in the plain future.
    grammar: real-conditions
  - id: 6
    tiles: Є наді́я, що (моя́) мрі́я здійсни́ться.
    en: There is hope that my dream will come true.
    extra: [наді́ю, здійсни́лася]
    why: The dream is still ahead, so it is the future здійсни́ться.
    also:
      - <Є ~ наді́я>, що <(моя́ мрі́я|мрі́я моя́|мрі́я) ~ здійсни́ться>.
    culture: tempting-fate
    grammar: real-conditions
  - id: 7
    type: (Нам хоті́лося (б|би)|Нам би хоті́лося|Хоті́лося (б|би)|(Ми) хоті́ли (б|би)|Ми (б|би) хоті́ли) відкри́ти пека́рню (або́|чи) (книга́рню|книжко́вий магази́н).
    en: We would like to open a bakery or a bookshop.
    why: Нам хоті́лося б is a soft "we would like".
  - id: 8
    fill: f> Яке́ насе́лення _Європе́йського Сою́зу_?
    en: What is the population of the European Union?
    wrong:
      Європе́йському Сою́зу: Європе́йському is the dative, but "of" needs the genitive.
      Європе́йським Сою́зом: That is the instrumental, but "of" needs the genitive.
    why: "\"Of\" puts both words into the genitive."
    grammar: genitive
  - id: 9
    tiles: Я б порекомендува́в ви́користати цю можли́вість.
    en: I would recommend using this opportunity. (a man speaking)
    extra: [порекоменду́ю, ціє́ю]
    why: Ви́користати takes the accusative, unlike скориста́тися.
    also:
      - Я б порекомендува́в цю можли́вість ви́користати.
      - Цю можли́вість я б порекомендува́в ви́користати.
      - Я б цю можли́вість порекомендува́в ви́користати.
  - id: 10
    tiles: На пе́нсії я б купи́в музи́чний інструме́нт.
    en: In retirement I would buy a musical instrument. (a man speaking)
    extra: [куплю́, пе́нсію]
    why: Б goes with the past form купи́в.
    also:
      - Я б <на пе́нсії ~ купи́в> музи́чний інструме́нт.
      - Я б купи́в музи́чний інструме́нт на пе́нсії.
      - На пе́нсії я б музи́чний інструме́нт купи́в.
      - (На пе́нсії б я|Я на пе́нсії б) <купи́в ~ музи́чний інструме́нт>.
      - Я б на пе́нсії музи́чний інструме́нт купи́в.
      - Музи́чний інструме́нт я б купи́в на пе́нсії.
  - id: 11
    type: Якщо́ (він) не ста́не ку́харем, (то) (|він) (ста́не|бу́де) профе́сором.
    en: If he does not become a cook, he will become a professor.
    why: This may really happen, so it is якщо́ with the future in both halves.
    also:
      - (Він) (ста́не|бу́де) профе́сором, якщо́ (він) не ста́не ку́харем.
    mistakes:
      Якби́ він не ста́не ку́харем, він ста́не профе́сором: Якби́ goes with a past form and б. For what may really happen, use якщо́.
    grammar: real-conditions
  - id: 12
    say: f> Ви не ^могли́ б ви́користати і́нший паро́ль?
    en: Could you possibly use a different password?
    ask: What is she doing?
    right: Asking politely
    wrong:
      - Refusing politely
    why: Не могли́ б is a polite request, not a refusal.
  - id: 13
    type: (Якби́|Коли́ б) (вона́) не продала́ (|свою́) скри́пку, (то) ((|вона́) ви́грала (б|би)|вона́ (б|би) ви́грала) ко́нкурс.
    en: If she had not sold the violin, she would have won the competition.
    why: The same якби́ and б serve for what did not happen in the past.
    also:
      - Якби́ (вона́) не продала́ (скри́пку|скри́пки), (|то) (вона́ (б|би) (ви́грала ко́нкурс|перемогла́ (в|на) ко́нкурсі)|(вона́) (ви́грала (б|би) ко́нкурс|перемогла́ (б|би) (в|на) ко́нкурсі)).
      - (Вона́ (б|би) ви́грала|Вона́ ви́грала (б|би)) ко́нкурс, якби́ (вона́) не продала́ (скри́пку|скри́пки).
      - Якби́ вона́ не продала́ (скри́пку|скри́пки), то (б|би) (вона́) (ви́грала ко́нкурс|перемогла́ (в|на) ко́нкурсі).
      - Якби́ вона́ не продала́ скри́пку, (то) вона́ ((б|би) ко́нкурс ви́грала|ко́нкурс ви́грала (б|би)).
      - Вона́ ((б|би) перемогла́|перемогла́ (б|би)) (в|на) ко́нкурсі, якби́ (вона́) не продала́ (скри́пку|скри́пки).
  - id: 14
    type: Якщо́ (|в те́бе) бу́де (можли́вість|наго́да), (то) (скориста́йся не́ю|не́ю скориста́йся|ви́користай її́|скориста́йся).
    en: If there is an opportunity, make use of it. (informal, about the future)
    why: Якщо́ takes the future, and скориста́тися the instrumental, не́ю.
    also:
      - Якщо́ ((ти) ма́тимеш (можли́вість|наго́ду)|(тра́питься|(|в те́бе) з'я́виться) (можли́вість|наго́да)), (|то) (скориста́йся не́ю|ви́користай її́).
      - (Скориста́йся (можли́вістю|наго́дою)|Ви́користай (можли́вість|наго́ду)), якщо́ (вона́) бу́де.
    grammar: real-conditions
