title: A new job
summary: Tom looks for work with a Kyiv firm. Say what you are and can do, get through an interview and a first day, and pass an exam.
level: A2
lessons:
  - what-i-wanted-to-be
  - writing-a-cv
  - the-interview
  - first-day-at-work
  - the-presentation
  - the-language-exam
  - job-review
