title: a-present-for-grandma
situation: To be written.
steps:
  - words: [prykrasa, namysto, serezhka, sribnyi, yaskravyi, blakytnyi, modnyi, takyi-samyi, dovshyi, lehshyi]
