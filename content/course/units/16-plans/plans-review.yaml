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
      - Васи́ль> Па́спорт і страхови́й по́ліс переві́рив? На кордо́ні обов'язко́во спита́ють. = Have you checked your passport and insurance policy? They are sure to ask at the border.
      - Том> Переві́рив і роздрукува́в. Я зроби́в усе́, що було́ в спи́ску. = Checked and printed. I have done everything that was on the list.
  - id: 1
    say: f> З аеропо́рту ми пої́демо на автовокза́л, а до кордо́ну — авто́бусом.
    en: From the airport we will go to the bus station, and to the border by bus.
    ask: Where will they go straight from the airport?
    right: To the bus station
    wrong:
      - To the railway station
      - To the border
      - To the hotel
    why: Автовокза́л comes first. The bus takes them on to the border, до кордо́ну.
    grammar: instrumental
  - id: 2
    meaning: Я прочита́ю іме́йл і роздруку́ю ві́зу.
    en: I will read the email and print out the visa.
    wrong:
      - I have read the email and printed out the visa.
      - I will read the email and print out the list.
      - I have read the email and printed out the list.
    why: Both verbs are perfective, so their present-looking forms are the future.
    grammar: aspect
  - id: 3
    listen: Я забронюва́в но́мер зі сніда́нком.
    en: I have booked a room with breakfast.
    wrong:
      - Я заброню́ю но́мер зі сніда́нком.
      - Я забронюва́в но́мер без сніда́нку.
      - Я заброню́ю но́мер без сніда́нку.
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
    type: (Я) <приї́ду ~ в п'я́тницю> й зали́шуся на мі́сяць.
    also:
      - (Я) (приї́ду|прибу́ду|приїжджа́ю) в п'я́тницю й (зали́шуся|лишу́ся|залиша́юся) на (|оди́н) мі́сяць.
      - У п'я́тницю я приї́ду й зали́шуся на мі́сяць.
    en: I will arrive on Friday and stay for a month.
    why: Both verbs are perfective, so both are future with no бу́ду.
    mistakes:
      Я бу́ду приї́хати в п'я́тницю й зали́шуся на мі́сяць: Приї́хати is perfective, so its future is just приї́ду.
  - dialogue: The welcome
    lines:
      - Васи́ль> Я зустрі́ну тебе́ на вокза́лі. У те́бе ^бага́то рече́й? = I will meet you at the station. Do you have a lot of things?
      - Том> Дві валі́зи. Одна́ з подару́нками. = Two suitcases. One with presents.
      - Іри́на> А що ти бу́деш ї́сти? Пропону́ю борщ, варе́ники й ку́рку з карто́плею. = And what will you eat? I suggest borshch, varenyky and chicken with potatoes.
      - Том> На сніда́нок? Я не про́ти. Але́ я хоті́в би вам допомогти́. = For breakfast? I don't mind. But I would like to help you.
      - Іри́на> Допомо́жеш насту́пного ти́жня. Ми всі пої́демо до бабу́сі. = You can help next week. We will all be going to Grandma's.
      - Том> Чудо́вий план! Я подзвоню́ вам пе́ред кордо́ном. = A wonderful plan! I will call you before the border.
  - id: 8
    say: Я візьму́ гіта́ру, а планше́т зали́шу вдо́ма.
    en: I will take the guitar, and leave the tablet at home.
    ask: What is he taking?
    right: Only the guitar
    wrong:
      - Only the tablet
    why: Візьму́ is "I will take", and зали́шу is "I will leave".
    grammar: aspect
  - id: 9
    meaning: f> Можли́во, ми пої́демо в ліс із сусі́дами.
    en: Perhaps we will go to the forest with the neighbours.
    wrong:
      - Perhaps we will go to the forest with the children.
      - Perhaps we will go to the lake with the neighbours.
      - Perhaps we will go to the lake with the children.
    why: Пої́демо is the future, and із сусі́дами is the instrumental plural.
  - id: 10
    fill: Ми зустрі́немося пе́ред _стадіо́ном_.
    en: We will meet in front of the stadium.
    wrong:
      стадіо́ні: Стадіо́ні is the locative, as in на стадіо́ні.
      стадіо́ну: Стадіо́ну is the genitive, as in бі́ля стадіо́ну.
    why: Пе́ред takes the instrumental for where something is.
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
  - id: 13
    type: (Я) (му́шу|ма́ю|пови́нен|пови́нна) (зроби́ти|скла́сти) спи́сок, (бо|тому́ що) (|я) <за́втра ~ лечу́>.
    also:
      - (Мені́) (тре́ба|потрі́бно) (зроби́ти|скла́сти|написа́ти) спи́сок, (бо|тому́ що) (я) <за́втра ~ (лечу́|виліта́ю)>.
      - (Я му́шу|Я ма́ю|Мені́ тре́ба) (зроби́ти|скла́сти|написа́ти) спи́сок, (бо|тому́ що) за́втра я лечу́.
      - (Я) (му́шу|ма́ю) написа́ти спи́сок, (бо|тому́ що) (я) <за́втра ~ лечу́>.
    en: I have to make a list, because I am flying tomorrow.
    why: A list is one job with a result, so it is the perfective зроби́ти. The flight is fixed, so it is in the present.
    grammar: modals
  - id: 12
    tiles: Якщо́ бу́дуть зато́ри, (ми) пі́демо пі́шки.
    also:
      - (Ми) <пі́демо ~ пі́шки>, якщо́ <бу́дуть ~ зато́ри>.
      - Якщо́ <бу́дуть ~ зато́ри>, (ми) <пі́демо ~ пі́шки>.
    en: If there are traffic jams, we will go on foot.
    extra: [бу́де, пішли́]
    why: Both halves are about the future, so both verbs are in the future.
  - id: 14
    type: Які́ у вас пла́ни на весну́?
    also:
      - (Які́ (у вас|ва́ші) пла́ни|У вас які́ пла́ни|Які́ (ви) ма́єте пла́ни|Які́ пла́ни (у вас)) на весну́?
      - Що (ви) плану́єте на весну́?
      - Які́ пла́ни (ви) ма́єте на весну́?
    en: What are your plans for the spring? (polite)
    why: Пла́ни на takes the accusative, so весна́ becomes весну́.
    grammar: accusative
    mistakes:
      Які́ у вас пла́ни для весни́: Plans are на a time, with the accusative, на весну́.
  - id: 15
    type: (Я) візьму́ те́плі ре́чі, (бо|тому́ що) бу́де си́льний ві́тер.
    also:
      - (Я) візьму́ (|з собо́ю) (те́плі ре́чі|те́плий о́дяг), (бо|тому́ що) (|там) (бу́де си́льний ві́тер|ві́тер бу́де си́льний|бу́де ду́же ві́тряно).
    en: I will take warm things, because there will be a strong wind.
    why: Візьму́ is the irregular future of взя́ти.
    grammar: aspect
  - id: 16
    say: f> Ти ^подзво́ниш, коли́ бу́деш на кордо́ні?
    en: Will you call when you are at the border?
    ask: What could you answer?
    right: Обов'язко́во подзвоню́.
    wrong:
      - Обов'язко́во подзво́ниш.
    why: You promise with the я form of the future, подзвоню́.
