title: Family dinner
summary: Shop, cook and eat with the family while grandmother is visiting.
level: A1
lessons:
  - empty-fridge
  - making-borshch
  - laying-the-table
  - enjoy-your-meal
  - a-glass-of
  - washing-up
  - who-ate-the-pie
  - a-picnic
  - dinner-review
