title: What a lovely flat
situation: Shoes off, slippers on. Iryna shows Tom round, and he finds something nice to say about every room.
grammar: adjectives
steps:
  - words: [kvartyra, kimnata, kukhnia, vikno]
  - id: 1
    meaning: У вас га́рна кварти́ра.
    en: You have a lovely flat.
    wrong:
      - You have a lovely room.
      - We have a lovely flat.
      - We have a lovely room.
    why: Є drops out when the point is what a thing is like, not whether you have one.
    grammar: having
    culture: being-a-guest
  - id: 2
    listen: f> Тут ку́хня, а там кімна́та.
    en: The kitchen is here and the room is over there.
    wrong:
      - Тут кімна́та, а там ку́хня.
    why: Ку́хня is the kitchen. Ukrainians do not count it as a кімна́та.
    grammar: no-to-be
  - id: 3
    fill: Яке́ _га́рне_ вікно́!
    en: What a beautiful window!
    wrong:
      га́рна: Га́рна is for a feminine noun such as кімна́та.
      га́рний: Га́рний is for a masculine noun such as дім.
    why: Вікно́ is neuter, so the adjective ends in -е.
  - words: [velykyi, svitlyi, novyi, staryi]
  - pattern: A big room, or the room is big
    text: Before its noun an adjective describes it, and after the noun it makes a whole sentence, with no word for "is". The ending is the same in both places. In нов**и́й** and стар**и́й** the ending always carries the stress.
    examples:
      - Це вели́ка кімна́та. = This is a big room.
      - Кімна́та вели́ка й сві́тла. = The room is big and bright.
      - Дім стари́й, а ку́хня нова́. = The house is old, but the kitchen is new.
  - id: 4
    say: f> Кварти́ра стара́, але́ ку́хня нова́.
    en: The flat is old, but the kitchen is new.
    ask: What is new?
    right: The kitchen
    wrong:
      - The whole flat
    why: Нова́ follows ку́хня, and стара́ follows кварти́ра.
  - id: 5
    fill: Ку́хня ду́же _сві́тла_.
    en: The kitchen is very bright.
    wrong:
      сві́тлий: That ending is masculine.
      сві́тле: That ending is neuter and would suit вікно́.
    why: Ку́хня ends in -я and is feminine, so the adjective ends in -а.
  - id: 6
    tiles: Тут ду́же вели́ке вікно́.
    also:
      - <Тут ~ вікно́> ду́же вели́ке.
      - Ду́же вели́ке <тут ~ вікно́>.
    en: There is a very big window here.
    extra: [вели́кий, вели́ка]
    why: Вікно́ is neuter, so it is вели́ке. Тут at the start does the work of "there is".
  - dialogue: The tour
    lines:
      - Іри́на> Ось на́ша кварти́ра. Тут ку́хня. = Here is our flat. The kitchen is here.
      - Том> Яка́ сві́тла! І вікно́ вели́ке. = How bright it is! And the window is big.
      - Іри́на> Вікно́ нове́. А це вели́ка кімна́та. = The window is new. And this is the big room.
      - Том> Яке́ га́рне дзе́ркало! ^Теж нове́? = What a beautiful mirror! Is it new too?
      - Іри́на> Ні, воно́ ду́же старе́. = No, it's very old.
      - Том> А там чия́ кімна́та? = And whose room is that?
      - Тара́с> Моя́! Не захо́дьте! = Mine! Don't come in!
  - id: 7
    meaning: f> Дзе́ркало старе́, але́ га́рне.
    en: The mirror is old but beautiful.
    wrong:
      - The window is small but beautiful.
      - The mirror is small but beautiful.
      - The window is old but beautiful.
    why: Дзе́ркало is neuter, so both adjectives end in -е.
  - id: 8
    fill: Там наш сад і _старе́_ де́рево.
    en: Over there are our garden and an old tree.
    wrong:
      стара́: That ending is feminine.
      стари́й: That ending is masculine and would suit сад.
      старі́: That ending is plural.
    why: Де́рево is neuter, so it takes старе́.
  - id: 9
    tiles: Яка́ сві́тла кімна́та!
    also:
      - Яка́ кімна́та сві́тла!
      - Кімна́та яка́ сві́тла!
    en: What a bright room!
    extra: [яке́, сві́тлий]
    why: Кімна́та is feminine, so яка́ and сві́тла match it.
  - id: 10
    type: У вас <(га́рна|чудо́ва|краси́ва|прекра́сна|ми́ла) ~ кварти́ра>.
    also:
      - (Га́рна|Чудо́ва|Краси́ва) у вас кварти́ра.
      - Кварти́ра у вас (га́рна|чудо́ва|краси́ва).
      - У вас є (га́рна|чудо́ва|краси́ва) кварти́ра.
      - У вас ду́же (га́рна|краси́ва|ми́ла) кварти́ра.
      - (Ви) ма́єте (га́рну|чудо́ву|краси́ву) кварти́ру.
      - Ва́ша кварти́ра (чудо́ва|прекра́сна).
      - Ва́ша кварти́ра (ду́же) (га́рна|краси́ва).
    en: You have a lovely flat. (polite)
    why: Кварти́ра is feminine, so it is га́рна. A compliment like this needs no є.
    mistakes:
      У вас га́рний кварти́ра: Кварти́ра is feminine, so the adjective ends in -а.
    culture: being-a-guest
  - id: 14
    tiles: Перепро́шую, а де у вас туале́т?
    also:
      - А де у вас туале́т, перепро́шую?
      - Перепро́шую, (а) де <у вас ~ туале́т>?
      - Перепро́шую, (а) <туале́т ~ у вас> де?
    en: Excuse me, where is your toilet? (polite)
    extra: [ви, ва́ша]
    why: У вас also means "at your place", and a guest asks this way.
    grammar: having
  - id: 11
    type: На́ша ку́хня (мале́нька|мала́|невели́ка|невели́чка), (але́|проте́|зате́) сві́тла.
    also:
      - <У нас ~ ку́хня> (мале́нька|мала́|невели́ка|невели́чка), (але́|проте́|зате́) сві́тла.
      - У нас (мале́нька|мала́|невели́ка|невели́чка), (але́|проте́|зате́) сві́тла ку́хня.
      - Ку́хня на́ша (мале́нька|мала́|невели́ка|невели́чка), (але́|проте́|зате́) сві́тла.
    en: Our kitchen is small but bright.
    why: Both adjectives still match ку́хня when they come after it.
  - id: 13
    dictation: Яка́ вели́ка ку́хня!
    en: What a big kitchen!
    why: Ку́хня ends in -я, but its adjectives end in -а like any feminine ones.
  - id: 12
    type: (Це|Ось) моя́ нова́ адре́са.
    en: This is my new address.
    why: Адре́са is feminine, so it takes моя́ and нова́.
    mistakes:
      Це мій нови́й адре́са: Адре́са is feminine, so it is моя́ нова́ адре́са.
  - id: 15
    tiles: Ї́хня кварти́ра зо́всім нова́.
    also:
      - Кварти́ра ї́хня зо́всім нова́.
    en: Their flat is brand new.
    extra: [ї́хній, нове́]
    why: Зо́всім means completely, and both of the other words match кварти́ра.
