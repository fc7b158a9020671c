title: Hanna's borshch
situation: Tom is allowed to help with the borshch. He has brought his laptop, to take down the recipe.
grammar: command-aspect
steps:
  - words: [kastrulia, plyta, kypity, povnyi, varyty, zvaryty]
  - id: 1
    meaning: f> На плиті́ кипи́ть по́вна кастру́ля води́.
    en: A full pot of water is boiling on the cooker.
    wrong:
      - A full pot of milk is boiling on the cooker.
      - A small pot of water is boiling on the cooker.
      - A small pot of milk is boiling on the cooker.
    why: По́вна is "full", and what fills the pot is in the genitive.
    grammar: quantities
  - id: 2
    listen: Ця кастру́ля замала́, а та — по́вна.
    en: This pot is too small, and that one is full.
    wrong:
      - Ця кастру́ля замала́, а та — брудна́.
      - Ця кастру́ля завели́ка, а та — по́вна.
      - Ця кастру́ля завели́ка, а та — брудна́.
    why: Замала́ is "too small", and по́вна is "full".
    grammar: adjectives
  - words: [rizaty, porizaty, pochystyty, dodaty]
  - pattern: Get it done, or keep at it
    text: For one job to be finished, give the command with the **perfective**. To say how long or in what way to go on doing it, use the **imperfective**.
    examples:
      - f> Звари́ квасо́лю й порі́ж капу́сту. = Boil the beans and chop the cabbage.
      - f> Вари́ дві годи́ни. Ріж пові́льно. = Boil it for two hours. Cut slowly.
  - dialogue: The exact recipe
    lines:
      - Га́нна> То́ме, ти в наву́шниках? Почи́сть буря́к і порі́ж його́. = Tom, have you got headphones on? Peel the beetroot and chop it.
      - Том> Я все чу́ю й пишу́ реце́пт. Скі́льки хвили́н вари́ти квасо́лю? = I can hear everything, and I'm writing the recipe down. How many minutes do you boil the beans?
      - Га́нна> Вари́, по́ки не бу́де м'яка́. По́тім дода́й сіль. = Boil them until they are soft. Then add salt.
      - Том> Скі́льки гра́мів? Я мо́жу зва́жити. = How many grams? I can weigh it.
      - Га́нна> Щоб не було́ забага́то. І забери́ ноутбу́к із плити́! = So that there isn't too much. And get your laptop off the cooker!
      - Том> Ви ^мо́жете поясни́ти, як звари́ти таки́й са́мий борщ? = Can you explain how to make the same borshch?
      - Га́нна> Ду́же про́сто. Вари́ його́ п'ятдеся́т рокі́в. = It's very simple. Keep making it for fifty years.
  - id: 3
    fill: Буря́к ще не м'яки́й, _вари́_ його́ ще годи́ну.
    en: The beetroot is not soft yet, keep boiling it for another hour.
    wrong:
      звари́: Звари́ asks for the result, and cannot take a length of time.
    why: Ще годи́ну says how long to go on, so the command is imperfective.
  - id: 4
    say: f> Візьми́ до́вший ніж і ріж так са́мо, як я.
    en: Take a longer knife and cut the same way as I do.
    ask: What does she ask for?
    right: A longer knife, and cutting as she does
    wrong:
      - A longer knife, and cutting more quickly
      - A lighter knife, and cutting as she does
      - A lighter knife, and cutting more quickly
    why: Ріж is imperfective, because she is saying how to do it. Here ніж is the knife.
  - id: 5
    fill: Порі́ж _полови́ну_ капу́сти.
    en: Chop half of the cabbage.
    wrong:
      полови́на: The half is what you chop, so it takes the accusative.
      полови́ни: Only the cabbage is in the genitive.
    why: Полови́ну is the object, and капу́сти is "of the cabbage".
    grammar: quantities
  - id: 6
    tiles: Почи́сть часни́к і порі́ж са́ло.
    also:
      - <Почи́сть ~ часни́к> і <порі́ж ~ са́ло>.
    en: Peel the garlic and chop the salo. (informal)
    extra: [часнику́, рі́же]
    why: Two jobs to be finished take two perfective commands.
  - id: 7
    say: Гриби́ з база́ру я вже почи́стив, а тепе́р рі́жу мо́ркву.
    en: I have already cleaned the mushrooms from the market, and now I am cutting the carrots.
    ask: Which job is finished?
    right: Cleaning the mushrooms
    wrong:
      - Cleaning the carrots
      - Cutting the mushrooms
      - Cutting the carrots
    why: Почи́стив is perfective and done, while рі́жу is still going on.
    grammar: past-aspect
  - id: 8
    tiles: Буря́к із база́ру ду́же яскра́вий.
    en: The beetroot from the market is very bright.
    extra: [база́рі, яскра́ва]
    why: Із meaning "from" takes the genitive, база́ру.
    grammar: genitive
  - id: 9
    fill: Ця ба́нка _завели́ка_, дода́й ті́льки полови́ну.
    en: This jar is too big, add only half.
    wrong:
      забага́то: Забага́то is "too much", and cannot describe a noun.
    why: Завели́ка is an adjective, and agrees with ба́нка.
    grammar: quantities
  - id: 10
    type: Якщо́ вода́ кипи́ть, дода́й квасо́лю.
    also:
      - <Якщо́ вода́ (|вже) (кипи́ть|закипі́ла) ~ (дода́й|додава́й) (квасо́лю|квасо́лі|боби́)>.
      - Якщо́ вода́ кипи́ть, то (дода́й|додава́й) (квасо́лю|квасо́лі).
      - Якщо́ (|вже) (кипи́ть|закипі́ла) вода́, (|то) (дода́й|додава́й) (квасо́лю|квасо́лі).
    en: If the water is boiling, add the beans. (informal)
    why: One step of a recipe is the perfective дода́й.
    mistakes:
      Якщо́ вода́ ва́рить, дода́й квасо́лю: Вари́ти is what the cook does. Water кипи́ть.
  - id: 11
    type: Поста́в найбі́льшу кастру́лю на плиту́ й звари́ карто́плю.
    also:
      - Поста́в <найбі́льшу кастру́лю ~ на плиту́> й (звари́|відвари́|вари́) карто́плю.
      - Поста́в <найбі́льшу кастру́лю ~ на плиту́> й (звари́|відвари́) карто́плі.
    en: Put the biggest pot on the cooker and boil the potatoes. (informal)
    why: Both commands are perfective, since each is one job with a result.
    mistakes:
      Поста́в найбі́льшу кастру́лю на плиті́ й звари́ карто́плю: The pot is moving onto the cooker, so it is на плиту́.
  - id: 12
    type: Бабу́ся ва́рить борщ набага́то шви́дше, ніж я.
    also:
      - (|Моя́) бабу́ся (ва́рить|готу́є|ро́бить) борщ (набага́то|зна́чно|куди́) шви́дше (ніж я|ані́ж я|за ме́не|від ме́не).
      - (|Моя́) бабу́ся (набага́то|зна́чно) шви́дше (ва́рить|готу́є) борщ, (ніж|ані́ж) я.
    en: Grandma makes borshch much faster than I do.
    why: Soup is "boiled", so the usual verb is вари́ти.
    grammar: comparative
  - id: 13
    dictation: Я рі́жу цибу́лю, тому́ пла́чу.
    en: I am cutting onions, and so I am crying.
    why: In the present of рі́зати, з becomes ж.
    grammar: first-conjugation
