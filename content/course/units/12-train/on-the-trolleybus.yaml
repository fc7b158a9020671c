title: Are you getting off?
situation: The trolleybus is packed, and Tom's stop is next.
grammar: motion
steps:
  - words: [nastupnyi, troleibus, vykhodyty]
  - words: [vyity, avtomat, shtraf]
