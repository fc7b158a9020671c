title: Family photos
summary: Oksana and Tom show each other their families, and you learn to say who is who, whose is whose and whom you have at home.
level: A1
lessons:
  - family-photo
  - any-pets
  - i-have
  - wedding-photo
  - are-you-married
  - village-photo
  - how-old-is-she
  - whose-is-it
  - a-walk-in-the-park
  - family-review
