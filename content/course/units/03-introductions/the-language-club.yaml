title: The language club
situation: Tom signs up at a conversation club, and the woman at the desk wants all his details.
grammar: questions
steps:
  - words: [klub, prosto, zvisno]
