title: "Review: the first visit"
situation: Here is the whole evening with Oksana's parents, from the doorbell to the taxi.
grammar: adjectives
review: true
steps:
  - dialogue: Arriving
    lines:
      - Іри́на> Наре́шті! Ласка́во про́симо! Захо́дьте! = At last! Welcome! Come in!
      - Том> До́брий ве́чір, па́ні Іри́но! Це кві́ти для вас. = Good evening, Iryna! These flowers are for you.
      - Іри́на> Мої́ улю́блені! Васи́лю, наш гість уже́ тут! = My favourites! Vasyl, our guest is here!
      - Васи́ль> Ра́дий вас ба́чити, То́ме. Яки́й ви висо́кий! = Glad to see you, Tom. How tall you are!
      - Том> Я теж ра́дий, па́не Васи́лю. У вас ду́же сві́тла кварти́ра. = I'm glad too, Vasyl. You have a very bright flat.
      - Васи́ль> Вона́ стара́, але́ ти́ха. А ось вікно́, і там Дніпро́! = It's old but quiet. And here is the window, and there is the Dnipro!
      - Том> І яке́ висо́ке де́рево! Ду́же га́рно. = And what a tall tree! It's very beautiful.
  - id: 1
    say: f> Васи́лю, на́ша го́стя вже тут!
    en: Vasyl, our guest is here!
    ask: Who has arrived?
    right: A woman
    wrong:
      - A man
    why: На́ша го́стя is a woman. Васи́лю is the calling form, so he is the one being told.
    grammar: vocative
  - id: 2
    say: Дім нови́й і ти́хий, а метро́ бли́зько.
    en: The building is new and quiet, and the metro is close.
    ask: What is the building like?
    right: New and quiet
    wrong:
      - Old and quiet
      - Old and big
      - New and big
    why: Нови́й is new and ти́хий is quiet. Both match дім.
  - id: 3
    fill: До́брий ве́чір, па́не _Васи́лю_!
    en: Good evening, Vasyl! (polite)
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
    why: A new guest is ви, so the word ends in -те.
    grammar: ty-vy
  - id: 5
    tiles: Ваш ону́к — ду́же розу́мний хло́пчик.
    also:
      - Ону́к ваш — ду́же розу́мний хло́пчик.
      - Ваш ону́к — хло́пчик ду́же розу́мний.
      - Ду́же розу́мний хло́пчик ваш ону́к.
    en: Your grandson is a very clever little boy.
    extra: [розу́мна, ді́вчинка]
    why: Розу́мний matches хло́пчик. Ону́к is the twin of внук.
  - dialogue: Three hours later
    lines:
      - Васи́ль> А яке́ ва́ше рі́дне мі́сто? = And what is your home town like?
      - Том> Мале́ньке й спокі́йне. Вся моя́ роди́на там. = Small and peaceful. My whole family is there.
      - Іри́на> А ва́ша сестра́ замі́жня? = And is your sister married?
      - Том> Ні, неодру́жена, але́ в не́ї є партне́р. = No, she's unmarried, but she has a partner.
      - Іри́на> А в нас уже́ є вну́чка. Ду́же весе́ла ді́вчинка! = We already have a granddaughter. A very cheerful little girl!
      - Окса́на> Та́ту, уже́ пі́зно. Нам час, таксі́ тут. = Dad, it's late. Time for us to go, the taxi is here.
      - Іри́на> Шкода́! То́ме, ви ду́же приє́мна люди́на. = What a pity! Tom, you are a very pleasant person.
      - Том> Дя́кую за чудо́вий ве́чір! = Thank you for a wonderful evening!
      - Васи́ль> На добра́ніч! Захо́дьте ще! = Good night! Come round again!
  - id: 6
    say: Моє́ мі́сто вели́ке, але́ спокі́йне.
    en: My town is big but peaceful.
    ask: What is his town like?
    right: Big and peaceful
    wrong:
      - Big and modern
      - Small and modern
      - Small and peaceful
    why: Спокі́йний suits a place as well as a person. Here it ends in -е to match мі́сто.
  - id: 7
    meaning: Було́ кла́сно, захо́дьте ще!
    en: It was great! Come round again!
    wrong:
      - It was interesting! Come round again!
      - It was great! Stay a bit longer!
      - It was interesting! Stay a bit longer!
    why: At a goodbye, захо́дьте ще invites you back. The evening has gone well.
    grammar: politeness
  - id: 8
    listen: f> Та́ту, ми вже гото́ві.
    en: Dad, we're ready now.
    wrong:
      - Та́ту, ми вже вто́млені.
      - Ма́мо, ми вже гото́ві.
      - Ма́мо, ми вже вто́млені.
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
    tiles: Па́не Васи́лю, хіба́ вам шістдеся́т?
    also:
      - <Па́не Васи́лю, ~ <хіба́ ~ вам> шістдеся́т>?
    en: Vasyl, are you really sixty? (polite)
    extra: [пан, ви, шістна́дцять]
    why: Хіба́ shows that you can hardly believe it. An age takes вам.
    grammar: numbers
  - id: 11
    type: <(До́брий ве́чір|До́брого ве́чора|Добри́вечір), ~ па́ні Іри́но>!
    also:
      - <(До́брий ве́чір|До́брого ве́чора|Добри́вечір), ~ Іри́но (|Петрі́вно)>!
    en: Good evening, Iryna! (polite)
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
  - id: 16
    fill: На́ше таксі́ вже тут. Ви _гото́ві_?
    en: Our taxi is here. Are you ready? (to several people)
    wrong:
      гото́ва: Гото́ва is one woman.
      гото́вий: Гото́вий is one man.
      гото́ве: Гото́ве would suit a neuter thing.
    why: For several people the adjective ends in -і.
  - id: 14
    type: Ми (спра́вді|ді́йсно|пра́вда) ра́ді <(вас|тебе́) ~ ба́чити>.
    also:
      - (Ми) (спра́вді|ді́йсно|ду́же|щи́ро) ра́ді <(вас|тебе́) ~ ба́чити>.
      - Нам (спра́вді|ді́йсно|ду́же) приє́мно <(вас|тебе́) ~ ба́чити>.
    en: We really are glad to see you.
    why: With ми the word is ра́ді, and спра́вді goes before it.
    mistakes:
      Ми спра́вді ра́дий вас ба́чити: Ра́дий is one man. Several people are ра́ді.
  - id: 15
    dictation: У вас чудо́ва роди́на.
    en: You have a wonderful family.
    why: Чудо́ва ends in -а to match роди́на.
