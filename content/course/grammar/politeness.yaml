title: Polite set phrases
summary: Greetings, thanks and apologies that you can learn whole and use today.
blocks:
  - text: |
      Some phrases come ready-made. You need not know why до́брий день and до́брого ра́нку have different endings, any more than you need to take "goodbye" apart. Learn each as one piece, together with its usual reply.
  - table:
      - You hear | Meaning | You reply
      - До́брий день! | Hello! | До́брий день!
      - Як спра́ви? | How are things? | До́бре, дя́кую.
      - Дя́кую! | Thank you! | Будь ла́ска.
      - Ви́бачте! | Sorry! | Нічо́го.
      - Мо́жна? | May I? | Так, звича́йно.
      - До поба́чення! | Goodbye! | До зу́стрічі!
  - text: |
      A few phrases depend on who is listening. **Приві́т** and **па-па́** are for friends, family and children. A request has a short form for one friend, and a longer one in **-те** or **-іть** for anyone else.
  - table:
      - Meaning | To a friend | Polite
      - Hello | Приві́т | До́брий день
      - Bye | Па-па́ | До поба́чення
      - Sorry | Ви́бач | Ви́бачте
      - Say it again | Повтори́ | Повторі́ть
  - examples:
      - До́брого ра́нку! = Good morning!
      - Повторі́ть, будь ла́ска. = Please say that again.
      - f> Ду́же дя́кую! = Thank you very much!
      - Перепро́шую, де метро́? = Excuse me, where is the metro?
  - text: |
      **Watch out.** До́брий ве́чір greets someone in the evening, while на добра́ніч is only for parting at night. And будь ла́ска is both "please" and "you're welcome".
exercises:
  - id: 1
    fill: _До́брого_ ра́нку!
    en: Good morning!
    wrong:
      До́брий: До́брий goes with день and ве́чір, but not with ра́нку.
      До́бре: До́бре on its own means fine or well.
    why: "The morning greeting is learnt whole: до́брого ра́нку."
  - id: 2
    fill: До́брий _ве́чір_!
    en: Good evening!
    wrong:
      день: До́брий день is the daytime greeting.
      ра́нку: Ра́нку belongs to the morning greeting, до́брого ра́нку.
    why: Ве́чір is evening, and the phrase is a hello, not a goodbye.
  - id: 3
    fill: _Ви́бачте_, де апте́ка?
    en: Excuse me, where is the pharmacy? (polite)
    wrong:
      Ви́бач: Ви́бач is for one friend. A stranger gets the form in -те.
      Дя́кую: Дя́кую means thank you. Save it for the answer.
    why: Ви́бачте is the polite way both to apologise and to stop someone.
  - id: 4
    fill: Ду́же _дя́кую_!
    en: Thank you very much!
    wrong:
      до́бре: Ду́же до́бре means very good.
      пі́зно: Ду́же пі́зно means very late.
    why: Ду́же, very, makes дя́кую warmer.
  - id: 5
    fill: _На_ добра́ніч!
    en: Good night!
    wrong:
      До: До starts до поба́чення and до зу́стрічі, but not this phrase.
      Не: Не means not.
    why: На добра́ніч is a fixed phrase for parting at night or going to bed.
  - id: 6
    fill: _Повторі́ть_, будь ла́ска.
    en: Please say that again. (polite)
    wrong:
      Повтори́: Повтори́ is for one friend.
      Ви́бачте: Ви́бачте says sorry. It does not ask for a repeat.
    why: Повторі́ть ends in -іть, which makes it a polite request.
