title: Please and sorry
situation: Tom squeezes through a crowded café, treads on a foot and still gets his tea.
grammar: politeness
steps:
  - words: [vybachyty, pereproshuiu, nichoho]
  - pattern: Sorry and excuse me
    text: Say **ви́бач** to someone you call ти, and ви́бач**те** to someone you call ви. Both mean "sorry" or "excuse me". **Перепро́шую** suits anyone, and is handy for getting attention.
    examples:
      - Ви́бач! = Sorry! (to a friend)
      - Ви́бачте! — Нічо́го. = Sorry! — That's all right.
      - Перепро́шую, де ка́са? = Excuse me, where is the till?
  - id: 1
    meaning: Перепро́шую, де вхід?
    en: Excuse me, where is the entrance?
    wrong: ["Excuse me, where is the exit?", "Excuse me, is this the entrance?", "Excuse me, is this the exit?"]
    why: Перепро́шую stops a stranger politely before you ask.
  - id: 2
    say: Ви́бачте!
    en: Sorry!
    ask: A stranger says this to you. What do you answer?
    right: Нічо́го.
    wrong:
      Чудо́во.: Чудо́во, "great", is no answer to an apology.
    why: Ви́бачте is an apology. Нічо́го is "nothing", as in "it's nothing".
    culture: please-and-thanks
  - id: 3
    fill: _Ви́бачте_, це по́шта?
    en: Excuse me, is this the post office? (to a stranger)
    wrong:
      Ви́бач: Ви́бач is for someone you call ти.
    why: A stranger is ви, so the word ends in -те.
    grammar: ty-vy
  - words: [bud-laska, duzhe, mozhna, zvychaino, harazd]
  - pattern: One word asks permission
    text: Say **Мо́жна?** at a door or beside an empty chair, and it means "May I?" Add **будь ла́ска** to ask for something. The same будь ла́ска answers a thank-you.
    examples:
      - Мо́жна? — Так, мо́жна. = May I? — Yes, you may.
      - Мо́жна ^меню́, будь ла́ска? = May I have the menu, please?
      - Ду́же дя́кую! — Будь ла́ска. = Thank you very much! — You're welcome.
  - dialogue: A crowded café
    lines:
      - Том> Перепро́шую… Ви́бачте! = Excuse me… Sorry!
      - Оле́на> Нічо́го, нічо́го. = That's quite all right.
      - Том> Це ви! До́брий день! Мо́жна? = It's you! Hello! May I?
      - Оле́на> Звича́йно. Ось меню́. = Of course. Here is the menu.
      - Том> Ду́же дя́кую! = Thank you very much!
      - Оле́на> Будь ла́ска. Чай? = You're welcome. Tea?
      - Том> Гара́зд, чай. = All right, tea.
  - id: 4
    meaning: Це ви! До́брий день! Мо́жна?
    en: It's you! Hello! May I?
    wrong: [It's you! Hello! Tea?]
    why: Це ви is "it's you". Beside an empty chair, мо́жна asks whether you may sit down.
  - id: 5
    say: f> Ось ви́хід! Ду́же дя́кую!
    en: Here is the exit! Thank you very much!
    ask: What do you answer?
    right: Будь ла́ска.
    wrong:
      Перепро́шую.: Перепро́шую is "excuse me", and she has only thanked you.
    why: After a thank-you, будь ла́ска means "you're welcome".
    culture: please-and-thanks
  - id: 6
    listen: Гара́зд, до зу́стрічі!
    en: All right, see you!
    wrong: ["Звича́йно, до зу́стрічі!", "Гара́зд, до поба́чення!", "Звича́йно, до поба́чення!"]
    why: Гара́зд agrees to a plan, like "OK".
  - id: 7
    tiles: Мо́жна ^меню́, будь ла́ска?
    also:
      - Мо́жна, будь ла́ска, меню́?
      - Будь ла́ска, мо́жна меню́?
      - Меню́ мо́жна, будь ла́ска?
      - Будь ла́ска, меню́ мо́жна?
    en: May I have the menu, please?
    extra: [ду́же, гара́зд]
    why: Мо́жна and the thing that you want make a whole request, with no "I" or "have".
  - id: 8
    tiles: Це ду́же до́бре.
    also:
      - Ду́же до́бре.
    en: That is very good.
    extra: [пога́но, мо́жна]
    why: Ду́же goes before the word that it strengthens.
    grammar: no-to-be
  - id: 9
    type: Чай, (будь ла́ска|про́шу).
    also:
      - (Будь ла́ска|Про́шу), чай.
      - Ча́ю, будь ла́ска.
      - (Будь ла́ска|Про́шу), ча́ю.
      - (Мо́жна|Мені́) (чай|ча́ю), будь ла́ска.
      - (Мо́жна|Мені́), будь ла́ска, (чай|ча́ю).
    en: Tea, please.
    why: Name the thing and add будь ла́ска, which is always two words.
  - id: 10
    type: (Ду́же|Щи́ро|Кра́сно) (|вам|тобі́) дя́кую!
    also:
      - (Ду́же|Щи́ро) дя́кую (вам|тобі́)!
      - Дя́кую (|вам|тобі́) ду́же!
      - Вели́ке спаси́бі!
      - Я (|вам|тобі́) (ду́же|щи́ро) дя́кую!
      - Дя́кую (|вам|тобі́) (щи́ро|кра́сно)!
      - (Ду́же|Щи́ро) (|вам|тобі́) (вдя́чний|вдя́чна)!
      - (Вели́ке|Щи́ре) (|вам|тобі́) спаси́бі!
    en: Thank you very much!
    why: Ду́же дя́кую is "very I thank", so no word is needed for "much".
  - id: 11
    dictation: Так, звича́йно.
    en: Yes, of course.
    why: Звича́йно has й after the stressed а, so its middle rhymes with чай.
  - id: 13
    type: Нічо́го.
    also:
      - Нічо́го страшно́го.
      - Це нічо́го.
      - (Все|Усе́) (гара́зд|до́бре).
      - Пусте́.
      - (Нічо́го,|Та) нічо́го.
      - Нічо́го, (все|усе́) (гара́зд|до́бре).
      - (Все|Усе́) норма́льно.
      - Не стра́шно.
    en: That's all right. (answering an apology)
    why: One word does it. Нічо́го is said as it is spelt, with a breathy г.
    mistakes:
      Будь ла́ска: Будь ла́ска answers a thank-you. The usual answer to an apology is нічо́го.
  - id: 14
    tiles: (Суп і сік|Сік і суп), будь ла́ска.
    also:
      - Будь ла́ска, (суп і сік|сік і суп).
    en: Soup and juice, please.
    extra: [сіль, гара́зд]
    why: Join what you want with і, and add будь ла́ска.
  - id: 12
    type: (Перепро́шую|Ви́бачте|Проба́чте|Дару́йте), <де ~ (туале́т|вбира́льня)>?
    also:
      - Де (|тут) туале́т, (ви́бачте|перепро́шую)?
      - (Ви́бачте|Перепро́шую|Проба́чте|Дару́йте), (|а|скажі́ть, будь ла́ска,) де (|тут|у вас) (туале́т|вбира́льня)?
      - (Ви́бачте|Проба́чте), будь ла́ска, де (|тут) туале́т?
    en: Excuse me, where is the toilet? (to a stranger)
    why: Either перепро́шую or ви́бачте opens a question to a stranger.
    mistakes:
      Ви́бач, де туале́т: Ви́бач goes with ти. A stranger gets ви́бачте.
