title: Carol singers at the door
situation: Young carol singers are collecting for the army, and it is Tom who opens the door.
grammar: wishes
steps:
  - words: [slava-ukraini, heroiam-slava, shchyro]
