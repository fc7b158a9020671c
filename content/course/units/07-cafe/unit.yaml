title: At the café
summary: Find a table, order, ask about dishes and pay.
level: A1
lessons:
  - a-coffee-please
  - a-free-table
  - ordering-lunch
  - no-meat
  - something-sweet
  - the-bill
  - cafe-review
