title: Half past six
situation: Tom hears "seven" in the time that Taras gives him, and turns up an hour late.
grammar: time
steps:
  - words: [piv-na, chvert, pochynatysia]
  - words: [zapizniuvatysia, vchasno, piznishe]
