title: Where have you been?
situation: Taras has been out of reach for two days, and rings Tom at last to explain.
grammar: past
steps:
  - words: [uiavliaty, naspravdi, dosi]
  - id: 1
    meaning: Уявля́єш, ліфт до́сі не працю́є!
    en: Can you imagine, the lift still isn't working!
    wrong:
      - Can you imagine, the lift isn't working again!
      - Can you imagine, the shower still isn't working!
      - Can you imagine, the shower isn't working again!
    why: Уявля́єш opens a piece of news. До́сі is "still", with a hint that it has been too long.
    grammar: negation
  - id: 2
    say: f> Я ду́мала, що зу́стріч у четве́р, а наспра́вді вона́ у вівто́рок.
    en: I thought the meeting was on Thursday, but it is actually on Tuesday.
    ask: When is the meeting?
    right: On Tuesday
    wrong:
      - On Thursday
    why: Наспра́вді brings in the truth, after what she thought.
    grammar: time
  - id: 3
    fill: Я не _уявля́ю_, як ти жив без комп'ю́тера.
    en: I can't imagine how you lived without a computer.
    wrong:
      уявля́єш: Уявля́єш goes with ти.
      пам'ята́ю: Пам'ята́ю is "I remember".
      пам'ята́єш: Пам'ята́єш is "you remember".
    why: Не уявля́ю is "I can't imagine", with no word for "can".
    grammar: first-conjugation
  - id: 4
    tiles: Чому́ (ти) <до́сі ~ на платфо́рмі>?
    en: Why are you still on the platform? (informal)
    extra: [платфо́рму, наспра́вді]
    also:
      - Ти чому́ до́сі на платфо́рмі?
    why: До́сі is "still". Where someone is takes the locative.
    grammar: locative
  - id: 6
    type: <Наспра́вді ~ все (норма́льно|до́бре|гара́зд|в поря́дку)>.
    en: Actually, everything is fine.
    also:
      - Усе́ наспра́вді (норма́льно|до́бре|гара́зд).
      - (Взагалі́-то|Вла́сне) все (норма́льно|до́бре|гара́зд).
    why: Наспра́вді corrects what the other person feared.
    grammar: adverbs
  - dialogue: Two days offline
    lines:
      - Том> Тара́се, наре́шті! Ти два дні не відповіда́в. Що ста́лося? = Taras, at last! You haven't answered for two days. What happened?
      - Тара́с> Уявля́єш, у нас у райо́ні не було́ інтерне́ту! Уночі́ був таки́й ві́тер! = Can you imagine, there was no internet in our district! It was so windy last night!
      - Том> І що ти роби́в? = So what did you do?
      - Тара́с> Ї́здив у центр, у бібліоте́ку. Там те́пло, ти́хо й хоро́ший зв'язо́к. = I went into the centre, to the library. It is warm and quiet there, with a good connection.
      - Том> Ти? У бібліоте́ці? Не уявля́ю! Молоде́ць. = You? In a library? I can't imagine it! Good for you.
      - Тара́с> Ну, наспра́вді я диви́вся там фі́льми на планше́ті. = Well, actually I was watching films there on my tablet.
      - Том> А ма́ма зна́є? = Does your mum know?
      - Тара́с> Ні, вона́ до́сі ду́має, що я вивча́в матема́тику. На́віть дава́ла гро́ші на обі́д. = No, she still thinks I was studying maths. She even gave me money for lunch.
  - id: 5
    listen: Тра́нспорт не ходи́в ці́лий ра́нок.
    en: There was no public transport all morning.
    wrong:
      - Тра́нспорт не ходи́в ці́лий ве́чір.
      - Троле́йбус не ходи́в ці́лий ра́нок.
      - Троле́йбус не ходи́в ці́лий ве́чір.
    why: Buses and trams "walk" in Ukrainian, so не ходи́в is "wasn't running".
    grammar: motion
  - id: 7
    fill: У коридо́рі хтось го́лосно _співа́в_.
    en: Someone was singing loudly in the corridor.
    wrong:
      співа́ла: Хтось always takes the masculine, even if it may be a woman.
      пла́кав: Пла́кав is "was crying".
      пла́кала: Пла́кала is "was crying", and хтось takes the masculine.
    why: Хтось counts as masculine, so the past ends in -в.
  - id: 8
    tiles: (Я) <ці́лий день ~ лежа́в> на дива́ні.
    en: I lay on the sofa all day. (a man speaking)
    extra: [лежа́ла, дива́н]
    also:
      - (Я) лежа́в на дива́ні ці́лий день.
      - Ці́лий день я лежа́в на дива́ні.
      - (Я) ці́лий день на дива́ні лежа́в.
    why: He stayed in one place, so на takes the locative.
  - id: 9
    type: Уявля́єш, (я) (зали́шив|зали́шила|забу́в|забу́ла) (|свій) па́спорт в авто́бусі!
    en: Can you imagine, I left my passport on the bus! (informal)
    also:
      - (Уяви́|Уяви́ собі́|Ти уявля́єш|Мо́жеш уяви́ти), (я) (зали́шив|зали́шила|забу́в|забу́ла) (|свій) па́спорт в авто́бусі!
      - Уявля́єш, (я) (зали́шив|зали́шила|забу́в|забу́ла) в авто́бусі (|свій) па́спорт!
    why: In Ukrainian you are "in" a bus, в авто́бусі.
  - id: 10
    say: Ти ^до́сі не отри́мав мій лист?
    en: You still haven't got my letter?
    ask: It came a moment ago. What do you reply?
    right: Що́йно отри́мав.
    wrong:
      - Що́йно написа́в.
      - Давно́ отри́мав.
      - Давно́ написа́в.
    why: Що́йно is "just now", and отри́мав says that it came. A woman would say отри́мала.
  - id: 15
    type: (Я) не пам'ята́ю, що (я) (написа́в|написа́ла) у повідо́мленні.
    en: I don't remember what I wrote in the message.
    also:
      - (Я) не пам'ята́ю, що (я) (писа́в|писа́ла) в повідо́мленні.
      - (Я) не пам'ята́ю, що (я) в повідо́мленні (написа́в|написа́ла).
    why: After в, meaning where, повідо́млення ends in -і.
  - id: 12
    meaning: f> Ка́жуть, що насту́пний трамва́й ті́льки че́рез годи́ну.
    en: They say that the next tram isn't for an hour.
    wrong:
      - They say that the last tram isn't for an hour.
      - They say that the next train isn't for an hour.
      - They say that the last train isn't for an hour.
    why: Ка́жуть with no subject is "people say". Ті́льки че́рез годи́ну is "only in an hour".
    grammar: time
  - id: 11
    type: (Я) до́сі не зна́ю, що (ста́лося|тра́пилося).
    en: I still don't know what happened.
    also:
      - (Я) (все ще|ще|й до́сі|до́сі ще) не зна́ю, що (ста́лося|тра́пилося|відбуло́ся).
      - До́сі я не зна́ю, що (ста́лося|тра́пилося).
    why: До́сі stands before не and the verb.
    grammar: negation
  - id: 13
    type: (Я) не (дзвони́в|дзвони́ла|телефонува́в|телефонува́ла), (бо|тому́ що) <не було́ ~ зв'язку́>.
    en: I didn't ring because there was no signal.
    also:
      - (Я) не (подзвони́в|подзвони́ла|зателефонува́в|зателефонува́ла|дзвони́в|дзвони́ла), (бо|тому́ що) не було́ (зв'язку́|сигна́лу|мере́жі).
    why: Не було́ takes the genitive, and зв'язо́к loses its о there.
    mistakes:
      Я не дзвони́в, бо не був зв'язо́к: '"There was no" is не було́ with the genitive, зв''язку́.'
  - id: 14
    tiles: Наспра́вді (ми) <про́сто ~ не зна́ли> ро́зкладу.
    en: Actually, we just didn't know the timetable.
    extra: [знав, до́сі]
    also:
      - Ми наспра́вді про́сто не зна́ли ро́зкладу.
    why: After не, the object often goes into the genitive, ро́зкладу.
    grammar: genitive
