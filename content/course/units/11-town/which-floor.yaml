title: Which floor?
situation: Oksana comes to see the new flat, and Emma talks her up the stairs.
grammar: ordinals-dates
steps:
  - words: [poverkh]
  - pattern: First, second, third
    text: "Words for order are adjectives: пе́рш**ий**, пе́рш**а**, пе́рш**е**. Тре́тій has soft endings, like си́ній: тре́т**я**, тре́т**є**. Floors are counted from the street, so пе́рший по́верх is the one you walk in on. The English here counts them the Ukrainian way."
    examples:
      - Це пе́рший по́верх. = This is the first floor.
      - Наш буди́нок дру́гий. = Our building is the second one.
      - Ось тре́тя кварти́ра. = Here is flat three.
  - id: 1
    say: Апте́ка? Це пе́рший по́верх.
    en: The pharmacy? That is the first floor.
    ask: You have just come in from the street. Where is the pharmacy?
    right: On the level where you are
    wrong:
      - One level up
      - Two levels up
    why: Пе́рший по́верх is street level, which in Britain is called the ground floor.
    culture: addresses
  - id: 2
    listen: Це дру́гий буди́нок.
    en: It is the second building.
    wrong:
      - Це тре́тій буди́нок.
      - Це дру́гий по́верх.
      - Це пе́рший буди́нок.
    why: Дру́гий is "second", and буди́нок is a building of any size.
  - id: 3
    fill: Це вже моя́ _тре́тя_ кварти́ра в Ки́єві.
    en: This is already my third flat in Kyiv.
    wrong:
      тре́тій: Тре́тій is masculine, and кварти́ра is feminine.
      три: Три counts things. For order you need "third".
    why: Кварти́ра is feminine, and the soft feminine ending is -я.
  - words: [chetvertyi, piatyi, shostyi, lift]
  - pattern: On which floor?
    text: In the locative, masculine and neuter adjectives end in **-ому**, and the soft тре́тій in **-ьому**. По́верх becomes на по́вер**сі**, because х turns into с before -і.
    examples:
      - На яко́му по́версі ти живе́ш? = Which floor do you live on?
      - Я живу́ на п'я́тому по́версі. = I live on the fifth floor.
      - Сусі́д живе́ на тре́тьому. = My neighbour lives on the third.
  - id: 4
    meaning: Кафе́ на четве́ртому по́версі.
    en: The café is on the fourth floor.
    wrong:
      - The café is on the fifth floor.
      - The café is on the sixth floor.
      - The café is in the fourth building.
    why: Четве́ртий is related to чоти́ри. After на it becomes четве́ртому.
  - id: 5
    fill: Ми живемо́ на _дру́гому_ по́версі.
    en: We live on the second floor.
    wrong:
      дру́гий: The adjective has to be locative, like по́версі.
      два: Два is "two". Floors need "second".
    why: With по́версі the adjective takes the locative ending -ому.
    grammar: locative
  - dialogue: The lift has other plans
    lines:
      - Окса́на> Алло́, Е́ммо! Яки́й у те́бе буди́нок? = Hello, Emma! Which building is yours?
      - Е́мма> Но́мер чоти́ри. Вели́кий жо́втий буди́нок. = Number four. A big yellow building.
      - Окса́на> Ба́чу. А на яко́му по́версі ти живе́ш? = I can see it. And which floor do you live on?
      - Е́мма> На шо́стому. У ме́не зеле́ні две́рі. = On the sixth. I have a green door.
      - Окса́на> А ліфт є? = And is there a lift?
      - Е́мма> Є, ду́же га́рний. Але́ він не працю́є. = There is, a very nice one. But it does not work.
      - Окса́на> Е́ммо, я вже на п'я́тому. У те́бе ^є вода́? = Emma, I am on the fifth already. Have you got any water?
  - id: 6
    say: f> На шо́стому. У ме́не зеле́ні две́рі.
    en: On the sixth. I have a green door.
    ask: What should Oksana look for?
    right: A green door on the sixth floor
    wrong:
      - A green door on the fifth floor
      - A yellow door on the sixth floor
    why: На шо́стому is short for на шо́стому по́версі. Две́рі is plural even for one door.
  - id: 7
    fill: Ось _на́ші_ две́рі.
    en: Here is our door.
    wrong:
      наш: Наш is for one masculine thing, and две́рі is plural.
      на́ша: На́ша is for one feminine thing.
    why: Две́рі is always plural, so "our" is на́ші.
    grammar: plurals
  - id: 8
    tiles: На яко́му по́версі <ви ~ живете́>?
    en: Which floor do you live on?
    also:
      - Ви <на яко́му по́версі ~ живете́>?
      - На яко́му ви по́версі живете́?
      - На яко́му по́версі живете́?
      - Живете́ на яко́му по́версі?
    extra: [яки́й, по́верх]
    why: The question starts with на, and both яко́му and по́версі are locative.
    grammar: locative
    culture: addresses
  - id: 9
    dictation: Шо́стий по́верх, будь ла́ска.
    en: Sixth floor, please.
    why: The і of шість becomes о in шо́стий. Say this to whoever is nearest the lift buttons.
  - id: 10
    type: <(Я) (живу́|ме́шкаю) ~ на п'я́тому по́версі>.
    en: I live on the fifth floor.
    also:
      - Я на п'я́тому по́версі (живу́|ме́шкаю).
    why: After на, п'я́тий по́верх becomes п'я́тому по́версі.
    mistakes:
      Я живу́ на п'я́тий по́верх: To say where you live, both words take the locative, п'я́тому по́версі.
    grammar: locative
  - id: 11
    type: (Тут|Чи тут) ^є ліфт?
    en: Is there a lift here?
    also:
      - (|Чи) Є <тут ~ ліфт>?
      - Ліфт <тут ~ є>?
      - Тут ліфт є?
    why: Є asks whether something exists, and your voice makes it a question.
    grammar: having
  - id: 12
    type: (Це|Ось) (мій буди́нок|мій дім|моя́ буді́вля).
    en: This is my building.
    also:
      - Цей буди́нок мій.
    why: Буди́нок ends in a consonant, so it is masculine and takes мій.
    mistakes:
      Це моя́ буди́нок: Буди́нок is masculine, so "my" is мій.
    grammar: possessives
