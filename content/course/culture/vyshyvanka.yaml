title: The embroidered shirt
summary: When a вишива́нка is worn, and what to say about one.
goals: [family, culture, curiosity]
heritage: Ukrainian embroidery shirt
body: |
  A **вишива́нка** is living dress, as likely to be worn with jeans as with a folk costume. People put one on for weddings, Easter, Christmas, the first day of school and Independence Day. On Vyshyvanka Day, the third Thursday of May, you will see them in offices and on buses. That custom was started by students in Chernivtsi in 2006.

  Patterns differ from place to place. Reshetylivka, near Poltava, is known for white thread on white cloth, and Borshchiv, in the west, for sleeves dense with black.

  A shirt may have been stitched by a grandmother over a whole winter, so follow a compliment with a question about who made it. Foreigners are welcome to wear one, and it is generally taken as a sign of respect. If you are given one, wear it to the next family celebration.
phrases:
  - Яка́ га́рна вишива́нка! = What a beautiful embroidered shirt!
  - f> Вам ду́же ли́чить. = It really suits you.
  - Це ^ручна́ робо́та? = Is it handmade?
  - f> Її́ ви́шила моя́ бабу́ся. = My grandmother embroidered it.
