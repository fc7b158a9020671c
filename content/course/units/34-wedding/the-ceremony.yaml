title: The ceremony
situation: At the door of the village church, Petro tells Tom what happens next.
grammar: toasts
steps:
  - words: [khram, zvychai, tradytsiinyi, korovai, blahoslovyty]
  - id: 1
    meaning: f> За зви́чаєм батьки́ благослови́ли нас корова́єм.
    en: By custom our parents blessed us with a wedding loaf.
    wrong:
      - By custom our parents met us with a wedding loaf.
      - By custom our witnesses blessed us with a wedding loaf.
      - By custom our witnesses met us with a wedding loaf.
    why: За зви́чаєм is "by custom", and корова́єм is the instrumental.
    grammar: instrumental
    culture: weddings
  - words: [vziaty-shliub, tsiluvatysia, shchaslyvo, vitannia]
  - id: 2
    say: "У нас традиці́йне весі́лля: ми взяли́ шлюб у старо́му хра́мі."
    en: "Ours is a traditional wedding: we were married in an old church."
    ask: Where were they married?
    right: In an old church
    wrong:
      - In an old castle
      - In a new church
      - In a new castle
    why: Взяли́ шлюб is "were married", and храм is a church.
    grammar: locative
  - pattern: Congratulating
    text: Say **мої́ віта́ння** on its own, or **віта́ю з** and the occasion in the instrumental. A wish can follow as a command.
    examples:
      - Мої́ віта́ння! Живі́ть щасли́во! = Congratulations! Live happily!
      - f> Віта́ю вас із весі́ллям! = Congratulations on your wedding!
  - dialogue: Who steps first
    lines:
      - Петро́> Споча́тку батьки́ благословля́ть вас корова́єм, а по́тім ідемо́ в храм. = First your parents will bless you with the loaf, and then we go into the church.
      - Том> А коли́ мо́жна цілува́тися? = And when may we kiss?
      - "Петро́> Коли́ ві́зьмете шлюб. І є зви́чай: хто пе́рший ста́не на рушни́к, той і вирі́шує все в до́мі. = When you are married. And there's a custom: whoever steps on the cloth first decides everything at home."
      - Том> Невже́? Я не пого́джуюся. Ми ста́немо ра́зом. = Really? I don't agree. We will step on it together.
      - Петро́> Розу́мне рі́шення. А я став пе́рший, і ми щасли́во живемо́ п'ятдеся́т ві́сім рокі́в. = A wise decision. As for me, I stepped on it first, and we have lived happily for fifty-eight years.
      - Том> І ^ви все вирі́шуєте? = And you decide everything?
      - Петро́> Зві́сно. Коли́ Га́нна дозво́лить. = Of course. When Hanna lets me.
  - id: 3
    listen: f> Бі́ля хра́му цілу́ються на́віть сві́дки.
    en: Near the church even the witnesses are kissing.
    wrong:
      - Бі́ля хра́му цілу́ються на́віть батьки́.
      - Бі́ля хра́му цілува́лися на́віть сві́дки.
      - Бі́ля хра́му цілува́лися на́віть батьки́.
    why: Цілу́ються is the present, and -ся means "each other".
    grammar: reflexive-verbs
  - id: 4
    fill: Приймі́ть на́ші _віта́ння_!
    en: Please accept our congratulations!
    wrong:
      віта́ємо: Віта́ємо is a verb, and на́ші needs a noun.
      віта́нь: Віта́нь is the genitive plural.
    why: Віта́ння is plural here, and looks like the singular.
  - id: 5
    tiles: "На́ша мрі́я здійсни́лася: ми взяли́ шлюб."
    also:
      - "<На́ша мрі́я ~ здійсни́лася>: ми взяли́ шлюб."
      - "Ми взяли́ шлюб: <на́ша мрі́я ~ здійсни́лася>."
    en: "Our dream has come true: we have got married."
    extra: [здійсни́вся, взяв]
    why: Здійсни́лася agrees with мрі́я, and взяли́ with ми.
    grammar: past-aspect
  - id: 6
    fill: У хра́мі я _відчу́в_ ра́дість.
    en: In the church I felt joy.
    wrong:
      почува́вся: Почува́тися is for how you feel, as in почува́вся до́бре. It takes no object.
    why: A feeling that comes over you is the object of відчу́ти.
    grammar: verb-cases
  - id: 7
    type: (Ми) (живемо́ щасли́во|щасли́во живемо́), (бо|тому́ що|а́дже|оскі́льки) (|ми) (все вирі́шуємо|вирі́шуємо все) ра́зом.
    also:
      - (Ми) живемо́ щасли́во, (бо|тому́ що|а́дже) (ми) ра́зом (все вирі́шуємо|вирі́шуємо все).
    en: We live happily, because we decide everything together.
    why: Вирі́шуємо is imperfective, for what you always do.
    grammar: cause-and-result
  - id: 8
    say: f> Корова́й спік наш ку́хар, а́дже він зна́є всі зви́чаї.
    en: Our cook baked the loaf, since he knows all the customs.
    ask: Who baked the loaf, and what does he know?
    right: The cook, who knows all the customs
    wrong:
      - The cook, who knows all the recipes
      - The witness, who knows all the customs
      - The witness, who knows all the recipes
    why: The subject, наш ку́хар, comes after the verb here.
    grammar: cause-and-result
  - id: 9
    type: Це (да́вній|стари́й|старови́нний) зви́чай, і (ми) не хо́чемо (його́ змі́нювати|змі́нювати його́).
    also:
      - Це (да́вній|стари́й|старови́нний|старода́вній) зви́чай, (і|тому́|тож) (ми) не хо́чемо <його́ ~ (змі́нювати|міня́ти)>.
      - Це (да́вня|стара́) тради́ція, і (ми) не хо́чемо <її́ ~ (змі́нювати|міня́ти)>.
    en: It is an old custom, and we don't want to change it.
    why: After не хо́чемо the imperfective змі́нювати is the natural choice.
    grammar: aspect
  - id: 10
    fill: Традиці́йне весі́лля — части́на на́шої _культу́ри_.
    en: A traditional wedding is part of our culture.
    wrong:
      культу́ра: "\"Part of\" takes the genitive."
      культу́рі: Культу́рі is the dative or locative.
      культу́ру: Культу́ру is the accusative.
    why: Части́на is followed by the genitive, as на́шої shows.
    grammar: genitive
  - id: 11
    tiles: Прийшли́ всі жи́телі села́ без ви́нятку.
    also:
      - Усі́ жи́телі села́ <прийшли́ ~ без ви́нятку>.
      - Прийшли́ <без ви́нятку ~ всі> жи́телі села́.
      - Усі́ без ви́нятку жи́телі села́ прийшли́.
    en: All the people of the village came, without exception.
    extra: [прийшло́, ви́няток]
    why: Жи́телі is plural, and без takes the genitive.
    grammar: genitive
  - id: 12
    type: (Він) (усміхну́вся|посміхну́вся) й поцілува́в (|свою́) (нарече́ну|молоду́) (бі́ля|ко́ло) (хра́му|це́ркви).
    also:
      - (Бі́ля|Ко́ло) (хра́му|це́ркви) він (усміхну́вся|посміхну́вся) й поцілува́в (нарече́ну|молоду́).
    en: He smiled and kissed the bride near the church.
    why: Two single actions in a row are both perfective.
    grammar: past-aspect
  - id: 13
    say: f> Пі́сля моли́тви сві́док дав нарече́ному обру́чку.
    en: After the prayer the best man gave the groom the ring.
    ask: What was the groom given, and when?
    right: The ring, after the prayer
    wrong:
      - The ring, before the prayer
      - The wreath, after the prayer
      - The wreath, before the prayer
    why: Обру́чка is a wedding ring, and пі́сля моли́тви is "after the prayer".
    grammar: sequence
