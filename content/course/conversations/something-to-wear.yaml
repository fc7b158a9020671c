unit: clothes
title: Something to wear
situation: You are in a clothes shop, and the assistant comes over.
opening: Продавчи́ня> До́брий день! Що ви шука́єте? = Hello! What are you looking for?
turns:
  need:
    - say: (|До́брий день!) (Я шука́ю|Шука́ю|(Я) хо́чу (|купи́ти)|) те́плу ку́ртку.
      also:
        - (|До́брий день!) Мені́ потрі́бна те́пла ку́ртка.
        - (|До́брий день!) (|Я) (|шука́ю) ку́ртку.
        - (|До́брий день!) Мені́ тре́ба (|те́плу) ку́ртку.
      en: I'm looking for a warm jacket.
      why: Шука́ти takes the accusative, with no word for "for".
      response: Продавчи́ня> Є си́ня й сі́ра. Яку́ показа́ти? = There's a blue one and a grey one. Which shall I show you?
      next: jacket
    - say: (|До́брий день!) (Я хо́чу купи́ти|Хо́чу купи́ти|(Я) хо́чу|(Я) шука́ю|) вишива́нку.
      also:
        - (|До́брий день!) (Мені́ потрі́бна вишива́нка|(У вас є|Є) вишива́нки).
      en: I want to buy an embroidered shirt.
      why: Вишива́нка becomes вишива́нку when you buy it.
      response: Продавчи́ня> Чолові́чу чи жіно́чу? = A man's or a woman's?
      next: shirt
  jacket:
    - say: (Покажі́ть, будь ла́ска, (|цю|ту) си́ню (|ку́ртку)|(Покажі́ть (|мені́)|Мо́жна|) (|цю|ту) си́ню (|ку́ртку)(|, будь ла́ска)|Покажі́ть мені́, будь ла́ска, (|цю|ту) си́ню (|ку́ртку)|Будь ла́ска, (|покажі́ть) (|цю|ту) си́ню (|ку́ртку)).
      en: Show me the blue one, please.
      why: The adjective alone stands for ку́ртку, and keeps its ending.
      response: Продавчи́ня> Ось си́ня. Хо́чете примі́ряти? = Here's the blue one. Would you like to try it on?
      next: try
    - say: (Покажі́ть, будь ла́ска, (|цю|ту) сі́ру (|ку́ртку)|(Покажі́ть (|мені́)|Мо́жна|) (|цю|ту) сі́ру (|ку́ртку)(|, будь ла́ска)|Покажі́ть мені́, будь ла́ска, (|цю|ту) сі́ру (|ку́ртку)|Будь ла́ска, (|покажі́ть) (|цю|ту) сі́ру (|ку́ртку)).
      en: Show me the grey one, please.
      why: The adjective alone stands for ку́ртку, and keeps its ending.
      response: Продавчи́ня> Ось сі́ра. Хо́чете примі́ряти? = Here's the grey one. Would you like to try it on?
      next: try
  shirt:
    - say: (Покажі́ть, будь ла́ска, чолові́чу (|вишива́нку)|(Покажі́ть (|мені́)|Мо́жна|) чолові́чу (|вишива́нку)(|, будь ла́ска)|Покажі́ть мені́, будь ла́ска, чолові́чу (|вишива́нку)|Будь ла́ска, (|покажі́ть) чолові́чу (|вишива́нку)).
      en: Show me a man's one, please.
      why: Чолові́чу agrees with вишива́нку.
      response: Продавчи́ня> Ось бі́ла, ду́же га́рна. Хо́чете примі́ряти? = Here's a white one, very handsome. Would you like to try it on?
      next: try
    - say: (Покажі́ть, будь ла́ска, жіно́чу (|вишива́нку)|(Покажі́ть (|мені́)|Мо́жна|) жіно́чу (|вишива́нку)(|, будь ла́ска)|Покажі́ть мені́, будь ла́ска, жіно́чу (|вишива́нку)|Будь ла́ска, (|покажі́ть) жіно́чу (|вишива́нку)).
      en: Show me a woman's one, please.
      why: Жіно́чу agrees with вишива́нку.
      response: Продавчи́ня> Ось черво́на, ду́же га́рна. Хо́чете примі́ряти? = Here's a red one, very pretty. Would you like to try it on?
      next: try
  try:
    - say: (Так,|Так, дя́кую,|Так, хо́чу,|) (а) де (у вас|тут|) дзе́ркало?
      also:
        - (Так|Хо́чу|Так, хо́чу|Так, дя́кую|Звича́йно|Зві́сно). (|А дзе́ркало де?|(|А) де мо́жна примі́ряти?)
      en: Yes, and where is your mirror?
      why: У вас here means "in your shop".
      response: Продавчи́ня> Дзе́ркало там. Це ^ваш ро́змір? = The mirror is over there. Is it your size?
      next: size
  size:
    - say: (Ні,) (вона́) (|тро́хи) (мала́|замала́|мале́нька). (У вас ^є|Є|Чи є у вас|Ма́єте) і́нший ро́змір?
      also:
        - (|Ні,) (|тро́хи) (мала́|замала́). (|(Є|У вас є) (бі́льша|бі́льший ро́змір)?|І́нший ро́змір є?)
      en: No, it's too small. Do you have another size?
      why: Мала́ is what you say of a feminine thing that is too small.
      response: Продавчи́ня> Є вели́ка, але́ ті́льки чо́рна. Ось вона́. = There's a large one, but only in black. Here it is.
      next: black
    - say: (Так,) (це) мій (ро́змір). Скі́льки (вона́|це|) ко́штує?
      also:
        - Так. Скі́льки (вона́|це|) ко́штує?
        - (Так|Мій|Так, мій|Якра́з|Так, якра́з|Так, підхо́дить). (|(|А) (почі́м (|вона́)|яка́ ціна́|скі́льки ко́штує)?)
      en: Yes, it's my size. How much is it?
      why: Вона́ stands for the feminine ку́ртка or вишива́нка.
      response: Продавчи́ня> Дві ти́сячі гри́вень. Берете́? = Two thousand hryvnias. Will you take it?
      next: decide
  black:
    - say: (Нічо́го,|До́бре,|Чудо́во,|) ((я) люблю́|мені́ подо́бається) чо́рний (ко́лір). Скі́льки (вона́|це|) ко́штує?
      also:
        - (Нічо́го|До́бре|Чудо́во). (|А) (почі́м (|вона́)|яка́ ціна́|скі́льки (|вона́) ко́штує)?
      en: That's fine, I like black. How much is it?
      why: Чо́рний agrees with ко́лір.
      response: Продавчи́ня> Дві ти́сячі гри́вень. Берете́? = Two thousand hryvnias. Will you take it?
      next: decide
  decide:
    - say: (Так,) (|я) (беру́|візьму́) (|її́), (бо|тому́ що) вона́ (ду́же) (га́рна|краси́ва).
      also:
        - (Так,) (|я) (беру́|візьму́) (|її́).
        - Так.
      en: Yes, I'll take it, because it's very beautiful.
      why: Тому́ що and бо both mean "because".
      response: Продавчи́ня> Чудо́во! Ка́са там. = Wonderful! The till is over there.
      ending: You leave with something new that fits.
    - say: (Ні, дя́кую,|Ні,|Ви́бачте,|) вона́ (ду́же дорога́|(|для ме́не) (на́дто дорога́|задорога́|дорога́)|для ме́не ду́же дорога́|(ду́же|на́дто) дорога́ для ме́не).
      also:
        - (Ні, дя́кую,|Ні,|Ви́бачте,|) (це|) (|для ме́не) (ду́же|) до́рого.
        - Ні, дя́кую.
        - (|Ні,|Ні, дя́кую,) (задо́рого|дорогува́то|(|це) зана́дто до́рого|вона́ зана́дто дорога́).
      en: No, thank you, it's very expensive.
      why: Дорога́, expensive, is stressed on its ending.
      response: Продавчи́ня> Розумі́ю. Захо́дьте ще! = I understand. Do come again!
      ending: You said no politely and kept your money.
