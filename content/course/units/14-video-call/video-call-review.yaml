title: "Review: Sunday's call"
situation: The whole family squeezes in front of one computer to catch up on your week.
grammar: past
review: true
steps:
  - dialogue: Getting through
    lines:
      - Іри́на> Алло́, То́ме! Ти нас чу́єш? Ми дзвони́ли тобі́ вчо́ра. = Hello, Tom! Can you hear us? We rang you yesterday.
      - Том> Чу́ю, але́ ти́хо. Ви́бачте, вчо́ра в нас не було́ інтерне́ту. = I can, but quietly. Sorry, we had no internet yesterday.
      - Іри́на> Що ста́лося? = What happened?
      - Том> Ці́лий день па́дав сніг, і було́ мі́нус п'ятна́дцять. = It snowed all day, and it was minus fifteen.
      - Васи́ль> А в нас ці́лий ти́ждень ішо́в дощ. Так кра́ще чу́єш? = And here it rained all week. Can you hear better like this?
      - Том> Так, тепе́р зв'язо́к чудо́вий. Які́ у вас нови́ни? = Yes, the connection is wonderful now. What is your news?
  - id: 1
    say: Вчо́ра в нас не було́ інтерне́ту.
    en: We had no internet yesterday.
    ask: Why didn't Tom answer yesterday?
    right: The internet was down
    wrong:
      - He had forgotten his phone
      - He was at a meeting
    why: Не було́ is the past of нема́є, and it takes the genitive in the same way.
  - id: 2
    say: А в нас ці́лий ти́ждень ішо́в дощ.
    en: And here it rained all week.
    ask: What was the weather like in Kyiv?
    right: It rained all week
    wrong:
      - It snowed all week
      - It rained all day
    why: Ці́лий ти́ждень is "the whole week", and ішо́в дощ is "it rained".
  - id: 3
    fill: Ми _дзвони́ли_ тобі́ вчо́ра.
    en: We rang you yesterday.
    wrong:
      дзво́нимо: That is the present, and вчо́ра needs the past.
      дзвони́ла: Дзвони́ла is for one woman.
    why: With ми the past ends in -ли.
  - id: 4
    listen: Уночі́ було́ ду́же хо́лодно.
    en: It was very cold in the night.
    wrong:
      - Уночі́ було́ ду́же хма́рно.
      - Уночі́ був ду́же холо́дний ві́тер.
    why: Хо́лодно is stressed on its first syllable and takes було́ in the past.
    grammar: adverbs
  - id: 5
    tiles: <Сього́дні ~ (ду́же пога́ний зв'язо́к|зв'язо́к ду́же пога́ний)>.
    en: The connection is very bad today.
    extra: [пога́но, пога́на]
    also:
      - Зв'язо́к сього́дні ду́же пога́ний.
      - Ду́же пога́ний сього́дні зв'язо́к.
    why: Зв'язо́к is a masculine noun, so it takes the adjective пога́ний.
    grammar: adjectives
    culture: on-the-phone
  - dialogue: The news
    lines:
      - Іри́на> Неда́вно дзвони́ла бабу́ся. Вона́ пита́ла про те́бе. = Grandma rang recently. She was asking about you.
      - Том> Я написа́в їй листа́ мину́лого ти́жня. = I wrote her a letter last week.
      - Окса́на> Вона́ вже чита́ла його́ всім сусі́дам. На́віть пла́кала. = She has already read it to all the neighbours. She even cried.
      - Том> Чому́? Там було́ ^бага́то помило́к? = Why? Were there a lot of mistakes in it?
      - Окса́на> Ні, ти написа́в, що суму́єш за не́ю. = No, you wrote that you miss her.
      - Том> Це пра́вда. І за ва́ми теж. Обійма́ю всіх! = It is true. And I miss you too. Hugs to everyone!
      - Васи́ль> До зв'язку́, То́ме! = Speak soon, Tom!
  - id: 6
    say: f> Ти написа́в, що суму́єш за не́ю.
    en: You wrote that you miss her.
    ask: Why did Grandma cry?
    right: Tom wrote that he misses her
    wrong:
      - Tom forgot to write to her
      - Tom wrote that he misses Oksana's parents
    why: За не́ю works like за тобо́ю and means that she is the one he misses.
  - id: 7
    meaning: Вона́ пита́ла про те́бе.
    en: She was asking about you.
    wrong:
      - She is asking about you.
      - She was writing about you.
      - She was telling us about you.
    why: Пита́ла is the feminine past of пита́ти. Писа́ла, with с, would be "was writing".
  - id: 8
    fill: Бабу́ся пла́кала, а діду́сь _смія́вся_.
    en: Grandma cried, and Grandpa laughed.
    wrong:
      смія́лася: That is the form for a woman.
      сміє́ться: That is the present, "is laughing".
    why: Діду́сь is a man, so the past has -в before -ся.
  - id: 9
    fill: Я написа́в _їй_ повідо́млення.
    en: I wrote her a message.
    wrong:
      її́: The direct object is повідо́млення. The person needs "to her".
      вона́: Вона́ is only ever the subject.
    why: The person you write to is in the dative.
    grammar: dative
  - id: 10
    tiles: <Мину́лого ти́жня ~ в ме́не була́ зу́стріч>.
    en: I had a meeting last week.
    extra: [був, мину́лий]
    also:
      - У ме́не <мину́лого ти́жня ~ була́> зу́стріч.
      - Зу́стріч <у ме́не ~ була́> мину́лого ти́жня.
      - Мину́лого ти́жня (була́ в ме́не зу́стріч|в ме́не зу́стріч була́).
      - Була́ в ме́не <зу́стріч ~ мину́лого ти́жня>.
    why: Була́ agrees with зу́стріч, even when a man is speaking.
  - id: 11
    dictation: Ви́бачте, я забу́в.
    en: Sorry, I forgot.
    why: The final в of забу́в sounds close to an English "w". A woman says забу́ла.
  - id: 12
    type: (Я) <вас ~ не чу́ю>.
    en: I can't hear you. (polite)
    also:
      - (Мені́) <вас ~ не (чу́ти|чу́тно)>.
      - (Я) не мо́жу <вас ~ (чу́ти|почу́ти)>.
      - Вас я не чу́ю.
      - Не чу́ю я вас.
    why: Не чу́ю covers "can't hear" without мо́жу.
    grammar: object-pronouns
    culture: on-the-phone
  - id: 13
    type: Що ти <(роби́в|роби́ла) ~ учо́ра>?
    en: What did you do yesterday? (informal)
    also:
      - Що <(роби́в|роби́ла) ~ вчо́ра>?
      - Ти що <(роби́в|роби́ла) ~ вчо́ра>?
      - Що ти <(зроби́в|зроби́ла) ~ вчо́ра>?
      - (Вчо́ра що ти|Ти вчо́ра що|Вчо́ра ти що) (роби́в|роби́ла)?
      - Чим (ти) <вчо́ра ~ (займа́вся|займа́лася|займа́лась)>?
    why: There is no word for "did". Ask a man роби́в and a woman роби́ла.
    mistakes:
      Що ти ро́биш вчо́ра: Ро́биш is the present. Вчо́ра needs роби́в or роби́ла.
  - id: 14
    type: <Пого́да ~ була́ ~ (пога́на|пога́ною)>.
    en: The weather was bad.
    why: Пого́да is feminine, and both була́ and пога́на agree with it.
    mistakes:
      Пого́да було́ пога́но: Here there is a subject, пого́да, so use the feminine була́ пога́на.
  - id: 15
    type: (Ми) <(суму́ємо|скуча́ємо|ску́чили) ~ за ва́ми>.
    en: We miss you. (polite)
    also:
      - (Ми) суму́ємо без вас.
      - Нам <вас ~ (браку́є|не вистача́є)>.
      - (Ми) суму́ємо по вас.
      - (Ми) ту́жимо за ва́ми.
      - За ва́ми ми суму́ємо.
    why: Сумува́ти swaps -ува- for -у- in the present, and the person missed is за ва́ми.
    mistakes:
      Ми суму́ємо вас: Сумува́ти takes no direct object. Say за ва́ми.
    grammar: first-conjugation
