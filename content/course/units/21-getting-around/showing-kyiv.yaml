title: Showing kyiv
situation: Showing kyiv.
steps:
  - words: [pamiatnyk, sobor, fontan, tsentralnyi, istorychnyi, zolotyi, prohulianka, pokazuvaty, vhoru]
