title: Hryvnias
summary: Hearing a price, finding change and changing money.
goals: [travel, curiosity]
heritage: Ukraine banknote
body: |
  The **гри́вня** has been Ukraine's currency since 1996, but its name goes back to the silver ingots of medieval Kyiv. On price tags it is грн or ₴. A hundredth is a **копі́йка**, and a comma separates the two: 45,50.

  Sellers often say only the numbers, so со́рок п'ять п'ятдеся́т is 45 hryvnias 50. If it goes by too fast, ask them to write it down. Cash totals are rounded, and a cashier may ask whether you have anything smaller. Where there is a little dish on the counter, put your money in it.

  Change money at a bank or a licensed booth marked **о́бмін валю́т**, never with someone in the street. Of the two rates on the board, **купі́вля** is what they pay for your currency. Bring clean, untorn notes, and count what you get before you leave.
phrases:
  - Скі́льки з ме́не? = How much do I owe?
  - f> Сто два́дцять гри́вень. = A hundred and twenty hryvnias.
  - Напиші́ть, будь ла́ска. = Please write it down.
  - f> Яки́й сього́дні курс? = What is the exchange rate today?
