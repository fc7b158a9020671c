title: "Review: it is all arranged"
situation: The night before he flies, Tom tells Oksana's parents the whole plan.
grammar: future
review: true
steps:
  - dialogue: The journey
    lines:
      - Іри́на> То́ме, до́брий ве́чір! Коли́ ти приї́деш? = Tom, good evening! When will you arrive?
      - Том> У п'я́тницю вра́нці. За́втра я лечу́ до По́льщі, а по́тім пої́ду авто́бусом до Льво́ва. = On Friday morning. Tomorrow I fly to Poland, and then I will go by bus to Lviv.
      - Іри́на> А де ти бу́деш спа́ти? Я хвилю́юся! = And where will you sleep? I'm worried!
      - Том> Не хвилю́йтеся, я забронюва́в но́мер зі сніда́нком. І зустрі́нуся з Марі́єю та Андрі́єм. = Don't worry, I have booked a room with breakfast. And I will meet up with Mariia and Andrii.
      - Васи́ль> Докуме́нти переві́рив? На кордо́ні обов'язко́во спита́ють. = Have you checked your documents? They are sure to ask at the border.
      - Том> Переві́рив і роздрукува́в. Я зроби́в усе́, що було́ в спи́ску. = Checked and printed. I have done everything that was on the list.
  - id: 1
    say: За́втра я лечу́ до По́льщі, а по́тім пої́ду авто́бусом до Льво́ва.
    en: Tomorrow I fly to Poland, and then I will go by bus to Lviv.
    ask: How will Tom get to Lviv from Poland?
    right: By bus
    wrong: [By plane, By train]
    why: Авто́бусом is the instrumental, "by bus". The flight goes only as far as Poland.
    grammar: instrumental
  - id: 2
    meaning: Я зроби́в усе́, що було́ в спи́ску.
    en: I have done everything that was on the list.
    wrong: [I will do everything that is on the list., I was making a list of everything., I have taken everything that was on the list.]
    why: Зроби́в is the perfective past, so the jobs are finished.
    grammar: aspect
  - id: 3
    listen: Я забронюва́в но́мер зі сніда́нком.
    en: I have booked a room with breakfast.
    wrong: [Я заброню́ю но́мер зі сніда́нком., Я забронюва́в но́мер без сніда́нку.]
    why: Забронюва́в is past, and зі with the instrumental means "with".
    grammar: instrumental
  - id: 4
    fill: У Льво́ві Том зустрі́неться з _Марі́єю_.
    en: In Lviv Tom will meet up with Mariia.
    wrong:
      Марі́ю: Марі́ю is the accusative. It would follow зустрі́не, with no з.
      Марі́ї: Марі́ї is the genitive or dative.
    why: Names in -ія end in -ією after з meaning "with".
    grammar: instrumental
  - id: 5
    fill: Де ти _бу́деш_ спа́ти?
    en: Where will you sleep?
    wrong:
      бу́де: Бу́де goes with він or вона́.
      бу́дете: Бу́дете goes with ви.
    why: Спа́ти is imperfective, so its future is бу́деш with the infinitive.
  - id: 6
    tiles: (Я) вже <переві́рив ~ докуме́нти>.
    also:
      - Докуме́нти (я) вже переві́рив.
      - (Я) <переві́рив ~ докуме́нти> вже.
      - (Я) докуме́нти вже переві́рив.
      - (Я) переві́рив уже́ докуме́нти.
    en: I have already checked the documents.
    extra: [переві́рю, бу́ду]
    why: Вже and a perfective past tick a job off the list.
    grammar: aspect
  - id: 7
    type: (Я) <приї́ду ~ в п'я́тницю>.
    also:
      - У п'я́тницю я приї́ду.
      - (Я) <(прийду́|прибу́ду) ~ в п'я́тницю>.
      - У п'я́тницю я (прийду́|прибу́ду).
    en: I will arrive on Friday.
    why: Приї́ду is future by itself, and days take в with the accusative.
    mistakes:
      Я бу́ду приї́хати в п'я́тницю: Приї́хати is perfective, so its future is just приї́ду.
  - dialogue: The welcome
    lines:
      - Васи́ль> Я зустрі́ну тебе́ на вокза́лі. У те́бе ^бага́то рече́й? = I will meet you at the station. Do you have a lot of things?
      - Том> Дві валі́зи. Одна́ з подару́нками. = Two suitcases. One with presents.
      - Іри́на> А що ти бу́деш ї́сти? Пропону́ю борщ, варе́ники і ку́рку з карто́плею. = And what will you eat? I suggest borshch, varenyky and chicken with potatoes.
      - Том> На сніда́нок? Я не про́ти. Але́ я хоті́в би вам допомогти́. = For breakfast? I don't mind. But I would like to help you.
      - Іри́на> Допомо́жеш насту́пного ти́жня. Ми всі пої́демо до бабу́сі. = You can help next week. We will all be going to Grandma's.
      - Том> Чудо́вий план! Я подзвоню́ вам пе́ред кордо́ном. = A wonderful plan! I will call you before the border.
  - id: 8
    say: У ме́не дві валі́зи, одна́ з подару́нками.
    en: I have two suitcases, one with presents.
    ask: What is in one of the suitcases?
    right: Presents
    wrong: [Pillows, Warm things]
    why: Подару́нками is the instrumental plural of подару́нок.
    grammar: instrumental
  - id: 9
    meaning: f> Насту́пного ти́жня ми всі пої́демо до бабу́сі.
    en: Next week we will all go to Grandma's.
    wrong: [Last week we all went to Grandma's., Next week Grandma will come to us., Next month we will all go to Grandma's.]
    why: Пої́демо is "we will go", and до бабу́сі is "to Grandma's".
  - id: 10
    fill: Я подзвоню́ вам пе́ред _кордо́ном_.
    en: I will call you before the border.
    wrong:
      кордо́ні: Кордо́ні is the locative, as in на кордо́ні.
      кордо́ну: Кордо́ну is the genitive, as in бі́ля кордо́ну.
    why: Пе́ред always takes the instrumental.
    grammar: instrumental
  - id: 11
    tiles: (Я) хоті́в би <вам ~ допомогти́>.
    also:
      - Я би хоті́в <вам ~ допомогти́>.
      - Я вам хоті́в би допомогти́.
      - Я (би вам|вам би) хоті́в допомогти́.
    en: I would like to help you.
    extra: [вас, допоможу́]
    why: You give help "to" someone, so допомогти́ takes the dative вам.
    grammar: modals
  - id: 12
    tiles: Якщо́ бу́дуть зато́ри, (ми) пі́демо пі́шки.
    also:
      - (Ми) <пі́демо ~ пі́шки>, якщо́ <бу́дуть ~ зато́ри>.
      - Якщо́ <бу́дуть ~ зато́ри>, (ми) <пі́демо ~ пі́шки>.
    en: If there are traffic jams, we will go on foot.
    extra: [бу́де, пішли́]
    why: Both halves are about the future, so both verbs are in the future.
  - id: 13
    type: Що (ти/ви) (бу́деш/бу́дете) ї́сти?
    also:
      - Що (бу́деш|бу́дете) ї́сти?
      - Що (ти/ви) (ї́стимеш/ї́стимете)?
      - Що (ї́стимеш|ї́стимете)?
      - (Ти/Ви) що (бу́деш/бу́дете) ї́сти?
      - (Ти/Ви) що (ї́стимеш/ї́стимете)?
    en: What will you be eating?
    why: Ї́сти is imperfective, so it follows бу́деш or бу́дете in the infinitive.
  - id: 14
    type: (Ми) <(пої́демо|пі́демо) ~ (|ра́зом) з ва́ми>.
    also:
      - (|Ра́зом) з ва́ми ми (пої́демо|пі́демо).
      - Ми ра́зом (пої́демо|пі́демо) з ва́ми.
    en: We will go with you. (polite)
    why: After з meaning "with", ви becomes ва́ми.
    grammar: instrumental
    mistakes:
      Ми пої́демо з вас: З вас would be "from you". "With you" is з ва́ми.
  - id: 15
    type: (Я) <візьму́ ~ те́плі ре́чі>.
    also:
      - (Я) візьму́ (|з собо́ю) (те́плі ре́чі|те́плий о́дяг).
      - (Я) візьму́ те́плі ре́чі з собо́ю.
      - (Те́плі ре́чі|Те́плий о́дяг) я візьму́.
      - (Я) з собо́ю візьму́ (те́плі ре́чі|те́плий о́дяг).
      - (Я) (бу́ду бра́ти|бра́тиму) те́плі ре́чі.
    en: I will take warm things.
    why: Візьму́ is the irregular future of взя́ти.
    grammar: aspect
