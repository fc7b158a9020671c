title: The man with the beard
situation: Who is who on the guest list. Say what people look like and what they are like, and see Taras through a first date.
steps:
  - words: [boroda, vusa, rudyi, syvyi, lysyi, khudyi, tovstyi, karyi, vyhliad, zrist]
