title: Reading for your lunch
situation: Tom is hungry at a shopping centre, and the floor plan, the price boards and the labels are all in Ukrainian.
grammar: letters
steps:
  - words: [pitsa, yohurt, kiosk]
