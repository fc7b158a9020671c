title: Did you get my message?
situation: Oksana has been on duty all night, and Tom wonders why she has not answered.
grammar: past
steps:
  - words: [lyst, povidomlennia, napysaty, shchoino]
  - pattern: Was writing, or wrote it?
    text: "**Писа́в** tells of the activity, and **написа́в** tells that the thing got written. The person you write to is in the dative. As an object, лист often takes -а: написа́ти лист**а́**."
    examples:
      - Я писа́в ці́лий ве́чір. = I was writing all evening.
      - Я що́йно написа́в тобі́ листа́. = I have just written you a letter.
  - id: 1
    meaning: f> Я що́йно написа́ла йому́ повідо́млення.
    en: I have just written him a message.
    wrong:
      - I have just written her a message.
      - I have just written him a letter.
      - I have just written her a letter.
    why: Що́йно with the past is "have just". Йому́ is the person she wrote to.
  - id: 2
    fill: Окса́на _написа́ла_ мені́ повідо́млення.
    en: Oksana has written me a message.
    wrong:
      написа́в: Написа́в is for a man.
      написа́ло: The verb agrees with Окса́на, not with повідо́млення.
      написа́ли: Написа́ли is for several people.
    why: Окса́на wrote it, so the past ends in -ла.
  - id: 3
    fill: Я ці́лу ніч _писа́в_ цей лист.
    en: I was writing this letter all night.
    wrong:
      написа́в: Написа́в is the result. With a length of time you need the activity.
    why: Ці́лу ніч says how long the activity went on, so the verb is писа́в.
  - id: 4
    tiles: (Ти) <^написа́в ~ ма́мі> листа́?
    en: Have you written Mum a letter? (informal, to a man)
    extra: [ма́му, написа́ла]
    also:
      - (Ти) (написа́в листа́ ма́мі|ма́мі листа́ написа́в|листа́ ма́мі написа́в)?
    why: You are asking whether it got written, so the verb is написа́в. Mum gets it, so she is ма́мі.
  - id: 8
    type: (Дя́кую|Спаси́бі) за (твоє́|ва́ше) повідо́млення.
    en: Thank you for your message.
    also:
      - (Я) дя́кую (|тобі́|вам) за повідо́млення.
      - (Дя́кую|Спаси́бі) (тобі́/вам) за (твоє́/ва́ше) повідо́млення.
      - Спаси́бі (|тобі́|вам) за повідо́млення.
    why: Thanks "for" something is за with the accusative, which here looks like the dictionary form.
    mistakes:
      Дя́кую для повідо́млення: Для is for who gets something. Thanks takes за.
    grammar: accusative
  - words: [otrymuvaty, otrymaty, vidkryvaty]
  - pattern: The same with getting
    text: '**Отри́мував** is "used to get" or "kept getting", and **отри́мав** is "got it", once. Only отри́мувати has a present, отри́мую. Відкрива́ти is of the first kind too. Ще не відкрива́в says that you have not so much as opened something.'
    examples:
      - Рані́ше я ча́сто отри́мував листи́. = I often used to get letters.
      - f> Я отри́мала лист, але́ ще не відкрива́ла. = I got the letter, but haven't opened it yet.
  - id: 5
    listen: Я люблю́ отри́мувати листи́.
    en: I love getting letters.
    wrong:
      - Я люблю́ відкрива́ти листи́.
      - Я люблю́ отри́мувати подару́нки.
      - Я люблю́ відкрива́ти подару́нки.
    why: What you love doing in general takes отри́мувати. The plural листи́ is stressed on its ending.
    grammar: plurals
  - id: 6
    fill: Я що́йно _отри́мав_ твоє́ ві́део.
    en: I have just got your video.
    wrong:
      отри́мував: Отри́мував is "used to get". This happened once, a moment ago.
    why: It arrived once, just now, so the verb is отри́мав.
  - id: 9
    tiles: (Я) <рі́дко ~ відкрива́ю> листи́ на планше́ті.
    en: I rarely open emails on my tablet.
    extra: [відкрива́в, планше́т]
    also:
      - На планше́ті я рі́дко відкрива́ю листи́.
      - Листи́ я рі́дко відкрива́ю на планше́ті.
      - (Я) рі́дко відкрива́ю на планше́ті листи́.
      - (Я) відкрива́ю листи́ на планше́ті рі́дко.
    why: Лист is an email as well as a letter on paper.
    grammar: first-conjugation
  - id: 12
    type: (Ми) що́йно (отри́мали|оде́ржали) (лист|листа́) з університе́ту.
    en: We have just got a letter from the university.
    also:
      - (Що́йно ми|Ми ті́льки що) (отри́мали|оде́ржали) (лист|листа́) (з|від) університе́ту.
      - (Ми) що́йно отри́мали ((лист|листа́) від університе́ту|з університе́ту (лист|листа́)).
    why: It came once, so the verb is отри́мали. Що́йно stands before it.
    mistakes:
      Ми що́йно отри́мували лист з університе́ту: Отри́мували is "used to get". One letter that has come takes отри́мали.
  - dialogue: Seventeen messages
    lines:
      - Том> Окса́но, наре́шті! Ти ^отри́мала моє́ повідо́млення? = Oksana, at last! Did you get my message?
      - Окса́на> Яке́ са́ме? Я отри́мала сімна́дцять. = Which one exactly? I got seventeen.
      - Том> Я писа́в тобі́ ці́лу ніч, а ти не відповіда́ла. = I was messaging you all night, and you weren't answering.
      - Окса́на> Ви́бач, я що́йно поверну́лася з ліка́рні. Я їх ще не відкрива́ла. = Sorry, I have just got back from the hospital. I haven't opened them yet.
      - Том> Сла́ва Бо́гу! Я не знав, що й ду́мати. = Thank God! I didn't know what to think.
      - Окса́на> Усе́ норма́льно. От, відкрива́ю пе́рше. А що ти написа́в? Щось важли́ве? = Everything is fine. There, I am opening the first. So what did you write? Something important?
      - Том> У пе́ршому — «Як спра́ви?» = The first says "How are you?"
      - Окса́на> А да́лі? = And after that?
      - Том> А да́лі я про́сто пита́в, чому́ ти не відповіда́єш. = After that I just kept asking why you weren't answering.
  - id: 7
    say: f> Твій лист я отри́мала, але́ повідо́млення ще не відкрива́ла.
    en: I got your letter, but I haven't opened the message yet.
    ask: What has she not opened?
    right: The message
    wrong:
      - The letter
    why: Ще не відкрива́ла stands with повідо́млення, after але́.
  - id: 15
    type: Ма́ма (пита́ла|запи́тувала|спита́ла|запита́ла), що ти (написа́в|написа́ла).
    en: Mum was asking what you wrote. (informal)
    also:
      - Ма́ма (пита́ла|запи́тувала), що ти (писа́в|писа́ла).
    why: She wants to know what got written, so the verb is написа́в or написа́ла.
  - id: 11
    say: f> Я написа́ла вам учо́ра. Ви ^ба́чили?
    en: I wrote to you yesterday. Did you see it?
    ask: What do you reply?
    right: Ні, я нічо́го не отри́мав.
    wrong:
      - Ні, я нічо́го не загуби́в.
      - Ні, я нічо́го не замо́вив.
    why: She wrote, so what matters is whether you got it. A woman would say отри́мала.
  - id: 10
    type: Я <(написа́в|написа́ла) ~ (дире́ктору|дире́кторові)>, (але́|а|та) він не відповіда́є.
    en: I wrote to the director, but he isn't answering.
    also:
      - (Написа́в|Написа́ла|Я писа́в|Я писа́ла) (дире́ктору|дире́кторові), (але́|а|та) (він) не відповіда́є.
    why: The message got written, so it is написа́в or написа́ла. "To the director" is the dative, with no preposition.
  - id: 13
    type: Рані́ше (я) (отри́мував|отри́мувала) листи́, а (тепе́р|за́раз) (—|отри́мую|я отри́мую) (ті́льки|лише́) повідо́млення.
    en: I used to get letters, and now only messages.
    also:
      - (Коли́сь я|Я рані́ше|Я коли́сь|Я) (отри́мував|отри́мувала) листи́, (а|але́) (тепе́р|за́раз) (|отри́мую) (ті́льки|лише́) повідо́млення.
    why: '"Used to" is рані́ше with the verb for the activity, отри́мував or отри́мувала.'
    mistakes:
      Рані́ше я отри́мав листи́, а тепе́р ті́льки повідо́млення: Отри́мав is one time. A habit takes отри́мував.
  - id: 14
    dictation: Я що́йно написа́в тобі́.
    en: I have just written to you.
    why: Що́йно begins with щ, and the person you write to is тобі́.
