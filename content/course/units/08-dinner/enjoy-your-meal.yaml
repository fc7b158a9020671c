title: Enjoy your meal
situation: Tom praises Hanna's cooking and learns to turn down a third helping.
grammar: genitive
steps:
  - words: [vecheria, smachnoho, smachno, varenyky]
  - id: 1
    say: f> Вече́ря гото́ва. Смачно́го!
    en: Dinner is ready. Enjoy your meal!
    ask: What do you answer?
    right: Дя́кую!
    wrong: [Ви́бачте!, На добра́ніч!]
    why: Смачно́го is a wish, said before anyone eats, so you thank the person for it.
    grammar: politeness
    culture: second-helpings
  - id: 2
    meaning: Сього́дні на вече́рю варе́ники.
    en: There are varenyky for dinner today.
    wrong:
      - There are varenyky for lunch today.
      - There are no varenyky for dinner today.
      - There is pasta for dinner today.
    why: На вече́рю is "for dinner", just as на обі́д is "for lunch".
    grammar: accusative
  - pattern: Praising the food
    text: On its own, **сма́чно** means "this is delicious" and fits any dish. If you name the dish, use the adjective смачни́й and make it agree. With a plural such as варе́ники, it ends in **-і**.
    examples:
      - Ду́же сма́чно! = It is delicious!
      - Варе́ники ду́же смачні́. = The varenyky are delicious.
  - id: 3
    fill: Ва́ші варе́ники ду́же _смачні́_.
    en: Your varenyky are delicious.
    wrong:
      сма́чно: Сма́чно stands alone. With a noun, use the adjective.
      смачно́го: Смачно́го is the wish before a meal.
    why: Варе́ники is plural, so the adjective ends in -і.
    grammar: adjectives
  - id: 4
    type: <Дя́кую, ~ (|це) ду́же сма́чно>!
    en: Thank you, it is delicious!
    also:
      - <Дя́кую, ~ (це) сма́чно>!
      - (Спаси́бі|Ду́же дя́кую), (це) (ду́же) сма́чно!
      - Дя́кую (вам|тобі́), (це) (ду́же) сма́чно!
      - Дя́кую, (це) так сма́чно!
    why: Сма́чно is a whole sentence by itself, and no word for "it is" is needed.
    mistakes:
      Дя́кую, ду́же смачно́го: Смачно́го is the wish before a meal. To praise the food, say сма́чно.
    grammar: politeness
    culture: second-helpings
  - words: [shmatok, kovbasa, daty, bilshe, dosyt]
  - pattern: Some more, and no more
    text: 'Ask for things with **дай** to ти or **да́йте** to ви, plus будь ла́ска. After **шмато́к**, the food is in the genitive, and the genitive by itself means "some": борщ**у́**, some borshch. To stop the flow, say дя́кую and then **до́сить** or **я бі́льше не мо́жу**.'
    examples:
      - Да́йте, будь ла́ска, шмато́к хлі́ба. = Pass me a piece of bread, please.
      - ^Хо́чеш ще борщу́? = Do you want some more borshch?
      - Дя́кую, я бі́льше не мо́жу. = Thank you, I cannot manage any more.
  - dialogue: The third helping
    lines:
      - Га́нна> Смачно́го! То́ме, да́ти ще борщу́? = Enjoy your meal! Tom, shall I give you some more borshch?
      - Том> Так, тро́хи. Ду́же сма́чно! = Yes, a little. It is delicious!
      - Га́нна> А тепе́р варе́ники. І шмато́к ковбаси́. = And now varenyky. And a piece of sausage.
      - Том> Дя́кую, до́сить, до́сить! = Thank you, that is enough, that is enough!
      - Га́нна> Окса́но, чому́ він нічо́го не їсть? = Oksana, why is he not eating anything?
      - Том> Па́ні Га́нно, вече́ря чудо́ва, але́ я бі́льше не мо́жу. = Ms Hanna, dinner is wonderful, but I cannot manage any more.
      - Га́нна> До́бре, до́бре. Тоді́ ті́льки торт. = All right, all right. Just cake, then.
  - id: 5
    say: f> Да́ти ще борщу́?
    en: Shall I give you some more borshch?
    ask: You are full. What is the kind way to say so?
    right: Дя́кую, ду́же сма́чно, але́ до́сить.
    wrong:
      - Так, ще тро́хи, будь ла́ска.
      - Ні, я не люблю́ борщ.
    why: Thank and praise first, and then say до́сить. Expect to be asked again.
    grammar: politeness
    culture: second-helpings
  - id: 6
    fill: Мо́жна шмато́к _ковбаси́_?
    en: Could I have a piece of sausage?
    wrong:
      ковбаса́: After шмато́к, -а becomes -и.
      ковбасу́: Ковбасу́ would ask for the sausage itself. After шмато́к it ends in -и.
    why: 'The genitive does the work of "of": шмато́к ковбаси́.'
  - id: 7
    fill: Па́ні Іри́но, _да́йте_, будь ла́ска, сіль.
    en: Ms Iryna, pass the salt, please.
    wrong:
      дай: Дай is for someone you call ти.
      да́ти: Да́ти is the dictionary form.
    why: Па́ні Іри́на is ви, so the request ends in -те.
    grammar: ty-vy
  - id: 8
    tiles: <Дя́кую, ~ (я) <бі́льше ~ не мо́жу>>.
    en: Thank you, I cannot manage any more.
    also:
      - Дя́кую, бі́льше я не мо́жу.
    extra: [мо́же, ма́ло]
    why: Бі́льше with не is "no more". The verb for eating is understood.
    grammar: modals
  - id: 9
    tiles: Дай, будь ла́ска, шмато́к си́ру.
    en: Pass me a piece of cheese, please. (informal)
    also:
      - <Дай ~ будь ла́ска ~ шмато́к си́ру>.
    extra: [сир, да́йте]
    why: Дай goes with ти, and сир becomes си́ру after шмато́к.
  - id: 10
    type: <(Шмато́к|Шмато́чок) хлі́ба, ~ будь ла́ска>.
    en: A piece of bread, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) (шмато́к|шмато́чок) хлі́ба, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, (шмато́к|шмато́чок) хлі́ба.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (шмато́к|шмато́чок) хлі́ба.
      - Дай (|мені́) <(шмато́к|шмато́чок) хлі́ба, ~ будь ла́ска>.
      - Будь ла́ска, дай (|мені́) (шмато́к|шмато́чок) хлі́ба.
      - <(Ски́бку|Ски́бочку|Оди́н шмато́к) хлі́ба, ~ будь ла́ска>.
    why: There is no word for "of". The -а of хлі́ба says it.
    mistakes:
      Шмато́к хліб, будь ла́ска: "After шмато́к, the bread is in the genitive: хлі́ба."
  - id: 11
    type: Смачно́го!
    en: Enjoy your meal!
    also:
      - <Смачно́го ~ (вам|тобі́)>!
      - Приє́много апети́ту!
      - <Смачно́го ~ (всім|усі́м)>!
    why: One word says it all, to one person or to a whole table.
    mistakes:
      Сма́чно: Сма́чно praises the food. The wish is смачно́го.
    grammar: politeness
  - id: 12
    type: <Дя́кую, ~ (|мені́|вже|цього́) (до́сить|доста́тньо|ви́стачить)>.
    en: Thank you, that is enough.
    also:
      - (Спаси́бі|Дя́кую вам|Дя́кую тобі́), (|мені́|вже|цього́) (до́сить|доста́тньо|ви́стачить).
      - Дя́кую, мені́ вже (до́сить|доста́тньо|ви́стачить).
    why: До́сить needs no "that is", and дя́кую keeps it friendly.
    grammar: politeness
