title: "Review: one of the family"
situation: On Tom's last evening the whole family gathers at one table, and nobody needs to speak English.
grammar: wishes
review: true
steps:
  - dialogue: Everyone is here
    lines:
      - Том> Па́ні Га́нно, па́не Пе́тре, захо́дьте! З Нови́м ро́ком! Як ви почува́єтеся пі́сля доро́ги? = Hanna, Petro, come in! Happy New Year! How are you feeling after the journey?
      - Га́нна> Чудо́во! Ми приї́хали, щоб поба́чити нарече́них. Коли́ весі́лля? = Wonderful! We have come to see the engaged couple. When is the wedding?
      - Окса́на> Ми одру́жимося влі́тку. Хо́чемо святкува́ти у вас у саду́, якщо́ ви зго́дні. = We will get married in the summer. We want to celebrate in your orchard, if you agree.
      - Петро́> Звича́йно, зго́дні! А батьки́ з Кана́ди приї́дуть? = Of course we agree! And will your parents come from Canada?
      - Том> Обов'язко́во. Ма́ма вже вивча́є алфаві́т. = Definitely. Mum is already learning the alphabet.
      - Іри́на> Сіда́йте всі, бо борщ бу́де холо́дний! = Sit down, everyone, or the borshch will be cold!
  - id: 1
    say: f> Ми одру́жимося влі́тку й бу́демо святкува́ти в саду́.
    en: We will get married in the summer and celebrate in the orchard.
    ask: When and where is the wedding?
    right: In summer, in the orchard
    wrong: ["In spring, in the orchard", "In summer, in Canada"]
    why: Одру́жимося is one event, so it is perfective. The celebrating will go on, so it takes бу́демо.
    grammar: future
  - id: 2
    meaning: f> Ми приї́хали, щоб поба́чити нарече́них.
    en: We have come to see the engaged couple.
    wrong: [We will come to see the engaged couple., We have come because we saw the bride., We want the engaged couple to see us.]
    why: Щоб with an infinitive gives the purpose, and the plural нарече́ні means both of them.
    grammar: linking
  - id: 3
    fill: З Нови́м _ро́ком_, бабу́сю!
    en: Happy New Year, Grandma!
    wrong:
      рік: After з the holiday needs the instrumental.
      ро́ку: Ро́ку is the genitive, as in пора́ ро́ку.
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
    type: (Ми) <(одру́жимося|одру́жимось) ~ (влі́тку|лі́том)>.
    also:
      - (Улі́тку|Лі́том) ми (одру́жимося|одру́жимось).
      - (Ми) (поберемо́ся|бу́демо одру́жуватися) влі́тку.
      - (Улі́тку|Лі́том) (ми) поберемо́ся.
    en: We will get married in the summer.
    why: Одружи́тися is perfective, so одру́жимося is already the future.
    grammar: future
    mistakes:
      Ми бу́демо одружи́тися влі́тку: A perfective never follows бу́демо. Say одру́жимося.
  - dialogue: The last toast
    lines:
      - Васи́ль> То́ме, за́втра ти ї́деш. Скажи́ тост! = Tom, you leave tomorrow. Make a toast!
      - Том> Дорога́ роди́но! У се́рпні я ті́льки мовча́в і їв. Тепе́р я мо́жу сказа́ти, як я вас люблю́. = My dear family! In August I just kept quiet and ate. Now I can say how much I love you.
      - Том> Я вдя́чний вам за ко́жен день. Хай бу́де мир, і хай усі́ бу́дуть здоро́ві. За вас! = I am grateful to you for every day. May there be peace, and may everyone be well. To you!
      - Петро́> Бу́дьмо! Це найкра́щий тост, яки́й я чув. = Cheers! That is the best toast I have heard.
      - Га́нна> Ти вже не гість, ти наш ону́к. І я тобі́ не па́ні Га́нна, а бабу́ся. = You are not a guest any more, you are our grandson. And I am not Mrs Hanna to you, but Grandma.
      - Том> Дя́кую, бабу́сю. Бережі́ть себе́. Я приї́ду на Вели́кдень! = Thank you, Grandma. Take care of yourself. I will come for Easter!
      - Га́нна> Приїжджа́й. Щасли́вої доро́ги! І візьми́ варе́ники в по́їзд. = Do come. Have a good journey! And take some varenyky for the train.
  - id: 7
    say: У се́рпні я ті́льки мовча́в і їв.
    en: In August I just kept quiet and ate.
    ask: What did Tom do at the table in August?
    right: He ate in silence
    wrong: [He talked and ate, He made toasts]
    why: Мовча́в is the past of мовча́ти, and їв is the past of ї́сти.
    grammar: past
  - id: 8
    meaning: f> Ти вже не гість, ти наш ону́к.
    en: You are not a guest any more, you are our grandson.
    wrong: ["You are still a guest, not our grandson.", "You are not a guest any more, you are our son.", "You are our grandson's guest."]
    why: Вже не means "not any more".
    grammar: negation
  - id: 9
    listen: f> Щасли́вої доро́ги!
    en: Have a good journey!
    wrong: [Щасли́вого Різдва́!, Щасли́вого Ново́го ро́ку!]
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
    tiles: Я <вдя́чний ~ вам> за ко́жен день.
    also:
      - (Я) <вдя́чний ~ вам ~ за ко́жен день>.
      - За ко́жен день я <вдя́чний ~ вам>.
    en: I am grateful to you for every day. (a man speaking)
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
    type: За на́шу (роди́ну|сім'ю́)! Бу́дьмо!
    en: To our family! Cheers!
    why: A toast is за with the accusative. This time Tom can say на́шу.
    culture: toasts
    mistakes:
      За на́ша роди́на! Бу́дьмо: After за both words take the accusative, на́шу роди́ну.
  - id: 14
    type: Дя́кую (вам) за все!
    also:
      - (Я) <(дя́кую|ду́же дя́кую) ~ (вам|тобі́)> за все!
      - (Дя́кую|Ду́же дя́кую|Спаси́бі) (|вам|тобі́) за все!
      - За все (|вам|тобі́) дя́кую!
      - (Дя́куємо|Щи́ро дя́кую) (|вам|тобі́) за все!
      - (Я) (|ду́же) дя́кую за все (вам)!
    en: Thank you for everything!
    why: You thank someone за something, and все is "everything".
    grammar: politeness
  - id: 15
    type: (Я) <(говорю́|розмовля́ю) ~ украї́нською>!
    also:
      - (Я) (говорю́|розмовля́ю) (украї́нською мо́вою|по-украї́нськи|по-украї́нському)!
      - (Я) (вмі́ю|умі́ю|мо́жу) (говори́ти|розмовля́ти) украї́нською!
      - (Я) володі́ю украї́нською (мо́вою)!
    en: I speak Ukrainian!
    why: Украї́нською, one of your very first words, was an instrumental all along. And now the sentence is true.
    grammar: instrumental
