unit: dinner
title: At grandmother's table
situation: Hanna has cooked for ten and there are four of you. Be a good guest, and survive.
opening: Га́нна> Вече́ря гото́ва! Хо́чете борщу́ чи варе́ників? = Dinner is ready! Would you like some borshch or some varenyky?
turns:
  dish:
    - say: (Да́йте (|мені́), будь ла́ска,|Мені́, будь ла́ска,|Будь ла́ска, (|да́йте (|мені́))|Мо́жна (|мені́)|Мені́|(Я) хо́чу|) (тро́хи) борщу́.
      also:
        - (Да́йте (|мені́)|Мо́жна (|мені́)|Мені́|) (тро́хи) борщу́, будь ла́ска.
        - (|Мені́|Мо́жна|Я бу́ду) борщ(|, будь ла́ска).
      en: Give me a little borshch, please.
      why: After тро́хи, борщ becomes борщу́.
      response: Га́нна> Ось борщ. Да́ти смета́ни? = Here's the borshch. Shall I give you some sour cream?
      next: cream
    - say: (Варе́ники|Варе́ників|Мені́ варе́ників|Мені́ варе́ники)(, будь ла́ска). (Але́) (в ме́не) (нема́є|нема́) виде́лки.
      also:
        - (Варе́ники|Варе́ників)(|, будь ла́ска). (|(Ті́льки|Але́) виде́лки нема́є.)
      en: Varenyky, please. But I have no fork.
      why: After нема́є, виде́лка becomes виде́лки.
      response: Га́нна> Ось варе́ники й чи́ста виде́лка. А цибу́лю ви їсте́? = Here are your varenyky and a clean fork. And do you eat onion?
      next: onion
  cream:
    - say: (Так, (|да́йте)|Да́йте|) тро́хи смета́ни(, будь ла́ска).
      also:
        - Так(|, тро́хи)(, будь ла́ска|, дя́кую|).
        - (Тро́хи|Тро́шки|Да́йте|Мо́жна|Так, тро́шки)(|, будь ла́ска|, дя́кую).
      en: Yes, a little sour cream, please.
      why: After тро́хи, смета́на becomes смета́ни.
      response: Га́нна> Смачно́го! А що ви хо́чете пи́ти? = Enjoy! And what would you like to drink?
      next: drink
    - say: (Ні, дя́кую,|Ні,|Дя́кую,|) (я їм|мені́|мо́жна|) (борщ) без смета́ни.
      also:
        - Ні, дя́кую.
        - (Ні|Не тре́ба|Дя́кую, не тре́ба).
      en: No, thank you, I eat borshch without sour cream.
      why: "Без takes the genitive: без смета́ни."
      response: Га́нна> Без смета́ни? Гара́зд. А що ви хо́чете пи́ти? = Without sour cream? All right. And what would you like to drink?
      next: drink
  onion:
    - say: (Так,) (я) (ду́же) люблю́ цибу́лю.
      also:
        - Так(|, їм|, (ду́же) люблю́).
        - (Їм|Звича́йно|Зві́сно|Люблю́|Ду́же люблю́).
      en: Yes, I really like onion.
      why: Цибу́ля becomes цибу́лю after люблю́.
      response: Га́нна> Тоді́ смачно́го! А що ви хо́чете пи́ти? = Then enjoy! And what would you like to drink?
      next: drink
    - say: (Ні,) (мені́|мо́жна|) (|варе́ники) без цибу́лі(, будь ла́ска).
      also:
        - (Ні|Ні, не їм|Не їм)(|, дя́кую).
      en: No, without onion for me, please.
      why: "Без takes the genitive: без цибу́лі."
      response: Га́нна> Гара́зд, смачно́го! А що ви хо́чете пи́ти? = All right, enjoy! And what would you like to drink?
      next: drink
  drink:
    - say: ^Мо́жна (|мені́) скля́нку узва́ру(|, будь ла́ска)?
      also:
        - (Мені́|(Я) хо́чу|) скля́нку узва́ру(|, будь ла́ска).
        - (Да́йте (|мені́)|Мені́), будь ла́ска, скля́нку узва́ру.
        - Да́йте (|мені́) скля́нку узва́ру, будь ла́ска.
        - (|Мо́жна|Мені́|Я бу́ду) (узва́р|узва́ру)(|, будь ла́ска).
      en: May I have a glass of uzvar?
      why: "What fills the glass is in the genitive: узва́ру."
      response: Га́нна> Звича́йно. Да́ти ще шмато́к ковбаси́? = Of course. Shall I give you another piece of sausage?
      next: more
    - say: ^Мо́жна (|мені́) ча́шку ча́ю без цу́кру(|, будь ла́ска)?
      also:
        - (Мені́|(Я) хо́чу|) ча́шку ча́ю без цу́кру(|, будь ла́ска).
        - (Да́йте (|мені́)|Мені́), будь ла́ска, ча́шку ча́ю без цу́кру.
        - Да́йте (|мені́) ча́шку ча́ю без цу́кру, будь ла́ска.
        - (|Мо́жна|Мені́|Я бу́ду) (чай|ча́ю) (|без цу́кру)(|, будь ла́ска).
      en: May I have a cup of tea without sugar?
      why: Both ча́ю and цу́кру are in the genitive.
      response: Га́нна> Звича́йно. Да́ти ще шмато́к ковбаси́? = Of course. Shall I give you another piece of sausage?
      next: more
  more:
    - say: (Так,|Так, будь ла́ска,|Так, дя́кую,|Дя́кую,|) (усе́|це|) ду́же (сма́чно|смачне́)!
      also:
        - (Так|Да́йте|Мо́жна)(|, будь ла́ска|, дя́кую).
      en: Yes, everything is very tasty!
      why: Сма́чно praises the food in one word.
      response: Га́нна> Тоді́ ось ще два шматки́! І хліб! = Then here are two more pieces! And bread!
      next: enough
    - say: (Дя́кую,|Ні, дя́кую,) (|мені́|вже) до́сить. (Усе́|Було́|) ду́же сма́чно!
      also:
        - (Дя́кую, (|мені́) (до́сить|ви́стачить)|Ні, дя́кую).
      en: Thank you, that's enough. Everything is very tasty!
      why: Praise softens до́сить.
      response: Га́нна> Ви ма́ло їсте́! А тепе́р тре́ба ми́ти по́суд. = You don't eat much! And now the dishes need washing.
      next: dishes
  enough:
    - say: (Дя́кую,|Ні, дя́кую,|Ні,|Ви́бачте,|) (я) (бі́льше не мо́жу|не мо́жу бі́льше) (|ї́сти)!
      also:
        - (|Ні,) дя́кую, (|мені́|вже) до́сить!
        - (Дя́кую,|Ні, дя́кую,|) (|я) (|вже) (наї́вся/наї́лася).
      en: Thank you, I can't eat any more!
      why: Бі́льше не мо́жу is the last defence at a Ukrainian table.
      response: Га́нна> Гара́зд. А тепе́р тре́ба ми́ти по́суд. = All right. And now the dishes need washing.
      next: dishes
  dishes:
    - say: (Сього́дні) (по́суд (ми́ю|поми́ю) я|я (ми́ю|поми́ю) по́суд|(ми́ю|поми́ю) я).
      also:
        - (Я) (сам/сама́) (ми́ю|поми́ю) по́суд.
        - (Я) мо́жу (ми́ти|поми́ти) по́суд.
        - (|Дава́йте) я поми́ю (|по́суд).
        - (|Дава́йте) я допоможу́.
      en: Today I'm washing the dishes.
      why: Я goes last when the point is who does it.
      response: Га́нна> Не тре́ба! Го́сті не ми́ють по́суд. = No need! Guests don't wash dishes.
      ending: You were well fed, and let off the washing-up.
