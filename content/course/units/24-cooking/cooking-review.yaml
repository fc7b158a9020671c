title: Review
situation: To be written.
review: true
steps:
  - id: 1
    dictation: Дя́кую!
    en: Thank you!
    why: It means thank you.
