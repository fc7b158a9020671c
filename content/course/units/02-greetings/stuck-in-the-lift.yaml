title: Stuck in the lift
situation: The lift stops between floors, and Tom has ten minutes with a stranger and a voice on the intercom.
grammar: politeness
steps:
  - words: [oi, nu, aha]
  - id: 1
    meaning: Ой, це не ви́хід!
    en: Oh, this isn't the exit!
    wrong: ["Oh, this isn't the entrance!", "Oh, here is the exit!", "Oh, here is the entrance!"]
    why: Ой slips out at any small shock or mistake.
    grammar: negation
  - id: 2
    listen: Ну, як сім'я́?
    en: So, how is the family?
    wrong: ["Ну, як сестра́?", А як сім'я́?, А як сестра́?]
    why: Ну gets a chat going, like the English "so".
  - id: 3
    fill: Ти ще там? — _Ага́_.
    en: Are you still there? — Yeah.
    wrong:
      Алло́: Алло́ is the hello for the phone.
      Стоп: Стоп is "stop".
    why: Ага́ is the relaxed так, for people you call ти.
  - dialogue: Between two floors
    lines:
      - Том> До́брий ве́чір! Ой! Що це? = Good evening! Oh! What was that?
      - Жі́нка> Ну ось! Алло́! Допоможі́ть, будь ла́ска! = Here we go! Hello! Help, please!
      - Чолові́к> Алло́! Повторі́ть пові́льно. Де ви за́раз? = Hello! Say that again slowly. Where are you now?
      - Жі́нка> Ну, ми тут! Ви́хід зачи́нено! = Well, we're here! The way out is shut!
      - Чолові́к> Ага́, зрозумі́ло. Секу́нду! = Aha, I see. Just a second!
      - Том> Секу́нду? Це чудо́во! = A second? That's great!
      - Жі́нка> Ну, не зо́всім. Ось пі́ца, ось вода́. = Well, not quite. Here is some pizza, and here is some water.
      - Том> Ой, дя́кую! А допомо́га? = Oh, thank you! And what about help?
      - Жі́нка> Ще ра́но. = It's too early for that.
  - id: 4
    say: Алло́! Повторі́ть пові́льно. Де ви за́раз?
    en: Hello! Say that again slowly. Where are you now?
    ask: What does he want to know?
    right: Where you are
    wrong: [Who you are, How you are]
    why: Де ви за́раз asks where you are at this moment.
    grammar: questions
  - id: 5
    say: f> Ой, перепро́шую!
    en: Oops, I beg your pardon!
    ask: What do you answer?
    right: Нічо́го, нічо́го.
    wrong:
      Дя́кую, чудо́во.: That answers як спра́ви, and she is apologising.
    why: Ой and перепро́шую together are an apology, and нічо́го waves it away.
    culture: please-and-thanks
  - id: 6
    tiles: Алло́! Допоможі́ть! Ми тут!
    en: Hello! Help! We are here! (into the intercom)
    extra: [вони́, приві́т]
    why: Алло́ is the hello for an intercom as well as a phone.
  - id: 7
    fill: Ага́, ось допомо́га! _Сюди́_!
    en: Aha, here comes help! Over here!
    wrong:
      Стоп: Стоп would halt them where they are.
      За́раз: За́раз is "just a moment".
    why: Сюди́ calls someone towards you.
  - id: 8
    type: Ну (|що), як (|у те́бе|у вас|твої́|ва́ші) спра́ви?
    also:
      - (Ну|То|Тож|О́тже|Ну що|Ну і), як (спра́ви|ти|ви|життя́)?
      - Ну, як спра́ви (у те́бе|у вас)?
    en: So, how are things?
    why: Ну eases you into the question when there is time to talk.
    culture: how-are-you
  - id: 9
    tiles: Секу́нду, (я) не зо́всім розумі́ю.
    en: Just a second, I don't quite understand.
    extra: [ні, зна́ю]
    why: Не зо́всім is "not quite". Зо́всім не would say that you understand nothing.
    grammar: negation
  - id: 10
    type: (Норма́льно|До́бре|Непога́но), (дя́кую|спаси́бі). А (ви|у вас|ва́ші|ви як|як ви)?
    also:
      - (Дя́кую|Спаси́бі), (|все|усе́) (норма́льно|до́бре|непога́но). А (ви|у вас|ва́ші|ви як|як ви)?
      - ((Все|Усе́) (норма́льно|до́бре|гара́зд)|Я до́бре|Я норма́льно), дя́кую. А (ви|у вас|ви як|як ви)?
    en: Fine, thanks. And you? (polite)
    why: Норма́льно or до́бре answers the question, and а ви hands it back.
    grammar: ty-vy
    mistakes:
      Норма́льно, дя́кую. А ти: Ти is for someone close. A stranger is ви.
  - id: 11
    tiles: Ага́, вже відчи́нено! Обере́жно!
    en: Aha, it's open now! Careful!
    extra: [ще, зачи́нено]
    why: Ага́ also marks the moment when you notice something, and вже says that things have changed.
  - id: 12
    type: Ой, (ви́бачте|перепро́шую|проба́чте|дару́йте)! (Це|То) (|ж) ви?
    also:
      - (О|Ох|Упс), (ви́бачте|перепро́шую|проба́чте)! Це ви?
      - Ой, (ви́бачте|перепро́шую|проба́чте)! Чи це ви?
    en: Oops, sorry! Is that you? (polite)
    why: Ой comes first when you bump into someone in the dark. Ви́бачте is the "sorry" that goes with ви.
    grammar: ty-vy
    mistakes:
      Ой, ви́бач! Це ви: Ви́бач goes with ти. With ви it is ви́бачте.
  - id: 13
    say: f> Ну, на добра́ніч!
    en: Well, good night!
    ask: What do you answer?
    right: До поба́чення!
    wrong:
      До́брий ве́чір!: До́брий ве́чір is a hello, and she is leaving.
    why: Ну often winds a talk up, and на добра́ніч is a goodbye.
    culture: greeting-by-time
  - id: 14
    tiles: Ну, гара́зд. (Па-па́! До зу́стрічі|До зу́стрічі! Па-па́)!
    en: Well, all right. Bye! See you!
    extra: [ой, приві́т]
    why: Ну, гара́зд is how a call to a friend starts to end.
