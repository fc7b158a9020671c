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
      - Sorry, it's early for us to go.
      - Sorry, it's time for you to go.
      - Sorry, it's early for you to go.
    why: Нам час is the polite signal that you are leaving. Expect to say it more than once.
    culture: long-goodbyes
  - id: 2
    say: f> Уже́? Як шкода́!
    en: Already? What a pity!
    ask: How does she feel about the news?
    right: Sorry
    wrong:
      - Glad
      - Worried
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
      - Уже́ ^всі гото́ві? = Is everyone ready now?
  - id: 5
    fill: Дя́кую _за_ чай і торт!
    en: Thank you for the tea and cake!
    wrong:
      для: Для says who a thing is meant for. It does not give the reason for your thanks.
      на: На means on.
    why: The thing that you are thanking someone for follows за.
  - id: 6
    fill: f> _Вся_ роди́на ра́да вас ба́чити.
    en: The whole family is glad to see you.
    wrong:
      Весь: Весь is masculine, as in весь ве́чір.
      Всі: Всі is plural and means everyone.
      Все: Все is neuter, and on its own means everything.
    why: Роди́на is feminine, so "the whole" is вся.
    grammar: adjectives
  - id: 7
    listen: f> Я ду́же щасли́ва.
    en: I am very happy.
    wrong:
      - Я ду́же вто́млена.
      - Я вже щасли́ва.
      - Я вже вто́млена.
    why: Щасли́ва is a woman who is deeply happy, more than ра́да.
    grammar: adjectives
  - dialogue: The first goodbye
    lines:
      - Окса́на> Ма́мо, нам час. Том уже́ вто́млений. = Mum, it's time for us to go. Tom is tired now.
      - Іри́на> Як шкода́! А чай? = What a pity! What about tea?
      - Окса́на> Таксі́ вже тут. То́ме, ти гото́вий? = The taxi is already here. Tom, are you ready?
      - Том> Гото́вий. Па́ні Іри́но, па́не Васи́лю, дя́кую за чудо́вий ве́чір! = Ready. Iryna, Vasyl, thank you for a wonderful evening!
      - Іри́на> Я щасли́ва, що вся роди́на ра́зом. Ось торт, це для вас. = I'm happy that the whole family is together. Here is some cake, it's for you.
      - Том> Дя́кую за все! На добра́ніч! = Thank you for everything! Good night!
      - Васи́ль> Як? ^Весь торт? = What? The whole cake?
  - id: 13
    tiles: Секу́нду! Де мої́ окуля́ри й парасо́ля?
    also:
      - Секу́нду! Де мої́ парасо́ля й окуля́ри?
      - Де мої́ (окуля́ри й парасо́ля|парасо́ля й окуля́ри)? Секу́нду!
    en: Just a second! Where are my glasses and umbrella?
    extra: [мій, моє́]
    why: Окуля́ри is plural, so it takes мої́.
    grammar: possessives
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
  - id: 8
    tiles: Дя́кую за ве́чір, було́ ду́же приє́мно!
    also:
      - Дя́кую за ве́чір, ду́же приє́мно було́!
      - Було́ ду́же приє́мно, дя́кую за ве́чір!
    en: Thank you for the evening, it was a real pleasure!
    extra: [для, була́]
    why: Ве́чір does not change after дя́кую за, and "it was" is було́.
    culture: long-goodbyes
  - id: 12
    dictation: Шкода́, але́ нам час.
    en: It's a pity, but it's time for us to go.
    why: Starting with шкода́ shows that you would rather stay.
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
  - id: 11
    type: Ми (вто́млені|сто́млені|втоми́лися|втоми́лись), (але́|проте́|зате́) (щасли́ві|ра́ді).
    en: We are tired but happy.
    why: Ми is plural, so both adjectives end in -і.
    grammar: adjectives
  - id: 14
    say: f> То́ме, це ж ваш гамане́ць! І ключ!
    en: Tom, but this is your wallet! And your key!
    ask: What do you answer?
    right: Ой, спра́вді! Дя́кую!
    wrong:
      - Ой, шкода́! Навза́єм!
    why: Спра́вді agrees that it really is so. Шкода́ would say that you are sorry to get them back.
