title: A birthday
summary: Likes, ages, dates and presents for Mariia's birthday in Lviv.
level: A1
lessons:
  - i-like-it
  - how-old
  - just-like-his-dad
  - when-is-it
  - rest-of-the-year
  - choosing-a-present
  - happy-birthday
  - homework-with-olia
  - birthday-review
