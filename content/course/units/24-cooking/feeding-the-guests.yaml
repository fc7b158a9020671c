title: feeding-the-guests
situation: To be written.
steps:
  - words: [holubtsi, kotleta, kasha, zakuska, kompot, hliuten, ovochevyi, tistechko, klasty, naismachnishyi]
