title: the-power-is-out
situation: To come.
steps:
  - words: [elektrychnyi, vidkliuchennia, hrafik, zariadzhaty, vybukh, dron, obstril, trymatysia, strashno, spokiino]
