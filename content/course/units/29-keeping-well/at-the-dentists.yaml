title: at-the-dentists
situation: Keeping well.
steps:
  - words: [stomatoloh, chystyty, tverdyi, terminovyi, slid]
  - words: [shkidlyvyi, korysno, syhareta, alkohol, kynuty]
