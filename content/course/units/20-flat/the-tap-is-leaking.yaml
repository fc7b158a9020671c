title: the-tap-is-leaking
situation: To come.
steps:
  - words: [kran, tekty, zlamatysia, maister, remontuvaty, rozetka, uvimknuty, vymknuty, mokryi, vidro]
