title: The train to Lviv
summary: Tom and Oksana cross the city, buy tickets and take the train.
level: A1
lessons:
  - where-to
  - what-time
  - which-day
  - buying-tickets
  - on-the-platform
  - fellow-travellers
  - train-review
