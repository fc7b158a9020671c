title: in-your-place
situation: To come.
steps:
  - words: [vybir, rishennia, mozhlyvist, stypendiia, naukovyi, konkurs, profesor, namahatysia, vdatysia]
