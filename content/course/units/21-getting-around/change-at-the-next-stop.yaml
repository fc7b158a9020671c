title: Change at the next stop
situation: Tom has to get a new tap from across the city, and tries his first minibus.
grammar: motion-prefixes
steps:
  - words: [marshrutka, sisty, doikhaty, priamyi, oplatyty]
  - pattern: The same prefixes on wheels
    text: The prefixes of **-йти** fit **ї́хати** too. On foot you ask як **дійти́**, and by transport як **дої́хати**. What you get on follows **на** and is in the accusative.
    examples:
      - Як дої́хати до ри́нку? = How do I get to the market?
      - f> Ся́дьте на маршру́тку. = Take the minibus.
  - id: 1
    meaning: f> Туди́ є прями́й авто́бус, він іде́ че́рез міст.
    en: There is a direct bus there, it goes over the bridge.
    wrong:
      - There is a free bus there, it goes over the bridge.
      - There is a direct bus there, it goes over the river.
      - There is a free bus there, it goes over the river.
    why: Прями́й is "direct". Buses and trains are said to іти́.
  - id: 2
    fill: Як _дої́хати_ до лі́вого бе́рега на метро́?
    en: How do I get to the left bank by metro?
    wrong:
      дійти́: Дійти́ is on foot, not by metro.
      перейти́: Перейти́ is to cross on foot.
      переї́хати: Переї́хати is to drive across, or to move house.
    why: До- is "as far as", and the metro calls for ї́хати.
  - words: [peresadka, peresisty, zupynytysia, zupyniatysia, napriamok]
  - id: 3
    listen: Маршру́тка зупиня́ється на перехре́сті.
    en: The minibus stops at the crossroads.
    wrong:
      - Маршру́тка зупини́лася на перехре́сті.
      - Маршру́тка зупиня́ється на перехо́ді.
      - Маршру́тка зупини́лася на перехо́ді.
    why: Зупиня́ється is what it does every time. Зупини́лася would be one stop in the past.
    grammar: aspect
  - dialogue: The right number
    lines:
      - Том> Я ^дої́ду до ри́нку? Мені́ потрі́бен нови́й кран. = Will this get me to the market? I need a new tap.
      - Воді́й> Прямо́го маршру́ту нема́є. Бу́де переса́дка на трамва́й. = There's no direct route. You'll have to change to a tram.
      - Том> До́бре. Мо́жна оплати́ти ка́рткою? І де мені́ пересі́сти? = Fine. Can I pay by card? And where do I change?
      - Воді́й> Мо́жна. Трамва́й зупиня́ється за мо́стом. = You can. The tram stops beyond the bridge.
      - Том> Але́ ж міст там, а ми ї́демо сюди́. = But the bridge is over there, and we're going this way.
      - Воді́й> Маршру́тка та, а на́прямок і́нший. Ви сі́ли не на тій зупи́нці. = Right minibus, other direction. You got on at the wrong stop.
      - Том> Ой, я помили́вся! Зупині́ться, будь ла́ска! = Oh, my mistake! Stop, please!
      - Воді́й> За світлофо́ром. Перейді́ть доро́гу й ся́дьте зно́ву. Я там бу́ду че́рез годи́ну. = After the lights. Cross the road and get on again. I'll be there in an hour.
  - id: 4
    say: f> Вам тре́ба ви́йти на насту́пній і пересі́сти на троле́йбус.
    en: You need to get off at the next stop and change to a trolleybus.
    ask: What is the advice?
    right: Change to a trolleybus at the next stop
    wrong:
      - Change to a minibus at the next stop
      - Change to a trolleybus at the second stop
      - Change to a minibus at the second stop
    why: Пересі́сти is "to sit across", from one vehicle to another.
  - id: 5
    fill: Ми ї́демо не в то́му _на́прямку_!
    en: We are going in the wrong direction!
    wrong:
      на́прямок: After в то́му the noun needs the locative.
      на́прямком: На́прямком is the instrumental.
    why: Не той is how you say "the wrong one". The о of на́прямок drops out.
    grammar: locative
  - id: 6
    tiles: Де мо́жна оплати́ти квито́к?
    also:
      - Де мо́жна квито́к оплати́ти?
      - Квито́к де мо́жна оплати́ти?
    en: Where can I pay for the ticket?
    extra: [за, квитка́]
    why: Оплати́ти takes the accusative, with no за.
    grammar: accusative
    culture: city-transport
  - id: 7
    fill: Авто́бус ра́птом _зупини́вся_ пе́ред світлофо́ром.
    en: The bus suddenly stopped in front of the traffic lights.
    wrong:
      зупиня́вся: Зупиня́вся is a habit or a process, but ра́птом marks one moment.
      зупини́в: Without -ся, the bus would be stopping something else.
    why: One sudden stop is perfective, and needs -ся.
    grammar: past-aspect
  - id: 8
    type: Це прями́й (по́тяг|по́їзд) чи (тре́ба|потрі́бно) (роби́ти|зроби́ти) переса́дку?
    also:
      - (Чи) (це прями́й (по́тяг|по́їзд)|цей (по́тяг|по́їзд) прями́й) чи (мені́) (тре́ба|потрі́бно) ((роби́ти|зроби́ти) переса́дку|пересіда́ти|пересі́сти).
      - (Чи) (це прями́й (по́тяг|по́їзд)|цей (по́тяг|по́їзд) прями́й) чи (мені́) потрі́бна переса́дка.
    en: Is this a direct train, or do I need to make a change?
    why: A change is something that you "do", роби́ти переса́дку.
    grammar: questions
  - id: 9
    tiles: Пасажи́ри во́зять на́віть ме́блі.
    also:
      - Пасажи́ри на́віть <во́зять ~ ме́блі>.
      - На́віть ме́блі <пасажи́ри ~ во́зять>.
    en: Passengers even transport furniture.
    extra: [во́дять, пасажи́рів]
    why: Furniture rides, and this happens regularly, so it is вози́ти.
    grammar: motion-pairs
  - id: 10
    type: (Ся́дьте|Сіда́йте) (на|в) маршру́тку, (а по́тім|і по́тім|по́тім|а тоді́) (переся́дьте|пересіда́йте) на метро́.
    also:
      - (Ся́дьте|Сіда́йте) (на|в) (маршру́тку|мікроавто́бус|маршру́тне таксі́), (а по́тім|і по́тім|по́тім|а тоді́) ((переся́дьте|пересіда́йте) (на|в)|зробі́ть переса́дку на) метро́.
    en: Get on the minibus, and then change to the metro. (polite)
    why: Both verbs take на and the accusative. Their future and imperative have -ся́д-.
    grammar: imperative
  - id: 11
    type: Цей міськи́й авто́бус зупиня́ється (бі́ля|ко́ло) підзе́много перехо́ду.
    also:
      - Цей міськи́й авто́бус (зупиня́ється|ма́є зупи́нку|стає́) ((бі́ля|ко́ло|поблизу́) підзе́много перехо́ду|(по́руч|по́ряд) з підзе́мним перехо́дом).
      - (Бі́ля|Ко́ло) підзе́много перехо́ду зупиня́ється цей міськи́й авто́бус.
    en: This city bus stops by the underpass.
    why: A regular stop takes the imperfective зупиня́тися.
    grammar: aspect
  - id: 12
    dictation: f> Я сі́ла на трамва́й і шви́дко дої́хала.
    en: I got on a tram and got there quickly.
    why: Сі́ла and дої́хала are two finished steps, one after the other.
  - id: 13
    tiles: Мені́ зру́чно щора́нку ї́здити че́рез міст.
    also:
      - <Мені́ зру́чно ~ щора́нку> ї́здити че́рез міст.
      - Мені́ зру́чно ї́здити <щора́нку ~ че́рез міст>.
      - Мені́ щора́нку зру́чно ї́здити че́рез міст.
      - Ї́здити <щора́нку ~ че́рез міст> мені́ зру́чно.
      - Щора́нку ї́здити че́рез міст мені́ зру́чно.
    en: It suits me to go over the bridge every morning.
    extra: [я, мосту́]
    why: A daily trip is ї́здити, and че́рез takes the accusative.
    grammar: motion-pairs
