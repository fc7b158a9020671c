title: Every day or today
situation: Every day or today.
steps:
  - words: [marshrut, vesty, vodyty, avtomobil, nosyty, vezty, vozyty, zruchno, miskyi, shchoranku]
