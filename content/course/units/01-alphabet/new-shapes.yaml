title: New shapes
situation: Six new shapes for sounds that you already make, and you can ask the way to the station.
grammar: letters
steps:
  - letters:
      - letter: б
        name: бе
        heard: ба, аб
        sound: b
        hint: Here is the real "b", as in "bat". The small letter looks like a 6.
        example: брат = brother
      - letter: д
        name: де
        heard: да, ад
        sound: d
        hint: Like the "d" in "door", with your tongue against your teeth. Picture a doorway on two feet.
        example: вода́ = water
  - words: [brat, bank, voda, de]
  - id: 1
    sound: b as in bat
    right: б
    wrong:
      в: В looks like a B, but it is "v".
      р: Р is a rolled "r".
    example: банк = bank
    why: Б is "b", and банк is just what it sounds like.
  - id: 2
    listen: Вода́ там.
    en: The water is over there.
    wrong:
      Вона́ там.: Вона́, with н, is "she".
      Вода́ тут.: Тут is "here". You heard там, "over there".
      Вона́ тут.: That is "She is here". Listen for the д of вода́.
    why: Вода́ has д in the middle. One letter tells it from вона́.
  - id: 3
    meaning: Де брат?
    en: Where is your brother?
    wrong: [Where is the bank?, Is your brother here?, Is the bank here?]
    why: Де asks "where", and needs only a noun after it. With family, "your" often goes unsaid.
  - letters:
      - letter: п
        name: f> пе
        heard: f> па, ап
        sound: p
        hint: Here is the real "p", as in "spin". Think of the Greek letter pi.
        example: парк = park
      - letter: л
        name: ел
        heard: ла, ал
        sound: l
        hint: A deep "l", as in "ball". Its left leg curls outwards, where п stands straight.
        example: молоко́ = milk
  - words: [park, sup, moloko]
  - id: 4
    letter: п
    right: p as in spin
    wrong:
      n as in nine: П looks a little like "n", but that sound is н.
      l as in ball: The "l" is л, with a curled leg.
    example: суп = soup
    why: П is "p", so суп sounds like a short "soup".
  - id: 5
    sound: l as in ball
    right: л
    wrong:
      п: П, with two straight legs, is "p".
      д: Д, on two little feet, is "d".
    example: молоко́ = milk
    why: Л is the "l" in молоко́, "mo-lo-KO".
  - letters:
      - letter: и
        name: f> и
        heard: f> и
        sound: ih
        hint: A backwards N, close to the "i" in "bit". It is lower and more relaxed than і.
        example: син = son
      - letter: з
        name: зе
        heard: за, аз
        sound: z
        hint: Like the "z" in "zoo". It looks like a 3.
        example: вокза́л = railway station
  - words: [syn, vokzal]
  - id: 7
    letter: и
    right: i as in bit
    wrong:
      ee as in see: The "ee" is і, with a dot.
      n as in net: The "n" is н, whose bar is level.
    example: син = son
    why: И is a vowel, so син sounds much like the English "sin". It only means "son".
  - id: 8
    letter: з
    right: z as in zoo
    wrong: [s as in sun, e as in met]
    example: вокза́л = railway station
    why: З is the "z" in вокза́л, "vok-ZAL". In everyday speech it turns the к before it into a "g".
  - id: 9
    listen: Син тут.
    en: My son is here.
    wrong: [Сік тут., Суп тут.]
    why: Син has the relaxed и. Сік has the brighter і, and суп has у.
  - pairs: И or і?
    text: One vowel changes the word. **И** is lower and more relaxed. **І** is bright, and softens the consonant before it. Train your ear on these; you need not learn them.
    examples:
      - f> кит = whale
      - f> кіт = cat
      - f> дим = smoke
      - f> дім = house
  - id: 14
    pair: f> кит
    en: whale
    wrong:
      кіт: Кіт, "cat", has the bright "ee".
    why: Кит has the relaxed и, close to the English "kit".
  - id: 15
    pair: f> дім
    en: house
    wrong:
      дим: Дим, "smoke", has the relaxed "i" of "bit".
    why: Дім has the bright і, close to the English "deem".
  - pattern: Asking the way
    text: "**Де** and the name of a place make a whole question. Add **тут** to mean \"round here\"."
    examples:
      - Де метро́? = Where is the metro?
      - Де тут банк? = Where is there a bank round here?
  - id: 10
    fill: _Де_ тут парк?
    en: Where is there a park round here?
    wrong:
      Не: Не, with н, means "not".
      Ні: Ні means "no".
    why: Де asks "where", and тут adds "round here".
  - id: 11
    type: <Де ~ вокза́л>?
    also:
      - Де тут вокза́л?
      - Де (|тут) залізни́чний вокза́л?
      - Де (|тут) (|залізни́чна) ста́нція?
      - А де (|тут) вокза́л?
    en: Where is the railway station?
    why: Де вокза́л? is all that you need. The middle of the word is spelt with к and then з.
  - id: 12
    type: <Банк ~ там>.
    also:
      - <Банк ~ он там>.
      - Он банк.
    en: The bank is over there.
    why: Банк starts with б, the real "b", and has н for its "n".
  - id: 6
    tiles: <Суп ~ тут>. А де молоко́?
    also:
      - <Суп ~ тут>. А молоко́ де?
      - <Суп ~ тут>. <Де ~ молоко́>?
    en: The soup is here. And where is the milk?
    extra: [вода́, парк]
    why: А turns to the next thing, and де молоко́ asks where it is.
  - id: 13
    type: <Де ~ вода́>?
    en: Where is the water?
    why: Both де and вода́ have д, the letter on two feet.
    mistakes:
      Де вона́: That asks "Where is she?" Water is вода́, with д.
