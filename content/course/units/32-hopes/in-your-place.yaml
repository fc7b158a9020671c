title: In your place
situation: Emma has won a scholarship at home, and been offered a place in Kyiv too.
grammar: would
steps:
  - words: [vybir, rishennia, mozhlyvist, namahatysia, vdatysia]
  - id: 1
    meaning: Я намага́юся не нервува́ти, одна́к ви́бір важки́й.
    en: I am trying not to be nervous, but the choice is hard.
    wrong:
      - I am trying not to be nervous, but the exam is hard.
      - I promise not to be nervous, but the choice is hard.
      - I promise not to be nervous, but the exam is hard.
    why: Намага́юся takes an infinitive, and ви́бір comes from вибира́ти.
    grammar: cause-and-result
  - words: [stypendiia, naukovyi, konkurs, profesor]
  - id: 2
    listen: f> Мені́ вдало́ся ви́грати науко́вий ко́нкурс.
    en: I managed to win a research competition.
    wrong:
      - Мені́ вда́сться ви́грати науко́вий ко́нкурс.
      - Їй вдало́ся ви́грати науко́вий ко́нкурс.
      - Їй вда́сться ви́грати науко́вий ко́нкурс.
    why: The one who manages is in the dative, and вдало́ся is the past.
    grammar: dative
  - pattern: If I were you
    text: For gentle advice, say **на твоє́му мі́сці** or **на ва́шому мі́сці**, "in your place", and go on with б.
    examples:
      - На твоє́му мі́сці я б пого́дився. = If I were you, I would agree.
      - f> На ва́шому мі́сці я б не переїжджа́ла. = If I were you, I wouldn't move.
  - dialogue: Heads or tails
    lines:
      - Е́мма> Я ви́грала ко́нкурс! Мені́ вдало́ся отри́мати стипе́ндію у Вели́кій Брита́нії. = I've won the competition! I've managed to get a scholarship in Britain.
      - Том> Ого́! Чудо́ва можли́вість. Чому́ ж тобі́ су́мно? = Wow! A wonderful opportunity. So why are you sad?
      - Е́мма> Бо мій профе́сор пропону́є науко́ву робо́ту тут. Жахли́вий ви́бір. = Because my professor is offering me research work here. A terrible choice.
      - Том> На твоє́му мі́сці я б ки́нув копі́йку. = If I were you, I'd toss a coin.
      - Е́мма> Я намага́юся прийня́ти серйо́зне рі́шення! Ну гара́зд… Ї́хати. = I'm trying to make a serious decision! Oh, all right… It says go.
      - Том> І що ти відчу́ла? = And what did you feel?
      - Е́мма> Що хо́чу ки́нути ще раз. Дя́кую, То́ме, я зали́шуся! = That I want to toss it again. Thank you, Tom, I'll stay!
  - id: 3
    say: Профе́сор не пові́рив, що я зароби́в ці гро́ші.
    en: The professor didn't believe that I had earned this money.
    ask: What did the professor doubt?
    right: That he had earned the money
    wrong:
      - That he had earned the grant
      - That he had spent the money
      - That he had spent the grant
    why: Зароби́в is "earned". "Spent" would be ви́тратив.
    grammar: reported-speech
  - id: 4
    fill: На твоє́му мі́сці я б не _сумніва́вся_.
    en: If I were you, I wouldn't hesitate.
    wrong:
      сумніва́юся: Сумніва́юся is the present, but б goes with a past form.
      сумніва́тися: Сумніва́тися is the infinitive, but б goes with a past form.
    why: For "would", use б with a past form.
  - id: 5
    tiles: Від цьо́го рі́шення зале́жить моє́ майбу́тнє.
    en: My future depends on this decision.
    extra: [це, моя́]
    why: Від takes the genitive, and майбу́тнє on its own is "the future".
    also:
      - Моє́ майбу́тнє <зале́жить ~ від цьо́го рі́шення>.
      - Від цьо́го рі́шення моє́ майбу́тнє зале́жить.
    grammar: verb-cases
  - id: 6
    fill: f> Якщо́ _тобі́_ вда́сться, бу́деш жи́ти в Європе́йському Сою́зі.
    en: If you succeed, you will live in the European Union.
    wrong:
      ти: With вда́сться the person is not the subject, but in the dative.
      тебе́: Тебе́ is the accusative, but вда́сться takes the dative.
    why: It works out "to you", so the person is in the dative.
    grammar: real-conditions
  - id: 7
    tiles: Я б не ви́тратив стипе́ндію на закордо́нний тур.
    en: I wouldn't spend the scholarship on a foreign tour. (a man speaking)
    extra: [ви́трачу, для]
    why: Б goes with the past form, and money is spent на something.
    also:
      - Я не ви́тратив би стипе́ндію на закордо́нний тур.
      - Стипе́ндію я б не ви́тратив на закордо́нний тур.
      - Я б стипе́ндію (не ви́тратив на закордо́нний тур|на закордо́нний тур не ви́тратив).
      - На закордо́нний тур я б <не ви́тратив ~ стипе́ндію>.
      - (Стипе́ндію б я|Я стипе́ндію б) не ви́тратив на закордо́нний тур.
      - Я б на закордо́нний тур <не ви́тратив ~ стипе́ндію>.
      - Я б не ви́тратив на закордо́нний тур стипе́ндію.
  - id: 8
    type: На твоє́му мі́сці (я (б|би) (поговори́в/поговори́ла)|(я) (поговори́в би/поговори́ла б)) з профе́сором.
    en: In your place I would have a talk with the professor. (informal)
    why: На твоє́му мі́сці stands for a whole "if" clause, so only б is needed.
    also:
      - (На твоє́му мі́сці (я (б|би)|(б|би) я)|Я (б|би) на твоє́му мі́сці|Я на твоє́му мі́сці (б|би)) <(поговори́в|поговори́ла|порозмовля́в|порозмовля́ла) ~ з профе́сором>.
      - (На твоє́му мі́сці (я)|Я на твоє́му мі́сці) <((поговори́в|порозмовля́в) би|(поговори́ла|порозмовля́ла) (б|би)) ~ з профе́сором>.
      - (Я (б|би) (поговори́в|поговори́ла|порозмовля́в|порозмовля́ла)|(Я) ((поговори́в|порозмовля́в) би|(поговори́ла|порозмовля́ла) (б|би))) з профе́сором на твоє́му мі́сці.
      - Якби́ я (був/була́) на твоє́му мі́сці, (|то) (я (б|би) (поговори́в/поговори́ла)|(я) (поговори́в би/поговори́ла (б|би))) з профе́сором.
    mistakes:
      На твоє́му мі́сці я б поговорю́ з профе́сором: Б goes with a past form, поговори́в or поговори́ла.
  - id: 9
    fill: Це твій _ви́бір_, але́ я про́ти.
    en: It is your choice, but I am against it.
    wrong:
      ви́бору: Ви́бору is the genitive, as in нема́є ви́бору.
      ви́бором: Ви́бором is the instrumental. After це the noun does not change.
    why: After це твій the noun keeps its dictionary form.
    grammar: no-to-be
  - id: 10
    type: Якби́ (вона́) ма́ла (можли́вість|змо́гу|наго́ду), (то) ((|вона́) (вивча́ла|дослі́джувала) (б|би)|вона́ (б|би) (вивча́ла|дослі́джувала)) клі́мат.
    en: If she had the opportunity, she would study the climate.
    why: She has no such opportunity, so it is якби́ and б.
    also:
      - Якби́ (в не́ї) була́ (можли́вість|наго́да), (|то) (вона́ (б|би) (вивча́ла|дослі́джувала)|(вона́) (вивча́ла|дослі́джувала) (б|би)) клі́мат.
      - Якби́ ((вона́) ма́ла можли́вість|(в не́ї) була́ можли́вість), (то (б|би) (вона́) вивча́ла клі́мат|(то) вона́ ((б|би) клі́мат вивча́ла|клі́мат вивча́ла (б|би))).
      - (Вона́ (б|би) вивча́ла|Вона́ вивча́ла (б|би)) клі́мат, якби́ ((вона́) ма́ла (можли́вість|наго́ду|змо́гу)|(в не́ї) була́ (можли́вість|наго́да)).
      - Вона́ (б дослі́джувала|дослі́джувала б) клі́мат, якби́ (ма́ла|в не́ї була́) можли́вість.
  - id: 11
    meaning: Дя́кую за пова́гу до мої́х почутті́в і за підтри́мку.
    en: Thank you for respecting my feelings, and for your support.
    wrong:
      - Thank you for respecting my feelings, and for your opinion.
      - Thank you for respecting my decision, and for your support.
      - Thank you for respecting my decision, and for your opinion.
    why: Пова́га до is "respect for", and почутті́в is the genitive plural.
    grammar: plural-cases
  - id: 12
    type: (Я) (намага́юся|стара́юся|про́бую) (отри́мати|здобу́ти|оде́ржати) стипе́ндію, (але́|проте́|одна́к) ко́нкурс (важки́й|складни́й|тяжки́й).
    en: I am trying to get a scholarship, but the competition is hard.
    why: Намага́тися is for an effort that goes on, and takes an infinitive.
    grammar: linking
  - id: 13
    fill: Я б не хоті́в _переїжджа́ти_ че́рез ко́нкурс.
    en: I wouldn't want to move because of a competition.
    wrong:
      переїжджа́в: Б already has its past form, хоті́в. The next verb is an infinitive.
      переїжджа́ю: Переїжджа́ю is "I am moving". After хоті́в comes an infinitive.
    why: Хоті́в takes an infinitive, as хо́чу does.
