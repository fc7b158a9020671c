title: Home and town
summary: Emma rents a flat and finds her way around Kyiv.
level: A1
lessons:
  - viewing-a-flat
  - where-is-it
  - which-floor
  - my-district
  - asking-the-way
  - where-are-you
  - town-review
