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
    wrong:
      - Ви́бачте!
    why: Смачно́го is a wish, said before anyone eats, so you thank the person for it.
    grammar: politeness
    culture: second-helpings
  - id: 2
    meaning: Сього́дні на вече́рю варе́ники.
    en: There are varenyky for dinner today.
    wrong:
      - There are varenyky for lunch today.
      - There is pasta for dinner today.
      - There is pasta for lunch today.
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
      смачна́: Смачна́ is for one feminine thing, such as вече́ря.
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
      - Га́нна> Смачно́го! То́ме, ^да́ти ще борщу́? = Enjoy your meal! Tom, shall I give you some more borshch?
      - Том> Так, тро́хи. Ду́же сма́чно! = Yes, a little. It is delicious!
      - Га́нна> А тепе́р варе́ники. І шмато́к ковбаси́. = And now varenyky. And a piece of sausage.
      - Том> Дя́кую, до́сить, до́сить! = Thank you, that is enough, that is enough!
      - Га́нна> Окса́но, чому́ він нічо́го не їсть? = Oksana, why is he not eating anything?
      - Том> Па́ні Га́нно, вече́ря чудо́ва, але́ я бі́льше не мо́жу. = Hanna, dinner is wonderful, but I cannot manage any more.
      - Га́нна> До́бре, до́бре. Тоді́ ті́льки торт. = All right, all right. Just cake, then.
  - id: 5
    say: f> ^Да́ти ще борщу́?
    en: Shall I give you some more borshch?
    ask: You are full. What do you answer?
    right: Ду́же сма́чно, але́ до́сить.
    wrong:
      - Ду́же сма́чно, да́йте ще.
    why: Praise the food first, and then say до́сить. Expect to be asked again.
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
    en: Iryna, pass the salt, please. (polite)
    wrong:
      дай: Дай is for someone you call ти.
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
  - id: 15
    tiles: Хто <хо́че ~ ще> борщу́?
    en: Who wants some more borshch?
    also:
      - Хто хо́че борщу́ ще?
    extra: [хо́чеш, що]
    why: Хто takes the він form of the verb, хо́че. Борщу́ is the genitive, for "some borshch".
  - id: 10
    type: <(Шмато́к|Шмато́чок) хлі́ба й тро́хи ма́сла, ~ будь ла́ска>.
    en: A piece of bread and a little butter, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) <(шмато́к|шмато́чок|ски́бку) хлі́ба й (тро́хи|тро́шки|трі́шки) ма́сла, ~ будь ла́ска>.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (шмато́к|шмато́чок|ски́бку) хлі́ба й (тро́хи|тро́шки|трі́шки) ма́сла.
      - Дай (|мені́) <(шмато́к|шмато́чок) хлі́ба й тро́хи ма́сла, ~ будь ла́ска>.
      - <(Шмато́к|Шмато́чок|Ски́бку) хлі́ба й (тро́хи|тро́шки|трі́шки) ма́сла, ~ будь ла́ска>.
    why: There is no word for "of". The -а of хлі́ба and ма́сла says it.
    mistakes:
      Шмато́к хліб і тро́хи ма́сла, будь ла́ска: "After шмато́к, the bread is in the genitive: хлі́ба."
  - id: 11
    type: Вече́ря гото́ва. Смачно́го!
    en: Dinner is ready. Enjoy your meal!
    also:
      - Вече́ря (вже) гото́ва. (Смачно́го|Смачно́го вам|Смачно́го всім|Усі́м смачно́го|Приє́много апети́ту)!
    why: Вече́ря is feminine, so it is гото́ва. One word, смачно́го, makes the wish to one person or to a whole table.
    mistakes:
      Вече́ря гото́ва. Сма́чно: Сма́чно praises the food. The wish is смачно́го.
    grammar: politeness
  - id: 14
    tiles: Мо́жна (тарі́лку, ло́жку й виде́лку|ло́жку, виде́лку й тарі́лку|тарі́лку, виде́лку й ло́жку)?
    en: Could I have a plate, a spoon and a fork?
    also:
      - Тарі́лку, ло́жку й виде́лку мо́жна?
    extra: [ло́жка, тарі́лки]
    why: Everything that you ask for with мо́жна is in the accusative, so all three end in -у.
    grammar: accusative
  - id: 12
    type: (Дя́кую|Спаси́бі), (до́сить|доста́тньо|ви́стачить). (Я) вже не (голо́дний|голо́дна).
    en: Thank you, that is enough. I am not hungry any more.
    also:
      - Дя́кую, (мені́|вже|цього́) (до́сить|доста́тньо|ви́стачить). (Я) (вже|бі́льше) не (голо́дний|голо́дна|хо́чу ї́сти).
      - Дя́кую, (до́сить|доста́тньо|ви́стачить). (Я) бі́льше не (голо́дний|голо́дна|хо́чу ї́сти).
    why: До́сить needs no "that is", and вже не means "not any more".
    grammar: politeness
  - id: 13
    say: f> Ну, як варе́ники?
    en: Well, how are the varenyky?
    ask: You love them. What do you answer?
    right: Ду́же сма́чно! Мо́жна реце́пт?
    wrong:
      - Смачно́го! Мо́жна серве́тку?
    why: Сма́чно praises the food, and asking for the recipe is the best compliment of all. Смачно́го is only a wish.
    grammar: politeness
