title: Home and town
summary: Emma rents a flat and finds her way around Kyiv.
level: A1
lessons:
  - viewing-a-flat
  - where-is-it
  - which-building
  - which-floor
  - my-district
  - asking-the-way
  - in-a-taxi
  - where-are-you
  - the-lost-cat
  - town-review
