title: May I borrow a pen?
situation: Emma comes to class without her bag, and a new teacher has already begun.
grammar: questions
steps:
  - words: [ruchka, zoshyt, olivets, slovnyk, storinka]
  - words: [vprava, tekst, pryklad, pereklasty, vykladach]
