title: The long goodbye
summary: Leaving takes a while, so start early.
goals: [family, travel, culture]
body: |
  Say **Нам уже́ час**, "It is time for us to go", a good while before you need to leave. The first announcement is often met with more tea. There may be a last toast, called **на коня́**, "onto the horse", and then a fresh conversation in the hall while you put your shoes on.

  Thank your hosts for the evening and for the food. If they press a jar or a parcel of leftovers on you, take it. They may walk you to the lift, the taxi or the bus stop.

  Before a long journey, some families all sit down for a quiet moment with the bags packed. Those who stay wish the traveller **щасли́вої доро́ги**. If they ask you to write when you get home, they mean it, and may stay up until you do.
phrases:
  - Нам уже́ час. = It is time for us to go.
  - Дя́кую за чудо́вий ве́чір! = Thank you for a wonderful evening!
  - f> Прихо́дьте ще! = Come again!
  - f> Щасли́вої доро́ги! = Have a good journey!
  - На все до́бре! = All the best!
