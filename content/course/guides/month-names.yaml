order: 9
title: A year in twelve words
summary: The months are named after what is happening outside.
body: |
  Most of Europe names its months after Roman gods, emperors and numbers. Ukrainian looks out of the window. That gives you twelve new words to learn, but each comes with a picture.

  ## Winter

  - [Гру́день](word:hruden), December, is from the frozen lumps of mud on the road.
  - [Сі́чень](word:sichen), January, is from a verb for cutting, perhaps because trees were felled then.
  - [Лю́тий](word:liutyi), February, simply means "fierce".

  ## Spring

  - [Бе́резень](word:berezen), March, is from **бере́за**, the birch, whose sap rises now.
  - [Кві́тень](word:kviten), April, is the month of the [кві́тка](word:kvitka), the flower.
  - [Тра́вень](word:traven), May, is from **трава́**, grass.

  ## Summer

  - [Че́рвень](word:cherven), June, is related to [черво́ний](word:chervonyi), red. It is usually traced to an insect gathered for red dye, but think of cherries.
  - [Ли́пень](word:lypen), July, is from **ли́па**, the lime tree in blossom.
  - [Се́рпень](word:serpen), August, is from **серп**, the sickle.

  ## Autumn

  - [Ве́ресень](word:veresen), September, is from **ве́рес**, heather.
  - [Жо́втень](word:zhovten), October, is when the leaves turn [жо́втий](word:zhovtyi), yellow.
  - [Листопа́д](word:lystopad), November, is "leaf fall". You can see [па́дати](word:padaty), to fall, at its end.

  ## Reading a date

  The day comes first, then the month, so 05.03 is the fifth of March. Months have no capital letter, and you will seldom see them just as they are listed here. In a [да́та](word:data) they take an ending that means "of": 5 [бе́резня](word:berezen), 24 [се́рпня](word:serpen). After у or в, meaning "in", they take another: у [тра́вні](word:traven). The two odd ones out give 14 [лю́того](word:liutyi) and 1 [листопа́да](word:lystopad). The letter **р.** after a number stands for [рік](word:rik), year.

  Че́рвень and се́рпень are easy to muddle, so go back to the pictures. The cherries turn red first, and the sickle comes out later.
excerpt: Весня́ний день рік году́є. = A day in spring feeds the whole year.
source: Ukrainian folk proverb
