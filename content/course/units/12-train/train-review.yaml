title: "Review: Kyiv to Lviv"
situation: Tom relives the whole journey, from the ticket window to a sleepy arrival.
grammar: motion
review: true
steps:
  - dialogue: Leaving Kyiv
    lines:
      - Жі́нка> До́брий день! Куди́ ви ї́дете? = Hello! Where are you going?
      - Том> До Льво́ва. Два квитки́ на п'я́тницю, будь ла́ска. = To Lviv. Two tickets for Friday, please.
      - Жі́нка> Є швидки́й по́їзд. Відправля́ється о деся́тій ве́чора. = There is a fast train. It leaves at ten in the evening.
      - Том> А ^до́вго ї́хати? = And does it take long?
      - Жі́нка> Усю́ ніч. Ось ва́ші квитки́ й докуме́нти. Сьо́мий ваго́н. = All night. Here are your tickets and documents. Carriage seven.
      - Том> Дя́кую! А яка́ платфо́рма? = Thank you! And which platform?
      - Жі́нка> Сього́дні ті́льки середа́, па́не! Я ще не зна́ю. = It is only Wednesday today, sir! I don't know yet.
  - id: 1
    say: f> Є швидки́й по́їзд. Відправля́ється о деся́тій ве́чора.
    en: There is a fast train. It leaves at ten in the evening.
    ask: When does the train leave?
    right: At 10 pm
    wrong:
      - At 10 am
      - At 9 pm
      - In ten minutes
    why: О деся́тій is "at ten", and ве́чора puts it in the evening.
    grammar: time
  - id: 2
    say: f> Сього́дні ті́льки середа́, па́не! Я ще не зна́ю.
    en: It is only Wednesday today, sir! I don't know yet.
    ask: Why can't she tell Tom the platform?
    right: It is only Wednesday
    wrong:
      - It is only Monday
      - It is already Saturday
    why: Середа́ is Wednesday. The platform is announced shortly before the train leaves.
    grammar: time
  - id: 3
    listen: Два квитки́ на п'я́тницю.
    en: Two tickets for Friday.
    wrong:
      - Два квитки́ на понеді́лок.
      - Два квитки́ на неді́лю.
      - Три квитки́ на п'я́тницю.
    why: A ticket for a day takes на with the accusative, п'я́тницю.
    grammar: accusative
  - id: 4
    fill: Ми ї́демо на _вокза́л_ трамва́єм.
    en: We are going to the station by tram.
    wrong:
      вокза́лі: На вокза́лі is where you are once you have arrived.
      вокза́лу: Вокза́лу is the genitive, as after до or бі́ля.
    why: A destination after на is in the accusative, which leaves вокза́л unchanged.
    grammar: accusative
  - id: 5
    fill: Авто́бус відправля́ється _об_ одина́дцятій.
    en: The bus leaves at eleven.
    wrong:
      о: Одина́дцятій starts with a vowel, so о has to become об.
      в: В goes with days. Clock time takes о or об.
      че́рез: Че́рез goes with a length of time, such as годи́ну.
    why: '"At" a time is о, which becomes об before a vowel.'
    grammar: time
  - id: 6
    tiles: Скі́льки <ко́штує ~ квито́к до Оде́си>?
    en: How much is a ticket to Odesa?
    also:
      - Квито́к до Оде́си скі́льки ко́штує?
    extra: [Оде́су, квитки́]
    why: До takes the genitive, so Оде́са becomes Оде́си.
    grammar: genitive
  - dialogue: Arriving in Lviv
    lines:
      - Окса́на> То́ме, уже́ ра́нок! Ско́ро Львів. = Tom, it is morning already! It will be Lviv soon.
      - Том> Котра́ годи́на? = What time is it?
      - Окса́на> Ма́йже шо́ста. Ми прибува́ємо че́рез де́сять хвили́н. = Almost six. We arrive in ten minutes.
      - Том> А по́тім куди́? Ї́демо трамва́єм? = And where to then? Are we going by tram?
      - Окса́на> Ні, Марі́я живе́ бли́зько. Я за́вжди ходжу́ туди́ пі́шки. = No, Mariia lives close by. I always walk there.
      - Том> Так, але́ валі́зу несу́ я. Таксі́! = Yes, but I am the one carrying the suitcase. Taxi!
  - id: 7
    say: f> Ма́йже шо́ста. Ми прибува́ємо че́рез де́сять хвили́н.
    en: Almost six. We arrive in ten minutes.
    ask: What time is it?
    right: Just before six
    wrong:
      - Just after six
      - Just before ten
      - Just before seven
    why: Ма́йже шо́ста is "almost six". The ten is the minutes still to go.
    grammar: time
    culture: on-the-train
  - id: 8
    meaning: f> Я за́вжди ходжу́ туди́ пі́шки.
    en: I always walk there.
    wrong:
      - I am walking there now.
      - I always walk home.
      - I always go there by tram.
    why: Ходжу́ is a regular trip on foot, and туди́ is "to there".
  - id: 9
    fill: Окса́на ча́сто _ї́здить_ до Льво́ва.
    en: Oksana often goes to Lviv.
    wrong:
      хо́дить: Хо́дить would mean that she walks from Kyiv.
      ї́жджу: Ї́жджу goes with я.
    why: A repeated trip on wheels is ї́здити, and its form with вона́ is ї́здить.
  - id: 10
    tiles: Обере́жно, мій бага́ж ду́же важки́й!
    en: Careful, my luggage is very heavy!
    also:
      - Мій бага́ж ду́же важки́й, обере́жно!
      - Обере́жно, бага́ж мій ду́же важки́й!
    extra: [моя́, важка́]
    why: Бага́ж is masculine, so it takes мій and важки́й.
    grammar: adjectives
  - id: 11
    dictation: По́їзд прибува́є на пе́ршу ко́лію.
    en: The train is arriving on track one.
    why: The track is where the train is heading, so пе́рша ко́лія is in the accusative.
  - id: 12
    type: (Ми) <ї́демо ~ (до Льво́ва|у Львів)>.
    en: We are going to Lviv.
    also:
      - (До Льво́ва|У Львів) ми ї́демо.
      - (Ми) пої́демо (до Льво́ва|у Львів).
    why: A trip between towns is ї́хати. After до, the і of Львів becomes о in Льво́ва.
    mistakes:
      Ми йдемо́ до Льво́ва: Йдемо́ means that you are walking there. By train it is ї́демо.
      Ми ї́демо у Льво́ві: У Льво́ві is "in Lviv". To Lviv is до Льво́ва.
  - id: 13
    type: (О котрі́й (|годи́ні)|Коли́) <(прибува́є|приїжджа́є|прихо́дить|прибу́де|приї́де) ~ (по́їзд|по́тяг)>?
    en: What time does the train arrive?
    also:
      - (По́їзд|По́тяг) <о котрі́й (|годи́ні) ~ (прибува́є|приїжджа́є|прихо́дить)>?
    why: To ask when something happens, start with о котрі́й.
    mistakes:
      Котра́ годи́на прибува́є по́їзд: Котра́ годи́на asks the time now. "At what time" is о котрі́й.
    grammar: time
  - id: 14
    type: <(Я) (ї́ду|йду) додо́му ~ в неді́лю>.
    en: I am going home on Sunday.
    also:
      - (Я) (ї́ду|йду) в неді́лю додо́му.
      - Я в неді́лю <(ї́ду|йду) ~ додо́му>.
      - Додо́му (я) (ї́ду|йду) в неді́лю.
      - <(Я) (пої́ду|піду́) додо́му ~ в неді́лю>.
      - У неді́лю (я) додо́му (ї́ду|йду).
      - Я в неді́лю (пої́ду|піду́) додо́му.
    why: Home as a direction is додо́му, and "on Sunday" is в неді́лю.
    mistakes:
      Я ї́ду вдо́ма в неді́лю: Вдо́ма is "at home". Heading home is додо́му.
  - id: 15
    type: Де моя́ (валі́за|валі́зка)?
    en: Where is my suitcase?
    also:
      - Моя́ (валі́за|валі́зка) де?
      - Де мій чемода́н?
    why: You are asking where it is, not where it is going, so the word is де.
    mistakes:
      Куди́ моя́ валі́за: Куди́ asks where to. For a place, use де.
    grammar: questions
