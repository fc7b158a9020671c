title: A flat of our own
summary: Tom and Oksana rent a flat. Read the adverts, sign the lease, say where things go, call a repairman and meet the neighbours.
level: A2
lessons:
  - reading-the-ads
  - the-viewing
  - signing-the-lease
  - where-does-it-go
  - the-tap-is-leaking
  - meet-the-neighbours
  - flat-review
