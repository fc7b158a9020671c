title: In what year
situation: Collect a parcel, fill in a form, open an account and say in what year it all happened, as Tom gathers the papers that he needs to marry.
steps:
  - words: [sorokovyi, piatdesiatyi, shistdesiatyi, simdesiatyi, visimdesiatyi, devianostyi, dvokhtysiachnyi, stolittia, torik]
