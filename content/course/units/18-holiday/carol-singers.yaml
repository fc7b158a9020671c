title: Carol singers at the door
situation: Young carol singers are collecting for the army, and it is Tom who opens the door.
grammar: wishes
steps:
  - words: [slava-ukraini, heroiam-slava, shchyro]
  - id: 1
    meaning: Ми щи́ро дя́куємо ва́шій роди́ні.
    en: We sincerely thank your family.
    wrong:
      - They sincerely thank your family.
      - We sincerely congratulate your family.
      - They sincerely congratulate your family.
    why: Щи́ро, "sincerely", makes thanks or a wish warmer.
    grammar: politeness
  - id: 2
    say: Сла́ва Украї́ні!
    en: Glory to Ukraine!
    ask: What is the reply?
    right: Геро́ям сла́ва!
    wrong:
      - Славі́мо Його́!
      - Сла́ва Бо́гу!
    why: The salute has one fixed reply, "Glory to the heroes".
    culture: talking-about-war
  - id: 3
    listen: f> Щи́ро віта́ємо вас із Різдво́м!
    en: Our warmest Christmas greetings to you!
    wrong:
      - Щи́ро віта́ю вас із Різдво́м!
      - Щи́ро віта́ємо тебе́ з Різдво́м!
      - Щи́ро віта́ю тебе́ з Різдво́м!
    why: Віта́ємо is the ми form, and вас is for a whole household.
  - id: 14
    meaning: f> Відкри́й две́рі й принеси́ ді́тям пирі́г!
    en: Open the door and bring the children the pie!
    wrong:
      - Open the window and bring the children the pie!
      - Open the door and bring the children the cake!
      - Open the window and bring the children the cake!
    why: Both are ти imperatives, and ді́тям is "to the children".
    grammar: imperative
  - dialogue: Who's at the door?
    lines:
      - Хло́пчик> Христо́с народи́вся! Ми прийшли́ співа́ти. Мо́жна? = Christ is born! We have come to sing. May we?
      - Том> Славі́мо Його́! Зві́сно, захо́дьте. На подві́р'ї ж хо́лодно. = Let us praise Him! Of course, come in. It's cold out in the yard.
      - Ді́вчинка> У нас кані́кули, і весь наш клас співа́є, щоб допомогти́ військо́вим. = It's the holidays, and our whole class is singing to help the soldiers.
      - Том> Чудо́ва іде́я! Трима́йте, тут п'ятсо́т гри́вень і цуке́рки. = A wonderful idea! Here you are, five hundred hryvnias and some sweets.
      - Хло́пчик> Щи́ро дя́куємо! А ви ^спра́вжній кана́дець? Ви ^літако́м леті́ли? = Thank you so much! Are you a real Canadian? Did you fly on a plane?
      - Том> Леті́в, а по́тім ї́хав. Ві́сім ти́сяч кіломе́трів, щоб поба́чити вас! = I flew, and then came overland. Eight thousand kilometres to see you!
      - Ді́вчинка> Дя́куємо, що ви з на́ми. Сла́ва Украї́ні! = Thank you for being with us. Glory to Ukraine!
      - Том> Геро́ям сла́ва! А тепе́р співа́йте, ми слу́хаємо. = Glory to the heroes! And now sing, we are listening.
  - id: 4
    say: f> Ми йшли два кіломе́три че́рез по́ле, щоб співа́ти для вас.
    en: We walked two kilometres across the field to sing for you.
    ask: How far did they walk?
    right: Two kilometres across a field
    wrong:
      - Three kilometres across a field
      - Two kilometres through a forest
      - Three kilometres through a forest
    why: Че́рез по́ле is "across the field", and два takes кіломе́три.
    grammar: linking
  - id: 5
    fill: Захо́дьте, не сті́йте на _подві́р'ї_!
    en: Come in, don't stand in the yard!
    wrong:
      подві́р'я: На подві́р'я would be "into the yard".
      по́лі: На по́лі is "in the field".
      по́ле: На по́ле is "onto the field".
    why: Standing is in a place, so подві́р'я takes the locative.
    grammar: locative
  - id: 6
    tiles: Щи́ро дя́кую за пі́сню!
    also:
      - (Щи́ро дя́кую|Дя́кую щи́ро) за пі́сню!
      - За пі́сню щи́ро дя́кую!
    en: Thank you so much for the song!
    extra: [пі́сня, для]
    why: Щи́ро goes before дя́кую, and за takes the accusative.
    grammar: politeness
  - id: 7
    say: f> Як вас зва́ти й зві́дки ви?
    en: What is your name, and where are you from?
    ask: What could you answer?
    right: Я Том, із Кана́ди.
    wrong:
      - Я Том, до Кана́ди.
    why: Зві́дки asks where from, so the answer has з or із.
    grammar: questions
  - id: 8
    type: Мене́ зва́ти Том. Я з Кана́ди, (але́|проте́) (|я) (говорю́|розмовля́ю) украї́нською.
    also:
      - (Мене́ (зва́ти|звуть)|Я) Том. (Я) з Кана́ди, (але́|проте́) (я) (говорю́|розмовля́ю) (украї́нською (мо́вою)|по-украї́нськи).
    en: My name is Tom. I am from Canada, but I speak Ukrainian.
    why: З takes the genitive, Кана́ди, and the language that you speak is in the instrumental, украї́нською.
    grammar: linking
  - id: 9
    type: Співа́йте, а я (бу́ду гра́ти|гра́тиму|зігра́ю) на (піані́но|фортепіа́но).
    also:
      - (Ви) (співа́йте|заспіва́йте), а я <(бу́ду гра́ти|гра́тиму|зігра́ю|загра́ю) ~ на піані́но>.
    en: Sing, and I will play the piano. (to several people)
    why: An instrument is played на, and піані́но never changes.
    grammar: imperative
  - id: 15
    fill: Уже́ _пі́вніч_, а ді́ти до́сі співа́ють!
    en: It's already midnight, and the children are still singing!
    wrong:
      пі́вдень: Пі́вдень is the south, or midday.
    why: Пі́вніч, "half the night", is both midnight and the north.
    grammar: time
  - id: 10
    fill: До села́ ще оди́н _кіломе́тр_, іді́ть обере́жно.
    en: It's another kilometre to the village, go carefully.
    wrong:
      кіломе́три: Кіломе́три follows два, три and чоти́ри.
      кіломе́трів: Кіломе́трів follows five and above.
    why: After оди́н the noun keeps its dictionary form.
    grammar: numbers
  - id: 11
    type: (Я) щи́ро бажа́ю вам ми́ру й ща́стя!
    also:
      - (Я) (щи́ро|від щи́рого се́рця) <(бажа́ю|зи́чу) ~ вам> (ми́ру й ща́стя|ща́стя й ми́ру)!
      - Я вам щи́ро бажа́ю ми́ру й ща́стя!
    en: I sincerely wish you peace and happiness! (to several people)
    why: What you wish is in the genitive, where ща́стя looks unchanged.
  - id: 12
    tiles: Сла́ва Украї́ні! Геро́ям сла́ва!
    en: Glory to Ukraine! Glory to the heroes!
    extra: [Украї́на, Бо́гу]
    why: Glory is given "to" someone, so Украї́ні and геро́ям are both dative.
    grammar: dative
    culture: talking-about-war
  - id: 13
    dictation: Щи́ро дя́кую, приїжджа́йте ще!
    en: Thank you so much, do come again!
    why: Ще after an invitation means "again".
    grammar: politeness
