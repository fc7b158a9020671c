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
    meaning: Яке́ в те́бе хо́бі?
    en: What is your hobby?
    wrong:
      - Do you have a hobby?
      - What is your favourite game?
    why: Хо́бі is neuter, so the question word is яке́.
    grammar: questions
  - id: 2
    fill: Та́то гра́є _в_ ша́хи.
    en: Dad plays chess.
    wrong:
      на: A game takes в or у, not на.
      до: До means "to" a place or a person.
    why: A game always follows в or у, though English has no word there.
  - id: 3
    say: Мені́ подо́бається футбо́л, але́ моя́ улю́блена гра — ша́хи.
    en: I like football, but my favourite game is chess.
    ask: Which is the speaker's favourite?
    right: Chess
    wrong:
      - Football
      - Neither of them
    why: Улю́блена гра is "favourite game", and the dash stands for "is".
    grammar: liking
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
  - dialogue: A worthy opponent
    lines:
      - Тара́с> Е́ммо, яке́ в те́бе хо́бі? Ти ^лю́биш футбо́л? = Emma, what is your hobby? Do you like football?
      - Е́мма> Не ду́же. Я гра́ю на піані́но. А ти? = Not very much. I play the piano. And you?
      - Тара́с> У ме́не є гіта́ра, але́ вона́ на ша́фі. = I have a guitar, but it is on top of the wardrobe.
      - Васи́ль> А в ша́хи ти гра́єш? Це чудо́ва гра. = And do you play chess? It is a wonderful game.
      - Е́мма> Тро́хи. У шко́лі я гра́ла щодня́. = A little. At school I played every day.
      - Васи́ль> Наре́шті! Тара́се, де мої́ окуля́ри? = At last! Taras, where are my glasses?
  - id: 6
    say: f> У шко́лі я гра́ла в ша́хи щодня́.
    en: At school I played chess every day.
    ask: What do you learn about Emma?
    right: She used to play chess a lot
    wrong:
      - She plays chess every day now
      - She never played chess at school
    why: Гра́ла is the past. With щодня́ it means "used to play".
    grammar: past
  - id: 7
    fill: Я не зна́ю, як гра́ти в цю _гру_.
    en: I don't know how to play this game.
    wrong:
      гра: After гра́ти в, the game is in the accusative.
      грі: The locative is for instruments, after на.
    why: "Гра is feminine, so here you can see the accusative: в цю гру."
  - id: 8
    tiles: <Мій брат ~ гра́є у футбо́л>.
    en: My brother plays football.
    extra: [на, гра́ю]
    also:
      - Мій брат у футбо́л гра́є.
      - У футбо́л гра́є мій брат.
    why: Football is a game, so it takes у.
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
  - id: 11
    type: (Вона́) <гра́є ~ на (піані́но|фортепіа́но)>.
    en: She plays the piano.
    also:
      - На (піані́но|фортепіа́но) вона́ гра́є.
      - (Вона́) гра́є на роя́лі.
    why: An instrument takes на, and піані́но keeps its ending.
    mistakes:
      Вона́ гра́є в піані́но: В is for games. An instrument takes на.
    grammar: locative
  - id: 12
    type: Моє́ хо́бі — (|це) му́зика.
    en: My hobby is music.
    also:
      - Му́зика — (|це) моє́ хо́бі.
      - Моє́ захо́плення — (|це) му́зика.
      - Му́зика — (|це) моє́ захо́плення.
      - Мої́м хо́бі є му́зика.
      - Му́зика є мої́м хо́бі.
      - У ме́не хо́бі — му́зика.
    why: Хо́бі is neuter, so "my" is моє́.
    mistakes:
      Мій хо́бі му́зика: Хо́бі is neuter and takes моє́.
    grammar: possessives
