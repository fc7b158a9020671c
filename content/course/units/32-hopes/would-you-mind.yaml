title: Would you mind?
situation: The car has broken down, Tom's parents need meeting, and Mykola has a car.
grammar: would
steps:
  - words: [pozychyty, skorystatysia, vykorystaty, porekomenduvaty, khotitysia]
  - pattern: Б makes it polite
    text: "**Б** softens a wish or a question. **Мені́ хоті́лося б** is \"I would like\", and is the same for a man and a woman."
    examples:
      - Мені́ хоті́лося б ка́ви. = I would like some coffee.
      - f> Ви не ^могли́ б допомогти́? = Could you possibly help?
  - id: 1
    meaning: Яку́ ви́ставку ви б порекомендува́ли?
    en: Which exhibition would you recommend?
    wrong:
      - Which exhibition did you recommend?
      - Which gallery would you recommend?
      - Which gallery did you recommend?
    why: Б turns the past form into a polite "would".
  - words: [zminiuvaty, bud-yakyi, rannii, piznii]
  - id: 2
    listen: f> Мені́ хоті́лося б пої́хати ра́ннім по́їздом.
    en: I would like to go by an early train.
    wrong:
      - Мені́ хоті́лося б пої́хати пі́знім по́їздом.
      - Мені́ хо́четься пої́хати ра́ннім по́їздом.
      - Мені́ хо́четься пої́хати пі́знім по́їздом.
    why: Хоті́лося б is "would like", and ра́нній comes from ра́но.
  - dialogue: A small favour
    lines:
      - Том> Па́не Мико́ло, проба́чте за пі́зній дзвіно́к. Ви не ^могли́ б пози́чити мені́ маши́ну? = Mykola, forgive the late call. Could you possibly lend me your car?
      - Мико́ла> У будь-яки́й день. А що ста́лося? = Any day you like. What's happened?
      - Том> На́ша злама́лася, а в батькі́в ра́нній по́їзд. Не хоті́лося б змі́нювати пла́ни. = Ours has broken down, and my parents are on an early train. I'd rather not change the plans.
      - Мико́ла> Бери́. Ті́льки я ви́користав уве́сь бензи́н. І две́рі не відчини́ти. = Take it. Only I've used up all the petrol. And the doors won't open.
      - Том> Ого́. Що б ви порекомендува́ли? = Wow. What would you recommend?
      - Мико́ла> На твоє́му мі́сці я б скориста́вся таксі́. = If I were you, I'd use a taxi.
      - Том> Пого́джуюся. Дя́кую за підтри́мку! = I agree. Thank you for your support!
      - Мико́ла> Нема́ за що. Зверта́йся! = Don't mention it. Any time!
  - id: 3
    say: f> Профе́сор не хо́че змі́нювати те́му ко́нкурсу.
    en: The professor doesn't want to change the topic of the competition.
    ask: What will stay as it is?
    right: The topic of the competition
    wrong:
      - The topic of the exhibition
      - The date of the competition
      - The date of the exhibition
    why: After не хо́че the imperfective змі́нювати is usual.
    grammar: aspect
  - id: 4
    fill: Я хоті́в би скориста́тися ціє́ю _можли́вістю_.
    en: I would like to take this opportunity.
    wrong:
      можли́вість: Можли́вість is the accusative, but скориста́тися takes the instrumental.
      можли́вості: Можли́вості is the genitive, but скориста́тися takes the instrumental.
    why: What you make use of is in the instrumental.
    grammar: verb-cases
  - id: 5
    tiles: Для пікніка́ мо́жна ви́користати будь-яку́ ко́вдру.
    en: For a picnic you can use any blanket.
    extra: [пікні́к, будь-яка́]
    why: Ви́користати takes the accusative, and будь-яки́й changes as яки́й does.
    also:
      - Мо́жна ви́користати <будь-яку́ ко́вдру ~ для пікніка́>.
      - Будь-яку́ ко́вдру мо́жна ви́користати для пікніка́.
      - Для пікніка́ будь-яку́ ко́вдру мо́жна ви́користати.
    grammar: yakyi
  - id: 6
    fill: f> _Мені́_ хоті́лося б провести́ час на да́чі.
    en: I would like to spend some time at the cottage.
    wrong:
      Я: Я goes with хоті́ла б. Хоті́лося б needs the dative.
      Мене́: Мене́ is the accusative. Хоті́лося б needs the dative.
    why: With хоті́лося the one who wants is in the dative.
  - id: 7
    tiles: Нема́ за що, ми намага́ємося допомага́ти жи́телям.
    en: Don't mention it, we try to help the residents.
    extra: [жи́телів, намага́юся]
    why: Намага́тися takes an infinitive, and допомага́ти the dative.
    also:
      - Нема́ за що, (ми) намага́ємося <допомага́ти ~ жи́телям>.
      - Нема́ за що, ми жи́телям намага́ємося допомага́ти.
    grammar: verb-cases
  - id: 8
    type: (Ви|Чи ви) не ^могли́ (б|би) <пози́чити ~ мені́> (фотоапара́т|ка́меру|свій фотоапара́т|ваш фотоапара́т)?
    en: Could you possibly lend me a camera? (polite)
    why: Не and б together make a request gentle. Lending is "to" someone, мені́.
    also:
      - (Чи не могли́ (б|би) ви|Не могли́ (б|би) ви|(Чи) могли́ (б|би) ви|Ви могли́ (б|би)|Ви (б|би) (не) могли́) <пози́чити ~ мені́> (фотоапара́т|ка́меру|фотока́меру)(|, будь ла́ска)?
      - (|Чи) (ви) (не) (пози́чите мені́|мо́жете <пози́чити ~ мені́>) (фотоапара́т|ка́меру)?
      - (|Чи) ви ((б|би) не пози́чили|не пози́чили (б|би)) мені́ (фотоапара́т|ка́меру)?
      - (|Чи) не пози́чили (б|би) ви мені́ (фотоапара́т|ка́меру)?
      - (Ви (б|би) мені́ не могли́|Ви мені́ не могли́ (б|би)) пози́чити (фотоапара́т|ка́меру)?
      - Чи ви (б|би) не могли́ <пози́чити ~ мені́> (фотоапара́т|ка́меру)?
      - ((Чи) не могли́ б ви|Ви не могли́ б) пози́чити (фотоапара́т|ка́меру)?
  - id: 9
    fill: Ви́бач за _пі́зню_ ві́дповідь, я був зму́чений.
    en: Sorry for the late reply, I was worn out.
    wrong:
      пі́зня: Пі́зня is for the subject, but за takes the accusative.
      пі́зній: Пі́зній is masculine, but ві́дповідь is feminine.
    why: Ві́дповідь is feminine, and the soft пі́зній ends in -ю in the accusative.
    grammar: adjectives
  - id: 10
    type: (Нам) не хоті́лося (б|би) (змі́нювати|міня́ти) (своє́|на́ше|) рі́шення че́рез (сва́рку|одну́ сва́рку).
    en: We would not like to change our decision because of a quarrel.
    why: Нам не хоті́лося б is a soft way to say no.
    also:
      - (Ми не хоті́ли (б|би)|Не хоті́ли (б|би)|Ми (б|би) не хоті́ли|Нам би не хоті́лося|(Нам) не хоті́лося (б|би)) (змі́нювати|міня́ти|зміни́ти) (своє́|на́ше|свого́|на́шого|) рі́шення че́рез сва́рку.
      - (Ми не хоті́ли (б|би)|Не хоті́ли (б|би)|Ми (б|би) не хоті́ли|Нам би не хоті́лося|(Нам) не хоті́лося (б|би)) че́рез сва́рку (змі́нювати|міня́ти) (своє́|на́ше|свого́|) рі́шення.
      - Че́рез сва́рку (ми не хоті́ли (б|би)|ми (б|би) не хоті́ли|нам би не хоті́лося|нам не хоті́лося (б|би)) змі́нювати (своє́|на́ше|) рі́шення.
  - id: 11
    fill: Не обража́йтеся, але́ мені́ б хоті́лося на і́ншу _ви́ставку_.
    en: Don't be offended, but I would like to go to a different exhibition.
    wrong:
      ви́ставці: На ви́ставці is "at the exhibition", with no movement.
      ви́ставок: Ви́ставок is the genitive plural.
    why: Where you would like to go follows на in the accusative.
  - id: 12
    type: (Я (б|би) (порекомендува́в/порекомендува́ла)|(Я) (порекомендува́в би/порекомендува́ла (б|би))) ра́нній (по́їзд|по́тяг), (а не|не) пі́зній.
    en: I would recommend the early train, not the late one.
    why: Б makes the advice gentle. Ра́нній and пі́зній agree with по́їзд.
    also:
      - (Я (б|би) (рекомендува́в|рекомендува́ла|пора́див|пора́дила|ра́див|ра́дила)|(Я) (рекомендува́в|пора́див|ра́див) би|(Я) (рекомендува́ла|пора́дила|ра́дила) (б|би)) ра́нній (по́їзд|по́тяг), (а не|не) пі́зній.
  - id: 13
    dictation: Нам удало́ся помири́тися.
    en: We managed to make up.
    why: The ones who managed are in the dative, нам.
    grammar: dative
