title: Planning a visit
summary: Tom plans his Christmas trip. Say what you will do, what you have got done, and who is going with whom.
level: A1
lessons:
  - what-will-you-do
  - plane-or-train
  - booking-a-flight
  - to-do-list
  - how-long-will-you-stay
  - who-with
  - hotel-room
  - i-will-meet-you
  - sending-a-parcel
  - plans-review
