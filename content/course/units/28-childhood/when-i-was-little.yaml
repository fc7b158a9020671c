title: When i was little
situation: A June weekend in Hanna and Petro's village. Say what you used to do, hear the family's stories, and tell your own.
steps:
  - words: [dytynstvo, rosty, vyrosty, ihrashka, hratysia, kazka, dytiachyi, multfilm, maliunok, shchovechora]
