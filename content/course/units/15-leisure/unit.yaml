title: Free time and nature
summary: Friends swap hobbies and stories of holidays in the mountains and by the sea.
level: A1
lessons:
  - hobbies
  - keeping-fit
  - seasons
  - in-the-mountains
  - by-the-sea
  - on-the-map
  - in-the-country
  - a-day-at-the-zoo
  - leisure-review
