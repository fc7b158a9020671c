title: The train to Lviv
summary: Tom and Oksana cross the city, buy tickets and take the train.
level: A1
lessons:
  - where-to
  - on-the-trolleybus
  - what-time
  - half-past
  - which-day
  - the-departure-board
  - buying-tickets
  - on-the-platform
  - fellow-travellers
  - the-wrong-carriage
  - train-review
