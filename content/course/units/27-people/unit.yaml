title: Describing people
summary: Who is who on the guest list. Say what people look like and what they are like, and see Taras through a first date.
level: A2
lessons:
  - the-man-with-the-beard
  - the-guest-list
  - what-is-she-like
  - at-the-hairdressers
  - people-i-admire
  - a-date-for-taras
  - people-review
