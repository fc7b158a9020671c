title: Numbers with nouns
summary: Count to a thousand, and give the thing you count the right ending.
pattern:
  name: Endings with numbers
  uses:
    - reasons: [after-number]
    - reasons: [agreement]
      words: [odyn, dva]
blocks:
  - text: |
      Learn 0 to 10 and you can see the rest being built: нуль, оди́н, два, три, чоти́ри, п'ять, шість, сім, ві́сім, де́в'ять, де́сять.

      The teens end in **-надцять**, stressed on на: одина́дцять, двана́дцять. Bigger numbers stand side by side, with no "and": сто два́дцять п'ять is 125, and ти́сяча is 1000.
  - table:
      - Digit | Tens | Hundreds
      - 1 | де́сять | сто
      - 2 | два́дцять | дві́сті
      - 3 | три́дцять | три́ста
      - 4 | со́рок | чоти́риста
      - 5 | п'ятдеся́т | п'ятсо́т
      - 6 | шістдеся́т | шістсо́т
      - 7 | сімдеся́т | сімсо́т
      - 8 | вісімдеся́т | вісімсо́т
      - 9 | дев'яно́сто | дев'ятсо́т
  - text: |
      English has two forms, one dollar and two dollars. Ukrainian has three, and the **last word** of the number picks which.

      "One" also matches the thing counted: оди́н до́лар, одна́ гри́вня, одне́ я́блуко. "Two" is **дві** with "she" words such as гри́вня, and **два** with the rest.
  - table:
      - Last word | Hryvnias | Dollars
      - 1 | гри́вня | до́лар
      - 2, 3, 4 | гри́вні | до́лари
      - any other | гри́вень | до́ларів
  - examples:
      - Дві гри́вні. = Two hryvnias.
      - f> Це ко́штує со́рок гри́вень. = It costs forty hryvnias.
      - Два́дцять оди́н до́лар. = Twenty-one dollars.
  - text: |
      **Watch out.** Go by the word, not the digit. 22 ends in the word дві, so it takes гри́вні. But 11, 12, 13 and 14 are single words of their own, so they take гри́вень.

      The form after 2, 3 and 4 is spelt like the plural, but its stress can differ: се́стри, sisters, but дві сестри́.
exercises:
  - id: 1
    fill: Оди́н, два, три, _чоти́ри_.
    en: One, two, three, four.
    wrong:
      чотирна́дцять: The ending -надцять makes it fourteen.
      со́рок: Со́рок is forty.
    why: Чоти́ри is four. You can hear it again in fourteen and four hundred, but not in forty.
  - id: 2
    fill: _Дві_ гри́вні, будь ла́ска.
    en: Two hryvnias, please.
    wrong:
      Два: Два is for masculine and neuter words. Гри́вня is feminine.
      Одна́: Одна́ means one.
    why: Гри́вня is a feminine word, so two is дві.
  - id: 3
    fill: Три _бана́ни_, будь ла́ска.
    en: Three bananas, please.
    wrong:
      бана́н: Бана́н is the form after one.
      бана́нів: Бана́нів is the form after five and more.
    why: "After two, three and four, use the plural ending: бана́ни."
  - id: 4
    fill: Це ко́штує п'ять _гри́вень_.
    en: It costs five hryvnias.
    wrong:
      гри́вні: Гри́вні is for two, three and four.
      гри́вня: Гри́вня is for one.
    why: From five to twenty, the form is гри́вень.
  - id: 5
    fill: Ось два́дцять оди́н _до́лар_.
    en: Here are twenty-one dollars.
    wrong:
      до́лари: До́лари follows два, три or чоти́ри.
      до́ларів: До́ларів would follow два́дцять, but the last word here is оди́н.
    why: The last word is оди́н, so до́лар stays as it is for one.
  - id: 6
    fill: Двана́дцять _гри́вень_, будь ла́ска.
    en: Twelve hryvnias, please.
    wrong:
      гри́вні: Twelve is written with a 2, but the word is not дві.
      гри́вня: Гри́вня only follows одна́.
    why: All the teens take гри́вень.
