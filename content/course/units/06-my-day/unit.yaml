title: Work and my day
summary: Say what you do, which languages you speak and how your day goes, with verbs in the present tense.
level: A1
lessons:
  - what-do-you-do
  - languages
  - listening-to-music
  - what-are-you-doing
  - my-morning
  - my-evening
  - working-from-home
  - how-often
  - in-class
  - borrowing-a-pen
  - a-street-interview
  - my-day-review
