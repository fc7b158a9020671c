title: Stuck in the lift
situation: The lift stops between floors, and Tom has ten minutes with a stranger and a voice on the intercom.
grammar: politeness
steps:
  - words: [oi, nu, aha]
