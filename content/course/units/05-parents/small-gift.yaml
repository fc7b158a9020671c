title: This is for you
situation: Nobody visits empty-handed. Tom hands over flowers, sweets and a cake.
grammar: adjectives
steps:
  - words: [podarunok, dlia, kvitka, tsukerka, tort]
  - pattern: For you
    text: "Learn these whole: **для вас**, **для те́бе** and **для ме́не**. Presents tend to come in the plural, so you also need **кві́ти** (flowers) and **цуке́рки** (sweets)."
    examples:
      - Це подару́нок для вас. = This is a present for you.
      - Кві́ти для те́бе. = The flowers are for you.
      - f> Цуке́рки для ме́не? = Are the sweets for me?
  - id: 1
    meaning: Па́ні Іри́но, це кві́ти для вас.
    en: Iryna, these flowers are for you.
    wrong:
      - Iryna, these sweets are for you.
      - Iryna, these flowers are for us.
      - Iryna, these sweets are for us.
    why: Кві́ти is the plural of кві́тка. Bring an odd number of them.
    grammar: vocative
    culture: flowers
  - id: 2
    listen: У нас є торт і цуке́рки.
    en: We have a cake and sweets.
    wrong:
      - У нас є торт і кві́ти.
      - У вас є торт і цуке́рки.
      - У вас є торт і кві́ти.
    why: Цуке́рки are sweets or chocolates, named after цу́кор.
    grammar: having
  - id: 3
    fill: Окса́но, це подару́нок для _те́бе_.
    en: Oksana, this is a present for you. (informal)
    wrong:
      ти: Ти cannot follow для.
      ме́не: Для ме́не means for me.
      я: Я means I, and it cannot follow для.
    why: After для, ти becomes те́бе, just as it does after у.
    grammar: politeness
  - words: [yakyi, harnyi, chudovyi, uliublenyi]
  - pattern: Adjectives match their nouns
    text: Most adjectives end in **-ий** with a masculine noun, **-а** with a feminine one, **-е** with a neuter one and **-і** in the plural. Put **яки́й**, **яка́**, **яке́** or **які́** in front, with the same ending, and you have a compliment.
    examples:
      - Яки́й га́рний торт! = What a beautiful cake!
      - Яка́ га́рна кві́тка! = What a beautiful flower!
      - f> Які́ га́рні кві́ти! = What beautiful flowers!
    rules:
      - { words: adjective, from: -ий -ій, form: nom f, to: -а, most: true }
      - { words: adjective, from: -ий -ій, form: nom n, to: -е, most: true }
  - id: 4
    fill: f> Яки́й _чудо́вий_ подару́нок!
    en: What a wonderful present!
    wrong:
      чудо́ва: Чудо́ва is for a feminine noun such as кві́тка.
      чудо́во: Чудо́во says how things are going. It cannot describe a noun.
    why: Подару́нок is masculine, so the adjective ends in -ий.
  - id: 5
    fill: f> Ой, _які́_ чудо́ві цуке́рки!
    en: Oh, what wonderful sweets!
    wrong:
      яка́: Яка́ would suit one sweet, цуке́рка.
      яки́й: Яки́й is for a masculine noun such as торт.
      яке́: Яке́ is for a neuter noun such as фо́то.
    why: Цуке́рки is plural, so both words before it end in -і.
  - id: 6
    say: f> Спра́вді? Це ж мої́ улю́блені цуке́рки!
    en: Really? But these are my favourite sweets!
    ask: What has she been given?
    right: Her favourite sweets
    wrong:
      - Her favourite flowers
    why: Улю́блені means favourite, and is plural to match цуке́рки.
  - dialogue: In the hall
    lines:
      - Том> Па́ні Іри́но, це для вас. = Iryna, these are for you.
      - Іри́на> Які́ га́рні кві́ти! Дя́кую, То́ме! = What beautiful flowers! Thank you, Tom!
      - Том> А ще цуке́рки й торт. = And there are sweets and a cake too.
      - Васи́ль> Мій улю́блений торт! Чудо́вий подару́нок. = My favourite cake! A wonderful present.
      - Іри́на> Васи́лю, він не ті́льки для те́бе. = Vasyl, it isn't only for you.
      - Васи́ль> Звича́йно. Для те́бе є кві́ти. = Of course. For you there are flowers.
  - id: 7
    tiles: Це, мабу́ть, ваш улю́блений торт.
    also:
      - Мабу́ть, це ваш улю́блений торт.
      - Це ваш улю́блений торт, мабу́ть.
      - Це ваш, мабу́ть, улю́блений торт.
    en: This is probably your favourite cake. (polite)
    extra: [ва́ша, улю́блена]
    why: Торт is masculine, so it takes ваш and улю́блений.
  - id: 8
    tiles: Яка́ га́рна фотогра́фія! Це ваш ону́к?
    also:
      - Яка́ фотогра́фія га́рна! Це ваш ону́к?
    en: What a lovely photograph! Is that your grandson?
    extra: [яки́й, га́рне, вну́чка]
    why: Фотогра́фія is feminine, so яка́ and га́рна end in -а.
  - id: 9
    fill: Це моє́ _улю́блене_ фо́то.
    en: This is my favourite photo.
    wrong:
      улю́блена: That would suit the feminine фотогра́фія.
      улю́блений: That ending is masculine.
    why: Фо́то is neuter, so the adjective ends in -е.
  - id: 10
    type: Це (мале́нький|невели́кий|невели́чкий) (подару́нок|подару́ночок|дару́нок) (для вас|вам).
    also:
      - (Це|Ось) (для вас|вам) (мале́нький|невели́кий|невели́чкий) (подару́нок|подару́ночок).
      - Ось (мале́нький|невели́кий|невели́чкий) подару́нок (для вас|вам).
    en: This is a small present for you. (polite)
    why: Say this as you hand something over. Мале́нький matches подару́нок.
    mistakes:
      Це мале́нький подару́нок для ви: After для, ви becomes вас.
    grammar: politeness
    culture: being-a-guest
  - id: 11
    type: Яки́й <(чудо́вий|прекра́сний|чуде́сний) ~ торт>! (Ду́же|Щи́ро) дя́кую (|вам|тобі́)!
    also:
      - (Яки́й|Що за) (чудо́вий|прекра́сний) торт! (Ду́же дя́кую|Дя́кую ду́же|Вели́ке спаси́бі|Ду́же вам дя́кую)!
    en: What a wonderful cake! Thank you very much!
    why: Торт is masculine, so яки́й and чудо́вий both end in -ий.
    mistakes:
      Що чудо́вий торт! Ду́же дя́кую: '"What a" is яки́й. Що asks what something is.'
  - id: 14
    say: f> Хіба́ це для ме́не?
    en: Is this really for me?
    ask: It is. What do you answer?
    right: Зві́сно, для вас!
    wrong:
      - Зві́сно, для нас!
      - Зві́сно, для них!
    why: Her для ме́не becomes your для вас.
    grammar: politeness
  - id: 12
    type: Це мої́ улю́блені кві́ти.
    also:
      - Це мої́ улю́блені квітки́.
      - Ці кві́ти — мої́ улю́блені.
      - Ось мої́ улю́блені кві́ти.
    en: These are my favourite flowers.
    why: Кві́ти is plural, so it takes мої́ and улю́блені.
    mistakes:
      Це мої́ улю́блена кві́ти: "In the plural the adjective ends in -і: улю́блені."
  - id: 13
    dictation: Кві́ти для вас, а торт для нас.
    en: The flowers are for you, and the cake is for us.
    why: In для the л is soft, which the я shows.
    grammar: politeness
