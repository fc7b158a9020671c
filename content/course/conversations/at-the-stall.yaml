unit: market
title: At the stall
situation: You are shopping at the market, and the prices are not written up.
opening: Жі́нка> До́брого ра́нку! Усе́ сві́же, усе́ дома́шнє! = Good morning! Everything is fresh, everything is home-grown!
turns:
  ask:
    - say: (|(До́брого ра́нку|До́брий день)!) (Скі́льки ко́штують|По скі́льки|Почі́м|По чо́му) (|у вас|ва́ші|ці) помідо́ри?
      also:
        - (|А) помідо́ри (почі́м|по чо́му|скі́льки ко́штують|по скі́льки)?
        - (|А) (почі́м|скі́льки) (|у вас) помідо́ри?
      en: How much are the tomatoes?
      why: Помідо́ри is plural, so the verb is ко́штують.
      response: Жі́нка> Шістдеся́т гри́вень за кілогра́м. Скі́льки вам? = Sixty hryvnias a kilo. How much would you like?
      next: tomatoes
    - say: (|(До́брого ра́нку|До́брий день)!) (У вас ^є|Є|Чи є у вас|Ви ма́єте) сві́жі гру́ші?
      also:
        - (|А) (|сві́жі) гру́ші (|у вас) є?
        - (У вас є|Є|Ма́єте) (|сві́жі) гру́ші?
      en: Do you have fresh pears?
      why: Сві́жі is the plural for every gender.
      response: Жі́нка> Є вели́кі й мале́нькі. Які́ вам? = There are big ones and small ones. Which would you like?
      next: pears
  tomatoes:
    - say: (Да́йте, будь ла́ска, два (кілогра́ми|кіло́) (|помідо́рів)|(Да́йте (|мені́)|Мені́|Мо́жна|) два (кілогра́ми|кіло́) (|помідо́рів)(|, будь ла́ска)|Да́йте мені́, будь ла́ска, два (кілогра́ми|кіло́) (|помідо́рів)|Будь ла́ска, (|да́йте) два (кілогра́ми|кіло́) (|помідо́рів)).
      en: Give me two kilos, please.
      why: After два the noun is кілогра́ми.
      response: Жі́нка> Ось два кілогра́ми. Ще щось? = Here are two kilos. Anything else?
      next: else
    - say: (Да́йте, будь ла́ска, пів (кілогра́ма|кіло́) (|помідо́рів)|(Да́йте (|мені́)|Мені́|Мо́жна|) пів (кілогра́ма|кіло́) (|помідо́рів)(|, будь ла́ска)|Да́йте мені́, будь ла́ска, пів (кілогра́ма|кіло́) (|помідо́рів)|Будь ла́ска, (|да́йте) пів (кілогра́ма|кіло́) (|помідо́рів)).
      en: Give me half a kilo, please.
      why: After пів the noun is кілогра́ма.
      response: Жі́нка> Ось пів кілогра́ма. Ще щось? = Here is half a kilo. Anything else?
      next: else
  pears:
    - say: (Да́йте, будь ла́ска, три вели́кі (гру́ші)|(Да́йте (|мені́)|Мені́|Мо́жна|) три вели́кі (гру́ші)(|, будь ла́ска)|Да́йте мені́, будь ла́ска, три вели́кі (гру́ші)|Будь ла́ска, (|да́йте) три вели́кі (гру́ші)).
      en: Give me three big pears, please.
      why: After три the noun is in the plural.
      response: Жі́нка> Ось, ду́же соло́дкі. Ще щось? = Here you are, they're very sweet. Anything else?
      next: else
    - say: (Да́йте, будь ла́ска, п'ять мале́ньких (груш)|(Да́йте (|мені́)|Мені́|Мо́жна|) п'ять мале́ньких (груш)(|, будь ла́ска)|Да́йте мені́, будь ла́ска, п'ять мале́ньких (груш)|Будь ла́ска, (|да́йте) п'ять мале́ньких (груш)).
      en: Give me five small pears, please.
      why: After п'ять, both words are in the genitive plural.
      response: Жі́нка> Ось, ду́же смачні́. Ще щось? = Here you are, they're very tasty. Anything else?
      next: else
  else:
    - say: (|Так,) (А) скі́льки ко́штує (|у вас|ваш|цей) виногра́д?
      also:
        - (|Так.) (|А) (почі́м|по чо́му|по скі́льки) (|у вас) виногра́д?
        - (|Так.) (|А) виногра́д (почі́м|по чо́му|по скі́льки|скі́льки ко́штує|скі́льки)?
      en: And how much are the grapes?
      why: Виногра́д is singular, so the verb is ко́штує.
      response: Жі́нка> Дві́сті гри́вень за кілогра́м. = Two hundred hryvnias a kilo.
      next: grapes
    - say: (Ні,) (дя́кую,) (це) все.
      also:
        - Ні(|, дя́кую).
        - (|Ні,) (|це) все, дя́кую.
        - Бі́льше нічо́го(|, дя́кую).
      en: No, thank you, that's all.
      why: Це все closes an order.
      response: Жі́нка> Паке́т тре́ба? = Do you need a bag?
      next: bag
  grapes:
    - say: (Ні, дя́кую,|Ні,|Дя́кую, але́|Ви́бачте,|) (він|виногра́д) (ду́же) дороги́й.
      also:
        - (Ні,|Ні, дя́кую,|Дя́кую, але́|) (це|) (ду́же|) до́рого.
        - (Ні,|Ні, дя́кую,|) це (ду́же) дороги́й виногра́д.
        - (|Ні,|Ой,) (задо́рого|дорогува́то|до́рого, дя́кую).
      en: No, thank you, they're very expensive.
      why: Виногра́д is singular and masculine, so it is він and дороги́й.
      response: Жі́нка> Але́ ду́же соло́дкий! Гара́зд. Паке́т тре́ба? = But very sweet! All right. Do you need a bag?
      next: bag
    - say: (До́бре,|Гара́зд,|Тоді́|) (да́йте (|мені́)|мені́|) три́ста гра́мів (|виногра́ду)(|, будь ла́ска).
      also:
        - (До́бре,|Гара́зд,|Тоді́|) да́йте (|мені́), будь ла́ска, три́ста гра́мів (|виногра́ду).
      en: Fine, give me three hundred grams.
      why: After три́ста the noun is гра́мів.
      response: Жі́нка> Ось виногра́д. Паке́т тре́ба? = Here are the grapes. Do you need a bag?
      next: bag
  bag:
    - say: (Так,) (|да́йте) оди́н паке́т(, будь ла́ска).
      also:
        - Так(|, будь ла́ска|, тре́ба|, дя́кую).
        - (Тре́ба|Да́йте|Так, да́йте|Мо́жна|Оди́н)(|, будь ла́ска).
      en: Yes, one bag, please.
      why: Оди́н agrees with the masculine паке́т.
      response: Жі́нка> Ось паке́т. Пла́тите готі́вкою? = Here's a bag. Are you paying in cash?
      next: pay
    - say: (Ні,|Ні, дя́кую,|Не тре́ба,|) (у ме́не є|у ме́не) (су́мка|своя́ су́мка|паке́т|свій паке́т).
      also:
        - Ні(|, дя́кую|, не тре́ба).
        - Не тре́ба(|, дя́кую).
        - (Ні,|Не тре́ба,|) (|я) ма́ю (су́мку|паке́т|свій).
      en: No, I have a bag.
      why: У ме́не є is how you say "I have".
      response: Жі́нка> До́бре. Пла́тите готі́вкою? = Good. Are you paying in cash?
      next: pay
  pay:
    - say: (Так,) (ось)(|, будь ла́ска,) п'ятсо́т гри́вень.
      also:
        - (Так|Готі́вкою|Так, готі́вкою). (|Ось.|Ось п'ятсо́т.|Ось п'ятсо́т гри́вень.)
      en: Yes, here is five hundred hryvnias.
      why: After п'ятсо́т the noun is гри́вень.
      response: Жі́нка> Ось ва́ша ре́шта. Дя́кую! = Here's your change. Thank you!
      ending: You did your shopping and paid in cash.
    - say: (|Ні,|А) (Мо́жна|Я мо́жу) (плати́ти|заплати́ти|оплати́ти|розрахува́тися|) ка́рткою?
      also:
        - (|Ні,|А) ка́рткою(| мо́жна)?
      en: Can I pay by card?
      why: Ка́рткою says what you pay with.
      response: Жі́нка> Мо́жна, звича́йно. Дя́кую! = Of course you can. Thank you!
      ending: You did your shopping and paid by card.
