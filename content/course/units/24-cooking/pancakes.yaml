title: pancakes
situation: To be written.
steps:
  - words: [mlynets, skovoridka, smazhyty, tisto, zmishaty, nalyty, tonkyi, varennia, zamalo, dodavaty]
