title: Reading the adverts
situation: Tom and Oksana look for a flat to rent, and learn to read between the lines.
grammar: plural-cases
steps:
  - words: [oholoshennia, orenduvaty, variant, umova, navproty]
  - id: 1
    meaning: f> Ми хо́чемо орендува́ти кварти́ру навпро́ти па́рку.
    en: We want to rent a flat opposite the park.
    wrong:
      - We want to rent a flat near the park.
      - We want to buy a flat opposite the park.
      - We want to buy a flat near the park.
    why: "Орендува́ти is to rent, and навпро́ти takes the genitive: па́рку."
    grammar: genitive
  - words: [vitalnia, okremyi, zatyshnyi, zruchnyi, temno]
  - id: 2
    listen: У віта́льні те́мно, але́ дива́н зру́чний.
    en: It is dark in the living room, but the sofa is comfortable.
    wrong:
      - У віта́льні те́мно, але́ дива́н чужи́й.
      - У віта́льні хо́лодно, але́ дива́н зру́чний.
      - У віта́льні хо́лодно, але́ дива́н чужи́й.
    why: Те́мно describes the place, as хо́лодно does. Зру́чний agrees with дива́н.
    grammar: adjectives
  - pattern: Many of them, or none
    text: "The genitive plural that follows п'ять also follows **бага́то**, **нема́є** and prepositions such as **без**. Most masculine nouns take **-ів**. Most feminine and neuter nouns lose their last vowel, and some slip in о or е: вікно́, ві́кон."
    examples:
      - Є бага́то варіа́нтів. = There are a lot of options.
      - f> Тут нема́є шаф і лі́жок. = There are no wardrobes or beds here.
    rules:
      - { words: noun m, from: consonant, form: gen pl, to: -ів, most: true }
      - { words: noun f, from: -а, form: gen pl, to: consonant, most: true }
      - { words: noun n, from: -о, form: gen pl, to: consonant, most: true }
  - dialogue: Three options
    lines:
      - Окса́на> Я прочита́ла со́рок оголо́шень і втоми́лася. Є три варіа́нти. = I've read forty adverts and I'm tired. There are three options.
      - "Том> Ось га́рний: «За́тишна кварти́ра, окре́мий вхід». = Here's a nice one: \"Cosy flat, separate entrance\"."
      - Окса́на> Окре́мий, бо вона́ під буди́нком. Там те́мно й нема́є ві́кон. = Separate because it's under the building. It's dark there, and there are no windows.
      - Том> А цей? П'ять кімна́т, вели́ка віта́льня, навпро́ти теа́тру. Мрі́я! = And this one? Five rooms, a big living room, opposite the theatre. A dream!
      - Окса́на> А ці́ну ти ^помі́тив? = And did you notice the price?
      - Том> Ой. Я ду́мав, це но́мер телефо́ну. А тре́тій? = Oh. I thought that was the phone number. And the third?
      - "Окса́на> Зру́чний райо́н, але́ є умо́ва: орендува́ти мо́жна ті́льки ра́зом із кото́м. = A convenient area, but there's a condition: you can only rent it together with the cat."
      - Том> Зго́ден, куплю́ лі́ки від алергі́ї! Головне́, щоб ми йому́ сподо́балися. = I agree, I'll buy something for my allergy! The main thing is that he likes us.
  - id: 3
    fill: На са́йті бага́то _оголо́шень_, але́ ма́ло фо́то.
    en: There are a lot of adverts on the site, but few photos.
    wrong:
      оголо́шення: Оголо́шення is one advert, or the plain plural.
      оголо́шенню: Оголо́шенню is the dative singular.
    why: Бага́то takes the genitive plural, where -ння becomes -нь.
  - id: 4
    say: f> По-пе́рше, там те́мно. По-дру́ге, нема́є ме́блів.
    en: Firstly, it is dark there. Secondly, there is no furniture.
    ask: What is wrong with the flat?
    right: It is dark and has no furniture
    wrong:
      - It is dark and has no windows
      - It is very cold and has no furniture
      - It is very cold and has no windows
    why: Нема́є takes the genitive plural, ме́блів.
  - id: 5
    fill: Оголо́шення закі́нчилися, бі́льше нема́є _варіа́нтів_.
    en: We have run out of adverts, there are no more options.
    wrong:
      варіа́нти: The plain plural cannot follow нема́є.
      варіа́нтом: Варіа́нтом is the instrumental singular.
    why: After нема́є, a masculine plural ends in -ів.
  - id: 6
    tiles: <Нам ~ сподо́балася> ця за́тишна віта́льня.
    en: We liked this cosy living room.
    extra: [за́тишний, ми]
    why: Віта́льня is feminine, and so are the words that agree with it.
    also:
      - Ця за́тишна віта́льня <нам ~ сподо́балася>.
      - Нам ця за́тишна віта́льня сподо́балася.
    grammar: liking
  - id: 7
    meaning: "f> Я помили́лася: це оголо́шення про виста́ви й конце́рти."
    en: "I made a mistake: these are adverts for plays and concerts."
    wrong:
      - "I made a mistake: these are adverts for films and concerts."
      - "I was joking: these are adverts for plays and concerts."
      - "I was joking: these are adverts for films and concerts."
    why: Оголо́шення is the same in the singular and the plain plural.
    grammar: plurals
  - id: 8
    type: (Ми) (оренду́ємо|винайма́ємо|найма́ємо|зніма́ємо) кварти́ру без ме́блів навпро́ти шко́ли.
    en: We rent a flat without furniture opposite the school.
    why: "Без and навпро́ти both take the genitive: plural ме́блів, singular шко́ли."
    also:
      - (Ми) (оренду́ємо|винайма́ємо|найма́ємо|зніма́ємо) (кварти́ру (навпро́ти|напро́ти) шко́ли без ме́блів|кварти́ру без ме́блів напро́ти шко́ли|(навпро́ти|напро́ти) шко́ли кварти́ру без ме́блів).
      - Навпро́ти шко́ли (ми) (оренду́ємо|винайма́ємо|найма́ємо|зніма́ємо) кварти́ру без ме́блів.
    mistakes:
      Ми оренду́ємо кварти́ру без ме́блі навпро́ти шко́ли: Без takes the genitive, and the genitive of ме́блі is ме́блів.
  - id: 9
    type: Це зру́чний варіа́нт, (бо|тому́ що) (там) (є) окре́мий вхід.
    en: This is a convenient option, because there is a separate entrance.
    why: Зру́чний is both "comfortable" and "convenient".
    also:
      - (Це зру́чний варіа́нт|Цей варіа́нт зру́чний), (бо|тому́ що|а́дже) (|там|тут) (є) окре́мий вхід.
    grammar: adjectives
  - id: 10
    tiles: (Я) втоми́вся від оголо́шень і хо́чу відпочи́ти.
    en: I am tired of adverts and want a rest.
    extra: [оголо́шення, втоми́лися]
    why: Від takes the genitive, here the plural оголо́шень.
    also:
      - (Я) від оголо́шень втоми́вся і хо́чу відпочи́ти.
      - Від оголо́шень я втоми́вся і хо́чу відпочи́ти.
  - id: 11
    dictation: "Яка́ ди́вна умо́ва: без госте́й!"
    en: "What a strange condition: no guests!"
    why: Гість is one of the few nouns with -ей in the genitive plural.
  - id: 12
    type: Умо́ви (до́брі|хоро́ші|га́рні), (але́|проте́) у віта́льні ду́же те́мно.
    en: The terms are good, but it is very dark in the living room.
    why: Те́мно needs no subject and no verb.
    also:
      - Умо́ви (до́брі|хоро́ші|га́рні), (але́|проте́) (ду́же те́мно у віта́льні|віта́льня ду́же те́мна).
    grammar: adverbs
  - id: 13
    tiles: Ми всти́гли подиви́тися п'ять кварти́р.
    en: We had time to look at five flats.
    extra: [кварти́ри, встиг]
    why: Кварти́ра loses its -а in the genitive plural.
    also:
      - (Ми) всти́гли <подиви́тися ~ п'ять кварти́р>.
      - П'ять кварти́р (ми) всти́гли подиви́тися.
