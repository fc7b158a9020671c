title: Where are you from?
situation: In the kitchen at the party, Tom's accent starts a guessing game.
grammar: questions
steps:
  - words: [zvidky, z, kanada, ameryka]
  - pattern: From a country
    text: "**Зві́дки** is \"where from\" in one word. Answer with **з** and the place, whose ending changes. In these names the final **-а** becomes **-и**. For now, learn your own answer whole."
    examples:
      - Зві́дки ти? = Where are you from?
      - Я з Кана́ди. = I am from Canada.
      - f> Я з Украї́ни, з Оде́си. = I am from Ukraine, from Odesa.
  - id: 1
    meaning: Зві́дки ви?
    en: Where are you from?
    wrong:
      Where are they from?: That is Зві́дки вони́?
      Where are you now?: That is Де ви за́раз?
      Where are they now?: That is Де вони́ за́раз?
    why: Зві́дки asks where someone comes from, and де where they are.
  - id: 2
    listen: Вони́ з Аме́рики.
    en: They are from America.
    wrong: [Вона́ з Аме́рики., Вони́ з Кана́ди., Вона́ з Кана́ди.]
    why: З leans on the next word, so з Аме́рики sounds like one word.
  - id: 3
    fill: Мій друг із _Кана́ди_.
    en: My friend is from Canada.
    wrong:
      Кана́да: After "from", the final -а becomes -и.
      Аме́рики: That would be "from America".
      Аме́рика: That is America, and its ending has not changed.
    why: Кана́да becomes Кана́ди after "from". Between two consonants, з is easier to say as із.
  - words: [kraina, misto, velyka-brytaniia, ssha]
  - pattern: З, із or зі
    text: These three are one word. **З** is the usual one, **із** helps between consonants, and **зі** comes before an awkward cluster. Kyiv and Lviv change inside as well, to з Ки́**єва** and зі Льво́**ва**.
    examples:
      - f> Я з Вели́кої Брита́нії. = I am from Great Britain.
      - Він із Ки́єва, а вона́ зі Льво́ва. = He is from Kyiv, and she is from Lviv.
      - Ми зі США. = We are from the USA.
  - dialogue: The guessing game
    lines:
      - Софі́я> Зві́дки ти? Зі США? = Where are you from? The USA?
      - Том> Ні, не зі США. = No, not from the USA.
      - Софі́я> З Вели́кої Брита́нії? = From Great Britain?
      - Том> Ні, ви́бач. Ви́бач, будь ла́ска! = No, sorry. I'm so sorry!
      - Софі́я> Я зна́ю! Твоя́ краї́на — Кана́да! = I know! Your country is Canada!
      - Том> Так! А ти з Ки́єва? = Yes! And are you from Kyiv?
      - Софі́я> Ні, моє́ мі́сто — Оде́са. = No, my city is Odesa.
  - id: 4
    say: f> Ні, моє́ мі́сто — Оде́са.
    en: No, my city is Odesa.
    ask: How else could she say this?
    right: Я з Оде́си.
    wrong: [Я з Ки́єва., Я зі США.]
    why: Мі́сто is a city. If Odesa is her city, she is з Оде́си.
  - id: 5
    meaning: Це не мі́сто, це краї́на.
    en: That is not a city, it is a country.
    wrong: ["That is not a country, it is a city."]
    why: Краї́на is any country. It is one letter short of Украї́на.
    grammar: negation
  - id: 6
    fill: Софі́я _з_ Оде́си.
    en: Sofiia is from Odesa.
    wrong:
      зі: Зі is for clusters of consonants, and Оде́си starts with a vowel.
    why: Between two vowels, plain з is the easiest to say.
    grammar: euphony
    strict: true
  - id: 7
    tiles: Моя́ по́друга з Вели́кої Брита́нії.
    also: [По́друга моя́ з Вели́кої Брита́нії.]
    en: My friend is from Great Britain.
    extra: [мій, зві́дки]
    why: After з, both words of Вели́ка Брита́нія change their endings.
  - id: 8
    tiles: Він зі США, а я зі Льво́ва.
    also:
      - Я зі Льво́ва, а він зі США.
    en: He is from the USA, and I am from Lviv.
    extra: [Львів, вона́]
    why: Both names start with a cluster that is awkward after з, so both take зі. США never changes its ending.
    grammar: euphony
  - id: 9
    type: <Зві́дки ~ ти> (|ро́дом)?
    also:
      - Ти ро́дом зві́дки?
      - <Звідкіля́ ~ ти>?
    en: Where are you from? (informal)
    why: Зві́дки already has the "from" in it, so two words are enough.
    mistakes:
      Де ти: Де ти asks where someone is. "Where from" is зві́дки.
      Зві́дки ви: Ви is polite or plural. A friend is ти.
  - id: 10
    type: Я (|ро́дом) з Кана́ди. А (ти|ти зві́дки|зві́дки ти)?
    also:
      - Я з Кана́ди ро́дом. А ти?
      - З Кана́ди. А ти?
    en: I am from Canada. And you? (informal)
    why: After з, Кана́да becomes Кана́ди, and а ти hands the question back.
    mistakes:
      Я з Кана́да. А ти: After з, the final -а becomes -и.
  - id: 11
    dictation: Це моє́ мі́сто.
    en: This is my city.
    why: Мі́сто ends in -о, so "my" is моє́.
    grammar: possessives
  - id: 13
    fill: Ось моя́ краї́на, а ось _Євро́па_.
    en: Here is my country, and here is Europe.
    wrong:
      Аме́рика: Аме́рика is America.
      Оде́са: Оде́са is a city.
    why: Nothing here follows з, so both words keep their final -а.
    grammar: no-to-be
  - id: 12
    type: (|Чи) Ви (|ро́дом) з Украї́ни?
    also:
      - (|Чи) Ви з Украї́ни ро́дом?
    en: Are you from Ukraine? (polite)
    why: Украї́на becomes Украї́ни after з, and your voice makes the question.
  - id: 14
    say: f> Ну, а ти зві́дки? З Кана́ди?
    en: So, where are you from? Canada?
    ask: Which answer makes sense?
    right: Ні, я зі США.
    wrong:
      Так, я зі США.: She guessed Canada, so you cannot agree and name the USA.
    why: She guesses з Кана́ди. Ні turns the guess down, and зі США puts it right.
