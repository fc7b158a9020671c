title: Reading for your lunch
situation: Tom is hungry at a shopping centre, and the floor plan, the price boards and the labels are all in Ukrainian.
grammar: letters
steps:
  - words: [pitsa, yohurt, kiosk]
  - id: 1
    listen: ПІ́ЦА
    en: pizza
    wrong:
      ПО́ШТА: ПО́ШТА, with Ш, is the post office.
      ПАРК: ПАРК is a park, and has one syllable.
    why: One letter, Ц, does the work of the "zz" in "pizza".
  - id: 2
    meaning: КІО́СК ЗАЧИ́НЕНО
    written: true
    en: The kiosk is closed.
    wrong: [The kiosk is open., The museum is closed., The museum is open.]
    why: С is "s", so КІО́СК is "kee-OSK". The за- of ЗАЧИ́НЕНО tells you that it is shut.
  - id: 3
    letter: У
    right: oo as in boot
    wrong:
      y as in yoghurt: У only looks like Y. The "y" is Й.
      ch as in chin: The "ch" is Ч, which stands on a straight leg.
    example: СУП = soup
    why: On a price board СУП looks like nothing you know, but it reads "soop".
  - id: 4
    listen: Це йо́гурт, а це сік.
    en: This is yoghurt, and this is juice.
    wrong: ["Це йо́гурт, а це суп.", "Це молоко́, а це сік.", "Це молоко́, а це суп."]
    why: Й and о together make the "yo" of йо́гурт, and its г is breathy.
  - dialogue: Follow the signs
    lines:
      - Том> Ось вхід. А де тут кафе́? = Here is the entrance. And where is there a café?
      - Окса́на> Кафе́ зачи́нено. А ось кіо́ск! = The café is closed. But here is a kiosk!
      - Том> Так, ось меню́. Суп, борщ… А пі́ца? = Yes, here is the menu. Soup, borshch… And pizza?
      - Окса́на> Тут суп і борщ, а пі́ца там. = The soup and borshch are here, and the pizza is over there.
      - Том> А це що? Молоко́? = And what is this? Milk?
      - Окса́на> Ні, це йо́гурт. Ось сло́во «йо́гурт». = No, it's yoghurt. Here is the word "yoghurt".
      - Том> Пі́ца, йо́гурт, я́блуко, сік і хліб. Де ка́са? = Pizza, yoghurt, an apple, juice and bread. Where is the till?
      - Окса́на> Ка́са там, де ви́хід. = The till is over there, by the exit.
  - id: 5
    say: f> Тут суп і борщ, а пі́ца там.
    en: The soup and borshch are here, and the pizza is over there.
    ask: What is at the other counter?
    right: The pizza
    wrong: [The soup]
    why: Суп and борщ are тут, "here". Only пі́ца is там, "over there".
  - id: 6
    fill: Ось _вхід_, а ось кіо́ск.
    en: Here is the entrance, and here is the kiosk.
    wrong:
      ви́хід: Ви́хід, the longer word, is the exit.
    why: On a floor plan the way in is ВХІД, the shorter of the two words.
  - id: 7
    tiles: <Джи́нси ~ тут>, а <дзе́ркало ~ там>.
    en: The jeans are here, and the mirror is over there.
    extra: [ґу́дзик, так]
    why: Джи́нси starts with дж, the "j" of "jam", and дзе́ркало with дз.
  - id: 8
    tiles: <Кафе́ ~ зачи́нено>, а <кіо́ск ~ відчи́нено>.
    en: The café is closed, but the kiosk is open.
    extra: [ка́са, ка́ва]
    why: The two signs differ only at the start. За- is closed and від- is open.
  - id: 9
    type: <Де ~ ка́са>?
    also:
      - Де тут ка́са?
    en: Where is the till?
    why: The "s" of ка́са is written с. You pay wherever you see this word.
    mistakes:
      Де ка́ва: Ка́ва, with в, is coffee. The till is ка́са.
  - id: 10
    tiles: Це не я́блуко, це м'яч!
    also:
      - Це м'яч, (|це) не я́блуко!
    en: That is not an apple, it is a ball!
    extra: [м'я́со, ні]
    why: Both words have a full "ya". In м'яч the apostrophe keeps it apart from the м.
    grammar: soft-sign-apostrophe
  - id: 11
    dictation: Де йо́гурт?
    en: Where is the yoghurt?
    why: No single letter says "yo", so йо́гурт starts with two, й and о.
  - id: 12
    type: (Це|Ось) пі́ца, а (це|ось) борщ.
    also:
      - Оце́ пі́ца, а (оце́|це) борщ.
    en: This is pizza, and this is borshch.
    why: Пі́ца has a single ц, and борщ ends in щ. Both letters have a tail.
    mistakes:
      Це пі́ца, і це борщ: Two different things are set side by side, so "and" is а.
  - id: 13
    say: Де тут туале́т?
    en: Where is the toilet here?
    ask: Which reply answers the question?
    right: Там, де кіо́ск.
    wrong:
      Так, це кіо́ск.: That says "Yes, this is the kiosk". You were asked where something is.
    why: Де asks for a place. Там, де кіо́ск is "over there, where the kiosk is".
