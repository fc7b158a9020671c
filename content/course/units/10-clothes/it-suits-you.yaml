title: It suits you
situation: Emma has to give a talk, and tries on one outfit after another in front of Sofiia.
grammar: adjectives
steps:
  - words: [lychyty, kostium, bluzka]
  - words: [zanadto, temnyi, krasyvyi]
