title: The guest list
situation: Tom and Oksana wanted a small wedding. Iryna has brought her list.
grammar: plural-adjectives
steps:
  - words: [rodych, rodychka, pleminnyk, pleminnytsia, dvoiuridnyi]
  - id: 1
    meaning: f> Це моя́ двою́рідна сестра́ та її́ племі́нник.
    en: This is my cousin and her nephew.
    wrong:
      - This is my cousin and her niece.
      - This is my sister and her nephew.
      - This is my sister and her niece.
    why: Двою́рідна turns a sister into a cousin, and племі́нник is a nephew.
    grammar: possessives
  - words: [blyzkyi, pryiatel, vik, pidlitok, nazvaty]
  - id: 2
    say: f> На́ша ро́дичка назва́ла си́на Петро́м, він уже́ пі́дліток.
    en: Our relative named her son Petro. He is a teenager now.
    ask: Who is Petro?
    right: A relative's teenage son
    wrong:
      - A relative's baby son
      - A neighbour's teenage son
      - A neighbour's baby son
    why: Ро́дичка is a woman relative, and пі́дліток is a teenager.
    grammar: instrumental
  - pattern: Plural adjectives, -их and -им
    text: In the plural, adjectives have one set of endings for all genders. The ending **-их** is for the genitive, the locative and the accusative of people, and **-им** is for the dative. Мій has мої́х and мої́м, and soft adjectives have -іх and -ім.
    examples:
      - Ми запроси́ли близьки́х дру́зів. = We have invited close friends.
      - Подзвони́ мої́м ро́дичам. = Ring my relatives.
  - id: 3
    fill: У ме́не нема́є _двою́рідних_ браті́в.
    en: I have no male cousins.
    wrong:
      двою́рідними: Двою́рідними follows з, and нема́є needs the genitive.
      двою́рідним: Двою́рідним is the dative, "to cousins".
    why: Браті́в is genitive plural, so its adjective ends in -их.
  - dialogue: Only the closest
    lines:
      - Іри́на> Я порахува́ла на́ших близьки́х ро́дичів. Сто два́дцять осі́б. = I've counted our close relatives. A hundred and twenty people.
      - Том> Близьки́х? Ми планува́ли мале́ньке весі́лля! = Close ones? We were planning a small wedding!
      - Іри́на> Тут лише́ двою́рідні брати́, племі́нники й племі́нниці. А в те́бе хто? = It's only cousins, nephews and nieces. And who have you got?
      - Том> Батьки́, сестра́ й дво́є стари́х при́ятелів. А хто ця ро́дичка з Оде́си? = My parents, my sister and two old pals. And who is this relative from Odesa?
      - Іри́на> Си́ва па́ні мого́ ві́ку. Я її́ ба́чила, коли́ була́ пі́длітком. = A grey-haired lady of my age. I saw her when I was a teenager.
      - Том> Ви ^мо́жете назва́ти її́ ім'я́? = Can you tell me her name?
      - Іри́на> Ні. От на весі́ллі й дізна́ємося! = No. That's what we'll find out at the wedding!
  - id: 4
    listen: Переда́й приві́т свої́м племі́нникам!
    en: Say hello to your nephews!
    wrong:
      - Переда́й приві́т свої́м племі́нницям!
      - Переда́й приві́т мої́м племі́нникам!
      - Переда́й приві́т мої́м племі́нницям!
    why: The greeting goes to them, so both words are dative plural.
  - id: 5
    fill: Тре́ба відпра́вити листі́вки _на́шим_ ро́дичам.
    en: We need to send cards to our relatives.
    wrong:
      на́ших: На́ших goes with ро́дичів.
    why: Ро́дичам is dative plural, so наш takes -им.
  - id: 6
    tiles: На цих конве́ртах нема́є і́ндексу.
    en: There is no postcode on these envelopes.
    extra: [ці, цим]
    why: After на the plural is locative, and ці becomes цих.
    also:
      - І́ндексу <нема́є ~ на цих конве́ртах>.
      - На цих конве́ртах і́ндексу нема́є.
      - Нема́є і́ндексу на цих конве́ртах.
  - id: 7
    fill: Мій при́ятель із бородо́ю — твого́ _ві́ку_.
    en: My pal with the beard is your age.
    wrong:
      вік: After твого́ the noun is genitive too.
      ві́ці: Ві́ці follows у, as in у твоє́му ві́ці.
    why: Ukrainian says "of your age", in the genitive.
    grammar: genitive
  - id: 8
    tiles: Тре́ба повідо́мити да́ту всім племі́нницям.
    en: We need to let all the nieces know the date.
    extra: [всіх, племі́нниць]
    why: The date is the object, and those who are told it are dative.
    also:
      - <Тре́ба повідо́мити ~ да́ту ~ всім племі́нницям>.
      - Тре́ба всім племі́нницям повідо́мити да́ту.
  - id: 9
    type: (Ми) запроси́ли (ті́льки|лише́|лиш) близьки́х дру́зів і (|близьки́х) (ро́дичів|рі́дних).
    also:
      - (Ми) запроси́ли (ті́льки|лише́|лиш) близьки́х дру́зів і рідню́.
    en: We have invited only close friends and relatives.
    why: For people the accusative plural looks like the genitive, so the adjective ends in -их.
    mistakes:
      Ми запроси́ли ті́льки близькі́ дру́зі й ро́дичі: They are people and the object, so it is близьки́х дру́зів і ро́дичів.
    culture: family-words
  - id: 10
    dictation: Пі́длітки сидя́ть у соціа́льних мере́жах цілодобо́во.
    en: Teenagers are on social media round the clock.
    why: "After у the plural is locative: соціа́льних мере́жах."
  - id: 11
    type: У ме́не є племі́нниця, яку́ назва́ли Софі́єю.
    en: I have a niece whom they named Sofiia.
    why: They named her, so it is яку́. The name that is given is instrumental.
    also:
      - (У ме́не (|є) (племі́нниця|небо́га)|(Я) ма́ю (племі́нницю|небо́гу)), (яку́|котру́) (|вони́) назва́ли (Софі́єю|Софі́я).
    grammar: yakyi
  - id: 12
    type: Нагада́й свої́м при́ятелям, що весі́лля (|бу́де) в се́рпні.
    en: Remind your pals that the wedding is in August. (informal)
    why: Нагада́ти takes the dative, so свої́ becomes свої́м.
    also:
      - Нагада́й (|свої́м|твої́м) (при́ятелям|дру́зям|товариша́м) (|про те), що <весі́лля ~ (|бу́де|відбу́деться) в се́рпні>.
    mistakes:
      Нагада́й свої́х при́ятелів, що весі́лля в се́рпні: 'In Ukrainian you remind "to" someone: свої́м при́ятелям.'
  - id: 13
    meaning: f> Ро́дичам мого́ ві́ку я надсила́ю електро́нні листи́.
    en: I send emails to relatives of my age.
    wrong:
      - I send emails to friends of my age.
      - I send parcels to relatives of my age.
      - I send parcels to friends of my age.
    why: Ро́дичам is dative, and мого́ ві́ку is "of my age".
