title: The guest list
situation: Who is who on the guest list. Say what people look like and what they are like, and see Taras through a first date.
steps:
  - words: [rodych, rodychka, pleminnyk, pleminnytsia, dvoiuridnyi, blyzkyi, pryiatel, vik, pidlitok, nazvaty]
