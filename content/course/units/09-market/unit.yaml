title: At the market
summary: Numbers, plurals and prices among the stalls.
level: A1
lessons:
  - fruit-stall
  - how-many
  - how-much
  - by-the-kilo
  - cheese-and-honey
  - at-the-kiosk
  - changing-money
  - the-book-market
  - market-review
