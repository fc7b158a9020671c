title: An air alert
situation: The siren sounds one evening, and Oksana's neighbour Olena shows Tom the way to the shelter.
grammar: imperative
steps:
  - words: [tryvoha, ukryttia, vidbii, skhody, vnyz]
  - id: 1
    meaning: Ува́га, триво́га! Іді́ть в укриття́.
    en: Attention, there is an alert! Go to the shelter.
    wrong:
      - Attention, there is an alert! Go to the stairs.
      - Attention, there is a fire! Go to the shelter.
      - Attention, there is a fire! Go to the stairs.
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
    wrong:
      - Уже́ обі́д, ході́мо додо́му.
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
      - Оле́на> У метро́. Ході́мо вниз схо́дами, ті́льки шви́дко. Лі́фтом небезпе́чно, і сві́тла нема́є. = In the metro. Let's go down by the stairs, and quickly. The lift is dangerous, and the power is off.
      - Том> Окса́на пи́ше, що вона́ в безпе́ці. Ви не боїте́ся? = Oksana has written that she is safe. Aren't you afraid?
      - Оле́на> Бою́ся. Це війна́. Але́ ми ра́зом, і в ме́не є чай і бутербро́ди. = I am. This is war. But we are together, and I have tea and sandwiches.
      - Том> Дя́кую вам. Коли́ мо́жна бу́де йти додо́му? = Thank you. When will we be able to go home?
      - Оле́на> Коли́ бу́де відбі́й. Тре́ба берегти́ себе́. = When the all-clear comes. We have to take care of ourselves.
  - id: 5
    say: f> Уся́ інформа́ція на са́йті. По́ки триво́га, не відкрива́йте вікно́.
    en: All the information is on the website. While the alert is on, don't open the window.
    ask: What must you not do during the alert?
    right: Open the window
    wrong:
      - Close the window
      - Open the door
      - Close the door
    why: По́ки is "while", and не відкрива́йте is "don't open".
  - id: 6
    meaning: f> До війни́ ми жили́ бі́ля мо́ря.
    en: Before the war we lived by the sea.
    wrong:
      - After the war we lived by the sea.
      - Before the war we lived by the forest.
      - After the war we lived by the forest.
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
  - id: 15
    type: (Ви́бачте|Перепро́шую|Проба́чте), де в укритті́ туале́т?
    also:
      - <(Ви́бачте|Перепро́шую|Проба́чте) ~ де (|тут) (в укритті́ туале́т|туале́т в укритті́)>?
      - (Ви́бачте|Перепро́шую|Проба́чте), (в укритті́ де туале́т|де в укритті́ (є туале́т|вбира́льня))?
    en: Excuse me, where is the toilet in the shelter?
    why: An alert can last for hours, so this old question is still needed. Being in the shelter is в укритті́.
    grammar: locative
  - id: 14
    fill: На _схо́ді_ й на пі́вночі за́раз триво́га.
    en: There is an alert in the east and the north right now.
    wrong:
      схо́дах: На схо́дах is "on the stairs".
      за́ході: На за́ході is "in the west".
      пі́вдні: На пі́вдні is "in the south".
    why: Схід, the east, gives на схо́ді. Do not mix it up with на схо́дах, "on the stairs".
  - id: 13
    type: Якщо́ бу́де триво́га, (|то) (ми) зустрі́немося в укритті́.
    also:
      - (Ми) (зустрі́немося|зустріча́ємося) в укритті́, якщо́ <бу́де ~ (|пові́тряна) триво́га>.
      - Якщо́ (бу́де) (|пові́тряна) триво́га, (|то) (ми) (зустрі́немося|зустріча́ємося) (в укритті́|у схо́вищі).
    en: If there is an alert, we will meet in the shelter.
    why: The meeting is in the shelter, so укриття́ is in the locative.
    grammar: future
    culture: air-alerts
  - id: 11
    type: (Ти|Ви) в безпе́ці? (Я) (що́йно|ті́льки що) (поба́чив|поба́чила) нови́ни.
    also:
      - (Чи) (ти|ви) в безпе́ці? (Я) (що́йно|ті́льки що|ті́льки-но) (поба́чив|поба́чила|ба́чив|ба́чила) (нови́ни|новину́).
      - (Ти|Ви) в безпе́ці? (Я) (що́йно|ті́льки що) (подиви́вся|подиви́лася|прочита́в|прочита́ла) нови́ни.
    en: Are you safe? I have just seen the news.
    why: Ukrainian asks whether you are "in safety", with the locative безпе́ці.
    grammar: locative
    mistakes:
      Ти в безпе́ка? Я що́йно поба́чив нови́ни: After в, безпе́ка becomes безпе́ці.
  - id: 9
    tiles: Ма́мо, бережи́ себе́.
    also:
      - Бережи́ себе́, ма́мо.
      - Ма́мо, себе́ бережи́.
      - Бережи́, ма́мо, себе́.
    en: Mum, take care of yourself.
    extra: [тебе́, бережу́]
    why: When the object is the same person as the doer, it is себе́, whoever they are.
  - id: 12
    type: Бережі́ть себе́ й поверта́йтеся додо́му!
    also:
      - (Бережі́ть себе́|Бережі́ться) (й) (поверта́йтеся|поверні́ться) додо́му!
    en: Take care of yourself and come back home! (polite)
    why: Бережі́ть is the ви imperative of берегти́, with ж in place of г. A warm "come back" is the imperfective поверта́йтеся.
    mistakes:
      Бережі́ть вас і поверта́йтеся додо́му: When people do something to themselves, the object is себе́.
