title: When do you get in
situation: When do you get in.
steps:
  - words: [prykhodyty, vyikhaty, vyizhdzhaty, zaikhaty, pryvezty, pidiity, zustrichaty, peron, vstyhaty, pisliazavtra]
