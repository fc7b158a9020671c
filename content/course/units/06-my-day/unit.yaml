title: Work and my day
summary: Say what you do, which languages you speak and how your day goes, with verbs in the present tense.
level: A1
lessons:
  - what-do-you-do
  - languages
  - what-are-you-doing
  - my-morning
  - my-evening
  - how-often
  - in-class
  - my-day-review
