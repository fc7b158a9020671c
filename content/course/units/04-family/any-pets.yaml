title: Do you have a dog?
situation: A cat walks in from Oksana's balcony, and she and Tom find out who has which pets.
grammar: having
steps:
  - words: [ye, nemaie, sobaka]
  - pattern: '"By me there is"'
    text: 'To say that you have something, say **у ме́не є**, literally "by me there is", and then name it. For "you have" it is **у те́бе є** or **у вас є**, and for "we have" **у нас є**. The short answers are **є** and **нема́є**. After a vowel у usually turns into в, but not before вас: а в те́бе? а у вас?'
    examples:
      - У ме́не є соба́ка. А в те́бе? = I have a dog. What about you?
      - У вас ^є кіт? Ні, нема́є. = Do you have a cat? No, we don't.
      - У нас є маши́на. = We have a car.
  - id: 1
    meaning: У нас є соба́ка.
    en: We have a dog.
    wrong:
      - You have a dog.
      - We have a cat.
      - You have a cat.
    why: У нас є is "by us there is", the everyday way to say "we have".
  - id: 2
    fill: У _те́бе_ ^є соба́ка?
    en: Do you have a dog? (informal)
    wrong:
      ме́не: У ме́не є is "I have".
      ти: Ти cannot follow у. It changes to те́бе.
      я: Я means I, and it cannot follow у.
    why: After у, ти becomes те́бе, with the stress on its first syllable.
  - id: 3
    say: Кіт? Ні, нема́є. А соба́ка є.
    en: A cat? No, I haven't got one. But I have got a dog.
    ask: What does he have?
    right: A dog but no cat
    wrong:
      - A cat but no dog
    why: Нема́є says no to the cat, and є says yes to the dog.
  - id: 4
    tiles: Перепро́шую, у вас ^є меню́?
    also:
      - Перепро́шую, є у вас меню́?
      - Перепро́шую, <у вас ~ меню́> є?
      - <У вас ~ є> меню́, перепро́шую?
    en: Excuse me, do you have a menu? (polite)
    extra: [ви, нема́є]
    why: У вас є…? also asks what a café or a shop has.
  - words: [tilky, takozh]
  - id: 5
    listen: У ме́не є ті́льки кіт.
    en: I only have a cat.
    wrong:
      - У ме́не є тако́ж кіт.
      - У те́бе є ті́льки кіт.
      - У те́бе є тако́ж кіт.
    why: Ті́льки means only, and stands before the word that it limits.
  - id: 6
    fill: f> У те́бе є соба́ка? У ме́не _тако́ж_!
    en: You have a dog? So do I!
    wrong:
      нема́є: У ме́не нема́є would say that you don't have one.
    why: Тако́ж means too, just like теж.
  - dialogue: A visitor on the balcony
    lines:
      - Том> Ой! У те́бе ^є кіт? = Oh! Do you have a cat?
      - Окса́на> Ні, нема́є. Це про́сто сусі́д. = No, I don't. That's just a neighbour.
      - Том> Сусі́д? До́брий день! Ду́же приє́мно. = A neighbour? Good afternoon! Very nice to meet you.
      - Окса́на> А в те́бе ^є кіт? = And do you have a cat?
      - Том> Нема́є. У ме́не ті́льки соба́ка. Він у Кана́ді. = I don't. I only have a dog. He's in Canada.
      - Окса́на> А фо́то є? = Have you got a photo?
      - Том> Зві́сно, є! Ось він. Тут тако́ж він. І тут. = Of course I have! Here he is. This is him too. And this.
      - Окса́на> Зрозумі́ло. Ті́льки соба́ка… А де я? = I see. Only the dog… And where am I?
  - id: 7
    say: f> У вас ^є соба́ка?
    en: Do you have a dog?
    ask: You have a cat and no other pets. What do you answer?
    right: Ні, ті́льки кіт.
    wrong:
      - Так, і кіт.
    why: Ні says no to the dog, and ті́льки кіт is "only a cat".
  - id: 8
    tiles: У нас тако́ж є кіт.
    also:
      - У нас (є) тако́ж кіт.
      - Тако́ж <у нас ~ є> кіт.
      - У нас є кіт тако́ж.
      - <Кіт ~ у нас> тако́ж є.
      - У нас тако́ж кіт є.
    en: We also have a cat.
    extra: [ми, ті́льки]
    why: Тако́ж after у нас says that we have one as well.
  - id: 9
    type: У ме́не (є) (соба́ка|пес).
    also:
      - (Я) ма́ю (соба́ку|пса).
      - Є в ме́не (соба́ка|пес).
      - <У ме́не ~ (соба́ка|пес)> є.
    en: I have a dog.
    why: У ме́не є means I have, and соба́ка follows unchanged.
    mistakes:
      Я є соба́ка: That would be "I am a dog". Having starts with у ме́не.
  - id: 11
    type: (|Чи) <У те́бе ~ ^є> (маши́на|авто́|автомобі́ль)?
    also:
      - <У те́бе ~ (маши́на|авто́|автомобі́ль)> є?
      - (|Чи) (Ти) ма́єш (маши́ну|авто́|автомобі́ль)?
    en: Do you have a car? (informal)
    why: With ти the phrase is у те́бе є, and your voice makes it a question.
    mistakes:
      Ти є маши́на: That would be "are you a car?". Having starts with у те́бе.
  - id: 12
    dictation: У нас є пі́ца, а тако́ж йо́гурт.
    en: We have pizza, and also yoghurt.
    why: А тако́ж adds one more thing to a list.
  - id: 10
    fill: Молоко́? Ні, _нема́є_.
    en: Milk? No, there isn't any.
    wrong:
      не: Не needs a word after it. "There isn't any" is one word, нема́є.
      є: Є says that there is some.
    why: Нема́є is the opposite of є, and can be the whole answer.
  - id: 13
    type: (Ви́бачте|Ви́бач|Перепро́шую|Проба́чте), у нас (є) (ті́льки|лише́) чай.
    also:
      - (Ви́бачте|Ви́бач|Перепро́шую|Проба́чте), є (ті́льки|лише́) чай.
      - (Ви́бачте|Ви́бач|Перепро́шую|Проба́чте), (ми) ма́ємо (ті́льки|лише́) чай.
      - (Ви́бачте|Ви́бач|Перепро́шую|Проба́чте), у нас (ті́льки|лише́) чай є.
    en: Sorry, we only have tea.
    why: Ті́льки goes straight before чай, the word that it limits.
