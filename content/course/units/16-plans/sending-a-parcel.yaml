title: Sending a parcel
situation: Oksana sends the presents ahead to Grandma's village, and settles at the post office who will collect them.
grammar: future
steps:
  - words: [pidpys, informatsiia, domovylysia]
