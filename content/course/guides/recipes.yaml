order: 11
title: Reading a recipe
summary: A list, a few verbs and a plate of curd cheese pancakes at the end.
body: |
  A [реце́пт](word:retsept) is a good first long text. You know what it is going to say, and you can eat the result. This one is for **си́рники**, the small curd cheese pancakes that make a weekend [сніда́нок](word:snidanok).

  ## The list

  - [Сир](word:syr), 400 г
  - [Яйце́](word:yaitse), 1 шт.
  - [Цу́кор](word:tsukor), 2 ст. л.
  - [Бо́рошно](word:boroshno), 4 ст. л.
  - [Сіль](word:sil) і [олі́я](word:oliia)

  Here сир is fresh curd cheese, the drier the better. The letter **г** is a [грам](word:hram), and **шт.** counts pieces. The **л.** is a [ло́жка](word:lozhka), a spoon: **ст. л.** is a tablespoon and **ч. л.** a teaspoon. Older recipes measure by the [скля́нка](word:sklianka), a glass of 200 to 250 millilitres.

  When the amount comes first, the food takes an ending that means "of", so you may see 400 г [си́ру](word:syr) or 2 ло́жки [цу́кру](word:tsukor). They are the same words.

  ## The method

  Each step has one verb, usually in its dictionary form with **-ти**. Find it, and then look for the foods from the list.

  1. **Зміша́ти** сир, яйце́, цу́кор і сіль.
  2. **Дода́ти** бо́рошно.
  3. [Зроби́ти](word:zrobyty) [мале́нькі](word:malenkyi) си́рники.
  4. **Сма́жити** на олі́ї 3–4 [хвили́ни](word:khvylyna) з [ко́жного](word:kozhen) бо́ку.
  5. **Подава́ти** зі [смета́ною](word:smetana).

  Try it before you read on. You mix the cheese, egg, sugar and salt. You add the flour and shape small cakes. You fry them in oil for three or four minutes on each side, and serve them with sour cream. Keep the heat moderate, so that the middle cooks.

  Three more verbs will open most other recipes: **вари́ти** is to boil, **пекти́** is to bake and **нарі́зати** is to chop.

  ## Family recipes

  A grandmother's notebook may give no amounts at all. **За смако́м** means to taste, and на [о́ко](word:oko) means by eye. For flour she may write скі́льки ві́зьме, "as much as it takes". The only way to translate that is to stand beside her and watch.
excerpt: Хо́чеш ї́сти калачі́ — не сиди́ на печі́. = If you want to eat fine loaves, do not sit about on the stove.
source: Ukrainian folk proverb
