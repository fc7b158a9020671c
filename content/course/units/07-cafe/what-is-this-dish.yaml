title: What can you recommend?
situation: Emma cannot make sense of the menu, so she asks the waiter.
grammar: modals
steps:
  - words: [mohty, strava, nazyvatysia]
  - words: [todi, sprobuvaty, poradyty]
