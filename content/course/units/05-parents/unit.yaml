title: Meeting the parents
summary: "Tom's first evening with Oksana's parents: calling people by name, paying compliments and leaving politely."
level: A1
lessons:
  - welcome-in
  - small-gift
  - lovely-flat
  - what-is-he-like
  - your-home-town
  - been-here-before
  - time-to-go
  - tea-next-door
  - parents-review
