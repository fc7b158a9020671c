title: "Review: one of the family"
situation: On Tom's last evening the whole family gathers at one table, and nobody needs to speak English.
grammar: wishes
review: true
steps:
  - dialogue: Everyone is here
    lines:
      - Том> Па́ні Га́нно, па́не Пе́тре, захо́дьте! З Нови́м ро́ком! Як ви почува́єтеся пі́сля доро́ги? = Hanna, Petro, come in! Happy New Year! How are you feeling after the journey?
      - Га́нна> Чудо́во, на́віть зато́рів не було́! Ми приї́хали, щоб поба́чити нарече́них. Коли́ весі́лля? = Wonderful, there weren't even any traffic jams! We have come to see the engaged couple. When is the wedding?
      - Окса́на> Ми одру́жимося влі́тку. Хо́чемо святкува́ти у вас у саду́, якщо́ ви зго́дні. = We will get married in the summer. We want to celebrate in your orchard, if you agree.
      - Петро́> Звича́йно, зго́дні! А батьки́ з Кана́ди приї́дуть? = Of course we agree! And will your parents come from Canada?
      - Том> Обов'язко́во. Ві́за їм не потрі́бна, а ма́ма вже вивча́є алфаві́т. = Definitely. They don't need a visa, and Mum is already learning the alphabet.
      - Іри́на> Сіда́йте всі, бо борщ бу́де холо́дний! = Sit down, everyone, or the borshch will be cold!
  - id: 1
    say: f> Ми одру́жимося в че́рвні, а по́тім пої́демо на о́стрів.
    en: We will get married in June, and then go to an island.
    ask: What is the plan?
    right: A June wedding, then an island
    wrong:
      - A July wedding, then an island
      - A June wedding, then a lake
      - A July wedding, then a lake
    why: Both are single events, so both verbs are perfective futures.
    grammar: future
  - id: 2
    meaning: f> Ми прийшли́, щоб поговори́ти з нарече́ною.
    en: We have come to talk to the bride.
    wrong:
      - We will come to talk to the bride.
      - We have come to talk to the groom.
      - We will come to talk to the groom.
    why: Щоб with an infinitive gives the purpose, and -ою shows that it is the woman.
    grammar: linking
  - id: 3
    fill: З Нови́м _ро́ком_, бабу́сю!
    en: Happy New Year, Grandma!
    wrong:
      рік: After з the holiday needs the instrumental.
      ро́ку: Ро́ку is the genitive, as in пора́ ро́ку.
      рока́ми: Рока́ми is plural, and there is only one new year.
    why: Holiday greetings are з with the instrumental.
    culture: christmas
  - id: 4
    fill: Ми хо́чемо, щоб уся́ роди́на _була́_ ра́зом.
    en: We want the whole family to be together.
    wrong:
      бу́де: Щоб is never followed by the future.
      бу́ти: With a new subject, щоб needs a past form.
      був: Був is masculine, and роди́на is feminine.
    why: After щоб comes a past form, and it agrees with роди́на.
    grammar: linking
  - id: 5
    tiles: <Мої́ батьки́ ~ приї́дуть ~ на весі́лля>.
    also:
      - <Батьки́ (|мої́) ~ приї́дуть ~ на весі́лля>.
    en: My parents will come to the wedding.
    extra: [приї́хали, бу́дуть]
    why: One visit in the future is the perfective приї́дуть.
    grammar: future
  - id: 6
    type: (Ми) <одру́жимося ~ (влі́тку|лі́том)>, а по́тім пої́демо (в Карпа́ти|до Карпа́т).
    also:
      - ((Улі́тку|Лі́том) ми (одру́жимося|поберемо́ся)|(Ми) (одру́жимося|поберемо́ся) (влі́тку|лі́том)), (а|і) (по́тім|тоді́) (ми) пої́демо (в Карпа́ти|до Карпа́т).
    en: We will get married in the summer, and then go to the Carpathians.
    why: Одружи́тися is perfective, so одру́жимося is already the future.
    grammar: future
    mistakes:
      Ми бу́демо одружи́тися влі́тку, а по́тім пої́демо в Карпа́ти: A perfective never follows бу́демо. Say одру́жимося.
  - dialogue: The last toast
    lines:
      - Васи́ль> То́ме, за́втра ти поверта́єшся в Кана́ду. Скажи́ тост! = Tom, you go back to Canada tomorrow. Make a toast!
      - Том> Дорога́ роди́но! У се́рпні я ті́льки мовча́в і їв. Тепе́р я мо́жу сказа́ти, як я вас люблю́. = My dear family! In August I just kept quiet and ate. Now I can say how much I love you.
      - Том> Я вдя́чний вам за ко́жен день. Хай бу́де мир, і хай усі́ бу́дуть здоро́ві. За вас! = I am grateful to you for every day. May there be peace, and may everyone be well. To you!
      - Петро́> Бу́дьмо! Це найкра́щий тост, яки́й я чув. = Cheers! That is the best toast I have heard.
      - Га́нна> Ти вже не гість, ти наш ону́к. І я тобі́ не па́ні Га́нна, а бабу́ся. = You are not a guest any more, you are our grandson. And no more formality. To you I am Grandma.
      - Том> Дя́кую, бабу́сю. Бережі́ть себе́. Я приї́ду на Вели́кдень! = Thank you, Grandma. Take care of yourself. I will come for Easter!
      - Га́нна> Приїжджа́й. Щасли́вої доро́ги! І візьми́ варе́ники в по́їзд. = Do come. Have a good journey! And take some varenyky for the train.
  - id: 7
    say: Я вже забронюва́в квито́к і сподіва́юся поверну́тися навесні́.
    en: I have already booked a ticket, and I hope to come back in the spring.
    ask: What does he say?
    right: He has a ticket, and hopes to return in spring
    wrong:
      - He has a visa, and hopes to return in spring
      - He has a ticket, and hopes to return in autumn
      - He has a visa, and hopes to return in autumn
    why: Забронюва́в is done already, and навесні́ is "in the spring".
    grammar: aspect
  - id: 8
    meaning: f> Ти вже не інозе́мець, ти наш син.
    en: You are not a foreigner any more, you are our son.
    wrong:
      - You are not a guest any more, you are our son.
      - You are not a foreigner any more, you are our friend.
      - You are not a guest any more, you are our friend.
    why: Вже не means "not any more".
    grammar: negation
  - id: 9
    listen: f> Щасли́вої доро́ги й до зу́стрічі!
    en: Have a good journey, and see you!
    wrong:
      - Щасли́вого Різдва́ й до зу́стрічі!
      - Щасли́вої доро́ги й до поба́чення!
      - Щасли́вого Різдва́ й до поба́чення!
    why: The wish is in the genitive because бажа́ю is understood.
    culture: long-goodbyes
  - id: 10
    fill: Хай усі́ _бу́дуть_ здоро́ві!
    en: May everyone be well!
    wrong:
      бу́де: Бу́де is singular, and усі́ is plural.
      були́: The past form goes with щоб, not with хай.
    why: Хай takes an ordinary future form, here the plural to match усі́.
  - id: 11
    tiles: Я вдя́чний вам за ко́жен уро́к.
    also:
      - (Я) <вдя́чний ~ вам ~ за ко́жен уро́к>.
      - За ко́жен уро́к я <вдя́чний ~ вам>.
    en: I am grateful to you for every lesson. (a man speaking)
    extra: [вас, для]
    why: As with дя́кую, the person is in the dative and the reason follows за.
    grammar: dative
  - id: 12
    tiles: Бажа́ю вам ми́ру й любо́ві!
    also:
      - Бажа́ю вам любо́ві і ми́ру!
      - Ми́ру і любо́ві <вам ~ бажа́ю>!
      - Вам бажа́ю ми́ру і любо́ві!
      - Ми́ру вам і любо́ві!
      - Бажа́ю (ми́ру і любо́ві|любо́ві і ми́ру) (вам)!
      - Ми́ру і любо́ві вам!
    en: I wish you peace and love! (polite)
    extra: [ми́ром, вас]
    why: Everything that you wish goes into the genitive.
  - id: 13
    type: (Я) хо́чу сказа́ти тост. За на́шу (роди́ну|сім'ю́)!
    also:
      - (Я) хо́чу (сказа́ти|ви́голосити|підня́ти|запропонува́ти) тост. За на́шу (роди́ну|сім'ю́)!
    en: I want to make a toast. To our family!
    why: A toast is за with the accusative. This time Tom can say на́шу.
    culture: toasts
    mistakes:
      Я хо́чу сказа́ти тост. За на́ша роди́на: After за both words take the accusative, на́шу роди́ну.
  - id: 14
    type: Щи́ро дя́кую (вам) за все! (Я) бу́ду сумува́ти.
    also:
      - (Щи́ро дя́кую|Ду́же дя́кую|Вели́ке спаси́бі) (|вам|тобі́) за все! (Я) (бу́ду (сумува́ти|скуча́ти)|сумува́тиму) (|за ва́ми|за тобо́ю).
      - (Щи́ро дя́кую|Ду́же дя́кую|Вели́ке спаси́бі) (|вам|тобі́) за все! (Я) бу́ду (за ва́ми|за тобо́ю) сумува́ти.
    en: Thank you so much for everything! I will miss you.
    why: You thank someone за something. Бу́ду сумува́ти needs no "you".
    grammar: politeness
  - id: 16
    say: f> Алло́, То́ме! Як спра́ви? Ти вже в аеропорту́?
    en: Hello, Tom! How are you? Are you at the airport yet?
    ask: What could you answer?
    right: Норма́льно, чека́ю на літа́к.
    wrong:
      - Навза́єм, чека́ю на літа́к.
    why: Як спра́ви is answered with норма́льно. Навза́єм only returns a wish or a compliment.
    grammar: politeness
  - id: 15
    type: Рані́ше я мовча́в, а тепе́р (|я) говорю́ украї́нською!
    also:
      - (Рані́ше (я)|Я рані́ше|Коли́сь я) (мовча́в|мовча́ла), (а|але́) (тепе́р|за́раз) (я) (говорю́|розмовля́ю) (украї́нською|украї́нською мо́вою|по-украї́нськи)!
    en: I used to keep quiet, and now I speak Ukrainian!
    why: Украї́нською, one of your very first words, was an instrumental all along. And now the sentence is true.
    grammar: instrumental
