title: Can I help?
situation: Tom comes to the volunteer centre where Sofiia spends her Saturdays.
grammar: requests-and-offers
steps:
  - words: [volonter, volonterka, orhanizatsiia, sklad, sortuvaty]
  - id: 1
    meaning: f> На́ша організа́ція пості́йно шука́є волонте́рів.
    en: Our organisation is always looking for volunteers.
    wrong:
      - Our organisation is always looking for psychologists.
      - Our warehouse is always looking for volunteers.
      - Our warehouse is always looking for psychologists.
    why: Волонте́рів is the accusative plural, which for people looks like the genitive.
    grammar: plural-cases
  - id: 2
    say: f> Волонте́рки сорту́ють на скла́ді лі́тній о́дяг.
    en: The volunteers are sorting summer clothes in the warehouse.
    ask: What are the women doing?
    right: Sorting summer clothes
    wrong:
      - Sorting winter clothes
      - Selling summer clothes
      - Selling winter clothes
    why: Сорту́ють is "they sort", and лі́тній comes from лі́то.
    grammar: first-conjugation
  - words: [sitka, plesty, material, nozhytsi, strichka]
  - pattern: Let me do it
    text: To offer help, say **дава́йте я** and what you will do, usually in the perfective future. To someone you call ти, it is **дава́й я**.
    examples:
      - Дава́йте я допоможу́. = Let me help.
      - f> Дава́й я принесу́ но́жиці. = Let me bring the scissors.
  - dialogue: Nets and strips
    lines:
      - Том> Приві́т! У ме́не є ві́льний час, і я хоті́в би ста́ти волонте́ром. = Hi! I have some free time, and I would like to become a volunteer.
      - Софі́я> Невже́? Захо́дь! На скла́ді сорту́ють лі́ки, а тут плету́ть сітки́. = Really? Come in! They sort medicines in the storeroom, and here they weave nets.
      - Том> Дава́йте я порі́жу матеріа́л на стрічки́. Пози́чите мені́ но́жиці? = Let me cut the material into strips. Will you lend me some scissors?
      - Волонте́рка> Бері́ть будь-які́. Ті́льки не нерву́йте, тут не ко́нкурс. = Take any. Just don't be nervous, this isn't a competition.
      - Том> Я намага́юся, одна́к усі́ стрічки́ рі́зні. Це пога́но? = I'm trying, but the strips are all different. Is that bad?
      - Волонте́рка> Навпаки́! У лі́сі теж усе́ рі́зне. Наш профе́сор матема́тики до́вго рі́зав зана́дто пра́вильно. = On the contrary! Everything in a forest is different too. For a long time our maths professor cut them too precisely.
  - id: 3
    listen: f> Ми плетемо́ сі́тку з те́мних стрічо́к.
    en: We are weaving a net from dark strips.
    wrong:
      - Ми плетемо́ сітки́ з те́мних стрічо́к.
      - Ми плели́ сі́тку з те́мних стрічо́к.
      - Ми плели́ сітки́ з те́мних стрічо́к.
    why: Плетемо́ is the present, and сі́тку is one net.
    grammar: first-conjugation
  - id: 4
    fill: Дава́йте я _покажу́_, як плести́.
    en: Let me show you how to weave.
    wrong:
      показа́ти: Дава́йте я is followed by a я form, not an infinitive.
      пока́же: Пока́же goes with він or вона́.
    why: After дава́йте я comes the я form of the future.
  - id: 5
    fill: Цей матеріа́л мо́жна _ви́користати_ для сі́тки.
    en: This material can be used for a net.
    wrong:
      скориста́тися: Скориста́тися needs the instrumental, цим матеріа́лом.
    why: Ви́користати takes the accusative, цей матеріа́л.
    grammar: verb-cases
  - id: 6
    tiles: f> Я на пе́нсії, тому́ ма́ю ві́льний час.
    also:
      - Я на пе́нсії, тому́ <ма́ю ~ ві́льний час>.
    en: I am retired, so I have free time.
    extra: [пе́нсію, ма́є]
    why: На пе́нсії is "on a pension", and тому́ brings in the result.
    grammar: cause-and-result
  - id: 7
    say: Бері́ть но́жиці, іна́кше ми не закі́нчимо до пі́знього ве́чора.
    en: Take some scissors, otherwise we won't finish until late evening.
    ask: What should you take, and why?
    right: Scissors, or the work will end late
    wrong:
      - Scissors, or the work will start late
      - Strips, or the work will end late
      - Strips, or the work will start late
    why: Іна́кше is "otherwise", and до пі́знього ве́чора is "until late evening".
    grammar: real-conditions
  - id: 8
    type: (Дава́й|Дай) я (пози́чу тобі́|тобі́ пози́чу) (свої́|мої́) но́жиці.
    also:
      - (Дава́й|Дай|Дозво́ль) я <пози́чу ~ тобі́> (свої́|мої́|) но́жиці.
      - Дава́й (я) <(пози́чу|дам) ~ тобі́> (свої́|мої́|) но́жиці.
      - Дозво́ль (мені́) <(пози́чити|да́ти) ~ тобі́> (свої́|мої́|) но́жиці.
    en: Let me lend you my scissors. (informal)
    why: Дава́й я takes the future пози́чу, and the borrower is in the dative.
    mistakes:
      Дава́й я пози́чити тобі́ свої́ но́жиці: After дава́й я, use the я form, пози́чу.
  - id: 9
    fill: Нам потрі́бна _будь-яка́_ допомо́га.
    en: We need any help at all.
    wrong:
      будь-яки́й: Будь-яки́й is masculine, and допомо́га is feminine.
      будь-яку́: The thing needed is the subject, so it is not accusative.
      будь-яке́: Будь-яке́ is neuter, and допомо́га is feminine.
    why: Будь-яки́й changes like яки́й, and agrees with допомо́га.
    grammar: yakyi
  - id: 10
    type: (Я) (намага́юся|стара́юся|про́бую) (плести́|сплести́) сі́тку, (але́|проте́|одна́к) (|я) (пості́йно|весь час) помиля́юся.
    also:
      - (Я) (намага́юся|стара́юся|про́бую) (плести́|сплести́) сі́тку, (але́|проте́|одна́к) (|я) (пості́йно|весь час) роблю́ помилки́.
      - (Я) (намага́юся|стара́юся|про́бую) (плести́|сплести́) сі́тку, та (пості́йно|весь час) (помиля́юся|роблю́ помилки́).
      - (Я) (намага́юся|стара́юся|про́бую) (плести́|сплести́) сі́тку, але́ (за́вжди|все) (помиля́юся|роблю́ помилки́).
    en: I am trying to weave a net, but I constantly make mistakes.
    why: Намага́юся takes an infinitive, and помиля́юся is "I make mistakes" in one word.
    grammar: reflexive-verbs
  - id: 11
    tiles: На́ша організа́ція допомага́є жи́телям мі́ста.
    also:
      - <На́ша організа́ція ~ допомага́є ~ жи́телям мі́ста>.
    en: Our organisation helps the city's residents.
    extra: [жи́телів, мі́сто]
    why: Допомага́ти takes the dative, which ends in -ям here.
    grammar: plural-cases
  - id: 12
    type: У (|свій) ві́льний час (я) (сорту́ю|перебира́ю) (о́дяг|ре́чі) на скла́ді.
    also:
      - (Я) сорту́ю о́дяг на скла́ді у (|свій) ві́льний час.
      - (Я) у ві́льний час сорту́ю о́дяг на скла́ді.
      - У ві́льний час (я) на скла́ді сорту́ю о́дяг.
      - У (|свій) ві́льний час (я) сорту́ю на скла́ді (о́дяг|ре́чі).
      - На дозві́ллі (я) сорту́ю <о́дяг ~ на скла́ді>.
    en: In my free time I sort clothes at the warehouse.
    why: "\"In my free time\" is у ві́льний час, and склад takes на."
    grammar: locative
  - id: 13
    say: f> Не обража́йтеся, але́ цю сі́тку тре́ба плести́ зно́ву.
    en: Don't be offended, but this net has to be woven again.
    ask: What does she say?
    right: Don't be offended, but it must be redone
    wrong:
      - Don't be offended, but it must be sold
      - Don't be surprised, but it must be redone
      - Don't be surprised, but it must be sold
    why: Не обража́йтеся softens bad news, and зно́ву is "again".
    grammar: command-aspect
