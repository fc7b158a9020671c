title: "Review: Mariia's party"
situation: You arrive, congratulate Mariia, hand over the present and chat to the guests.
grammar: dative
review: true
steps:
  - dialogue: At the door
    lines:
      - Окса́на> Марі́є, з днем наро́дження! Бажа́ємо тобі́ ща́стя! = Mariia, happy birthday! We wish you happiness!
      - "Том> І здоро́в'я! Це тобі́: кві́ти й кни́жка. = And health! These are for you: flowers and a book."
      - Марі́я> Про мисте́цтво! Зві́дки ви зна́єте, що мені́ подо́бається? = About art! How do you know what I like?
      - Том> Це іде́я Андрі́я. Ма́йже. = It is Andrii's idea. Almost.
      - О́ля> А я дару́ю ма́мі пі́сню. Ма́мі три́дцять п'ять рокі́в! = And I am giving Mum a song. Mum is thirty-five!
      - Марі́я> Молоде́ць, О́лю, у те́бе га́рний го́лос. Тепе́р цю ци́фру зна́ють усі́ сусі́ди. = Well done, Olia, you have a lovely voice. Now all the neighbours know that figure.
  - id: 1
    say: Ми дару́ємо тобі́ квитки́ в кіно́.
    en: We are giving you tickets to the cinema.
    ask: What is the present?
    right: Cinema tickets
    wrong:
      - Theatre tickets
      - A book on cinema
      - A book on theatre
    why: Квитки́ are tickets, not кві́ти, flowers. Тобі́ is the one who gets them.
  - id: 2
    say: f> Моє́му ді́дові сімдеся́т де́в'ять рокі́в.
    en: My grandfather is seventy-nine.
    ask: What does she tell you?
    right: Her grandfather is 79
    wrong:
      - Her grandfather is 89
      - Her uncle is 79
      - Her uncle is 89
    why: The dative ді́дові with a number and рокі́в gives an age.
  - id: 3
    tiles: О́ля дару́є <ма́мі ~ пі́сню> й го́лосно співа́є.
    en: Olia is giving her mum a song, and singing loudly.
    extra: [ма́му, пі́сня]
    also:
      - О́ля дару́є <ма́мі ~ пі́сню> й співа́є го́лосно.
      - О́ля ма́мі дару́є пі́сню й <го́лосно ~ співа́є>.
    why: The person who gets a present is in the dative, and the present is in the accusative.
  - id: 4
    tiles: (Ми) бажа́ємо тобі́ (ща́стя й здоро́в'я|здоро́в'я і ща́стя)!
    en: We wish you happiness and health! (informal)
    extra: [тебе́, віта́ємо]
    also:
      - (Ми) тобі́ бажа́ємо (ща́стя і здоро́в'я|здоро́в'я і ща́стя)!
      - (Ми) бажа́ємо (ща́стя і здоро́в'я|здоро́в'я і ща́стя) (|тобі́)!
      - (Ща́стя і здоро́в'я|Здоро́в'я і ща́стя) (|ми) <тобі́ ~ бажа́ємо>!
    why: Бажа́ємо takes the person in the dative, тобі́. Two wishes are the very least.
    grammar: wishes
    culture: birthdays
  - id: 5
    fill: Марі́ї ду́же _подо́баються_ кві́ти.
    en: Mariia really likes the flowers.
    wrong:
      подо́бається: Кві́ти is plural, and the verb agrees with it.
      лю́бить: Лю́бить would need Марі́я as its subject, not the dative Марі́ї.
      лю́блять: Лю́блять would need a subject who loves, not the dative Марі́ї.
    why: The flowers are the subject, so the verb is plural.
    grammar: liking
  - id: 12
    type: (Ви́бач|Проба́ч|Перепро́шую), (ми) (запі́знюємося|спі́знюємося). Коли́ <почина́ється ~ вечі́рка>?
    en: Sorry, we are running late. When does the party start? (informal)
    also:
      - (Ви́бач|Проба́ч|Перепро́шую), (ми) (запі́знюємося|спі́знюємося). (О котрі́й (|годи́ні)|Коли́) (<(почина́ється|почне́ться) ~ вечі́рка>|поча́ток вечі́рки)?
    why: Both verbs end in -ся. Запі́знюватися loses -ва- in the present.
    grammar: reflexive-verbs
  - id: 9
    fill: "О́ля ду́же _схо́жа_ на ма́му: і обли́ччя, і го́лос."
    en: Olia is very like her mum, both her face and her voice.
    wrong:
      схо́жий: That is for a man or a boy.
      схо́жі: That is for several people.
    why: О́ля is a girl, so she is схо́жа.
    grammar: adjectives
  - dialogue: Over the cake
    lines:
      - Андрі́й> То́ме, а коли́ в те́бе день наро́дження? = Tom, and when is your birthday?
      - Том> П'я́того лю́того. А в те́бе в гру́дні, я пам'ята́ю. = On the fifth of February. And yours is in December, I remember.
      - Андрі́й> Так, тридця́того. Що тобі́ найбі́льше подо́бається у Льво́ві? = Yes, on the thirtieth. What do you like most in Lviv?
      - Том> Істо́рія, ка́ва й ва́ша вечі́рка. = The history, the coffee and your party.
      - Андрі́й> Тоді́ тобі́ потрі́бно співа́ти. У нас усі́ го́сті співа́ють. = Then you need to sing. In our house all the guests sing.
      - Том> Я співа́ю пога́но, але́ го́лосно. = I sing badly, but loudly.
      - Андрі́й> Чудо́во! Ми теж. = Wonderful! So do we.
  - id: 6
    say: У бра́та день наро́дження в лю́тому, а в ме́не — дев'я́того гру́дня.
    en: My brother's birthday is in February, and mine is on the ninth of December.
    ask: When is the speaker's own birthday?
    right: 9 December
    wrong:
      - 5 December
      - 9 February
      - 5 February
    why: А в ме́не brings in his own date, дев'я́того гру́дня. February is his brother's month.
    grammar: ordinals-dates
  - id: 7
    fill: О́ля — хоро́ша учени́ця, їй подо́бається _матема́тика_.
    en: Olia is a good pupil, and she likes maths.
    wrong:
      матема́тику: That form would follow лю́бить. With подо́бається the thing is the subject.
    why: What she likes is the subject, so it keeps its dictionary form.
    grammar: liking
  - id: 8
    listen: тридця́того гру́дня
    en: on the thirtieth of December
    wrong:
      - двадця́того гру́дня
      - тридця́того тра́вня
      - двадця́того тра́вня
    why: Тридця́того comes from три́дцять, and гру́дня is "of December".
    grammar: ordinals-dates
  - id: 10
    tiles: Що <вам ~ найбі́льше ~ подо́бається> у Льво́ві?
    en: What do you like most in Lviv? (polite)
    extra: [ви, подо́баються]
    also:
      - Що <вам ~ у Льво́ві> <найбі́льше ~ подо́бається>?
      - У Льво́ві що вам <найбі́льше ~ подо́бається>?
      - Що вам (подо́бається у Льво́ві найбі́льше|найбі́льше у Льво́ві подо́бається)?
      - Що подо́бається вам у Льво́ві найбі́льше?
    why: Що counts as one thing, so the verb is подо́бається, and ви becomes вам.
    grammar: liking
  - id: 13
    type: (У ме́не|Мій) день наро́дження в ли́пні, (а|і) (в не́ї|її́) (—|день наро́дження) у ве́ресні.
    en: My birthday is in July, and hers is in September.
    also:
      - (День наро́дження в ме́не в ли́пні|У ме́не в ли́пні день наро́дження), (а|і) в не́ї у ве́ресні.
    why: With no day given, each month takes у or в and the locative.
    mistakes:
      Мій день наро́дження в ли́пня, а її́ у ве́ресня: Ли́пня and ве́ресня follow a day. After в they are ли́пні and ве́ресні.
    grammar: locative
  - id: 11
    dictation: Віта́ю вас із днем наро́дження!
    en: Happy birthday to you!
    why: Віта́ю takes вас. This is the full, polite greeting, right for a parent or a grandparent.
    grammar: wishes
  - id: 14
    type: <Нам подо́бається ~ ця пі́сня>, і (ми) хо́чемо (танцюва́ти|потанцюва́ти).
    en: We like this song, and we want to dance.
    also:
      - (Ця пі́сня нам|Нам ця пі́сня) подо́бається, і (ми) хо́чемо (танцюва́ти|потанцюва́ти).
      - (Ми) лю́бимо цю пі́сню і (ми) хо́чемо (танцюва́ти|потанцюва́ти).
    why: The same people are нам with подо́бається and ми with хо́чемо.
    mistakes:
      Нам подо́бається цю пі́сню, і ми хо́чемо танцюва́ти: The song is the subject of подо́бається, so it stays ця пі́сня.
    grammar: liking
  - id: 15
    type: (Я) хо́чу <подарува́ти ~ йому́> (кни́жку|кни́гу).
    en: I want to give him a book as a present.
    also:
      - (Я) хо́чу подарува́ти (кни́жку|кни́гу) йому́.
      - (Я) йому́ хо́чу подарува́ти (кни́жку|кни́гу).
      - (Я) хо́чу <йому́ ~ (кни́жку|кни́гу)> подарува́ти.
      - Йому́ я хо́чу подарува́ти (кни́жку|кни́гу).
      - (Я) хо́чу <да́ти ~ йому́> (кни́жку|кни́гу) (в|як) подару́нок.
    why: He gets it, so he is йому́. It is one present, so the verb is подарува́ти.
  - id: 16
    say: f> Ви да́вній ^друг Андрі́я? Як вас зва́ти?
    en: Are you an old friend of Andrii's? What is your name?
    ask: What do you reply?
    right: Ні, я хло́пець Окса́ни. Мене́ зва́ти Том.
    wrong:
      - Ні, я зо́всім не голо́дний. Мо́жна ті́льки чай?
      - Так, ду́же подо́бається. А вам?
    why: She asks who you are to the family and what your name is, and only this reply answers both.
    grammar: questions
