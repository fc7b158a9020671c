title: Someone is in my seat
situation: Tom finds a stranger in his seat, and they compare tickets.
grammar: motion
steps:
  - words: [yasno, tobto, nichoho-strashnoho]
