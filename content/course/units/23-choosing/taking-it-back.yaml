title: taking-it-back
situation: To be written.
steps:
  - words: [chek, obminiaty, povertaty, kasyrka, skarha, zvernutysia, zamist, harantiia, vidmovytysia, hirshyi]
