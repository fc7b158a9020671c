unit: greetings
title: At the door
situation: You call on your friends Oksana and Taras. Their mother opens the door.
opening: Іри́на> До́брий ве́чір! = Good evening!
turns:
  hello:
    - say: (До́брий ве́чір|До́брий день|До́брого ве́чора)! Окса́на (|вже) вдо́ма?
      also:
        - (|Ви́бачте,|Перепро́шую,) (|чи) Окса́на (|вже) вдо́ма?
      en: Good evening! Is Oksana at home?
      why: Your voice alone makes Окса́на вдо́ма a question.
      response: Іри́на> Так, вона́ вже вдо́ма. Як спра́ви? = Yes, she's home already. How are things?
      next: how
    - say: (До́брий ве́чір|До́брий день|До́брого ве́чора)! Тара́с (удо́ма|уже́ вдо́ма)?
      also:
        - (|Ви́бачте,|Перепро́шую,) (|чи) Тара́с (|вже) вдо́ма?
      en: Good evening! Is Taras at home?
      why: Your voice alone makes Тара́с удо́ма a question.
      response: Іри́на> Ні, він ще не вдо́ма. = No, he isn't home yet.
      next: sister
  sister:
    - say: (А|І|) (Окса́на|сестра́) (|вдо́ма|вже вдо́ма)?
      en: And Oksana?
      why: А turns the same question to someone else.
      response: Іри́на> Окса́на вдо́ма. Як спра́ви? = Oksana is at home. How are things?
      next: how
  how:
    - say: <(До́бре|Ду́же до́бре|Чудо́во|Усе́ до́бре|Усе́ гара́зд) ~(, дя́кую,)>.
      also:
        - <(До́бре|Ду́же до́бре|Чудо́во|Усе́ до́бре|Усе́ гара́зд) ~(, дя́кую,)>. А у вас?
        - (Норма́льно|Непога́но|Усе́ норма́льно|Потро́ху|Усе́ в поря́дку)(|, дя́кую). (|А у вас?|А ви як?)
        - Дя́кую, (норма́льно|непога́но|потро́ху). (|А у вас?)
      en: Fine, thank you.
      why: До́бре is the everyday answer to Як спра́ви?
      response: Іри́на> Чудо́во! Чай? Ка́ва? = Great! Tea? Coffee?
      next: drink
    - say: (|Ду́же) пога́но.
      also:
        - Не ду́же (|до́бре).
        - (Так собі́|Не ду́же, дя́кую).
      en: Bad.
      why: Пога́но is the opposite of до́бре.
      response: Іри́на> Пога́но? Чай? Ка́ва? = Bad? Some tea? Coffee?
      next: drink
  drink:
    - say: (|Так,) <чай ~(, будь ла́ска,|, дя́кую,|)>.
      also:
        - Мо́жна (чай|ча́ю)(|, будь ла́ска)?
        - Ча́ю(|, будь ла́ска|, дя́кую).
      en: Tea, please.
      why: Name the thing and add будь ла́ска.
      response: Іри́на> Ось чай. Цу́кор? = Here's your tea. Sugar?
      next: sugar
    - say: Мо́жна (сік|со́ку)(|, будь ла́ска)?
      also:
        - <Сік ~(, будь ла́ска,)>.
      en: May I have juice?
      why: Мо́жна and a noun ask for something politely.
      response: Іри́на> Звича́йно. Ось сік. Ви до́бре гово́рите украї́нською! = Of course. Here's your juice. You speak Ukrainian well!
      next: praise
  sugar:
    - say: Так(, будь ла́ска|, дя́кую|, тро́хи|).
      en: Yes, please.
      why: Так, будь ла́ска accepts an offer.
      response: Іри́на> Ось цу́кор. Ви до́бре гово́рите украї́нською! = Here's the sugar. You speak Ukrainian well!
      next: praise
    - say: <Ні ~(, дя́кую,)>.
      also:
        - (Без цу́кру|Не тре́ба)(|, дя́кую).
      en: No, thank you.
      why: Ні, дя́кую turns an offer down politely.
      response: Іри́на> Гара́зд. Ви до́бре гово́рите украї́нською! = All right. You speak Ukrainian well!
      next: praise
  praise:
    - say: (Ду́же) дя́кую (|вам)!
      also:
        - Дя́кую, (тро́хи|(я) <тро́хи ~ говорю́>).
      en: Thank you very much!
      why: Ду́же goes before дя́кую.
      response: Іри́на> Ще ча́ю? Со́ку? = More tea? Juice?
      next: bye
  bye:
    - say: (Ні, дя́кую.|Дя́кую.|) (Вже пі́зно.) (До поба́чення|До зу́стрічі)!
      en: No, thank you. It's late already. Goodbye!
      why: До поба́чення suits anyone, at any hour.
      response: Іри́на> До поба́чення! = Goodbye!
      ending: You paid your first visit, all in Ukrainian.
    - say: (Ні, дя́кую.|Дя́кую.|) (|Вже пі́зно.) (На добра́ніч|Добра́ніч)!
      also:
        - (|Ні, дя́кую.) (|Вже пі́зно.) (До́брої|Спокі́йної) но́чі!
      en: No, thank you. Good night!
      why: На добра́ніч is for parting late in the evening.
      response: Іри́на> На добра́ніч! До зу́стрічі! = Good night! See you!
      ending: You stayed late, and left on good terms.
