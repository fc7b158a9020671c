unit: town
title: Finding the way
situation: Your phone has died in the middle of town. A man sees that you are lost.
opening: Чолові́к> До́брий день! Ви щось шука́єте? = Hello! Are you looking for something?
turns:
  where:
    - say: (|Так.|До́брий день!) (Скажі́ть, будь ла́ска,|Скажі́ть,|Перепро́шую,|Ви́бачте,|) де (|тут) ста́нція метро́?
      also:
        - (|Так.) (Скажі́ть, будь ла́ска,|) де (|тут) метро́?
        - (|Так,) (я) шука́ю (ста́нцію|) метро́.
        - (|Так.) (|Підкажі́ть,|Не підка́жете,) як (пройти́|дійти́) до метро́?
        - (|Так.) (Підкажі́ть,|Не підка́жете,) де (|тут) метро́?
        - (|Так,) метро́.
      en: Tell me, please, where is the metro station?
      why: Скажі́ть, будь ла́ска is the polite way into a question.
      response: Чолові́к> Іді́ть пря́мо по цій ву́лиці. Метро́ бі́ля теа́тру. = Go straight along this street. The metro is next to the theatre.
      next: theatre
    - say: (|Так,) (я) не мо́жу знайти́ (свій|мій|) готе́ль.
      also:
        - (|Так,) (я) (не мо́жу знайти́ свого́ готе́лю|шука́ю (свій|мій|) готе́ль).
        - (|Так,) (|свій) готе́ль (|шука́ю|не мо́жу знайти́).
      en: I can't find my hotel.
      why: Свій points back to the one who is speaking.
      response: Чолові́к> А де він? На пло́щі чи бі́ля університе́ту? = And where is it? On the square or near the university?
      next: hotel
  theatre:
    - say: (А) (теа́тр|він|це) дале́ко?
      also:
        - (А) дале́ко теа́тр?
        - (|А) дале́ко?
      en: And is the theatre far?
      why: Your voice alone makes this a question.
      response: Чолові́к> Ні, бли́зько. Бі́ля це́ркви тре́ба поверну́ти право́руч. = No, it's close. At the church you need to turn right.
      next: turn
    - say: (А) теа́тр (злі́ва|ліво́руч) чи (спра́ва|право́руч)?
      also:
        - (|А) (|він) (злі́ва|ліво́руч) чи (спра́ва|право́руч)?
      en: And is the theatre on the left or on the right?
      why: Злі́ва and спра́ва say where something is.
      response: Чолові́к> Спра́ва. Бі́ля це́ркви тре́ба поверну́ти право́руч. = On the right. At the church you need to turn right.
      next: turn
  hotel:
    - say: (Він|Готе́ль|Мій готе́ль|) (|стої́ть) на пло́щі, (у це́нтрі).
      en: It's on the square, in the centre.
      why: Пло́ща takes на, and центр takes у.
      response: Чолові́к> Зна́ю! Іді́ть пря́мо, а бі́ля це́ркви — право́руч. = I know it! Go straight on, and at the church turn right.
      next: turn
    - say: (Він|Готе́ль|Мій готе́ль|) (|стої́ть) бі́ля університе́ту.
      en: It's near the university.
      why: "Бі́ля takes the genitive: університе́ту."
      response: Чолові́к> Тоді́ тре́ба йти наза́д, а бі́ля це́ркви — право́руч. = Then you need to go back, and turn right at the church.
      next: turn
  turn:
    - say: (|До́бре,|Розумі́ю,) бі́ля це́ркви (тре́ба поверну́ти|поверну́ти|) (право́руч|напра́во). (Пра́вильно?|Так?|)
      en: At the church I need to turn right. Is that right?
      why: Saying the directions back is the surest way to keep them.
      response: Чолові́к> Пра́вильно! Ще щось? = That's right! Anything else?
      next: else
    - say: (|Ви́бачте,|Перепро́шую,) (А) де (ця|тут|) це́рква? (Я) (її́ не ба́чу|не ба́чу (|її́)).
      also:
        - (|А) де (|ця|тут) це́рква?
        - (|А) це́рква де?
      en: And where is this church? I can't see it.
      why: Ця agrees with the feminine це́рква.
      response: Чолові́к> Ось вона́, бі́ла, бі́ля па́рку. Ще щось? = There it is, the white one, by the park. Anything else?
      next: else
  else:
    - say: (|Так.) (А) (на цій ву́лиці|тут|там) ^є апте́ка?
      also:
        - (|Так.) (А|Чи|) є (апте́ка на цій ву́лиці|на цій ву́лиці апте́ка|тут апте́ка)?
        - (|Так.) (|А) апте́ка (|тут|на цій ву́лиці|по́руч) є?
      en: And is there a pharmacy in this street?
      why: "Ву́лиця takes на: на цій ву́лиці."
      response: Чолові́к> Є, у суперма́ркеті, на дру́гому по́версі. = Yes, in the supermarket, on the second floor (one up from the street).
      next: lift
    - say: (Ні,) (дя́кую,) (це все). Ви (до́бре|ду́же до́бре) зна́єте (цей райо́н|райо́н)!
      also:
        - Ні(|, дя́кую)(|, це все).
        - (|Ні,) (|це) все, дя́кую.
      en: No, thank you, that's all. You know this district well!
      why: Райо́н does not change as the object of зна́єте.
      response: Чолові́к> Це мій райо́н, я тут живу́. А ви де живете́? = This is my district, I live here. And where do you live?
      next: live
  lift:
    - say: (А) (в суперма́ркеті|там) ^є ліфт?
      also:
        - (А) ліфт (у суперма́ркеті|там|) є?
      en: And is there a lift in the supermarket?
      why: After в, суперма́ркет ends in -і.
      response: Чолові́к> Є, злі́ва, бі́ля ка́си. = Yes, on the left, next to the till.
      next: thanks
  live:
    - say: ((За́раз|Тепе́р|) (я)|Я за́раз) (живу́) в готе́лі, але́ шука́ю кварти́ру.
      also:
        - (Я) (|за́раз) живу́ в готе́лі.
        - (|По́ки що|За́раз) в готе́лі(|, але́ шука́ю кварти́ру).
      en: I'm living in a hotel now, but I'm looking for a flat.
      why: Where you live is in the locative, and what you look for is in the accusative.
      response: Чолові́к> У на́шому буди́нку є ві́льна кварти́ра! Ось адре́са. = There's a flat free in our building! Here's the address.
      next: thanks
  thanks:
    - say: (Ду́же) дя́кую (|вам)! (До поба́чення!|Га́рного дня!|)
      en: Thank you very much! Goodbye!
      why: Thanks and a goodbye close a talk with a stranger.
      response: Чолові́к> Будь ла́ска! До поба́чення! = You're welcome! Goodbye!
      ending: You found your way without a map.
