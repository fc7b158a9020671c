title: A trip to the Carpathians
summary: Tom, Oksana, Taras and Emma go walking in the mountains. Describe a route, and say how long things take.
level: A2
lessons:
  - planning-the-route
  - packing
  - checking-in
  - up-the-mountain
  - caught-in-a-storm
  - the-castle
  - carpathians-review
