title: Bitter!
situation: The tables are laid in the yard, and John has been practising a toast since Toronto.
grammar: toasts
steps:
  - words: [kelykh, horilka, hirko, molodiata, stsena, pidniaty]
  - id: 1
    say: "f> Го́сті підняли́ ке́лихи й крича́ть молодя́там: «Гі́рко!»"
    en: The guests have raised their glasses and are shouting "Bitter!" to the newlyweds.
    ask: What do the guests want?
    right: The couple to kiss
    wrong:
      - The couple to dance
      - Something sweeter to drink
    why: Гі́рко! calls for a kiss, to make the drink sweet.
    culture: weddings
  - words: [pobazhaty, dolia, na-zdorovia]
  - id: 2
    meaning: Хо́чу побажа́ти молодя́там щасли́вої до́лі.
    en: I want to wish the newlyweds a happy life.
    wrong:
      - I want to wish the newlyweds a peaceful life.
      - I want to wish the grandparents a happy life.
      - I want to wish the grandparents a peaceful life.
    why: До́ля is the life that falls to you. What you wish is in the genitive.
  - pattern: A toast in three steps
    text: Address the people, make a wish with **бажа́ю** or **хай**, and end with **за** and the accusative. **На здоро́в'я** is not a toast. It answers thanks for food.
    examples:
      - Лю́бі молодя́та, хай ва́ші мрі́ї здійсня́ться! = Dear newlyweds, may your dreams come true!
      - За ва́ше коха́ння! = To your love!
  - dialogue: John's toast
    lines:
      - Васи́ль> А тепе́р на сце́ну вихо́дить Джон! Вам горі́лки чи вина́? = And now John is coming up on stage! Horilka or wine for you?
      - Джон> Трі́шки вина́. Лю́бі молодя́та! Я хо́чу підня́ти ке́лих і побажа́ти вам… На здоро́в'я! = A little wine. Dear newlyweds! I want to raise a glass and wish you… You're welcome!
      - Том> Тату́сю, так ка́жуть ті́льки у фі́льмах. Тре́ба «за здоро́в'я». = Dad, they only say that in films. It should be "to your health".
      - Джон> Проба́чте, я ще помиля́юся. За здоро́в'я, за коха́ння, за щасли́ву до́лю! = Forgive me, I still make mistakes. To health, to love, to a happy life!
      - Га́нна> Гі́рко! Гі́рко! = Bitter! Bitter!
      - Джон> Ди́вно. А моє́ вино́ соло́дке. = That's odd. My wine is sweet.
      - Окса́на> За́раз в усі́х бу́де соло́дке. То́ме, встава́й! = Everyone's will be in a moment. Tom, stand up!
  - id: 3
    listen: На сце́ні гра́є скри́пка.
    en: A violin is playing on the stage.
    wrong:
      - На сце́ні гра́є гіта́ра.
      - На сце́ні гра́ла скри́пка.
      - На сце́ні гра́ла гіта́ра.
    why: Гра́є is the present, and the instrument is its subject.
    grammar: first-conjugation
  - id: 4
    fill: Піднімі́мо ке́лихи за _молодя́т_!
    en: Let us raise our glasses to the newlyweds!
    wrong:
      молодя́там: Молодя́там is the dative, for wishing them something.
      молодя́та: For people, the accusative plural looks like the genitive.
    why: A toast is за and the accusative.
  - id: 5
    say: f> Дя́кую, корова́й чудо́вий!
    en: Thank you, the loaf is wonderful!
    ask: You baked it. What do you answer?
    right: На здоро́в'я!
    wrong:
      - За здоро́в'я!
    why: На здоро́в'я answers thanks for food. За здоро́в'я is a toast.
    grammar: politeness
  - id: 6
    tiles: Бажа́ю вам ніко́ли не свари́тися!
    also:
      - Бажа́ю вам не свари́тися ніко́ли!
      - Вам бажа́ю ніко́ли не свари́тися!
    en: I wish that you may never quarrel!
    extra: [вас, сва́ритеся]
    why: Бажа́ю takes the dative вам, and here an infinitive.
  - id: 7
    fill: Бережі́ть свої́ _почуття́_!
    en: Take care of your feelings for each other!
    wrong:
      почутті́в: Почутті́в is the genitive, and свої́ is accusative.
      почуття́м: Почуття́м is the dative or instrumental.
    why: The plural почуття́ looks just like the singular.
    grammar: plural-cases
  - id: 8
    type: (Я) не п'ю (горі́лки|горі́лку), (зате́|але́|проте́|одна́к) (|я) (підніму́|підійму́) (ке́лих|скля́нку) (со́ку|із со́ком).
    also:
      - (Горі́лки|Горі́лку) (я) не п'ю, (зате́|але́|проте́) (|я) підніму́ (ке́лих|скля́нку) со́ку.
      - (Горі́лки|Горі́лку) я не п'ю, (зате́|але́|проте́) підніму́ (ке́лих|скля́нку) із со́ком.
      - Я (горі́лки|горі́лку) не п'ю, (зате́|але́|проте́) підніму́ (ке́лих|скля́нку) (со́ку|із со́ком).
    en: I don't drink horilka, but I will raise a glass of juice.
    why: Підніму́ is the future of підня́ти, and "of juice" is the genitive.
    grammar: quantities
    culture: toasts
  - id: 9
    fill: Навчі́ться _вибача́ти_!
    en: Learn to forgive!
    wrong:
      проба́чити: Проба́чити is one act of forgiving. A skill needs the imperfective.
    why: What you learn to do is always imperfective.
    grammar: aspect
  - id: 10
    type: (Хай|Неха́й) (здійсня́ться|збу́дуться|спра́вдяться|зді́йснюються|збува́ються) всі ва́ші (мрі́ї й наді́ї|наді́ї й мрі́ї|мрі́ї й сподіва́ння)!
    also:
      - (Хай|Неха́й) (всі ва́ші|ва́ші) (мрі́ї й наді́ї|наді́ї й мрі́ї|мрі́ї й сподіва́ння|сподіва́ння й мрі́ї) (здійсня́ться|збу́дуться|спра́вдяться|зді́йснюються|збува́ються)!
    en: May all your dreams and hopes come true! (to a couple)
    why: Хай with the future makes a wish.
    mistakes:
      Хай здійсни́тися всі ва́ші мрі́ї й наді́ї: Хай needs a form that agrees with мрі́ї, здійсня́ться.
  - id: 11
    tiles: За тих, хто нас захища́є!
    also:
      - За тих, хто захища́є нас!
    en: To those who defend us!
    extra: [ті, для]
    why: За takes the accusative, and хто has a singular verb.
    culture: toasts
  - id: 12
    type: (Я) хо́чу (побажа́ти вам|вам побажа́ти) (коха́ння|любо́ві), пова́ги й (|взає́мної) підтри́мки.
    also:
      - (Я) (хо́чу|хоті́в би|хоті́ла б) (побажа́ти вам|вам побажа́ти) (коха́ння|любо́ві), пова́ги та підтри́мки.
      - (Я) хо́чу побажа́ти (коха́ння|любо́ві), пова́ги й підтри́мки.
    en: I want to wish you love, respect and support. (to a couple)
    why: All three wishes are in the genitive, where коха́ння looks unchanged.
    mistakes:
      Я хо́чу побажа́ти вам коха́ння, пова́гу й підтри́мку: What you wish is in the genitive, пова́ги й підтри́мки.
  - id: 13
    dictation: Шано́вні го́сті, за свобо́ду й перемо́гу! Бу́дьмо!
    en: Dear guests, to freedom and victory! Cheers!
    why: Шано́вні is the formal address, and за takes the accusative.
