title: Opening an account
situation: Collect a parcel, fill in a form, open an account and say in what year it all happened, as Tom gathers the papers that he needs to marry.
steps:
  - words: [bankomat, zniaty, valiuta, pin-kod, posluha, suma, perekaz, podatok, porakhuvaty]
