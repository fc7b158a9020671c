title: a-family-from-kharkiv
situation: To come.
steps:
  - words: [kharkiv, pereselenets, vtratyty, zruinuvaty, okupatsiia, step, odiahnuty, vidviduvaty, nazyvaty, piatero]
