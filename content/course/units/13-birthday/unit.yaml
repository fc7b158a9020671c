title: A birthday
summary: Likes, ages, dates and presents for Mariia's birthday in Lviv.
level: A1
lessons:
  - i-like-it
  - how-old
  - when-is-it
  - rest-of-the-year
  - choosing-a-present
  - happy-birthday
  - birthday-review
