title: Vyshyvanka Day
summary: How a student idea put a whole country in embroidered shirts.
goals: [family, culture, curiosity]
heritage: Ukrainian embroidery shirt
from: easter+10
to: 05-21
body: |
  On the third Thursday of May, Ukrainians everywhere put on a **вишива́нка** (vyshyvanka), an embroidered shirt, and go about an ordinary day in it. There is nothing else that you have to do, and anyone may join in.
pages:
  - title: An ordinary Thursday
    body: |
      In 2006 Lesia Voroniuk, a student in Chernivtsi, suggested that her classmates all come to the university in embroidered shirts on the same day. A few dozen did. Now bus drivers, bank clerks and babies wear them, and so do Ukrainians from Toronto to Sydney.

      The day falls on a weekday on purpose. The idea is that a **вишива́нка** (vyshyvanka) belongs in everyday life, with jeans or under a suit jacket, as well as on a stage. Some are new and stitched by machine. Others have come out of a great-grandmother's chest, or were among the few things packed when a family had to leave home.
    phrases:
      - З Днем вишива́нки! = Happy Vyshyvanka Day!
      - f> Це моя́ вишива́нка. = This is my embroidered shirt.
  - title: Reading a sleeve
    body: |
      Many people picture cross-stitch in red, **черво́ний** (chervonyi), and black, **чо́рний** (chornyi). But there are dozens of older stitches, and each region has its own taste. Reshetylivka, near Poltava, embroiders in white, **бі́лий** (bilyi), on white cloth, so that the pattern shows only as light and shadow. Around Borshchiv, in the west, sleeves are covered in thick black wool. Hutsul shirts from the Carpathians glow with orange, yellow and green.

      The stitching runs along the collar, cuffs and hem, where it was said to keep harm from getting in. Look for diamonds, eight-pointed stars, oak leaves and bunches of berries.
    phrases:
      - Черво́ний і чо́рний. = Red and black.
      - f> Це бі́ла соро́чка. = This is a white shirt.
  - title: Who made it?
    body: |
      A shirt embroidered by hand can take months of evenings, so it nearly always comes with a story. Pay a compliment, then ask who made it. The answer is often **бабу́ся** (babusia), grandmother, and you may be shown photographs.

      The same patterns cover the **рушни́к** (rushnyk), a long cloth that goes with a person through life. It is draped over icons, laid under the bread that welcomes a guest, and spread for a couple to stand on at their wedding. Foreigners sometimes wonder whether they may wear embroidery themselves. You may, and it is generally taken as a sign of friendship.
    phrases:
      - f> Вам ду́же ли́чить! = It really suits you!
      - Хто це вишива́в? = Who embroidered this?
      - f> Моя́ бабу́ся. = My grandmother.
phrases:
  - З Днем вишива́нки! = Happy Vyshyvanka Day!
  - f> Вам ду́же ли́чить! = It really suits you!
  - Хто це вишива́в? = Who embroidered this?
quiz:
  - id: 1
    say: f> Це бі́ла соро́чка.
    en: This is a white shirt.
    ask: Which colour does she name?
    right: White
    wrong: [Black, Red]
    why: Бі́ла is white, and соро́чка is a shirt. Black would be чо́рна, and red черво́на.
  - id: 2
    listen: Черво́ний і чо́рний.
    en: Red and black.
    wrong: [Черво́ний і бі́лий., Зеле́ний і чо́рний., Зеле́ний і бі́лий.]
    why: Черво́ний is red and чо́рний is black. White is бі́лий, and green is зеле́ний.
  - id: 3
    say: f> Вам ду́же ли́чить!
    en: It really suits you!
    ask: What is she doing?
    right: Admiring your shirt
    wrong: [Showing her own shirt, Asking who made it]
    why: Ли́чить means "suits", and this compliment works for any clothes.
  - id: 4
    fill: f> Це моя́ _вишива́нка_.
    en: This is my embroidered shirt.
    wrong:
      бабу́ся: Бабу́ся is the grandmother who may have made it.
      рушни́к: A рушни́к is a long embroidered cloth.
    why: Вишива́нка comes from the verb for embroidering, which you heard in хто це вишива́в.
