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
      - Том> А ^пізні́ше є? = Is there a later one?
      - Жі́нка> Ні, це оста́нній. = No, that is the last one.
      - Том> А ^до́вго ї́хати? = And does it take long?
      - Жі́нка> Усю́ ніч. Ось ва́ші квитки́ й докуме́нти. Сьо́мий ваго́н. = All night. Here are your tickets and documents. Carriage seven.
      - Том> Я́сно, дя́кую! А яка́ платфо́рма? = I see, thank you! And which platform?
      - Жі́нка> Сього́дні ті́льки середа́, па́не! Я ще не зна́ю. = It is only Wednesday today, sir! I don't know yet.
  - id: 1
    say: f> Є швидки́й по́їзд. Відправля́ється о деся́тій ве́чора.
    en: There is a fast train. It leaves at ten in the evening.
    ask: When does the train leave?
    right: At 10 pm
    wrong:
      - At 10 am
      - At 9 pm
      - At 9 am
    why: О деся́тій is "at ten", and ве́чора puts it in the evening.
    grammar: time
  - id: 2
    say: f> Сього́дні ті́льки середа́, па́не! Я ще не зна́ю.
    en: It is only Wednesday today, sir! I don't know yet.
    ask: What day does she say it is?
    right: Wednesday
    wrong:
      - Saturday
      - Thursday
      - Tuesday
    why: Середа́ is Wednesday. The platform is announced shortly before the train leaves.
    grammar: time
  - id: 3
    listen: Два квитки́ на п'я́тницю.
    en: Two tickets for Friday.
    wrong:
      - Два квитки́ на неді́лю.
      - Три квитки́ на п'я́тницю.
      - Три квитки́ на неді́лю.
    why: A ticket for a day takes на with the accusative, п'я́тницю.
    grammar: accusative
  - id: 4
    fill: Тре́ба _ви́йти_ на насту́пній ста́нції.
    en: You need to get off at the next station.
    wrong:
      знайти́: Знайти́ is "to find".
      нести́: Нести́ is "to carry".
    why: After тре́ба, getting off once is ви́йти.
    grammar: modals
  - id: 5
    fill: По́їзд відправля́ється за _чверть_ двана́дцята.
    en: The train leaves at a quarter to twelve.
    wrong:
      четве́р: Четве́р is Thursday.
      четве́рта: Четве́рта is four o'clock.
    why: A quarter to is за чверть, followed by the plain hour.
    grammar: time
  - id: 6
    tiles: Ми вихо́димо на насту́пній зупи́нці, то́бто че́рез хвили́ну.
    en: We get off at the next stop, that is, in a minute.
    also:
      - Ми на насту́пній зупи́нці вихо́димо, то́бто че́рез хвили́ну.
      - На насту́пній зупи́нці ми вихо́димо, то́бто че́рез хвили́ну.
    extra: [насту́пна, хвили́на]
    why: На насту́пній зупи́нці is a place, in the locative. Че́рез takes the accusative, хвили́ну.
    grammar: time
  - dialogue: Arriving in Lviv
    lines:
      - Окса́на> То́ме, уже́ ра́нок! Ско́ро Львів. = Tom, it is morning already! It will be Lviv soon.
      - Том> Котра́ годи́на? = What time is it?
      - Окса́на> Ма́йже шо́ста. Ми прибува́ємо вча́сно, че́рез де́сять хвили́н. = Almost six. We arrive on time, in ten minutes.
      - Том> А по́тім куди́? На трамва́й чи на троле́йбус? = And where to then? To the tram or the trolleybus?
      - Окса́на> Ні, Марі́я живе́ бли́зько. Я за́вжди ходжу́ туди́ пі́шки. = No, Mariia lives close by. I always walk there.
      - Том> Так, але́ валі́зу несу́ я. Тому́ замовля́ю таксі́! = Yes, but I am the one carrying the suitcase. So I am ordering a taxi!
  - id: 7
    say: f> Ма́йже шо́ста. Ми прибува́ємо че́рез де́сять хвили́н.
    en: Almost six. We arrive in ten minutes.
    ask: What time is it?
    right: Just before six
    wrong:
      - Just after six
      - Just before ten
      - Just after ten
    why: Ма́йже шо́ста is "almost six". The ten is the minutes still to go.
    grammar: time
    culture: on-the-train
  - id: 8
    tiles: Я люблю́ подорожува́ти, але́ ї́хати всю ніч — це до́вго.
    en: I like travelling, but all night is a long time to ride.
    also:
      - (Я) люблю́ подорожува́ти, але́ (ї́хати всю ніч|всю ніч ї́хати) — (це) до́вго.
    extra: [до́вгий, весь]
    why: Ніч is feminine, so "all night" is всю ніч. До́вго describes the riding.
    grammar: adverbs
  - id: 9
    fill: Окса́на ча́сто _ї́здить_ до Льво́ва.
    en: Oksana often goes to Lviv.
    wrong:
      хо́дить: Хо́дить would mean that she walks from Kyiv.
      ї́жджу: Ї́жджу goes with я.
      ходжу́: Ходжу́ is for walking, and goes with я.
    why: A repeated trip on wheels is ї́здити, and its form with вона́ is ї́здить.
  - id: 10
    tiles: Я <несу́ ~ важки́й бага́ж> на платфо́рму.
    en: I am carrying heavy luggage to the platform.
    also:
      - (Я) несу́ <важки́й бага́ж ~ на платфо́рму>.
    extra: [платфо́рмі, важка́]
    why: The platform is where the luggage is heading, so it is in the accusative.
    grammar: accusative
  - id: 12
    type: (Ми) (ї́демо|пої́демо) (до Льво́ва|у Львів) (о пів на одина́дцяту|о деся́тій три́дцять).
    en: We are going to Lviv at half past ten.
    also:
      - (О пів на одина́дцяту|О деся́тій три́дцять) (ми) (ї́демо|пої́демо) (до Льво́ва|у Львів).
      - (До Льво́ва|У Львів) (ми) ї́демо (о пів на одина́дцяту|о деся́тій три́дцять).
    why: A trip between towns is ї́хати. Half past ten is halfway to eleven.
    mistakes:
      Ми йдемо́ до Льво́ва о пів на одина́дцяту: Йдемо́ means that you are walking there. By train it is ї́демо.
      Ми ї́демо до Льво́ва о пів на деся́ту: That is 9:30. Name the hour that is coming, одина́дцяту.
  - id: 13
    type: (О котрі́й (|годи́ні)|Коли́) <(прибува́є|приїжджа́є|прихо́дить|прибу́де|приї́де) ~ (по́їзд|по́тяг)>?
    en: What time does the train arrive?
    also:
      - (По́їзд|По́тяг) <о котрі́й (|годи́ні) ~ (прибува́є|приїжджа́є|прихо́дить)>?
    why: To ask when something happens, start with о котрі́й.
    mistakes:
      Котра́ годи́на прибува́є по́їзд: Котра́ годи́на asks the time now. "At what time" is о котрі́й.
    grammar: time
  - id: 11
    tiles: Ува́га! По́їзд <прибува́є ~ на сьо́му ко́лію>.
    en: Attention! The train is arriving on track seven.
    also:
      - Ува́га! На сьо́му ко́лію прибува́є по́їзд.
    extra: [сьо́мій, ко́лії]
    why: The track is where the train is heading, so сьо́ма ко́лія is in the accusative.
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
    type: Де моя́ (валі́за|валі́зка)? (Її́ ніде́ нема́є|Ніде́ її́ нема́є|Її́ нема́є ніде́|Її́ ніде́ нема́)!
    en: Where is my suitcase? It is nowhere to be found!
    also:
      - Де моя́ (валі́за|валі́зка)? (Я) (ніде́ не мо́жу|не мо́жу ніде́) <її́ ~ знайти́>!
      - Де мій чемода́н? Його́ ніде́ (нема́є|нема́)!
    why: You are asking where it is, not where it is going, so the word is де. After нема́є, вона́ becomes її́.
    mistakes:
      Куди́ моя́ валі́за? Її́ ніде́ нема́є: Куди́ asks where to. For a place, use де.
    grammar: questions
  - id: 16
    tiles: Я́сно, автома́т не працю́є. Нічо́го страшно́го, ка́са по́руч.
    en: I see, the machine is not working. No harm done, the ticket office is close by.
    also:
      - Я́сно, <автома́т ~ не працю́є>. Нічо́го страшно́го, <ка́са ~ по́руч>.
    extra: [штраф, дале́ко]
    why: Автома́т is the ticket machine. Нічо́го страшно́го also says that a small trouble does not matter.
    grammar: politeness
