title: An air alert
situation: The siren sounds one evening, and Oksana's neighbour Olena shows Tom the way to the shelter.
grammar: imperative
steps:
  - words: [tryvoha, ukryttia, vidbii, skhody, vnyz]
  - id: 1
    meaning: Ува́га, триво́га! Іді́ть в укриття́.
    en: Attention, there is an alert! Go to the shelter.
    wrong: ["Attention, it's the all-clear! Leave the shelter.", "Attention, there is an alert! Go to the stairs.", "Attention, there is an alert! Stay at home."]
    why: Триво́га is the alert, and в укриття́ says where to go.
    culture: air-alerts
  - pattern: Let's
    text: >-
      The imperative has a "we" form in **-мо**, which means "let's".
      The one you will hear most is **ході́мо**, "let's go".
      The way you take is in the instrumental, like transport, so "by the stairs" is **схо́дами**.
    examples:
      - Ході́мо в укриття́. = Let's go to the shelter.
      - Ході́мо вниз схо́дами. = Let's go down by the stairs.
      - Чека́ймо тут. = Let's wait here.
  - id: 2
    listen: Уже́ відбі́й, ході́мо додо́му.
    en: It's the all-clear, let's go home.
    wrong: ["Уже́ обі́д, ході́мо додо́му.", "Уже́ відбі́й, іді́ть додо́му."]
    why: Відбі́й ends an alert, and ході́мо includes the speaker.
  - id: 3
    fill: Не чека́йте на ліфт, іді́ть _схо́дами_.
    en: Don't wait for the lift, take the stairs.
    wrong:
      схо́дів: Схо́дів is the genitive, as in бі́ля схо́дів.
      схо́дах: Схо́дах needs a preposition, as in на схо́дах.
    why: The instrumental says which way you go, with no preposition.
    grammar: instrumental
  - id: 4
    tiles: Ході́мо <вниз ~ в укриття́>.
    also:
      - <Вниз ~ в укриття́> ході́мо.
    en: Let's go down to the shelter.
    extra: [іді́ть, укритті́]
    why: В with the accusative укриття́ is "to the shelter". Once you are there, you are в укритті́.
  - words: [bezpeka, svitlo, viina, berehty, sebe]
  - pattern: Take care
    text: >-
      **Бережи́ себе́** (to ти) and **бережі́ть себе́** (to ви) mean "keep yourself safe". Many Ukrainians now end every call this way.
      After an alert, people ask each other whether they are **в безпе́ці**, "in safety".
    examples:
      - Ти в безпе́ці? = Are you safe?
      - Бережі́ть себе́! = Take care of yourself!
  - dialogue: With the neighbour
    lines:
      - Оле́на> То́ме, чу́єте? Триво́га. Візьмі́ть докуме́нти, во́ду й те́плі ре́чі. = Tom, do you hear that? It's an alert. Take your documents, water and warm things.
      - Том> Уже́ взяв. Па́ні Оле́но, де тут укриття́? = I already have. Olena, where is the shelter here?
      - Оле́на> У метро́. Ході́мо вниз схо́дами. Лі́фтом небезпе́чно, і сві́тла нема́є. = In the metro. Let's go down by the stairs. The lift is dangerous, and the power is off.
      - Том> Окса́на пи́ше, що вона́ в безпе́ці. Ви не боїте́ся? = Oksana has written that she is safe. Aren't you afraid?
      - Оле́на> Бою́ся. Це війна́. Але́ ми ра́зом, і в ме́не є чай. = I am. This is war. But we are together, and I have tea.
      - Том> Дя́кую вам. Коли́ мо́жна бу́де йти додо́му? = Thank you. When will we be able to go home?
      - Оле́на> Коли́ бу́де відбі́й. Тре́ба берегти́ себе́. = When the all-clear comes. We have to take care of ourselves.
  - id: 5
    say: f> Візьмі́ть докуме́нти, во́ду й те́плі ре́чі.
    en: Take your documents, water and warm things.
    ask: What does Olena not mention?
    right: Medicine
    wrong: [Documents, Water, Warm clothes]
    why: Візьмі́ть is the ви imperative of взя́ти. Medicine, лі́ки, is not on her list.
  - id: 6
    meaning: f> До війни́ ми жили́ бі́ля мо́ря.
    en: Before the war we lived by the sea.
    wrong: [After the war we will live by the sea., Because of the war we live by the sea., Before the war we often went to the sea.]
    why: До with a time means "before", and it takes the genitive війни́.
    grammar: genitive
    culture: talking-about-war
  - id: 7
    fill: У буди́нку нема́є _сві́тла_.
    en: There is no power in the building.
    wrong:
      сві́тло: Сві́тло would follow є. Нема́є needs the genitive.
      сві́тлом: Сві́тлом is the instrumental, "with light".
    why: Сві́тло, "light", is the everyday word for electricity.
    grammar: genitive
  - id: 8
    fill: Не хвилю́йся, ми в _безпе́ці_.
    en: Don't worry, we are safe.
    wrong:
      безпе́ка: After в the noun needs the locative.
      безпе́ку: Безпе́ку is the accusative, which would mean movement.
    why: You are "in safety". In the locative the к of безпе́ка becomes ц.
    grammar: locative
  - id: 9
    tiles: Ма́мо, бережи́ себе́.
    also:
      - Бережи́ себе́, ма́мо.
      - Ма́мо, себе́ бережи́.
      - Бережи́, ма́мо, себе́.
    en: Mum, take care of yourself.
    extra: [тебе́, бережу́]
    why: When the object is the same person as the doer, it is себе́, whoever they are.
  - id: 10
    type: Де (|тут) укриття́?
    also:
      - Де (|тут) (є|розташо́ване) укриття́?
      - Укриття́ де?
      - Де (|тут) (схо́вище|бомбосхо́вище)?
      - Де (|тут) знахо́диться укриття́?
    en: Where is the shelter?
    why: Ask this whenever you arrive somewhere new. Укриття́ is also the word on the signs.
    grammar: questions
    culture: air-alerts
  - id: 11
    type: (Чи) (ти|ви) в безпе́ці?
    en: Are you safe?
    why: Ukrainian asks whether you are "in safety", with the locative безпе́ці.
    grammar: locative
    mistakes:
      Ти в безпе́ка: After в, безпе́ка becomes безпе́ці.
  - id: 12
    type: Бережі́ть себе́!
    also:
      - (Подба́йте|Дба́йте) про се́бе!
      - Бережі́ться!
      - Піклу́йтеся про се́бе!
    en: Take care of yourself! (polite)
    why: Бережі́ть is the ви imperative of берегти́, with ж in place of г.
    mistakes:
      Бережі́ть вас: When people do something to themselves, the object is себе́.
