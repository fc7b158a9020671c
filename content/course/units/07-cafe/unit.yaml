title: At the café
summary: Find a table, order, ask about dishes and pay.
level: A1
lessons:
  - tea-or-coffee
  - a-coffee-please
  - is-this-seat-free
  - a-free-table
  - ordering-lunch
  - what-is-this-dish
  - no-meat
  - something-sweet
  - the-bill
  - ordering-in
  - cafe-review
