title: Which floor?
situation: Oksana comes to see the new flat, and Emma talks her up the stairs.
grammar: ordinals-dates
steps:
  - words: [poverkh]
  - pattern: Counting floors
    text: Floors are counted from the street, so **пе́рший по́верх** is the one you walk in on, the British ground floor. The English here counts them the Ukrainian way.
    examples:
      - Це пе́рший по́верх. = This is the first floor.
      - Тре́тій по́верх — оста́нній. = The third floor is the top one.
  - id: 1
    say: Апте́ка? Це дру́гий по́верх.
    en: The pharmacy? That is the second floor.
    ask: You have just come in from the street. Where is the pharmacy?
    right: One level up
    wrong:
      - Two levels up
      - One level down
      - Two levels down
    why: Пе́рший по́верх is street level, so дру́гий is one flight up. In Britain it would be the first floor.
    culture: addresses
  - id: 2
    listen: Це ^тре́тій по́верх?
    en: Is this the third floor?
    wrong:
      - Це пе́рший по́верх?
      - Це тре́тій під'ї́зд?
      - Це пе́рший під'ї́зд?
    why: По́верх is a floor, and під'ї́зд is an entrance with its stairs.
  - id: 3
    fill: Ви́бачте, яки́й це _по́верх_?
    en: Excuse me, which floor is this?
    wrong:
      буди́нок: Буди́нок is the whole building.
      під'ї́зд: Під'ї́зд is an entrance.
      коридо́р: Коридо́р is a corridor.
    why: По́верх is masculine, so "which" is яки́й.
    grammar: questions
  - words: [chetvertyi, piatyi, shostyi, lift]
  - pattern: On which floor?
    text: In the locative, masculine and neuter adjectives end in **-ому**, and the soft тре́тій in **-ьому**. По́верх becomes на по́вер**сі**, because х turns into с before -і.
    examples:
      - На яко́му по́версі ти живе́ш? = Which floor do you live on?
      - Я живу́ на п'я́тому по́версі. = I live on the fifth floor.
      - Сусі́д живе́ на тре́тьому. = My neighbour lives on the third.
      - Текст і впра́ва — у тре́тьому уро́ці. = The text and the exercise are in the third lesson.
  - id: 4
    meaning: Кафе́ на четве́ртому по́версі.
    en: The café is on the fourth floor.
    wrong:
      - The café is on the fifth floor.
      - The office is on the fourth floor.
      - The office is on the fifth floor.
    why: Четве́ртий is related to чоти́ри. After на it becomes четве́ртому.
  - id: 5
    fill: Ми живемо́ на _дру́гому_ по́версі.
    en: We live on the second floor.
    wrong:
      дру́гий: The adjective has to be locative, like по́версі.
      шо́стому: Шо́стому has the right ending, but it means sixth.
      шо́стий: Шо́стий means sixth, and is not locative.
    why: With по́версі the adjective takes the locative ending -ому.
    grammar: locative
  - dialogue: The lift has other plans
    lines:
      - Окса́на> Алло́, Е́ммо! Я вже в під'ї́зді. На яко́му по́версі ти живе́ш? = Hello, Emma! I am inside the entrance. Which floor do you live on?
      - Е́мма> На шо́стому. Кварти́ра вісімна́дцять. = On the sixth. Flat eighteen.
      - Окса́на> А ліфт є? = And is there a lift?
      - Е́мма> Є, ду́же га́рний. Але́ він не працю́є. = There is, a very nice one. But it does not work.
      - Окса́на> А в ме́не паке́т, і там три кілогра́ми виногра́ду й літр молока́! = And I have a bag with three kilos of grapes and a litre of milk in it!
      - Е́мма> Ти вже на четве́ртому? = Are you on the fourth yet?
      - Окса́на> Е́ммо, я вже на п'я́тому. У те́бе ^є вода́? = Emma, I am on the fifth already. Have you got any water?
  - id: 6
    say: f> На шо́стому. Кварти́ра вісімна́дцять.
    en: On the sixth. Flat eighteen.
    ask: Which floor and which flat?
    right: Floor 6, flat 18
    wrong:
      - Floor 5, flat 18
      - Floor 6, flat 17
      - Floor 5, flat 17
    why: На шо́стому is short for на шо́стому по́версі. Вісімна́дцять is eighteen.
  - id: 7
    fill: На́ша компа́нія на _оста́нньому_ по́версі.
    en: Our company is on the top floor.
    wrong:
      оста́нній: The adjective has to be locative, like по́версі.
      четве́ртому: Четве́ртому has the right ending, but it means fourth.
      четве́ртий: Четве́ртий means fourth, and is not locative.
    why: The top floor is "the last". Оста́нній is soft, like тре́тій, so it ends in -ьому.
    grammar: locative
  - id: 14
    tiles: Жіно́че взуття́ на п'я́тому по́версі, а сорочки́ — на шо́стому.
    en: Women's shoes are on the fifth floor, and shirts on the sixth.
    also:
      - Жіно́че взуття́ на п'я́тому, а сорочки́ — на шо́стому по́версі.
      - На п'я́тому по́версі жіно́че взуття́, а на шо́стому — сорочки́.
    extra: [п'я́тий, шо́стий]
    why: По́версі is said only once. На шо́стому is short for на шо́стому по́версі.
    grammar: locative
  - id: 8
    tiles: На яко́му по́версі <ви ~ живете́>?
    en: Which floor do you live on?
    also:
      - Ви <на яко́му по́версі ~ живете́>?
      - На яко́му ви по́версі живете́?
      - На яко́му по́версі живете́?
      - Живете́ на яко́му по́версі?
    extra: [яки́й, по́верх]
    why: The question starts with на, and both яко́му and по́версі are locative.
    grammar: locative
    culture: addresses
  - id: 15
    tiles: На пе́ршому по́версі оре́нда не така́ висо́ка.
    en: On the first floor the rent is not so high.
    also:
      - Оре́нда <на пе́ршому по́версі ~ не така́ висо́ка>.
    extra: [пе́рший, таки́й]
    why: The floor is in the locative. Така́ and висо́ка match оре́нда.
    grammar: locative
  - id: 11
    type: (Тут|Чи тут) ^є ліфт?
    en: Is there a lift here?
    also:
      - (|Чи) Є <тут ~ ліфт>?
      - Ліфт <тут ~ є>?
      - Тут ліфт є?
    why: Є asks whether something exists, and your voice makes it a question.
    grammar: having
  - id: 10
    type: <(Я) (живу́|ме́шкаю) ~ на п'я́тому по́версі>.
    en: I live on the fifth floor.
    also:
      - Я на п'я́тому по́версі (живу́|ме́шкаю).
    why: After на, п'я́тий по́верх becomes п'я́тому по́версі.
    mistakes:
      Я живу́ на п'я́тий по́верх: To say where you live, both words take the locative, п'я́тому по́версі.
    grammar: locative
  - id: 9
    dictation: Шо́стий по́верх, будь ла́ска.
    en: Sixth floor, please.
    why: The і of шість becomes о in шо́стий. Say this to whoever is nearest the lift buttons.
  - id: 13
    say: f> На яко́му по́версі жіно́чий о́дяг?
    en: Which floor is womenswear on?
    ask: Which reply fits?
    right: На тре́тьому.
    wrong:
      - На тре́тій.
    why: The answer stands for на тре́тьому по́версі, so it is locative.
    grammar: locative
  - id: 12
    type: (Ліфт не працю́є|Не працю́є ліфт), (а|і) (ми) (живемо́|ме́шкаємо) на четве́ртому (по́версі).
    en: The lift is not working, and we live on the fourth floor.
    also:
      - Ліфт не працю́є, (а|і) ми на четве́ртому (по́версі) (живемо́|ме́шкаємо).
      - Ліфт не працю́є, а (живемо́|ме́шкаємо) ми на четве́ртому (по́версі).
    why: After на, четве́ртий по́верх becomes четве́ртому по́версі.
    mistakes:
      Ліфт не працю́є, а ми живемо́ на четве́ртий по́верх: To say where you live, both words take the locative.
    grammar: locative
