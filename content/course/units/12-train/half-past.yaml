title: Half past six
situation: Tom hears "seven" in the time that Taras gives him, and turns up an hour late.
grammar: time
steps:
  - words: [piv-na, chvert, pochynatysia]
  - pattern: Halfway to seven
    text: Ukrainian looks ahead to the coming hour. **Пів на сьо́му** is "half towards the seventh", so it is 6:30, and **чверть на сьо́му** is 6:15. After на the hour ends in **-у**, or **-ю** in тре́тю. "At half past" is **о пів на**. A quarter to is **за чверть** with the plain hour.
    examples:
      - За́раз пів на п'я́ту. = It is half past four.
      - За́раз чверть на деся́ту. = It is a quarter past nine.
      - Уже́ за чверть во́сьма. = It is a quarter to eight already.
  - id: 1
    say: За́раз пів на во́сьму.
    en: It is half past seven.
    ask: What time is it?
    right: 7:30
    wrong:
      - 8:30
      - 7:15
      - 8:15
    why: Пів на во́сьму is halfway to eight, so the hour is still seven.
  - id: 2
    meaning: f> Уже́ чверть на тре́тю.
    en: It is a quarter past two already.
    wrong:
      - It is a quarter past three already.
      - It is a quarter to two already.
      - It is a quarter to three already.
    why: A quarter of the third hour has gone, so it is 2:15. A quarter to three would be за чверть тре́тя.
  - id: 3
    fill: Пере́рва почина́ється о пів на _пе́ршу_.
    en: The break begins at half past twelve.
    wrong:
      пе́рша: After пів на, the hour ends in -у.
      двана́дцяту: Пів на двана́дцяту is 11:30. Name the hour that is coming.
      двана́дцята: Name the hour that is coming, and give it the ending -у.
    why: After twelve comes one, so 12:30 is halfway to the first hour.
  - words: [zapizniuvatysia, vchasno, piznishe]
  - id: 4
    listen: Окса́на ніко́ли не запі́знюється.
    en: Oksana is never late.
    wrong:
      - Окса́на і́ноді запі́знюється.
      - Іри́на ніко́ли не запі́знюється.
      - Іри́на і́ноді запі́знюється.
    why: "\"To be late\" is one verb, запі́знюватися. Ніко́ли needs не before it."
    grammar: reflexive-verbs
  - dialogue: An hour out
    lines:
      - Тара́с> То́ме, ти де? Ти запі́знюєшся! = Tom, where are you? You are late!
      - Том> Непра́вда, я вча́сно! Я вже на Майда́ні, а за́раз ті́льки чверть на во́сьму. = That's not true, I am on time! I am on the Maidan already, and it is only a quarter past seven.
      - Тара́с> Але́ вече́ря почина́ється о пів на сьо́му! = But dinner begins at half past six!
      - Том> Ну так, о сьо́мій три́дцять. = Well yes, at seven thirty.
      - Тара́с> Ні, непра́вильно! Пів на сьо́му — це шо́ста три́дцять. = No, that's wrong! "Halfway to seven" is six thirty.
      - Том> Ой… А мо́жна тро́хи пізні́ше? Варе́ники ще є? = Oh… Can I come a bit later? Are there any varenyky left?
      - Тара́с> Є оди́н. Ні, вже нема́є. = There is one. No, not any more.
  - id: 5
    say: f> Уро́к почина́ється не о шо́стій, а пізні́ше, о пів на сьо́му.
    en: The lesson begins not at six but later, at half past six.
    ask: When does the lesson begin?
    right: At 6:30
    wrong:
      - At 7:30
      - At 6:00
      - At 7:00
    why: О шо́стій is the time that she rules out. Пів на сьо́му is halfway to seven.
  - id: 6
    tiles: Непра́вда, я за́вжди <встаю́ ~ вча́сно>!
    en: That's not true, I always get up on time!
    also:
      - Непра́вда, я встаю́ за́вжди вча́сно!
      - Непра́вда, за́вжди <встаю́ ~ вча́сно>!
    extra: [пізні́ше, встає́]
    why: Вча́сно is "on time", and has час inside it. It never changes.
    grammar: adverbs
  - id: 7
    tiles: Уже́ за чверть дев'я́та, ми запі́знюємося!
    en: It is a quarter to nine already, we are running late!
    also:
      - Ми запі́знюємося, уже́ за чверть дев'я́та!
      - За чверть дев'я́та уже́, ми запі́знюємося!
      - За чверть дев'я́та, ми уже́ запі́знюємося!
      - Уже́ за чверть дев'я́та, запі́знюємося!
    extra: [дев'я́ту, на]
    why: After за чверть the hour keeps its plain form, дев'я́та, and there is no на.
  - id: 8
    type: (Ви́бач|Ви́бачте|Перепро́шую|Проба́ч|Проба́чте), (я) (тро́хи|тро́шки) (запі́знююся|спі́знююся).
    en: Sorry, I am running a bit late.
    why: The я form has two ю in a row, запі́знююся. Тро́хи goes before it.
    mistakes:
      Ви́бач, я тро́хи пі́зно: Пі́зно is a late hour. A person who is late says запі́знююся.
    grammar: reflexive-verbs
  - id: 9
    say: f> Мо́жна ^пізні́ше, о пів на шо́сту?
    en: Could we make it later, at half past five?
    ask: Agree, and repeat the time another way.
    right: До́бре, о п'я́тій три́дцять.
    wrong:
      - До́бре, о шо́стій три́дцять.
    why: Пів на шо́сту is halfway to six, which is five thirty.
  - id: 14
    tiles: Сла́ва Бо́гу, ми якра́з вча́сно!
    en: Thank goodness, we are right on time!
    also:
      - Ми якра́з вча́сно, сла́ва Бо́гу!
      - Ми, сла́ва Бо́гу, якра́з вча́сно!
    extra: [пізні́ше, час]
    why: Якра́з makes вча́сно exact, and no verb is needed.
    grammar: adverbs
  - id: 10
    type: (Сніда́нок почина́ється|Почина́ється сніда́нок) (о пів на во́сьму|о сьо́мій три́дцять|пів на во́сьму).
    en: Breakfast begins at half past seven.
    also:
      - (О пів на во́сьму|О сьо́мій три́дцять) почина́ється сніда́нок.
      - Сніда́нок (о пів на во́сьму|о сьо́мій три́дцять).
    why: Name the coming hour, во́сьму. An event begins with почина́ється, which has -ся.
    mistakes:
      Сніда́нок почина́ється о пів на сьо́му: That is 6:30. Name the hour that is coming, во́сьму.
      Сніда́нок почина́є о пів на во́сьму: A person почина́є something. An event почина́ється.
  - id: 11
    dictation: Троле́йбус сього́дні вча́сно.
    en: The trolleybus is on time today.
    why: Вча́сно starts with two consonants, в and ч, and never changes.
    grammar: adverbs
  - id: 15
    type: <Ліфт ~ не працю́є>, (тому́|тож|і|і тому́) (я) (запі́знююся|спі́знююся).
    en: The lift is not working, so I am running late.
    why: Тому́ brings in the result. The я form of запі́знюватися ends in -ююся.
    grammar: linking
  - id: 12
    tiles: За́раз я за́йнятий. Мо́жна пізні́ше?
    en: I am busy now. Could we do it later?
    also:
      - Я <за́раз ~ за́йнятий>. Мо́жна пізні́ше?
    extra: [рані́ше, вча́сно]
    why: Мо́жна with пізні́ше is a whole request to put something off.
    grammar: modals
  - id: 13
    type: (За́раз|Тепе́р) (|уже́) (чверть на одина́дцяту|деся́та п'ятна́дцять|чверть по деся́тій|п'ятна́дцять хвили́н на одина́дцяту).
    en: It is a quarter past ten now.
    also:
      - Чверть на одина́дцяту (|за́раз).
    why: A quarter of the eleventh hour has gone, so the hour that you name is одина́дцяту.
    mistakes:
      За́раз чверть на деся́ту: That is 9:15. Name the hour that is coming, одина́дцяту.
