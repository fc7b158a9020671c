title: Are you getting off?
situation: The trolleybus is packed, and Tom's stop is next.
grammar: motion
steps:
  - words: [nastupnyi, troleibus, vykhodyty, vyity]
  - pattern: Getting off
    text: On a crowded bus people seldom say "let me through". Ask the person in front **Ви вихо́дите?**, and they will either say yes or move aside. Your own answer is **я вихо́джу**. **На насту́пній** is short for на насту́пній зупи́нці. After тре́ба or мо́жна, use **ви́йти**, which is getting off once.
    examples:
      - Ви ^вихо́дите на насту́пній? = Are you getting off at the next stop?
      - Так, я вихо́джу. = Yes, I am getting off.
      - Де тре́ба ви́йти? = Where do I need to get off?
  - id: 1
    meaning: f> Насту́пна зупи́нка — університе́т.
    en: The next stop is the university.
    wrong:
      - The last stop is the university.
      - The next stop is the supermarket.
      - The last stop is the supermarket.
    why: Насту́пна is feminine, to match зупи́нка. The last one would be оста́ння.
    grammar: adjectives
  - id: 2
    listen: Цей троле́йбус ^ї́де на Майда́н?
    en: Does this trolleybus go to the Maidan?
    wrong:
      - Цей авто́бус ї́де на Майда́н?
      - Цей троле́йбус ї́де на вокза́л?
      - Цей авто́бус ї́де на вокза́л?
    why: A троле́йбус is an electric bus that runs under wires. Its stress is on the middle syllable.
  - id: 3
    fill: Я _вихо́джу_ бі́ля теа́тру.
    en: I am getting off by the theatre.
    wrong:
      вихо́дить: Вихо́дить goes with він or вона́.
      вихо́димо: Вихо́димо goes with ми.
      вихо́диш: Вихо́диш goes with ти.
    why: In the я form, the д of вихо́дити becomes дж.
    grammar: second-conjugation
  - id: 14
    tiles: Зупи́нка да́лі, дев'ятсо́т ме́трів зві́дси.
    en: The stop is further on, nine hundred metres from here.
    also:
      - Зупи́нка да́лі, зві́дси дев'ятсо́т ме́трів.
      - Зупи́нка да́лі, ме́трів дев'ятсо́т зві́дси.
    extra: [ме́три, зві́дки]
    why: After дев'ятсо́т, метр takes -ів, and зві́дси is "from here".
    grammar: numbers
  - words: [avtomat, shtraf]
  - id: 4
    say: f> Автома́т там, спра́ва. Тре́ба плати́ти, бо штраф — три́ста гри́вень.
    en: The machine is there, on the right. You need to pay, because the fine is three hundred hryvnias.
    ask: Where is the machine, and how much is the fine?
    right: On the right, 300
    wrong:
      - On the left, 300
      - On the right, 400
      - On the left, 400
    why: Спра́ва is on the right. A штраф is what you pay for riding without a ticket.
    grammar: numbers
  - dialogue: Between the door and a bag of apples
    lines:
      - Том> Ви́бачте, де тут автома́т? Я не хо́чу плати́ти штраф. = Excuse me, where is the ticket machine? I don't want to pay a fine.
      - Жі́нка> Он там, да́лі, з лі́вого бо́ку. Але́ він не працю́є. = Over there, further along, on the left. But it is not working.
      - Том> А де тре́ба ви́йти? Я ї́ду на вокза́л. = And where do I need to get off? I am going to the station.
      - Жі́нка> На насту́пній. = At the next stop.
      - Том> Ой! А ви ^вихо́дите? = Oh! Are you getting off?
      - Жі́нка> Ні, іді́ть упере́д. Обере́жно, тут мої́ гру́ші й апельси́ни! = No, go on ahead. Careful, my pears and oranges are here!
      - Том> Перепро́шую! Мо́жна ви́йти? Зупині́ть, будь ла́ска! = Excuse me! May I get off? Stop, please!
      - Жі́нка> Уже́ пі́зно. Нічо́го, наза́д теж ї́де троле́йбус. = Too late. Never mind, there is a trolleybus going back too.
  - id: 5
    say: Ви ^вихо́дите?
    en: Are you getting off?
    ask: You are staying on. What do you answer?
    right: Ні, я ї́ду да́лі.
    wrong:
      - Так, я вихо́джу.
    why: The question is whether you are getting off. If not, say so and let them squeeze past.
  - id: 6
    fill: Тут тре́ба _ви́йти_.
    en: You need to get off here.
    wrong:
      знайти́: Знайти́ is "to find".
      йти: Йти is simply "to go".
      ї́хати: Ї́хати is "to ride".
    why: After тре́ба, getting off once is ви́йти, stressed on its first syllable.
    grammar: modals
  - id: 7
    tiles: Ми <вихо́димо ~ на насту́пній ста́нції>.
    en: We are getting off at the next station.
    also:
      - На насту́пній ста́нції <ми ~ вихо́димо>.
      - <Вихо́димо ~ на насту́пній ста́нції>.
    extra: [насту́пна, вихо́дите]
    why: The same phrase works on the metro. Ста́нція is feminine, so it is на насту́пній ста́нції.
    grammar: locative
  - id: 15
    fill: На насту́пній ста́нції ви́хід із _пра́вого_ бо́ку.
    en: At the next station the exit is on the right.
    wrong:
      лі́вого: З лі́вого бо́ку is on the left.
    why: З пра́вого бо́ку tells you which doors will open.
    grammar: genitive
  - id: 8
    type: (Ви́бачте|Перепро́шую), (|а) (ви) (^вихо́дите|бу́дете вихо́дити) (на насту́пній|на насту́пній зупи́нці)?
    en: Excuse me, are you getting off at the next stop? (polite)
    also:
      - (Ви́бачте|Перепро́шую), (|а) (ви) на насту́пній (|зупи́нці) (вихо́дите|бу́дете вихо́дити)?
    why: На насту́пній is enough, since everyone understands зупи́нці.
    mistakes:
      Ви́бачте, ви вихо́дите на насту́пна: After на, насту́пна becomes насту́пній.
  - id: 9
    tiles: Штраф вели́кий, три́ста гри́вень.
    en: The fine is a big one, three hundred hryvnias.
    also:
      - Вели́кий штраф, три́ста гри́вень.
    extra: [вели́ка, три́дцять]
    why: Штраф ends in a consonant, so it is masculine and takes вели́кий.
    grammar: adjectives
  - id: 13
    type: (|А) Куди́ <(ї́де|йде) ~ цей троле́йбус>, (у ^центр|до це́нтру)?
    en: Where does this trolleybus go, to the centre?
    also:
      - (|А) Цей троле́йбус куди́ (ї́де|йде), (в центр|до це́нтру)?
    why: A direction is asked with куди́, and центр has no ending as a destination.
    mistakes:
      Де ї́де цей троле́йбус, у центр: Де asks about a place. For a direction, use куди́.
  - id: 10
    type: (Автома́т|Цей автома́т) не працю́є, (а|і) (в ме́не нема́є готі́вки|в ме́не нема́ готі́вки|готі́вки в ме́не нема́є|в ме́не готі́вки нема́є|я не ма́ю готі́вки).
    en: The machine isn't working, and I have no cash.
    why: Автома́т is any machine that takes your money. After нема́є, готі́вка becomes готі́вки.
    mistakes:
      Маши́на не працю́є, а в ме́не нема́є готі́вки: Маши́на is a car. A ticket machine is автома́т.
    grammar: negation
  - id: 11
    tiles: Це не наш троле́йбус, наш — насту́пний.
    en: This is not our trolleybus. Ours is the next one.
    also:
      - Це не наш троле́йбус, насту́пний — наш.
    extra: [насту́пна, на́ша]
    why: Троле́йбус is masculine, so "the next one" is насту́пний.
    grammar: adjectives
  - id: 12
    say: Скажі́ть, де тре́ба ви́йти? Я ї́ду в ліка́рню.
    en: Could you tell me where I need to get off? I am going to the hospital.
    ask: Which reply fits?
    right: На оста́нній зупи́нці.
    wrong:
      - На оста́нньому по́версі.
    why: He is asking where to get off, so the answer is a stop, here the last one.
    grammar: locative
