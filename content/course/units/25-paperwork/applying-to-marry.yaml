title: Applying to marry
situation: Collect a parcel, fill in a form, open an account and say in what year it all happened, as Tom gathers the papers that he needs to marry.
steps:
  - words: [zaiava, svidotstvo, shliub, podaty, zareiestruvatysia, zakon, pravo, osoba, dvoie, hromadianka]
