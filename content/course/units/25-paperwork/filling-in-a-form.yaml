title: Filling in a form
situation: Collect a parcel, fill in a form, open an account and say in what year it all happened, as Tom gathers the papers that he needs to marry.
steps:
  - words: [anketa, blank, zapovnyty, hromadianstvo, hromadianyn, po-batkovi, mistse-narodzhennia, simeinyi-stan, mistse-prozhyvannia, uvazhno]
