title: Do you often travel?
situation: The tea has arrived, and the woman opposite Tom would like to talk.
grammar: motion
steps:
  - words: [yizdyty, khodyty, podorozhuvaty]
  - pattern: Now, or as a rule?
    text: Іти́ and ї́хати are for one trip in one direction. For trips that you make again and again, use **ходи́ти** on foot (ходжу́, хо́диш, хо́дить, хо́димо, хо́дите, хо́дять) and **ї́здити** on wheels (ї́жджу, ї́здиш, ї́здить, ї́здимо, ї́здите, ї́здять). It is much like "I am going" against "I go".
    examples:
      - За́раз я ї́ду до Льво́ва. = I am going to Lviv now.
      - Я ча́сто ї́жджу до Льво́ва. = I often go to Lviv.
      - Я ходжу́ на робо́ту пі́шки. = I walk to work.
  - id: 1
    meaning: f> Ви ^лю́бите подорожува́ти?
    en: Do you like travelling?
    wrong:
      - Do you like reading?
      - Do you want to travel?
      - Do you want to read?
    why: After лю́бите, Ukrainian uses the infinitive where English has "travelling".
    grammar: modals
  - id: 2
    say: f> Я щодня́ ходжу́ на ри́нок.
    en: I go to the market every day.
    ask: How does she get to the market?
    right: On foot
    wrong:
      - By bus
      - By car
      - By tram
    why: Ходжу́ is for regular trips on foot. On wheels it would be ї́жджу.
  - id: 3
    fill: Ми ча́сто _ї́здимо_ до Оде́си.
    en: We often go to Odesa.
    wrong:
      хо́димо: Хо́димо would mean that you walk all the way.
      ї́здите: Ї́здите goes with ви.
      хо́дите: Хо́дите is for walking, and goes with ви.
    why: Ча́сто makes it a repeated trip, and Odesa needs wheels, so the verb is ї́здити.
  - id: 4
    fill: Куди́ ти за́раз _ї́деш_?
    en: Where are you going right now?
    wrong:
      ї́здиш: Ї́здиш is for regular trips, not the one you are on.
      хо́диш: Хо́диш is for regular trips on foot.
    why: За́раз points to one trip under way, so the verb is ї́хати.
  - words: [doroha, dovho, skoro, maizhe]
  - pattern: Wishing someone a good trip
    text: When someone sets off, say **щасли́вої доро́ги**. Like до́брого ра́нку, it is a wish in the genitive. Mind the stress, since доро́га is a journey and дорога́ is "expensive".
    examples:
      - Щасли́вої доро́ги! = Have a good journey!
      - Доро́га до́вга, але́ не дорога́. = The journey is long, but not expensive.
  - id: 5
    meaning: Ми ї́демо вже ду́же до́вго.
    en: We have been travelling for a very long time.
    wrong:
      - We have been waiting for a very long time.
      - We have been travelling for almost a day.
      - We have been waiting for almost a day.
    why: До́вго is about time. For something that is still going on, Ukrainian uses the present with вже.
    grammar: adverbs
  - id: 6
    listen: Ско́ро ра́нок.
    en: It will soon be morning.
    wrong:
      - Ма́йже ра́нок.
      - Ско́ро ве́чір.
      - Ма́йже ве́чір.
    why: Ско́ро with a noun is enough to say what is coming up.
    grammar: time
  - dialogue: Tea for the road
    lines:
      - Жі́нка> Допоможі́ть, будь ла́ска, валі́за важка́. Дя́кую! Ви тури́ст? ^Ча́сто ї́здите до Льво́ва? = Help me, please, my suitcase is heavy. Thank you! Are you a tourist? Do you often go to Lviv?
      - Том> Ні, рі́дко, але́ взагалі́ я люблю́ подорожува́ти. А ви? = No, rarely, but in general I like travelling. And you?
      - Жі́нка> А я ї́жджу туди́ ду́же ча́сто. Там живе́ моя́ до́нька. = Well, I go there very often. My daughter lives there.
      - Том> Доро́га до́вга? = Is it a long journey?
      - "Жі́нка> Ма́йже ві́сім годи́н. ^Хо́чете пиріжо́к? Ось фо́то: це мій пе́рший ону́к. = Almost eight hours. Would you like a pie? Here is a photo of my first grandson."
      - Том> Дя́кую! Ско́ро двана́дцята. А скі́льки у вас ону́ків? = Thank you! It will soon be twelve. And how many grandchildren do you have?
      - Жі́нка> Сім! Але́ ї́хати ще до́вго. = Seven! But we have a long way to go yet.
  - id: 7
    say: f> А я ї́жджу туди́ ду́же ча́сто. Там живе́ моя́ до́нька.
    en: Well, I go there very often. My daughter lives there.
    ask: Why does she know this journey so well?
    right: She often visits her daughter
    wrong:
      - She often visits her sister
      - She often visits her grandson
    why: Ї́жджу shows that she makes the trip again and again. Sharing food and life stories is part of the ride.
    culture: on-the-train
  - id: 14
    say: f> Ви інозе́мець? З яко́ї ви краї́ни?
    en: Are you a foreigner? Which country are you from?
    ask: Which reply fits?
    right: Я зі США.
    wrong:
      - Я зі Льво́ва.
    why: Краї́на is a country, so name one. США starts with с and another consonant, so з becomes зі.
    grammar: questions
  - id: 8
    tiles: Доро́га до́вга, тому́ в ме́не є бутербро́ди й апельси́ни.
    en: It is a long journey, so I have sandwiches and oranges.
    also:
      - Доро́га до́вга, тому́ в ме́не (є) апельси́ни й бутербро́ди.
      - Доро́га до́вга, тому́ в ме́не бутербро́ди й апельси́ни.
    extra: [до́вго, до́вгий]
    why: До́вга describes the noun доро́га. До́вго would describe an action.
    grammar: adjectives
  - id: 9
    tiles: Ви ^ча́сто хо́дите в теа́тр?
    en: Do you often go to the theatre? (polite)
    also:
      - (Ви в теа́тр ча́сто хо́дите|Ви ча́сто в теа́тр хо́дите|Ви хо́дите в теа́тр ча́сто|Ча́сто ви хо́дите в теа́тр|Ча́сто хо́дите в теа́тр|В теа́тр ви ча́сто хо́дите)?
      - (В теа́тр ча́сто|Ча́сто в теа́тр) хо́дите?
      - Ви хо́дите ча́сто в теа́тр?
      - Хо́дите <в теа́тр ~ ча́сто>?
    extra: [теа́трі, хо́диш]
    why: Ходи́ти is the usual verb for going out to places in town. The destination is in the accusative.
  - id: 15
    tiles: Уночі́ тра́нспорт не хо́дить, але́ ско́ро ра́нок.
    en: Transport does not run at night, but it will soon be morning.
    also:
      - Тра́нспорт <уночі́ ~ не хо́дить>, але́ <ско́ро ~ ра́нок>.
    extra: [ходжу́, до́вго]
    why: Buses and trains that run to a timetable are said to "walk", ходи́ти.
  - id: 12
    type: (Я) <ходжу́ ~ на робо́ту ~ (пі́шки)>.
    en: I walk to work. (as a rule)
    also:
      - На робо́ту я ходжу́ (пі́шки).
      - (Я зазвича́й|Зазвича́й я|Зазвича́й) ходжу́ <на робо́ту ~ (пі́шки)>.
      - (Я) ходжу́ до робо́ти (пі́шки).
    why: A regular trip on foot is ходжу́, and пі́шки underlines the walking.
    mistakes:
      Я йду на робо́ту пі́шки: Йду is for the walk you are on now. For a habit, use ходжу́.
  - id: 11
    type: (Ми) (|вже) ма́йже (вдо́ма|до́ма). (|Уже́) (Ско́ро|Незаба́ром) (на́ша ста́нція|на́ша зупи́нка|бу́де на́ша ста́нція|бу́де на́ша зупи́нка).
    en: We are almost home. It will soon be our station.
    also:
      - (Ми) (|вже) ма́йже (вдо́ма|до́ма). На́ша ста́нція (|вже) ско́ро.
    why: Ма́йже goes before the word that it limits. Ско́ро needs no verb.
    mistakes:
      Ми ма́йже додо́му. Ско́ро на́ша ста́нція: Додо́му needs a verb of going. With "we are", use вдо́ма.
    grammar: adverbs
  - id: 13
    type: (Я) ча́сто ї́жджу (до Ки́єва|в Ки́їв), (бо|тому́ що) там (живе́|ме́шкає) (моя́) ті́тка.
    en: I often go to Kyiv, because my aunt lives there.
    also:
      - (Я) ча́сто ї́жджу (до Ки́єва|в Ки́їв), (бо|тому́ що) (моя́) ті́тка <там ~ живе́>.
      - (Я) (ї́жджу (до Ки́єва|в Ки́їв) ча́сто|ча́сто бува́ю в Ки́єві), (бо|тому́ що) (там живе́ (моя́) ті́тка|(моя́) ті́тка живе́ там).
    why: A repeated trip on wheels is ї́здити, whose я form is ї́жджу.
    mistakes:
      Я ча́сто ї́ду до Ки́єва, бо там живе́ моя́ ті́тка: Ї́ду is one trip. With ча́сто, use ї́жджу.
  - id: 10
    dictation: Щасли́вої доро́ги!
    en: Have a good journey!
    why: This set wish is in the genitive, like до́брого ра́нку. Say it to anyone who is setting off.
    grammar: politeness
