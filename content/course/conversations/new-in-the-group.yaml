unit: introductions
title: New in the group
situation: It is your first day at a language club in Kyiv. Play Tom from Canada or Emma from Britain.
informal: true
opening: Софі́я> Приві́т! Мене́ зва́ти Софі́я. А як тебе́ зва́ти? = Hi! My name is Sofiia. And what's your name?
turns:
  name:
    - say: (|Приві́т!) (Мене́ зва́ти|Мене́ звуть|Я|Моє́ ім'я́|) Том. (|Ду́же приє́мно!|Приє́мно познайо́митися!)
      en: My name is Tom.
      why: Мене́ зва́ти is literally "to call me".
      response: Софі́я> Ду́же приє́мно! Ти зі США? = Nice to meet you! Are you from the USA?
      next: canada
    - say: f> (|Приві́т!) (Мене́ зва́ти|Мене́ звуть|Я|Моє́ ім'я́|) Е́мма. (|Ду́же приє́мно!|Приє́мно познайо́митися!)
      en: My name is Emma.
      why: Мене́ зва́ти is literally "to call me".
      response: Софі́я> Ду́же приє́мно! Зві́дки ти? = Nice to meet you! Where are you from?
      next: britain
  canada:
    - say: (Ні,) (я) з Кана́ди.
      also:
        - (Ні,) я кана́дець.
        - Ні, не зі США, (|я) з Кана́ди.
      en: No, I'm from Canada.
      why: After з, Кана́да ends in -и.
      response: Софі́я> Чудо́во! Ти тут студе́нт чи тури́ст? = Great! Are you a student here or a tourist?
      next: role
  britain:
    - say: f> (Я) з (Вели́кої Брита́нії|Брита́нії|А́нглії).
      also:
        - Я брита́нка.
      en: I'm from Great Britain.
      why: After з, both words of Вели́ка Брита́нія change their endings.
      response: Софі́я> Чудо́во! Ти тут студе́нтка чи тури́стка? = Great! Are you a student here or a tourist?
      next: role
  role:
    - say: (Я|Я тут|) (студе́нт/студе́нтка).
      en: I'm a student.
      why: A man is студе́нт and a woman студе́нтка.
      response: Софі́я> Я теж студе́нтка. Ти живе́ш дале́ко? = I'm a student too. Do you live far away?
      next: home
    - say: (Я|Я тут|) (тури́ст/тури́стка).
      en: I'm a tourist.
      why: A man is тури́ст and a woman тури́стка.
      response: Софі́я> А я студе́нтка. Ти живе́ш дале́ко? = And I'm a student. Do you live far away?
      next: home
  home:
    - say: (Ні,) (я живу́|живу́|) (бли́зько|ду́же бли́зько|недале́ко|не дале́ко|по́руч).
      also:
        - (Ні|Не ду́же).
      en: No, I live nearby.
      why: Живу́ is the я form of жи́ти.
      response: Софі́я> Я теж живу́ бли́зько! Ось моя́ адре́са. = I live nearby too! Here's my address.
      next: neighbour
    - say: (Так,) (я живу́|живу́|) (|ду́же) дале́ко.
      also:
        - (Так|Ага́).
      en: Yes, I live far away.
      why: Живу́ is the я form of жи́ти.
      response: Софі́я> А я живу́ бли́зько. Мо́жна твій но́мер? = And I live nearby. May I have your number?
      next: phone
  neighbour:
    - say: (|Чудо́во!|Це моя́ ву́лиця!) (Ти моя́ сусі́дка|Ми сусі́ди|Я твій сусі́д|Я твоя́ сусі́дка)!
      en: You're my neighbour!
      why: Sofiia is a woman, so she is моя́ сусі́дка.
      response: Софі́я> Чудо́во! До зу́стрічі! = Great! See you!
      next: bye
  phone:
    - say: (Так,|Ага́,|Звича́йно,|Зві́сно,|Так, звича́йно,|Так, зві́сно,|) нуль, шість, сім, два, п'ять.
      en: "Yes: zero, six, seven, two, five."
      why: A phone number can be given one digit at a time.
      response: Софі́я> Дя́кую! До зу́стрічі! = Thanks! See you!
      next: bye
  bye:
    - say: (Ду́же приє́мно!|(|Було́) приє́мно познайо́митися!|) (До зу́стрічі|До поба́чення|Па-па́|Бува́й)!
      en: Nice to meet you! See you!
      why: До зу́стрічі is for someone you expect to meet again.
      response: Софі́я> Па-па́! = Bye-bye!
      ending: You have a first friend in Kyiv.
