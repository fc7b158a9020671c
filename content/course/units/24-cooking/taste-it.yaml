title: taste-it
situation: To be written.
steps:
  - words: [solonyi, kyslyi, hirkyi, hostryi, smazhenyi, varenyi, sous, skushtuvaty, smak, smachnishyi]
