title: What do you play?
situation: Emma comes to tea with Oksana's family and looks for a hobby in common.
grammar: accusative
steps:
  - words: [khobi, hraty, hra, futbol, shakhy]
  - pattern: Playing a game
    text: 'You play "into" a game: гра́ти **у** or **в** with the accusative, which for these games looks like the dictionary form. Choose whichever is easier to say; before ф it is always у.'
    examples:
      - Тара́с гра́є у футбо́л. = Taras plays football.
      - Ви ^гра́єте в ша́хи? = Do you play chess?
  - id: 1
    meaning: Моє́ хо́бі — футбо́л, а її́ — кіно́.
    en: My hobby is football, and hers is cinema.
    wrong:
      - My hobby is cinema, and hers is football.
      - My hobby is football, and his is cinema.
      - My hobby is cinema, and his is football.
    why: Хо́бі is neuter, so it takes моє́. Її́ is "hers".
    grammar: possessives
  - id: 2
    fill: Та́то гра́є _в_ ша́хи.
    en: Dad plays chess.
    wrong:
      на: A game takes в or у, not на.
    why: A game always follows в or у, though English has no word there.
  - id: 3
    say: Мені́ подо́бається футбо́л, але́ моя́ улю́блена гра — ша́хи.
    en: I like football, but my favourite game is chess.
    ask: Which is the speaker's favourite?
    right: Chess
    wrong:
      - Football
    why: Улю́блена гра is "favourite game", and the dash stands for "is".
    grammar: liking
  - id: 10
    type: (Ви) <^гра́єте ~ в ша́хи>?
    en: Do you play chess? (polite)
    also:
      - Чи (ви гра́єте|гра́єте ви|гра́єте) в ша́хи?
      - В ша́хи ви гра́єте?
      - Гра́єте ви в ша́хи?
      - (|Чи) (ви) вмі́єте гра́ти в ша́хи?
    why: Chess is a game, so в comes before it.
    mistakes:
      Ви гра́єте ша́хи: A game needs в or у before it.
      Ви гра́єте на ша́хах: На is for instruments. A game takes в ша́хи.
  - words: [hitara, pianino, basketbol, komanda]
  - pattern: Playing an instrument
    text: 'You play "on" an instrument: гра́ти **на** with the locative. Гіта́ра becomes гіта́р**і**. Піані́но never changes.'
    examples:
      - Андрі́й гра́є на гіта́рі. = Andrii plays the guitar.
      - f> Я гра́ю на піані́но. = I play the piano.
  - id: 4
    listen: f> Я тро́хи гра́ю на піані́но.
    en: I play the piano a little.
    wrong:
      - Я тро́хи гра́ла на піані́но.
      - Я тро́хи гра́ю на гіта́рі.
      - Я тро́хи гра́ла на гіта́рі.
    why: Гра́ю is the present. Піані́но has four syllables, with the stress on the third.
    grammar: locative
  - id: 5
    fill: Ти ^гра́єш на _гіта́рі_?
    en: Do you play the guitar?
    wrong:
      гіта́ру: An instrument is not a direct object. You play "on" it.
      гіта́ра: After на the ending has to change.
    why: After гра́ти на, an instrument is in the locative.
    grammar: locative
  - id: 8
    tiles: <Мій брат ~ гра́є в баскетбо́л>.
    en: My brother plays basketball.
    extra: [на, гра́ю]
    also:
      - Мій брат у баскетбо́л гра́є.
    why: Basketball is a game, so it takes в or у.
  - id: 11
    type: Вона́ (неда́вно|нещода́вно) почала́ гра́ти на (піані́но|фортепіа́но).
    en: She recently started playing the piano.
    also:
      - (Неда́вно|Нещода́вно) (вона́) почала́ гра́ти на (піані́но|фортепіа́но).
      - (Вона́) почала́ гра́ти на (піані́но|фортепіа́но) (неда́вно|нещода́вно).
    why: An instrument takes на, and піані́но keeps its ending.
    mistakes:
      Вона́ неда́вно почала́ гра́ти в піані́но: В is for games. An instrument takes на.
    grammar: locative
  - dialogue: A worthy opponent
    lines:
      - Тара́с> Е́ммо, яке́ в те́бе хо́бі? Ти ^гра́єш у баскетбо́л? На́шій кома́нді потрі́бні лю́ди. = Emma, what is your hobby? Do you play basketball? Our team needs people.
      - Е́мма> Ні, я зана́дто низька́. Я гра́ю на піані́но. А ти? = No, I am too short. I play the piano. Do you?
      - Тара́с> У ме́не є гіта́ра, але́ вона́ на ша́фі. = I have a guitar, but it is on top of the wardrobe.
      - Е́мма> Ти ^давно́ поча́в гра́ти? = Did you start playing long ago?
      - Тара́с> У че́рвні поча́в, у ли́пні закі́нчив. Сусі́ди каза́ли, що зана́дто го́лосно. = I started in June and finished in July. The neighbours said it was too loud.
      - Васи́ль> Е́ммо, а в ша́хи ти гра́єш? Це чудо́ва гра. = Emma, do you play chess? It is a wonderful game.
      - Е́мма> Тро́хи. У шко́лі я гра́ла щодня́. = A little. At school I played every day.
      - Васи́ль> Наре́шті! Тара́се, де мої́ окуля́ри? = At last! Taras, where are my glasses?
  - id: 6
    say: На́ша кома́нда рані́ше гра́ла в баскетбо́л у субо́ту.
    en: Our team used to play basketball on Saturday.
    ask: What do you learn about the team?
    right: It used to play basketball
    wrong:
      - It used to play football
      - It now plays basketball
      - It now plays football
    why: Гра́ла is the past. With рані́ше it means "used to play".
    grammar: past
  - id: 7
    fill: Я не зна́ю, як гра́ти в цю _гру_.
    en: I don't know how to play this game.
    wrong:
      гра: After гра́ти в, the game is in the accusative.
      грі: The locative is for instruments, after на.
    why: "Гра is feminine, so here you can see the accusative: в цю гру."
  - id: 15
    type: Наспра́вді (я) гра́ю (ті́льки|лише́) на комп'ю́тері.
    en: Actually, I only play on the computer.
    also:
      - (Наспра́вді я|Я наспра́вді) (гра́ю (ті́льки|лише́)|(ті́льки|лише́) гра́ю) на комп'ю́тері.
    why: A computer takes на and the locative, as an instrument does.
    grammar: locative
  - id: 13
    type: Це (хоро́ша|до́бра|га́рна) кома́нда, (але́|та) сього́дні (вона́ гра́є|вони́ гра́ють|гра́є|гра́ють) пога́но.
    en: It is a good team, but today it is playing badly.
    also:
      - (Це (хоро́ша|до́бра|га́рна) кома́нда|Кома́нда (хоро́ша|до́бра|га́рна)), (але́|та) (сього́дні (вона́)|вона́ сього́дні) <гра́є ~ пога́но>.
    why: Кома́нда is feminine, so it is хоро́ша, and "it" is вона́.
    grammar: adjectives
  - id: 12
    type: Моє́ (хо́бі|захо́плення) — (|це) мисте́цтво. Напри́клад, (я) малю́ю.
    en: My hobby is art. For example, I draw.
    also:
      - Моє́ (хо́бі|захо́плення) — (|це) мисте́цтво. Я, напри́клад, малю́ю.
      - Мисте́цтво — (|це) моє́ хо́бі. Напри́клад, (я) малю́ю.
    why: Хо́бі is neuter, so "my" is моє́.
    mistakes:
      Мій хо́бі мисте́цтво. Напри́клад, я малю́ю: Хо́бі is neuter and takes моє́.
    grammar: possessives
  - id: 14
    say: f> О котрі́й почина́ється гра?
    en: What time does the game start?
    ask: It starts at 18:00. What do you reply?
    right: О вісімна́дцятій.
    wrong:
      - О сімна́дцятій.
      - О чотирна́дцятій.
      - О дев'ятна́дцятій.
    why: Вісімна́дцятій is built on ві́сім. Fixtures are given by the 24-hour clock.
    grammar: time
  - id: 9
    tiles: <Мені́ подо́бається ~ гра́ти на гіта́рі>.
    en: I like playing the guitar.
    extra: [в, гіта́ру, я]
    also:
      - Мені́ подо́бається на гіта́рі гра́ти.
      - Мені́ гра́ти на гіта́рі подо́бається.
      - Гра́ти на гіта́рі подо́бається мені́.
      - На гіта́рі мені́ подо́бається гра́ти.
    why: Подо́бається is followed by the dictionary form, and an instrument takes на.
    grammar: liking
