title: At the market
summary: Numbers, plurals and prices among the stalls.
lessons:
  - fruit-stall
  - how-many
  - how-much
  - by-the-kilo
  - cheese-and-honey
  - changing-money
  - market-review
