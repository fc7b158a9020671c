title: When we were little
summary: A June weekend in Hanna and Petro's village. Say what you used to do, hear the family's stories, and tell your own.
level: A2
lessons:
  - when-i-was-little
  - summers-in-the-village
  - school-days
  - nobody-knew
  - the-old-album
  - winters-in-canada
  - childhood-review
