title: "Review: the first visit"
situation: Here is the whole evening with Oksana's parents, from the doorbell to the taxi.
grammar: adjectives
review: true
steps:
  - dialogue: Arriving
    lines:
      - Іри́на> Наре́шті! Ласка́во про́симо! Захо́дьте! = At last! Welcome! Come in!
      - Том> До́брий ве́чір, па́ні Іри́но! Це кві́ти для вас. = Good evening, Ms Iryna! These flowers are for you.
      - Іри́на> Мої́ улю́блені! Васи́лю, наш гість уже́ тут! = My favourites! Vasyl, our guest is here!
      - Васи́ль> Ра́дий вас ба́чити, То́ме. Яки́й ви висо́кий! = Glad to see you, Tom. How tall you are!
      - Том> Я теж ра́дий, па́не Васи́лю. У вас ду́же сві́тла кварти́ра. = I'm glad too, Mr Vasyl. You have a very bright flat.
      - Васи́ль> Вона́ стара́, але́ ти́ха. А ось вікно́, і там Дніпро́! = It's old but quiet. And here is the window, and there is the Dnipro!
  - id: 1
    say: f> Мої́ улю́блені! Васи́лю, наш гість уже́ тут!
    en: My favourites! Vasyl, our guest is here!
    ask: Who is Iryna calling?
    right: Vasyl
    wrong:
      - Tom
      - Oksana
    why: Васи́лю is the calling form, so she is speaking to her husband.
    grammar: vocative
  - id: 2
    say: Кварти́ра стара́, але́ ти́ха.
    en: The flat is old but quiet.
    ask: What is the flat like?
    right: Old but quiet
    wrong:
      - New and quiet
      - Old but bright
      - Small but modern
    why: Стара́ is old and ти́ха is quiet. Both match кварти́ра.
  - id: 3
    fill: До́брий ве́чір, па́не _Васи́лю_!
    en: Good evening, Mr Vasyl!
    wrong:
      Васи́ль: Васи́ль is for talking about him.
      Василя́: That form means "of Vasyl". The calling form ends in -ю.
    why: After па́не the name takes its calling form too.
    grammar: vocative
  - id: 4
    fill: f> _Захо́дьте_, будь ла́ска!
    en: Come in, please! (polite)
    wrong:
      Захо́дь: Захо́дь is for someone you call ти.
      Захо́дити: That is the dictionary form, "to come in".
    why: A new guest is ви, so the word ends in -те.
    grammar: ty-vy
  - id: 5
    tiles: У вас ду́же сві́тла кварти́ра.
    also:
      - <У вас ~ кварти́ра> ду́же сві́тла.
      - Ду́же сві́тла у вас кварти́ра.
    en: You have a very bright flat. (polite)
    extra: [сві́тле, ви]
    why: Сві́тла matches кварти́ра, and a compliment like this needs no є.
    culture: being-a-guest
  - dialogue: Three hours later
    lines:
      - Васи́ль> А яке́ ва́ше рі́дне мі́сто? = And what is your home town like?
      - Том> Мале́ньке й спокі́йне. Вся моя́ роди́на там. = Small and peaceful. My whole family is there.
      - Окса́на> Та́ту, уже́ пі́зно. Нам час, таксі́ тут. = Dad, it's late. Time for us to go, the taxi is here.
      - Іри́на> Шкода́! То́ме, ви ду́же приє́мна люди́на. = What a pity! Tom, you are a very pleasant person.
      - Том> Дя́кую за чудо́вий ве́чір! = Thank you for a wonderful evening!
      - Васи́ль> На добра́ніч! Захо́дьте ще! = Good night! Come round again!
  - id: 6
    say: Моє́ мі́сто мале́ньке й спокі́йне.
    en: My town is small and peaceful.
    ask: What is Tom's town like?
    right: Small and peaceful
    wrong:
      - Big and modern
      - Small and famous
    why: Спокі́йний suits a place as well as a person. Here it ends in -е to match мі́сто.
  - id: 7
    meaning: На добра́ніч! Захо́дьте ще!
    en: Good night! Come round again!
    wrong:
      - Good evening! Come in at last!
      - Good night! It's time to go!
    why: At a goodbye, захо́дьте ще invites you back. The evening has gone well.
    grammar: politeness
  - id: 8
    listen: f> Та́ту, ми вже гото́ві.
    en: Dad, we're ready now.
    wrong:
      - Та́ту, ми вже вто́млені.
      - Та́ту, ви вже гото́ві?
    why: Та́ту is the calling form of та́то, and гото́ві is plural.
    grammar: vocative
  - id: 9
    fill: f> Том — _весе́лий_ і до́брий хло́пець.
    en: Tom is a cheerful and kind young man.
    wrong:
      весе́ла: Весе́ла would suit люди́на.
      весе́ле: Весе́ле would suit a neuter noun such as весі́лля.
    why: Хло́пець is masculine, so both adjectives end in -ий.
  - id: 10
    tiles: Дя́кую за подару́нок, То́ме!
    also:
      - То́ме, дя́кую за подару́нок!
      - Дя́кую, То́ме, за подару́нок!
      - <То́ме, ~ за подару́нок дя́кую>!
    en: Thank you for the present, Tom!
    extra: [для, Том]
    why: Thanks take за, and Том becomes То́ме when you speak to him.
    grammar: vocative
  - id: 11
    type: <(До́брий ве́чір|До́брого ве́чора|Добри́вечір), ~ па́ні Іри́но>!
    en: Good evening, Ms Iryna!
    why: Па́ні never changes, but Іри́на takes its calling form.
    mistakes:
      До́брий ве́чір, па́ні Іри́на: "When you speak to her, the name ends in -о: Іри́но."
    grammar: vocative
  - id: 12
    type: (Кві́ти|Ці кві́ти|Це кві́ти) (для вас|вам).
    also:
      - (Для вас|Вам) кві́ти.
      - Ось кві́ти (для вас|вам).
      - Кві́ти — це (для вас|вам).
    en: The flowers are for you. (polite)
    why: Кві́ти is the everyday plural of кві́тка, and ви becomes вас after для.
    grammar: politeness
    culture: being-a-guest
  - id: 13
    type: Яке́ <(га́рне|краси́ве|прекра́сне|чудо́ве) ~ мі́сто>!
    also:
      - Що за (га́рне|краси́ве|прекра́сне|чудо́ве) мі́сто!
    en: What a beautiful city!
    why: Мі́сто is neuter, so both words before it end in -е.
    mistakes:
      Яки́й га́рний мі́сто: "Мі́сто is neuter: яке́ га́рне мі́сто."
  - id: 14
    type: Ми ра́ді <(вас|тебе́) ~ ба́чити>.
    also:
      - Ра́ді <(вас|тебе́) ~ ба́чити>.
      - Ми (вас|тебе́) ра́ді ба́чити.
      - Нам приє́мно <(вас|тебе́) ~ ба́чити>.
    en: We are glad to see you.
    why: With ми the word is ра́ді.
    mistakes:
      Ми ра́дий вас ба́чити: Ра́дий is one man. Several people are ра́ді.
  - id: 15
    dictation: У вас чудо́ва роди́на.
    en: You have a wonderful family.
    why: Чудо́ва ends in -а to match роди́на.
