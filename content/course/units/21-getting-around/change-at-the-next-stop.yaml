title: Change at the next stop
situation: Change at the next stop.
steps:
  - words: [peresadka, peresisty, sisty, zupynytysia, zupyniatysia, napriamok, priamyi, doikhaty, marshrutka, oplatyty]
