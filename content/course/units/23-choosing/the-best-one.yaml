title: the-best-one
situation: To be written.
steps:
  - words: [tekhnika, pylosos, praska, navushnyky, bilsh, mensh, naibilshyi, naidorozhchyi, yakist, rekomenduvaty]
