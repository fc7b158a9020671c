title: First words
group: travel
order: 4
summary: Be polite, and get by when you do not understand.
phrases:
  hello:
    say: До́брий день! = Hello!
    replies:
      - До́брий день! = Hello!
  good-morning: До́брого ра́нку! = Good morning!
  good-evening: До́брий ве́чір! = Good evening!
  goodbye:
    say: До поба́чення! = Goodbye!
    replies:
      - На все до́бре! = All the best!
  yes: Так. = Yes.
  no: Ні. = No.
  please:
    say: Будь ла́ска. = Please.
    note: It also means "you're welcome" and "here you are".
  thank-you:
    say: Дя́кую! = Thank you!
    replies:
      - Будь ла́ска. = You're welcome.
      - Про́шу. = You're welcome.
  no-thank-you: Ні, дя́кую. = No, thank you.
  excuse-me:
    say: Перепро́шую. = Excuse me.
    replies:
      - Так, слу́хаю. = Yes, how can I help?
  sorry:
    say: Ви́бачте. = I'm sorry.
    replies:
      - Нічо́го страшно́го. = No harm done.
  dont-understand: Я не розумі́ю. = I don't understand.
  speak-english:
    say: Ви ^гово́рите англі́йською? = Do you speak English?
    replies:
      - Так, тро́хи. = Yes, a little.
      - На жаль, ні. = I'm afraid not.
  no-ukrainian: Я не говорю́ украї́нською. = I don't speak Ukrainian.
  a-little-ukrainian: Я тро́хи говорю́ украї́нською. = I speak a little Ukrainian.
  more-slowly: Говорі́ть, будь ла́ска, пові́льніше. = Please speak more slowly.
  repeat: Повторі́ть, будь ла́ска. = Please say that again.
  write-it-down: Напиші́ть це, будь ла́ска. = Please write it down.
  can-you-help:
    say: Ви ^мо́жете мені́ допомогти́? = Can you help me?
    replies:
      - Так, звича́йно. = Yes, of course.
  one-moment: Хвили́нку, будь ла́ска. = One moment, please.
  where-toilet:
    say: Де туале́т? = Where is the toilet?
    note: The doors are marked Ч for men and Ж for women. The men's may also have М.
    replies:
      - У кінці́ коридо́ру. = At the end of the corridor.
      - На дру́гому по́версі. = One floor above the ground floor.
  what-time:
    say: Котра́ годи́на? = What time is it?
    replies:
      - Пів на тре́тю. = Half past two.
  may-i-photograph:
    say: Тут ^мо́жна фотографува́ти? = May I take photos here?
    replies:
      - Так, мо́жна. = Yes, you may.
      - Ні, заборо́нено. = No, it's forbidden.
