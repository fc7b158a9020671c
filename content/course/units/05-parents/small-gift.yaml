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
    en: Ms Iryna, these flowers are for you.
    wrong:
      - Ms Iryna, these sweets are for you.
      - Ms Iryna, these flowers are for us.
      - Ms Iryna, this cake is for you.
    why: Кві́ти is the plural of кві́тка. Bring an odd number of them.
    grammar: vocative
    culture: flowers
  - id: 2
    listen: У нас є торт і цуке́рки.
    en: We have a cake and sweets.
    wrong:
      - У нас є торт і цу́кор.
      - У вас є торт і кві́ти.
    why: Цуке́рки are sweets or chocolates, named after цу́кор.
    grammar: having
  - id: 3
    fill: Окса́но, це подару́нок для _те́бе_.
    en: Oksana, this is a present for you. (informal)
    wrong:
      ти: Ти cannot follow для.
      нас: Для нас means for us.
    why: After для, ти becomes те́бе, just as it does after у.
    grammar: politeness
  - words: [yakyi, harnyi, chudovyi, uliublenyi]
  - pattern: Adjectives match their nouns
    text: An adjective ends in **-ий** with a masculine noun, **-а** with a feminine one, **-е** with a neuter one and **-і** in the plural. Put **яки́й**, **яка́**, **яке́** or **які́** in front, with the same ending, and you have a compliment.
    examples:
      - Яки́й га́рний торт! = What a beautiful cake!
      - Яка́ га́рна кві́тка! = What a beautiful flower!
      - f> Які́ га́рні кві́ти! = What beautiful flowers!
  - id: 4
    fill: f> Яки́й _чудо́вий_ подару́нок!
    en: What a wonderful present!
    wrong:
      чудо́ва: Чудо́ва is for a feminine noun such as кві́тка.
      чудо́во: Чудо́во says how things are going. It cannot describe a noun.
    why: Подару́нок is masculine, so the adjective ends in -ий.
  - id: 5
    fill: f> _Які́_ га́рні кві́ти!
    en: What beautiful flowers!
    wrong:
      Яка́: Яка́ would suit one flower, кві́тка.
      Яки́й: Яки́й is for a masculine noun such as торт.
      Як: Як means how.
    why: Кві́ти is plural, so both words before it end in -і.
    culture: flowers
  - id: 6
    say: f> Це мої́ улю́блені цуке́рки!
    en: These are my favourite sweets!
    ask: Has Tom chosen well?
    right: Yes, they are her favourite sweets
    wrong:
      - Yes, they are her favourite flowers
      - No, they are someone else's favourites
    why: Улю́блені means favourite, and is plural to match цуке́рки.
  - dialogue: In the hall
    lines:
      - Том> Па́ні Іри́но, це для вас. = Ms Iryna, these are for you.
      - Іри́на> Які́ га́рні кві́ти! Дя́кую, То́ме! = What beautiful flowers! Thank you, Tom!
      - Том> А ще цуке́рки й торт. = And there are sweets and a cake too.
      - Васи́ль> Мій улю́блений торт! Чудо́вий подару́нок. = My favourite cake! A wonderful present.
      - Іри́на> Васи́лю, він не ті́льки для те́бе. = Vasyl, it isn't only for you.
      - Васи́ль> Звича́йно. Для те́бе є кві́ти. = Of course. For you there are flowers.
  - id: 7
    tiles: Це мій улю́блений торт.
    also:
      - Це торт мій улю́блений.
    en: This is my favourite cake.
    extra: [моя́, улю́блена]
    why: Торт is masculine, so it takes мій and улю́блений.
  - id: 8
    tiles: Яка́ га́рна кві́тка!
    also:
      - Яка́ кві́тка га́рна!
      - Кві́тка яка́ га́рна!
    en: What a beautiful flower!
    extra: [яки́й, га́рні]
    why: Кві́тка is feminine, so all three words end in -а.
  - id: 9
    fill: Це моє́ _улю́блене_ фо́то.
    en: This is my favourite photo.
    wrong:
      улю́блена: That would suit the feminine фотогра́фія.
      улю́блений: That ending is masculine.
    why: Фо́то is neuter, so the adjective ends in -е.
  - id: 10
    type: Це (для вас|вам).
    also:
      - Ось (це) (для вас|вам).
    en: This is for you. (polite)
    why: Це для вас is all you need to say as you hand something over.
    mistakes:
      Це для ви: After для, ви becomes вас.
    grammar: politeness
    culture: being-a-guest
  - id: 11
    type: Яки́й <(чудо́вий|прекра́сний|чуде́сний) ~ торт>!
    also:
      - Що за (чудо́вий|прекра́сний) торт!
    en: What a wonderful cake!
    why: Торт is masculine, so яки́й and чудо́вий both end in -ий.
    mistakes:
      Що чудо́вий торт: '"What a" is яки́й. Що asks what something is.'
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
    dictation: Це подару́нок для вас.
    en: This is a present for you.
    why: In для the л is soft, which the я shows.
    grammar: politeness
