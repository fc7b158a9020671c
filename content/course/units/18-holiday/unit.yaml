title: The holiday table
summary: Christmas and New Year with the family. Greet, wish, raise a toast, and help Tom with the biggest question of his life.
level: A1
lessons:
  - christmas-eve
  - the-empty-place
  - raising-a-toast
  - new-year
  - come-for-easter
  - the-big-question
  - carol-singers
  - holiday-review
