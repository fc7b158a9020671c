title: Across the bridge
situation: Tom's phone has died, and he asks a passer-by the way to the river.
grammar: motion-prefixes
steps:
  - words: [mist, bereh, perekhid, pidzemnyi, svitlofor, perekhrestia]
  - id: 1
    meaning: Підзе́мний перехі́д бі́ля світлофо́ра.
    en: The underpass is by the traffic lights.
    wrong:
      - The metro station is by the traffic lights.
      - The underpass is by the crossroads.
      - The metro station is by the crossroads.
    why: Підзе́мний is під and земля́, "under the earth".
  - id: 2
    listen: f> Цей міст веде́ на лі́вий бе́рег.
    en: This bridge leads to the left bank.
    wrong:
      - Цей міст вів на лі́вий бе́рег.
      - Цей міст веде́ на пра́вий бе́рег.
      - Цей міст вів на пра́вий бе́рег.
    why: Веде́ is the present of вести́, and лі́вий is "left".
    grammar: motion-pairs
  - words: [pereity, proity, diity, kvartal]
  - pattern: A prefix shows the path
    text: Put a prefix on **-йти** to say where the walk takes you. **Пере-** is across, **про-** is through, past or over a distance, and **до-** (here **ді-**) is as far as. All three verbs are perfective.
    examples:
      - Перейді́ть ву́лицю. = Cross the street.
      - f> Я пройшла́ кварта́л. = I walked one block.
      - Ми дійшли́ до мо́сту. = We reached the bridge.
  - id: 3
    fill: Тут небезпе́чно, _перейді́ть_ доро́гу на перехре́сті.
    en: It's dangerous here, cross the road at the junction.
    wrong:
      дійді́ть: Дійді́ть is "walk as far as", and needs до.
      прийді́ть: Прийді́ть is "come".
      зайді́ть: Зайді́ть is "go in".
    why: Пере- takes you from one side to the other.
  - dialogue: Ten minutes away
    lines:
      - Том> Перепро́шую, як пройти́ до мо́сту? = Excuse me, how do I get to the bridge?
      - Пенсіоне́рка> Пройді́ть два кварта́ли. Ді́йдете до перехре́стя, там світлофо́р. = Walk two blocks. You'll reach a crossroads with traffic lights.
      - Том> І там ^перейти́ ву́лицю? = And I cross the street there?
      - Пенсіоне́рка> Ні, світлофо́р злама́вся. По́ряд є підзе́мний перехі́д. = No, the lights are out of order. There's an underpass next to them.
      - Том> А до́вго йти на той бе́рег? = And is it a long walk to the other bank?
      - Пенсіоне́рка> Де́сять хвили́н. Я щора́нку воджу́ туди́ пса. = Ten minutes. I take my dog there every morning.
      - Том> Де́сять? А на ка́рті три кіломе́три! = Ten? But it's three kilometres on the map!
      - Пенсіоне́рка> Ну, мій пес ду́же шви́дко бі́гає. = Well, my dog runs very fast.
  - id: 4
    say: f> Пройді́ть три кварта́ли й поверні́ть право́руч.
    en: Walk three blocks and turn right.
    ask: What should you do?
    right: Walk three blocks, then go right
    wrong:
      - Walk two blocks, then go right
      - Walk three blocks, then go left
      - Walk two blocks, then go left
    why: Пройді́ть with a distance tells you how far to walk.
  - id: 5
    fill: Ми _дійшли́_ до бе́рега й відпочи́ли.
    en: We reached the shore and had a rest.
    wrong:
      перейшли́: Перейшли́ is "crossed".
      пішли́: Пішли́ is "set off", with no word on arriving.
      зайшли́: Зайшли́ is "went in".
    why: Дійти́ до is to walk all the way to something.
  - id: 6
    tiles: Як пройти́ до підзе́много перехо́ду?
    also:
      - Як до підзе́много перехо́ду пройти́?
    en: How do I get to the underpass?
    extra: [перехі́д, перейти́]
    why: До takes the genitive, where the і of перехі́д becomes о.
  - id: 7
    fill: Над Дніпро́м со́нце, а на _мосту́_ зато́ри.
    en: The sun is out over the Dnipro, and there are traffic jams on the bridge.
    wrong:
      міст: На міст would be "onto the bridge".
      мі́сті: Мі́сті is from мі́сто, a city.
      мі́сто: Мі́сто is a city.
    why: Міст has a stressed -у in the locative.
    grammar: locative
  - id: 8
    type: <Дійді́ть ~ до світлофо́ра> й перейді́ть (|че́рез) (ву́лицю|доро́гу).
    also:
      - (Дійді́ть|Іді́ть|Пройді́ть) (|аж) до (світлофо́ра|світлофо́рів) (й|а по́тім) (перейді́ть|перехо́дьте) (че́рез) (ву́лицю|доро́гу)(|, будь ла́ска).
      - Будь ла́ска, (дійді́ть|іді́ть|пройді́ть) до світлофо́ра й перейді́ть (че́рез) (ву́лицю|доро́гу).
    en: Walk as far as the traffic lights and cross the street. (polite)
    why: До- takes you as far as the lights, and пере- takes you across.
  - id: 9
    meaning: "Мій маршру́т прости́й: че́рез парк і міст."
    en: "My route is simple: through the park and over the bridge."
    wrong:
      - "My route is short: through the park and over the bridge."
      - "My route is simple: through the market and over the bridge."
      - "My route is short: through the market and over the bridge."
    why: Міст is a bridge. A town is мі́сто, with one more syllable.
    grammar: motion-pairs
  - id: 10
    tiles: Цей маршру́т веде́ до рі́чки.
    also:
      - До рі́чки веде́ цей маршру́т.
      - Цей маршру́т до рі́чки веде́.
    en: This route leads to the river.
    extra: [во́дить, рі́чку]
    why: A route leads one way, so it takes вести́.
    grammar: motion-pairs
  - id: 11
    type: (Я) (пройшо́в/пройшла́) (де́кілька|кі́лька) кварта́лів і (втоми́вся/втоми́лася).
    also:
      - (Я) (пройшо́в/пройшла́) (пі́шки) (де́кілька|кі́лька) кварта́лів і ((втоми́вся/втоми́лася)|(стоми́вся/стоми́лася)|(зму́чився/зму́чилася)).
      - (Я) (пройшо́в/пройшла́) (де́кілька|кі́лька) кварта́лів пі́шки й (втоми́вся/втоми́лася).
      - (Я) (пройшо́вся/пройшла́ся) (де́кілька|кі́лька) кварта́лів і ((втоми́вся/втоми́лася)|(стоми́вся/стоми́лася)).
    en: I walked several blocks and got tired.
    why: A distance that you have covered takes пройти́.
    mistakes:
      Я перейшо́в де́кілька кварта́лів і втоми́вся: Перейти́ is to cross. Covering a distance is пройти́.
  - id: 12
    type: (Ми) оренду́ємо (кварти́ру|поме́шкання) на лі́вому бе́резі, (бі́ля|ко́ло) (мо́сту|моста́).
    also:
      - (Ми) (оренду́ємо|винайма́ємо|найма́ємо|зніма́ємо) кварти́ру <на лі́вому бе́резі ~ (бі́ля|ко́ло|бли́зько|поблизу́|недале́ко від|неподалі́к|неподалі́к від) (мо́сту|моста́)>.
      - (Ми) (оренду́ємо|винайма́ємо|найма́ємо|зніма́ємо) кварти́ру на лі́вому бе́резі, (по́руч|по́ряд) з мо́стом.
    en: We rent a flat on the left bank, near the bridge.
    why: In the locative the г of бе́рег becomes з.
    grammar: locative
  - id: 13
    listen: На ща́стя, ми помі́тили перехі́д.
    en: Luckily, we noticed the crossing.
    wrong:
      - На ща́стя, ви помі́тили перехі́д.
      - На ща́стя, ми помі́тили перехре́стя.
      - На ща́стя, ви помі́тили перехре́стя.
    why: Перехі́д is for people on foot. Перехре́стя is where two roads cross.
    grammar: past-aspect
