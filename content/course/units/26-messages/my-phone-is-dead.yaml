title: My phone is dead
situation: Pass on what someone said, move an appointment, get your phone working and keep up with the family chat.
steps:
  - words: [zariadyty, ekran, natysnuty, parol, vai-fai, zavantazhyty, zastosunok, fail, kamera, zvuk]
