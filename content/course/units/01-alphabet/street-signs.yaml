title: Signs in the street
situation: On a Kyiv street you read the doors, the shop fronts and a café's chalkboard.
grammar: letters
steps:
  - words: [vkhid, vykhid, kasa, tualet]
  - pattern: Signs love capitals
    text: Most capitals are just the small letter made big. The ones to watch are **А** for а, **Б** for б and **Е** for е. In capitals the false friends look more English than ever, so read **В**, **Н**, **Р**, **С**, **У** and **Х** slowly.
    examples:
      - ВХІД = entrance
      - КА́СА = ticket office
      - МЕТРО́ = metro
  - id: 1
    meaning: ВИ́ХІД
    en: exit
    wrong:
      entrance: The entrance is ВХІД, one letter shorter.
      toilet: The toilet is ТУАЛЕ́Т.
    why: The extra И turns ВХІД, the way in, into ВИ́ХІД, the way out.
  - id: 2
    listen: КА́СА
    en: ticket office
    wrong:
      КА́ВА: КА́ВА, with В, is coffee.
    why: С is "s" in capitals too, so КА́СА is "KA-sa".
  - id: 3
    letter: Н
    right: n as in net
    wrong: [h as in hat, i as in bit]
    example: БАНК = bank
    why: Н is the capital of н, the "n" in БАНК.
  - id: 4
    tiles: <Вхід ~ тут>, а <ви́хід ~ там>.
    en: The entrance is here, and the exit is over there.
    extra: [ка́са, туале́т]
    why: Вхід has one syllable and ви́хід has two, with the stress on the first.
  - words: [apteka, poshta, vulytsia]
  - pattern: Italics and handwriting
    text: |
      On chalkboards and shop fronts, a few small letters change shape.

      - т becomes *т*, like an English "m": апте́ка, *апте́ка*
      - п becomes *п*, like an "n": по́шта, *по́шта*
      - и becomes *и*, like a "u": ву́лиця, *ву́лиця*
      - д becomes *д*, or a "g" when written by hand: вхід, *вхід*
      - г becomes *г*, like a backwards "s": гора́, *гора́*
    examples:
      - Де тут апте́ка? = Where is there a pharmacy round here?
      - Ось по́шта. = Here is the post office.
  - id: 5
    say: апте́ка
    en: pharmacy
    ask: On a chalkboard, this word seems to have an English "m" in it. How does that letter sound?
    right: t as in stop
    wrong:
      m as in moon: The real м keeps its pointed shape in italics.
      p as in spin: Italic п looks like an "n".
    why: Italic т has three legs, like an "m". It is still the "t" of "ap-TE-ka".
  - id: 6
    say: ву́лиця
    en: street
    ask: In italics, the fourth letter of this word looks just like an English "u". How does it sound?
    right: i as in little
    wrong:
      oo as in boot: That is у, which keeps its tail in italics.
      ee as in see: That is і, which keeps its dot in italics.
    why: Italic и looks like a "u", but it is still the "i" of "bit".
  - id: 7
    fill: Це не банк, це _по́шта_.
    en: This is not a bank, it is a post office.
    wrong:
      шко́ла: Шко́ла is a school.
      апте́ка: Апте́ка is a pharmacy.
    why: По́шта is "POSH-ta", not far from "post".
  - words: [vidchyneno, zachyneno]
  - id: 8
    meaning: ЗАЧИ́НЕНО
    en: closed
    wrong:
      open: Open is ВІДЧИ́НЕНО, which starts with В.
    why: A door sign that starts with за- means that you will have to come back later.
  - id: 9
    listen: Кафе́ відчи́нено.
    en: The café is open.
    wrong: [Кафе́ зачи́нено., Метро́ відчи́нено., Метро́ зачи́нено.]
    why: Відчи́нено starts with від-, and means that you can go in.
  - id: 10
    type: <Де ~ (туале́т|вбира́льня)>?
    also: [Де тут (туале́т|вбира́льня)?]
    en: Where is the toilet?
    why: Туале́т has three syllables, "too-a-LET". This may be the most useful sentence so far.
  - id: 11
    dictation: Ось ву́лиця.
    en: Here is the street.
    why: Ву́лиця ends in я, which makes the ц soft.
  - id: 14
    tiles: Це шко́ла, а не музе́й.
    also:
      - Це не музе́й, а шко́ла.
      - Це шко́ла, не музе́й.
    en: This is a school, not a museum.
    extra: [по́шта, ні]
    why: The sign says ШКО́ЛА, and а не rules out the other building.
  - id: 12
    type: <Апте́ка ~ там>.
    also:
      - <Апте́ка ~ он там>.
    en: The pharmacy is over there.
    why: Апте́ка is a cousin of the English "apothecary". Look for a green cross.
  - id: 13
    type: <Де ~ ви́хід>?
    also: [Де тут ви́хід?]
    en: Where is the exit?
    why: Ви́хід is the longer of the two words, with и after the в.
    mistakes:
      Де вхід: Вхід is the entrance. The exit has one more letter, и.
  - id: 15
    say: Це вхід?
    en: Is this the entrance?
    ask: Which answer makes sense?
    right: Ні, це ви́хід.
    wrong:
      Так, це ви́хід.: You were asked about вхід, the way in, so you cannot agree and call it the way out.
    why: Вхід, with one syllable, is the way in. Ви́хід, with two, is the way out.
