title: The language exam
situation: The firm pays for Tom's Ukrainian classes, and now Olena has his exam result.
grammar: verb-cases
steps:
  - words: [ispyt, ekzamen, sklasty, zaniattia, pidruchnyk]
  - id: 1
    meaning: f> Пі́сля заня́ття бу́де і́спит, а не прогу́лянка.
    en: After the class there will be an exam, not a walk.
    wrong:
      - Before the class there will be an exam, not a walk.
      - After the class there will be an exam, not a break.
      - Before the class there will be an exam, not a break.
    why: І́спит and екза́мен mean the same.
    grammar: genitive
  - id: 2
    fill: На екза́мені не мо́жна користува́тися _підру́чником_.
    en: You may not use the textbook in the exam.
    wrong:
      підру́чник: Користува́тися does not take the accusative.
      підру́чника: Підру́чника is the genitive.
      підру́чнику: Підру́чнику is the dative or the locative.
    why: Користува́тися takes the instrumental.
  - words: [zdaty, otsinka, hramatyka, rechennia, povtoriuvaty]
  - id: 3
    listen: Я повто́рюю грама́тику в маршру́тці.
    en: I revise grammar on the minibus.
    wrong:
      - Я повторю́ грама́тику в маршру́тці.
      - Я повто́рюю грама́тику в їда́льні.
      - Я повторю́ грама́тику в їда́льні.
    why: Повто́рюю is the imperfective, for a habit. Повторю́ would be the future.
    grammar: aspect
  - dialogue: One sentence too many
    lines:
      - Оле́на> То́ме, ви скла́ли і́спит! Оці́нка — дев'яно́сто відсо́тків, ваш рі́вень іде́ вго́ру. = Tom, you've passed the exam! Your mark is ninety per cent, your level is going up.
      - Том> Сла́ва Бо́гу! Я повто́рював грама́тику в їда́льні, на перо́ні й на́віть на конфере́нції. = Thank God! I revised grammar in the canteen, on the platform and even at a conference.
      - Оле́на> Але́ поясні́ть одне́ ре́чення. Те́ма була́ «Мій нача́льник». = But explain one sentence. The topic was "My boss".
      - "Том> Я написа́в: «Богда́н — успі́шний керівни́к, а секрета́р коха́є його́ дружи́ну». = I wrote: \"Bohdan is a successful manager, and the secretary loves his (Bohdan's) wife.\""
      - Оле́на> Са́ме так. А що ви хоті́ли сказа́ти? = Exactly. And what did you mean to say?
      - Том> Ой! Свою́ дружи́ну, свою́! Я ду́же хоті́в зда́ти робо́ту вча́сно. = Oh! His own wife, his own! I was so keen to hand the paper in on time.
      - Оле́на> Відкри́йте підру́чник. Бу́де ще одне́ заня́ття. = Open the textbook. There will be one more class.
  - id: 4
    say: f> Екза́мен відбу́деться в істори́чному буди́нку навпро́ти собо́ру.
    en: The exam will take place in the historic building opposite the cathedral.
    ask: Where is the exam?
    right: In an old building opposite the cathedral
    wrong:
      - In a new building opposite the cathedral
      - In an old building opposite the city library
      - In a new building opposite the city library
    why: Істори́чний буди́нок is a historic building, and собо́р a cathedral.
    grammar: locative
  - id: 5
    tiles: Уча́сники пови́нні зда́ти свої́ зо́шити.
    also:
      - Уча́сники пови́нні свої́ зо́шити зда́ти.
      - Свої́ зо́шити уча́сники пови́нні зда́ти.
    en: The participants must hand in their (own) exercise books.
    extra: [ї́хні, пови́нен]
    why: The books are the participants' own, so they are свої́.
    grammar: svii-sebe
  - id: 6
    fill: Вона́ пого́дилася вчи́ти мене́, і грама́тика _стає́_ просто́ю.
    en: She agreed to teach me, and the grammar is becoming simple.
    wrong:
      стої́ть: Стої́ть is "is standing".
      стаю́ть: Стаю́ть is plural.
      стоя́ть: Стоя́ть is "are standing".
    why: A change under way is става́ти, with the instrumental.
    grammar: roles
  - id: 7
    type: (Я) (склав/скла́ла) (і́спит|екза́мен) і (отри́мав/отри́мала) (хоро́шу|до́бру|га́рну) оці́нку.
    also:
      - (Я) ((склав/скла́ла)|(здав/здала́)) (і́спит|екза́мен) і ((отри́мав/отри́мала)|(оде́ржав/оде́ржала)|(діста́в/діста́ла)) (хоро́шу|до́бру|га́рну|висо́ку) оці́нку.
    en: I passed the exam and got a good mark.
    why: The perfective скла́сти means that you passed, not just that you sat it.
    grammar: past-aspect
  - id: 8
    tiles: Опиші́ть свою́ прогу́лянку одни́м ре́ченням.
    also:
      - <Опиші́ть свою́ прогу́лянку ~ одни́м ре́ченням>.
      - Опиші́ть одни́м ре́ченням свою́ прогу́лянку.
      - Свою́ прогу́лянку опиші́ть одни́м ре́ченням.
    en: Describe your walk in one sentence.
    extra: [своя́, одне́]
    why: The sentence is your tool, so it is in the instrumental.
    grammar: svii-sebe
  - id: 9
    meaning: "f> Наш виклада́ч — золота́ люди́на: він приві́з нам підру́чники."
    en: "Our teacher is a treasure: he has brought us textbooks."
    wrong:
      - "Our manager is a treasure: he has brought us textbooks."
      - "Our teacher is a treasure: he has brought us notebooks."
      - "Our manager is a treasure: he has brought us notebooks."
    why: Золота́ люди́на, "a golden person", is high praise.
    grammar: adjectives
  - id: 10
    type: Заня́ття трива́є годи́ну, а по́тім (я) повто́рюю слова́.
    also:
      - (Заня́ття|Уро́к) (трива́є|іде́) (одну́) годи́ну, (а по́тім|і по́тім|по́тім|а тоді́|(а|і|) пі́сля (цьо́го|ньо́го)) (я) повто́рюю слова́.
    en: The class lasts an hour, and then I revise the words.
    why: Both halves are routine, so both verbs are imperfective.
    grammar: aspect
  - id: 11
    fill: Щоб до́бре _заробля́ти_, тре́ба вчи́ти мо́ву.
    en: To earn well, you need to learn the language.
    wrong:
      зверта́тися: Зверта́тися is to turn to someone.
      зупиня́тися: Зупиня́тися is to stop.
      зустріча́ти: Зустріча́ти is to meet.
    why: Заробля́ти has the root of робо́та.
    grammar: aspect
  - id: 12
    type: Це ре́чення складне́, поясні́ть (мені́) грама́тику.
    also:
      - Це (ре́чення (складне́|важке́)|(складне́|важке́) ре́чення), поясні́ть (<мені́ ~ грама́тику>|грама́тику)(|, будь ла́ска).
      - Це (ре́чення (складне́|важке́)|(складне́|важке́) ре́чення), (будь ла́ска, поясні́ть (мені́)|поясні́ть, будь ла́ска, (мені́)|поясні́ть мені́, будь ла́ска,) грама́тику.
    en: This sentence is complicated; explain the grammar to me. (polite)
    why: Ре́чення is neuter, and поясни́ти takes the dative мені́.
  - id: 13
    tiles: Секрета́р запропонува́в надрукува́ти оці́нки.
    also:
      - Секрета́р запропонува́в оці́нки надрукува́ти.
      - Надрукува́ти оці́нки запропонува́в секрета́р.
    en: The secretary offered to print the marks.
    extra: [секретаря́, оці́нок]
    why: Запропонува́ти can take an infinitive, as "offer" does.
