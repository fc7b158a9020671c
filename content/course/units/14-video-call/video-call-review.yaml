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
      - Васи́ль> А в нас ці́лий ти́ждень ішо́в дощ. Так ^кра́ще чу́єш? = And here it rained all week. Can you hear better like this?
      - Том> Так, тепе́р зв'язо́к чудо́вий. Які́ у вас нови́ни? = Yes, the connection is wonderful now. What is your news?
  - id: 1
    say: Я поверну́вся пі́зно й не відкрива́в повідо́млення.
    en: I got back late and didn't open my messages.
    ask: What is his excuse?
    right: He got back late
    wrong:
      - He got up late
      - He got back early
      - He got up early
    why: Поверну́вся is "got back", and пі́зно is "late".
  - id: 2
    say: У нас ці́лий мі́сяць було́ хма́рно.
    en: It was cloudy here all month.
    ask: What was the weather like?
    right: Cloudy all month
    wrong:
      - Cold all month
      - Cloudy all week
      - Cold all week
    why: Ці́лий мі́сяць is "the whole month", and хма́рно is "cloudy".
  - id: 3
    tiles: (Ми) отри́мали твій лист, але́ ще не відкрива́ли.
    en: We got your letter, but haven't opened it yet. (informal)
    extra: [отри́мували, відкрива́в]
    also:
      - Твій лист (ми) отри́мали, але́ ще не відкрива́ли.
    why: It came once, so it is отри́мали. Ukrainian leaves "it" unsaid.
  - id: 4
    tiles: <Уночі́ ~ було́> мі́нус три гра́дуси.
    en: It was minus three degrees in the night.
    extra: [був, гра́дусів]
    also:
      - (Було́ мі́нус три гра́дуси|Мі́нус три гра́дуси було́) вночі́.
    why: A temperature in the past takes було́, and три takes гра́дуси.
    grammar: numbers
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
  - id: 12
    type: (Ви́бачте|Проба́чте|Перепро́шую), (я) <вас ~ не чу́ю>. <Тут ~ пога́ний зв'язо́к>.
    en: Sorry, I can't hear you. The connection is bad here. (polite)
    also:
      - (Ви́бачте|Проба́чте|Перепро́шую), ((я) <вас ~ не чу́ю>|вас не (чу́ти|чу́тно)). (Тут зв'язо́к пога́ний|Зв'язо́к тут пога́ний|Зв'язо́к пога́ний тут|Тут пога́ний зв'язо́к).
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
  - id: 14
    type: <Пого́да ~ була́> (пога́на|пога́ною), (тому́|і|тож|і тому́) ми ви́рішили (поверну́тися|верну́тися|поверта́тися).
    en: The weather was bad, so we decided to come back.
    also:
      - Була́ пога́на пого́да, (тому́|і|тож|і тому́) ми ви́рішили (поверну́тися|верну́тися|поверта́тися).
    why: Пого́да is feminine, and both була́ and пога́на agree with it. Ви́рішили takes the dictionary form.
    mistakes:
      Пого́да було́ пога́но, тому́ ми ви́рішили поверну́тися: Here there is a subject, пого́да, so use the feminine була́ пога́на.
  - dialogue: The news
    lines:
      - Окса́на> В О́лі в кла́сі нови́й у́чень, і вона́ розка́зує ті́льки про ньо́го. = There is a new boy in Olia's class, and he is all she talks about.
      - Васи́ль> Зо́всім доро́сла ста́ла! = She has become quite the grown-up!
      - Іри́на> Неда́вно дзвони́ла бабу́ся. Вона́ пита́ла про те́бе. = Grandma rang recently. She was asking about you.
      - Том> Я написа́в їй листа́ мину́лого ти́жня. = I wrote her a letter last week.
      - Окса́на> Вона́ вже чита́ла його́ всім сусі́дам. На́віть пла́кала. = She has already read it to all the neighbours. She even cried.
      - Том> Чому́? Там було́ ^бага́то помило́к? = Why? Were there a lot of mistakes in it?
      - Окса́на> Ні, ти написа́в, що суму́єш за не́ю. = No, you wrote that you miss her.
      - Том> Це пра́вда. І за ва́ми теж. Обійма́ю всіх! = It is true. And I miss you too. Hugs to everyone!
      - Васи́ль> До зв'язку́, То́ме! = Speak soon, Tom!
  - id: 8
    tiles: Діду́сь розка́зував нови́ни й смія́вся.
    en: Grandpa was telling the news and laughing.
    extra: [розка́зувала, смія́лася]
    also:
      - Діду́сь смія́вся й розка́зував нови́ни.
    why: Діду́сь is a man, so both pasts have -в.
  - id: 9
    tiles: У кінці́ листа́ Том написа́в, що коха́є Окса́ну.
    en: At the end of the letter Tom wrote that he loves Oksana.
    extra: [кіне́ць, Окса́ні]
    also:
      - Том <написа́в ~ у кінці́ листа́>, що коха́є Окса́ну.
    why: Кіне́ць loses its е in the locative, and коха́є takes a direct object.
  - id: 7
    fill: Бабу́ся лю́бить _отри́мувати_ листи́.
    en: Grandma loves getting letters.
    wrong:
      отри́мати: Отри́мати is one time. What she loves in general takes отри́мувати.
      відкрива́ти: Відкрива́ти is "to open".
      розка́зувати: Розка́зувати is "to tell".
    why: What someone loves doing is an activity, so the verb is отри́мувати.
  - id: 11
    dictation: Ви́бачте, я забу́в.
    en: Sorry, I forgot.
    why: The final в of забу́в sounds close to an English "w". A woman says забу́ла.
  - id: 16
    type: (Я) (що́йно|ті́льки що) (закі́нчив|закі́нчила|заверши́в|заверши́ла) важли́вий проє́кт.
    en: I have just finished an important project.
    also:
      - Що́йно я (закі́нчив|закі́нчила) важли́вий проє́кт.
    why: Що́йно with the past is "have just".
  - id: 6
    say: f> Діду́сь ка́же, що суму́є за ва́ми.
    en: Grandpa says that he misses you.
    ask: What is the message?
    right: Grandpa misses you
    wrong:
      - Grandma misses you
      - Grandpa sends a hug
      - Grandma sends a hug
    why: Суму́є за ва́ми is "misses you", and діду́сь is Grandpa.
  - id: 15
    type: (Ми) <(суму́ємо|скуча́ємо|ску́чили) ~ за ва́ми>. (Обійма́ємо|Обніма́ємо) й цілу́ємо!
    en: We miss you. Hugs and kisses from us! (polite)
    also:
      - ((Ми) <суму́ємо ~ за ва́ми>|(Ми) суму́ємо (без|по) вас|Нам вас (браку́є|не вистача́є)). (Обійма́ємо (|вас) і цілу́ємо (|вас)|Цілу́ємо (|вас) й обійма́ємо (|вас))!
      - (Ми) <(скуча́ємо|ску́чили) ~ за ва́ми>. (Обійма́ємо й цілу́ємо|Цілу́ємо й обійма́ємо) (|вас)!
    why: The person missed is за ва́ми. "From us" needs no words, as the ending -ємо says it.
    mistakes:
      Ми суму́ємо вас. Обійма́ємо й цілу́ємо: Сумува́ти takes no direct object. Say за ва́ми.
    grammar: first-conjugation
