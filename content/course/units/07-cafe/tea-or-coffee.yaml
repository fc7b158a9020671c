title: With milk?
situation: Tom and Oksana read the drinks board outside a coffee house and decide what they want.
grammar: modals
steps:
  - words: [khotity, pyty, abo]
  - words: [napii, bez, lymon]
