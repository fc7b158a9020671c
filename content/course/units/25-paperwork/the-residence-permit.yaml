title: The residence permit
situation: Collect a parcel, fill in a form, open an account and say in what year it all happened, as Tom gathers the papers that he needs to marry.
steps:
  - words: [posvidka, dovidka, pechatka, kopiia, posolstvo, derzhavnyi, ofitsiinyi, termin-dii, strakhuvannia, protiahom]
