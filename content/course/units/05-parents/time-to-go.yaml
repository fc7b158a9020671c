title: Time to go
situation: It is late and the taxi is on its way, but a Ukrainian goodbye cannot be hurried.
grammar: politeness
steps:
  - words: [chas, shkoda, vtomlenyi, hotovyi, taksi]
  - pattern: Time for us to go
    text: Learn **нам час** whole. It is literally "for us it is time", and no word for "go" is needed. A good host will answer **шкода́** and offer more tea.
    examples:
      - Уже́ пі́зно, нам час. = It's late, time for us to go.
      - f> Шкода́! Ще ра́но! = What a pity! It's still early!
  - id: 1
    meaning: Ви́бачте, нам уже́ час.
    en: Sorry, it's time for us to go.
    wrong:
      - Sorry, we still have time.
      - Sorry, we are already tired.
      - Sorry, our taxi is here.
    why: Нам час is the polite signal that you are leaving. Expect to say it more than once.
    culture: long-goodbyes
  - id: 2
    say: f> Уже́? Як шкода́!
    en: Already? What a pity!
    ask: How does Iryna feel about their leaving?
    right: She is sorry
    wrong:
      - She is glad
      - She is tired
    why: Шкода́ means it's a pity, and як makes it stronger.
  - id: 3
    fill: f> Я тро́хи _вто́млена_.
    en: I'm a little tired. (a woman speaking)
    wrong:
      вто́млений: That is what a man says.
      вто́млені: That goes with ми.
    why: A woman is speaking, so the adjective ends in -а.
    grammar: adjectives
  - id: 4
    tiles: На́ше таксі́ вже тут.
    also:
      - Таксі́ на́ше вже тут.
      - <На́ше таксі́ ~ тут ~ вже>.
    en: Our taxi is already here.
    extra: [наш, на́ша]
    why: Таксі́ is neuter, so it takes на́ше.
    grammar: gender
  - words: [za, vechir, ves, shchaslyvyi]
  - pattern: Thank you for everything
    text: 'To thank someone for a thing, say **дя́кую за** and name it. Masculine and neuter things stay as they are, while words like ка́ва change their ending, as you will see later. "The whole" matches its noun: **весь** ве́чір, **вся** роди́на. On their own, **все** is everything and **всі** is everyone.'
    examples:
      - Дя́кую за чудо́вий ве́чір! = Thank you for a wonderful evening!
      - Дя́кую за все! = Thank you for everything!
      - Уже́ всі гото́ві? = Is everyone ready now?
  - id: 5
    fill: Дя́кую _за_ чай і торт!
    en: Thank you for the tea and cake!
    wrong:
      для: Для says who a thing is meant for. It never follows дя́кую to give the reason.
      на: На means on.
    why: Thanks are always за something.
  - id: 6
    fill: f> _Вся_ роди́на ра́да вас ба́чити.
    en: The whole family is glad to see you.
    wrong:
      Весь: Весь is masculine, as in весь ве́чір.
      Всі: Всі is plural and means everyone.
    why: Роди́на is feminine, so "the whole" is вся.
    grammar: adjectives
  - id: 7
    listen: f> Я ду́же щасли́ва.
    en: I am very happy.
    wrong:
      - Я ду́же щасли́вий.
      - Я ду́же вто́млена.
    why: Щасли́ва is a woman who is deeply happy, more than ра́да.
    grammar: adjectives
  - dialogue: The first goodbye
    lines:
      - Окса́на> Ма́мо, нам час. Том уже́ вто́млений. = Mum, it's time for us to go. Tom is tired now.
      - Іри́на> Як шкода́! А чай? = What a pity! What about tea?
      - Окса́на> Таксі́ вже тут. То́ме, ти гото́вий? = The taxi is already here. Tom, are you ready?
      - Том> Гото́вий. Па́ні Іри́но, па́не Васи́лю, дя́кую за чудо́вий ве́чір! = Ready. Ms Iryna, Mr Vasyl, thank you for a wonderful evening!
      - Іри́на> Я щасли́ва, що вся роди́на ра́зом. Ось торт, це для вас. = I'm happy that the whole family is together. Here is some cake, it's for you.
      - Том> Дя́кую за все! На добра́ніч! = Thank you for everything! Good night!
      - Васи́ль> Як? ^Весь торт? = What? The whole cake?
  - id: 8
    tiles: Дя́кую за чудо́вий ве́чір!
    also:
      - За чудо́вий ве́чір дя́кую!
    en: Thank you for a wonderful evening!
    extra: [для, чудо́ва]
    why: Ве́чір is masculine, and neither it nor чудо́вий changes after дя́кую за.
    culture: long-goodbyes
  - id: 9
    type: (|Я) (|ду́же) Дя́кую (|вам|тобі́) за (все|усе́)!
    also:
      - (Спаси́бі|Дя́куємо) (|вам|тобі́) за (все|усе́)!
      - За (все|усе́) (|вам|тобі́) дя́кую!
      - (Щи́ро дя́кую|Вели́ке спаси́бі) (|вам|тобі́) за все!
    en: Thank you for everything!
    why: Дя́кую takes за, and все on its own means everything.
    mistakes:
      Дя́кую для все: Thanks take за. Для is for the person who gets a present.
      Дя́кую за всі: Всі means everyone. Everything is все.
  - id: 10
    type: <Окса́но, ~ (|чи) (ти) гото́ва>?
    also:
      - Окса́но, (|чи) гото́ва ти?
      - Окса́но, ти вже гото́ва?
      - Ти вже гото́ва, Окса́но?
    en: Oksana, are you ready? (informal)
    why: You are speaking to her, so it is Окса́но, and гото́ва is feminine.
    mistakes:
      Окса́на, ти гото́ва: "When you speak to her, the name ends in -о: Окса́но."
      Окса́но, ти гото́вий: Гото́вий is for a man. She is гото́ва.
    grammar: vocative
  - id: 11
    type: Ми ду́же (щасли́ві|ра́ді).
    en: We are very happy.
    why: Ми is plural, so the adjective ends in -і.
    grammar: adjectives
  - id: 12
    dictation: Шкода́, але́ нам час.
    en: It's a pity, but it's time for us to go.
    why: Starting with шкода́ shows that you would rather stay.
