title: What a day!
situation: Tom tells Oksana how he lost his keys, missed his bus and got home at midnight.
grammar: past
steps:
  - words: [pochaty, zakinchyty, povernutysia, zalyshyty]
  - words: [zahubyty, vyrishyty, staty, kinets]
