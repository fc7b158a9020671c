title: Sizes, receipts and parcels
summary: What your shoe size is called, and how people buy online.
goals: [travel, culture]
body: |
  Shoes go by European sizes, so most adults wear something between 36 and 46. A size is an ordinal, like a floor or a date: **со́рок дру́гий ро́змір** is "the forty-second size". Clothes may be marked in letters, in European numbers or in an older local scale that looks alike but differs, so try them on.

  Keep your **чек**. It is the first thing that you will be asked for if you want to exchange something. Many shops offer to send it to your phone. Some goods cannot be returned unless they are faulty, so ask before you pay.

  A great deal is bought online, and often collected from a branch of a delivery company or from a parcel locker. You can often choose to pay on collection. It is then quite usual to open the box at the counter, look at what has come, and refuse it if it is wrong.
phrases:
  - У ме́не три́дцять дев'я́тий ро́змір. = I take a size thirty-nine.
  - f> Вам ^потрі́бен чек? = Do you need a receipt?
  - Це ^мо́жна бу́де обміня́ти? = Will it be possible to exchange this?
