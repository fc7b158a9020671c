title: Family photos
summary: Oksana and Tom show each other their families, and you learn to say who is who, whose is whose and whom you have at home.
level: A1
lessons:
  - family-photo
  - i-have
  - wedding-photo
  - are-you-married
  - village-photo
  - whose-is-it
  - family-review
