unit: birthday
title: At the party
situation: It is Mariia's birthday, in October, and she opens the door to you. You are friends, so say ти.
informal: true
opening: Марі́я> Приві́т! Наре́шті! Захо́дь! = Hi! At last! Come in!
turns:
  wish:
    - say: (|Приві́т!) (|Марі́є,) (|віта́ю|віта́ю тебе́) з днем наро́дження! (|Я) бажа́ю (тобі́) (ща́стя й здоро́в'я|здоро́в'я і ща́стя)!
      also:
        - (|Приві́т!) (|Віта́ю|Віта́ю тебе́) з днем наро́дження!
      en: Happy birthday! I wish you happiness and health!
      why: Бажа́ти takes the dative for the person, and the genitive for the wish.
      response: Марі́я> Дя́кую! А це ^мені́? = Thank you! And is that for me?
      next: present
  present:
    - say: (Так,) (це тобі́|це для те́бе|це|тобі́|) (кни́жка|кни́га) про мисте́цтво.
      also:
        - (Так,) (я) дару́ю тобі́ (кни́жку|кни́гу) про мисте́цтво.
        - Так(|, тобі́|, це тобі́), це кни́жка.
        - (|Так,|Ага́,|Звича́йно,|Зві́сно,) (|це) тобі́.
      en: Yes, it's a book about art for you.
      why: Тобі́ alone means "for you".
      response: Марі́я> Чудо́вий подару́нок! А ти ^лю́биш малюва́ти? = A wonderful present! And do you like drawing?
      next: draw
    - say: (Так,) (я) дару́ю тобі́ квитки́ в кіно́.
      also:
        - (Так,) (це тобі́|це|тобі́) квитки́ в кіно́.
        - (|Так,) квитки́ в кіно́.
      en: Yes, I'm giving you cinema tickets.
      why: "The person who gets the present is in the dative: тобі́."
      response: Марі́я> Чудо́ва іде́я! А які́ фі́льми тобі́ подо́баються? = A wonderful idea! And what films do you like?
      next: films
  draw:
    - say: (Так,) мені́ (ду́же) подо́бається малюва́ти.
      also:
        - (Так,) (я) (ду́же) люблю́ (малюва́ти).
        - (Так|Ага́|Звича́йно|Зві́сно|Ду́же|Так, ду́же).
      en: Yes, I really like drawing.
      why: "With подо́бається, the one who likes is in the dative: мені́."
      response: Марі́я> Мені́ теж! А коли́ в те́бе день наро́дження? = Me too! And when is your birthday?
      next: date
    - say: (Ні,|Не ду́же,|) мені́ (бі́льше|) подо́бається істо́рія.
      also:
        - (Ні,|Не ду́же,) (я) (бі́льше|) люблю́ істо́рію.
        - (Ні|Не ду́же).
      en: No, I like history more.
      why: The thing that is liked is the subject, so істо́рія does not change.
      response: Марі́я> А я люблю́ і мисте́цтво, і істо́рію. А коли́ в те́бе день наро́дження? = I love both art and history. And when is your birthday?
      next: date
  films:
    - say: (Мені́ (найбі́льше)|Найбі́льше мені́) подо́баються старі́ фі́льми.
      also:
        - (|Найбі́льше) (|я люблю́|люблю́) старі́ (фі́льми).
      en: I like old films most of all.
      why: Фі́льми is plural, so the verb is подо́баються.
      response: Марі́я> Мені́ теж! А коли́ в те́бе день наро́дження? = Me too! And when is your birthday?
      next: date
    - say: Мені́ подо́баються фі́льми про Украї́ну.
      also:
        - (Я люблю́|Люблю́|) (фі́льми) про Украї́ну.
      en: I like films about Ukraine.
      why: "Про takes the accusative: про Украї́ну."
      response: Марі́я> Приє́мно чу́ти! А коли́ в те́бе день наро́дження? = That's nice to hear! And when is your birthday?
      next: date
  date:
    - say: (У ме́не день наро́дження|Мій день наро́дження|День наро́дження в ме́не|У ме́не|) п'я́того тра́вня.
      en: My birthday is on the fifth of May.
      why: A date on which something happens is all in the genitive.
      response: Марі́я> Тра́вень — чудо́вий мі́сяць! Хо́чеш танцюва́ти? = May is a wonderful month! Do you want to dance?
      next: dance
    - say: (У ме́не день наро́дження|Мій день наро́дження|День наро́дження в ме́не|У ме́не|) (теж|тако́ж) у жо́втні.
      also:
        - У ме́не (теж|тако́ж) день наро́дження в жо́втні.
        - У жо́втні (теж|тако́ж).
        - У жо́втні.
      en: My birthday is in October too.
      why: A month with no day takes у and the locative.
      response: Марі́я> Пра́вда? А яко́го числа́? = Really? On which date?
      next: day
  day:
    - say: Тридця́того (жо́втня). (Я) (запро́шую тебе́|тебе́ запро́шую) (на вечі́рку)!
      also:
        - Тридця́того (жо́втня).
      en: On the thirtieth of October. I'm inviting you to the party!
      why: '"On the thirtieth" is the genitive, тридця́того.'
      response: Марі́я> Чудо́во! А тепе́р ^хо́чеш танцюва́ти? = Wonderful! And now, do you want to dance?
      next: dance
  dance:
    - say: (Так,|Звича́йно,|Так, хо́чу,|) (мені́ (ду́же) подо́бається ця пі́сня|ця пі́сня мені́ (ду́же) подо́бається)!
      also:
        - (Так,|Звича́йно,) (я) (ду́же) люблю́ цю пі́сню!
        - (Так|Хо́чу|Так, хо́чу|Ага́|Звича́йно|Зві́сно|Дава́й|Залюбки́)!
      en: Yes, I really like this song!
      why: Ця пі́сня is the subject of подо́бається.
      response: Марі́я> Чудо́во! Андрі́ю, му́зику! = Great! Andrii, music!
      ending: You gave your present and danced with the host.
    - say: (Ви́бач,|Ні,|Ні, дя́кую,|) (я) не (танцю́ю|люблю́ танцюва́ти), але́ (|я) (люблю́|мо́жу) співа́ти.
      also:
        - (Ви́бач,|Ні,|Ні, дя́кую,|) (|я) не танцю́ю.
        - Ні, дя́кую.
      en: Sorry, I don't dance, but I love singing.
      why: Танцюва́ти has танцю́ю for я.
      response: Марі́я> Тоді́ співа́ємо ра́зом, і ду́же го́лосно! = Then we'll sing together, and very loudly!
      ending: You gave your present and led the singing.
