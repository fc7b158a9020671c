title: What to say
situation: Tom is about to meet a veteran, and first asks Sofiia what he should not ask.
grammar: requests-and-offers
steps:
  - words: [front, sluzhyty, zakhyshchaty, zakhysnyk, veteran, podiakuvaty]
  - id: 1
    say: f> Мій брат слу́жить на фро́нті, він захища́є Ха́рків.
    en: My brother is serving at the front. He is defending Kharkiv.
    ask: What does she say about her brother?
    right: He is serving at the front
    wrong:
      - He is serving abroad
      - He served at the front
      - He served abroad
    why: Слу́жить is the present, and на фро́нті is "at the front".
    grammar: second-conjugation
    culture: talking-about-war
  - words: [poranenyi, polon, molytva, vylikuvaty]
  - id: 2
    meaning: Лікаря́м удало́ся ви́лікувати пора́неного ветера́на.
    en: The doctors managed to heal the wounded veteran.
    wrong:
      - The doctors managed to heal the wounded volunteer.
      - The doctors tried to heal the wounded veteran.
      - The doctors tried to heal the wounded volunteer.
    why: Удало́ся says that it worked, and the one who managed is in the dative.
    grammar: past-aspect
  - pattern: Leave a way out
    text: Before a personal question, ask **мо́жна запита́ти?** Then make it easy not to answer. If you have gone too far, say sorry and stop.
    examples:
      - Якщо́ не хо́чете, не відповіда́йте. = Don't answer if you don't want to.
      - f> Проба́чте, я не хоті́ла. = Forgive me, I didn't mean to.
  - dialogue: The cook
    lines:
      - Том> Софі́є, наш ку́хар — ветера́н. Мо́жна запита́ти його́ про фронт? = Sofiia, our cook is a veteran. May I ask him about the front?
      - Софі́я> Кра́ще не тре́ба. Він був пора́нений, по́тім рік у поло́ні. Це його́ ви́бір, розповіда́ти чи ні. = Better not. He was wounded, and then spent a year in captivity. It's his choice whether to talk or not.
      - Том> Ти ма́єш ра́цію. А подя́кувати мо́жна? = You're right. And may I thank him?
      - Софі́я> Зві́сно. Ті́льки спокі́йно, з пова́гою. = Of course. Just calmly, with respect.
      - Том> До́брий день. Дя́кую, що захища́ли нас. = Hello. Thank you for defending us.
      - Ветера́н> Дя́кую за підтри́мку. Хо́чете про щось запита́ти? = Thank you for your support. Is there something you want to ask?
      - Том> Так. Що ви додаєте́ в борщ? Мені́ таки́й ще не вда́вся. = Yes. What do you put in your borshch? Mine has never turned out like that.
      - Ветера́н> Наре́шті хоро́ше пита́ння! Сіда́йте, це на годи́ну. = A good question at last! Sit down, this will take an hour.
  - id: 3
    listen: f> Це моли́тва за захисникі́в у поло́ні.
    en: It is a prayer for the defenders in captivity.
    wrong:
      - Це моли́тва за захисникі́в на фро́нті.
      - Це моли́тва за захисника́ у поло́ні.
      - Це моли́тва за захисника́ на фро́нті.
    why: Захисникі́в is plural, and у поло́ні is "in captivity".
    grammar: plural-cases
  - id: 4
    fill: Я хо́чу подя́кувати _захисника́м_.
    en: I want to thank the defenders.
    wrong:
      захисникі́в: Подя́кувати takes the dative, not the accusative.
      захисника́ми: Захисника́ми is the instrumental.
    why: You give thanks "to" someone, so the ending is the dative -ам.
    grammar: plural-cases
  - id: 5
    tiles: Ветера́ни потребу́ють пова́ги й підтри́мки.
    also:
      - Ветера́ни потребу́ють підтри́мки й пова́ги.
      - (Пова́ги й підтри́мки|Підтри́мки й пова́ги) потребу́ють ветера́ни.
    en: Veterans need respect and support.
    extra: [пова́гу, підтри́мку]
    why: Потребува́ти puts both nouns in the genitive.
    grammar: verb-cases
  - id: 6
    type: (Проба́чте|Ви́бачте|Дару́йте) (|мені́), мені́ со́ромно за (це|своє́|моє́|таке́) (пита́ння|запита́ння).
    also:
      - (Проба́чте|Ви́бачте) (|мені́|мене́), (я) соро́млюся (цього́|свого́) (пита́ння|запита́ння).
      - (Перепро́шую|Проба́чте мене́), мені́ со́ромно за (це|своє́|моє́) (пита́ння|запита́ння).
    en: Forgive me, I am ashamed of this question. (polite)
    why: The one who is ashamed is in the dative, and the cause follows за.
  - id: 7
    fill: Якщо́ не хо́чете, не _розповіда́йте_ про це.
    en: Don't talk about it if you don't want to.
    wrong:
      розповіда́єте: Розповіда́єте states a fact. A request needs the command form.
    why: Не with an imperfective command lets the person off.
    culture: talking-about-war
  - id: 8
    say: Він відмовля́ється говори́ти про війну́, і в ньо́го є причи́ни.
    en: He refuses to talk about the war, and he has his reasons.
    ask: What do you learn about him?
    right: He refuses to talk about the war
    wrong:
      - He refuses to talk about his wound
      - He agrees to talk about the war
      - He agrees to talk about his wound
    why: Відмовля́ється is "refuses", and причи́ни are reasons.
    grammar: reflexive-verbs
  - id: 9
    type: (Він) служи́в (в а́рмії|у ві́йську), а (тепе́р|за́раз|ни́ні) (|він) працю́є ку́харем.
    also:
      - (Він) служи́в (в а́рмії|у ві́йську), (і|а|але́) (тепе́р|за́раз) (він) (працю́є ку́харем|ку́харем працю́є).
      - (Він) відслужи́в (в а́рмії|у ві́йську), (а|і) (тепе́р|за́раз|ни́ні) працю́є ку́харем.
    en: He served in the army, and now he works as a cook.
    why: A job after працюва́ти is in the instrumental, ку́харем.
    grammar: roles
  - id: 10
    fill: У нас є _наді́я_, що він пове́рнеться з поло́ну.
    en: We have hope that he will come back from captivity.
    wrong:
      наді́ю: What you have after є is in the nominative.
      наді́єю: Наді́єю is the instrumental.
    why: У нас є takes the dictionary form.
    grammar: having
  - id: 11
    say: f> Ця сві́чка — у па́м'ять про дру́га, яки́й заги́нув.
    en: This candle is in memory of a friend who was killed.
    ask: What do you say?
    right: Щи́ро співчува́ю.
    wrong:
      - Щи́ро віта́ю.
      - Щи́ро дя́кую.
    why: Заги́нув means "was killed". Offer sympathy, and ask nothing more.
    grammar: politeness
    culture: talking-about-war
  - id: 12
    type: (Я) не сумніва́юся, що лікарі́ (його́ ви́лікують|ви́лікують його́).
    also:
      - (Я не ма́ю|Не ма́ю|У ме́не нема́є) (су́мнівів|су́мніву), що лікарі́ <його́ ~ ви́лікують>.
      - (Я) не сумніва́юся (в то́му), що лікарі́ (його́ ви́лікують|ви́лікують його́|змо́жуть його́ ви́лікувати).
    en: I don't doubt that the doctors will cure him.
    why: The perfective ви́лікують promises a result.
    grammar: certainty
  - id: 13
    tiles: Не обража́йся, він про́сто зму́чений.
    also:
      - Він про́сто зму́чений, не обража́йся.
      - Не обража́йся, про́сто він зму́чений.
    en: Don't be offended, he is just worn out.
    extra: [обра́зиться, зму́чена]
    why: A command not to do something usually takes the imperfective.
    grammar: command-aspect
