title: Up the mountain
situation: A local guide leads the four of them up Hoverla.
grammar: routes
steps:
  - words: [hoverla, stezhka, povz, vzdovzh, kamin]
  - pattern: Along, past, through
    text: Four words trace a route. **По** with the locative is along the thing under your feet. **Вздовж** with the genitive is along the side of something. **Повз**, past, and **че́рез**, through or across, take the accusative.
    examples:
      - Іді́ть по сте́жці вздовж рі́чки. = Go by the path along the river.
      - f> Ми йшли че́рез по́ле повз ха́ту. = We walked across a field, past a cottage.
      - Авто́бус ї́де повз заво́д. = The bus goes past the factory.
  - id: 1
    meaning: Шлях на Гове́рлу йде че́рез ліс.
    en: The way up Hoverla goes through a forest.
    wrong:
      - The way up Hoverla goes past a forest.
      - The way up Hoverla goes through a field.
      - The way up Hoverla goes past a field.
    why: Че́рез ліс goes in at one side and out at the other.
  - words: [vershyna, pidniatysia, spustytysia, dykyi, azh]
  - id: 2
    listen: f> Ми підняли́ся аж на верши́ну.
    en: We climbed all the way to the summit.
    wrong:
      - Ми підняли́ся аж на Гове́рлу.
      - Вони́ підняли́ся аж на верши́ну.
      - Вони́ підняли́ся аж на Гове́рлу.
    why: Аж shows that it was a long way.
  - dialogue: Nearly there
    lines:
      - Гід> Усі́ че́тверо ^зібра́лися? Ідемо́ по цій сте́жці, вздовж рі́чки. = Are all four of you ready? We go by this path, along the river.
      - Е́мма> Яка́ ди́ка приро́да! Яки́й краєви́д! А де Гове́рла? = What wild country! What a view! And where is Hoverla?
      - Гід> За хма́рою. Про́йдемо повз той ка́мінь, а по́тім уго́ру, аж на верши́ну. = Behind the cloud. We go past that rock, and then up, all the way to the summit.
      - Том> Мені́ ва́жко ди́хати. Це, мабу́ть, тиск. Тре́ба було́ ще сху́днути. = It's hard for me to breathe. It's probably my blood pressure. I should have lost more weight.
      - Гід> Не ска́ржтеся! Підні́мемося за три годи́ни, а спусти́тися бу́де ле́гше. = Don't complain! We'll get up in three hours, and coming down will be easier.
      - Том> А хто це біжи́ть повз нас у шо́ртах? Тре́нер? = And who is that running past us in shorts? A coach?
      - Гід> Ні, моя́ бабу́ся. У не́ї там коро́ва. = No, my grandmother. She has a cow up there.
  - id: 3
    say: Час ви́селення — двана́дцята, тому́ слід спусти́тися рані́ше.
    en: Check-out time is twelve, so we ought to come down before that.
    ask: What is the plan?
    right: To come down before twelve
    wrong:
      - To go up before twelve
      - To come down before two
      - To go up before two
    why: Спусти́тися is to come down, and підня́тися is to go up.
    grammar: advice
  - id: 4
    fill: Іді́ть по _сте́жці_, а не по траві́.
    en: Walk on the path, and not on the grass.
    wrong:
      сте́жку: По meaning "along" takes the locative.
      сте́жкою: Сте́жкою would be right on its own, with no по.
    why: По takes the locative, where к becomes ц.
    culture: in-the-carpathians
  - id: 5
    tiles: Ди́кі ко́ні пройшли́ повз наш наме́т.
    en: Wild horses went past our tent.
    also:
      - Повз наш наме́т пройшли́ ди́кі ко́ні.
      - Ди́кі ко́ні повз наш наме́т пройшли́.
    extra: [на́шого, наме́ту]
    why: Повз takes the accusative, which here looks like the dictionary form.
  - id: 6
    fill: Ми йшли вздовж _за́хідного_ бе́рега.
    en: We walked along the western shore.
    wrong:
      за́хідний: Вздовж takes the genitive.
      за́хідному: The locative за́хідному would follow по.
    why: Вздовж takes the genitive, and the adjective agrees with бе́рега.
  - id: 7
    type: Ми підняли́ся на Гове́рлу за чоти́ри годи́ни.
    en: We climbed Hoverla in four hours.
    also:
      - <Ми (підняли́ся|зійшли́|ви́йшли|підійняли́ся|ви́лізли) на (|го́ру) Гове́рлу ~ за чоти́ри годи́ни>.
      - Ми за чоти́ри годи́ни (підняли́ся|зійшли́) на Гове́рлу.
      - На Гове́рлу ми (підняли́ся|зійшли́|ви́йшли|підійняли́ся) за чоти́ри годи́ни.
    why: You climb на a mountain, and за says how long it took.
    grammar: time-spans
    mistakes:
      Ми підняли́ся на Гове́рлу че́рез чоти́ри годи́ни: Че́рез is "four hours later". How long it took follows за.
  - id: 8
    fill: Я сів на _ка́мінь_, бо відчува́в біль у колі́ні.
    en: I sat down on a rock, because I could feel a pain in my knee.
    wrong:
      ка́мені: На ка́мені is where you are already sitting.
      ка́менем: На never takes the instrumental.
    why: Sitting down is a movement, so на takes the accusative.
    grammar: motion
  - id: 9
    tiles: Цей відпочи́нок допомо́же мені́ сху́днути.
    en: This holiday will help me to lose weight.
    also:
      - Цей відпочи́нок мені́ допомо́же сху́днути.
      - Мені́ цей відпочи́нок допомо́же сху́днути.
      - Сху́днути мені́ допомо́же цей відпочи́нок.
      - Мені́ допомо́же сху́днути цей відпочи́нок.
    extra: [мене́, сху́дну]
    why: Допомогти́ takes the dative and an infinitive.
    grammar: dative
  - id: 10
    tiles: Місце́вий гід зібра́в нас о п'я́тій.
    en: The local guide gathered us at five.
    also:
      - <Місце́вий гід <зібра́в ~ нас> ~ о п'я́тій>.
      - Місце́вий гід о п'я́тій <зібра́в ~ нас>.
      - <Нас зібра́в місце́вий гід ~ о п'я́тій>.
    extra: [зібра́вся, місце́ва]
    why: With an object, нас, the verb is зібра́ти, without -ся.
    grammar: reflexive-verbs
  - id: 11
    type: Коли́ ми підняли́ся на верши́ну, краєви́д зник.
    en: When we had climbed to the summit, the view disappeared.
    also:
      - Коли́ ми (підняли́ся|зійшли́|ви́йшли|підійняли́ся|ви́лізли) на верши́ну, (|то) <(краєви́д|вид|пейза́ж) ~ (зник|пропа́в)>.
      - (Краєви́д|Вид) зник, коли́ ми (підняли́ся|зійшли́) на верши́ну.
      - Коли́ ми діста́лися (|до) верши́ни, (|то) (краєви́д|пейза́ж) зник.
    why: На верши́ну is in the accusative, because it is where we went.
    grammar: sequence
  - id: 12
    type: Щоб спусти́тися, іді́ть уздо́вж рі́чки аж до хо́стелу.
    en: To get down, walk along the river all the way to the hostel. (polite)
    also:
      - (Щоб|Аби́|Для то́го щоб) (спусти́тися (|вниз)|зійти́ вниз), (іді́ть|пройді́ть) (уздо́вж рі́чки|вздовж ріки́|по́над рі́чкою) (аж до|до са́мого|аж до са́мого) (хо́стелу|хо́стела).
      - Щоб спусти́тися, іді́ть уздо́вж рі́чки до (хо́стелу|хо́стела).
      - Іді́ть уздо́вж (рі́чки|ріки́) (аж до|до са́мого) (хо́стелу|хо́стела), щоб спусти́тися (|вниз).
    why: Both вздовж and до take the genitive, and аж adds "all the way".
    mistakes:
      Щоб спусти́тися, іді́ть по рі́чці аж до хо́стелу: По рі́чці would be on the water itself. Beside it is вздовж рі́чки.
  - id: 13
    say: "f> Тут глибо́ка рі́чка, а че́рез міст іти́ ще гі́рше: він стари́й."
    en: "The river is deep here, and going over the bridge is even worse: it is old."
    ask: What is wrong?
    right: The river is deep and the bridge is old
    wrong:
      - The river is deep and the bridge is far
      - The river is cold and the bridge is old
      - The river is cold and the bridge is far
    why: Че́рез міст is "over the bridge", from one side to the other.
