title: The book market
situation: Emma hunts for a cheap dictionary among the second-hand stalls, and the seller likes to talk.
grammar: numbers
steps:
  - words: [knyha, yakyis, khocha]
  - dialogue: A dictionary with a past
    lines:
      - Е́мма> До́брий день! У вас ^є яки́йсь деше́вий словни́к? = Hello! Do you have some kind of cheap dictionary?
      - Продаве́ць> Яки́й са́ме? Є по́льський, німе́цький, англі́йський. = Which one exactly? There is Polish, German and English.
      - Е́мма> Англі́йський. Я брита́нка, вивча́ю украї́нську мо́ву. = English. I am British, and I am learning Ukrainian.
      - Продаве́ць> Спра́вді? А моя́ дружи́на — вчи́телька! Ось чудо́ва кни́га, хоча́ й стара́. = Really? My wife is a teacher! Here is a wonderful book, although it is old.
      - Е́мма> Ой, тут нема́є сторі́нки! Де бу́ква «я»? = Oh, there is a page missing! Where is the letter я?
      - Продаве́ць> Тому́ й ціна́ лише́ сто гри́вень. = That is why the price is only a hundred hryvnias.
      - Е́мма> До́бре, беру́, хоча́ алфаві́т тут не весь. = All right, I will take it, although some of the alphabet is missing.
      - "Продаве́ць> А ось яка́сь кни́га про Ки́їв. Це подару́нок: ви ду́же га́рно гово́рите! = And here is some book about Kyiv. It is a present: you speak very nicely!"
  - id: 1
    meaning: Кни́га ціка́ва, хоча́ й дорога́.
    en: The book is interesting, although it is expensive.
    wrong:
      - The book is interesting, although it is cheap.
      - The book is famous, although it is expensive.
      - The book is famous, although it is cheap.
    why: Хоча́ is "although", and it often has й after it. Кни́га is a slightly more formal кни́жка.
    grammar: linking
  - id: 2
    fill: У вас ^є _яка́сь_ газе́та?
    en: Do you have a newspaper of any kind?
    wrong:
      яке́сь: Яке́сь is neuter, for меню́ or фо́то.
      які́сь: Які́сь is for several things.
    why: Яки́йсь changes like яки́й, with -сь on the end. Газе́та is feminine, so it is яка́сь.
    grammar: adjectives
  - id: 3
    say: Яку́ са́ме кни́гу ви шука́єте?
    en: Exactly which book are you looking for?
    ask: Which answer fits?
    right: Яки́йсь словни́к.
    wrong:
      - Лише́ сто гри́вень.
      - Ка́рткою, будь ла́ска.
    why: He is asking which book. Яки́йсь says that any dictionary will do.
    grammar: questions
  - id: 4
    tiles: Мені́ потрі́бна яка́сь кни́га про бі́знес.
    en: I need some kind of book about business.
    also:
      - Яка́сь кни́га про бі́знес <мені́ ~ потрі́бна>.
      - Мені́ яка́сь кни́га про бі́знес потрі́бна.
      - Потрі́бна (мені́) яка́сь кни́га про бі́знес.
    extra: [яки́йсь, потрі́бен]
    why: Кни́га is feminine, so it takes потрі́бна and яка́сь.
    grammar: adjectives
  - id: 5
    type: Скі́льки ко́штує (стара́ кни́га|стара́ кни́жка)?
    en: How much is the old book?
    also:
      - (Скі́льки ко́штує|Почі́м|По чо́му|По скі́льки) (|ця|та) стара́ (кни́га|кни́жка)?
      - (|Ця) Стара́ (кни́га|кни́жка) (скі́льки ко́штує|почі́м)?
    why: The book is doing the costing, so it keeps its dictionary form.
    mistakes:
      Скі́льки ко́штує стару́ кни́гу: The book is the subject here, so it stays стара́ кни́га.
  - id: 6
    listen: Три кни́ги — чоти́риста гри́вень.
    en: Three books for four hundred hryvnias.
    wrong:
      - Три кни́ги — три́ста гри́вень.
      - Дві кни́ги — чоти́риста гри́вень.
      - Дві кни́ги — три́ста гри́вень.
    why: Три takes кни́ги, and чоти́риста is four hundred.
  - id: 7
    tiles: Тут є (те́ксти, впра́ви й при́клади|впра́ви, те́ксти й при́клади|те́ксти, при́клади й впра́ви).
    en: There are texts, exercises and examples in here.
    also:
      - Тут те́ксти, впра́ви й при́клади (є).
    extra: [те́кстів, вправ]
    why: With no number in front, all three take the plain plural in -и.
    grammar: plurals
  - id: 8
    fill: Тут прибли́зно дві́сті _сторіно́к_.
    en: There are about two hundred pages here.
    wrong:
      сторі́нки: Сторі́нки follows дві, три and чоти́ри.
      помило́к: Помило́к is mistakes.
      поми́лки: Поми́лки is mistakes, after дві, три or чоти́ри.
    why: Дві́сті takes the genitive plural, where сторі́нка loses its -а and gains an о.
  - id: 9
    type: (Я) чита́ю украї́нською, (хоча́|хоч) (це) ва́жко.
    en: I read in Ukrainian, although it is hard.
    also:
      - (Я) чита́ю (украї́нською|украї́нською мо́вою|по-украї́нськи), (хоча́|хоч) (|це|це й|й|мені́) (ва́жко|скла́дно).
      - (Хоча́|Хоч) це (|й) (ва́жко|скла́дно), (я) чита́ю (украї́нською|по-украї́нськи).
    why: Хоча́ brings in the thing that might have stopped you, with a comma before it.
    grammar: linking
  - id: 10
    say: Вісімсо́т гри́вень за все.
    en: Eight hundred hryvnias for everything.
    ask: You have 500 on you. What do you answer?
    right: На жаль, у ме́не лише́ п'ятсо́т.
    wrong:
      - На жаль, у ме́не лише́ п'ятдеся́т.
    why: П'ятсо́т is five hundred, which is less than вісімсо́т, eight hundred.
    culture: at-the-market
  - id: 11
    tiles: Мій кліє́нт — журналі́ст, він лю́бить інозе́мні кни́ги.
    en: My customer is a journalist, he loves foreign books.
    also:
      - Мій кліє́нт — журналі́ст, (він) <лю́бить ~ інозе́мні кни́ги>.
    extra: [інозе́мна, книг]
    why: The plural adjective ends in -і, and plural things do not change as the object.
    grammar: plurals
  - id: 14
    tiles: Це по́льський словни́к, а не росі́йський.
    en: This is a Polish dictionary, not a Russian one.
    also:
      - Це словни́к по́льський, а не росі́йський.
      - Це не росі́йський словни́к, а по́льський.
      - Це по́льський, а не росі́йський словни́к.
    extra: [по́льська, німе́цький]
    why: А не sets the right thing against the wrong one, and словни́к need not be repeated.
    grammar: adjectives
  - id: 12
    type: (Я) (беру́|візьму́|купу́ю) словни́к, (хоча́|хоч) він (|і) дороги́й.
    en: I am taking the dictionary, although it is expensive.
    also:
      - (Хоча́|Хоч) (словни́к|він) (|і) дороги́й, (я) (беру́|візьму́) (його́|словни́к).
      - (Я) (беру́|візьму́) (|цей) словни́к, (хоча́|хоч) (|і|він і|він) дороги́й.
    why: Словни́к is masculine, so "it" is він and the adjective is дороги́й.
    mistakes:
      Я беру́ словни́к, хоча́ воно́ дороге́: A thing is він or вона́ by its gender, and словни́к is masculine.
    grammar: linking
  - id: 15
    tiles: (Я) <бага́то ~ вчу́ся>, тому́ виклада́ч задово́лений.
    en: I study a lot, so the lecturer is pleased.
    also:
      - (Я) бага́то вчу́ся, тому́ задово́лений виклада́ч.
    extra: [бо, ма́ло]
    why: Бага́то can go with a verb as well as a noun, and тому́ brings in the result.
    grammar: linking
  - id: 13
    dictation: Ось ва́ша кни́га й ре́шта.
    en: Here is your book and your change.
    why: Both words keep their dictionary forms after ось.
    grammar: possessives
