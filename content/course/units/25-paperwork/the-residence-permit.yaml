title: The residence permit
situation: Tom has brought every paper that could be asked for. Almost.
grammar: declined-numerals
steps:
  - words: [posvidka, dovidka, pechatka, kopiia, posolstvo]
  - id: 1
    meaning: f> Потрі́бна до́відка з посо́льства, з печа́ткою.
    en: You need a note from the embassy, with a stamp.
    wrong:
      - You need a note from the branch, with a stamp.
      - You need a copy from the embassy, with a stamp.
      - You need a copy from the branch, with a stamp.
    why: До́відка is an official note, and печа́тка is the stamp on it.
    grammar: genitive
  - words: [derzhavnyi, ofitsiinyi, termin-dii, strakhuvannia, protiahom]
  - pattern: Within ten days
    text: "**Про́тягом** takes the genitive. Nine to twenty, and thirty, swap their -ь for a stressed **-и**: **десяти́**, **тридцяти́**. Note also **шести́**, **семи́** and **восьми́**."
    examples:
      - Ми відповіда́ємо про́тягом семи́ днів. = We reply within seven days.
  - id: 2
    say: f> По́свідка бу́де гото́ва про́тягом п'ятнадцяти́ днів.
    en: The permit will be ready within fifteen days.
    ask: How long may it take?
    right: 15 days
    wrong:
      - 50 days
      - 12 days
      - 20 days
    why: П'ятнадцяти́ is the genitive of п'ятна́дцять.
  - dialogue: One more paper
    lines:
      - Секрета́р> Вам по́свідку? Дава́йте анке́ту й ко́пію па́спорта. = Is it for a residence permit? Give me the form and a copy of your passport.
      - Том> Ось. А це страхува́ння, те́рмін ді́ї — оди́н рік. = Here. And this is the insurance, valid for one year.
      - Секрета́р> Громадя́нство, сіме́йний стан, мі́сце прожива́ння… А по ба́тькові? = Citizenship, marital status, place of residence… And the patronymic?
      - Том> Нема́є. Ось офіці́йна до́відка з посо́льства, що нема́є. = I have none. Here is an official note from the embassy that I have none.
      - Секрета́р> На́віть із двома́ печа́тками! Я тут із двохти́сячного ро́ку, а тако́го не ба́чив. = With two stamps, even! I have been here since 2000, and have never seen the like.
      - Том> Я ще й за держа́вну по́слугу заплати́в. Ось чек. = I have paid for the state service too. Here is the receipt.
      - Секрета́р> Чудо́во. А ко́пія че́ка? = Wonderful. And a copy of the receipt?
  - id: 3
    fill: Пода́ток тре́ба заплати́ти про́тягом _десяти́_ днів.
    en: The tax must be paid within ten days.
    wrong:
      де́сять: After про́тягом the number changes too.
      деся́того: Деся́того is "on the tenth".
    why: Про́тягом takes the genitive, so де́сять becomes десяти́.
  - id: 4
    listen: Це держа́вний банк, тут деше́вше страхува́ння.
    en: This is a state bank, the insurance is cheaper here.
    wrong:
      - Це держа́вний банк, тут доро́жче страхува́ння.
      - Це офіці́йний банк, тут деше́вше страхува́ння.
      - Це офіці́йний банк, тут доро́жче страхува́ння.
    why: Держа́вний is run by the state, while офіці́йний is official.
    grammar: comparative
  - id: 5
    tiles: Переві́рте те́рмін ді́ї по́свідки.
    also:
      - Те́рмін ді́ї по́свідки переві́рте.
    en: Check the expiry date of the permit.
    extra: [по́свідку, до́відки]
    why: The thing that is valid follows те́рмін ді́ї, in the genitive.
    grammar: genitive
  - id: 6
    fill: Це офіці́йний докуме́нт, тут потрі́бна _печа́тка_.
    en: This is an official document, it needs a stamp.
    wrong:
      печа́тку: What is needed is the subject, so it keeps its dictionary form.
      печа́тки: Потрі́бна is singular, and goes with the dictionary form.
    why: The stamp is the subject of потрі́бна.
    grammar: modals
  - id: 7
    meaning: У посо́льстві була́ че́рга, і я з'їв па́чку горі́хів.
    en: There was a queue at the embassy, and I ate a packet of nuts.
    wrong:
      - There was a queue at the embassy, and I ate a jar of nuts.
      - There was a queue at the branch, and I ate a packet of nuts.
      - There was a queue at the branch, and I ate a jar of nuts.
    why: Посо́льство becomes у посо́льстві.
    grammar: quantities
  - id: 8
    type: Ось ко́пія па́спорта, а до́відку я принесу́ за́втра.
    also:
      - (Ось|От) (ко́пія|ксероко́пія) (|мого́) па́спорта, (а|і) ((|офіці́йну) до́відку (я) (принесу́|привезу́)|я (принесу́|привезу́) (|офіці́йну) до́відку) за́втра.
      - (Ось|От) ко́пія па́спорта, (а|і) (за́втра (я)|я за́втра) принесу́ (|офіці́йну) до́відку.
      - (Ось|От) ко́пія па́спорта, (а|і) (|офіці́йну) до́відку (я) за́втра принесу́.
      - (Це|Тут) ко́пія па́спорта, (а|і) (до́відку (я) принесу́ за́втра|я принесу́ до́відку за́втра|я за́втра принесу́ до́відку).
    en: Here is a copy of the passport, and I will bring the official note tomorrow.
    why: A copy "of" something takes the genitive, and the note that you bring is accusative.
    grammar: genitive
  - id: 9
    tiles: Ува́жно переві́рте громадя́нство в анке́ті.
    also:
      - <Ува́жно ~ переві́рте ~ громадя́нство ~ в анке́ті>.
    en: Check the citizenship on the form carefully.
    extra: [анке́ту, громадя́нин]
    why: Громадя́нство is the object, and looks like its dictionary form.
    grammar: command-aspect
  - id: 10
    fill: Без _трьох_ ко́пій і страхува́ння по́свідку не даду́ть.
    en: Without three copies and insurance they will not give you a permit.
    wrong:
      трьома́: Трьома́ is the instrumental, "with three".
      трьом: Трьом is the dative, "to three".
    why: Без takes the genitive, so три becomes трьох.
  - id: 11
    tiles: Не кладі́ть по́свідку в тонки́й конве́рт.
    also:
      - <Не кладі́ть ~ по́свідку ~ в тонки́й конве́рт>.
    en: Don't put the permit in a thin envelope.
    extra: [по́свідка, конве́рті]
    why: "\"Don't\" takes the imperfective кла́сти."
    grammar: command-aspect
  - id: 12
    type: Я отри́маю по́свідку про́тягом двох ти́жнів.
    also:
      - (Я) <(отри́маю|оде́ржу) ~ по́свідку (|на прожива́ння)> (про́тягом|упродо́вж|впродо́вж) двох ти́жнів.
      - (Про́тягом|Упродо́вж|Впродо́вж) двох ти́жнів (я) (отри́маю|оде́ржу) по́свідку (|на прожива́ння).
      - По́свідку (|на прожива́ння) (я) (отри́маю|оде́ржу) про́тягом двох ти́жнів.
      - ((Я) (отри́маю|оде́ржу) по́свідку (|на прожива́ння)|По́свідку (|на прожива́ння) (я) (отри́маю|оде́ржу)) за два ти́жні.
    en: I will get the residence permit within two weeks.
    why: After про́тягом both the number and its noun are genitive.
    mistakes:
      Я отри́маю по́свідку про́тягом два ти́жні: "Про́тягом takes the genitive: двох ти́жнів."
  - id: 13
    type: Я був у посо́льстві, але́ там нема́є бла́нків.
    also:
      - (Я) (був|була́) у посо́льстві, (але́|проте́) (там (нема́є|нема́) (бла́нків|анке́т|форм)|(бла́нків|анке́т|форм) там (нема́є|нема́)|там (бла́нків|анке́т) нема́є).
    en: I was at the embassy, but there are no forms there.
    why: Нема́є takes the genitive, here the plural бла́нків.
    grammar: plural-cases
