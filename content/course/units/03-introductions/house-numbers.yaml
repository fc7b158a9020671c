title: Which number is it?
situation: Tom and Taras walk down a dark street, reading out the house numbers in search of a friend's address.
grammar: numbers
steps:
  - words: [desiat, odynadtsiat, dvanadtsiat, trynadtsiat, chotyrnadtsiat]
  - words: [piatnadtsiat, shistnadtsiat, simnadtsiat, visimnadtsiat, deviatnadtsiat]
