title: Planning the route
situation: With a map on the kitchen table, the four friends plan a week in the mountains.
grammar: time-spans
steps:
  - words: [vidpochynok, zaplanuvaty, pobuvaty, tur, hid]
  - id: 1
    meaning: f> Пі́сля опера́ції йому́ потрі́бен відпочи́нок.
    en: He needs a rest after the operation.
    wrong:
      - He needs a rest after the workout.
      - He needs a diet after the operation.
      - He needs a diet after the workout.
    why: Відпочи́нок is rest, whether an hour on the sofa or a week away.
    grammar: dative
  - pattern: Going for a week
    text: When you go somewhere, or book something, for a length of time, use **на** with the accusative. To say how long you spent doing something, use the accusative with no preposition.
    examples:
      - Ми ї́демо на ти́ждень. = We are going for a week.
      - f> Ми жили́ там ти́ждень. = We lived there for a week.
      - У дити́нстві я ї́здив туди́ на мі́сяць. = As a child I used to go there for a month.
  - words: [zakhidnyi, roztashovanyi, terytoriia, shliakh, nochuvaty]
  - id: 2
    listen: Село́ розташо́ване на терито́рії па́рку.
    en: The village is located within the park.
    wrong:
      - О́зеро розташо́ване на терито́рії па́рку.
      - Село́ розташо́ване на терито́рії заво́ду.
      - О́зеро розташо́ване на терито́рії заво́ду.
    why: На терито́рії, "on the territory of", is a common way to say "within".
    grammar: locative
  - dialogue: Who needs a guide?
    lines:
      - "Окса́на> Я запланува́ла відпочи́нок: ї́демо в Карпа́ти на ти́ждень. = I have planned a holiday: we are going to the Carpathians for a week."
      - Е́мма> Я давно́ хоті́ла побува́ти в за́хідній части́ні краї́ни! Де бу́демо ночува́ти? = I have long wanted to visit the western part of the country! Where will we stay?
      - Окса́на> У селі́. Воно́ розташо́ване на терито́рії вели́кого па́рку. = In a village. It is located within a large park.
      - Том> Шлях дале́кий, а в Тара́са колі́но. Мо́же, ва́рто взя́ти тур із гі́дом? = It's a long way, and there is Taras's knee. Maybe we should take a tour with a guide?
      - Тара́с> Я вже оду́жав і трену́юся в спортза́лі. Я сам бу́ду гі́дом! = I have recovered, and I'm training at the gym. I'll be the guide myself!
      - Окса́на> Ти трима́єш ма́пу не так. Там не го́ри, там Чо́рне мо́ре. = You are holding the map the wrong way. That isn't the mountains, it's the Black Sea.
  - id: 3
    say: Тре́нер ка́же, що цей шлях не для слабки́х.
    en: The coach says that this route is not for the weak.
    ask: What does the coach think of the route?
    right: It is hard
    wrong:
      - It is easy
      - It is dull
    why: Не для слабки́х is "not for the weak".
    grammar: plural-adjectives
  - id: 4
    fill: Ми ї́демо в село́ _на_ три дні.
    en: We are going to the village for three days.
    wrong:
      че́рез: Че́рез три дні says when we leave, not how long we stay.
      для: Для is "for" a person or a purpose, never a length of time.
    why: The planned length of a stay follows на.
  - id: 5
    tiles: Гід запланува́в для нас ціка́вий маршру́т.
    en: The guide has planned an interesting route for us.
    also:
      - Гід <запланува́в ~ для нас> ціка́вий маршру́т.
      - Гід запланува́в ціка́вий маршру́т для нас.
      - Для нас гід запланува́в ціка́вий маршру́т.
    extra: [ми, ціка́ва]
    why: "Запланува́в is perfective: the plan is ready."
    grammar: past-aspect
  - id: 6
    fill: Щолі́та ми ночува́ли в ха́ті на _за́хідному_ бе́резі о́зера.
    en: Every summer we slept in a cottage on the western shore of the lake.
    wrong:
      за́хідний: After на for a place, the adjective is in the locative.
      за́хідній: За́хідній is feminine, but бе́рег is masculine.
    why: На бе́резі is the locative, and the adjective agrees with it.
    grammar: locative
  - id: 7
    type: Ми купи́ли тур на ти́ждень, бо хо́чемо побува́ти в Карпа́тах.
    en: We bought a tour for a week, because we want to visit the Carpathians.
    also:
      - (Ми) (купи́ли|придба́ли) (тур на (|оди́н) ти́ждень|тижне́вий тур), (бо|тому́ що|а́дже) (|ми) хо́чемо (побува́ти в Карпа́тах|відві́дати Карпа́ти|пої́хати в Карпа́ти|з'ї́здити в Карпа́ти).
      - Ми (купи́ли|придба́ли) путі́вку на ти́ждень, (бо|тому́ що) (|ми) хо́чемо (побува́ти в Карпа́тах|відві́дати Карпа́ти|пої́хати в Карпа́ти).
    why: The tour is на ти́ждень, and побува́ти takes the locative, as бу́ти does.
    mistakes:
      Ми купи́ли тур для ти́жня, бо хо́чемо побува́ти в Карпа́тах: A planned length of time follows на, на ти́ждень.
  - id: 8
    fill: Пе́ред ту́ром кори́сно _тренува́тися_ мі́сяць або́ два.
    en: Before the tour it is good for you to train for a month or two.
    wrong:
      тренува́ння: Тренува́ння is a noun, and кори́сно needs an infinitive.
    why: Мі́сяць with no preposition says how long the training goes on.
  - id: 9
    tiles: Спортза́л розташо́ваний на терито́рії готе́лю.
    en: The gym is located in the hotel grounds.
    also:
      - На терито́рії готе́лю розташо́ваний спортза́л.
    extra: [розташо́вана, терито́рію]
    why: Розташо́ваний agrees with the masculine спортза́л.
    grammar: locative
  - id: 10
    type: Мені́ важли́во зна́ти, де ми бу́демо ночува́ти.
    en: It is important for me to know where we will spend the night.
    also:
      - (Мені́|Для ме́не) важли́во зна́ти, де (ми) (бу́демо ночува́ти|ночува́тимемо|переночу́ємо|заночу́ємо|проведемо́ ніч).
    why: Важли́во takes the dative and an infinitive.
    grammar: reported-speech
  - id: 11
    type: Пла́вання — це найкра́щий відпочи́нок пі́сля бі́гу.
    en: Swimming is the best rest after running.
    also:
      - Пла́вання (— це|—) (найкра́щий|найлі́пший) відпочи́нок пі́сля (бі́гу|пробі́жки).
      - Пла́вання є найкра́щим відпочи́нком пі́сля (бі́гу|пробі́жки).
      - Найкра́щий відпочи́нок пі́сля бі́гу — (це) пла́вання.
      - Пі́сля бі́гу (найкра́щий відпочи́нок — (це) пла́вання|пла́вання — (це) найкра́щий відпочи́нок).
    why: Пі́сля takes the genitive, and біг has -у there.
    grammar: superlative
  - id: 12
    tiles: Пі́сля лікарня́ного слід тренува́тися обере́жно.
    en: After sick leave one ought to train carefully.
    also:
      - <Пі́сля лікарня́ного ~ слід <тренува́тися ~ обере́жно>>.
      - Пі́сля лікарня́ного тренува́тися слід обере́жно.
      - Тренува́тися пі́сля лікарня́ного слід обере́жно.
    extra: [лікарня́ний, трену́юся]
    why: Лікарня́ний changes as an adjective does, so after пі́сля it ends in -ого.
    grammar: advice
  - id: 13
    meaning: Мій пра́дід ви́ріс у го́рах і знав цей шлях напа́м'ять.
    en: My great-grandfather grew up in the mountains and knew this route by heart.
    wrong:
      - My great-grandfather grew up in the mountains and knew this poem by heart.
      - My great-grandfather worked in the mountains and knew this route by heart.
      - My great-grandfather worked in the mountains and knew this poem by heart.
    why: Шлях is the route, and ви́ріс is the past of ви́рости.
    grammar: past
