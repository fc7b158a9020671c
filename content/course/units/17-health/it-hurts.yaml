title: My head hurts
situation: Tom has been walking round Kyiv without a hat, and his girlfriend is a doctor.
grammar: having
steps:
  - words: [bolity, holova, horlo, zhyvit, zub]
  - pattern: At me hurts the head
    text: >-
      Start with **у ме́не**, as you do for having, and leave out "my". When it is clear who is meant, people drop у ме́не too.
      The part of the body is the subject, so it keeps its dictionary form.
      One thing бол**и́ть**, and several things бол**я́ть**.
    examples:
      - У ме́не боли́ть голова́. = I have a headache.
      - Що в те́бе боли́ть? = What hurts?
      - У ньо́го боля́ть зу́би. = His teeth hurt.
  - id: 1
    meaning: У ме́не боли́ть го́рло.
    en: I have a sore throat.
    wrong:
      - He has a sore throat.
      - I have a headache.
      - He has a headache.
    why: Го́рло is the throat. Both "sore" and "ache" are said with боли́ть.
  - id: 2
    listen: У дити́ни боли́ть живі́т.
    en: The child has a stomach ache.
    wrong:
      - У дружи́ни боли́ть живі́т.
      - У дити́ни боли́ть зуб.
      - У дружи́ни боли́ть зуб.
    why: The person goes after у in the genitive, and живі́т is the stomach.
  - id: 3
    fill: У бабу́сі _боля́ть_ зу́би.
    en: Grandma's teeth hurt.
    wrong:
      боли́ть: Боли́ть is for one thing, and зу́би is plural.
      болі́ли: Болі́ли is the past.
      болі́в: Болі́в is the past, and is for one thing.
    why: The verb agrees with the teeth, not with Grandma.
    grammar: second-conjugation
  - id: 4
    fill: У те́бе ^боли́ть _голова́_?
    en: Do you have a headache?
    wrong:
      го́лову: Го́лову is the object form, but here the head is the subject.
      голово́ю: Голово́ю is the instrumental, "with the head".
    why: The head is doing the hurting, so it stays in the nominative.
  - words: [pochuvatysia, khvoryi, zdorovyi, spyna, kashel]
  - id: 5
    meaning: Як ти почува́єшся?
    en: How are you feeling?
    wrong:
      - How is he feeling?
      - How are you sleeping?
      - How is he sleeping?
    why: Почува́тися is the verb for feeling well or ill, and -єшся is its ти ending.
    grammar: reflexive-verbs
  - dialogue: No hat
    lines:
      - Окса́на> То́ме, чому́ ти не сні́даєш? Як ти почува́єшся? = Tom, why aren't you having breakfast? How are you feeling?
      - Том> Пога́но. У ме́не боли́ть голова́. І го́рло. І спи́на. = Bad. My head hurts. And my throat. And my back.
      - Окса́на> І ка́шель у те́бе, я чу́ю. А живі́т не боли́ть? = And you have a cough, I can hear it. Does your stomach hurt?
      - Том> Ще ні. Але́ я здоро́вий! У нас був план піти́ на екску́рсію. = Not yet. But I am well! We had a plan to go on a guided tour.
      - Окса́на> Ні, ти хво́рий. Учо́ра ти гуля́в без ша́пки? = No, you are ill. Were you out without a hat yesterday?
      - Том> Я з Кана́ди... = I'm from Canada...
      - Окса́на> А я лі́карка. Сього́дні ти му́сиш лежа́ти. Ось поду́шка, а я зроблю́ чай з ме́дом. = And I'm a doctor. Today you have to stay in bed. Here's a pillow, and I will make some tea with honey.
  - id: 6
    say: f> Я ці́лий день гра́ла в баскетбо́л, і тепе́р боли́ть спи́на.
    en: I played basketball all day, and now my back hurts.
    ask: What is her trouble?
    right: A sore back after basketball
    wrong:
      - A sore stomach after basketball
      - A sore back after football
      - A sore stomach after football
    why: Спи́на is the back. She is plainly speaking of herself, so у ме́не is dropped.
  - id: 7
    fill: f> Моя́ сестра́ _хво́ра_, у не́ї ка́шель.
    en: My sister is ill, she has a cough.
    wrong:
      хво́рий: Хво́рий is for a man.
      здоро́ва: Здоро́ва is the opposite, "well".
      здоро́вий: Здоро́вий means "well", and is for a man.
    why: Хво́рий agrees like any adjective. A cough is something you simply have, у не́ї ка́шель.
    grammar: adjectives
  - id: 8
    tiles: У ньо́го <боли́ть ~ спи́на>.
    also:
      - Спи́на <в ньо́го ~ боли́ть>.
      - Боли́ть <у ньо́го ~ спи́на>.
      - <Спи́на ~ боли́ть> у ньо́го.
    en: His back hurts.
    extra: [спи́ну, боля́ть]
    why: У ньо́го already says whose back it is, so there is no word for "his".
  - id: 9
    tiles: <Тепе́р ~ ми всі> здоро́ві.
    also:
      - <Тепе́р ~ усі́ ми> здоро́ві.
      - Ми тепе́р усі́ здоро́ві.
      - Ми всі здоро́ві тепе́р.
      - Усі́ ми здоро́ві тепе́р.
      - Тепе́р ми здоро́ві всі.
    en: Now we are all well.
    extra: [здоро́вий, хво́рі]
    why: With ми the adjective is plural, здоро́ві.
    grammar: adjectives
  - id: 10
    type: У ме́не <боли́ть ~ голова́>.
    also:
      - (|Мені́) <боли́ть ~ голова́>.
      - Голова́ в ме́не боли́ть.
      - У ме́не головни́й біль.
      - Боли́ть <у ме́не ~ голова́>.
      - Голова́ боли́ть у ме́не.
      - (Я) ма́ю головни́й біль.
    en: I have a headache.
    why: Word for word it is "at me hurts the head".
    mistakes:
      Я боли́ть голова́: The person is not the subject. Start with у ме́не.
      У ме́не боли́ть го́лову: The head is the subject, so it stays голова́.
  - id: 11
    type: Як ви (почува́єтеся|почува́єтесь)?
    also:
      - Як (почува́єтеся|почува́єтесь)?
      - Ви як (почува́єтеся|почува́єтесь)?
      - Як (ви) <себе́ ~ почува́єте>?
      - Як (|ва́ше) самопочуття́?
    en: How are you feeling? (polite)
    why: The ви ending -єте comes first, and -ся goes after it.
    grammar: reflexive-verbs
  - id: 13
    type: Що ста́лося? У те́бе <^боли́ть ~ живі́т>?
    also:
      - (Що ста́лося|Що тра́пилося|Що таке́|Що з тобо́ю)? (Чи) (|у те́бе|тобі́) <боли́ть ~ живі́т>?
    en: What's happened? Does your stomach hurt? (informal)
    why: У те́бе says whose stomach it is, so there is no твій.
  - id: 14
    type: (Я) (хво́рий|хво́ра), (тому́|тож) (по́ки|по́ки що) (|я) не працю́ю.
    also:
      - (Я) (хво́рий|хво́ра|хворі́ю|захворі́в|захворі́ла), (тому́|тож|і тому́) (я) ((по́ки|по́ки що|нара́зі) не працю́ю|не працю́ю (по́ки|по́ки що)).
    en: I am ill, so I am not working for now.
    why: A man says хво́рий and a woman хво́ра. По́ки is "for now".
    grammar: adjectives
  - id: 12
    type: (Я) <пога́но ~ почува́юся>. (Можли́во|Мо́же|Мабу́ть), у ме́не температу́ра.
    also:
      - ((Я) <(пога́но|недо́бре|зле) ~ почува́юся>|Мені́ (пога́но|недо́бре|зле)). (Можли́во|Мо́же|Мабу́ть), (у ме́не (є) температу́ра|(я) ма́ю температу́ру|температу́ра).
      - (Я) (пога́но себе́ почува́ю|почува́ю себе́ пога́но|себе́ пога́но почува́ю). (Можли́во|Мо́же|Мабу́ть), у ме́не температу́ра.
    en: I feel unwell. Perhaps I have a temperature.
    why: Почува́юся takes an adverb, so it is пога́но, literally "badly".
    grammar: reflexive-verbs
    mistakes:
      Я почува́юся пога́ний. Можли́во, у ме́не температу́ра: Пога́ний describes a bad person or thing. How you feel is пога́но.
  - id: 15
    say: f> Як ти почува́єшся? Го́рло ^до́сі боли́ть?
    en: How are you feeling? Does your throat still hurt?
    ask: What could you answer?
    right: Уже́ ні, ті́льки ка́шель.
    wrong:
      - Уже́ ні, ті́льки го́рло.
    why: До́сі is "still". She asks about your throat, so after "not any more" only the cough can be left.
