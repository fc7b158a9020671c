title: planning-the-route
situation: A trip to the Carpathians.
steps:
  - words: [vidpochynok, zaplanuvaty, pobuvaty, tur, hid]
  - words: [zakhidnyi, roztashovanyi, terytoriia, shliakh, nochuvaty]
