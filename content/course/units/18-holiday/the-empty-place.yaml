title: The empty place
situation: One plate at the Holy Supper is for those who are not there, and Hanna tells Tom about them.
grammar: past
steps:
  - words: [spivchuvaty, pomerty, zahynuty, pamiat]
  - words: [zhyvyi, viiskovyi, viryty]
