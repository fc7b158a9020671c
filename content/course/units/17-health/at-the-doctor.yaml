title: At the doctor's
situation: Oksana will not treat her own boyfriend, so she sends Tom to a colleague.
grammar: imperative
steps:
  - words: [poliklinika, kabinet, sidaty, vidkryty, rot]
  - id: 1
    meaning: Ви́бачте, де в поліклі́ніці п'я́тий кабіне́т?
    en: Excuse me, where is room five in the clinic?
    wrong:
      - Excuse me, where is room six in the clinic?
      - Excuse me, where is room five in the hospital?
      - Excuse me, where is room six in the hospital?
    why: Кабіне́т is a doctor's room. In the locative the к of поліклі́ніка becomes ц.
    grammar: locative
  - pattern: Asking someone to do something
    text: >-
      Take the вони́ form and drop its ending. If a vowel is left, most verbs add **-й** for ти and **-йте** for ви. Встава́ти and дава́ти get their -ва- back, встава́й and дава́й.
      After a consonant, most verbs add **-и** and **-іть**, as in [повторі́ть](lesson:please-repeat).
      With будь ла́ска, this **imperative** is perfectly polite.
    rules:
      - { words: verb, base: pres 3 pl, from: -ють, form: imp 2 sg, to: -й, most: true }
      - { words: verb, base: pres 3 pl, from: -уть -ать -ять, form: imp 2 sg, to: -и, most: true }
    examples:
      - Сіда́й! Сіда́йте, будь ла́ска. = Sit down! Take a seat, please.
      - Відкри́йте рот. = Open your mouth.
      - Скажи́ мені́. Скажі́ть мені́. = Tell me. (informal, then polite)
  - id: 2
    listen: Захо́дьте й сіда́йте, будь ла́ска.
    en: Come in and take a seat, please.
    wrong:
      - Захо́дьте й сні́дайте, будь ла́ска.
      - Захо́дь і сіда́й, будь ла́ска.
      - Захо́дь і сні́дай, будь ла́ска.
    why: Сіда́йте is "sit down". With an н it would be an invitation to breakfast.
  - id: 3
    fill: Па́не То́ме, _відкри́йте_ рот.
    en: Tom, open your mouth. (polite)
    wrong:
      відкри́й: Відкри́й is for someone you call ти, and па́не goes with ви.
      відкри́ли: Відкри́ли is the past.
    why: The ви imperative is the ти form, відкри́й, with -те added.
  - id: 4
    tiles: Ма́мо, сіда́й, будь ла́ска.
    also:
      - <Ма́мо ~ сіда́й ~ будь ла́ска>.
    en: Mum, sit down, please.
    extra: [ма́му, сіда́єш]
    why: Your own mother is usually ти, so the imperative ends in -й.
  - words: [nis, vukho, oko, sertse, kuryty]
  - pattern: Don't!
    text: >-
      To tell someone not to do something, put **не** before an imperfective imperative.
      Пи́ти has the short imperative **пий, пи́йте**.
      Notice the plurals **ву́ха**, ears, and **о́чі**, eyes.
    examples:
      - Не курі́ть тут, будь ла́ска. = Don't smoke here, please.
      - Пи́йте чай і відпочива́йте. = Drink tea and rest.
      - У ме́не боля́ть о́чі й ву́ха. = My eyes and ears hurt.
  - dialogue: Room five
    lines:
      - Лі́кар> Захо́дьте, сіда́йте. Що у вас боли́ть? = Come in, take a seat. What hurts?
      - Том> Го́рло й тро́хи ву́хо. І в ме́не ка́шель. = My throat, and my ear a little. And I have a cough.
      - Лі́кар> Так, ніс черво́ний, о́чі теж. Відкри́йте рот і скажі́ть «а». = Yes, your nose is red, and so are your eyes. Open your mouth and say "ah".
      - Том> А! Це моя́ улю́блена украї́нська бу́ква. = Ah! That is my favourite Ukrainian letter.
      - Лі́кар> Тепе́р не говорі́ть, я переві́рю се́рце. До́бре. Ви ку́рите? = Now don't talk, I am going to check your heart. Good. Do you smoke?
      - Том> Ні, не курю́. = No, I don't smoke.
      - Лі́кар> Се́рце здоро́ве. Пи́йте бага́то води́ й відпочива́йте. Запита́ння є? = Your heart is healthy. Drink plenty of water and rest. Any questions?
  - id: 5
    say: Не курі́ть і бі́льше гуля́йте на сві́жому пові́трі.
    en: Don't smoke, and go for more walks in the fresh air.
    ask: What is the doctor's advice?
    right: Don't smoke, and walk more
    wrong:
      - Don't drink, and walk more
      - Don't smoke, and sleep more
      - Don't drink, and sleep more
    why: Не курі́ть is "don't smoke", and гуля́йте is the imperative of гуля́ти.
  - id: 6
    meaning: Тепе́р я переві́рю се́рце й о́чі.
    en: Now I will check your heart and eyes.
    wrong:
      - Now I will check your throat and eyes.
      - Now I will check your heart and ears.
      - Now I will check your throat and ears.
    why: Се́рце is the heart, and о́чі is the irregular plural of о́ко.
    grammar: plurals
  - id: 7
    fill: Не _курі́ть_ у поліклі́ніці.
    en: Don't smoke in the clinic. (polite)
    wrong:
      ку́рите: Ку́рите is a statement, "you smoke".
      кури́: Кури́ is for someone you call ти.
      ку́риш: Ку́риш is a statement, and goes with ти.
    why: The stem кур- ends in a consonant, so the ви imperative takes -іть.
  - id: 8
    tiles: У ме́не боля́ть ву́хо й ніс.
    also:
      - (У ме́не) <боля́ть ~ (ву́хо й ніс|ніс і ву́хо)>.
      - (Ву́хо й ніс|Ніс і ву́хо) у ме́не боля́ть.
    en: My ear and nose hurt.
    extra: [о́ко, се́рце]
    why: Two things hurt, so the verb is the plural боля́ть.
    grammar: having
  - id: 9
    fill: _Пи́йте_ те́плий чай з лимо́ном.
    en: Drink warm tea with lemon. (polite)
    wrong:
      П'єте́: П'єте́ is a statement, "you drink".
      Пий: Пий is for someone you call ти.
      П'єш: П'єш is a statement, and goes with ти.
    why: Пи́йте is the ви imperative of пи́ти.
  - id: 10
    type: Сіда́йте, будь ла́ска.
    also:
      - <(Сіда́йте|Ся́дьте|Прися́дьте) ~ (будь ла́ска|про́шу)>.
      - Про́шу (сіда́ти|сі́сти).
    en: Take a seat, please. (polite)
    why: Сіда́йте is the usual invitation to sit, from a doctor or a host.
    mistakes:
      Сіда́єте, будь ла́ска: Сіда́єте says that you are sitting down. The request ends in -йте.
  - id: 13
    type: До́брий день, мене́ зва́ти Том. Ось мій страхови́й по́ліс.
    also:
      - (До́брий день|До́брого дня|Добри́день|Віта́ю), (мене́ (зва́ти|звуть)|я) Том. (Ось|Це) (мій (страхови́й) по́ліс|моя́ страхо́вка).
    en: Hello, my name is Tom. Here is my insurance policy. (polite)
    why: По́ліс is masculine, so it takes мій and страхови́й. Ось is what you say as you hand it over.
    grammar: possessives
  - id: 11
    type: (Відкри́йте|Розтулі́ть) (рот|ро́та) і не хвилю́йтеся.
    also:
      - (Відкри́йте|Розкри́йте) (|свій) рот і не (хвилю́йтеся|пережива́йте|турбу́йтеся).
    en: Open your mouth and don't worry. (polite)
    why: It is obvious whose mouth it is, so Ukrainian leaves out "your".
  - id: 12
    type: (Я) не (курю́|палю́), (але́|проте́) в ме́не (|є) ка́шель.
    also:
      - (Я) не (курю́|палю́), (але́|проте́) (я) (ма́ю ка́шель|ка́шляю).
    en: I don't smoke, but I have a cough.
    why: In курю́ the stress is on the ending. In ку́риш and ку́рите it moves back.
    grammar: second-conjugation
  - id: 15
    fill: _Прочита́йте_, будь ла́ска. Тут потрі́бен ваш пі́дпис.
    en: Read this, please. We need your signature here. (polite)
    wrong:
      Прочита́й: Прочита́й is for ти, and ваш goes with ви.
      Прочита́єте: Прочита́єте is a statement, "you will read".
      Прочита́єш: Прочита́єш is a statement, and goes with ти.
    why: Прочита́ють leaves a vowel, so the ви imperative ends in -йте.
  - id: 14
    type: (Ви́бачте|Перепро́шую|Проба́чте), (я) не (зрозумі́в|зрозумі́ла). (Повторі́ть|Скажі́ть ще раз), будь ла́ска.
    also:
      - (Ви́бачте|Перепро́шую|Проба́чте), (я) не (зрозумі́в|зрозумі́ла|розумі́ю). <Повторі́ть (|це|ще раз) ~ (будь ла́ска|про́шу)>.
    en: Sorry, I didn't understand. Please repeat that. (polite)
    why: Повторі́ть has been an imperative all along, with -іть after a consonant.
