title: "Review: Mariia's party"
situation: You arrive, congratulate Mariia, hand over the present and chat to the guests.
grammar: dative
review: true
steps:
  - dialogue: At the door
    lines:
      - Окса́на> Марі́є, з днем наро́дження! Бажа́ємо тобі́ ща́стя! = Mariia, happy birthday! We wish you happiness!
      - "Том> І здоро́в'я! Це тобі́: кві́ти і кни́жка. = And health! These are for you: flowers and a book."
      - Марі́я> Про мисте́цтво! Зві́дки ви зна́єте, що мені́ подо́бається? = About art! How do you know what I like?
      - Том> Це іде́я Андрі́я. Ма́йже. = It is Andrii's idea. Almost.
      - О́ля> А я дару́ю ма́мі пі́сню. Ма́мі три́дцять п'ять рокі́в! = And I am giving Mum a song. Mum is thirty-five!
      - Марі́я> Дя́кую, О́лю. Тепе́р це зна́ють усі́ сусі́ди. = Thank you, Olia. Now all the neighbours know.
  - id: 1
    say: "Це тобі́: кві́ти і кни́жка."
    en: "These are for you: flowers and a book."
    ask: What does Mariia get?
    right: Flowers and a book
    wrong:
      - Flowers and a pen
      - A ticket and a book
    why: Це тобі́, "this is to you", is what you say as you hand a present over.
  - id: 2
    say: f> Ма́мі три́дцять п'ять рокі́в!
    en: Mum is thirty-five!
    ask: What does Olia announce?
    right: Her mum is 35
    wrong:
      - Her mum is 25
      - Her mum's birthday is on the 30th
    why: The dative ма́мі with a number and рокі́в gives an age.
  - id: 3
    fill: О́ля дару́є _ма́мі_ пі́сню.
    en: Olia is giving her mum a song.
    wrong:
      ма́му: The accusative is for the present, and that is пі́сню.
      ма́ма: О́ля is the subject here.
    why: The person who gets a present is in the dative.
  - id: 4
    tiles: (Ми) бажа́ємо тобі́ (ща́стя і здоро́в'я|здоро́в'я і ща́стя)!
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
    why: The flowers are the subject, so the verb is plural.
    grammar: liking
  - dialogue: Over the cake
    lines:
      - Андрі́й> То́ме, а коли́ в те́бе день наро́дження? = Tom, and when is your birthday?
      - Том> П'я́того лю́того. А в те́бе в гру́дні, я пам'ята́ю. = On the fifth of February. And yours is in December, I remember.
      - Андрі́й> Так, тридця́того. Що тобі́ найбі́льше подо́бається у Льво́ві? = Yes, on the thirtieth. What do you like most in Lviv?
      - Том> Істо́рія, ка́ва і ва́ша вечі́рка. = The history, the coffee and your party.
      - Андрі́й> Тоді́ тобі́ потрі́бно співа́ти. У нас усі́ го́сті співа́ють. = Then you need to sing. In our house all the guests sing.
      - Том> Я співа́ю пога́но, але́ го́лосно. = I sing badly, but loudly.
      - Андрі́й> Чудо́во! Ми теж. = Wonderful! So do we.
  - id: 6
    say: П'я́того лю́того. А в те́бе в гру́дні, я пам'ята́ю.
    en: On the fifth of February. And yours is in December, I remember.
    ask: When is the speaker's own birthday?
    right: 5 February
    wrong:
      - 5 December
      - 5 July
      - 9 February
    why: П'я́того лю́того is his own date. А в те́бе turns to the other person.
    grammar: ordinals-dates
  - id: 7
    meaning: Тобі́ потрі́бно співа́ти.
    en: You need to sing.
    wrong:
      - You like singing.
      - You need to sleep.
      - I need to sing.
    why: Тобі́ потрі́бно is "you need to". Співа́ти, to sing, is one syllable longer than спа́ти, to sleep.
    grammar: modals
  - id: 8
    listen: тридця́того гру́дня
    en: on the thirtieth of December
    wrong:
      - двадця́того гру́дня
      - тридця́того тра́вня
      - тре́тього гру́дня
    why: Тридця́того comes from три́дцять, and гру́дня is "of December".
    grammar: ordinals-dates
  - id: 9
    fill: Макси́мові чоти́ри ро́ки, а _його́_ сестрі́ ві́сім.
    en: Maksym is four, and his sister is eight.
    wrong:
      йому́: Йому́ is "to him". Here you need "his", which never changes.
      він: Він means "he".
    why: The sister is in the dative, сестрі́, but його́ meaning "his" keeps one form in every case.
    grammar: possessives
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
  - id: 11
    dictation: Віта́ю вас із днем наро́дження!
    en: Happy birthday to you!
    why: Віта́ю takes вас. This is the full, polite greeting, right for a parent or a grandparent.
    grammar: wishes
  - id: 12
    type: Їй два́дцять два (ро́ки).
    en: She is twenty-two years old.
    also:
      - (Вона́) ма́є два́дцять два ро́ки.
    why: Age takes їй, and a number ending in два is followed by ро́ки.
    mistakes:
      Їй два́дцять два рокі́в: The last word of the number decides, and два takes ро́ки.
      Вона́ два́дцять два ро́ки: Age is "to her", so вона́ becomes їй.
  - id: 13
    type: <(Мій|У ме́не) день наро́дження ~ в се́рпні>.
    en: My birthday is in August.
    also:
      - День наро́дження в ме́не в се́рпні.
      - У ме́не в се́рпні день наро́дження.
      - (Я) ма́ю день наро́дження в се́рпні.
    why: With no day given, the month takes в and the locative.
    mistakes:
      Мій день наро́дження в се́рпня: Се́рпня follows a day. After в it is се́рпні.
    grammar: locative
  - id: 14
    type: <Нам ~ подо́бається ~ ця вечі́рка>.
    en: We like this party.
    why: Нам is the dative of ми, and the party is the subject.
    mistakes:
      Нам подо́бається цю вечі́рку: The party is the subject of подо́бається, so it stays ця вечі́рка.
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
