title: I need a few things
situation: Tom stops at a kiosk with a list from Vasyl and a few needs of his own.
grammar: adjectives
steps:
  - words: [potribnyi, hazeta, bloknot, papir]
  - pattern: I need
    text: 'Ukrainian says "to me a notepad is needed", so the word matches the thing, which keeps its dictionary form: мені́ **потрі́бен** блокно́т, **потрі́бна** газе́та, **потрі́бне** молоко́, **потрі́бні** гро́ші. To ask someone, put **тобі́** or **вам** in place of мені́.'
    examples:
      - Мені́ потрі́бен папі́р. = I need paper.
      - Мені́ потрі́бна газе́та. = I need a newspaper.
      - Вам ^потрі́бні паке́ти? = Do you need any bags?
  - id: 1
    meaning: Мені́ потрі́бен нови́й блокно́т.
    en: I need a new notepad.
    wrong:
      - I have a new notepad.
      - I need a new pencil.
      - I have a new pencil.
    why: Потрі́бен matches the masculine блокно́т. "I have" would be у ме́не є.
  - id: 2
    fill: Мені́ _потрі́бна_ ру́чка.
    en: I need a pen.
    wrong:
      потрі́бне: Потрі́бне is for a neuter thing, such as молоко́.
      потрі́бні: Потрі́бні is for several things.
    why: Ру́чка is feminine, so it is потрі́бна, whether a man or a woman needs it.
  - id: 3
    tiles: Мені́ потрі́бні (папі́р і оліве́ць|оліве́ць і папі́р).
    en: I need paper and a pencil.
    also:
      - (Папі́р і оліве́ць|Оліве́ць і папі́р) <мені́ ~ потрі́бні>.
      - Потрі́бні (мені́) (папі́р і оліве́ць|оліве́ць і папі́р).
    extra: [я, потрі́бна]
    why: Two things together are plural, so it is потрі́бні.
  - id: 4
    type: Мені́ потрі́бна украї́нська газе́та.
    en: I need a Ukrainian newspaper.
    also:
      - Мені́ (тре́ба|потрі́бно) украї́нську газе́ту.
      - Мені́ тре́ба украї́нська газе́та.
      - Украї́нська газе́та <мені́ ~ потрі́бна>.
      - Потрі́бна украї́нська газе́та.
    why: Газе́та is feminine, so it takes потрі́бна, and it keeps its dictionary form.
    mistakes:
      Я потрі́бна украї́нська газе́та: The person who needs it is мені́, "to me".
      Мені́ потрі́бна украї́нську газе́ту: "After потрі́бна, the thing keeps its dictionary form: украї́нська газе́та."
  - words: [shampun, krem, mobilnyi, zvychainyi]
  - dialogue: Vasyl's list
    lines:
      - Том> До́брий день! Мені́ потрі́бна газе́та. Це для па́на Василя́. = Hello! I need a newspaper. It is for Vasyl.
      - Продавчи́ня> Зна́ю, він купу́є її́ щодня́. Ще щось? = I know, he buys it every day. Anything else?
      - Том> Так, мені́ потрі́бні шампу́нь і крем. = Yes, I need shampoo and cream.
      - Продавчи́ня> Шампу́нь звича́йний чи німе́цький? Крем є лише́ по́льський. = Ordinary shampoo or the German one? The only cream I have is Polish.
      - Том> Звича́йний. Секу́нду, що ще? Ой, мій мобі́льний не працю́є! = Ordinary. Just a second, what else? Oh, my mobile is not working!
      - Продавчи́ня> Тоді́ вам потрі́бен блокно́т. Звича́йний папі́р за́вжди працю́є. = Then you need a notepad. Ordinary paper always works.
      - Том> То́чно! Блокно́т і оліве́ць, будь ла́ска. = Exactly! A notepad and a pencil, please.
      - Продавчи́ня> Пла́тите ка́рткою? За газе́ту окре́мо? = Are you paying by card? Separately for the newspaper?
      - Том> Ні, за все ра́зом. = No, for everything together.
  - id: 5
    say: f> Вам потрі́бен крем чи шампу́нь?
    en: Do you need cream or shampoo?
    ask: You want to wash your hair. What do you answer?
    right: Шампу́нь, будь ла́ска.
    wrong:
      - Крем, будь ла́ска.
    why: Шампу́нь ends in a soft sign but is masculine, so it goes with потрі́бен.
  - id: 6
    listen: Це ^ваш мобі́льний?
    en: Is this your mobile?
    wrong:
      - Це ваш блокно́т?
      - Це мій мобі́льний?
      - Це мій блокно́т?
    why: Мобі́льний is short for мобі́льний телефо́н, so it is masculine.
    grammar: possessives
  - id: 7
    fill: Мені́ потрі́бен _звича́йний_ зо́шит.
    en: I need an ordinary exercise book.
    wrong:
      звича́йна: Звича́йна is feminine, for ру́чка or газе́та.
      мобі́льний: Мобі́льний is mobile.
      мобі́льна: Мобі́льна is mobile, and feminine.
    why: Зо́шит is masculine, so it takes both потрі́бен and звича́йний.
  - id: 8
    tiles: Кіо́ск по́руч, там <продаю́ть ~ крем>.
    en: The kiosk is nearby, they sell cream there.
    also:
      - По́руч кіо́ск, там <продаю́ть ~ крем>.
      - Кіо́ск по́руч, <крем ~ продаю́ть> там.
    extra: [купу́ють, потрі́бен]
    why: Продаю́ть with no вони́ means people in general. Крем is for the skin, and sour cream is смета́на.
    grammar: first-conjugation
  - id: 9
    type: Мені́ (потрі́бен|потрі́бний|тре́ба|потрі́бно) шампу́нь. Де (він|шампу́нь)?
    en: I need shampoo. Where is it?
    also:
      - Мені́ (потрі́бен|потрі́бний|тре́ба) шампу́нь. (А де він|Він де|Де він є)?
    why: Шампу́нь is masculine, so it takes потрі́бен, and "it" is він.
    mistakes:
      Мені́ потрі́бна шампу́нь. Де вона́: "Шампу́нь is masculine: потрі́бен, він."
  - id: 10
    tiles: (Я) <ча́сто ~ використо́вую> мобі́льний.
    en: I often use my mobile.
    also:
      - <(Я) ~ мобі́льний> <ча́сто ~ використо́вую>.
      - (Я) використо́вую мобі́льний ча́сто.
      - Ча́сто я використо́вую мобі́льний.
    extra: [мобі́льна, потрі́бен]
    why: Мобі́льний is a masculine thing, so it does not change as the object.
    grammar: accusative
  - id: 15
    tiles: Я журналі́стка, мені́ потрі́бен блокно́т.
    en: I am a journalist, I need a notepad. (a woman)
    also:
      - Я журналі́стка, блокно́т <мені́ ~ потрі́бен>.
      - Мені́ потрі́бен блокно́т, я журналі́стка.
    extra: [потрі́бна, журналі́ст]
    why: Потрі́бен matches the notepad, not the woman who needs it.
  - id: 11
    type: Скі́льки ко́штує (звича́йний|прости́й) (блокно́т|записни́к|нота́тник)?
    en: How much is an ordinary notepad?
    also:
      - (Почі́м|По чо́му|По скі́льки|Скі́льки за) (звича́йний|прости́й) блокно́т?
      - (Звича́йний|Прости́й) блокно́т (скі́льки ко́штує|почі́м)?
    why: One notepad takes ко́штує, and звича́йний matches it.
    grammar: numbers
  - id: 12
    dictation: Мені́ потрі́бні гро́ші.
    en: I need money.
    why: Гро́ші is always plural, so it is потрі́бні.
  - id: 13
    say: f> Газе́ти, на жаль, уже́ нема́є.
    en: I am afraid the newspaper has sold out.
    ask: What do you answer?
    right: Шкода́. Тоді́ ті́льки крем.
    wrong:
      - Чудо́во. Тоді́ одну́ газе́ту.
    why: Газе́ти is the genitive with нема́є, so there is no paper to buy.
    grammar: genitive
  - id: 14
    tiles: <Тут ~ десь> ^є магази́н? Мені́ потрі́бен ча́йник.
    en: Is there a shop somewhere here? I need a kettle.
    also:
      - Є <тут ~ десь> магази́н? Мені́ потрі́бен ча́йник.
      - Мені́ потрі́бен ча́йник. <Тут ~ десь> є магази́н?
    extra: [потрі́бна, хтось]
    why: Ча́йник is masculine, so it takes потрі́бен. Десь is "somewhere".
