title: Hopes and plans
summary: Say what you will do if all goes well, and what you would do with a million. Give advice and ask favours with б.
level: A2
lessons:
  - if-it-rains
  - if-i-had-a-million
  - where-would-we-live
  - in-your-place
  - would-you-mind
  - in-five-years
  - hopes-review
