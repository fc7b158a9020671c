title: A parcel from canada
situation: Collect a parcel, fill in a form, open an account and say in what year it all happened, as Tom gathers the papers that he needs to marry.
steps:
  - words: [posylka, poshtomat, viddilennia, konvert, lystivka, indeks, vazhyty, nadsylaty, vidpravyty]
