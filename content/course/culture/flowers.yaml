title: Flowers and gifts
summary: Count the stems, and do not arrive empty-handed.
goals: [family, culture]
heritage: Ukrainian folk art flowers
body: |
  Flowers go with birthdays, first visits and meetings at the station. Give an **odd number**: three, five, seven. Even numbers are for funerals and graves. Nobody counts a large mixed bouquet, and any florist will steer you right. Some people link yellow flowers with parting, so for a sweetheart another colour is safer.

  For a visit, a cake or a box of sweets is always welcome, with something small for any children. A present from your own country gives everyone something to talk about. Knives and watches are unlucky gifts to some, who will hand you a coin to turn the present into a purchase.

  Offer your gift once you are inside, with a simple **Це вам**. If the host protests that you should not have, that is a way of thanking you.
phrases:
  - Це вам. = This is for you.
  - f> Які́ га́рні кві́ти! = What lovely flowers!
  - П'ять троя́нд, будь ла́ска. = Five roses, please.
  - Це мале́нький подару́нок із Кана́ди. = This is a little present from Canada.
