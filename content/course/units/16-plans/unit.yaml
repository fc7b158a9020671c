title: Planning a visit
summary: Tom plans his Christmas trip. Say what you will do, what you have got done, and who is going with whom.
level: A1
lessons:
  - what-will-you-do
  - booking-a-flight
  - to-do-list
  - who-with
  - hotel-room
  - i-will-meet-you
  - plans-review
