title: Tea next door
situation: Tom returns Olena's key and is not allowed to leave without tea and a tour of her flat.
grammar: adjectives
steps:
  - words: [klasno, ot, osoblyvo]
  - id: 1
    meaning: У вас тут ду́же кла́сно!
    en: It's really great here at your place!
    wrong:
      - It's really quiet here at your place!
      - It's really great here at our place!
      - It's really quiet here at our place!
    why: Кла́сно is a relaxed "great", and у вас is "at your place".
  - id: 2
    tiles: Па́ні Оле́но, от ваш ключ.
    also:
      - От ваш ключ, па́ні Оле́но.
      - От, па́ні Оле́но, ваш ключ.
    en: Olena, here's your key. (polite)
    extra: [Оле́на, ва́ша]
    why: От is a chatty ось. You are speaking to her, so Оле́на ends in -о.
    grammar: vocative
  - id: 3
    say: f> Кварти́ра га́рна, особли́во ку́хня.
    en: The flat is lovely, especially the kitchen.
    ask: What does she like most?
    right: The kitchen
    wrong:
      - The living room
    why: Особли́во means especially, and picks out ку́хня.
  - id: 4
    listen: От і чай. Захо́дьте!
    en: And here's the tea. Come in!
    wrong:
      - От і чай. Захо́дь!
      - От і торт. Захо́дьте!
      - От і торт. Захо́дь!
    why: От і announces something that you have been waiting for.
    grammar: ty-vy
  - dialogue: Only for a second
    lines:
      - Том> До́брий ве́чір, па́ні Оле́но! От ваш ключ. Я ті́льки на секу́нду. = Good evening, Olena! Here's your key. I can only stay a second.
      - Оле́на> Наре́шті гість! Захо́дьте, захо́дьте. Чай уже́ гото́вий. = A guest at last! Come in, come in. The tea is ready.
      - "Том> Як у вас кла́сно! Особли́во кімна́та: вели́ка, сві́тла. = What a great place you have! Especially the living room: big and bright."
      - Оле́на> А от фотогра́фія. Це моя́ дочка́, її́ партне́р і мій внук. = And here's a photograph. This is my daughter, her partner and my grandson.
      - Том> Яки́й весе́лий хло́пчик! А це Дніпро́? = What a cheerful little boy! And is that the Dnipro?
      - Оле́на> Так, ми там були́ ра́зом. Було́ кла́сно! = Yes, we were there together. It was great!
      - Том> Дя́кую за чай. Шкода́, але́ вже пі́зно… = Thank you for the tea. It's a pity, but it's late…
      - Оле́на> Хіба́? А торт? А цуке́рки? А от ще одна́ фотогра́фія! = Is it? What about cake? And sweets? And here's another photograph!
  - id: 5
    say: f> Моло́дша дочка́ замі́жня, а ста́рша ще неодру́жена.
    en: My younger daughter is married, and the older one is still single.
    ask: Which daughter is married?
    right: The younger one
    wrong:
      - The older one
    why: Замі́жня goes with моло́дша, and неодру́жена with ста́рша.
    grammar: gender
  - id: 6
    fill: f> Ви наш _гість_, па́не Васи́лю!
    en: You are our guest, Vasyl! (polite)
    wrong:
      го́стя: Го́стя is a woman.
      го́сті: Го́сті are several guests, and наш is for one man.
    why: Ви is polite here, but he is one man, so he is наш гість.
    grammar: gender
  - id: 7
    tiles: Хіба́ це ва́ша дочка́? Яка́ висо́ка!
    also:
      - Це хіба́ ва́ша дочка́? Яка́ висо́ка!
    en: Is that really your daughter? How tall she is!
    extra: [яки́й, висо́кий]
    why: Хіба́ shows surprise, and яка́ висо́ка matches дочка́.
  - id: 8
    type: (Ви́бачте|Перепро́шую|Проба́чте), (|а) де (|тут|у вас) туале́т?
    also:
      - (Ви́бачте|Перепро́шую|Проба́чте), (|а) де (|тут|у вас) вбира́льня?
      - (Ви́бачте|Перепро́шую|Проба́чте), (|а) туале́т де?
    en: Excuse me, where is the toilet? (polite)
    why: In someone's home you can add у вас, "at your place".
    grammar: questions
  - id: 9
    tiles: Кві́ти чудо́ві, особли́во мале́нькі.
    also:
      - Чудо́ві кві́ти, особли́во мале́нькі.
    en: The flowers are wonderful, especially the little ones.
    extra: [мале́нька, чудо́во]
    why: Both adjectives match кві́ти, and no word for "ones" is needed.
  - id: 10
    say: f> Ну, як Ки́їв?
    en: Well, how is Kyiv?
    ask: You love it. What do you answer?
    right: Кла́сно, особли́во Дніпро́!
    wrong:
      - Ну, не ду́же ціка́во.
    why: Кла́сно is warm praise, and особли́во names the best part.
  - id: 11
    type: Учо́ра було́ (кла́сно|чудо́во|кру́то|су́пер)!
    also:
      - <Було́ ~ (кла́сно|чудо́во|кру́то|су́пер)> вчо́ра!
      - Вчо́ра (кла́сно|чудо́во|кру́то|су́пер) було́!
    en: Yesterday was great!
    why: '"Was" with a word in -о is було́.'
    grammar: past
  - id: 12
    dictation: От і все. На добра́ніч!
    en: That's all. Good night!
    why: От і все is how people round off a story or a visit.
    grammar: politeness
  - id: 13
    type: Дя́кую (|вам) за чай і (|за) цуке́рки!
    also:
      - (Дя́кую|Спаси́бі) (|вам|тобі́) за чай і (|за) (цуке́рки|со́лодощі)!
      - (Дя́кую|Спаси́бі) (|вам|тобі́) за цуке́рки і (|за) чай!
    en: Thank you for the tea and sweets!
    why: Thanks take за, and neither word changes after it.
    mistakes:
      Дя́кую для чай і цуке́рки: Thanks take за. Для is for the person who gets a present.
    grammar: politeness
  - id: 14
    tiles: Ласка́во про́симо! Ви тут упе́рше?
    also:
      - Ласка́во про́симо! Ви упе́рше тут?
      - Ласка́во про́симо! Упе́рше (ви) тут?
    en: Welcome! Is this your first time here? (polite)
    extra: [були́, вчо́ра]
    why: The visit is happening now, so there is no були́.
    grammar: politeness
