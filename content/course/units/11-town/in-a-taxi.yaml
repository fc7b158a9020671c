title: Stop here, please
situation: The taxi driver's map has frozen, and Emma talks him to her door.
grammar: politeness
steps:
  - words: [zupynyty, prospekt, vpered, dali, livyi]
  - words: [pravyi, bik, metr, zvidsy]
