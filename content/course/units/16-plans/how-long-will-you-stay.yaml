title: How long will you stay?
situation: Iryna wants exact dates, and Tom has only hopes and guesses.
grammar: future
steps:
  - words: [zbyratysia, spodivatysia, zalyshytysia, povertatysia]
  - words: [podumaty, napevno, poky, vpevnenyi]
