title: How old is she?
situation: Tom guesses the ages of Oksana's relatives from their photos, and is wisely too low.
grammar: numbers
steps:
  - words: [skilky, rik, dvadtsiat, trydtsiat, sorok]
  - words: [piatdesiat, shistdesiat, simdesiat, visimdesiat]
