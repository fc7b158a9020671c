title: Checking in
situation: The friends reach the hostel at seven in the morning, straight from the night train.
grammar: time-spans
steps:
  - words: [khostel, broniuvaty, chetvero, chas-zaselennia, chas-vyselennia]
  - id: 1
    say: f> Час засе́лення — дру́га годи́на, а час ви́селення — одина́дцята.
    en: Check-in time is two o'clock, and check-out time is eleven.
    ask: By when must you leave the room?
    right: By eleven
    wrong:
      - By ten
      - By two
    why: Час ви́селення is when you move out, and час засе́лення is when you move in.
    grammar: time
  - pattern: All night, a week ago
    text: "**Ці́лий** stresses how long something went on. It agrees with its noun, in the accusative. For \"ago\", put **тому́** after the accusative."
    examples:
      - Ми ї́хали ці́лу ніч. = We were travelling all night.
      - f> Я дзвони́ла годи́ну тому́. = I rang an hour ago.
      - Рік тому́ ми ката́лися тут на ли́жах. = A year ago we went skiing here.
  - words: [mistsevyi, komfortnyi, nichnyi, kraievyd, sezon]
  - id: 2
    meaning: Хо́стел комфо́ртний, але́ лі́жка тверді́.
    en: The hostel is comfortable, but the beds are hard.
    wrong:
      - The hostel is comfortable, but the beds are narrow.
      - The hostel is cheap, but the beds are hard.
      - The hostel is cheap, but the beds are narrow.
    why: Комфо́ртний is "comfortable", and тверди́й is "hard".
    grammar: adjectives
  - dialogue: A room with a view
    lines:
      - Том> До́брого ра́нку! Нас че́тверо, ми бронюва́ли кімна́ту мі́сяць тому́. = Good morning! There are four of us, and we booked a room a month ago.
      - Господи́ня> Так, але́ час засе́лення — дру́га. Сезо́н, хо́стел по́вний. = Yes, but check-in time is two. It's the season, and the hostel is full.
      - Том> Ми з нічно́го по́їзда, ці́лу ніч не спа́ли. А коли́ час ви́селення? = We are off the night train and haven't slept all night. And when is check-out time?
      - Господи́ня> Об одина́дцятій. Го́сті ще збира́ють ре́чі. Скушту́йте по́ки місце́вий сир. = At eleven. The guests are still packing. Meanwhile, try the local cheese.
      - Том> Я на діє́ті… Але́ до́бре. А кімна́та ^комфо́ртна? З краєви́дом? = I'm on a diet… But all right. And is the room comfortable? With a view?
      - Господи́ня> Звича́йно. Ті́льки без сигаре́т і алкого́лю. Он ва́ше вікно́. = Of course. Only no cigarettes or alcohol. That's your window over there.
      - Том> Але́ пе́ред ним стої́ть коро́ва! = But there is a cow standing in front of it!
      - Господи́ня> Вона́ че́рез годи́ну пі́де, і бу́дуть го́ри. = It will be gone in an hour, and there will be mountains.
  - id: 3
    listen: f> Улі́тку тут сезо́н, а взи́мку ніко́го нема́є.
    en: Summer is the season here, and in winter there is nobody.
    wrong:
      - Узи́мку тут сезо́н, а влі́тку ніко́го нема́є.
      - Улі́тку тут сезо́н, а взи́мку нічо́го нема́є.
      - Узи́мку тут сезо́н, а влі́тку нічо́го нема́є.
    why: Сезо́н is the time when the visitors come, and ніко́го is "nobody".
    grammar: nobody-somebody
  - id: 4
    fill: Ми _ці́лу_ годи́ну шука́ли шлях до хо́стелу.
    en: We spent a whole hour looking for the way to the hostel.
    wrong:
      ці́ла: How long something lasts is in the accusative.
    why: Ці́лу agrees with годи́ну, the accusative of a length of time.
  - id: 5
    tiles: Нас че́тверо, і ми ночу́ємо в наме́ті.
    en: There are four of us, and we are spending the night in a tent.
    also:
      - Нас че́тверо, і <ми ночу́ємо ~ в наме́ті>.
      - Нас че́тверо, і ночу́ємо ми в наме́ті.
      - Нас че́тверо, і ми в наме́ті ночу́ємо.
    extra: [нам, наме́т]
    why: "\"There are four of us\" is нас че́тверо, literally \"of us, four\"."
    grammar: declined-numerals
  - id: 6
    fill: Зал для йо́ги _розташо́ваний_ у за́хідній части́ні хо́стелу.
    en: The yoga room is located in the western part of the hostel.
    wrong:
      розташо́вана: Розташо́вана is feminine, but it describes зал, not йо́га.
      розташо́ване: Розташо́ване is neuter, but зал is masculine.
    why: Розташо́ваний agrees with the masculine зал.
    grammar: adjectives
  - id: 7
    type: За́раз сезо́н, тому́ хо́стел ва́рто бронюва́ти рані́ше.
    en: It is the season now, so you should book the hostel earlier. (polite)
    also:
      - (За́раз|Тепе́р) сезо́н, (тому́|тож) (|вам) (ва́рто|слід|тре́ба|потрі́бно) (бронюва́ти|забронюва́ти) хо́стел (рані́ше|заздалегі́дь).
      - (За́раз|Тепе́р) сезо́н, (тому́|тож) хо́стел (|вам) (ва́рто|слід|тре́ба|потрі́бно) (бронюва́ти|забронюва́ти) (рані́ше|заздалегі́дь).
      - (За́раз|Тепе́р) сезо́н, (тому́|тож) (|вам) (ва́рто|слід|тре́ба) рані́ше (бронюва́ти|забронюва́ти) хо́стел.
      - За́раз сезо́н, тому́ ви (пови́нні|ма́єте) (бронюва́ти|забронюва́ти) хо́стел рані́ше.
      - За́раз сезо́н, (тому́|тож) (|вам) кра́ще <(бронюва́ти|забронюва́ти) хо́стел ~ (рані́ше|заздалегі́дь)>.
    why: Advice that holds all season takes the imperfective бронюва́ти.
    grammar: advice
  - id: 8
    tiles: Де мій фотоапара́т? Яки́й га́рний краєви́д!
    en: Where is my camera? What a beautiful view!
    also:
      - Де мій фотоапара́т? Яки́й краєви́д га́рний!
      - Яки́й <га́рний ~ краєви́д>! Де мій фотоапара́т?
    extra: [моя́, га́рна]
    why: Both nouns are masculine, so it is мій and га́рний.
    grammar: adjectives
  - id: 9
    meaning: f> Місце́ва медсестра́ ра́дить не пи́ти во́ду з рі́чки.
    en: The local nurse advises against drinking river water.
    wrong:
      - The local dentist advises against drinking river water.
      - The local nurse advises against drinking lake water.
      - The local dentist advises against drinking lake water.
    why: Місце́вий comes from мі́сце, a place.
    grammar: advice
  - id: 10
    type: Нічни́й по́їзд комфо́ртний, але́ ми ї́хали ці́лу ніч.
    en: The night train is comfortable, but we were travelling all night.
    also:
      - Нічни́й (по́їзд|по́тяг) (комфо́ртний|зру́чний|комфорта́бельний), (але́|проте́) ми <(ї́хали|подорожува́ли|були́ в доро́зі) ~ (ці́лу|всю) ніч>.
    why: How long it went on is in the accusative, with no preposition.
    mistakes:
      Нічни́й по́їзд комфо́ртний, але́ ми ї́хали ці́ла ніч: A length of time is in the accusative, ці́лу ніч.
  - id: 11
    type: Ти́ждень тому́ ми побува́ли на місце́вому ри́нку.
    en: A week ago we visited the local market.
    also:
      - <(|Оди́н) ти́ждень тому́ ~ ми (побува́ли|були́) на місце́вому (ри́нку|база́рі)>.
      - <Ти́ждень тому́ ~ ми (відві́дали|відві́дували|ходи́ли на) місце́вий (ри́нок|база́р)>.
      - Ми ти́ждень тому́ (побува́ли на місце́вому (ри́нку|база́рі)|відві́дали місце́вий (ри́нок|база́р)).
    why: Тому́, "ago", comes after the length of time.
    mistakes:
      Тому́ ти́ждень ми побува́ли на місце́вому ри́нку: Put тому́ after the length of time, ти́ждень тому́.
  - id: 12
    fill: "У ме́не _терміно́ве_ пита́ння: де тут душ?"
    en: "I have an urgent question: where is the shower?"
    wrong:
      терміно́ва: Терміно́ва is feminine, but пита́ння is neuter in spite of its -я.
    why: Пита́ння is neuter, so the adjective ends in -е.
    grammar: adjectives
  - id: 13
    tiles: На терито́рії хо́стелу не вжива́ють алкого́лю.
    en: People do not drink alcohol in the hostel grounds.
    also:
      - <На терито́рії хо́стелу ~ <не вжива́ють ~ алкого́лю>>.
      - Алкого́лю на терито́рії хо́стелу не вжива́ють.
    extra: [терито́рію, вжива́ти]
    why: The вони́ form with no subject states a house rule.
    grammar: locative
