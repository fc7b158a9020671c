order: 6
title: Reading a menu
summary: Find the section, spot the main word and see what comes with it.
body: |
  You do not need to understand a whole [меню́](word:meniu). You need to find one thing that you would like to eat, and menus are laid out to help.

  ## Find the section

  A [стра́ва](word:strava) is a dish, and the headings follow the order of a meal.

  - **Заку́ски**: starters.
  - [Пе́рші](word:pershyi) стра́ви: "first dishes", which always means soups, such as [борщ](word:borshch).
  - [Дру́гі](word:druhyi) or **основні́** стра́ви: main courses.
  - **Гарні́ри**: side dishes. A main course often comes alone, so order your [карто́пля](word:kartoplia) or [рис](word:rys) as well.
  - **Десе́рти** and [напо́ї](word:napii): desserts and drinks.

  ## Look for two small words

  The name of a dish usually starts with what it is. Then comes [з](word:z), "with", sometimes spelt із or зі. The word after it changes its ending, but you can still recognise its beginning. [Варе́ники](word:varenyky) з [карто́плею](word:kartoplia) have potato inside, and варе́ники з [си́ром](word:syr) have curd cheese. The opposite is [без](word:bez), "without", as in без [цу́кру](word:tsukor), without sugar.

  If you do not eat [м'я́со](word:miaso), watch also for **свини́на** (pork), **я́ловичина** (beef), [ку́рка](word:kurka) (chicken) and **шква́рки**, the crisp bits of pork fat that may be scattered over an innocent dumpling. **Пісни́й** marks food for church fasts, made with no meat, milk or eggs, though it may include [ри́ба](word:ryba).

  ## How it was cooked

  Three words do most of the work: **сма́жений** is fried, **варе́ний** is boiled and **запе́чений** is baked. Their endings change to match the food. [Дома́шній](word:domashnii) promises that something is home-style.

  ## The numbers

  Most dishes have two. The one with **г** is the weight in [гра́мах](word:hram), and the one with **грн** is the price in [гри́внях](word:hryvnia). A weight such as 250/30 means the dish and then its sauce. Take care with grilled meat and fish, which are often priced for 100 grams. Your piece may weigh three times that, and cost three times as much on the [раху́нок](word:rakhunok).
excerpt: Голо́дній кумі́ хліб на умі́. = A hungry godmother has bread on her mind.
source: Ukrainian folk proverb
